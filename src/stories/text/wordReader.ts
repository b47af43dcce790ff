import { characterAt, CLASSIFIED, codeOf, HAN, SEPARATOR, THAI_LIKE } from './characters'
import { fold } from './folding'
import { HASH_FACTOR, hashOf } from './hash'
import { inOneScript } from './scripts'
import { stopwordsOf } from './stopwords'

// How a word is written in one place.
const IN_LOWER_CASE = 0
/** One Chinese character of a longer run. It means something by itself, but is not counted among a title's words. */
const AS_PART = 1
/** With a capital, at the start of a sentence. */
export const AS_OPENING = 2
/** With a capital that grammar does not ask for. */
export const AS_NAME = 3

const STOPWORD = -1
const [SPACE, COMMA, FULL_STOP, COLON, QUESTION_MARK, EXCLAMATION_MARK, APOSTROPHE, CURLY_APOSTROPHE, NINE] = [..." ,.:?!'’9"].map(codeOf)
const [N, S, T] = [...'nst'].map(codeOf)
const INNER_MARKS = /['’., ]/g
const THOUSANDS = /^\d{3}(?!\d)/

const asksForCapital = (code: number): boolean =>
  code === FULL_STOP || code === COLON || code === QUESTION_MARK || code === EXCLAMATION_MARK
const isApostrophe = (code: number): boolean => code === APOSTROPHE || code === CURLY_APOSTROPHE
const isDigit = (character: number): boolean => character > 0 && character <= NINE

/** Called once for each new word, which is folded. `script` is given for a slice of a script without spaces. */
type DescribeWord<Value> = (word: string, script: number | null) => Value

/**
 * Finds the content words of one language in one pass over the text. It makes no string or object for a word that it has met
 * before, which halves its time on Hermes.
 */
export class WordReader<Value> {
  /** The words of the last text, as places in `values` and `ids`. Only the first `count` hold. */
  readonly places: number[] = []
  readonly forms: number[] = []
  count = 0
  stopwordCount = 0

  /** What `describe` gave for each known word. */
  readonly values: Value[] = []
  /** The same for every spelling of a word that folds alike. */
  readonly ids: number[] = []

  private readonly placesByHash = new Map<number, number>()
  private readonly fold: (text: string) => string
  private readonly stopwords: Set<string>

  constructor(
    private readonly language: string,
    private readonly describe: DescribeWord<Value>
  ) {
    // Vietnamese accents tell one short word from another.
    this.fold = language === 'vi' ? (text) => text.normalize().toLowerCase() : fold
    this.stopwords = new Set(this.fold(stopwordsOf(language).join('\n')).split('\n'))
  }

  read(written: string): void {
    const text = inOneScript(written, this.language)
    const { placesByHash, places, forms } = this
    const length = text.length
    let count = 0
    let opensSentence = true
    this.stopwordCount = 0

    for (let at = 0; at < length; at++) {
      let code = text.charCodeAt(at)
      let character = CLASSIFIED[code] || characterAt(text, at)
      if (character < 0) {
        if (character === SEPARATOR) opensSentence ||= asksForCapital(code)
        else {
          const start = at
          while (characterAt(text, at + 1) === character) at++
          count = this.addSlices(text.slice(start, at + 1), character, count)
        }
        continue
      }

      const start = at
      const hasCapital = character !== code
      const isNumber = code <= NINE
      let hash = 0
      let hasInnerMark = false
      for (;;) {
        while (character > 0) {
          hash = (hash * HASH_FACTOR + character) | 0
          code = ++at < length ? text.charCodeAt(at) : SPACE
          character = CLASSIFIED[code]
        }
        if (code === SPACE && !isNumber) break
        if (character === 0) character = characterAt(text, at)
        else if (!this.isInnerMark(text, start, at)) break
        else {
          hasInnerMark = true
          character = characterAt(text, ++at)
        }
      }

      let place = placesByHash.get(hash)
      if (place === undefined) {
        const word = text.slice(start, at)
        place = this.learn(hash, hasInnerMark ? word.replace(INNER_MARKS, '') : word, null)
      }
      if (place === STOPWORD) this.stopwordCount++
      else {
        places[count] = place
        // A word that stands alone at the start is a dateline, as in "Marlow: bridge reopens".
        forms[count++] = !hasCapital ? IN_LOWER_CASE : opensSentence && !asksForCapital(code) ? AS_OPENING : AS_NAME
      }
      opensSentence = false
      if (code !== SPACE) at += isApostrophe(code) && this.isLastLetter(text, at + 1, S) ? 1 : -1
    }
    this.count = count
  }

  /** The last text's words, each once, as the items of `values` or `ids`. */
  distinctWords<Item>(items: Item[]): Item[] {
    const words: Item[] = []
    for (let index = 0; index < this.count; index++) {
      const word = items[this.places[index]]
      if (this.forms[index] !== AS_PART && !words.includes(word)) words.push(word)
    }
    // A copy has no spare room.
    return words.slice()
  }

  private learn(hash: number, written: string, script: number | null): number {
    const word = this.fold(written)
    const place = word === '' || this.stopwords.has(word) ? STOPWORD : this.values.length
    this.placesByHash.set(hash, place)
    if (place === STOPWORD) return place
    this.values.push(this.describe(word, script))
    this.ids.push(word === written ? hash : hashOf(word, 0, word.length))
    return place
  }

  private isLastLetter(text: string, at: number, code: number): boolean {
    return characterAt(text, at) === code && characterAt(text, at + 1) < 0
  }

  /** The marks inside "1,200", "9 000", "U.S." and "don't". */
  private isInnerMark(text: string, start: number, at: number): boolean {
    if (at >= text.length) return false
    const code = text.charCodeAt(at)
    if (isApostrophe(code)) return characterAt(text, at - 1) === N && this.isLastLetter(text, at + 1, T)
    if (code !== SPACE && code !== COMMA && code !== FULL_STOP) return false
    const next = characterAt(text, at + 1)
    if (isDigit(next)) return isDigit(text.charCodeAt(at - 1)) && (code !== SPACE || THOUSANDS.test(text.slice(at + 1, at + 5)))
    const followsInitial = at - 1 === start || text.charCodeAt(at - 2) === FULL_STOP
    return code === FULL_STOP && followsInitial && next > 0 && characterAt(text, at + 2) < 0
  }

  /** Finding the words in such a run takes a dictionary, so overlapping slices of about a word's length stand in. Returns the new count. */
  private addSlices(written: string, script: number, count: number): number {
    const run = this.fold(written)
    const cut = (length: number, form: number): void => {
      for (let start = 0; start + length <= run.length; start++) {
        const hash = hashOf(run, start, start + length)
        const place = this.placesByHash.get(hash) ?? this.learn(hash, run.slice(start, start + length), script)
        if (place === STOPWORD) this.stopwordCount++
        else {
          this.places[count] = place
          this.forms[count++] = form
        }
      }
    }
    if (this.stopwords.has(run)) this.stopwordCount++
    else {
      cut(script === THAI_LIKE ? 3 : 2, IN_LOWER_CASE)
      if (script === HAN) cut(1, run.length === 1 ? IN_LOWER_CASE : AS_PART)
    }
    return count
  }
}
