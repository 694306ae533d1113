const ONE_AT_A_TIME = { concurrency: 1, accountConcurrency: 1, serverConcurrency: 1 };

/**
 * Each queue has a job runner of its own, so that no mail waits behind an hour of OCR, and no new
 * paper behind a backlog of manuals. `serverConcurrency` is for the jobs of no account.
 */
export const QUEUES = {
  // An account whose jobs all hang leaves the other slots free. The server's own jobs are mostly
  // digests, and the more run at once, the more share a statement.
  default: { concurrency: 130, accountConcurrency: 8, serverConcurrency: 100 },
  texts: ONE_AT_A_TIME,
  papers: ONE_AT_A_TIME,
};

const QUEUE_NAMES_BY_EVENT = { textPending: "texts", paperChanged: "papers" };

export const getQueueName = (event) => QUEUE_NAMES_BY_EVENT[event] ?? "default";
