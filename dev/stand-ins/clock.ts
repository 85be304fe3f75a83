import type { Clock } from '@/ports/adapters'
import { createControlStore } from './control-store'

export const clockControls = createControlStore('clock', { offsetMs: 0 })

export const fakeClock: Clock = {
  now: () => Date.now() + clockControls.getState().offsetMs,
}
