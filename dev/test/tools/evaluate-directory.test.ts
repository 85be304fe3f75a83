import { join } from 'node:path'
import { expect, it } from 'vitest'
import { evaluateDirectory } from '../../tools/evaluate-directory'

// The row "Ring Tess" is mislabelled on purpose, to produce a miss.
const { tallies, misses } = await evaluateDirectory(join(import.meta.dirname, 'cases'))

it.each([
  ['Action right', 'nested/commands-sample.jsonl', 3, 3],
  ['Non-commands refused', 'nested/commands-sample.jsonl', 1, 1],
  ['Contact right', 'nested/commands-sample.jsonl', 1, 1],
  ['Reported speech turned exactly', 'nested/rephrase-sample.jsonl', 1, 1],
  ['Direct speech left alone', 'nested/rephrase-sample.jsonl', 1, 1],
  ['Name offered first (uk)', 'nested/names-sample.jsonl', 1, 1],
  ['Everyday action, channel and text right (en)', 'everyday.jsonl', 2, 2],
  ['Everyday wholly right (en)', 'everyday.jsonl', 1, 2],
  ['No auto-run on a wrong person or a non-command', 'everyday.jsonl', 1, 2],
  ['Auto-run on a plain call to a saved name', 'contacts.json', 1, 1],
])('tallies %j in %s', (measure, fileName, passCount, caseCount) => {
  expect(tallies[measure]?.[join(fileName)]).toEqual({ passCount, caseCount })
})

it('lists each failed case once', () => {
  expect(misses).toMatchObject([{ text: 'Ring Tess', actual: { people: ['tess'] } }])
})
