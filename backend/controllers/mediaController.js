import { pipeline } from "node:stream/promises";
import { notFound } from "@tendbook/domain/errors/refusal.js";
import { PDF } from "@tendbook/domain/features/media/files.js";
import { id, text } from "@tendbook/domain/schema/fieldRules.js";
import { parse } from "@tendbook/domain/schema/parse.js";
import { z } from "zod";
import { readableFile } from "../services/media/fileLinks.js";
import { storeFile, thumbnailName } from "../services/media/files.js";
import { readAs } from "../services/records/lists.js";
import { pathId } from "../utils/pathId.js";

const uploadFields = z.object({ id: id.optional(), name: text(255).catch("file") });

export const receiveFile = async (req, res) => {
  const fields = parse(uploadFields, { name: req.file.originalname, ...req.body });
  const file = await storeFile(req.parts, req.viewer.user, { ...fields, path: req.file.path });
  res
    .status(201)
    .json({ mediaKey: file.id, name: file.name, mime: file.mime, sizeBytes: file.sizeBytes });
};

const requestedFile = async (req) => {
  const key = pathId(req, "key");
  const file = await readAs(req.parts, req.viewer.user, ({ db, viewer }) =>
    readableFile(db, viewer, key),
  );
  if (!file) throw notFound();
  return file;
};

export const sendFile = async (req, res) => {
  const file = await requestedFile(req);
  const content = await req.parts.media.stream(file.storedAs);
  await pipeline(
    content,
    res.attachment(file.name).type(file.mime).set("Content-Length", file.sizeBytes),
  );
};

export const sendThumbnail = async (req, res) => {
  const file = await requestedFile(req);
  if (file.mime === PDF) throw notFound();
  await pipeline(await req.parts.media.stream(thumbnailName(file)), res.type("webp"));
};
