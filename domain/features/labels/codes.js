import { findCaptions } from "./captions.js";
import { plausibility, serialLean } from "./shapes.js";
import { joinRevision } from "./spelling.js";

const SEPARATOR = /<(?:GS|RS|FS|EOT|CR|LF)>|[^ -~]|[_|;,*^]| {2,}|\+(?=\d{0,2}[SP]\w{6})/;
const LINK = /^(?:[a-z]+:\/\/|www\.)|\?\w+=/i;
const LINK_KEYS = {
  model: /^(?:m|mn|mod|model(?:[_-]?(?:no|num|number|name|id|code))?|e-?nr|vib)$/i,
  serial: /^(?:s|sn|ser|serial(?:[_-]?(?:no|num|number|id))?)$/i,
};

const isIdentifier = (text) =>
  /^[A-Z0-9][A-Z0-9 ./+#_-]{2,}$/i.test(text) && /\d/.test(text) && !/[a-z]{3} /.test(text);

const hasGtinCheckDigit = (digits) =>
  [...digits].reverse().reduce((sum, digit, i) => sum + digit * (i % 2 ? 3 : 1), 0) % 10 === 0;

/** Whether printed digits are a UPC or EAN, which names a product on a shelf and not this unit. */
export const isRetailNumber = (text) => /^\d{12,14}$/.test(text) && hasGtinCheckDigit(text);

export const isRetailCode = ({ text, format = "" }) =>
  /upc|ean|isbn|itf.?14/i.test(format) || (/^(?:itf|$)/i.test(format) && isRetailNumber(text));

const unescaped = (text) =>
  text.replace(/%([0-7][0-9a-f])/gi, (_, hex) => String.fromCharCode(parseInt(hex, 16)));

// Not `URL`: some makers join parameters with a second question mark.
const fromLink = (link) =>
  [...link.matchAll(/[?&#;/]([\w-]+)(?:=([^?&#;]+)|(?=\/([^?&#;/]+)))/g)].flatMap(
    ([, key, parameter, folder]) => {
      const field = Object.keys(LINK_KEYS).find((name) => LINK_KEYS[name].test(key));
      const isNamed = field && (parameter || key.length > 1);
      return isNamed ? [{ field, text: unescaped((parameter ?? folder).replace(/\+/g, " ")) }] : [];
    },
  );

const GS1 = /^\(01\)\d{14}|^01\d{14}(?:1[0-7]|21|240)/;
const GS1_FIXED_FIELDS = /^(?:01\d{14}|1[1-7]\d{6})+/;
const GS1_PREFIXES = { model: /^240/, serial: /^21/ };
const ANSI_PREFIXES = { model: /^1P/, serial: /^S/ };

const byPrefix = (parts, prefixes) =>
  parts.flatMap((part) =>
    Object.entries(prefixes)
      .filter(([, prefix]) => prefix.test(part))
      .map(([field, prefix]) => ({ field, text: part.replace(prefix, "") })),
  );

const fromGs1 = (text) => {
  const parts = text.replace(/\((\d{2,4})\)/g, "|$1").split(SEPARATOR);
  const variable = parts.map((part) => part.replace(GS1_FIXED_FIELDS, ""));
  return byPrefix(variable, GS1_PREFIXES);
};

/** A code is exact, so letters count as a caption only when set apart: SN-1234 is a serial. */
const fromCaptions = (part) => {
  const captions = findCaptions(part.toUpperCase()).filter(({ end }) =>
    /^[.":= ]/.test(part.slice(end)),
  );
  return captions.map(({ field, end }, i) => ({
    field,
    text: part.slice(end, captions[i + 1]?.start).replace(/^\W+|\W+$/g, ""),
  }));
};

/** Unnamed values in one code are the model and then the serial, unless their shapes disagree. */
const fromOrder = (parts, whole) => {
  const [first, second, ...others] = parts
    .filter((part) => isIdentifier(part) && plausibility(part) > 0.2)
    .map((text) => ({ text: joinRevision(text) }));
  if (!second) return [{ text: isIdentifier(whole) ? whole : (first?.text ?? "") }];
  const swap = serialLean(first.text) > serialLean(second.text) + 1;
  const [model, serial] = swap ? [second, first] : [first, second];
  return [{ ...model, hint: "model" }, { ...serial, hint: "serial" }, ...others];
};

const fromText = (text, hasPrefixes) => {
  if (LINK.test(text)) return fromLink(text);
  if (GS1.test(text)) return fromGs1(text);
  if (/^(?:WIFI|MT|BEGIN|TEL|MAILTO):/i.test(text)) return [];
  const parts = text.split(SEPARATOR).map((part) => part.trim());
  const captioned = parts.flatMap(fromCaptions);
  if (captioned.length) return captioned.filter(({ field }) => field);
  const prefixed = hasPrefixes ? byPrefix(parts, ANSI_PREFIXES) : [];
  if (prefixed.length) return prefixed;
  return fromOrder(
    parts.flatMap((part) => (/^\S{7,} \S{7,}$/.test(part) ? part.split(" ") : part)),
    text,
  );
};

const showsPrefixes = ({ text }) => text.split(SEPARATOR).some((part) => /^1P|^\[\)>/.test(part));

/**
 * The values in a label's codes: `{ text, format, box, field, hint }`, with `field` where the code names
 * it and `hint` where only the order suggests it.
 */
export const valuesInCodes = (codes) => {
  // Many serials begin with S, so it is a prefix only on a label that uses such prefixes.
  const hasPrefixes = codes.some(showsPrefixes);
  return codes
    .filter((code) => !isRetailCode(code))
    .flatMap(({ text, format, box }) =>
      fromText(text.replace(/^\][A-Za-z]\d|^[^!-~]+/, "").trim(), hasPrefixes)
        .map((value) => ({ ...value, text: value.text.trim(), format, box }))
        .filter((value) => isIdentifier(value.text)),
    );
};
