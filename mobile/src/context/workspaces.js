import { listPermittedScopes } from "@tendbook/domain/access/permissions.js";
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

/**
 * The user's workspaces as `{ id, kind, name, scopes }`. The id is the property's or business's,
 * and `scopes` own the records that its tabs list. A landlord's tabs span all their buildings,
 * and a renter's home takes in what their landlord shares. A sold property is `readOnly`.
 */
export const selectWorkspaces = (view, viewer) => {
  const active = viewer.memberships.filter(({ status }) => status === "active");
  const sold = scopesOf(active.filter(({ readOnly }) => readOnly));
  const owned = listPermittedScopes(viewer, "readAll");
  const renting = scopesOf(active).filter((scope) => !owned.includes(scope));

  const properties = oldestFirst(view.find("properties", { businessId: null, scope: owned }));
  const kept = (kind) => properties.filter((one) => one.kind === kind && !sold.includes(one.scope));
  const rentedHome =
    kept("home")
      .filter(({ rented }) => rented)
      .at(-1) ?? kept("home")[0];

  const ofProperty = ({ id, name, address, kind, scope }) => {
    const alone = {
      id,
      name,
      address,
      kind: kind === "rental" ? "landlord" : "home",
      scopes: [scope],
    };
    if (sold.includes(scope)) return { ...alone, readOnly: true };
    if (kind === "rental") return { ...alone, scopes: scopesOf(kept("rental")) };
    return id === rentedHome.id ? { ...alone, scopes: [scope, ...renting] } : alone;
  };
  const ofBusiness = ({ id, name, scope }) => ({ id, name, kind: "business", scopes: [scope] });
  return [
    ...properties.map(ofProperty),
    ...oldestFirst(view.find("businesses", { scope: owned })).map(ofBusiness),
  ];
};
