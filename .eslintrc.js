const FIREBASE = [
  'firebase',
  'firebase/*',
  'firebase-admin*',
  'firebase-functions*',
];
const REDUX = ['react-redux', '@reduxjs/*', 'redux-persist*'];
const REACT = ['react', 'react-native', 'react-i18next', 'react-redux'];
const DEVICE = [
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/netinfo',
  'react-native-biometrics',
  'react-native-blob-util',
  'react-native-config',
  'react-native-device-info',
  'react-native-encrypted-storage',
  'react-native-localize',
  'react-native-share',
];

const OPEN_TO_ALL = ['Utils', 'Constants', 'theme', 'assets'];
const NOT_IN_VIEWS = [...FIREBASE, ...REDUX, ...DEVICE];

// For each folder of src/: the folders it may import, and the packages it may not.
const LAYERS = {
  Navigations: [['Screens', 'Components', 'Hooks'], NOT_IN_VIEWS],
  Screens: [['Components', 'Hooks'], NOT_IN_VIEWS],
  Components: [['Hooks'], NOT_IN_VIEWS],
  Hooks: [['Redux'], [...FIREBASE, ...DEVICE]],
  Redux: [[], [...FIREBASE, ...DEVICE, ...REACT]],
  Api: [[], [...REDUX, ...DEVICE, ...REACT]],
  Device: [[], REDUX],
  Utils: [[], [...NOT_IN_VIEWS, ...REACT]],
};

const forbidPackages = (files, patterns) => ({
  files,
  rules: {
    'no-restricted-imports': ['error', { patterns: [...new Set(patterns)] }],
  },
});

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: ['build/', 'test-results/', '!.*.js'],
  rules: {
    'import/no-restricted-paths': [
      'error',
      {
        basePath: __dirname,
        zones: [
          ...Object.entries(LAYERS).map(([layer, [folders]]) => ({
            target: `src/${layer}`,
            from: 'src',
            except: [...new Set([layer, ...folders, ...OPEN_TO_ALL])],
          })),
          {
            target: ['src', 'App.js', 'index.js', 'functions/domain'],
            from: 'functions',
            except: ['domain', 'node_modules'],
          },
          {
            target: ['functions/mirror', 'functions/orders'],
            from: 'functions',
            except: [
              'mirror',
              'orders',
              'carrier',
              'domain',
              'firestore',
              'node_modules',
            ],
          },
          { target: 'functions', from: 'src' },
          {
            target: ['src', 'functions', 'App.js', 'index.js'],
            from: ['dev', 'test'],
          },
        ],
      },
    ],
  },
  overrides: [
    ...Object.entries(LAYERS).map(([layer, [, packages]]) =>
      forbidPackages([`src/${layer}/**`], packages),
    ),
    forbidPackages(
      ['functions/domain/**'],
      [...FIREBASE, ...REACT, 'zod', 'node:*'],
    ),
    {
      files: ['functions/domain/**'],
      rules: {
        'no-restricted-syntax': [
          'error',
          ...[
            'MemberExpression[object.name="Date"][property.name="now"]',
            'NewExpression[callee.name="Date"][arguments.length=0]',
            'CallExpression[callee.name="moment"][arguments.length=0]',
          ].map(selector => ({ selector, message: 'Pass the time in.' })),
        ],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/theme/**'],
      rules: { 'react-native/no-color-literals': 'error' },
    },
    { files: ['functions/**', 'dev/**', 'test/**'], env: { node: true } },
    { files: ['dev/**', 'test/**'], env: { browser: true } },
    { files: ['test/**'], env: { jest: true } },
  ],
};
