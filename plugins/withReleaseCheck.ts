import { withAppBuildGradle, withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

import { appendOnce } from './appendOnce';
import type { PinnedServer } from './serverSettings';
import { withGeneratedFiles } from './withGeneratedFiles';

const RECORD_NAME = 'pinned-server.json';
const NODE_ARGUMENTS = '--require tsx/cjs plugins/verifyReleaseSettings.ts';
const XCODE_PHASE_NAME = 'Verify release settings';

const GRADLE_TASK = `def verifyReleaseSettings = tasks.register('verifyReleaseSettings', Exec) {
    workingDir rootDir.parentFile
    commandLine 'node ${NODE_ARGUMENTS} android/${RECORD_NAME}'.tokenize()
}
tasks.matching { it.name == 'preReleaseBuild' }.configureEach { dependsOn verifyReleaseSettings }`;

// React Native's own bundling phase treats a configuration as debug by the same name test.
const XCODE_SCRIPT = [
  'case "$CONFIGURATION" in *Debug*) exit 0 ;; esac',
  '. "$PROJECT_DIR/.xcode.env"',
  'if [ -f "$PROJECT_DIR/.xcode.env.local" ]; then . "$PROJECT_DIR/.xcode.env.local"; fi',
  `cd "$PROJECT_DIR/.." && "$NODE_BINARY" ${NODE_ARGUMENTS} ios/${RECORD_NAME}`,
].join('\\n');

const withGradleCheck: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (modConfig) => {
    modConfig.modResults.contents = appendOnce(modConfig.modResults.contents, GRADLE_TASK);
    return modConfig;
  });

const withXcodeCheck: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults;
    const targetId = project.getFirstTarget().uuid;
    if (!project.buildPhase(XCODE_PHASE_NAME, targetId)) {
      project.addBuildPhase([], 'PBXShellScriptBuildPhase', XCODE_PHASE_NAME, targetId, {
        shellPath: '/bin/sh',
        shellScript: XCODE_SCRIPT,
      });
    }
    return modConfig;
  });

/**
 * Makes Gradle and Xcode refuse a release build without pins. Prebuild cannot refuse it, because
 * the project that it generates serves debug and release builds alike.
 */
export const withReleaseCheck: ConfigPlugin<PinnedServer | null> = (config, server) => {
  for (const platform of ['android', 'ios'] as const) {
    const files = { [`${platform}/${RECORD_NAME}`]: JSON.stringify(server) };
    config = withGeneratedFiles(config, { platform, files });
  }
  return withXcodeCheck(withGradleCheck(config));
};
