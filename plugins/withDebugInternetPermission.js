const path = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const DEBUG_VARIANTS = ['debug', 'debugOptimized'];

/** `replace` overrides the main manifest's instruction to remove the permission. */
const INTERNET_PERMISSION = {
  $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'replace' },
};

async function addInternetPermission(manifestPath) {
  const { readAndroidManifestAsync, writeAndroidManifestAsync } = AndroidConfig.Manifest;
  const document = await readAndroidManifestAsync(manifestPath);
  AndroidConfig.Permissions.removePermissions(document, [INTERNET_PERMISSION.$['android:name']]);
  document.manifest['uses-permission'].push(INTERNET_PERMISSION);
  await writeAndroidManifestAsync(manifestPath, document);
}

/** app.json blocks INTERNET. This restores it for debug builds, which load their code from Metro. */
module.exports = function withDebugInternetPermission(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app', 'src');
      for (const variant of DEBUG_VARIANTS) {
        await addInternetPermission(path.join(sourceDirectory, variant, 'AndroidManifest.xml'));
      }
      return modConfig;
    },
  ]);
};
