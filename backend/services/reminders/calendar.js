import { loadViewer } from "@tendbook/domain/access/viewer.js";
import { insert } from "@tendbook/domain/commands/rows.js";
import { newId } from "@tendbook/domain/utils/ids.js";
import { readSnapshot } from "../../database/reader.js";
import { writeRecords } from "../../sync/unitOfWork.js";
import { hashToken, newToken } from "../../utils/tokens.js";
import { calendarFeed } from "../../views/calendarFeed.js";
import { viewOfHomes } from "./recordViews.js";

const removeLinks = async (db, { scope }) => {
  for (const { id } of await db.find("calendarLinks", { scope })) db.remove("calendarLinks", id);
};

/** A user has one link, so a new one ends the last. Its address is given only this once. */
export const renewCalendarLink = (parts, user) =>
  writeRecords(parts, [user.scope], async (ledger) => {
    const token = newToken();
    await removeLinks(ledger.db, user);
    const link = { id: newId(), scope: user.scope, tokenHash: hashToken(token) };
    insert(ledger, "calendarLinks", link);
    return { id: link.id, url: `${parts.publicUrl}/public/calendar/${token}/tendbook.ics` };
  });

export const endCalendarLink = (parts, user) =>
  writeRecords(parts, [user.scope], ({ db }) => removeLinks(db, user));

/** The iCalendar text behind a token, from what its user may see now, or null. */
export const calendarOfToken = ({ store, clock, publicUrl }, token) =>
  readSnapshot(store, async (db) => {
    const [link] = await db.find("calendarLinks", { tokenHash: hashToken(token) });
    if (!link) return null;
    const [user] = await db.find("users", { scope: link.scope });
    const viewer = await loadViewer(db, user);
    const view = await viewOfHomes({ db, viewer });
    return calendarFeed({ view, viewer, now: clock.now(), appUrl: `${publicUrl}/app` });
  });
