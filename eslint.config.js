const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const boundaries = require('eslint-plugin-boundaries');

// A layer imports from itself and from the layers after it.
const LAYERS = ['features', 'components', 'stores', 'sync', 'services', 'api', 'domain', 'core'];
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'test/**', 'e2e/**'];

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/dist-*/',
    '**/.expo/',
    'android/',
    'ios/',
    'server/',
    'src/api/generated/',
  ]),
  expoConfig,
  {
    rules: {
      // A value and its type may share a name, and tsc reports real redeclarations.
      '@typescript-eslint/no-redeclare': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // tsc checks the members of namespace imports, far more quickly.
      'import/namespace': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['index.tsx', '{app,src,modules}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '(^@|^\\.|\\.\\.)/(dev|test|e2e|benchmarks)/',
              message: 'Production code must not import stand-ins or test code.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['{app,src}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { boundaries },
    settings: {
      'import/resolver': { typescript: true },
      'boundaries/elements': [
        { type: 'app', pattern: 'app' },
        ...LAYERS.map((layer) => ({ type: layer, pattern: `src/${layer}` })),
      ],
    },
    rules: {
      'boundaries/dependencies': [
        'error',
        {
          default: 'disallow',
          policies: ['app', ...LAYERS].map((layer, index, layers) => ({
            from: { element: { type: layer } },
            allow: { to: { element: { type: layers.slice(index) } } },
          })),
        },
      ],
    },
  },
  {
    // The one exception: the domain takes its record types from the generated API types.
    files: ['src/domain/records.ts'],
    rules: { 'boundaries/dependencies': 'off' },
  },
]);
