import { screen } from '@testing-library/react-native';

import { relaunchApp } from '../helpers/connections';
import { launchInRoomPicker } from '../helpers/environment';

test('with a cached list, a denied local network permission says how to grant it', async () => {
  const { device } = await launchInRoomPicker();
  device.transport.setFailure('localNetworkDenied');

  await relaunchApp(device);

  expect(screen.getByRole('alert')).toHaveTextContent(/Allow “Local Network”/);
});
