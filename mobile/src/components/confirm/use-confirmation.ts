import type { CommandDetails, Confirmation, ConfirmationContext } from '@sayso/core/confirmation'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { getConfirmationContext } from '@/flow/command/confirmation-context'
import { useRuntime } from '@/lib/use-runtime'
import type { ConfirmationState } from '@/stores/confirmation-store'

export function useConfirmationState<Value>(selector: (state: ConfirmationState) => Value): Value {
  return useStore(useRuntime().stores.confirmation, selector)
}

/** Renders on every keystroke in the message. Prefer `useCommandDetails`. */
export function useConfirmation(): Confirmation {
  return useConfirmationState(selectConfirmation)
}

export function useCommandDetails(): CommandDetails {
  return useConfirmationState(useShallow(selectCommandDetails))
}

/** Subscribes to the two fields that can change while Confirm is open. */
export function useConfirmationContext(): ConfirmationContext {
  const runtime = useRuntime()
  const index = useStore(runtime.stores.contactIndex, (state) => state.index)
  const unavailableChannels = useConfirmationState((state) => state.unavailableChannels)
  return { ...getConfirmationContext(runtime), index, unavailableChannels }
}

function selectConfirmation({ confirmation }: ConfirmationState): Confirmation {
  if (!confirmation) throw new Error('A part of Confirm was rendered with confirmation=null')
  return confirmation
}

function selectCommandDetails(state: ConfirmationState): CommandDetails {
  const { messageText, ...details } = selectConfirmation(state)
  return details
}
