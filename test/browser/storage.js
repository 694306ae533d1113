import { expect } from "@playwright/test";

/** Resolves to every key in every IndexedDB store of the page. */
export const listStoredKeys = (page) =>
  page.evaluate(async () => {
    const getResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const keys = [];
    for (const { name } of await indexedDB.databases()) {
      const database = await getResult(indexedDB.open(name));
      for (const store of database.objectStoreNames) {
        const found = await getResult(database.transaction(store).objectStore(store).getAllKeys());
        keys.push(...found.map((key) => `${name}/${key}`));
      }
    }
    return keys;
  });

export const waitUntilStored = (person, text) => {
  const readStorage = () => person.page.context().storageState({ indexedDB: true });
  return expect.poll(async () => JSON.stringify(await readStorage())).toContain(text);
};
