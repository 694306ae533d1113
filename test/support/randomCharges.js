// Random charges, and what they come to in whole numbers, with none of the product's arithmetic.
import fc from "fast-check";

const QUANTITY_SCALE = 1000n;
const RATE_SCALE = 100_000n;

const sum = (values) => values.reduce((total, value) => total + value, 0n);
const clampToZero = (value) => (value < 0n ? 0n : value);
const toDecimal = (value, scale) => String(Number(value) / Number(scale));
const formatCents = (cents) => (Number(cents) / 100).toFixed(2);

/** Rounds half away from zero. */
const divide = (value, divisor) =>
  (2n * value + (value < 0n ? -divisor : divisor)) / (2n * divisor);

const createLineArbitrary = (min, max) =>
  fc.record({
    quantity: fc.bigInt({ min: 1n, max: 9999n }),
    cents: fc.bigInt({ min, max }),
    taxable: fc.boolean(),
  });

const multiply = ({ quantity, cents }) => quantity * cents;

const calculateExpected = ({ lines, rates }) => {
  const taxBase = clampToZero(sum(lines.filter(({ taxable }) => taxable).map(multiply)));
  const exactTotal = sum(lines.map(multiply)) * RATE_SCALE + taxBase * sum(rates);
  const scale = QUANTITY_SCALE * RATE_SCALE;
  const amounts = lines.map((line) => divide(multiply(line), QUANTITY_SCALE));
  const taxAmounts = rates.map((rate) => divide(taxBase * rate, scale));
  const total = divide(exactTotal, scale);
  return {
    amounts: amounts.map(formatCents),
    taxAmounts: taxAmounts.map(formatCents),
    subtotal: formatCents(sum(amounts)),
    tax: formatCents(sum(taxAmounts)),
    rounding: formatCents(total - sum(amounts) - sum(taxAmounts)),
    total: formatCents(total),
  };
};

const toScenario = ({ charges, discounts, rates }) => {
  const lines = [...charges, ...discounts];
  return {
    taxRate: toDecimal(sum(rates), RATE_SCALE),
    taxes: rates.map((rate, index) => ({
      name: ["GST", "PST"][index],
      rate: toDecimal(rate, RATE_SCALE),
    })),
    lines: lines.map(({ quantity, cents, taxable }, index) => ({
      kind: "part",
      description: `Line ${index + 1}`,
      quantity: toDecimal(quantity, QUANTITY_SCALE),
      unitPrice: formatCents(cents),
      taxable,
    })),
    expected: calculateExpected({ lines, rates }),
  };
};

/** `{ lines, taxRate, taxes, expected }`: charges and discounts, taxed or not, under two taxes. */
export const chargeScenarios = fc
  .record({
    charges: fc.array(createLineArbitrary(0n, 99_999n), { minLength: 2, maxLength: 5 }),
    discounts: fc.array(createLineArbitrary(-9999n, -1n), { minLength: 1, maxLength: 2 }),
    rates: fc.array(fc.bigInt({ min: 1n, max: 15_000n }), { minLength: 2, maxLength: 2 }),
  })
  .map(toScenario)
  .filter(({ expected }) => Number(expected.total) > 1);
