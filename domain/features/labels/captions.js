const LOOKALIKES = { O: "[O0QD]", D: "[DO0]", E: "[EF]", L: "[LI1]", I: "[IL1]", S: "[S5]" };

const loosely = (word) => word.replace(/[ODELIS]/g, (letter) => LOOKALIKES[letter]);

/** `word` standing alone, with any one letter misread or lost. */
const damaged = (word) => {
  const forms = [...word].map(
    (_, i) => `${loosely(word.slice(0, i))}[A-Z]?${loosely(word.slice(i + 1))}`,
  );
  return `\\b(?!MODE[MS]?\\b|MODUL|SERIES)(?:${forms.join("|")})(?=\\b(?!-\\d)|N[O0]\\b|NUM)`;
};

// Text recognition often drops spaces, so a caption may run straight into its value.
const ENDS_OR_MEETS_VALUE = "(?=[^A-Z]|$|N[O0]\\b|(?!VICE|IES|ULE)[A-Z]{1,5}-?\\d[A-Z0-9]{3})";
const SLASH = " ?/[I1]? ?";
const BEFORE_CODE = "(?=[.:# ]+(?=[A-Z-]{0,6}\\d)[A-Z0-9-]{8})";
const NUMBER =
  "(?:NU[MN][A-Z8]?[EF]R[O0]?|NUMMER|NUM\\b|NBR\\b|NO|N ?[°'\"*]|N[0RQC]?(?![A-Z0-9-])|#)";
const NUMBER_OF = "(?:(?:\\b|[IJ])N(?:[O0°'*]|UM(?:ERO)?)?[. ]*D[EI] ?)?";

const MODEL_ABROAD = `${loosely("MODEL")}(?:LO|[EOLS])`;
const MODEL = [
  `${MODEL_ABROAD}(?=\\b|${NUMBER}|MOD)`,
  `${loosely("MODEL")}(?: ?(?:NAME|CODE|IDENTIFIER|(?:ID|REF)\\b(?!-)|\\(S\\)))?`,
  damaged("MODEL"),
  damaged("MODELE"),
  "^M?[O0][O0D]E(?=[A-Z]{2,5}\\d)",
  `\\bM[O0]D${ENDS_OR_MEETS_VALUE}`,
  `\\bM(?:DL|[O0D]{2})\\b|\\bM[O0DGC]{2}[A-Z]{0,2}(?=[. ]*N[O0]\\b)`,
  `\\bM${SLASH}N|\\bM\\.?N(?=[.:# ]|$)|\\bMIN${BEFORE_CODE}|\\bM#`,
].join("|");

const SERIAL = [
  `SERIEN(?=\\b|${NUMBER})|MATRICOLA|MATR\\b`,
  "(?:N(?:R|UMER)[. ]*)?(?:SERYJNY|FABRYCZNY)|SARJANUMERO|VYROBNI ?CISLO|\\bSERI(?= ?NO\\b)",
  `${loosely("SERIAL")}(?: ?(?:CODE|ID)\\b(?!-))?`,
  `${loosely("SERIE")}(?!S\\b)`,
  damaged("SERIAL"),
  `(?<=DE ?)${damaged("SERIE")}`,
  `\\bSER${ENDS_OR_MEETS_VALUE}|(?<=\\d[A-Z]{0,3})SER(?=[.:#]| ?[A-Z]{0,2}\\d{6})`,
  `(?:\\b[S5]|(?<=\\d[A-Z]{0,3})S(?=/N.{6}))${SLASH}N`,
  `\\bS[.I1-]?NR?(?=[.:# ]|$)|^SN(?=\\d{7}|\\d[A-Z0-9]{11})|\\bS[RL]?[. ]*N[O0]\\b|\\bS#`,
].join("|");

/** A caption with its "NO." and its translations: `SERIAL NO./N° DE SÉRIE` is one caption. */
const phrase = (words, translations = words) => {
  const numbered = (word) => `${NUMBER_OF}(?:${word})(?:[ .-]*${NUMBER}(?![. ]*D[EI] ?[MS][OE]))?`;
  return `${numbered(words)}(?:[ ./|(,:-]*(?:[IJ]?NO? ?DE ?|[IJ])?${numbered(translations)}\\)?)*`;
};

const ACCESSORY = "KIT|MODULE|WITH|CONTAINS";
const COMPONENT = "BURNER|BRULEUR|MOTOR|COMPRESSOR|VALVE|CONTROL|FILTER";
/** These name the family that a test agency certified, and not the model that was sold. */
const CERTIFIED_AS =
  "AGENCY|REGULATORY|COMPLIANCE|CERTIFICATION|BASIC|\\b(?:REG|FCC|DOE[A-Z ]{0,7})";
const STANDARDS_BODY = [
  "(?:ANSI?|CSA|CGA|DIN|UL|STD|STANDARD|NSF|ASME|AHRI|ASHRAE|NFPA)\\b(?!-)",
  "UL(?=\\d{3,5}\\b)",
  "(?:EN|IEC|ISO)(?= ?(?:60\\d{3}|1\\d{4}|900\\d)\\b)",
].join("|");
/** Includes the standard's number, so that it is never a candidate. */
const STANDARD = `\\b(?:${STANDARDS_BODY}|(?=C22\\.2))(?:\\.? ?[A-Z]?\\d[\\d.:-]*\\b(?: ?NO\\.? ?[\\d.-]+)?)?`;
/** The captions of ratings, where one touches the end of a value. */
const TOUCHING_RATING =
  "(?<=\\d[A-Z0-9-]*)(?<=[A-Z0-9-]{6})(?:AMPS|WATTS|PHASE|HERTZ|RATED|RATING|SERIES)";
