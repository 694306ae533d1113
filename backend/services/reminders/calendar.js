import { loadViewer } from "@tendbook/domain/access/viewer.js";
import { insert } from "@tendbook/domain/commands/rows.js";
import { dateIn, plusDays } from "@tendbook/domain/utils/dates.js";
import { newId } from "@tendbook/domain/utils/ids.js";
import { writeRecords } from "../../sync/unitOfWork.js";
import { calendarFeed } from "../../views/calendarFeed.js";
import { defineLink, findByTokenHash } from "../links/defineLink.js";
import { createLinkToken } from "../links/linkTokens.js";
import { viewOfAssignedJobs, viewOfHomes } from "./recordViews.js";

/** How long the visits of a completed job stay in the calendar. */
const PAST_VISIT_DAYS = 30;

/** The feed holds what its user may see now. */
const loadCalendar = async ({ db, link, now }) => {
  const [user] = await db.find("users", { scope: link.scope });
  const viewer = await loadViewer(db, user);
  const sinceDate = plusDays(dateIn(now, user.timeZone), -PAST_VISIT_DAYS);
  const jobView = await viewOfAssignedJobs({ db, viewer }, sinceDate);
  return { view: await viewOfHomes({ db, viewer }), jobView, viewer, now };
};

export const calendarLink = defineLink({
  path: "/public/calendar/:token/tendbook.ics",
  findLink: findByTokenHash("calendarLinks"),
  load: loadCalendar,
  contentType: "text/calendar",
  renderPage: (calendar, { publicUrl }) =>
    calendarFeed({ ...calendar, appUrl: `${publicUrl}/app` }),
});

const removeLinks = async (db, { scope }) => {
  for (const { id } of await db.find("calendarLinks", { scope })) db.remove("calendarLinks", id);
};

/** A user has one link, so a new one ends the last. Its address is given only this once. */
export const renewCalendarLink = (parts, user) =>
  writeRecords(parts, [user.scope], async (unitOfWork) => {
    const { url, tokenHash } = createLinkToken(parts, calendarLink);
    await removeLinks(unitOfWork.db, user);
    const link = insert(unitOfWork, "calendarLinks", { id: newId(), scope: user.scope, tokenHash });
    return { id: link.id, url };
  });

export const endCalendarLink = (parts, user) =>
  writeRecords(parts, [user.scope], ({ db }) => removeLinks(db, user));
