const reactNative = require('@react-native/eslint-config/flat');

const TESTS = ['**/*.test.{ts,tsx}'];

const HANDED_IN_LIBRARIES = [
    '@notifee/react-native',
    '@react-native-async-storage/async-storage',
    '@react-native-clipboard/clipboard',
    '@react-native-community/datetimepicker',
    '@react-native-community/netinfo',
    '@sentry/react-native',
    'react-native-blob-util',
    'react-native-config',
    'react-native-device-info',
    'react-native-geolocation-service',
    'react-native-keychain',
    'react-native-modal-datetime-picker',
    'react-native-navigation',
    'react-native-share',
    'react-native-webview',
];
const HANDED_IN = 'The entry point hands this in. Take it from the services.';
const handedInPaths = [
    ...HANDED_IN_LIBRARIES.map(name => ({name, allowTypeImports: true, message: HANDED_IN})),
    {name: 'react-native', importNames: ['Alert', 'Linking', 'RefreshControl', 'Share'], message: HANDED_IN},
];

const NOT_IN_HERMES = 'Hermes lacks this, or has only a loose version of it.';

function importsNothingFrom(folders, paths = []) {
    const pattern = {regex: `^(\\.\\.?/)+(${folders.join('|')})/`, message: 'Imports point one way.'};
    return {'no-restricted-imports': ['error', {paths, patterns: [pattern]}]};
}

module.exports = [
    {ignores: ['android/', 'ios/', 'out/', 'coverage/']},
    ...reactNative,
    {rules: {'no-nested-ternary': 'error', 'react-native/no-inline-styles': 'error'}},
    {
        files: ['**/*.{ts,tsx}'],
        ignores: [...TESTS, 'test/**'],
        rules: {
            '@typescript-eslint/no-explicit-any': 'error',
            '@typescript-eslint/no-non-null-assertion': 'error',
            '@typescript-eslint/consistent-type-assertions': ['error', {assertionStyle: 'never'}],
            '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
        },
    },
    {files: ['server/**'], ignores: TESTS, rules: importsNothingFrom(['src', 'dev', 'test', 'bench'])},
    {files: ['domain/**'], ignores: TESTS, rules: importsNothingFrom(['src', 'server', 'dev', 'test', 'bench'])},
    {files: ['src/**'], ignores: TESTS, rules: importsNothingFrom(['server', 'dev', 'test', 'bench'], handedInPaths)},
    {
        files: ['index.js', 'src/services/phone/**'],
        ignores: TESTS,
        rules: importsNothingFrom(['server', 'dev', 'test', 'bench']),
    },
    {
        files: ['src/**', 'domain/**'],
        ignores: TESTS,
        rules: {
            'no-restricted-globals': [
                'error',
                ...['structuredClone', 'crypto', 'TextDecoder', 'URL'].map(name => ({name, message: NOT_IN_HERMES})),
            ],
            'no-restricted-properties': [
                'error',
                ...['toSorted', 'groupBy', 'formatToParts'].map(property => ({property, message: NOT_IN_HERMES})),
                ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Locale'].map(property => ({
                    object: 'Intl',
                    property,
                    message: NOT_IN_HERMES,
                })),
            ],
            'no-restricted-syntax': [
                'error',
                {selector: 'Property[key.name=/^(signDisplay|notation)$/]', message: NOT_IN_HERMES},
            ],
        },
    },
];
