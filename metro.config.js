const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The timetable snapshot is a .bin asset.
config.resolver.assetExts.push('bin');

module.exports = config;
