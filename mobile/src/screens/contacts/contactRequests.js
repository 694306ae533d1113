import { newId } from "@tendbook/domain/utils/ids.js";

// A contact has any number of rows. One that only entries name gets its first when it is changed.

export const buildAddRequest = (view, scope, values) => {
  const [business] = view.find("businesses", { scope });
  const parent = business
    ? { businessId: business.id }
    : { propertyId: view.find("properties", { scope })[0].id };
  return { name: "addContact", input: { ...values, ...parent } };
};

/** Returns the requests that run the command `request` on each row of `contact`. */
export const buildRowRequests = (view, contact, request) => {
  const buildRequest = ({ id }) => ({ ...request, input: { ...request.input, id } });
  if (contact.rows.length) return contact.rows.map(buildRequest);
  const row = { id: newId(), name: contact.name };
  return [buildAddRequest(view, contact.scope, row), buildRequest(row)];
};
