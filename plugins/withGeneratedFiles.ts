import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

interface GeneratedFiles {
  platform: 'android' | 'ios';
  /** The text of each file, or the file to copy. Paths are relative to the project root. */
  files: Record<string, string | { sourcePath: string }>;
}

export const withGeneratedFiles: ConfigPlugin<GeneratedFiles> = (config, { platform, files }) =>
  withDangerousMod(config, [
    platform,
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      for (const [relativePath, source] of Object.entries(files)) {
        const outputPath = path.join(projectRoot, relativePath);
        const content =
          typeof source === 'string'
            ? source
            : await readFile(path.resolve(projectRoot, source.sourcePath));
        await mkdir(path.dirname(outputPath), { recursive: true });
        await writeFile(outputPath, content);
      }
      return modConfig;
    },
  ]);
