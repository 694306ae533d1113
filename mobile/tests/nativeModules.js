// Stand-ins for the native code that jest-expo does not cover.

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-notifications", () => jest.requireActual("./notificationCentre").expoModule);
jest.mock("react-native-webview", () => ({ WebView: "WebView" }));
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("expo-audio", () => ({
  RecordingPresets: { HIGH_QUALITY: {} },
  useAudioRecorder: () => ({}),
  useAudioRecorderState: () => ({ isRecording: false, durationMillis: 0 }),
  useAudioPlayer: () => ({}),
  useAudioPlayerStatus: () => ({ playing: false }),
}));
jest.mock("expo-intent-launcher", () => ({ startActivityAsync: jest.fn(async () => ({})) }));
jest.mock("expo-camera", () => {
  const grantPermission = async () => ({ granted: true });
  return {
    ...jest.requireActual("expo-camera"),
    useCameraPermissions: () => [null, grantPermission],
  };
});
