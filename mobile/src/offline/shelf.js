/**
 * JSON values under one prefix of the device's storage, which holds text:
 * `{ keys(), getMany(keys), setMany(entries), removeMany(keys), exclusive(work), onChange(fn) }`.
 */
export const createShelf = (storage, prefix) => {
  const full = (name) => `${prefix}/${name}`;
  const keyPrefix = full("");
  const isOurs = (key) => key.startsWith(keyPrefix);
  const names = async () =>
    (await storage.keys()).filter(isOurs).map((key) => key.slice(keyPrefix.length));
  const read = async (wanted) =>
    (await storage.getMany(wanted.map(full))).map((text) => JSON.parse(text ?? "null"));

  return {
    names,
    read,
    readAll: async () => (await read(await names())).filter(Boolean),
    write: (entries, serialize = JSON.stringify) =>
      storage.setMany(entries.map(([name, value]) => [full(name), serialize(value)])),
    remove: (unwanted) => storage.removeMany(unwanted.map(full)),
    /** Calls back when another browser tab changes this shelf. */
    onChange: (listener) => storage.onChange((keys) => keys.some(isOurs) && listener()),
  };
};
