import { z } from "zod";
import { loadPermitted } from "../../../access/permissions.js";
import { defineCreateCommand, defineUpdateCommand } from "../../../commands/define.js";
import { createRow, withPhoto } from "../../../commands/rows.js";
import { invalidField, refused } from "../../../errors/refusal.js";
import { email, id, ids } from "../../../schema/fieldRules.js";
import { ENTITIES } from "../../../schema/registry.js";
import { PARENT_INPUT } from "../../equipment/commands/loadParent.js";
import { pickParent } from "../../equipment/recordParent.js";
import { defineLinkCommand } from "../../links/defineLinkCommand.js";
import { defineTrashCommand } from "../../trash/commands/trashRecord.js";
import { describeEquipment } from "../describeEquipment.js";
import { MAX_SNAPSHOT_ENTRIES, SNAPSHOT_RULES } from "../snapshot.js";
import { getObstacleToWithdrawal, isRequestOpen, OPEN_REQUEST_STATUSES } from "../status.js";
import { addRequestedJobPhoto, sendToFirm } from "./firmJob.js";
import { loadSubject } from "./loadSubject.js";
import { deriveFirstLinkId, mailRequestLink } from "./requestLink.js";
import { saveRequest } from "./saveRequest.js";
import { saveWithdrawal } from "./withdrawal.js";

const TABLE = "serviceRequests";

const REPEAT_FIELDS = [
  "businessId",
  "email",
  "description",
  "preferredTimes",
  "photoKeys",
  "taskId",
  "problemId",
];

const requestInput = ENTITIES.serviceRequests.inputSchema.extend({
  ...PARENT_INPUT,
  ...z.object(SNAPSHOT_RULES).omit({ senderEmail: true }).partial().shape,
  historyIds: ids(MAX_SNAPSHOT_ENTRIES).default([]),
});

const loadEquipment = async ({ db, viewer, getToday }, item, historyIds) => {
  const entries = await db.find("serviceRecords", { id: historyIds, itemId: item.id });
  if (entries.length < historyIds.length) throw invalidField("historyIds", "not_found");
  const warranties = await db.find("warranties", { itemId: item.id });
  const options = { today: getToday(), language: viewer.user.language };
  return describeEquipment({ item, warranties, entries }, options);
};

/** A device sends the snapshot that its user saw. What the input leaves out is as it stands now. */
const buildSnapshot = async (ctx, { home, item, unit }, input, historyIds) => {
  const { displayName, email: senderEmail } = ctx.viewer.user;
  const { address = home.address, unitLabel = unit?.label } = input;
  return {
    senderName: input.senderName ?? displayName ?? senderEmail,
    senderEmail,
    address,
    unitLabel,
    equipment: item && (input.equipment ?? (await loadEquipment(ctx, item, historyIds))),
  };
};

/** Returns an open request that asks the same of the same recipient, as from a second device. */
const findRepeatedRequest = async (db, request) => {
  const others = await db.find(TABLE, { ...pickParent(request), status: OPEN_REQUEST_STATUSES });
  return others.find((other) =>
    REPEAT_FIELDS.every((field) => String(other[field]) === String(request[field])),
  );
};

export const requestService = defineCreateCommand({
  table: TABLE,
  capability: "share",
  input: requestInput,
  run: async (ctx, { historyIds, ...input }) => {
    const subject = await loadSubject(ctx, input);
    if (!input.businessId === !input.email) throw invalidField("email", "recipient_needed");
    const request = createRow(ctx, TABLE, {
      ...input,
      ...subject.references,
      ...(await buildSnapshot(ctx, subject, input, historyIds)),
      status: "sent",
      createdBy: ctx.viewer.user.id,
    });
    const repeatedRequest = await findRepeatedRequest(ctx.db, request);
    if (repeatedRequest) return repeatedRequest;

    if (request.email) await mailRequestLink(ctx, request, deriveFirstLinkId(request));
    const isForFirm = request.businessId && ctx.onServer;
    const firmValues = isForFirm ? await sendToFirm(ctx, request, subject.home) : {};
    return saveRequest(ctx, { ...request, ...firmValues });
  },
});

/** For a photo whose upload was delayed, and which the outbox sends after its request. */
export const addRequestPhoto = defineUpdateCommand({
  table: TABLE,
  capability: "share",
  input: z.object({ mediaKey: id }),
  run: async (ctx, request, { mediaKey }) => {
    if (!isRequestOpen(request)) throw refused("request_closed");
    if (ctx.onServer) await addRequestedJobPhoto(ctx, request, mediaKey);
    return ctx.db.put(TABLE, withPhoto(request, mediaKey));
  },
});

/** Mails a new link for a request that has had no answer, to its address or a corrected one. */
export const resendRequest = defineLinkCommand({
  capability: "share",
  input: z.object({ serviceRequestId: id, email: email.optional() }),
  run: async (ctx, input) => {
    const request = await loadPermitted(ctx, TABLE, input.serviceRequestId);
    if (!request.email) throw invalidField("email", "field_read_only");
    if (request.status !== "sent") throw refused("request_closed");
    const addressed = ctx.db.put(TABLE, { ...request, email: input.email ?? request.email });
    return mailRequestLink(ctx, addressed, input.id);
  },
});

export const withdrawRequest = defineUpdateCommand({
  table: TABLE,
  capability: "share",
  run: async (ctx, request) => {
    if (["withdrawn", "declined"].includes(request.status)) return request;
    const obstacle = getObstacleToWithdrawal(request);
    if (obstacle) throw refused(obstacle);
    return saveWithdrawal(ctx, request);
  },
});

export const deleteRequest = defineTrashCommand(TABLE, (request) =>
  isRequestOpen(request) ? "request_open" : null,
);
