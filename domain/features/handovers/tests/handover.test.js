import { createRowSet } from "../../../store/rowSet.js";
import { EXTRAS, rowsForBuyer } from "../handover.js";

const scope = "property:home";
const itemId = "furnace";

const db = createRowSet();
const put = (table, row) => db.set(table, row.id, { scope, ...row });
put("properties", { id: "home", name: "Alder Street", ownerId: "private" });
put("items", { id: itemId, price: "costs", notes: "notes", fieldAddedLater: "private" });
put("items", { id: "next door", scope: "property:other", name: "private" });
put("serviceRecords", { id: "entry", itemId, cost: "costs", notes: "notes", jobId: "private" });
put("documents", { id: "receipts", itemId, type: "receipt" });
put("documents", { id: "jobReports", itemId, type: "warranty", jobId: "private" });

// Each value above is named after the choice that alone lets it through.
test.each([[[]], ...EXTRAS.map((extra) => [[extra]]), [EXTRAS]])(
  "with %j chosen, a buyer gets just that",
  async (extras) => {
    const rows = await rowsForBuyer(db, { scope, itemIds: [itemId, "next door"], extras });
    const values = Object.values(rows).flat().flatMap(Object.values);
    expect([...EXTRAS, "private"].filter((one) => values.includes(one))).toEqual(extras);
  },
);

test.each([
  ["Extended warranty $450.pdf", [], "Extended warranty ….pdf"],
  ["Garanti 450 kr.pdf", [], "Garanti ….pdf"],
  ["warranty_cost_450.pdf", [], "warranty_cost_….pdf"],
  ["Photo 2026-03-04 at 10.30.15.jpeg", [], "Photo 2026-03-04 at 10.30.15.jpeg"],
  ["Extended warranty $450.pdf", ["costs"], "Extended warranty $450.pdf"],
])("the document %s, with %j chosen, reaches the buyer as %s", async (name, extras, expected) => {
  const home = createRowSet();
  home.set("items", itemId, { id: itemId, scope });
  home.set("documents", "policy", { id: "policy", scope, itemId, type: "warranty", name });
  const { documents } = await rowsForBuyer(home, { scope, itemIds: [itemId], extras });
  expect(documents).toMatchObject([{ name: expected }]);
});
