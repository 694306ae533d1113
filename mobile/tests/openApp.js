import AsyncStorage from "@react-native-async-storage/async-storage";
import { configure, render, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import App from "../App";
import { notifications } from "../src/device/notifications";
import { storage } from "../src/device/storage";
import { deviceShelf } from "../src/hooks/useStored";
import { createPushChannel } from "../src/services/pushChannel";

export const { apiUrl, tours } = JSON.parse(process.env.TENDBOOK_DEMO);

configure({ asyncUtilTimeout: 60_000 });

/** Starts the whole app on a fresh phone, as a link to `path` would. */
export const openApp = async (session, path = "") => {
  await AsyncStorage.clear();
  await deviceShelf.write([["session", session]]);
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(`tendbook://app/${path}`);
  render(<App apiUrl={apiUrl} pushChannel={createPushChannel({ notifications, storage })} />);
  if (!session) return;
  await screen.findAllByLabelText("Everything is synced", { includeHiddenElements: true });
};
