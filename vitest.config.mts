import { fileURLToPath } from 'node:url'
import { defineConfig } from 'vitest/config'

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('./mobile/src', import.meta.url)) } },
  test: {
    include: ['{core,server,mobile,dev}/test/**/*.test.ts'],
    setupFiles: ['./vitest.setup.mts'],
    testTimeout: 30_000,
  },
})
