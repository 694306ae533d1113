export const up = (knex) => knex.raw(`alter table "users" add "tenancyHomeId" uuid`);

export const down = (knex) => knex.raw(`alter table "users" drop "tenancyHomeId"`);
