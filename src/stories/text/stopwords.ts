import * as lists from 'stopword'

/** The catalogue's languages that the library covers. Bosnian and Serbian borrow Croatian, and Macedonian borrows Bulgarian. */
// prettier-ignore
const LISTS: Record<string, string[] | undefined> = {
  ar: lists.ara, bg: lists.bul, bn: lists.ben, bs: lists.hrv, cs: lists.ces, da: lists.dan, de: lists.deu, el: lists.ell, en: lists.eng,
  es: lists.spa, et: lists.est, fa: lists.fas, fi: lists.fin, fr: lists.fra, hi: lists.hin, hr: lists.hrv, hu: lists.hun, id: lists.ind,
  it: lists.ita, ja: lists.jpn, ko: lists.kor, lt: lists.lit, lv: lists.lav, mk: lists.bul, ms: lists.msa, my: lists.mya, nl: lists.nld,
  no: lists.nob, pl: lists.pol, pt: lists.por, ro: lists.ron, ru: lists.rus, sk: lists.slk, sl: lists.slv, sr: lists.hrv, sv: lists.swe,
  sw: lists.swa, th: lists.tha, tr: lists.tur, uk: lists.ukr, ur: lists.urd, vi: lists.vie, zh: lists.zho
}

/** Lists longer than this go on from grammar to common nouns and verbs, so only their short words are taken. */
const GRAMMAR_LIST_LENGTH = 300
const SHORT_WORD_LENGTH = 6

/** Words in the lists that carry news: a deal, the law, a son, a team, an emergency. */
const CONTENT_WORDS = new Set('acord recht ernst mann mensch höger sex син екип живот глас mand far घर'.split(' '))

export function stopwordsOf(language: string): string[] {
  const list = LISTS[language] ?? []
  return list.filter((word) => !CONTENT_WORDS.has(word) && (list.length <= GRAMMAR_LIST_LENGTH || word.length <= SHORT_WORD_LENGTH))
}
