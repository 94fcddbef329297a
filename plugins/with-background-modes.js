const { withInfoPlist } = require('expo/config-plugins');

/** Sets the iOS background modes to exactly `modes`. List it first, because the first plugin's mod runs last. */
module.exports = function withBackgroundModes(config, { modes }) {
  return withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = modes;
    return mod;
  });
};
