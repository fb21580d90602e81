import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** expo-task-manager always adds the `fetch` background mode, which the app does not use. */
export const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    const modes = modConfig.modResults.UIBackgroundModes ?? [];
    modConfig.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return modConfig;
  });
