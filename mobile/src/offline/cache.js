import { entryOf, groupBy } from "@tendbook/domain/utils/lists.js";
import { createFeed } from "./feed.js";

const audienceOf = (name) => name.slice(0, name.lastIndexOf("/"));

/** The server's rows as this device last heard them. It keeps `rows` up to date. */
export const createCache = (shelf, rows) => {
  const feeds = new Map();

  /** A row can arrive in two feeds. Its owner's copy is the fuller one. */
  const show = (table, id) => {
    let best = null;
    for (const feed of feeds.values()) {
      const row = feed.get(table, id);
      if (row && (!best || row.scope === feed.audience)) best = row;
    }
    rows.set(table, id, best);
  };

  const showFrom = (feed, table, row) => {
    if (row.scope !== feed.audience) return show(table, row.id);
    // Interned, so that a scan by scope compares pointers instead of characters.
    row.scope = feed.audience;
    rows.set(table, row.id, row);
  };

  const loadFeed = async (audience, names) => {
    const cursorName = `${audience}/cursor`;
    const [cursor, ...buckets] = await shelf.read([
      cursorName,
      ...names.filter((name) => name !== cursorName),
    ]);
    if (!cursor) return;
    const feed = createFeed(shelf, audience, cursor);
    feeds.set(audience, feed);
    for (const entries of buckets.filter(Boolean)) {
      feed.restoreBucket(entries);
      for (const entry of entries) showFrom(feed, ...entry);
    }
  };

  const applyPage = (audience, page) => {
    const feed = entryOf(feeds, audience, () => createFeed(shelf, audience));
    for (const [table, list] of Object.entries(page.rows)) {
      for (const row of list) {
        feed.set(table, row.id, row);
        showFrom(feed, table, row);
      }
    }
    for (const [table, ids] of Object.entries(page.removed)) {
      for (const id of ids) {
        feed.set(table, id, null);
        show(table, id);
      }
    }
    feed.cursor = page.cursor;
  };

  /** Cursors go first: rows without one are ignored, but a cursor without its rows would lie. */
  const erase = async (isUnwanted = () => true) => {
    const names = (await shelf.names()).filter((name) => isUnwanted(audienceOf(name)));
    await shelf.remove(names.filter((name) => name.endsWith("/cursor")));
    await shelf.remove(names);
  };

  const drop = async (isUnwanted = () => true) => {
    await erase(isUnwanted);
    for (const feed of [...feeds.values()].filter(({ audience }) => isUnwanted(audience))) {
      feeds.delete(feed.audience);
      for (const [table, { id }] of feed.entries()) show(table, id);
    }
  };

  return {
    load: async () => {
      for (const [audience, names] of groupBy(await shelf.names(), audienceOf)) {
        await loadFeed(audience, names);
      }
    },
    cursors: () =>
      Object.fromEntries([...feeds].map(([audience, { cursor }]) => [audience, cursor])),
    apply: (pages) =>
      Object.entries(pages).forEach(([audience, page]) => applyPage(audience, page)),
    save: async () => {
      for (const feed of feeds.values()) if (!feed.isSaved()) await feed.save();
    },
    /** Frees the storage, and keeps the rows in memory. */
    erase,
    /** Forgets the audiences that `isUnwanted` picks, or all of them. */
    drop,
  };
};
