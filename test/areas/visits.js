import { selectId } from "../support/endpointInputs.js";
import { findReminderPaths, remindNewCustomer, UNTIL } from "../support/serviceReminders.js";

const build = async ({ account, business }, server) => {
  const { customer, serviceReminder } = await remindNewCustomer(account, business);
  await server.parts.worker.runBackgroundJobs();
  const [mail] = server.parts.mailer.to(customer.email);
  await server.anonymous.post(findReminderPaths(mail).unsubscribe).expect(200);
  const [reminderOptOut] = await account.list("/reminder-opt-outs");
  return { serviceReminder, reminderOptOut };
};

const selectVisit = ({ job }) => ({ id: job.id, visitId: job.id });

const endpoints = [
  [
    "POST /jobs/:id/add-visit",
    "addVisit",
    ({ job, technician }) => ({
      id: job.id,
      technicianId: technician.userId,
      scheduledAt: "2027-01-07T09:00:00Z",
    }),
  ],
  [
    "POST /jobs/:id/edit-visit",
    "editVisit",
    (world) => ({ ...selectVisit(world), technicianId: world.technician.userId }),
  ],
  ["POST /jobs/:id/remove-visit", "removeVisit", selectVisit],

  ["GET /service-reminders", null, ({ serviceReminder: { customerId } }) => ({ customerId })],
  ["GET /service-reminders/:id", null, selectId("serviceReminder")],
  [
    "POST /service-reminders",
    "remindCustomer",
    ({ customer }) => ({ customerId: customer.id, until: UNTIL }),
  ],
  ["GET /reminder-opt-outs", null, ({ business }) => ({ businessId: business.id })],
  ["GET /reminder-opt-outs/:id", null, selectId("reminderOptOut")],
];

const screens = {
  "firm@tendbook.test": [
    "businesses/{businesses}/week",
    `businesses/{businesses}/remind?until=${UNTIL}`,
    "edit/visit?jobId={jobs:Radiators}&id={jobs:Radiators}",
  ],
};

export default { build, endpoints, screens };
