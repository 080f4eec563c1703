// Replaces the native side of third-party packages, with the mocks that they ship.

require('react-native-gesture-handler/jestSetup');

// expo-router's test helpers load this mock, which lacks hooks that react-native-sortables calls.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('@shopify/react-native-skia', () =>
  require('@shopify/react-native-skia/lib/module/mock').Mock(global.CanvasKit),
);

require('react-native-reanimated').setUpTests();
