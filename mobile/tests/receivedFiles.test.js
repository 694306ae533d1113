import { screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import * as Sharing from "expo-sharing";
import { newHousehold } from "../../test/support/household";
import { deviceShelf } from "../src/hooks/useStored";
import { chooseRadio, expectText, pressButton, selectOption } from "./interactions";
import { launchApp, openLink } from "./launchApp";
import { openApp } from "./openApp";
import { createAsset } from "./pickedAssets";
import { server } from "./remoteServer";
import "./nativeNetworking";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }));
jest.mock("expo-sharing");

const PDF_TEXT = "%PDF-1.4\n%%EOF";

let payloads = [];

/** Leaves a file where the system's share sheet does. */
const shareFile = (name, text = PDF_TEXT) => {
  const { uri } = createAsset(name, new TextEncoder().encode(text));
  payloads = [...payloads, { shareType: "file", contentUri: uri, originalName: name }];
};

const fileAsFurnaceManual = async () => {
  await pressButton("File by hand");
  await chooseRadio("Manual");
  await selectOption("For", "Furnace");
  await pressButton("File");
};

const expectDocuments = (owner, expected) =>
  waitFor(async () => expect(await owner.list("/documents")).toMatchObject(expected));

beforeEach(() => {
  payloads = [];
  Sharing.getSharedPayloads.mockImplementation(() => payloads);
  Sharing.getResolvedSharedPayloadsAsync.mockImplementation(async () => payloads);
  Sharing.clearSharedPayloads.mockImplementation(() => {
    for (const { contentUri } of payloads) new File(contentUri).delete();
    payloads = [];
  });
});

test("a PDF that launches the app is filed on the chosen item", async () => {
  const { owner, item } = await newHousehold(server);
  shareFile("guide.pdf");
  await openApp(owner);
  await fileAsFurnaceManual();
  await expectDocuments(owner, [
    { itemId: item.id, name: "guide.pdf", type: "manual", sizeBytes: PDF_TEXT.length },
  ]);
});

test("a file that is shared while signed out outlasts a restart", async () => {
  const { owner } = await newHousehold(server);
  shareFile("receipt.pdf");
  await openApp(null);
  await expectText(/Sign in to file them/);
  await waitFor(() => expect(payloads).toEqual([]));
  screen.unmount();

  await deviceShelf.write([["session", { token: owner.token, user: owner.user }]]);
  launchApp();
  await fileAsFurnaceManual();
  await expectDocuments(owner, [{ name: "receipt.pdf" }]);
});

test("files that are shared with the open app become papers", async () => {
  const { owner } = await newHousehold(server);
  await openApp(owner);
  shareFile("furnace.pdf");
  shareFile("fridge.pdf");
  await openLink("tendbook://expo-sharing");
  await expectText("fridge.pdf");
  await waitFor(async () => expect(await owner.list("/papers")).toHaveLength(2));
});

test("a share that the system delivers again is listed once", async () => {
  Sharing.clearSharedPayloads.mockImplementationOnce(() => {});
  shareFile("receipt.pdf");
  await openApp((await newHousehold(server)).owner);
  await openLink("tendbook://expo-sharing");
  await waitFor(() => expect(payloads).toEqual([]));
  expect(await screen.findAllByText("receipt.pdf")).toHaveLength(1);
});

test("a file of another kind is named and refused", async () => {
  shareFile("notes.docx", "Some notes");
  await openApp((await newHousehold(server)).owner);
  await expectText("Dismiss");
  await expectText(/notes\.docx/);
  await expectText("Nothing to file");
});
