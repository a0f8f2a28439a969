import { randomBytes } from 'node:crypto';
import { join } from 'node:path';

import { createInstance, type TFunction } from 'i18next';
import type { Browser, Page, Route } from 'playwright-core';

import { de } from '../../src/i18n/de';
import { en } from '../../src/i18n/en';
import { TEACHER_ACCOUNT } from '../fakeServer/accounts';
import type { FakeServer } from '../fakeServer/createFakeServer';
import { dispatchRequest } from '../fakeServer/dispatchRequest';
import type { PresentedCertificate } from '../fakeServer/pinning';
import { HTTP_PORT } from '../fakeServer/ports';

export const PREVIEW_ORIGIN = 'http://localhost';
export const SERVER_ADDRESS = 'server.school.example';

const DEFAULT_EXPORT_DIRECTORY = join(__dirname, '..', 'dist-web');
const LOCALES = { de: 'de-DE', en: 'en-GB' };

export interface PreviewOptions {
  server: FakeServer;
  language: 'de' | 'en';
  viewport: { width: number; height: number };
  /** The heights of the status bar and the home indicator. */
  insets?: { top: number; bottom: number };
  exportDirectory?: string;
  /** Keeps the browser's own timers, so that `page.clock` cannot skip time. */
  hasRealClock?: boolean;
}

export interface PreviewSession {
  page: Page;
  server: FakeServer;
  t: TFunction;
  /** What the fake server presents; changes apply to the next request. */
  certificate: PresentedCertificate;
  /** Console errors, uncaught exceptions and requests to any other origin. */
  problems: string[];
  /** Of several matches it presses the last, which is the one on top. */
  pressButton(name: string): Promise<void>;
  /** Fills the open connection editor; `overrides` replace the teacher's test login. */
  fillEditor(overrides?: Partial<Record<EditorField, string>>): Promise<void>;
  /** Adds a connection from the Connections screen and waits for its rooms. */
  signIn(overrides?: Partial<Record<EditorField, string>>): Promise<void>;
}

type EditorField = 'label' | 'address' | 'username' | 'password';

/** Opens the exported preview with empty storage. Its requests are answered in this process. */
export async function openPreviewSession(
  browser: Browser,
  options: PreviewOptions,
): Promise<PreviewSession> {
  const {
    server,
    language,
    viewport,
    insets,
    exportDirectory = DEFAULT_EXPORT_DIRECTORY,
  } = options;
  const certificate = { fingerprint: randomBytes(32).toString('hex'), isTrusted: true };
  const problems: string[] = [];

  async function answerRequest(route: Route): Promise<void> {
    const { origin, pathname, href } = new URL(route.request().url());
    if (origin === PREVIEW_ORIGIN) {
      const path = pathname === '/' ? 'index.html' : decodeURIComponent(pathname);
      return route.fulfill({ path: join(exportDirectory, path) });
    }
    if (origin === `${PREVIEW_ORIGIN}:${HTTP_PORT}`) {
      const json = await dispatchRequest(server, certificate, route.request().postDataJSON());
      return route.fulfill({ json, headers: { 'Access-Control-Allow-Origin': '*' } });
    }
    problems.push(`Request to another origin: ${href}`);
    return route.abort();
  }

  const context = await browser.newContext({
    viewport,
    deviceScaleFactor: 2,
    locale: LOCALES[language],
  });
  await context.route('**/*', answerRequest);
  const page = await context.newPage();
  page.on('pageerror', (error) => problems.push(`Uncaught exception: ${error.message}`));
  page.on('console', (message) => {
    if (message.type() === 'error') problems.push(`Console error: ${message.text()}`);
  });
  if (insets) {
    const devTools = await context.newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  }
  if (!options.hasRealClock) await page.clock.install({ time: new Date().setHours(10, 15) });
  await page.goto(PREVIEW_ORIGIN);

  const t = await createInstance().init({
    lng: language,
    resources: { de: { translation: de }, en: { translation: en } },
    interpolation: { escapeValue: false },
  });

  const session: PreviewSession = {
    page,
    server,
    t,
    certificate,
    problems,
    pressButton: (name) => page.getByRole('button', { name }).last().click(),

    async fillEditor(overrides) {
      const label = language === 'de' ? 'Gymnasium am Stadtpark' : 'Parkside School';
      const values = { label, address: SERVER_ADDRESS, ...TEACHER_ACCOUNT, ...overrides };
      for (const field of ['label', 'address', 'username', 'password'] as const) {
        await page.getByLabel(t(`editor.${field}`), { exact: true }).fill(values[field]);
      }
    },

    async signIn(overrides) {
      await session.pressButton(t('connections.add'));
      await session.fillEditor(overrides);
      await session.pressButton(t('editor.save'));
      await page.getByRole('searchbox').waitFor();
    },
  };
  return session;
}
