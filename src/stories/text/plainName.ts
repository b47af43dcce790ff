import { fold } from './folding'

const WORD_BREAKS = /[\s_+-]+/g
const APOSTROPHES = /['’ʼ]/g

/** A section or label in one spelling, whether a link, a tag or a title wrote it: "Idées-Débats" is "idees debats". */
export const plainName = (name: string): string => fold(name).replace(APOSTROPHES, '').replace(WORD_BREAKS, ' ').trim()
