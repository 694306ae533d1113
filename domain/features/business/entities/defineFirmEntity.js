import { defineEntity } from "../../../schema/defineEntity.js";
import { NO_COPIES, NO_READERS } from "../../../schema/destinations.js";

/**
 * Declares a firm's record, which leaves the firm only in its admins' exports. `restore` is its
 * policy, and every field is restored unless it has `copies: []`.
 */
export const defineFirmEntity = ({ restore = true, fields, ...options }) =>
  defineEntity({
    ...options,
    readers: NO_READERS,
    copies: { ...NO_COPIES, restore },
    exported: true,
    fields: Object.fromEntries(
      Object.entries(fields).map(([name, field]) => [name, { copies: ["restore"], ...field }]),
    ),
  });
