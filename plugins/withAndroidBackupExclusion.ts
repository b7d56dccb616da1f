import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';

const RESOURCE_NAME = 'data_extraction_rules';

// expo-sqlite stores its databases in files/SQLite, which is in the "file" domain.
const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="file" path="." />
  </cloud-backup>
  <device-transfer>
    <exclude domain="file" path="." />
  </device-transfer>
</data-extraction-rules>
`;

const withRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directory, { recursive: true });
      await writeFile(join(directory, `${RESOURCE_NAME}.xml`), DATA_EXTRACTION_RULES);
      return modConfig;
    },
  ]);

/** From Android 12, `allowBackup="false"` no longer stops a device-to-device transfer. */
const withAndroidBackupExclusion: ConfigPlugin = (config) =>
  withAndroidManifest(withRulesFile(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });

export default withAndroidBackupExclusion;
