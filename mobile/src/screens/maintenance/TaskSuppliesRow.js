import { TaskRow } from "../../components/Cards";

/** A task with its supplies, so that a search for "filter" shows the filter's size. */
export default function TaskSuppliesRow({ row: task, ...props }) {
  return <TaskRow row={task} {...props} excerpt={task.supplies} />;
}
