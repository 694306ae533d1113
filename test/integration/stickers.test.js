import { writeFile } from "node:fs/promises";
import { newHousehold } from "../support/household.js";
import { usePrintingServer } from "../support/server.js";
import { runProgram, useTemporaryDirectory } from "./support/programs.js";

// A sheet of stickers, rasterised by Poppler and scanned by ZBar.

const STICKERS_PER_PAGE = 12;

const server = usePrintingServer();
const resolvePath = useTemporaryDirectory();
const models = Array.from({ length: STICKERS_PER_PAGE }, (_, index) => `MODEL-${index + 10}`);

beforeAll(async () => {
  const { owner, home } = await newHousehold(server);
  const itemIds = [];
  for (const model of models) {
    itemIds.push((await owner.create("/items", { propertyId: home.id, name: "Heater", model })).id);
  }
  const pdf = await owner.create("/share-links/stickers", { itemIds });
  await writeFile(resolvePath("stickers.pdf"), pdf);
});

const scanStickers = async (dpi) => {
  const options = { cwd: resolvePath() };
  const rasterArgs = ["-r", String(dpi), "-gray", "-singlefile", "stickers.pdf", "page"];
  await runProgram("pdftoppm", rasterArgs, options);
  const scanArgs = ["--quiet", "--raw", "--nodbus", "-Sdisable", "-Sqrcode.enable", "page.pgm"];
  return (await runProgram("zbarimg", scanArgs, options)).trim().split("\n");
};

const readModel = async (url) => {
  const { origin, pathname } = new URL(url);
  expect(origin).toBe(server.url);
  const page = await server.anonymous.get(pathname).accept("html").expect(200);
  return /MODEL-\d+/.exec(page.text)?.[0];
};

test.each([150, 300])("at %i dpi, each sticker opens the page of a different item", async (dpi) => {
  const scannedModels = await Promise.all((await scanStickers(dpi)).map(readModel));
  expect(scannedModels.sort()).toEqual(models);
});
