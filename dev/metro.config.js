const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// src/, assets/ and node_modules/ are outside this project's root.
config.watchFolders = [path.resolve(__dirname, '..')];
// The timetable snapshot is a .bin asset.
config.resolver.assetExts.push('bin');

module.exports = config;
