import { defineConfig, type OxlintOverride } from 'oxlint';

/** A server feature may import features of its own layer and of earlier layers. */
const serverLayers = [
  ['outbox', 'accounts', 'contracts', 'ledger', 'holidays', 'files', 'staff', 'centres', 'notices'],
  ['links', 'bills', 'tariffs'],
  ['pay', 'auto-debit', 'readings', 'reports'],
  ['visits', 'requests'],
  ['home', 'moving', 'reminders', 'imports', 'exports', 'account-deletion', 'insights', 'papers'],
  ['customers', 'overview', 'system'],
];

const nonProductionImports = {
  group: ['**/dev/**', '**/test/**', '**/bench/**', '@city-gas/dev-*', '@city-gas/dev-*/**'],
  message: 'Production code must not import dev/, test/ or bench/. Entry points inject services.',
};

const layerOverrides = serverLayers.slice(0, -1).map((features, layerIndex): OxlintOverride => {
  const upwardImports = {
    group: serverLayers
      .slice(layerIndex + 1)
      .flat()
      .map((feature) => `../${feature}/**`),
    message: 'A feature must not import a feature of a higher layer.',
  };
  return {
    files: features.map((feature) => `apps/server/src/features/${feature}/**`),
    rules: {
      'no-restricted-imports': ['error', { patterns: [nonProductionImports, upwardImports] }],
    },
  };
});

export default defineConfig({
  plugins: ['typescript', 'unicorn', 'oxc', 'import', 'react'],
  categories: { correctness: 'error' },
  options: { typeAware: true },
  // Its types come from packages that `npm ci` does not install.
  ignorePatterns: ['bench/peer'],
  rules: {
    eqeqeq: 'error',
    'no-nested-ternary': 'error',
    'prefer-const': 'error',
    'import/no-cycle': 'error',
    'import/no-duplicates': 'error',
    'typescript/ban-ts-comment': 'error',
    'typescript/no-explicit-any': 'error',
    'typescript/no-non-null-assertion': 'error',
    'typescript/switch-exhaustiveness-check': [
      'error',
      { considerDefaultExhaustiveForUnions: true },
    ],
  },
  overrides: [
    {
      files: ['apps/**', 'packages/**'],
      rules: {
        'no-restricted-imports': ['error', { patterns: [nonProductionImports] }],
        'react/rules-of-hooks': 'error',
      },
    },
    ...layerOverrides,
    // Vitest and Playwright require a fixture's first parameter to be an object pattern.
    { files: ['test/**'], rules: { 'no-empty-pattern': 'off' } },
  ],
});
