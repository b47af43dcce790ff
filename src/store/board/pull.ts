import type { Time } from '@/src/types'

import type { AppStore, Services } from '../state'
import type { BoardActions } from './board'
import { pullNotice } from './pullNotice'

interface Parts {
  store: AppStore
  services: Services
  board: BoardActions
  now(): Time
}

/** A refresh that the reader asked for, which ends with a notice of what it brought. `refresh` answers how many requests it made. */
export async function pull({ store, services, board, now }: Parts, refresh: () => Promise<number>): Promise<void> {
  const { news, loaded } = store.getState()
  const requests = await refresh()
  await board.whenCurrent()
  if (loaded) store.setState({ notice: await services.run(pullNotice(requests, news, store.getState(), board.ranker(), now())) })
}
