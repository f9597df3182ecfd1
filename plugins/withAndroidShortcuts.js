const fs = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const { setManifestElement } = require('./manifestElements');

const RESOURCE_DIRECTORY = path.join(__dirname, 'shortcutResources');

async function copyResources(modConfig) {
  const outputDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res');
  await fs.cp(RESOURCE_DIRECTORY, outputDirectory, { recursive: true });
  return modConfig;
}

function declareShortcuts(modConfig) {
  const mainActivity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
  setManifestElement(mainActivity, 'meta-data', {
    $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' }
  });
  return modConfig;
}

/** Adds the Assistant capability and the icons of the quick actions. */
module.exports = function withAndroidShortcuts(config) {
  return withAndroidManifest(
    withDangerousMod(config, ['android', copyResources]),
    declareShortcuts
  );
};
