import { formatFor } from "../../../templates/format.js";
import { maskAmounts, maskCode, maskProse } from "../masking.js";

const list = (text) => text.trim().split(/\s*[|\n]\s*/);

const AMOUNTS = list(`
  $185 | $ 185 | 185$ | $1,299.00 | $.99 | US$45 | C$ 80 | R$ 1.250,00 | $1.2k | $100-150
  $100 to 150 | $45 USD | €45 | 45 € | 45€50 | 1.000,45 € | 1 200,50 € | 120,- € | £60 | ¥12000
  ₹1,20,000 | Rs. 4500 | 99¢ | USD 120 | usd120 | 120USD | 120 eur | CHF 1'250.50 | Fr. 80.-
  450 kr | 300 zł | 1500 Kč | 5000 руб | 3000円 | 25 JD | JOD 25.500 | 150 SAR | AED 300
  185 dollars | 40 bucks | 60 quid | 60 pounds | 80 euros | 2 grand | 5 thousand dollars
  two hundred and fifty dollars | ＄１８５ | ١٩٫٩٩ $ | ٢٥ دينار | ١٬٢٠٠ ريال | 150 ر.س | ٣٠ د.أ
  ۲۵۰ درهم | 3 آلاف جنيه | خمسة وعشرين دينارا | 185.00 | 19,99 | 1,299.00 | ١٩٫٩٩
  1200$CAD | Rs4500 | JD25
`);

const PHONES = list(`
  503-555-0142 | (503) 555-0142 | (503)555-0142 | 503.555.0142 | 503 555 0142 | 5035550142
  1-800-555-0142 | 1 (800) 555-0142 | 1-800-GO-PIPES | 555-0142 | 503-555-0142 ext. 12
  503–555–0142 | 503 - 555 - 0142 | +1 503 555 0142 | +15035550142 | +44 (0)20 7946 0958
  020 7946 0958 | 07700 900123 | 030/1234567 | 06.12.34.56.78 | 06 12 34 56 78 | (02) 9876 5432
  612 345 678 | 9123 4567 | 98765 43210 | 00962791234567 | 0791234567 | 06-5551234
  ٠٧٩١٢٣٤٥٦٧ | +٩٦٢ ٧٩ ١٢٣ ٤٥٦٧ | ۰۹۱۲۳۴۵۶۷۸۹ | ５０３-５５５-０１４２
`);

const EMAILS = list(`
  bob@example.com | Bob.O'Neil+hvac@mail.example.co.uk | bob @ example.com | bob@example
  5035550142@163.com | jürgen@müller.example | bob＠example.com | bob(at)example.com
  bob [at] example [dot] com | bob at example dot com | bob at gmail.com
`);

const HARMLESS = list(`
  2026-03-04 | 03/04/2026 | 04.03.2026 | 3/4/26 | 2026-03-04 10:30 | March 4, 2026 | 2019-2023
  ٢٠٢٦/٠٣/٠٤ | 16x25x1 | 16 × 25 × 1, MERV 11 | 19.75x21.50x0.75 | 20x20 | ١٦×٢٥×١ | W10295370A
  WPW10130913 | DA29-00020B | RG240T6-1NAWW | AED4675YQ1 | 3392519 | 242252702 | 00631200
  62-22868-93 | 47-100436-05 | 511-330-148 | 0130F00010 | part 5304506518 | P/N: 240-1234
  serial no. 1404123456 | R-410A | 2 pounds of R410A | 40,000 BTU | 120/240 V | 45/5 µF | 1.25 in
  3.50" WC | 1.28 gpf | 12.50 amps | firmware 2.10 | INV-0042 | error E24 | 50 gal | 2 x 4
  RP19804 | RS232 | FR-4 | 279838 3977767 | 12/2025 01/2026
`);

