import { factList } from "../../../templates/factList.js";
import { formatFor } from "../../../templates/format.js";
import { html } from "../../../templates/html.js";
import { printPage, typed } from "../../../templates/page.js";
import { createWording } from "../../../templates/wording.js";
import { ageOf } from "../../equipment/age.js";
import { byItem } from "../../equipment/itemRecords.js";
import { labelFacts } from "../../equipment/templates/itemFacts.js";
import {
  formatReceiptNumber,
  RECEIPT_STYLES,
  renderReceipts,
} from "../../equipment/templates/receipts.js";
import { sumPrices } from "../rooms.js";
import { HANDBOOK_STYLES } from "./handbookStyles.js";

const wording = createWording({
  en: {
    title: "Inventory for insurance",
    prepared: "Prepared",
    items: "Items",
    total: "Total paid",
    unpriced: "Items with no price",
    source:
      "From the owner's own records, for the rooms listed. A value is the price paid, not a valuation.",
    noRoom: "No room given",
    price: "Price paid",
    receipt: "Receipt",
    notRecorded: "Not recorded",
  },
  ar: {
    title: "جرد للتأمين",
    prepared: "تاريخ الإعداد",
    items: "الأجهزة",
    total: "إجمالي المدفوع",
    unpriced: "أجهزة بلا سعر",
    source: "من سجلات المالك نفسه، للغرف المذكورة. القيمة هي السعر المدفوع، وليست تقييمًا.",
    noRoom: "بلا غرفة محددة",
    price: "السعر المدفوع",
    receipt: "الإيصال",
    notRecorded: "غير مسجّل",
  },
});

const formatTotal = (format, items) => format.totals(sumPrices(items));

const renderItem = ({ t, format, language, today, photos, getReceipts }, item) => {
  const receiptNumbers = getReceipts(item).map((receipt) => formatReceiptNumber(receipt, language));
  const facts = [
    { label: t("price"), value: formatTotal(format, [item]) || t("notRecorded") },
    { label: t("receipt"), value: receiptNumbers.join("\n") || t("notRecorded") },
    ...labelFacts({ ...item, age: ageOf(item, today) }, language),
  ];
  return html`<article class="card columns">
    <div>
      <h3>${typed(item.name)}</h3>
      ${factList(facts)}
    </div>
    ${photos[item.id] && html`<img src="${photos[item.id]}" alt="" />`}
  </article>`;
};

const renderRoom = async (context, { name, items }) =>
  html`<h2 class="columns">
      <span>${typed(name || context.t("noRoom"))}</span>
      <span class="figure">${formatTotal(context.format, items)}</span>
    </h2>
    ${await context.mapInSlices(items, (item) => renderItem(context, item))}`;

/** The handbook's version for an insurer. `photos` and `options` are as for `handbookPage`. */
export const renderInventoryPage = async ({ property, rooms, photos, receipts }, options) => {
  const { language, today } = options;
  const t = wording(language);
  const format = formatFor(language);
  const context = { ...options, t, format, photos, getReceipts: byItem(receipts) };
  const items = rooms.flatMap((room) => room.items);
  const unpricedCount = items.filter(({ price }) => !price).length;
  const summary = [
    { label: t("prepared"), value: format.date(today) },
    { label: t("items"), value: format.number(items.length) },
    { label: t("total"), value: formatTotal(format, items) },
    { label: t("unpriced"), value: unpricedCount && format.number(unpricedCount) },
  ];
  const renderedRooms = [];
  for (const room of rooms) renderedRooms.push(await renderRoom(context, room));
  const body = html`<header>
      <p class="kicker">${t("title")}</p>
      <h1>${typed(property.name)}</h1>
      <p>${typed(property.address)}</p>
      ${factList(summary.filter(({ value }) => value))}
    </header>
    <p class="muted source">${t("source")}</p>
    ${renderedRooms} ${renderReceipts(receipts, language)}`;
  const styles = html`${HANDBOOK_STYLES} ${RECEIPT_STYLES}`;
  return printPage({ language, title: `${t("title")}: ${property.name}`, styles, body });
};
