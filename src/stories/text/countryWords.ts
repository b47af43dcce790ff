/**
 * Countries whose names do not sound alike everywhere, with their peoples and adjectives, in the notation of glossary.ts.
 * A beginning gets a star only if no name or other word starts with it: "russe*" would take in Russell.
 */
export const ENGLISH_COUNTRY_WORDS = `
AE=emirati*,uae AF=afghan* AR=argentin* AT=austria* AU=australia*,aussie,aussies BE=belgium,belgian* BR=brazil* BY=belarus* CA=canada,canadian*
CH=switzerland,swiss CL=chile,chilean* CN=china,chinese CO=colombia* CU=cuba,cuban,cubans CY=cyprus,cypriot* CZ=czech,czechs,czechia DE=germany,german,germans
DK=denmark,danish,danes DZ=algeria* EG=egypt* ES=spain,spanish,spaniard* ET=ethiopia* FI=finland,finnish,finns FR=france,french
GB=britain,british,briton* GL=greenland* GR=greece,greek,greeks HR=croatia* HU=hungary,hungarian* ID=indonesia* IE=ireland,irish IL=israel*
IN=india,indian,indians IQ=iraq* IR=iran,iranian* IS=iceland* IT=italy,italian* JP=japan* KH=cambodia* KR=korea* LB=lebanon,lebanese LT=lithuania*
LV=latvia* LY=libya* MA=morocc* MX=mexico,mexican* NL=netherlands,dutch NO=norway,norwegian* PH=philippine*,filipino* PK=pakistan* PL=poland,polish
PS=palestin* RO=romania* RS=serbia*,serb,serbs RU=russia* SA=saudi* SE=sweden,swedish,swedes SY=syria* TH=thailand,thai TR=turkey,turkish,turkiye
TW=taiwan* UA=ukrain* US=america,american* VE=venezuela* YE=yemen*`

