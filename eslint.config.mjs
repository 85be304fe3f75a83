import expoConfig from 'eslint-config-expo/flat.js'
import { defineConfig, globalIgnores } from 'eslint/config'

// Each layer of the app may import only the layers that follow it.
const APP_LAYERS = ['app', 'components', 'lib', 'flow', 'stores', 'ports']

const layerZones = APP_LAYERS.slice(1).map((layer, index) => ({
  target: `./mobile/src/${layer}`,
  from: APP_LAYERS.slice(0, index + 1).map((outerLayer) => `./mobile/src/${outerLayer}`),
}))

const workspaceZones = [
  { target: './core/src', from: ['./server', './mobile', './dev', './e2e'] },
  { target: './server/src', from: ['./mobile', './dev', './e2e'] },
  { target: './mobile/src', from: ['./mobile/device', './mobile/test', './server', './dev'] },
  {
    target: ['./mobile/device', './mobile/index.ts'],
    from: ['./mobile/test', './server', './dev'],
  },
]

export default defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    'mobile/ios',
    'mobile/android',
    '**/*-env.d.ts',
    'test-results',
  ]),
  expoConfig,
  {
    files: ['**/*.{js,mjs,ts,mts,tsx}'],
    settings: {
      'import/resolver': {
        typescript: { project: ['mobile/tsconfig.json'], noWarnOnMultipleProjects: true },
      },
    },
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...workspaceZones] }],
      // tsc checks exports; these rules would parse every dependency again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/named': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['*/test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['core/src/**', 'mobile/src/{flow,stores}/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-native*', 'expo*'] }],
    },
  },
])
