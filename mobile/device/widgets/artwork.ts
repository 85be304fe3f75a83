// The app config loads this file, and it resolves no `@/` imports.
import { ORB_GLYPH_COLOR, ORB_GRADIENTS, type ColorScheme } from '../../src/lib/theme/tokens'
import { GLYPH_SHAPES, type GlyphName } from './glyphs'

export function buildGlyphSvg(name: GlyphName, color: string): string {
  return wrapSvg(24, buildGlyphGroup(name, color))
}

/** The orb's core with its microphone, filling the image. */
export function buildOrbSvg(colorScheme: ColorScheme): string {
  const [startColor, endColor] = ORB_GRADIENTS[colorScheme].ready
  return wrapSvg(
    54,
    `<defs>
      <linearGradient id="orb-${colorScheme}" x1="0.25" y1="0" x2="0.75" y2="1">
        <stop offset="0" stop-color="${startColor}"/>
        <stop offset="1" stop-color="${endColor}"/>
      </linearGradient>
    </defs>
    <circle cx="27" cy="27" r="27" fill="url(#orb-${colorScheme})"/>
    <g transform="translate(15 15)">${buildGlyphGroup('microphone', ORB_GLYPH_COLOR)}</g>`
  )
}

function buildGlyphGroup(name: GlyphName, color: string): string {
  return `<g fill="none" stroke="${color}" stroke-width="1.75" stroke-linecap="round" stroke-linejoin="round">${GLYPH_SHAPES[name]}</g>`
}

function wrapSvg(size: number, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 ${size} ${size}">${content}</svg>`
}
