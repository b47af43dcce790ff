const TIMEOUT_MS = 10_000

/** Rejects after 10 s even if the task ignores its signal, and aborts whatever the task left running. */
export async function withDeadline<Result>(task: (signal: AbortSignal) => Promise<Result>): Promise<Result> {
  const controller = new AbortController()
  let timer: ReturnType<typeof setTimeout> | undefined
  try {
    // The task starts first, so that a deadline of its own falls before this one.
    return await Promise.race([
      task(controller.signal),
      new Promise<never>((_, reject) => (timer = setTimeout(() => reject(new Error('Timed out')), TIMEOUT_MS)))
    ])
  } finally {
    clearTimeout(timer)
    controller.abort()
  }
}
