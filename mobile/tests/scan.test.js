import { act, fireEvent, screen } from "@testing-library/react-native";
import { CameraView, useCameraPermissions } from "expo-camera";
import { Linking } from "react-native";
import { openApp, tours } from "./openApp";

jest.mock("expo-camera", () => {
  const { Component } = jest.requireActual("react");
  class MockCameraView extends Component {
    takePictureAsync() {}
    render() {
      return null;
    }
  }
  return { CameraView: MockCameraView, useCameraPermissions: jest.fn() };
});

const WAIT_OPTIONS = { timeout: 60_000 };

const takePicture = jest.spyOn(CameraView.prototype, "takePictureAsync");

const findButton = (name) => screen.findByRole("button", { name }, WAIT_OPTIONS);

const pressButton = async (name) => fireEvent.press(await findButton(name));

const emitCameraEvent = (name, payload) =>
  act(() => screen.UNSAFE_getByType(CameraView).props[name](payload));

const openScanner = async (permission) => {
  useCameraPermissions.mockReturnValue([null, async () => permission]);
  const { session } = tours.find((tour) => tour.session.user.email === "owner@tendbook.test");
  await openApp(session);
  await pressButton("Add item");
  await pressButton("Scan label");
  await findButton("Choose photo");
};

beforeEach(() => {
  takePicture.mockReset().mockRejectedValue(new Error("Image could not be captured"));
});
afterEach(() => jest.useRealTimers());

test("Android's raw barcode payload is parsed instead of its display value", async () => {
  await openScanner({ granted: true });
  emitCameraEvent("onBarcodeScanned", {
    type: "datamatrix",
    data: "WTW5100HW0CX1234567",
    raw: "WTW5100HW0\x1dCX1234567",
  });
  expect(await screen.findByDisplayValue("CX1234567", {}, WAIT_OPTIONS)).toBeTruthy();
});

test("the shutter is disabled until the camera is ready", async () => {
  await openScanner({ granted: true });
  expect(await findButton("Take photo")).toBeDisabled();
  emitCameraEvent("onCameraReady");
  expect(await findButton("Take photo")).toBeEnabled();
});

test("a barcode does not start a second capture while the shutter's is pending", async () => {
  takePicture.mockReturnValue(new Promise(() => {}));
  await openScanner({ granted: true });
  emitCameraEvent("onCameraReady");
  await pressButton("Take photo");
  jest.useFakeTimers();
  emitCameraEvent("onBarcodeScanned", { type: "code128", data: "CX1234567" });
  act(() => jest.runOnlyPendingTimers());
  expect(takePicture).toHaveBeenCalledTimes(1);
});

test("a camera that fails to start is explained", async () => {
  await openScanner({ granted: true });
  emitCameraEvent("onMountError", { message: "Camera is in use" });
  expect(screen.getByText(/The camera could not start/)).toBeTruthy();
});

test("a denied permission links to the device's settings", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings");
  await openScanner({ granted: false });
  await pressButton("Open device settings");
  expect(openSettings).toHaveBeenCalled();
});
