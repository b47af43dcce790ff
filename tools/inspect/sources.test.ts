import { run } from './sources'

test('gives the default set in the main language of the country', () => {
  expect(run(['--country', 'fr'])).toContainEqual(expect.objectContaining({ region: 'global', language: 'fr' }))
})

test.each([[['--country', 'ZZ']], [[]]])('refuses %j', (args) => {
  expect(() => run(args)).toThrow('--country takes an ISO 3166-1 code')
})
