import type { Language } from '@sayso/core/command'
import {
  canAutoRun,
  createConfirmation,
  createRepeatConfirmation,
  type Confirmation,
} from '@sayso/core/confirmation'
import type { Draft } from '@/stores/draft-store'
import { selectVisibleEntries } from '@/stores/history-store'
import type { AllowanceFlow } from '../allowance-flow'
import type { ContactIndexFlow } from '../contact-index-flow'
import type { FlowContext } from '../flow-context'
import { saveDraft } from '../save-draft'
import { getConfirmationContext } from './confirmation-context'
import type { ConfirmationFlow } from './confirmation-flow'

interface SubmitOptions {
  /** False for a restored draft, which never auto-runs. */
  allowsAutoRun: boolean
}

type SubmitResult = 'confirming' | 'not-a-command' | 'limit-reached' | 'aborted'

/** The entry points of Confirm. This is the only module that counts a command. */
export interface CommandFlow {
  /** Parses the stored draft, counts it and opens Confirm. Every other result keeps the draft. */
  submitDraft(signal: AbortSignal, options: SubmitOptions): Promise<SubmitResult>
  /** Reopens a draft that has been parsed, without auto-run. Counts it unless it was counted. */
  restoreConfirmation(): SubmitResult
  /** Counts a history entry as a new command and opens Confirm. The draft is not affected. */
  repeatCommand(historyId: string): void
  closeConfirmation(): void
  /** True when auto-run, if enabled, would start the countdown for `transcript`. */
  isSureCall(transcript: string, language: Language): boolean
}

interface CommandFlowDependencies {
  allowanceFlow: AllowanceFlow
  confirmationFlow: ConfirmationFlow
  contactIndexFlow: ContactIndexFlow
}

export function createCommandFlow(
  context: FlowContext,
  { allowanceFlow, confirmationFlow, contactIndexFlow }: CommandFlowDependencies
): CommandFlow {
  const { navigator, parseClient, stores } = context

  async function submitDraft(signal: AbortSignal, options: SubmitOptions): Promise<SubmitResult> {
    const submittedDraft = stores.draft.getState().draft
    if (!submittedDraft?.transcript.trim()) return 'not-a-command'
    const { id, transcript, language } = submittedDraft
    const [serverResponse] = await Promise.all([
      parseClient.requestParse({ installId: stores.installId, transcript, language }, signal),
      contactIndexFlow.waitForIndex(),
    ])

    const { draft } = stores.draft.getState()
    if (signal.aborted || draft?.id !== id) return 'aborted'
    const spokenCommand = { transcript, language, serverResponse }
    const confirmation = createConfirmation(spokenCommand, getConfirmationContext(context))
    if (!confirmation) return 'not-a-command'
    return confirmDraft(draft, confirmation, options)
  }

  function restoreConfirmation(): SubmitResult {
    const { draft } = stores.draft.getState()
    if (!draft?.confirmation) return 'not-a-command'
    return confirmDraft(draft, draft.confirmation, { allowsAutoRun: false })
  }

  function confirmDraft(
    draft: Draft,
    confirmation: Confirmation,
    { allowsAutoRun }: SubmitOptions
  ): SubmitResult {
    const isCounted = draft.state === 'confirming' || allowanceFlow.consumeCommand()
    const state = isCounted ? 'confirming' : 'parsed'
    saveDraft(context, { ...draft, state, confirmation })
    if (!isCounted) return 'limit-reached'
    confirmationFlow.openConfirmation(confirmation, { sourceId: draft.id, allowsAutoRun })
    return 'confirming'
  }

  function repeatCommand(historyId: string): void {
    const entry = selectVisibleEntries(stores.history.getState()).find(({ id }) => id === historyId)
    if (!entry) return stores.notice.getState().showNotice('repeatNotFound')
    const { sourceId, status } = stores.confirmation.getState()
    // The second tap of a double tap must not count again.
    if (sourceId === historyId && status !== 'closed') return navigator.showConfirm()
    if (!allowanceFlow.consumeCommand()) {
      // Speak has the "Out of commands" card.
      confirmationFlow.closeConfirmation()
      return navigator.showSpeak()
    }
    const confirmation = createRepeatConfirmation(entry)
    confirmationFlow.openConfirmation(confirmation, { sourceId: historyId, allowsAutoRun: true })
  }

  function isSureCall(transcript: string, language: Language): boolean {
    const confirmationContext = getConfirmationContext(context)
    const spokenCommand = { transcript, language, serverResponse: null }
    const confirmation = createConfirmation(spokenCommand, confirmationContext)
    return confirmation !== null && canAutoRun(confirmation, confirmationContext)
  }

  return {
    submitDraft,
    restoreConfirmation,
    repeatCommand,
    closeConfirmation: confirmationFlow.closeConfirmation,
    isSureCall,
  }
}
