// An audience's rows are stored in 256 buckets, by the end of their id. A change rewrites one
// small entry, a removed row leaves no copy behind, and two tabs write the same layout.
import { checkFormatVersion, FORMAT_VERSION } from "./formatVersion.js";

const BUCKETS = Array.from({ length: 256 }, (_, index) => index.toString(16).padStart(2, "0"));

export const positionOf = (cursor) => parseInt(cursor ?? "0", 10);

const getBucketName = (id) => id.slice(-2);

export const isBucketKey = (key) => /\/[\da-f]{2}$/.test(key);

/** Returns the stored `{ audience, cursor, version }` of a feed. */
export const readFeedHeader = async (storage, audience) => {
  const [cursor, version] = await storage.read([`${audience}/cursor`, `${audience}/version`]);
  checkFormatVersion(version);
  return { audience, cursor, version };
};

/** The device's copy of what one audience sees. */
export const createFeed = (storage, audience, savedCursor) => {
  // A bucket stays the array that was loaded until a lookup needs it as a Map.
  const buckets = new Map();
  const dirty = new Set();
  const nameOf = (part) => `${audience}/${part}`;
  let saved = savedCursor;

  const listEntries = (name) => [...(buckets.get(name)?.values() ?? [])];

  const getBucket = (id) => {
    const name = getBucketName(id);
    if (!(buckets.get(name) instanceof Map)) {
      buckets.set(name, new Map(listEntries(name).map((entry) => [entry[0] + entry[1].id, entry])));
    }
    return buckets.get(name);
  };

  const write = async (which) => {
    const contents = which.map((name) => [nameOf(name), listEntries(name)]);
    await storage.write(contents.filter(([, entries]) => entries.length > 0));
    await storage.remove(contents.filter(([, entries]) => !entries.length).map(([key]) => key));
  };

  const feed = {
    audience,
    cursor: savedCursor,
    get: (table, id) => getBucket(id).get(table + id)?.[1],
    /** Every `[table, row]`. */
    entries: () => [...buckets.keys()].flatMap(listEntries),
    /** `entries` is a stored bucket, which is never empty. */
    restoreBucket: (entries) => buckets.set(getBucketName(entries[0][1].id), entries),
    set: (table, id, row) => {
      if (row) getBucket(id).set(table + id, [table, row]);
      else getBucket(id).delete(table + id);
      dirty.add(getBucketName(id));
    },
    isSaved: () => saved === feed.cursor,
    save: async () => {
      // Another tab may have got further, or storage may have been cleared to make room.
      const stored = await readFeedHeader(storage, audience);
      if (positionOf(stored.cursor) < positionOf(feed.cursor)) {
        // A first sync names no removed rows, so it cannot build on whatever is stored.
        const isIncremental =
          saved &&
          stored.version === FORMAT_VERSION &&
          positionOf(stored.cursor) >= positionOf(saved);
        await write(isIncremental ? [...dirty] : BUCKETS);
        await storage.write([
          [nameOf("version"), FORMAT_VERSION],
          [nameOf("cursor"), feed.cursor],
        ]);
      }
      dirty.clear();
      saved = feed.cursor;
    },
  };
  return feed;
};
