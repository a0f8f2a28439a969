import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { launchInRoomPicker } from '../helpers/environment';

test('after a launch into the default connection, the system’s Back leads to the connections', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await launchInRoomPicker();
  const [, handleBackPress] = addEventListener.mock.lastCall;

  await act(async () => handleBackPress());

  expect(screen.getByRole('heading', { name: 'Connections' })).toBeOnTheScreen();
});
