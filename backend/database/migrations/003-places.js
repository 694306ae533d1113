import { recordTable } from "../recordTable.js";

const businesses = recordTable(
  "businesses",
  `"name" text not null,
   "currency" char(3) not null,
   "taxRate" numeric not null check ("taxRate" between 0 and 1)`,
);

const customers = recordTable(
  "customers",
  `"businessId" uuid not null,
   "name" text not null,
   "email" text,
   "phone" text`,
  { businessId: "businesses" },
);

const properties = recordTable(
  "properties",
  `"ownerId" uuid,
   "businessId" uuid,
   "customerId" uuid,
   "name" text not null,
   "address" text,
   "kind" text not null check ("kind" in ('home', 'rental')),
   "rented" boolean not null,
   "currency" char(3) not null,
   check (("ownerId" is null) <> ("businessId" is null))`,
  { ownerId: "users", businessId: "businesses", customerId: "customers" },
);

const units = recordTable(
  "units",
  `"propertyId" uuid not null,
   "label" text not null`,
  { propertyId: "properties" },
);

export const up = (knex) => knex.raw(businesses + customers + properties + units);

export const down = (knex) =>
  knex.raw(`drop table "units", "properties", "customers", "businesses"`);
