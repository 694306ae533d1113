import { loadViewer } from "@tendbook/domain/access/viewer.js";
import { keyOf, KINDS } from "@tendbook/domain/features/reminders/kinds.js";
import { inReachOf, remindersIn } from "@tendbook/domain/features/reminders/schedule.js";
import { textOf } from "@tendbook/domain/features/reminders/text.js";
import { DAY, shiftInstant } from "@tendbook/domain/utils/dates.js";
import { groupBy, sortedBy } from "@tendbook/domain/utils/lists.js";
import { readSnapshot } from "../../database/reader.js";
import { writeRecords } from "../../sync/unitOfWork.js";
import { readAs } from "../records/lists.js";
import { viewOfHomes, viewOfRecord } from "./recordViews.js";

/** Longer than any reminder can wait to go out, since its notice is the proof that it went. */
const KEEP_DAYS = 90;
const SWEPT_AT_ONCE = 1000;

const send = ({ push }, user, view, { key, kind, record, dueDate = null }) => {
  const { title, body } = textOf({ kind, record }, view, { locale: user.language });
  return push.send(user.scope, title, body, dueDate, { key, kind, recordId: record.id });
};

/** Sends each of the user's reminders whose day has come, and that has not gone out yet. */
export const sendReminders = async (parts, user, today) => {
  const { view, unsent } = await readAs(parts, user, async (ctx) => {
    const view = await viewOfHomes(ctx, inReachOf(today));
    const notices = await ctx.db.find("notices", { scope: user.scope });
    const sent = new Set(notices.map(({ key }) => key));
    const isUnsent = ({ key, sendDate, lastDate }) =>
      sendDate <= today && today <= lastDate && !sent.has(key);
    return { view, unsent: remindersIn(view, ctx.viewer).filter(isUnsent) };
  });
  // The most pressing goes last, and so stands at the top of the bell.
  const inOrder = sortedBy(unsent, ({ dueDate }) => dueDate).reverse();
  for (const reminder of inOrder) await send(parts, user, view, reminder);
};

/** Returns `key`, with the suffix `time` if `user` has a notice with that key from before then. */
const buildKey = async (db, user, key, time) => {
  if (!time) return key;
  const earlier = await db.find("notices", { scope: user.scope, key, createdAt: { lt: time } });
  return earlier.length ? `${key}/${time}` : key;
};

/**
 * Returns an event listener that sends notices of `kind` about the row `payload[idField]`.
 * `matchRecipients({ row, payload, db })` returns the condition that selects the users to notify.
 * An event that can recur has its time as `payload.occurredAt`.
 */
export const createNoticeListener = (kind, idField, matchRecipients) => async (parts, payload) => {
  const { table, holds } = KINDS[kind];
  const id = payload[idField];
  const recipients = await readSnapshot(parts.store, async (db) => {
    const row = await db.get(table, id);
    const users = row ? await db.find("users", await matchRecipients({ row, payload, db })) : [];
    const loadRecipient = async (user) => ({
      user,
      key: await buildKey(db, user, keyOf(kind, row), payload.occurredAt),
      view: await viewOfRecord({ db, viewer: await loadViewer(db, user) }, table, id),
    });
    return Promise.all(users.map(loadRecipient));
  });
  for (const { user, key, view } of recipients) {
    const record = view.get(table, id);
    if (record && holds(record, view, user)) {
      await send(parts, user, view, { key, kind, record });
    }
  }
};

export const sweepNotices = async (parts) => {
  const old = { createdAt: { lt: shiftInstant(parts.clock.now(), -KEEP_DAYS * DAY) } };
  const notices = await parts.store.read((tx) => tx.find("notices", old, { limit: SWEPT_AT_ONCE }));
  for (const [scope, rows] of groupBy(notices, (notice) => notice.scope)) {
    await writeRecords(parts, [scope], ({ db }) =>
      rows.forEach(({ id }) => db.remove("notices", id)),
    );
  }
};
