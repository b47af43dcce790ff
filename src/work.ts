/** Long work that yields often, so that the app can draw frames between its steps. */
export type Work<Result> = Generator<void, Result, void>

export type WorkRunner = <Result>(work: Work<Result>) => Promise<Result>

export const SLICE_MS = 12

export function* inOneStep<Result>(task: () => Result): Work<Result> {
  return task()
}

export function finish<Result>(work: Work<Result>): Result {
  for (;;) {
    const step = work.next()
    if (step.done) return step.value
  }
}

export const runAtOnce: WorkRunner = async (work) => finish(work)

interface Job {
  work: Work<unknown>
  resolve(result: unknown): void
  reject(error: unknown): void
}

/** Runs work in the order given, a slice on each timer. One timer at a time, since a phone runs all due timers back to back. */
export function createSlicedRunner(): WorkRunner {
  const jobs: Job[] = []

  function stepFirstJob(): void {
    const [job] = jobs
    try {
      const step = job.work.next()
      if (!step.done) return
      job.resolve(step.value)
    } catch (error) {
      job.reject(error)
    }
    jobs.shift()
  }

  function runSlice(): void {
    const deadline = performance.now() + SLICE_MS
    do stepFirstJob()
    while (jobs.length > 0 && performance.now() < deadline)
    if (jobs.length > 0) setTimeout(runSlice)
  }

  return <Result>(work: Work<Result>) =>
    new Promise<Result>((resolve, reject) => {
      if (jobs.push({ work, resolve, reject }) === 1) setTimeout(runSlice)
    })
}
