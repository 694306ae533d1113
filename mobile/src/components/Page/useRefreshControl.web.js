/** A browser has its own way to reload a page, and the app syncs when it loads. */
export const useRefreshControl = () => undefined;
