import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

const EXCLUSION_SWIFT_SOURCE = `    do {
      var documentDirectory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Backup exclusion of the document directory failed: %@", error.localizedDescription)
    }`;

/** Excludes the document directory, which holds unencrypted voice notes and photos, from iOS backups on each launch. */
export const withBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (appDelegateConfig) => {
    // `mergeContents` throws if a new Expo template lacks the anchor.
    appDelegateConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'backup-exclusion',
      src: appDelegateConfig.modResults.contents,
      newSrc: EXCLUSION_SWIFT_SOURCE,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return appDelegateConfig;
  });