describe("prose", () => {
  test.each([...AMOUNTS, ...PHONES, ...EMAILS])("hides %s", (typed) => {
    expect(maskProse(typed)).toBe("•••");
    expect(maskProse(`New valve, ${typed}, works`)).toBe("New valve, •••, works");
    expect(maskProse(`صمام جديد ${typed} ويعمل`)).toBe("صمام جديد ••• ويعمل");
  });

  test.each(HARMLESS)("keeps %s", (typed) => {
    expect(maskProse(`Fitted ${typed} today`)).toBe(`Fitted ${typed} today`);
    expect(maskProse(`${typed} $20`)).toBe(`${typed} •••`);
    expect(maskProse(`503-555-0142, ${typed}`)).toBe(`•••, ${typed}`);
  });

  test.each([
    ["Paid 185 in cash on 2026-03-04", "Paid ••• in cash on 2026-03-04"],
    ["Paid the plumber 450 for it", "Paid the plumber ••• for it"],
    ["Paid on March 14, paid in 2026", "Paid on March 14, paid in 2026"],
    ["The bill came to 350", "The bill came to •••"],
    ["Bill replaced 12 fuses", "Bill replaced 12 fuses"],
    ["Cost was about 1,240", "Cost was about •••"],
    ["parts 120, labor 80", "parts •••, labor •••"],
    ["Cost - 185", "Cost - •••"],
    ["Price – 450", "Price – •••"],
    ["Cost (450)", "Cost (•••)"],
    ["Total - 1,200", "Total - •••"],
    ["Labor - 120, parts - 85", "Labor - •••, parts - •••"],
    ["Labor (2 hours), paid - 2026-03-04", "Labor (2 hours), paid - 2026-03-04"],
    ["Checked pressure 85.00", "Checked pressure •••"],
    ["New nozzle 12.50", "New nozzle •••"],
    ["New nozzle 2.50 €", "New nozzle •••"],
    ["Replaced thermostat for 68.", "Replaced thermostat for •••."],
    ["Set new toilet for 250.", "Set new toilet for •••."],
    ["Fixed it for 185.", "Fixed it for •••."],
    ["Ran it for 20 minutes", "Ran it for 20 minutes"],
    ["Charged 2 lbs of R-22 at 85/hr", "Charged 2 lbs of R-22 at •••/hr"],
    ["2 x 15.00 and 2x15€", "2 x ••• and 2x•••"],
    ["20$ 2 filters", "••• 2 filters"],
    ["Filter 16 x 25 x 1 250 €", "Filter 16 x 25 x 1 •••"],
    ["Filter 16x25x1 503-555-0142", "Filter 16x25x1 •••"],
    ["Call Bob on 5550142", "Call Bob on •••"],
    ["tel5550142", "tel•••"],
    ["Service call: fitted W10295370", "Service call: fitted W10295370"],
    ["+1 503 555 0142 2026-03-04", "••• 2026-03-04"],
    ["Bob \u202d(503)\u00a0555\u20110142\u202c", "Bob •••"],
    ["Bought at example.com", "Bought at example.com"],
    ["تبديل الفلتر ب٢٥دينار", "تبديل الفلتر ب•••"],
    ["التكلفة ٤٥، هاتف ٥٥٥١٢٣٤", "التكلفة •••، هاتف •••"],
    ["🔧 <b>x</b> ½ turn $5", "🔧 <b>x</b> ½ turn •••"],
  ])("%s", (typed, shown) => expect(maskProse(typed)).toBe(shown));

  test("leaves no digit of two private things side by side", () => {
    const things = [...AMOUNTS, ...PHONES];
    const pairs = things.flatMap((first) => things.map((second) => `${first} ${second}`));
    expect(pairs.filter((pair) => /\p{Nd}/u.test(maskProse(pair)))).toEqual([]);
  });

  test("hides money as any common locale writes it", () => {
    const written = list(
      "en-US|en-IN|de-DE|de-CH|fr-FR|pt-BR|sv-SE|pl-PL|ja-JP|ar-JO|ar-SA",
    ).flatMap((locale) =>
      list("USD|EUR|GBP|CAD|CHF|INR|BRL|SEK|PLN|JPY|JOD|SAR|AED|EGP").map((currency) =>
        formatFor(locale).money("12345.60", currency),
      ),
    );
    expect(written.filter((money) => /\p{Nd}/u.test(maskProse(money)))).toEqual([]);
  });
});

describe("a model or serial number", () => {
  test.each(list("1404123456|0833A032628|110.26002010|123-456-7890|KD-55|PH1234567|40 LE|RS2500"))(
    "%s stays whole",
    (code) => expect(maskCode(code)).toBe(code),
  );

  test.each(list("$899|899 USD|bob@example.com|+1 503 555 0142|503-555-0142"))(
    "loses an added %s",
    (aside) => expect(maskCode(`RG240T6 ${aside}`)).toBe("RG240T6 •••"),
  );
});

test("amounts can be hidden alone", () => {
  expect(maskAmounts("Igniter $185, 503-555-0142")).toBe("Igniter •••, 503-555-0142");
});

test.each(
  list(`
    Manifold pressure 3.50, nozzle 1.25 80B. Set thermostat for 68.
    Inlet pressure was 10.50 | Amp draw: 4.25 | Nozzle 1.10 | Delavan 1.25 80°B
    Aquastat is set for 180.
  `),
)("the readings in %s are not amounts", (note) => expect(maskAmounts(note)).toBe(note));

test.each(
  list(`
    12 Alder Street | 12 alder street | 4501 NE 33rd Ave | 7B Birch Ln | 90 Old Mill Drive
    12 شارع الملك حسين
    12 alder st | 12 Alder Cir | 12 Alder Circle | 12 Alder Pl | 12 ALDER DR | 1200 Pacific Hwy
    14 Oak Pkwy
  `),
)("the street address %s is masked", (address) =>
  expect(maskProse(`New pump at ${address}, done`)).toBe("New pump at •••, done"),
);

test.each(
  list(`
    Fitted 2 brass street elbows | Added 1 three way valve | Ran 40 feet to the street
    Fitted 1 new belt drive | Fitted 2 new st. steel hoses | Fitted 2 new PL lamps
  `),
)("%s is not a street address", (summary) => expect(maskProse(summary)).toBe(summary));
