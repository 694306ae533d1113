import { z } from "zod";
import { COPIES, READERS } from "./destinations.js";

// The options of `defineEntity`. Anything missing or unknown throws when the entity's module loads.

const callback = z.custom((value) => typeof value === "function");
const rule = z.instanceof(z.ZodType);
const references = z.record(z.string(), z.string()).default({});

/** Whether rows go to one destination: none, all, or as the options say. */
const policy = z.union([
  z.boolean(),
  z.strictObject({
    /** `(row, context)`: true for a row that goes. */
    filter: callback.optional(),
    /** `(copy, context, { row })`: the values that a copy gets in place of those of `row`. */
    override: callback.optional(),
    /** For `restore`, field → table: references that, if set, must name a row of the same export. */
    requires: references,
    /**
     * For `restore`, `(row)`: true if a deleted row that has no trash is inserted again when its
     * export is restored into the same account. If undefined, it is only with a parent that is.
     */
    isReinstated: callback.optional(),
  }),
]);

const field = z.strictObject({
  /** Validates the stored value. */
  rule,
  /** `true` if users set the field under `rule`, or a rule of its own for their input. */
  input: z.union([z.literal(true), rule]).optional(),
  /** The value where an input or a copy leaves the field out. */
  default: z.unknown().optional(),
  readers: z.array(z.enum(READERS)).optional(),
  copies: z.array(z.enum(COPIES)).optional(),
  /** A handover or a handbook has the field only if the owner chose this extra. */
  extra: z.string().optional(),
  /** An outsider gets the value only with an owner's consent. See `access/disclosures.js`. */
  disclosure: z.enum(["text", "photos"]).optional(),
  /** `(text)`: true for a text that needs no consent, such as a catalog task's title. */
  isFact: callback.optional(),
  /** `(row, t)`: what stands in for a withheld text. Without it, the field is null. */
  getFallback: callback.optional(),
  /** `(row)`: the `{ id, field }` that the text repeats. A decision about that counts for both. */
  getSource: callback.optional(),
  /** The value vouches for the row's texts, so it is null for a recipient of a reworded one. */
  isClearedByRewording: z.literal(true).optional(),
  /** A maintainer sees a value that they entered, even if `readers` leaves them out. */
  shownToAuthor: z.literal(true).optional(),
  /** `(value, mapKey)`: the value with each of its media keys mapped. */
  mapFiles: callback.optional(),
  /** The value is the key of a signature's picture, which is refused if it has no ink. */
  isSignature: z.literal(true).optional(),
  /** `(value, mapId)`: the value with each id inside it mapped by `mapId(table, id)`. */
  mapIds: callback.optional(),
  /** The value is an id from another scope. A restore replaces it, so that it cannot be forged. */
  isExternalId: z.literal(true).optional(),
});

const entity = z.strictObject({
  /** Field → table. The row is purged with its parent, and shown or hidden with it. */
  parents: references,
  /** Field → table. The field is cleared when the row that it names is purged. */
  links: references,
  readers: z.record(z.enum(READERS), policy),
  copies: z.record(z.enum(COPIES), policy),
  exported: z.boolean(),
  /** What the row's scope sees, beside `id`, `scope` and `createdAt`. */
  fields: z.record(z.string(), field),
  /** Columns that never leave the server. */
  serverFields: z.array(z.string()).default([]),
  /** The row's files may be PDFs as well as pictures: all of them, or those of these fields. */
  holdsPdfs: z.union([z.boolean(), z.array(z.string())]).default(false),
  /** `(row)`: the rules that span fields, for a row that no command has checked. */
  isValid: callback.optional(),
  /** `(db, row)`: true for a row that devices fetch on demand instead of holding. */
  isArchived: callback.optional(),
  /** `(row)`: the query for the tenancies that may read it. A row of an item uses the item's. */
  getTenancyFilter: callback.optional(),
  /** `(db, row)`: its addressees as `{ audience, values }`. `values` replace the row's for them. */
  findAddressees: callback.optional(),
  /** `(db, row)`: rows by table, other than its children, whose readers depend on this row. */
  findDependents: callback.optional(),
  /** `(row)`: the audiences that exist only as long as the row does. */
  listOwnAudiences: callback.optional(),
  /** `(row)`: the path segments that the row adds to its parent's, for files in an export. */
  getExportPath: callback.optional(),
});

const REQUIRED_CALLBACKS = {
  getTenancyFilter: ({ readers, parents }) => readers.tenant && !parents.itemId,
  findAddressees: ({ readers }) => readers.addressee,
  getExportPath: ({ fields }) => Object.values(fields).some(({ mapFiles }) => mapFiles),
};

/** Returns the path of each option that is missing although another option calls for it. */
const listMissingOptions = (declaration) => {
  const { fields, parents, links } = declaration;
  const usedKinds = ["readers", "copies"].filter((kind) =>
    Object.values(declaration[kind]).some(Boolean),
  );
  return [
    ...Object.entries(fields).flatMap(([name, options]) =>
      usedKinds.filter((kind) => !options[kind]).map((kind) => `fields.${name}.${kind}`),
    ),
    ...Object.keys({ ...parents, ...links })
      .filter((name) => !fields[name])
      .map((name) => `fields.${name}`),
    ...Object.keys(REQUIRED_CALLBACKS).filter(
      (name) => REQUIRED_CALLBACKS[name](declaration) && !declaration[name],
    ),
  ];
};

/** Returns `options` with their defaults, or throws an error that names the faulty option. */
export const parseDeclaration = (options) => {
  const { data, error } = entity.safeParse(options);
  if (error) throw new Error(`Invalid entity declaration:\n${z.prettifyError(error)}`);
  const missingOptions = listMissingOptions(data);
  if (missingOptions.length) {
    throw new Error(`The entity declaration lacks ${missingOptions.join(", ")}.`);
  }
  return data;
};
