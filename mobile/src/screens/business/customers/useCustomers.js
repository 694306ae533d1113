import { entryOf } from "@tendbook/domain/utils/lists.js";
import { useRecords } from "../../../context/RecordsContext";
import { alphabetical } from "../../../selectors/equipment";
import { useCustomerSearch } from "../useFirmSearch";

const selectCustomers = (view, scope) => view.find("customers", { scope });

const sortedLists = new WeakMap();

/** Memoized rather than selected, so that a change during a search sorts nothing. */
const sortCustomers = (customers) => entryOf(sortedLists, customers, () => alphabetical(customers));

/** The customers that match, or all of them by name while the query is blank. */
export const useCustomers = (scope, query) => {
  const all = useRecords(selectCustomers, scope);
  const matching = useCustomerSearch(scope, query);
  return { found: query.trim() ? matching : sortCustomers(all), hasAny: all.length > 0 };
};
