const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** In a right-to-left locale Android would mirror the layout, and the gauge would show the wrong side. */
module.exports = function withLeftToRightLayout(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    return modConfig;
  });
};
