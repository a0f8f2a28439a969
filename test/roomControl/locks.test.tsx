import { screen } from '@testing-library/react-native';

import { launchInRoom, PUPIL_IDS, ROOM_ID } from '../helpers/environment';
import { getTile, getToggle, pressToggle } from '../helpers/interactions';

test('a tap on Internet blocks it for the pupil computers in one request', async () => {
  const { server } = await launchInRoom();

  await pressToggle('Internet');

  expect(server.executedCommands).toEqual([
    { roomId: ROOM_ID, lock: 'internet', enabled: true, computerIds: PUPIL_IDS },
  ]);
});

test('a confirmed lock shows on the tile, the toggle and the notice', async () => {
  await launchInRoom();

  await pressToggle('Internet');

  expect(getTile('PC 01')).toHaveAccessibleName('PC 01, pupil.01, Internet blocked');
  expect(getToggle('Internet')).toHaveAccessibleName('Internet, Blocked');
  expect(screen.getByRole('alert')).toHaveTextContent('Internet blocked3 computers');
});
