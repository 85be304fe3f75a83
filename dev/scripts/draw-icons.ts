// Draws the app icons, the splash images, the favicon and Android's widget preview from the design
// tokens. Run it after a token changes, and commit the PNG files.
import { chromium } from '@playwright/test'
import { buildGlyphSvg, buildOrbSvg } from '@sayso/mobile/device/widgets/artwork'
import { readFileSync } from 'node:fs'
import path from 'node:path'
import { COLOR_TOKENS, type ColorScheme } from '@sayso/mobile/src/lib/theme/tokens'
import { findChromium } from './chromium'

const REPOSITORY_ROOT = path.resolve(__dirname, '../..')
const TITLE_FONT_PATH =
  require.resolve('@expo-google-fonts/literata/500Medium/Literata_500Medium.ttf')

/** Android masks the outer third of an adaptive icon, and guarantees only 66 of its 108 dp. */
const ADAPTIVE_ICON_SCALE = 0.68

interface ImageSpec {
  width: number
  height: number
  svg: string
}

const IMAGES: Record<string, ImageSpec> = {
  'mobile/assets/icon-light.png': buildSquareImage(
    1024,
    drawBackground(COLOR_TOKENS.light.background) + drawRingedOrb('light')
  ),
  // iOS supplies the background of the dark icon, and tints the greyscale one.
  'mobile/assets/icon-dark.png': buildSquareImage(1024, drawRingedOrb('dark')),
  'mobile/assets/icon-tinted.png': buildSquareImage(
    1024,
    drawBackground('black') + drawMonochromeOrb()
  ),
  'mobile/assets/adaptive-icon.png': buildSquareImage(
    432,
    drawRingedOrb('light'),
    ADAPTIVE_ICON_SCALE
  ),
  'mobile/assets/adaptive-icon-monochrome.png': buildSquareImage(
    432,
    drawMonochromeOrb(),
    ADAPTIVE_ICON_SCALE
  ),
  'mobile/assets/splash-light.png': buildSquareImage(592, centerSvg(buildOrbSvg('light'), 100)),
  'mobile/assets/splash-dark.png': buildSquareImage(592, centerSvg(buildOrbSvg('dark'), 100)),
  'mobile/assets/widget-preview.png': buildWidgetPreview(),
  'dev/assets/favicon.png': buildSquareImage(48, centerSvg(buildOrbSvg('light'), 100)),
}

void writeImages()

async function writeImages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() })
  const page = await browser.newPage()
  for (const [filePath, { width, height, svg }] of Object.entries(IMAGES)) {
    await page.setViewportSize({ width, height })
    await page.setContent(`<body style="margin: 0; overflow: hidden">${svg}</body>`)
    await page.screenshot({ path: path.join(REPOSITORY_ROOT, filePath), omitBackground: true })
    console.log(filePath)
  }
  await browser.close()
}

/** `content` is drawn on a 100 x 100 grid whose origin is the centre. */
function buildSquareImage(size: number, content: string, scale = 1): ImageSpec {
  const svg = `<svg viewBox="-50 -50 100 100"><g transform="scale(${scale})">${content}</g></svg>`
  return { width: size, height: size, svg }
}

function centerSvg(svg: string, size: number): string {
  const href = `data:image/svg+xml,${encodeURIComponent(svg)}`
  return `<image href="${href}" x="${-size / 2}" y="${-size / 2}" width="${size}" height="${size}"/>`
}

function drawBackground(color: string): string {
  return `<rect x="-50" y="-50" width="100" height="100" fill="${color}"/>`
}

function drawRings(color: string): string {
  return `<g fill="none" stroke="${color}" stroke-width="0.9">
    <circle r="36.5" opacity="0.45"/>
    <circle r="42" opacity="0.18"/>
  </g>`
}

function drawRingedOrb(colorScheme: ColorScheme): string {
  return drawRings(COLOR_TOKENS[colorScheme].primary) + centerSvg(buildOrbSvg(colorScheme), 62)
}

/** Only the alpha channel of a themed icon is used, so the microphone is cut out of the core. */
function drawMonochromeOrb(): string {
  const microphone = centerSvg(buildGlyphSvg('microphone', 'black'), 32)
  return `<mask id="cutout">${drawBackground('white')}${microphone}</mask>
    ${drawRings('white')}
    <circle r="31" fill="white" mask="url(#cutout)"/>`
}

/** One image serves both languages, so bars stand for the names. */
function buildWidgetPreview(): ImageSpec {
  const colors = COLOR_TOKENS.light
  const fontUrl = `data:font/ttf;base64,${readFileSync(TITLE_FONT_PATH, 'base64')}`
  const tiles = (['phone', 'messages', 'telegram', 'mail'] as const).map(
    (channel, index) => `
      <g transform="translate(${108 + (index % 2) * 112} ${12 + Math.floor(index / 2) * 70})">
        <rect width="106" height="64" rx="10" fill="${colors.card}" stroke="${colors.border}"/>
        <rect x="10" y="17" width="64" height="9" rx="4.5" fill="${colors.border}"/>
        <g transform="translate(17 42)">${centerSvg(buildGlyphSvg(channel, colors.primary), 14)}</g>
        <rect x="29" y="38.5" width="36" height="7" rx="3.5" fill="${colors.muted}"/>
      </g>`
  )
  const svg = `<svg viewBox="0 0 338 158">
    <style>@font-face { font-family: Title; src: url(${fontUrl}) }</style>
    <rect width="338" height="158" rx="22" fill="${colors.background}"/>
    <g transform="translate(54 64)">${centerSvg(buildOrbSvg('light'), 80)}</g>
    <text x="54" y="130" text-anchor="middle" font-family="Title" font-size="19" fill="${colors.foreground}">Sayso</text>
    ${tiles.join('')}
  </svg>`
  return { width: 676, height: 316, svg }
}
