import { mergeGuestViews } from "@tendbook/domain/access/mergeGuestViews.js";
import { entryOf, groupBy } from "@tendbook/domain/utils/lists.js";
import { createFeed, isBucketKey, readFeedHeader } from "./feed.js";
import { upgradeBucket } from "./formatVersion.js";

const audienceOf = (name) => name.slice(0, name.lastIndexOf("/"));

/** Maps the audience of each of `feeds` to its cursor. */
export const toCursors = (feeds) =>
  Object.fromEntries(feeds.map(({ audience, cursor }) => [audience, cursor]));

/**
 * The server's rows as this device last heard them. It keeps `rows` up to date, and calls `onErase`
 * before it erases any, so that no stored copy outlives them.
 */
export const createCache = (storage, rows, { onErase }) => {
  const feeds = new Map();

  /** A row can arrive in several feeds. Its owner's has every field, and guests' views add up. */
  const show = (table, id) => {
    const views = [...feeds.values()].flatMap((feed) => feed.get(table, id) ?? []);
    const fullView = views.find((view) => feeds.get(view.scope)?.get(table, id) === view);
    rows.set(table, id, fullView ?? mergeGuestViews(table, views));
  };

  const showFrom = (feed, table, row) => {
    if (row.scope !== feed.audience) return show(table, row.id);
    // Interned, so that a scan by scope compares pointers instead of characters.
    row.scope = feed.audience;
    rows.set(table, row.id, row);
  };

  const listStoredFeeds = async () => {
    const namesByAudience = [...groupBy(await storage.names(), audienceOf)];
    const storedFeeds = await Promise.all(
      namesByAudience.map(async ([audience, names]) => ({
        ...(await readFeedHeader(storage, audience)),
        bucketKeys: names.filter(isBucketKey),
      })),
    );
    return storedFeeds.filter(({ cursor }) => cursor);
  };

  const loadFeed = async ({ audience, cursor, version, bucketKeys }, bucketsPerRead) => {
    const feed = createFeed(storage, audience, cursor);
    feeds.set(audience, feed);
    for (let start = 0; start < bucketKeys.length; start += bucketsPerRead) {
      const buckets = await storage.read(bucketKeys.slice(start, start + bucketsPerRead));
      for (const bucket of buckets.filter(Boolean)) {
        const entries = upgradeBucket(bucket, { audience, version });
        feed.restoreBucket(entries);
        for (const entry of entries) showFrom(feed, ...entry);
      }
    }
  };

  const applyPage = (audience, page) => {
    const feed = entryOf(feeds, audience, () => createFeed(storage, audience));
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
    const names = (await storage.names()).filter((name) => isUnwanted(audienceOf(name)));
    await onErase();
    await storage.remove(names.filter((name) => name.endsWith("/cursor")));
    await storage.remove(names);
  };

  const drop = async (isUnwanted = () => true) => {
    await erase(isUnwanted);
    for (const feed of [...feeds.values()].filter(({ audience }) => isUnwanted(audience))) {
      feeds.delete(feed.audience);
      for (const [table, { id }] of feed.entries()) show(table, id);
    }
  };

  return {
    listStoredFeeds,
    /** Each read of `bucketsPerRead` buckets gives the event loop a turn. */
    load: async ({ bucketsPerRead = Infinity } = {}) => {
      for (const storedFeed of await listStoredFeeds()) await loadFeed(storedFeed, bucketsPerRead);
    },
    cursors: () => toCursors([...feeds.values()]),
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
