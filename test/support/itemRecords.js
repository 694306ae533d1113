const PATHS = ["/documents", "/warranties", "/tasks", "/service-records", "/trashed-records"];

/** Returns the records of all the items that `account` sees, those in the trash included. */
export const listItemRecords = async (account) =>
  (await Promise.all(PATHS.map((path) => account.list(path)))).flat();
