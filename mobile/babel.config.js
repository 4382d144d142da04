module.exports = {
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  env: {
    // Bundles only the Paper components that the app imports.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
