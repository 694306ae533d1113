import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

/** Hands a file, given by `uri` or as `bytes`, to the share sheet under a readable name. */
export const shareFile = async ({ uri, bytes, name, mime }) => {
  const folder = new Directory(Paths.cache, "shared");
  if (folder.exists) folder.delete();
  folder.create();
  const named = new File(folder, name.replace(/[\\/:*?"<>|#%[\]]/g, "_"));
  if (bytes) named.write(bytes);
  else await new File(uri).copy(named);
  await shareAsync(named.uri, { mimeType: mime, dialogTitle: name });
};

export const canShareLinks = true;

/** expo-sharing takes only files, so a link goes through React Native's own sheet. */
export const shareLink = (url) => Share.share({ message: url });
