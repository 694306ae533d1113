import { toCompactKey } from "../../search/search.js";
import { listLikelyDates } from "../dateQuestion.js";
import { readPaper, readReceipt } from "../reading/readPaper.js";
import { SAMPLES, toPages } from "./samples.js";

const today = "2027-01-09";

const readText = (text, options) => readPaper(toPages(text), { today, ...options });
const readSample = (name) => readPaper(SAMPLES[name].pages, { today });

test.each(Object.entries(SAMPLES))("the first suggestions for %s are right", (_, sample) => {
  const { seller, date, total } = readReceipt(sample.pages, { today });
  expect([toCompactKey(seller[0]), date[0], total[0]]).toEqual([
    toCompactKey(sample.seller),
    sample.date,
    sample.total,
  ]);
});

describe("the seller", () => {
  const ADDRESS = "12 Elm Street\nDayton, OH 45402";
  const BODY = "Nails  5.00\n".repeat(12);

  test.each([
    [
      "under a buyer with a legal form",
      `Bill to\nOak Homes LLC\n${ADDRESS}\nInvoice\nCedar Roofing`,
    ],
    ["in a caption's cell", "Invoice\nCustomer: Oak Homes LLC\nVendor: Cedar Roofing"],
    ["across a wide space", "Cedar  Roofing\nInvoice"],
    ["beside its caption", "From:  Cedar Roofing\nTo:    Oak Homes LLC"],
    ["after a caption with no colon", "Receipt\nSpring Fair\nIssued by Cedar Roofing"],
    ["on a payment slip", `Invoice\nPat Lee\n${BODY}Payment advice\nTo: Cedar Roofing`],
    ["in the bank details", `Invoice\nPat Lee\n${BODY}Bank: First\nAccount name: Cedar Roofing`],
    ["spelt by its web address", `Invoice\n${BODY}Call Cedar Roofing today\nwww.cedarroofing.com`],
    [
      "in a copyright line",
      `Print this page for later\n${BODY}© 2026 Cedar Roofing\ncedarroofing.com`,
    ],
  ])("is found %s", (_, text) =>
    expect(readReceipt(toPages(text), { today }).seller[0]).toBe("Cedar Roofing"),
  );

  test.each([
    ["the buyer", `Ship to\nOak Homes LLC\n${ADDRESS}\npat@oakhomes.com`],
    ["a provider of mailboxes", "Invoice\npat@gmail.com"],
    ["the maker of the form", `Invoice\n${BODY}Powered by www.billmaker.com`],
  ])("is never %s", (_, text) =>
    expect(readReceipt(toPages(text), { today }).seller).not.toContainEqual(
      expect.stringMatching(/oak|gmail|billmaker/i),
    ),
  );
});

describe("dates", () => {
  test.each([
    ["Date 03/04/2026", ["2026-04-03", "2026-03-04"]],
    ["Dayton, OH 45402\nDate 03/04/2026", ["2026-03-04", "2026-04-03"]],
    ["Date 03/04/2026\nDue 03/18/2026", ["2026-03-04"]],
    ["Date 03.04.2026", ["2026-04-03"]],
    ["Date 01/05/2027", ["2027-01-05"]],
    ["Date:25/12/20188:13:39PM", ["2018-12-25"]],
    ["19-03-1818:08", ["2018-03-19"]],
    ["19/03/2014:22", ["2020-03-19"]],
    ["05Mar2018 18:24", ["2018-03-05"]],
    ["Date ٢١/٠٩/٢٠٢٦", ["2026-09-21"]],
    ["Date: 26 0ctober 2023", ["2023-10-26"]],
    ["Date 16-06-25", ["2025-06-16"]],
    ["Dayton, OH 45402\nDate 16-06-25", ["2025-06-16"]],
    ["Date 2016\u00ad08\u00ad10", ["2016-08-10"]],
    ["Kelt: 2026. 01. 20.", ["2026-01-20"]],
    ["Date 31/02/2026", []],
    ["Tel 03-55-12-98-44", []],
  ])("%j is %j", (text, dates) => expect(listLikelyDates(readText(text).date)).toEqual(dates));

  test.each([
    ["dmy", "2026-04-03"],
    ["mdy", "2026-03-04"],
  ])("the order %s settles an ambiguous date", (dateOrder, date) =>
    expect(readText("Date 03/04/2026", { dateOrder }).date).toEqual([date]),
  );
});

