export default {
  property_not_empty: "Delete this property's equipment and records, and empty its trash first.",
  not_assignable: "Choose someone who can log work at this property.",
  phone_needs_digits: "Enter a number that can be called.",
};
