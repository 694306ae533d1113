import * as accounts from "../features/accounts/entities.js";
import * as billing from "../features/billing/entities.js";
import * as business from "../features/business/entities.js";
import * as checklists from "../features/checklists/entities.js";
import * as claims from "../features/claims/entities.js";
import * as contacts from "../features/contacts/entities.js";
import * as equipment from "../features/equipment/entities.js";
import * as handovers from "../features/handovers/entities.js";
import * as links from "../features/links/entities.js";
import * as mail from "../features/mail/entities.js";
import * as maintenance from "../features/maintenance/entities.js";
import * as members from "../features/members/entities.js";
import * as papers from "../features/papers/entities.js";
import * as properties from "../features/properties/entities.js";
import * as quotes from "../features/quotes/entities.js";
import * as reminders from "../features/reminders/entities.js";
import * as rentals from "../features/rentals/entities.js";
import * as reports from "../features/reports/entities.js";
import * as serviceRequests from "../features/serviceRequests/entities.js";
import * as sharing from "../features/sharing/entities.js";
import * as trash from "../features/trash/entities.js";
import * as visits from "../features/visits/entities.js";
import { groupBy } from "../utils/lists.js";

const DECLARED_ENTITIES = {
  ...accounts,
  ...business,
  ...checklists,
  ...billing,
  ...claims,
  ...contacts,
  ...equipment,
  ...handovers,
  ...links,
  ...mail,
  ...maintenance,
  ...members,
  ...papers,
  ...properties,
  ...quotes,
  ...reminders,
  ...rentals,
  ...reports,
  ...serviceRequests,
  ...sharing,
  ...trash,
  ...visits,
};

const sortParentsFirst = (entities) => {
  const sorted = {};
  const visit = (table) => {
    if (!entities[table]) throw new Error(`No entity is declared for the table "${table}".`);
    Object.values(entities[table].parents).forEach(visit);
    sorted[table] = entities[table];
  };
  Object.keys(entities).forEach(visit);
  return sorted;
};

/**
 * Every entity by the name of its table, parents before their children. Each row has an `id` and
 * a `scope`: the audience that owns it.
 */
export const ENTITIES = sortParentsFirst(DECLARED_ENTITIES);

/** Returns the names of the tables whose entity satisfies `predicate`, parents first. */
export const listTables = (predicate = () => true) =>
  Object.keys(ENTITIES).filter((table) => predicate(ENTITIES[table]));

const groupReferrersByTarget = (relation) =>
  groupBy(
    Object.entries(ENTITIES).flatMap(([table, entity]) =>
      Object.keys(entity[relation]).map((field) => ({ table, field })),
    ),
    ({ table, field }) => ENTITIES[table][relation][field],
  );

const REFERRERS = {
  parents: groupReferrersByTarget("parents"),
  links: groupReferrersByTarget("links"),
};

/** Returns every `{ table, field }` whose `relation` ("parents" or "links") names `target`. */
export const listReferrers = (target, relation) => REFERRERS[relation].get(target) ?? [];

/** Returns the audiences that exist only as long as `row` does. */
export const listOwnAudiences = (table, row) => ENTITIES[table]?.listOwnAudiences?.(row) ?? [];
