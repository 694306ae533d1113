import { Paths } from "expo-file-system";

/** Deletes what the share sheet, the camera, the pickers, the printer and the recorder left. */
export const clearCacheDirectory = () => {
  for (const entry of Paths.cache.list()) {
    try {
      entry.delete();
    } catch {
      // The system keeps entries of its own here, which an app may not delete.
    }
  }
};
