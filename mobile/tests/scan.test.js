import "../src/device/polyfills";
import "../src/i18n";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { Linking } from "react-native";
import ScanButton from "../src/components/Labels/ScanButton";
import Viewfinder from "../src/components/Labels/Viewfinder";
import WordCanvas from "../src/components/Labels/WordCanvas";
import { LookProvider } from "../src/context/LookContext";

jest.mock("expo-camera", () => {
  const { Component } = jest.requireActual("react");
  class MockCameraView extends Component {
    takePictureAsync() {}
    render() {
      return null;
    }
  }
  const denyPermission = async () => ({ granted: false });
  return { CameraView: MockCameraView, useCameraPermissions: () => [null, denyPermission] };
});

const WAIT_OPTIONS = { timeout: 30_000 };

const takePicture = jest.spyOn(CameraView.prototype, "takePictureAsync");

const findText = (text) => screen.findByText(text, {}, WAIT_OPTIONS);

const emitCameraEvent = (name, payload) =>
  fireEvent(screen.UNSAFE_getByType(CameraView), name, payload);

/** Emits `barcode` and runs the timer that triggers the automatic capture. */
const scanBarcode = (barcode) => {
  jest.useFakeTimers();
  emitCameraEvent("barcodeScanned", barcode);
  act(() => {
    jest.runOnlyPendingTimers();
  });
  jest.useRealTimers();
};

const renderViewfinder = async () => {
  const onCapture = jest.fn();
  render(<Viewfinder onCapture={onCapture} />, { wrapper: LookProvider });
  await findText("Take photo");
  return onCapture;
};

beforeEach(() => {
  takePicture.mockReset().mockRejectedValue(new Error("Image could not be captured"));
});

test("Android's raw barcode payload is parsed instead of its display value", async () => {
  const onCapture = await renderViewfinder();
  scanBarcode({ type: "datamatrix", data: "WTW5100HW0CX1234567", raw: "WTW5100HW0\x1dCX1234567" });
  await waitFor(() => expect(onCapture).toHaveBeenCalled(), WAIT_OPTIONS);
  expect(onCapture.mock.calls[0][0].live.serial[0]).toBe("CX1234567");
});

test("the shutter is disabled until the camera is ready", async () => {
  await renderViewfinder();
  expect(screen.getByText("Take photo")).toBeDisabled();
  emitCameraEvent("cameraReady");
  expect(screen.getByText("Take photo")).toBeEnabled();
});

test("a barcode does not start a second capture while the shutter's is pending", async () => {
  takePicture.mockReturnValue(new Promise(() => {}));
  await renderViewfinder();
  emitCameraEvent("cameraReady");
  fireEvent.press(screen.getByText("Take photo"));
  scanBarcode({ type: "code128", data: "CX1234567" });
  expect(takePicture).toHaveBeenCalledTimes(1);
});

test("a camera that fails to start is explained", async () => {
  await renderViewfinder();
  emitCameraEvent("mountError", { message: "Camera is in use" });
  expect(screen.getByText(/The camera could not start/)).toBeOnTheScreen();
});

test("a denied permission links to the device's settings", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings");
  render(<ScanButton atOnce />, { wrapper: LookProvider });
  fireEvent.press(await findText("Open device settings"));
  expect(openSettings).toHaveBeenCalled();
});

test("a word on the photo is a checkbox that reports its word", async () => {
  const word = { text: "58STA090", box: { x: 200, y: 100, width: 160, height: 30, angle: 1.5 } };
  const size = { width: 400, height: 300 };
  const onToggle = jest.fn();
  const props = { uri: "file:///label.jpg", imageSize: size, size, words: [word], onToggle };
  render(<WordCanvas {...props} selectedWords={[]} />, { wrapper: LookProvider });
  fireEvent.press(await screen.findByRole("checkbox", { name: word.text }, WAIT_OPTIONS));
  await waitFor(() => expect(onToggle).toHaveBeenCalledWith(word), WAIT_OPTIONS);
});
