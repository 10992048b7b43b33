const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The web build's SQLite and barcode reader are WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
