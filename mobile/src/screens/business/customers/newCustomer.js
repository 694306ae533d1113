import { newId } from "@tendbook/domain/utils/ids.js";

/** The requests that add a customer with their first site, and the ids that the two will have. */
export const newCustomer = (t, businessId, values) => {
  const { name, phone, email, billingAddress, notes, address } = values;
  const [customerId, propertyId] = [newId(), newId()];
  const requests = [
    {
      name: "addCustomer",
      input: { id: customerId, businessId, name, phone, email, billingAddress, notes },
    },
    {
      name: "addProperty",
      input: { id: propertyId, customerId, name: t("customer.mainSite"), address },
    },
  ];
  return { customerId, propertyId, requests };
};
