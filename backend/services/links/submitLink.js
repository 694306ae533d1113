import { loadViewer } from "@tendbook/domain/access/viewer.js";
import { invalid, Refusal } from "@tendbook/domain/errors/refusal.js";
import { PDF } from "@tendbook/domain/features/media/files.js";
import { parse } from "@tendbook/domain/schema/parse.js";
import { applyOperation } from "../../sync/operations.js";
import { writeRecords } from "../../sync/unitOfWork.js";
import { eraseReleasedFiles, storeFile } from "../media/files.js";
import { storePhotosAsPdf } from "../papers/joinPhotos.js";
import { openLink } from "./openLink.js";

const checkUpload = ({ type, isRequired }, files) => {
  if (isRequired && !files.length) throw invalid("file_missing");
  for (const { mime, isBlank } of files) {
    if (type !== "document" && mime === PDF) throw invalid("photo_needed");
    if (type === "signature" && isBlank) throw invalid("signature_blank");
  }
};

const convertUpload = (dependencies, { type }, file) =>
  type === "document" && file.mime !== PDF
    ? storePhotosAsPdf(dependencies, [file], file.name)
    : file;

/** Checks `storedFiles` against the declared `uploads`, and returns their media keys by field. */
const toUploadInput = (uploads, storedFiles) => {
  const entries = Object.entries(uploads).map(([field, upload]) => {
    const files = storedFiles.filter((file) => file.field === field);
    checkUpload(upload, files);
    const keys = files.map(({ id }) => id);
    return [field, upload.maxCount > 1 ? keys : (keys[0] ?? null)];
  });
  return Object.fromEntries(entries);
};

const createSubmitContext = async (unitOfWork, { link, mailedTo, maker, today }) => ({
  ...unitOfWork,
  link,
  mailedTo,
  viewer: link.membershipId ? await loadViewer(unitOfWork.db, maker) : null,
  capability: link.capability,
  receivedAt: unitOfWork.now,
  onServer: true,
  seen: {},
  getToday: () => today,
  run: async (name, input) => (await applyOperation(unitOfWork, maker, { name, input })).row,
});

/** Opens the link again under its scope's lock, so that of two answers at once only one counts. */
const commitSubmission = (dependencies, declaration, { request, scope, input }) =>
  writeRecords(dependencies, [scope], async (unitOfWork) => {
    const opened = await openLink(unitOfWork, declaration, request);
    if (!opened) throw new Refusal(404, "link_unavailable");
    if (opened.obstacle) throw new Refusal(410, opened.obstacle);
    if (declaration.isSingleUse) {
      unitOfWork.db.put("publicLinks", { ...opened.link, usedAt: unitOfWork.now });
    }
    await declaration.submit(await createSubmitContext(unitOfWork, opened), opened.subject, input);
  });

/**
 * Runs the `submit` of an `opened` link on a form's `body` and `files`. The files count towards
 * the storage of the link's maker, and those that no record takes are erased at once.
 */
export const submitLink = async (parts, declaration, { request, opened, body, files }) => {
  // A link takes turns of its own in every queue, so that its holder cannot delay its maker.
  const dependencies = { ...parts, accountId: opened.link.id };
  const values = declaration.input && parse(declaration.input, body);
  const storedFiles = [];
  const storedKeys = [];
  try {
    for (const { field, ...upload } of files) {
      const original = await storeFile(dependencies, opened.maker, upload);
      storedKeys.push(original.id);
      const file = await convertUpload(dependencies, declaration.uploads[field], original);
      storedKeys.push(file.id);
      storedFiles.push({ field, ...file });
    }
    const input = { ...values, ...toUploadInput(declaration.uploads, storedFiles) };
    await commitSubmission(dependencies, declaration, { request, scope: opened.link.scope, input });
  } finally {
    await eraseReleasedFiles(dependencies, { keys: storedKeys });
  }
};
