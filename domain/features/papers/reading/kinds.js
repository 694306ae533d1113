import { createKeyPattern, toKey } from "./rows.js";

const TITLE_ROWS = 12;
const MAX_TITLE_LETTERS = 60;

/** The kinds that a paper's title gives. An estimate has a total, but nothing was bought or done. */
const TITLES = Object.entries({
  receipt: "invoice, receipt, rechnung, quittung, factur, factuur, فاتوره, ايصال",
  other: "^estimate(?!d), estimate$, ^quot(?:e|ation), angebot, ^devis, presupuesto",
  manual: `manual, instructions, userguide, ownersguide, careguide, installationguide, quickstart,
    anleitung, modedemploi, noticedutilisation, handleiding, دليل`,
  report: "report, certificateofinspection, safetyrecord, protokoll, gutachten, تقرير",
  contract: "agreement, contract(?!or|ing), ^lease, policyschedule, vertrag, contrat, ^عقد",
  warranty: "warranty, guarantee(?!d), protectionplan, garantie, garantia, ضمان",
}).map(([kind, phrases]) => ({ kind, pattern: createKeyPattern(phrases) }));

const UPKEEP = `tuneup, maintenance, annualservice, boilerservice, servicing, inspection, cleaning$,
  cleaned, flushed, sweep, wartung, entretien, mantenimiento, صيانه`;

const REPAIR = `repair(?!kit), replaced, ^installed, diagnos, unclog, cleared, leak, reparatur, reparation,
  depannage, reparacion, اصلاح`;

const LABOUR = `labou?r, servicecall, callout, tripcharge, technician, workperformed, workorder,
  serviceaddress, jobsite, arbeitszeit, arbeitslohn, anfahrt, monteur, maindoeuvre, deplacement,
  manodeobra`;

const UPKEEP_PATTERN = createKeyPattern(UPKEEP);
const REPAIR_PATTERN = createKeyPattern(REPAIR);
const LABOUR_PATTERN = createKeyPattern(LABOUR);

const MAX_SUMMARY_LENGTH = 200;

const describesWork = (key) => UPKEEP_PATTERN.test(key) || REPAIR_PATTERN.test(key);

/** A bill with no table of `charges` describes its work among its other `texts`. */
export const listChargeTitles = (charges, texts) =>
  charges.length
    ? charges.map(({ title }) => title).filter(Boolean)
    : texts.filter((text) => describesWork(toKey(text)));

const findTitleKind = (rows) => {
  const keys = rows
    .slice(0, TITLE_ROWS)
    .filter(({ amounts }) => !amounts.length)
    .flatMap(({ cells }) => cells.map(({ key }) => key))
    .filter((key) => key.length <= MAX_TITLE_LETTERS);
  return TITLES.find(({ pattern }) => keys.some((key) => pattern.test(key)))?.kind;
};

/** Returns a document type, "bill" for a receipt that charges for work, or null without any text. */
export const findKind = (rows, { titles, hasTotal }) => {
  if (!rows.length) return null;
  const titleKind = findTitleKind(rows);
  const isCharged =
    titleKind === "receipt" || (hasTotal && !["other", "contract"].includes(titleKind));
  if (!isCharged) return titleKind ?? "other";
  // A shop's terms, under its last amount, may speak of labour too.
  const upperRows = rows.slice(0, rows.findLastIndex(({ amounts }) => amounts.length) + 1);
  const isWork =
    upperRows.some(({ key }) => LABOUR_PATTERN.test(key) && !/warrant|guarantee/.test(key)) ||
    titles.some((title) => describesWork(toKey(title)));
  return isWork ? "bill" : "receipt";
};

/** Returns the `{ kind, summary }` of the history entry for the `titles` of a bill's charges. */
export const summarizeWork = (titles) => {
  const workTitles = titles.filter((title) => describesWork(toKey(title)));
  const otherTitles = titles.filter((title) => !LABOUR_PATTERN.test(toKey(title)));
  const shownTitles = titles.filter((title) => [...workTitles, ...otherTitles].includes(title));
  const keys = titles.map(toKey);
  const isUpkeep =
    keys.some((key) => UPKEEP_PATTERN.test(key)) && !keys.some((key) => REPAIR_PATTERN.test(key));
  return {
    kind: isUpkeep ? "maintenance" : "repair",
    summary: (shownTitles.length ? shownTitles : titles)
      .slice(0, 3)
      .join("; ")
      .slice(0, MAX_SUMMARY_LENGTH),
  };
};
