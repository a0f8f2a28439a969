import { screen } from '@testing-library/react-native';
import * as Font from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';

import { launchApp, seedConnection } from '../helpers/device';
import { createEnvironment, launchInRoomPicker, ROOM_NAME } from '../helpers/environment';
import { pressButton } from '../helpers/interactions';
import { setDeviceLanguages } from '../helpers/system';

jest.mock('expo-splash-screen');
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  loadAsync: jest.fn(async () => {}),
}));

const UNREADABLE_TITLE = { name: 'Your saved data can’t be opened' };

async function createDeviceWithConnection() {
  const { device } = await createEnvironment();
  await seedConnection(device);
  return device;
}

function failNextOpen(device) {
  jest.spyOn(device, 'openDatabase').mockRejectedValueOnce(new Error('unable to open database'));
}

test('a fresh install offers to add a connection', async () => {
  const { device } = await createEnvironment();

  await launchApp(device);

  expect(screen.getByText('No server connection yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add connection' })).toBeOnTheScreen();
});

test('fonts that fail to load do not stop the launch', async () => {
  jest.mocked(Font.loadAsync).mockRejectedValueOnce(new Error('Font asset is missing'));

  await launchInRoomPicker();

  expect(screen.getByRole('button', { name: ROOM_NAME })).toBeOnTheScreen();
});

describe('a database that cannot be opened', () => {
  test('gives an error screen in place of the splash screen', async () => {
    const device = await createDeviceWithConnection();
    failNextOpen(device);
    jest.mocked(SplashScreen.hide).mockClear();

    await launchApp(device);

    expect(screen.getByRole('heading', UNREADABLE_TITLE)).toBeOnTheScreen();
    expect(SplashScreen.hide).toHaveBeenCalled();
  });

  test('is explained in the device’s language', async () => {
    const device = await createDeviceWithConnection();
    failNextOpen(device);
    await setDeviceLanguages('de-DE');

    await launchApp(device);

    expect(screen.getByText('Ihre Daten lassen sich nicht öffnen')).toBeOnTheScreen();
  });

  test('opens with its connections on a successful Retry', async () => {
    const device = await createDeviceWithConnection();
    failNextOpen(device);
    await launchApp(device);

    await pressButton('Retry');

    expect(screen.getByRole('button', { name: ROOM_NAME })).toBeOnTheScreen();
  });
});

test('a database that cannot be read stays unchanged, also after Retry', async () => {
  const device = await createDeviceWithConnection();
  const fileContent = device.sql.exportText();
  device.sql.failingStatements = /FROM connections/;

  await launchApp(device);
  await pressButton('Retry');

  expect(screen.getByRole('heading', UNREADABLE_TITLE)).toBeOnTheScreen();
  expect(device.sql.exportText()).toBe(fileContent);
});

test('a database of a later release asks for an update and stays unchanged', async () => {
  const device = await createDeviceWithConnection();
  await device.sql.execAsync('PRAGMA user_version = 1000');
  const fileContent = device.sql.exportText();

  await launchApp(device);

  expect(screen.getByRole('heading', { name: 'Please update Raumpult' })).toBeOnTheScreen();
  expect(device.sql.exportText()).toBe(fileContent);
});
