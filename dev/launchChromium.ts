import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { type Browser, chromium } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser'];

function findChromium(): string | undefined {
  const searchPath: string = process.env.PATH ?? '';
  return searchPath
    .split(delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)))
    .find((path) => existsSync(path));
}

/** Launches the executable that `CHROMIUM` names, or else the Chromium on `PATH`, headless. */
export async function launchChromium(): Promise<Browser> {
  const executablePath = process.env.CHROMIUM ?? findChromium();
  if (executablePath === undefined) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM to its executable.');
  }
  return chromium.launch({ executablePath });
}
