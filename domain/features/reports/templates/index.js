import { formatForCountry } from "../../../templates/format.js";
import { html } from "../../../templates/html.js";
import { printPage } from "../../../templates/page.js";
import { compareWork, listWorkPhotoKeys } from "../../business/workSnapshot.js";
import { renderRecommendations } from "../../checklists/templates/checklist.js";
import { renderRemovedWork } from "./changes.js";
import { charges } from "./charges.js";
import { letterhead, renderParties } from "./parties.js";
import { renderPhotos } from "./photos.js";
import { REPORT_STYLES } from "./styles.js";
import { renderWarranties } from "./warranties.js";
import { reportWording } from "./wording.js";
import { dueNext, renderNotes, renderProblem, workDone } from "./work.js";

const titleOf = ({ firm, number, date, voided }, t) =>
  [number ?? `${t("report")} ${date}`, voided && t("void"), firm.name].filter(Boolean).join(" ");

/** A slash in a firm's name, as in "A/C", would turn the file's name into a path. */
export const toPdfName = (title) => `${title.replace(/[/\\\n\r]/g, "-")}.pdf`;

export const reportFileName = (sheet, language) =>
  toPdfName(titleOf(sheet, reportWording(language)));

export const reportPictureKeys = (sheet) =>
  [sheet.firm.logoKey, sheet.signature?.key, ...listWorkPhotoKeys(sheet)].filter(Boolean);

/** Returns the sentence that names the voided invoices which this one replaces, or null. */
export const describeReplacement = ({ firm, number, replacedNumbers = [] }, language) => {
  if (!number || replacedNumbers.length === 0) return null;
  return reportWording(language, firm.country)("replaces", { numbers: replacedNumbers.join(", ") });
};

const renderReplacementNotice = (sheet, language) => {
  const message = describeReplacement(sheet, language);
  return message && html`<p class="card replacement">${message}</p>`;
};

/** What the templates render a sheet with. */
export const createPress = (sheet, { language, pictures }) => ({
  t: reportWording(language, sheet.firm.country),
  format: formatForCountry(language, sheet.firm.country),
  pictures,
  changes: compareWork(sheet.signature?.work, sheet),
});

/** All that a report says under its letterhead, in its PDF and on the page of a signing link. */
export const renderReportSections = (sheet, press) => {
  const section = (name, content) => content && [html`<h2>${press.t(name)}</h2>`, content];
  return [
    renderParties(sheet, press),
    section("problem", renderProblem(sheet, press)),
    section("work", workDone(sheet, press)),
    section("checklist.recommendations", renderRecommendations(sheet, press)),
    section("notes", renderNotes(sheet, press)),
    section("givenWarranty.title", renderWarranties(sheet, press)),
    section("removedAfterSigning", renderRemovedWork(press)),
    section("charges", charges(sheet, press)),
    section("dueNext", dueNext(sheet, press)),
    section("photos", renderPhotos(sheet, press)),
  ];
};

/** Returns a job's sheet as `printPage` takes it. `pictures` maps its media keys to URLs, and may lack some. */
export const composeReportDocument = (sheet, { language, pictures }) => {
  const { country } = sheet.firm;
  const press = createPress(sheet, { language, pictures });
  const { t } = press;
  const cancellation = html`<p class="card voided">${t("voided")}</p>
    <p class="stamp" data-repeated>${t("void")}</p>`;

  return {
    language,
    country,
    title: titleOf(sheet, t),
    reference: sheet.number,
    styles: REPORT_STYLES,
    body: [
      letterhead(sheet, press),
      sheet.voided ? cancellation : renderReplacementNotice(sheet, language),
      renderReportSections(sheet, press),
    ],
  };
};

export const reportPage = (sheet, options) => printPage(composeReportDocument(sheet, options));
