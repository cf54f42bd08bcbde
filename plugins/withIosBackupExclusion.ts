import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

// react-native-mmkv writes to Documents/mmkv. The attribute is set on every launch because file
// operations can reset it.
const EXCLUSION_SOURCE = `    do {
      var mmkvDirectory = URL.documentsDirectory.appendingPathComponent("mmkv", isDirectory: true)
      try FileManager.default.createDirectory(at: mmkvDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try mmkvDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to exclude Documents/mmkv from backup: %@", error.localizedDescription)
    }`;

/** Marks the MMKV directory as excluded from backup at launch, before React Native starts. */
const withIosBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    // mergeContents throws if the template no longer contains the anchor.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      tag: 'levelcup-backup-exclusion',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '    //',
    }).contents;
    return modConfig;
  });

export default withIosBackupExclusion;
