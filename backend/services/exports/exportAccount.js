import { createReadStream } from "node:fs";
import path from "node:path";
import { Readable } from "node:stream";
import { withTemporaryFolder } from "../../utils/temporaryFolder.js";
import { csvPath, FORMAT, jsonPath, MANIFEST, VERSION } from "./layout.js";
import { renderMissingList } from "./missingList.js";
import { addPdfs } from "./pdfs.js";
import { spoolRecords } from "./spool.js";
import { writeZip } from "./zipWriter.js";

/** Returns the files that were deleted meanwhile: one of those must not cost all the rest. */
const addFiles = async (add, media, { files, sealCollector }) => {
  const openFile = async (file) => {
    await sealCollector.addFile(media, file);
    return media.stream(file.storedAs);
  };
  const missing = [];
  for (const file of files) {
    const content = await openFile(file).catch((error) => {
      if (error.code !== "ENOENT") throw error;
    });
    // Photos and PDFs are compressed already.
    if (content) await add(content, { name: file.path, store: true });
    else missing.push(file);
  }
  return missing;
};

/** Streams a ZIP of all that a user may export to `output`. */
export const exportAccount = (dependencies, user, output) =>
  withTemporaryFolder(async (folder) => {
    const stamp = { format: FORMAT, version: VERSION, exportedAt: dependencies.clock.now() };
    const spooled = await spoolRecords(dependencies, user, folder);
    const { counts, ownProperties, pdfs, sealCollector } = spooled;
    await writeZip(output, async (add) => {
      for (const name of Object.keys(counts).flatMap((one) => [jsonPath(one), csvPath(one)])) {
        await add(createReadStream(path.join(folder, name)), { name });
      }
      const lostFiles = await addFiles(add, dependencies.media, spooled);
      const missingPdfs = await addPdfs(dependencies, user, { add, pdfs });
      const missingPaths = [...lostFiles.map((file) => file.path), ...missingPdfs];
      if (missingPaths.length) {
        const { name, text } = renderMissingList(missingPaths, user.language);
        await add(Readable.from([text]), { name });
      }
      const missingFiles = lostFiles.map(({ id }) => id);
      const { seals } = sealCollector;
      const manifest = { ...stamp, counts, ownProperties, missingFiles, missingPdfs, seals };
      await add(Readable.from([JSON.stringify(manifest, null, 2)]), { name: MANIFEST });
    });
  });
