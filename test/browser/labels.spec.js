import { makePlate } from "../plates/makePlate.js";
import { newHousehold } from "../support/household.js";
import { renderTextPhoto } from "../support/textFiles.js";
import { expect, test } from "./fixtures.js";
import { configureLabelCamera } from "./labelCamera.js";
import { waitUntilStored } from "./storage.js";

const SERIAL = "CNK8181G2C";

configureLabelCamera(SERIAL);

const openEditor = async (server, person) => {
  const household = await newHousehold(server);
  await person.signIn(household.owner.user.email);
  await person.tap("Add item");
  return household;
};

const platePhoto = async () => {
  const { photo: buffer, ...printed } = await makePlate("test", {
    condition: "tilted",
    codes: "none",
  });
  return { printed, file: { name: "plate.jpg", mimeType: "image/jpeg", buffer } };
};

const renderFurnacePlate = async () => {
  const rows = ["GAS FURNACE", "MODEL 58STA090", "58PAV111", "MFG DATE JUN 1998"];
  return { name: "plate.jpg", mimeType: "image/jpeg", buffer: await renderTextPhoto(rows) };
};

test("check 3: a Code128 fills the serial, which is saved only once confirmed", async ({
  server,
  person,
}) => {
  await person.page.context().grantPermissions(["camera"]);
  const { owner } = await openEditor(server, person);
  await person.tap("Scan label");
  await expect(person.field("Serial number")).toHaveValue(SERIAL);
  await person.tap("Close");
  await person.tap("Discard");
  await expect(person.field("Serial number")).toHaveValue("");

  await person.tap("Scan label");
  await person.tap("Confirm");
  await expect(person.field("Serial number")).toHaveValue(SERIAL);
  expect(await owner.list("/items")).toHaveLength(1);
  await person.tap("Save");
  await expect.poll(() => owner.list("/documents")).toMatchObject([{ type: "photo" }]);
  expect((await owner.list("/items")).map(({ serial }) => serial)).toContain(SERIAL);
});

test("a lone barcode can be moved to the model field", async ({ server, person }) => {
  await person.page.context().grantPermissions(["camera"]);
  await openEditor(server, person);
  await person.tap("Scan label");
  await person.tap("Swap model and serial");
  await person.tap("Confirm");
  await expect(person.field("Model")).toHaveValue(SERIAL);
  await expect(person.field("Serial number")).toHaveValue("");
});

test("a correction in an unconfirmed review is in the form after a reload", async ({
  server,
  person,
}) => {
  await person.page.context().grantPermissions(["camera"]);
  await openEditor(server, person);
  await person.tap("Scan label");
  await expect(person.field("Serial number")).toHaveValue(SERIAL);
  await person.fill({ Model: "XR95-TYPED" });
  await waitUntilStored(person, "XR95-TYPED");
  await person.page.reload();
  await expect(person.field("Model")).toHaveValue("XR95-TYPED");
});

test("a scan shows the value that it replaces, and a tap outside asks first", async ({
  server,
  person,
}) => {
  await person.page.context().grantPermissions(["camera"]);
  const { owner, item } = await newHousehold(server);
  await owner.update(`/items/${item.id}`, { serial: "OLD123" });
  await person.signIn(owner.user.email, `edit/item?id=${item.id}`);
  await person.tap("Scan label");
  await person.sees("Replaces “OLD123”");
  await person.page.mouse.click(5, 5);
  await person.tap("Keep editing");
  await person.choose("Keep “OLD123”");
  await person.tap("Confirm");
  await person.seesNo("Check the values");
  await expect(person.field("Serial number")).toHaveValue("OLD123");
});

test("check 4: a denied camera is explained, and the fields still work", async ({
  server,
  person,
}) => {
  await openEditor(server, person);
  await person.tap("Scan label");
  await person.sees("Tendbook may not use the camera");
  await person.select("Category", "Water heater");
  await person.fill({ Name: "Heater", Brand: "Bradford White", "Serial number": "BH6511396" });
  await person.tap("Save");

  await person.tap("Use August 2005");
  await person.sees(/^About \d+ years$/);
});

