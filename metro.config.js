const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    blockList: [
      // The server's virtual environment and caches have thousands of files to watch.
      /[/\\]server[/\\]\.\w+([/\\].*)?$/,
      // The watcher crashes when Playwright removes a directory that it has just created.
      /[/\\]build[/\\]e2e([/\\].*)?$/,
    ],
  },
});
