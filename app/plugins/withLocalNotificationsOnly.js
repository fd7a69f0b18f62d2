const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications always adds Apple's push entitlement, which local notifications do not need.
 * List this before that plugin: mods run from the last to the first.
 */
module.exports = function withLocalNotificationsOnly(config) {
  return withEntitlementsPlist(config, (project) => {
    delete project.modResults['aps-environment'];
    return project;
  });
};
