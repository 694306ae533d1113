// Version 1 showed outsiders typed text without asking. Each text with a digit is now withheld.
import { unique } from "@tendbook/domain/utils/lists.js";
import { everythingSyncedTo } from "../support/rental.js";
import { MANIFEST, useUpgradedServer } from "./version1.js";

const { ids, paths } = MANIFEST;

const TEXTS_WITH_DIGITS = ["Fridge 900 on sale", "Manual, paid 450.pdf", "New pump came to 180"];

const findTextsWithDigits = (text) => TEXTS_WITH_DIGITS.filter((value) => text.includes(value));

const listValues = (rows, field) => rows.map((row) => row[field]).sort();

describe("after the upgrade", () => {
  const server = useUpgradedServer();

  test("a link shows a summary without a digit, and only the kind of one with a digit", async () => {
    const { body } = await server.anonymous.get(paths.link).accept("json");
    const repairs = body.items.map(({ name, lastRepair }) => [name, lastRepair.summary]);
    expect(repairs).toEqual([
      ["Furnace", "Repair"],
      ["Washer", "New door seal"],
    ]);
  });

  test("a tenant's feed has no text with a digit", async () => {
    expect(findTextsWithDigits(await everythingSyncedTo(server.getAccount("tenant")))).toEqual([]);
  });

  test("a tenant's device erases the texts with a digit that it had synced", async () => {
    const device = await server.openDevice("tenant");
    const readStorage = () => [...device.disk.texts.values()].join();
    expect(findTextsWithDigits(readStorage())).toEqual(TEXTS_WITH_DIGITS);

    await device.sync();

    expect(findTextsWithDigits(readStorage())).toEqual([]);
  });

  test("a tenant's device keeps the other texts, and shows facts in place of those", async () => {
    const { sync, view } = await server.openDevice("tenant");
    await sync();
    expect(listValues(view.find("items"), "name")).toEqual(["Dishwasher", "Refrigerator"]);
    expect(listValues(view.find("tasks"), "title")).toEqual(["Defrost"]);
    expect(listValues(view.find("serviceRecords"), "summary")).toEqual([
      "Cleared the drain",
      "Repair",
    ]);
  });

  test("the owner is asked to review the text that a link withholds", async () => {
    const disclosures = await server
      .getAccount("owner")
      .list(`/properties/${ids.home}/disclosures`);
    const pending = disclosures.filter((row) => row.pending && row.recipient.startsWith("link:"));
    expect(unique(listValues(pending, "value"))).toEqual(["Repair came to 450"]);
  });
});

describe("an offer that was open at the upgrade", () => {
  const server = useUpgradedServer();

  test("gives its buyer no text with a digit and no history photo", async () => {
    const buyer = server.getAccount("buyer");
    await buyer.create(`/handovers/${ids.offer}/accept`);

    const entries = await buyer.list("/service-records");
    expect(listValues(entries, "summary")).toEqual(["New door seal", "New filter", "Repair"]);
    expect(entries.flatMap(({ photoKeys }) => photoKeys)).toEqual([]);
  });
});
