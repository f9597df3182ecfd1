const fs = require('node:fs');
const path = require('node:path');
const { IOSConfig } = require('expo/config-plugins');

const SOURCE_PATH = path.join(__dirname, '../targets/app-intents/FandeckIntents.swift');

/** Compiles the App Intents into the app target, since Xcode finds App Shortcuts only there. */
module.exports = function withAppIntents(config) {
  return IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: path.basename(SOURCE_PATH),
    contents: fs.readFileSync(SOURCE_PATH, 'utf8'),
    overwrite: true
  });
};
