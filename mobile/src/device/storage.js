import AsyncStorage from "@react-native-async-storage/async-storage";
import { Refusal } from "@tendbook/domain/errors/refusal.js";
import { MAX_FILE_BYTES } from "@tendbook/domain/features/media/files.js";
import { inTurn } from "@tendbook/domain/utils/turns.js";
import { Paths } from "expo-file-system";

/** SQLite's, POSIX's and Foundation's words for it. */
const DISK_FULL_PATTERN =
  /SQLITE_FULL|disk is full|ENOSPC|No space left|NSCocoaErrorDomain Code=640/;

export const storage = {
  keys: () => AsyncStorage.getAllKeys(),
  getMany: async (keys) =>
    keys.length ? (await AsyncStorage.multiGet(keys)).map(([, text]) => text) : [],
  // AsyncStorage rejects an empty list.
  setMany: async (entries) => entries.length > 0 && AsyncStorage.multiSet(entries),
  removeMany: async (keys) => keys.length > 0 && AsyncStorage.multiRemove(keys),
  /** iOS words a failed file write in the user's language, so the free space counts too. */
  isFullError: (error) =>
    !(error instanceof Refusal) &&
    (DISK_FULL_PATTERN.test(String(error)) || Paths.availableDiskSpace < MAX_FILE_BYTES),
  exclusive: inTurn(),
  /** A phone runs one copy of the app, so nothing else changes its storage. */
  onChange: () => () => {},
};
