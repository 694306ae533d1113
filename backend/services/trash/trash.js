import { purge } from "@tendbook/domain/commands/rows.js";
import { trashCutoff } from "@tendbook/domain/features/trash/retention.js";
import { unique } from "@tendbook/domain/utils/lists.js";
import { writeRecords } from "../../sync/unitOfWork.js";

export const emptyOldTrash = async (parts) => {
  const expired = { deletedAt: { lt: trashCutoff(parts.clock.now()) } };
  const items = await parts.store.read((tx) => tx.find("items", expired));
  for (const scope of unique(items.map((item) => item.scope))) {
    await writeRecords(parts, [scope], async (ledger) =>
      purge(ledger, "items", await ledger.db.find("items", { scope, ...expired })),
    );
  }
};
