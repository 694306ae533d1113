import { z } from "zod";
import { date, ids, optional, text, wholeNumber } from "../schema/fieldRules.js";
import { unique } from "../utils/lists.js";
import { MAX_PHOTOS } from "./household.js";

export const INSPECTION_KINDS = ["check_in", "check_out"];
export const MAX_ROOMS = 40;
export const MAX_INSPECTION_PHOTOS = 200;

export const unit = z.object({ label: text(40) });

export const tenancy = z.object({ startDate: date, endDate: optional(date) });

export const problem = z.object({
  description: text(2000),
  photoKeys: ids(MAX_PHOTOS).default([]),
});

/** A room is known by its name, within an inspection and from check-in to check-out. */
export const room = z.object({
  room: text(80),
  rating: optional(wholeNumber(1, 5)),
  note: optional(text(2000)),
});

const wholeRoom = room
  .extend({ photoKeys: ids(MAX_PHOTOS).default([]) })
  .transform(({ rating = null, note = null, ...rest }) => ({ ...rest, rating, note }));

export const inspection = z.object({
  date: date.optional(),
  rooms: z
    .array(wholeRoom)
    .max(MAX_ROOMS, `too_many:${MAX_ROOMS}`)
    .refine((rooms) => unique(rooms.map((one) => one.room)).length === rooms.length, "room_exists")
    .optional(),
  keys: optional(text(500)),
  electricityMeter: optional(text(40)),
  gasMeter: optional(text(40)),
  waterMeter: optional(text(40)),
  otherMeters: optional(text(500)),
  tenantComments: optional(text(5000)),
});
