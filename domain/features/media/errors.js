export default {
  file_missing: "Choose a file.",
  file_gone: "That file was moved or deleted. Remove it here, and choose it again.",
  file_empty: "That file is empty.",
  file_too_large: "That file is larger than {{limit}} MB.",
  file_type: "That file is not a PDF or a photo (JPEG, PNG, WebP, GIF, HEIC, AVIF or TIFF).",
  image_too_large: "That picture has more than {{limit}} megapixels.",
  image_damaged: "That picture is damaged and cannot be opened.",
  photo_needed: "Choose a photo here, not a PDF or a scan of several pages.",
  too_many_pages: "That scan has more than {{limit}} pages. Save it as a PDF, and add that.",
  media_missing: "A file for this change has not reached the server.",
  storage_full: "This account has used its {{limit}} GB for files. Delete some to add more.",
};
