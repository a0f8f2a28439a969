import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { checkAndroidProject } from './checkAndroidProject';
import { checkBundle } from './checkBundle';
import { checkIosProject } from './checkIosProject';
import { generateNativeProjects } from './nativeProjects';

const REPOSITORY_ROOT = join(__dirname, '../..');

async function checkRelease(): Promise<void> {
  const projectRoot = mkdtempSync(join(tmpdir(), 'raumpult-prebuild-'));
  try {
    generateNativeProjects(REPOSITORY_ROOT, projectRoot);
    await checkAndroidProject(projectRoot);
    checkIosProject(projectRoot);
  } finally {
    rmSync(projectRoot, { recursive: true });
  }
  checkBundle(join(REPOSITORY_ROOT, 'dist'), 'android');
  checkBundle(join(REPOSITORY_ROOT, 'dist'), 'ios');
}

void checkRelease();
