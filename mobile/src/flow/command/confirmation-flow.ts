import { MESSENGERS } from '@sayso/core/command'
import {
  canAutoRun,
  evaluateAcceptance,
  refreshConfirmation,
  type Confirmation,
  type ConfirmationContext,
} from '@sayso/core/confirmation'
import { buildProbeUrl } from '@sayso/core/handoff'
import type { AdFlow } from '../ad-flow'
import type { ContactIndexFlow } from '../contact-index-flow'
import type { FlowContext } from '../flow-context'
import type { PermissionFlow } from '../permission-flow'
import { getConfirmationContext } from './confirmation-context'
import { createDraftIfAbsent, saveConfirmation } from './confirmation-draft'
import { createCountdown } from './countdown'
import { createHandoffRunner } from './handoff-runner'

interface OpenOptions {
  /** A draft with this id stores the edits, and a handoff deletes it. */
  sourceId: string
  allowsAutoRun: boolean
}

type ConfirmationEdit = (current: Confirmation, context: ConfirmationContext) => Confirmation

/** Runs Confirm for a command that has been counted, from opening to the handoff. */
export interface ConfirmationFlow {
  openConfirmation(confirmation: Confirmation, options: OpenOptions): void
  /** Applies a user's edit, saves it and stops the countdown. */
  editConfirmation(edit: ConfirmationEdit): void
  /** Hands off. Ignored while the command is blocked or a handoff is in progress. */
  acceptConfirmation(): Promise<void>
  /** Keeps the draft. Has no effect when Confirm is closed. */
  closeConfirmation(): void
  /** Like `closeConfirmation`, for a screen that the navigator is already removing. */
  endSession(): void
  stopCountdown(): void
}

export function createConfirmationFlow(
  context: FlowContext,
  flows: { adFlow: AdFlow; contactIndexFlow: ContactIndexFlow; permissionFlow: PermissionFlow }
): ConfirmationFlow {
  const { appLifecycle, linkOpener, navigator, stores } = context
  const store = stores.confirmation
  const countdown = createCountdown(context, flows.permissionFlow, acceptConfirmation)
  const handoffRunner = createHandoffRunner(context)

  function openConfirmation(confirmation: Confirmation, options: OpenOptions): void {
    flows.adFlow.cancelInterstitial()
    countdown.stop()
    if (options.allowsAutoRun && stores.settings.getState().autoRun) countdown.arm()
    const sessionId = store.getState().sessionId + 1
    store.setState({
      ...store.getInitialState(),
      status: 'open',
      confirmation,
      sessionId,
      sourceId: options.sourceId,
      isAwaitingContacts: true,
    })
    navigator.showConfirm()
    void probeMessengers()
    void loadContacts().then(() => {
      if (isSessionActive(sessionId)) finishOpening()
    })
  }

  async function loadContacts(): Promise<void> {
    if (stores.permissions.getState().contacts === 'undetermined') {
      await flows.permissionFlow.requestContactsPermission()
    }
    await flows.contactIndexFlow.waitForIndex()
  }

  function finishOpening(): void {
    applyContacts()
    store.setState({ isAwaitingContacts: false })
    countdown.startIfArmed()
  }

  function applyContacts(): void {
    applyEdit(refreshConfirmation)
    const { confirmation } = store.getState()
    if (confirmation && !canAutoRun(confirmation, getConfirmationContext(context))) countdown.stop()
  }

  async function probeMessengers(): Promise<void> {
    const urls = MESSENGERS.map((messenger) => buildProbeUrl(messenger, linkOpener.getPlatform()))
    const results = await Promise.all(urls.map(handoffRunner.canOpenUrl))
    store.setState({ unavailableChannels: MESSENGERS.filter((_, index) => !results[index]) })
  }

  function editConfirmation(edit: ConfirmationEdit): void {
    countdown.stop()
    if (store.getState().failure) store.setState({ failure: null })
    applyEdit(edit)
  }

  function applyEdit(edit: ConfirmationEdit): void {
    const { confirmation: current, status } = store.getState()
    if (!current || status !== 'open') return
    const confirmation = edit(current, getConfirmationContext(context))
    store.setState({ confirmation })

    if (confirmation.messageText !== current.messageText) createDraftIfAbsent(context, confirmation)
    saveConfirmation(context, confirmation)
  }

  async function acceptConfirmation(): Promise<void> {
    const { confirmation, sourceId, sessionId, status } = store.getState()
    if (!confirmation || status !== 'open') return
    const { plan } = evaluateAcceptance(confirmation, getConfirmationContext(context))
    if (!plan) return

    countdown.stop()
    store.setState({ status: 'handing-off', failure: null })
    const result = await handoffRunner.runHandoff(plan)
    if (result === 'opened' && stores.draft.getState().draft?.id === sourceId) {
      stores.draft.setState({ draft: null })
    }
    if (!isSessionActive(sessionId)) return

    if (result === 'opened') {
      flows.adFlow.scheduleInterstitial()
      closeConfirmation()
    } else if (result === 'unavailable') {
      const unavailableChannels = [...store.getState().unavailableChannels, confirmation.channel]
      store.setState({ status: 'open', unavailableChannels })
    } else {
      store.setState({ status: 'open', failure: result })
    }
  }

  function closeConfirmation(): void {
    if (store.getState().status === 'closed') return
    endSession()
    navigator.dismissModals()
  }

  function endSession(): void {
    countdown.stop()
    store.setState({ status: 'closed' })
  }

  function isSessionActive(sessionId: number): boolean {
    const state = store.getState()
    return state.sessionId === sessionId && state.status !== 'closed'
  }

  stores.contactIndex.subscribe(({ index }, previous) => {
    if (index !== previous.index) applyContacts()
  })
  // The user may be returning from installing a messenger.
  appLifecycle.onChange((status) => {
    if (status === 'active' && store.getState().status === 'open') void probeMessengers()
  })

  return {
    openConfirmation,
    editConfirmation,
    acceptConfirmation,
    closeConfirmation,
    endSession,
    stopCountdown: countdown.stop,
  }
}
