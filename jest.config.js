const preset = require('@react-native/jest-preset');

const SHIPS_SOURCE = [
    '(jest-)?@?react-native',
    '@react-navigation',
    '@notifee',
    '@dr.pogodin',
    '@sayem314',
    '@reduxjs',
    'immer',
    'react-redux'
];

module.exports = {
    preset: '@react-native/jest-preset',
    roots: ['src', 'dev', '__tests__'],
    testMatch: ['**/__tests__/*-test.js'],
    testEnvironment: './dev/Testing/Environment.js',
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    transform: {
        '\\.mjs$': 'babel-jest',
        '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
        ...preset.transform
    },
    transformIgnorePatterns: [`node_modules/(?!${SHIPS_SOURCE.join('|')})`],
    testTimeout: 300000
};
