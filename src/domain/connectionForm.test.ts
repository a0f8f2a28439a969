import { parseConnectionForm } from './connectionForm';

const HOST = 'server.school.example';
const VALUES = { label: 'School', address: HOST, username: 'teacher', password: 'secret' };

test('label and user name are trimmed, the password is not', () => {
  const values = { ...VALUES, label: ' School ', username: ' teacher\n', password: ' secret ' };

  expect(parseConnectionForm(values, null)).toEqual({
    ok: true,
    fields: {
      label: 'School',
      address: { host: HOST, port: null },
      username: 'teacher',
      password: ' secret ',
    },
  });
});

test('a password of spaces is a password', () => {
  expect(parseConnectionForm({ ...VALUES, password: '  ' }, null).ok).toBe(true);
});

test('every invalid field is reported at once', () => {
  const values = { label: ' ', address: ' ', username: ' ', password: '' };

  expect(parseConnectionForm(values, null).problems).toEqual({
    label: 'labelEmpty',
    address: 'empty',
    username: 'usernameEmpty',
    password: 'passwordEmpty',
  });
});

test.each([
  ['one letter', 'x'],
  ['40 letters between spaces', ` ${'x'.repeat(40)} `],
  ['40 emoji', '🏫'.repeat(40)],
  ['40 decomposed umlauts', 'u\u0308'.repeat(40)],
])('a label of %s is accepted', (_description, label) => {
  expect(parseConnectionForm({ ...VALUES, label }, null).ok).toBe(true);
});

test('a label of 41 characters is too long', () => {
  const result = parseConnectionForm({ ...VALUES, label: 'x'.repeat(41) }, null);

  expect(result.problems).toEqual({ label: 'labelTooLong' });
});

describe('a blank password on edit', () => {
  test.each([HOST, `HTTPS://${HOST}/`, `${HOST}:8443`])('is accepted for %s', (address) => {
    const result = parseConnectionForm({ ...VALUES, address, password: '' }, { host: HOST });

    expect(result.ok).toBe(true);
  });

  test('is refused for another host', () => {
    const result = parseConnectionForm({ ...VALUES, password: '' }, { host: 'other.example' });

    expect(result.problems).toEqual({ password: 'passwordForNewHost' });
  });

  test('is not reported while the address is invalid', () => {
    const result = parseConnectionForm({ ...VALUES, address: '', password: '' }, { host: HOST });

    expect(result.problems).toEqual({ address: 'empty' });
  });
});
