import { format } from 'node:util';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

// Hermes has no plural rules, so translations are tested without them.
delete Intl.PluralRules;

// Any console output fails the test: it is a warning, or a possible leak of private data.
let consoleOutput = [];

beforeEach(() => {
  consoleOutput = [];
  for (const method of ['debug', 'info', 'log', 'warn', 'error']) {
    jest.spyOn(console, method).mockImplementation((...values) => {
      consoleOutput.push(format(...values));
    });
  }
});

afterEach(() => {
  expect(consoleOutput).toEqual([]);
});
