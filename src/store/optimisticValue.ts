import type { Durable } from '@/src/storage/storage'

type Change<Value> = (current: Value) => Value

export interface OptimisticValue<Value> {
  load(): Promise<void>
  /** Shows the change at once. If it cannot be stored, takes it back and answers false. */
  change(change: Change<Value>): Promise<boolean>
}

/** Keeps what the reader sees equal to what is stored plus the changes still being written. */
export function createOptimisticValue<Value>(durable: Durable<Value>, empty: Value, show: (value: Value) => void): OptimisticValue<Value> {
  let stored = empty
  const unwritten = new Set<Change<Value>>()
  const showAll = (): void => show([...unwritten].reduce((value, change) => change(value), stored))

  return {
    async load() {
      stored = await durable.read()
      showAll()
    },
    async change(change) {
      unwritten.add(change)
      showAll()
      try {
        stored = await durable.update(change)
        return true
      } catch {
        return false
      } finally {
        unwritten.delete(change)
        showAll()
      }
    }
  }
}
