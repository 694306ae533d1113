// Where things stand in an export's ZIP. People keep exports for years, so a change that an
// older reader would misread raises the version, and restoring goes on reading every version.

export const FORMAT = "tendbook-export";
export const VERSION = 1;

export const MANIFEST = "tendbook.json";

/** The list of files is written like one more table. */
export const FILE_LIST = "files";

export const jsonPath = (table) => `json/${table}.json`;
export const csvPath = (table) => `csv/${table}.csv`;
