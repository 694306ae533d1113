import { reportPage } from "../templates/index.js";

describe("the report's page", () => {
  const typed = '<i x="1">';
  const all = (...fields) => Object.fromEntries(fields.map((field) => [field, typed]));
  const date = "2020-10-07";
  const piece = {
    ...all("name", "brand", "room", "model", "serial", "summary"),
    itemId: "piece",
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
    signature: {
      ...all("signerName"),
      signedAt: "2027-01-09T01:00:00.000Z",
      date: "2027-01-08",
      work: { problem: `${typed}.`, equipment: [], noteDigests: [], photoKeys: [] },
    },
  };
  const pageIn = (language) => reportPage(sheet, { language, pictures: {} });

  test.each(["en", "ar"])("in %s holds no typed markup and no broken picture", (language) => {
    expect(pageIn(language)).toContain("&lt;i x=&quot;1&quot;&gt;");
    expect(pageIn(language)).not.toMatch(/<i |<img/);
  });

  test("reads right to left in Arabic", () => {
    expect(pageIn("ar")).toMatch(/<html lang="ar" dir="rtl">.*الإجمالي/s);
  });

  test("prints the date on which it was signed", () => {
    expect(pageIn("en")).toMatch(/accepted by.*Jan 8, 2027/s);
  });
});
