/**
 * The countries that are in the news most and whose names do not sound alike everywhere, with their peoples and adjectives.
 * They apply to every language, in the notation of glossary.ts.
 */
export const COUNTRY_WORDS = `
AE=emirat,uae,оаэ,эмират AF=afghan,afgan,афган AR=argentin,argentyn,аргентин AT=austria,autrich,osterreich,oostenrijk,austriac,австри
AU=australi,aussie,австрали BE=belgi,belge,belga,бельги BR=brazil,brasil,bresil,brazyl,бразил BY=belarus,bielorus,bielorr,bialorus,белорус,беларус,білорус
CA=canad,kanad,канад CH=switzerland,swiss,suisse,schweiz,svizzer,suiza,suizo,suica,szwajcar,zwitser,elveti,svajc,швейцар CL=chile,chili,cile,cilen,чили
CN=china,chine,chinois,chino,cina,cines,chiny,chin,chinach,chinsk,chinczy,kina,kines,cinsk,кита,китаи,китае,китая,китаю,кнр CO=colombi,kolumbi,колумби
CU=cuba,cuban,cubain,kuba,kuby,kubie,kuban,куба,кубы,кубе,кубин CZ=czech,tcheq,tschech,checa,checo,tsjech,cehia,cesko,чехи,чехия,чехии,чешск
DE=germany,german,allemagn,allemand,deutsch,aleman,tedesc,niemc,niemiec,duits,tysk,nemeck,nemack,герман,немецк,німеч,фрг
DK=denmark,danish,danes,danemark,danois,danisch,dinamar,danimarc,danes,dania,danii,dunsk,denemark,deens,danmark,дания,дании,датск
EG=egypt,agypt,egipt,egipc,egitt,egizi,египе,египт,єгип ES=spain,spanish,espagn,espan,spanien,spanisch,spagn,hiszpan,spanje,spaans,spania,испан,іспан
FI=finland,finnish,finnland,finnisch,finlan,suomi,финлянд,финск FR=france,french,francais,frankr,franzos,francia,franca,francj,francus,franta,frans,франц
GB=britain,british,briton,britann,britisch,britanic,brytan,brytyj,britse,royaume,grossbritann,британ,великобритан
GL=greenland,groenland,gronland,grenland,gronel,гренланд GR=greece,greek,grece,grec,grecque,griech,grecia,grieg,grecj,greck,griek,греци,греческ
HU=hungar,hongr,ungar,hungr,ungher,wegry,wegier,wegrz,hongar,венгр,венгер,угорщ ID=indones,indonez,индонез IE=ireland,irish,irland,irisch,ierland,ирланд
IL=israel,izrael,израил,ізраїл IN=india,indie,inde,indisch,indyj,indii,индия,индии,индию,индиис,індія,індії IQ=iraq,iraqi,irak,iraki,iraku,iraque,irache,ирак,ирака,ираке
IR=iran,irani,irans,iranu,irao,иран,ирана,иране,иранс,іран,ірану IT=italy,itali,wloch,wlosk,wlosz,итали,италья,італі
JP=japan,japon,giappon,japao,япони,японс KH=cambod,cambo,kambod,cambog,камбодж KR=korea,coree,corea,coreia,korei,nordkorea,sudkorea,norcorean,surcorean,корея,кореи,корее,кндр
LB=leban,liban,ливан LY=libya,libye,libia,libii,ливия,ливии MA=morocc,maroc,marok,marruec,marroq,marroc,марокк MX=mexic,mexiq,mexik,messic,meksyk,мексик
NL=netherland,dutch,neerland,niederland,holand,holland,oland,nederland,нидерланд,голланд NO=norway,norweg,norveg,norueg,noorweg,norge,норвег
PK=pakistan,paquist,пакистан PH=philippin,filipin,filippin,филиппин PL=poland,polish,pologn,polonais,polen,polnisch,polonia,polac,polsk,polsc,польш,польс,польщ
PS=palestin,palastin,palestyn,палестин RO=romania,roumani,roumain,ruman,rumun,roemen,румын RS=serbi,serbe,serbsk,srbij,srpsk,серби,сербс
RU=russia,russie,russe,russl,russisch,russo,russi,russa,rusia,ruso,rusa,rusos,rusas,rosja,rosji,rosje,rosyj,rusland,rusij,rusk,rusko,rysk,ryssl,росси,росія,росії,росіи,рф
SA=saudi,saoud,saudyj,saoed,саудов SE=sweden,swedish,suede,suedo,schwed,suecia,sueco,svezia,svedes,szwec,szwed,zweden,sverige,швеци,шведс
SY=syria,syrie,syrisch,siria,sirio,syrii,syryj,sirij,сирия,сирии,сирию TH=thailand,thai,tailand,tajland,таиланд TW=taiwan,tajwan,tajvan,таиван
TR=turkey,turkish,turkiye,turqu,turc,turco,turca,turkei,turkisch,turchi,turcj,tureck,turkij,turcia,tursk,турци,турецк,туреч UA=ukrai,ucrai,ucran,oekra,ukraj,украи,україн
US=america,amerik,ameryk,estadounid,statunitens,eeuu,америк,сша VE=venezuel,wenezuel,венесуэл YE=yemen,jemen,iemen,иемен`
