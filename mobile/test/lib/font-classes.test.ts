import { execFileSync } from 'node:child_process'
import { createRequire } from 'node:module'
import { expect, test } from 'vitest'
import { FONT_FAMILIES } from '@/lib/theme/tokens'

const TAILWIND_CLI = createRequire(import.meta.url).resolve('tailwindcss/lib/cli')

// NativeWind selects a different preset for phones, so the browser tests cannot cover this.
test.each(['ios', 'android'])('the font classes name the bundled fonts on %s', (platform) => {
  const css = execFileSync(process.execPath, [TAILWIND_CLI, '--input', 'global.css'], {
    cwd: new URL('../..', import.meta.url),
    env: { ...process.env, NATIVEWIND_OS: platform },
    encoding: 'utf8',
    stdio: 'pipe',
  })
  const rules = [...css.matchAll(/\.font-([\w-]+) \{\s+font-family: ([^;\n]+)/g)]
  expect(Object.fromEntries(rules.map(([, name, family]) => [name, family]))).toEqual(FONT_FAMILIES)
})
