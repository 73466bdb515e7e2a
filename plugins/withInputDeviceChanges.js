const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * A Bluetooth remote or controller that connects changes Android's `navigation` configuration.
 * Unless the activity declares that change, Android recreates it, which ends a recording.
 */
module.exports = function withInputDeviceChanges(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { $: attributes } = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const changes = new Set(attributes['android:configChanges'].split('|')).add('navigation');
    attributes['android:configChanges'] = [...changes].join('|');
    return modConfig;
  });
};
