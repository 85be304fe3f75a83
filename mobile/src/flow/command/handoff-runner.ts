import type { HandoffPlan } from '@sayso/core/confirmation'
import type { HandoffFailure } from '@/stores/confirmation-store'
import type { FlowContext } from '../flow-context'

type HandoffResult = 'opened' | 'unavailable' | HandoffFailure

/** No method rejects. */
interface HandoffRunner {
  canOpenUrl(url: string): Promise<boolean>
  /** Opens the other app. History has an entry for `plan` only if the result is `opened`. */
  runHandoff(plan: HandoffPlan): Promise<HandoffResult>
}

export function createHandoffRunner(context: FlowContext): HandoffRunner {
  const { appLifecycle, clock, createUuid, linkOpener } = context
  const { history } = context.stores
  let onBackground: (() => void) | undefined

  /** A failed check says nothing about the app, so the link is tried anyway. */
  function canOpenUrl(url: string): Promise<boolean> {
    return linkOpener.canOpenUrl(url).catch(() => true)
  }

  async function runHandoff(plan: HandoffPlan): Promise<HandoffResult> {
    if (!(await canOpenUrl(plan.handoff.url))) return 'unavailable'
    const id = createUuid()
    const createdAt = new Date(clock.now()).toISOString()
    // Written first, because the system can terminate this app as soon as the other one opens.
    await history.addEntry({ ...plan.command, id, createdAt, deletedAt: null })
    const result = await openOtherApp(plan)
    if (result !== 'opened') await history.removeEntry(id)
    return result
  }

  async function openOtherApp({ handoff, address, command }: HandoffPlan): Promise<HandoffResult> {
    const { textTransport, url } = handoff
    const text = command.messageText ?? ''
    try {
      if (textTransport === 'clipboard' || textTransport === 'link-and-clipboard') {
        await linkOpener.copyText(text)
      }
    } catch {
      return 'copy-failed'
    }
    try {
      await (textTransport === 'sms-intent'
        ? composeSms(address.value, text)
        : linkOpener.openUrl(url))
      return 'opened'
    } catch {
      const isSystemCall = command.channel === 'phone' || command.channel === 'facetime'
      return isSystemCall && linkOpener.getPlatform() === 'ios' ? 'call-not-started' : 'open-failed'
    }
  }

  /** Resolves when the composer has opened. The adapter itself waits for the user to return. */
  function composeSms(number: string, text: string): Promise<void> {
    const backgroundEvent = new Promise<void>((resolve) => {
      onBackground = resolve
    })
    return Promise.race([linkOpener.composeSms(number, text), backgroundEvent])
  }

  appLifecycle.onChange((status) => {
    if (status === 'background') onBackground?.()
  })

  return { canOpenUrl, runHandoff }
}
