const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const IGNORED_DIRECTORIES = ['server', 'out'];

function createDirectoryPattern(directory) {
  const absolutePath = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${absolutePath.replace(/[^\w]/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines this variable, and Metro's cache does not track variables.
  cacheVersion: `apiUrl=${process.env.WELLMET_API_URL ?? ''}`,
  resolver: {blockList: IGNORED_DIRECTORIES.map(createDirectoryPattern)},
});
