// A retirement or a sale turned every task off, so there a user's own pause cannot be told apart.
export const up = (knex) =>
  knex.raw(`
    alter table "tasks" add "paused" boolean not null default false, add "suggestionKey" text;
    update "tasks" set "paused" = true
    from "items" join "properties" on "properties"."id" = "items"."propertyId"
    where "items"."id" = "tasks"."itemId"
      and not "tasks"."active"
      and "items"."retiredDate" is null
      and "properties"."soldAt" is null;`);

export const down = (knex) => knex.raw(`alter table "tasks" drop "paused", drop "suggestionKey"`);
