module.exports = {
  presets: ['babel-preset-expo'],
  // Imports only the parts of react-native-paper that are used.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
