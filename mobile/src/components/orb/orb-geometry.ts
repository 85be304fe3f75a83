// The orb is drawn in a square field whose origin is its centre, and is scaled to fit the screen.

export const FIELD_SIZE = 260
export const CORE_SIZE = 148
export const INNER_RING_RADIUS = 94
export const OUTER_RING_RADIUS = 116
export const RAY_START_RADIUS = 88
export const RAY_END_RADIUS = 127

const MIN_FIELD_SIZE = 150
const FULL_SIZE_SCREEN_HEIGHT = 844
const SHRINK_RATE = 0.4

const RAY_COUNT = 56
const MIN_RAY_LENGTH = 5
const MAX_RAY_GROWTH = RAY_END_RADIUS - RAY_START_RADIUS - MIN_RAY_LENGTH

/** Rays keep this much movement in silence, to show that the microphone is open. */
const SILENCE_LEVEL = 0.12
const LEVEL_ATTACK_MS = 45
const LEVEL_DECAY_MS = 260

const RAYS = Array.from({ length: RAY_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / RAY_COUNT
  const x = Math.cos(angle)
  const y = Math.sin(angle)
  return {
    angle,
    x,
    y,
    moveCommand: `M${(x * RAY_START_RADIUS).toFixed(1)} ${(y * RAY_START_RADIUS).toFixed(1)}`,
  }
})

/** One SVG path for all rays: animating 56 separate lines halves the frame rate. */
export function buildRayPath(level: number, timeMs: number): string {
  'worklet'
  const growth = MAX_RAY_GROWTH * (SILENCE_LEVEL + (1 - SILENCE_LEVEL) * level)
  let path = ''
  for (const { angle, x, y, moveCommand } of RAYS) {
    // Waves that travel in opposite directions form lobes that swell instead of spinning.
    const wave =
      0.5 +
      0.2 * Math.sin(3 * angle + timeMs / 520) +
      0.19 * Math.sin(5 * angle - timeMs / 340) +
      0.11 * Math.sin(8 * angle + timeMs / 190)
    const length = MIN_RAY_LENGTH + growth * wave
    path += `${moveCommand}l${Math.round(x * length * 10) / 10} ${Math.round(y * length * 10) / 10}`
  }
  return path
}

/** Moves `level` towards `targetLevel` with a fast rise and a slow fall, at any frame rate. */
export function smoothLevel(level: number, targetLevel: number, elapsedMs: number): number {
  'worklet'
  const timeConstantMs = targetLevel > level ? LEVEL_ATTACK_MS : LEVEL_DECAY_MS
  return level + (targetLevel - level) * (1 - Math.exp(-elapsedMs / timeConstantMs))
}

/** The field shrinks on short screens, to leave room for the transcript and cards. */
export function getOrbSize(screenHeight: number): number {
  const size = FIELD_SIZE - (FULL_SIZE_SCREEN_HEIGHT - screenHeight) * SHRINK_RATE
  return Math.min(Math.max(size, MIN_FIELD_SIZE), FIELD_SIZE)
}
