/** The value of `task.active` on `item`, in a home that has not been sold. */
export const isTaskActive = (task, item) => !task.paused && !item.retiredDate;
