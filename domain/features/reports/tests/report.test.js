import { findMatch } from "../placements.js";
import { reportPage } from "../templates/index.js";

describe("the report's page", () => {
  const typed = '<i x="1">';
  const all = (...fields) => Object.fromEntries(fields.map((field) => [field, typed]));
  const date = "2020-10-07";
  const piece = {
    ...all("name", "brand", "room", "model", "serial", "summary"),
    installDate: date,
    tasksDone: [all("title")],
    dueNext: [{ ...all("title"), nextDueDate: "2027-04-07" }],
  };
  const sheet = {
    ...all("technicianName", "problem", "notes"),
    firm: all("name", "address", "phone", "email", "licenseNumber", "taxNumber", "invoiceTerms"),
    customer: all("name", "phone", "email"),
    site: all("name", "address"),
    date: "2027-01-07",
    equipment: [piece],
    photoKeys: ["not on this device"],
    lines: [{ ...all("description"), kind: "part", quantity: "1", unitPrice: "5", amount: "5" }],
    totals: { subtotal: "5", tax: "0", rounding: "0", total: "5" },
    taxRate: "0",
    currency: "USD",
    signature: { ...all("signerName"), signedAt: "2027-01-09T01:00:00.000Z" },
  };
  const pageIn = (language, timeZone = "UTC") =>
    reportPage(sheet, { language, timeZone, pictures: {} });

  test.each(["en", "ar"])("in %s holds no typed markup and no broken picture", (language) => {
    expect(pageIn(language)).toContain("&lt;i x=&quot;1&quot;&gt;");
    expect(pageIn(language)).not.toMatch(/<i |<img/);
  });

  test("reads right to left in Arabic", () => {
    expect(pageIn("ar")).toMatch(/<html lang="ar" dir="rtl">.*الإجمالي/s);
  });

  test("dates the signature where it is read, and moves no calendar date", () => {
    expect(pageIn("en", "Pacific/Honolulu")).toMatch(/Oct 7, 2020.*Jan 8, 2027/s);
    expect(pageIn("en", "Pacific/Auckland")).toMatch(/Oct 7, 2020.*Jan 9, 2027/s);
  });
});

describe("matching a report's equipment", () => {
  const items = [
    { id: "trashed", serial: "AB-1", deletedAt: "2027-01-01T00:00:00.000Z" },
    { id: "bare", serial: null },
    { id: "twin", serial: "ab 1" },
  ];
  const earlier = [{ placements: { theirs: "bare" } }];

  test.each([
    ["the serial comes first", { itemId: "theirs", serial: "AB1" }, "twin"],
    ["then the last choice", { itemId: "theirs", serial: null }, "bare"],
    ["two missing serials are no match", { itemId: "other", serial: null }, undefined],
  ])("%s", (_, piece, id) => {
    expect(findMatch(piece, items, earlier)?.id).toBe(id);
  });
});
