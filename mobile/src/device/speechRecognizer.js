// The phone's own recogniser, through expo-speech-recognition. That library silently drops
// `requiresOnDeviceRecognition` where it is unsupported, so only `listOnDeviceLocales` may choose
// a locale, and the app never asks for iOS's permission to send speech to Apple.
import { requireOptionalNativeModule } from "expo";
import { requestRecordingPermissionsAsync } from "expo-audio";
import { getLocales } from "expo-localization";
import { Platform } from "react-native";
import { deleteTemporaryFile } from "./temporaryFile";

// Before Android 13 the library uses the default recogniser, to which offline is only a preference.
const MIN_ANDROID_API_LEVEL = 33;
const LOCALES_TIMEOUT_MS = 3000;
const FINAL_RESULT_TIMEOUT_MS = 3000;
const TRANSIENT_ERRORS = ["aborted", "interrupted", "no-speech", "speech-timeout"];

/** Locales whose recogniser has failed since the app started, as when Dictation is turned off. */
const failedLocales = new Set();

// Null in Expo Go, where importing the package itself would throw.
const getRecognizer = () => requireOptionalNativeModule("ExpoSpeechRecognition");

const listSupportedLocales = async (recognizer) => {
  if (Platform.OS === "android" && Platform.Version < MIN_ANDROID_API_LEVEL) return [];
  if (!recognizer?.supportsOnDeviceRecognition()) return [];
  const { installedLocales } = await recognizer.getSupportedLocales({});
  const deviceLocales = getLocales();
  const [{ languageTag, languageCode, regionCode }] = deviceLocales;
  // iOS calls every locale installed, and reports on-device support only for its default one.
  const candidates =
    Platform.OS === "ios"
      ? [`${languageCode}-${regionCode}`].filter((locale) => locale === languageTag)
      : [...deviceLocales.map((locale) => locale.languageTag), ...installedLocales];
  return candidates.filter((locale) => installedLocales.includes(locale));
};

/** The locales that this phone is certain to recognise without a network, the user's own first. */
export const listOnDeviceLocales = async () => {
  const locales = await new Promise((resolve) => {
    // On Android the answer comes from another app, which may never give one.
    const timeout = setTimeout(resolve, LOCALES_TIMEOUT_MS, []);
    listSupportedLocales(getRecognizer())
      .then(resolve, () => resolve([]))
      .finally(() => clearTimeout(timeout));
  });
  return [...new Set(locales)].filter((locale) => !failedLocales.has(locale));
};

/** A final result ends a segment. An interim one replaces the segment in progress. */
const createTranscript = () => {
  const segments = [""];
  return {
    addResult: ({ results, isFinal }) => {
      const text = results[0]?.transcript.trim();
      if (text) segments[segments.length - 1] = text;
      if (isFinal) segments.push("");
    },
    getText: () => segments.filter(Boolean).join(" "),
  };
};

/** Resolves to a capture (see `recordingSession.js`), or to null if the microphone is denied. */
export const startSpeechCapture = async ({ locale, hints }) => {
  if (!(await requestRecordingPermissionsAsync()).granted) return null;
  if (!(await listOnDeviceLocales()).includes(locale)) {
    const error = new Error(`On-device recognition is unavailable for locale "${locale}".`);
    throw Object.assign(error, { code: "recognizer_failed" });
  }

  const recognizer = getRecognizer();
  const transcript = createTranscript();
  const subscriptions = [];
  const subscribe = (event, listener) =>
    subscriptions.push(recognizer.addListener(event, listener));
  let hasError = false;
  let hasEnded = false;
  let failure = "no_speech";
  let audio;

  subscribe("result", transcript.addResult);
  subscribe("audioend", ({ uri }) => {
    if (uri) audio = { content: { uri }, mime: "audio/wav" };
  });
  subscribe("error", ({ error }) => {
    hasError = true;
    if (TRANSIENT_ERRORS.includes(error) || transcript.getText()) return;
    failure = "recognizer_failed";
    failedLocales.add(locale);
  });
  const ended = new Promise((resolve) => subscribe("end", resolve)).then(() => {
    hasEnded = true;
    for (const subscription of subscriptions) subscription.remove();
  });

  recognizer.start({
    lang: locale,
    requiresOnDeviceRecognition: true,
    continuous: true,
    interimResults: true,
    addsPunctuation: true,
    maxAlternatives: 1,
    iosTaskHint: "dictation",
    contextualStrings: hints,
    recordingOptions: { persist: true, outputSampleRate: 16_000, outputEncoding: "pcmFormatInt16" },
  });

  return {
    isActive: () => !hasError && !hasEnded,
    read: () => ({ text: transcript.getText(), audio, failure }),
    stop: async () => {
      if (hasEnded) return;
      recognizer.stop();
      const timeout = setTimeout(() => recognizer.abort(), FINAL_RESULT_TIMEOUT_MS);
      await ended;
      clearTimeout(timeout);
    },
    release: () => audio && deleteTemporaryFile(audio.content.uri),
  };
};
