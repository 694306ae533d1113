import { factList } from "../../../templates/factList.js";
import { formatFor } from "../../../templates/format.js";
import { html } from "../../../templates/html.js";
import { photoRows, printPage, typed } from "../../../templates/page.js";
import { createWording } from "../../../templates/wording.js";
import { sortedBy } from "../../../utils/lists.js";
import { sumByCurrency } from "../../../utils/money.js";
import { ageOf } from "../../equipment/age.js";
import { byItem, newestFirst } from "../../equipment/itemRecords.js";
import { labelFacts, warrantyFact } from "../../equipment/templates/itemFacts.js";
import { warrantyStatus } from "../../equipment/warranty.js";
import { describeOrigin, getDifferingSerial } from "../../maintenance/origin.js";
import { formatUnit } from "../../rentals/formatUnit.js";
import { listProblemRepairs } from "../../rentals/problemRepairs.js";
import { expensesOf } from "../spending.js";
import { HANDBOOK_STYLES } from "./handbookStyles.js";
import { renderPlan } from "./plan.js";

export const MAX_HANDBOOK_ITEMS = 1000;

const wording = createWording({
  en: {
    title: "Home handbook",
    prepared: "Prepared",
    inService: "Items in service",
    purchase: "Purchases",
    upkeep: "Upkeep",
    source: "From the owner's own records. This is not an inspection or a valuation.",
    property: "The property",
    equipment: "Equipment",
    retired: "Retired equipment",
    otherRepairs: "Other repairs",
    price: "Price",
    date: "Date",
    kind: "Kind",
    work: "What was done",
    cost: "Cost",
    maintenance: "Maintenance",
    repair: "Repair",
  },
  ar: {
    title: "دليل المنزل",
    prepared: "تاريخ الإعداد",
    inService: "الأجهزة العاملة",
    purchase: "المشتريات",
    upkeep: "الصيانة والإصلاح",
    source: "من سجلات المالك نفسه. هذا ليس تقرير فحص ولا تقييمًا.",
    property: "العقار",
    equipment: "المعدات",
    retired: "المعدات الخارجة من الخدمة",
    otherRepairs: "إصلاحات أخرى",
    price: "السعر",
    date: "التاريخ",
    kind: "النوع",
    work: "العمل المنجز",
    cost: "التكلفة",
    maintenance: "صيانة",
    repair: "إصلاح",
  },
});

const entryRow = ({ t, format, costs, language }, entry) =>
  html`<tr>
    <td class="narrow">${format.dateOf(entry, "date")}</td>
    <td class="narrow">${t(entry.kind)}</td>
    <td>
      ${typed(entry.summary)}
      <p class="muted">
        ${entry.provider && html`${typed(entry.provider)} · `}${describeOrigin(entry, language)}
      </p>
    </td>
    ${costs && html`<td class="figure">${entry.cost && format.moneyOf(entry, "cost")}</td>`}
  </tr>`;

const history = (book, entries, item) =>
  entries.length > 0 &&
  html`<table>
    <thead>
      <tr>
        ${["date", "kind", "work"].map((column) => html`<th>${book.t(column)}</th>`)}
        ${book.costs && html`<th class="figure">${book.t("cost")}</th>`}
      </tr>
    </thead>
    <tbody>
      ${newestFirst(entries).map((entry) => entryRow(book, { ...entry, differingSerial: getDifferingSerial(entry, item) }))}
    </tbody>
  </table>`;

const factsOf = ({ t, format, costs, language, today, warrantiesOf }, item) => {
  const label = { ...item, age: ageOf(item, today) };
  const cover = sortedBy(warrantiesOf(item), ({ startDate }) => startDate).map((warranty) => ({
    ...warranty,
    status: warrantyStatus(warranty, today),
  }));
  return [
    ...labelFacts(label, language),
    costs && item.price && { label: t("price"), value: format.moneyOf(item, "price") },
    ...cover.map((warranty) => warrantyFact(warranty, language)),
  ].filter(Boolean);
};

