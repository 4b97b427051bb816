import expo from 'eslint-config-expo/flat.js';
import compat from 'eslint-plugin-compat';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', 'tests/**', 'app/jest/**'];

const app = {
  regex: '^(@/|@pbm/app|(\\.\\./)+app/)',
  message: 'Only the app imports app code. Move the rule to shared/.',
};
const backend = {
  regex: '^(@pbm/backend|(\\.\\./)+backend/)',
  message: 'Only the backend imports backend code. Move the rule to shared/.',
};
const sharedByPath = {
  regex: '^(\\.\\./)+shared/',
  message: 'Import it as @pbm/shared/….',
};
const reactOrExpo = {
  regex: '^(react($|[-/])|@react-native|expo($|[-/])|@expo|jotai)',
  message: 'This code is plain TypeScript, so that it also runs under Node.',
};
const node = {
  regex: '^node:',
  message: 'This code also runs on a phone.',
};

const aboveThePlatform = {
  regex: '^(@/|(\\.\\./)+)(app|atoms|components|hooks|reminders)/',
  message: 'The rest of the app builds on platform/, and not the reverse.',
};

// The compiler's `lib` keeps out what is newer than ES2023. These are older, and still missing.
const notInHermes = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { property: 'formatRange' },
  ...[
    'DisplayNames',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
].map((each) => ({ ...each, message: 'Hermes lacks it on some phones.' }));

const forbidImports = (files, ...patterns) => ({
  files: [files],
  ignores: tests,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const SHARED_LAYERS = ['helpers', 'model', 'rules', 'writes', 'views'];

const sharedLayerOrder = SHARED_LAYERS.map((layer, place) =>
  forbidImports(`shared/${layer}/**`, app, backend, node, reactOrExpo, {
    regex: `^(@pbm/shared/|(\\.\\./)+)(${[...SHARED_LAYERS.slice(place + 1), 'testing'].join('|')})/`,
    message: `Each layer imports only those before it: ${SHARED_LAYERS.join(', ')}.`,
  }),
);

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'app/{android,ios}/',
    'app/expo-env.d.ts',
    'test-results/',
    'playwright-report/',
  ]),
  { linterOptions: { reportUnusedDisableDirectives: 'error' } },
  {
    files: ['app/**'],
    extends: [expo],
    rules: {
      // TypeScript checks these, and much faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['app/*.js', 'app/plugins/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    extends: [typescript.configs.strict],
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-require-imports': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'TSAsExpression > TSAsExpression.expression',
          message: 'A double cast hides a wrong type. Narrow or parse it.',
        },
        {
          selector:
            'JSXElement[openingElement.name.name!=/Text$/] > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.value=" "])',
          message: 'A phone cannot draw text outside a Text, not even a space.',
        },
        {
          selector: 'ImportSpecifier[imported.name=/^useAtom(Value)?$/]',
          message:
            'Read an atom with useAtomNow, so that all its readers change in one frame.',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-unnecessary-condition': 'error',
      '@typescript-eslint/no-unsafe-argument': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-call': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['app/src/**', 'shared/**'],
    ignores: [...tests, '**/*.web.{ts,tsx}'],
    rules: { 'no-restricted-properties': ['error', ...notInHermes] },
  },
  {
    // What runs in a browser, against the phones of .browserslistrc.
    files: ['app/src/**', 'shared/**', 'backend/viewer/client/**'],
    ignores: tests,
    extends: [compat.configs['flat/recommended']],
    settings: { lintAllEsApis: true },
  },
  forbidImports('app/src/**', backend, sharedByPath, node),
  forbidImports('app/src/sync/**', backend, sharedByPath, node, reactOrExpo),
  forbidImports(
    'app/src/platform/**',
    backend,
    sharedByPath,
    node,
    aboveThePlatform,
  ),
  forbidImports('backend/**', app, sharedByPath),
  forbidImports('shared/**', app, backend, node, reactOrExpo),
  sharedLayerOrder,
);
