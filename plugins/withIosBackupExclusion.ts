import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

// expo-sqlite stores its databases in Documents/SQLite. Excluding the directory covers its files.
const EXCLUSION_SOURCE = `    do {
      var databaseDirectory = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Excluding Documents/SQLite from backup failed: %@", error.localizedDescription)
    }`;

/** Keeps the database out of iCloud backup. Prebuild fails if the template loses the anchor line. */
const withIosBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'volette-backup-exclusion',
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });

export default withIosBackupExclusion;
