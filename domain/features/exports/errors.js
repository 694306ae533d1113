export default {
  not_an_export: "That file is not a Tendbook export, or its download was cut short.",
  export_damaged: "That export is damaged or has been changed, so nothing was restored.",
  export_newer: "That export is from a newer Tendbook than this server runs.",
  export_too_large: "That export is larger than {{limit}} GB.",
  export_too_many: "That export has more than {{limit}} files.",
  export_records_large: "That export has more than {{limit}} MB of records, files aside.",
};
