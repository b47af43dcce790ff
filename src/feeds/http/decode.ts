import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js'

const DECLARATION_BYTES = 256
const HEADER_CHARSET = /charset\s*=\s*["']?([\w:.-]+)/i
// A declaration that can be read as ASCII is not in UTF-16, whatever it says: .NET servers often say so.
const DECLARED_CHARSET = /<\?xml[^>]*encoding\s*=\s*["'](?!utf-16)([\w:.-]+)/i

const charsetIn = (text: string, pattern: RegExp): string | null => normalizeEncoding(pattern.exec(text)?.[1] ?? '')

/** The charset is the byte order mark's, else the header's, else the XML declaration's, else UTF-8. */
export function decodeFeed(bytes: Uint8Array, contentType: string | null): string {
  const start = String.fromCharCode(...bytes.subarray(0, DECLARATION_BYTES))
  return legacyHookDecode(bytes, charsetIn(contentType ?? '', HEADER_CHARSET) ?? charsetIn(start, DECLARED_CHARSET) ?? 'utf-8')
}
