const { AndroidConfig, withGradleProperties } = require('expo/config-plugins')

/** AsyncStorage on Android stops at 6 MB unless told otherwise, and two days of news can pass that. This is a ceiling, not a reservation. */
const MEGABYTES = '100'

module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(gradle.modResults, 'AsyncStorage_db_size_in_MB', MEGABYTES)
    return gradle
  })
