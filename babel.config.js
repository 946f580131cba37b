module.exports = {
  presets: ['babel-preset-expo'],
  // Paper's plugin leaves the components that the app does not import out of release bundles.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
