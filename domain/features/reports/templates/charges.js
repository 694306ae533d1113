import { html } from "../../../templates/html.js";
import { typed } from "../../../templates/page.js";
import { listTotalRows } from "../../billing/totalRows.js";
import { getLineType, isTaxable } from "../../business/invoice.js";
import { getSigningDate, getSigningMethod } from "../../business/signatures.js";
import { hasChanges } from "../../business/workSnapshot.js";
import { code, joinDetails } from "./parties.js";

/** The lines of a result of `describeCharges`. `t` is from `reportWording`. */
export const renderLineTable = ({ lines, currency }, { t, format }) => {
  const renderLine = (line) =>
    html`<tr>
      <td>${typed(line.description)}</td>
      <td class="muted tight">
        ${joinDetails(t(getLineType(line)), !isTaxable(line) && t("untaxed"))}
      </td>
      <td class="figure">${format.number(line.quantity)}</td>
      <td class="figure">${format.money(line.unitPrice, currency)}</td>
      <td class="figure">${format.money(line.amount, currency)}</td>
    </tr>`;
  return html`<table class="lines">
    <thead>
      <tr>
        <th class="wide">${t("description")}</th>
        <th>${t("kind")}</th>
        ${["quantity", "unitPrice", "amount"].map((name) => html`<th class="figure">${t(name)}</th>`)}
      </tr>
    </thead>
    ${lines.map(renderLine)}
  </table>`;
};

/** What those lines come to, less the `paidAmount` if `sheet` has one. */
export const renderTotals = (sheet, { t, format }) => {
  const formatMoney = (amount) => format.money(amount, sheet.currency);
  const renderRow = ({ key, name, percent, base, amount }) => {
    const rate = percent && code(`(${format.number(percent)}%)`);
    const taxBase = base && t("taxBase", { amount: formatMoney(base) });
    return html`<tr class="${key}">
      <th>${name ? typed(name) : t(key)} ${rate} ${taxBase}</th>
      <td class="figure">${formatMoney(amount)}</td>
    </tr>`;
  };
  return html`<table class="sums">
    ${listTotalRows(sheet).map(renderRow)}
  </table>`;
};

const signed = (signature, { t, format, pictures, changes }) => {
  const { key, signerName } = signature;
  return html`<p class="label">${t("signedBy")}</p>
    ${pictures[key] && html`<img class="signature" src="${pictures[key]}" alt="" />`}
    <p>${joinDetails(html`<b>${typed(signerName)}</b>`, format.date(getSigningDate(signature)))}</p>
    <p class="label">${t(`signingMethods.${getSigningMethod(signature)}`)}</p>
    ${hasChanges(changes) && html`<p class="caveat">${t("changesNotSigned")}</p>`}`;
};

/** So few lines stay on the page of their total. */
const MAX_UNBROKEN_LINES = 6;

export const charges = (sheet, press) => {
  const { lines, signature, firm } = sheet;
  const terms = html`<p class="label terms">${press.t("terms")}</p>
    <p>${typed(firm.invoiceTerms)}</p>`;
  return html`<div class="${lines.length <= MAX_UNBROKEN_LINES && "whole"}">
      ${lines.length > 0 && renderLineTable(sheet, press)}
      <div class="columns closing whole">
        <div class="card">${signature ? signed(signature, press) : press.t("unsigned")}</div>
        <div>${renderTotals(sheet, press)}</div>
      </div>
    </div>
    <div class="whole">${firm.invoiceTerms && terms}</div>`;
};
