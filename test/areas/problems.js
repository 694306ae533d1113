import { selectId } from "../support/endpointInputs.js";
import { tenantOf } from "../support/rental.js";

/** The reporting tenant has a unit of their own, so that the other units' tenancies stay as they are. */
const build = async ({ account, building, problem }, server) => {
  const { create } = account;
  const propertyId = building.id;
  const unit = await create("/units", { propertyId, label: "201" });
  const alarm = await create("/items", {
    propertyId,
    unitId: unit.id,
    name: "Alarm",
    sharedWithTenant: true,
  });
  const sharedTask = await create("/tasks", { itemId: alarm.id, title: "Test", intervalDays: 30 });
  const tenant = await server.signIn();
  await account.admit(tenant, tenantOf(unit));
  return {
    sharedTask,
    taskReport: await tenant.create("/task-reports", { taskId: sharedTask.id }),
    problemStep: await create("/problem-steps", {
      problemId: problem.id,
      text: "Paint is ordered",
    }),
  };
};

const endpoints = [
  ["GET /problem-steps", null, ({ problem }) => ({ problemId: problem.id })],
  ["GET /problem-steps/:id", null, selectId("problemStep")],
  [
    "POST /problem-steps",
    "replyToProblem",
    ({ problem }) => ({ problemId: problem.id, text: "Any news?" }),
  ],
  [
    "PATCH /problems/:id",
    "setProblemUrgency",
    ({ problem }) => ({ id: problem.id, urgency: "urgent" }),
  ],
  [
    "POST /problems/:id/plan-visit",
    "planProblemVisit",
    ({ problem }) => ({ id: problem.id, scheduledAt: "2099-01-06T09:00:00Z" }),
  ],
  ["POST /problems/:id/cancel-visit", "cancelProblemVisit", selectId("problem")],

  ["GET /task-reports", null, ({ taskReport }) => ({ unitId: taskReport.unitId })],
  ["GET /task-reports/:id", null, selectId("taskReport")],
  ["POST /task-reports", "reportTaskDone", ({ sharedTask }) => ({ taskId: sharedTask.id })],
  ["POST /task-reports/:id/decline", "declineTaskReport", selectId("taskReport")],
  ["POST /task-reports/:id/accept", "acceptTaskReport", selectId("taskReport")],
  ["DELETE /task-reports/:id", "withdrawTaskReport", selectId("taskReport")],
];

const screens = {
  "landlord@tendbook.test": ["tasks/{taskReports|taskId}"],
  "tenant@tendbook.test": ["tasks/{taskReports|taskId}"],
  "handyman@tendbook.test": ["problems/{problems:drain}"],
};

export default { build, endpoints, screens };
