import fs from 'node:fs';
import path from 'node:path';

import { z } from 'zod/v3';

import { createTemporaryDirectory, PROJECT_ROOT, runExpoTool } from './support/expoProject';

const MAX_BUNDLE_BYTES = 6_000_000;

// React Native ships no Hermes compiler for Linux on Arm.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

const metadataSchema = z.object({
  fileMetadata: z.object({ android: z.object({ bundle: z.string() }) }),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

const outputDirectory = createTemporaryDirectory();
let bundlePath: string;
/** Relative to the project root, with a leading slash. */
let sourcePaths: string[];

function readJsonFile(filePath: string): unknown {
  return JSON.parse(fs.readFileSync(filePath, 'utf8'));
}

beforeAll(() => {
  const args = [
    'export',
    '--platform',
    'android',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ];
  runExpoTool(PROJECT_ROOT, 'expo', HAS_HERMES_COMPILER ? args : [...args, '--no-bytecode']);
  const metadata = metadataSchema.parse(readJsonFile(path.join(outputDirectory, 'metadata.json')));
  bundlePath = path.join(outputDirectory, metadata.fileMetadata.android.bundle);
  sourcePaths = sourceMapSchema.parse(readJsonFile(`${bundlePath}.map`)).sources;
}, 600_000);

test.each([
  '/index.tsx',
  '/src/app/_layout.tsx',
  '/modules/openkeychain/index.ts',
  '/modules/app-storage/index.ts',
])('the bundle contains %s', (sourcePath) => {
  expect(sourcePaths).toContain(sourcePath);
});

test.each([
  ['dev/', /^\/dev\/|\/node_modules\/sealfolio-dev\//],
  ['the tests', /^\/test\/|\/__tests__\//],
  ['openpgp', /\/node_modules\/openpgp\//],
  ['sql.js', /\/node_modules\/sql\.js\//],
])('the bundle contains nothing from %s', (_origin, pathPattern) => {
  expect(sourcePaths.filter((sourcePath) => pathPattern.test(sourcePath))).toEqual([]);
});

test('the bundle is at most 6 MB', () => {
  expect(fs.statSync(bundlePath).size).toBeLessThanOrEqual(MAX_BUNDLE_BYTES);
});
