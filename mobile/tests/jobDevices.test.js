import { fireEvent, render, screen } from "@testing-library/react-native";
import { useKeepAwake } from "expo-keep-awake";
import { createRef } from "react";
import { AppState } from "react-native";
import SignaturePad from "../src/device/SignaturePad";
import RecordingGuard from "../src/screens/dictation/RecordingGuard";

jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));

const mockInjectJavaScript = jest.fn();

jest.mock("react-native-webview", () => {
  const { createElement, useImperativeHandle } = jest.requireActual("react");
  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ injectJavaScript: mockInjectJavaScript }));
    return createElement("WebView", props);
  }
  return { WebView };
});

test("a signature read while the WebView loads resolves to null", async () => {
  const pad = createRef();
  render(<SignaturePad ref={pad} />);
  const pendingRead = pad.current.read();
  fireEvent(screen.UNSAFE_getByType("WebView"), "loadEnd");
  expect(await pendingRead).toBeNull();
});

test("a signature is redrawn to fit a pad that rotation has narrowed", () => {
  render(<SignaturePad onBegin={jest.fn()} />);
  const webView = screen.UNSAFE_getByType("WebView");
  const postMessage = (data) => fireEvent(webView, "message", { nativeEvent: { data } });
  postMessage("BEGIN");
  fireEvent(webView, "layout", { nativeEvent: { layout: { width: 300, height: 500 } } });
  postMessage(
    JSON.stringify([
      {
        points: [
          { x: 4, y: 50 },
          { x: 596, y: 150 },
        ],
      },
    ]),
  );

  const expectedStrokes = [
    {
      points: [
        { x: 2, y: 225 },
        { x: 298, y: 275 },
      ],
    },
  ];
  expect(mockInjectJavaScript).toHaveBeenLastCalledWith(
    expect.stringContaining(`fromData(${JSON.stringify(expectedStrokes)}`),
  );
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
