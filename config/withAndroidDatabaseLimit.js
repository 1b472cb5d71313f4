const { withGradleProperties } = require("expo/config-plugins");

const PROPERTY_KEY = "AsyncStorage_db_size_in_MB";

/** Raises AsyncStorage's limit on Android from 6 MB, which holds about 26,000 readings. */
module.exports = function withAndroidDatabaseLimit(config, { sizeMegabytes }) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter(({ key }) => key !== PROPERTY_KEY),
      { type: "property", key: PROPERTY_KEY, value: String(sizeMegabytes) },
    ];
    return gradleConfig;
  });
};
