import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import type { Browser } from 'playwright-core';

import { createFakeServer } from '../fakeServer/createFakeServer';
import { launchChromium } from '../launchChromium';
import type { Flow } from './flow';
import * as connectionFlows from './flows/connections';
import * as lessonFlows from './flows/lesson';
import * as roomCodeFlows from './flows/roomCodes';
import * as roomControlFlows from './flows/roomControl';
import * as roomPickerFlows from './flows/roomPicker';
import { openPreviewSession } from './previewSession';

const OUTPUT_DIRECTORY = join(__dirname, 'output');
/** Longer than any entry animation. */
const ANIMATION_DURATION_MS = 400;

const FLOWS: Record<string, Flow> = {
  ...connectionFlows,
  ...roomPickerFlows,
  ...roomControlFlows,
  ...lessonFlows,
  ...roomCodeFlows,
};

const DEVICES = {
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  tablet: { viewport: { width: 1024, height: 768 }, insets: { top: 24, bottom: 20 } },
};

interface Run {
  flowName: string;
  flow: Flow;
  deviceName: keyof typeof DEVICES;
  language: 'de' | 'en';
}

/** Resolves to the run's problems. */
async function runFlow(browser: Browser, run: Run): Promise<string[]> {
  const { flowName, flow, deviceName, language } = run;
  const server = createFakeServer({ powerDelayMs: 60_000 });
  const session = await openPreviewSession(browser, { server, language, ...DEVICES[deviceName] });
  const { page, problems } = session;

  async function captureScreen(name: string, expectedText: string): Promise<void> {
    await page.getByText(expectedText).filter({ visible: true }).first().waitFor();
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({
      path: join(OUTPUT_DIRECTORY, `${deviceName}-${language}`, `${name}.png`),
      // A phone draws no focus ring around a tapped control.
      style: '* { outline: none !important; }',
    });
  }

  await flow({ ...session, captureScreen }).catch((error: Error) => problems.push(error.message));
  await page.context().close();
  console.log(`${problems.length > 0 ? 'FAIL' : 'ok  '} ${flowName} ${deviceName} ${language}`);
  return problems.map((problem) => `${flowName} ${deviceName} ${language}: ${problem}`);
}

async function captureScreenshots(): Promise<void> {
  const { only } = parseArgs({ options: { only: { type: 'string', default: '' } } }).values;
  if (only === '') await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });

  const browser = await launchChromium();
  const problems: string[] = [];
  for (const [flowName, flow] of Object.entries(FLOWS)) {
    for (const deviceName of ['small', 'phone', 'tablet'] as const) {
      const runs = (['de', 'en'] as const)
        .filter((language) => new RegExp(only).test(`${flowName} ${deviceName} ${language}`))
        .map((language) => runFlow(browser, { flowName, flow, deviceName, language }));
      problems.push(...(await Promise.all(runs)).flat());
    }
  }
  await browser.close();

  for (const problem of problems) console.error(problem);
  console.log(`Screenshots are in ${OUTPUT_DIRECTORY}`);
  process.exitCode = problems.length > 0 ? 1 : 0;
}

void captureScreenshots();
