import { html } from "../../../templates/html.js";
import { photoRows, typed } from "../../../templates/page.js";
import {
  compareRooms,
  isBelowCheckIn,
  listOtherEquipment,
  listRoomEquipment,
  listTenantPhotoKeys,
  READINGS,
  stageOf,
} from "../inspections.js";

/** One column of findings, or for a check-out two, side by side. */
const renderTable = ({ t, format }, { date, checkIn }, rows) => {
  const dated = (key, day) => t(key, { date: format.date(day) });
  const headings = checkIn
    ? [dated(`atCheckIn.${stageOf(checkIn)}`, checkIn.date), dated("atCheckOut", date)]
    : [format.date(date)];
  return html`<table class="findings">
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

const renderEquipment = ({ name, room, brand, model, serial }) => {
  const details = [room, [brand, model].filter(Boolean).join(" "), serial].filter(Boolean);
  return html`<p class="label">
    <b>${typed(name)}</b>${details.map((detail) => html` · ${typed(detail)}`)}
  </p>`;
};

const renderRoomState = ({ t, pictures }, state) => {
  if (!state) return html`<p class="muted">${t("absent")}</p>`;
  const { rating, note, photoKeys } = state;
  return html`<b>${rating ? t("rated", { rating, word: t(`ratings.${rating}`) }) : t("unrated")}</b>
    <p>${typed(note)}</p>
    ${photoRows(photoKeys, pictures)}`;
};

const renderRoomCell = (kit, state, tenantPhotoKeys) =>
  html`<td>
    ${renderRoomState(kit, state)}
    ${
      tenantPhotoKeys.length > 0 &&
      html`<p class="label">${kit.t("tenantPhotos")}</p>
        ${photoRows(tenantPhotoKeys, kit.pictures)}`
    }
  </td>`;

const renderComparisonSummary = ({ t, format }, { mailing }, rooms) => {
  const total = rooms.filter(({ now, before }) => now?.rating && before?.rating).length;
  const worse = rooms.filter(({ worsened }) => worsened).length;
  return html`<p class="summary">
    ${total > 0 && t(worse ? "someWorse" : "noneWorse", { worse, total })}
    ${mailing && t("checkInMailed", { ...mailing, date: format.date(mailing.date) })}
  </p>`;
};

const renderRooms = (kit, inspection) => {
  const { checkIn, equipment } = inspection;
  const rooms = compareRooms(inspection);
  const renderRow = ({ name, now, before, worsened }) =>
    html`<tr class="${worsened && "worsened"}">
      <td>
        <b>${typed(name)}</b>${worsened && html`<p class="warning">${kit.t("worsened")}</p>`}
        ${listRoomEquipment(equipment, name).map(({ room, ...entry }) => renderEquipment(entry))}
      </td>
      ${checkIn && renderRoomCell(kit, before, listTenantPhotoKeys(checkIn, name))}
      ${renderRoomCell(kit, now, listTenantPhotoKeys(inspection, name))}
    </tr>`;
  return html`<h2>${kit.t("rooms")}</h2>
    ${checkIn && renderComparisonSummary(kit, checkIn, rooms)}
    ${renderTable(kit, inspection, rooms.map(renderRow))}`;
};

const renderOtherEquipment = ({ t }, inspection) => {
  const entries = listOtherEquipment(inspection.equipment, inspection);
  return (
    entries.length > 0 &&
    html`<h2>${t("otherEquipment")}</h2>
      ${entries.map(renderEquipment)}`
  );
};

const renderReadings = (kit, inspection) => {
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
      ${renderTable(kit, inspection, rows)}`
  );
};

const renderRepairRequests = ({ t, format }, { repairRequests }) => {
  const renderSending = ({ date, method, email }) =>
    html`<p>${t(`sendings.${method}`, { date: format.date(date), email })}</p>`;
  const renderRow = ({ description, sendings, resolvedDate }) =>
    html`<tr>
      <td>${typed(description)}</td>
      <td>${sendings.map(renderSending)}</td>
      <td>
        ${resolvedDate ? t("fixedOn", { date: format.date(resolvedDate) }) : html`<b>${t("notFixed")}</b>`}
      </td>
    </tr>`;
  return (
    repairRequests?.length > 0 &&
    html`<h2>${t("repairRequests")}</h2>
      <p class="summary muted">${t("repairRequestsSource")}</p>
      <table>
        ${repairRequests.map(renderRow)}
      </table>`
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

const renderUnsignedPhotos = ({ t, pictures }, { unsignedChanges }) => {
  const keys = unsignedChanges?.tenantPhotos?.map(({ mediaKey }) => mediaKey) ?? [];
  return (
    keys.length > 0 &&
    html`<h2>${t("unsignedPhotos")}</h2>
      ${photoRows(keys, pictures)}`
  );
};

const SECTIONS = [
  renderRooms,
  renderOtherEquipment,
  renderReadings,
  renderRepairRequests,
  renderComments,
  renderUnsignedPhotos,
];

export const renderFindings = (kit, inspection) =>
  SECTIONS.map((renderSection) => renderSection(kit, inspection));
