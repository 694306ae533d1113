import { File, Paths, UploadType } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { createTransfers } from "../src/device/transfers";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const { save, send } = createTransfers({ apiUrl: "https://api.test", session: { token: "t" } });
const headers = { Authorization: "Bearer t" };
const ZIP = { name: "Tendbook.zip", mime: "application/zip", sizeBytes: 200 };
const PICKED = { content: { uri: "file:///cache/export.zip" } };

const withFreeBytes = (bytes) =>
  jest.spyOn(Paths, "availableDiskSpace", "get").mockReturnValue(bytes);
const replying = (status, body) =>
  jest.spyOn(File.prototype, "upload").mockResolvedValue({ status, body });

afterEach(() => jest.restoreAllMocks());

test("an export is downloaded straight into the file that is shared", async () => {
  withFreeBytes(1000);
  const download = jest
    .spyOn(File, "downloadFileAsync")
    .mockImplementation(async (url, file, options) => options.onProgress({ bytesWritten: 50 }));
  const onProgress = jest.fn();
  await save("/export", ZIP, { onProgress });

  const [[url, file, options]] = download.mock.calls;
  expect([url, file.name, options.headers]).toEqual(["https://api.test/export", ZIP.name, headers]);
  expect(onProgress).toHaveBeenCalledWith(0.25);
  expect(shareAsync).toHaveBeenCalledWith(
    file.uri,
    expect.objectContaining({ mimeType: ZIP.mime }),
  );
});

test("an export that would not fit is refused before it starts", async () => {
  withFreeBytes(100);
  const download = jest.spyOn(File, "downloadFileAsync").mockResolvedValue();
  await expect(save("/export", ZIP, {})).rejects.toMatchObject({ code: "device_full" });
  expect(download).not.toHaveBeenCalled();
});

test("a picked export is uploaded from the disk, in the field that the server reads", async () => {
  const upload = replying(202, '  {"alreadyHere":1}');
  expect(await send("/restore", PICKED, {})).toEqual({ alreadyHere: 1 });
  expect(upload).toHaveBeenCalledWith(
    "https://api.test/restore",
    expect.objectContaining({ uploadType: UploadType.MULTIPART, fieldName: "file", headers }),
  );
});

test.each([
  [400, '{"code":"not_an_export"}', "not_an_export"],
  [502, "<h1>Bad gateway</h1>", "server_error"],
])("a reply of %i becomes an error that the app can word", async (status, body, code) => {
  replying(status, body);
  await expect(send("/restore", PICKED, {})).rejects.toMatchObject({ code });
});
