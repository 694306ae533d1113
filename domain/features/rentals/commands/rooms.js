import { defineUpdateCommand } from "../../../commands/define.js";
import { mergeFields, withoutPhoto, withPhoto } from "../../../commands/rows.js";
import { id } from "../../../schema/fieldRules.js";
import { roomRule } from "../entities/inspectionRules.js";
import { blankRoom, roomNamed } from "../inspections.js";
import { reviseInspection } from "./revision.js";
import { loadUnlocked, saveInspection } from "./signing.js";

// Rooms and their photos change one at a time, so two people can walk one unit with two phones.

const named = roomRule.pick({ room: true });
const photo = named.extend({ mediaKey: id });

const changingRooms = (input, change) =>
  defineUpdateCommand({
    table: "inspections",
    capability: "edit",
    input,
    load: loadUnlocked,
    run: (ctx, row, values) => saveInspection(ctx, reviseInspection(change(row, values, ctx))),
  });

/** A room that is not there, or that another device removed, is added: no finding is lost. */
const roomToChange = (row, name) => roomNamed(row, name) ?? blankRoom(name);

const withRoom = (row, changed) => ({
  ...row,
  rooms: roomNamed(row, changed.room)
    ? row.rooms.map((one) => (one.room === changed.room ? changed : one))
    : [...row.rooms, changed],
});

export const saveRoom = changingRooms(roomRule, (row, { room: name, ...changes }, ctx) => {
  const times = `rooms/${name}`;
  const current = { ...roomToChange(row, name), editedAt: row.editedAt?.[times] };
  const { editedAt, ...changed } = mergeFields(ctx, current, changes);
  return { ...withRoom(row, changed), editedAt: { ...row.editedAt, [times]: editedAt } };
});

export const removeRoom = changingRooms(named, (row, { room: name }) => ({
  ...row,
  rooms: row.rooms.filter((one) => one.room !== name),
}));

export const addRoomPhoto = changingRooms(photo, (row, { room: name, mediaKey }) =>
  withRoom(row, withPhoto(roomToChange(row, name), mediaKey)),
);

export const removeRoomPhoto = changingRooms(photo, (row, { room: name, mediaKey }) => {
  const held = roomNamed(row, name);
  return held ? withRoom(row, withoutPhoto(held, mediaKey)) : row;
});
