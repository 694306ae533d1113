/** `submitted`: a contractor has entered their work, which waits for an owner's approval. */
export const OPEN_REQUEST_STATUSES = ["sent", "booked", "submitted"];

export const REQUEST_STATUSES = [...OPEN_REQUEST_STATUSES, "done", "declined", "withdrawn"];

export const REQUEST_LINK_KIND = "serviceRequest";
export const REQUEST_LINK_DAYS = 90;

export const isRequestOpen = ({ status }) => OPEN_REQUEST_STATUSES.includes(status);

/** Returns the error code of why `request` cannot be withdrawn, or null. */
export const getObstacleToWithdrawal = (request) => {
  if (!isRequestOpen(request)) return "request_closed";
  return request.startedAt || request.status === "submitted" ? "request_started" : null;
};
