/** A few characters of a script without spaces. */
interface Slice {
  text: string
  /** How much it says beside a whole word. */
  scale: number
  /** Whether it stands for a word in a title's overlap. */
  isWord: boolean
}

const HAN = '\\u3005\\u3400-\\u9fff'
const KATAKANA = '\\u30a1-\\u30fa\\u30fc\\uff66-\\uff9f'
const HIRAGANA = '\\u3041-\\u3096'
/** Thai, Lao, Burmese and Khmer. */
const THAI_LIKE = '\\u0e00-\\u0eff\\u1000-\\u1049\\u1780-\\u17d3'
const UNSPACED = HAN + KATAKANA + HIRAGANA + THAI_LIKE
const SCRIPT_RUNS = new RegExp(`[${HAN}]+|[${KATAKANA}]+|[${HIRAGANA}]+|[${THAI_LIKE}]+|[^${UNSPACED}]+`, 'g')
const [HAS_UNSPACED, HAS_HAN, HAS_HIRAGANA, HAS_THAI_LIKE] = [UNSPACED, HAN, HIRAGANA, THAI_LIKE].map((set) => new RegExp(`[${set}]`))

const LATIN_WORD = /^[("'‘“]?([A-Za-z\dÀ-ÖØ-öø-ɏ]+)[.,:;!?)"'’”]*$/
const WORDS = /[\p{L}\p{N}][\p{L}\p{M}\p{N}\u00ad\u200c]*/gu
/** The marks inside "U.S.", "1,200" and "don't", and a possessive ending. */
const INNER_MARKS = /\b([A-Za-z])\.(?=[A-Za-z]\b)|(\d)[.,](?=\d)|(n)['’](?=t\b)|['’]s\b/g

/** Hiragana is mostly grammar. */
const HIRAGANA_SCALE = 0.3
const HAN_CHARACTER_SCALE = 0.7

export function isUnspaced(word: string): boolean {
  return word.charCodeAt(0) >= 0xe00 && HAS_UNSPACED.test(word)
}

/** The words in a stretch of text between two spaces. A change of script ends a word too. */
export function wordsOf(chunk: string): string[] {
  // Nine in ten are one plain word, and a Unicode class is slow on Hermes.
  const plain = LATIN_WORD.exec(chunk)
  if (plain) return [plain[1]]
  const words = chunk.replace(INNER_MARKS, '$1$2$3').match(WORDS) ?? []
  return HAS_UNSPACED.test(chunk) ? words.flatMap((word) => word.match(SCRIPT_RUNS) ?? []) : words
}

function cut(run: string, length: number, scale: number, isWord: boolean = true): Slice[] {
  return Array.from({ length: run.length - length + 1 }, (_, start) => ({ text: run.slice(start, start + length), scale, isWord }))
}

/** Finding the words in such a run takes a dictionary, so overlapping slices of about a word's length stand in. */
export function slicesOf(run: string): Slice[] {
  if (HAS_THAI_LIKE.test(run)) return cut(run, 3, 1)
  if (HAS_HIRAGANA.test(run)) return cut(run, 2, HIRAGANA_SCALE)
  // A Chinese character means something by itself, and headlines shorten words to one.
  return HAS_HAN.test(run) ? [...cut(run, 2, 1), ...cut(run, 1, HAN_CHARACTER_SCALE, run.length === 1)] : cut(run, 2, 1)
}

function endsSentence(chunk: string): boolean {
  return '.:?!'.includes(chunk.slice(-1))
}

/** A sentence starts with a capital anyway, but a word that stands alone there is a dateline, as in "Marlow: bridge reopens". */
export function isCapitalTelling(chunks: string[], index: number): boolean {
  return (index > 0 && !endsSentence(chunks[index - 1])) || endsSentence(chunks[index])
}
