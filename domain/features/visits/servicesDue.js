// A service is a task of a firm's customer.
import { groupBy, unique } from "../../utils/lists.js";
import { MAX_JOB_ITEMS } from "../business/inputRules.js";

const MAX_PROBLEM_TITLES = 20;

export const UNFINISHED_STATUSES = ["requested", "scheduled", "in_progress"];

export const isItemInUse = (item) => Boolean(item) && !item.deletedAt && !item.retiredDate;

/** `item` is null for a task of a whole site. */
export const isServiceActive = ({ active, itemId }, item) =>
  active && (!itemId || isItemInUse(item));

export const isServiceDue = (task, item, until) =>
  isServiceActive(task, item) && task.nextDueDate <= until;

/** Maps the id of each task that one of `jobs` plans to do to that job. `works` are their `jobWork`. */
export const mapBookedTasks = (jobs, works) => {
  const jobsById = new Map(jobs.map((job) => [job.id, job]));
  return new Map(
    works
      .filter(({ jobId, itemId }) => jobsById.get(jobId).itemIds.includes(itemId))
      .flatMap(({ jobId, taskIds }) => taskIds.map((taskId) => [taskId, jobsById.get(jobId)])),
  );
};

/** Returns the commands that add `job` with the items of `tasks`, and those tasks ticked. */
export const buildServiceJobRequests = (job, tasks) => {
  const tasksByItem = [...groupBy(tasks, ({ itemId }) => itemId)];
  const titles = unique(tasks.map(({ title }) => title)).slice(0, MAX_PROBLEM_TITLES);
  return [
    { name: "addJob", input: { ...job, problem: titles.join(", ") } },
    ...tasksByItem.slice(0, MAX_JOB_ITEMS).map(([itemId, itemTasks]) => ({
      name: "recordWork",
      input: { id: job.id, itemId, taskIds: itemTasks.map(({ id }) => id) },
    })),
  ];
};
