import { createMemoryStorage } from './memory-storage'

/** `records` maps record keys to their data. */
export function createStorageWithRecords(records) {
  const items = Object.entries(records).map(([key, data]) => [
    `sayso/${key}`,
    JSON.stringify({ version: 1, data }),
  ])
  return createMemoryStorage(Object.fromEntries(items))
}

/** An entitlement that the store has just confirmed. A negative `remainingMs` makes it expired. */
export function createEntitlement(tier, remainingMs = null) {
  const now = Date.now()
  return {
    tier,
    expiresAt: remainingMs === null ? null : new Date(now + remainingMs).toISOString(),
    lastVerifiedAt: new Date(now).toISOString(),
  }
}

/** A higher `index` gives a newer entry. */
export function createHistoryEntry(index, overrides = {}) {
  return {
    id: `entry-${index}`,
    createdAt: new Date(Date.UTC(2027, 0, 1, 12, index)).toISOString(),
    deletedAt: null,
    spokenText: 'Tell Anna that I love her',
    messageText: 'I love you',
    action: 'message',
    channel: 'whatsapp',
    isAudioOnly: false,
    contactQuery: 'Anna',
    contactId: 'anna',
    contactName: 'Anna',
    target: '+1 415 555 0132',
    ...overrides,
  }
}
