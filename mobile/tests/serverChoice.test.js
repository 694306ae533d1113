import { createServer } from "node:http";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { newHousehold } from "../../test/support/household";
import { deviceShelf } from "../src/hooks/useStored";
import { expectText, pressButton, typeText } from "./interactions";
import { launchApp } from "./launchApp";
import { setAirplaneMode } from "./nativeNetworking";
import { openApp } from "./openApp";
import { server } from "./remoteServer";

/** A second server, which gives every request the same `reply`. */
const otherServer = { url: null, reply: null, requests: [] };

const httpServer = createServer((request, response) => {
  otherServer.requests.push({ path: request.url, token: request.headers.authorization });
  response.writeHead(200, { "Content-Type": "application/json", Connection: "close" });
  response.end(JSON.stringify(otherServer.reply));
});

const connectTo = async (address) => {
  await typeText("Server address", address);
  await pressButton("Connect");
};

beforeAll(async () => {
  await new Promise((resolve) => httpServer.listen(0, "127.0.0.1", resolve));
  otherServer.url = `http://127.0.0.1:${httpServer.address().port}`;
});

beforeEach(async () => {
  Object.assign(otherServer, { reply: { product: "tendbook" }, requests: [] });
  await AsyncStorage.clear();
});

afterAll(() => new Promise((resolve) => httpServer.close(resolve)));

test("a build with no address asks for one, once", async () => {
  launchApp({ builtInUrl: null });
  await connectTo(server.url);
  await expectText("Send code");
  screen.unmount();

  launchApp({ builtInUrl: null });
  await expectText(`Server: ${new URL(server.url).host}`);
});

test("an address where something else answers is refused", async () => {
  otherServer.reply = { ok: true };
  launchApp({ builtInUrl: null });
  await connectTo(otherServer.url);
  await expectText("No Tendbook server is running at this address.");
});

test("the session of an earlier build is not sent to the chosen server", async () => {
  const { token, user } = await server.signIn();
  await deviceShelf.write([["session", { token, user }]]);
  launchApp({ builtInUrl: null });
  await connectTo(otherServer.url);
  await expectText("Send code");
  expect(otherServer.requests).toEqual([{ path: "/.well-known/tendbook" }]);
});

test("a server that returns the same user id gets no old token and no sync", async () => {
  const { owner } = await newHousehold(server);
  await openApp(owner, "more");
  // The token cannot be revoked, so it stays on the phone.
  setAirplaneMode(true);
  await pressButton(/^Sign out/);
  await expectText("Sign out of this device?");
  await pressButton("Sign out");
  await pressButton(/^Server: /);
  await typeText("Server address", otherServer.url);
  setAirplaneMode(false);
  Object.assign(otherServer.reply, { token: "other", user: owner.user });

  await pressButton("Connect");
  await typeText("E-mail address", owner.user.email);
  await pressButton("Send code");
  await typeText("Code", "123456");
  await pressButton("Sign in");

  await expectText(/^Has your server moved/);
  expect(otherServer.requests).toEqual([
    { path: "/.well-known/tendbook" },
    { path: "/auth/code" },
    { path: "/auth/verify" },
  ]);
});
