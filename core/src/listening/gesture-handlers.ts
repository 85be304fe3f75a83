import type { StartConditions, Transition } from './events.ts'
import { enterIdle, enterListening, finishListening } from './orb-transitions.ts'
import type { Gesture } from './state.ts'

export const HOLD_THRESHOLD_MS = 400
const TAP_DEBOUNCE_MS = 300

export function handlePress(transition: Transition, conditions: StartConditions): void {
  const { state, now } = transition
  const { orb } = state
  const gesture: Gesture = { mode: 'pressed', pressedAt: now }
  const isBounce = now - state.lastTapAt < TAP_DEBOUNCE_MS

  switch (orb.status) {
    case 'idle':
    case 'restored':
    case 'typing':
      return startDictation(transition, gesture, conditions)
    case 'error':
      if (isBounce) return
      if (orb.cause === 'not-a-command') enterIdle(transition)
      return startDictation(transition, gesture, conditions)
    case 'listening':
      if (orb.gesture.mode !== 'tapped') return
      if (isBounce) {
        // The bounce can still become a hold, and then its release must finish listening.
        state.orb = { ...orb, gesture }
        return
      }
      state.lastTapAt = now
      return finishListening(transition)
  }
}

export function handleRelease(transition: Transition): void {
  const { state, now } = transition
  const { orb } = state
  if (!('gesture' in orb) || orb.gesture.mode === 'tapped') return

  if (now - orb.gesture.pressedAt < HOLD_THRESHOLD_MS) {
    state.orb = { ...orb, gesture: { ...orb.gesture, mode: 'tapped' } }
    state.lastTapAt = now
  } else if (orb.status === 'listening') {
    finishListening(transition)
  } else {
    enterIdle(transition)
  }
}

export function handlePressCancelled(transition: Transition): void {
  const { orb } = transition.state
  if ('gesture' in orb && orb.gesture.mode !== 'tapped') enterIdle(transition)
}

/** A link starts a new command. Words from before it remain the draft until a new word arrives. */
export function handleLaunchLink(transition: Transition, conditions: StartConditions): void {
  const { status } = transition.state.orb
  if (status === 'listening' || status === 'requesting-permission') return
  enterIdle(transition)
  startDictation(transition, { mode: 'tapped', pressedAt: transition.now }, conditions)
}

export function handlePermissionResult(transition: Transition, isGranted: boolean): void {
  const { orb } = transition.state
  if (orb.status !== 'requesting-permission') return
  const { mode, pressedAt } = orb.gesture
  const wasHold = mode !== 'tapped' && transition.now - pressedAt >= HOLD_THRESHOLD_MS
  if (isGranted && !wasHold) enterListening(transition, orb.gesture)
  else enterIdle(transition)
}

/** Continues from the words on screen, if there are any. */
function startDictation(
  transition: Transition,
  gesture: Gesture,
  conditions: StartConditions
): void {
  const { state, effects } = transition
  if (!conditions.hasCommandsLeft) {
    effects.push({ type: 'play-haptic', kind: 'error' })
    return
  }
  if (state.orb.status === 'idle') effects.push({ type: 'begin-draft' })
  if (conditions.hasPermission) return enterListening(transition, gesture)
  state.orb = { status: 'requesting-permission', gesture }
  effects.push({ type: 'request-permission' })
}
