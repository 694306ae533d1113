import { readPdf } from "../../../test/pdfText.js";
import { makePhoto } from "../../../test/support/files.js";
import { newHousehold } from "../../../test/support/household.js";
import { newRental } from "../../../test/support/rental.js";
import { STORES, usePrintingServer } from "../../../test/support/server.js";

describe.each(STORES)("the home handbook on %s", (store) => {
  const server = usePrintingServer(store);

  const printHome = async (query = "") => {
    server.parts.clock.set("2027-01-07T12:00:00Z");
    const { owner, home, item } = await newHousehold(server, { timeZone: "Pacific/Honolulu" });
    const { create, upload } = owner;
    const itemId = item.id;
    await owner.update(`/items/${itemId}`, {
      name: "<b>x</b>",
      model: "59SC5B",
      serial: "3821A47102",
      installDate: "2020-10-07",
      price: "4350",
      notes: "Key under the mat",
    });
    await create("/warranties", {
      itemId,
      provider: "Carrier",
      startDate: "2020-10-07",
      endDate: "2030-10-07",
    });
    await create("/documents", {
      itemId,
      type: "photo",
      mediaKey: await upload(await makePhoto(64, 48)),
    });
    await create("/documents", {
      itemId,
      type: "receipt",
      mediaKey: await upload(await makePhoto(32, 96)),
    });
    await owner.update(`/properties/${home.id}`, { currency: "EUR" });
    await create("/service-records", {
      itemId,
      date: "2026-03-04",
      summary: "New igniter, €185",
      cost: "185",
    });
    const trashed = await create("/items", { propertyId: home.id, name: "Trashed" });
    await owner.delete(`/items/${trashed.id}`);
    const worn = await create("/items", { propertyId: home.id, name: "Old dryer" });
    await create(`/items/${worn.id}/replace`, { name: "New dryer", price: "600" });

    const { body } = await owner.get(`/properties/${home.id}/handbook${query}`).expect(200);
    const pictureWidths = body.toString("latin1").match(/(?<=\/Width )\d+/g);
    return { ...(await readPdf(body)), pictureWidths };
  };

  test("it holds each item's photo, label, warranties and history, and no costs", async () => {
    const { text, pictureWidths } = await printHome();
    const facts = [
      "<b>x</b>",
      "59SC5B",
      "3821A47102",
      "6 years",
      "Oct 7, 2020",
      "Until Oct 7, 2030",
      "Repair",
    ];
    expect(facts.filter((fact) => !text.includes(fact))).toEqual([]);
    expect(text).toMatch(/New dryer.*Retired equipment Old dryer/);
    expect(text).not.toMatch(/[$€]|185|4,350|Key under|Trashed/);
    expect(pictureWidths).toEqual(["64"]);
  });

  test("with costs, its totals keep each currency apart", async () => {
    const { text } = await printHome("?costs=true");
    expect(text).toContain("$4,350.00 + €600.00");
    expect(text).toContain("New igniter, €185 From the owner's records €185.00");
  });

  test.each(["handbook", "inventory"])("a viewer cannot print the %s", async (path) => {
    const { owner, home } = await newHousehold(server);
    const viewer = await server.signIn();
    await owner.admit(viewer, { scopeType: "property", scopeId: home.id, role: "viewer" });
    await viewer.post(`/properties/${home.id}/${path}`, {}).expect(404);
  });

  test("a tenant cannot print the landlord's", async () => {
    const { tenant, building } = await newRental(server);
    await tenant.get(`/properties/${building.id}/handbook`).expect(404);
  });
});
