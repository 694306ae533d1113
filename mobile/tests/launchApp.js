import { act, render } from "@testing-library/react-native";
import { Linking } from "react-native";
import App from "../App";
import { notifications } from "../src/device/notifications";
import { storage } from "../src/device/storage";
import { createPushChannel } from "../src/services/pushChannel";
import { apiUrl } from "./openApp";

const urlListeners = new Set();

Linking.addEventListener.mockImplementation((type, listener) => {
  urlListeners.add(listener);
  return { remove: () => urlListeners.delete(listener) };
});

/** Starts the app on whatever the phone has stored. */
export const launchApp = ({ initialUrl = null, builtInUrl = apiUrl } = {}) => {
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  render(<App apiUrl={builtInUrl} pushChannel={createPushChannel({ notifications, storage })} />);
};

/** Delivers a link to the running app. */
export const openLink = (url) =>
  act(async () => [...urlListeners].forEach((listener) => listener({ url })));
