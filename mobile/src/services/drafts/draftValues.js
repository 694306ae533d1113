export const isSameValue = (first, second) => JSON.stringify(first) === JSON.stringify(second);

export const pickFields = (source, names) =>
  Object.fromEntries(names.map((name) => [name, source[name]]));

const isFile = (value) => Boolean(value?.key && value.mime);

/** The picked files among a draft's values, each of which is a field or an element of one. */
export const listDraftFiles = ({ values }) => Object.values(values).flat().filter(isFile);

/** A file's `content` and temporary `uri` are omitted: the file store has it under its `key`. */
export const serializeDraft = (draft) =>
  JSON.stringify(draft, (name, value) =>
    isFile(value) ? { ...value, content: undefined, uri: undefined } : value,
  );

const includesValue = (list, value) => list.some((element) => isSameValue(element, value));

/** Applies to `current` the additions and removals that turned `baseline` into `edited`. */
const mergeList = ({ baseline, edited, current }) => {
  if (isSameValue(baseline, current)) return edited;
  const wasRemoved = (value) => includesValue(baseline, value) && !includesValue(edited, value);
  const wasAdded = (value) => !includesValue(baseline, value) && !includesValue(current, value);
  return [...current.filter((value) => !wasRemoved(value)), ...edited.filter(wasAdded)];
};

/** Applies a draft's edits to `initialValues`, which may have changed since it was written. */
export const applyDraft = (initialValues, { values, baseline, pinnedValues }) => {
  const restoreField = ([name, edited]) => {
    const versions = { baseline: baseline[name], edited, current: initialValues[name] };
    return [name, Object.values(versions).every(Array.isArray) ? mergeList(versions) : edited];
  };
  const edits = Object.fromEntries(Object.entries(values).map(restoreField));
  return { ...initialValues, ...pinnedValues, ...edits };
};

/** Identifies a route across a reload, which reorders its params and turns them into strings. */
export const getRouteId = ({ name, params = {} }) => {
  const pairs = Object.entries(params)
    .filter(([, value]) => value != null)
    .map(([key, value]) => `${key}=${value}`);
  return `${name}?${pairs.sort().join("&")}`;
};

export const filterByRoute = (drafts, route) =>
  drafts.filter((draft) => getRouteId(draft.route) === getRouteId(route));
