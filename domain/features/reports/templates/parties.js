import { html } from "../../../templates/html.js";
import { typed } from "../../../templates/page.js";
import { unique } from "../../../utils/lists.js";

/** Phone, model and serial numbers read left to right in any language. */
export const code = (text) => text && html`<bdi dir="ltr">${text}</bdi>`;

export const joinDetails = (...parts) =>
  parts.filter(Boolean).map((part, index) => html`${index > 0 && " · "}${part}`);

const lines = (...values) => values.map((value) => value && html`<p>${value}</p>`);

/** Says when an invoice was paid or is due. A void one, and one with no due date, get nothing. */
export const describePaymentState = ({ voided, dueDate, paidDate }, { t, format }) => {
  if (paidDate) return t("paidOn", { date: format.date(paidDate) });
  return dueDate && !voided ? t("dueOn", { date: format.date(dueDate) }) : null;
};

/** The firm's logo and details, beside the document's own `heading`. */
export const renderLetterhead = (firm, heading, { t, pictures }) => {
  const logo = pictures[firm.logoKey];
  const registered = (field) => firm[field] && html`${t(field)} ${code(firm[field])}`;
  return html`<header>
    ${logo && html`<img src="${logo}" alt="" />`}
    <div class="firm">
      <h1>${typed(firm.name)}</h1>
      <div class="muted">
        ${lines(
          typed(firm.address),
          joinDetails(code(firm.phone), code(firm.email)),
          joinDetails(registered("licenseNumber"), registered("taxNumber")),
        )}
      </div>
    </div>
    <div class="figure">${heading}</div>
  </header>`;
};

export const letterhead = (sheet, press) => {
  const { firm, number, issueDate } = sheet;
  const { t, format } = press;
  const paymentState = describePaymentState(sheet, press);
  const heading = html`${number && html`<b>${t("reportAndInvoice")}</b>`}
    <p class="number">${number ?? t("report")}</p>
    <p class="muted">${number ? t("issued", { date: format.date(issueDate) }) : t("notInvoice")}</p>
    ${paymentState && html`<b>${paymentState}</b>`}`;
  return renderLetterhead(firm, heading, press);
};

const party = (label, name, ...details) =>
  html`<div class="card">
    <p class="label">${label}</p>
    <b>${name}</b>
    ${lines(...details)}
  </div>`;

const listSiteLines = ({ address, name }) => unique([address, name].filter(Boolean));

/** An older invoice has no `earlierVisitDates`. */
export const describeEarlierVisits = ({ earlierVisitDates = [] }, { t, format }) =>
  earlierVisitDates.length > 0 &&
  t("earlierVisits", { dates: earlierVisitDates.map(format.date).join(" · ") });

export const renderParties = (sheet, press) => {
  const { customer, site, date, technicianName, dueDate } = sheet;
  const { t, format } = press;
  const { name, billingAddress, phone, email } = customer;
  const technician = technicianName && html`${t("technician")}: ${typed(technicianName)}`;
  const contactLines = [typed(billingAddress), code(phone), code(email)];
  return html`<div class="columns">
    ${party(t(dueDate ? "billTo" : "customer"), typed(name), ...contactLines)}
    ${site && party(t("site"), ...listSiteLines(site).map(typed))}
    ${date && party(t("visit"), format.date(date), describeEarlierVisits(sheet, press), technician)}
  </div>`;
};
