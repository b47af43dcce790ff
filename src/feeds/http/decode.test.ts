import { decodeFeed } from './decode'

const declared = (charset) => `<?xml version='1.0' encoding='${charset}'?>`

test.each([
  ['the header before the declaration', `${declared('utf-8')}é`, 'latin1', 'text/xml; Charset="ISO-8859-1"'],
  ['the declaration when the header names no charset', `\n${declared('windows-1252')}é`, 'latin1', 'text/xml'],
  ['the declaration when the header names an unknown one', `${declared('latin1')}é`, 'latin1', 'text/xml; charset=none'],
  ['UTF-8 when nothing is said', 'é', 'utf8', null],
  ['UTF-8 when the declaration cannot be true', `${declared('UTF-16')}é`, 'utf8', null],
  ['a byte order mark before the header', '\ufeffé', 'utf16le', 'text/xml; charset=latin1']
])('uses %s', (_, text, encoding, contentType) => {
  expect(decodeFeed(Buffer.from(text, encoding), contentType)).toBe(text.replace('\ufeff', ''))
})

test('reads multi-byte charsets', () => {
  expect(decodeFeed(Uint8Array.of(0x8d, 0x60), 'text/xml; charset=Shift_JIS')).toBe('港')
})
