// Publishers' stock phrases in the catalogue's languages, for text whose markup does not show what they are.
const anyOf = (list: string): string =>
  `(?:${list
    .trim()
    .split(/ \| |\n\s*/)
    .join('|')})`

const READ_MORE_WORDS = anyOf(`
  (?:continue|keep) reading | read (?:more|on) | (?:click here to )?(?:read|view|see) (?:the )?(?:full|whole|entire|rest of the) (?:story|article|post)
  click here to read more | full (?:story|article)
  (?:lire|voir) la suite | lire plus | lire l['’]article | continuer la lecture | en savoir plus
  (?:leer|lee|ver) más | (?:seguir|sigue|continuar|continúa) leyendo | leer (?:la |el )?(?:nota|noticia|artículo) complet[ao]
  (?:leia|ler|saiba|veja) mais | continu(?:e|ar) (?:lendo|a ler)
  weiterlesen | mehr (?:lesen|erfahren) | lesen sie (?:mehr|weiter) | zum artikel
  leggi (?:tutto|di più|l['’]articolo) | continua a leggere | lees (?:meer|verder) | läs mer | læs mere | les mer | lesa meira | lue lisää
  czytaj (?:więcej|dalej) | (?:číst|čtěte) (?:více|dále?) | celý člán[eo]k | čítať (?:viac|ďalej) | čítajte viac | tovább(?: olvasom)? | bővebben
  cite[șş]te (?:mai mult|mai departe|tot articolul) | pročitaj(?:te)? više | opširnije | detaljnije | preberi(?:te)? več
  skaityti (?:daugiau|toliau) | lasīt (?:vairāk|tālāk) | loe (?:edasi|lähemalt) | lexo më shumë | aqra (?:aktar|iktar)
  читать (?:далее|дальше|полностью) | подробнее | читати (?:далі|більше) | детальніше | прочет(?:и|ете) (?:повече|още)
  прочитај(?:те)? (?:више|повеќе) | опширније | διαβάστε περισσότερα | περισσότερα | სრულად | devam[ıi]n[ıi] oku(?:yun)? | devam[ıi] için t[ıi]klay[ıi]n(?:ız)?
  [اإ]قر[أا] المزيد | [أا]كمل القراءة | ادامه مطلب | بیشتر بخوانید | مزید پڑھیں | और पढ़ें | आगे पढ़ें | আরও পড়ুন | বিস্তারিত
  soma zaidi | ተጨማሪ ያንብቡ | baca (?:selengkapnya|lagi|selanjutnya) | selengkapnya | (?:xem|đọc) (?:thêm|tiếp) | อ่านต่อ | อ่านเพิ่มเติม | ဆက်ဖတ်ရန်
  続きを読む | もっと見る | 阅读(?:全文|更多) | 閱讀(?:全文|更多) | 查看全文 | 继续阅读 | 繼續閱讀 | 더 ?보기 | 계속 읽기`)
const AT = anyOf('at | on | sur | en | em | no | na | auf | bei | su | op | på | pe | di | на')

/** "Read more", "Read more: …" or "Read the full story at …". The group is the place that it names. */
export const READ_MORE = new RegExp(`^[[(»›>→ ]*${READ_MORE_WORDS}(?: here)?(?: ?:.*| ${AT} (.+)|[\\s.…!»›>→)\\]。]*)$`, 'i')

const THE_POST = anyOf(`
  The (?:post|article) | (?:L['’]|Cet )article | (?:La|Esta) entrada | El artículo | O (?:post|conteúdo|artigo) | Der (?:Beitrag|Artikel) | L['’]articolo
  Het bericht | Inlägget | Indlægget | Innlegget | Artikkeli | Artykuł | Článek | Příspěvek | Článok | Príspevok | Articolul | Objava | Članak | Чланак
  Prispevek | Įrašas | Postitus | Сообщение | Запись | Запис | Публикацията | Материалът | Το άρθρο | Artikel | Bài viết | ظهرت المقالة | نوشته | 投稿`)

/** The words before the title in a blog's footer or its link to the rest, as the group. */
export const FOOTER_BEFORE_TITLE = new RegExp(`(?:^|[ 。])((?:${THE_POST}|Continue reading) )$`)

/** The words after the title, in languages whose footer starts with it. */
export const FOOTER_AFTER_TITLE = /^ ?(?:yazısı ilk önce|bejegyzés először|最先出[现現]在|最早出現|首先出[现現]在)/

export const COPYRIGHT_NOTICE = /^(?:[©ⓒ]|Copyright (?:[©ⓒ]|\(c\)|\d{4})|This (?:article|story) (?:originally|first) appeared )/

const PICTURE = anyOf(`
  (?:file )?(?:photo|image|picture)(?:s|graph| credit)? | (?:crédit )?photo | credit | crédito | illustration | (?:archiv|symbol)?(?:foto|bild) | fot[oó](?:s|ğraf|grafía)? | imagen | imagem
  kuva | mynd | zdjęcie | (?:фото|снимка) | φωτο(?:γραφία)? | ảnh | (?:ال)?صورة | عکس | फोटो | ছবি | ภาพ | 写真 | 图片? | 圖片? | 사진`)

/** "Photo: Ann Sample" or "(Foto: Agency)". The group is the name. */
export const PICTURE_CREDIT = new RegExp(`^[[(（]?(?:${PICTURE} ?[:：/=]|(?:photo )?courtesy (?:of )?|photo by |fot\\.) ?(.+)$`, 'i')

/** Agencies, and what a credit says of a picture that none took. */
export const PICTURE_SOURCE = new RegExp(
  `^©|(?:^[[(]?|[/|,] ?|via )${anyOf(`
    Getty Images | Reuters | REUTERS | AFP | AP(?: Photo)? | PA(?: Media)? | EPA | EFE | dpa | ANSA | PAP | Imago | IMAGO | Shutterstock | iStock | Unsplash
    Pixabay | Freepik | Handout | Supplied | Reprodução | Divulgação | Arquivo [Pp]essoal | Redes [Ss]ocia(?:is|les) | Archivo | Cortesía | Gentileza`)}(?:[\\])]?$| ?/)`
)

const BY = anyOf(`
  By | by | BY | Written [Bb]y | Von | Par | Por | Di | Door | Av | Af | Oleh | Autor ?: | Author ?: | Автор ?: | Text ?: | Tekst ?: | Yazan ?:`)

/** "By", then the names as the group, up to the end, a dash or a full stop that is not an initial's. */
export const BYLINE = new RegExp(`^${BY} (.{3,100}?)(?:$| [|–—-] |(?<=[^A-Z][^A-Z.])\\.(?: |$))`)

/** Lower-case words that names and lists of names hold. */
export const WITHIN_NAMES = new Set('and the in for und et y e en och og i dan и de del da di la le van von der al bin via'.split(' '))
