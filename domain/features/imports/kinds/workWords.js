import { splitWords } from "../../equipment/catalog/nameTerms.js";
import { lineOf, yesOrNo } from "../cells.js";

// What the words of a log's row say about its work.

/** Returns a RegExp for any of the space-separated `patterns`, after `prefix`. */
const buildPattern = (patterns, prefix = "") =>
  new RegExp(`${prefix}(?:${patterns.split(/\s+/).join("|")})`, "i");

const OPEN_STATUS = buildPattern(
  String.raw`pending scheduled planned open to.?do due overdue
  upcoming not\b in.?progress ongoing incomplete (on.?)?hold a?wait deferred postponed requested
  reported assigned new\b draft cancel rejected skipped missed offen geplant
  in.?bearbeitung pendi?ente abi?ert[ao] programad agendad ouvert planifié annulé
  e[nm].?(curso|proceso|progreso|andamento|cours|attente)`,
  "^",
);
const DONE_STATUS =
  /\b(done|complet|closed|finished|resolved|fixed|repaired|replaced|pass|success|paid|ok\b|erledigt|abgeschlossen|termin[éa]|clôtur|cerrad|finaliz|conclu|realizad)|^(تم|مكتمل)/i;

/** Reads a status as whether the work was done, or as no value if it does not say. */
export const readWorkStatus = (cell) => {
  const text = lineOf(cell)
    .replace(/^\P{L}+/u, "")
    .replaceAll("_", " ");
  if (OPEN_STATUS.test(text)) return { value: false };
  return { value: DONE_STATUS.test(text) || yesOrNo(cell).value };
};

/** The words that tell the kind of work, the surest first. A "replaced filter" is maintenance. */
const KIND_PATTERNS = [
  [
    "repair",
    buildPattern(String.raw`repair \bfix(e[ds]|ing)?\b correc?tiv reactive breakdown unplanned
      unscheduled ^emergenc ^cm$ \br[eé]para [إا]صلاح تصليح`),
  ],
  [
    "maintenance",
    buildPattern(String.raw`maint pr[eé]vent predictive routine annual scheduled planned
      ^pm$ wartung entretien mantenimiento صيانة`),
  ],
];
const WORK_PATTERNS = [
  ["repair", /broke|leak(?! (check|test))|\bfault|fail/i],
  ["maintenance", /inspect|calibrat|lubric|clean|flush|tune|filter|batter|\boil\b/i],
  ["repair", /replac/i],
];

const KIND_WORDS = splitWords(`preventive preventative corrective predictive reactive routine
  scheduled unscheduled planned unplanned breakdown emergency repair inspection maintenance service
  pm cm`);

/** True for a text such as "Preventive", which classes work without saying what was done. */
export const isWorkKind = (text) =>
  splitWords(text).every(
    (word) => KIND_WORDS.includes(word) || /^(prevent|correc?t|predic?t)i[fv]/.test(word),
  );

const WORK_WORD = buildPattern(
  String.raw`repair replac chang clean inspect check(ed)?\b test(ed)?\b adjust calibrat lubric greas flush install
  servic tighten refill overhaul rotat align fix(ed)?\b r[eé]par rempla nettoy cambio reemplaz limpi limpez
  revis ajust troca substitu sostitu wechsel getausch reinig ganti замен ремонт تغيير غيار تنظيف فحص`,
  String.raw`(?<![a-z])`,
);

/** True for a text such as "Oil change", which says what was done. */
export const describesWork = (text) => WORK_WORD.test(text) && !isWorkKind(text);

/** "No leaks found" and "checked for faults" name no fault. */
const NEGATION = /\b(no|without|(check|inspect|test)\w* for)[ _][^,.;]*/gi;

const findKind = (patterns, text) =>
  patterns.find(([, pattern]) => pattern.test(text.replace(NEGATION, "")))?.[0];

const FAULT_CONCEPTS = ["issue", "cause"];

/** What stands under "Issue" where nothing was wrong. */
const ROUTINE_WORK =
  /^(routine|regular|scheduled|planned|prevent|annual|normal$|no$|ok$)|(inspection|calibration|cleaning|change|service|check)$/i;

const namesFault = (row) =>
  row
    .listColumns([null, "summary", "notes", "kind"])
    .filter(
      ({ concepts, shapes }) =>
        FAULT_CONCEPTS.some((one) => concepts.has(one)) && shapes.includes("text"),
    )
    .map((column) => row.getText(column).replace(NEGATION, ""))
    .some((text) => text && !ROUTINE_WORK.test(text));

/** The row's own word for the work counts first, then a fault that it names, then its summary. */
export const getServiceKind = (row, summary) =>
  findKind([...KIND_PATTERNS, ...WORK_PATTERNS], row.values.kind ?? "") ??
  findKind(KIND_PATTERNS, summary) ??
  (namesFault(row) ? "repair" : (findKind(WORK_PATTERNS, summary) ?? "maintenance"));
