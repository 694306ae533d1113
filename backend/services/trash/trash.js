import { purge } from "@tendbook/domain/commands/rows.js";
import { trashCutoff } from "@tendbook/domain/features/trash/retention.js";
import { listTables } from "@tendbook/domain/schema/registry.js";
import { unique } from "@tendbook/domain/utils/lists.js";
import { writeRecords } from "../../sync/unitOfWork.js";

const TRASH_TABLES = listTables(({ fields }) => fields.deletedAt);

const purgeExpiredRows = async (dependencies, table) => {
  const expired = { deletedAt: { lt: trashCutoff(dependencies.clock.now()) } };
  const rows = await dependencies.store.read((tx) => tx.find(table, expired));
  for (const scope of unique(rows.map((row) => row.scope))) {
    await writeRecords(dependencies, [scope], async (unitOfWork) =>
      purge(unitOfWork, table, await unitOfWork.db.find(table, { scope, ...expired })),
    );
  }
};

export const emptyOldTrash = async (dependencies) => {
  for (const table of TRASH_TABLES) await purgeExpiredRows(dependencies, table);
};
