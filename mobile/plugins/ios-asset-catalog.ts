import { buildGlyphSvg } from '../device/widgets/artwork'
import { GLYPH_SHAPES, type GlyphName } from '../device/widgets/glyphs'
import {
  COLOR_TOKENS,
  ORB_GLYPH_COLOR,
  ORB_GRADIENTS,
  type ColorToken,
} from '../src/lib/theme/tokens'
import type { GeneratedFiles } from './with-generated-files'

const CATALOG_DIRECTORY = 'generated/Assets.xcassets'

/** The widget extension's colours and icons. */
export function buildAssetCatalog(): GeneratedFiles {
  const { light, dark } = COLOR_TOKENS
  const tokenNames = Object.keys(light) as ColorToken[]
  const glyphNames = Object.keys(GLYPH_SHAPES) as GlyphName[]
  return Object.assign(
    { [`${CATALOG_DIRECTORY}/Contents.json`]: buildContentsJson({}) },
    ...tokenNames.map((name) => buildColorSet(name, light[name], dark[name])),
    buildColorSet('orb-start', ORB_GRADIENTS.light.ready[0], ORB_GRADIENTS.dark.ready[0]),
    buildColorSet('orb-end', ORB_GRADIENTS.light.ready[1], ORB_GRADIENTS.dark.ready[1]),
    buildColorSet('orb-glyph', ORB_GLYPH_COLOR, ORB_GLYPH_COLOR),
    ...glyphNames.map(buildImageSet)
  )
}

// The `colors` option of @bacons/apple-targets labels sRGB values as Display P3, which shifts them.
function buildColorSet(name: string, lightHex: string, darkHex: string): GeneratedFiles {
  const appearances = [{ appearance: 'luminosity', value: 'dark' }]
  return {
    [`${CATALOG_DIRECTORY}/color-${name}.colorset/Contents.json`]: buildContentsJson({
      colors: [
        { idiom: 'universal', color: convertColor(lightHex) },
        { idiom: 'universal', color: convertColor(darkHex), appearances },
      ],
    }),
  }
}

function convertColor(hex: string): object {
  const [red, green, blue] = [1, 3, 5].map((index) => `0x${hex.slice(index, index + 2)}`)
  return { 'color-space': 'srgb', components: { red, green, blue, alpha: '1.000' } }
}

function buildImageSet(name: GlyphName): GeneratedFiles {
  const directory = `${CATALOG_DIRECTORY}/glyph-${name}.imageset`
  return {
    // Swift draws it as a template image, which replaces the colour.
    [`${directory}/${name}.svg`]: buildGlyphSvg(name, '#000000'),
    [`${directory}/Contents.json`]: buildContentsJson({
      images: [{ idiom: 'universal', filename: `${name}.svg` }],
      properties: { 'preserves-vector-representation': true },
    }),
  }
}

function buildContentsJson(contents: object): string {
  return JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } }, null, 2)
}
