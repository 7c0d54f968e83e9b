import path from "node:path";

import { type ConfigPlugin, withDangerousMod, XML } from "expo/config-plugins";

const RELEASE_MANIFEST = {
  manifest: {
    $: {
      "xmlns:android": "http://schemas.android.com/apk/res/android",
      "xmlns:tools": "http://schemas.android.com/tools",
    },
    "uses-permission": [{ $: { "android:name": "android.permission.INTERNET", "tools:node": "remove" } }],
  },
};

/**
 * Removes INTERNET in the manifest of the release build type, which overrides the main and library
 * manifests. `android.blockedPermissions` would also remove it from debug builds, which need Metro.
 */
const withoutReleaseInternetPermission: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (androidConfig) => {
      await XML.writeXMLAsync({
        path: path.join(androidConfig.modRequest.platformProjectRoot, "app/src/release/AndroidManifest.xml"),
        xml: RELEASE_MANIFEST,
      });
      return androidConfig;
    },
  ]);

export default withoutReleaseInternetPermission;
