const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/**
 * Raises the size limit of AsyncStorage's Android database from 6 MB to `sizeMb`.
 *
 * @type {import("expo/config-plugins").ConfigPlugin<{ sizeMb: number }>}
 */
module.exports = function withAsyncStorageSize(config, { sizeMb }) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults =
      AndroidConfig.BuildProperties.updateAndroidBuildProperty(
        gradleConfig.modResults,
        "AsyncStorage_db_size_in_MB",
        String(sizeMb),
      );
    return gradleConfig;
  });
};
