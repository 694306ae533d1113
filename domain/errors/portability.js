export default {
  not_an_export: "That file is not a Tendbook export, or its download was cut short.",
  export_damaged: "That export is damaged or has been changed, so nothing was restored.",
  export_newer: "That export is from a newer Tendbook than this server runs.",
  export_too_large: "That export is larger than {{limit}} GB.",
  export_too_many: "That export has more than {{limit}} files.",
  export_records_large: "That export has more than {{limit}} MB of records, files aside.",

  not_for_sale: "Only a home that you own can be handed over.",
  own_address: "That is your own address. Enter the buyer's.",
  nothing_chosen: "Choose at least one item that stays with the home.",
  handover_waiting: "This home is on offer already. Withdraw that offer first.",
  handover_closed: "That offer is no longer open.",
  not_sold: "That home has not been handed over.",

  name_differs: "Type the business's name as it is shown.",
};
