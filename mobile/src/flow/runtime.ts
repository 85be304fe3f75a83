import type { Adapters } from '@/ports/adapters'
import type { SystemServices } from '@/ports/system-services'
import { loadStores } from '@/stores/load-stores'
import { createAdFlow, type AdFlow } from './ad-flow'
import { createAllowanceFlow, type AllowanceFlow } from './allowance-flow'
import type { FlowContext } from './flow-context'
import { createHistoryFlow, type HistoryFlow } from './history-flow'
import { createPermissionFlow, type PermissionFlow } from './permission-flow'

/** The whole app without its screens. */
export interface Runtime extends FlowContext {
  permissionFlow: PermissionFlow
  allowanceFlow: AllowanceFlow
  adFlow: AdFlow
  historyFlow: HistoryFlow
}

/** Resolves when all stored data has been read. */
export async function loadRuntime(services: Adapters & SystemServices): Promise<Runtime> {
  const context: FlowContext = { ...services, stores: await loadStores(services) }
  const permissionFlow = createPermissionFlow(context)
  await permissionFlow.refreshPermissions()
  const allowanceFlow = createAllowanceFlow(context)
  const adFlow = createAdFlow(context, allowanceFlow)

  return {
    ...context,
    permissionFlow,
    allowanceFlow,
    adFlow,
    historyFlow: createHistoryFlow(context),
  }
}
