import type { Channel } from '@sayso/core/command'
import type { Confirmation } from '@sayso/core/confirmation'
import { createStore, type StoreApi } from 'zustand/vanilla'

/** `call-not-started` usually means that the user cancelled iOS's call prompt, so it is no error. */
export type HandoffFailure = 'call-not-started' | 'copy-failed' | 'open-failed'

export interface ConfirmationState {
  status: 'closed' | 'open' | 'handing-off'
  /** Retained after closing, so that the screen keeps its content while it animates out. */
  confirmation: Confirmation | null
  /** Incremented each time that Confirm opens with a command. */
  sessionId: number
  /** The id of the draft, or of the history entry that is being repeated. */
  sourceId: string | null
  /** True until the permission dialog has been answered and the address book has been indexed. */
  isAwaitingContacts: boolean
  /** The seconds until auto-run accepts. Null when no countdown was started. */
  countdown: number | 'stopped' | null
  /** The channels whose links the device cannot open. */
  unavailableChannels: Channel[]
  failure: HandoffFailure | null
}
export type ConfirmationStore = StoreApi<ConfirmationState>

export function createConfirmationStore(): ConfirmationStore {
  return createStore<ConfirmationState>(() => ({
    status: 'closed',
    confirmation: null,
    sessionId: 0,
    sourceId: null,
    isAwaitingContacts: false,
    countdown: null,
    unavailableChannels: [],
    failure: null,
  }))
}
