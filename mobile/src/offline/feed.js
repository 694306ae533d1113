import { entryOf } from "@tendbook/domain/rules/lists.js";

// An audience's rows are stored in 256 buckets, by the end of their id. A change rewrites one
// small entry, a removed row leaves no copy behind, and two tabs write the same layout.

const BUCKETS = Array.from({ length: 256 }, (_, index) => index.toString(16).padStart(2, "0"));

const positionOf = (cursor) => parseInt(cursor ?? "0", 10);

/** The device's copy of what one audience sees. */
export const createFeed = (shelf, audience, savedCursor) => {
  const buckets = new Map();
  const dirty = new Set();
  const nameOf = (part) => `${audience}/${part}`;
  const bucketOf = (id) => entryOf(buckets, id.slice(-2), () => new Map());
  let saved = savedCursor;

  const write = async (which) => {
    const filled = which.filter((bucket) => buckets.get(bucket)?.size);
    const emptied = which.filter((bucket) => !buckets.get(bucket)?.size);
    await shelf.write(filled.map((bucket) => [nameOf(bucket), [...buckets.get(bucket).values()]]));
    await shelf.remove(emptied.map(nameOf));
  };

  const feed = {
    audience,
    cursor: savedCursor,
    get: (table, id) => bucketOf(id).get(table + id)?.[1],
    /** Every `[table, row]`. */
    entries: () => [...buckets.values()].flatMap((bucket) => [...bucket.values()]),
    restore: (entry) => bucketOf(entry[1].id).set(entry[0] + entry[1].id, entry),
    set: (table, id, row) => {
      if (row) feed.restore([table, row]);
      else bucketOf(id).delete(table + id);
      dirty.add(id.slice(-2));
    },
    isSaved: () => saved === feed.cursor,
    save: async () => {
      // Another tab may have got further, or storage may have been cleared to make room.
      const stored = positionOf((await shelf.read([nameOf("cursor")]))[0]);
      if (stored < positionOf(feed.cursor)) {
        await write(stored >= positionOf(saved) ? [...dirty] : BUCKETS);
        await shelf.write([[nameOf("cursor"), feed.cursor]]);
      }
      dirty.clear();
      saved = feed.cursor;
    },
  };
  return feed;
};
