import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import { NOW } from './factories';

setUpTests();
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// Fake time: long enough for the debounce of an edit and the first retry.
configure({ asyncUtilTimeout: 5000 });

beforeEach(() => {
  jest.setSystemTime(new Date(NOW));
});

// @react-navigation/stack reads the deprecated InteractionManager when it is imported.
const printWarning = console.warn;
console.warn = (message, ...args) => {
  if (!String(message).startsWith('InteractionManager has been deprecated')) {
    printWarning(message, ...args);
  }
};
