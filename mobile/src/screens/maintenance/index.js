import { DocumentRow, EntryRow, TaskRow } from "../../components/Cards";
import { listDocumentTexts } from "../../components/Equipment/describeDocument";
import { findOfItems } from "../../selectors/equipment";
import { findPropertyRecords } from "../../selectors/recordParents";
import Entry from "./Entry";
import LogEntry from "./LogEntry";
import PlanBuilder from "./PlanBuilder";
import ShoppingList, { ShoppingListLink } from "./ShoppingList";
import Task from "./Task";
import TaskEditor from "./TaskEditor";
import Tasks from "./Tasks";
import TaskYear from "./TaskYear";

export default {
  tabs: { Tasks: { component: Tasks, path: "tasks", icon: "calendar-check-outline" } },
  screens: {
    PlanBuilder: { component: PlanBuilder, path: "items/:id/plan" },
    Task: { component: Task, path: "tasks/:id" },
    ShoppingList: { component: ShoppingList, path: "shopping-list" },
    TaskYear: { component: TaskYear, path: "year" },
    TaskEditor: { component: TaskEditor, path: "edit/task" },
    Entry: { component: Entry, path: "history/:id" },
    LogEntry: { component: LogEntry, path: "edit/entry" },
  },
  slots: {
    moreLinks: [ShoppingListLink],
    // An item's records are found through the item. A property's have no item to be found through.
    searchSources: [
      {
        key: "propertyDocuments",
        select: (view) => findPropertyRecords(view, "documents"),
        textOf: listDocumentTexts,
        Row: DocumentRow,
        screen: "Document",
      },
      {
        key: "propertyTasks",
        select: (view) => findPropertyRecords(view, "tasks", { active: true }),
        textOf: ({ title }) => [title],
        Row: TaskRow,
        screen: "Task",
      },
      {
        key: "propertyHistory",
        select: (view) => findPropertyRecords(view, "serviceRecords"),
        textOf: ({ summary, provider }) => [summary, provider],
        Row: EntryRow,
        screen: "Entry",
      },
    ],
    recordKinds: [
      {
        key: "history",
        find: (view, { scopes }) => findOfItems(view, "serviceRecords", { scope: scopes }),
        dateOf: ({ date }) => date,
        textOf: ({ summary, provider }) => [summary, provider],
        getTypeLabelKey: ({ kind }) => `entry.kinds.${kind}`,
        Row: EntryRow,
        Detail: Entry,
        screen: "Entry",
      },
    ],
  },
};
