export default {
  businesses: {
    fields: ["name", "currency", "taxRate"],
  },
  customers: {
    fields: ["businessId", "name", "email", "phone"],
    parents: { businessId: "businesses" },
  },
};
