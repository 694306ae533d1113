import { describe } from "@tendbook/domain/errors/messages.js";
import { Refusal } from "@tendbook/domain/errors/refusal.js";
import { createProblem } from "@tendbook/domain/features/imports/readSheet.js";
import { derivedId } from "@tendbook/domain/utils/ids.js";
import { withArchive } from "../../adapters/spreadsheets/archive.js";
import { storeFile } from "../media/files.js";

const CODE = "import_attachment_left_out";

const hasFile = ({ archivePath }) => archivePath;

/**
 * Stores the files that a `batch` of operations names in the archive at `path`. Resolves to the
 * `operations` with their media keys, and the `problems` of the files that cannot be kept.
 */
export const storeAttachments = async (dependencies, user, path, batch) => {
  const names = new Set(batch.filter(hasFile).map(({ archivePath }) => archivePath));
  if (!names.size) return { operations: batch, problems: [] };

  const attachFile = async (archive, { name, input, archivePath }) => {
    const id = derivedId("importedFile", user.id, input.id);
    await storeFile(dependencies, user, {
      id,
      name: input.name,
      bytes: archive.stream(archivePath),
    });
    return { name, input: { ...input, mediaKey: id } };
  };

  const attachFiles = async (archive) => {
    const operations = [];
    const problems = [];
    for (const operation of batch) {
      try {
        operations.push(hasFile(operation) ? await attachFile(archive, operation) : operation);
      } catch (error) {
        // Any other refusal, such as of a full account, would meet every later file too.
        if (!(error instanceof Refusal) || error.status !== 400) throw error;
        const values = { row: operation.row, value: operation.input.name, outcome: "dropped" };
        problems.push(createProblem(CODE, { ...values, message: describe(CODE) }));
      }
    }
    return { operations, problems };
  };
  return withArchive(path, attachFiles, (name) => names.has(name));
};
