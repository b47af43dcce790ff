// How each month's name starts, over the languages that feeds write dates in. The longest start that fits a word wins.
const LATIN_STARTS = [
  'jan jän ene gen xan ian sty led tammi oca sij saus jaan',
  'feb fév fev lut úno helmi şub pebr velj vasar veebr shk fra',
  'mar mär mrz mrt maa bře már mac ožu kov',
  'apr avr abr ápr kwi dub huhti nis tra bal pri',
  'may mai mag mei maj máj kvě touko svi geg maí mej',
  'jun juin giu jún iun cze čvn čer kesä haz lipn lipa birž jūn juun qer ġun',
  'jul juil lug júl iul lip čvc červenc červenec heinä tem srpnj srpa liep jūl juul kor lul',
  'aug aoû aou ago agu agt ogo sie srp elo ağu avg kol rugp gush ágú aww',
  'sep set sze wrz zář syys eyl ruj rugs sht',
  'oct okt ott out paź říj loka eki spal tet',
  'nov noi nop lis marras kas stu lapk nën nóv',
  'dec déc dez dic des dis gru pro joulu ara det dhj diċ'
]
const OTHER_STARTS = [
  'янв січ яну јан ιαν يناير جانف كانونث جنوری ژانویه ינו जन জানু มค มกร იან ጃን ဇန် қаң ජන',
  'фев лют феб φεβ فبراير فيفر شباط فروری فوریه פבר फ़र फर ফেব กพ กุม თებ ፌብ ဖေ ақп फेब පෙබ',
  'мар бер μαρ μάρ مارس آذار مارچ מרץ मार মার্চ มีค มีน მარ ማር မတ် нау මාර්',
  'апр кві απρ أبريل ابريل إبريل أفريل نيسان اپریل آوریل אפר अप्र এপ্র เมย เมษ აპრ ኤፕ ဧ сәу අප්',
  'май мая мај тра μαΐ μαϊ μάι μαι ماي أيار مئی مه מאי मई মে พค พฤษ მაი ሜይ မေ мам मे මැයි',
  'июн чер юни јун ιουν ιούν يونيو جوان حزيران جون ژوئن יונ जून জুন มิย มิถ ივნ ጁን ဇွန် мау जुन ජූනි ජුනි',
  'июл лип юли јул ιουλ ιούλ يوليو جويلية تموز جولائی ژوئیه יול जुल জুল กค กรก ივლ ጁላ ဇူ шіл ජූලි ජුලි',
  'авг сер αυγ αύγ أغسطس اغسطس أوت غشت آب اگست اوت אוג अग আগ สค สิง აგვ ኦገ ဩ там අගෝ',
  'сен вер сеп σεπ سبتمبر شتنبر أيلول ستمبر سپتامبر ספט सित সেপ กย กัน სექ ሴፕ စက် қыр सेप සැප්',
  'окт жов οκτ أكتوبر اكتوبر تشرينأ اکتوبر اکتبر אוק अक्ट अक्त অক্ট ตค ตุล ოქტ ኦክ အောက် қаз ඔක්',
  'ноя ное нов лис νοε νοέ نوفمبر نونبر تشرينث نومبر نوامبر נוב नव নভ พย พฤศ ნოე ኖቬ နို қар नोभ නොවැ',
  'дек гру дец δεκ ديسمبر دجنبر كانونأ دسمبر دسامبر דצמ दिस ডিস ธค ธัน დეკ ዲሴ ဒီ жел डिस දෙසැ'
]
/** These are a month later in Polish and Czech. */
const CROATIAN = new Map(Object.entries({ lip: 6, srp: 7, lis: 10 }))
const LONGEST_START = 8

const MONTH_OF_START = new Map<string, number>()
LATIN_STARTS.forEach((starts, index) =>
  `${starts} ${OTHER_STARTS[index]}`.split(' ').forEach((start) => MONTH_OF_START.set(start, index + 1))
)

/** 1 to 12 for a lower-case month name or its abbreviation. */
export function monthOf(word: string, language: string | null): number | undefined {
  for (let length = Math.min(word.length, LONGEST_START); length > 0; length--) {
    const start = word.slice(0, length)
    const month = (language === 'hr' && CROATIAN.get(start)) || MONTH_OF_START.get(start)
    if (month) return month
  }
}
