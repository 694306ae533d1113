import { randomInt } from "node:crypto";

const ID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;
const ID_BYTES = 16;
const ENTRY_BYTES = 2 * ID_BYTES;
const ENTRIES_PER_PAGE = 1024;
/** A restore has up to about 500,000 rows, which makes a chain of 8 entries. */
const BUCKET_COUNT = 2 ** 16;
const FNV_PRIME = 16777619;

/** Random, so that no upload can choose ids that collide. */
const HASH_SEED = randomInt(2 ** 32);

const encodeId = (id) => Buffer.from(id.replaceAll("-", ""), "hex");

const decodeId = (bytes) =>
  bytes.toString("hex").replace(/(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-");

const getBucket = (key) =>
  (key.reduce((hash, byte) => Math.imul(hash ^ byte, FNV_PRIME), HASH_SEED) >>> 8) % BUCKET_COUNT;

/**
 * A hash map from ids to ids, at 36 bytes an entry. A `Map` takes three times that, and on the heap,
 * which V8 lets grow to several times what is in use. As a set, it takes `set(id)` and `has(id)`.
 */
export const createIdMap = () => {
  // Entries are numbered from 1. A bucket and an entry each name the chain's next entry, or 0.
  let buckets;
  const pages = [];
  let entryCount = 0;

  const locateEntry = (number) => {
    const index = number % ENTRIES_PER_PAGE;
    const { bytes, links } = (pages[Math.floor(number / ENTRIES_PER_PAGE)] ??= {
      bytes: Buffer.alloc(ENTRIES_PER_PAGE * ENTRY_BYTES),
      links: new Uint32Array(ENTRIES_PER_PAGE),
    });
    return { bytes, links, index, keyStart: index * ENTRY_BYTES };
  };

  const findEntry = (id) => {
    if (!entryCount || typeof id !== "string" || !ID_PATTERN.test(id)) return undefined;
    const key = encodeId(id);
    for (let number = buckets[getBucket(key)]; number;) {
      const entry = locateEntry(number);
      if (!key.compare(entry.bytes, entry.keyStart, entry.keyStart + ID_BYTES)) return entry;
      number = entry.links[entry.index];
    }
  };

  return {
    has: (id) => Boolean(findEntry(id)),
    get: (id) => {
      const { bytes, keyStart } = findEntry(id) ?? {};
      return bytes && decodeId(bytes.subarray(keyStart + ID_BYTES, keyStart + ENTRY_BYTES));
    },
    /** Both must be valid, lower-case ids. A later entry of one `id` hides the earlier. */
    set: (id, value = id) => {
      const key = encodeId(id);
      const bucket = getBucket(key);
      buckets ??= new Uint32Array(BUCKET_COUNT);
      entryCount += 1;
      const { bytes, links, index, keyStart } = locateEntry(entryCount);
      bytes.set(key, keyStart);
      bytes.set(encodeId(value), keyStart + ID_BYTES);
      links[index] = buckets[bucket];
      buckets[bucket] = entryCount;
    },
  };
};

/** Returns an id map for each of `tables`, by name. */
export const createIdMaps = (tables) =>
  Object.fromEntries(tables.map((table) => [table, createIdMap()]));
