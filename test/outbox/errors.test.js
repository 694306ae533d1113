import { createErrorLog, MAX_LOG_ENTRIES } from "@tendbook/mobile/src/offline/errorLog.js";
import { createDisk, openDevice } from "../support/device.js";
import { useServer } from "../support/server.js";
import { logWork, openHousehold } from "./support.js";

describe("the offline client", () => {
  const server = useServer();

  const failNextWrite = ({ storage }) => {
    const { setMany } = storage;
    storage.setMany = async () => {
      storage.setMany = setMany;
      throw new Error("database is locked");
    };
  };

  test("a storage error other than a full disk is shown, and evicts nothing", async () => {
    const { owner, item, device } = await openHousehold(server);
    failNextWrite(device.disk);
    await expect(logWork(device, item)).rejects.toThrow("database is locked");

    const restarted = await openDevice(server, owner, { disk: device.disk, online: false });
    expect(restarted.view.get("items", item.id)).toEqual(item);
  });

  test("a cache write that fails is repeated by the next sync", async () => {
    const { owner, item, device } = await openHousehold(server);
    const entry = await logWork(device, item);
    failNextWrite(device.disk);
    await device.sync();
    await device.sync();

    const restarted = await openDevice(server, owner, { disk: device.disk, online: false });
    expect(restarted.unsent()).toEqual([]);
    expect(restarted.view.find("serviceRecords")).toMatchObject([{ id: entry.id }]);
  });

  test("an exception in the sync loop is an error, and is logged", async () => {
    const { device } = await openHousehold(server);
    device.api.post = async () => ({ feeds: null });
    await device.sync();

    expect(device.status.get()).toMatchObject({ connection: "failed", errorCode: "sync_failed" });
    expect(await device.errorLog.list()).toMatchObject([
      { text: expect.stringMatching(/^\[sync\] TypeError[^]*syncRound\.js/) },
    ]);
  });

  test("being offline is not logged", async () => {
    const { device } = await openHousehold(server);
    device.link.online = false;
    await device.sync();
    expect(await device.errorLog.list()).toEqual([]);
  });
});

describe("the error log", () => {
  const recordAll = async (errors) => {
    const { storage } = createDisk();
    const errorLog = createErrorLog({ storage });
    for (const error of errors) await errorLog.record("crash", error);
    return createErrorLog({ storage }).list();
  };

  const withStack = (stack) => Object.assign(new TypeError("secret"), { stack });

  test.each([
    ["a message", new Error("Gate code 4821\n    at secret (secret.js:1:2)")],
    ["a thrown string", "Bearer secret"],
    ["a parser's excerpt", new SyntaxError('"secret" is not valid JSON')],
    ["a URL", withStack("run@https://example.test/secret/app.js?token=secret:1:2")],
  ])("keeps no text from %s", async (name, error) => {
    const [{ text }] = await recordAll([error]);
    expect(text).not.toMatch(/secret|Gate/);
  });

  test.each([
    ["V8", "    at async run (https://example.test/app.js:1:2)"],
    ["Hermes", "    at run (address at app.js:1:2)"],
    ["JavaScriptCore", "run@https://example.test/app.js:1:2"],
  ])("keeps the stack frames of %s", async (engine, frame) => {
    const [{ text }] = await recordAll([withStack(frame)]);
    expect(text).toBe("[crash] TypeError\n  at run app.js:1:2");
  });

  test("counts a repeated error in one entry", async () => {
    const error = new Error();
    expect(await recordAll([error, error, error])).toMatchObject([{ count: 3 }]);
  });

  test("keeps only the latest entries", async () => {
    const createError = (_, index) => Object.assign(new Error(), { code: `code_${index}` });
    const entries = await recordAll(Array.from({ length: MAX_LOG_ENTRIES + 1 }, createError));
    expect(entries).toHaveLength(MAX_LOG_ENTRIES);
    expect(entries[0].text).toContain("code_1\n");
  });
});
