const {
  AndroidConfig: { Colors, Styles },
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

function createColorMod(value) {
  return (config) => {
    config.modResults = Colors.assignColorValue(config.modResults, { name: 'colorAccent', value });
    return config;
  };
}

function addThemeAttribute(config) {
  config.modResults = Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: 'colorAccent',
    value: '@color/colorAccent',
  });
  return config;
}

/** Replaces Android's default teal in date and time dialogs and in text selections. */
module.exports = function withAccentColor(config, { light, dark }) {
  return withPlugins(config, [
    [withAndroidColors, createColorMod(light)],
    [withAndroidColorsNight, createColorMod(dark)],
    [withAndroidStyles, addThemeAttribute],
  ]);
};
