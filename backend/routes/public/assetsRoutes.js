import { createRequire } from "node:module";
import path from "node:path";
import { notFound } from "@tendbook/domain/errors/refusal.js";
import express from "express";

const require = createRequire(import.meta.url);

const resolveDirectory = (specifier) => path.dirname(require.resolve(specifier));

/** The directory of each script that a public page loads. Their policy allows only this server's. */
const SCRIPT_DIRECTORIES = new Map([
  ["signing.js", resolveDirectory("../../assets/signing.js")],
  ["signatureStrokes.js", resolveDirectory("@tendbook/domain/utils/signatureStrokes.js")],
  ["signature_pad.js", resolveDirectory("signature_pad")],
]);

const sendScript = ({ params: { name } }, res) => {
  const root = SCRIPT_DIRECTORIES.get(name);
  if (!root) throw notFound();
  res.sendFile(name, { root });
};

const router = express.Router();

router.get("/public/assets/:name", sendScript);

export default router;
