import { readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import sharp from "sharp";
import { prepareZXingModule, writeBarcode } from "zxing-wasm/writer";
import { LAUNCH_OPTIONS } from "./chromium.js";
import { test } from "./fixtures.js";

const [WIDTH, HEIGHT] = [640, 480];
const VIDEO = path.join(tmpdir(), `tendbook-label-${process.pid}.y4m`);
const CAMERA_ARGS = [
  "--use-fake-device-for-media-stream",
  `--use-file-for-fake-video-capture=${VIDEO}`,
];

const writeVideo = async (serial) => {
  const wasmBinary = await readFile(
    new URL(import.meta.resolve("zxing-wasm/writer/zxing_writer.wasm")),
  );
  prepareZXingModule({ overrides: { wasmBinary } });
  const { image } = await writeBarcode(serial, { format: "Code128", scale: 3 });
  const brightness = await sharp(await image.arrayBuffer())
    .resize(WIDTH, HEIGHT, { fit: "contain", background: "white", withoutEnlargement: true })
    .greyscale()
    .raw()
    .toBuffer();
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  await writeFile(VIDEO, [header, brightness, Buffer.alloc((WIDTH * HEIGHT) / 2, 128)]);
};

/** In the calling spec file, Chromium's camera films one grey frame with `serial` as a Code128. */
export const configureLabelCamera = (serial) => {
  test.use({
    launchOptions: { ...LAUNCH_OPTIONS, args: [...LAUNCH_OPTIONS.args, ...CAMERA_ARGS] },
  });
  test.beforeAll(() => writeVideo(serial));
  test.afterAll(() => rm(VIDEO));
};
