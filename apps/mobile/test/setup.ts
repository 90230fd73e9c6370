import { configure } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel, setUpTests } from 'react-native-reanimated';

setUpTests();
// @gorhom/bottom-sheet passes dependency arrays to Reanimated, which warns about each one.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
configure({ asyncUtilTimeout: 15_000 });

// Hermes has no Intl.PluralRules, so the tests run on the app's polyfill.
Reflect.deleteProperty(Intl, 'PluralRules');

// The store updates from real sockets and timers, at moments that no act() scope covers. Tests wait with findBy.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// The test renderer has no native nodes, which @gorhom/bottom-sheet reports for every sheet.
const printWarning = console.warn;
console.warn = (...parts) => {
  if (parts[0] !== "Couldn't find the scrollable node handle id!") {
    printWarning(...parts);
  }
};

// React captures a stack for each element that it creates, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;
