module.exports = {
  presets: ['babel-preset-expo'],
  // Imports only the Paper components in use, which keeps Paper's icon font out of the bundle.
  plugins: ['react-native-paper/babel'],
};
