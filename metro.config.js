const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro need not watch the server's virtual environment.
  resolver: { blockList: [/[/\\]server[/\\]\.venv[/\\].*/] },
});
