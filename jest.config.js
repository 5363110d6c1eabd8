const {availableParallelism} = require('node:os');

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

// Screens show some times in the phone's zone.
process.env.TZ = 'America/Sao_Paulo';

module.exports = {
    // Jest leaves one core idle by default, which on two cores doubles the time. A worker takes up to 1 GB.
    maxWorkers: Math.min(availableParallelism(), 6),
    workerIdleMemoryLimit: '1GB',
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
            // Screens are tested against the real server, whose libraries need their Node builds.
            testEnvironment: 'node',
            testEnvironmentOptions: {customExportConditions: ['react-native', 'node']},
            setupFilesAfterEnv: ['<rootDir>/test/app/setup.ts'],
            transformIgnorePatterns: [`node_modules/(?!${PUBLISHED_AS_MODULES.join('|')})`],
        },
    ],
};
