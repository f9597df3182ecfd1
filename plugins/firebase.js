const fs = require('node:fs');
const path = require('node:path');

const GOOGLE_SERVICES_FILES = {
  ios: './GoogleService-Info.plist',
  android: './google-services.json'
};

/** Firebase is part of the build only if a google-services file is in the project root. */
const isFirebaseEnabled = Object.values(GOOGLE_SERVICES_FILES).some((filePath) =>
  fs.existsSync(path.join(__dirname, '..', filePath))
);

module.exports = { GOOGLE_SERVICES_FILES, isFirebaseEnabled };
