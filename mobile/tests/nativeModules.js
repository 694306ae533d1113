// Stand-ins for the native code that jest-expo does not cover.

import "react-native-gesture-handler/jestSetup";
import { Image } from "react-native";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual("@gorhom/bottom-sheet"),
  // The real list needs a native view's handle.
  BottomSheetFlatList: jest.requireActual("react-native").FlatList,
}));
// jest-expo's ImageLoader has an older signature than React Native calls it with.
Image.getSize = (uri, onSuccess) => onSuccess(320, 240);
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  selectionAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}));
jest.mock("expo-network", () => ({ addNetworkStateListener: () => ({ remove: () => {} }) }));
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
jest.mock("expo/dom/internal", () => ({ WebView: "DomComponent" }));
jest.mock("expo-camera", () => {
  const grantPermission = async () => ({ granted: true });
  return {
    ...jest.requireActual("expo-camera"),
    useCameraPermissions: () => [null, grantPermission],
  };
});
