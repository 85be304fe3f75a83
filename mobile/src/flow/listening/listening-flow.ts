import type { StartConditions } from '@sayso/core/listening'
import { deleteExpiredDraft } from '@/stores/draft-store'
import { createDraftRecorder } from './draft-recorder'
import { createEffectHandler } from './effect-handler'
import type { ListeningDependencies } from './listening-dependencies'
import { createMachineRunner } from './machine-runner'

/** The inputs of Speak. The resulting state is in `stores.listening`. */
export interface ListeningFlow {
  pressOrb(): void
  releaseOrb(): void
  cancelOrbPress(): void
  /** Starts listening as a tap would. For launch links. */
  startListening(): void
  /** Returns to idle and keeps the draft. */
  cancelCommand(): void
  /** Closes the microphone because Speak is no longer visible. */
  interruptListening(): void
  startTyping(): void
  editText(text: string): void
  submitText(): void
  restoreDraft(): void
  discardDraft(): void
}

export function createListeningFlow(dependencies: ListeningDependencies): ListeningFlow {
  const { stores, clock, appLifecycle, permissionFlow, allowanceFlow, commandFlow } = dependencies
  const draftRecorder = createDraftRecorder(dependencies)
  const sendEvent = createMachineRunner(
    stores.listening,
    createEffectHandler(dependencies, draftRecorder)
  )

  function getStartConditions(): StartConditions {
    return {
      hasCommandsLeft: allowanceFlow.hasCommandsLeft(),
      hasPermission: stores.permissions.getState().speech === 'granted',
    }
  }

  function restoreDraft(): void {
    const { draft } = stores.draft.getState()
    if (draft === null) return
    if (draft.state !== 'recording') return void commandFlow.restoreConfirmation()
    draftRecorder.selectDraft(draft.id)
    sendEvent({ type: 'restore', text: draft.transcript })
  }

  deleteExpiredDraft(stores.draft, clock.now())
  appLifecycle.onChange((status) => {
    if (status === 'active') return deleteExpiredDraft(stores.draft, clock.now())
    const isListening = stores.listening.getState().orb.status === 'listening'
    // A permission dialog also deactivates the app, but the user has not left.
    if (isListening || !permissionFlow.isRequestPending()) sendEvent({ type: 'interrupt' })
  })

  return {
    pressOrb: () => sendEvent({ type: 'press', conditions: getStartConditions() }),
    releaseOrb: () => sendEvent({ type: 'release' }),
    cancelOrbPress: () => sendEvent({ type: 'press-cancelled' }),
    startListening: () => sendEvent({ type: 'launch-link', conditions: getStartConditions() }),
    cancelCommand: () => sendEvent({ type: 'cancel' }),
    interruptListening: () => sendEvent({ type: 'interrupt' }),
    startTyping: () => sendEvent({ type: 'start-typing' }),
    editText: (text) => sendEvent({ type: 'edit-text', text }),
    submitText: () => sendEvent({ type: 'submit' }),
    restoreDraft,
    discardDraft: () => stores.draft.setState({ draft: null }),
  }
}
