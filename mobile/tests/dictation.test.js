import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { Platform } from "react-native";
import { listOnDeviceLocales, startSpeechCapture } from "../src/device/speechRecognizer";
import { installFakeMicrophone } from "./fakeMicrophone";
import { openApp, tours } from "./openApp";

let mockRecognizer = null;
let mockLanguageTag = "en-US";

jest.mock("expo", () => {
  const expo = jest.requireActual("expo");
  return {
    ...expo,
    requireOptionalNativeModule: (name) =>
      name === "ExpoSpeechRecognition" ? mockRecognizer : expo.requireOptionalNativeModule(name),
  };
});
jest.mock("expo-localization", () => ({
  ...jest.requireActual("expo-localization"),
  getLocales: (languageTag = mockLanguageTag ?? "en-US") => {
    const [languageCode, regionCode] = languageTag.split("-");
    return [{ languageTag, languageCode, regionCode }];
  },
}));

const installFakeRecognizer = ({
  languageTag = "en-US",
  installedLocales = ["ar-SA", "en-GB", "en-US"],
  isOnDevice = true,
  apiLevel = 33,
} = {}) => {
  const listeners = new Map();
  const emit = (event, payload) => listeners.get(event)?.(payload);
  mockLanguageTag = languageTag;
  jest.spyOn(Platform, "Version", "get").mockReturnValue(Platform.OS === "ios" ? "18.0" : apiLevel);
  mockRecognizer = {
    supportsOnDeviceRecognition: () => isOnDevice,
    getSupportedLocales: async () => ({ installedLocales }),
    addListener: (event, listener) => {
      listeners.set(event, listener);
      return { remove: () => listeners.delete(event) };
    },
    start: jest.fn(),
    stop: () => emit("end"),
    emit,
    emitResult: (transcript, isFinal) => emit("result", { results: [{ transcript }], isFinal }),
  };
  return mockRecognizer;
};

const pressButton = async (label) => {
  fireEvent.press(await screen.findByText(label));
};

const startDictating = async () => {
  const { session } = tours.find((tour) => tour.session.user.email === "technician@tendbook.test");
  await openApp(session);
  fireEvent.press(await screen.findByText("No heat since last night"));
  await pressButton("Dictate a note");
  await screen.findByText(/^Stop recording/);
};

const readStoredRecordings = async () => {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes("/recordings/"));
  return (await AsyncStorage.multiGet(keys)).map(([, text]) => JSON.parse(text).row);
};

let microphone;
beforeEach(() => {
  microphone = installFakeMicrophone("audio frames");
  mockRecognizer = null;
});

describe("the phone's recogniser", () => {
  test("is not used in Expo Go", async () => {
    expect(await listOnDeviceLocales()).toEqual([]);
  });

  test("is not started where it would need a network", async () => {
    const { start } = installFakeRecognizer({ isOnDevice: false });
    await expect(startSpeechCapture({ locale: "en-US" })).rejects.toThrow("unavailable");
    expect(start).not.toHaveBeenCalled();
  });

  test.each([
    [{}, { ios: ["en-US"], android: ["en-US", "ar-SA", "en-GB"] }],
    [{ languageTag: "ar-SA" }, { ios: ["ar-SA"], android: ["ar-SA", "en-GB", "en-US"] }],
    [{ languageTag: "en-JO" }, { ios: [], android: ["ar-SA", "en-GB", "en-US"] }],
    [{ apiLevel: 32 }, { ios: ["en-US"], android: [] }],
  ])("on a phone with %j is trusted with %j", async (phone, expectedLocales) => {
    installFakeRecognizer(phone);
    expect(await listOnDeviceLocales()).toEqual(expectedLocales[Platform.OS]);
  });

  test("is not offered again for a locale in which it has failed", async () => {
    const { emit } = installFakeRecognizer({ languageTag: "en-AU", installedLocales: ["en-AU"] });
    await startSpeechCapture({ locale: "en-AU" });
    emit("error", { error: "service-not-allowed" });
    expect(await listOnDeviceLocales()).toEqual([]);
  });

  test("shows words as they are spoken, stores them meanwhile, and makes them a draft", async () => {
    const { start, emitResult } = installFakeRecognizer();
    const text = "Replaced the igniter. It lights";
    await startDictating();
    expect(start.mock.lastCall[0]).toMatchObject({
      lang: "en-US",
      requiresOnDeviceRecognition: true,
      contextualStrings: expect.arrayContaining(["Hot surface igniter"]),
    });

    emitResult("Replace the", false);
    emitResult("Replaced the igniter.", true);
    emitResult(" It lights", false);
    await screen.findByText(text);
    await waitFor(async () =>
      expect(await readStoredRecordings()).toMatchObject([{ status: "recording", text }]),
    );

    await pressButton(/^Stop recording/);
    expect(await screen.findByDisplayValue(text)).toBeOnTheScreen();
  });
});

test("a recording that a call interrupts is kept, and its temporary file is deleted", async () => {
  await startDictating();
  microphone.recorder.isRecording = false;
  await waitFor(() => expect(new File(microphone.recorder.uri).exists).toBe(false));
  expect(await readStoredRecordings()).toMatchObject([{ mime: "audio/aac" }]);
});
