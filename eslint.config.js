const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

module.exports = defineConfig([
  { ignores: ['lib/api/generated', 'output', 'server', '**/.expo'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // tsc checks imports, and these rules parse every imported package again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.tsx', '{app,components,lib,locales}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ group: ['@/dev/*', '@/test/*'], message: 'Production code must not import dev/ or test/.' }],
          paths: ['date-fns', 'date-fns/locale', 'date-fns-tz', '@expo/vector-icons'].map((name) => ({
            name,
            message: 'Import the single module; this barrel enlarges the bundle.',
          })),
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
