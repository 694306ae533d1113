import { z } from "zod";
import { defineEntity } from "../../../schema/defineEntity.js";
import { COPIES, FULL_COPIES, NO_READERS } from "../../../schema/destinations.js";
import { date, id, optional, text, wholeNumber } from "../../../schema/fieldRules.js";
import { isCatalogTaskTitle } from "../../equipment/catalog/taskTitles.js";
import { belongsToItem, RECORD_PARENTS } from "../../equipment/recordParent.js";
import { DEFAULT_LEAD_DAYS, firstDueFrom, isRecurring } from "../dueDates.js";
import { isTaskActive } from "../taskState.js";

/** A computed due date can lie after the last date that may be typed. */
const dueDate = z.iso.date().refine((value) => value >= "1900");

const mapEntryIds = (move, mapId) => ({
  ...move,
  entryIds: move.entryIds.flatMap((entryId) => mapId("serviceRecords", entryId) ?? []).sort(),
});

/** A plan that is copied within its scope starts anew, and stays with the same member. */
const startPlan = ({ assigneeId }, firstDueDate) => ({
  assigneeId,
  firstDueDate,
  nextDueDate: firstDueDate,
});

/** An older export lacks `paused`. There, an inactive task of an item in service was paused. */
const inferPaused = ({ active, paused }, { isSold, isItemRetired }, { row }) =>
  active || paused || isSold ? {} : { paused: !isItemRetired(row.itemId) };

const MEMBERS = ["tenant", "maintainer"];
const PLAN_READERS = [...MEMBERS, "handbook"];
const PLAN_COPIES = [...FULL_COPIES, "unitCopy", "replacement"];

/** What a maintainer's device needs to work out the next due date. */
const SCHEDULE_STATE = { readers: ["maintainer"], copies: FULL_COPIES };

export const tasks = defineEntity({
  parents: RECORD_PARENTS,
  links: { assigneeId: "users" },
  readers: {
    ...NO_READERS,
    tenant: { filter: (task) => task.active && belongsToItem(task) },
    maintainer: true,
    handbook: { filter: ({ active }) => active },
  },
  copies: {
    restore: { override: inferPaused },
    handover: true,
    // A sold home's tasks are all inactive.
    move: { override: (task, { item }) => ({ active: isTaskActive(task, item) }) },
    unitCopy: {
      filter: isRecurring,
      override: (task, context, { row }) => startPlan(row, task.nextDueDate),
    },
    replacement: {
      filter: isRecurring,
      override: (task, { item }, { row }) => startPlan(row, firstDueFrom(task, item.installDate)),
    },
    delivery: true,
  },
  exported: true,
  fields: {
    itemId: { rule: optional(id), readers: PLAN_READERS, copies: PLAN_COPIES },
    propertyId: { rule: optional(id), readers: ["maintainer"], copies: PLAN_COPIES },
    // Only this user is reminded, so the device of everyone else who would be needs it too.
    assigneeId: {
      rule: optional(id),
      input: true,
      readers: MEMBERS,
      copies: ["unitCopy", "replacement"],
    },
    title: {
      rule: text(80),
      input: true,
      disclosure: "text",
      isFact: isCatalogTaskTitle,
      getFallback: (task, t) => t("serviceKinds.maintenance"),
      readers: PLAN_READERS,
      copies: COPIES,
    },
    intervalDays: {
      rule: optional(wholeNumber(1, 3650)),
      input: true,
      readers: PLAN_READERS,
      copies: COPIES,
    },
    intervalMonths: {
      rule: optional(wholeNumber(1, 120)),
      input: true,
      readers: PLAN_READERS,
      copies: COPIES,
    },
    leadDays: {
      rule: wholeNumber(0, 60),
      input: true,
      default: DEFAULT_LEAD_DAYS,
      readers: MEMBERS,
      copies: PLAN_COPIES,
    },
    supplies: {
      rule: optional(text(200)),
      input: true,
      disclosure: "text",
      readers: ["maintainer", "handbook"],
      copies: PLAN_COPIES,
    },
    active: {
      rule: z.boolean(),
      input: true,
      default: true,
      readers: MEMBERS,
      copies: PLAN_COPIES,
    },
    // The user's own choice. `active` is also off while the item is retired or the home is sold.
    paused: { rule: z.boolean(), default: false, readers: [], copies: PLAN_COPIES },
    suggestionKey: { rule: optional(text(40)), readers: [], copies: PLAN_COPIES },
    firstDueDate: { rule: dueDate, ...SCHEDULE_STATE },
    move: {
      rule: optional(z.object({ to: dueDate, on: date, entryIds: z.array(id) })),
      mapIds: mapEntryIds,
      ...SCHEDULE_STATE,
    },
    nextDueDate: {
      rule: dueDate,
      input: optional(date),
      readers: PLAN_READERS,
      copies: [...FULL_COPIES, "unitCopy", "delivery"],
    },
    // The supplies for the next time have been bought.
    stocked: { rule: z.boolean(), default: false, readers: ["maintainer"], copies: ["restore"] },
    lastDoneDate: { rule: optional(date), readers: MEMBERS, copies: FULL_COPIES },
  },
  isValid: (task) =>
    !(task.intervalDays && task.intervalMonths) && !(task.itemId && task.propertyId),
});
