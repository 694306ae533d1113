/**
 * The commands that take `target` from the photos that it had when its form was `opened` to those
 * in the form's PhotosField. Each photo is a command of its own, so no device undoes another's.
 */
export const photoEdits = ({ add, remove, target, opened }, { photoKeys, newPhotos }) => [
  ...opened.photoKeys
    .filter((key) => !photoKeys.includes(key))
    .map((mediaKey) => ({ name: remove, input: { ...target, mediaKey } })),
  ...newPhotos.map((file) => ({
    name: add,
    input: { ...target, mediaKey: file.key },
    files: [file],
  })),
];
