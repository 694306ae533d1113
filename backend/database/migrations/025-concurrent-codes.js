export const up = (knex) =>
  knex.raw(`
    alter table "signInCodes" add "codes" jsonb;
    update "signInCodes" set "codes" = jsonb_build_array(jsonb_build_object(
      'hash', "codeHash",
      'triesLeft', "triesLeft",
      'expiresAt', to_char("expiresAt" at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')));
    alter table "signInCodes" alter "codes" set not null, drop "codeHash", drop "triesLeft";
  `);

export const down = (knex) =>
  knex.raw(`
    alter table "signInCodes"
      drop "codes", add "codeHash" text, add "triesLeft" integer not null default 0;
    alter table "signInCodes" alter "triesLeft" drop default;
  `);
