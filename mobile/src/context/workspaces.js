import { sortedBy } from "@tendbook/domain/rules/lists.js";

export const WORKSPACE_ICONS = {
  home: "home-outline",
  landlord: "office-building-outline",
  business: "briefcase-outline",
};

/** What a user with no property and no business stands in. */
export const NO_WORKSPACE = { id: null, kind: "none", scopes: [] };

/**
 * The user's workspaces as `{ id, kind, name, scopes }`. The id is the property's or business's,
 * and `scopes` own the records that its tabs list. A landlord's tabs span all their buildings.
 */
export const selectWorkspaces = (view, viewer) => {
  const oldestFirst = (rows) => sortedBy(rows, ({ createdAt }) => createdAt);
  const properties = oldestFirst(
    view.find("properties", { businessId: null, scope: viewer.scopes }),
  );
  const rentalScopes = properties.filter(({ kind }) => kind === "rental").map(({ scope }) => scope);
  const ofProperty = ({ id, name, address, kind, scope }) =>
    kind === "rental"
      ? { id, name, address, kind: "landlord", scopes: rentalScopes }
      : { id, name, address, kind: "home", scopes: [scope] };
  const ofBusiness = ({ id, name, scope }) => ({ id, name, kind: "business", scopes: [scope] });
  return [
    ...properties.map(ofProperty),
    ...oldestFirst(view.find("businesses", { scope: viewer.scopes })).map(ofBusiness),
  ];
};
