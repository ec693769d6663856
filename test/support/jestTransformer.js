const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');

const babelJest = require('babel-jest');
const { transformSync } = require('esbuild');

const babelTransformer = babelJest.createTransformer({
  caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform: 'android' },
});

const ESBUILD_OPTIONS = {
  format: 'cjs',
  target: 'node20',
  jsx: 'automatic',
  sourcemap: true,
  sourcesContent: false,
  // Expo's packages read this variable, which babel-preset-expo inlines.
  define: { 'process.env.EXPO_OS': '"android"' },
};

/** esbuild cannot parse Flow, and it does not hoist `jest.mock` above the imports. */
const BABEL_SOURCE_PATTERN = /@(no)?flow\b|\bjest\s*\.mock\(/;

function computeHash(values) {
  return createHash('sha1').update(values.join('\0')).digest('hex');
}

const toolchainHash = computeHash(
  ['./jestTransformer.js', '../../babel.config.js', '../../package-lock.json'].map((path) =>
    readFileSync(require.resolve(path)),
  ),
);

/** Compiles with esbuild where possible, because Babel dominates a run with a cold cache. */
module.exports = {
  getCacheKey: (source, path, { instrument }) =>
    computeHash([toolchainHash, path, instrument, source]),
  process(source, path, options) {
    if (BABEL_SOURCE_PATTERN.test(source)) return babelTransformer.process(source, path, options);
    const loader = /\.(tsx?)$/.exec(path)?.[1] ?? 'jsx';
    return transformSync(source, { ...ESBUILD_OPTIONS, loader, sourcefile: path });
  },
};
