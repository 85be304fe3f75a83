import { expect, it } from 'vitest'
import { findSourceViolations } from '../../scripts/release-sources'

it.each([
  '/dev/stand-ins/contacts.ts',
  '/mobile/test/support/memory-storage.ts',
  '/e2e/support/records.ts',
  '/node_modules/@sayso/dev/index.tsx',
])('reports %s', (source) => {
  expect(findSourceViolations(['/mobile/index.ts', source])).toEqual([
    `the bundle contains ${source}`,
  ])
})

it.each(['/mobile/device/link-opener.ts', '/node_modules/library/dev/index.js'])(
  'accepts %s',
  (source) => {
    expect(findSourceViolations(['/mobile/index.ts', source])).toEqual([])
  }
)

it('reports a source map without the release entry', () => {
  expect(findSourceViolations([])).toEqual(['the source map lacks /mobile/index.ts'])
})
