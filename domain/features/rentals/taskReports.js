/** True if the history of `task` has work on the day of `report` or later. */
export const isReportCovered = (report, task) => (task.lastDoneDate ?? "") >= report.date;

/** True while the landlord has `report` to answer. `task` is null if it is deleted or not shared. */
export const isAwaitingAnswer = (report, task) =>
  report.status === "pending" && Boolean(task) && !isReportCovered(report, task);

/** Returns the viewer's membership of a tenancy that `item`, which may be null, is shared with. */
export const findServedMembership = (viewer, item) =>
  viewer.memberships.find(
    ({ role, status, scope, scopeId }) =>
      role === "tenant" &&
      status === "active" &&
      item?.sharedWithTenant &&
      scope === item.scope &&
      (!item.unitId || scopeId === item.unitId),
  );
