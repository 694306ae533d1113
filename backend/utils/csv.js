import Papa from "papaparse";

/** The library's own pattern misses a formula over several lines, and takes "-5.00" for one. */
const FORMULA = /^(?!-\d+\.\d\d$)[=+\-@\t\r]/;

export const formatCsvRows = (rows) => `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;

/** The byte order mark makes Excel read the file as UTF-8. */
export const formatCsvHeader = (columns) => Papa.BYTE_ORDER_MARK + formatCsvRows([columns]);
