export const MAX_SHEET_MB = 20;
export const MAX_SHEET_BYTES = MAX_SHEET_MB * 1024 ** 2;
/** Homebox's full export, which holds its attachments. */
export const MAX_ARCHIVE_MB = 500;
export const MAX_ARCHIVE_BYTES = MAX_ARCHIVE_MB * 1024 ** 2;
export const MAX_UNPACKED_MB = 100;
export const MAX_ROWS = 20_000;
export const MAX_COLUMNS = 500;
export const MAX_CELL_LENGTH = 100_000;

/** How far down the column titles may stand, empty rows aside. */
export const TITLE_DEPTH = 30;

/** What spreadsheets save text as. The user picks one when the guess was wrong. */
export const COMMON_ENCODINGS = [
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

/** Also those that are only ever guessed, so that the user can confirm them. */
export const ENCODINGS = [
  ...COMMON_ENCODINGS,
  ...[1, 2, 5, 6, 7, 8, 9].map((part) => `ISO-8859-${part}`),
  ...["windows-874", "windows-1257", "windows-1258", "KOI8-R", "EUC-JP"],
];
