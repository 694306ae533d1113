import { z } from "zod";
import { propertyAudience } from "../../access/audiences.js";
import { defineEntity } from "../../schema/defineEntity.js";
import { NO_COPIES, NO_READERS } from "../../schema/destinations.js";
import { currency, id, instant, optional, text } from "../../schema/fieldRules.js";
import { DEFAULT_CURRENCY } from "../../utils/money.js";
import { asciiDigits } from "../../utils/numbers.js";

const COPIED = ["restore", "handover"];
const IDENTITY = { readers: ["tenant", "maintainer", "handbook"], copies: COPIED };
const FOR_TENANTS = { input: true, readers: ["tenant"], copies: ["restore"] };

const dialableText = text(40).refine(
  (value) => /\d/.test(asciiDigits(value)),
  "phone_needs_digits",
);

export const properties = defineEntity({
  parents: { businessId: "businesses", customerId: "customers" },
  readers: {
    ...NO_READERS,
    tenant: { filter: ({ businessId }) => !businessId },
    maintainer: true,
    handbook: true,
  },
  copies: {
    ...NO_COPIES,
    restore: { isReinstated: ({ customerId }) => Boolean(customerId) },
    handover: true,
  },
  exported: true,
  fields: {
    ownerId: { rule: optional(id), readers: [], copies: [] },
    businessId: { rule: optional(id), readers: [], copies: ["restore"] },
    customerId: { rule: optional(id), readers: [], copies: ["restore"] },
    name: { rule: text(80), input: true, ...IDENTITY },
    address: { rule: optional(text(200)), input: true, ...IDENTITY },
    kind: { rule: z.enum(["home", "rental"]), input: true, default: "home", ...IDENTITY },
    rented: { rule: z.boolean(), input: true, default: false, readers: [], copies: COPIED },
    currency: {
      rule: currency,
      input: true,
      default: DEFAULT_CURRENCY,
      readers: ["maintainer"],
      copies: COPIED,
    },
    landlordName: { rule: optional(text(80)), ...FOR_TENANTS },
    emergencyPhone: { rule: optional(dialableText), ...FOR_TENANTS },
    soldAt: { rule: optional(instant), readers: [], copies: ["restore"] },
  },
  getTenancyFilter: (property) => ({ propertyId: property.id }),
  listOwnAudiences: (property) => [propertyAudience(property.id)],
  getExportPath: ({ name }) => [name],
});
