import { invalid } from "@tendbook/domain/errors/refusal.js";
import { checkFile, nameForType, PDF } from "@tendbook/domain/features/media/files.js";
import { newId } from "@tendbook/domain/utils/ids.js";
import { getDocumentAsync } from "expo-document-picker";
import * as ImagePicker from "expo-image-picker";
import { inspectFile } from "./fileStore";

// Each picker resolves to files as `client.run` takes them, or to none if the user backs out.

const PHOTO_OPTIONS = {
  mediaTypes: ["images"],
  quality: 0.8,
  // Has iOS hand over a JPEG instead of a HEIC.
  preferredAssetRepresentationMode: "compatible",
};

const toFile = async (asset) => {
  const { head, sizeBytes, content } = await inspectFile(asset);
  const mime = checkFile({ head, sizeBytes });
  const name = nameForType(asset.name ?? asset.fileName ?? "photo", mime);
  return { key: newId(), uri: asset.uri, name, mime, sizeBytes, content: { ...content, mime } };
};

export const toPhoto = async (asset) => {
  const file = await toFile(asset);
  if (file.mime === PDF) throw invalid("photo_needed");
  return file;
};

const convertAll = ({ assets }, convert) => Promise.all((assets ?? []).map(convert));

export const pickPhotos = async ({ multiple = true } = {}) =>
  convertAll(
    await ImagePicker.launchImageLibraryAsync({
      ...PHOTO_OPTIONS,
      allowsMultipleSelection: multiple,
    }),
    toPhoto,
  );

export const takePhoto = async () => {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw Object.assign(new Error("The camera is denied."), { code: "camera_denied" });
  return convertAll(await ImagePicker.launchCameraAsync(PHOTO_OPTIONS), toPhoto);
};

// A browser would otherwise read the whole file into a string, however large it is.
const chooseFiles = (options) => getDocumentAsync({ base64: false, ...options });

export const pickDocuments = async () =>
  convertAll(await chooseFiles({ type: [PDF, "image/*"], multiple: true }), toFile);

/** One file of any kind, unchecked, as `{ name, sizeBytes, content }`, or undefined. */
export const pickAnyFile = async () => {
  const describe = async (asset) => ({ name: asset.name, ...(await inspectFile(asset)) });
  return (await convertAll(await chooseFiles(), describe))[0];
};
