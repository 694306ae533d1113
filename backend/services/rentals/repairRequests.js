import { readSnapshot } from "../../database/reader.js";
import { renderRepairRequestMail } from "../../views/repairRequestMail.js";
import { loadSentDate } from "../mail/sentDate.js";
import { shrinkPhotos } from "../media/files.js";
import { PRINTED_PHOTO } from "../media/printing.js";

const loadRequest = async (db, { problemId, senderId, params: { sendingId } }) => {
  const problem = await db.get("problems", problemId);
  const sender = await db.get("users", senderId);
  const isDue = problem?.status === "open" && problem.sendings.some(({ id }) => id === sendingId);
  if (!isDue || !sender) return null;
  return { problem, sender, home: await db.get("properties", problem.propertyId) };
};

const loadPhotoAttachments = async (dependencies, { photoKeys }) => {
  const files = await dependencies.store.read((tx) => tx.find("media", { id: photoKeys }));
  const photos = await shrinkPhotos(dependencies, files, PRINTED_PHOTO);
  return photos.map((content, index) => ({ filename: `photo-${index + 1}.jpg`, content }));
};

const compose = async (dependencies, mail) => {
  const request = await readSnapshot(dependencies.store, (db) => loadRequest(db, mail));
  if (!request) return null;
  const attachments = await loadPhotoAttachments(dependencies, request.problem);
  return { message: { ...renderRepairRequestMail(request, mail.language), attachments } };
};

const recordSentDate = async ({ db }, mail) => {
  if (mail.status !== "sent") return;
  const problem = await db.get("problems", mail.problemId);
  const date = await loadSentDate(db, mail);
  const sendings = problem.sendings.map((sending) =>
    sending.id === mail.params.sendingId ? { ...sending, date } : sending,
  );
  db.put("problems", { ...problem, sendings });
};

/** A renter's repair request, to a landlord who has no account. */
export const repairRequestComposer = { compose, onSettled: recordSentDate };
