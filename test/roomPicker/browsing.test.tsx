import { screen } from '@testing-library/react-native';

import { createNumberedRoom, generateSchool } from '../../dev/fakeServer/school';
import { relaunchApp } from '../helpers/connections';
import { launchInRoomPicker } from '../helpers/environment';
import { pressButton, typeText } from '../helpers/interactions';

const ROOMS = [
  createNumberedRoom({ name: 'Laptop cart', pupilCount: 0 }),
  createNumberedRoom({ name: 'Übungsraum', building: 'West wing', pupilCount: 2 }),
  createNumberedRoom({ name: 'Lab 10', building: 'Main building', pupilCount: 2 }),
  createNumberedRoom({ name: 'Lab 2', building: 'Main building', pupilCount: 20 }),
];

/** The building and room names from top to bottom. */
function getListedNames() {
  return screen
    .queryAllByText(/^(Main building|West wing|Other rooms|Lab \d+|Übungsraum|Laptop cart)$/)
    .map(({ props }) => props.children);
}

test('rooms are grouped by building in natural order, those without one last', async () => {
  await launchInRoomPicker({ rooms: ROOMS });

  expect(getListedNames()).toEqual([
    ...['Main building', 'Lab 2', 'Lab 10'],
    ...['West wing', 'Übungsraum'],
    ...['Other rooms', 'Laptop cart'],
  ]);
});

test.each([
  ['Lab 2', /21 computers/],
  ['Laptop cart', /1 computer(?!s)/],
])('%s shows its computer count', async (name, countText) => {
  await launchInRoomPicker({ rooms: ROOMS });

  expect(screen.getByRole('button', { name })).toHaveTextContent(countText);
});

test('a server without rooms gives an empty state', async () => {
  await launchInRoomPicker({ rooms: [] });

  expect(screen.getByRole('heading', { name: 'No rooms' })).toBeOnTheScreen();
});

test.each(['cn=Lab 1,ou=rooms', 'wing/lab?x=1#top', '100%', 'übung'])(
  'the room with the id %j opens',
  async (id) => {
    await launchInRoomPicker({ rooms: [createNumberedRoom({ id, name: 'Lab', pupilCount: 1 })] });

    await pressButton('Lab');

    expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  },
);

describe('search', () => {
  test.each(['übung', 'UBUNG', ' uebung ', 'west'])('%j finds Übungsraum', async (query) => {
    await launchInRoomPicker({ rooms: ROOMS });

    await typeText('Search rooms', query);

    expect(getListedNames()).toEqual(['West wing', 'Übungsraum']);
  });

  test('a query without a match says so', async () => {
    await launchInRoomPicker({ rooms: ROOMS });

    await typeText('Search rooms', 'gym');

    expect(screen.getByText('No room matches')).toBeOnTheScreen();
  });

  test('Clear search lists all rooms again', async () => {
    await launchInRoomPicker({ rooms: ROOMS });
    await typeText('Search rooms', 'gym');

    await pressButton('Clear search');

    expect(getListedNames()).toHaveLength(7);
  });

  test('the last of 2,000 rooms is found', async () => {
    await launchInRoomPicker({ rooms: generateSchool({ roomCount: 2000, computerCount: 1 }) });

    await typeText('Search rooms', '2000');

    expect(screen.getByRole('button', { name: 'Room 2000' })).toBeOnTheScreen();
  });
});

describe('last opened room', () => {
  async function launchAndVisitRoom() {
    const environment = await launchInRoomPicker({ rooms: ROOMS });
    await pressButton('Lab 10');
    await pressButton('Back');
    return environment;
  }

  test('is absent until a room has been opened', async () => {
    await launchInRoomPicker({ rooms: ROOMS });

    expect(screen.queryByText('Last opened')).not.toBeOnTheScreen();
  });

  test('opens with one tap after a relaunch', async () => {
    const { device } = await launchAndVisitRoom();
    await relaunchApp(device);

    await pressButton(/^Last opened: Lab 10/);

    expect(screen.getByRole('heading', { name: 'Lab 10' })).toBeOnTheScreen();
  });

  test('is hidden during a search', async () => {
    await launchAndVisitRoom();

    await typeText('Search rooms', 'cart');

    expect(screen.queryByText('Last opened')).not.toBeOnTheScreen();
  });

  test('disappears when the server no longer lists it', async () => {
    const { server, device } = await launchAndVisitRoom();
    server.removeRoom('Lab 10');

    await relaunchApp(device);

    expect(screen.queryByText('Last opened')).not.toBeOnTheScreen();
  });
});
