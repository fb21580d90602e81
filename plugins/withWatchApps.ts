import { withPlugins, withSettingsGradle, type ConfigPlugin } from 'expo/config-plugins';

import { appendOnce } from './appendOnce';
import { withGeneratedFiles } from './withGeneratedFiles';

const FONT_DIRECTORY = 'node_modules/@expo-google-fonts/poppins';
const REGULAR_FONT = { sourcePath: `${FONT_DIRECTORY}/400Regular/Poppins_400Regular.ttf` };
const BOLD_FONT = { sourcePath: `${FONT_DIRECTORY}/700Bold/Poppins_700Bold.ttf` };

const WEAR_PROJECT = `include ':wear'
project(':wear').projectDir = new File(rootDir, '../watch/wearos')`;

const withWearApp: ConfigPlugin = (config) =>
  withGeneratedFiles(
    withSettingsGradle(config, (modConfig) => {
      modConfig.modResults.contents = appendOnce(modConfig.modResults.contents, WEAR_PROJECT);
      return modConfig;
    }),
    {
      platform: 'android',
      files: {
        'android/wear-resources/font/poppins_regular.ttf': REGULAR_FONT,
        'android/wear-resources/font/poppins_bold.ttf': BOLD_FONT,
        'android/wear-resources/mipmap-nodpi/ic_launcher.png': {
          sourcePath: 'assets/images/icon.png',
        },
        'android/wear-resources/drawable-xxxhdpi/ic_notification.png': {
          sourcePath: 'assets/images/notification-icon.png',
        },
      },
    },
  );

const withWatchOsApp: ConfigPlugin = (config) =>
  withGeneratedFiles(
    withPlugins(config, [['@bacons/apple-targets', { root: './watch', match: 'watchos' }]]),
    {
      platform: 'ios',
      files: {
        'watch/watchos/Fonts/Poppins-Regular.ttf': REGULAR_FONT,
        'watch/watchos/Fonts/Poppins-Bold.ttf': BOLD_FONT,
      },
    },
  );

/** Adds the apps under watch/ to the native projects, with the phone app's fonts and icons. */
export const withWatchApps: ConfigPlugin = (config) => withWatchOsApp(withWearApp(config));
