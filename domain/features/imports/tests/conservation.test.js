import fc from "fast-check";
import { read } from "./support.js";

// Each cell gets a text that no other has, so it can be looked for in the preview.

const createWord = (number) =>
  `Zq${[...String(number)].map((digit) => "bcdfghjklm"[digit]).join("")}x`;

const CELL_BUILDERS = {
  word: createWord,
  code: (number) => `K${number}-X`,
  date: (number) => new Date(Date.UTC(2015, 0, number)).toJSON().slice(0, 10),
  amount: (number) => `${number}.25`,
  email: (number) => `a${number}@example.test`,
  phone: (number) => `555-01${number}`,
  street: (number) => `${number} Kiln Way`,
};

/** The titles of each kind, with the kind of cell that each usually holds. */
const COLUMNS = {
  equipment: {
    ...{ Item: "word", Description: "word", Brand: "word", Model: "code", Serial: "code" },
    ...{ Room: "word", Bought: "date", Price: "amount", Total: "amount", Type: "word" },
    ...{ Status: "word", Seller: "word", "Asset tag": "code", "Warranty end": "date" },
    ...{ "Warranty provider": "word", "Last service": "date", "No.": "code", Colour: "word" },
  },
  history: {
    ...{ Date: "date", Equipment: "word", "Asset tag": "code", Brand: "word", Model: "code" },
    ...{ Serial: "code", Room: "word", Work: "word", Type: "word", Cost: "amount" },
    ...{ "Parts cost": "amount", Technician: "word", Status: "word", Keeper: "word" },
  },
  customers: {
    ...{ Name: "word", "First name": "word", Company: "word", Email: "email", Phone: "phone" },
    ...{ Mobile: "phone", Address: "street", City: "word", "Billing address": "street" },
    ...{ Equipment: "word", Brand: "word", Serial: "code", Installed: "date" },
    ...{ "Last service": "date", "Customer id": "code", Keeper: "word" },
  },
};

/** A cell is empty, repeats the one above so that rows merge, or is of its own or another kind. */
const cellPlan = fc.oneof(
  { arbitrary: fc.constantFrom("empty", "above", "above", "usual", "usual"), weight: 12 },
  fc.constantFrom(...Object.keys(CELL_BUILDERS)),
);

const buildRows = (titles, plans, usualCells) => {
  let number = 100;
  let above = [];
  return plans.map((rowPlans) => {
    above = titles.map((title, index) => {
      const plan = rowPlans[index];
      if (plan === "empty") return "";
      if (plan === "above" && above[index]) return above[index];
      return (CELL_BUILDERS[plan] ?? CELL_BUILDERS[usualCells[title]])(number++);
    });
    return above;
  });
};

test.each(Object.keys(COLUMNS))(
  "every cell of a sheet of %s is in a record, in a question or in a row that is listed as left out",
  (kind) => {
    const allTitles = Object.keys(COLUMNS[kind]);
    const checkCells = (titles, plans) => {
      const rows = buildRows(titles, plans, COLUMNS[kind]);
      const { records, problems } = read([titles, ...rows], { kind, notes: true, headerRow: 1 });
      fc.pre(records.length > 0);
      const skippedRows = problems
        .filter(({ outcome }) => outcome === "skipped")
        .map(({ row }) => row);
      const cells = rows.filter((_, index) => !skippedRows.includes(index + 2)).flat();
      const json = JSON.stringify([records, problems.filter(({ outcome }) => outcome === "asked")]);
      expect(cells.filter((cell) => !json.includes(cell))).toEqual([]);
    };
    const rowPlans = fc.array(cellPlan, {
      minLength: allTitles.length,
      maxLength: allTitles.length,
    });
    const property = fc.property(
      fc.shuffledSubarray(allTitles, { minLength: allTitles.length - 8 }),
      fc.array(rowPlans, { minLength: 2, maxLength: 6 }),
      checkCells,
    );
    fc.assert(property, { seed: 20, numRuns: 60 });
  },
);
