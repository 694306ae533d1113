import { scheduleFeedRebuild } from "../../sync/rebuildFeeds.js";
import { recordTable } from "../recordTable.js";

const PAYMENTS = recordTable(
  "payments",
  `"jobId" uuid not null,
   "date" date not null,
   "amount" numeric(14, 2) not null check ("amount" > 0),
   "invoiceId" uuid`,
  { jobId: "jobs" },
);

const COLUMNS = `
  alter table "businesses"
    add "country" char(2),
    add "taxes" jsonb,
    add "isLabourTaxed" boolean not null default true,
    add "paymentDays" integer not null default 30,
    add "nextInvoiceNumber" integer;
  alter table "customers" add "billingAddress" text;
  alter table "jobs" add "taxes" jsonb, add "awaitsPayment" boolean not null default false;
  alter table "jobLines"
    add "taxable" boolean not null default true,
    drop constraint "jobLines_unitPrice_check";
  alter table "linePrices" add "taxable" boolean not null default true, add "sourceLineId" uuid;
  alter table "invoices" add "dueDate" date, add "paidAmount" numeric(14, 2), add "paidDate" date;
  create index "invoices_period_idx" on "invoices" ("businessId", "issueDate");`;

/**
 * A due date must not contradict terms such as "Payable within 14 days", "Net 10" or "Due on
 * receipt". The patterns have no question mark, which Knex would take for a parameter.
 */
const FILL_PAYMENT_DAYS = String.raw`
  update "businesses" set "paymentDays" = least(365, coalesce(
    (regexp_match("invoiceTerms", '\mnet\s*([0-9]{1,3})\M', 'i'))[1]::integer,
    (regexp_match("invoiceTerms", '\m(pay|due)[^.;0-9\n]*([0-9]{1,3})\s*days', 'i'))[2]::integer,
    case when "invoiceTerms" ~* 'on (receipt|completion)' then 0 else 30 end))
  where "invoiceTerms" is not null;`;

export const up = async (knex) => {
  await knex.raw(PAYMENTS + COLUMNS + FILL_PAYMENT_DAYS);
  await scheduleFeedRebuild(knex);
};

export const down = (knex) =>
  knex.raw(`
    drop table "payments";
    drop index "invoices_period_idx";
    alter table "businesses" drop "country", drop "taxes", drop "isLabourTaxed",
      drop "paymentDays", drop "nextInvoiceNumber";
    alter table "customers" drop "billingAddress";
    alter table "jobs" drop "taxes", drop "awaitsPayment";
    alter table "jobLines" drop "taxable",
      add constraint "jobLines_unitPrice_check" check ("unitPrice" >= 0) not valid;
    alter table "linePrices" drop "taxable", drop "sourceLineId";
    alter table "invoices" drop "dueDate", drop "paidAmount", drop "paidDate";`);
