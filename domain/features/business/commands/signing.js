import { z } from "zod";
import { defineUpdateCommand } from "../../../commands/define.js";
import { id, text } from "../../../schema/fieldRules.js";
import { ENTITIES } from "../../../schema/registry.js";
import { jobTerms } from "../entities/signatures.js";
import { addSignature } from "./addSignature.js";

const { fields } = ENTITIES.jobSignatures;

const signingInput = z.object({
  signatureKey: id,
  signerName: text(80).optional(),
  contentDigest: z.hash("sha256").optional(),
  terms: jobTerms.optional(),
  work: fields.work.rule,
  invoiceTerms: fields.invoiceTerms.rule,
});

export const signJob = defineUpdateCommand({
  table: "jobs",
  capability: "edit",
  input: signingInput,
  run: (ctx, job, input) => addSignature(ctx, job, { ...input, method: "device" }),
});
