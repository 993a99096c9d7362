const { cp } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

/**
 * Installs the rules of Android's system backup, which copies only the domains that they include:
 * `file` (the SQLite databases and images) and `database` (AsyncStorage).
 * They exclude `generated/`, because Android backs up nothing of an app that holds more than 25 MB.
 * The token is in `sharedpref`, which they leave out. The rules of expo-secure-store would leave out the jobs.
 */
module.exports = function withAndroidBackupRules(config) {
  const configWithManifest = withAndroidManifest(config, (modConfig) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return modConfig;
  });
  return withDangerousMod(configWithManifest, [
    'android',
    async (modConfig) => {
      const outputDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await cp(path.join(__dirname, 'androidBackupRules'), outputDirectory, { recursive: true });
      return modConfig;
    },
  ]);
};
