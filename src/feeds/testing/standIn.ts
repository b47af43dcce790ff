import { FeedRejection, type FeedClient } from '../http/client'

/** A body, an HTTP error, or one of the words 'hang' and 'unreachable'. */
type Answer = string | { status: number }

interface StandIn extends FeedClient {
  answers: Record<string, Answer>
  requests: string[]
}

/** A FeedClient with canned answers, which a test may change as it goes. An address without one is unreachable. */
export function createStandIn(answers: Record<string, Answer>): StandIn {
  const standIn: StandIn = {
    answers,
    requests: [],
    async fetchFeed(url) {
      standIn.requests.push(url)
      const answer = standIn.answers[url] ?? 'unreachable'
      if (answer === 'hang') return new Promise<never>(() => {})
      if (answer === 'unreachable') throw new FeedRejection({ reason: 'unreachable' })
      if (typeof answer === 'string') return answer
      throw new FeedRejection(answer.status === 304 ? { reason: 'not-modified' } : { reason: 'http', status: answer.status })
    },
    forget() {}
  }
  return standIn
}
