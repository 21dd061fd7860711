const { expo } = require('../app.json');

/** The dev entry runs in Expo Go and in a browser, so it needs none of the native build settings. */
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  experiments: expo.experiments,
  platforms: [...expo.platforms, 'web'],
  icon: `../${expo.icon}`,
  web: { output: 'single', favicon: require.resolve(`../${expo.icon}`) },
};
