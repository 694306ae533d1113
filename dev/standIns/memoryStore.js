import { createDraft } from "@tendbook/domain/store/draft.js";
import { createRowSet } from "@tendbook/domain/store/rowSet.js";
import { sortedBy } from "@tendbook/domain/utils/lists.js";
import { inTurn } from "@tendbook/domain/utils/turns.js";

const copy = (value) => JSON.parse(JSON.stringify(value));

const arrange = (rows, { order, limit } = {}) => {
  const sorted = order ? sortedBy(rows, (row) => row[order.replace(/^-/, "")]) : rows;
  return (order?.startsWith("-") ? sorted.reverse() : sorted).slice(0, limit);
};

/** The store, in memory. Transactions run one at a time, which satisfies any lock. */
export const createMemoryStore = () => {
  const rows = createRowSet();
  const takeTurn = inTurn();
  const listeners = new Set();

  const transact = (work) =>
    takeTurn(async () => {
      const draft = createDraft(rows);
      const notifications = [];
      const put = async (table, list) => list.forEach((row) => draft.put(table, copy(row)));
      const result = await work({
        find: async (table, where = {}, page) =>
          copy(arrange(await draft.find(table, where), page)),
        insert: async (table, list) => {
          const duplicate = list.find(({ id }) => draft.get(table, id));
          if (duplicate) throw new Error(`Duplicate id ${duplicate.id} in ${table}.`);
          await put(table, list);
        },
        put,
        remove: async (table, ids) => ids.forEach((id) => draft.remove(table, id)),
        notify: async (texts) => void notifications.push(...texts),
      });
      for (const { table, id, after } of await draft.changes()) rows.set(table, id, after);
      for (const text of notifications) listeners.forEach((listener) => listener(text));
      return result;
    });

  const listen = async ({ onNotification }) => {
    listeners.add(onNotification);
    return { close: () => listeners.delete(onNotification) };
  };

  return { read: transact, write: (lockKeys, work) => transact(work), listen };
};
