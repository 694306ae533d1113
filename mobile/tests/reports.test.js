import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Axios } from "axios";
import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { toDataURL } from "qrcode";
import { installFakeMicrophone } from "./fakeMicrophone";
import { openApp, tours } from "./openApp";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

// Does not return the handler's promise, which may be waiting for the test's next event.
const pressButton = async (label) => {
  fireEvent.press(await screen.findByText(label));
};

const leaveInCache = (name) => {
  const file = new File(Paths.cache, name);
  file.write(name);
  return file.uri;
};

/** The pad's web view answers when it is asked for its ink. */
const confirmSignature = async (data) => {
  await pressButton("Confirm signature");
  fireEvent(screen.UNSAFE_getByType("WebView"), "message", { nativeEvent: { data } });
};

const openJobOffline = async () => {
  const { session } = tours.find((tour) => tour.session.user.email === "technician@tendbook.test");
  const request = jest.spyOn(Axios.prototype, "request");
  await openApp(session);
  request.mockRejectedValue(new Error("Network Error"));
  await pressButton("No heat since last night");
};

afterEach(() => Axios.prototype.request.mockRestore());

test("with no signal, a phone records a note, takes a signature and prints the report", async () => {
  printToFileAsync.mockResolvedValue({ uri: leaveInCache("printed.pdf") });
  const { player } = installFakeMicrophone("audio frames");
  await openJobOffline();
  await pressButton("Dictate a note");
  await pressButton(/^Stop recording/);
  fireEvent.press(await screen.findByLabelText("Play recording"));
  await waitFor(() => expect(player.play).toHaveBeenCalled());
  const kept = new File(player.replace.mock.lastCall[0].uri);
  expect([kept.extension, await kept.text()]).toEqual([".aac", "audio frames"]);

  await pressButton("Sign and send");
  await pressButton("Continue to sign");
  await confirmSignature("EMPTY");
  await screen.findByText("Sign in the white box first.");
  const ink = await toDataURL("Any picture will do");
  await confirmSignature(ink);
  await pressButton("Share PDF");
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());

  const [{ html }] = printToFileAsync.mock.lastCall;
  expect(html).toContain("Hot surface igniter");
  expect(html).toContain(ink.split(",")[1]);
  expect(html).not.toContain("Bring a lamp");
  expect(decodeURI(shareAsync.mock.lastCall[0])).toMatch(/Service report .* Harbor Heating\.pdf$/);
});
