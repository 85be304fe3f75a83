import { describe, expect, test } from 'vitest'
import { hex as getContrastRatio } from 'wcag-contrast'
import { COLOR_TOKENS } from '@/lib/theme/tokens'

const SURFACES = ['background', 'card', 'muted', 'primary-soft', 'destructive-soft']
const TEXT_PAIRS = [
  ...['foreground', 'muted-foreground', 'primary', 'destructive'].flatMap((text) =>
    SURFACES.map((surface) => [text, surface])
  ),
  ['primary-foreground', 'primary'],
]

describe.each(Object.entries(COLOR_TOKENS))('%s theme', (_scheme, colors) => {
  test.each(TEXT_PAIRS)('%s text on %s has a contrast of 4.5', (text, surface) => {
    expect(getContrastRatio(colors[text], colors[surface])).toBeGreaterThanOrEqual(4.5)
  })

  test.each(['background', 'card'])('a field edge on %s has a contrast of 3', (surface) => {
    expect(getContrastRatio(colors.input, colors[surface])).toBeGreaterThanOrEqual(3)
  })
})
