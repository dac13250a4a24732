import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
} from 'expo/config-plugins';

/** Copies the release manifest and the backup rules into the Gradle source sets. */
const withSourceSets: ConfigPlugin = (expoConfig) =>
  withDangerousMod(expoConfig, [
    'android',
    async (config) => {
      const { projectRoot, platformProjectRoot } = config.modRequest;
      await cp(join(projectRoot, 'plugins/android'), join(platformProjectRoot, 'app/src'), {
        recursive: true,
      });
      return config;
    },
  ]);

const withBackupAttributes: ConfigPlugin = (expoConfig) =>
  withAndroidManifest(expoConfig, (config) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    application.$['android:fullBackupContent'] = '@xml/full_backup_content';
    return config;
  });

/** Limits how data leaves an Android phone: by the system's backup, and never by the network. */
const withAndroidDataPolicy: ConfigPlugin = (expoConfig) =>
  withPlugins(expoConfig, [withSourceSets, withBackupAttributes]);

export default withAndroidDataPolicy;
