import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  XML,
} from 'expo/config-plugins';

const EXCLUSIONS = {
  exclude: [
    // react-native-mmkv writes to filesDir/mmkv.
    { $: { domain: 'file', path: 'mmkv' } },
    // Libraries cache values derived from the settings here, such as the background colour.
    { $: { domain: 'sharedpref', path: '.' } },
  ],
};

const RULES_BY_RESOURCE_NAME = {
  // Android 11 and below.
  backup_rules: { 'full-backup-content': EXCLUSIONS },
  // Android 12 and above, where allowBackup="false" does not disable device transfer.
  data_extraction_rules: {
    'data-extraction-rules': { 'cloud-backup': EXCLUSIONS, 'device-transfer': EXCLUSIONS },
  },
};

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const xmlDirectory = path.join(platformProjectRoot, 'app/src/main/res/xml');
      for (const [resourceName, xml] of Object.entries(RULES_BY_RESOURCE_NAME)) {
        await XML.writeXMLAsync({ path: path.join(xmlDirectory, `${resourceName}.xml`), xml });
      }
      return modConfig;
    },
  ]);

const withRuleReferences: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });

/** Excludes the stored data from Android's cloud backup and device transfer. */
const withAndroidBackupExclusion: ConfigPlugin = (config) =>
  withRuleReferences(withRuleFiles(config));

export default withAndroidBackupExclusion;
