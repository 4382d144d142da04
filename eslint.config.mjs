import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'mobile/test/**', 'e2e/**'];

export default defineConfig(
  // The server has its own configuration.
  globalIgnores(['server', '**/dist', '**/.expo', 'mobile/src/types/api.d.ts']),
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: 'mobile/test/tsconfig.json' } } },
    // TypeScript checks these, and much faster.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { project: 'mobile/tsconfig.json', tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // React Navigation takes its route types through a global namespace.
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['mobile/index.tsx', 'mobile/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'zod',
              message:
                "Import 'zod/v3'. Metro does not tree-shake, and the root entry adds 0.5 MB of locales and JSON Schema code.",
            },
          ],
          patterns: [
            {
              group: ['**/dev/**', '**/test/**', '@test/*'],
              message: 'src/ ships without dev/ and test/.',
            },
          ],
        },
      ],
    },
  },
);