const OTHER_NUMBER =
  "PART|ORDER|LOT|BATCH|FILE|REG|CERT|APPROVAL|PATENT|PAT|DWG|LABEL|STOCK|BD|BOARD|ART|ARTIKEL|ID|DASH|SPEC";
const OTHER_FACT = [
  `(?:${ACCESSORY})\\.? ?${phrase(`${MODEL}|${SERIAL}`)}`,
  `(?:${ACCESSORY}|${COMPONENT}|${CERTIFIED_AS})\\.? ?${phrase("TYPE")}`,
  `\\b(?:${OTHER_NUMBER})[ .-]*${NUMBER}`,
  "\\b[MZ]\\.?-N[RO]?(?![A-Z])",
  `\\b(?:P${SLASH}N|FCC ?ID|(?:PI?N|PNC|SKU|UPC|EAN|IC|CRN|REV|TEL|12NC)\\b(?!-))`,
  STANDARD,
  TOUCHING_RATING,
  "\\b(?:MAC(?: ?(?:ID|ADDRESS))?|IMEI|SSID)\\b(?!-)|PASSWORD",
  "(?:(?:1[01]0|2[023]0)-)?(?:1[12][05]|2[234]0) ?V(?:AC)?[ ~,/-]*(?:50[/-])?[56]0 ?HZ|LISTED|\\b(?:RLA|LRA|FLA)(?=\\d{0,2}\\b(?!-))",
  "(?:GAS|FUEL|REFRIGERANT|FUSE) ?TYPE|TYPE ?(?:OF|DE)? ?GA[SZ]",
  "(?:MF[GDR][. ]*)?DATE|MADE ?IN|VOLT(?:S|AGE)|CAPACITY|REFRIGERANT|INPUT|FUSE|CHARGE|PRESSURE|WEIGHT|\\bTEST|ASSET ?TAG",
].join("|");

/** Where two start at one place, the earlier kind wins. `field` is null for a decoy. */
const KINDS = [
  { field: null, weight: 1, pattern: OTHER_FACT },
  {
    field: "model",
    weight: 1.1,
    pattern: `\\bE[ .-]{0,2}NR${ENDS_OR_MEETS_VALUE}|\\bE-N[A-Z]?\\b|^EN(?= ?\\w{8,}/\\d\\d$)`,
  },
  { field: "model", weight: 1, pattern: phrase(MODEL, `${MODEL_ABROAD}|${MODEL}|TYPE?\\b`) },
  { field: "serial", weight: 1, pattern: phrase(SERIAL) },
  // The component may be the item itself, and some plates print no model but the certified one.
  {
    field: "model",
    weight: 0.15,
    pattern: `(?:${COMPONENT}|${CERTIFIED_AS})\\.? ?${phrase(MODEL)}`,
  },
  { field: "serial", weight: 0.15, pattern: `(?:${COMPONENT})\\.? ?${phrase(SERIAL)}` },
  { field: "serial", weight: 0.7, pattern: `\\b(?:MACHINE|UNIT|APPLIANCE)[ .-]*${NUMBER}` },
  // This is the serial only on a plate that captions no other.
  { field: "serial", weight: 0.4, pattern: `\\bMF[GR][ .-]*${NUMBER}` },
  // Alone, the four digits after FD are only the month of manufacture.
  { field: "serial", weight: 0.4, pattern: "\\bFD(?=[ .:]*\\d{4}(?! ?\\d))" },
  {
    field: "serial",
    weight: 0.85,
    pattern: phrase("\\bFD(?=\\b|\\d{4,10}\\b)|\\bFABR?\\b|(?:FABRIK|HERSTELL)(?=[ .-]*N)"),
  },
  { field: "model", weight: 0.7, pattern: `\\b(?:PRODUCT|CAT(?:ALOG)?|ITEM)[ .-]*${NUMBER}` },
  { field: "model", weight: 0.7, pattern: phrase("\\bSERVICE ?REF|\\bPROD(?:UCT)?\\b") },
  { field: "model", weight: 0.2, isType: true, pattern: phrase("TYPE|\\bTYP(?!IC)|\\bTIPO\\b") },
  { field: "serial", weight: 0.6, bare: true, pattern: "(?<=^|\\d\\S* +| {2})N(?:[O0R]\\b|°)" },
].map((kind) => ({ ...kind, pattern: new RegExp(kind.pattern, "g") }));

/** `matchAll` copies its pattern, and the copy is compiled again after a garbage collection. */
const findMatches = (text, pattern) => {
  const matches = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) matches.push(match);
  return matches;
};

/** The captions in a line of capitals, left to right: `{ field, weight, bare, start, end }`. */
export const findCaptions = (text) => {
  const matches = KINDS.flatMap(({ pattern, ...kind }) =>
    findMatches(text, pattern).map(({ index, 0: words }) => ({
      ...kind,
      start: index,
      end: index + words.length,
    })),
  );
  const captions = [];
  for (const match of matches.sort((a, b) => a.start - b.start)) {
    if (match.start >= (captions.at(-1)?.end ?? 0)) captions.push(match);
  }
  return captions;
};
