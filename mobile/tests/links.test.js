import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { Linking } from "react-native";
import { newHousehold } from "../../test/support/household";
import Item from "../src/screens/equipment/Item";
import { expectText, pressButton, typeText } from "./interactions";
import { launchApp, openLink } from "./launchApp";
import { setAirplaneMode } from "./nativeNetworking";
import { openApp } from "./openApp";
import { server } from "./remoteServer";

const SERIAL = "CX1234567";

let owner;
let home;
let item;
let shareUrl;

const expectItemScreen = () =>
  waitFor(() => expect(screen.UNSAFE_getByType(Item).props.route.params.id).toBe(item.id));

const expectPageInBrowser = () =>
  waitFor(() =>
    expect(Linking.openURL.mock.calls).toEqual([[shareUrl.replace("/share/", "/page/")]]),
  );

const scanCode = async (data, type = "qr") =>
  fireEvent(await waitFor(() => screen.UNSAFE_getByType(CameraView)), "barcodeScanned", {
    data,
    type,
  });

beforeAll(async () => {
  ({ owner, home } = await newHousehold(server));
  item = await owner.create("/items", {
    propertyId: home.id,
    name: "Boiler",
    category: "hvac",
    serial: SERIAL,
  });
  shareUrl = (await owner.create("/share-links", { itemIds: [item.id] })).url;
});

beforeEach(() => Linking.openURL.mockClear());

test("a mail's link that arrives at sign-in opens its record afterwards", async () => {
  await openApp(null);
  await typeText("E-mail address", owner.user.email);
  await openLink(`https://tendbook.example.com/app/items/${item.id}`);
  await pressButton("Send code");
  await expectText("Check your e-mail");
  await typeText("Code", await server.readMailedCode(owner.user.email));
  await pressButton("Sign in");
  await expectItemScreen();
});

test("a sticker's link launches the owner's app at the item, with no signal", async () => {
  await openApp(owner);
  screen.unmount();
  setAirplaneMode(true);
  launchApp({ initialUrl: shareUrl });
  await expectItemScreen();
});

test("someone else's sticker opens in the browser", async () => {
  await openApp((await newHousehold(server)).owner);
  await openLink(shareUrl);
  await expectPageInBrowser();
});

test("a signed-out app hands a sticker to the browser", async () => {
  await openApp(null);
  await expectText("Send code");
  await openLink(shareUrl);
  await expectPageInBrowser();
});

test("Search's scanner opens the item of a serial's barcode, after one that matches nothing", async () => {
  await openApp(owner, "search");
  await pressButton("Scan to find");
  await scanCode("ZZ000111", "code128");
  await expectText(/^None of your equipment/);
  await scanCode(SERIAL, "code128");
  await expectItemScreen();
});

test("the label scanner opens the item of a sticker", async () => {
  await openApp(owner, `edit/item?propertyId=${home.id}&scan=true`);
  await scanCode(shareUrl);
  await expectItemScreen();
});

test("the label scanner offers the item that has the scanned serial", async () => {
  await openApp(owner, `edit/item?propertyId=${home.id}&scan=true`);
  await scanCode(SERIAL, "code128");
  await pressButton("Open it");
  await expectItemScreen();
});
