import 'react-native-gesture-handler/jestSetup';
import {configure} from '@testing-library/react-native';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// While it loads, the mock warns about its own use of a deprecated call.
const warnings = jest.spyOn(console, 'warn').mockImplementation(() => {});
require('react-native-navigation/Mock').mockNativeComponents();
warnings.mockRestore();

// The app runs on real timers against a real server, so it also draws between a test's own steps.
beforeEach(() => {
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// Generous, because a busy machine must not fail a test. A passing test never waits this long.
configure({asyncUtilTimeout: 15_000});

// In development React records a stack for every element, and Jest's 100 frames make that most of a test's time.
Error.stackTraceLimit = 5;
