const message = 'The app makes no network calls.';

/** Rules for faults that a browser does not show. They apply to the code that ships to phones. */
module.exports = {
  files: ['index.ts', 'src/**/*.{ts,tsx}'],
  plugins: {
    phone: {
      rules: {
        'no-plain-call-in-worklet': require('./no-plain-call-in-worklet'),
        'no-unsupported-builtins': require('./no-unsupported-builtins'),
      },
    },
  },
  rules: {
    'phone/no-plain-call-in-worklet': 'error',
    'phone/no-unsupported-builtins': 'error',
    'import/no-nodejs-modules': 'error',
    'no-restricted-globals': [
      'error',
      {
        checkGlobalObject: true,
        globals: [
          ...['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'].map((name) => ({
            name,
            message,
          })),
          { name: 'Buffer', message: 'Buffer exists only in Node. Use Uint8Array.' },
        ],
      },
    ],
    'no-restricted-imports': [
      'error',
      ...['expo/fetch', 'expo-file-system/legacy'].map((name) => ({ name, message })),
      {
        name: 'react-native',
        importNames: ['Vibration'],
        message:
          'Vibration crashes on Android, because app.config.ts blocks the VIBRATE permission.',
      },
    ],
    'no-restricted-syntax': [
      'error',
      {
        selector:
          'MemberExpression > Identifier.property[name=/^(downloadFileAsync|createDownloadTask|upload|createUploadTask)$/]',
        message,
      },
      {
        selector:
          ':matches(Literal[value=/^(https?|wss?):/], TemplateElement[value.raw=/^(https?|wss?):/])',
        message,
      },
      {
        selector: 'Property[key.name="notation"][value.value="compact"]',
        message: 'Hermes has no compact notation on iOS.',
      },
    ],
  },
};
