import { screen } from '@testing-library/react-native';

import { launchInRoom, PUPIL_IDS, ROOM_ID, ROOM_NAME } from '../helpers/environment';
import { pressButton, selectTiles } from '../helpers/interactions';
import {
  choosePowerAction,
  confirmPowerAction,
  createLab,
  getAlert,
  getCommandBodies,
  launchInLab,
  POLL_INTERVAL_MS,
} from '../helpers/roomControl';
import { advanceTime } from '../helpers/time';

const OFF = { online: false };
const CONFIRMED_ACTIONS = [
  { name: 'Shut down', action: 'shutdown' },
  { name: 'Restart', action: 'restart' },
  { name: 'Log off', action: 'logoff' },
];

test.each(CONFIRMED_ACTIONS)('$name reaches online computers only', async ({ name, action }) => {
  const { server } = await launchInLab({ room: createLab({ 'PC 02': OFF }) });

  await confirmPowerAction(name);

  expect(getCommandBodies(server)).toEqual([{ action, computerIds: ['PC 01', 'PC 03'] }]);
});

test.each(CONFIRMED_ACTIONS)('$name sends nothing before its confirmation', async ({ name }) => {
  const { server } = await launchInRoom();

  await choosePowerAction(name);

  expect(screen.getByRole('heading', { name: `${name} 3 computers?` })).toBeOnTheScreen();
  expect(getCommandBodies(server)).toEqual([]);
});

test.each(['Shut down', 'Log off'])('%s asks even while confirmPower is off', async (name) => {
  const { server } = await launchInLab({ settings: { confirmPower: false } });

  await choosePowerAction(name);

  expect(screen.getByRole('heading', { name: `${name} 3 computers?` })).toBeOnTheScreen();
  expect(getCommandBodies(server)).toEqual([]);
});

test('Restart does not ask while confirmPower is off', async () => {
  const { server } = await launchInLab({ settings: { confirmPower: false } });

  await choosePowerAction('Restart');

  expect(getCommandBodies(server)).toEqual([{ action: 'restart', computerIds: PUPIL_IDS }]);
});

test('the confirmation names the room, the count and the first five computers', async () => {
  await launchInLab({ room: createLab({}, 7) });

  await choosePowerAction('Shut down');

  expect(screen.getByRole('heading', { name: 'Shut down 7 computers?' })).toBeOnTheScreen();
  expect(screen.getByText('PC 01, PC 02, PC 03, PC 04, PC 05 and 2 more')).toBeOnTheScreen();
  expect(screen.getAllByText(ROOM_NAME)).toHaveLength(2);
});

test('a computer that starts while the confirmation is open is not a target', async () => {
  const { server } = await launchInLab({ room: createLab({ 'PC 02': OFF }) });
  await choosePowerAction('Shut down');
  server.updateComputer(ROOM_ID, 'PC 02', { online: true });
  await advanceTime(POLL_INTERVAL_MS);

  await pressButton('Shut down');

  expect(getCommandBodies(server)).toEqual([
    { action: 'shutdown', computerIds: ['PC 01', 'PC 03'] },
  ]);
});

test('dismissing the confirmation sends nothing', async () => {
  const { server } = await launchInRoom();
  await choosePowerAction('Log off');

  await pressButton('Close');

  expect(screen.queryByText('Log off 3 computers?')).toBeNull();
  expect(getCommandBodies(server)).toEqual([]);
});

test('Wake reports skipped and already running computers separately', async () => {
  const room = createLab({ 'PC 01': OFF, 'PC 02': { online: false, mac: null } }, 4);
  const { server } = await launchInLab({ room });

  await choosePowerAction('Wake');

  expect(getCommandBodies(server)).toEqual([{ action: 'wake', computerIds: ['PC 01'] }]);
  expect(getAlert('Wake')).toHaveTextContent(/1 skipped: no MAC address · 2 already on/);
});

test('Wake in a running room sends nothing and says why', async () => {
  const { server } = await launchInRoom();

  await choosePowerAction('Wake');

  expect(getCommandBodies(server)).toEqual([]);
  expect(getAlert('Nothing was sent')).toHaveTextContent(/3 already on/);
});

test('Shut down for computers that are off sends nothing and says why', async () => {
  const { server } = await launchInLab({ room: createLab({ 'PC 01': OFF }) });
  await selectTiles('PC 01');

  await choosePowerAction('Shut down');

  expect(getCommandBodies(server)).toEqual([]);
  expect(getAlert('Nothing was sent')).toHaveTextContent(/None of these computers is on/);
});
