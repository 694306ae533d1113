const { withEntitlementsPlist } = require("expo/config-plugins");

/**
 * expo-notifications claims Apple's push entitlement, which local notifications do not need.
 * Plugins listed earlier run later, so this one stands before it in app.json.
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (plist) => {
    delete plist.modResults["aps-environment"];
    return plist;
  });
