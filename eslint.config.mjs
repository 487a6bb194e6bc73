import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

// A directory of src/ may import only its own layer and the layers after it.
const LAYERS = [
  ['app'],
  ['features'],
  ['components', 'services'],
  ['theme', 'api', 'bluetooth', 'storage'],
  ['domain'],
];
const toSourcePaths = (names) => names.map((name) => `./src/${name}`);
const importZones = [
  ...LAYERS.slice(1).map((names, index) => ({
    target: toSourcePaths(names),
    from: toSourcePaths(LAYERS.slice(0, index + 1).flat()),
  })),
  { target: './server', from: './src', except: ['./domain'] },
  { target: './src', from: './server' },
  { target: ['./src', './server'], from: ['./dev', './test', './bench', './scripts'] },
];

export default defineConfig(
  globalIgnores(['dist', '.expo', 'ios', 'android', 'test-results', 'expo-env.d.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    // TypeScript already checks what these rules check.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{src,server,dev,bench,scripts}/**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      ...Object.assign({}, ...tseslint.configs.recommendedTypeChecked.map(({ rules }) => rules)),
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import lucide-react-native/icons/<name>; the barrel adds 270 kB of gzip.',
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(@?react|@?expo\\b|node:|zustand)' }] },
      ],
      'no-restricted-globals': ['error', 'setTimeout', 'setInterval', 'fetch', 'performance'],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now' },
        { object: 'Math', property: 'random' },
      ],
    },
  },
  { files: ['test/native/**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { rules: { 'max-lines': ['error', 400] } },
);
