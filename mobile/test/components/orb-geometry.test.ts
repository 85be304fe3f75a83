import fc from 'fast-check'
import { expect, test } from 'vitest'
import { buildRayPath, FIELD_SIZE, getOrbSize, smoothLevel } from '@/components/orb/orb-geometry'

function listRayEndRadii(path) {
  return [...path.matchAll(/M(\S+) (\S+?)l(\S+) ([^M]+)/g)].map(([, x, y, deltaX, deltaY]) =>
    Math.hypot(Number(x) + Number(deltaX), Number(y) + Number(deltaY))
  )
}

test('rays stay inside the field at every level and time', () => {
  fc.assert(
    fc.property(fc.double({ min: 0, max: 1, noNaN: true }), fc.nat(600_000), (level, timeMs) => {
      const radii = listRayEndRadii(buildRayPath(level, timeMs))
      expect(radii).toHaveLength(56)
      expect(Math.max(...radii)).toBeLessThan(FIELD_SIZE / 2)
    })
  )
})

test('a higher level gives longer rays', () => {
  const getLongestRadius = (level) => Math.max(...listRayEndRadii(buildRayPath(level, 0)))
  expect(getLongestRadius(1)).toBeGreaterThan(getLongestRadius(0) + 20)
})

test('the level rises faster than it falls', () => {
  expect(smoothLevel(0, 1, 50)).toBeGreaterThan(3 * (1 - smoothLevel(1, 0, 50)))
})

test('smoothing is independent of the frame rate', () => {
  expect(smoothLevel(smoothLevel(0, 1, 8), 1, 8)).toBeCloseTo(smoothLevel(0, 1, 16))
})

test.each([
  [568, 150],
  [844, 260],
  [932, 260],
])('a screen height of %i gives an orb of %i', (height, expected) => {
  expect(getOrbSize(height)).toBe(expected)
})
