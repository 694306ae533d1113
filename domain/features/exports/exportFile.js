import { invalid } from "../../errors/refusal.js";

// An account holds 10 GB of files, and its records come on top.
const MAX_EXPORT_GB = 11;
export const MAX_EXPORT_BYTES = MAX_EXPORT_GB * 1024 ** 3;

export const ZIP = "application/zip";

export const exportName = (today) => `Tendbook ${today}.zip`;

/** Refuses an export that is too large to restore, packed or unpacked. */
export const checkExportSize = (sizeBytes) => {
  if (sizeBytes > MAX_EXPORT_BYTES) throw invalid(`export_too_large:${MAX_EXPORT_GB}`);
};
