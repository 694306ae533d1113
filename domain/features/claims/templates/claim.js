import { factList } from "../../../templates/factList.js";
import { formatFor } from "../../../templates/format.js";
import { html } from "../../../templates/html.js";
import { photoRows, printPage, typed } from "../../../templates/page.js";
import { createWording } from "../../../templates/wording.js";
import { ageOf } from "../../equipment/age.js";
import { labelFacts } from "../../equipment/templates/itemFacts.js";
import { RECEIPT_STYLES, renderReceipts } from "../../equipment/templates/receipts.js";
import { HANDBOOK_STYLES } from "../../outlook/templates/handbookStyles.js";
import { formatUnit } from "../../rentals/formatUnit.js";

const wording = createWording({
  en: {
    title: "Warranty claim",
    prepared: "Prepared",
    reference: "Claim number",
    claimant: "From",
    fault: "What is wrong",
    faultDate: "First noticed on {{date}}",
    item: "Equipment",
    warranty: "Warranty",
    provider: "Provider",
    policyNumber: "Policy number",
    startDate: "Start date",
    endDate: "End date",
    lifetime: "Lifetime",
    history: "Service history",
    date: "Date",
    work: "What was done",
    doneBy: "Done by",
  },
  ar: {
    title: "مطالبة بالضمان",
    prepared: "تاريخ الإعداد",
    reference: "رقم المطالبة",
    claimant: "مقدّم المطالبة",
    fault: "العطل",
    faultDate: "لوحظ أول مرة في {{date}}",
    item: "الجهاز",
    warranty: "الضمان",
    provider: "الجهة الضامنة",
    policyNumber: "رقم الوثيقة",
    startDate: "تاريخ البدء",
    endDate: "تاريخ الانتهاء",
    lifetime: "مدى الحياة",
    history: "سجل الخدمة",
    date: "التاريخ",
    work: "العمل المنجز",
    doneBy: "المنفّذ",
  },
});

const renderKnownFacts = (facts) => factList(facts.filter(({ value }) => value));

const renderHeader = (
  { t, format, language, today },
  { claim, item, property, unit, claimant },
) => {
  const place = [property.address ?? property.name, unit && formatUnit(unit.label, language)];
  const contactLines = [claimant.name, claimant.email, claimant.phone].filter(Boolean);
  return html`<header>
    <p class="kicker">${t("title")}</p>
    <h1>${typed(item.name)}</h1>
    <p>${typed(place.filter(Boolean).join(" · "))}</p>
    ${renderKnownFacts([
      { label: t("claimant"), value: contactLines[0], detail: contactLines.slice(1).join("\n") },
      { label: t("prepared"), value: format.date(today) },
      { label: t("reference"), value: claim.reference, code: true },
    ])}
  </header>`;
};

const renderWarranty = ({ t, format }, warranty) =>
  html`<h2>${t("warranty")}</h2>
    ${renderKnownFacts([
      { label: t("provider"), value: warranty.provider },
      { label: t("policyNumber"), value: warranty.policyNumber, code: true },
      { label: t("startDate"), value: format.dateOf(warranty, "startDate") },
      {
        label: t("endDate"),
        value: warranty.lifetime ? t("lifetime") : format.dateOf(warranty, "endDate"),
      },
    ])}
    <p class="source">${typed(warranty.coverage)}</p>`;

const renderEntry = (format, entry) =>
  html`<tr>
    <td class="narrow">${format.dateOf(entry, "date")}</td>
    <td>${typed(entry.summary)}</td>
    <td>${typed(entry.provider)}</td>
  </tr>`;

const renderHistory = ({ t, format }, entries) =>
  html`<h2>${t("history")}</h2>
    <table>
      <thead>
        <tr>
          ${["date", "work", "doneBy"].map((column) => html`<th>${t(column)}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${entries.map((entry) => renderEntry(format, entry))}
      </tbody>
    </table>`;

const STYLES = html`${HANDBOOK_STYLES} ${RECEIPT_STYLES}
  <style>
    header dl {
      grid-template-columns: 2fr 1fr 1fr;
    }
  </style>`;

/** The page for a warranty's provider. It has no costs and no notes. `pictures` are by media key. */
export const renderClaimPage = (contents, { language, today }) => {
  const { claim, item, warranty, itemPhotoKeys, history, pictures, receipts } = contents;
  const t = wording(language);
  const format = formatFor(language);
  const context = { t, format, language, today };
  const body = html`${renderHeader(context, contents)}
    <h2>${t("fault")}</h2>
    <p>${typed(claim.fault)}</p>
    <p class="muted">${t("faultDate", { date: format.date(claim.faultDate) })}</p>
    ${photoRows(claim.photoKeys, pictures)}
    <h2>${t("item")}</h2>
    ${factList(labelFacts({ ...item, age: ageOf(item, today) }, language))}
    ${photoRows(itemPhotoKeys, pictures)} ${warranty && renderWarranty(context, warranty)}
    ${history.length > 0 && renderHistory(context, history)} ${renderReceipts(receipts, language)}`;
  return printPage({ language, title: `${t("title")}: ${item.name}`, styles: STYLES, body });
};
