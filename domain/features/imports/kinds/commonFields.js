import { anyText, yesOrNo } from "../cells.js";

export const COMMON_TITLES = {
  notes: "notes (unrelated) **, description, description * :text",
  deletedAt: "deleted (date)",
};

export const COMMON_READERS = {
  notes: () => ({}),
  reference: anyText,
  deletedAt: (cell) => (yesOrNo(cell).value === false ? {} : anyText(cell)),
};

export const PROPERTY = { table: "properties", field: "propertyId", capability: "edit" };

export const BUSINESS = { table: "businesses", field: "businessId", capability: "edit" };
