import { sortedBy } from "@tendbook/domain/utils/lists.js";

export const selectWaitingReports = (view) =>
  sortedBy(view.find("deliveries", { status: "waiting" }), ({ sheet }) => sheet.date).reverse();
