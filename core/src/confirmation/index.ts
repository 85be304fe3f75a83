export {
  canAutoRun,
  evaluateAcceptance,
  isMessengerCall,
  type Acceptance,
  type HandoffPlan,
} from './acceptance.ts'
export {
  createConfirmation,
  createRepeatConfirmation,
  refreshConfirmation,
} from './create-confirmation.ts'
export { selectChannel, selectManualTarget, selectPerson, selectTarget } from './edits.ts'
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
  type Confirmation,
  type ConfirmationContext,
  type Recipient,
} from './types.ts'
