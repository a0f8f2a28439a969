import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

import { concurrently } from 'concurrently';

import { TEACHER_ACCOUNT, VIEWER_ACCOUNT } from './fakeServer/accounts';
import { createFakeServer } from './fakeServer/createFakeServer';
import { listenHttp, listenHttps } from './fakeServer/listen';
import { HTTP_PORT, HTTPS_PORT } from './fakeServer/ports';

const EXPO_PORT = 8081;
/** A phone on the LAN must reach the fake server. */
const ALL_INTERFACES = '0.0.0.0';
const LOCK_DELAY_MS = 300;

/** Rejects with EADDRINUSE. Expo would offer another port and invalidate the printed URL. */
async function assertPortIsFree(port: number): Promise<void> {
  const probe = createServer().listen(port);
  await once(probe, 'listening');
  await once(probe.close(), 'close');
}

function listServerAddresses(): string[] {
  const lanHosts = Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  return ['localhost', ...lanHosts].map((host) => `${host}:${HTTPS_PORT}`);
}

function printInstructions(fingerprint: string): void {
  const controlUrl = `http://localhost:${HTTP_PORT}/control`;
  console.log(`
Browser preview   http://localhost:${EXPO_PORT}
Server address    ${listServerAddresses().join(' or ')}
Test logins       ${TEACHER_ACCOUNT.username} / ${TEACHER_ACCOUNT.password}
                  ${VIEWER_ACCOUNT.username} / ${VIEWER_ACCOUNT.password} (may only view)
Fingerprint       ${fingerprint.toUpperCase().replace(/..(?!$)/g, '$& ')}

Set a fault       curl ${controlUrl}/faults -d '{"maintenanceExpired":true}'
Clear all faults  curl -X DELETE ${controlUrl}/faults
Expire sessions   curl -X DELETE ${controlUrl}/sessions
All controls      docs/server-api.md
`);
}

/** Resolves with the exit code once Expo has stopped. */
function runExpo(): Promise<number> {
  // raw passes the terminal through, which Expo needs for its QR code and keyboard commands.
  const { result } = concurrently([`expo start dev --offline --port ${EXPO_PORT}`], { raw: true });
  return result.then(
    () => 0,
    () => 1,
  );
}

async function startDevelopment(): Promise<number> {
  await assertPortIsFree(EXPO_PORT);
  const server = createFakeServer({ lockDelayMs: LOCK_DELAY_MS });
  const httpsListener = await listenHttps(server, { port: HTTPS_PORT, hostname: ALL_INTERFACES });
  await listenHttp(server, {
    port: HTTP_PORT,
    hostname: ALL_INTERFACES,
    certificate: httpsListener,
  });
  printInstructions(httpsListener.fingerprint);
  return runExpo();
}

function reportStartError(error: NodeJS.ErrnoException & { port?: number }): number {
  console.error(
    error.code === 'EADDRINUSE'
      ? `Port ${error.port} is in use. Stop the process that listens on it, then run "npm run dev" again.`
      : error,
  );
  return 1;
}

// The fake server runs in this process, so exiting stops it.
startDevelopment()
  .catch(reportStartError)
  .then((exitCode) => process.exit(exitCode));
