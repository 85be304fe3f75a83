export { canAutoRun, evaluateAcceptance, isMessengerCall, type HandoffPlan } from './acceptance.ts'
export {
  createConfirmation,
  createRepeatConfirmation,
  refreshConfirmation,
} from './create-confirmation.ts'
export {
  selectChannel,
  selectManualTarget,
  selectPerson,
  selectTarget,
  toggleExactText,
} from './edits.ts'
export { findFallbackChannel, getRemainingStep } from './guidance.ts'
export { findDefaultTarget } from './ordering.ts'
export {
  isSpokenLabelMissing,
  isTargetStale,
  listCandidates,
  listTargets,
  parseRecipientInput,
} from './recipient.ts'
export { formatTarget } from './targets.ts'
export {
  confirmationSchema,
  type CommandDetails,
  type Confirmation,
  type ConfirmationContext,
  type Recipient,
} from './types.ts'
