/** A web page cannot open the browser's permission settings. */
export const openAppSettings = null;
