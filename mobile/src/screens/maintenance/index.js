import { EntryRow } from "../../components/Cards";
import { findOfItems } from "../../selectors/equipment";
import Entry from "./Entry";
import LogEntry from "./LogEntry";
import PlanBuilder from "./PlanBuilder";
import ShoppingList, { ShoppingListLink } from "./ShoppingList";
import Task from "./Task";
import TaskEditor from "./TaskEditor";
import Tasks from "./Tasks";
import TaskSuppliesRow from "./TaskSuppliesRow";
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
    searchSources: [
      { table: "tasks", Row: TaskSuppliesRow, screen: "Task" },
      { table: "serviceRecords", Row: EntryRow, screen: "Entry", excerptFields: ["notes"] },
    ],
    recordKinds: [
      {
        key: "history",
        find: (view, { scopes }) => findOfItems(view, "serviceRecords", { scope: scopes }),
        dateOf: ({ date }) => date,
        // A firm has too many entries to read their prose before the first keystroke.
        textOf: ({ summary, provider }) => [summary, provider],
        getTypeLabelKey: ({ kind }) => `entry.kinds.${kind}`,
        Row: EntryRow,
        Detail: Entry,
        screen: "Entry",
      },
    ],
  },
};
