import {
  buildAddressBook,
  buildProviderQueries,
} from "@tendbook/domain/features/contacts/addressBook.js";
import { getItemTrade } from "@tendbook/domain/features/contacts/trades.js";
import { findAllSync } from "@tendbook/domain/store/queries.js";
import { sortedBy } from "@tendbook/domain/utils/lists.js";
import { alphabetical, findOfItems } from "./equipment";

/** Returns the address book of `scopes`, by name. Work on an item in the trash is left out. */
export const selectContacts = (view, scopes) => {
  const queries = buildProviderQueries(scopes);
  return alphabetical(
    buildAddressBook({
      contacts: view.find("contacts", { scope: scopes }),
      serviceRecords: findOfItems(view, "serviceRecords", queries.serviceRecords),
      problems: view.find("problems", queries.problems),
    }),
  );
};

/** Returns `contacts` with the one that worked last first, and those with no work at the end. */
export const sortByLatestWork = (contacts) =>
  sortedBy([...contacts].reverse(), ({ entries }) => entries[0]?.date ?? "").reverse();

/** Returns the reachable contacts that worked on `item` or are of its trade, with only its entries. */
export const selectItemContacts = (view, scopes, item) => {
  const queries = { contacts: { scope: scopes }, serviceRecords: { itemId: item.id } };
  const contacts = buildAddressBook(findAllSync(view, queries))
    .filter(({ phone, email }) => phone || email)
    .filter(({ entries, trade }) => entries.length > 0 || trade === getItemTrade(item));
  return sortByLatestWork(contacts);
};

export const selectWorkspaceRow = (view, id) =>
  view.get("properties", id) ?? view.get("businesses", id);
