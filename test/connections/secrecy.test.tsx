import { screen } from '@testing-library/react-native';

import { TEACHER_ACCOUNT } from '../../dev/fakeServer/accounts';
import { launchInEditor, submitConnectionForm } from '../helpers/connections';
import { ROOM_NAME } from '../helpers/environment';
import { pressButton, pressToggle } from '../helpers/interactions';

// test/setup.ts fails every test that writes to the console, which covers console output.

/** Signs in, then sends a successful command, one after an expired session and a failing one. */
async function runLesson() {
  const { server, device } = await launchInEditor();
  const sendRequest = jest.spyOn(device.transport, 'sendRequest');
  await submitConnectionForm();
  await pressButton(ROOM_NAME);
  await pressToggle('Internet');
  server.expireSessions();
  await pressToggle('USB');
  server.setFaults({ serverError: true });
  await pressToggle('Screen');

  const requests = sendRequest.mock.calls.map(([request]) => request);
  const tokens = new Set(
    requests.flatMap(({ headers }) => headers.Authorization?.replace('Bearer ', '') ?? []),
  );
  expect(tokens.size).toBe(2);
  const secretPattern = new RegExp([TEACHER_ACCOUNT.password, ...tokens].join('|'));
  return { device, requests, secretPattern };
}

test('the database file holds no password or token', async () => {
  const { device, secretPattern } = await runLesson();

  const fileContent = device.sql.exportText();

  expect(fileContent).toContain('unexpectedResponse');
  expect(fileContent).not.toMatch(secretPattern);
});

test('secure storage holds the password and no token', async () => {
  const { device } = await runLesson();

  expect([...device.secretStore.secrets.values()]).toEqual([TEACHER_ACCOUNT.password]);
});

test('no URL holds a password or token', async () => {
  const { requests, secretPattern } = await runLesson();

  expect(requests.map(({ url }) => url).join()).not.toMatch(secretPattern);
});

test('a command’s error message holds no password or token', async () => {
  const { secretPattern } = await runLesson();

  expect(screen.getAllByText(/Unexpected answer/)).not.toEqual([]);
  expect(screen.queryAllByText(secretPattern)).toEqual([]);
});

test('the activity log holds no password or token', async () => {
  const { secretPattern } = await runLesson();

  await pressButton('Back');
  await pressButton('Activity');

  expect(screen.getByText('USB blocked')).toBeOnTheScreen();
  expect(screen.queryAllByText(secretPattern)).toEqual([]);
});

test('an exception that quotes the request is not shown', async () => {
  const { device } = await launchInEditor();
  const exception = new Error(`Invalid body ${JSON.stringify(TEACHER_ACCOUNT)}`);
  jest.spyOn(device.transport, 'sendRequest').mockRejectedValue(exception);

  await submitConnectionForm();

  expect(screen.getByRole('alert')).not.toHaveTextContent(new RegExp(TEACHER_ACCOUNT.password));
});
