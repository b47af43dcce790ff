import pLimit from 'p-limit'

/** What the reader made, which nothing can rebuild. */
export interface Durable<Value> {
  /** Rejects if the value cannot be read now. A later call tries again. */
  read(): Promise<Value>
  /** Changes apply in order, to what is really stored. Rejects, with nothing lost, if it cannot read or write. */
  update(change: (current: Value) => Value): Promise<Value>
}

/** What a refresh can rebuild. Neither call rejects. */
export interface Cached<Value> {
  /** What is damaged is left out. */
  read(): Promise<Value>
  /** Writes only what changed, and answers whether all of it is stored. The latest value wins, and the next call makes up for a failure. */
  write(value: Value): Promise<boolean>
}

export interface Stored<Value> {
  load(): Promise<Value>
  save(value: Value): Promise<unknown>
}

export function durable<Value>(stored: Stored<Value>): Durable<Value> {
  const inTurn = pLimit(1)
  let known: { value: Value } | undefined

  async function current(): Promise<Value> {
    known ??= { value: await stored.load() }
    return known.value
  }

  return {
    read: () => inTurn(current),
    update: (change) =>
      inTurn(async () => {
        const value = change(await current())
        // After a failed write, only the disk knows what it holds.
        known = undefined
        await stored.save(value)
        known = { value }
        return value
      })
  }
}

export function cached<Value>(stored: Stored<Value>, empty: Value): Cached<Value> {
  const inTurn = pLimit(1)
  let latest = empty

  return {
    read: () => inTurn(stored.load).catch(() => empty),
    write(value) {
      latest = value
      return inTurn(() => stored.save(latest)).then(
        () => true,
        () => false
      )
    }
  }
}
