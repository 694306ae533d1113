import { z } from "zod";
import {
  date,
  email,
  id,
  ids,
  instant,
  optional,
  text,
  wholeNumber,
} from "../../../schema/fieldRules.js";
import { copiedName, MAX_PHOTOS } from "../../../schema/fieldTypes.js";
import { unique } from "../../../utils/lists.js";
import { PARTIES } from "../inspections.js";
import { sendingRule } from "./sendings.js";

export const INSPECTION_KINDS = ["check_in", "check_out"];
export const MAX_ROOMS = 40;
export const MAX_INSPECTION_PHOTOS = 200;

/** A room is known by its name, within an inspection and from check-in to check-out. */
export const roomRule = z.object({
  room: text(80),
  rating: optional(wholeNumber(1, 5)),
  note: optional(text(2000)),
});

const wholeRoom = roomRule
  .extend({ photoKeys: ids(MAX_PHOTOS).default([]) })
  .transform(({ rating = null, note = null, ...rest }) => ({ ...rest, rating, note }));

export const roomsRule = z
  .array(wholeRoom)
  .max(MAX_ROOMS, `too_many:${MAX_ROOMS}`)
  .refine((rooms) => unique(rooms.map(({ room }) => room)).length === rooms.length, "room_exists");

export const meterRule = optional(text(40));
export const listRule = optional(text(500));
export const commentsRule = optional(text(5000));
export const partyRule = z.enum(PARTIES);

export const tenantPhotoRule = z.object({ room: roomRule.shape.room, mediaKey: id });
export const tenantPhotosRule = z.array(tenantPhotoRule).max(MAX_PHOTOS);

export const equipmentRule = z.array(
  z.object({
    name: text(80),
    room: optional(text(80)),
    brand: optional(text(80)),
    model: optional(text(40)),
    serial: optional(text(40)),
  }),
);

/** All that the parties enter in an inspection. */
export const contentRule = z.object({
  date,
  rooms: roomsRule,
  keys: listRule,
  electricityMeter: meterRule,
  gasMeter: meterRule,
  waterMeter: meterRule,
  otherMeters: listRule,
  tenantComments: commentsRule,
  equipment: equipmentRule.default([]),
  tenantPhotos: tenantPhotosRule.default([]),
});

export const mailingRule = optional(z.object({ email, date }));

/** A check-out's snapshot of the check-in. */
export const checkInRule = contentRule.extend({
  id: optional(id),
  lockedAt: optional(instant),
  unsignedParty: optional(partyRule),
  mailing: mailingRule,
});

export const signingRule = z.object({
  name: optional(copiedName),
  device: z.enum([...PARTIES, "link"]),
  at: instant,
  date,
});

export const signatureRule = z.object({
  party: partyRule,
  signatureKey: id,
  signing: signingRule,
  contentDigest: z.hash("sha256"),
});

export const repairRequestsRule = z.array(
  z.object({
    description: text(2000),
    sendings: z.array(sendingRule),
    resolvedDate: optional(date),
  }),
);
