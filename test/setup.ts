import { format } from 'node:util';

import { fakeAppState } from './fakes/fakeAppState';
import { fakeLocales } from './fakes/fakeLocales';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('react-native-safe-area-context', () => {
  return jest.requireActual('react-native-safe-area-context/jest/mock').default;
});
jest.mock('expo-localization', () => jest.requireActual('./fakes/fakeLocales'));
jest.mock('react-native/Libraries/AppState/AppState', () => ({
  default: jest.requireActual('./fakes/fakeAppState').fakeAppState,
}));

// Hermes has no plural rules, so translations are tested without them.
delete Intl.PluralRules;

// Any console output fails the test: it is a warning, or a possible leak of private data.
let consoleOutput = [];

beforeEach(() => {
  fakeAppState.setState('active');
  fakeLocales.setState(fakeLocales.getInitialState(), true);
  consoleOutput = [];
  for (const method of ['debug', 'info', 'log', 'warn', 'error']) {
    jest.spyOn(console, method).mockImplementation((...values) => {
      consoleOutput.push(format(...values));
    });
  }
});

afterEach(() => {
  jest.useRealTimers();
  expect(consoleOutput).toEqual([]);
});
