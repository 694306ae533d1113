import { z } from "zod";
import { loadPermitted } from "../../../access/permissions.js";
import { defineCreateCommand, defineUpdateCommand, wasQueued } from "../../../commands/define.js";
import { insert, purge } from "../../../commands/rows.js";
import { invalidField, refused } from "../../../errors/refusal.js";
import { date, id, optional } from "../../../schema/fieldRules.js";
import { derivedId } from "../../../utils/ids.js";
import { pickParent } from "../../equipment/recordParent.js";
import { logService } from "../../maintenance/commands/serviceRecords.js";
import { checkWorkDate } from "../../maintenance/workDate.js";
import { membershipAt } from "../parties.js";
import { findServedMembership, isAwaitingAnswer, isReportCovered } from "../taskReports.js";
import { findLandlordIds } from "./mails.js";

const TABLE = "taskReports";

/** Tells the landlord that a shared task is done. A tenancy has one open report for each task. */
export const reportTaskDone = defineCreateCommand({
  table: TABLE,
  capability: "reportProblems",
  input: z.object({ taskId: id, date: optional(date) }),
  run: async (ctx, input) => {
    const { db, viewer } = ctx;
    const task = await loadPermitted(ctx, "tasks", input.taskId);
    const membership = findServedMembership(viewer, await db.get("items", task.itemId));
    if (!membership) throw refused("read_only");
    const { scope, scopeId: unitId, tenancyId } = membership;
    const report = { ...input, date: input.date ?? ctx.getToday(), scope, unitId, tenancyId };
    checkWorkDate(report.date, ctx.getToday());
    if (isReportCovered(report, task) && !wasQueued(ctx)) {
      throw invalidField("date", "task_already_done");
    }

    const earlierReports = await db.find(TABLE, { taskId: task.id, tenancyId });
    const openReport = earlierReports.find((earlier) => isAwaitingAnswer(earlier, task));
    if (openReport) return openReport;
    ctx.emit("taskReported", { reportId: report.id, userIds: await findLandlordIds(db, scope) });
    const reporterName = viewer.user.displayName ?? viewer.user.email;
    return insert(ctx, TABLE, { ...report, reporterName, status: "pending" });
  },
});

export const withdrawTaskReport = defineUpdateCommand({
  table: TABLE,
  capability: "reportProblems",
  run: (ctx, report) => {
    if (membershipAt(ctx.viewer, report.unitId)?.tenancyId !== report.tenancyId) {
      throw refused("read_only");
    }
    if (report.status !== "pending") throw refused("task_report_answered");
    return purge(ctx, TABLE, [report]);
  },
});

/** Logs the task as done by the tenant, unless its history has that work already. */
export const acceptTaskReport = defineUpdateCommand({
  table: TABLE,
  capability: "edit",
  run: async (ctx, report) => {
    if (report.status === "accepted") return report;
    const task = await loadPermitted(ctx, "tasks", report.taskId);
    if (!isReportCovered(report, task)) {
      await logService.run(ctx, {
        ...pickParent(task),
        id: derivedId("reported task entry", report.id),
        taskId: task.id,
        date: report.date,
        summary: task.title,
        doneBy: report.reporterName,
        disclosures: [],
      });
    }
    ctx.emit("taskReportAnswered", { reportId: report.id });
    return ctx.db.put(TABLE, { ...report, status: "accepted" });
  },
});

export const declineTaskReport = defineUpdateCommand({
  table: TABLE,
  capability: "edit",
  run: (ctx, report) => {
    if (report.status === "accepted") throw refused("task_report_answered");
    ctx.emit("taskReportAnswered", { reportId: report.id });
    return ctx.db.put(TABLE, { ...report, status: "declined" });
  },
});
