import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import plist from '@expo/plist';

import { queryAutolinking } from './nativeProjects';
import { reportCheck } from './reportCheck';

const EXPECTED_PERMISSION_KEYS = ['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription'];

type InfoPlist = Record<string, unknown>;

function readLocalizedTexts(appDirectory: string, language: string): InfoPlist {
  const path = join(appDirectory, `Supporting/${language}.lproj/InfoPlist.strings`);
  const entries = [...readFileSync(path, 'utf8').matchAll(/^(\w+) = "([^"]+)";$/gm)];
  return Object.fromEntries(entries.map(([, key, text]) => [key, text]));
}

export function checkIosProject(projectRoot: string): void {
  const appDirectory = join(projectRoot, 'ios/Raumpult');
  const infoPlist: InfoPlist = plist.parse(readFileSync(join(appDirectory, 'Info.plist'), 'utf8'));
  const englishTexts = readLocalizedTexts(appDirectory, 'en');
  const germanTexts = readLocalizedTexts(appDirectory, 'de');

  reportCheck(
    'ios: only the permissions in use',
    Object.keys(infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
    EXPECTED_PERMISSION_KEYS,
  );
  for (const key of EXPECTED_PERMISSION_KEYS) {
    reportCheck(`ios: ${key} defaults to its English text`, infoPlist[key], englishTexts[key]);
    reportCheck(
      `ios: ${key} has a German text`,
      key in germanTexts && germanTexts[key] !== englishTexts[key],
      true,
    );
  }

  // Any NSAllowsLocalNetworking key makes iOS ignore NSAllowsArbitraryLoads.
  reportCheck(
    'ios: App Transport Security permits a pinned certificate',
    Object.entries(infoPlist.NSAppTransportSecurity ?? {}),
    [['NSAllowsArbitraryLoads', true]],
  );

  const { modules: packages } = queryAutolinking<{ modules: { modules: { class: string }[] }[] }>(
    projectRoot,
    'resolve',
    'apple',
  );
  reportCheck(
    'ios: pinned-http is autolinked',
    packages.flatMap(({ modules }) => modules).some((entry) => entry.class === 'PinnedHttpModule'),
    true,
  );
}
