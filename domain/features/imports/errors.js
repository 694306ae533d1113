export default {
  import_not_a_sheet: "That file is not a CSV, TSV or XLSX spreadsheet. Save it as one of those.",
  import_old_workbook:
    "That workbook is in the old XLS format, or has a password. Save it as a plain XLSX or a CSV.",
  import_damaged_workbook:
    "That file is damaged, or is not an XLSX workbook. Save it again as XLSX or CSV.",
  import_unpacks_too_large:
    "That workbook unpacks to more than {{limit}} MB. Save just the sheet to import.",
  import_too_many_cells:
    "That workbook spans more than {{limit}} million cells. Copy just the table into a new one.",
  import_too_many_rows: "That sheet has more than {{limit}} rows. Split it, and import each part.",
  import_too_many_columns: "That sheet has more than {{limit}} columns. Delete some first.",
  import_cell_too_long: "A cell of that sheet holds more than {{limit}} characters.",
  import_unknown_encoding: "That file's text encoding cannot be read. Save it as CSV UTF-8.",
  import_open_quote: "A quotation mark in row {{limit}} is not closed at the end of its cell.",
  import_unanswered: "Some cells can be read in two ways. Say which is right, then import.",

  import_no_rows: "There are no rows below the column titles.",
  import_no_name_column: "No column was recognised as the name. Choose the one that holds it.",
  import_no_name: "This row has no name.",
  import_totals_row: "This row only adds up the others.",
  import_deleted_row: "This record had been deleted when the file was made.",
  import_shifted_row:
    "This row has more cells than there are columns. A text that holds the separator needs quotation marks, with no space before them.",
  import_two_readings: "This can be read in two ways. Say which order or unit the sheet uses.",
  import_not_a_date: "This is not a real date between 1900 and 2199.",
  import_partial_date: "This date lacks its day, month or year.",
  import_lost_digits: "A spreadsheet took this for a number and dropped its last digits.",
  import_became_date: "A spreadsheet took this for a date.",
  import_formula_error: "A formula failed in this cell.",
  import_yes_or_no: "This is neither a yes nor a no.",
  import_not_a_term: "This is not an end date, a length like “2 years”, or “lifetime”.",
  import_no_warranty_start: "No purchase or install date says when this warranty began.",
  import_warranty_backwards: "This warranty would end before it began.",
  import_warranty_conflict: "Another column gives this warranty a different end.",
  import_other_currency: "This price is not in {{limit}}, the currency of the property.",
  import_unknown_unit: "The property has no unit of this name.",
  import_ambiguous_unit: "This could be more than one of the property's units.",
};
