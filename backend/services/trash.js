import { purge } from "@tendbook/domain/commands/rows.js";
import { unique } from "@tendbook/domain/rules/lists.js";
import { trashCutoff } from "@tendbook/domain/rules/trash.js";
import { writeRecords } from "./ledger.js";

export const emptyOldTrash = async (parts) => {
  const expired = { deletedAt: { lt: trashCutoff(parts.clock.now()) } };
  const items = await parts.store.read((tx) => tx.find("items", expired));
  for (const scope of unique(items.map((item) => item.scope))) {
    await writeRecords(parts, [scope], async (ledger) =>
      purge(ledger, "items", await ledger.db.find("items", { scope, ...expired })),
    );
  }
};
