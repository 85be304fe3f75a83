import type { Adapters } from '@/ports/adapters'
import type { SystemServices } from '@/ports/system-services'
import { loadStores } from '@/stores/load-stores'
import type { FlowContext } from './flow-context'
import { createPermissionFlow, type PermissionFlow } from './permission-flow'

/** The whole app without its screens. */
export interface Runtime extends FlowContext {
  permissionFlow: PermissionFlow
}

/** Resolves when all stored data has been read. */
export async function loadRuntime(services: Adapters & SystemServices): Promise<Runtime> {
  const context: FlowContext = { ...services, stores: await loadStores(services) }
  const permissionFlow = createPermissionFlow(context)
  await permissionFlow.refreshPermissions()

  return {
    ...context,
    permissionFlow,
  }
}
