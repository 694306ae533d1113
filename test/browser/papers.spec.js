import { newHousehold } from "../support/household.js";
import { addPaper, printSample } from "../support/papers.js";
import { expect, photoFile, test } from "./fixtures.js";

const toPickedFile = async (sample) => ({
  name: `${sample}.pdf`,
  mimeType: "application/pdf",
  buffer: await printSample(sample),
});

const dropFiles = (files) => {
  const dataTransfer = new DataTransfer();
  for (const { name, bytes } of files)
    dataTransfer.items.add(new File([new Uint8Array(bytes)], name));
  document.body.dispatchEvent(new DragEvent("drop", { dataTransfer, bubbles: true }));
};

test("a receipt that was read right is filed in one tap", async ({ server, person }) => {
  const { owner, home } = await newHousehold(server);
  const item = await owner.create("/items", { propertyId: home.id, name: "Dishwasher" });
  await addPaper(owner, await printSample("usTill"));
  await server.parts.worker.readPapers();
  await person.signIn(owner.user.email);
  await person.tap(/^1 paper to file/);
  await person.sees("Price $849.00");

  await person.page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener("pointerdown", () => (window.tapCount += 1), true);
  });
  await person.tap("File under Dishwasher");
  await expect
    .poll(() => owner.read(`/items/${item.id}`))
    .toMatchObject({ purchaseDate: "2026-03-14", price: "849.00" });
  expect(await person.page.evaluate(() => window.tapCount)).toBe(1);

  for (const path of ["records", `items/${item.id}?tab=documents`]) {
    await person.visit(path);
    await person.sees("Dishwasher receipt");
    await person.sees("HARTLEY'S HOME CENTER · Mar 14, 2026 · $972.37");
  }
});

test("an ambiguous date is asked, and what is unticked is not saved", async ({
  server,
  person,
}) => {
  const { owner, item } = await newHousehold(server);
  await addPaper(owner, await printSample("usSingle"));
  await server.parts.worker.readPapers();
  await person.signIn(owner.user.email, "papers");
  await person.tap("Add Refrigerator and file");
  await person.sees("Choose one first.");

  await person.choose("Apr 3, 2026");
  await person.byRole("checkbox", "2-year warranty").click();
  await person.tap("Add Refrigerator and file");
  await expect
    .poll(() => owner.list("/items"))
    .toEqual(
      expect.arrayContaining([
        item,
        expect.objectContaining({ serial: "HRA4412087", purchaseDate: "2026-04-03" }),
      ]),
    );
  expect(await owner.list("/warranties")).toEqual([]);
});

test("offline, a pile outlasts a restart, is filed by hand or is read later", async ({
  server,
  person,
}) => {
  const { owner } = await newHousehold(server);
  await person.signIn(owner.user.email);
  await person.isSynced();
  await person.setOffline(true);
  const bill = await toPickedFile("usHvac");
  await person.page.evaluate(dropFiles, [
    { name: bill.name, bytes: [...bill.buffer] },
    { name: "notes.docx", bytes: [1, 2, 3] },
  ]);
  await person.sees("“notes.docx” was not added");
  await person.tap("Dismiss");
  await person.pickFile("Photos", [await photoFile("IMG_1.jpg"), await photoFile("IMG_2.jpg")]);
  await person.tap("Same paper as above");
  await person.sees("2 pages");

  await person.page.reload();
  await person.sees("Will be read when you are online");
  await person.tap("File by hand");
  await person.choose("Contract");
  await person.tap("File");
  await person.sees("Filed: Alder Street contract");

  await person.setOffline(false);
  await expect
    .poll(() => owner.list("/documents"))
    .toMatchObject([{ name: "Alder Street contract", mime: "application/pdf" }]);
  await server.parts.worker.readPapers();
  await person.tap("File under Furnace");
  await expect
    .poll(() => owner.list("/service-records"))
    .toMatchObject([{ date: "2026-10-22", provider: "Harbor Heating & Air", cost: "412.50" }]);
});
