import { restrictViewer } from "@tendbook/domain/access/viewer.js";
import { visibleTo } from "@tendbook/domain/access/visibility.js";
import { KINDS } from "@tendbook/domain/features/reminders/kinds.js";
import { BOOKED_STATUSES, isAssignedTo } from "@tendbook/domain/features/visits/visits.js";
import { createRowSet } from "@tendbook/domain/store/rowSet.js";
import { groupBy, unique } from "@tendbook/domain/utils/lists.js";
import { findVisible } from "../records/lists.js";

// The reminder rules read a view, as a device holds one. These load the part that they need.

const PLACES = {
  problemId: "problems",
  taskId: "tasks",
  itemId: "items",
  unitId: "units",
  propertyId: "properties",
  customerId: "customers",
};

const visibleAmong = async ({ db, viewer }, table, ids) => {
  await db.prefetch(table, ids);
  const rows = [];
  for (const id of unique(ids)) {
    rows.push(await visibleTo(db, viewer, table, await db.get(table, id)));
    await db.yieldIfDue?.();
  }
  return rows.filter(Boolean);
};

/** A view of `found` (table → rows), and of the places that those name. */
const withPlaces = async (ctx, found) => {
  const all = { ...found };
  for (const [field, table] of Object.entries(PLACES)) {
    const ids = Object.values(all).flatMap((rows) => rows.map((row) => row[field]));
    all[table] = (all[table] ?? []).concat(await visibleAmong(ctx, table, ids));
  }
  const view = createRowSet();
  for (const [table, rows] of Object.entries(all)) {
    for (const row of rows) view.set(table, row.id, row);
  }
  return view;
};

/**
 * The tasks and warranties where the viewer owns or rents, and the tasks assigned to them, narrowed
 * by a condition for each table.
 */
export const viewOfHomes = async (ctx, { tasks = {}, warranties = {} } = {}) => {
  const atHome = { ...ctx, viewer: restrictViewer(ctx.viewer, "receiveReminders") };
  return withPlaces(ctx, {
    tasks: [
      ...(await findVisible(atHome, "tasks", { ...tasks, assigneeId: null })),
      ...(await findVisible(ctx, "tasks", { ...tasks, assigneeId: ctx.viewer.user.id })),
    ],
    warranties: await findVisible(atHome, "warranties", warranties),
  });
};

/** The viewer's jobs that are booked, or were completed on or after `sinceDate`. */
export const viewOfAssignedJobs = async (ctx, sinceDate) => {
  const completed = { status: ["completed", "invoiced"], completedDate: { gte: sinceDate } };
  const jobs = [
    ...(await findVisible(ctx, "jobs", { status: BOOKED_STATUSES })),
    ...(await findVisible(ctx, "jobs", completed)),
  ];
  return withPlaces(ctx, { jobs: jobs.filter((job) => isAssignedTo(job, ctx.viewer.user.id)) });
};

/** Notices, with those of their records that the viewer may still see. */
export const viewOfNotices = async (ctx, notices) => {
  const found = { notices };
  for (const [table, group] of groupBy(notices, ({ kind }) => KINDS[kind].table)) {
    const ids = group.map(({ recordId }) => recordId);
    found[table] = await visibleAmong(ctx, table, ids);
  }
  return withPlaces(ctx, found);
};

/** One record, if the viewer may see it. */
export const viewOfRecord = async (ctx, table, id) =>
  withPlaces(ctx, { [table]: await visibleAmong(ctx, table, [id]) });
