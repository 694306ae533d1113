/** The app stops recording at this length, and the server refuses a longer recording. */
export const MAX_DICTATION_MINUTES = 3;

export const MAX_DICTATION_MB = 10;

export const MAX_DICTATION_BYTES = MAX_DICTATION_MB * 1024 * 1024;

/** The only language that the server transcribes. */
export const SERVER_DICTATION_LANGUAGE = "en";
