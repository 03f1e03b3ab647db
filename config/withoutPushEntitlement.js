const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the `aps-environment` entitlement, which expo-widgets adds unconditionally. Every
 * notification of this app is local. Mods run in reverse order of registration, so this plugin
 * must be the first in the list.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
};
