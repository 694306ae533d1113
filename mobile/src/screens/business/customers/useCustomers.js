import { useRecords } from "../../../context/RecordsContext";
import { alphabetical } from "../../../selectors/equipment";
import { useCustomerSearch } from "../useFirmSearch";

const selectCustomers = (view, scope) => alphabetical(view.find("customers", { scope }));

/** The customers that match, or all of them by name while the query is blank. */
export const useCustomers = (scope, query) => {
  const all = useRecords(selectCustomers, scope);
  const matching = useCustomerSearch(scope, query);
  return { found: query.trim() ? matching : all, hasAny: all.length > 0 };
};
