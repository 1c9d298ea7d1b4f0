const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// This project lies inside a workspace without being one, so Expo does not find the others.
config.watchFolders = ['app', 'dev', 'device-agent', 'domain', 'node_modules'].map((directory) =>
  path.join(__dirname, '../..', directory),
);

// Each write of a unit's state would otherwise start a Fast Refresh.
config.resolver.blockList = [config.resolver.blockList, /(^|[\\/])\.state([\\/]|$)/].flat();

module.exports = config;
