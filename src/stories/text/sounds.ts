import { HASH_FACTOR } from './hash'

// Each letter stands above its rough sound. A dot is silent.
const LETTERS = 'cjqwxyz абвгдежзиклмнопрстуфхцчшщъыьэюя іґєјђљњћџ αβγδεζηθικλμνξοπρστυφχψω'
const SOUNDED = 'kikvsis abvgdeisiklmnoprstufhskss.i.eua igeidlnki avgdesitiklmnsoprstufhso'

const [A, C, E, F, H, I, K, O, P, Q, S, U, Y, SILENT] = [...'acefhikopqsuy.'].map((letter) => letter.charCodeAt(0))
const SOUNDS = Array.from({ length: 'ґ'.charCodeAt(0) + 1 }, (_, code) => code)
for (let at = 0; at < LETTERS.length; at++) SOUNDS[LETTERS.charCodeAt(at)] = SOUNDED.charCodeAt(at)

const STEM_LENGTH = 5

/**
 * A hash of the first five sounds of `word` before `end`, so that "Zelensky", "Selenskyj" and "Зеленський" agree.
 * A fifth that is a vowel or an s is most often an ending, and is left out.
 */
export function hashOfSounds(word: string, end: number): number {
  let hash = 0
  let count = 0
  let lastSound = 0
  let previous = 0
  let letter = word.charCodeAt(0)
  for (let at = 0; at < end && count < STEM_LENGTH; at++) {
    const next = at + 1 < word.length ? word.charCodeAt(at + 1) : 0
    let sound = letter < SOUNDS.length ? SOUNDS[letter] : letter
    if (letter === C) sound = next === E || next === I || next === Y || (previous === S && next === H) ? S : K
    else if (letter === P && next === H) sound = F
    else if ((sound === H && at > 0) || (letter === U && previous === Q) || (letter === O && next === U)) sound = SILENT
    previous = letter
    letter = next

    const isVowel = sound === A || sound === E || sound === I || sound === O || sound === U
    if (sound === SILENT || (sound === lastSound && !isVowel)) continue
    if (++count === STEM_LENGTH && (isVowel || sound === S)) break
    hash = (hash * HASH_FACTOR + sound) | 0
    lastSound = sound
  }
  return hash
}
