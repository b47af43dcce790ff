import type { Kept } from '@/src/storage/storage'

type Change<Value> = (current: Value) => Value

export interface Mirror<Value> {
  load(): Promise<void>
  /** Shows the change at once. If it cannot be stored, takes it back and answers false. */
  change(change: Change<Value>): Promise<boolean>
}

/** Keeps what the reader sees equal to what is stored plus the changes still being written. */
export function createMirror<Value>(kept: Kept<Value>, empty: Value, show: (value: Value) => void): Mirror<Value> {
  let stored = empty
  const unwritten = new Set<Change<Value>>()
  const showAll = (): void => show([...unwritten].reduce((value, change) => change(value), stored))

  return {
    async load() {
      stored = await kept.read()
      showAll()
    },
    async change(change) {
      unwritten.add(change)
      showAll()
      try {
        stored = await kept.update(change)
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
