import { html } from "../../../templates/html.js";
import { printPage, typed } from "../../../templates/page.js";
import { renderLineTable, renderTotals } from "../../reports/templates/charges.js";
import { createPress, toPdfName } from "../../reports/templates/index.js";
import { joinDetails, renderLetterhead, renderParties } from "../../reports/templates/parties.js";
import { REPORT_STYLES } from "../../reports/templates/styles.js";
import { isAnswered } from "../quoteState.js";
import { quoteWording } from "./wording.js";

const getTitle = ({ number, content }) => `${number} ${content.firm.name}`;

export const getQuoteFileName = (quote) => toPdfName(getTitle(quote));

export const listQuotePictures = ({ content, signatureKey }) =>
  [content.firm.logoKey, signatureKey].filter(Boolean);

const renderWork = ({ problem, equipmentNames }, t) => {
  if (!problem && !equipmentNames.length) return null;
  const names = joinDetails(...equipmentNames.map(typed));
  return html`<p>${typed(problem)}</p>
    ${names.length > 0 && html`<p class="muted">${t("equipment")}: ${names}</p>`}`;
};

const renderAnswer = (quote, t, { format, pictures }) => {
  const { status, signerName, signatureKey, answerDate, answerMethod, content } = quote;
  if (!isAnswered(quote)) return t(status === "withdrawn" ? "withdrawn" : "unanswered");
  const name = html`<b>${typed(signerName ?? content.customer.name)}</b>`;
  const signature = pictures[signatureKey];
  return html`<p class="label">${t(status)}</p>
    ${signature && html`<img class="signature" src="${signature}" alt="" />`}
    <p>${joinDetails(name, format.date(answerDate))}</p>
    <p class="label">${t(`methods.${answerMethod}`)}</p>`;
};

/** All that a quote says under its letterhead. `options` are its `language` and `pictures`. */
export const renderQuoteSections = (quote, options) => {
  const { content } = quote;
  const press = createPress(content, options);
  const t = quoteWording(options.language, content.firm.country);
  const renderSection = (heading, body) => body && [html`<h2>${heading}</h2>`, body];
  const renderText = (text) => text && html`<p>${typed(text)}</p>`;
  const charges = html`${renderLineTable(content, press)}
    <div class="columns closing whole">
      <div class="card">${renderAnswer(quote, t, press)}</div>
      <div>${renderTotals(content, press)}</div>
    </div>
    <p class="label terms">${t("notInvoice")}</p>`;
  return [
    renderParties(content, press),
    renderSection(t("work"), renderWork(content, t)),
    renderSection(press.t("charges"), charges),
    renderSection(t("note"), renderText(content.note)),
    renderSection(press.t("terms"), renderText(content.firm.invoiceTerms)),
  ];
};

/** The HTML of a quote's PDF. `pictures` maps its media keys to URLs. */
export const renderQuoteDocument = (quote, { language, pictures }) => {
  const { number, issueDate, validUntil, content } = quote;
  const { country } = content.firm;
  const press = createPress(content, { language, pictures });
  const t = quoteWording(language, country);
  const heading = html`<b>${t("quote")}</b>
    <p class="number">${number}</p>
    <p class="muted">${press.t("issued", { date: press.format.date(issueDate) })}</p>
    <b>${t("validUntil", { date: press.format.date(validUntil) })}</b>`;
  return printPage({
    language,
    country,
    title: getTitle(quote),
    reference: number,
    styles: REPORT_STYLES,
    body: [
      renderLetterhead(content.firm, heading, press),
      renderQuoteSections(quote, { language, pictures }),
    ],
  });
};
