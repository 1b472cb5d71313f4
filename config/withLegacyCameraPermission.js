const { withAndroidManifest } = require("expo/config-plugins");

const PERMISSION_NAME = "android.permission.WRITE_EXTERNAL_STORAGE";

/** Limits the storage permission to API level 28, the last on which expo-image-picker's camera needs it. */
module.exports = function withLegacyCameraPermission(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    manifest["uses-permission"] = [
      ...manifest["uses-permission"].filter(({ $ }) => $["android:name"] !== PERMISSION_NAME),
      {
        $: {
          "android:name": PERMISSION_NAME,
          "android:maxSdkVersion": "28",
          "tools:replace": "android:maxSdkVersion",
        },
      },
    ];
    return manifestConfig;
  });
};
