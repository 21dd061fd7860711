const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * With the default, `singleTask`, returning from a bank app closes Play's purchase activity and
 * cancels the purchase.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withSingleTopLaunchMode(config) {
  return withAndroidManifest(config, (modConfig) => {
    const mainActivity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    mainActivity.$['android:launchMode'] = 'singleTop';
    return modConfig;
  });
};
