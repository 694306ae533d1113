import { formatUnit } from "@tendbook/domain/features/rentals/formatUnit.js";
import { sortProblems } from "@tendbook/domain/features/rentals/problemTimeline.js";
import {
  buildTenancyQueries,
  summarizeTenancies,
} from "@tendbook/domain/features/rentals/tenancies.js";
import { findAllSync } from "@tendbook/domain/store/queries.js";
import { sortedBy, unique } from "@tendbook/domain/utils/lists.js";
import { getI18n } from "react-i18next";
import { joinDetails } from "../hooks/useFormat";
import { alphabetical, findItems } from "./equipment";

export const latestFirst = (rows) => sortedBy(rows, ({ createdAt }) => createdAt).reverse();

export const nameOfPerson = ({ displayName, inviteEmail }) => displayName ?? inviteEmail;

/** The properties of these scopes by name, but for the one that the user is in, which is first. */
export const findBuildings = (view, scopes, currentId) =>
  sortedBy(alphabetical(view.find("properties", { scope: scopes })), ({ id }) => id !== currentId);

export const selectUnits = (view, propertyId) =>
  alphabetical(view.find("units", { propertyId }), ({ label }) => label);

/** Returns a unit's tenancies, as `summarizeTenancies` gives them. */
export const selectTenancies = (view, unitId) => {
  const tenancies = view.find("tenancies", { unitId });
  return summarizeTenancies(tenancies, findAllSync(view, buildTenancyQueries(tenancies)));
};

export const selectOpenTenancies = (view, unitId) =>
  selectTenancies(view, unitId).filter(({ endDate }) => !endDate);

/** Returns a summarized tenancy's name, or else the names of its people or of its signer. */
export const describeTenancy = ({ name, people, members, checkIn, checkOut }) => {
  const tenants = people.length ? people : members.filter(({ userId }) => userId);
  const names = tenants.length ? tenants.map(nameOfPerson) : (checkIn ?? checkOut)?.tenantNames;
  return name ?? (joinDetails(...unique(names)) || getI18n().t("tenancy.unnamed"));
};

export const findInUse = (view, where) =>
  alphabetical(findItems(view, { ...where, retiredDate: null }));

export const selectUnitItems = (view, unitId) => (unitId ? findInUse(view, { unitId }) : []);

/** A unit's own equipment, then what serves its whole building. */
export const selectServing = (view, propertyId, unitId) => [
  ...selectUnitItems(view, unitId),
  ...findInUse(view, { propertyId, unitId: null }),
];

export const selectProblems = (view, field, value) =>
  sortProblems(view.find("problems", { [field]: value }));

export const selectOpenProblems = (view, scopes) =>
  selectProblems(view, "scope", scopes).filter(({ status }) => status === "open");

export const selectProblemSteps = (view, problemId) => view.find("problemSteps", { problemId });

export const selectInspections = (view, unitId) =>
  latestFirst(view.find("inspections", { unitId }));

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
