const PUBLISHED_AS_MODULES = [
    '(jest-)?react-native',
    '@react-native',
    '@rneui',
    '@notifee',
    '@sentry',
    '@reduxjs',
    'immer',
    'react-redux',
    'uqr',
];

module.exports = {
    testTimeout: 60_000,
    projects: [
        {
            displayName: 'server',
            testEnvironment: 'node',
            testMatch: ['<rootDir>/{domain,server,dev}/**/*.test.ts'],
            transform: {
                '\\.ts$': [
                    'babel-jest',
                    {
                        configFile: false,
                        presets: [['@babel/preset-env', {targets: {node: 'current'}}], '@babel/preset-typescript'],
                    },
                ],
            },
        },
        {
            displayName: 'app',
            preset: '@react-native/jest-preset',
            testMatch: ['<rootDir>/{src,test/acceptance}/**/*.test.{ts,tsx}'],
            transformIgnorePatterns: [`node_modules/(?!${PUBLISHED_AS_MODULES.join('|')})`],
        },
    ],
};
