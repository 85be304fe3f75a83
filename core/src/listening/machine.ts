import type { ListeningEvent, Transition } from './events.ts'
import {
  handleLaunchLink,
  handlePermissionResult,
  handlePress,
  handlePressCancelled,
  handleRelease,
} from './gesture-handlers.ts'
import {
  enterError,
  enterIdle,
  finishListening,
  resetOrb,
  startParsing,
  updateTranscript,
} from './orb-transitions.ts'
import { handleRecognitionEvent } from './recognition-handlers.ts'
import { reconcileRecognition } from './recognition-lifecycle.ts'
import type { ListeningState } from './state.ts'
import { handleExpiredTimeout } from './timeouts.ts'
import { createTranscript } from './transcript.ts'

/** The orb's state machine. It is pure: the caller supplies `now` and runs the effects in order. */
export function applyListeningEvent(
  state: ListeningState,
  event: ListeningEvent,
  now: number
): Transition {
  const transition: Transition = { state: { ...state }, effects: [], now }
  dispatchEvent(transition, event)
  reconcileRecognition(transition)
  return transition
}

function dispatchEvent(transition: Transition, event: ListeningEvent): void {
  const { state } = transition
  const { status } = state.orb
  switch (event.type) {
    case 'press':
      return handlePress(transition, event.conditions)
    case 'release':
      return handleRelease(transition)
    case 'press-cancelled':
      return handlePressCancelled(transition)
    case 'launch-link':
      return handleLaunchLink(transition, event.conditions)
    case 'permission-result':
      return handlePermissionResult(transition, event.isGranted)
    case 'recognition':
      return handleRecognitionEvent(transition, event.recognitionId, event.event)
    case 'tick':
      return handleExpiredTimeout(transition)
    case 'cancel':
      return enterIdle(transition)
    case 'interrupt':
      // A user who is typing may leave to copy something.
      if (status === 'typing') transition.effects.push({ type: 'flush-draft' })
      else enterIdle(transition)
      return
    case 'restore':
      if (status !== 'idle') return
      state.orb = { status: 'restored' }
      state.isRestored = true
      state.transcript = createTranscript(event.text)
      return
    case 'start-typing':
      if (status === 'idle') transition.effects.push({ type: 'begin-draft' })
      if (status === 'idle' || status === 'error') state.orb = { status: 'typing' }
      return
    case 'edit-text':
      if (status === 'typing') updateTranscript(transition, createTranscript(event.text))
      return
    case 'submit':
      if (status === 'restored' || status === 'typing') startParsing(transition)
      return
    case 'auto-finish':
      return finishListening(transition)
    case 'parse-result':
      if (status !== 'parsing' || event.parseId !== state.lastParseId) return
      return event.isCommand ? resetOrb(transition) : enterError(transition, 'not-a-command')
  }
}
