import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../../..');

/** Returns a new directory that is deleted after the tests of the calling file. */
export function createTemporaryDirectory(): string {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'sealfolio-release-'));
  afterAll(() => fs.rmSync(directory, { recursive: true }));
  return directory;
}

/** Runs a command of the installed packages without network access and returns its stdout. */
export function runExpoTool(workingDirectory: string, command: string, args: string[]): string {
  return execFileSync(path.join(PROJECT_ROOT, 'node_modules/.bin', command), args, {
    cwd: workingDirectory,
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
}
