import { html } from "../../../templates/html.js";
import { typed } from "../../../templates/page.js";
import { sortedBy } from "../../../utils/lists.js";
import { code, dotted } from "./parties.js";

/** Each paragraph has its own direction, since notes on one job may be in several languages. */
export const prose = (text) => text && text.split(/\n+/).map((line) => html`<p>${typed(line)}</p>`);

const fact = (label, value) =>
  value &&
  html`<div>
    <p class="label">${label}</p>
    ${value}
  </div>`;

const pieceCard = (piece, { t, format }) => {
  const { name, brand, room, model, serial, installDate, warranty, summary, tasksDone } = piece;
  const cover = ({ lifetime, endDate }) =>
    lifetime ? t("lifetime") : t("until", { date: format.date(endDate) });
  const tasks = tasksDone.map(({ title }) => html`<li>${typed(title)}</li>`);
  return html`<div class="card piece whole">
    <p>${dotted(html`<b>${typed(name)}</b>`, typed(brand), typed(room))}</p>
    <div class="facts">
      ${fact(t("model"), code(model))} ${fact(t("serial"), code(serial))}
      ${fact(t("installed"), installDate && format.date(installDate))}
      ${fact(t("warranty"), warranty && cover(warranty))}
    </div>
    ${prose(summary)}
    ${
      tasks.length > 0 &&
      html`<ul>
        ${tasks}
      </ul>`
    }
  </div>`;
};

export const workDone = ({ equipment }, press) =>
  equipment.length > 0 && equipment.map((piece) => pieceCard(piece, press));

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
