import { useRecords } from "../../context/RecordsContext";
import { useContactScopes } from "../../hooks/useContactScopes";
import { selectContacts } from "../../selectors/contacts";

const selectSourceRow = (view, id) =>
  view.get("contacts", id) ?? view.get("serviceRecords", id) ?? view.get("problems", id);

/** Returns the contact that has the row or the entry `id`, with the `scope` of that, or null. */
export const useContact = (id) => {
  const scope = useRecords(selectSourceRow, id)?.scope;
  const contact = useRecords(selectContacts, useContactScopes(scope)).find(({ rows, entries }) =>
    rows.concat(entries).some((row) => row.id === id),
  );
  return contact ? { ...contact, scope } : null;
};
