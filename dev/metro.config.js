const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app's source is outside this project's directory.
config.watchFolders.push(path.dirname(__dirname));
// expo-sqlite loads SQLite as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
