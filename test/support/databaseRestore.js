import { execFile } from "node:child_process";
import { cp, readdir, rm } from "node:fs/promises";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { createDeployment } from "./deployment.js";
import { openDevice } from "./device.js";

const AFTER_RESTORE_SCRIPT = fileURLToPath(
  new URL("../../backend/afterRestore.js", import.meta.url),
);

/** The production server, with a backup and a restore as docs/production.md describes them. */
export const startRestorableServer = async () => {
  const deployment = await createDeployment();
  const mediaDirectory = deployment.media.root;
  const backupDirectory = `${mediaDirectory}.backup`;
  // Otherwise the health check would launch Chromium at each of the many restarts.
  let settings = { CHROMIUM_PATH: "no-such-browser" };
  let server = await deployment.start(settings);

  const runWithServerStopped = async (task) => {
    await server.stop();
    await task();
    server = await deployment.start({ ...settings, PORT: String(server.port) });
  };

  const backUp = async () => {
    await deployment.database.backUp();
    await cp(mediaDirectory, backupDirectory, { recursive: true });
  };

  /** The files that were uploaded after the backup are lost too. */
  const restore = async () => {
    await deployment.database.restore();
    for (const name of await readdir(mediaDirectory)) {
      if (name !== "journal") await rm(path.join(mediaDirectory, name), { recursive: true });
    }
    await cp(backupDirectory, mediaDirectory, { recursive: true });
    const env = { ...process.env, ...deployment.settings };
    await promisify(execFile)(process.execPath, [AFTER_RESTORE_SCRIPT], { env });
  };

  /** Gives `account` a new session, in place. */
  const renewSession = async (account) =>
    Object.assign(account, await server.signIn({ email: account.user.email }));

  return {
    url: server.url,
    signIn: server.signIn,
    smtp: deployment.smtp,
    rows: (table, where) =>
      deployment.withParts(({ store }) => store.read((tx) => tx.find(table, where))),
    /** Lets the server print PDFs, from the next backup on. */
    enablePrinting: () => void (settings = {}),
    backUp: () => runWithServerStopped(backUp),
    restore: () => runWithServerStopped(restore),
    // A server finishes them before it stops.
    finishBackgroundJobs: () => runWithServerStopped(async () => {}),
    /** Does what the app does when its session has ended, and returns the device's new client. */
    signInAgain: async (device, account) => {
      await device.sync();
      await device.forget();
      return openDevice(server, await renewSession(account), { disk: device.disk });
    },
    close: async () => {
      await deployment.close();
      await rm(backupDirectory, { recursive: true, force: true });
    },
  };
};
