import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

/** Has `write(file)` fill a file with a readable name, and hands that to the share sheet. */
export const writeAndShare = async ({ name, mime }, write) => {
  const folder = new Directory(Paths.cache, "shared");
  if (folder.exists) folder.delete();
  folder.create();
  const named = new File(folder, name.replace(/[\\/:*?"<>|#%[\]]/g, "_"));
  await write(named);
  await shareAsync(named.uri, { mimeType: mime, dialogTitle: name });
};

/** Hands a file, given by `uri` or as `bytes`, to the share sheet under a readable name. */
export const shareFile = ({ uri, bytes, ...described }) =>
  writeAndShare(described, (named) => (bytes ? named.write(bytes) : new File(uri).copy(named)));

export const canShareLinks = true;

/** expo-sharing takes only files, so a link goes through React Native's own sheet. */
export const shareLink = (url) => Share.share({ message: url });
