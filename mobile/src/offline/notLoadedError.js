/** Thrown by a read of rows that are still loading. */
export class NotLoadedError extends Error {}
