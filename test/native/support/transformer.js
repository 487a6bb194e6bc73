// Compiles the app with Expo's Babel preset, as Metro does. Most library files only need their
// types, JSX and module syntax compiled, which esbuild does in a fraction of the time.
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const babelJest = require('babel-jest');
const esbuild = require('esbuild');

const FLOW_PATTERN = /@flow|^(import|export) type /m;
/** A mock to hoist, or a setting that the preset inlines. */
const BABEL_MACRO_PATTERN = /jest\.mock\(|process\.env\.EXPO_ROUTER/;
/** These packages check that their own worklets were compiled. */
const WORKLET_PACKAGE_PATTERN = /\/react-native-(gesture-handler|worklets)\//;

const calculateHash = (...parts) => createHash('sha1').update(parts.join('\0')).digest('hex');
const toolchainHash = calculateHash(
  readFileSync(require.resolve('./transformer')),
  readFileSync(require.resolve('../../../package-lock.json')),
);

function needsBabel(source, path) {
  return (
    !path.includes('/node_modules/') ||
    (path.endsWith('.js') && FLOW_PATTERN.test(source)) ||
    BABEL_MACRO_PATTERN.test(source) ||
    (WORKLET_PACKAGE_PATTERN.test(path) && source.includes("'worklet'"))
  );
}

const BABEL_OPTIONS = {
  presets: [require.resolve('expo/internal/babel-preset')],
  plugins: ['@babel/plugin-transform-dynamic-import'],
  babelrc: false,
  configFile: false,
};

function compileWithBabel(source, path, options) {
  const caller = {
    name: 'metro',
    bundler: 'jest',
    engine: 'hermes',
    platform: options.config.haste.defaultPlatform,
    isNodeModule: path.includes('/node_modules/'),
    supportsReactCompiler: true,
  };
  return babelJest.createTransformer({ ...BABEL_OPTIONS, caller }).process(source, path, options);
}

function compileWithEsbuild(source, path, options) {
  const { code } = esbuild.transformSync(source, {
    // In an .mjs file, esbuild would bind a default import to the whole of `module.exports`.
    sourcefile: path.replace(/\.mjs$/, '.js'),
    loader: /\.(tsx?)$/.exec(path)?.[1] ?? 'jsx',
    format: 'cjs',
    jsx: 'automatic',
    supported: { 'dynamic-import': false },
    define: { 'process.env.EXPO_OS': JSON.stringify(options.config.haste.defaultPlatform) },
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
  });
  return { code };
}

module.exports = {
  /** The output differs between iOS and Android only where `EXPO_OS` is inlined. */
  getCacheKey(source, path, { config }) {
    const platform = source.includes('EXPO_OS') ? config.haste.defaultPlatform : '';
    return calculateHash(toolchainHash, platform, path, source);
  },
  process: (source, path, options) =>
    (needsBabel(source, path) ? compileWithBabel : compileWithEsbuild)(source, path, options),
};
