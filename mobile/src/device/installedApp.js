/** This is the installed app. */
export const openInInstalledApp = null;
