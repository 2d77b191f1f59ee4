import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

/**
 * The main database's directory. Once a rule includes something, Android leaves out all else: the
 * notes in files/notes and the secure store in the shared preferences.
 */
const INCLUDE_RULE = '<include domain="file" path="SQLite" />';

/** Android 11 and older. */
const BACKUP_RULES = `<?xml version="1.0" encoding="utf-8"?>
<full-backup-content>
  ${INCLUDE_RULE}
</full-backup-content>
`;

/** Android 12 and newer. */
const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    ${INCLUDE_RULE}
  </cloud-backup>
  <device-transfer>
    ${INCLUDE_RULE}
  </device-transfer>
</data-extraction-rules>
`;

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directory, { recursive: true });
      await writeFile(path.join(directory, 'backup_rules.xml'), BACKUP_RULES);
      await writeFile(path.join(directory, 'data_extraction_rules.xml'), DATA_EXTRACTION_RULES);
      return modConfig;
    },
  ]);

/** Limits Android's cloud backup and device transfer to the main database. */
const withBackupRules: ConfigPlugin = (config) =>
  withAndroidManifest(withRuleFiles(config), (modConfig) => {
    const attributes = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$;
    attributes['android:fullBackupContent'] = '@xml/backup_rules';
    attributes['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });

export default withBackupRules;
