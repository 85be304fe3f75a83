import { describe, expect, test, vi } from 'vitest'

const MESSAGE = { title: 'Title', body: 'Body' }

/** The behaviour of a `Push` adapter. `createHarness` returns the adapter and `deliverMessage`. */
export function describePushContract(createHarness) {
  describe('Push contract', () => {
    test('a handler receives each message once', async () => {
      const { push, deliverMessage } = createHarness()
      const handler = vi.fn()
      await push.register()
      push.onMessage(handler)
      deliverMessage(MESSAGE)
      expect(handler).toHaveBeenCalledExactlyOnceWith(MESSAGE)
    })

    test('a removed handler receives nothing', async () => {
      const { push, deliverMessage } = createHarness()
      const handler = vi.fn()
      await push.register()
      const removeHandler = push.onMessage(handler)
      removeHandler()
      deliverMessage(MESSAGE)
      expect(handler).not.toHaveBeenCalled()
    })
  })
}
