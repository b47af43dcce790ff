import { createSlicedRunner, finish, inOneStep } from './work'

function* countTo(limit, onStep = () => {}) {
  for (let step = 0; step < limit; step++) {
    onStep()
    yield
  }
  return limit
}

test('finish returns the result at once', () => {
  expect(finish(countTo(3))).toBe(3)
})

test('work that throws stops no other', async () => {
  const run = createSlicedRunner()
  const results = await Promise.allSettled([run(inOneStep(() => JSON.parse('['))), run(countTo(3))])
  expect(results).toMatchObject([{ status: 'rejected' }, { value: 3 }])
})

test('the sliced runner lets other timers run during slow work', async () => {
  let clock = 0
  let clockAtTimer
  const now = jest.spyOn(performance, 'now').mockImplementation(() => clock)
  const slowStep = () => {
    if (clock === 0) setTimeout(() => (clockAtTimer = clock))
    clock += 5
  }
  expect(await createSlicedRunner()(countTo(20, slowStep))).toBe(20)
  expect(clockAtTimer).toBe(15)
  now.mockRestore()
})
