import { parseLaunchLink, type LaunchRequest } from '@sayso/core/launch-link'
import type { AdFlow } from './ad-flow'
import type { CommandFlow } from './command/command-flow'
import type { FlowContext } from './flow-context'
import type { ListeningFlow } from './listening/listening-flow'

/** If the user left before a link could run, it must not open the microphone on a later visit. */
const LINK_TIMEOUT_MS = 30_000

/** Runs each launch link once, as soon as the app is active and able to navigate. */
export interface LaunchFlow {
  /** Reports that a navigator has mounted. The returned function reports its unmounting. */
  attachNavigator(): () => void
}

interface LaunchFlowDependencies {
  adFlow: AdFlow
  commandFlow: CommandFlow
  listeningFlow: ListeningFlow
}

export function createLaunchFlow(
  { appLifecycle, clock, launchLinks, navigator }: FlowContext,
  { adFlow, commandFlow, listeningFlow }: LaunchFlowDependencies
): LaunchFlow {
  // Android can replace the activity, and the navigator with it, while JavaScript keeps running.
  let navigatorCount = 0
  let pendingLink: { url: string; expiresAt: number } | null = null

  function processPendingLink(): void {
    const url = launchLinks.consumeUrl()
    if (url !== null) pendingLink = { url, expiresAt: clock.now() + LINK_TIMEOUT_MS }
    if (navigatorCount === 0 || appLifecycle.getStatus() !== 'active') return
    // Behind an ad, the microphone would open, or a countdown would run, unseen.
    if (adFlow.openAdStore.getState()) return
    const link = pendingLink
    pendingLink = null
    if (link && clock.now() <= link.expiresAt) runRequest(parseLaunchLink(link.url))
  }

  function runRequest(request: LaunchRequest): void {
    adFlow.cancelInterstitial()
    if (request.type === 'repeat') {
      // The same steps as opening History and tapping the entry.
      listeningFlow.interruptListening()
      commandFlow.repeatCommand(request.historyId)
      return
    }
    commandFlow.closeConfirmation()
    navigator.showSpeak()
    if (request.type === 'listen') listeningFlow.startListening()
  }

  launchLinks.onUrlReceived(processPendingLink)
  appLifecycle.onChange(processPendingLink)
  adFlow.openAdStore.subscribe(processPendingLink)

  return {
    attachNavigator() {
      navigatorCount += 1
      processPendingLink()
      return () => {
        navigatorCount -= 1
      }
    },
  }
}
