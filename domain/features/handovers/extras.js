/** What a buyer gets only if the seller chooses it. */
export const EXTRAS = ["costs", "receipts", "notes", "jobReports"];
