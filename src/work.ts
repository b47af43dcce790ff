/** Long work that yields often, so that the app can draw frames between its steps. */
export type Work<Result> = Generator<void, Result, void>

export type WorkRunner = <Result>(work: Work<Result>) => Promise<Result>

const SLICE_MS = 12

export function* inOneStep<Result>(task: () => Result): Work<Result> {
  return task()
}

export function finish<Result>(work: Work<Result>): Result {
  for (;;) {
    const step = work.next()
    if (step.done) return step.value
  }
}

let queue: Promise<unknown> = Promise.resolve()

/** One slice per timer, and one timer at a time: a phone runs all due timers back to back, which would join slices into one block. */
function nextSlice(): Promise<unknown> {
  queue = queue.then(() => new Promise((resume) => setTimeout(resume)))
  return queue
}

export const finishInSlices: WorkRunner = async (work) => {
  for (;;) {
    await nextSlice()
    const deadline = performance.now() + SLICE_MS
    do {
      const step = work.next()
      if (step.done) return step.value
    } while (performance.now() < deadline)
  }
}
