import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import typescript from 'typescript-eslint';

const SOURCE_FILES = ['{contract,backend,mobile,dev,bench}/**/*.{ts,tsx}'];

const BARREL_IMPORTS = [
  { name: 'date-fns', message: 'Metro would bundle all of it. Import date-fns/<function>.' },
];

/** Imports run one way: dev, test and bench → mobile and backend → contract. */
function forbidImports(workspace, forbiddenWorkspaces, paths = []) {
  const names = forbiddenWorkspaces.join('|');
  const pattern = {
    regex: `^(@crewfolk/|(\\.\\./)+)(${names})(/|$)`,
    message: `${workspace} must not import it.`,
  };
  return {
    files: [`${workspace}/**`],
    rules: { 'no-restricted-imports': ['error', { paths, patterns: [pattern] }] },
  };
}

/** Each folder of the app imports only from those after it. */
const APP_LAYERS = [
  'screens',
  'components',
  'hooks',
  'navigation',
  'queries',
  'api',
  'store',
  'services',
  'theme',
  'lib',
];

const getLayerPath = (layer) => `mobile/src/${layer}`;

const APP_IMPORT_ZONES = [
  ...APP_LAYERS.slice(1).map((layer, index) => ({
    target: getLayerPath(layer),
    from: APP_LAYERS.slice(0, index + 1).map(getLayerPath),
  })),
  { target: APP_LAYERS.map(getLayerPath), from: 'mobile/src/*.tsx' },
  {
    target: ['screens', 'components'].map(getLayerPath),
    from: getLayerPath('api'),
    message: 'Use a hook from queries/.',
  },
];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', '.data/', 'coverage/', 'test-results/']),
  expoConfig,
  {
    settings: {
      // Parsing dependencies for import cycles is slow and finds none of ours.
      'import/ignore': ['node_modules'],
      'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } },
    },
    rules: {
      // tsc and the bundlers check these.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal', 'unknown'], 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    files: SOURCE_FILES,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'dev/tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['{contract,backend}/**/*.ts', 'mobile/src/**'],
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: ['mobile/src/**'],
    rules: {
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: APP_IMPORT_ZONES }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    // Expo inlines environment variables into app bundles; these files run in Node.
    files: ['{backend,bench,test}/**', 'dev/server/**', 'dev/start.ts', 'mobile/app.config.ts'],
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  {
    files: ['mobile/src/**'],
    ignores: ['mobile/src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-f]{6,8}$|rgba?\\()/i]', message: 'Take colors from the theme.' },
        {
          selector:
            'Program:not(:has(ImportSpecifier[local.name="useAnnouncement"])) JSXAttribute[name.name="role"][value.value="alert"]',
          message:
            'iOS and Android do not announce role="alert". Use AlertText, AlertCard or useAnnouncement.',
        },
      ],
    },
  },
  forbidImports('contract', ['backend', 'mobile', 'dev', 'test', 'bench'], BARREL_IMPORTS),
  forbidImports('backend', ['mobile', 'dev', 'test', 'bench']),
  forbidImports('mobile', ['backend', 'dev', 'test', 'bench'], BARREL_IMPORTS),
);
