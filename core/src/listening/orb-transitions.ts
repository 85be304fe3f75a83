import type { Transition } from './events.ts'
import { IDLE_ORB, type ErrorCause, type Gesture } from './state.ts'
import {
  commitPartial,
  createTranscript,
  getTranscriptText,
  type Transcript,
} from './transcript.ts'

/** A hold that is shorter than this and has no words was probably meant as a tap. */
const SHORT_HOLD_MS = 1_000

export function enterListening({ state, now }: Transition, gesture: Gesture): void {
  state.orb = { status: 'listening', gesture, hasMicrophoneOpened: false }
  state.consecutiveFailureCount = 0
  state.retryAt = now
  state.lastWordAt = now
  state.isAutoFinishCheckPending = false
}

export function finishListening(transition: Transition): void {
  const { state, effects, now } = transition
  if (state.orb.status !== 'listening') return
  const { mode, pressedAt } = state.orb.gesture
  const wasShortHold = mode !== 'tapped' && now - pressedAt < SHORT_HOLD_MS
  state.orb = { status: 'awaiting-final', finishedAt: now, wasShortHold }
  effects.push({ type: 'play-haptic', kind: 'light' })
  // Only an open recognition can have heard words that it has not reported yet.
  if (state.recognition?.status !== 'open') startParsing(transition)
}

export function startParsing(transition: Transition): void {
  const { state, effects } = transition
  finalizeTranscript(transition)
  if (getTranscriptText(state.transcript) !== '') {
    state.lastParseId += 1
    state.orb = { status: 'parsing' }
    effects.push({ type: 'start-parse', parseId: state.lastParseId })
  } else if (state.orb.status === 'awaiting-final' && state.orb.wasShortHold) {
    state.orb = { status: 'idle', showsHoldHint: true }
  } else {
    enterError(transition, 'nothing-heard')
  }
}

export function resetOrb({ state }: Transition): void {
  state.orb = IDLE_ORB
  state.isRestored = false
  state.transcript = createTranscript('')
}

/** Abandons the current activity. The words leave the screen and remain in the draft. */
export function enterIdle(transition: Transition): void {
  if (transition.state.orb.status === 'parsing') transition.effects.push({ type: 'abort-parse' })
  finalizeTranscript(transition)
  resetOrb(transition)
}

/** The words remain on screen and in the draft. */
export function enterError(transition: Transition, cause: ErrorCause): void {
  finalizeTranscript(transition)
  transition.state.orb = { status: 'error', cause }
  transition.effects.push({ type: 'play-haptic', kind: 'error' })
}

export function updateTranscript({ state, effects }: Transition, transcript: Transcript): void {
  const previous = state.transcript
  state.transcript = transcript
  if (transcript.segments !== previous.segments || transcript.partial !== previous.partial) {
    effects.push({ type: 'save-draft', transcript })
  }
}

function finalizeTranscript(transition: Transition): void {
  updateTranscript(transition, commitPartial(transition.state.transcript))
  transition.effects.push({ type: 'flush-draft' })
}
