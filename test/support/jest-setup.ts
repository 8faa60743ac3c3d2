import '@shopify/flash-list/jestSetup';

// Hermes lacks these two constructors, and the production entry does not polyfill them.
Reflect.deleteProperty(Intl, 'RelativeTimeFormat');
Reflect.deleteProperty(Intl, 'ListFormat');

// The Reanimated mock lacks shared value listeners, which this component needs. A browser test covers the swipe.
jest.mock(
  'react-native-gesture-handler/ReanimatedSwipeable',
  () => jest.requireActual('react-native').View,
);

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// React captures a stack for each element that it creates; Jest's limit of 100 frames makes that slow.
Error.stackTraceLimit = 10;
