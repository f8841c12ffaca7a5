const path = require('node:path');

const RELEASE_ENTRY_FILE = path.join(__dirname, 'index.js');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  overrides: [
    {
      // The plugin also inlines `process.env`, so it must not see server code under Jest.
      test: filename => filename === RELEASE_ENTRY_FILE,
      plugins: [
        [
          'module:react-native-dotenv',
          {path: path.join(__dirname, '.env'), quiet: true},
        ],
      ],
    },
  ],
};
