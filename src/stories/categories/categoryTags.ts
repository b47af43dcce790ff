import type { Category } from '@/src/types'

/**
 * Section names and topic tags that mean one category, separated by commas. Accents and case do not matter.
 * Words that also tag general news, such as "media", "security" or "environment", are left out on purpose.
 */
export const CATEGORY_TAGS: Record<Category, string> = {
  World: `world, international, global, foreign, world affairs, foreign affairs, international relations, foreign policy, politics, war,
    monde, etranger, politique, mundo, internacional, internacionales, politica, welt, ausland, politik, mondo, esteri, buitenland, politiek,
    swiat, polityka, svet, svijet, zahranici, externe, extern, varlden, utrikes, udland, utenriks, verden, ulkomaat, kulfold, dunya, dunia,
    κοσμος, διεθνη, мир, в мире, політика, политика, світ, свят, العالم, دولي, سياسة, 国际, 國際, 国際, 政治, 국제, 정치, ต่างประเทศ, thế giới, दुनिया`,
  Business: `business, economy, economics, economic, finance, financial, markets, market, money, companies, stocks, stock market, earnings, banking,
    banks, investing, personal finance, real estate, retail, inflation, interest rates, fintech, commodities, cryptocurrency, crypto, biz,
    economie, eco, entreprises, bourse, argent, finances, conso, immobilier, economia, negocios, empresas, finanzas, mercados, mercado, dinero,
    dinheiro, wirtschaft, finanzen, unternehmen, borse, geld, finanza, affari, beurs, gospodarka, biznes, ekonomia, finanse, ekonomika, byznys,
    afaceri, bani, ekonomi, naringsliv, okonomi, erhverv, talous, gazdasag, ekonomija, gospodarstvo, biznis, bisnis, οικονομια, экономика, бизнес,
    економіка, бізнес, икономика, اقتصاد, 财经, 財經, 经济, 經濟, 経済, ビジネス, 경제, เศรษฐกิจ, kinh doanh, kinh tế, बिजनेस, कारोबार`,
  Tech: `tech, technology, technologies, gadgets, computing, computers, software, hardware, ai, artificial intelligence, internet, cybersecurity,
    apps, smartphones, phones, iphone, ios, android, consumer electronics, home tech, robotics, startups, big tech, gear,
    technologie, high tech, numerique, pixels, informatique, intelligence artificielle, tecnologia, inteligencia artificial, technik, netzwelt,
    digital, kunstliche intelligenz, intelligenza artificiale, tehnologie, tehnologija, teknoloji, teknologi, teknik, τεχνολογια, технологии,
    технології, تكنولوجيا, تقنية, 科技, テクノロジー, 테크, เทคโนโลยี, công nghệ, टेक`,
  Sports: `sport, sports, football, soccer, tennis, cricket, rugby, rugby union, rugby league, golf, basketball, baseball, hockey, ice hockey,
    boxing, cycling, athletics, motorsport, formula 1, formula one, f1, olympics, olympic games, winter olympics, figure skating, skiing,
    nfl, nba, mlb, nhl, ufc, afl, nrl, premier league, champions league, world cup, college football,
    foot, ligue 1, cyclisme, formule 1, jeux olympiques, deportes, deporte, futbol, baloncesto, tenis, laliga, esporte, esportes, desporto,
    futebol, fussball, bundesliga, formel 1, calcio, serie a, voetbal, pilka nozna, fotbal, fotboll, fotball, fodbold, urheilu, nogomet, spor,
    olahraga, sukan, michezo, αθλητικα, αθλητισμος, спорт, футбол, رياضة, ورزش, 体育, 體育, スポーツ, 스포츠, กีฬา, thể thao, खेल, খেলা`,
  Entertainment: `entertainment, culture, arts, art, film, films, movies, movie, cinema, tv, television, music, books, theatre, theater, stage,
    celebrity, celebrities, showbiz, tvshowbiz, hollywood, bollywood, streaming, gaming, video games, pop culture, oscars,
    divertissement, musique, livres, series, jeux video, cultura, entretenimiento, espectaculos, cine, musica, famosos, gente, entretenimento,
    kultur, unterhaltung, kino, musik, leute, spettacoli, spettacolo, cultuur, kultura, rozrywka, divertisment, noje, viihde, kulttuuri, magazin,
    hiburan, πολιτισμος, культура, култура, кино, ثقافة, فن, 娱乐, 娛樂, 文化, エンタメ, 芸能, 연예, 문화, บันเทิง, giải trí, मनोरंजन, বিনোদন`,
  Science: `science, sciences, space, astronomy, physics, biology, chemistry, archaeology, palaeontology, paleontology, nasa, climate science,
    espace, astronomie, archeologie, ciencia, ciencias, astronomia, wissenschaft, wissen, weltraum, scienza, scienze, wetenschap, nauka, veda,
    stiinta, vetenskap, videnskab, tiede, tudomany, znanost, bilim, sains, επιστημη, наука, космос, علوم, 科学, 科學, 과학, วิทยาศาสตร์, khoa học, विज्ञान`,
  Health: `health, healthcare, health care, medicine, medical, wellness, mental health, public health, nutrition, fitness, cancer, vaccines,
    diseases, nhs, sante, medecine, salud, sanidad, medicina, saude, gesundheit, medizin, salute, sanita, gezondheid, zdrowie, zdravi, zdravie,
    sanatate, halsa, sundhed, helse, terveys, egeszseg, zdravlje, saglik, kesehatan, afya, υγεια, здоровье, здоров'я, здраве, صحة, سلامت, 健康,
    医療, 건강, สุขภาพ, sức khỏe, स्वास्थ्य`
}
