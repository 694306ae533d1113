import { LIGHT } from "../../../templates/brand.js";
import { formatFor } from "../../../templates/format.js";
import { html } from "../../../templates/html.js";
import { photoRows, printPage, typed } from "../../../templates/page.js";
import { formatUnit } from "../formatUnit.js";
import { compareRooms, isBelowCheckIn, PARTIES, READINGS } from "../inspections.js";
import { inspectionWording } from "./inspectionWording.js";

const STYLES = html`<style>
  table {
    table-layout: fixed;
  }
  thead th:first-child {
    width: 32mm;
  }
  header .card {
    margin-top: 8pt;
  }
  .warning {
    color: ${LIGHT.danger};
    font-weight: 700;
  }
  .worsened {
    background: ${LIGHT.dangerTint};
  }
  .digest {
    margin-top: 10pt;
    font-size: 7.5pt;
  }
</style>`;

const header = ({ t, format, language }, inspection) => {
  const { kind, date, buildingName, address, unitLabel, tenantNames, lockedAt } = inspection;
  return html`<header>
    <h1>${t(`titles.${kind}`)}</h1>
    <p class="${lockedAt ? "muted" : "warning"}">
      ${format.date(date)} · ${t(lockedAt ? "locked" : "draft")}
    </p>
    <div class="card columns">
      <div>
        <h3>${typed(buildingName)} · ${typed(formatUnit(unitLabel, language))}</h3>
        ${typed(address)}
      </div>
      ${
        tenantNames.length > 0 &&
        html`<div>
          <h3>${t("tenants")}</h3>
          ${typed(tenantNames.join("\n"))}
        </div>`
      }
    </div>
  </header>`;
};

/** One column of findings, or for a check-out two, side by side. */
const findingsTable = ({ t, format }, { date, checkIn }, rows) => {
  const dated = (key, day) => t(key, { date: format.date(day) });
  const headings = checkIn
    ? [
        dated(checkIn.lockedAt ? "atCheckIn" : "atUnsignedCheckIn", checkIn.date),
        dated("atCheckOut", date),
      ]
    : [format.date(date)];
  return html`<table>
    <thead>
      <tr>
        <th></th>
        ${headings.map((heading) => html`<th>${heading}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
};

const stateCell = ({ t, pictures }, state) => {
  if (!state) return html`<td class="muted">${t("absent")}</td>`;
  const { rating, note, photoKeys } = state;
  return html`<td>
    <b>${rating ? t("rated", { rating, word: t(`ratings.${rating}`) }) : t("unrated")}</b>
    <p>${typed(note)}</p>
    ${photoRows(photoKeys, pictures)}
  </td>`;
};

const rooms = (kit, inspection) => {
  const row = ({ name, now, before, worsened }) =>
    html`<tr class="${worsened && "worsened"}">
      <td><b>${typed(name)}</b>${worsened && html`<p class="warning">${kit.t("worsened")}</p>`}</td>
      ${inspection.checkIn && stateCell(kit, before)}${stateCell(kit, now)}
    </tr>`;
  return html`<h2>${kit.t("rooms")}</h2>
    ${findingsTable(kit, inspection, compareRooms(inspection).map(row))}`;
};

const readings = (kit, inspection) => {
  const columns = [inspection.checkIn, inspection].filter(Boolean);
  const rows = READINGS.filter((field) => columns.some((column) => column[field])).map(
    (field) =>
      html`<tr>
        <td>
          <b>${kit.t(field)}</b>
          ${isBelowCheckIn(inspection, field) && html`<p class="warning">${kit.t("belowCheckIn")}</p>`}
        </td>
        ${columns.map((column) => html`<td>${typed(column[field])}</td>`)}
      </tr>`,
  );
  return (
    rows.length > 0 &&
    html`<h2>${kit.t("readings")}</h2>
      ${findingsTable(kit, inspection, rows)}`
  );
};

const renderComments = ({ t }, { checkIn, tenantComments, unsignedChanges }) =>
  Object.entries({
    checkInComments: checkIn?.tenantComments,
    comments: tenantComments,
    unsignedComments: unsignedChanges?.tenantComments,
  }).map(
    ([heading, comments]) =>
      comments &&
      html`<h2>${t(heading)}</h2>
        <p>${typed(comments)}</p>`,
  );

const signature = ({ t, format, pictures }, inspection, party) => {
  const signing = inspection[`${party}Signing`];
  const signed =
    signing &&
    html`<img class="signature" src="${pictures[inspection[`${party}Sig`]]}" alt="" />
      <p>${typed(signing.name)}</p>
      <p class="muted">${t(`signedOn.${signing.device}`, { date: format.date(signing.date) })}</p>`;
  return html`<div class="card">
    <h3>${t(party)}</h3>
    ${signed ?? t("unsigned")}
  </div>`;
};

/** A check-in or check-out to print. `pictures` maps its media keys to data: URLs. */
export const inspectionPage = ({ inspection, pictures, language }) => {
  const t = inspectionWording(language);
  const kit = { t, format: formatFor(language), language, pictures };
  const { kind, contentDigest } = inspection;
  const body = html`${header(kit, inspection)} ${rooms(kit, inspection)}
    ${readings(kit, inspection)} ${renderComments(kit, inspection)}
    <section class="whole">
      <h2>${t("signatures")}</h2>
      <div class="columns">${PARTIES.map((party) => signature(kit, inspection, party))}</div>
      <p class="digest muted">${t("digest")}: ${typed(contentDigest)}</p>
    </section>`;
  return printPage({ language, title: t(`titles.${kind}`), styles: STYLES, body });
};
