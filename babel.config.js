module.exports = {
  // Without the runtime's version, Babel copies its helpers into every module.
  presets: [
    ['module:@react-native/babel-preset', { enableBabelRuntime: '^7.25.0' }],
  ],
  // The worklets plugin must come last.
  plugins: ['react-native-worklets/plugin'],
};
