export const MAX_SHEET_MB = 20;
export const MAX_SHEET_BYTES = MAX_SHEET_MB * 1024 ** 2;
export const MAX_UNPACKED_MB = 100;
export const MAX_ROWS = 20_000;
export const MAX_COLUMNS = 200;
export const MAX_CELL_LENGTH = 100_000;

/** How far down the column titles may stand, empty rows aside. */
export const TITLE_DEPTH = 30;

/** What spreadsheets save text as. The user picks one when the guess was wrong. */
export const ENCODINGS = [
  "UTF-8",
  "UTF-16LE",
  "UTF-16BE",
  "windows-1252",
  "macintosh",
  "windows-1250",
  "windows-1251",
  "windows-1253",
  "windows-1254",
  "windows-1255",
  "windows-1256",
  "cp850",
  "Shift_JIS",
  "GB18030",
  "Big5",
  "EUC-KR",
];
