import type { OrbState } from '@sayso/core/listening'

export type OrbAppearance = 'idle' | 'disabled' | 'tapped' | 'held' | 'processing' | 'error'

export function getOrbAppearance(orb: OrbState, hasCommandsLeft: boolean): OrbAppearance {
  switch (orb.status) {
    case 'listening':
      return orb.gesture.mode === 'tapped' ? 'tapped' : 'held'
    case 'awaiting-final':
    case 'parsing':
      return 'processing'
    case 'error':
      return 'error'
    default:
      return hasCommandsLeft ? 'idle' : 'disabled'
  }
}
