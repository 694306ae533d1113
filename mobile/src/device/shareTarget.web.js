// In a browser, a file is shared with the app by dropping it on the page.

const droppedFiles = [];

const toAsset = (file) => ({ file, name: file.name, uri: URL.createObjectURL(file) });

export const consumeSharedFiles = (save) => save(droppedFiles.splice(0).map(toAsset));

export const watchSharedFiles = (listener) => {
  // By default, the browser leaves the app to show the file.
  const allowDrop = (event) => {
    if (event.dataTransfer.types.includes("Files")) event.preventDefault();
  };
  const handleDrop = (event) => {
    allowDrop(event);
    droppedFiles.push(...event.dataTransfer.files);
    listener();
  };
  const subscription = new AbortController();
  window.addEventListener("dragover", allowDrop, { signal: subscription.signal });
  window.addEventListener("drop", handleDrop, { signal: subscription.signal });
  listener();
  return () => subscription.abort();
};
