import { listPermittedScopes } from "@tendbook/domain/access/permissions.js";
import { buildAddressBook } from "@tendbook/domain/features/contacts/addressBook.js";
import { isRequestOpen } from "@tendbook/domain/features/serviceRequests/status.js";
import { groupBy, sortedBy } from "@tendbook/domain/utils/lists.js";
import { selectItemContacts, sortByLatestWork } from "../../selectors/contacts";
import { alphabetical, findOfItems } from "../../selectors/equipment";

export const OTHER_RECIPIENT = "other";

export const getRecipientName = ({ recipientName, email }) => recipientName ?? email;

export const selectRequests = (view, field, value) =>
  sortedBy(
    view.find("serviceRequests", { [field]: value }),
    ({ createdAt }) => createdAt,
  ).reverse();

export const selectOpenRequests = (view, field, value) =>
  selectRequests(view, field, value).filter(isRequestOpen);

const getRecipientKey = ({ firmId, email }) => firmId ?? email;

/**
 * Returns whom a request can go to, as `{ key, name, businessId, email }`: the firms that have
 * reported to any of the viewer's homes, then the contacts of `scopes` that have an address.
 */
export const selectRecipients = (view, viewer, scopes) => {
  const listContacts = (where) =>
    alphabetical(buildAddressBook({ contacts: view.find("contacts", where), serviceRecords: [] }));
  const contacts = [
    ...listContacts({ scope: listPermittedScopes(viewer, "share"), firmId: { not: null } }),
    ...listContacts({ scope: scopes }).filter(({ email }) => email),
  ];
  return [...groupBy(contacts, getRecipientKey)].map(([key, [{ name, firmId, email }]]) => ({
    key,
    name,
    businessId: firmId,
    email: firmId ? null : email,
  }));
};

/** Returns the key of the recipient who last worked on `item`, or who is of its trade. */
export const selectLikelyRecipientKey = (view, scopes, item) =>
  item && selectItemContacts(view, scopes, item).map(getRecipientKey).find(Boolean);

/** Returns the contact of the firm whose report in `scopes` is the latest, with its entries. */
export const selectLastFirm = (view, scopes) => {
  const contacts = view.find("contacts", { scope: scopes, firmId: { not: null } });
  if (!contacts.length) return null;
  const serviceRecords = findOfItems(view, "serviceRecords", { scope: scopes, origin: "firm" });
  const firms = buildAddressBook({ contacts, serviceRecords }).filter(
    ({ firmId, entries }) => firmId && entries.length > 0,
  );
  return sortByLatestWork(firms)[0] ?? null;
};

/** Returns the contact of the firm whose report wrote `entry`, if it can be asked for service. */
export const selectEntryFirm = (view, scopes, entry) =>
  buildAddressBook({
    contacts: view.find("contacts", { scope: scopes }),
    serviceRecords: [entry],
  }).find(({ firmId, entries }) => firmId && entries.length > 0);