test("a photo of a plate with no barcode fills brand, model and serial", async ({
  server,
  person,
}) => {
  const { printed, file } = await platePhoto();
  await openEditor(server, person);
  await person.tap("Scan label");
  await person.pickFile("Choose photo", file);
  await expect(person.field("Model")).toHaveValue(printed.model, { timeout: 90_000 });
  await person.tap("Confirm");
  await person.tap("Save");
  await person.sees(`${printed.brand} ${printed.model}`);
  await person.sees(printed.serial);
});

test("a plate gives its type and date, and a tapped word replaces the model", async ({
  server,
  person,
}) => {
  const file = await renderFurnacePlate();
  const { owner } = await openEditor(server, person);
  await person.tap("Scan label");
  await person.pickFile("Choose photo", file);
  await expect(person.field("Model")).toHaveValue("58STA090", { timeout: 90_000 });
  await person.tap("Tap the words on the photo");
  await person.page.getByRole("checkbox", { name: "58PAV111" }).click();
  await person.tap("Confirm");
  await person.fill({ Name: "Old faithful" });
  await person.tap("Save");
  await expect
    .poll(() => owner.list("/items"))
    .toContainEqual(
      expect.objectContaining({
        model: "58PAV111",
        type: "furnace",
        manufactureDate: "1998-06-01",
        precision: { manufactureDate: "month" },
      }),
    );
});

test("a walk puts a plate on the recorded item of its type", async ({ server, person }) => {
  const { owner, home, item } = await newHousehold(server);
  await person.signIn(owner.user.email, `properties/${home.id}/walk`);
  await person.pickFile("Choose photo", await renderFurnacePlate());
  await expect(person.text(/Made June? 1998/)).toBeVisible({ timeout: 90_000 });
  await person.tap(/^Confirm/);
  await expect
    .poll(() => owner.list("/items"))
    .toMatchObject([{ id: item.id, model: "58STA090", manufactureDate: "1998-06-01" }]);
});

test("offline, a barcode still scans, and a photo is read on reconnect", async ({
  server,
  person,
}) => {
  const { printed, file } = await platePhoto();
  const { owner } = await openEditor(server, person);
  await person.setOffline(true);
  await person.tap("Scan label");
  await person.pickFile("Choose photo", file);
  await person.sees(/will be read when you are back online/);
  await person.tap("Confirm");
  await person.fill({ Name: "Cellar unit" });
  await person.tap("Save and add another");

  await person.page.context().grantPermissions(["camera"]);
  await person.sees("Saved Cellar unit");
  await person.tap("Scan label");
  await expect(person.field("Serial number")).toHaveValue(SERIAL);
  await person.tap("Close");
  await person.tap("Discard");
  await person.tap("Back");

  await person.setOffline(false);
  await expect(person.text("Label of Cellar unit")).toBeVisible({ timeout: 90_000 });
  const serials = async () => (await owner.list("/items")).map(({ serial }) => serial);
  expect(await serials()).toEqual([null, null]);
  await person.tap("Check the values");
  await person.fill({ Model: "XR95-TYPED" });
  await waitUntilStored(person, "XR95-TYPED");
  await person.page.reload();
  await person.tap("Check the values");
  await expect(person.field("Model")).toHaveValue("XR95-TYPED");
  await person.tap("Confirm");
  await expect.poll(serials).toContain(printed.serial);
});

test("Back asks before discarding a label photo that has no values yet", async ({
  server,
  person,
}) => {
  await openEditor(server, person);
  await person.setOffline(true);
  await person.tap("Scan label");
  await person.pickFile(/^Choose/, (await platePhoto()).file);
  await person.tap("Confirm");
  await person.tap("Back");
  await person.sees("Discard what you entered?");
});
