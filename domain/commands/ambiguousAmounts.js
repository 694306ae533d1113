import { invalid } from "../errors/refusal.js";
import { isAmbiguousAmount, readSignedAmount } from "../utils/money.js";

/** A job's line has no currency of its own, but its job is saved with it. */
const findWrittenCurrency = (draft) =>
  [...draft.edits.values()].flatMap((rows) => [...rows.values()]).find((row) => row?.currency)
    ?.currency;

/**
 * Refuses an amount in `input` that has two readings in its currency. The input rules cannot:
 * the currency is known only once the command has written `row` to `draft`.
 */
export const checkAmbiguousAmounts = ({ input, cleaned, row, draft }) => {
  const isTypedAmount = ([name, typed]) =>
    typeof typed === "string" &&
    typed.includes(",") &&
    typed !== cleaned[name] &&
    readSignedAmount(typed).value === cleaned[name];
  const errors = Object.entries(input ?? {})
    .filter(isTypedAmount)
    .filter(([, typed]) => isAmbiguousAmount(typed, row?.currency ?? findWrittenCurrency(draft)))
    .map(([name]) => [name, "ambiguous_number"]);
  if (errors.length) throw invalid("invalid_input", Object.fromEntries(errors));
};
