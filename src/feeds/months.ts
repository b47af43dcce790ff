// How each month's name starts, over the languages that feeds write dates in. The longest start that fits a word wins.
const STARTS = [
  'jan jän ene gen xan ian sty led tammi oca янв січ яну јан ιαν يناير كانونث ינו जन জানু جنوری ژانویه มค มกร',
  'feb fév fev lut úno helmi şub pebr фев лют феб φεβ فبراير شباط פבר फ़र फर ফেব فروری فوریه กพ กุม',
  'mar mär mrz mrt maar maa bře már maalis mac мар бер μαρ μάρ مارس آذار מרץ मार মার্চ مارچ มีค มีน',
  'apr avr abr ápr kwi dub huhti nis апр кві απρ أبريل ابريل إبريل أفريل نيسان אפר अप्र এপ্র اپریل آوریل เมย เมษ',
  'may mai mag mei maj máj kvě touko май мая мај тра μαΐ μαϊ μάι μαι مايو ماي أيار מאי मई মে مئی พค พฤษ',
  'jun juin giu jún xuñ iun cze čvn červn červen kesä haz июн чер юни јун ιουν ιούν يونيو جوان حزيران יונ जून জুন جون ژوئن มิย มิถ',
  'jul juil lug júl xul iul lip čvc červenc červenec heinä tem июл лип юли јул ιουλ ιούλ يوليو جويلية تموز יול जुल জুল جولائی ژوئیه กค กรก',
  'aug aoû aou ago agu agt ogo sie srp elo ağu авг сер αυγ αύγ أغسطس اغسطس أوت آب אוג अग আগ اگست اوت สค สิง',
  'sep set sze wrz zář syys eyl сен вер сеп σεπ سبتمبر أيلول ספט सित সেপ ستمبر سپتامبر กย กัน',
  'oct okt ott out paź říj loka eki окт жов οκτ أكتوبر اكتوبر تشرينأ אוק अक्ट अक्त অক্ট اکتوبر اکتبر ตค ตุล',
  'nov noi nop lis marras kas ноя ное нов лис νοε νοέ نوفمبر تشرينث נוב नव নভ نومبر نوامبر พย พฤศ',
  'dec déc dez dic des dis gru pro joulu ara дек гру дец δεκ ديسمبر كانونأ דצמ दिस ডিস دسمبر دسامبر ธค ธัน'
]
const LONGEST_START = 8
const MONTH_OF_START = new Map(STARTS.flatMap((starts, index) => starts.split(' ').map((start) => [start, index + 1] as const)))

/** 1 to 12 for a lower-case month name or its abbreviation. */
export function monthOf(word: string): number | undefined {
  for (let length = Math.min(word.length, LONGEST_START); length >= 2; length--) {
    const month = MONTH_OF_START.get(word.slice(0, length))
    if (month) return month
  }
}
