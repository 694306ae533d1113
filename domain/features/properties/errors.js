export default {
  property_not_empty: "Delete this property's equipment and empty its trash first.",
};
