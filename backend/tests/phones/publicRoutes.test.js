import request from "supertest";
import { startServer } from "../../../test/support/server.js";
import { readPhoneSettings } from "../../phoneSettings.js";

const FINGERPRINT = Array(32).fill("AB").join(":");

const ENV = {
  APPLE_APP_ID: "ABCDE12345.app.tendbook",
  ANDROID_CERT_SHA256: FINGERPRINT.toLowerCase(),
  PRIVACY_CONTACT: "Acme <privacy@example.com>",
};

let server;

beforeAll(async () => {
  server = await startServer("memory", readPhoneSettings(ENV));
});

afterAll(() => server.close());

const get = (path) => request(server.url).get(path);

test("Apple's association file gives the app its links and stickers", async () => {
  const { body } = await get("/.well-known/apple-app-site-association").expect(200);
  expect(body.applinks.details).toEqual([
    {
      appIDs: [ENV.APPLE_APP_ID],
      components: [{ "/": "/app" }, { "/": "/app/*" }, { "/": "/public/share/*" }],
    },
  ]);
});

test("Android's asset links name the package and its certificate", async () => {
  const { body } = await get("/.well-known/assetlinks.json").expect(200);
  expect(body[0].target).toEqual({
    namespace: "android_app",
    package_name: "app.tendbook",
    sha256_cert_fingerprints: [FINGERPRINT],
  });
});

test.each(["APPLE_APP_ID", "ANDROID_CERT_SHA256"])("a malformed %s is named", (name) =>
  expect(() => readPhoneSettings({ [name]: "app.tendbook" })).toThrow(name),
);

test("the privacy page names the operator, as text", async () => {
  const { text } = await get("/privacy").expect(200);
  expect(text).toContain("Acme &lt;privacy@example.com&gt;");
});

test("the privacy page prefers the app's language to the browser's", async () => {
  const { text } = await get("/privacy?language=ar").set("Accept-Language", "en");
  expect(text).toContain('<html lang="ar" dir="rtl">');
});
