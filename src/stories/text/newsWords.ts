/**
 * The commonest words of news that do not sound like their English ones, in the notation of glossary.ts.
 * The English list holds synonyms and irregular forms.
 */
export const NEWS_WORDS: Record<string, string | undefined> = {
  en: `US=us,usa GB=uk EU=eu UN=un
    dead=die,dies,died,death,deadly,kill,kills,killed,killing,fatal shoot=shot,gunman,gunmen,gunfire fire=blaze,wildfire quake=earthquake
    wounded=injur arrest=detain explosion=blast,explode child=children,kid,kids woman=women buy=bought,purchas,acquir,acquisit win=won
    election=elect,elects,elected guilty=convict prison=jail,jails,jailed army=militar government=govt`,
  es: `US=unidos,ee,uu GB=unido EU=ue UN=onu ai=ia nato=otan
    dead=muert,muere,murio,murier,fallec,mata,matan,mato murder=asesin,homicid wounded=herid shoot=tiroteo,dispar,balacer,tirador
    attack=atentad,ataca,ataco fire=incendi,fuego quake=terremot,sismo,seismo flood=inundac storm=torment,borrasca snow=nieve,nevad
    rain=lluvia crash=accident,choque plane=avion flight=vuelo airport=aeropuert ship=barco,buque train=tren,trenes tanker=petroler oil=petrole,crudo
    war=guerra peace=paz army=ejercit,militar soldier=soldad weapon=arma,armas missile=misil hostage=rehen border=fronter ceasefire=tregua
    election=elecc,electo,comicio,balotaje government=gobiern law=ley,leyes court=tribunal judge=juez,jueza trial=juicio guilty=culpable
    prison=carcel,prision arrest=detenid,detien,detenc suspect=sospech probe=investig sanction=sancion tariff=arancel tax=impuest budget=presupuest
    strike=huelga protest=manifest resign=dimis,dimit,renunci deal=acuerd talks=negocia meet=reunion,cumbre ban=prohib,veta reject=rechaz threat=amenaz
    warn=advier,alerta release=liberad,libera buy=compra sell=vende,venta price=precio stocks=bolsa,acciones jobs=empleo,despido fine=multa
    bankruptcy=quiebra,bancarrota pension=jubila billion=millardo pope=papa king=rey queen=reina wife=esposa son=hijo daughter=hija father=padre
    mother=madre child=nino,ninos,nina woman=mujer journalist=periodist school=escuela,colegio student=estudiant jewish=judio,judia
    win=gana,gano,victori,triunf coach=entrenador cup=copa award=premio film=pelicul singer=cantante vaccine=vacuna flu=gripe missing=desaparec
    north=norte south=sur london=londres beijing=pekin moscow=moscu`,
  fr: `US=unis EU=ue UN=onu ai=ia nato=otan
    dead=mort,morts,morte,meurt,deces,deced,tue,tues,tuee,tuees murder=meurtr,assassin wounded=bless shoot=fusillad,tir,tirs,tireur,abattu
    attack=attentat,frappe fire=incendi,feu quake=seisme flood=inond,crue,crues storm=tempete snow=neige rain=pluie crash=accident plane=avion
    flight=vols airport=aeroport ship=navire,bateau tanker=petrolier oil=petrole war=guerre peace=paix army=armee,militair soldier=soldat weapon=arme,armes
    hostage=otage border=frontier ceasefire=cessez,treve election=elu,elue,scrutin government=gouvern law=loi court=tribunal,cour judge=juge
    trial=proces guilty=coupable,condamn arrest=arrete,interpel probe=enquete tariff=douan tax=impot strike=greve protest=manif resign=demiss
    deal=accord talks=negocia,pourparl meet=rencontr,sommet,entretien ban=interdi reject=rejet threat=menac warn=avert,alerte release=liber
    buy=rachat,rachet,achat,achet sell=vend,vente price=prix stocks=bourse,marches jobs=emploi,postes,licenci fine=amende bankruptcy=faillite
    pension=retraites billion=milliard pope=pape king=roi queen=reine wife=epouse son=fils daughter=fille father=pere mother=mere child=enfant
    woman=femme school=ecole,lycee student=etudiant jewish=juif,juifs,juive win=victoir,gagne,remport coach=entraineur cup=coupe singer=chanteu
    flu=grippe missing=dispar birthday=anniversair north=nord south=sud london=londres beijing=pekin`,
  de: `US=us,usa EU=eu UN=un,uno ai=ki
    dead=tot,tote,toten,toter,tod,todlich,todes,getotet,stirbt,sterben,gestorben murder=mord,mordes,ermord wounded=verletz
    shoot=schuss,schiess,erschoss,erschiess attack=angriff,anschlag fire=brand,feuer,waldbrand quake=erdbeben flood=hochwasser,uberschwemm,flut
    storm=sturm,unwetter snow=schnee rain=regen crash=unfall,absturz plane=flugzeug flight=flug,fluge airport=flughaf ship=schiff train=zug oil=ol,olpreis
    war=krieg peace=frieden army=armee,militar soldier=soldat weapon=waffe missile=rakete drone=drohne nuclear=atom,atomw hostage=geisel border=grenz
    ceasefire=waffenruhe,waffenstill election=wahl,wahlen government=regierung law=gesetz court=gericht judge=richter trial=prozess
    guilty=schuldig,verurteil prison=haft,gefangnis arrest=festgenomm,festnahm,verhaft,haftbefehl suspect=verdacht probe=ermittl tariff=zoll,zolle
    tax=steuer budget=haushalt strike=streik,warnstreik resign=rucktritt deal=abkommen,einigung talks=verhandl,gesprach meet=treffen,trifft,gipfel
    visit=besuch,staatsbesuch ban=verbot,verbiet threat=droht,drohen,drohung release=freigelass,freilass buy=kauf,kauft,ubernahm,ubernimm sell=verkauf
    price=preis stocks=aktie,borse jobs=stellen,entlass bankruptcy=insolven,pleite pension=rente billion=milliard climate=klima,weltklima pope=papst
    king=konig queen=konigin wife=ehefrau son=sohn daughter=tochter father=vater mother=mutter child=kind,kinder woman=frau,frauen school=schule
    jewish=juden,judisch win=sieg,siegt,gewinn coach=trainer actor=schauspiel singer=sanger vaccine=impf,impfung,impfstoff flu=grippe cancer=krebs
    missing=vermisst birthday=geburtstag report=bericht north=nord south=sud beijing=peking`,
  it: `US=usa,uniti EU=ue UN=onu ai=ia
    dead=morto,morta,morti,morte,muore,uccis,uccid murder=omicid wounded=ferit shoot=sparat,spari,spara attack=attentat fire=incendi,fuoco
    quake=terremot,sisma flood=alluvion,inondaz storm=tempest,maltempo snow=neve rain=piogg crash=incident,schianto plane=aereo flight=volo,voli
    airport=aeroport ship=nave train=treno,treni tanker=petrolier oil=petrolio war=guerra peace=pace army=esercit,militar soldier=soldat weapon=arma,armi
    hostage=ostagg border=confine ceasefire=tregua election=elezion,eletto law=legge court=tribunal,corte judge=giudic trial=processo
    guilty=colpevol,condann prison=carcere suspect=sospett probe=inchiest,indagin sanction=sanzion tariff=dazi tax=tasse budget=bilancio,manovra
    strike=scioper protest=manifest resign=dimission,dimett deal=accordo,intesa talks=negozia,colloqu meet=incontr,vertice ban=diviet,vieta
    reject=respin threat=minacc warn=avvert,allarme release=liberat,rilasci buy=acquis,compra sell=vend,vende,vendit price=prezz stocks=borsa,borse
    jobs=lavoro,licenzi fine=multa bankruptcy=fallim billion=miliard pope=papa king=re queen=regina wife=moglie son=figlio daughter=figlia father=padre
    mother=madre child=bambin,bimb,bimbo,bimba woman=donna,donne journalist=giornalist school=scuol jewish=ebrei,ebrai win=vince,vittori coach=allenator
    cup=coppa award=premio actor=attore,attrice singer=cantante flu=influenza missing=scompars north=nord south=sud london=londra paris=parigi beijing=pechino`,
  pt: `US=eua,unidos GB=unido EU=ue UN=onu ai=ia nato=otan
    dead=morto,morta,morte,morre,mata,matam murder=assassin,homicid wounded=ferid shoot=tiroteio,tiro,tiros,atirador,balead attack=atentad,ataca
    fire=incendi,fogo quake=terremot,sismo flood=inundac,enchent,cheias storm=tempestad snow=neve rain=chuva crash=acident plane=aviao flight=voo,voos
    airport=aeroport ship=navio,barco train=trem,comboio tanker=petroleir oil=petroleo war=guerra peace=paz army=exercit,militar soldier=soldad
    weapon=arma,armas hostage=refem,refens border=fronteir ceasefire=cessar,tregua election=eleic,eleit law=lei court=tribunal judge=juiz,juiza
    trial=julgament guilty=culpad,condenad prison=prisao arrest=preso,presa,detid,prende suspect=suspeit probe=investig sanction=sancao,sancoes
    tax=imposto budget=orcament strike=greve protest=manifest resign=renunci deal=acordo talks=negocia meet=reuniao,encontr,cupula,cimeira ban=proib
    reject=rejeit threat=ameac warn=alerta release=libert buy=compra sell=vende,venda price=preco stocks=bolsa,acoes jobs=empreg,demiss fine=multa
    bankruptcy=falencia billion=bilhao,bilhoes pope=papa king=rei queen=rainha wife=esposa son=filho daughter=filha father=pai mother=mae child=crianc
    woman=mulher school=escola student=estudant jewish=judeu,judaic win=vence,vitori coach=treinador cup=copa award=premio actor=ator,atriz singer=cantor
    flu=gripe missing=desaparec north=norte south=sul london=londres beijing=pequim`,
  pl: `US=usa,zjednoczon EU=ue,unia,unii,unijn UN=onz
    dead=zyje,zmarl,zgina,zgine,smierc,smiert,zabil,zabit murder=zabojst,morderst,zamordow wounded=ranny,ranne,ranna,ranni shoot=strzel,strzal,zastrzel,postrzel
    attack=zamach,zaatak fire=pozar quake=trzesieni flood=powodz storm=burza,burze,wichur snow=snieg,sniez rain=deszcz crash=wypad,katastrof,zderz
    plane=samolot flight=lot,loty,lotow airport=lotnisk ship=statek,statk,okret train=pociag bus=autobus tanker=tankow oil=ropa,ropy,rope,naftow
    war=wojna,wojny,wojne,wojnie peace=pokoj army=wojsk,armia,armii,militar soldier=zolnier weapon=bron,broni missile=rakiet nuclear=atomow,jadrow
    hostage=zakladni border=granic ceasefire=rozejm election=wybor government=rzad,rzadu law=ustaw court=sad,sadu,sadem,trybunal judge=sedzi trial=proces
    guilty=skazan,winny prison=wiezien arrest=zatrzyma,areszt suspect=podejrzan probe=sledztw tariff=cla,cel tax=podat budget=budzet strike=strajk
    resign=dymisj,rezygn deal=umowa,umowy,umowe,porozumien talks=rozmow,negocjac meet=spotka,szczyt visit=wizyt ban=zakaz reject=odrzuc threat=grozi,grozb
    warn=ostrzeg release=uwolni buy=kupi,kupil,kupuj,zakup sell=sprzeda price=cena,ceny,cen stocks=gield jobs=zwolnien fine=kara,kare bankruptcy=upadlos,bankruc
    pension=emeryt million=mln billion=mld,miliard pope=papiez king=krol,krola queen=krolow wife=zona,zony son=syn,syna daughter=corka,corki father=ojciec,ojca
    mother=matka,matki child=dziec woman=kobiet journalist=dziennikar school=szkol jewish=zydow,zydzi win=wygra,zwycie,pokona coach=trener cup=puchar
    award=nagrod singer=piosenkar vaccine=szczepi flu=grypa,grypy missing=zagin funeral=pogrzeb north=polnocn south=poludniow beijing=pekin`,
  nl: `US=vs EU=eu UN=vn nato=navo
    dead=dood,dode,doden,dodel,gedood,overled,overlijd,omgekom murder=moord,vermoord wounded=gewond shoot=schiet,doodgeschot,neergeschot,schutter
    attack=aanval,aanslag fire=brand,bosbrand quake=aardbev flood=overstrom snow=sneeuw rain=regen crash=ongeluk,ongeval,botsing plane=vliegtuig
    flight=vlucht airport=luchthav ship=schip train=trein oil=olie war=oorlog peace=vrede army=leger,militair soldier=soldat,soldaat weapon=wapen
    missile=raket hostage=gijzel border=grens ceasefire=bestand,wapenstil election=verkiez government=regering,kabinet law=wet court=rechtbank,hof
    judge=rechter trial=proces,rechtszaak guilty=schuldig,veroordeel prison=gevangenis,cel arrest=opgepakt,aangehoud suspect=verdacht probe=onderzoek
    tariff=heffing,importheff tax=belasting budget=begroting strike=staking,staken resign=aftred deal=akkoord talks=onderhandel,gesprek meet=ontmoet
    visit=bezoek ban=verbod,verbied threat=dreig warn=waarschuw release=vrijgelat buy=koopt,kopen,overnam sell=verkoop price=prijs,prijz stocks=beurs,aandel
    jobs=banen,ontslag fine=boete bankruptcy=failliet billion=miljard pope=paus king=koning son=zoon daughter=dochter father=vader mother=moeder
    child=kind,kinder woman=vrouw jewish=joods,joden win=wint,winst,zege coach=trainer singer=zanger flu=griep cancer=kanker missing=vermist north=noord south=zuid`,
  ro: `US=sua EU=ue UN=onu
    dead=mort,morti,moart,murit,deces,ucis,ucisi murder=crima,omor,asasin wounded=ranit shoot=impusc attack=atentat fire=incendi quake=cutremur flood=inundat
    storm=furtun snow=zapad,ninso rain=ploi,ploaie crash=accident plane=avion flight=zbor,zboruri airport=aeroport ship=nava,nave train=tren tanker=petrolier
    oil=petrol war=razboi peace=pace army=armat,militar soldier=soldat weapon=arma,arme missile=rachet hostage=ostatic border=granit,frontier
    ceasefire=armistit election=alegeri government=guvern law=lege,legea court=tribunal,curtea judge=judecat trial=proces guilty=vinovat,condamn
    prison=inchisoar arrest=retinut probe=anchet tax=impozit budget=buget strike=greva resign=demisi deal=acord talks=negocier meet=intaln ban=interzi
    reject=respin threat=amenint warn=avertiz release=eliber buy=cumpar sell=vinde,vanzar price=pret,pretul,preturi stocks=bursa fine=amend
    bankruptcy=faliment billion=miliard pope=papa king=regele wife=sotia son=fiul daughter=fiica child=copil,copii woman=femei school=scoal,scoli
    win=castig,victori coach=antrenor flu=gripa missing=disparut north=nord south=sud london=londra`,
  ru: `EU=ес,евросоюз UN=оон ai=ии
    dead=погиб,умер,умерл,смерт,сконча,убит,убиты,убил,жертв murder=убииств wounded=ранен,пострада shoot=стрельб,застрел,стрелок attack=удар,удары,теракт,нападен
    fire=пожар quake=землетряс flood=наводнен,паводок storm=шторм,ураган snow=снег,снегопад explosion=взрыв crash=авари,крушени,дтп plane=самолет flight=реис,реисы,реисов
    airport=аэропорт ship=судно,корабл train=поезд oil=нефть,нефти,нефтя war=воина,воины,воину,воине peace=мирн,мирны,мирно army=армия,армии,военн,воиск
    soldier=солдат weapon=оружи missile=ракет drone=беспилот,бпла nuclear=ядерн hostage=заложни border=границ ceasefire=перемири election=выбор
    government=правительств,кабмин law=закон court=суд,суда,суде judge=судья guilty=приговор,виновн prison=тюрьм arrest=задержа suspect=подозрева
    probe=расследов tariff=пошлин tax=налог budget=бюджет strike=забастов resign=отставк deal=сделк,соглашен talks=переговор meet=встреч,саммит
    ban=запрет,запрещ reject=отклон,отверг threat=угроз,угрож,пригроз warn=предупре release=освобо buy=купит,купил,покуп sell=прода price=цена,цены,цен
    stocks=акции,бирж,биржи jobs=уволи,увольн,сократ fine=штраф,оштраф bankruptcy=банкрот,обанкрот million=млн billion=млрд,миллиард pope=папа king=король
    wife=жена son=сын,сына daughter=дочь,дочер father=отец mother=мать child=дети,детеи,ребен woman=женщин journalist=журналист school=школ,школа,школе,школы
    jewish=евреи,еврее win=побед,выигр,обыгр coach=тренер cup=кубок,кубка award=преми singer=певец,певиц flu=грипп missing=пропа north=северн south=южнои,южная beijing=пекин`,
  uk: `EU=єс,євросоюз UN=оон ai=ші
    dead=загин,загиб,помер,смерт,жертв murder=вбивств wounded=поранен,постражда shoot=стрілян,застрел attack=удар,удари,теракт,напад fire=пожеж
    quake=землетрус flood=повін,повен snow=сніг explosion=вибух crash=аварі,дтп plane=літак ship=судно,корабл oil=нафта,нафти,нафто war=віина,віини,віину,віині
    peace=мир,миру,мирни,мирно army=армія,армії,віиськ weapon=зброя,зброї,зброю missile=ракет drone=безпілот,бпла nuclear=ядерн hostage=заручни border=кордон
    ceasefire=перемир election=вибор government=уряд,уряду law=закон court=суд,суду prison=язниц arrest=затрима,арешт probe=розслідув tariff=мита,мито
    tax=подат budget=бюджет resign=відставк deal=угода,угоди,угоду talks=переговор,перемовин meet=зустріч,саміт ban=заборон threat=погроз,погрож,загроз
    warn=поперед release=звільн buy=купів,купит sell=прода price=ціна,ціни million=млн billion=млрд,мільярд pope=папа child=діти,дітеи,дитин woman=жінк,жінка
    journalist=журналіст win=перемог north=північн south=південн beijing=пекін`
}
