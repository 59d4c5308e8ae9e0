const FEATURES = [
  '0-auth',
  '1-inbox',
  '2-fax-detail',
  '3-compose',
  '4-sent',
  '5-activity',
  '6-bulletins',
  '7-settings',
  '8-subscription',
];

// From top to bottom. A directory imports only from the layers below its own.
const LAYERS = [
  ['navigation'],
  FEATURES,
  ['components'],
  ['store'],
  ['api'],
  ['services'],
  ['theme'],
  ['utils'],
];

const ENTRY_POINT_ONLY = {
  group: ['**/dev/**', '**/services/native', '**/services/native/**'],
  message: 'Only an entry point imports services/native or dev/.',
};

function createLayerOverride(directory, layerIndex) {
  const forbiddenDirectories = LAYERS.slice(0, layerIndex + 1)
    .flat()
    .filter(otherDirectory => otherDirectory !== directory);
  const upwardImports = {
    group: ['App', ...forbiddenDirectories].flatMap(name => [
      `../${name}`,
      `../../${name}`,
      `../../../${name}`,
    ]),
    message: `src/${directory} imports only from lower layers (docs/architecture.md).`,
  };
  return {
    files: [`src/${directory}/**`],
    excludedFiles: ['*.test.*'],
    rules: { 'no-restricted-imports': ['error', { patterns: [upwardImports, ENTRY_POINT_ONLY] }] },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['src/api/generated', 'build', 'playwright-report', 'test-results', 'server'],
  overrides: [
    ...LAYERS.flatMap((layer, layerIndex) =>
      layer.map(directory => createLayerOverride(directory, layerIndex)),
    ),
    {
      files: ['src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
      excludedFiles: ['*.test.*'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
  ],
};
