import { rssOf, START, urlOf } from '@/src/store/testing/feedFixtures'

/** Nothing leaves the machine: an address with an answer gets it, and any other that is not loopback is aborted. */
export async function interceptNetwork(context) {
  const network = {
    /** By address: a body, or `{ status }`. */
    answers: {},
    offline: false,
    /** Added to every answer. */
    headers: {},
    requests: [],
    now: START,
    /** While this is pending, no feed answers. */
    gate: Promise.resolve(),
    publish: (id, ...items) => (network.answers[urlOf(id)] = rssOf(id, items, network.now))
  }

  await context.route(
    (url) => url.hostname !== '127.0.0.1',
    async (route) => {
      const request = route.request()
      network.requests.push({ url: request.url(), headers: await request.allHeaders() })
      await network.gate
      const answer = network.answers[request.url()]
      if (network.offline || answer === undefined) return route.abort()
      const headers = {
        ...network.headers,
        'access-control-expose-headers': '*',
        'access-control-allow-origin': '*',
        'set-cookie': 'visitor=1; SameSite=None; Secure'
      }
      return route.fulfill({ headers, ...(typeof answer === 'string' ? { body: answer } : answer) })
    }
  )
  return network
}
