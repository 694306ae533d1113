import { readPdf } from "../../../test/pdfText.js";
import { makePdf } from "../../../test/support/files.js";
import { newHousehold } from "../../../test/support/household.js";
import { newRental } from "../../../test/support/rental.js";
import { useServer } from "../../../test/support/server.js";

const server = useServer();

const printKitchen = async () => {
  const { owner, home } = await newHousehold(server);
  const addItem = async (name, room, price) => {
    const { id: itemId } = await owner.create("/items", { propertyId: home.id, name, room, price });
    const mediaKey = await owner.upload(makePdf(`${name} receipt`));
    await owner.create("/documents", { itemId, type: "receipt", mediaKey });
    return itemId;
  };
  const itemIds = [
    await addItem("Fridge", "Kitchen", "1200"),
    await addItem("Oven", "kitchen", "800.50"),
  ];
  await addItem("Dryer", "Laundry", "600");
  const { body } = await owner.post(`/properties/${home.id}/inventory`, { itemIds }).expect(200);
  return { html: server.parts.printer.pages.at(-1), bytes: body };
};

test("an inventory totals the chosen items, by room and in all", async () => {
  const { html } = await printKitchen();
  expect(html.match(/\$[\d,.]+/g)).toEqual(["$2,000.50", "$2,000.50", "$1,200.00", "$800.50"]);
});

test("an inventory ends with the receipts of the chosen items only", async () => {
  const { text } = await readPdf((await printKitchen()).bytes);
  expect(text.match(/\w+(?= receipt)/g)).toEqual(["Fridge", "Oven"]);
});

test("a tenant cannot print the landlord's inventory", async () => {
  const { tenant, building } = await newRental(server);
  await tenant.post(`/properties/${building.id}/inventory`, {}).expect(404);
});
