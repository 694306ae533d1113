import AsyncStorage from "@react-native-async-storage/async-storage";
import { invalid } from "@tendbook/domain/errors/refusal.js";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { storage } from "../src/device/storage";
import { watchUnhandledErrors } from "../src/device/unhandledErrors";
import { errorLog, shareErrorLog } from "../src/services/errorLog";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const originalHandler = ErrorUtils.getGlobalHandler();

beforeEach(() => AsyncStorage.clear());
afterEach(() => ErrorUtils.setGlobalHandler(originalHandler));

test("a fatal error is stored before the default handler ends the app", async () => {
  ErrorUtils.setGlobalHandler(() => AsyncStorage.getItem("device/errorLog"));
  watchUnhandledErrors((error) => errorLog.record("unhandled", error));

  const storedAtExit = await ErrorUtils.getGlobalHandler()(new RangeError(), true);
  expect(storedAtExit).toContain("[unhandled] RangeError");
});

test("an unhandled rejection is reported", () => {
  const onError = jest.fn().mockResolvedValue();
  const error = new RangeError();
  ErrorUtils.setGlobalHandler(jest.fn());
  globalThis.HermesInternal = {
    enablePromiseRejectionTracker: ({ onUnhandled }) => onUnhandled(1, error),
  };
  watchUnhandledErrors(onError);
  delete globalThis.HermesInternal;

  expect(onError).toHaveBeenCalledWith(error);
});

test("the log goes to the share sheet as a text file", async () => {
  await errorLog.record("crash", new TypeError());
  await shareErrorLog();

  const [[uri]] = shareAsync.mock.calls;
  expect(await new File(uri).text()).toMatch(/^Tendbook \d[^]*\[crash\] TypeError/);
});

test.each([
  [new Error("database is locked (code 5 SQLITE_BUSY)"), 1e10, false],
  [new Error("database or disk is full (code 13 SQLITE_FULL)"), 1e10, true],
  [new Error("تعذر حفظ الملف"), 1000, true],
  [invalid("file_gone"), 1000, false],
])("%s with %d bytes free is a full disk: %s", (error, freeBytes, expected) => {
  jest.spyOn(Paths, "availableDiskSpace", "get").mockReturnValue(freeBytes);
  expect(storage.isFullError(error)).toBe(expected);
});
