import { WITHIN_NAMES } from './phrases'
import { startsLowerCase } from './sentences'

/** Whether the text is only names of people or outlets, as in "Ann Sample and Jo de Wit" or "gazette.example", and so no sentence. */
export const isNames = (text: string): boolean =>
  text.split(' ').every((word) => !startsLowerCase(word) || WITHIN_NAMES.has(word) || /\w[./]\w/.test(word))
