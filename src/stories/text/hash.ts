export const HASH_FACTOR = 65599

/** Words and stems are known by a 32-bit hash, which spares the index their strings. A rare collision makes two words count as one. */
export function hashOf(text: string, start: number, end: number): number {
  let hash = 0
  for (let at = start; at < end; at++) hash = (hash * HASH_FACTOR + text.charCodeAt(at)) | 0
  return hash
}
