// Runs after `expo export`.
import { compressFiles } from "./compressFiles.js";
import { subsetIconFont } from "./subsetIconFont.js";
import { writeServiceWorker } from "./writeServiceWorker.js";

await subsetIconFont();
writeServiceWorker();
// Last, so that the service worker does not list the compressed copies.
await compressFiles();
