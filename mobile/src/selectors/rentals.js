import { formatUnit } from "@tendbook/domain/features/rentals/formatUnit.js";
import { buildCheckOutFilter } from "@tendbook/domain/features/rentals/inspections.js";
import { sortedBy } from "@tendbook/domain/utils/lists.js";
import { getI18n } from "react-i18next";
import { alphabetical, findItems } from "./equipment";

export const latestFirst = (rows) => sortedBy(rows, ({ createdAt }) => createdAt).reverse();

export const nameOfPerson = ({ displayName, inviteEmail }) => displayName ?? inviteEmail;

/** The properties of these scopes by name, but for the one that the user is in, which is first. */
export const findBuildings = (view, scopes, currentId) =>
  sortedBy(alphabetical(view.find("properties", { scope: scopes })), ({ id }) => id !== currentId);

export const selectUnits = (view, propertyId) =>
  alphabetical(view.find("units", { propertyId }), ({ label }) => label);

/** A unit's open `tenancy`, if it has one, and the `people` who are in it or invited to it. */
export const selectOccupancy = (view, unitId) => {
  const [tenancy] = view.find("tenancies", { unitId, endDate: null });
  const people = view.find("memberships", { scopeId: unitId, status: ["active", "invited"] });
  return { tenancy, people: sortedBy(people, ({ createdAt }) => createdAt) };
};

export const findInUse = (view, where) =>
  alphabetical(findItems(view, { ...where, retiredDate: null }));

export const selectUnitItems = (view, unitId) => findInUse(view, { unitId });

/** A unit's own equipment, then what serves its whole building. */
export const selectServing = (view, propertyId, unitId) => [
  ...selectUnitItems(view, unitId),
  ...findInUse(view, { propertyId, unitId: null }),
];

/** Open problems first, and the newest first among each. */
export const selectProblems = (view, field, value) =>
  sortedBy(latestFirst(view.find("problems", { [field]: value })), ({ status }) => status);

export const selectInspections = (view, unitId) =>
  latestFirst(view.find("inspections", { unitId }));

export const isCheckedOut = (view, tenancyId) =>
  view.find("inspections", buildCheckOutFilter(tenancyId)).length > 0;

/** The units that the user rents, among a workspace's scopes. */
export const selectRentedUnits = (view, viewer, scopes) =>
  viewer.memberships
    .filter(
      ({ role, status, scope }) =>
        role === "tenant" && status === "active" && scopes.includes(scope),
    )
    .flatMap(({ scopeId }) => view.get("units", scopeId) ?? []);

export const describeUnit = (label) => formatUnit(label, getI18n().language);

export const getUnitFields = (label) => (label ? [label, describeUnit(label)] : []);
