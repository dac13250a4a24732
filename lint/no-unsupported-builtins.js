const { getDeclarations, isDeclaredIn } = require('./declarations');

const POST_ES2023_LIBRARY = /\/typescript\/lib\/lib\.(es202[4-9]|esnext)\./;
const DOM_LIBRARY = /\/typescript\/lib\/lib\.dom\./;
const STANDARD_LIBRARY = /\/typescript\/lib\//;

/** The parts of ES2023 that Hermes lacks on at least one platform. */
const UNSUPPORTED_MEMBERS = new Set([
  'toSorted',
  'formatRange',
  'formatRangeToParts',
  'formatToParts',
  'supportedValuesOf',
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
]);

/** The browser globals that React Native or Expo installs, network APIs excluded. */
const SUPPORTED_BROWSER_GLOBALS = new Set([
  'AbortController',
  'AbortSignal',
  'TextDecoder',
  'TextEncoder',
  'URL',
  'URLSearchParams',
  'atob',
  'btoa',
  'cancelAnimationFrame',
  'cancelIdleCallback',
  'clearInterval',
  'clearTimeout',
  'console',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'requestIdleCallback',
  'setInterval',
  'setTimeout',
  'structuredClone',
]);

module.exports = {
  meta: {
    type: 'problem',
    messages: {
      unsupportedMember: '`{{name}}` works in Chromium, but Hermes may not implement it.',
      browserGlobal: '`{{name}}` is a browser global that is not in SUPPORTED_BROWSER_GLOBALS.',
    },
  },
  create(context) {
    function checkMember({ property }) {
      const library = UNSUPPORTED_MEMBERS.has(property.name)
        ? STANDARD_LIBRARY
        : POST_ES2023_LIBRARY;
      const declarations = getDeclarations(context, property);
      if (declarations.length > 0 && declarations.every((entry) => isDeclaredIn(entry, library))) {
        context.report({ node: property, messageId: 'unsupportedMember', data: property });
      }
    }

    function checkGlobal({ identifier, isValueReference }) {
      if (!isValueReference || SUPPORTED_BROWSER_GLOBALS.has(identifier.name)) return;
      if (getDeclarations(context, identifier).some((entry) => isDeclaredIn(entry, DOM_LIBRARY))) {
        context.report({ node: identifier, messageId: 'browserGlobal', data: identifier });
      }
    }

    return {
      'MemberExpression[computed=false]': checkMember,
      Program(node) {
        const { variables, through } = context.sourceCode.getScope(node);
        [...through, ...variables.flatMap((variable) => variable.references)].forEach(checkGlobal);
      },
    };
  },
};
