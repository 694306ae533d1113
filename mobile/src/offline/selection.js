import { NotLoadedError } from "./notLoadedError.js";

/** The answer of a selector that needs rows which are still loading. */
export const NOT_LOADED = Symbol("notLoaded");

/** Makes a reader that remembers its last answer, and which tables that answer came from. */
export const createSelection = () => {
  let last = null;

  const isFresh = (view, inputs) =>
    last?.inputs.length === inputs.length &&
    inputs.every((input, index) => Object.is(input, last.inputs[index])) &&
    [...last.versions].every(([table, version]) => view.versionOf(table) === version);

  return (view, select, values) => {
    const inputs = [view, select, ...values];
    if (isFresh(view, inputs)) return last.result;
    const versions = new Map();
    const noting = (read) => (table, query) => {
      versions.set(table, view.versionOf(table));
      return read(table, query);
    };
    try {
      const result = select({ get: noting(view.get), find: noting(view.find) }, ...values);
      last = { inputs, versions, result };
      return result;
    } catch (error) {
      if (error instanceof NotLoadedError) return NOT_LOADED;
      throw error;
    }
  };
};
