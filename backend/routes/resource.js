import express from "express";
import { command, list, show } from "../controllers/recordsController.js";

/**
 * The REST routes of one table. `add`, `edit` and `remove` name the commands that it has, and
 * `showRecord` replaces the handler that replies with one record.
 */
export const resource = (path, table, { add, edit, remove, showRecord = show(table) } = {}) => {
  const router = express.Router();
  router.get(path, list(table));
  router.get(`${path}/:id`, showRecord);
  if (add) router.post(path, command(add, 201));
  if (edit) router.patch(`${path}/:id`, command(edit));
  if (remove) router.delete(`${path}/:id`, command(remove));
  return router;
};
