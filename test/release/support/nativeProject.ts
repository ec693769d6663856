import fs from 'node:fs';
import path from 'node:path';

import { z } from 'zod/v3';

import { PROJECT_ROOT, runExpoTool } from './expoProject';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];

const expoProjectSchema = z.object({
  sourceDir: z.string(),
  modules: z.array(z.object({ classifier: z.string() })),
});

const expoAutolinkingSchema = z.object({
  configuration: z.object({ buildFromSource: z.array(z.string()) }).optional(),
  modules: z.array(z.object({ packageName: z.string(), projects: z.array(expoProjectSchema) })),
});

const reactNativeAutolinkingSchema = z.object({
  dependencies: z.record(
    z.string(),
    z.object({ platforms: z.object({ android: z.object({ sourceDir: z.string() }) }) }),
  ),
});

/** Prebuild rewrites package.json and creates android/, so it runs on a copy in `directory`. */
export function generateNativeProject(directory: string): void {
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_ROOT, name), path.join(directory, name), { recursive: true });
  }
  fs.symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(directory, 'node_modules'));
  runExpoTool(directory, 'expo', ['prebuild', '--platform', 'android', '--no-install']);
}

function runAutolinking(command: string): unknown {
  const args = [command, '--platform', 'android', '--json'];
  return JSON.parse(runExpoTool(PROJECT_ROOT, 'expo-modules-autolinking', args));
}

export function resolveExpoAutolinking() {
  return expoAutolinkingSchema.parse(runAutolinking('resolve'));
}

/** Covers local modules and npm packages. Only Gradle can resolve their Maven dependencies. */
export function listLibraryManifestPaths(): string[] {
  const { dependencies } = reactNativeAutolinkingSchema.parse(
    runAutolinking('react-native-config'),
  );
  return [
    ...resolveExpoAutolinking().modules.flatMap((module) => module.projects),
    ...Object.values(dependencies).map((dependency) => dependency.platforms.android),
  ]
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => fs.existsSync(manifestPath));
}
