import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';
import { z } from 'zod/v3';

/** Parameter counts by function name. */
type Signatures = Record<string, number>;

const MODULES_DIRECTORY = path.join(__dirname, '..');
const PACKAGE_NAMES = readdirSync(MODULES_DIRECTORY).filter((name) => /^[a-z-]+$/.test(name));

// Matches `AsyncFunction<T>("name") Coroutine { a: A, b: B ->` and its shorter forms.
const KOTLIN_FUNCTION_PATTERN =
  /Function(?:<.+>)?\("(\w+)"\)(?: Coroutine)? \{((?:\s*\w+: [\w<>?]+,?)*\s*->)?/g;

const moduleConfigSchema = z.object({ android: z.object({ modules: z.array(z.string()) }) });

function readPackageFile(packageName: string, relativePath: string): string {
  return readFileSync(path.join(MODULES_DIRECTORY, packageName, relativePath), 'utf8');
}

function parseKotlinSignatures(source: string): Signatures {
  return Object.fromEntries(
    [...source.matchAll(KOTLIN_FUNCTION_PATTERN)].map(([, name, parameters = '']) => [
      name,
      // Expo supplies a trailing Promise parameter itself.
      parameters.match(/: (?!Promise\b)/g)?.length ?? 0,
    ]),
  );
}

/** Returns the source of each class that is registered for autolinking. */
function readKotlinSources(packageName: string): string[] {
  const configText = readPackageFile(packageName, 'expo-module.config.json');
  const classNames = moduleConfigSchema.parse(JSON.parse(configText)).android.modules;
  return classNames.map((className) =>
    readPackageFile(packageName, `android/src/main/java/${className.replaceAll('.', '/')}.kt`),
  );
}

function readKotlinModules(packageName: string): Record<string, Signatures> {
  return Object.fromEntries(
    readKotlinSources(packageName).map((source) => [
      /\bName\("(\w+)"\)/.exec(source)?.[1],
      parseKotlinSignatures(source),
    ]),
  );
}

function parseTypeScriptSignatures(source: string, typeName: string | undefined): Signatures {
  const { statements } = ts.createSourceFile('index.ts', source, ts.ScriptTarget.Latest, true);
  const methods = statements
    .filter((node) => ts.isClassDeclaration(node) || ts.isInterfaceDeclaration(node))
    .filter((declaration) => declaration.name?.text === typeName)
    .flatMap((declaration) => [...declaration.members])
    .filter((member) => ts.isMethodDeclaration(member) || ts.isMethodSignature(member));
  return Object.fromEntries(
    methods.map((method) => [method.name.getText(), method.parameters.length]),
  );
}

function readTypeScriptModules(packageName: string): Record<string, Signatures> {
  const source = readPackageFile(packageName, 'index.ts');
  const calls = [...source.matchAll(/requireNativeModule<(\w+)>\(\s*'(\w+)'/g)];
  return Object.fromEntries(
    calls.map(([, typeName, name]) => [name, parseTypeScriptSignatures(source, typeName)]),
  );
}

test.each(PACKAGE_NAMES)(
  '%s declares the same functions in Kotlin and TypeScript',
  (packageName) => {
    const kotlinModules = readKotlinModules(packageName);

    expect(Object.values(kotlinModules).flatMap(Object.keys)).not.toHaveLength(0);
    expect(readTypeScriptModules(packageName)).toEqual(kotlinModules);
  },
);

// Kotlin rejects such a lambda as an overload ambiguity, and CI cannot compile these classes.
test.each(PACKAGE_NAMES)('%s has no Coroutine lambda without an arrow', (packageName) => {
  const ambiguousDeclarations = readKotlinSources(packageName)
    .flatMap((source) => source.match(KOTLIN_FUNCTION_PATTERN) ?? [])
    .filter((declaration) => declaration.endsWith('Coroutine {'));

  expect(ambiguousDeclarations).toEqual([]);
});

// Expo drops the callback of a contract when the activity is destroyed, so the call never settles.
test.each(PACKAGE_NAMES)('%s registers no activity contract', (packageName) => {
  expect(readKotlinSources(packageName).join('\n')).not.toContain('RegisterActivityContracts');
});
