import { openSyncedDevice } from "../../../test/support/device.js";
import { newHousehold } from "../../../test/support/household.js";
import { search } from "../../../test/support/search.js";
import { useServer } from "../../../test/support/server.js";
import { buildTextPdf } from "../../../test/support/textFiles.js";

const server = useServer();

describe("the bill of a history entry", () => {
  let owner, entry;

  beforeAll(async () => {
    const household = await newHousehold(server);
    owner = household.owner;
    const billKey = await owner.upload(
      await buildTextPdf(["Terms", "Thermocouple 30.00"]),
      "Bill.pdf",
    );
    const values = { itemId: household.item.id, date: "2026-03-01", summary: "Repair", billKey };
    entry = await owner.create("/service-records", values);
    await server.parts.worker.extractTexts();
  });

  test("is found by its text", async () =>
    expect(await search(owner, "thermocouple")).toMatchObject([
      { table: "serviceRecords", id: entry.id, page: 2 },
    ]));

  test("has its text on a device", async () => {
    const { texts } = await openSyncedDevice(server, owner);
    await texts.download();
    expect((await texts.loadText(entry.billKey)).pages[1]).toContain("Thermocouple");
  });
});
