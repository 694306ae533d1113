import { invalid } from "@tendbook/domain/errors/refusal.js";
import {
  checkFile,
  detectFileType,
  nameForType,
  PDF,
} from "@tendbook/domain/features/media/files.js";
import { newId } from "@tendbook/domain/utils/ids.js";
import { getDocumentAsync } from "expo-document-picker";
import * as ImagePicker from "expo-image-picker";
import { inspectFile } from "./fileStore";
import { JPEG_QUALITY, RESIZED_TYPES } from "./photoSize";
import { resizePhoto } from "./resizePhoto";

// A picker of several files resolves to `{ files, rejected }`: the usable files, as `client.run`
// takes them, and `{ name, error }` for each of the others. Both are empty if the user cancels.

const PHOTO_OPTIONS = {
  mediaTypes: ["images"],
  quality: JPEG_QUALITY,
  // Has iOS hand over a JPEG instead of a HEIC.
  preferredAssetRepresentationMode: "compatible",
};

const getAssetName = (asset) => asset.name ?? asset.fileName ?? "photo";

/** An image that this device cannot decode is kept as it is, since the server may be able to. */
const reduceAsset = async (asset) => {
  const mime = RESIZED_TYPES[detectFileType((await inspectFile(asset)).head)];
  const resized = mime && (await resizePhoto(asset, mime).catch(() => null));
  return resized ?? asset;
};

const toFile = async (original) => {
  const asset = await reduceAsset(original);
  const { head, sizeBytes, content } = await inspectFile(asset);
  const mime = checkFile({ head, sizeBytes });
  const name = nameForType(getAssetName(original), mime);
  return { key: newId(), uri: asset.uri, name, mime, sizeBytes, content: { ...content, mime } };
};

export const toPhoto = async (asset) => {
  const file = await toFile(asset);
  if (file.mime === PDF) throw invalid("photo_needed");
  return file;
};

const toCameraPhoto = async (asset) => ({ ...(await toPhoto(asset)), isFromCamera: true });

/** Converts one asset at a time, to hold only one decoded image in memory. */
const convertAssets = async (result, convert) => {
  const files = [];
  const rejected = [];
  for (const asset of result?.assets ?? []) {
    try {
      files.push(await convert(asset));
    } catch (error) {
      rejected.push({ name: getAssetName(asset), error });
    }
  }
  return { files, rejected };
};

/** Checks and resizes `{ uri, name }` assets that did not come from a picker. */
export const toDocuments = (assets) => convertAssets({ assets }, toFile);

const openLibrary = (options) =>
  ImagePicker.launchImageLibraryAsync({ ...PHOTO_OPTIONS, ...options });

export const pickPhotos = async () =>
  convertAssets(await openLibrary({ allowsMultipleSelection: true }), toPhoto);

/** One photo, or undefined. Throws if it is unusable. */
export const pickPhoto = async () => {
  const asset = (await openLibrary()).assets?.[0];
  return asset && toPhoto(asset);
};

export const takePhoto = async () => {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw Object.assign(new Error("The camera is denied."), { code: "camera_denied" });
  return convertAssets(await ImagePicker.launchCameraAsync(PHOTO_OPTIONS), toCameraPhoto);
};

/** The result of a photo picker behind which Android killed the app. It is returned only once. */
export const getPendingPhotos = async () =>
  convertAssets(await ImagePicker.getPendingResultAsync(), toCameraPhoto);

// A browser would otherwise read the whole file into a string, however large it is.
const chooseFiles = (options) => getDocumentAsync({ base64: false, ...options });

export const pickDocuments = async () =>
  convertAssets(await chooseFiles({ type: [PDF, "image/*"], multiple: true }), toFile);

/** One file of any kind, unchecked, as `{ name, sizeBytes, content }`, or undefined. */
export const pickAnyFile = async () => {
  const asset = (await chooseFiles()).assets?.[0];
  return asset && { name: asset.name, ...(await inspectFile(asset)) };
};
