import { inTurn } from "@tendbook/domain/utils/turns.js";
import { createShelf } from "./shelf.js";

export const MAX_LOG_ENTRIES = 50;
const MAX_FRAMES = 12;
const STORAGE_NAME = "errorLog";

/** A message can quote a user's text or a token, so only these fixed phrases of it are kept. */
const KNOWN_PHRASES = new RegExp(
  [
    "cannot (read|set|convert|destructure)",
    "is not (a function|a constructor|an object|iterable|defined|valid JSON)",
    "JSON parse error",
    "invalid time value",
    "maximum (call stack size|update depth) exceeded",
    "minified React error #\\d{1,4}",
    "database (is locked|or disk is full|disk image is malformed)",
    "no space left on device",
    "out of memory",
  ].join("|"),
  "i",
);

/** Returns each frame as "function file:line:column", without the file's directory or query. */
const listFrames = ({ stack = "", message = "" }) =>
  String(stack)
    .replace(message, "")
    .split("\n")
    .flatMap((line) => {
      const [, file, position] = /([\w.-]+)(?:\?[^\s)]*?)?(:\d+:\d+)\)?$/.exec(line) ?? [];
      const [, name = "anonymous"] =
        /^\s*(?:at (?:async |new )?)?([\w$.<>]+)(?: \(|@)/.exec(line) ?? [];
      return file ? [`${name} ${file}${position}`] : [];
    })
    .slice(0, MAX_FRAMES);

const isIdentifier = (value) => value && /^[\w:]{1,40}$/.test(value);

const describeError = (source, thrown) => {
  const error = thrown?.name ? thrown : { name: `Thrown_${typeof thrown}` };
  const identifiers = [error.name, error.code, error.status].filter(isIdentifier);
  const title = [`[${source}]`, ...identifiers, KNOWN_PHRASES.exec(error.message)?.[0]];
  return [title.filter(Boolean).join(" "), ...listFrames(error)].join("\n  at ");
};

/** A repeated error moves to the end with its `count`, so that it cannot crowd out the others. */
const addEntry = (entries, entry) => {
  const count = (entries.find(({ text }) => text === entry.text)?.count ?? 0) + entry.count;
  const others = entries.filter(({ text }) => text !== entry.text);
  return [...others, { ...entry, count }].slice(-MAX_LOG_ENTRIES);
};

/** The app's latest errors on this device. It holds no tokens and none of the user's text. */
export const createErrorLog = ({ storage, now = Date.now }) => {
  const deviceStorage = createShelf(storage, "device");
  const runExclusive = inTurn();
  // Storage may be the very thing that fails. These are saved with the next entry.
  let unsaved = [];

  const readEntries = async () => {
    const [stored] = await deviceStorage.read([STORAGE_NAME]);
    return unsaved.reduce(addEntry, stored ?? []);
  };

  const save = async (entry) => {
    unsaved = addEntry(unsaved, entry);
    await deviceStorage.write([[STORAGE_NAME, await readEntries()]]);
    unsaved = [];
  };

  return {
    /** `source` names where the error was caught. Never rejects. */
    record: (source, error) => {
      const time = new Date(now()).toISOString();
      const entry = { time, text: describeError(source, error), count: 1 };
      return runExclusive(() => save(entry)).catch(() => {});
    },
    /** Resolves to `{ time, text, count }` for each error, oldest first. */
    list: () => runExclusive(() => readEntries().catch(() => unsaved)),
  };
};