/** These hold in every language but English, where "indie", "suede" and "chili" are other words. */
export const COUNTRY_WORDS = `
AE=emirat*,оаэ,эмират* AF=afgan*,афган* AR=argentyn*,аргентин* AT=autrich*,osterreich*,oostenrijk*,австри* AU=australi*,австрали*
BE=belgie*,belgiq*,belgia*,belgii,belgij*,belgis*,belgio,belgica,belge,belges,belga,belgas,бельги* BR=brasil,brasile*,brasilia*,brasilie*,bresil*,brazyl*,бразил*
BY=bielorus*,bielorr*,bialorus*,белорус*,беларус*,білорус* CA=canadi*,canades*,kanad*,канад*
CH=suisse*,schweiz*,svizzer*,suiza*,suizo*,suica,szwajcar*,zwitser*,elveti*,svajc*,швеицар* CL=chilen*,chili,chilien*,cile,cileno,cilena,cileni,чили
CN=chine,chines*,chinois*,chino,chinos,chinas,cina,cinese,cinesi,chiny,chin,chinach,chinami,chinsk*,chinczy*,kina,kinas,kinesisk*,cinsk*,китаи*,китае,китая,китаю,кнр
CO=colombie,colombien*,kolumbi*,колумби* CU=cubain*,cubano*,cubana*,kuba,kuby,kubie,kubanisch*,kubansk*,куба,кубы,кубе,кубинск*
CY=chypre,zypern,chipre,cipro,cypr,cypru,кипр,кипра,кипре CZ=czechy,czechach,tcheq*,tschech*,checa,checo,tsjech*,cehia,cesko,чехи,чехия,чехии,чешск*
DE=germania,germanie*,allemagne,allemand*,deutsch*,aleman,alemana*,alemanes,alemania,alemanha,tedesc*,niemc*,niemiec*,duits*,tysk*,nemeck*,nemack*,германия,германии,германию,германиеи,немецк*,німеч*,фрг
DK=danemark*,danois*,danisch*,dinamar*,danimarc*,danes,danesa,danese,danesi,dania,danii,dunsk*,denemark*,deens*,danmark*,дания,дании,датск*
DZ=algerie*,argelia,argelin*,algieri*,алжир* EG=agypt*,egipt*,egipc*,egitto,egizi*,египе*,египт*,єгип*
ES=espagn*,espana,espanol*,espanh*,spanien*,spanisch*,spagna,spagnol*,hiszpan*,spanje,spaans*,spania,spaniei,испан*,іспан* ET=ethiopi*,etiopi*,athiopi*,эфиопи*
FI=finnland*,finnisch*,finland*,suomi,финлянд*,финск* FR=francais*,frances,francesa*,francese*,francesi,frankreich*,frankrijk,frankrike*,franzos*,francia,franca,francj*,francusk*,francuz*,franta,frantei,franse,франция,франции,францию,франциеи,франція,франціі,француз*
GB=britannique*,britannien*,britannic*,britisch*,britanic*,brytan*,brytyj*,britse,royaume,grossbritann*,британ*,великобритан*
GL=groenland*,gronland*,grenland*,gronel*,гренланд* GR=grece,grec,grecs,grecque*,griech*,grecia,griego*,griega*,grecj*,greck*,grieken*,grieks,griekse,греци*,греческ*
HR=croat*,croac*,croaz*,kroat*,chorwac*,hrvatsk*,хорват* HU=hongrie,hongrois*,ungarn*,ungarisch*,ungari*,hungria,hungar*,ungher*,wegry,wegier*,wegrz*,hongar*,венгр*,венгер*,угорщ*
ID=indones*,indonez*,индонез* IE=irland*,irisch*,ierland,ирланд* IL=izrael*,израил*,ізраіл*
IN=indie,indien*,inde,indisch*,indyj*,indii,indiei,индия,индии,индию,индиис*,індія,індіі IQ=irak,iraks*,iraku,iraki*,irache*,ирак,ирака,ираке,иракск*
IR=irani*,irans*,iranu,irao,иран,ирана,иране,иранс*,іран,ірану IS=islande,islandi*,islanda*,исланди* IT=italia*,italie*,wloch*,wlosk*,wlosz*,итали*,италья*,італі*
JP=japon*,giappon*,japao,япони*,японс* KH=cambodg*,camboy*,camboj*,cambog*,kambod*,камбодж*
KR=coree,coreen*,corea,coreano*,coreana*,coreia,korei,nordkorea*,sudkorea*,norcorean*,surcorean*,корея,кореи,корее,кндр LB=liban*,ливан,ливана,ливане,ливанс*
LT=lituani*,litau*,litwa,litwy,litwie,litewsk*,литва,литвы,литве,литовск* LV=lettoni*,letoni*,lettland*,lotw*,латви* LY=libye*,libia,libii,ливия,ливии
MA=maroc*,marok*,marruec*,marroqui,marroquies,marroquino*,marroc*,марокк* MX=mexicain*,mexiq*,mexik*,messic*,meksyk*,мексик*
NL=neerland*,niederland*,holand*,hollandais*,olanda,olandes*,nederland*,нидерланд*,голланд* NO=norweg*,norveg*,norueg*,noorweg*,norge,norges,норвег*
PH=philippin*,filipin*,filippine,филиппин* PK=paquist*,пакистан* PL=pologne,polonais*,polen,polens,polnisch*,polonia,polaco*,polaca*,polacc*,polsk*,polsce,polscy,польш*,польск*,польськ*,польщ*
PS=palastin*,palestyn*,палестин* RO=roumani*,roumain*,ruman*,rumun*,roemen*,румын* RS=serbie*,serbisch*,serbii,serbe,serbes,serbsk*,srbij*,srpsk*,серби*,сербс*
RU=russie,russe,russes,russen,russland*,russisch*,russo,russos,russi,russa,russas,rusia,rusiei,ruso,rusa,rusos,rusas,rosja*,rosji,rosje,rosyj*,rusland*,rusij*,rusk,rusko,ruska,rysk*,ryssl*,россия*,россии*,россию,россиеи,росія*,росіі,росіи*,рф
SA=saoud*,saudyj*,saoed*,саудов* SE=suede,suedois*,schwede*,schwedisch*,suecia,sueco*,sueca*,svezia,svedes*,szwec*,szwed*,zweden,sverige*,швеци*,шведс*
SY=syrie*,syrisch*,siria*,sirio*,syrii,syryj*,sirij*,сирия,сирии,сирию,сириис* TH=tailand*,tajland*,таиланд*
TR=turquie,turquia,turc,turcs,turque,turques,turco,turcos,turca,turkei,turkisch*,turchi,turchia,turcj*,tureck*,turkij*,turcia,turciei,tursk*,турци*,турецк*,туреч*
TW=tajwan*,tajvan*,таиван* UA=ucrai*,ucran*,oekra*,ukraj*,украи*,украін* US=americain*,amerik*,ameryk*,estadounid*,statunitens*,eeuu,америк*,сша
VE=venezuel*,wenezuel*,венесуэл* YE=jemen*,iemen*,иемен*`
