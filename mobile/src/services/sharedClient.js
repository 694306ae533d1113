import { createFileStore } from "../device/fileStore";
import { storage } from "../device/storage";
import { createClient } from "../offline/client";
import { errorLog } from "./errorLog";

// Two clients on one storage would overwrite each other's outbox and cache. The screens and the
// background task run in one JavaScript runtime, so they share a reference-counted client.

let current = null;

const openClient = ({ token, user }, api) => {
  const fileStore = createFileStore(user.id);
  const client = createClient({ user, storage, fileStore, api, errorLog });
  return { token, client, fileStore, opening: client.open(), referenceCount: 0 };
};

/**
 * Returns `{ client, fileStore, opening, release }` for `session`. The client is usable once
 * `opening` resolves, and closes when its last holder calls `release()`.
 */
export const acquireClient = (session, api) => {
  if (current?.token !== session.token) {
    current?.client.close();
    current = openClient(session, api);
  }
  const acquired = current;
  acquired.referenceCount += 1;

  const release = () => {
    acquired.referenceCount -= 1;
    if (acquired.referenceCount > 0) return;
    acquired.client.close();
    if (current === acquired) current = null;
  };
  const { client, fileStore, opening } = acquired;
  return { client, fileStore, opening, release };
};
