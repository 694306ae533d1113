import { withoutDefaultConsent } from "@tendbook/domain/commands/run.js";
import { ENTITIES } from "@tendbook/domain/schema/registry.js";

const addMissingFields = (table, row) => {
  const fields = Object.entries(ENTITIES[table]?.fields ?? {});
  const defaults = fields.map(([name, field]) => [name, field.default ?? null]);
  return { ...Object.fromEntries(defaults), ...row };
};

/**
 * One step for each change to what a device stores; the first goes from version 1 to 2. Steps run
 * as data is read, so an upgrade needs neither a connection nor free space. `upgradeRow` must be
 * idempotent, because the app can stop between rewriting a feed's rows and its version.
 */
const UPGRADES = [
  {
    // A guest's row stays as it is: its fields are those that the guest may see.
    upgradeRow: (table, row, audience) =>
      row.scope === audience ? addMissingFields(table, row) : row,
    upgradeEntry: (entry) => ({
      ...withoutDefaultConsent(entry),
      requires: [],
      context: { records: [] },
    }),
  },
];

/** The version of each feed, outbox entry and local row that this app writes. */
export const FORMAT_VERSION = UPGRADES.length + 1;

export class NewerFormatError extends Error {
  code = "app_outdated";
}

/** Throws for data from a newer app. Data without a version is of version 1. */
export const checkFormatVersion = (version) => {
  if (version > FORMAT_VERSION) {
    throw new NewerFormatError(`Stored version ${version} is newer than ${FORMAT_VERSION}.`);
  }
};

const listUpgrades = (version) => {
  checkFormatVersion(version);
  return UPGRADES.slice((version ?? 1) - 1);
};

/** `bucket` is a list of `[table, row]` from the feed of `audience`. */
export const upgradeBucket = (bucket, { audience, version }) =>
  listUpgrades(version).reduce(
    (rows, { upgradeRow }) => rows.map(([table, row]) => [table, upgradeRow(table, row, audience)]),
    bucket,
  );

export const upgradeEntry = (entry) => ({
  ...listUpgrades(entry.version).reduce((upgraded, step) => step.upgradeEntry(upgraded), entry),
  version: FORMAT_VERSION,
});
