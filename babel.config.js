module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // A release bundle without API_URL must fail to build, not to start.
    ['module:react-native-dotenv', { allowUndefined: false, quiet: true }],
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
