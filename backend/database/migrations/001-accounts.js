// Foreign keys are checked at commit, so a write may save its tables in any order.
export const up = (knex) =>
  knex.raw(`
    create table "users" (
      "id" uuid primary key,
      "scope" text not null unique,
      "createdAt" timestamptz not null,
      "editedAt" jsonb,
      "email" text not null unique,
      "displayName" text,
      "language" text not null,
      "timeZone" text not null
    );

    create table "signInCodes" (
      "id" text primary key,
      "codeHash" text,
      "salt" text,
      "expiresAt" timestamptz not null,
      "triesLeft" integer not null,
      "requests" jsonb not null,
      "failures" jsonb not null
    );

    create table "sessions" (
      "id" text primary key,
      "userId" uuid not null references "users" deferrable initially deferred,
      "lastSeenAt" timestamptz not null
    );
    create index on "sessions" ("userId");

    create table "memberships" (
      "id" uuid primary key,
      "scope" text not null,
      "createdAt" timestamptz not null,
      "userId" uuid references "users" deferrable initially deferred,
      "scopeType" text not null check ("scopeType" in ('property', 'unit', 'business')),
      "scopeId" uuid not null,
      "scopeName" text not null,
      "role" text not null check ("role" in ('owner', 'tenant', 'admin', 'technician')),
      "status" text not null check ("status" in ('invited', 'active', 'removed')),
      "inviteEmail" text not null,
      "displayName" text,
      "invitedByName" text,
      "invitedAt" timestamptz,
      check ("status" <> 'active' or "userId" is not null)
    );
    create index on "memberships" ("scope", "id");
    create index on "memberships" ("userId");
    create index on "memberships" ("inviteEmail");
  `);

export const down = (knex) =>
  knex.raw(`drop table "memberships", "sessions", "signInCodes", "users"`);
