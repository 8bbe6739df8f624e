/**
 * Gives the app its App Group, and takes away the push entitlement that expo-notifications always adds.
 * Plugins run last to first, so this one is listed first.
 */

const { withEntitlementsPlist } = require('expo/config-plugins');

module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    mod.modResults['com.apple.security.application-groups'] = [`group.${config.ios.bundleIdentifier}`];
    return mod;
  });
