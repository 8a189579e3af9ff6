const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier');
const typescript = require('typescript-eslint');

const DEV_IMPORTS = {
  regex: '^@(dev|tests)/|\\.\\./(dev|tests)/',
  message: 'Shipped code cannot import dev tooling.',
};
const NATIVE_IMPORTS = {
  regex: 'platform/native',
  message: 'Only index.ts imports the phone adapters.',
};
const FEATURE_INTERNALS = {
  regex: '^@/features/[^/]+/',
  message: "Import another feature's index.ts.",
};

/** Restricts the imports of `directory` to the layers that are not in `forbiddenLayers`. */
function restrictLayer(directory, forbiddenLayers) {
  const upperLayers = {
    regex: `^@/(${forbiddenLayers.join('|')})\\b`,
    message: `${directory} cannot import a higher layer.`,
  };
  return {
    files: [`src/${directory}/**`],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEV_IMPORTS, NATIVE_IMPORTS, FEATURE_INTERNALS, upperLayers] },
      ],
    },
  };
}

module.exports = defineConfig([
  globalIgnores(['server', '.cache', '**/.expo', 'dist', 'src/core/api/generated']),
  expo,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      ...Object.assign({}, ...typescript.configs.recommended.map((config) => config.rules)),
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
        },
      ],
      // TypeScript checks these, and they parse every imported package.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
    settings: { 'import/internal-regex': '^@(dev|tests)?/' },
  },
  restrictLayer('navigation', ['App']),
  restrictLayer('features', ['App', 'navigation']),
  restrictLayer('components', ['App', 'navigation', 'features']),
  restrictLayer('{core,store}', ['App', 'navigation', 'features', 'components']),
  restrictLayer('{theme,platform}', [
    'App',
    'navigation',
    'features',
    'components',
    'core',
    'store',
  ]),
  prettier,
]);
