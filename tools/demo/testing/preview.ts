import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'
import { runInNewContext } from 'node:vm'
import { startPreview } from '../server'

const cleanUps = []
afterEach(() => Promise.all(cleanUps.splice(0).map((cleanUp) => cleanUp())))

export function folderWith(files) {
  const folder = mkdtempSync(join(tmpdir(), 'preview-'))
  cleanUps.push(() => rmSync(folder, { recursive: true }))
  for (const [path, content] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, path)), { recursive: true })
    writeFileSync(join(folder, path), content)
  }
  return folder
}

export const INDEX = '<html><head><meta charset="utf-8"></head><body><script src="/app.js"></script></body></html>'

export async function serve(mode) {
  const preview = await startPreview({ build: folderWith({ 'index.html': INDEX, 'app.js': 'start()' }), mode })
  cleanUps.push(preview.close)
  return preview
}

/** Runs the injected script as a browser would, and returns the globals that the app would then see. */
export async function openPage({ url }, stored = new Map()) {
  const html = await (await fetch(url)).text()
  const localStorage = {
    getItem: (key) => stored.get(key) ?? null,
    setItem: (key, value) => stored.set(key, value),
    clear: () => stored.clear()
  }
  const pageFetch = (input, init) => fetch(typeof input === 'string' ? new URL(input, url) : input, init)
  const page = { Request, URL, localStorage, location: new URL(url), fetch: pageFetch }
  runInNewContext(/<script>(.*?)<\/script>/s.exec(html)[1], page)
  return page
}
