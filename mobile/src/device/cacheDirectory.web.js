/** A page has no cache directory: what it picks or downloads is the user's own file. */
export const clearCacheDirectory = () => {};
