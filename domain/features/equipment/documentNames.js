const EXTENSION = /\.\w{2,4}$/;

const DEVICE_WORDS =
  /(?<!\p{L})(?:img|dsc[fn]?|pxl|mvimg|wa|mp|image|photo|scan|scanned|document|doc|screenshot|whatsapp|camscanner|at|am|pm)(?!\p{L})/giu;

const HEXADECIMAL_ID = /^[\da-f-]{8,}$/i;

/** True for a file name that a camera or a scanner made up, such as "IMG_4402.jpg". */
export const isGeneratedFileName = (name) => {
  const stem = name.replace(EXTENSION, "");
  if (stem === name || !/\d/.test(stem)) return false;
  return HEXADECIMAL_ID.test(stem) || !/\p{L}/u.test(stem.replace(DEVICE_WORDS, ""));
};
