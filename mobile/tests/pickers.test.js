import "../src/device/polyfills";
import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { pickPhotos } from "../src/device/pickers";
import { createAsset, JPEG_BYTES, PNG_BYTES } from "./pickedAssets";

jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));

/** Stands in for the native decoder. The name of a file that it saves states the image's size. */
const mockImageSize = (originalSize) => {
  let size = originalSize;
  const saveAsync = async ({ format }) =>
    createAsset(
      `${size.width}x${size.height}.${format}`,
      format === "png" ? PNG_BYTES : JPEG_BYTES,
    );
  const context = {
    renderAsync: jest.fn(async () => ({ ...size, saveAsync, release: () => {} })),
    resize: (newSize) => {
      size = newSize;
      return context;
    },
    release: () => {},
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
};

const pickAssets = (...assets) => {
  launchImageLibraryAsync.mockResolvedValue({ assets });
  return pickPhotos();
};

test.each([
  ["a 48 megapixel photo is reduced to 8", { width: 8064, height: 6048 }, "3264x2448.jpeg"],
  ["a portrait photo keeps its shape", { width: 3024, height: 4032 }, "2448x3264.jpeg"],
  ["a long, narrow receipt keeps every pixel", { width: 900, height: 8000 }, "plate.jpg"],
])("%s", async (_, size, expectedName) => {
  mockImageSize(size);
  const { files } = await pickAssets(createAsset("plate.jpg"));
  expect(files).toMatchObject([
    { name: "plate.jpg", content: { uri: expect.stringContaining(expectedName) } },
  ]);
});

test("a large PNG stays a PNG", async () => {
  mockImageSize({ width: 8064, height: 6048 });
  const { files } = await pickAssets(createAsset("logo.png", PNG_BYTES));
  expect(files).toMatchObject([
    { mime: "image/png", uri: expect.stringContaining("3264x2448.png") },
  ]);
});

test("a photo that the device cannot decode is kept as it is", async () => {
  mockImageSize({}).renderAsync.mockRejectedValue(new Error("Could not load the image"));
  const asset = createAsset("plate.jpg");
  expect((await pickAssets(asset)).files).toMatchObject([{ uri: asset.uri }]);
});

test("of several files, only the bad one is rejected, by name", async () => {
  mockImageSize({ width: 640, height: 480 });
  const result = await pickAssets(
    createAsset("first.jpg"),
    createAsset("notes.jpg", "Not a photo"),
    createAsset("last.jpg"),
  );
  expect(result).toMatchObject({
    files: [{ name: "first.jpg" }, { name: "last.jpg" }],
    rejected: [{ name: "notes.jpg", error: { code: "file_type" } }],
  });
});
