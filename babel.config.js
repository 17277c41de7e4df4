module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module:react-native-dotenv', { allowlist: ['SERVER_URL', 'GOOGLE_MAPS_API_KEY'], quiet: true }],
    // zod uses `export * as`.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
