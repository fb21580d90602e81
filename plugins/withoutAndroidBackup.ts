import type { ConfigPlugin } from 'expo/config-plugins';

import { withApplicationAttributes } from './withApplicationAttributes';
import { withGeneratedFiles } from './withGeneratedFiles';

const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

/** Since Android 12, `allowBackup="false"` no longer stops a transfer to another phone. */
export const withoutAndroidBackup: ConfigPlugin = (config) =>
  withGeneratedFiles(
    withApplicationAttributes(config, {
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    }),
    {
      platform: 'android',
      files: { 'android/app/src/main/res/xml/data_extraction_rules.xml': EXTRACTION_RULES },
    },
  );
