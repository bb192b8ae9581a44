const {readdirSync} = require('node:fs');
const path = require('node:path');

// A directory of src/ imports only from the rows above its own.
const LAYERS = [
  ['types', 'styles', 'locales'],
  ['lib/helpers'],
  ['lib/api'],
  ['lib/store'],
  ['lib/services'],
  ['lib/hooks'],
  ['components'],
  ['screens'],
  ['navigation'],
  ['App.tsx'],
].map(names => names.map(name => `./src/${name}`));

const layerZones = LAYERS.slice(0, -1).map((target, index) => ({
  target,
  from: LAYERS.slice(index + 1).flat(),
  // Every layer may use the API's types; see GENERATED_API_VALUES.
  except: ['./generatedApi.ts'],
  message: 'Imports run one way: see "Layers" in docs/app.md.',
}));

const screenZones = readdirSync(path.join(__dirname, 'src/screens')).map(
  name => ({
    target: `./src/screens/${name}`,
    from: './src/screens',
    except: [`./${name}`],
    message: 'Move code that two screens share to src/components.',
  }),
);

const entryPointZones = [
  {
    target: LAYERS.flat(),
    from: './src/lib/native',
    message: 'Only entry points import native adapters: call useDevice().',
  },
  {target: './src', from: './dev', message: 'dev/ is not part of a release.'},
];

const RESTRICTED_IMPORTS = [
  ...[
    '@fortawesome/free-solid-svg-icons',
    '@fortawesome/free-brands-svg-icons',
  ].map(name => ({
    name,
    allowTypeImports: true,
    message: 'Import each icon from its own file; the index bundles all icons.',
  })),
  {
    name: 'react-native',
    importNames: ['Alert'],
    message: 'Use ConfirmDialog or useToast().',
  },
];

const GENERATED_API_VALUES = {
  group: ['**/generatedApi'],
  allowTypeImports: true,
  message: 'Layers below lib/api may import only its types.',
};

const UNSUPPORTED_CLASS = '/(^|\\s)(grid|space-[xy]-\\S+|divide-\\S+)(\\s|$)/';
const RESTRICTED_SYNTAX = [
  {
    selector: `JSXAttribute[name.name=/lassName$/] :matches(Literal[value=${UNSUPPORTED_CLASS}], TemplateElement[value.raw=${UNSUPPORTED_CLASS}])`,
    message:
      'grid, space-* and divide-* do nothing on a phone: use flex and gap-*.',
  },
  {
    selector:
      'JSXAttribute[name.name="className"] :matches(ConditionalExpression, LogicalExpression) > Literal[value=/(^|\\s)shadow/]',
    message:
      'Adding shadow-* after the first render remounts the view on a phone.',
  },
  {
    selector:
      'JSXAttribute[name.name="className"] Literal[value=/(^|\\s)font-(medium|semibold|bold)/]',
    message:
      'Android ignores a bundled font that has a weight: use an AppText variant.',
  },
  {
    selector:
      'JSXAttribute[name.name="style"] > JSXExpressionContainer > ArrowFunctionExpression',
    message:
      'NativeWind drops a style function on a phone: use active: classes.',
  },
  {
    selector:
      'JSXOpeningElement[name.object.name="Animated"] > JSXAttribute[name.name="className"]',
    message: 'Animated components drop className: put it on an inner View.',
  },
  {
    selector:
      'BinaryExpression[left.object.name="Platform"][right.value="web"]',
    message:
      'src/ is written for the phone: add a device capability and a fake.',
  },
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: [
    '/android',
    '/build',
    '/ios',
    '/server',
    '/vendor',
    '/src/lib/api/generatedApi.ts',
  ],
  settings: {
    'import/resolver': {node: {extensions: ['.ts', '.tsx', '.js', '.json']}},
  },
  rules: {
    'no-console': 'error',
    'import/no-duplicates': 'error',
  },
  overrides: [
    {
      files: ['*.js'],
      env: {node: true, es2022: true},
    },
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {paths: RESTRICTED_IMPORTS},
        ],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['*.test.ts', '*.test.tsx'],
      rules: {
        'import/no-restricted-paths': [
          'error',
          {
            basePath: __dirname,
            zones: [...layerZones, ...screenZones, ...entryPointZones],
          },
        ],
        'no-restricted-globals': [
          'error',
          '__DEV__',
          'document',
          'localStorage',
          'navigator',
          'window',
        ],
        'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
      },
    },
    {
      files: ['src/{types,styles,locales,lib/helpers}/**/*.ts'],
      rules: {
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {paths: RESTRICTED_IMPORTS, patterns: [GENERATED_API_VALUES]},
        ],
      },
    },
  ],
};
