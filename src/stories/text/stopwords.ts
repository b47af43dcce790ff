import * as lists from 'stopword'

/** The catalogue's languages that the library covers. Bosnian and Serbian borrow Croatian, and Macedonian borrows Bulgarian. */
// prettier-ignore
const LISTS: Record<string, string[] | undefined> = {
  ar: lists.ara, bg: lists.bul, bn: lists.ben, bs: lists.hrv, cs: lists.ces, da: lists.dan, de: lists.deu, el: lists.ell, en: lists.eng,
  es: lists.spa, et: lists.est, fa: lists.fas, fi: lists.fin, fr: lists.fra, he: lists.heb, hi: lists.hin, hr: lists.hrv, hu: lists.hun, id: lists.ind,
  it: lists.ita, ja: lists.jpn, ko: lists.kor, lt: lists.lit, lv: lists.lav, mk: lists.bul, ms: lists.msa, my: lists.mya, nl: lists.nld,
  no: lists.nob, pl: lists.pol, pt: lists.por, ro: lists.ron, ru: lists.rus, sk: lists.slk, sl: lists.slv, sr: lists.hrv, sv: lists.swe,
  sw: lists.swa, th: lists.tha, tr: lists.tur, uk: lists.ukr, vi: lists.vie, zh: lists.zho
}

/** Grammar words of the languages that the library lacks or has few for. Its Urdu list is in a garbled encoding. */
const OWN_LISTS: Record<string, string | undefined> = {
  am: 'እና ነው ናቸው ነበር ላይ ውስጥ ጋር ወደ ስለ እንደ ግን ወይም ይህ ያ እስከ በኋላ በፊት ሁሉ ምን አለ ደግሞ ብቻ',
  el: 'της τη τις τους στα στις στους ένα μια ένας έχει έχουν ήταν πριν μέχρι χωρίς τι γιατί όταν',
  es: 'es son fue ser era será está están este estos estas esa esto ha han hay tras ante entre según quiénes cuánto así',
  et: 'ning ka või ega kuid sest kes kus miks kuidas veel juba üle vastu pärast enne eest kohta järel koos ole olid olla need tema',
  fa: 'است هست نیست بود شد شده شود شدند کرد کرده کند کردند می های ها این آن یک یا هر ما او خود دارد خواهد درباره علیه',
  fi: 'tämä nämä näin nyt jos vaan vai mikä mitä miksi miten kuka olla vielä taas ne me minä siitä niin takia vuoksi ilman',
  is: `og að í á af um við til frá með fyrir eftir úr yfir vegna hjá en eða sem ef ekki er eru var voru vera verður verið hefur hafa
    hann hún það þetta þeir þau ég sig sér hvað hvernig`,
  ka: 'და რომ არ ვერ თუ ან მაგრამ ეს ის ამ იმ რა როგორ არის იყო იქნება უნდა მე ჩვენ მისი მათ შემდეგ შესახებ გამო მიერ შორის კი რომელიც',
  kk: `және мен бен пен да де та те не немесе бірақ ал үшін туралы бойынша дейін кейін арқылы қарсы бұл осы сол ол олар біз оның бір
    бар жоқ емес еді деп болды болады қандай қалай ма ме ба бе па пе`,
  mk: 'во со од дека ќе што кој која кое кои ова овој оваа тоа како зошто нема меѓу поради веќе уште',
  mt: `il l u ta tal tat tas tar tad tan li ma mal fi f fil fl fit bi b bil minn mill għal għall lil lill fuq wara qabel jew imma jekk
    dan din dawn hu hi huma kien kienet se biex mhux`,
  ne: 'र तथा वा तर पनि नै यो त्यो यी एक को का की मा ले लाई बाट लागि छ छन् छैन हो थियो भयो भएको हुने गर्न गर्ने गरेको गरे भने के किन कसरी अब',
  pt: 'são foi foram ser será está estão tem têm há vai após sobre contra',
  si: 'සහ හා හෝ ද ත් මේ මෙම ඒ එම එක් බව බවට ලෙස සඳහා ගැන සමඟ සමග වෙත සිට දක්වා විසින් නිසා පසු අතර තුළ වන වූ ඇති ඇත නැහැ කර කළ කරන කරයි වෙයි',
  sq: `i e të së në me nga për pa mbi nën pas para deri te tek dhe edhe ose apo por se që si sa ku kur pse nuk mos do po u ia më një ky kjo
    ai ajo ata është janë ishte ka kanë tij saj`,
  sr: 'šta ko gde pre posle zbog',
  ur: `کا کی کے کو میں سے پر نے تک اور یا لیکن کہ بھی ہی تو نہ نہیں یہ وہ اس ان ایک جو کیا کیوں کیسے ہے ہیں تھا تھی تھے ہو ہوا ہوئی ہوئے ہونے
    کر کرنے گا گی گے گیا گئی گئے دیا دی رہا رہی رہے لیے لئے کیلئے بعد ساتھ خلاف`
}

/** Lists longer than this go on from grammar to common nouns and verbs, so only their short words are taken. */
const GRAMMAR_LIST_LENGTH = 300
const SHORT_WORD_LENGTH = 6

/** Words in the lists that carry news: a deal, the law, a son, a team, an emergency. */
const CONTENT_WORDS = new Set('acord recht ernst mann mensch höger sex син екип живот глас mand far घर'.split(' '))

export function stopwordsOf(language: string): string[] {
  const list = LISTS[language] ?? []
  const grammar = list.filter(
    (word) => !CONTENT_WORDS.has(word) && (list.length <= GRAMMAR_LIST_LENGTH || word.length <= SHORT_WORD_LENGTH)
  )
  return [...grammar, ...(OWN_LISTS[language]?.split(/\s+/) ?? [])]
}
