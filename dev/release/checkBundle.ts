import { existsSync, readFileSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';

import { reportCheck } from './reportCheck';

const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BYTECODE_MEGABYTES = 5;

/** Checks one platform's output of `npm run export:native` in `exportDirectory`. */
export function checkBundle(exportDirectory: string, platform: 'android' | 'ios'): void {
  const metadataPath = join(exportDirectory, 'metadata.json');
  if (!existsSync(metadataPath)) {
    throw new Error(`${metadataPath} does not exist. Run "npm run export:native" first.`);
  }
  const { fileMetadata } = JSON.parse(readFileSync(metadataPath, 'utf8'));
  const bundlePath = join(exportDirectory, fileMetadata[platform].bundle);
  const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;

  reportCheck(
    `${platform}: the bundle uses pinned-http`,
    sources.includes('/modules/pinned-http/index.ts'),
    true,
  );
  reportCheck(
    `${platform}: the bundle has nothing from dev/ or test/`,
    sources.filter(
      (path) => !path.startsWith('/node_modules/') && /\/(dev|test)\/|\.test\.tsx?$/.test(path),
    ),
    [],
  );

  const megabytes = statSync(bundlePath).size / BYTES_PER_MEGABYTE;
  reportCheck(
    `${platform}: Hermes bytecode is ${megabytes.toFixed(2)} MB, at most ${MAX_BYTECODE_MEGABYTES} MB`,
    bundlePath.endsWith('.hbc') && megabytes <= MAX_BYTECODE_MEGABYTES,
    true,
  );

  reportCheck(
    `${platform}: the bundle has exactly one icon font`,
    sources
      .filter((path) => /\.[ot]tf$/.test(path) && !path.includes('/@expo-google-fonts/inter/'))
      .map((path) => basename(path)),
    ['MaterialCommunityIcons.ttf'],
  );
}
