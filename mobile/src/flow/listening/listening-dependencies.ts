import type { AdFlow } from '../ad-flow'
import type { AllowanceFlow } from '../allowance-flow'
import type { CommandFlow } from '../command/command-flow'
import type { FlowContext } from '../flow-context'
import type { PermissionFlow } from '../permission-flow'

export interface ListeningDependencies extends FlowContext {
  permissionFlow: PermissionFlow
  allowanceFlow: AllowanceFlow
  adFlow: AdFlow
  commandFlow: CommandFlow
}
