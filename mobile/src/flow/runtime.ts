import type { Adapters } from '@/ports/adapters'
import type { SystemServices } from '@/ports/system-services'
import { loadStores } from '@/stores/load-stores'
import { createAdFlow, type AdFlow } from './ad-flow'
import { createAllowanceFlow, type AllowanceFlow } from './allowance-flow'
import { createBillingFlow, type BillingFlow } from './billing-flow'
import { createCommandFlow, type CommandFlow } from './command/command-flow'
import { createConfirmationFlow, type ConfirmationFlow } from './command/confirmation-flow'
import { createContactIndexFlow, type ContactIndexFlow } from './contact-index-flow'
import type { FlowContext } from './flow-context'
import { createHistoryFlow, type HistoryFlow } from './history-flow'
import { createLaunchFlow, type LaunchFlow } from './launch-flow'
import { createListeningFlow, type ListeningFlow } from './listening/listening-flow'
import { createPermissionFlow, type PermissionFlow } from './permission-flow'
import { startWidgetFeed } from './widget-feed'

/** The whole app without its screens. */
export interface Runtime extends FlowContext {
  permissionFlow: PermissionFlow
  allowanceFlow: AllowanceFlow
  adFlow: AdFlow
  contactIndexFlow: ContactIndexFlow
  confirmationFlow: ConfirmationFlow
  commandFlow: CommandFlow
  listeningFlow: ListeningFlow
  launchFlow: LaunchFlow
  historyFlow: HistoryFlow
  /** Null when the entry point passes no `billing` adapter. */
  billingFlow: BillingFlow | null
}

/** Resolves when all stored data has been read. */
export async function loadRuntime(services: Adapters & SystemServices): Promise<Runtime> {
  const context: FlowContext = { ...services, stores: await loadStores(services) }
  const permissionFlow = createPermissionFlow(context)
  await permissionFlow.refreshPermissions()
  const allowanceFlow = createAllowanceFlow(context)
  const adFlow = createAdFlow(context, allowanceFlow)
  const contactIndexFlow = createContactIndexFlow(context)
  const confirmationFlow = createConfirmationFlow(context, {
    adFlow,
    contactIndexFlow,
    permissionFlow,
  })
  const commandFlow = createCommandFlow(context, {
    allowanceFlow,
    confirmationFlow,
    contactIndexFlow,
  })
  const listeningFlow = createListeningFlow({
    ...context,
    permissionFlow,
    allowanceFlow,
    adFlow,
    commandFlow,
  })
  startWidgetFeed(context)

  return {
    ...context,
    permissionFlow,
    allowanceFlow,
    adFlow,
    contactIndexFlow,
    confirmationFlow,
    commandFlow,
    listeningFlow,
    launchFlow: createLaunchFlow(context, { adFlow, commandFlow, listeningFlow }),
    historyFlow: createHistoryFlow(context),
    billingFlow: context.billing ? createBillingFlow(context, context.billing) : null,
  }
}
