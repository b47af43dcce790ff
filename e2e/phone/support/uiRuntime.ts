import { createContext, runInContext } from 'node:vm'

const context = createContext({})
runInContext('globalThis.global = globalThis', context)
const rebuilt = new WeakMap()
const libraryFunctions = new Set()

/** A library's own worklets are its web or mock versions here, and are called as they are. */
export function trustLibrary(exports) {
  for (const value of Object.values(exports)) libraryFunctions.add(value)
}

const isOwnWorklet = (value) => value?.__initData && !value.__initData.location.includes('node_modules')

function copied(value) {
  if (isOwnWorklet(value)) return onUiRuntime(value)
  if (typeof value === 'function') return libraryFunctions.has(value) || value.__initData ? value : remote(value)
  if (Array.isArray(value)) return value.map(copied)
  const isPlain = value?.constructor === Object && !value._isReanimatedSharedValue
  return isPlain ? Object.fromEntries(Object.entries(value).map(([key, part]) => [key, copied(part)])) : value
}

/** The UI runtime can only hand such a function back to React's. */
function remote(original) {
  const refuse = () => {
    throw new Error(`A worklet called ${original.name || 'a function'}, which is not a worklet`)
  }
  return Object.assign(refuse, { original })
}

/** A worklet as a phone runs it: from the code that Babel emitted, with a copy of its closure, and with nothing else in scope. */
export function onUiRuntime(worklet) {
  if (!rebuilt.has(worklet)) {
    const { __closure, __workletHash, __initData } = worklet
    const self = {}
    const bound = runInContext(`(${__initData.code})`, context).bind(self)
    rebuilt.set(worklet, Object.assign(bound, { __closure, __workletHash }))
    self.__closure = copied(__closure)
  }
  return rebuilt.get(worklet)
}

/** The app's own worklets among a call's arguments go through the UI runtime. */
export const withUiRuntime =
  (call) =>
  (...args) =>
    call(...args.map((one) => (isOwnWorklet(one) ? onUiRuntime(one) : one)))
