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
];

const screens = {
  "firm@tendbook.test": [
    "businesses/{businesses}/week",
    "edit/visit?jobId={jobs:Radiators}&id={jobs:Radiators}",
  ],
};

export default { endpoints, screens };
