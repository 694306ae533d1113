/** A phone runs one copy of the app, so it has nobody to share with. */
export const shareAcrossTabs = (name, produceEvents, { onEvent }) => produceEvents(onEvent);
