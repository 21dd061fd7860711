import AsyncStorage from '@react-native-async-storage/async-storage';

import { installConsoleGuard } from './consoleGuard';

// Native modules that the jest-expo presets leave unmocked.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

// The presets end every native animation at once, which would unmount the confetti unseen.
jest.mock('react-native-confetti-cannon', () => () => null);

// jest.config.js loads the swipeable from source, and the compiled utilities reject its gestures.
jest.mock('react-native-gesture-handler/jest-utils', () =>
  jest.requireActual('react-native-gesture-handler/src/jestUtils'),
);

// Jest has no layout. With every view at x = 0, the swipe's action is as wide as its row.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  measure: () => ({ pageX: 0 }),
}));

installConsoleGuard();

beforeEach(async () => {
  jest.useRealTimers();
  jest.clearAllMocks();
  await AsyncStorage.clear();
});