test.each([
  ["TOTAL  1,299.00", "1299.00"],
  ["TOTAL  1.299.00", "1299.00"],
  ["Summe EUR  1.000,45", "1000.45"],
  ["T0TALRM12.50", "12.50"],
  ["Total\n$45", "45.00"],
  ["Total  1,250", "1250.00"],
  ["Qty: 1  Total  11.60\nTotal  10.94  0.66", "11.60"],
  ["Total  395.00  79.00  474.00", "474.00"],
  ["Subtotal  24.00\nTax  1.44\nTotal incl. tax  25.44\nTotal payable  33.05", "33.05"],
  ["Total  48.66  319.00", "319.00"],
  ["Receipt\nJan 1, 2026  $65.00", "65.00"],
  ["Total qty  3.00", undefined],
  ["Total  -19.99", undefined],
])("the total of %j is %s", (text, total) => expect(readText(text).total[0]).toBe(total));

describe("prices", () => {
  const listPrices = ({ products }) =>
    products.filter(({ type }) => type).map(({ type, price }) => [type, price]);

  test("the only thing on a receipt cost its total", () =>
    expect(listPrices(readSample("usSingle"))).toEqual([["refrigerator", "1402.92"]]));

  test("one of several things cost its own line", () =>
    expect(listPrices(readSample("usTill"))).toEqual([["dishwasher", "849.00"]]));

  test("one of three alike cost a third of their line", () =>
    expect(listPrices(readSample("onlineOrder"))).toEqual([["smoke_alarm", "49.99"]]));

  test.each([
    "Ceiling fan  2  100.00  200.00",
    "Qty  Item  Amount\n2  Ceiling fan  200.00",
    "Ceiling fan x2  200.00",
    "2 Ceiling fan  200.00",
    "Ceiling fan  200.00\n2 @ 100.00",
  ])("%j is two at 100.00", (text) =>
    expect(listPrices(readText(`${text}\nTotal  200.00`))).toEqual([["ceiling_fan", "100.00"]]),
  );

  test("a line's number is no quantity", () => {
    const text = "No  Description  Amount\n1  Hose  9.00\n2  Washer  700.00\nTotal  709.00";
    expect(listPrices(readText(text))).toEqual([["washer", "700.00"]]);
  });

  test("a discount under a line comes off that line", () => {
    const text = "Washer  700.00\nDiscount  -50.00\nDryer  600.00\nTotal  1,250.00";
    expect(listPrices(readText(text))).toEqual([
      ["washer", "650.00"],
      ["dryer", "600.00"],
    ]);
  });

  test("a total far above the only legible line is not its price", () =>
    expect(listPrices(readText("Microwave  99.00\nTotal  412.80"))).toEqual([
      ["microwave", "99.00"],
    ]));

  test("a part for equipment is not that equipment", () =>
    expect(listPrices(readSample("usCashTill"))).toEqual([]));
});

test("a product has the brand, model and serial that stand by it", () =>
  expect(readSample("usSingle").products).toMatchObject([
    { brand: "Whirlpool", model: "WRF535SWHZ", serial: "HRA4412087" },
  ]));

test.each([
  ["usHvac", { kind: "repair", summary: "Diagnostic fee; Replaced hot surface igniter" }],
  ["ukBoiler", { kind: "maintenance", summary: "Annual service of Vaillant boiler" }],
  ["ukShop", null],
  ["usTill", null],
])("the work on %s is %j", (name, work) => expect(readSample(name).work).toEqual(work));

test.each([
  ["usSingle", 24],
  ["usHvac", 12],
  ["germanShop", 24],
  ["usTill", null],
  ["onlineOrder", null],
])("the warranty on %s lasts %s months", (name, months) =>
  expect(readSample(name).warrantyMonths).toBe(months),
);

test.each([
  ["Dishwasher\nUse and Care Manual", "manual"],
  ["Limited Warranty Certificate", "warranty"],
  ["Residential Lease Agreement\nTotal rent  $1,500.00", "contract"],
  ["Home Inspection Report", "report"],
  ["Ace Roofing\nEstimate\nRoof repair  900.00\nTotal  900.00", "other"],
  ["Ace Plumbing\nInvoice\nReplaced the anode rod\nTotal: $240", "bill"],
  ["Manual Tools Ltd\nHammer  9.00\nTotal  9.00", "receipt"],
])("%j is of the kind %s", (text, kind) => expect(readText(text).kind).toBe(kind));
