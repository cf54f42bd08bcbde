jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);

// expo-router's testing library installs this mock, which lacks two functions that the sheet needs.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  makeMutable: jest.requireActual('react-native-reanimated').makeMutable,
  useReducedMotion: jest.fn(() => false),
}));
jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));

// A release build embeds the fonts, so they are loaded before the first render.
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));

// The bottom sheet warns that the mocked hooks read values in render and that no native view exists.
const EXPECTED_WARNING = /Reading from `value` during component render|scrollable node handle id/;
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!EXPECTED_WARNING.test(message)) logWarning(message, ...details);
};
