/**
 * Everyday words of news that do not sound like their English ones, in the notation of glossary.ts. The English list holds
 * synonyms and irregular forms. A meaning belongs here only if it is in the news in any week, and then in every language that needs it.
 */
export const NEWS_WORDS: Record<string, string | undefined> = {
  en: `US=us,usa GB=uk EU=eu UN=un
    dead=die,dies,died,death*,deadly*,kill,kills*,killed*,killing*,fatal* shoot=shot,gunman*,gunmen*,gunfire* fire=blaze,blazes,wildfire*
    quake=earthquake* wounded=injur* arrest=detain* explosion=blast,blasts,explode* child=children*,kid,kids woman=women*
    buy=bought*,purchas*,acquir*,acquisit* win=won election=elect,elects*,elected* guilty=convict* prison=jail,jails*,jailed* army=militar*
    government=govt`,
  es: `US=unidos*,ee,uu GB=unido* EU=ue UN=onu ai=ia nato=otan
    dead=muert*,muere*,murio*,murier*,fallec*,mata,matan,mato murder=asesin*,homicid* wounded=herid* shoot=tiroteo*,dispar*,balacer*
    attack=atentad*,ataca*,ataco* fire=incendi*,fuego* quake=terremot*,sismo*,seismo* flood=inundac* storm=torment* snow=nieve,nevadas
    rain=lluvia* crash=accident*,choque* plane=avion* flight=vuelo* airport=aeropuert* ship=barco,barcos,buque* train=tren,trenes* oil=petrole*
    war=guerra,guerras peace=paz army=ejercit*,militar* soldier=soldad* weapon=arma,armas* missile=misil* hostage=rehen* border=fronter*
    ceasefire=tregua* election=elecc*,electo,elector*,comicio* government=gobiern* law=ley,leyes* court=tribunal* judge=juez,jueza* trial=juicio*
    guilty=culpable* prison=carcel*,prision* arrest=detenid*,detien*,detenc* suspect=sospech* probe=investig* sanction=sancion* tariff=arancel*
    tax=impuest* budget=presupuest* strike=huelga* protest=manifest* resign=dimis*,dimit*,renunci* deal=acuerd* talks=negocia*
    meet=reunion*,cumbre* ban=prohib* reject=rechaz* threat=amenaz* warn=advier*,alerta* release=liberad*,libera,liberan buy=compra*
    sell=vende,venden,vendem,venta,ventas price=precio* stocks=bolsa,bolsas,acciones* jobs=empleo*,despido* fine=multa,multas
    bankruptcy=quiebra*,bancarrota* billion=millardo* pope=papa king=rey queen=reina wife=esposa* son=hijo daughter=hija father=padre mother=madre
    child=nino,ninos*,nina woman=mujer* journalist=periodist* school=escuela*,colegio* student=estudiant*
    win=gana,gano,victoria,victorie,victorii,triunf* coach=entrenador* cup=copa award=premio,premios film=pelicul* singer=cantante*
    vaccine=vacuna* missing=desaparec* north=norte south=sur pension=jubila* wage=salari*,sueldo* jewish=judio*,judia,judias muslim=musulman*
    church=iglesia* health=salud london=londres beijing=pekin moscow=moscu`,
  fr: `US=unis EU=ue UN=onu ai=ia nato=otan
    dead=mort,morts,morte,mortes,meurt*,deces*,deced*,tue,tues,tuee,tuees* murder=meurtr*,assassin* wounded=bless*
    shoot=fusillad*,tir,tirs,tireur* attack=attentat*,frappe* fire=incendi*,feu quake=seisme* flood=inond*,crue,crues* storm=tempete* snow=neige*
    rain=pluie* crash=accident* plane=avion* flight=vols airport=aeroport* ship=navire*,bateau* oil=petrole* war=guerre,guerres peace=paix
    army=armee,armees,militair* soldier=soldat* weapon=arme,armes* hostage=otage* border=frontier* ceasefire=cessez*,treve*
    election=elu,elue,scrutin* government=gouvern* law=loi court=tribunal*,cour judge=juge trial=proces,procesu,procesul guilty=coupable*,condamn*
    arrest=arrete*,interpel* probe=enquete* tariff=douan* tax=impot* strike=greve,greves protest=manif,manifs,manifest* resign=demiss*
    deal=accord* talks=negocia*,pourparl* meet=rencontr*,sommet* ban=interdi* reject=rejet* threat=menac* warn=avert*,alerte*
    release=libere*,liberation buy=rachat*,rachet*,achat*,achet* sell=vend,vente* price=prix stocks=bourse* jobs=emploi*,licenci* fine=amende*
    bankruptcy=faillite* billion=milliard* pope=pape king=roi queen=reine wife=epouse* son=fils daughter=fille,filles father=pere mother=mere
    child=enfant* woman=femme* school=ecole*,lycee* student=etudiant* win=victoir*,gagne,gagnent,remport* coach=entraineur* cup=coupe
    singer=chanteu* missing=dispar* north=nord south=sud pension=retraite* wage=salaire* jewish=juif,juifs,juive* muslim=musulman* church=eglise*
    health=sante london=londres beijing=pekin moscow=moscou`,
  de: `US=us,usa EU=eu UN=un,uno ai=ki
    dead=tot,tote,toten*,toter*,tod,todlich*,todes*,getotet*,stirbt*,sterben*,gestorben* murder=mord,mordes*,ermord* wounded=verletz*
    shoot=schuss*,schiess*,erschoss*,erschiess* attack=angriff*,anschlag* fire=brand,brande,branden,brandes,feuer* quake=erdbeben*
    flood=hochwasser*,uberschwemm*,flut storm=sturm,sturme,sturms,unwetter* snow=schnee* rain=regen crash=unfall*,absturz* plane=flugzeug*
    flight=flug,fluge* airport=flughaf* ship=schiff* train=zug oil=ol war=krieg,kriege,krieges,kriegs* peace=frieden,friedens*
    army=armee,armees,militar* soldier=soldat* weapon=waffe* missile=rakete* drone=drohne* nuclear=atom hostage=geisel* border=grenz*
    ceasefire=waffenruhe*,waffenstill* election=wahl,wahlen* government=regierung* law=gesetz* court=gericht* judge=richter,richterin
    trial=prozess* guilty=schuldig*,verurteil* prison=haft,gefangnis* arrest=festgenomm*,festnahm*,verhaft* suspect=verdacht* probe=ermittl*
    tariff=zoll,zolle* tax=steuer,steuern budget=haushalt* strike=streik* resign=rucktritt* deal=abkommen*,einigung* talks=verhandl*,gesprach*
    meet=treffen*,trifft*,gipfel* visit=besuch* ban=verbot*,verbiet* threat=droht*,drohen*,drohung* release=freigelass*,freilass*
    buy=kauf,kauft*,ubernahm*,ubernimm* sell=verkauf* price=preis,preise,preisen stocks=aktie*,borse,borsen jobs=entlass*
    bankruptcy=insolven*,pleite* billion=milliard* pope=papst* king=konig,konigs queen=konigin* wife=ehefrau* son=sohn daughter=tochter*
    father=vater mother=mutter child=kind,kinder,kindern,kinderen woman=frau,frauen* school=schule* win=sieg,siegt*,gewinn* coach=trainer*
    actor=schauspiel* singer=sanger,sangerin vaccine=impf* missing=vermisst* north=nord south=sud pension=rente,renten wage=lohn,lohne
    jewish=juden,judisch* church=kirche* health=gesundheit* beijing=peking moscow=moskau*`,
  it: `US=usa,uniti* EU=ue UN=onu ai=ia
    dead=morto,mortos,morta,mortas,morti,morte,mortes,muore*,uccis*,uccid* murder=omicid* wounded=ferit* shoot=sparat*,spari,spara
    attack=attentat* fire=incendi*,fuoco* quake=terremot*,sisma flood=alluvion*,inondaz* storm=tempesta*,tempeste,maltempo* snow=neve rain=piogg*
    crash=incident*,schianto* plane=aereo* flight=volo,voli airport=aeroport* ship=nave train=treno*,treni* oil=petrolio* war=guerra,guerras
    peace=pace army=esercit*,militar* soldier=soldat* weapon=arma,armi hostage=ostagg* border=confine* ceasefire=tregua* election=elezion*,eletto*
    law=legge* court=tribunal*,corte judge=giudic* trial=processo* guilty=colpevol*,condann* prison=carcere* suspect=sospett*
    probe=inchiest*,indagin* sanction=sanzion* tariff=dazi tax=tasse* budget=bilancio* strike=scioper* protest=manifest* resign=dimission*,dimett*
    deal=accordo*,intesa* talks=negozia*,colloqu* meet=incontr*,vertice* ban=diviet*,vieta* reject=respin* threat=minacc* warn=avvert*,allarme*
    release=liberat*,rilasci* buy=acquis*,compra* sell=vend,vende,venden,vendem,vendit* price=prezz* stocks=borsa,borse,borsen
    jobs=lavoro*,licenzi* fine=multa,multas bankruptcy=fallim* billion=miliard* pope=papa king=re queen=regina wife=moglie* son=figlio*
    daughter=figlia* father=padre mother=madre child=bambin*,bimb,bimbo*,bimba* woman=donna,donne journalist=giornalist* school=scuol*
    win=vince,vittoria,vittorie coach=allenator* cup=coppa award=premio,premios actor=attore*,attrice* singer=cantante* missing=scompars*
    north=nord south=sud wage=salari*,stipendi* jewish=ebrei,ebraic* muslim=musulman* church=chiesa health=sanita london=londra paris=parigi
    beijing=pechino moscow=mosca`,
  pt: `US=eua,unidos* GB=unido* EU=ue UN=onu ai=ia nato=otan
    dead=morto,mortos,morta,mortas,morte,mortes,morre*,mata,matam murder=assassin*,homicid* wounded=ferid* shoot=tiroteio*,tiro,tiros*,balead*
    attack=atentad*,ataca* fire=incendi*,fogo quake=terremot*,sismo* flood=inundac*,enchent*,cheias* storm=tempestad* snow=neve rain=chuva*
    crash=acident* plane=aviao* flight=voo,voos airport=aeroport* ship=navio*,barco,barcos train=trem,comboio* oil=petroleo* war=guerra,guerras
    peace=paz army=exercit*,militar* soldier=soldad* weapon=arma,armas* hostage=refem*,refens* border=fronteir* ceasefire=cessar*,tregua*
    election=eleic*,eleit* law=lei court=tribunal* judge=juiz,juiza* trial=julgament* guilty=culpad*,condenad* prison=prisao*
    arrest=preso,presos,presa,detid*,prende* suspect=suspeit* probe=investig* sanction=sancao*,sancoes* tax=imposto* budget=orcament*
    strike=greve,greves protest=manifest* resign=renunci* deal=acordo* talks=negocia* meet=reuniao*,encontr*,cupula*,cimeira* ban=proib*
    reject=rejeit* threat=ameac* warn=alerta* release=libert* buy=compra* sell=vende,venden,vendem,venda* price=preco* stocks=bolsa,bolsas,acoes*
    jobs=empreg*,demiss* fine=multa,multas bankruptcy=falencia* billion=bilhao*,bilhoes* pope=papa king=rei queen=rainha* wife=esposa* son=filho*
    daughter=filha* father=pai mother=mae child=crianc* woman=mulher* school=escola* student=estudant* win=vence,venceu,vencem,vitoria,vitorias
    coach=treinador* cup=copa award=premio,premios actor=ator,atriz* singer=cantor,cantora missing=desaparec* north=norte south=sul
    pension=aposenta*,pensao,pensoes wage=salari* jewish=judeu*,judaic* muslim=muculman* church=igreja* health=saude london=londres beijing=pequim
    moscow=moscou,moscovo`,
  pl: `US=usa,zjednoczon* EU=ue,unia,unii,unijn* UN=onz
    dead=zyje,zmarl*,zgina*,zgine*,smierc*,smiert*,zabil*,zabit* murder=zabojst*,morderst*,zamordow* wounded=ranny*,ranne*,ranna*,ranni*
    shoot=strzel*,strzal*,zastrzel*,postrzel* attack=zamach*,zaatak* fire=pozar* quake=trzesieni* flood=powodz* storm=burza*,burze*,wichur*
    snow=snieg*,sniez* rain=deszcz* crash=wypad*,katastrof*,zderz* plane=samolot* flight=lot,loty,lotow* airport=lotnisk*
    ship=statek*,statk*,okret* train=pociag* oil=ropa,ropy,rope war=wojna*,wojny*,wojne*,wojnie* peace=pokoj,pokoju,pokojow*
    army=wojsk*,armia*,armii*,militar* soldier=zolnier* weapon=bron,broni* missile=rakiet* nuclear=atomow*,jadrow* hostage=zakladni*
    border=granic* ceasefire=rozejm* election=wybor* government=rzad,rzadu* law=ustaw* court=sad,sadu,sadem*,trybunal* judge=sedzi*
    trial=proces,procesu,procesul guilty=skazan*,winny* prison=wiezien* arrest=zatrzyma*,areszt* suspect=podejrzan* probe=sledztw* tariff=cla,cel
    tax=podat* budget=budzet* strike=strajk* resign=dymisj*,rezygn* deal=umowa*,umowy*,umowe*,porozumien* talks=rozmow*,negocjac*
    meet=spotka*,szczyt* visit=wizyt* ban=zakaz* reject=odrzuc* threat=grozi*,grozb* warn=ostrzeg* release=uwolni* buy=kupi,kupil*,kupuj*,zakup*
    sell=sprzeda* price=cena,ceny,cen stocks=gield* jobs=zwolnien* fine=kara,kare bankruptcy=upadlos*,bankruc* million=mln billion=mld,miliard*
    pope=papiez* king=krol,krola* queen=krolow* wife=zona,zony son=syn,syna daughter=corka*,corki* father=ojciec*,ojca mother=matka*,matki*
    child=dziec* woman=kobiet* journalist=dziennikar* school=szkol* win=wygra*,zwycie*,pokona* coach=trener* cup=puchar* award=nagrod*
    singer=piosenkar* vaccine=szczepi* missing=zagin* north=polnocn* south=poludniow* pension=emeryt* wage=pensj*,wynagrodz* jewish=zydow*,zydzi
    muslim=muzulman* church=koscio*,koscie* health=zdrowi* london=londyn* paris=paryz* beijing=pekin* moscow=moskw*`,
  nl: `US=vs EU=eu UN=vn nato=navo
    dead=dood,dode,doden*,dodel*,gedood*,overled*,overlijd*,omgekom* murder=moord*,vermoord* wounded=gewond* shoot=schiet*,schutter*
    attack=aanval*,aanslag* fire=brand,brande,branden,brandes quake=aardbev* flood=overstrom* snow=sneeuw* rain=regen
    crash=ongeluk*,ongeval*,botsing* plane=vliegtuig* flight=vlucht* airport=luchthav* ship=schip* train=trein* oil=olie war=oorlog* peace=vrede*
    army=leger,militair* soldier=soldat*,soldaat* weapon=wapen* missile=raket* hostage=gijzel* border=grens* ceasefire=bestand*,wapenstil*
    election=verkiez* government=regering*,kabinet* law=wet court=rechtbank*,hof judge=rechter* trial=proces,procesu,procesul,rechtszaak*
    guilty=schuldig*,veroordeel* prison=gevangenis*,cel arrest=opgepakt*,aangehoud* suspect=verdacht* probe=onderzoek* tariff=heffing*
    tax=belasting* budget=begroting* strike=staking*,staken resign=aftred* deal=akkoord* talks=onderhandel*,gesprek* meet=ontmoet* visit=bezoek*
    ban=verbod*,verbied* threat=dreig* warn=waarschuw* release=vrijgelat* buy=koopt*,kopen*,overnam* sell=verkoop* price=prijs*,prijz*
    stocks=beurs*,aandel* jobs=banen*,ontslag* fine=boete* bankruptcy=failliet* billion=miljard* pope=paus king=koning son=zoon daughter=dochter*
    father=vader mother=moeder* child=kind,kinder,kindern,kinderen woman=vrouw* win=wint,winst,zege coach=trainer* singer=zanger* missing=vermist*
    north=noord* south=zuid pension=pensioen* wage=loon,lonen jewish=joods*,joden muslim=moslim* church=kerk health=gezondheid* london=londen
    paris=parijs beijing=peking moscow=moskou`,
  ro: `US=sua EU=ue UN=onu
    dead=mort,morti,moart*,murit*,deces*,ucis,ucisi* murder=crima*,omor,asasin* wounded=ranit* shoot=impusc* attack=atentat* fire=incendi*
    quake=cutremur* flood=inundat* storm=furtun* snow=zapad*,ninso* rain=ploi,ploaie* crash=accident* plane=avion* flight=zbor,zboruri*
    airport=aeroport* ship=nava,nave train=tren oil=petrol* war=razboi* peace=pace army=armat*,militar* soldier=soldat* weapon=arma,arme
    missile=rachet* hostage=ostatic* border=granit*,frontier* ceasefire=armistit* election=alegeri* government=guvern* law=lege,legea*
    court=tribunal*,curtea* judge=judecat* trial=proces,procesu,procesul guilty=vinovat*,condamn* prison=inchisoar* arrest=retinut* probe=anchet*
    tax=impozit* budget=buget* strike=greva* resign=demisi* deal=acord* talks=negocier* meet=intaln* ban=interzi* reject=respin* threat=amenint*
    warn=avertiz* release=eliber* buy=cumpar* sell=vinde*,vanzar* price=pret,pretul*,preturi* stocks=bursa* fine=amenda,amenzi,amendat*
    bankruptcy=faliment* billion=miliard* pope=papa king=regele* wife=sotia* son=fiul daughter=fiica* child=copil*,copii* woman=femei*
    school=scoal*,scoli* win=castig*,victoria,victorie,victorii coach=antrenor* missing=disparut* north=nord south=sud pension=pensii*,pensie
    wage=salari* jewish=evrei* muslim=musulman* church=biseric* health=sanatat* london=londra moscow=moscov*`,
  ru: `EU=ес,евросоюз* UN=оон ai=ии
    dead=погиб*,умер,умерл*,смерт*,сконча*,убит,убиты*,убил,жертв* murder=убииств* wounded=ранен*,пострада* shoot=стрельб*,застрел*,стрелок*
    attack=удар,удары*,теракт*,нападен* fire=пожар* quake=землетряс* flood=наводнен*,паводок* storm=шторм*,ураган* snow=снег,снегопад*
    explosion=взрыв* crash=авари*,крушени*,дтп plane=самолет* flight=реис,реисы*,реисов* airport=аэропорт* ship=судно*,корабл* train=поезд*
    oil=нефть*,нефти*,нефтя* war=воина*,воины*,воину*,воине* peace=мирн,мирны*,мирно* army=армия*,армии*,военн*,воиск* soldier=солдат*
    weapon=оружи* missile=ракет* drone=беспилот*,бпла nuclear=ядерн* hostage=заложни* border=границ* ceasefire=перемири* election=выбор*
    government=правительств*,кабмин* law=закон* court=суд,суда,суде judge=судья* guilty=приговор*,виновн* prison=тюрьм* arrest=задержа*
    suspect=подозрева* probe=расследов* tariff=пошлин* tax=налог* budget=бюджет* strike=забастов* resign=отставк* deal=сделк*,соглашен*
    talks=переговор* meet=встреч*,саммит* ban=запрет*,запрещ* reject=отклон*,отверг* threat=угроз*,угрож*,пригроз* warn=предупре* release=освобо*
    buy=купит*,купил*,покуп* sell=прода* price=цена,цены,цен stocks=акции*,бирж,биржи* jobs=уволи*,увольн*,сократ* fine=штраф*,оштраф*
    bankruptcy=банкрот*,обанкрот* million=млн billion=млрд,миллиард* pope=папа king=король wife=жена son=сын,сына daughter=дочь,дочер* father=отец
    mother=мать child=дети,детеи*,ребен* woman=женщин* journalist=журналист* school=школ,школа*,школе*,школы* win=побед*,выигр*,обыгр*
    coach=тренер* cup=кубок*,кубка* award=преми* singer=певец*,певиц* missing=пропа* north=северн* south=южнои*,южная* pension=пенси*
    wage=зарплат* jewish=евреи*,еврее* muslim=мусульман* church=церк* health=здоров* paris=париж* beijing=пекин* moscow=москв*`,
  uk: `EU=єс,євросоюз* UN=оон ai=ші
    dead=загин*,загиб*,помер*,смерт*,жертв* murder=вбивств* wounded=поранен*,постражда* shoot=стрілян*,застрел* attack=удар,удари*,теракт*,напад*
    fire=пожеж* quake=землетрус* flood=повін*,повен* snow=сніг explosion=вибух* crash=аварі*,дтп plane=літак* ship=судно*,корабл*
    oil=нафта*,нафти*,нафто* war=віина*,віини*,віину*,віині* peace=мир,миру,мирни*,мирно* army=армія*,арміі*,віиськ* weapon=зброя*,зброі*,зброю*
    missile=ракет* drone=безпілот*,бпла nuclear=ядерн* hostage=заручни* border=кордон* ceasefire=перемир* election=вибор* government=уряд,уряду*
    law=закон* court=суд,суду prison=язниц* arrest=затрима*,арешт* probe=розслідув* tariff=мита,мито tax=подат* budget=бюджет* resign=відставк*
    deal=угода*,угоди*,угоду* talks=переговор*,перемовин* meet=зустріч*,саміт* ban=заборон* threat=погроз*,погрож*,загроз* warn=поперед*
    release=звільн* buy=купів*,купит* sell=прода* price=ціна,ціни million=млн billion=млрд,мільярд* pope=папа child=діти,дітеи*,дитин*
    woman=жінк,жінка* journalist=журналіст* win=перемог* north=північн* south=південн* pension=пенсі* wage=зарплат* jewish=євреі*,євреи*
    muslim=мусульман* church=церк* health=здоров* paris=париж* beijing=пекін* moscow=москв*`
}
