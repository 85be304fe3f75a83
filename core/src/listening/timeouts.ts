import type { Transition } from './events.ts'
import { HOLD_THRESHOLD_MS } from './gesture-handlers.ts'
import { enterError, enterIdle, startParsing } from './orb-transitions.ts'
import { handleEnd } from './recognition-handlers.ts'
import { abortRecognition, updateRecognition } from './recognition-lifecycle.ts'
import type { ListeningState } from './state.ts'
import { getTranscriptText } from './transcript.ts'

const FINAL_RESULT_TIMEOUT_MS = 800
const AUTO_FINISH_SILENCE_MS = 1_500
const INACTIVITY_TIMEOUT_MS = 120_000
const START_EVENT_TIMEOUT_MS = 4_000
const END_EVENT_TIMEOUT_MS = 1_500
const ABORT_SETTLE_MS = 250

interface Timeout {
  deadline: number
  /** Absent when the tick only has to trigger `reconcileRecognition`. */
  onExpire?(transition: Transition): void
}

/** The time at which the machine needs its next `tick` event, or null if it needs none. */
export function getNextDeadline(state: ListeningState): number | null {
  return findEarliestTimeout(state)?.deadline ?? null
}

/** Handles the earliest timeout only, because its handler can cancel the others. */
export function handleExpiredTimeout(transition: Transition): void {
  const timeout = findEarliestTimeout(transition.state)
  if (timeout && timeout.deadline <= transition.now) timeout.onExpire?.(transition)
}

// Timeouts are derived from the state, so none can outlive the state that it belongs to.
function findEarliestTimeout(state: ListeningState): Timeout | undefined {
  const timeouts = [...listOrbTimeouts(state), ...listRecognitionTimeouts(state)]
  return timeouts.sort((left, right) => left.deadline - right.deadline)[0]
}

function listOrbTimeouts(state: ListeningState): Timeout[] {
  const { orb, lastWordAt } = state
  if (orb.status === 'awaiting-final') {
    return [{ deadline: orb.finishedAt + FINAL_RESULT_TIMEOUT_MS, onExpire: startParsing }]
  }
  if (orb.status !== 'listening') return []

  const timeouts: Timeout[] = [
    { deadline: lastWordAt + INACTIVITY_TIMEOUT_MS, onExpire: handleInactivity },
  ]
  if (orb.gesture.mode === 'pressed') {
    timeouts.push({ deadline: orb.gesture.pressedAt + HOLD_THRESHOLD_MS, onExpire: beginHold })
  }
  if (orb.gesture.mode === 'tapped' && state.isAutoFinishCheckPending) {
    timeouts.push({ deadline: lastWordAt + AUTO_FINISH_SILENCE_MS, onExpire: checkAutoFinish })
  }
  if (state.recognition === null) timeouts.push({ deadline: state.retryAt })
  return timeouts
}

function listRecognitionTimeouts({ recognition }: ListeningState): Timeout[] {
  if (recognition === null || recognition.status === 'open') return []
  const { status, statusChangedAt } = recognition
  return status === 'starting'
    ? [{ deadline: statusChangedAt + START_EVENT_TIMEOUT_MS, onExpire: handleMissingStart }]
    : [{ deadline: statusChangedAt + END_EVENT_TIMEOUT_MS, onExpire: handleMissingEnd }]
}

function beginHold({ state, effects }: Transition): void {
  if (state.orb.status !== 'listening') return
  state.orb = { ...state.orb, gesture: { ...state.orb.gesture, mode: 'held' } }
  effects.push({ type: 'play-haptic', kind: 'light' })
}

function checkAutoFinish({ state, effects }: Transition): void {
  state.isAutoFinishCheckPending = false
  effects.push({ type: 'check-auto-finish', text: getTranscriptText(state.transcript) })
}

function handleInactivity(transition: Transition): void {
  if (getTranscriptText(transition.state.transcript) === '') enterError(transition, 'nothing-heard')
  else enterIdle(transition)
}

function handleMissingStart(transition: Transition): void {
  updateRecognition(transition, { errorCode: 'failed' })
  abortRecognition(transition)
}

function handleMissingEnd(transition: Transition): void {
  const { state, effects, now } = transition
  if (state.recognition === null) return
  effects.push({ type: 'abort-recognition' })
  // The abort can emit events, and they must not be attributed to the next recognition.
  state.retryAt = now + ABORT_SETTLE_MS
  handleEnd(transition, state.recognition)
}
