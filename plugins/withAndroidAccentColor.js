const { AndroidConfig, withAndroidColors, withAndroidColorsNight, withAndroidStyles } = require('expo/config-plugins');

const COLOR_NAME = 'colorAccent';

function createColorMod(value) {
  return (modConfig) => {
    modConfig.modResults = AndroidConfig.Colors.assignColorValue(modConfig.modResults, { name: COLOR_NAME, value });
    return modConfig;
  };
}

function addThemeAttribute(modConfig) {
  modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  });
  return modConfig;
}

/** Sets the colour of Android's date dialog, text selection and carets, which is teal by default. */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  const configWithLight = withAndroidColors(config, createColorMod(light));
  const configWithDark = withAndroidColorsNight(configWithLight, createColorMod(dark));
  return withAndroidStyles(configWithDark, addThemeAttribute);
};
