import { insert } from "@tendbook/domain/commands/rows.js";
import { derivedId } from "@tendbook/domain/utils/ids.js";
import { writeRecords } from "../../sync/unitOfWork.js";

/**
 * The server's half of the PushChannel. A token names a user's feed, and `send` queues a notice
 * there for their devices to collect, once for each key. Devices word it themselves, from its
 * record; `title` and `body` stay on the server until the next digest.
 */
export const createPushChannel = (parts) => ({
  send: (token, title, body, dueDate, { key, kind, recordId }) =>
    writeRecords(parts, [token], async (ledger) => {
      const id = derivedId(token, key);
      const [user] = await ledger.db.find("users", { scope: token });
      if (!user || (await ledger.db.get("notices", id))) return;
      const forDigest = { title, body };
      insert(ledger, "notices", { id, scope: token, key, kind, recordId, dueDate, forDigest });
    }),
});
