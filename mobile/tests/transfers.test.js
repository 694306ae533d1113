import { File, Paths, UploadType } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { createTransfers } from "../src/device/transfers";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const api = { get: jest.fn() };
const { downloadFile, uploadFile } = createTransfers({
  api,
  apiUrl: "https://api.test",
  session: { token: "t" },
});
const headers = { Authorization: "Bearer t" };
const ZIP = { name: "Tendbook.zip", mime: "application/zip", sizeBytes: 200 };

const mockFreeBytes = (bytes) =>
  jest.spyOn(Paths, "availableDiskSpace", "get").mockReturnValue(bytes);

const mockDownloadTask = (runDownload) =>
  jest.spyOn(File, "createDownloadTask").mockImplementation((url, file, options) => ({
    downloadAsync: async () => runDownload(options),
  }));

const mockUploadResponse = (status, body) =>
  jest.spyOn(File.prototype, "upload").mockResolvedValue({ status, body });

const createPickedFile = () => {
  const cachedCopy = new File(Paths.cache, "export.zip");
  cachedCopy.write("PK");
  return { content: { uri: cachedCopy.uri } };
};

beforeEach(() => {
  shareAsync.mockClear();
  mockFreeBytes(1000);
});
afterEach(() => jest.restoreAllMocks());

describe("downloadFile", () => {
  test("shares the file that it downloads to", async () => {
    const createTask = mockDownloadTask(() => {});
    await downloadFile("/export", ZIP, {});

    const [[url, file, options]] = createTask.mock.calls;
    expect([url, file.name, options.headers]).toEqual([
      "https://api.test/export",
      ZIP.name,
      headers,
    ]);
    expect(shareAsync).toHaveBeenCalledWith(
      file.uri,
      expect.objectContaining({ mimeType: ZIP.mime }),
    );
  });

  test("reports progress as a fraction of sizeBytes", async () => {
    mockDownloadTask(({ onProgress }) => onProgress({ bytesWritten: 50, totalBytes: -1 }));
    const onProgress = jest.fn();
    await downloadFile("/export", ZIP, { onProgress });
    expect(onProgress).toHaveBeenCalledWith(0.25);
  });

  test("does not share an interrupted download", async () => {
    mockDownloadTask(() => Promise.reject(new Error("Connection reset")));
    await expect(downloadFile("/export", ZIP, {})).rejects.toMatchObject({ code: "offline" });
    expect(shareAsync).not.toHaveBeenCalled();
  });

  test("a refused download rejects with the server's code", async () => {
    mockDownloadTask(() => Promise.reject(new Error("Unable to download a file: HTTP 401")));
    api.get.mockRejectedValueOnce({ code: "signed_out" });
    await expect(downloadFile("/export", ZIP, {})).rejects.toMatchObject({ code: "signed_out" });
  });

  test("a download that meets a busy server is repeated", async () => {
    mockDownloadTask(jest.fn().mockRejectedValueOnce(new Error("server returned HTTP 503")));
    await downloadFile("/export", ZIP, {});
    expect(shareAsync).toHaveBeenCalledTimes(1);
  });

  test("rejects before starting if sizeBytes exceeds the free disk space", async () => {
    mockFreeBytes(100);
    const createTask = mockDownloadTask(() => {});
    await expect(downloadFile("/export", ZIP, {})).rejects.toMatchObject({ code: "device_full" });
    expect(createTask).not.toHaveBeenCalled();
  });
});

describe("uploadFile", () => {
  test("sends the multipart field that the server reads", async () => {
    const upload = mockUploadResponse(202, '  {"alreadyHere":1}');
    expect(await uploadFile("/restore", createPickedFile(), {})).toEqual({ alreadyHere: 1 });
    expect(upload).toHaveBeenCalledWith(
      "https://api.test/restore",
      expect.objectContaining({ uploadType: UploadType.MULTIPART, fieldName: "file", headers }),
    );
  });

  test("deletes the picker's cached copy", async () => {
    mockUploadResponse(200, "{}");
    const pickedFile = createPickedFile();
    await uploadFile("/restore", pickedFile, {});
    expect(new File(pickedFile.content.uri).exists).toBe(false);
  });

  test.each([
    [400, '{"code":"not_an_export"}', "not_an_export"],
    [502, "<h1>Bad gateway</h1>", "server_error"],
  ])("rejects status %i with an error code", async (status, body, code) => {
    mockUploadResponse(status, body);
    await expect(uploadFile("/restore", createPickedFile(), {})).rejects.toMatchObject({ code });
  });
});
