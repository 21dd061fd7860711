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

installConsoleGuard();

beforeEach(async () => {
  jest.useRealTimers();
  jest.clearAllMocks();
  await AsyncStorage.clear();
});
