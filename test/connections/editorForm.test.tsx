import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { TEACHER_ACCOUNT } from '../../dev/fakeServer/accounts';
import {
  fillConnectionForm,
  getSignIns,
  launchInEditor,
  readTable,
  submitConnectionForm,
} from '../helpers/connections';
import { SERVER_HOST } from '../helpers/device';
import { ROOM_NAME } from '../helpers/environment';
import { pressButton, typeText } from '../helpers/interactions';
import { advanceTime } from '../helpers/time';

async function pressReturnKey(label: string) {
  fireEvent(screen.getByLabelText(label), 'submitEditing');
  await advanceTime(0);
}

function getFocusedLabel() {
  return jest.mocked(TextInput.prototype.focus).mock.contexts.at(-1).props['aria-label'];
}

describe('keyboard', () => {
  test.each([
    ['Server address', { keyboardType: 'url', autoCapitalize: 'none', autoCorrect: false }],
    ['User name', { autoComplete: 'username', autoCapitalize: 'none', autoCorrect: false }],
    ['Password', { autoComplete: 'current-password', secureTextEntry: true, autoCorrect: false }],
  ])('%s has its keyboard and autofill hint', async (label, expectedProps) => {
    await launchInEditor();

    expect(screen.getByLabelText(label).props).toMatchObject(expectedProps);
  });

  test.each([
    ['Label', 'Server address'],
    ['Server address', 'User name'],
    ['User name', 'Password'],
  ])('the return key moves the focus from %s to %s', async (label, nextLabel) => {
    await launchInEditor();

    await pressReturnKey(label);

    expect(getFocusedLabel()).toBe(nextLabel);
  });

  test('the return key in the password field saves', async () => {
    await launchInEditor();
    await fillConnectionForm();

    await pressReturnKey('Password');

    expect(screen.getByRole('button', { name: ROOM_NAME })).toBeOnTheScreen();
  });

  test('Show password reveals what is being typed', async () => {
    await launchInEditor();

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('validation', () => {
  test.each([
    [{ label: '  ' }, /^Enter a label/],
    [{ label: 'x'.repeat(41) }, /at most 40 characters/],
    [{ address: '' }, /^Enter the server’s address/],
    [{ address: `http://${SERVER_HOST}` }, /not encrypted/],
    [{ address: `teacher:secret@${SERVER_HOST}` }, /up to the @/],
    [{ address: `${SERVER_HOST}:99999` }, /from 1 to 65535/],
    [{ username: ' ' }, /^Enter your user name/],
    [{ password: '' }, /^Enter your password/],
  ])('%j shows its own message and sends nothing', async (values, message) => {
    const { server } = await launchInEditor();

    await submitConnectionForm(values);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(server.requests).toEqual([]);
  });

  test('the first invalid field gets the focus', async () => {
    await launchInEditor();

    await submitConnectionForm({ username: '', password: '' });

    expect(getFocusedLabel()).toBe('User name');
  });

  test('correcting a field removes its message', async () => {
    await launchInEditor();
    await submitConnectionForm({ label: '' });

    await typeText('Label', 'School');

    expect(screen.queryByText('Enter a label.')).not.toBeOnTheScreen();
  });

  test('pasted values are saved like clean ones', async () => {
    const { device } = await launchInEditor();

    await submitConnectionForm({
      label: ' School ',
      address: ' HTTPS://Server.School.Example:443/login?next=1 ',
      username: 'teacher ',
    });

    expect(await readTable(device, 'connections')).toMatchObject([
      { label: 'School', host: SERVER_HOST, port: null, username: 'teacher' },
    ]);
  });

  test('the password reaches the server exactly as typed', async () => {
    const { server } = await launchInEditor();

    await submitConnectionForm({ password: ' pä"ss\\ ' });

    expect(getSignIns(server)).toEqual([{ username: 'teacher', password: ' pä"ss\\ ' }]);
  });
});

describe('saving', () => {
  test('a refusal keeps the form filled in', async () => {
    await launchInEditor();

    await submitConnectionForm({ password: 'wrong' });

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('School');
    expect(screen.getByLabelText('Server address')).toHaveDisplayValue(SERVER_HOST);
    expect(screen.getByLabelText('User name')).toHaveDisplayValue('teacher');
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('wrong');
  });

  test('a corrected password saves after a refusal', async () => {
    await launchInEditor();
    await submitConnectionForm({ password: 'wrong' });

    await typeText('Password', TEACHER_ACCOUNT.password);
    await pressButton('Test and save');

    expect(screen.getByRole('button', { name: ROOM_NAME })).toBeOnTheScreen();
  });

  test('a double submit signs in once and saves one connection', async () => {
    const { server, device } = await launchInEditor();
    server.setFaults({ latencyMs: 1000 });
    await fillConnectionForm();

    fireEvent.press(screen.getByRole('button', { name: 'Test and save' }));
    await pressReturnKey('Password');
    await advanceTime(2000);

    expect(getSignIns(server)).toHaveLength(1);
    expect(await readTable(device, 'connections')).toHaveLength(1);
  });
});

describe('leaving', () => {
  test('an untouched form closes without a question', async () => {
    await launchInEditor();

    await pressButton('Back');

    expect(screen.getByText('No server connection yet')).toBeOnTheScreen();
  });

  test('cancelling the discard question keeps the typed text', async () => {
    await launchInEditor();
    await typeText('Label', 'School');
    await pressButton('Back');

    await pressButton('Cancel');

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('School');
  });

  test('Discard closes the editor', async () => {
    await launchInEditor();
    await typeText('Label', 'School');
    await pressButton('Back');

    await pressButton('Discard');

    expect(screen.getByText('No server connection yet')).toBeOnTheScreen();
  });

  test('discarding during the sign-in saves nothing', async () => {
    const { server, device } = await launchInEditor();
    server.setFaults({ latencyMs: 1000 });
    await submitConnectionForm();

    await pressButton('Back');
    await pressButton('Discard');
    await advanceTime(1000);

    expect(screen.getByText('No server connection yet')).toBeOnTheScreen();
    expect(await readTable(device, 'connections')).toEqual([]);
  });
});
