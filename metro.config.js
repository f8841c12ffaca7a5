const fs = require('node:fs');
const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const ENV_FILE = path.join(__dirname, '.env');

// Babel inlines these settings into index.js, but Metro's cache does not track them.
const settings = [
  fs.existsSync(ENV_FILE) && fs.readFileSync(ENV_FILE, 'utf8'),
  Object.entries(process.env).filter(([name]) => name.startsWith('FIREBASE_')),
];

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  cacheVersion: JSON.stringify(settings),
});
