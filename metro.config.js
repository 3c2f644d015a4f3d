const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The server's virtual environment and caches have thousands of files to watch.
  resolver: { blockList: /[/\\]server[/\\]\.\w+([/\\].*)?$/ },
});
