const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// expo-sqlite loads SQLite as a WebAssembly asset on web.
config.resolver.assetExts.push('wasm');
// On two cores the default is one worker.
config.maxWorkers = Math.max(config.maxWorkers, 2);

module.exports = config;
