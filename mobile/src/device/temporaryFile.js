import { File } from "expo-file-system";

export const deleteTemporaryFile = (uri) => {
  const file = new File(uri);
  if (file.exists) file.delete();
};
