import AsyncStorage from '@react-native-async-storage/async-storage/jest/async-storage-mock'

/**
 * AsyncStorage's own mock, emptied or holding `contents`, behind faults that a test sets as it goes.
 * The mock is a singleton, so only the latest store is usable.
 */
export function createFaultyStore(contents = {}) {
  AsyncStorage.__INTERNAL_MOCK_STORAGE__ = { ...contents }

  function beforeChange() {
    // The mock remembers every call, which would look like a leak.
    for (const call of Object.values(AsyncStorage)) call.mockClear?.()
    if (store.changesLeft-- <= 0) throw new Error('The write was interrupted')
  }

  function beforeRead(key) {
    if (store.failsToRead(key)) throw new Error('The read failed')
  }

  const store = {
    /** The live contents, to look at or to damage. */
    contents: AsyncStorage.__INTERNAL_MOCK_STORAGE__,
    /** Writes and removals that succeed before all fail, as if the app had been killed. */
    changesLeft: Infinity,
    /** In characters. A write that would pass it fails, as on a full disk. */
    capacity: Infinity,
    /** Asked before each read. The key is undefined for the list of keys. */
    failsToRead: (key) => false,
    /** Each successful write, as `{ key, bytes }`. */
    writes: [],
    size: () => Object.values(store.contents).reduce((sum, value) => sum + value.length, 0),

    async getItem(key) {
      beforeRead(key)
      return AsyncStorage.getItem(key)
    },
    async getAllKeys() {
      beforeRead(undefined)
      return AsyncStorage.getAllKeys()
    },
    async setItem(key, value) {
      beforeChange()
      const growth = value.length - (store.contents[key]?.length ?? 0)
      if (growth > 0 && store.capacity < Infinity && store.size() + growth > store.capacity) throw new Error('database or disk is full')
      store.writes.push({ key, bytes: Buffer.byteLength(value) })
      await AsyncStorage.setItem(key, value)
    },
    async removeItem(key) {
      beforeChange()
      await AsyncStorage.removeItem(key)
    }
  }
  return store
}
