import { fileURLToPath } from 'node:url'
import { defineConfig } from 'vitest/config'

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('./mobile/src', import.meta.url)) } },
  test: {
    include: ['{core,server,mobile,dev}/test/**/*.test.ts'],
    setupFiles: ['./vitest.setup.mts'],
    maxWorkers: '100%',
    reporters: 'dot',
    testTimeout: 30_000,
  },
})
