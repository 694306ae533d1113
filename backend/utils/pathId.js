import { notFound } from "@tendbook/domain/errors/refusal.js";
import { id } from "@tendbook/domain/schema/fieldRules.js";

/** The id in the path. Something that is not an id names no record. */
export const pathId = (req, name = "id") => {
  const { data } = id.safeParse(req.params[name]);
  if (!data) throw notFound();
  return data;
};
