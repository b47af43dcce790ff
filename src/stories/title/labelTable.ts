export type LabelKind =
  /** Says nothing of the article's form: "Breaking", "Exclusive", or that it is for subscribers. */
  | 'notice'
  | 'video'
  | 'live'
  /** Any other form that is not a plain report: a gallery, a podcast, an explainer, an interview. */
  | 'format'
  | 'opinion'
  | 'advert'

export type LabelPlace =
  /** "[Video] …" or "… (video)" */
  | 'brackets'
  /** "Video: …", "VIDEO. …", "Video | …", "Video – …" or "VIDEO …" */
  | 'before'
  /** Before the title, but only in capitals: "DOSSIER. …" */
  | 'capitals'
  /** "… – video", "… | Video" or "…: video" */
  | 'after'
  /** "…. Here's what to know" */
  | 'lastClause'
  /** Joined to the outlet's own name, before or after the title: "Gazette Plus: …" */
  | 'withOutlet'
  /** A folder of the link, or a category tag. */
  | 'section'

interface LabelRow {
  kind: LabelKind
  places: LabelPlace[]
  /** Parted by commas and line ends. Case, accents, spaces and hyphens do not count. */
  labels: string
}

const IN_TITLE: LabelPlace[] = ['brackets', 'before', 'after']
const ANYWHERE: LabelPlace[] = [...IN_TITLE, 'section']

