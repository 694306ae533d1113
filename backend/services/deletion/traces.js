import {
  addressAudience,
  foundsScope,
  tenancyAudience,
} from "@tendbook/domain/access/audiences.js";

/** Stands as the uploader of a deleted user's files that other people's records still hold. */
const NOBODY = "00000000-0000-0000-0000-000000000000";

const idsOf = (rows) => rows.map(({ id }) => id);

const endedAudiences = (user, purged) => [
  addressAudience(user.email),
  ...purged.flatMap(({ table, before }) => {
    if (table === "tenancies") return tenancyAudience(before.id);
    return foundsScope(table, before) ? before.scope : [];
  }),
];

/** Erases what the server itself kept about a user, and about the rows purged with them. */
export const eraseTraces = async (tx, user, { changes }) => {
  const purged = changes.filter(({ before, after }) => before && !after);
  const audience = endedAudiences(user, purged);
  const traces = {
    feedEntries: { audience },
    feedMarks: { audience },
    feedHeads: { id: audience },
    // No device is left that could bring these rows back.
    tombstones: { id: idsOf(purged) },
    receipts: { userId: user.id },
    sessions: { userId: user.id },
    signInCodes: { id: user.email },
    storageUse: { id: user.id },
  };
  for (const [table, where] of Object.entries(traces)) {
    await tx.remove(table, idsOf(await tx.find(table, where)));
  }
  const files = await tx.find("media", { uploaderId: user.id });
  await tx.put(
    "media",
    files.map((file) => ({ ...file, uploaderId: NOBODY })),
  );
};
