import { defineEntity } from "../../../schema/defineEntity.js";
import { NO_COPIES, READERS } from "../../../schema/destinations.js";
import { id, text } from "../../../schema/fieldRules.js";

const COPIED = ["restore", "handover"];

export const units = defineEntity({
  parents: { propertyId: "properties" },
  readers: { tenant: true, maintainer: true, link: true, handbook: true, addressee: false },
  copies: { ...NO_COPIES, restore: { isReinstated: () => true }, handover: true },
  exported: true,
  fields: {
    propertyId: { rule: id, readers: ["tenant", "maintainer"], copies: COPIED },
    label: { rule: text(40), input: true, readers: READERS, copies: COPIED },
  },
  getTenancyFilter: (unit) => ({ unitId: unit.id }),
  getExportPath: ({ label }) => [label],
});
