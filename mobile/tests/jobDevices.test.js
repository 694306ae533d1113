import { fireEvent, render, screen } from "@testing-library/react-native";
import { useKeepAwake } from "expo-keep-awake";
import { createRef } from "react";
import { AppState } from "react-native";
import SignaturePad from "../src/device/SignaturePad";
import RecordingGuard from "../src/screens/dictation/RecordingGuard";

jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));

test("a signature read while the WebView loads resolves to null", async () => {
  const pad = createRef();
  render(<SignaturePad ref={pad} />);
  const pendingRead = pad.current.read();
  fireEvent(screen.UNSAFE_getByType("WebView"), "loadEnd");
  expect(await pendingRead).toBeNull();
});

describe("RecordingGuard", () => {
  test("prevents auto-lock", () => {
    useKeepAwake.mockClear();
    render(<RecordingGuard onBackground={jest.fn()} />);
    expect(useKeepAwake).toHaveBeenCalled();
  });

  test.each([
    ["background", 1],
    ["inactive", 0],
  ])("in the app state %s calls onBackground %i times", (appState, expectedCallCount) => {
    const onBackground = jest.fn();
    render(<RecordingGuard onBackground={onBackground} />);
    const [, listener] = AppState.addEventListener.mock.lastCall;
    listener(appState);
    expect(onBackground).toHaveBeenCalledTimes(expectedCallCount);
  });
});
