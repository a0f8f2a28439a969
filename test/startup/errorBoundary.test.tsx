import { screen } from '@testing-library/react-native';

import { launchInRoomPicker, ROOM_NAME } from '../helpers/environment';
import { pressButton } from '../helpers/interactions';

jest.mock('@/screens/settings/SettingsScreen', () => ({
  SettingsScreen() {
    throw new Error('Render failure');
  },
}));

async function launchAndCrash() {
  await launchInRoomPicker();
  // React reports every error that a boundary catches.
  jest.mocked(console.error).mockImplementation(() => {});
  await pressButton('Settings');
}

test('a render error gives an error screen without technical details', async () => {
  await launchAndCrash();

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  expect(screen.queryByText(/Render failure/)).not.toBeOnTheScreen();
});

test('Restart returns to the default connection’s rooms', async () => {
  await launchAndCrash();

  await pressButton('Restart Raumpult');

  expect(screen.getByRole('button', { name: ROOM_NAME })).toBeOnTheScreen();
});