const itemCard = (book, item) =>
  html`<article class="card">
    <div class="columns whole">
      <div>
        <h3>${typed(item.name)}</h3>
        <p class="muted">${typed(item.place)}</p>
        ${factList(factsOf(book, item))}
      </div>
      ${book.photos[item.id] && html`<img src="${book.photos[item.id]}" alt="" />`}
    </div>
    ${history(book, book.entriesOf(item), item)}
  </article>`;

const chapter = async (book, title, items) =>
  items.length > 0 &&
  html`<h2>${book.t(title)}</h2>
    ${await book.mapInSlices(items, (item) => itemCard(book, item))}`;

/** The photo and the history that belong to the property itself. */
const renderPropertyChapter = (book, { property, serviceRecords }) => {
  const entries = serviceRecords.filter(({ itemId }) => !itemId);
  return (
    (entries.length > 0 || property.id in book.photos) &&
    html`<h2>${book.t("property")}</h2>
      ${history(book, entries)} ${photoRows([property.id], book.photos)}`
  );
};

/** A problem keeps the cost of a repair to no item. */
const otherRepairs = (book, problems) => {
  const entries = problems
    .flatMap(listProblemRepairs)
    .map((repair) => ({ ...repair, kind: "repair" }));
  return (
    entries.length > 0 &&
    html`<h2>${book.t("otherRepairs")}</h2>
      ${history(book, entries)}`
  );
};

/** The items with their `place`, in the order of a walk: unit by unit, then room by room. */
const walkThrough = ({ language }, { items, units }) => {
  const unitNames = new Map(units.map(({ id, label }) => [id, formatUnit(label, language)]));
  const placeOf = ({ unitId, room }) => [unitNames.get(unitId), room].filter(Boolean).join(" · ");
  const { compare } = new Intl.Collator(language, { numeric: true });
  return items
    .map((item) => ({ ...item, place: placeOf(item) }))
    .sort((a, b) => compare(a.place, b.place) || compare(a.name, b.name));
};

const totalFacts = ({ t, format }, home) => {
  const expenses = expensesOf(home);
  const totalOf = (kind) =>
    format.totals(sumByCurrency(expenses.filter((expense) => expense.kind === kind)));
  return ["purchase", "upkeep"]
    .map((kind) => ({ label: t(kind), value: totalOf(kind) }))
    .filter(({ value }) => value);
};

/**
 * A property's plan, history and items. `photos` are URLs by item or property id. The long lists
 * are rendered with the server's `mapInSlices`.
 */
export const handbookPage = async (home, { costs, language, today, mapInSlices }) => {
  const { property, warranties, tasks, serviceRecords, problems = [], photos } = home;
  const t = wording(language);
  const format = formatFor(language);
  const book = {
    ...{ t, format, costs, language, today, photos, mapInSlices },
    warrantiesOf: byItem(warranties),
    entriesOf: byItem(serviceRecords),
  };
  const items = walkThrough(book, home);
  const inService = items.filter((item) => !item.retiredDate);
  const retired = items.filter((item) => item.retiredDate);
  const summary = [
    { label: t("prepared"), value: format.date(today) },
    { label: t("inService"), value: format.number(inService.length) },
    ...(costs ? totalFacts(book, { items, serviceRecords, problems }) : []),
  ];
  const body = html`<header>
      <p class="kicker">${t("title")}</p>
      <h1>${typed(property.name)}</h1>
      <p>${typed(property.address)}</p>
      ${factList(summary)}
    </header>
    <p class="muted source">${t("source")}</p>
    ${await renderPlan({ tasks, items }, book)} ${renderPropertyChapter(book, home)}
    ${await chapter(book, "equipment", inService)} ${await chapter(book, "retired", retired)}
    ${otherRepairs(book, problems)}`;
  const title = `${t("title")}: ${property.name}`;
  return printPage({ language, title, styles: HANDBOOK_STYLES, body });
};
