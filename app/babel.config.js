module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Imports only the parts of react-native-paper that are used.
    production: { plugins: ['react-native-paper/babel'] },
    // Jest cannot run the `import()` of a lazy screen.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
