import type { Push, PushMessage } from '@/ports/push'

const handlers = new Set<(message: PushMessage) => void>()

export const fakePush: Push = {
  register: async () => {},
  onMessage(handler) {
    handlers.add(handler)
    return () => void handlers.delete(handler)
  },
}

export function deliverPushMessage(message: PushMessage): void {
  for (const handler of handlers) handler(message)
}
