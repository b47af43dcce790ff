/** What the library's short English list leaves out. */
const ENGLISH_FILLER = `not no its say says will why when new just so she down off amid against first one two year years day week time report
  reports reportedly gets may dont cant wont does back again during without following people told according
  monday tuesday wednesday thursday friday saturday sunday`

const ENGLISH_EVERYDAY = `add agree allow announce ask become begin best big bring call change city claim close come continue country deal
  early end expect face family find follow former full future give go good government group head help high hit hold home include keep know
  large last late lead leader leave life long look lose major make man mean meet million minister month move national need next offer
  official open part plan play point power president prime public push put reach real release remain return reveal right rise run second
  see seek set share show sign start state stop take talk tell thing think three top try turn use want warn way win woman work world`

/** Days and months, by which listings, horoscopes and exchange rates look alike. They are folded. */
const DATE_WORDS: Record<string, string | undefined> = {
  en: 'today january february april june july august september october november december jan feb aug sept oct nov dec',
  es: `hoy lunes martes miercoles jueves viernes sabado domingo
    enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre`,
  fr: `aujourd hui lundi mardi mercredi jeudi vendredi samedi dimanche
    janvier fevrier mars avril mai juin juillet aout septembre octobre novembre decembre`,
  de: `montag dienstag mittwoch donnerstag freitag samstag sonntag
    januar februar marz april mai juni juli august september oktober november dezember`,
  it: `oggi lunedi martedi mercoledi giovedi venerdi sabato domenica
    gennaio febbraio marzo aprile maggio giugno luglio agosto settembre ottobre novembre dicembre`,
  pt: 'hoje feira sabado domingo fevereiro abril maio junho julho agosto setembro outubro novembro dezembro',
  pl: 'stycznia lutego marca kwietnia maja czerwca lipca sierpnia wrzesnia pazdziernika listopada grudnia',
  ru: 'января февраля марта апреля мая июня июля августа сентября октября ноября декабря'
}

/** Words that count in a title's overlap, but are no evidence that two stories are one. */
export function fillerOf(language: string): string[] {
  return `${language === 'en' ? ENGLISH_FILLER : ''} ${DATE_WORDS[language] ?? ''}`.trim().split(/\s+/)
}

/** Words that would look rare, and so telling, among a few hundred headlines. */
export function everydayWordsOf(language: string): string[] {
  return language === 'en' ? ENGLISH_EVERYDAY.split(/\s+/) : []
}
