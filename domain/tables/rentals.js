export default {
  units: {
    fields: ["propertyId", "label"],
    parents: { propertyId: "properties" },
  },
};
