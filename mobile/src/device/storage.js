import AsyncStorage from "@react-native-async-storage/async-storage";
import { inTurn } from "@tendbook/domain/utils/turns.js";

export const storage = {
  keys: () => AsyncStorage.getAllKeys(),
  getMany: async (keys) =>
    keys.length ? (await AsyncStorage.multiGet(keys)).map(([, text]) => text) : [],
  // AsyncStorage rejects an empty list.
  setMany: async (entries) => entries.length > 0 && AsyncStorage.multiSet(entries),
  removeMany: async (keys) => keys.length > 0 && AsyncStorage.multiRemove(keys),
  exclusive: inTurn(),
  /** A phone runs one copy of the app, so nothing else changes its storage. */
  onChange: () => () => {},
};
