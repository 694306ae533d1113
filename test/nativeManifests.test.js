import { execFile } from "node:child_process";
import { cp, mkdtemp, readFile, rm, symlink } from "node:fs/promises";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

const require = createRequire(import.meta.url);
const { AndroidConfig } = require("expo/config-plugins");
const { default: plist } = require("@expo/plist");

const ROOT = fileURLToPath(new URL("..", import.meta.url));
const HOST = "tendbook.example.com";

let directory;
let infoPlist;
let entitlements;
let androidManifest;

const readGenerated = (path) => readFile(join(directory, path), "utf8");

const readPlist = async (path) => plist.parse(await readGenerated(path));

/** Generates the native projects from the template that the `expo` package contains. */
const runPrebuild = async () => {
  for (const name of ["app.json", "package.json", "assets", "plugins"])
    await cp(join(ROOT, "mobile", name), join(directory, name), { recursive: true });
  await symlink(join(ROOT, "node_modules"), join(directory, "node_modules"), "junction");
  const template = join(ROOT, "node_modules/expo/template.tgz");
  await promisify(execFile)(
    process.execPath,
    [require.resolve("expo/bin/cli"), "prebuild", "--no-install", "--template", template],
    {
      cwd: directory,
      env: {
        ...process.env,
        CI: "1",
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_PUBLIC_API_URL: `https://${HOST}`,
      },
    },
  );
};

const findIntentFilters = (action) => {
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(androidManifest);
  return activity["intent-filter"].filter(
    (filter) => filter.action[0].$["android:name"] === `android.intent.action.${action}`,
  );
};

const listAttribute = (elements, name) => elements.flatMap(({ $ }) => $[`android:${name}`] ?? []);

beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), "tendbook-prebuild-"));
  await runPrebuild();
  infoPlist = await readPlist("ios/Tendbook/Info.plist");
  entitlements = await readPlist("ios/Tendbook/Tendbook.entitlements");
  androidManifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    join(directory, "android/app/src/main/AndroidManifest.xml"),
  );
});

afterAll(() => rm(directory, { recursive: true }));

describe("iOS", () => {
  test("has a scene manifest", () => {
    const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: "EXExpoAppSceneDelegate" },
    ]);
  });

  test("asks for four permissions", () =>
    expect(Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"))).toHaveLength(
      4,
    ));

  test.each(["Camera", "Microphone", "PhotoLibrary", "SpeechRecognition"])(
    "explains the %s permission in both languages",
    async (name) => {
      const key = `NS${name}UsageDescription`;
      expect(infoPlist[key]).toMatch(/^Tendbook /);
      expect(await readGenerated("ios/Tendbook/Supporting/ar.lproj/InfoPlist.strings")).toContain(
        key,
      );
    },
  );

  test("has the background modes of the task manager, and not audio", () => {
    expect(infoPlist.UIBackgroundModes).toEqual(["fetch", "processing"]);
    expect(infoPlist.BGTaskSchedulerPermittedIdentifiers).toEqual([
      "com.expo.modules.backgroundtask.processing",
    ]);
  });

  test("opens the tendbook scheme", () =>
    expect(infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain(
      "tendbook",
    ));

  test("is entitled to the server's links and an app group, and not to push", () =>
    expect(entitlements).toEqual({
      "com.apple.developer.associated-domains": [`applinks:${HOST}`],
      "com.apple.security.application-groups": ["group.app.tendbook"],
    }));

  test("has a share extension for images and files", async () => {
    const { NSExtension } = await readPlist("ios/expo-sharing-extension/Info.plist");
    expect(NSExtension.NSExtensionAttributes.NSExtensionActivationRule).toEqual({
      NSExtensionActivationSupportsFileWithMaxCount: 20,
      NSExtensionActivationSupportsImageWithMaxCount: 20,
    });
  });

  test("has the app's name in the share sheet", async () =>
    expect((await readPlist("ios/expo-sharing-extension/Info.plist")).CFBundleDisplayName).toBe(
      "Tendbook",
    ));
});

describe("Android", () => {
  test("keeps the session token out of backups", () =>
    expect(listAttribute(androidManifest.manifest.application, "allowBackup")).toEqual(["false"]));

  test("opens the tendbook scheme", () =>
    expect(
      findIntentFilters("VIEW").flatMap(({ data }) => listAttribute(data, "scheme")),
    ).toContain("tendbook"));

  test("verifies its claim to the server's links and stickers", () => {
    const { data } = findIntentFilters("VIEW").find(
      ({ $ }) => $?.["android:autoVerify"] === "true",
    );
    expect(new Set(listAttribute(data, "host"))).toEqual(new Set([HOST]));
    expect(listAttribute(data, "pathPrefix")).toEqual(["/app/", "/public/share/"]);
  });

  test.each(["SEND", "SEND_MULTIPLE"])("receives PDFs and images by %s", (action) =>
    expect(listAttribute(findIntentFilters(action)[0].data, "mimeType")).toEqual([
      "application/pdf",
      "image/*",
    ]),
  );
});
