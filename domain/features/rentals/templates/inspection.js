import { LIGHT } from "../../../templates/brand.js";
import { formatFor } from "../../../templates/format.js";
import { html } from "../../../templates/html.js";
import { printPage, typed } from "../../../templates/page.js";
import { formatUnit } from "../formatUnit.js";
import { PARTIES, stageOf } from "../inspections.js";
import { renderFindings } from "./inspectionFindings.js";
import { getInspectionWording } from "./inspectionWording.js";

const STYLES = html`<style>
  table {
    table-layout: fixed;
  }
  thead th {
    white-space: normal;
  }
  .findings thead th:first-child {
    width: 40mm;
  }
  .place {
    margin-top: 8pt;
  }
  .warning {
    color: ${LIGHT.danger};
    font-weight: 700;
  }
  .worsened {
    background: ${LIGHT.dangerTint};
  }
  .label {
    margin-top: 4pt;
    color: ${LIGHT.muted};
    font-size: 8.5pt;
  }
  .summary {
    margin-bottom: 6pt;
  }
  .digest {
    margin-top: 10pt;
    font-size: 7.5pt;
  }
</style>`;

const createKit = ({ inspection, pictures, language }) => ({
  t: getInspectionWording(language, inspection),
  format: formatFor(language),
  language,
  pictures,
});

/** A renter's name for their home is their own, so its address stands in for it. */
const renderAddress = ({ t, language }, { buildingName, address, unitLabel }) =>
  unitLabel
    ? html`<h3>${typed(buildingName)} · ${typed(formatUnit(unitLabel, language))}</h3>
        ${typed(address)}`
    : html`<h3>${t("address")}</h3>
        ${typed(address ?? buildingName)}`;

const renderPlace = (kit, inspection) =>
  html`<div class="card columns place">
    <div>${renderAddress(kit, inspection)}</div>
    ${
      inspection.tenantNames.length > 0 &&
      html`<div>
        <h3>${kit.t("tenants")}</h3>
        ${typed(inspection.tenantNames.join("\n"))}
      </div>`
    }
  </div>`;

const renderSignature = ({ t, format, pictures }, inspection, party) => {
  const signing = inspection[`${party}Signing`];
  const signed =
    signing &&
    html`<img class="signature" src="${pictures[inspection[`${party}Sig`]]}" alt="" />
      <p>${typed(signing.name)}</p>
      <p class="muted">${t(`signedOn.${signing.device}`, { date: format.date(signing.date) })}</p>`;
  return html`<div class="card">
    <h3>${t(party)}</h3>
    ${signed ?? t(inspection.unsignedParty === "tenant" ? "tenantUnsigned" : "unsigned")}
  </div>`;
};

/** Returns the markup of all that is signed. `pictures` maps the inspection's media keys to URLs. */
export const renderInspectionContent = (options) => {
  const kit = createKit(options);
  return html`${renderPlace(kit, options.inspection)} ${renderFindings(kit, options.inspection)}`;
};

/** A check-in or check-out to print. `pictures` maps its media keys to URLs. */
/** Returns an inspection as `printPage` takes it. */
export const composeInspectionDocument = (options) => {
  const { inspection, language } = options;
  const kit = createKit(options);
  const { t, format } = kit;
  const { kind, date, lockedAt, mailing, contentDigest } = inspection;
  const stage = lockedAt ? stageOf(inspection) : "draft";
  const isWarning = ["draft", "tenantUnsigned"].includes(stage);
  const body = html`<h1>${t(`titles.${kind}`)}</h1>
    <p class="${isWarning ? "warning" : "muted"}">${format.date(date)} · ${t(`stages.${stage}`)}</p>
    ${renderInspectionContent(options)}
    <section class="whole">
      <h2>${t("signatures")}</h2>
      <div class="columns">${PARTIES.map((party) => renderSignature(kit, inspection, party))}</div>
      ${mailing && html`<p class="label">${t("mailed", { ...mailing, date: format.date(mailing.date) })}</p>`}
      <p class="digest muted">${t("digest")}: ${typed(contentDigest)}</p>
    </section>`;
  return { language, title: t(`titles.${kind}`), styles: STYLES, body };
};

export const inspectionPage = (options) => printPage(composeInspectionDocument(options));
