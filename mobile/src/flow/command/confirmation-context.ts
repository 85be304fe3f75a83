import type { ConfirmationContext } from '@sayso/core/confirmation'
import { selectVisibleEntries } from '@/stores/history-store'
import type { FlowContext } from '../flow-context'

/** The CLDR code for an unknown region. No number without a country code is valid in it. */
const UNKNOWN_REGION = 'ZZ'

export function getConfirmationContext(context: FlowContext): ConfirmationContext {
  const { linkOpener, stores } = context
  return {
    index: stores.contactIndex.getState().index,
    history: selectVisibleEntries(stores.history.getState()),
    defaultMessenger: stores.settings.getState().defaultMessenger,
    platform: linkOpener.getPlatform(),
    region: getRegion(context),
    unavailableChannels: stores.confirmation.getState().unavailableChannels,
  }
}

export function getRegion({ getDeviceRegion }: FlowContext): string {
  return getDeviceRegion() ?? UNKNOWN_REGION
}
