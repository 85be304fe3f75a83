import type { Clock } from '@/ports/adapters'
import { createControlStore } from './control-store'

export const clockControls = createControlStore('clock', { offsetMs: 0 })

export const fakeClock: Clock = {
  now: () => Date.now() + clockControls.getState().offsetMs,
}

/** Moves by calendar days, because a daylight-saving day is not 24 hours long. */
export function advanceClock(dayCount: number): void {
  const now = fakeClock.now()
  const target = new Date(now)
  target.setDate(target.getDate() + dayCount)
  clockControls.setState(({ offsetMs }) => ({ offsetMs: offsetMs + target.getTime() - now }))
}
