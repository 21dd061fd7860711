const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;

const TEXT_STYLE = { name: 'AppTextView', parent: 'Widget.AppCompat.TextView' };

/**
 * Android 15 wraps text by glyph bounds, while React Native measures glyph advances. A label that
 * is as wide as its text can then wrap its last word out of view.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withAdvanceBasedTextWidth(config) {
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = assignStylesValue(modConfig.modResults, {
      add: true,
      parent: TEXT_STYLE,
      name: 'android:useBoundsForWidth',
      value: 'false',
      targetApi: '35',
    });
    modConfig.modResults = assignStylesValue(modConfig.modResults, {
      add: true,
      parent: getAppThemeGroup(),
      name: 'android:textViewStyle',
      value: `@style/${TEXT_STYLE.name}`,
    });
    return modConfig;
  });
};
