import { join } from 'node:path'

import { buildWeb, PROJECT_ROOT } from '@/tools/demo/build'

/** Set WEB_BUILD to test an export that is already made. */
export const BUILD = process.env.WEB_BUILD ?? join(PROJECT_ROOT, 'dist', 'e2e')

export default async function build() {
  if (!process.env.WEB_BUILD) await buildWeb(BUILD)
}
