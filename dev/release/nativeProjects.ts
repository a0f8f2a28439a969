import { execFileSync } from 'node:child_process';
import { cpSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];

function runCli(projectRoot: string, packageName: string, args: string[]): string {
  return execFileSync('npx', ['--no', '--', packageName, ...args], {
    cwd: projectRoot,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Runs `expo prebuild` on a copy in `projectRoot`, since it replaces android/ and ios/. */
export function generateNativeProjects(repositoryRoot: string, projectRoot: string): void {
  for (const name of PREBUILD_INPUTS) {
    cpSync(join(repositoryRoot, name), join(projectRoot, name), { recursive: true });
  }
  symlinkSync(join(repositoryRoot, 'node_modules'), join(projectRoot, 'node_modules'), 'junction');
  runCli(projectRoot, 'expo', ['prebuild', '--no-install']);
}

/** Returns the output of an autolinking command that Gradle or CocoaPods runs during a build. */
export function queryAutolinking<Output>(
  projectRoot: string,
  command: 'resolve' | 'react-native-config',
  platform: 'android' | 'apple',
): Output {
  const args = [command, '--platform', platform, '--json'];
  return JSON.parse(runCli(projectRoot, 'expo-modules-autolinking', args));
}
