module.exports = {
  presets: ['babel-preset-expo'],
  // Leaves out the Paper components that the app does not import.
  plugins: ['react-native-paper/babel'],
};
