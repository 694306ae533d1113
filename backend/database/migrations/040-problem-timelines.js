import { scheduleFeedRebuild } from "../../sync/rebuildFeeds.js";
import { recordTable } from "../recordTable.js";

const problemSteps = recordTable(
  "problemSteps",
  `"problemId" uuid not null,
   "tenancyId" uuid,
   "kind" text not null,
   "authorRole" text,
   "authorName" text,
   "text" text,
   "urgency" text,
   "visitorName" text,
   "scheduledAt" timestamptz,
   "resolvedDate" date`,
  { problemId: "problems", tenancyId: "tenancies" },
);

const taskReports = recordTable(
  "taskReports",
  `"unitId" uuid not null,
   "tenancyId" uuid not null,
   "taskId" uuid,
   "date" date not null,
   "reporterName" text not null,
   "status" text not null`,
  { unitId: "units", tenancyId: "tenancies", taskId: "tasks" },
);

const columns = `
  alter table "problems"
    add "urgency" text not null default 'normal',
    add "assigneeId" uuid references "users" deferrable initially deferred;
  create index on "problems" ("assigneeId") where "assigneeId" is not null;
  alter table "properties" add "landlordName" text, add "emergencyPhone" text;`;

export const up = async (knex) => {
  await knex.raw(problemSteps + taskReports + columns);
  await scheduleFeedRebuild(knex);
};

export const down = (knex) =>
  knex.raw(`
    drop table "problemSteps", "taskReports";
    alter table "problems" drop "urgency", drop "assigneeId";
    alter table "properties" drop "landlordName", drop "emergencyPhone";`);
