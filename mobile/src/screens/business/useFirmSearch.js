import { useMemo } from "react";
import { useRecords } from "../../context/RecordsContext";
import { getSearchFields, useSearch } from "../../hooks/useSearch";
import { idsOf, newestJobsFirst } from "../../selectors/business";

/** Per table. Beyond this, refining the query is faster than scrolling. */
const MAX_MATCHES = 100;

const jobText = ({ invoiceNumber, problem }) => [invoiceNumber, problem];
const labelText = ({ serial, model, deletedAt }) => (deletedAt ? [] : [serial, model]);

const selectFirmRows = (view, table, scope) => view.find(table, { scope });

/** A `query` shorter than `minLength` would match nearly every row of `table`, so it matches none. */
const useMatches = (table, { scope, query, minLength, getFields = getSearchFields(table) }) => {
  const usableQuery = query.trim().length >= minLength ? query : "";
  const matches = useSearch(useRecords(selectFirmRows, table, scope), usableQuery, getFields);
  return useMemo(() => (usableQuery ? matches.slice(0, MAX_MATCHES) : []), [usableQuery, matches]);
};

/** Each table is searched by itself, so a change to one row never has the rest read again. */
const useFirmSearch = (gather, scope, query) =>
  useRecords(
    gather,
    useMatches("customers", { scope, query, minLength: 1 }),
    useMatches("properties", { scope, query, minLength: 2 }),
    useMatches("items", { scope, query, minLength: 3, getFields: labelText }),
    useMatches("jobs", { scope, query, minLength: 2, getFields: jobText }),
  );

const toCustomers = (view, customers, sites, items, jobs) => {
  const itemSites = view.find("properties", { id: idsOf(items, "propertyId") });
  const others = idsOf([...sites, ...itemSites, ...jobs], "customerId");
  return view.find("customers", { id: [...idsOf(customers), ...others] });
};

const toJobs = (view, customers, sites, items, jobs) => {
  const itemIds = idsOf(items);
  const related = [
    ...view.find("jobs", { customerId: idsOf(customers) }),
    ...view.find("jobs", { propertyId: idsOf(sites) }),
    ...view
      .find("jobs", { propertyId: idsOf(items, "propertyId") })
      .filter((job) => job.itemIds.some((id) => itemIds.includes(id))),
  ];
  return [...new Set([...jobs, ...newestJobsFirst(related)])];
};

// Both find by name, phone, address, serial number, problem or invoice number.
export const useCustomerSearch = (scope, query) => useFirmSearch(toCustomers, scope, query);
export const useJobSearch = (scope, query) => useFirmSearch(toJobs, scope, query);
