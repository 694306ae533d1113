// `domain/access/roles.js` is now the only list of roles.
const COLUMNS = `
  alter table "memberships"
    drop constraint "memberships_role_check",
    add "invitationId" uuid,
    add "invitedBy" uuid;
  create index on "memberships" ("invitedBy") where "invitedBy" is not null;
  alter table "serviceRecords" add "createdBy" uuid;
  create index on "serviceRecords" ("createdBy") where "createdBy" is not null;`;

// An invitation recorded only its sender's name.
const IDENTIFY_INVITERS = `
  update "memberships" as invitation set "invitedBy" = inviter."userId"
  from "memberships" as inviter
  where invitation."status" = 'invited'
    and inviter."scope" = invitation."scope"
    and inviter."status" = 'active'
    and inviter."role" in ('owner', 'admin')
    and invitation."invitedByName" in (inviter."displayName", inviter."inviteEmail");`;

// If no current owner or admin sent it, and one has left since it was sent, it may be theirs.
const END_ORPHANED_INVITATIONS = `
  update "memberships" as invitation set "status" = 'removed', "endedAt" = now()
  where "status" = 'invited' and "invitedBy" is null and exists (
    select from "memberships" as former
    where former."scope" = invitation."scope"
      and former."role" in ('owner', 'admin')
      and former."userId" is not null
      and former."endedAt" >= invitation."invitedAt"
  );`;

export const up = (knex) => knex.raw(COLUMNS + IDENTIFY_INVITERS + END_ORPHANED_INVITATIONS);

export const down = (knex) =>
  knex.raw(`
    alter table "serviceRecords" drop "createdBy";
    alter table "memberships" drop "invitationId", drop "invitedBy";
    delete from "memberships" where "role" in ('viewer', 'maintainer');
    alter table "memberships"
      add constraint "memberships_role_check"
      check ("role" in ('owner', 'tenant', 'admin', 'technician'));`);
