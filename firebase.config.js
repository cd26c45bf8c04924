const { existsSync } = require('node:fs');
const path = require('node:path');

const androidConfigPath = path.join(__dirname, 'google-services.json');
const iosConfigPath = path.join(__dirname, 'GoogleService-Info.plist');

/** Firebase's config plugins and build scripts fail without these files, which are not committed. */
const hasFirebaseConfig = existsSync(androidConfigPath) && existsSync(iosConfigPath);

module.exports = { androidConfigPath, iosConfigPath, hasFirebaseConfig };
