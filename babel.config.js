module.exports = {
  presets: [
    [
      'module:@react-native/babel-preset',
      { enableBabelRuntime: require('@babel/runtime/package.json').version },
    ],
  ],
  plugins: [
    [
      'module-resolver',
      {
        cwd: __dirname,
        alias: { '@ui': './src/ui', '@data': './src/data', '@domain': './src/domain' },
      },
    ],
    'react-native-worklets/plugin',
  ],
};
