import { CHANNELS } from '@sayso/core/command'
import { readFileSync } from 'node:fs'
import { expect, test } from 'vitest'
import { GLYPH_SHAPES } from '../../../device/widgets/glyphs'

// The icon components import React Native, which Node can't load, so their sources are read as text.
const readSource = (specifier) => readFileSync(require.resolve(specifier), 'utf8')
const listPathData = (source) => [...source.matchAll(/\bd(?:=|: )"(.+?)"/g)].map(([, data]) => data)

function findIconModule(channel) {
  const source = readSource('../../../src/components/channel/channel-icons.ts')
  const [, componentName] = source.match(`${channel}: (\\w+)`)
  return source.match(`import ${componentName} from '(.+)'`)[1]
}

test.each(CHANNELS)('the %s glyph has the paths of the icon in the app', (channel) => {
  const expectedPathData = listPathData(readSource(findIconModule(channel)))
  expect(expectedPathData).not.toEqual([])
  expect(listPathData(GLYPH_SHAPES[channel])).toEqual(expectedPathData)
})
