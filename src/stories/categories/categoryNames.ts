import type { Category } from '@/src/types'

/**
 * By language, the tags and link sections that mean one category. Accents, case and hyphens do not matter, and the Latin spellings
 * under other scripts are those of links. A name counts in a feed of any language, since many sites file in English or declare the
 * wrong language, unless it ends in * because it means something else elsewhere ("salute", "magazin").
 * Names that also file general news, such as "media", "society" or "environment", are left out on purpose.
 */
export const CATEGORY_NAMES: Record<string, Record<Category, string>> = {
  en: {
    World: `world, international, global, foreign, world affairs, foreign affairs, international relations, foreign policy, politics,
      world politics, war, diplomacy, elections`,
    Business: `business, businesses, biz, economy, economics, economic, finance, financial, financial markets, markets, market, money,
      your money, yourmoney, personal finance, companies, company, stocks, stock market, earnings, banking, banks, investing, real estate,
      realestate, mortgages, retail, inflation, interest rates, fintech, commodities, cryptocurrency, crypto`,
    Tech: `tech, technology, technologies, big tech, hi tech, infotech, gadgets, computing, computers, software, hardware, ai,
      artificial intelligence, internet, cybersecurity, smartphones, phones, consumer electronics, robotics, startups`,
    Sports: `sport, sports, football, soccer, american football, college football, college basketball, tennis, cricket, rugby,
      rugby union, rugby league, golf*, basketball, baseball, hockey, ice hockey, boxing, cycling, athletics, athletic, motorsport,
      horse racing, formula 1, formula one, formulaone, f1, olympics, olympic games, paralympics, skiing,
      nfl, nba, mlb, nhl, ncaa, ufc, mma, afl, nrl, gaa, ipl, premier league, champions league, world cup`,
    Entertainment: `entertainment, culture, arts, art*, artanddesign, film, films, movies, movie, cinema, tv*, television, music, books,
      theatre, theater, stage*, celebrity, celebrities, showbiz, tvshowbiz, hollywood, bollywood, nollywood, k pop, gaming, games*,
      video games, pop culture`,
    Science: `science, sciences, space, space exploration, astronomy, physics, biology, chemistry, genetics, neuroscience, archaeology,
      palaeontology, paleontology, nasa, climate science`,
    Health: `health, healthcare, health care, health policy, medicine, medical, wellness, wellbeing, well*, mental health, public health,
      nutrition, fitness, vaccines, diseases, infectious diseases, nhs`
  },
  am: {
    World: 'ዓለም, ዓለም አቀፍ, ዓለምአቀፋዊ, ፖለቲካ',
    Business: 'ቢዝነስ, ኢኮኖሚ, ንግድ',
    Tech: 'ቴክኖሎጂ, ቴክ',
    Sports: 'ስፖርት, እግር ኳስ',
    Entertainment: 'መዝናኛ, ባህል, ኪነ ጥበብ',
    Science: 'ሳይንስ',
    Health: 'ጤና'
  },
  ar: {
    World: 'العالم, عالم, دولي, دولية, عربي ودولي, سياسة, السياسة, siyasa',
    Business: 'اقتصاد, الاقتصاد, اقتصادية, أعمال, أسواق, بورصة, ebusiness, iqtisad, eqtisad',
    Tech: 'تكنولوجيا, التكنولوجيا, تقنية, التقنية',
    Sports: 'رياضة, الرياضة, رياضية, كرة القدم, كرة قدم, كرة عالمية, riyada, riada',
    Entertainment: 'ثقافة, الثقافة, فن*, فنون, الفن, ترفيه, سينما, مشاهير, thaqafa',
    Science: 'علوم, العلوم, فضاء, oloum',
    Health: 'صحة, الصحة, صحتك, طب, sehha'
  },
  bg: {
    World: 'свят, светът, по света, политика, sviat, svyat, mezhdunarodni, politika',
    Business: 'икономика, бизнес, финанси, пари*, ikonomika, biznes, finansi',
    Tech: 'технологии, tehnologii',
    Sports: 'спорт, футбол, futbol',
    Entertainment: 'култура, кино, музика, шоубизнес, kultura, kino',
    Science: 'наука, nauka',
    Health: 'здраве, здравеопазване, zdrave, zdraveopazvane'
  },
  bn: {
    World: 'বিশ্ব, আন্তর্জাতিক, রাজনীতি, antorjatik, rajniti',
    Business: 'অর্থনীতি, বাণিজ্য, ব্যবসা, শেয়ারবাজার, orthoniti, banijjo',
    Tech: 'প্রযুক্তি, তথ্যপ্রযুক্তি, projukti',
    Sports: 'খেলা, খেলাধুলা, ক্রিকেট, ফুটবল, khela, kheladhula',
    Entertainment: 'বিনোদন, সংস্কৃতি, binodon',
    Science: 'বিজ্ঞান, biggan',
    Health: 'স্বাস্থ্য, shastho'
  },
  bs: {
    World: 'svijet, politika',
    Business: 'biznis, ekonomija, privreda, finansije',
    Tech: 'tehnologija, tehnologije',
    Sports: 'sport, fudbal, nogomet, košarka',
    Entertainment: 'kultura, muzika, zabava, showbiz',
    Science: 'nauka',
    Health: 'zdravlje'
  },
  cs: {
    World: 'svět, ze světa, zahraničí, zahraniční, zprávy svět, politika',
    Business: 'ekonomika, byznys, peníze',
    Tech: 'technologie, technet, internet a pc',
    Sports: 'sport, fotbal, hokej, tenis',
    Entertainment: 'kultura, hudba, zábava',
    Science: 'věda*, vesmír',
    Health: 'zdraví, zdravotnictví'
  },
  da: {
    World: 'udland, verden, internationalt, politik',
    Business: 'økonomi, oekonomi, erhverv, penge, finans',
    Tech: 'teknologi',
    Sports: 'sporten, fodbold, håndbold, haandbold, cykling',
    Entertainment: 'kultur, underholdning, musik, kendte',
    Science: 'videnskab, viden*',
    Health: 'sundhed'
  },
  de: {
    World: 'ausland, welt, politik, weltpolitik, innenpolitik, außenpolitik',
    Business: 'wirtschaft, finanzen, unternehmen, börse*, boerse, geld, konjunktur, immobilien',
    Tech: 'technik, technologie, netzwelt, digital*, künstliche intelligenz, kuenstliche intelligenz',
    Sports: 'sport, fußball, bundesliga, formel 1, handball, eishockey, wintersport, olympia*',
    Entertainment: 'kultur, feuilleton, unterhaltung, kino, musik, literatur, leute, stars*, fernsehen',
    Science: 'wissenschaft, wissen, forschung, weltraum, weltall, raumfahrt',
    Health: 'gesundheit, medizin'
  },
  el: {
    World: 'κόσμος, διεθνή, πολιτική, kosmos*, diethni, politiki',
    Business: 'οικονομία, επιχειρήσεις, αγορές, oikonomia, ikonomia, epixeiriseis, epicheiriseis',
    Tech: 'τεχνολογία, texnologia, technologia',
    Sports: 'αθλητικά, αθλητισμός, ποδόσφαιρο, μπάσκετ, athlitika, athlitismos, podosfairo',
    Entertainment: 'πολιτισμός, ψυχαγωγία, σινεμά, μουσική, politismos, psychagogia',
    Science: 'επιστήμη, επιστήμες, epistimi, epistimes',
    Health: 'υγεία, ygeia, ygia, igeia'
  },
  es: {
    World: 'mundo, el mundo, internacional, internacionales, política',
    Business: 'economía, negocios, empresas, finanzas, mercados, dinero, bolsa*',
    Tech: 'tecnología, tecno, inteligencia artificial',
    Sports: `deportes, deporte, deportivo, fútbol, baloncesto, básquet, béisbol, tenis, ciclismo, automovilismo, laliga, juegos olímpicos`,
    Entertainment: `cultura, culturas, entretenimiento, espectáculos, cine, música, libros, teatro, famosos, farándula, gente*, teleshow,
      videojuegos`,
    Science: 'ciencia, ciencias, astronomía, arqueología',
    Health: 'salud, sanidad, medicina, bienestar*'
  },
  et: {
    World: 'maailm, välismaa, välisuudised, poliitika',
    Business: 'majandus, äri*, ärileht, raha*',
    Tech: 'tehnoloogia, tehnika',
    Sports: 'sport, jalgpall, korvpall',
    Entertainment: 'kultuur, meelelahutus, muusika, elu24, kroonika*, menu*',
    Science: 'teadus, novaator',
    Health: 'tervis'
  },
  fa: {
    World: 'جهان, بین‌الملل, بین الملل, سیاسی, سیاست, jahan*, siasi',
    Business: 'اقتصاد, اقتصادی, بورس, eghtesad, eghtesadi',
    Tech: 'فناوری, تکنولوژی, fanavari',
    Sports: 'ورزش, ورزشی, فوتبال, varzesh, varzeshi',
    Entertainment: 'فرهنگ, فرهنگی, هنر, هنری, سینما, farhang, farhangi',
    Science: 'علم, علمی, دانش, elmi*',
    Health: 'سلامت, بهداشت, پزشکی, salamat*'
  },
  fi: {
    World: 'ulkomaat, maailma, politiikka',
    Business: 'talous, taloussanomat, pörssi',
    Tech: 'teknologia, tekniikka, digitoday, digiuutiset',
    Sports: 'urheilu, jalkapallo, jääkiekko, formulat',
    Entertainment: 'viihde, viihdeuutiset, kulttuuri, musiikki, elokuvat',
    Science: 'tiede',
    Health: 'terveys, terveysuutiset'
  },
  fr: {
    World: 'monde, étranger, internationale, politique',
    Business: 'économie, éco*, entreprises, bourse, argent*, finances, conso, conjoncture, sociétés*, immobilier, affaires*',
    Tech: 'technologie, techno*, high tech, numérique, pixels*, informatique, intelligence artificielle',
    Sports: 'sport, foot*, ligue 1, cyclisme, formule 1, jeux olympiques',
    Entertainment: 'culture, divertissement, musique, livres, séries*, people*, jeux vidéo',
    Science: 'sciences, espace*, astronomie, archéologie',
    Health: 'santé, médecine'
  },
  he: {
    World: 'בעולם, עולם, חדשות בעולם, פוליטי, פוליטיקה, מדיני',
    Business: 'כלכלה, עסקים, כסף, שוק ההון, צרכנות',
    Tech: 'טכנולוגיה, הייטק, דיגיטל',
    Sports: 'ספורט, כדורגל, כדורסל',
    Entertainment: 'תרבות, בידור, קולנוע, מוזיקה, טלוויזיה, סלבס',
    Science: 'מדע, חלל',
    Health: 'בריאות, רפואה'
  },
  hi: {
    World: 'दुनिया, विदेश, विश्व, अंतरराष्ट्रीय, राजनीति, duniya, videsh',
    Business: 'बिजनेस, बिज़नेस, कारोबार, व्यापार, अर्थव्यवस्था, karobar, vyapar',
    Tech: 'टेक, टेक्नोलॉजी, तकनीक, tech auto, takneek',
    Sports: 'खेल, स्पोर्ट्स, क्रिकेट, khel',
    Entertainment: 'मनोरंजन, बॉलीवुड, manoranjan',
    Science: 'विज्ञान, vigyan',
    Health: 'स्वास्थ्य, सेहत, हेल्थ, swasthya, sehat'
  },
  hr: {
    World: 'svijet, politika',
    Business: 'gospodarstvo, ekonomija, biznis, novac, financije',
    Tech: 'tehnologija',
    Sports: 'sport, sportske, nogomet, košarka, rukomet',
    Entertainment: 'kultura, glazba, zabava, show*, scena*',
    Science: 'znanost',
    Health: 'zdravlje'
  },
  hu: {
    World: 'külföld, világ, nagyvilág, politika',
    Business: 'gazdaság, pénz, pénzügy, üzlet',
    Tech: 'technológia',
    Sports: 'sport, foci*, futball, labdarúgás',
    Entertainment: 'kultúra, kult*, szórakozás, zene*',
    Science: 'tudomány',
    Health: 'egészség, egészségügy'
  },
  id: {
    World: 'dunia, internasional, politik',
    Business: 'ekonomi, bisnis, keuangan, finansial',
    Tech: 'teknologi, tekno, inet',
    Sports: 'olahraga, bola*, sepak bola, sepakbola, bulu tangkis',
    Entertainment: 'hiburan, budaya, seleb, musik',
    Science: 'sains',
    Health: 'kesehatan'
  },
  is: {
    World: 'erlent, heimurinn, stjórnmál',
    Business: 'viðskipti, vidskipti, efnahagsmál, atvinnulíf',
    Tech: 'tækni',
    Sports: 'íþróttir, ithrottir, fótbolti, handbolti, körfubolti, enski boltinn',
    Entertainment: 'menning, tónlist, kvikmyndir, fólk*, lífið, lifid',
    Science: 'vísindi',
    Health: 'heilsa, heilbrigðismál'
  },
  it: {
    World: 'mondo, esteri, politica',
    Business: 'economia, finanza, affari, borsa, soldi',
    Tech: 'tecnologia, intelligenza artificiale',
    Sports: 'sport, calcio*, serie a, ciclismo',
    Entertainment: 'cultura, spettacoli, spettacolo, televisione, musica, libri',
    Science: 'scienza, scienze',
    Health: 'salute*, sanità, medicina'
  },
  ja: {
    World: '国際, 海外, 政治, kokusai, seiji*',
    Business: '経済, ビジネス, マーケット, keizai',
    Tech: 'テクノロジー, it*',
    Sports: 'スポーツ, 野球, サッカー, 相撲, supotsu',
    Entertainment: 'エンタメ, 芸能, 文化, 映画, 音楽, カルチャー, entame*, geinou, bunka',
    Science: '科学, サイエンス, 宇宙, kagaku',
    Health: '健康, 医療, kenko, iryou'
  },
  ka: {
    World: 'მსოფლიო, უცხოეთი, პოლიტიკა, msoflio',
    Business: 'ეკონომიკა, ბიზნესი, ekonomika, biznesi',
    Tech: 'ტექნოლოგიები, teqnologiebi',
    Sports: 'სპორტი, ფეხბურთი, sporti',
    Entertainment: 'კულტურა, შოუბიზნესი, kultura',
    Science: 'მეცნიერება, mecniereba',
    Health: 'ჯანმრთელობა, ჯანდაცვა, janmrteloba, jandacva'
  },
  kk: {
    World: 'әлем, әлемде, саясат, alem*, sayasat',
    Business: 'экономика, бизнес, қаржы, qarjy',
    Tech: 'технология',
    Sports: 'спорт, футбол',
    Entertainment: 'мәдениет, шоу-бизнес, madeniet',
    Science: 'ғылым, gylym',
    Health: 'денсаулық, медицина, densaulyq'
  },
  ko: {
    World: '국제, 세계, 정치',
    Business: '경제, 산업, 금융, 증권, 부동산',
    Tech: '테크, 기술, it*',
    Sports: '스포츠, 야구, 축구',
    Entertainment: '연예, 문화, 영화, entertainments',
    Science: '과학',
    Health: '건강, 의료, 헬스'
  },
  lt: {
    World: 'pasaulis, pasaulyje, užsienyje, politika',
    Business: 'verslas, ekonomika, finansai',
    Tech: 'technologijos',
    Sports: 'sportas, krepšinis, futbolas',
    Entertainment: 'kultūra, pramogos, žmonės, muzika, kinas*',
    Science: 'mokslas',
    Health: 'sveikata'
  },
  lv: {
    World: 'pasaulē, ārzemēs, ārvalstīs, politika',
    Business: 'ekonomika, bizness, finanses',
    Tech: 'tehnoloģijas',
    Sports: 'sports, hokejs, futbols, basketbols',
    Entertainment: 'kultūra, izklaide, mūzika',
    Science: 'zinātne',
    Health: 'veselība'
  },
  mk: {
    World: 'свет*, политика, svet, politika',
    Business: 'економија, бизнис, ekonomija, biznis',
    Tech: 'технологија, tehnologija',
    Sports: 'спорт, фудбал, ракомет, fudbal',
    Entertainment: 'култура, забава, сцена*, kultura, zabava, scena*',
    Science: 'наука, nauka',
    Health: 'здравје, здравство, zdravje, zdravstvo'
  },
  ms: {
    World: 'dunia, antarabangsa, politik',
    Business: 'bisnes, ekonomi, niaga',
    Tech: 'teknologi',
    Sports: 'sukan, bola sepak',
    Entertainment: 'hiburan, selebriti',
    Science: 'sains',
    Health: 'kesihatan'
  },
  mt: {
    World: 'dinja, barranin, internazzjonali, politika',
    Business: 'ekonomija, negozju, finanzi',
    Tech: 'teknoloġija',
    Sports: 'sport, futbol',
    Entertainment: 'kultura, divertiment, mużika',
    Science: 'xjenza',
    Health: 'saħħa, sahha'
  },
  my: {
    World: 'နိုင်ငံတကာ, ကမ္ဘာ, နိုင်ငံရေး',
    Business: 'စီးပွားရေး',
    Tech: 'နည်းပညာ',
    Sports: 'အားကစား, ဘောလုံး',
    Entertainment: 'ဖျော်ဖြေရေး, အနုပညာ, ယဉ်ကျေးမှု',
    Science: 'သိပ္ပံ',
    Health: 'ကျန်းမာရေး'
  },
  ne: {
    World: 'विश्व, अन्तर्राष्ट्रिय, विदेश, राजनीति',
    Business: 'अर्थ*, अर्थतन्त्र, बिजनेस, बजार, kinmel',
    Tech: 'प्रविधि, सूचना प्रविधि',
    Sports: 'खेलकुद, खेलकूद, फुटबल, क्रिकेट, khelkud',
    Entertainment: 'मनोरञ्जन, कला*, साहित्य, चलचित्र',
    Science: 'विज्ञान',
    Health: 'स्वास्थ्य'
  },
  nl: {
    World: 'buitenland, wereld, politiek',
    Business: 'economie, geld, beurs, financieel',
    Tech: 'technologie',
    Sports: 'sport, voetbal, wielrennen, schaatsen',
    Entertainment: 'cultuur, muziek, boeken, show*, achterklap',
    Science: 'wetenschap',
    Health: 'gezondheid, gezond'
  },
  no: {
    World: 'utenriks, verden, urix, politikk',
    Business: 'økonomi, næringsliv, penger',
    Tech: 'teknologi',
    Sports: 'sport, fotball, håndball, langrenn',
    Entertainment: 'kultur, underholdning, rampelys, kjendis, musikk',
    Science: 'vitenskap, viten, forskning',
    Health: 'helse'
  },
  pl: {
    World: 'świat, ze świata, zagranica, polityka',
    Business: 'gospodarka, biznes, ekonomia, finanse, pieniądze, giełda, rynki, nieruchomości',
    Tech: 'technologie, technologia, nowe technologie',
    Sports: 'sport, piłka nożna, siatkówka, koszykówka, tenis',
    Entertainment: 'kultura, rozrywka, muzyka, gwiazdy',
    Science: 'nauka, kosmos*',
    Health: 'zdrowie, medycyna'
  },
  pt: {
    World: 'mundo, internacional, política, poder*',
    Business: 'economia, negócios, empresas, finanças, mercado*, mercados, dinheiro',
    Tech: 'tecnologia, tec*, inteligência artificial',
    Sports: 'esporte, esportes, desporto, futebol, basquete, vôlei, modalidades*',
    Entertainment: 'cultura, entretenimento, ilustrada*, pop arte, famosos, música, televisão',
    Science: 'ciência, ciências',
    Health: 'saúde, bem estar, bemestar, equilibrioesaude'
  },
  ro: {
    World: 'externe, extern*, internațional, în lume, politică, politic',
    Business: 'economie, economic, afaceri, bani*, financiar',
    Tech: 'tehnologie',
    Sports: 'sport, fotbal, tenis, handbal',
    Entertainment: 'cultură, divertisment, vedete, monden, muzică',
    Science: 'știință',
    Health: 'sănătate'
  },
  ru: {
    World: 'мир, в мире, политика, mir*, v mire, politika',
    Business: 'экономика, бизнес, финансы, деньги, рынки, ekonomika, economica*, biznes, finansy',
    Tech: 'технологии, интернет, гаджеты, tehnologii, tekhnologii',
    Sports: 'спорт, футбол, хоккей, futbol',
    Entertainment: 'культура, кино, музыка, развлечения, шоу-бизнес, kultura, kino',
    Science: 'наука, космос, nauka',
    Health: 'здоровье, медицина, здравоохранение, zdorove, zdorovie, zdorovye'
  },
  si: {
    World: 'විදෙස්, විදේශීය, ලෝකය, දේශපාලන',
    Business: 'ව්‍යාපාරික, ව්‍යාපාර, ආර්ථික',
    Tech: 'තාක්ෂණය, තාක්ෂණ',
    Sports: 'ක්‍රීඩා, ක්‍රිකට්',
    Entertainment: 'කලා, සිනමා, විනෝදාස්වාදය',
    Science: 'විද්‍යාව, විද්‍යා',
    Health: 'සෞඛ්‍ය, සෞඛ්‍යය'
  },
  sk: {
    World: 'svet, zo sveta, zahraničie, zahraničné, politika',
    Business: 'ekonomika, biznis, financie, peniaze',
    Tech: 'technológie',
    Sports: 'šport, futbal, hokej',
    Entertainment: 'kultúra, hudba, zábava, šoubiznis',
    Science: 'veda*, vesmír',
    Health: 'zdravie, zdravotníctvo'
  },
  sl: {
    World: 'svet, tujina, politika',
    Business: 'gospodarstvo, posel*',
    Tech: 'tehnologija',
    Sports: 'šport, nogomet, košarka, kolesarstvo',
    Entertainment: 'kultura, zabava, glasba, popin',
    Science: 'znanost',
    Health: 'zdravje, zdravstvo'
  },
  sq: {
    World: 'bota*, botë*, nga bota, politikë, politika',
    Business: 'ekonomi, ekonomia, biznes',
    Tech: 'teknologji, teknologjia',
    Sports: 'sport, sporti, futboll',
    Entertainment: 'kulturë, kultura, argëtim, spektakël',
    Science: 'shkencë, shkenca',
    Health: 'shëndet, shëndeti, shëndetësi'
  },
  sr: {
    World: 'свет*, политика, svet, politika',
    Business: 'економија, привреда, бизнис, ekonomija, privreda, biznis',
    Tech: 'технологија, tehnologija',
    Sports: 'спорт, фудбал, кошарка, тенис, fudbal, košarka',
    Entertainment: 'култура, забава, kultura, zabava',
    Science: 'наука, nauka',
    Health: 'здравље, zdravlje'
  },
  sv: {
    World: 'världen, varld, utrikes, politik',
    Business: 'ekonomi, näringsliv, börs*, minekonomi',
    Tech: 'teknik',
    Sports: 'sport, sportbladet, fotboll, ishockey',
    Entertainment: 'kultur, nöje, nöjesbladet, musik',
    Science: 'vetenskap',
    Health: 'hälsa'
  },
  sw: {
    World: 'kimataifa, dunia, siasa',
    Business: 'biashara, uchumi',
    Tech: 'teknolojia',
    Sports: 'michezo, soka*',
    Entertainment: 'burudani, utamaduni, sanaa*',
    Science: 'sayansi',
    Health: 'afya'
  },
  th: {
    World: 'ต่างประเทศ, รอบโลก, การเมือง',
    Business: 'เศรษฐกิจ, ธุรกิจ, การเงิน, หุ้น',
    Tech: 'เทคโนโลยี, ไอที',
    Sports: 'กีฬา, ฟุตบอล',
    Entertainment: 'บันเทิง, วัฒนธรรม, ศิลปวัฒนธรรม, entertain',
    Science: 'วิทยาศาสตร์',
    Health: 'สุขภาพ, สาธารณสุข'
  },
  tr: {
    World: 'dünya, politika, siyaset',
    Business: 'ekonomi, finans, borsa, piyasalar',
    Tech: 'teknoloji',
    Sports: 'spor*, sporarena, futbol, basketbol, voleybol',
    Entertainment: 'kültür, sanat*, kültür sanat, magazin*, kelebek*, sinema',
    Science: 'bilim',
    Health: 'sağlık'
  },
  uk: {
    World: 'світ, у світі, політика, svit, polityka',
    Business: 'економіка, бізнес, фінанси, гроші, ekonomika, biznes, finansy, epravda',
    Tech: 'технології, tehnologiyi, tekhnolohii',
    Sports: 'спорт, футбол, futbol',
    Entertainment: 'культура, кіно, музика, розваги, шоу-бізнес, kultura, kino',
    Science: 'наука, nauka',
    Health: "здоров'я, медицина, zdorovya, zdorovia"
  },
  ur: {
    World: 'دنیا, عالمی, بین الاقوامی, سیاست, dunya',
    Business: 'معیشت, کاروبار, تجارت, بزنس, karobar',
    Tech: 'ٹیکنالوجی',
    Sports: 'کھیل, کھیلوں, کرکٹ, khel',
    Entertainment: 'فن فنکار, شوبز, انٹرٹینمنٹ, تفریح',
    Science: 'سائنس',
    Health: 'صحت, sehat'
  },
  vi: {
    World: 'thế giới, quốc tế, chính trị',
    Business: 'kinh doanh, kinh tế, tài chính, chứng khoán, bất động sản',
    Tech: 'công nghệ, số hóa, sức mạnh số',
    Sports: 'thể thao, bóng đá',
    Entertainment: 'giải trí, văn hóa, âm nhạc, điện ảnh',
    Science: 'khoa học',
    Health: 'sức khỏe, y tế'
  },
  zh: {
    World: '国际, 國際, 政治, 全球, guoji, gj*',
    Business: '财经, 財經, 经济, 經濟, 產經, 金融, 股市, 證券, caijing, cj*, fortune*',
    Tech: '科技, 数码, keji',
    Sports: '体育, 體育, 運動*, 足球, tiyu, ty*',
    Entertainment: '娱乐, 娛樂, 文化, 文娱, 影劇, yule*, ent*, cul*',
    Science: '科学, 科學, kexue',
    Health: '健康, 医疗, 醫療, jiankang, jk*'
  }
}
