import { MINUTE } from "@tendbook/domain/utils/dates.js";
import { newId } from "@tendbook/domain/utils/ids.js";
import pTimeout from "p-timeout";
import { verifyMailServer } from "../mail/transmit.js";

const REPLY_TIMEOUT_MS = 3000;

const probeMedia = async ({ media }) => {
  const name = newId();
  await media.put(name, Buffer.from("probe"));
  await media.remove(name);
};

/** `/health` is public, so a probe's result is reused for `maxAgeMs`. */
const PROBES = {
  media: { maxAgeMs: 5000, run: probeMedia },
  mail: { maxAgeMs: MINUTE, run: verifyMailServer },
  chromium: { maxAgeMs: 5 * MINUTE, run: ({ printer }) => printer.verify() },
};

/** Resolves to `ok`, `failing` or `sandbox_unavailable`. The cause goes only to the log. */
const runProbe = async (dependencies, name) => {
  try {
    await PROBES[name].run(dependencies);
    return "ok";
  } catch (error) {
    const status = /sandbox(ing)? failed|No usable sandbox/i.test(error.message)
      ? "sandbox_unavailable"
      : "failing";
    dependencies.logger.error(
      { err: error, check: name, status },
      `Health check "${name}" is ${status}. See "Health" in docs/production.md.`,
    );
    return status;
  }
};

/** Checks what the server needs beside its database. */
export const createHealthChecker = (dependencies) => {
  const latestRuns = new Map();

  const getStatus = (name) => {
    const now = Date.parse(dependencies.clock.now());
    const isFresh = now - latestRuns.get(name)?.startedAt < PROBES[name].maxAgeMs;
    if (!isFresh) latestRuns.set(name, { startedAt: now, status: runProbe(dependencies, name) });
    return pTimeout(latestRuns.get(name).status, {
      milliseconds: REPLY_TIMEOUT_MS,
      fallback: () => "checking",
    });
  };

  return {
    /** Resolves to each probe's status, by name. */
    check: async () =>
      Object.fromEntries(
        await Promise.all(Object.keys(PROBES).map(async (name) => [name, await getStatus(name)])),
      ),
    /** Resolves once no probe is running. */
    idle: () => Promise.all([...latestRuns.values()].map(({ status }) => status)),
  };
};
