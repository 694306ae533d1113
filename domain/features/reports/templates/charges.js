import Big from "big.js";
import { html } from "../../../templates/html.js";
import { typed } from "../../../templates/page.js";
import { getSigningDate } from "../../business/signatures.js";
import { hasChanges } from "../../business/workSnapshot.js";
import { code, dotted } from "./parties.js";

const lineTable = ({ lines, currency }, { t, format }) => {
  const row = ({ description, kind, quantity, unitPrice, amount }) =>
    html`<tr>
      <td>${typed(description)}</td>
      <td class="muted tight">${t(kind)}</td>
      <td class="figure">${format.number(quantity)}</td>
      <td class="figure">${format.money(unitPrice, currency)}</td>
      <td class="figure">${format.money(amount, currency)}</td>
    </tr>`;
  return html`<table>
    <thead>
      <tr>
        <th class="wide">${t("description")}</th>
        <th>${t("kind")}</th>
        ${["quantity", "unitPrice", "amount"].map((name) => html`<th class="figure">${t(name)}</th>`)}
      </tr>
    </thead>
    ${lines.map(row)}
  </table>`;
};

const sums = ({ totals, taxRate, currency }, { t, format }) => {
  const row = (name, detail) =>
    html`<tr class="${name}">
      <th>${t(name)} ${detail}</th>
      <td class="figure">${format.money(totals[name], currency)}</td>
    </tr>`;
  const percent = code(`(${format.number(new Big(taxRate).times(100))}%)`);
  return html`<table class="sums">
    ${row("subtotal")} ${row("tax", percent)} ${Number(totals.rounding) !== 0 && row("rounding")}
    ${row("total")}
  </table>`;
};

const signed = (signature, { t, format, pictures, changes }) => {
  const { key, signerName } = signature;
  return html`<p class="label">${t("signedBy")}</p>
    ${pictures[key] && html`<img class="signature" src="${pictures[key]}" alt="" />`}
    <p>${dotted(html`<b>${typed(signerName)}</b>`, format.date(getSigningDate(signature)))}</p>
    ${hasChanges(changes) && html`<p class="caveat">${t("changesNotSigned")}</p>`}`;
};

export const charges = (sheet, press) => {
  const { lines, signature, firm } = sheet;
  const terms = html`<p class="label terms">${press.t("terms")}</p>
    <p>${typed(firm.invoiceTerms)}</p>`;
  return html`${lines.length > 0 && lineTable(sheet, press)}
    <div class="columns closing whole">
      <div class="card">${signature ? signed(signature, press) : press.t("unsigned")}</div>
      <div>${sums(sheet, press)}</div>
    </div>
    <div class="whole">${firm.invoiceTerms && terms}</div>`;
};
