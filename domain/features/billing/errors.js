export default {
  total_negative: "The discounts would be more than the charges. A total cannot be negative.",
  taxes_mismatch: "The named taxes must add up to the tax rate, which is at most 100%.",
  invalid_country: "Choose a country.",
  invalid_invoice_number: "Enter an invoice number, like 1042.",
  invoice_number_used: "Numbers cannot go back. Enter {{limit}} or more.",
  invoice_void: "This invoice was cancelled.",
  invoice_paid: "This invoice is paid.",
  payment_too_big: "That is more than the {{limit}} still owed.",
  price_exists: "The price list already has this.",
};
