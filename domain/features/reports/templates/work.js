import { html } from "../../../templates/html.js";
import { typed } from "../../../templates/page.js";
import { sortedBy } from "../../../utils/lists.js";
import { splitParagraphs } from "../../business/workSnapshot.js";
import { renderChecklists } from "../../checklists/templates/checklist.js";
import { renderAddedMark } from "./changes.js";
import { code, joinDetails } from "./parties.js";

/** Each paragraph has its own direction, since notes on one job may be in several languages. */
const renderParagraphs = (text, renderMark) =>
  text && splitParagraphs(text).map((line) => html`<p>${typed(line)}${renderMark(line)}</p>`);

export const renderProblem = ({ problem }, press) =>
  renderParagraphs(problem, () => renderAddedMark({ kind: "problem" }, press));

export const renderNotes = ({ notes }, press) =>
  renderParagraphs(notes, (text) => renderAddedMark({ kind: "note", text }, press));

const fact = (label, value) =>
  value &&
  html`<div>
    <p class="label">${label}</p>
    ${value}
  </div>`;

const describeWarranty = (warranty, visitDate, { t, format }) => {
  const { lifetime, startDate } = warranty;
  if (startDate > visitDate) return t("starts", { date: format.dateOf(warranty, "startDate") });
  return lifetime ? t("lifetime") : t("until", { date: format.dateOf(warranty, "endDate") });
};

const pieceCard = (piece, visitDate, press) => {
  const { t, format } = press;
  const { name, brand, room, model, serial, installDate, warranty, summary, tasksDone } = piece;
  const mark = (kind, text) => renderAddedMark({ kind, itemId: piece.itemId, text }, press);
  const tasks = tasksDone.map(({ title }) => html`<li>${typed(title)}${mark("work", title)}</li>`);
  const checklists = renderChecklists(piece, press);
  // A card with a checklist is too tall to keep on one page.
  return html`<div class="card piece ${checklists.length === 0 && "whole"}">
    <p>
      ${joinDetails(html`<b>${typed(name)}</b>`, typed(brand), typed(room))}${mark("equipment", name)}
    </p>
    <div class="facts">
      ${fact(t("model"), code(model))} ${fact(t("serial"), code(serial))}
      ${fact(t("installed"), installDate && format.dateOf(piece, "installDate"))}
      ${fact(t("warranty"), warranty && describeWarranty(warranty, visitDate, press))}
    </div>
    ${renderParagraphs(summary, () => mark("work", summary))}
    ${
      tasks.length > 0 &&
      html`<ul>
        ${tasks}
      </ul>`
    }
    ${checklists}
  </div>`;
};

export const workDone = ({ equipment, date }, press) =>
  equipment.length > 0 && equipment.map((piece) => pieceCard(piece, date, press));

export const dueNext = ({ equipment }, { format }) => {
  const tasks = equipment.flatMap((piece) => piece.dueNext.map((task) => ({ ...task, piece })));
  const rows = sortedBy(tasks, ({ nextDueDate }) => nextDueDate).map(
    ({ title, piece, nextDueDate }) =>
      html`<tr>
        <td>${typed(title)}</td>
        <td class="muted">${typed(piece.name)}</td>
        <td class="figure">${format.date(nextDueDate)}</td>
      </tr>`,
  );
  return (
    rows.length > 0 &&
    html`<table>
      ${rows}
    </table>`
  );
};
