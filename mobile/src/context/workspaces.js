import { isPermitted, listPermittedScopes } from "@tendbook/domain/access/permissions.js";
import { sortedBy, unique } from "@tendbook/domain/utils/lists.js";

export const WORKSPACE_ICONS = {
  home: "home-outline",
  landlord: "office-building-outline",
  business: "briefcase-outline",
};

/** What a user with no property and no business stands in. */
export const NO_WORKSPACE = { id: null, kind: "none", scopes: [] };

const oldestFirst = (rows) => sortedBy(rows, ({ createdAt }) => createdAt);

const scopesOf = (rows) => unique(rows.map(({ scope }) => scope));

/** Returns the properties on which the user has a role, each with that `role`, oldest first. */
const listProperties = (view, memberships) =>
  oldestFirst(
    memberships
      .filter(({ scopeType }) => scopeType === "property")
      .flatMap(({ scopeId, role }) =>
        view.find("properties", { id: scopeId }).map((property) => ({ ...property, role })),
      ),
  );

/**
 * The user's workspaces as `{ id, kind, name, scopes }`. The id is the property's or business's,
 * and `scopes` own the records that its tabs list. A building's tabs span all the buildings where
 * the user has the same role, and a renter's own home takes in what their landlord shares. A
 * property is `readOnly` if the user may not edit it, for their role or because it is `sold`.
 */
export const selectWorkspaces = (view, viewer) => {
  const active = viewer.memberships.filter(({ status }) => status === "active");
  const properties = listProperties(view, active);
  const listUnsold = (kind, role) =>
    properties.filter((one) => one.kind === kind && one.role === role && !one.soldAt);
  const ownHomes = listUnsold("home", "owner");
  const rentedHome = ownHomes.findLast(({ rented }) => rented) ?? ownHomes[0];

  const listScopes = (property) => {
    if (property === rentedHome)
      return scopesOf([property, ...active.filter(({ tenancyId }) => tenancyId)]);
    const spansBuildings = property.kind === "rental" && !property.soldAt;
    return scopesOf(spansBuildings ? listUnsold("rental", property.role) : [property]);
  };
  const toPropertyWorkspace = (property) => ({
    id: property.id,
    name: property.name,
    address: property.address,
    kind: property.kind === "rental" ? "landlord" : "home",
    scopes: listScopes(property),
    readOnly: !isPermitted(viewer, "edit", property),
    sold: Boolean(property.soldAt),
  });
  const toBusinessWorkspace = ({ id, name, scope }) => ({
    id,
    name,
    kind: "business",
    scopes: [scope],
  });
  const businesses = view.find("businesses", { scope: listPermittedScopes(viewer, "readAll") });
  return [
    ...properties.map(toPropertyWorkspace),
    ...oldestFirst(businesses).map(toBusinessWorkspace),
  ];
};

/** Returns the scopes of all the homes and buildings that the user has not sold. */
export const listHouseholdScopes = (workspaces) =>
  unique(
    workspaces
      .filter(({ kind, sold }) => kind !== "business" && !sold)
      .flatMap(({ scopes }) => scopes),
  );
