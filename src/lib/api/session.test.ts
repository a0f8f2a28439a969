import { createSession } from './session';

const TOKEN_RESPONSE = createResponse(200, { token: 'new-token' });
const EXPIRED_RESPONSE = createErrorResponse(401, 'session_expired');
const COMMAND = {
  action: { type: 'power', power: 'restart' },
  targets: [{ serverComputerId: 'pc1' }],
};

function createResponse(status: number, body: unknown) {
  return { kind: 'response', status, body: JSON.stringify(body) };
}

function createErrorResponse(status: number, code: string) {
  return createResponse(status, { error: { code } });
}

/** A signed-in session whose transport answers with `results` in order. */
function createScriptedSession(...results: unknown[]) {
  const sendRequest = jest.fn(async () => results.shift());
  const session = createSession({
    transport: { sendRequest, cancelRequest() {} },
    endpoint: { host: 'server.school.example', port: null, certificateFingerprint: null },
    initialToken: 'old-token',
    readCredentials: async () => ({ username: 'teacher', password: 'secret' }),
    onBlockChange() {},
  });
  return { session, sendRequest };
}

test('a refusal of the renewed token ends the attempts', async () => {
  const { session, sendRequest } = createScriptedSession(
    EXPIRED_RESPONSE,
    TOKEN_RESPONSE,
    EXPIRED_RESPONSE,
  );
  await session.fetchRooms();

  const result = await session.fetchRooms();

  expect(result.error.kind).toBe('invalidCredentials');
  expect(sendRequest).toHaveBeenCalledTimes(3);
});

test.each(['forbidden', 'account_locked'])(
  'a sign-in that is refused with 403 %s is not repeated',
  async (code) => {
    const { session, sendRequest } = createScriptedSession(
      EXPIRED_RESPONSE,
      createErrorResponse(403, code),
    );
    await session.fetchRooms();

    const result = await session.fetchRooms();

    expect(result.error.kind).toBe('invalidCredentials');
    expect(sendRequest).toHaveBeenCalledTimes(2);
  },
);

test('a command that waits for a sign-in is not sent once the connection is blocked', async () => {
  let resolveSignIn;
  const { session, sendRequest } = createScriptedSession(
    EXPIRED_RESPONSE,
    new Promise((resolve) => setImmediate(resolve)).then(() =>
      createErrorResponse(403, 'maintenance_expired'),
    ),
    new Promise((resolve) => (resolveSignIn = resolve)),
  );
  const command = session.sendCommand('lab', COMMAND);
  await session.fetchRooms();

  resolveSignIn(TOKEN_RESPONSE);

  expect((await command).error.kind).toBe('maintenanceExpired');
  expect(sendRequest).toHaveBeenCalledTimes(3);
});

test.each(['.', '..'])('the room id %j, which would change the path, is not sent', async (id) => {
  const { session, sendRequest } = createScriptedSession();

  const result = await session.sendCommand(id, COMMAND);

  expect(result.error.kind).toBe('roomNotFound');
  expect(sendRequest).not.toHaveBeenCalled();
});
