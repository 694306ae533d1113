/** Downloads a file, given by `uri` or as `bytes`, under a readable name. */
export const shareFile = async ({ uri, bytes, name, mime }) => {
  const href = uri ?? URL.createObjectURL(new Blob([bytes], { type: mime }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  if (!uri) setTimeout(() => URL.revokeObjectURL(href), 60_000);
};

export const canShareLinks = Boolean(navigator.share);

/** Closing the sheet rejects, and is no failure. */
export const shareLink = (url) => navigator.share({ url }).catch(() => {});
