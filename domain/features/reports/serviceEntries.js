import { isDiscount } from "../business/invoice.js";
import { listRecordedReadings } from "../checklists/readings.js";

const MAX_SUMMARY = 500;

export const NO_COST = { cost: null, currency: null };

const shortened = (text) => {
  const characters = [...text];
  return characters.length > MAX_SUMMARY
    ? `${characters.slice(0, MAX_SUMMARY - 1).join("")}…`
    : text;
};

const describeLines = (lines) =>
  lines
    .filter((line) => !isDiscount(line))
    .map(({ description }) => description)
    .join(", ");

const summaryOf = ({ problem, lines, firm }, { summary, tasksDone }) =>
  summary ?? tasksDone[0]?.title ?? shortened(problem ?? (describeLines(lines) || firm.name));

/**
 * The entries that a report puts in the history of one `piece` of its equipment. The first tells
 * of the visit and carries the cost. An entry completes one task, so each further task has its own.
 */
export const entriesFor = (content, piece) => {
  const [firstTask, ...otherTasks] = piece.tasksDone;
  const common = {
    date: content.date,
    provider: content.firm.name,
    origin: "firm",
    reportedSerial: piece.serial ?? null,
    kind: firstTask ? "maintenance" : "repair",
  };
  const visit = {
    ...common,
    taskId: firstTask?.id ?? null,
    summary: summaryOf(content, piece),
    notes: content.notes || null,
    cost: piece.cost,
    currency: content.currency,
    photoKeys: content.photoKeys,
    readings: listRecordedReadings(piece),
  };
  const toTaskEntry = ({ id, title }) => ({ ...common, taskId: id, summary: title, photoKeys: [] });
  return [visit, ...otherTasks.map(toTaskEntry)];
};