/** Every label holds in every language, so a word is listed only for the places where it cannot be part of the news. */
export const LABEL_TABLE: LabelRow[] = [
  {
    kind: 'notice',
    places: [...IN_TITLE, 'withOutlet'],
    labels: `breaking, breaking news, just in, update, updated, developing, exclusive, revealed, urgent, subscribers only, for subscribers, paywall
      exclusif, exclusivité, dernière minute, alerte info, abonnés, réservé aux abonnés, última hora, último momento, urgente, exclusiva, exclusivo
      suscriptores, assinantes, ultim'ora, ultima ora, esclusiva, esclusivo, abbonati, Eilmeldung, Eil, exklusiv, exclusief, pilne, tylko u nas
      exclusiv, exkluzivně, exkluzívne, aktualizováno, exkluzív, rendkívüli, ekskluzivno, just nu, lige nu, siste nytt, juuri nyt, son dakika
      έκτακτο, αποκλειστικό, срочно, эксклюзив, терміново, ексклюзив, извънредно, ексклузивно, عاجل, فوری, ब्रेकिंग, terkini, eksklusif, ด่วน
      速報, 独自, 快讯, 快訊, 独家, 獨家, 속보, 단독, 종합, מבזק, בלעדי, פרסום ראשון, حصري, بریکنگ نیوز, ब्रेकिंग न्यूज़, ব্রেকিং, ताजा अपडेट, шұғыл, විශේෂ පුවතක්
      habari mpya, tin nóng, e fundit, ekskluzive, ultimă oră, breaking news alert, subscriber only, subscriber exclusive, exclu, nur für Abonnenten
      exclusivo suscriptores, exclusivo para suscriptores, solo para suscriptores, exclusivo para assinantes, dla prenumeratorów, 有料記事, 会員限定`
  },
  { kind: 'notice', places: ['brackets', 'capitals', 'withOutlet'], labels: '+, plus, premium, abo, subscribers, members' },
  { kind: 'notice', places: ['brackets', 'before'], labels: '€, £, $, 🔒, 🔐, 🔴, 🚨, ⚡' },
  { kind: 'notice', places: ['capitals'], labels: 'info, flash, alerte, enquête, document, dossier' },
  { kind: 'notice', places: ['withOutlet'], labels: 'info, information, enquête, document, investigation' },
  {
    kind: 'video',
    places: ANYWHERE,
    labels: `video, videos, watch, watch video, video clips, en vidéo, wideo, videó, videolu, βίντεο, видео, відео, فيديو, بالفيديو, ویدیو, वीडियो, ভিডিও
      וידאו, צפו, ویڈیو, ویدئو, भिडियो, වීඩියෝ, бейне, ვიდეო, myndskeið, myndband, filmat, คลิป, 動画, 视频, 影片, 영상`
  },
  {
    kind: 'live',
    places: ANYWHERE,
    labels: `live, live blog, live update, live updates, live news, live stream, live coverage, live ticker, watch live, listen live, as it happened
      business live, politics live, direct, en direct, directo, en directo, en vivo, minuto a minuto, ao vivo, em direto, diretta, in diretta, Newsblog
      na żywo, relacja na żywo, live text, živě, naživo, élő, uživo, v živo, direktrapport, direkte, canlı, прямая трансляция, наживо, на живо
      مباشر, بث مباشر, लाइव, trực tiếp, ライブ, 直播, שידור חי, עדכונים שוטפים, پخش زنده, لائیو, লাইভ, সরাসরি, लाइभ, සජීවී, тікелей эфир, уживо, во живо
      ถ่ายทอดสด, 생중계, mubashara, siaran langsung, suora lähetys, otseblogi, tiešraide, tiesiogiai, í beinni, live video`
  },
  { kind: 'video', places: ['before'], labels: '▶, 🎥, 📹' },
  { kind: 'live', places: IN_TITLE, labels: 'updates, latest, the latest, latest updates, latest news' },
  {
    kind: 'format',
    places: ANYWHERE,
    labels: `photo, photos, pictures, in pictures, in photos, photo gallery, podcast, podcasts, audio, listen, explained, explainer, explainers
      interview, newsletter, newsletters, infographic, quiz, en images, en photos, diaporama, témoignage, témoignages, entretien, reportage, récit
      décryptage, infographie, replay, foto, fotos, en imágenes, en fotos, fotogalería, entrevista, infografía, intervista, fotogallery, Bildergalerie
      Fotostrecke, in beeld, zdjęcia, wywiad, galerie foto, interviu, fotogalerie, rozhovor, fotók, interjú, intervju, foto galeri, φωτογραφίες
      фото, интервью, інтерв'ю, инфографика, صور, بالصور, تصاویر, ảnh, 写真, 图集, 圖輯, 포토, 사진, 인터뷰, תמונות, ראיון, פודקאסט, عکس, پادکست, بودكاست
      إنفوغراف, انٹرویو, तस्वीरें, इंटरव्यू, ছবিতে, সাক্ষাৎকার, तस्बिरमा, फोटो फिचर, अन्तर्वार्ता, ඡායාරූප, сұхбат, подкаст, picha, mahojiano, infografis, wawancara
      kuvat, haastattelu, bildspel, myndir, intervistë, foto video, video foto, grand entretien, grand format, in charts, in maps, reportaje`
  },
  { kind: 'format', places: ['brackets', 'before'], labels: 'gallery, pictured, transcript, carte, cartes, portrait, 📷, 📸, 🎧' },
  { kind: 'format', places: ['section'], labels: 'gallery, galleries, picture, galeria, galerie' },
  {
    kind: 'format',
    places: ['after', 'lastClause'],
    labels: `what to know, what we know, what we know so far, what you need to know, all you need to know, everything you need to know
      everything we know, everything we know so far, here's what to know, here's what we know, here's what we know so far
      here's what you need to know, here's everything you need to know, here's why, here's how, see photos, see pics, see video
      ce que l'on sait, ce qu'il faut savoir, lo que se sabe, o que se sabe, cosa sappiamo, was wir wissen, co wiemy`
  },
  {
    kind: 'opinion',
    places: ANYWHERE,
    labels: `opinion, opinions, op-ed, op-eds, comment, commentary, column, editorial, editorials, analysis, letter, letters, review, reviews, cartoon
      cartoons, satire, fact check, tribune, chronique, édito, analyse, análisis, columna, opinião, análise, opinione, editoriale, Kommentar, Meinung
      Kolumne, Gastbeitrag, Leitartikel, opinie, opinia, felieton, komentarz, analiza, komentář, komentar, vélemény, kolumna, kolumni, pääkirjoitus
      ledare, krönika, kronikk, debatt, arvamus, nuomonė, viedoklis, yorum, analiz, άποψη, γνώμη, мнение, колонка, коментар, رأي, تحليل, opini, 社説, 社论, 社論
      评论, 評論, 사설, 칼럼, 기고, דעה, פרשנות, מאמר מערכת, یادداشت, سرمقاله, اداریہ, کالم, تجزیہ, संपादकीय, ओपिनियन, মতামত, সম্পাদকীয়, सम्पादकीय
      කතුවැකිය, пікір, думка, maoni, tahariri, tajuk rencana, góc nhìn, บทบรรณาธิการ, leiðari, skoðun, editorjal`
  },
  {
    kind: 'opinion',
    places: ['section'],
    labels: `comment is free, comments, columns, columnist, columnists, voices, blog, blogs, idées, tribunes, débat, débats, chroniques, columnistas
      colunas, colunistas, opinioni, Kommentare, Debatte, komentarze, opinii, názory, komentáře, debat, meninger, mielipide, yazarlar, apopseis, kolom`
  },
  {
    // These say that the item itself is paid for.
    kind: 'advert',
    places: [...ANYWHERE, 'withOutlet'],
    labels: `sponsored, sponsored content, sponsored post, sponsored posts, sponsored article, sponsored story, sponsored feature, advertorial
      advertorials, advertisement feature, advertising feature, advertiser content, featured advertiser, paid content, paid post, paid partnership
      paid program, partner content, promoted content, promoted post, branded content, brand studio
      sponsorisé, contenu sponsorisé, article sponsorisé, contenu partenaire, publireportage, publi-rédactionnel, publi-communiqué
      patrocinado, contenido patrocinado, publirreportaje, espacio publicitario, conteúdo patrocinado, conteúdo de marca, publieditorial
      informe publicitário, gesponsert, gesponserter Beitrag, Verlagsangebot, bezahlte Anzeige, sponsorizzato, contenuto sponsorizzato
      pubbliredazionale, informazione pubblicitaria, gesponsord, partnerbijdrage, sponsrad, sponsrat, sponsrat innehåll, sponsoreret
      sponsoreret indhold, sponset, annonsørinnhold, kaupallinen yhteistyö, artykuł sponsorowany, materiał sponsorowany, materiał partnera
      materiał promocyjny, komerční sdělení, komerční článek, PR článek, PR článok, szponzorált tartalom, támogatott tartalom, fizetett hirdetés
      articol sponsorizat, conținut sponsorizat, sponzorirano, sponzorisano, sponzorirani sadržaj, sponzorisani tekst, promo tekst, oglasno sporočilo
      užsakomasis straipsnis, partnerio turinys, reklāmraksts, sisuturundus, kostuð kynning, e sponsorizuar, на правах рекламы, партнёрский материал
      спонсорский материал, на правах реклами, партнерський матеріал, платена публикация, спонзорирано, χορηγούμενο, sponsorlu, sponsorlu içerik
      محتوى مدفوع, مادة إعلانية, محتوى إعلاني, رپورتاژ آگهی, प्रायोजित, স্পনসরড, konten bersponsor, kandungan tajaan, bài tài trợ, nội dung được tài trợ
      記事広告, 赞助内容, 贊助內容, 廣編, 廣編特輯, תוכן שיווקי, תוכן ממומן, תוכן מקודם, ממומן, سپانسرڈ, प्रायोजित सामग्री, අනුග්‍රහය ලත්
      серіктес материалы, жарнама құқығында, imedhaminiwa, บทความโฆษณา, 애드버토리얼, promotional feature, reader offer, Leserangebot, Partnerinhalt`
  },
  {
    // These mean "an advert". A section of that name may hold news about advertising.
    kind: 'advert',
    places: IN_TITLE,
    labels: `advertisement, advert, publicidad, publicidade, advertentie, annons, annonse, mainos, auglýsing, reklama, reklaam, reklam, reklamë, inzerce
      inzercia, hirdetés, publicitate, oglas, реклама, διαφήμιση, რეკლამა, آگهی, اشتہار, विज्ञापन, বিজ্ঞাপন, iklan, quảng cáo, โฆษณา, ကြော်ငြာ, ማስታወቂያ
      広告, 广告, 廣告, 광고, פרסומת, жарнама, වෙළඳ දැන්වීම`
  },
  // At the end of a headline, this is a report to the police.
  { kind: 'advert', places: ['brackets', 'before', 'withOutlet', 'section'], labels: 'Anzeige' },
  // Before or after a headline, a team or an officer is promoted.
  { kind: 'advert', places: ['brackets', 'section'], labels: 'promoted' },
  // These also introduce news about advertising, as in "Werbung: Gericht verbietet …".
  { kind: 'advert', places: ['brackets', 'withOutlet'], labels: 'Werbung, publicité, pubblicità, annonce, promo' },
  {
    // What a publisher sells under its own name.
    kind: 'advert',
    places: ['withOutlet'],
    labels: `offer, offers, deals, shop, store, promotion, partner, Angebot, Angebote, Aktion, Gewinnspiel, offre, offres, boutique
      oferta, ofertas, promoción, promoção, offerta, offerte, aanbieding, promocja, erbjudande, tilbud`
  }
]
