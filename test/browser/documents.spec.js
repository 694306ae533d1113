import { fileURLToPath } from "node:url";
import { formatFor } from "@tendbook/domain/templates/format.js";
import { makePdf, makePhoto } from "../support/files.js";
import { newHousehold } from "../support/household.js";
import { day, expect, photoFile, test } from "./fixtures.js";

test.beforeEach(async ({ server, person }) => {
  const { owner, item } = await newHousehold(server);
  await person.signIn(owner.user.email, `items/${item.id}?tab=documents`);
});

const addAndOpenManual = async (person, buffer) => {
  await person.pickFile("Choose file", { name: "guide.pdf", mimeType: "application/pdf", buffer });
  await person.tap("Manual");
  await person.tap(/^guide\.pdf/);
};

const countBlackPixels = (canvas) => {
  const { data } = canvas.getContext("2d").getImageData(0, 0, canvas.width, canvas.height);
  return new Uint32Array(data.buffer).filter((pixel) => pixel === 0xff000000).length;
};

test("a PDF's text is rendered in a phone's browser, even offline", async ({ person }) => {
  await person.isSynced();
  await person.setOffline(true);
  await addAndOpenManual(person, makePdf("Installation guide"));
  await person.tap("Zoom in");
  const canvas = person.byRole("group", "Page 1").locator("canvas");
  await expect.poll(() => canvas.evaluate(countBlackPixels)).toBeGreaterThan(0);
});

test("a damaged PDF gets an explanation", async ({ person }) => {
  await addAndOpenManual(person, Buffer.from("%PDF-1.4\ntruncated"));
  await person.sees("This PDF cannot be shown here");
});

test("zooming keeps the centre of a photo in place", async ({ person }) => {
  await person.pickFile("Choose photo", await photoFile("plate.jpg"));
  await person.tap("Photo");
  await person.tap(/^plate\.jpg/);
  const getCenter = async () => {
    const { x, y, width, height } = await person.byRole("img", "plate.jpg").boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  };
  const { x, y } = await getCenter();
  await person.tap("Zoom in");
  await expect.poll(getCenter).toEqual({ x: expect.closeTo(x, -1), y: expect.closeTo(y, -1) });
});

test("a camera photo is named by its document type and date", async ({ person }) => {
  await person.pickFile("Take photo", await photoFile("1a2b3c4d.jpg"));
  await person.tap("Receipt");
  await person.tap(/^Furnace receipt/);
  await person.sees(`Receipt, ${formatFor("en-US").date(day(0))}`);
});

test("of several files, only the bad one is left out, by name", async ({ person }) => {
  const badFile = { name: "page.pdf", mimeType: "application/pdf", buffer: Buffer.from("<html>") };
  await person.pickFile("Choose file", [badFile, await photoFile("plate.jpg")]);
  await person.sees("“page.pdf” was not added");
  await person.tap("Photo");
  await person.sees("plate.jpg");
});

test("a 12 megapixel photo is reduced before it is stored", async ({ person }) => {
  const buffer = await makePhoto(4032, 3024);
  await person.pickFile("Choose photo", { name: "plate.jpg", mimeType: "image/jpeg", buffer });
  await person.tap("Photo");
  await person.tap(/^plate\.jpg/);
  await expect(person.byRole("img", "plate.jpg")).toHaveJSProperty("naturalWidth", 3264);
});

test("an open HEIC is displayed once the server has converted it", async ({ person }) => {
  const path = fileURLToPath(new URL("../fixtures/portrait.heic", import.meta.url));
  await person.isSynced();
  await person.setOffline(true);
  await person.pickFile("Choose file", path);
  await person.tap("Photo");
  await person.tap(/^portrait/);
  await person.sees("This picture cannot be shown here");
  await person.setOffline(false);
  await expect(person.byRole("img", "portrait.jpg")).toHaveJSProperty("naturalWidth", 96);
});

test("a lifetime warranty opens its linked document", async ({ person }) => {
  await person.pickFile("Choose photo", await photoFile("certificate.jpg"));
  await person.tap("Warranty");
  await person.openTab("Info");
  await person.tap("Add warranty");
  await person.choose("Lifetime");
  await person.select("Linked document", "certificate");
  await person.tap("Save");
  await person.tap("Open the linked document");
  await expect(person.byRole("img", "certificate.jpg")).toBeVisible();
});

test("an upload over a slow connection shows its progress", async ({ person }) => {
  const session = await person.page.context().newCDPSession(person.page);
  const conditions = { offline: false, latency: 0, downloadThroughput: -1 };
  await session.send("Network.enable");
  await session.send("Network.emulateNetworkConditions", {
    ...conditions,
    uploadThroughput: 100_000,
  });
  const buffer = Buffer.concat([makePdf("Guide"), Buffer.alloc(3_000_000)]);
  await person.pickFile("Choose file", { name: "guide.pdf", mimeType: "application/pdf", buffer });
  await person.tap("Manual");
  await expect(person.byRole("progressbar", "Uploading")).toHaveAttribute(
    "aria-valuenow",
    /^[1-9]\d?$/,
  );
});
