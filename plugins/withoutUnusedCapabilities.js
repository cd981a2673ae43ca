const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/**
 * expo-notifications and expo-widgets claim push and Live Activities, and we
 * use neither. List this plugin first: the first listed has the last word.
 */
module.exports = (config) => {
  const withoutPush = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withInfoPlist(withoutPush, (mod) => {
    delete mod.modResults.NSSupportsLiveActivities;
    delete mod.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return mod;
  });
};
