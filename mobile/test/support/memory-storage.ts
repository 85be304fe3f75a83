/** A `KeyValueStorage` backed by a Map. Pass the same one to a second runtime to simulate a restart. */
export function createMemoryStorage(initialItems = {}) {
  const items = new Map(Object.entries(initialItems))
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  }
}
