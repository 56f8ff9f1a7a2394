const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const { readdirSync } = require('node:fs');
const path = require('node:path');

// A layer imports only the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'contexts',
  'stores',
  'lib',
  'constants',
];
const SERVICE_DEPENDENCIES = ['services', 'lib', 'constants'];
const SCREEN_AREAS = readdirSync(path.join(__dirname, 'src/screens'));
const TEST_FILES = ['**/*.test.js'];

const importZones = [
  ...LAYERS.map((layer, index) => ({
    target: `./src/${layer}`,
    from: './src',
    except: LAYERS.slice(index).map((name) => `./${name}`),
  })),
  {
    target: './src/services',
    from: './src',
    except: SERVICE_DEPENDENCIES.map((name) => `./${name}`),
  },
  ...SCREEN_AREAS.map((area) => ({
    target: `./src/screens/${area}`,
    from: './src/screens',
    except: [`./${area}`],
  })),
  { target: './App.js', from: './src/services' },
  {
    target: ['./src', './App.js', './index.js'],
    from: ['./dev', './tests', './scripts', './functions'],
  },
];

const TOKEN_RESTRICTIONS = [
  {
    selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\(|hsla?\\()/]',
    message: 'Use a colour from constants/tokens.js.',
  },
  {
    selector:
      ':matches(Property[key.name=/[cC]olor$/], JSXAttribute[name.name=/^(fill|stroke)$/]) > Literal[value=/^(white|black|transparent|red|green|blue|gr[ae]y)$/]',
    message: 'Use a colour from constants/tokens.js.',
  },
  {
    selector: 'Property[key.name=/^font(Size|Family|Weight)$/] > Literal.value',
    message: 'Use a text style from constants/tokens.js.',
  },
];
const MOTION_RESTRICTION = {
  selector:
    'CallExpression[callee.property.name=/^scrollTo/] Property[key.name="animated"][value.value=true]',
  message: 'Set `animated` to `!useReducedMotion()`.',
};
// These exist in Node and Chromium, so no test would fail.
const HERMES_RESTRICTIONS = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['Segmenter', 'PluralRules', 'ListFormat', 'RelativeTimeFormat'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((restriction) => ({ ...restriction, message: 'Hermes lacks this.' }));
const LABEL_RESTRICTION = {
  selector:
    'JSXOpeningElement[name.name=/^(Touchable|IconButton|AppSlider|SegmentedControl|ChoiceGrid)$/]:not(:has(JSXAttribute[name.name="accessibilityLabel"]))',
  message: 'This control requires an accessibilityLabel.',
};
// A browser ignores such a space, and React Native rejects any string outside a Text.
const BARE_SPACE_RESTRICTION = {
  selector: 'JSXFragment > JSXExpressionContainer > Literal[value=" "]',
  message: 'Put this space inside an AppText.',
};

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'android/',
    'ios/',
    'test-results/',
    'assets/generated/',
    'dev/public/',
  ]),
  expoConfig,
  {
    rules: {
      'import/named': 'error',
      'import/no-named-as-default-member': 'off',
      eqeqeq: 'error',
      'no-empty': 'error',
      'no-shadow': 'error',
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/**', 'App.js', 'index.js'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-restricted-globals': ['error', 'window', 'document', 'Buffer', 'localStorage'],
      'no-restricted-properties': ['error', ...HERMES_RESTRICTIONS],
      'no-restricted-syntax': [
        'error',
        ...TOKEN_RESTRICTIONS,
        MOTION_RESTRICTION,
        LABEL_RESTRICTION,
        BARE_SPACE_RESTRICTION,
      ],
      'no-console': ['error', { allow: ['warn', 'error'] }],
    },
  },
  { files: ['src/constants/tokens.js'], rules: { 'no-restricted-syntax': 'off' } },
  {
    files: ['src/lib/**', 'src/stores/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', '@react-*', 'expo', 'expo-*', 'firebase', 'firebase/*'] },
      ],
    },
  },
  {
    files: ['src/screens/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Text', 'TextInput', 'Pressable', 'TouchableOpacity', 'Alert'],
          message: 'Use the design system in components/ui.',
        },
        { name: '@shopify/flash-list', message: 'Use VirtualList in components/ui.' },
      ],
    },
  },
  {
    // Only functions/ is uploaded, and it must have no path to a stand-in.
    files: ['functions/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [{ target: './functions', from: ['./dev', './src', './tests', './scripts'] }],
        },
      ],
    },
  },
  {
    files: [...TEST_FILES, 'tests/support/**', 'tests/backend/**'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: [
      '**/*.config.js',
      'plugins/**',
      'scripts/**',
      'tests/**',
      'functions/**',
      'dev/backend/**',
      'dev/functions/**',
      ...TEST_FILES,
    ],
    languageOptions: { globals: globals.node },
  },
]);
