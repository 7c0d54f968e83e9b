import path from "node:path";

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  XML,
} from "expo/config-plugins";

const RESOURCE_NAME = "data_extraction_rules";

const STORAGE_DOMAINS = [
  "root",
  "file",
  "database",
  "sharedpref",
  "external",
  "device_root",
  "device_file",
  "device_database",
  "device_sharedpref",
];

const withRulesResource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (androidConfig) => {
      const exclusions = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: "." } })) };
      await XML.writeXMLAsync({
        path: path.join(
          androidConfig.modRequest.platformProjectRoot,
          `app/src/main/res/xml/${RESOURCE_NAME}.xml`,
        ),
        xml: { "data-extraction-rules": { "cloud-backup": exclusions, "device-transfer": exclusions } },
      });
      return androidConfig;
    },
  ]);

const withRulesAttribute: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$["android:dataExtractionRules"] = `@xml/${RESOURCE_NAME}`;
    return manifestConfig;
  });

/**
 * Excludes all app data from cloud backup and device-to-device transfer.
 * From Android 12, `allowBackup="false"` alone does not stop the transfer.
 */
const withoutDataExtraction: ConfigPlugin = (config) => withRulesAttribute(withRulesResource(config));

export default withoutDataExtraction;
