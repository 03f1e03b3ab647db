const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const ADAPTER_FILES = ['src/**/*.adapter.{ts,tsx}'];

const UI_LAYERS = ['screens', 'navigation', 'components', 'stores'];

/** For each directory of src/, the directories that it must not import. */
const FORBIDDEN_LAYERS = {
  domain: [...UI_LAYERS, 'services', 'storage', 'formats', 'platform'],
  platform: [...UI_LAYERS, 'services', 'formats'],
  storage: [...UI_LAYERS, 'services', 'formats'],
  formats: [...UI_LAYERS, 'services', 'storage'],
  services: UI_LAYERS,
  stores: ['screens', 'navigation', 'components', 'storage'],
  components: ['screens', 'storage'],
  navigation: ['storage'],
  screens: ['storage'],
};

/** These layers also run in background tasks and in Node, where nothing is rendered. */
const REACT_FREE_LAYERS = ['domain', 'storage', 'formats', 'services'];

const developmentImports = {
  regex: '^(\\.\\./|\\./|@/\\.\\./)+(dev|test)/',
  message: 'Production code must not import dev/ or test/.',
};
const adapterImports = {
  regex: '\\.adapter$',
  message: 'Only index.ts and other adapters import an adapter; use PlatformAdapters.',
};
const iconIndexImport = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/NAME; the index adds about 2,200 modules.',
};
const reactImports = {
  regex: '^(react|react-native(-.*)?|expo(-.*)?)$',
  message: 'This layer must run without React and native modules.',
};

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

function createLayerConfig([layer, forbiddenLayers]) {
  const layerImports = {
    regex: `^(@/|(\\.\\./)+)(${forbiddenLayers.join('|')})/`,
    message: `src/${layer} must not import ${forbiddenLayers.join(', ')}.`,
  };
  return {
    files: [`src/${layer}/**`],
    ignores: [...TEST_FILES, ...ADAPTER_FILES],
    rules: restrictImports(
      developmentImports,
      adapterImports,
      iconIndexImport,
      layerImports,
      ...(REACT_FREE_LAYERS.includes(layer) ? [reactImports] : []),
    ),
  };
}

const singleWordFunctionNames = {
  selector: 'FunctionDeclaration > Identifier.id[name=/^[a-z]+$/]',
  message: 'Name a function with a verb and a noun, such as getStatus.',
};
const skippedTests = {
  selector: 'MemberExpression[object.name=/^(it|test|describe)$/][property.name=/^(only|skip)$/]',
  message: 'Do not commit a skipped or focused test.',
};
const environmentChecks = {
  selector: "Identifier[name='__DEV__'], Literal[value='web']",
  message: 'src/ does not test its environment; the entry point passes in the adapters.',
};
const clockReads = {
  selector:
    "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
  message: 'Read the time from the injected Clock.',
};

function restrictSyntax(...restrictions) {
  return { 'no-restricted-syntax': ['error', singleWordFunctionNames, ...restrictions] };
}

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '{android,ios,dist,coverage,screenshots,test-results}/',
    '**/uniwind-types.d.ts',
  ]),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      ...restrictSyntax(skippedTests),
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'prefer-const': 'error',
      'react-hooks/exhaustive-deps': 'error',
      // tsc reports the same errors without parsing every dependency a second time.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/naming-convention': [
        'error',
        { selector: 'variable', format: ['camelCase', 'UPPER_CASE', 'PascalCase'] },
        { selector: 'variable', modifiers: ['destructured'], format: null },
        { selector: 'function', format: ['camelCase', 'PascalCase'] },
        { selector: 'parameter', format: ['camelCase', 'PascalCase'], leadingUnderscore: 'allow' },
        { selector: 'classMethod', format: ['camelCase'] },
        { selector: 'typeLike', format: ['PascalCase'] },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['index.ts', ...ADAPTER_FILES],
    rules: restrictImports(developmentImports),
  },
  {
    files: ['src/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: restrictImports(developmentImports, adapterImports, iconIndexImport),
  },
  ...Object.entries(FORBIDDEN_LAYERS).map(createLayerConfig),
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: restrictSyntax(environmentChecks, clockReads),
  },
  {
    files: ['src/platform/clock/*.adapter.ts'],
    rules: restrictSyntax(environmentChecks),
  },
]);
