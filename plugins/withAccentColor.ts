import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  type ConfigPlugin,
  type Mod,
} from 'expo/config-plugins';

import { PALETTES } from '../src/constants/colors';

const { Colors, Styles } = AndroidConfig;
const COLOR_NAME = 'colorAccent';

function createColorMod(value: string): Mod<AndroidConfig.Resources.ResourceXML> {
  return (modConfig) => ({
    ...modConfig,
    modResults: Colors.assignColorValue(modConfig.modResults, { name: COLOR_NAME, value }),
  });
}

/** Android's date and time dialogs, text cursor and selection are teal without this. */
const withAccentColor: ConfigPlugin = (config) => {
  const lightConfig = withAndroidColors(config, createColorMod(PALETTES.light.accent));
  const darkConfig = withAndroidColorsNight(lightConfig, createColorMod(PALETTES.dark.accent));
  return withAndroidStyles(darkConfig, (modConfig) => ({
    ...modConfig,
    modResults: Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    }),
  }));
};

export default withAccentColor;
