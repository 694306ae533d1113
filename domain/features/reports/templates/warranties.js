import { html } from "../../../templates/html.js";
import { typed } from "../../../templates/page.js";
import { getWarrantyEndDate } from "../../business/jobWarranties.js";
import { listWarrantyStatements } from "../../business/workSnapshot.js";
import { renderAddedMark } from "./changes.js";
import { describeMonths } from "./describeStatement.js";

/** Returns `{ statement, label, term }` for each warranty that a report's `content` gives. */
export const describeWarranties = (content, { t, format }) =>
  listWarrantyStatements(content).map((statement) => ({
    statement,
    label: statement.name ?? t("givenWarranty.work"),
    term: t("givenWarranty.term", {
      length: describeMonths(statement.value, t),
      date: format.date(getWarrantyEndDate(content, statement.value)),
    }),
  }));

export const renderWarranties = (content, press) => {
  const entries = describeWarranties(content, press).map(({ statement, label, term }) => {
    const mark = renderAddedMark({ kind: "warranty", itemId: statement.itemId }, press);
    return html`<p><b>${typed(label)}:</b> ${term}${mark}</p>`;
  });
  return entries.length > 0 && entries;
};
