const { availableParallelism } = require('node:os');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// In a browser, expo-sqlite loads SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');
// On two cores, Metro would leave one idle.
config.maxWorkers = availableParallelism();

module.exports = config;
