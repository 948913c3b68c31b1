// Written by `npm run make:places`. placeIndex.json refers to these lines by their position.
export const PLACE_LINES = `
Buenos Aires|Buenos Aires F.D.|AR|0|33
Seoul||KR|1|19
Moscow||RU|2|8
Mexico City|Mexico City|MX|3|5
Beijing||CN|4|0
Tokyo||JP|5|3
Taipei||TW|6|40
London|England|GB|7|9
Hong Kong||HK||51
Dhaka||BD|8|25
Shanghai||CN|9|0
Bogotá||CO|10|21
Jakarta||ID|11|12
Cairo||EG|12|24
Lima||PE|13|31
Korean Time|Seoul|KR||19
Tehran||IR|14|20
Singapore||SG||110
Baghdad||IQ|15|28
England||GB|7|9
Istanbul||TR|16|10
Riyadh||SA|17|32
Santiago||CL|18|44
Bangkok||TH|19|36
Berlin||DE|20|6
California||US|21|17
Guangdong||CN|22|0
Madrid||ES|23|18
Ankara||TR|24|10
New York||US|25|2
Tianjin||CN|26|0
Guangzhou|Guangdong|CN|22|0
Western Indonesia Time|Jakarta|ID||12
Shenzhen|Guangdong|CN|22|0
Wuhan|Hubei|CN|27|0
Mumbai||IN|28|1
São Paulo||BR|29|4
Rome||IT|30|15
Kinshasa||CD|31|49
Paris||FR|32|14
Arabian Time|Riyadh|SA||32
Maharashtra||IN|28|1
Delhi||IN|33|1
Dongguan|Guangdong|CN|22|0
Texas (Houston)||US|34|7
Indochina Time|Bangkok|TH||36
Kyiv||UA|35|26
Chongqing||CN|36|0
Chengdu|Sichuan|CN|37|0
Vienna||AT|38|76
Karachi||PK|39|13
Nanjing|Jiangsu|CN|40|0
Nanchong|Sichuan|CN|37|0
Bucharest||RO|41|27
Shandong||CN|42|0
Santo Domingo||DO|43|65
Jiangsu||CN|40|0
Caracas||VE|44|29
Xi’an|Shaanxi|CN|45|0
Stockholm||SE|46|55
Sydney|New South Wales|AU|47|68
Uttar Pradesh||IN|48|1
Budapest||HU|49|58
Warsaw||PL|50|23
North Rhine-Westphalia||DE|51|6
Shenyang|Liaoning|CN|52|0
Hangzhou|Zhejiang|CN|53|0
Brasília|Federal District|BR|54|4
Saint Petersburg||RU|55|8
Eastern Time|New York|US||2
Melbourne|Victoria|AU|56|85
Los Angeles|California|US|21|17
Harbin|Heilongjiang|CN|57|0
Luanda||AO|58|96
Rio de Janeiro||BR|59|4
Lagos||NG|60|16
Minsk||BY|61|81
Florida (Jacksonville)||US|62|2
Liaoning||CN|52|0
Tai’an|Shandong|CN|42|0
Havana||CU|63|50
Dublin|Leinster|IE|64|118
Suzhou|Jiangsu|CN|40|0
Shantou|Guangdong|CN|22|0
Hubei||CN|27|0
Algiers||DZ|65|30
Nairobi||KE|66|77
Copenhagen||DK|67|99
Kuala Lumpur||MY|68|39
Mexico City||MX|3|5
Busan||KR|69|19
Beirut||LB|70|124
Zhejiang||CN|53|0
Brasilia Time|São Paulo|BR||4
Sichuan||CN|37|0
Yokohama||JP|71|3
Prague||CZ|72|60
Dubai||AE|73|74
Tashkent||UZ|74|87
Central European Time|Paris|FR||14
Jinan|Shandong|CN|42|0
Brussels||BE|75|47
Montevideo||UY|76|135
Zhengzhou|Henan|CN|77|0
Addis Ababa||ET|78|73
Dakar||SN|79|82
Pretoria||ZA|80|22
Changchun|Jilin|CN|81|0
Illinois||US|82|7
Bavaria||DE|83|6
Punjab||PK|84|13
Kabul||AF|85|72
Dalian|Liaoning|CN|52|0
Chicago|Illinois|US|82|7
Tamil Nadu||IN|86|1
Henan||CN|77|0
Pyongyang||KP|87|54
Belgrade||RS|88|78
Accra||GH|89|69
Taiwan||TW|6|40
Lahore||PK|84|13
Ontario (Toronto)||CA|90|34
Sofia||BG|91|86
Kunming|Yunnan|CN|92|0
Asunción||PY|93|105
Heilongjiang||CN|57|0
Île-de-France||FR|32|14
Bengaluru||IN|94|1
Jeddah||SA|95|32
Hebei||CN|96|0
Qingdao|Shandong|CN|42|0
Rabat||MA|97|37
Manila||PH|98|11
Quito|Pichincha|EC|99|66
Foshan|Guangdong|CN|22|0
Puyang|Zhejiang|CN|53|0
Toronto|Ontario|CA|90|34
Hanoi||VN|100|41
Baden-Wurttemberg (Stuttgart)||DE|101|6
Wuxi|Jiangsu|CN|40|0
Xiamen|Fujian|CN|102|0
West Bengal||IN|103|1
Alexandria||EG|104|24
Mogadishu||SO|105|91
Tianshui|Gansu|CN|106|0
Ningbo|Zhejiang|CN|53|0
Mallorca|Balearic Islands|ES|107|18
Kolkata||IN|103|1
Buenos Aires F.D.||AR|0|33
Shiyan|Hubei|CN|27|0
Incheon||KR|108|19
Gujarat||IN|109|1
México||MX|110|5
Taiyuan|Shanxi|CN|111|0
Brooklyn|New York|US|25|2
Houston|Texas|US|34|7
Daegu||KR|112|19
Queens|New York|US|25|2
Tangshan|Hebei|CN|96|0
Ottawa|Ontario|CA|90|34
Karnataka||IN|94|1
Osaka||JP|113|3
Hefei|Anhui|CN|114|0
Amsterdam||NL|115|38
Baku||AZ|116|106
Chennai||IN|86|1
Minas Gerais||BR|117|4
Australian Eastern Time|Sydney|AU||68
Yerevan||AM|118|142
Tripoli||LY|119|92
Zibo|Shandong|CN|42|0
Changsha|Hunan|CN|120|0
Muscat||OM|121|140
Brisbane|Queensland|AU|122|98
Lombardy||IT|123|15
Ürümqi|Xinjiang|CN|124|0
Ohio||US|125|2
Conakry||GN|126|95
Cape Town||ZA|127|22
Pacific Time|Los Angeles|US||17
Khartoum||SD|128|53
Kowloon||HK||51
İzmir||TR|129|10
Amman||JO|130|100
Ho Chi Minh City||VN|131|41
Tbilisi||GE|132|144
Madhya Pradesh||IN|133|1
Phnom Penh||KH|134|113
Chittagong||BD|135|25
Shijiazhuang|Hebei|CN|96|0
Nagoya||JP|136|3
West Africa Time|Lagos|NG||16
Ahmedabad||IN|109|1
Oslo||NO|137|121
Hunan||CN|120|0
Sindh||PK|39|13
Gyeonggi-do||KR|138|19
Yangon||MM|139|43
Sanaa||YE|140|90
New Jersey||US|141|2
West Java||ID|142|12
Riga||LV|143|171
Durban||ZA|144|22
Hyderabad|Telangana|IN|145|1
Abu Dhabi||AE|146|74
Macau||MO||226
Washington, D.C.|District of Columbia|US|147|2
Andalusia||ES|148|18
Perth|Western Australia|AU|149|136
Pennsylvania||US|150|2
Lanzhou|Gansu|CN|106|0
Rajasthan||IN|151|1
Lower Saxony||DE|152|6
Yunfu|Guangdong|CN|22|0
East Africa Time|Nairobi|KE||77
Kathmandu||NP|153|111
Arizona (Phoenix)||US|154|71
Salvador|Bahia|BR|155|62
Brazzaville||CG|156|146
Zagreb||HR|157|126
Harare||ZW|158|104
Abidjan||CI|159|59
Kanagawa||JP|71|3
Hamburg||DE|160|6
Guatemala City||GT|161|79
Sapporo||JP|162|3
Massachusetts||US|163|2
Nanchang|Jiangxi|CN|164|0
New South Wales (Sydney)||AU|47|68
Athens|Attica|GR|165|57
Casablanca||MA|166|37
Ulaanbaatar||MN|167|183
Almaty||KZ|168|70
Philadelphia|Pennsylvania|US|150|2
Phoenix|Arizona|US|154|71
Anhui||CN|114|0
Damascus||SY|169|61
Cali||CO|170|21
Helsinki||FI|171|89
Yaoundé||CM|172|56
Kano||NG|173|16
Fortaleza|Ceará|BR|174|42
Giza||EG|175|24
Gauteng||ZA|80|22
Ibadan||NG|176|16
Belo Horizonte|Minas Gerais|BR|117|4
Washington||US|177|17
Andhra Pradesh||IN|178|1
Shaanxi||CN|45|0
Basrah||IQ|179|28
North Carolina||US|180|2
Manhattan|New York|US|25|2
Catalonia||ES|181|18
Montréal|Quebec|CA|182|34
Pune||IN|28|1
Gulf Standard Time|Dubai|AE||74
Kingston||JM|183|166
San Antonio|Texas|US|34|7
Surat||IN|109|1
Michigan (Detroit)||US|184|83
Inner Mongolia||CN|185|0
Vilnius||LT|186|148
Flanders||BE|187|47
Kanpur||IN|48|1
Quezon City||PH|98|11
Barcelona|Catalonia|ES|181|18
Lusaka||ZM|188|107
Mashhad||IR|189|20
Virginia||US|190|2
San Diego|California|US|21|17
Auvergne-Rhône-Alpes||FR|191|14
The Bronx|New York|US|25|2
Managua||NI|192|123
Surabaya|East Java|ID|193|12
Jaipur||IN|151|1
Kampala||UG|194|112
Central Time|Chicago|US||7
Ashgabat||TM|195|164
Kaohsiung||TW|196|40
Kobe||JP|197|3
Sharjah||AE|198|74
Victoria||AU|56|85
Lisbon||PT|199|63
Daejeon||KR|200|19
Ordos|Inner Mongolia|CN|185|0
Gansu||CN|106|0
Dallas|Texas|US|34|7
Medellín||CO|201|21
Yunnan||CN|92|0
Hesse||DE|202|6
Bamako||ML|203|141
Sarajevo||BA|204|134
Bahia||BR|155|62
Maryland||US|205|2
Fujian||CN|102|0
Port-au-Prince||HT|206|102
Campania||IT|207|15
Jilin||CN|81|0
Kyoto||JP|208|3
Aichi||JP|136|3
Bishkek||KG|209|165
Gwangju|Gwangju|KR|210|19
Telangana||IN|145|1
Lucknow||IN|48|1
Bogota D.C.||CO|10|21
Provence-Alpes-Côte d'Azur||FR|211|14
Doha||QA|212|211
East Java||ID|193|12
Iztapalapa|Mexico City|MX|3|5
Moscow Oblast||RU|213|8
National Capital Region||PH|98|11
Antananarivo||MG|214|94
Fukuoka||JP|215|3
Rio Grande do Sul||BR|216|4
Munich|Bavaria|DE|83|6
Bayan Nur|Inner Mongolia|CN|185|0
Tegucigalpa||HN|217|116
Shanxi||CN|111|0
Johannesburg||ZA|80|22
Novosibirsk||RU|218|152
Mecca||SA|95|32
Tunis||TN|219|97
Calabarzon||PH|220|11
Medina||SA|221|32
Hauts-de-France||FR|222|14
Georgia||US|223|2
Adelaide|South Australia|AU|224|168
Bihar||IN|225|1
Nay Pyi Taw||MM|226|43
Guayaquil|Guayas|EC|227|66
Xinjiang||CN|124|0
Kawasaki||JP|71|3
Kota Bharu|Kelantan|MY|228|39
Colorado||US|229|46
Nagpur||IN|28|1
Libreville||GA|230|199
Yekaterinburg|Sverdlovsk Oblast|RU|231|35
Mazovia||PL|50|23
Minnesota||US|232|7
Paraná||BR|233|4
Ecatepec de Morelos|México|MX|110|5
Bursa||TR|234|10
Jalisco||MX|235|5
Suwon||KR|138|19
Milan||IT|123|15
Colombo|Western Province|LK|236|103
Maracaibo||VE|237|29
Curitiba|Paraná|BR|233|4
Lazio||IT|30|15
Scotland||GB|238|9
Kunshan|Jiangsu|CN|40|0
San Juan||PR|239|147
Xinyang|Henan|CN|77|0
Queensland (Brisbane)||AU|122|98
Nizhny Novgorod||RU|240|8
Ouagadougou||BF|241|139
Faisalabad||PK|84|13
Missouri||US|242|7
Wisconsin||US|243|7
Hyōgo||JP|197|3
Sicily||IT|244|15
Saitama||JP|245|3
Canberra|Australian Capital Territory|AU|246|68
Tallinn||EE|247|198
Bratislava||SK|248|127
San Jose|California|US|21|17
Córdoba||AR|249|48
Central Luzon||PH|250|11
Chisinau||MD|251|162
Manaus|Amazonas|BR|252|151
Medan|North Sumatra|ID|253|12
Wellington||NZ|254|117
Punjab||IN|255|1
Guadalajara|Jalisco|MX|235|5
Mosul||IQ|256|28
Hiroshima||JP|257|3
Soweto||ZA|80|22
Maputo||MZ|258|93
Hokkaido||JP|162|3
Dar es Salaam||TZ|259|45
Bandung|West Java|ID|142|12
Adana||TR|260|10
Central Java||ID|261|12
Grand Est||FR|262|14
Panama City||PA|263|150
Saxony||DE|264|6
Puebla||MX|265|5
New Aquitaine||FR|266|14
Occitanie||FR|267|14
Goyang-si||KR|138|19
Calgary|Alberta|CA|268|131
Haryana||IN|269|1
Fushun|Liaoning|CN|52|0
Samara||RU|270|109
Isfahan||IR|271|20
Omsk||RU|272|176
Luoyang|Henan|CN|77|0
Recife|Pernambuco|BR|273|84
Yono||JP|245|3
Austin|Texas|US|34|7
Guankou|Hunan|CN|120|0
Indore||IN|133|1
Skopje||MK|274|149
Sendai||JP|275|3
Kazan|Tatarstan Republic|RU|276|8
Cologne|North Rhine-Westphalia|DE|51|6
Handan|Hebei|CN|96|0
Seongnam-si||KR|138|19
Nouakchott||MR||193
Taichung||TW|6|40
Pristina||XK|277|78
Pernambuco (Recife)||BR|273|84
Buenos Aires||AR|278|33
British Columbia (Vancouver)||CA|279|108
Barranquilla||CO|280|21
Birmingham|England|GB|7|9
Rostov-on-Don|Rostov|RU|281|8
Belém|Pará|BR|282|101
Silesia||PL|283|23
Ciudad Juárez|Chihuahua|MX|284|182
Australian Western Time|Perth|AU||136
Chelyabinsk||RU|285|35
Veneto||IT|286|15
Karaj||IR|287|20
Bekasi|West Java|ID|142|12
Baotou|Inner Mongolia|CN|185|0
Djibouti||DJ|288|215
Tijuana|Baja California|MX|289|130
Porto Alegre|Rio Grande do Sul|BR|216|4
Jacksonville|Florida|US|62|2
Tabriz||IR|290|20
San Francisco|California|US|21|17
Maracay||VE|291|29
Kitakyushu||JP|215|3
Kharkiv||UA|292|26
Ufa|Bashkortostan Republic|RU|293|35
Piedmont||IT|294|15
Naples|Campania|IT|207|15
Ulsan||KR|295|19
Xuchang|Henan|CN|77|0
Ceará||BR|174|42
Columbus|Ohio|US|125|2
Indiana (Indianapolis)||US|296|114
Apulia||IT|297|15
Volgograd||RU|298|155
San Salvador||SV|299|129
Sulţānah||SA|221|32
Rosario|Santa Fe|AR|300|48
Gaziantep||TR|301|10
Connecticut||US|302|2
Santiago de los Caballeros||DO|303|65
León de los Aldama|Guanajuato|MX|304|5
Fort Worth|Texas|US|34|7
Palembang|South Sumatra|ID|305|12
Indianapolis|Indiana|US|296|114
Sverdlovsk Oblast||RU|231|35
Charlotte|North Carolina|US|180|2
Perm||RU|306|35
Astana||KZ|307|70
Yueyang|Hunan|CN|120|0
Patna||IN|225|1
Bhopal||IN|133|1
Anshan|Liaoning|CN|52|0
Tongshan|Jiangsu|CN|40|0
Dushanbe||TJ|308|167
South Holland||NL|309|38
Gustavo Adolfo Madero|Mexico City|MX|3|5
Monrovia||LR|310|185
Chiba||JP|311|3
Fuzhou|Fujian|CN|102|0
KwaZulu-Natal||ZA|144|22
Tangerang|Banten|ID|312|12
Eastern European Time|Athens|GR||57
Guiyang|Guizhou|CN|313|0
Kerala||IN|314|1
Kigali||RW|315|177
Rheinland-Pfalz||DE|316|6
Liverpool||GB|7|9
Ludhiana||IN|255|1
Oregon (Portland)||US|317|17
Turin||IT|294|15
Krasnoyarsk||RU|318|128
Louisiana||US|319|7
Lomé||TG|320|174
Zapopan|Jalisco|MX|235|5
Emilia-Romagna||IT|321|15
Alabama (Birmingham)||US|322|7
Caloocan City||PH|98|11
Lijiang|Yunnan|CN|92|0
Monterrey|Nuevo León|MX|323|52
Makassar|South Sulawesi|ID|324|64
Nuevo León (Monterrey)||MX|323|52
Shiraz||IR|325|20
Odisha||IN|326|1
Islamabad||PK|327|13
Bucheon-si||KR|138|19
South Tangerang|Banten|ID|312|12
Wallonia||BE|328|47
Abuja||NG|329|16
Attica||GR|165|57
Semarang|Central Java|ID|261|12
Ciudad Nezahualcoyotl|México|MX|110|5
Goiânia|Goiás|BR|330|4
Guarulhos|São Paulo|BR|29|4
Jiangxi||CN|164|0
Rawalpindi||PK|84|13
Oklahoma||US|331|7
Wales||GB|332|9
Marseille||FR|211|14
Tirunelveli||IN|86|1
Agra||IN|48|1
Saratov||RU|333|157
Camayenne||GN|126|95
Ljubljana||SI|334|188
Vadodara||IN|109|1
Tennessee (Memphis)||US|335|7
San José||CR|336|160
Utah||US|337|46
Jerusalem||IL|338|75
Datong|Shanxi|CN|111|0
Valencia||ES|339|18
Changshu City|Jiangsu|CN|40|0
Voronezh||RU|340|8
Rostov||RU|281|8
Santa Cruz de la Sierra||BO|341|88
Xianyang|Shaanxi|CN|45|0
Western Cape||ZA|127|22
Huainan|Anhui|CN|114|0
Depok|West Java|ID|142|12
Najafgarh||IN|33|1
Selangor||MY|342|39
Konya||TR|343|10
Seattle|Washington|US|177|17
Denver|Colorado|US|229|46
Valencia|Carabobo|VE|344|29
El Paso|Texas|US|34|46
Dammam||SA|345|32
Klang|Selangor|MY|342|39
Tirana||AL|346|172
Tuscany||IT|347|15
Freetown||SL|348|163
Sakai||JP|113|3
Detroit|Michigan|US|184|83
Pays de la Loire||FR|349|14
Antioquia||CO|201|21
Leinster||IE|64|118
Tainan||TW|6|40
Jieyang|Guangdong|CN|22|0
Zhu Cheng City|Shandong|CN|42|0
Batam|Riau|ID|350|12
Baoding|Hebei|CN|96|0
Gorakhpur|Haryana|IN|269|1
Boston|Massachusetts|US|163|2
Kaduna||NG|351|16
Benxi|Liaoning|CN|52|0
Niamey||NE|352|156
Kumasi||GH|353|69
Nottingham||GB|7|9
Edmonton|Alberta|CA|268|131
Nevada (Las Vegas)||US|354|17
Memphis|Tennessee|US|335|7
Khulna||BD|355|25
Western European Time|Lisbon|PT||63
Campinas|São Paulo|BR|29|4
Nashik||IN|28|1
Budta||PH|356|11
Pimpri||IN|28|1
Goiás||BR|330|4
Kampung Baru Subang|Selangor|MY|342|39
Valle del Cauca Department||CO|170|21
North Holland||NL|115|38
Łódź||PL|357|23
Changzhou|Jiangsu|CN|40|0
Kalyān||IN|28|1
Thāne||IN|28|1
Alberta||CA|268|131
Nova Iguaçu|Rio de Janeiro|BR|59|4
Portland|Oregon|US|317|17
Oklahoma City|Oklahoma|US|331|7
Al Aḩmadī||KW|358|181
Jeonju||KR|359|19
Kraków||PL|360|23
Georgetown|Demerara-Mahaica|GY|361|240
Mendoza||AR|362|190
Santa Catarina||BR|363|4
Las Vegas|Nevada|US|354|17
Sheffield||GB|7|9
Çankaya||TR|24|10
Baltimore|Maryland|US|205|2
Dnipro|Dnipropetrovsk|UA|364|26
Mississauga|Ontario|CA|90|34
Johor Bahru|Johor|MY|365|39
N'Djamena||TD|366|169
Davao||PH|367|11
Frankfurt|Hesse|DE|202|6
Cartagena|Bolívar|CO|368|21
Meerut||IN|48|1
Brittany||FR|369|14
Nowrangapur||IN|326|1
Donetsk||UA|370|26
Faridabad||IN|269|1
Seville|Andalusia|ES|148|18
Huaibei|Anhui|CN|114|0
Shizuoka||JP|371|3
Western Australia||AU|149|136
Kaifeng|Henan|CN|77|0
Ghāziābād||IN|48|1
Maceió|Alagoas|BR|372|119
Multan||PK|84|13
Dombivli||IN|28|1
Odesa||UA|373|26
Milwaukee|Wisconsin|US|243|7
Pingdingshan|Henan|CN|77|0
Bashkortostan Republic||RU|293|35
Antalya||TR|374|10
Rājkot||IN|109|1
Qiqihar|Heilongjiang|CN|57|0
Tatarstan Republic||RU|276|8
Rotterdam||NL|309|38
Kumamoto||JP|375|3
Western Visayas||PH|376|11
Varanasi||IN|48|1
Winnipeg|Manitoba|CA|377|202
Zaragoza|Aragon|ES|378|18
Tolyatti|Samara Oblast|RU|270|109
Wenzhou|Zhejiang|CN|53|0
Hyderabad|Sindh|PK|39|13
Gujranwala||PK|84|13
Central Serbia||RS|88|78
São Luís|Maranhão|BR|379|42
Palermo||IT|244|15
Ansan-si||KR|138|19
North Sumatra||ID|253|12
Kansas (Wichita)||US|380|7
Australian Central Time|Adelaide|AU||168
Malingao||PH|381|11
Schleswig-Holstein||DE|382|6
Pará (Belém)||BR|282|101
Bağcılar||TR|16|10
South Carolina||US|383|2
Iowa||US|384|7
Essen|North Rhine-Westphalia|DE|51|6
Gqeberha||ZA|385|22
Cheongju-si||KR|386|19
Anyang-si||KR|138|19
Stuttgart|Baden-Wurttemberg|DE|101|6
North Brabant||NL|387|38
Bristol|England|GB|7|9
Dortmund|North Rhine-Westphalia|DE|51|6
Albuquerque|New Mexico|US|388|46
San Miguel de Tucumán|Tucuman|AR|389|192
Vancouver|British Columbia|CA|279|108
Gold Coast|Queensland|AU|122|98
Okayama||JP|390|3
Amritsar||IN|255|1
Gothenburg||SE|391|55
Qom||IR|392|20
Ho Chi Minh City (HCMC)||VN|131|41
Lilongwe||MW|393|158
Canary Islands||ES|394|137
Düsseldorf|North Rhine-Westphalia|DE|51|6
Chihuahua||MX|284|175
Prayagraj||IN|48|1
Nanning|Guangxi|CN|395|0
Galicia||ES|396|18
Krasnodar||RU|397|8
Guangxi||CN|395|0
Glasgow||GB|238|9
Abidjan Autonomous District||CI|159|59
Visakhapatnam||IN|178|1
Erbil||IQ|398|28
Naucalpan de Juárez|México|MX|110|5
Ulyanovsk||RU|399|196
Jharkhand||IN|400|1
Tucson|Arizona|US|154|71
Central Visayas||PH|401|11
Nashville|Tennessee|US|335|7
Douala||CM|402|56
Aleppo||SY|403|61
Wrocław||PL|404|23
Castille and León||ES|405|18
Anyang|Henan|CN|77|0
Izhevsk|Udmurtiya Republic|RU|406|109
Hamamatsu||JP|371|3
Mérida|Yucatán|MX|407|138
Nassau||BS|408|243
Hohhot|Inner Mongolia|CN|185|0
Tenerife|Canary Islands|ES|394|137
Normandy||FR|409|14
Ipoh|Perak|MY|410|39
Jabalpur||IN|133|1
Bremen||DE|411|6
Fresno|California|US|21|17
Howrah||IN|103|1
Shangyu|Zhejiang|CN|53|0
Duque de Caxias|Rio de Janeiro|BR|59|4
Xining|Qinghai|CN|412|0
Abū Ghurayb||IQ|15|28
Genoa||IT|413|15
Michoacán||MX|414|5
Aurangabad|Maharashtra|IN|28|1
Ahvaz||IR|415|20
Qinhuangdao|Hebei|CN|96|0
Hengyang|Hunan|CN|120|0
Peshawar||PK|416|13
Razavi Khorasan||IR|189|20
Arequipa||PE|417|31
Diyarbakır||TR|418|10
Amazon Time|Manaus|BR||151
Yaroslavl||RU|419|8
Solāpur||IN|28|1
Hachiōji||JP|5|3
Xinxiang|Henan|CN|77|0
Chiapas||MX|420|5
Hegang|Heilongjiang|CN|57|0
Mandalay||MM|421|43
Barnaul|Altai Krai|RU|422|159
La Plata|Buenos Aires|AR|278|33
Málaga|Andalusia|ES|148|18
Central Africa Time|Maputo|MZ||93
Srinagar||IN|423|1
Rabat-Salé-Kénitra||MA|97|37
Callao||PE|424|31
Kuzbass||RU|425|145
Sacramento|California|US|21|17
Québec||CA|182|34
Saxony-Anhalt||DE|426|6
Hanover|Lower Saxony|DE|152|6
Ajman City||AE|427|74
Vladivostok|Primorye|RU|428|122
Changwon||KR|429|19
Santo Domingo Oeste||DO|430|65
Irkutsk||RU|431|132
Capital Region||DK|67|99
San Luis Potosí||MX|432|5
Santo Domingo Este||DO|430|65
Aguascalientes||MX|433|5
Chhattisgarh||IN|434|1
Chandigarh||IN|435|1
Langfang|Hebei|CN|96|0
Padang|West Sumatra|ID|436|12
Zhumadian|Henan|CN|77|0
Coimbatore||IN|86|1
Yantai|Shandong|CN|42|0
Port Harcourt||NG|437|16
Fes||MA|438|37
Hamilton|Ontario|CA|90|34
Natal|Rio Grande do Norte|BR|439|42
Denpasar|Bali|ID|440|64
New Delhi||IN|33|1
Hermosillo|Sonora|MX|441|143
Khabarovsk||RU|442|122
Kagoshima||JP|443|3
Leipzig|Saxony|DE|264|6
Lesser Poland||PL|360|23
Brandenburg||DE|444|6
Arkansas||US|445|7
Duisburg|North Rhine-Westphalia|DE|51|6
Soccsksargen||PH|381|11
Zaporizhzhia||UA|446|26
Zhuzhou|Hunan|CN|120|0
Casablanca-Settat||MA|166|37
Saltillo|Coahuila|MX|447|52
Baja California||MX|289|130
Ibaraki||JP|448|3
Banqiao||TW|449|40
Kansas City|Missouri|US|242|7
Poznań||PL|450|23
Nicosia||CY|451|210
Nuremberg|Bavaria|DE|83|6
Long Beach|California|US|21|17
Banten||ID|312|12
Benin City||NG|452|16
Mesa|Arizona|US|154|71
Changzhi|Shanxi|CN|111|0
Teresina|Piauí|BR|453|42
São Bernardo do Campo|São Paulo|BR|29|4
Ta’if||SA|95|32
The Hague||NL|309|38
Staten Island|New York|US|25|2
Maiduguri||NG|454|16
Asmara||ER|455|208
Guizhou||CN|313|0
Cúcuta||CO|456|21
Kahrīz||IR|457|20
Zhangjiakou|Hebei|CN|96|0
Jodhpur||IN|151|1
Kayseri||TR|458|10
Zigong|Sichuan|CN|37|0
Boumerdas||DZ|459|30
Fuxin|Liaoning|CN|52|0
Mexicali|Baja California|MX|289|130
Atlanta|Georgia|US|223|2
Huangshi|Hubei|CN|27|0
Liaoyang|Liaoning|CN|52|0
Dresden|Saxony|DE|264|6
Leicester||GB|7|9
Bandar Lampung|Lampung|ID|460|12
Cochabamba||BO|461|88
Bogor|West Java|ID|142|12
Campo Grande|Mato Grosso do Sul|BR|462|170
Madurai||IN|86|1
Lower Silesia||PL|404|23
Üsküdar||TR|16|10
Orenburg||RU|463|35
Colorado Springs|Colorado|US|229|46
Centre-Val de Loire||FR|464|14
Culiacán|Sinaloa|MX|465|115
Xiangtan|Hunan|CN|120|0
Guwahati||IN|466|1
Guadalupe|Nuevo León|MX|323|52
Acapulco de Juárez|Guerrero|MX|467|5
Bahçelievler||TR|16|10
Virginia Beach|Virginia|US|190|2
Thuringia||DE|468|6
Salé|Rabat-Salé-Kénitra|MA|97|37
Maranhão||BR|379|42
Trujillo||PE|469|31
Raleigh|North Carolina|US|180|2
Kentucky (Lexington)||US|470|2
Greater Poland||PL|450|23
Umraniye||TR|16|10
Khyber Pakhtunkhwa||PK|416|13
Puyang Chengguanzhen|Henan|CN|77|0
Nantong|Jiangsu|CN|40|0
Mudanjiang|Heilongjiang|CN|57|0
Novokuznetsk|Kuzbass|RU|425|145
Gwalior||IN|133|1
Omaha|Nebraska|US|471|7
Pohang||KR|472|19
Balearic Islands||ES|107|18
Vijayawada||IN|178|1
Kuching|Sarawak|MY|473|120
Miami|Florida|US|62|2
Bourgogne-Franche-Comté||FR|474|14
Tlalnepantla|México|MX|110|5
Antwerp||BE|187|47
Mysuru||IN|94|1
Pietermaritzburg||ZA|144|22
Guilin|Guangxi|CN|395|0
Basque Country||ES|475|18
Niigata||JP|476|3
Gelderland||NL|477|38
New Mexico||US|388|46
Ryazan’||RU|478|8
Lviv||UA|479|26
Lyon||FR|191|14
Tyumen||RU|480|35
Malang|East Java|ID|193|12
Zhanjiang|Guangdong|CN|22|0
Osasco|São Paulo|BR|29|4
Lipetsk||RU|481|8
Ranchi||IN|400|1
Zhenjiang|Jiangsu|CN|40|0
Dandong|Liaoning|CN|52|0
Penza||RU|482|8
Windhoek||NA|483|204
Paramaribo||SR|484|252
Uijeongbu-si||KR|138|19
Hubballi||IN|94|1
Shaoguan|Guangdong|CN|22|0
Naberezhnyye Chelny|Tatarstan Republic|RU|276|8
Yancheng|Jiangsu|CN|40|0
Da Nang||VN|485|41
Cancún|Quintana Roo|MX|486|187
Edinburgh||GB|238|9
Mersin||TR|487|10
Hwaseong-si||KR|138|19
Santiago de Querétaro|Querétaro|MX|488|5
Panshan|Liaoning|CN|52|0
Basra||IQ|179|28
Marrakesh||MA|489|37
Oakland|California|US|21|17
Santo André|São Paulo|BR|29|4
Coyoacán|Mexico City|MX|3|5
Castille-La Mancha||ES|490|18
Astrakhan||RU|491|206
La Paz||BO|492|88
Himeji||JP|197|3
Mississippi||US|493|7
Haikou|Hainan|CN|494|0
As Sulaymānīyah||IQ|495|28
Gyeongsangbuk-do||KR|472|19
Makhachkala|Dagestan|RU|496|8
Leeds||GB|7|9
Taizhou|Jiangsu|CN|40|0
Xingtai|Hebei|CN|96|0
Santa María Chimalhuacán|México|MX|110|5
João Pessoa|Paraíba|BR|497|42
Minneapolis|Minnesota|US|232|7
Zaria||NG|351|16
Torreón|Coahuila|MX|447|52
Abobo||CI|159|59
Esenler||TR|16|10
Cebu City||PH|401|11
Jinzhou|Liaoning|CN|52|0
Matsudo||JP|311|3
Pekanbaru|Riau|ID|350|12
Cardiff||GB|332|9
Nishinomiya-hama||JP|197|3
Kawaguchi||JP|245|3
Shuangyashan|Heilongjiang|CN|57|0
Eskişehir||TR|498|10
Zarqa||JO|499|100
Narela||IN|33|1
Tulsa|Oklahoma|US|331|7
Tabuk||SA|500|32
Guerrero||MX|467|5
Tomsk||RU|501|203
Brampton|Ontario|CA|90|34
Petaling Jaya|Selangor|MY|342|39
Luancheng|Hebei|CN|96|0
Morelia|Michoacán|MX|414|5
Manama||BH|502|223
Gaborone||BW|503|191
Sonora||MX|441|143
Omdurman||SD|128|53
Barquisimeto||VE|504|29
Benghazi||LY|505|92
Jaboatão dos Guararapes|Pernambuco|BR|273|84
Yingkou|Liaoning|CN|52|0
Zhangzhou|Fujian|CN|102|0
Kanazawa||JP|506|3
Contagem|Minas Gerais|BR|117|4
Reynosa|Tamaulipas|MX|507|153
Jalandhar||IN|255|1
Kemerovo|Kuzbass|RU|425|145
Thiruvananthapuram||IN|314|1
Toulouse||FR|267|14
Mar del Plata|Buenos Aires|AR|278|33
South Australia||AU|224|168
Bangui||CF|508|178
Salem|Tamil Nadu|IN|86|1
Ribeirão Preto|São Paulo|BR|29|4
Tiruchirappalli||IN|86|1
Johor||MY|365|39
Wichita|Kansas|US|380|7
Gyeongsangnam-do||KR|429|19
New Orleans|Louisiana|US|319|7
Utsunomiya||JP|509|3
Tula||RU|510|8
Ōita||JP|511|3
Bengbu|Anhui|CN|114|0
São José dos Campos|São Paulo|BR|29|4
Arlington|Texas|US|34|7
Cleveland|Ohio|US|125|2
Tlaquepaque|Jalisco|MX|235|5
Tlalpan|Mexico City|MX|3|5
Shihezi|Xinjiang|CN|124|0
Kota||IN|151|1
Puente Alto|Santiago Metropolitan|CL|18|44
Bhubaneswar||IN|326|1
Masan||KR|210|19
Gdańsk||PL|512|23
Guayas||EC|227|66
Nacional||DO|43|65
Hawaii||US|513|173
Jeollabuk-do||KR|359|19
Matsuyama||JP|514|3
Tel Aviv||IL|515|75
Amagasaki||JP|197|3
Bern||CH|516|80
Oran||DZ|517|30
Central Indonesia Time|Makassar|ID||64
Alīgarh||IN|48|1
Murcia||ES|518|18
Kirov||RU|519|194
Federal District||BR|54|4
Kurashiki||JP|390|3
Kermanshah||IR|457|20
Aba||NG|520|16
Juba||SS|521|179
Al Kharj||SA|17|32
Bareilly||IN|48|1
Coahuila (Saltillo)||MX|447|52
Altai Krai||RU|422|159
Tébessa||DZ|522|30
Siping|Jilin|CN|81|0
Huai'an|Jiangsu|CN|40|0
Bissau||GW|523|227
Bakersfield|California|US|21|17
Shah Alam|Selangor|MY|342|39
Guatemala||GT|161|79
Honolulu|Hawaii|US|513|173
Yokosuka||JP|71|3
Bucaramanga||CO|524|21
Cheboksary|Chuvash Republic|RU|525|8
Jiamusi|Heilongjiang|CN|57|0
Distrito Federal||VE|44|29
Tampa|Florida|US|62|2
Neijiang|Sichuan|CN|37|0
Auckland||NZ|526|117
Ciudad Guayana||VE|527|29
Yogyakarta||ID|528|12
Bochum|North Rhine-Westphalia|DE|51|6
Surrey|British Columbia|CA|279|108
Salta||AR|529|154
Assam||IN|466|1
Morādābād||IN|48|1
Yangzhou|Jiangsu|CN|40|0
Lubumbashi|Haut-Katanga|CD|530|67
Calabria||IT|531|15
Primorye||RU|428|122
Rasht||IR|532|20
Jeju City||KR|533|19
Miyagi||JP|275|3
Tuxtla Gutiérrez|Chiapas|MX|420|5
Kaliningrad||RU|534|205
Guli|Zhejiang|CN|53|0
Tanggu|Tianjin|CN|26|0
Atlántico||CO|280|21
Karabağlar||TR|129|10
Aurora|Colorado|US|229|46
Manchester|England|GB|7|9
Jiangmen|Guangdong|CN|22|0
Espírito Santo||BR|535|4
Amazonas (Manaus)||BR|252|151
Cuauhtémoc|Mexico City|MX|3|5
Zürich||CH|536|80
Västra Götaland||SE|391|55
Bhiwandi||IN|28|1
Uberlândia|Minas Gerais|BR|117|4
Reykjavík||IS|537|257
Cangzhou|Hebei|CN|96|0
Nagasaki||JP|538|3
Free State||ZA|539|22
Bryansk||RU|540|8
Karagandy|Karaganda|KZ|541|70
Hsinchu||TW|6|40
Kota Kinabalu|Sabah|MY|542|120
Sorocaba|São Paulo|BR|29|4
Muratpaşa||TR|374|10
Şanlıurfa||TR|543|10
Benoni||ZA|80|22
Taoyuan City||TW|6|40
Kerman||IR|544|20
Hirakata||JP|113|3
Orūmīyeh||IR|545|20
Ras Al Khaimah City||AE|546|74
Dagestan||RU|496|8
Anaheim|California|US|21|17
Laval|Quebec|CA|182|34
Santa Fe||AR|300|48
Ivanovo||RU|547|8
Agadir||MA|548|37
Sinaloa||MX|465|115
Victoria de Durango|Durango|MX|549|52
Palma|Balearic Islands|ES|107|18
Changde|Hunan|CN|120|0
Jiaozuo|Henan|CN|77|0
Chiclayo||PE|550|31
Keelung||TW|6|40
Takeo||KH|551|113
Pomerania||PL|512|23
General Santos||PH|381|11
Malatya||TR|552|10
Buraydah||SA|553|32
Situbondo|East Java|ID|193|12
Machida||JP|5|3
Sucre||BO|554|88
Homyel'||BY|555|81
Kirkuk||IQ|556|28
Tangier||MA|557|37
Paraíba||BR|497|42
Gifu-shi||JP|558|3
Jos||NG|559|16
Tonghua|Jilin|CN|81|0
Raipur|Chhattisgarh|IN|434|1
Wuppertal|North Rhine-Westphalia|DE|51|6
Magnitogorsk|Chelyabinsk|RU|285|35
Khamis Mushait||SA|560|32
Uusimaa||FI|171|89
Sultangazi||TR|16|10
Ilorin||NG|561|16
Eastern Cape||ZA|385|22
Wuhu|Anhui|CN|114|0
Rajshahi||BD|562|25
Fujisawa||JP|71|3
Mountain Time|Denver|US||46
Gorakhpur|Uttar Pradesh|IN|48|1
Kursk||RU|563|8
Szczecin||PL|564|23
Haiphong||VN|565|41
Stoke-on-Trent||GB|7|9
Zhuhai|Guangdong|CN|22|0
Aragua||VE|291|29
Mombasa||KE|566|77
Pikine||SN|79|82
Zahedan||IR|567|20
Shashi|Hubei|CN|27|0
Autonomous Region in Muslim Mindanao||PH|356|11
Santa Ana|California|US|21|17
Maltepe||TR|16|10
Sabah||MY|542|120
Port Said||EG|568|24
Halifax|Nova Scotia|CA|569|219
Toyonaka||JP|113|3
Takao||TW|196|40
Kaunas||LT|570|148
Tver||RU|571|8
Wuwei|Gansu|CN|106|0
Las Palmas de Gran Canaria|Canary Islands|ES|394|137
Sardinia||IT|572|15
Port Moresby|National Capital|PG|573|213
Fukuyama||JP|257|3
Rahim Yar Khan||PK|84|13
Zulia||VE|237|29
Banjarmasin|South Kalimantan|ID|574|64
Erzurum||TR|575|10
Cuiabá|Mato Grosso|BR|576|180
Jianshui|Yunnan|CN|92|0
Port Louis||MU|577|189
Taguig||PH|98|11
Toluca|México|MX|110|5
Ciudad López Mateos|México|MX|110|5
Northern Mindanao||PH|578|11
Bicol Region||PH|579|11
Toyohashi||JP|136|3
Coventry||GB|7|9
Cuautitlán Izcalli|México|MX|110|5
Nebraska (Omaha)||US|471|7
Bologna||IT|321|15
Hainan||CN|494|0
Tennessee (Knoxville)||US|335|2
Minato||JP|580|3
Shymkent||KZ|581|70
Corpus Christi|Texas|US|34|7
Cheonan||KR|582|19
Qionghai|Hainan|CN|494|0
Aparecida de Goiânia|Goiás|BR|330|4
Etobicoke|Ontario|CA|90|34
Ar Rayyān||QA|583|211
Riverside|California|US|21|17
Brno||CZ|584|60
London|Ontario|CA|90|34
Hamadān||IR|585|20
Yichang|Hubei|CN|27|0
Christchurch|Canterbury|NZ|586|117
Surakarta|Central Java|ID|261|12
Yinchuan|Ningxia|CN|587|0
San Juan||AR|588|217
Manukau City|Auckland|NZ|526|117
Nara-shi||JP|589|3
Kwangmyŏng||KR|138|19
Liguria||IT|413|15
Nizhny Tagil|Sverdlovsk Oblast|RU|231|35
Fars||IR|325|20
Khuzestan||IR|415|20
Bielefeld|North Rhine-Westphalia|DE|51|6
Bhilai||IN|434|1
Kimhae||KR|429|19
St. Louis|Missouri|US|242|7
Pasig City||PH|98|11
Lexington|Kentucky|US|470|2
Ciudad Apodaca|Nuevo León|MX|323|52
Zunyi|Guizhou|CN|313|0
Jiaxing|Zhejiang|CN|53|0
Toyota||JP|136|3
Kelantan||MY|228|39
Xiangyang|Hubei|CN|27|0
Nagano||JP|590|3
Jamshedpur||IN|400|1
Dadukou|Sichuan|CN|37|0
Florence||IT|347|15
Aracaju|Sergipe|BR|591|119
Oyo||NG|176|16
Santiago de Cuba||CU|592|50
Nice||FR|211|14
Samsun||TR|593|10
Iwaki||JP|594|3
Asahikawa||JP|162|3
Bilbao|Basque Country|ES|475|18
Quetta||PK|595|13
Borivli||IN|28|1
Hengshui|Hebei|CN|96|0
Mykolayiv|Mykolaiv|UA|596|26
Hualien City||TW|6|40
Takatsuki||JP|113|3
Arāk||IR|597|20
Alagoas||BR|372|119
Stockton|California|US|21|17
Kochi|Kerala|IN|314|1
Bydgoszcz||PL|598|23
Gunma||JP|599|3
Yucatán||MX|407|138
Amravati||IN|28|1
Okazaki||JP|136|3
Feira de Santana|Bahia|BR|155|62
Sunderland||GB|7|9
Muzaffarābād||PK|600|13
Pittsburgh|Pennsylvania|US|150|2
Suita||JP|113|3
Wakayama||JP|580|3
Sāngli||IN|28|1
Woodlands||SG||110
Jining|Shandong|CN|42|0
Federation of B&H||BA|204|134
Sandakan|Sabah|MY|542|120
Wenshan City|Yunnan|CN|92|0
Chengde|Hebei|CN|96|0
Matamoros|Tamaulipas|MX|507|153
Suez||EG|601|24
Kujawsko-Pomorskie||PL|598|23
Stavropol||RU|602|8
Las Piñas||PH|98|11
Podgorica||ME|603|239
Maui|Hawaii|US|513|173
Oahu|Hawaii|US|513|173
Lublin||PL|604|23
Batman||TR|605|10
Ulan-Ude|Buryatiya Republic|RU|606|132
Mecklenburg-Vorpommern||DE|607|6
Anchorage|Alaska|US|608|222
Riau||ID|350|12
Londrina|Paraná|BR|233|4
San Nicolás de los Garza|Nuevo León|MX|323|52
Tembisa||ZA|80|22
Bonn|North Rhine-Westphalia|DE|51|6
Juiz de Fora|Minas Gerais|BR|117|4
Cincinnati|Ohio|US|125|2
Jammu and Kashmir||IN|423|1
Arkhangel’sk|Arkhangelskaya|RU|609|8
Birkenhead||GB|7|9
Kahramanmaraş||TR|610|10
Belford Roxo|Rio de Janeiro|BR|59|4
Kōriyama||JP|594|3
Kashiwa||JP|311|3
Bei’an|Heilongjiang|CN|57|0
Northern Ireland||GB|611|9
Battagram||PK|416|13
Tokorozawa||JP|245|3
Mannheim|Baden-Wurttemberg|DE|101|6
Cuttack||IN|326|1
Kawagoe||JP|245|3
Van||TR|612|10
Pointe-Noire||CG|613|146
Joinville|Santa Catarina|BR|363|4
South Sumatra||ID|305|12
Alicante|Valencia|ES|339|18
Yazd||IR|614|20
Bikaner||IN|151|1
Kochi||JP|615|3
Enugu||NG|616|16
Islington||GB|7|9
Mariupol|Donetsk|UA|370|26
Malmö||SE|617|55
Takamatsu||JP|618|3
Reading|England|GB|7|9
Niterói|Rio de Janeiro|BR|59|4
Meads|Kentucky|US|470|2
Newcastle|New South Wales|AU|47|68
Seremban|Negeri Sembilan|MY|619|39
Veracruz||MX|620|5
São João de Meriti|Rio de Janeiro|BR|59|4
Utrecht||NL|621|38
Belgorod||RU|622|8
Oshawa|Ontario|CA|90|34
Cotonou||BJ|623|125
New Hampshire||US|624|2
Chaozhou|Guangdong|CN|22|0
Xalapa de Enríquez|Veracruz|MX|620|5
Pereira||CO|625|21
Henderson|Nevada|US|354|17
Córdoba|Andalusia|ES|148|18
Rio Grande do Norte||BR|439|42
Greensboro|North Carolina|US|180|2
Kingston upon Hull||GB|7|9
Saint Paul|Minnesota|US|232|7
Cimahi|West Java|ID|142|12
Kurgan||RU|626|35
Preston||GB|7|9
Vientiane||LA|627|214
Malabo||GQ|628|233
Ataşehir||TR|16|10
Greater Accra||GH|89|69
Shaoxing|Zhejiang|CN|53|0
Plano|Texas|US|34|7
Hidalgo||MX|629|5
Kuantan|Pahang|MY|630|39
Newark|New Jersey|US|141|2
Warangal||IN|145|1
Toyama||JP|631|3
Kaluga||RU|632|8
Khanty-Mansia||RU|633|35
Lower Austria||AT|634|76
Luxembourg||LU|635|245
Luohe|Henan|CN|77|0
Tsuen Wan||HK|636|51
Taraz|Zhambyl|KZ|637|70
Thessaloníki||GR|638|57
Antipolo||PH|220|11
Bhavnagar||IN|109|1
Santa Marta||CO|639|21
Tamaulipas (Reynosa)||MX|507|153
Jeollanam-do||KR|640|19
Toledo|Ohio|US|125|2
Azcapotzalco|Mexico City|MX|3|5
East London||ZA|385|22
Newport||GB|332|9
Yangquan|Shanxi|CN|111|0
Nanded||IN|28|1
South Sulawesi||ID|324|64
Lincoln|Nebraska|US|471|7
Akita||JP|641|3
Central Macedonia||GR|638|57
Najaf||IQ|642|28
Vereeniging||ZA|80|22
Resistencia|Chaco|AR|643|48
Valladolid|Castille and León|ES|405|18
Chaoyang|Liaoning|CN|52|0
Tonalá|Jalisco|MX|235|5
Koshigaya||JP|245|3
Ananindeua|Pará|BR|282|101
Xochimilco|Mexico City|MX|3|5
Aragon||ES|378|18
Ilocos||PH|644|11
Ibagué||CO|645|21
Wollongong|New South Wales|AU|47|68
Skåne||SE|617|55
Ostrava||CZ|646|60
Meknes||MA|438|37
Miranda||VE|647|29
Swansea||GB|332|9
Baki||AZ|116|106
Chinju||KR|429|19
Rhode Island||US|648|2
Sochi|Krasnodar Krai|RU|397|8
Jixi|Heilongjiang|CN|57|0
Luhansk||UA|649|26
Bradford||GB|7|9
Raurkela||IN|326|1
Orlando|Florida|US|62|2
East Azerbaijan||IR|290|20
Willemstad||CW||280
Sarawak||MY|473|120
Karlsruhe|Baden-Wurttemberg|DE|101|6
Bloemfontein||ZA|539|22
Miyazaki||JP|650|3
Yangjiang|Guangdong|CN|22|0
Orël|Oryol oblast|RU|651|8
Victoria|British Columbia|CA|279|108
Nineveh||IQ|256|28
Kotli||PK|600|13
Volzhskiy|Volgograd Oblast|RU|298|155
Southend-on-Sea||GB|7|9
Guntur||IN|178|1
Al Maḩallah al Kubrá||EG|652|24
Iaşi||RO|653|27
Smolensk||RU|654|8
Leningradskaya Oblast'||RU|655|8
Constantine||DZ|656|30
Weifang|Shandong|CN|42|0
Chula Vista|California|US|21|17
Cluj-Napoca||RO|657|27
Mahilyow||BY|658|81
Yamoussoukro||CI|659|59
Murmansk||RU|660|8
Mie||JP|661|3
Logan City|Queensland|AU|122|98
Katowice||PL|283|23
Jersey City|New Jersey|US|141|2
Iquitos||PE|662|31
Timişoara||RO|663|27
Dehradun||IN|664|1
Vladikavkaz|North Ossetia–Alania|RU|665|8
Morelos||MX|666|5
Bhayandar||IN|28|1
Pontianak|West Kalimantan|ID|667|200
Subcarpathia||PL|668|23
Cherepovets|Vologda Oblast|RU|669|8
Durgapur||IN|103|1
Yeosu||KR|640|19
Luxor||EG|670|24
Mixco||GT|161|79
Ajmer||IN|151|1
Vologda||RU|669|8
Limburg||NL|671|38
Florianópolis|Santa Catarina|BR|363|4
Ulhasnagar||IN|28|1
Manado|North Sulawesi|ID|672|64
Chandler|Arizona|US|154|71
Makati City||PH|98|11
Asyūţ||EG|673|24
Kolhāpur||IN|28|1
Samut Prakan||TH|674|36
Al Mansurah||EG|675|24
Siliguri||IN|103|1
Naha||JP|676|3
Fort Wayne|Indiana|US|296|114
Santos|São Paulo|BR|29|4
The Marches||IT|677|15
Al Hufūf||SA|345|32
Boksburg||ZA|80|22
Wiesbaden|Hesse|DE|202|6
Catania||IT|244|15
Iztacalco|Mexico City|MX|3|5
Vigo|Galicia|ES|396|18
Plovdiv||BG|678|86
Perak||MY|410|39
Kasugai||JP|136|3
Aomori||JP|679|3
Pavlodar||KZ|680|70
Windsor|Ontario|CA|90|34
Bilimora||IN|109|1
Ōtsu||JP|681|3
Buffalo|New York|US|25|2
Porto-Novo||BJ|682|125
Gumi||KR|472|19
Bouaké||CI|683|59
Durham|North Carolina|US|180|2
Al Mubarraz||SA|345|32
Vladimir||RU|684|8
Ribeirão das Neves|Minas Gerais|BR|117|4
Akashi||JP|197|3
Münster|North Rhine-Westphalia|DE|51|6
St. Petersburg|Florida|US|62|2
Gelsenkirchen|North Rhine-Westphalia|DE|51|6
Irvine|California|US|21|17
Mazatlán|Sinaloa|MX|465|115
West Pomerania||PL|564|23
Irapuato|Guanajuato|MX|304|5
Maine||US|685|2
Homs||SY|686|61
Chita|Zabaykalskiy (Transbaikal) Kray|RU|687|209
Yokkaichi||JP|661|3
Dezhou|Shandong|CN|42|0
Mato Grosso do Sul||BR|462|170
Morioka||JP|688|3
Laredo|Texas|US|34|7
Craiova||RO|689|27
Bello||CO|201|21
Āsansol||IN|103|1
Fukushima||JP|594|3
San Miguelito||PA|263|150
Constanţa||RO|690|27
Zhoukou|Henan|CN|77|0
Putian|Fujian|CN|102|0
Moravian-Silesian Region||CZ|646|60
Nantes||FR|349|14
Santiago del Estero||AR|691|48
Bulawayo||ZW|692|104
Bolívar||CO|368|21
Alborz Province||IR|287|20
Aachen|North Rhine-Westphalia|DE|51|6
Saransk|Mordoviya Republic|RU|693|8
West Azerbaijan||IR|545|20
Welkom||ZA|539|22
Gangwon-do||KR|694|19
Vojvodina||RS|695|78
Nuevo Laredo|Tamaulipas|MX|507|153
Santo Domingo Province||DO|430|65
Iksan||KR|359|19
Strasbourg||FR|262|14
Tanda|Gharbia|EG|652|24
Miguel Hidalgo|Mexico City|MX|3|5
Pingxiang|Jiangxi|CN|164|0
Balikpapan|East Kalimantan|ID|696|64
Sevastopol||UA|697|161
Ust-Kamenogorsk|East Kazakhstan|KZ|698|70
Ardabīl||IR|699|20
Vila Velha|Espírito Santo|BR|535|4
Abeokuta||NG|700|16
Belfast||GB|611|9
Surgut|Khanty-Mansia|RU|633|35
Serra|Espírito Santo|BR|535|4
Fenghuang|Hunan|CN|120|0
Karbala||IQ|701|28
Mönchengladbach|North Rhine-Westphalia|DE|51|6
Lubbock|Texas|US|34|7
Fes-Meknes||MA|438|37
Madison|Wisconsin|US|243|7
Jamnagar||IN|109|1
Saarland||DE|702|6
Pasto||CO|703|21
Carabobo||VE|344|29
Gilbert|Arizona|US|154|71
Piauí||BR|453|42
Diadema|São Paulo|BR|29|4
Şişli||TR|16|10
Bari|Apulia|IT|297|15
Augsburg|Bavaria|DE|83|6
Galaţi||RO|704|27
Norfolk|Virginia|US|190|2
Vitebsk||BY|705|81
Denizli||TR|706|10
Derby||GB|7|9
Ichihara||JP|311|3
Campos dos Goytacazes|Rio de Janeiro|BR|59|4
Sahāranpur||IN|48|1
Maebashi||JP|599|3
Gulbarga||IN|94|1
Mauá|São Paulo|BR|29|4
Bhātpāra||IN|103|1
Zhaoqing|Guangdong|CN|22|0
Louisville|Kentucky|US|470|221
Tanger-Tetouan-Al Hoceima||MA|557|37
Brussels Capital||BE|75|47
Białystok||PL|707|23
Osun State||NG|708|16
Musaffah||AE|146|74
Betim|Minas Gerais|BR|117|4
Markham|Ontario|CA|90|34
Jambi City|Jambi|ID|709|12
Ichinomiya||JP|136|3
Huocheng|Xinjiang|CN|124|0
Overijssel||NL|710|38
Corrientes||AR|711|48
Anqing|Anhui|CN|114|0
Tambov||RU|712|8
Reno|Nevada|US|354|17
Gijón|Asturias|ES|713|18
Winston-Salem|North Carolina|US|180|2
Caxias do Sul|Rio Grande do Sul|BR|216|4
Udmurtiya Republic||RU|406|109
Hafar Al-Batin||SA|345|32
Glendale|Arizona|US|154|71
Santander Department||CO|524|21
Xico|México|MX|110|5
Uttarakhand||IN|664|1
Khmelnytskyi||UA|714|26
Querétaro||MX|488|5
Hakodate||JP|162|3
Villahermosa|Tabasco|MX|715|5
Mokpo||KR|640|19
Espoo||FI|171|89
Varna||BG|716|86
Sokoto||NG|717|16
Ciudad General Escobedo|Nuevo León|MX|323|52
Ibaraki||JP|113|3
Aarhus||DK|718|99
Anshun|Guizhou|CN|313|0
Hialeah|Florida|US|62|2
São José do Rio Preto|São Paulo|BR|29|4
Tawau|Sabah|MY|542|120
Garland|Texas|US|34|7
Scottsdale|Arizona|US|154|71
Haifa||IL|719|75
Irving|Texas|US|34|7
Misratah||LY|720|92
Ha'il||SA|721|32
Yao||JP|113|3
Plymouth|England|GB|7|9
Onitsha||NG|722|16
Friuli Venezia Giulia||IT|723|15
Newcastle|KwaZulu-Natal|ZA|144|22
Extremadura||ES|724|18
Chesapeake|Virginia|US|190|2
Kyzylorda||KZ|725|228
Chemnitz|Saxony|DE|264|6
Dnipropetrovsk||UA|364|26
Jammu||IN|423|1
Kakogawachō-honmachi||JP|197|3
North Las Vegas|Nevada|US|354|17
Luton||GB|7|9
Elazığ||TR|726|10
Antofagasta||CL|727|44
Zamboanga||PH|728|11
Chifeng|Inner Mongolia|CN|185|0
Braunschweig|Lower Saxony|DE|152|6
Kurnool||IN|178|1
Bacolod City||PH|376|11
Manizales||CO|729|21
Fremont|California|US|21|17
Male||MV|730|272
Mansilingan||PH|376|11
Bahawalpur||PK|84|13
Olinda|Pernambuco|BR|273|84
George Town|Penang|MY|731|39
Yoshkar-Ola|Mariy-El Republic|RU|732|8
Taganrog|Rostov|RU|281|8
Braşov||RO|733|27
Tokushima||JP|734|3
Mbuji-Mayi|East Kasai|CD|735|67
Posadas|Misiones|AR|736|48
Ujjain||IN|133|1
Shiqi|Guangdong|CN|22|0
Kostroma||RU|737|8
Bergen||NO|738|121
Chihuahua (Ciudad Juárez)||MX|284|182
Semey|Abai Region|KZ|739|70
Wolverhampton||GB|7|9
Nasiriyah||IQ|740|28
Komsomolsk-on-Amur|Khabarovsk|RU|442|122
Aksu|Xinjiang|CN|124|0
Celaya|Guanajuato|MX|304|5
Neiva||CO|741|21
Najrān||SA|742|32
Biên Hòa||VN|743|41
Baton Rouge|Louisiana|US|319|7
Morón|Buenos Aires|AR|278|33
Rāmgundam||IN|145|1
Carapicuíba|São Paulo|BR|29|4
Hrodna||BY|744|81
Cuernavaca|Morelos|MX|666|5
Sargodha||PK|84|13
Eastern Visayas||PH|745|11
Cagayan de Oro||PH|578|11
Huancayo||PE|746|31
San Pedro Sula||HN|747|116
Montpellier||FR|267|14
Zeytinburnu||TR|16|10
Makiyivka|Donetsk|UA|370|26
Nalchik|Kabardino-Balkariya Republic|RU|748|8
Krefeld|North Rhine-Westphalia|DE|51|6
Santiago Province||DO|303|65
Dasmariñas||PH|220|11
Warri||NG|749|16
Ebute Ikorodu||NG|60|16
Abadan||IR|415|20
Villa Nueva||GT|161|79
Adapazarı||TR|750|10
Sultanbeyli||TR|16|10
Tieling|Liaoning|CN|52|0
City of Westminster||GB|7|9
Gatineau|Quebec|CA|182|34
Chungcheongnam-do||KR|582|19
Hiratsuka||JP|71|3
Jincheng|Shanxi|CN|111|0
Tepic|Nayarit|MX|751|115
Southampton||GB|7|9
L'Hospitalet de Llobregat|Catalonia|ES|181|18
Shyamnagar||IN|103|1
Cork||IE|752|118
Paradise|Nevada|US|354|17
Halle (Saale)|Saxony-Anhalt|DE|426|6
Ouest||HT|206|102
Viña del Mar|Valparaiso|CL|753|44
Soledad||CO|280|21
Kozhikode||IN|314|1
Sterlitamak|Bashkortostan Republic|RU|293|35
Santa Cruz Department||BO|341|88
Vaughan|Ontario|CA|90|34
Kiel|Schleswig-Holstein|DE|382|6
Ghent||BE|187|47
Gebze||TR|754|10
Krugersdorp||ZA|80|22
Campina Grande|Paraíba|BR|497|42
Kuala Terengganu|Terengganu|MY|755|39
Cundinamarca||CO|756|21
Yamagata||JP|757|3
Richmond|Virginia|US|190|2
Yanji|Jilin|CN|81|0
Merkezefendi||TR|706|10
Petrozavodsk|Karelia|RU|758|8
Malegaon||IN|28|1
Davangere||IN|94|1
Sofia-Capital||BG|91|86
Magdeburg|Saxony-Anhalt|DE|426|6
San Salvador de Jujuy|Jujuy|AR|759|225
Suizhou|Hubei|CN|27|0
Mato Grosso||BR|576|180
Zanjan||IR|760|20
Blackpool||GB|7|9
Kitchener|Ontario|CA|90|34
Arkhangelskaya||RU|609|8
Tamaulipas (Tampico)||MX|507|52
Jalgaon||IN|28|1
Ixtapaluca|México|MX|110|5
Jamaica|New York|US|25|2
Nouméa||NC|761|264
Akola||IN|28|1
Belagavi||IN|94|1
Piracicaba|São Paulo|BR|29|4
Brest||BY|762|81
San Bernardino|California|US|21|17
Pest County||HU|763|58
Penang||MY|731|39
Gunsan||KR|359|19
Wŏnju||KR|694|19
Graz||AT|764|76
Fukui-shi||JP|765|3
Asturias||ES|713|18
Shangrao|Jiangxi|CN|164|0
Bandar Abbas||IR|766|20
Macapá|Amapá|BR|767|101
Gaya||IN|225|1
Namangan||UZ|768|87
A Coruña|Galicia|ES|396|18
Tabasco||MX|715|5
Udaipur||IN|151|1
Baicheng|Jilin|CN|81|0
Gaza|Gaza Strip|PS|769|186
Mito||JP|448|3
Spokane|Washington|US|177|17
Valparaíso||CL|753|44
Idaho (Boise)||US|770|201
Bratsk|Irkutsk Oblast|RU|431|132
Itaquaquecetuba|São Paulo|BR|29|4
Longueuil|Quebec|CA|182|34
Pasay||PH|98|11
Shimonoseki||JP|771|3
Sanandaj||IR|772|20
Birmingham|Alabama|US|322|7
Pichincha||EC|99|66
Bauru|São Paulo|BR|29|4
Bordeaux||FR|266|14
Korba||IN|434|1
Geelong|Victoria|AU|56|85
Bokāro||IN|400|1
Gdynia||PL|512|23
Modesto|California|US|21|17
Lianshan|Liaoning|CN|52|0
Mangaluru||IN|94|1
Durango||MX|549|52
Wusong|Anhui|CN|114|0
Des Moines|Iowa|US|384|7
Zhongshan|Guangdong|CN|22|0
Central Jutland||DK|718|99
Montes Claros|Minas Gerais|BR|117|4
Al Jubayl||SA|345|32
Porto||PT|773|63
Rochester|New York|US|25|2
Indiana (Evansville)||US|296|7
Jingdezhen|Jiangxi|CN|164|0
Barcelona|Anzoátegui|VE|774|29
Milton Keynes||GB|7|9
Villavicencio||CO|775|21
Crimea||UA|776|161
Lille||FR|222|14
Oberhausen|North Rhine-Westphalia|DE|51|6
Jhānsi||IN|48|1
Takasaki||JP|599|3
Ashanti||GH|353|69
Maryvale|Arizona|US|154|71
Tacoma|Washington|US|177|17
Tampico|Tamaulipas|MX|507|52
Texas (El Paso)||US|34|46
Fuji||JP|371|3
Canoas|Rio Grande do Sul|BR|216|4
Arlington|Virginia|US|190|2
Thoothukudi||IN|86|1
Fontana|California|US|21|17
Biobio||CL|777|44
Eindhoven||NL|387|38
Abruzzo||IT|778|15
Sivas||TR|779|10
Oxnard|California|US|21|17
Seeb||OM|121|140
Hachinohe||JP|679|3
Częstochowa||PL|283|23
Neyagawa||JP|113|3
Shengli|Shandong|CN|42|0
Kurume||JP|215|3
Mogi das Cruzes|São Paulo|BR|29|4
Aktobe||KZ|780|237
Upper Austria||AT|781|76
Mpumalanga||ZA|782|22
Freiburg|Baden-Wurttemberg|DE|101|6
Sasebo||JP|538|3
Ciudad Victoria|Tamaulipas|MX|507|52
Zamboanga Peninsula||PH|728|11
Tláhuac|Mexico City|MX|3|5
Ambon|Maluku|ID|783|195
Ganja||AZ|784|106
São Vicente|São Paulo|BR|29|4
Samarinda|East Kalimantan|ID|696|64
Orsk|Orenburg Oblast|RU|463|35
Gasteiz / Vitoria|Basque Country|ES|475|18
Armenia||CO|785|21
Sergipe||BR|591|119
Suncheon||KR|640|19
Moreno Valley|California|US|21|17
Nellore||IN|178|1
Sejong||KR|786|19
Soacha||CO|756|21
Granada|Andalusia|ES|148|18
Quintana Roo||MX|486|187
Touba||SN|787|82
Jundiaí|São Paulo|BR|29|4
Nizhnevartovsk|Khanty-Mansia|RU|633|35
Qazvin||IR|788|20
Pelotas|Rio Grande do Sul|BR|216|4
Hobart|Tasmania|AU|789|232
Oujda-Angad||MA|790|37
Simferopol|Crimea|UA|776|161
Maturín||VE|791|29
Bagmati Province||NP|153|111
Anápolis|Goiás|BR|330|4
Xinyuan|Xinjiang|CN|124|0
Yangshuo|Guangxi|CN|395|0
Lübeck|Schleswig-Holstein|DE|382|6
Fayetteville|North Carolina|US|180|2
Angarsk|Irkutsk Oblast|RU|431|132
Huntington Beach|California|US|21|17
Okene||NG|792|16
Littoral||CM|402|56
Tarsus||TR|487|10
Khorramshahr||IR|415|20
Yonkers|New York|US|25|2
Glendale|California|US|21|17
Ciudad Obregón|Sonora|MX|441|143
Khorramabad||IR|793|20
Novorossiysk|Krasnodar Krai|RU|397|8
Tiruppur||IN|86|1
Aurora|Illinois|US|82|7
Montgomery|Alabama|US|322|7
Columbus|Georgia|US|223|2
Chigasaki||JP|71|3
Sialkot||PK|84|13
Sōka||JP|245|3
Elche|Valencia|ES|339|18
Valledupar||CO|794|21
Khimki|Moscow Oblast|RU|213|8
Kollam||IN|314|1
Ashdod||IL|795|75
Linz||AT|781|76
Amarillo|Texas|US|34|7
Ciudad Lineal|Madrid|ES|23|18
Atsugi||JP|71|3
Iloilo||PH|376|11
Little Rock|Arkansas|US|445|7
Al Hoceïma||MA|557|37
Prahova||RO|796|27
Vitória|Espírito Santo|BR|535|4
Azad Kashmir||PK|600|13
Akron|Ohio|US|125|2
Bahía Blanca|Buenos Aires|AR|278|33
Tilburg||NL|387|38
South Moravian||CZ|584|60
Shreveport|Louisiana|US|319|7
Maringá|Paraná|BR|233|4
Warmia-Masuria||PL|797|23
Dodoma||TZ|798|45
Banaadir||SO|105|91
Piura||PE|799|31
Randburg||ZA|80|22
Guarujá|São Paulo|BR|29|4
Northampton||GB|7|9
Messina||IT|244|15
Al Ḩudaydah||YE|800|90
Yakutsk|Sakha|RU|801|184
Xiuying|Hainan|CN|494|0
Mueang Nonthaburi||TH|802|36
Rishon LeẔiyyon||IL|803|75
Bali||ID|440|64
Grand Rapids|Michigan|US|184|83
Beihai|Guangxi|CN|395|0
Verona||IT|286|15
Ta‘izz||YE|804|90
Huizhou|Guangdong|CN|22|0
Oviedo|Asturias|ES|713|18
Nizhnekamsk|Tatarstan Republic|RU|276|8
Calabar||NG|805|16
Nara||JP|589|3
Mobile|Alabama|US|322|7
Minamirinkan||JP|71|3
Camagüey||CU|806|50
Porto Velho|Rondônia|BR|807|216
Norwich||GB|7|9
Dzerzhinsk|Nizhny Novgorod Oblast|RU|240|8
Erfurt|Thuringia|DE|468|6
Santa Cruz de Tenerife|Canary Islands|ES|394|137
Franca|São Paulo|BR|29|4
Styria||AT|764|76
Bandar Seri Begawan||BN|808|276
Kherson||UA|809|26
Salt Lake City|Utah|US|337|46
Geneva||CH|810|80
South Denmark||DK|811|99
Ploieşti||RO|796|27
Trabzon||TR|812|10
Košice||SK|813|127
Manisa||TR|814|10
Chimbote||PE|815|31
Rennes||FR|369|14
Pānihāti||IN|103|1
Poltava||UA|816|26
Syktyvkar|Komi|RU|817|8
Charleroi||BE|328|47
Talcahuano|Biobio|CL|777|44
Badalona|Catalonia|ES|181|18
Huntsville|Alabama|US|322|7
Takarazuka||JP|197|3
Comilla||BD|135|25
Al Fayyum||EG|818|24
Tallahassee|Florida|US|62|2
Ageoshimo||JP|245|3
Nicolás Romero|México|MX|110|5
Hagen|North Rhine-Westphalia|DE|51|6
Sosnowiec||PL|283|23
Sunrise Manor|Nevada|US|354|17
Sancaktepe||TR|16|10
Nyala||SD|819|53
Chuzhou|Anhui|CN|114|0
Radom||PL|50|23
Rostock|Mecklenburg-Vorpommern|DE|607|6
San Bernardo|Santiago Metropolitan|CL|18|44
Staryy Oskol|Belgorod Oblast|RU|622|8
Cusco||PE|820|31
Ensenada|Baja California|MX|289|130
Burnaby|British Columbia|CA|279|108
Tucuman||AR|389|192
Grand Prairie|Texas|US|34|7
Groznyy|Chechnya|RU|821|8
Shiga||JP|681|3
Pucallpa||PE|822|31
Tampere||FI|823|89
Paraná|Entre Rios|AR|824|48
Ciudad del Este||PY|825|105
Coacalco|México|MX|110|5
Balıkesir||TR|826|10
Munster||IE|752|118
Abha||SA|560|32
Dakahlia||EG|675|24
Overland Park|Kansas|US|380|7
Matola||MZ|827|93
Ehime||JP|514|3
Blumenau|Santa Catarina|BR|363|4
Manitoba||CA|377|202
Chuncheon||KR|694|19
Hawaii-Aleutian Standard Time|Honolulu|US||173
Foz do Iguaçu|Paraná|BR|233|4
Ladner|British Columbia|CA|279|108
Ahmadnagar||IN|28|1
Al ‘Amārah||IQ|828|28
Dhūlia||IN|28|1
Knoxville|Tennessee|US|335|2
Kassel|Hesse|DE|202|6
Chernihiv||UA|829|26
Kashgar|Xinjiang|CN|124|0
Caraga||PH|830|11
Worcester|Massachusetts|US|163|2
Ponta Grossa|Paraná|BR|233|4
Shibganj||BD|562|25
Saskatoon|Saskatchewan|CA|831|224
Cartagena|Murcia|ES|518|18
Chōfu||JP|5|3
Mataram|West Nusa Tenggara|ID|832|64
Brownsville|Texas|US|34|7
Uyo||NG|833|16
Shakhty|Rostov|RU|281|8
Blagoveshchensk|Amur Oblast|RU|834|184
Townsville|Queensland|AU|122|98
Terrassa|Catalonia|ES|181|18
Paulista|Pernambuco|BR|273|84
Kenitra||MA|97|37
Limeira|São Paulo|BR|29|4
Itagüí||CO|201|21
Ad Dīwānīyah||IQ|835|28
San Jose del Monte||PH|250|11
Bhāgalpur||IN|225|1
Trentino-Alto Adige||IT|836|15
Bacoor||PH|220|11
Newport News|Virginia|US|190|2
Santa Clarita|California|US|21|17
Linyi|Shandong|CN|42|0
Matsumoto||JP|590|3
Puerto La Cruz||VE|774|29
Biskra||DZ|837|30
Katsina||NG|838|16
North Chungcheong||KR|386|19
Prokop’yevsk|Kuzbass|RU|425|145
Chaco||AR|643|48
Balochistan||PK|595|13
Padua||IT|286|15
Mawlamyine||MM|839|43
Dudley||GB|7|9
Al-Kut||IQ|840|28
West Virginia||US|841|2
Santa Catarina|Nuevo León|MX|323|52
Anambra||NG|722|16
Botshabelo||ZA|539|22
Saint-Denis|Reunion|RE|842|207
Jerez de la Frontera|Andalusia|ES|148|18
Viamão|Rio Grande do Sul|BR|216|4
Norte de Santander Department||CO|456|21
Natore||BD|562|25
Rybinsk|Yaroslavl Oblast|RU|419|8
Karaganda||KZ|541|70
Temuco|Araucania|CL|843|44
Cagayan Valley||PH|844|11
Reims||FR|262|14
Petare||VE|647|29
Bridgetown||BB|845|284
Percut|North Sumatra|ID|253|12
Sabadell|Catalonia|ES|181|18
Móstoles|Madrid|ES|23|18
Groningen||NL|846|38
Providence|Rhode Island|US|648|2
Suzano|São Paulo|BR|29|4
Zelenograd|Moscow|RU|2|8
Chengzhong|Hubei|CN|27|0
Brăila||RO|847|27
Wuzhou|Guangxi|CN|395|0
Kasukabe||JP|245|3
Lapu-Lapu City||PH|401|11
Cherkasy||UA|848|26
Biysk|Altai Krai|RU|422|159
Bengkulu||ID|849|12
Hulan Ergi|Heilongjiang|CN|57|0
Ado-Ekiti||NG|850|16
Aberdeen||GB|238|9
Velikiy Novgorod|Novgorod Oblast|RU|851|8
Fort Lauderdale|Florida|US|62|2
East Flatbush|New York|US|25|2
Spring Valley|Nevada|US|354|17
Mimaropa||PH|852|11
Kuwait City||KW|853|181
Brakpan||ZA|80|22
Mianyang|Sichuan|CN|37|0
Uruapan|Michoacán|MX|414|5
Kishiwada||JP|113|3
Alcalá de Henares|Madrid|ES|23|18
Holguín||CU|854|50
West Sumatra||ID|436|12
N'dalatando||AO|855|96
Yanbu||SA|221|32
Mokotów||PL|50|23
Sumy||UA|856|26
Petaẖ Tiqwa||IL|803|75
Akure||NG|857|16
Sungai Petani|Kedah|MY|858|39
Numazu||JP|371|3
Montería||CO|859|21
Punāsa||IN|133|1
Zagazig||EG|860|24
Jōetsu||JP|476|3
Muzaffarnagar||IN|48|1
Chattanooga|Tennessee|US|335|2
Ismailia||EG|861|24
Iwate||JP|688|3
Miri|Sarawak|MY|473|120
Hamm|North Rhine-Westphalia|DE|51|6
Ishikawa||JP|506|3
Portsmouth|England|GB|7|9
Latur||IN|28|1
Gharbia||EG|652|24
Mainz|Rheinland-Pfalz|DE|316|6
Borno State||NG|454|16
Tongliao|Inner Mongolia|CN|185|0
Tempe|Arizona|US|154|71
Vantaa||FI|171|89
Odawara||JP|71|3
Oceanside|California|US|21|17
Adıyaman||TR|862|10
Sukkur||PK|39|13
Soyapango||SV|299|129
Garden Grove|California|US|21|17
Chuvash Republic||RU|525|8
Rancho Cucamonga|California|US|21|17
Cape Coral|Florida|US|62|2
Karamay|Xinjiang|CN|124|0
Aral|Xinjiang|CN|124|0
Iligan||PH|578|11
Santa Rosa|California|US|21|17
Newcastle upon Tyne||GB|7|9
Bayamón||PR|863|147
Chechnya||RU|821|8
Almere Stad||NL|864|38
Merlo|Buenos Aires|AR|278|33
Aden||YE|865|90
Jiujiang|Jiangxi|CN|164|0
Jining|Inner Mongolia|CN|185|0
Liège||BE|328|47
Niš||RS|88|78
Barinas||VE|866|29
Caucaia|Ceará|BR|174|42
Icheon-si||KR|138|19
Toruń||PL|598|23
Dili||TL|867|247
Kielce||PL|868|23
Sumqayıt||AZ|869|106
Oradea||RO|870|27
Gómez Palacio|Durango|MX|549|52
Garoua||CM|871|56
Guri-si||KR|138|19
Neuquén||AR|872|154
Vancouver|Washington|US|177|17
Los Mochis|Sinaloa|MX|465|115
Pachuca de Soto|Hidalgo|MX|629|5
Kūkatpalli||IN|145|1
Pamplona|Navarre|ES|873|18
Kousséri||CM|874|56
Petrópolis|Rio de Janeiro|BR|59|4
Saarbrücken|Saarland|DE|702|6
Jember|East Java|ID|193|12
Ambattur||IN|86|1
Basel||CH|875|80
Richmond Hill|Ontario|CA|90|34
Entre Rios||AR|824|48
Fuenlabrada|Madrid|ES|23|18
Iquique|Tarapacá|CL|876|44
Turpan|Xinjiang|CN|124|0
Oaxaca||MX|877|5
Soledad de Graciano Sánchez|San Luis Potosí|MX|432|5
Sioux Falls|South Dakota|US|878|7
Heze|Shandong|CN|42|0
Peoria|Arizona|US|154|71
Ontario|California|US|21|17
Ekiti State||NG|850|16
Central Bohemia||CZ|879|60
Klaipėda||LT|880|148
Jackson|Mississippi|US|493|7
Laohekou|Hubei|CN|27|0
Sétif||DZ|881|30
Sutton||GB|7|9
Kure||JP|257|3
Bellary||IN|94|1
Le Havre||FR|409|14
Suihua|Heilongjiang|CN|57|0
Zhytomyr||UA|882|26
Turmero||VE|291|29
Liupanshui|Guizhou|CN|313|0
Sincelejo||CO|883|21
Nanyang|Henan|CN|77|0
Mandaue City||PH|401|11
Tacna||PE|884|31
Nagaoka||JP|476|3
Barrie|Ontario|CA|90|34
Richmond|British Columbia|CA|279|108
Nishi-Tokyo-shi||JP|5|3
Khomeynī Shahr||IR|271|20
Wafangdian|Liaoning|CN|52|0
Swindon||GB|7|9
Muzaffarpur||IN|225|1
Taiping|Perak|MY|410|39
Kocaeli||TR|754|10
Kāmārhāti||IN|103|1
Alor Setar|Kedah|MY|858|39
Popayán||CO|885|21
Pskov||RU|886|8
Horlivka|Donetsk|UA|370|26
Itami||JP|197|3
La Libertad||PE|469|31
Rangpur||BD|887|25
Tehuacán|Puebla|MX|265|5
Nepean|Ontario|CA|90|34
Uji||JP|208|3
Mathura||IN|48|1
Debrecen||HU|888|58
Elk Grove|California|US|21|17
Springfield|Missouri|US|242|7
Atlantic Time|Halifax|CA||219
Pembroke Pines|Florida|US|62|2
Ciudad Bolívar||VE|527|29
Trieste||IT|723|15
Patiāla||IN|255|1
Rivers State||NG|437|16
Al Hillah||IQ|889|28
Rizhao|Shandong|CN|42|0
Batna||DZ|890|30
Esenyurt||TR|16|10
Chānda||IN|28|1
Tyrol||AT|891|76
Breda||NL|387|38
Kırıkkale||TR|892|10
Kafr ad Dawwār||EG|893|24
Balakovo|Saratov Oblast|RU|333|157
Suzuka||JP|661|3
Armavir|Krasnodar Krai|RU|397|8
Gliwice||PL|283|23
Deer Valley|Arizona|US|154|71
Udon Thani||TH|894|36
Beersheba||IL|795|75
Ji’an|Jiangxi|CN|164|0
Blantyre||MW|895|158
Uberaba|Minas Gerais|BR|117|4
Bhilwara||IN|151|1
Antakya||TR|896|10
Hebi|Henan|CN|77|0
Kostanay||KZ|897|231
Tungi||BD|8|25
Thimphu||BT|898|263
Port Saint Lucie|Florida|US|62|2
Salem|Oregon|US|317|17
Brescia||IT|123|15
Kofu||JP|899|3
José C. Paz|Buenos Aires|AR|278|33
Quilmes|Buenos Aires|AR|278|33
Homyel’ Voblasc’||BY|555|81
Thrissur||IN|314|1
Corona|California|US|21|17
Almería|Andalusia|ES|148|18
Bukit Mertajam|Penang|MY|731|39
Brahmapur||IN|326|1
Crawley||GB|7|9
Sepang|Selangor|MY|342|39
Herne|North Rhine-Westphalia|DE|51|6
Floridablanca||CO|524|21
Port Sudan||SD|900|53
Izumi||JP|113|3
Praia||CV|901|251
Regina|Saskatchewan|CA|831|224
Eugene|Oregon|US|317|17
Komi||RU|817|8
Huayin|Shaanxi|CN|45|0
Tétouan||MA|557|37
Yibin|Sichuan|CN|37|0
Palu|Central Sulawesi|ID|902|64
Ojo de Agua|México|MX|110|5
Kupang|East Nusa Tenggara|ID|903|64
Rio Branco|Acre|BR|904|234
Dihok||IQ|905|28
McKinney|Texas|US|34|7
Bab Ezzouar||DZ|65|30
Tamale||GH|906|69
Engels|Saratov Oblast|RU|333|157
Mülheim|North Rhine-Westphalia|DE|51|6
Turku||FI|907|89
Cascavel|Paraná|BR|233|4
Concepción|Biobio|CL|777|44
Kedah||MY|858|39
Ḩawallī||KW|908|181
Ipswich||GB|7|9
District of Columbia||US|147|2
Gaza Strip||PS|769|186
Māzandarān||IR|909|20
Shāhjānpur||IN|48|1
Leganés|Madrid|ES|23|18
Pilar|Buenos Aires|AR|278|33
Calamba||PH|220|11
Prato||IT|347|15
Tolima Department||CO|645|21
Shimoga||IN|94|1
Huế||VN|910|41
Severodvinsk|Arkhangelskaya|RU|609|8
Xiantao|Hubei|CN|27|0
Marrakesh-Safi||MA|489|37
Hitachi||JP|448|3
Donostia / San Sebastián|Basque Country|ES|475|18
Fort Collins|Colorado|US|229|46
Cuenca|Azuay|EC|911|66
Taranto||IT|297|15
Saint-Étienne||FR|191|14
Lancaster|California|US|21|17
Palmira||CO|170|21
Rancagua|O'Higgins Region|CL|912|44
Novo Hamburgo|Rio Grande do Sul|BR|216|4
Magdalena Contreras|Mexico City|MX|3|5
'Asir Region||SA|560|32
Rohtak||IN|269|1
Vitória da Conquista|Bahia|BR|155|62
Zabrze||PL|283|23
Gangneung||KR|694|19
Montana||US|913|46
Cary|North Carolina|US|180|2
Iligan City||PH|381|11
Sukabumi|West Java|ID|142|12
Florida (Pensacola)||US|62|7
Yangju||KR|138|19
Podlasie||PL|707|23
Barueri|São Paulo|BR|29|4
Wigan||GB|7|9
Nha Trang||VN|914|41
East Kalimantan||ID|696|64
Osmaniye||TR|915|10
Taubaté|São Paulo|BR|29|4
Çorlu||TR|916|10
Yuci|Shanxi|CN|111|0
Kushiro||JP|162|3
Zlatoust|Chelyabinsk|RU|285|35
Mwanza||TZ|917|45
Santander|Cantabria|ES|918|18
Trondheim||NO|919|121
Coatzacoalcos|Veracruz|MX|620|5
Governador Valadares|Minas Gerais|BR|117|4
Osnabrück|Lower Saxony|DE|152|6
Tempe Junction|Arizona|US|154|71
Palmdale|California|US|21|17
Hayward|California|US|21|17
Butuan||PH|830|11
Praia Grande|São Paulo|BR|29|4
Formosa||AR|920|48
Samarkand|Samarqand Region|UZ|921|133
Sakura||JP|311|3
Várzea Grande|Mato Grosso|BR|576|180
Volta Redonda|Rio de Janeiro|BR|59|4
Cabuyao||PH|220|11
Santa Maria|Rio Grande do Sul|BR|216|4
Petropavl|North Kazakhstan|KZ|922|70
Bytom||PL|283|23
Andijon|Andijan Region|UZ|923|87
Ramadi||IQ|924|28
Croydon||GB|7|9
Lankaran||AZ|925|106
Salinas|California|US|21|17
Syzran|Samara Oblast|RU|270|109
Zabaykalskiy (Transbaikal) Kray||RU|687|209
Nijmegen||NL|477|38
Oral|West Kazakhstan|KZ|926|256
Temara||MA|97|37
Irbid||JO|927|100
Linfen|Shanxi|CN|111|0
Dolj||RO|689|27
Castelló de la Plana|Valencia|ES|339|18
Tasikmalaya|West Java|ID|142|12
Praga Południe||PL|50|23
Solingen|North Rhine-Westphalia|DE|51|6
Fort-de-France||MQ|928|250
Walsall||GB|7|9
Mansfield|England|GB|7|9
Mandaluyong City||PH|98|11
Bamenda||CM|929|56
Buenaventura||CO|170|21
Oxford||GB|7|9
Burgos|Castille and León|ES|405|18
Sfax||TN|930|97
Arnavutköy||TR|16|10
Sari||IR|909|20
Petropavlovsk-Kamchatsky|Kamchatka|RU|931|253
Ludwigshafen am Rhein|Rheinland-Pfalz|DE|316|6
Kabardino-Balkariya Republic||RU|748|8
Tumkūr||IN|94|1
Leverkusen|North Rhine-Westphalia|DE|51|6
Fīrozābād||IN|48|1
Hamhŭng||KP|932|54
Anjō||JP|136|3
Frisco|Texas|US|34|7
Springfield|Massachusetts|US|163|2
İzmit||TR|754|10
Nizāmābād||IN|145|1
Kulti||IN|103|1
Amanat Alasimah||YE|140|90
Toulon||FR|211|14
Santa Luzia|Minas Gerais|BR|117|4
East Chattanooga|Tennessee|US|335|2
Rājahmundry||IN|178|1
Oakville|Ontario|CA|90|34
Angers||FR|349|14
Pasadena|Texas|US|34|7
Alexandria|Virginia|US|190|2
Rivne||UA|933|26
Borūjerd||IR|793|20
Qarchak||IR|14|20
Biñan||PH|220|11
Sibu|Sarawak|MY|473|120
Pomona|California|US|21|17
Abia State||NG|520|16
Witbank||ZA|782|22
Angeles City||PH|250|11
Liaocheng|Shandong|CN|42|0
Larkana||PK|39|13
Santol||PH|250|11
Burlington|Ontario|CA|90|34
Washington Heights|New York|US|25|2
Lakewood|Colorado|US|229|46
Barddhamān||IN|103|1
Ḩamāh||SY|934|61
Huanggang|Guangdong|CN|22|0
Başakşehir||TR|16|10
Guantánamo||CU|935|50
Timiș County||RO|663|27
Netanya||IL|803|75
Tsukuba||JP|448|3
Enschede||NL|710|38
La Pintana|Santiago Metropolitan|CL|18|44
Sunnyvale|California|US|21|17
Shekhupura||PK|84|13
Kamensk-Ural’skiy|Sverdlovsk Oblast|RU|231|35
Oldenburg|Lower Saxony|DE|152|6
Jingling|Hubei|CN|27|0
Escondido|California|US|21|17
Hirosaki||JP|679|3
San Pedro de Macorís||DO|936|65
Sistan and Baluchestan||IR|567|20
Kansas City|Kansas|US|380|7
Tomakomai||JP|162|3
Gilan Province||IR|532|20
Gravataí|Rio Grande do Sul|BR|216|4
Beheira||EG|893|24
Kyiv Oblast||UA|937|26
Hadano||JP|71|3
Lampung||ID|460|12
Tongchuanshi|Shaanxi|CN|45|0
Bārāsat||IN|103|1
Amadora|Lisbon|PT|199|63
Obihiro||JP|162|3
Reggio Calabria||IT|531|15
Ube||JP|771|3
Warrington||GB|7|9
Astoria|New York|US|25|2
Kropyvnytskyi|Kirovohrad|UA|938|26
Novi Sad||RS|695|78
Bāli|West Bengal|IN|103|1
Xintai|Shandong|CN|42|0
Hisar||IN|269|1
Rāmpur||IN|48|1
Hollywood|Florida|US|62|2
Aswān||EG|939|24
Edo State||NG|452|16
Alaska Time|Anchorage|US||222
Borough Park|New York|US|25|2
Gorgān||IR|940|20
Clarksville|Tennessee|US|335|7
Talca|Maule Region|CL|941|44
Ica||PE|942|31
Podolsk|Moscow Oblast|RU|213|8
Boumerdes||DZ|459|30
Pekalongan|Central Java|ID|261|12
Caruaru|Pernambuco|BR|273|84
Burgas||BG|943|86
Salzburg||AT|944|76
Slough||GB|7|9
Boa Vista|Roraima|BR|945|262
Hino||JP|5|3
Kitwe||ZM|946|107
Wuxue|Hubei|CN|27|0
Bournemouth||GB|7|9
Torrance|California|US|21|17
Greater Noida||IN|48|1
Noida||IN|48|1
Valencia|California|US|21|17
Peterborough|England|GB|7|9
Juliaca||PE|947|31
Campeche||MX|948|138
Rockford|Illinois|US|82|7
Misiones||AR|736|48
East Hampton|Virginia|US|190|2
Kākināda||IN|178|1
Panipat||IN|269|1
Monaco||MC|949|315
Joliet|Illinois|US|82|7
Paterson|New Jersey|US|141|2
Mérida||VE|950|29
Bridgeport|Connecticut|US|302|2
Albacete|Castille-La Mancha|ES|490|18
Richards Bay||ZA|144|22
Takaoka||JP|631|3
Wuhai|Inner Mongolia|CN|185|0
Naperville|Illinois|US|82|7
Bielsko-Biala||PL|283|23
Khobar||SA|345|32
H̱olon||IL|515|75
Chon Buri||TH|951|36
Zanzibar||TZ|952|45
Cirebon|West Java|ID|142|12
Yuzhno-Sakhalinsk|Sakhalin Oblast|RU|953|235
Greater Sudbury|Ontario|CA|90|34
Beira||MZ|954|93
Sharqia||EG|860|24
Parbhani||IN|28|1
Carolina||PR|955|147
Ndola||ZM|946|107
Alcorcón|Madrid|ES|23|18
Boise|Idaho|US|770|201
Haarlem||NL|115|38
Qina||EG|956|24
Cần Thơ||VN|957|41
Savannah|Georgia|US|223|2
Odense||DK|811|99
Cluj County||RO|657|27
Magdalena Department||CO|639|21
Getafe|Madrid|ES|23|18
Rio Verde|Goiás|BR|330|4
Kütahya||TR|958|10
Hargeysa||SO|959|91
Neuss|North Rhine-Westphalia|DE|51|6
Darbhanga||IN|225|1
Grenoble||FR|191|14
Monclova|Coahuila|MX|447|52
La Romana||DO|960|65
La Paz|Baja California Sur|MX|961|115
Mesquite|Texas|US|34|7
Banda Aceh|Aceh|ID|962|12
Cainta||PH|220|11
Ipatinga|Minas Gerais|BR|117|4
Lubusz||PL|963|23
Sumaré|São Paulo|BR|29|4
Safi||MA|489|37
Syracuse|New York|US|25|2
Çorum||TR|964|10
Bhimbar||PK|600|13
Cambridge|England|GB|7|9
Vanderbijlpark||ZA|80|22
Bolívar||VE|527|29
Guangyuan|Sichuan|CN|37|0
Bacău||RO|965|27
Kamakura||JP|71|3
Doncaster||GB|7|9
Türkmenabat||TM|966|164
Uppsala||SE|967|55
Cairns|Queensland|AU|122|98
Jhang Sadr||PK|84|13
Pilsen||CZ|968|60
Olsztyn||PL|797|23
Nova Scotia (Halifax)||CA|569|219
Alwar||IN|151|1
Nogales|Sonora|MX|441|143
Saga||JP|969|3
Split||HR|970|126
Bilāspur||IN|434|1
Alaska (Anchorage)||US|608|222
Anzoátegui||VE|774|29
Kisangani|Tshopo|CD|971|67
Ḩalwān||EG|12|24
Metairie Terrace|Louisiana|US|319|7
Juazeiro do Norte|Ceará|BR|174|42
Pasadena|California|US|21|17
Hailar|Inner Mongolia|CN|185|0
Chernivtsi||UA|972|26
Palm Springs|California|US|21|17
Şalālah||OM|973|140
Arad||RO|974|27
Ternopil||UA|975|26
Daliang|Guangdong|CN|22|0
Abomey-Calavi||BJ|976|125
Tsu||JP|661|3
Modena||IT|321|15
Damanhur||EG|893|24
Atyrau|Atyrau Oblisi|KZ|977|246
Miskolc||HU|978|58
Sanming|Fujian|CN|102|0
Orange|California|US|21|17
Osan||KR|138|19
Fullerton|California|US|21|17
Al Minyā||EG|979|24
Abbotsford|British Columbia|CA|279|108
Killeen|Texas|US|34|7
Świętokrzyskie||PL|868|23
Piteşti||RO|980|27
Lorestan Province||IR|793|20
Dayton|Ohio|US|125|2
Arges||RO|980|27
Arica|Arica y Parinacota Region|CL|981|44
Hangu|Tianjin|CN|26|0
McAllen|Texas|US|34|7
Embu|São Paulo|BR|29|4
Ogun State||NG|700|16
Arnhem||NL|477|38
Alto Barinas||VE|866|29
Nakhon Ratchasima||TH|982|36
Bellevue|Washington|US|177|17
Malacca|Melaka|MY|983|39
Santa Clara|Villa Clara Province|CU|984|50
York||GB|7|9
Baguio||PH|985|11
Berezniki|Perm Krai|RU|306|35
Volgodonsk|Rostov|RU|281|8
Sayama||JP|245|3
Miass|Chelyabinsk|RU|285|35
Kawanishi||JP|197|3
Bawshar||OM|121|140
Abakan|Khakasiya Republic|RU|986|128
Buenavista|México|MX|110|5
Novocherkassk|Rostov|RU|281|8
Ichalkaranji||IN|28|1
Zaanstad||NL|115|38
Ningxia||CN|587|0
Metairie|Louisiana|US|319|7
Oyama||JP|509|3
Amersfoort||NL|621|38
Potsdam|Brandenburg|DE|444|6
Suzhou|Anhui|CN|114|0
Ashikaga||JP|509|3
Yuen Long Kau Hui||HK|987|51
San Pedro|Calabarzon|PH|220|11
Seogwipo||KR|533|19
Imperatriz|Maranhão|BR|379|42
Sabzevar||IR|189|20
Hatay||TR|896|10
Gaoping|Sichuan|CN|37|0
Şabāḩ as Sālim||KW|988|181
Siverek||TR|543|10
Buryatiya Republic||RU|606|132
Gyeongju||KR|472|19
Umbria||IT|989|15
Santa Teresa del Tuy||VE|647|29
Colombo|Paraná|BR|233|4
Narsingdi||BD|8|25
Miramar|Florida|US|62|2
Daqing|Heilongjiang|CN|57|0
Kurdistan Province||IR|772|20
Bijapur||IN|94|1
Dijon||FR|474|14
Lambayeque||PE|550|31
Kremenchuk|Poltava|UA|816|26
Tegal|Central Java|ID|261|12
Puerto Vallarta|Jalisco|MX|235|5
Livorno||IT|347|15
Russeifa||JO|499|100
Bnei Brak||IL|515|75
Hampton|Virginia|US|190|2
Heidelberg|Baden-Wurttemberg|DE|101|6
Tapachula|Chiapas|MX|420|5
Linxia Chengguanzhen|Gansu|CN|106|0
Poole||GB|7|9
Nazran|Ingushetiya Republic|RU|990|8
Gloucester||GB|7|9
West Valley City|Utah|US|337|46
Najafābād||IR|271|20
Yuncheng|Shanxi|CN|111|0
Centurion||ZA|80|22
Banja Luka||BA|991|134
Kediri|East Java|ID|193|12
Burnley||GB|7|9
Matsue||JP|992|3
Hitachi-Naka||JP|448|3
Taboão da Serra|São Paulo|BR|29|4
Nîmes||FR|267|14
Mantampay||PH|578|11
Huddersfield||GB|7|9
Salamanca|Castille and León|ES|405|18
Nariño||CO|703|21
Isparta||TR|993|10
Paderborn|North Rhine-Westphalia|DE|51|6
Apeldoorn||NL|477|38
Nagareyama||JP|311|3
Katsuta||JP|448|3
San Fernando del Valle de Catamarca||AR|994|218
Kumagaya||JP|245|3
Szeged||HU|995|58
Jacareí|São Paulo|BR|29|4
Dadonghai|Hainan|CN|494|0
Chiang Mai||TH|996|36
Neyshābūr||IR|189|20
Hamilton|Waikato Region|NZ|997|117
Telford||GB|7|9
Olathe|Kansas|US|380|7
Marília|São Paulo|BR|29|4
Kassala||SD|998|53
Aix-en-Provence||FR|211|14
Dundee|Scotland|GB|238|9
Sollentuna||SE|46|55
Warren|Michigan|US|184|83
Aizawl||IN|999|1
Saint-Quentin-en-Yvelines||FR|32|14
Changji|Xinjiang|CN|124|0
Temirtau|Karaganda|KZ|541|70
Dâmbovița County||RO|1000|27
Columbia|South Carolina|US|383|2
Rubtsovsk|Altai Krai|RU|422|159
Kaiyuan|Yunnan|CN|92|0
Darmstadt|Hesse|DE|202|6
Thornton|Colorado|US|229|46
Saguenay|Quebec|CA|182|34
Tottori||JP|1001|3
Mytishchi|Moscow Oblast|RU|213|8
Mentougou|Beijing|CN|4|0
Pátra||GR|1002|57
Carrollton|Texas|US|34|7
Bauchi||NG|1003|16
Blackburn||GB|7|9
San Lorenzo||PY|1004|105
's-Hertogenbosch||NL|387|38
Midland|Texas|US|34|7
Gimcheon||KR|472|19
Cagliari||IT|572|15
Fukui||JP|765|3
Salavat|Bashkortostan Republic|RU|293|35
Ciudad Madero|Tamaulipas|MX|507|52
Charleston|South Carolina|US|383|2
Presidente Prudente|São Paulo|BR|29|4
Vaud||CH|1005|80
Brest|Brittany|FR|369|14
Sakha (Yakutsk)||RU|801|184
Jālna||IN|28|1
Waco|Texas|US|34|7
Lal Bahadur Nagar||IN|145|1
São Leopoldo|Rio Grande do Sul|BR|216|4
Logroño|La Rioja|ES|1006|18
Suva||FJ|1007|265
Kulim|Kedah|MY|858|39
Risaralda Department||CO|625|21
Le Mans||FR|349|14
Binjai|North Sumatra|ID|253|12
Sterling Heights|Michigan|US|184|83
Dewas||IN|133|1
Rzeszów||PL|668|23
West Bank||PS|1008|197
Ikeja||NG|60|16
Ōta||JP|599|3
Al-Qassim Region||SA|553|32
Delmas 73||HT|206|102
Basildon||GB|7|9
Arar||SA|1009|32
El Obeid||SD|1010|53
San Luis||AR|1011|248
Mestre||IT|286|15
Navi Mumbai||IN|28|1
Kluang|Johor|MY|365|39
Hoofddorp||NL|115|38
Stavanger||NO|1012|121
Roodepoort||ZA|80|22
Ponce||PR|1013|147
Denton|Texas|US|34|7
La Laguna|Canary Islands|ES|394|137
Markazi||IR|597|20
Gajuwaka||IN|178|1
Amiens||FR|222|14
Komaki||JP|136|3
Idkū||EG|893|24
Ezhou|Hubei|CN|27|0
Ussuriysk|Primorye|RU|428|122
Cedar Rapids|Iowa|US|384|7
Neamț County||RO|1014|27
Ōgaki||JP|558|3
New Haven|Connecticut|US|302|2
Higashimurayama||JP|5|3
Roseville|California|US|21|17
Jeju-do||KR|533|19
Satna||IN|133|1
Parma|Emilia-Romagna|IT|321|15
Gainesville|Florida|US|62|2
Visalia|California|US|21|17
Itabuna|Bahia|BR|155|62
Etāwah||IN|48|1
Bagerhat||BD|355|25
Naz̧arābād||IR|287|20
Coquitlam|British Columbia|CA|279|108
Saskatchewan (Saskatoon)||CA|831|224
Būkān||IR|545|20
Sohag||EG|1015|24
Hilo|Hawaii|US|513|173
Piraeus||GR|165|57
São Carlos|São Paulo|BR|29|4
Middlesbrough||GB|7|9
Coral Springs|Florida|US|62|2
Tours||FR|464|14
Huelva|Andalusia|ES|148|18
Thousand Oaks|California|US|21|17
Humen|Guangdong|CN|22|0
Qinghai||CN|412|0
Amur Oblast||RU|834|184
Ōme||JP|5|3
Friesland||NL|1016|38
Haicheng|Liaoning|CN|52|0
Tarhuna||LY|1017|92
Limoges||FR|266|14
Elizabeth|New Jersey|US|141|2
Badajoz|Extremadura|ES|724|18
Durg||IN|434|1
Stamford|Connecticut|US|302|2
Hortolândia|São Paulo|BR|29|4
Concord|California|US|21|17
Lutsk|Volyn|UA|1018|26
Innsbruck||AT|891|76
Lyubertsy|Moscow Oblast|RU|213|8
Surprise|Arizona|US|154|71
Hat Yai||TH|1019|36
Moriguchi||JP|113|3
Mexican Pacific Time|Mazatlán|MX||115
San Fernando|Central Luzon|PH|250|11
Bolton||GB|7|9
Zoucheng|Shandong|CN|42|0
Rạch Giá||VN|1020|41
Masina|Kinshasa|CD|31|49
Pécs||HU|1021|58
Büyükçekmece||TR|16|10
Kovrov|Vladimir Oblast|RU|684|8
Aydın||TR|1022|10
Libertad||PH|830|11
Naihāti||IN|103|1
Mossoró|Rio Grande do Norte|BR|439|42
Alhambra|Arizona|US|154|71
Inverness||GB|238|9
Lafayette|Louisiana|US|319|7
Itapevi|São Paulo|BR|29|4
Navotas||PH|98|11
Sibiu||RO|1023|27
Burlington|Vermont|US|1024|2
Sete Lagoas|Minas Gerais|BR|117|4
Wanxian|Chongqing|CN|36|0
Würzburg|Bavaria|DE|83|6
Topeka|Kansas|US|380|7
Tripoli|North Lebanon|LB|1025|124
Lara||VE|504|29
Donghai|Guangdong|CN|22|0
Baiyin|Gansu|CN|106|0
Ibiza|Balearic Islands|ES|107|18
Kent|Washington|US|177|17
Cumaná||VE|1026|29
Simi Valley|California|US|21|17
Maroua||CM|874|56
Clermont-Ferrand||FR|191|14
Tirupati||IN|178|1
Bihor County||RO|870|27
Laizhou|Shandong|CN|42|0
Kwara State||NG|561|16
Gujrat||PK|84|13
Sonīpat||IN|269|1
São José|Santa Catarina|BR|363|4
East Los Angeles|California|US|21|17
Sirjan||IR|544|20
Avadi||IN|86|1
Stockport||GB|7|9
Brighton||GB|7|9
Santa Clara|California|US|21|17
Mardan||PK|416|13
Murfreesboro|Tennessee|US|335|7
Chilpancingo|Guerrero|MX|467|5
Yamaguchi||JP|771|3
Namp’o||KP|1027|54
Kagawa||JP|618|3
İskenderun||TR|896|10
Navarre||ES|873|18
Purwokerto|Central Java|ID|261|12
Haut-Katanga||CD|530|67
Tiruvottiyūr||IN|86|1
Saugor||IN|133|1
Poza Rica de Hidalgo|Veracruz|MX|620|5
Balashikha|Moscow Oblast|RU|213|8
Purwakarta|West Java|ID|142|12
Otaru||JP|162|3
Urayasu||JP|311|3
Zealand||DK|1028|99
Dehiwala-Mount Lavinia||LK|236|103
Zaoyang|Hubei|CN|27|0
Mau||IN|48|1
Barrancabermeja||CO|524|21
Palmas|Tocantins|BR|1029|236
Parauapebas|Pará|BR|282|101
Arusha||TZ|1030|45
Quanzhou|Fujian|CN|102|0
Hartford|Connecticut|US|302|2
New Cairo||EG|12|24
Americana|São Paulo|BR|29|4
Jeongeup||KR|359|19
Baishan|Jilin|CN|81|0
Copperbelt||ZM|946|107
Cox’s Bāzār||BD|135|25
Zaozhuang|Shandong|CN|42|0
Tacloban||PH|745|11
Al Khums||LY|1017|92
Bābol||IR|909|20
Bihār Sharīf||IN|225|1
Makurdi||NG|1031|16
West Bromwich||GB|7|9
Târgu Mureş||RO|1032|27
Chitungwiza||ZW|158|104
Petrolina|Pernambuco|BR|273|84
Mbabane||SZ|1033|258
Thiès||SN|1034|82
Ursynów||PL|50|23
Minna||NG|1035|16
Regensburg|Bavaria|DE|83|6
Toowoomba|Queensland|AU|122|98
Loa Janan|East Kalimantan|ID|696|64
Ivano-Frankivsk||UA|1036|26
Nayarit (Tepic)||MX|751|115
Hāpur||IN|48|1
Bathinda||IN|255|1
Kolomna|Moscow Oblast|RU|213|8
Kananga|Kasai-Central|CD|1037|67
Divinópolis|Minas Gerais|BR|117|4
Bukhara||UZ|1038|133
Pak Kret||TH|802|36
Sheepshead Bay|New York|US|25|2
St. Catharines|Ontario|CA|90|34
Az Zāwīyah||LY|1039|92
Maracanaú|Ceará|BR|174|42
Amherst|New York|US|25|2
Yonago||JP|1001|3
Lausanne||CH|1005|80
Victorville|California|US|21|17
Anda|Heilongjiang|CN|57|0
Shangqiu|Henan|CN|77|0
Annaba||DZ|1040|30
Kasur||PK|84|13
Tarragona|Catalonia|ES|181|18
Nakhodka|Primorye|RU|428|122
Aalborg||DK|1041|99
Foggia||IT|297|15
Grimsby||GB|7|9
Far North||CM|874|56
Farrukhābād||IN|48|1
Ruda Śląska||PL|283|23
Coquimbo||CL|1042|44
Chamartín|Madrid|ES|23|18
Abilene|Texas|US|34|7
Limassol||CY|1043|210
Al Qadarif||SD|1044|53
Anantapur||IN|178|1
Āmol||IR|909|20
San Cristóbal|Táchira|VE|1045|29
Baranovichi||BY|762|81
Batangas||PH|220|11
Vallejo|California|US|21|17
North Stamford|Connecticut|US|302|2
Kuwana||JP|661|3
Hastings|England|GB|7|9
Minsk||BY|1046|81
Viranşehir||TR|543|10
Córdoba||CO|859|21
Maastricht||NL|671|38
Pematangsiantar|North Sumatra|ID|253|12
High Wycombe||GB|7|9
Berkeley|California|US|21|17
Kentucky (Louisville)||US|470|221
Xianning|Hubei|CN|27|0
Korla|Xinjiang|CN|124|0
Puerto Montt|Los Lagos Region|CL|1047|44
Darwin|Northern Territory|AU|1048|266
Batu Pahat|Johor|MY|365|39
Sunch’ŏn||KP|1049|54
Qianjiang|Hubei|CN|27|0
Chenzhou|Hunan|CN|120|0
Kariya|Aichi|JP|136|3
Norman|Oklahoma|US|331|7
Baruta||VE|647|29
Allentown|Pennsylvania|US|150|2
Sherbrooke|Quebec|CA|182|34
Villeurbanne||FR|191|14
North Dakota (Fargo)||US|1050|7
Uşak||TR|1051|10
Grodnenskaya||BY|744|81
Ciputat|West Java|ID|142|12
Wola||PL|50|23
Bīrjand||IR|1052|20
Evansville|Indiana|US|296|7
Elektrostal’|Moscow Oblast|RU|213|8
Si Racha||TH|951|36
Jingzhou|Hubei|CN|27|0
Bila Tserkva|Kyiv Oblast|UA|937|26
Planaltina|Federal District|BR|54|4
Ratlām||IN|133|1
Taipei||TW|449|40
Berazategui|Buenos Aires|AR|278|33
Maykop|Adygeya Republic|RU|1053|8
Karelia||RU|758|8
Ciampea|West Java|ID|142|12
Santarém|Pará|BR|282|230
Hanam||KR|138|19
Serekunda||GM|1054|212
Aksaray||TR|1055|10
Camaçari|Bahia|BR|155|62
Pahang||MY|630|39
Magugpo Poblacion||PH|367|11
Columbia|Missouri|US|242|7
Lam Dong||VN|1056|41
Jessore||BD|355|25
Musashino||JP|5|3
Oulu||FI|1057|89
Odessa|Texas|US|34|7
Santa Bárbara d'Oeste|São Paulo|BR|29|4
Rio Grande|Rio Grande do Sul|BR|216|4
Rybnik||PL|283|23
Ramagundam||IN|145|1
Pyatigorsk|Stavropol Kray|RU|602|8
Ruse||BG|1058|86
Reggio nell'Emilia||IT|321|15
Zhenzhou|Jiangsu|CN|40|0
Fargo|North Dakota|US|1050|7
Kandahār||AF|1059|72
Al Mawşil al Jadīdah||IQ|256|28
Xindi|Hubei|CN|27|0
Leiden||NL|309|38
South Kalimantan||ID|574|64
Cachoeiro de Itapemirim|Espírito Santo|BR|535|4
Taytay||PH|220|11
Qui Nhon||VN|1060|41
Lleida|Catalonia|ES|181|18
Caldas Department||CO|729|21
Beaumont|Texas|US|34|7
Kentucky (Bowling Green)||US|470|7
Oromiya||ET|1061|73
Jiutai|Jilin|CN|81|0
Dordrecht||NL|309|38
Kızıltepe||TR|1062|10
Mureș County||RO|1032|27
Vũng Tàu||VN|131|41
Maseru||LS|1063|249
Atlantic City|New Jersey|US|141|2
Zheleznodorozhnyy|Moscow Oblast|RU|213|8
Efon-Alaaye||NG|850|16
Banī Suwayf||EG|1064|24
Mingora||PK|416|13
Reẖovot||IL|803|75
Besançon||FR|474|14
Lévis|Quebec|CA|182|34
Bozhou|Anhui|CN|114|0
Independence|Missouri|US|242|7
Bintulu|Sarawak|MY|473|120
Wolfsburg|Lower Saxony|DE|152|6
Gangānagar||IN|151|1
Bobo-Dioulasso||BF|1065|139
Arroyo Naranjo||CU|63|50
North Ossetia–Alania||RU|665|8
Ann Arbor|Michigan|US|184|83
Marbella|Andalusia|ES|148|18
Ilesa||NG|708|16
Bojnūrd||IR|1066|20
Norilsk|Krasnoyarsk Krai|RU|318|128
Lucena||PH|220|11
León|Castille and León|ES|405|18
El Monte|California|US|21|17
Cileungsir|West Java|ID|142|12
Athens|Georgia|US|223|2
La Serena|Coquimbo Region|CL|1042|44
Santo Domingo de los Colorados|Santo Domingo de los Tsáchilas|EC|1067|66
Al’met’yevsk|Tatarstan Republic|RU|276|8
Dosquebradas||CO|625|21
Springfield|Illinois|US|82|7
Zama||JP|71|3
Recklinghausen|North Rhine-Westphalia|DE|51|6
Owo||NG|857|16
Licheng|Guangdong|CN|22|0
Chicoloapan|México|MX|110|5
Nāgarpur||BD|8|25
Rengasdengklok|West Java|ID|142|12
Göttingen|Lower Saxony|DE|152|6
Seto||JP|136|3
La Rioja||AR|1068|261
Kelowna|British Columbia|CA|279|108
Weinan|Shaanxi|CN|45|0
Korolev|Moscow Oblast|RU|213|8
Round Rock|Texas|US|34|7
Šiauliai||LT|1069|148
Ebetsu||JP|162|3
Capiatá||PY|1004|105
Wilmington|North Carolina|US|180|2
East Harlem|New York|US|25|2
Bharatpur|Rajasthan|IN|151|1
Aktau|Mangystau|KZ|1070|254
Nanping|Fujian|CN|102|0
Oriental||MA|790|37
Sylhet||BD|1071|25
Al Başrah al Qadīmah||IQ|179|28
Karīmnagar||IN|145|1
Shibīn al Kawm||EG|1072|24
Dongling|Liaoning|CN|52|0
Sumedang|West Java|ID|142|12
Itaboraí|Rio de Janeiro|BR|59|4
Kolpino|St.-Petersburg|RU|55|8
Arvada|Colorado|US|229|46
Kosti||SD|1073|53
Machala|El Oro|EC|1074|66
Provo|Utah|US|337|46
Souss-Massa||MA|548|37
Bafoussam||CM|1075|56
Gyeongsan-si||KR|472|19
Acilia-Castel Fusano-Ostia Antica||IT|30|15
Peoria|Illinois|US|82|7
Lansing|Michigan|US|184|83
Tondabayashichō||JP|113|3
Fujieda||JP|371|3
Sandachō||JP|197|3
Heilbronn|Baden-Wurttemberg|DE|101|6
Mykolaiv||UA|596|26
Aargau||CH|1076|80
Puducherry||IN|1077|1
Panama City|Florida|US|62|7
Ingolstadt|Bavaria|DE|83|6
Analamanga||MG|214|94
Phra Pradaeng||TH|674|36
Afyonkarahisar||TR|1078|10
Lárisa||GR|1079|57
Ulm|Baden-Wurttemberg|DE|101|6
Andong||KR|472|19
Zoetermeer||NL|309|38
Fuyang|Anhui|CN|114|0
Grad Skopje||MK|274|149
Baia Mare||RO|1080|27
Kakamigahara||JP|558|3
Sa Dec||VN|1081|41
Rijeka||HR|1082|126
Rondônia||BR|807|216
Shrīrāmpur||IN|103|1
Laiyang|Shandong|CN|42|0
Ōmuta||JP|215|3
Bat Yam||IL|515|75
Downey|California|US|21|17
Watford||GB|7|9
Rāichūr||IN|94|1
Bottrop|North Rhine-Westphalia|DE|51|6
Quthbullapur||IN|145|1
Abiko||JP|311|3
Ciudad del Carmen|Campeche|MX|948|138
Kadoma|Osaka|JP|113|3
Zawiya||LY|1039|92
Rio Claro|São Paulo|BR|29|4
Saint Peters|England|GB|7|9
Nukus|Karakalpakstan|UZ|1083|133
Odintsovo|Moscow Oblast|RU|213|8
Indaiatuba|São Paulo|BR|29|4
Puerto Princesa||PH|852|11
Karnāl||IN|269|1
Sakakah||SA|1084|32
Passo Fundo|Rio Grande do Sul|BR|216|4
Pforzheim|Baden-Wurttemberg|DE|101|6
Las Tunas||CU|1085|50
Chillán|Ñuble|CL|1086|44
Chalco|México|MX|110|5
Orléans||FR|464|14
Carlsbad|California|US|21|17
Ramat Gan||IL|515|75
Offenbach|Hesse|DE|202|6
Miyakonojō||JP|650|3
Elmhurst|New York|US|25|2
Sidi Bel Abbes||DZ|1087|30
Limpopo||ZA|1088|22
Matsubara||JP|113|3
Metz||FR|262|14
Costa Mesa|California|US|21|17
Miami Gardens|Florida|US|62|2
Westminster|Colorado|US|229|46
Isesaki||JP|599|3
Västerås||SE|1089|55
Jingmen|Hubei|CN|27|0
Olongapo||PH|250|11
North Peoria|Illinois|US|82|7
Clearwater|Florida|US|62|2
Arrah||IN|225|1
Fairfield|California|US|21|17
Imphal||IN|1090|1
Bushwick|New York|US|25|2
Kampung Pasir Gudang Baru|Johor|MY|365|39
Kendari|Southeast Sulawesi|ID|1091|64
Cabanatuan City||PH|250|11
San Miguel|Buenos Aires|AR|278|33
Latakia||SY|1092|61
Bielany||PL|50|23
Saint Gallen||CH|1093|80
Olt||RO|1094|27
Gravesend|New York|US|25|2
Rochester|Minnesota|US|232|7
Fuling|Chongqing|CN|36|0
Elgin|Illinois|US|82|7
Daitōchō||JP|113|3
East Nusa Tenggara||ID|903|64
Temecula|California|US|21|17
Binangonan||PH|220|11
West Jordan|Utah|US|337|46
Parung|West Java|ID|142|12
Salerno||IT|207|15
Śródmieście||PL|50|23
Gaozhou|Guangdong|CN|22|0
Mordoviya Republic||RU|693|8
Ingushetiya Republic||RU|990|8
Bremerhaven|Bremen|DE|411|6
Mino||JP|113|3
Cambridge|Ontario|CA|90|34
Ulanhot|Inner Mongolia|CN|185|0
Likasi|Haut-Katanga|CD|530|67
Negeri Sembilan||MY|619|39
Inglewood|California|US|21|17
Shanwei|Guangdong|CN|22|0
Nevinnomyssk|Stavropol Kray|RU|602|8
Remscheid|North Rhine-Westphalia|DE|51|6
Umuahia||NG|520|16
Bruges||BE|187|47
Tashkent Region||UZ|1095|87
Wad Medani||SD|1096|53
Jiaozhou|Shandong|CN|42|0
Örebro||SE|1097|55
Mirzāpur||IN|48|1
Tanjung Pinang|Riau Islands|ID|1098|12
Trois-Rivières|Quebec|CA|182|34
Port of Spain||TT|1099|229
Burton upon Trent||GB|7|9
Borsod-Abaúj-Zemplén||HU|978|58
Kharagpur||IN|103|1
Peristéri||GR|165|57
Dhanbad||IN|400|1
Pervouralsk|Sverdlovsk Oblast|RU|231|35
Tanjore||IN|86|1
Asaka|Saitama|JP|245|3
Oryol oblast||RU|651|8
Richardson|Texas|US|34|7
Paarl||ZA|127|22
Ðà Lạt||VN|1056|41
Santa Rosa|Calabarzon|PH|220|11
Lowell|Massachusetts|US|163|2
Colchester||GB|7|9
East Independence|Missouri|US|242|7
Cotia|São Paulo|BR|29|4
Zwolle||NL|710|38
Kolwezi|Lualaba|CD|1100|67
Gresham|Oregon|US|317|17
Antioch|California|US|21|17
Francisco Morazán Department||HN|217|116
Kusatsu||JP|681|3
Curug|Banten|ID|312|12
Imus||PH|220|11
Cambridge|Massachusetts|US|163|2
Kutaisi||GE|1101|144
Qarshi|Qashqadaryo|UZ|1102|133
High Point|North Carolina|US|180|2
Maramureş||RO|1080|27
Billings|Montana|US|913|46
Kislovodsk|Stavropol Kray|RU|602|8
Cadiz|Andalusia|ES|148|18
Manchester|New Hampshire|US|624|2
Tongzhou|Beijing|CN|4|0
Amarnāth||IN|28|1
Mymensingh||BD|1103|25
Buzău||RO|1104|27
Murrieta|California|US|21|17
Río Cuarto|Cordoba|AR|249|48
Dimitrovgrad|Ulyanovsk|RU|399|196
Anbu|Guangdong|CN|22|0
Centennial|Colorado|US|229|46
Richmond|California|US|21|17
Corona|New York|US|25|2
Ueda||JP|590|3
Nakuru||KE|1105|77
Pueblo|Colorado|US|229|46
Varāmīn||IR|14|20
Cesar Department||CO|794|21
Jiutepec|Morelos|MX|666|5
Yuanlin||TW|6|40
Narayanganj||BD|8|25
Al Fallūjah||IQ|924|28
Mokolo||CM|874|56
Labuan Bajo|East Nusa Tenggara|ID|903|64
Cibinong|West Java|ID|142|12
Stara Zagora||BG|1106|86
Kampung Sungai Ara|Penang|MY|731|39
Pearland|Texas|US|34|7
Dąbrowa Górnicza||PL|283|23
Waterbury|Connecticut|US|302|2
Novomoskovsk|Tula Oblast|RU|510|8
Nam Định||VN|1107|41
Irákleion||GR|1108|57
Francisco Morato|São Paulo|BR|29|4
Tasmania||AU|789|232
Okinawa||JP|676|3
West Covina|California|US|21|17
Enterprise|Nevada|US|354|17
Lipa City||PH|220|11
Delta||NG|749|16
Zemun||RS|88|78
Tychy||PL|283|23
North Charleston|South Carolina|US|383|2
Beppu||JP|511|3
Ondo||NG|857|16
Xiaogan|Hubei|CN|27|0
Nāgercoil||IN|86|1
Calama|Antofagasta|CL|727|44
Everett|Washington|US|177|17
Delegación Cuajimalpa de Morelos|Mexico City|MX|3|5
College Station|Texas|US|34|7
Palm Bay|Florida|US|62|2
Blida||DZ|1109|30
Salamanca|Guanajuato|MX|304|5
Kashihara-shi||JP|589|3
Pompano Beach|Florida|US|62|2
Pirkanmaa||FI|823|89
Thessaly||GR|1079|57
Yamanashi||JP|899|3
Araçatuba|São Paulo|BR|29|4
Malāyer||IR|585|20
Guelph|Ontario|CA|90|34
Madiun|East Java|ID|193|12
Tuluá||CO|170|21
Bayamo||CU|1110|50
Eastbourne||GB|7|9
Zhicheng|Hubei|CN|27|0
Boulder|Colorado|US|229|46
Ikot Ekpene||NG|833|16
Nampula||MZ|1111|93
Reutlingen|Baden-Wurttemberg|DE|101|6
Norwalk|California|US|21|17
Oruro||BO|1112|88
San Cristóbal||DO|1113|65
Exeter||GB|7|9
Dos Hermanas|Andalusia|ES|148|18
Sāveh||IR|597|20
Perugia||IT|989|15
Rotherham||GB|7|9
Kamyshin|Volgograd Oblast|RU|298|155
Khowy||IR|545|20
West Palm Beach|Florida|US|62|2
Cortés Department||HN|747|116
Novocheboksarsk|Chuvash Republic|RU|525|8
Huzhou|Zhejiang|CN|53|0
Fürth|Bavaria|DE|83|6
Manta|Manabí|EC|1114|66
Broken Arrow|Oklahoma|US|331|7
Daly City|California|US|21|17
Araraquara|São Paulo|BR|29|4
Niihama||JP|514|3
South Dakota (Sioux Falls)||US|878|7
Monza||IT|123|15
Serpukhov|Moscow Oblast|RU|213|8
San Luis Río Colorado|Sonora|MX|441|143
Opole||PL|1115|23
San Cristóbal de las Casas|Chiapas|MX|420|5
Pemalang|Central Java|ID|261|12
Elbląg||PL|797|23
Carletonville||ZA|80|22
Płock||PL|50|23
Ferraz de Vasconcelos|São Paulo|BR|29|4
Wałbrzych||PL|404|23
Pāli||IN|151|1
Mbeya||TZ|1116|45
San Pablo||PH|220|11
Kisarazu||JP|311|3
Kingston|Ontario|CA|90|34
Sakarya||TR|750|10
Mataró|Catalonia|ES|181|18
Envigado||CO|201|21
Nanpiao|Liaoning|CN|52|0
Cheltenham||GB|7|9
Tiaret||DZ|1117|30
Lembang|West Java|ID|142|12
Limerick||IE|752|118
Rimini||IT|321|15
Chlef||DZ|1118|30
Nobeoka||JP|650|3
Yamuna Nagar||IN|269|1
Iwo||NG|708|16
Murom|Vladimir Oblast|RU|684|8
Gombe||NG|1119|16
Arapiraca|Alagoas|BR|372|119
Sandy Springs|Georgia|US|223|2
Khasavyurt|Dagestan|RU|496|8
Burbank|California|US|21|17
Rewa||IN|133|1
Neftekamsk|Bashkortostan Republic|RU|293|35
Green Bay|Wisconsin|US|243|7
İnegol||TR|234|10
Fujinomiya||JP|371|3
Takoradi||GH|1120|69
San Pablo de las Salinas|México|MX|110|5
Santa Maria|California|US|21|17
Noda||JP|311|3
Bata||GQ|1121|233
Tasek Glugor|Penang|MY|731|39
Yichun|Heilongjiang|CN|57|0
Maule Region||CL|941|44
Győr||HU|1122|58
Probolinggo|East Java|ID|193|12
Yaizu||JP|371|3
Cantabria||ES|918|18
Wichita Falls|Texas|US|34|7
Moratuwa||LK|236|103
Boyacá||CO|1123|21
Huambo||AO|1124|96
South Bohemian Region||CZ|1125|60
Beverly Hills|California|US|21|17
Lampang||TH|1126|36
Kramatorsk|Donetsk|UA|370|26
Jimeta||NG|1127|16
Faro||PT|1128|63
Lianghu|Zhejiang|CN|53|0
Beipiao|Liaoning|CN|52|0
Lakeland|Florida|US|62|2
Lincoln|England|GB|7|9
Toyokawa||JP|136|3
Klerksdorp||ZA|1129|22
Guangshui|Hubei|CN|27|0
Panevėžys||LT|1130|148
Pinar del Río||CU|1131|50
Srpska||BA|991|134
Clovis|California|US|21|17
Lages|Santa Catarina|BR|363|4
Santa Coloma de Gramenet|Catalonia|ES|181|18
Leshan|Sichuan|CN|37|0
Cienfuegos||CU|1132|50
Lewisville|Texas|US|34|7
Zhaodong|Heilongjiang|CN|57|0
Cauca Department||CO|885|21
Cuautla|Morelos|MX|666|5
Barra Mansa|Rio de Janeiro|BR|59|4
Xinzhou|Shanxi|CN|111|0
Wyoming||US|1133|46
Pescara||IT|778|15
Nossa Senhora do Socorro|Sergipe|BR|591|119
Concordia|Entre Rios|AR|824|48
Tyler|Texas|US|34|7
El Cajon|California|US|21|17
Gorzów Wielkopolski||PL|963|23
Targówek||PL|50|23
Sanshui|Guangdong|CN|22|0
Banhā||EG|1134|24
San Mateo|California|US|21|17
Southwest Finland||FI|907|89
Boshan|Shandong|CN|42|0
Brandon|Florida|US|62|2
Yangchun|Guangdong|CN|22|0
Barysaw||BY|1046|81
Secunderabad||IN|145|1
Rialto|California|US|21|17
Hajdú-Bihar||HU|888|58
Bidar||IN|94|1
Rouen||FR|409|14
Linhai|Zhejiang|CN|53|0
Dingzhou|Hebei|CN|96|0
Basilicate||IT|1135|15
Niger State||NG|1035|16
Weihai|Shandong|CN|42|0
Shimotoda||JP|245|3
Torrejón de Ardoz|Madrid|ES|23|18
Kragujevac||RS|88|78
Kokubunji||JP|5|3
Chenghua|Guangdong|CN|22|0
Chesterfield||GB|7|9
Agartala||IN|1136|1
Monghyr||IN|225|1
Moers|North Rhine-Westphalia|DE|51|6
Dourados|Mato Grosso do Sul|BR|462|170
Davenport|Iowa|US|384|7
Edison|New Jersey|US|141|2
Deyang|Sichuan|CN|37|0
Yichun|Jiangxi|CN|164|0
Osorno|Los Lagos Region|CL|1047|44
Bogra||BD|562|25
Longfeng|Heilongjiang|CN|57|0
Criciúma|Santa Catarina|BR|363|4
Burhānpur||IN|133|1
Hillsboro|Oregon|US|317|17
Linköping||SE|1137|55
Ciudad Benito Juárez|Nuevo León|MX|323|52
Braga||PT|1138|63
Koblenz|Rheinland-Pfalz|DE|316|6
Nadiād||IN|109|1
Siegen|North Rhine-Westphalia|DE|51|6
Baladiyat ad Dawhah||QA|212|211
Novgorod Oblast||RU|851|8
Huila Department||CO|741|21
Banghazi||LY|505|92
Villa Clara Province||CU|984|50
Qingyuan|Guangdong|CN|22|0
Nonthaburi||TH|802|36
Harjumaa||EE|247|198
Daşoguz||TM|1139|164
Chāpra||IN|225|1
Mulhouse||FR|262|14
Tokat||TR|1140|10
Ikoma||JP|589|3
Chetumal|Quintana Roo|MX|486|187
Las Cruces|New Mexico|US|388|46
Gaomi|Shandong|CN|42|0
Bergamo||IT|123|15
Malolos||PH|250|11
Teleorman County||RO|1141|27
Loudi|Hunan|CN|120|0
South Bend|Indiana|US|296|114
Ishinomaki||JP|275|3
Namur||BE|328|47
Puerto Plata||DO|1142|65
Dindigul||IN|86|1
Kyain Seikgyi Township||MM|1143|43
Jaén|Andalusia|ES|148|18
Chapecó|Santa Catarina|BR|363|4
Chelmsford||GB|7|9
Canterbury||NZ|586|117
Hōfu||JP|771|3
Perpignan||FR|267|14
Zenica||BA|204|134
Rockingham|Western Australia|AU|149|136
Caen||FR|409|14
Bergisch Gladbach|North Rhine-Westphalia|DE|51|6
Piedras Negras|Coahuila|MX|447|153
Algeciras|Andalusia|ES|148|18
Panchkula||IN|269|1
Sīkar||IN|151|1
Vista|California|US|21|17
Playa del Carmen|Quintana Roo|MX|486|187
Greeley|Colorado|US|229|46
Davie|Florida|US|62|2
Midrand||ZA|80|22
Moncton|New Brunswick|CA|1144|238
Dunedin|Otago|NZ|1145|117
Pamulang|West Java|ID|142|12
Valdivia|Los Ríos Region|CL|1146|44
Bago||MM|1147|43
Bushehr||IR|1148|20
Saipan||MP|1149|293
Dinajpur||BD|887|25
Comodoro Rivadavia|Chubut|AR|1150|218
Parla|Madrid|ES|23|18
Handa||JP|136|3
Cikupa|West Java|ID|142|12
San Angelo|Texas|US|34|7
Menlo Park|California|US|21|17
Bulandshahr||IN|48|1
Dunhua|Jilin|CN|81|0
Włocławek||PL|598|23
Purnia||IN|225|1
Plateau State||NG|559|16
Renton|Washington|US|177|17
Barreiras|Bahia|BR|155|62
Helsingborg||SE|617|55
Salé Al Jadida||MA|97|37
Yulin|Guangxi|CN|395|0
Chizhou|Anhui|CN|114|0
Hospet||IN|94|1
Sobral|Ceará|BR|174|42
Roanoke|Virginia|US|190|2
Kenosha|Wisconsin|US|243|7
Sujiatun|Liaoning|CN|52|0
Clinton Township|Michigan|US|184|83
Honggang|Heilongjiang|CN|57|0
Gurugram||IN|269|1
Salatiga|Central Java|ID|261|12
Jena|Thuringia|DE|468|6
Orekhovo-Zuyevo|Moscow Oblast|RU|213|8
Columbia|Maryland|US|205|2
Gera|Thuringia|DE|468|6
Bordj Bou Arreridj||DZ|1151|30
Erie|Pennsylvania|US|150|2
Boulogne-Billancourt||FR|32|14
Launceston|Tasmania|AU|789|232
Edirne||TR|1152|10
Ech Chettia||DZ|1118|30
Dera Ghazi Khan||PK|84|13
Jujuy||AR|759|225
Portoviejo|Manabí|EC|1114|66
Sambhal||IN|48|1
Portsmouth Heights|Virginia|US|190|2
Gandhinagar||IN|109|1
Richmond Hill|New York|US|25|2
Sahiwal||PK|84|13
Murwāra||IN|133|1
Mahābād||IR|545|20
Cabimas||VE|237|29
Muar|Johor|MY|365|39
Khon Kaen||TH|1153|36
Alief|Texas|US|34|7
Barisāl||BD|1154|25
Zielona Góra||PL|963|23
Spring Hill|Florida|US|62|2
Setúbal||PT|1155|63
Derince||TR|754|10
Itajaí|Santa Catarina|BR|363|4
Albany|New York|US|25|2
Compton|California|US|21|17
Dagenham||GB|7|9
Mariy-El Republic||RU|732|8
Qujing|Yunnan|CN|92|0
Sydney|Nova Scotia|CA|569|278
Ilhéus|Bahia|BR|155|62
Hanzhong|Shaanxi|CN|45|0
Quilpué|Valparaiso|CL|753|44
Tuscaloosa|Alabama|US|322|7
Shimane||JP|992|3
League City|Texas|US|34|7
Flint|Michigan|US|184|83
Xinji|Hebei|CN|96|0
Delaware||US|1156|2
Mishima||JP|371|3
Bács-Kiskun||HU|1157|58
Nāngloi Jāt||IN|33|1
Tarnów||PL|360|23
Allen|Texas|US|34|7
Hildesheim|Lower Saxony|DE|152|6
Taishan|Guangdong|CN|22|0
Daloa||CI|1158|59
Kitami||JP|162|3
Drammen||NO|1159|121
Zhambyl||KZ|637|70
Ţalkhā||EG|675|24
Basingstoke||GB|7|9
Maidstone||GB|7|9
Pathein||MM|1160|43
Erlangen|Bavaria|DE|83|6
Ormoc||PH|745|11
Achinsk|Krasnoyarsk Krai|RU|318|128
Ampang|Kuala Lumpur|MY|68|39
Eloy Alfaro|Guayas|EC|227|66
Kokshetau|Aqmola|KZ|1161|70
Copiapó|Atacama|CL|1162|44
Sanya|Hainan|CN|494|0
Acheng|Heilongjiang|CN|57|0
Machilīpatnam||IN|178|1
Saidpur||BD|887|25
Rudnyy|Kostanay|KZ|897|231
Pétionville||HT|206|102
Katihar||IN|225|1
Jinchang|Gansu|CN|106|0
Tauranga|Bay of Plenty|NZ|1163|117
Sutton Coldfield||GB|7|9
Angra dos Reis|Rio de Janeiro|BR|59|4
Meizhou|Guangdong|CN|22|0
Mission Viejo|California|US|21|17
Bedford||GB|7|9
Sullana||PE|799|31
Thiès Nones||SN|1034|82
Nova Friburgo|Rio de Janeiro|BR|59|4
Béjaïa||DZ|1164|30
Fairbanks|Alaska|US|608|222
Atani||NG|722|16
Vacaville|California|US|21|17
Ventura|California|US|21|17
Rondonópolis|Mato Grosso|BR|576|180
Highlands Ranch|Colorado|US|229|46
Sucre Department||CO|883|21
Lawton|Oklahoma|US|331|7
Panalanoy||PH|745|11
Beaverton|Oregon|US|317|17
Cherkessk|Karachayevo-Cherkesiya Republic|RU|1165|8
Rovaniemi||FI|1166|89
Plumbon|West Java|ID|142|12
Bhiwāni||IN|269|1
South Gate|California|US|21|17
Witten|North Rhine-Westphalia|DE|51|6
Nawabshah||PK|39|13
Noginsk|Moscow Oblast|RU|213|8
Botoşani||RO|1167|27
Nancy||FR|262|14
Deventer||NL|710|38
Winterthur||CH|536|80
Lobito||AO|1168|96
Salzgitter|Lower Saxony|DE|152|6
Portsmouth|Virginia|US|190|2
Skikda||DZ|1169|30
Esmeraldas||EC|1170|66
Beylikdüzü||TR|16|10
Coro||VE|1171|29
Sparks|Nevada|US|354|17
Mabalacat City||PH|250|11
Yelets|Lipetsk Oblast|RU|481|8
Tekirdağ||TR|916|10
Hikone||JP|681|3
Lima region||PE|1172|31
Taitung City||TW|6|40
Novo-Peredelkino|Moscow|RU|2|8
Itapecerica da Serra|São Paulo|BR|29|4
Jinhua|Zhejiang|CN|53|0
Gyumri||AM|1173|142
Jaffna||LK|1174|103
Jieshou|Anhui|CN|114|0
Yamalo-Nenets||RU|1175|35
Hŭngnam||KP|932|54
Goa||IN|1176|1
Gusau||NG|1177|16
Pagadian||PH|728|11
Guarapuava|Paraná|BR|233|4
Kiryū||JP|599|3
Estuaire||GA|230|199
Vicenza||IT|286|15
Brockton|Massachusetts|US|163|2
Trier|Rheinland-Pfalz|DE|316|6
Ekibastuz|Pavlodar Region|KZ|680|70
Banjaran|West Java|ID|142|12
Oldham||GB|7|9
Dearborn|Michigan|US|184|83
Federal Way|Washington|US|177|17
Nyíregyháza||HU|1178|58
Serang|Banten|ID|312|12
Parnamirim|Rio Grande do Norte|BR|439|42
Lee's Summit|Missouri|US|242|7
Melitopol|Zaporizhzhia|UA|446|26
Mubi||NG|1127|16
New Bedford|Massachusetts|US|163|2
Gongzhuling|Jilin|CN|81|0
Spokane Valley|Washington|US|177|17
West Kalimantan||ID|667|200
Frederiksberg||DK|67|99
Córdoba|Veracruz|MX|620|5
Los Ángeles|Biobio|CL|777|44
Fordham|New York|US|25|2
Livonia|Michigan|US|184|83
Karaman||TR|1179|10
Chorzów||PL|283|23
Tobolsk|Tyumen Oblast|RU|480|35
Roswell|Georgia|US|223|2
Guatire||VE|647|29
Orem|Utah|US|337|46
Meycauayan||PH|250|11
Baja California Sur||MX|961|115
Enfield Town||GB|7|9
North Denmark||DK|1041|99
Milton|Ontario|CA|90|34
Woking||GB|7|9
Prizren||XK|1180|78
Komatsu||JP|506|3
Delta|British Columbia|CA|279|108
Satu Mare||RO|1181|27
Shanhaiguan|Hebei|CN|96|0
Sohar||OM|1182|140
Hwado||KR|138|19
Iwatsuki||JP|245|3
Bendigo|Victoria|AU|56|85
Raebareli||IN|48|1
Yuma|Arizona|US|154|71
Dartmouth|Nova Scotia|CA|569|219
Zwickau|Saxony|DE|264|6
Delft||NL|309|38
Haridwar||IN|664|1
Pinsk||BY|762|81
Tarlac City||PH|250|11
Santa Ana||SV|1183|129
Kaiserslautern|Rheinland-Pfalz|DE|316|6
Jambi||ID|709|12
Lawrence|Kansas|US|380|7
Pār Naogaon||BD|562|25
Okara||PK|84|13
Mohammedia||MA|166|37
Altay|Xinjiang|CN|124|0
Ashkelon||IL|795|75
The Woodlands|Texas|US|34|7
Shchelkovo|Moscow Oblast|RU|213|8
Alkmaar||NL|115|38
East Kazakhstan||KZ|698|70
West Albany|New York|US|25|2
Singrauli||IN|133|1
Nazilli||TR|1022|10
Yakima|Washington|US|177|17
Ourense|Galicia|ES|396|18
Huadian|Jilin|CN|81|0
Caxias|Maranhão|BR|379|42
Junin||PE|746|31
Melaka||MY|983|39
Quincy|Massachusetts|US|163|2
El Achir||DZ|1151|30
Ikire||NG|708|16
Araucania||CL|843|44
Nefteyugansk|Khanty-Mansia|RU|633|35
Akwa Ibom State||NG|833|16
Al Batinah North||OM|1182|140
Alcobendas|Madrid|ES|23|18
Osh||KG|1184|165
San Juan del Río|Querétaro|MX|488|5
Fuyu|Jilin|CN|81|0
Kaesŏng||KP|1185|54
Flatbush|New York|US|25|2
As Suwayq||OM|1182|140
Tajimi||JP|558|3
Hesperia|California|US|21|17
Chaohu|Anhui|CN|114|0
Carson|California|US|21|17
Boca Raton|Florida|US|62|2
Santa Monica|California|US|21|17
Iserlohn|North Rhine-Westphalia|DE|51|6
Jūnāgadh||IN|109|1
Jizan||SA|1186|32
Nilópolis|Rio de Janeiro|BR|59|4
St Helens||GB|7|9
Reus|Catalonia|ES|181|18
Rawang|Selangor|MY|342|39
Myrtle Beach|South Carolina|US|383|2
Szabolcs-Szatmár-Bereg||HU|1178|58
San Marcos|California|US|21|17
Sūjāngarh||IN|151|1
Novokuybyshevsk|Samara Oblast|RU|270|109
Qo‘qon|Fergana|UZ|1187|87
Argenteuil||FR|32|14
Poços de Caldas|Minas Gerais|BR|117|4
Iida||JP|590|3
Ellore||IN|178|1
Souk Ahras||DZ|1188|30
Jieshi|Guangdong|CN|22|0
Vorarlberg||AT|1189|76
Plantation|Florida|US|62|2
Nantou||TW|6|40
Lynn|Massachusetts|US|163|2
Colima||MX|1190|5
Bhusāval||IN|28|1
Chincha Alta||PE|942|31
Wādī as Sīr||JO|130|100
Khandwa||IN|133|1
Ithaca|New York|US|25|2
Hami|Xinjiang|CN|124|0
Worcester|England|GB|7|9
Miami Beach|Florida|US|62|2
Plzeň Region||CZ|968|60
Marabá|Pará|BR|282|101
New Brunswick||CA|1144|238
Thunder Bay|Ontario|CA|90|34
Arden-Arcade|California|US|21|17
Kogi State||NG|792|16
Westminster|California|US|21|17
Sousse||TN|1191|97
Saqqez||IR|772|20
Longmont|Colorado|US|229|46
St. John's|Newfoundland and Labrador|CA|1192|260
Heerlen||NL|671|38
Bahraigh||IN|48|1
Vinh||VN|1193|41
Eldoret||KE|1194|77
Kirovohrad||UA|938|26
Shizuishan|Ningxia|CN|587|0
Lawang|East Java|ID|193|12
Schwerin|Mecklenburg-Vorpommern|DE|607|6
George Town|George Town|KY|1195|298
Sakhalin Oblast (Yuzhno-Sakhalinsk)||RU|953|235
Gillingham||GB|7|9
Mazār-e Sharīf||AF|1196|72
Santa Barbara|California|US|21|17
Sirsa||IN|269|1
Gejiu|Yunnan|CN|92|0
Douliu||TW|6|40
Legaspi||PH|579|11
Ordu||TR|1197|10
West Greece||GR|1002|57
Ballarat|Victoria|AU|56|85
Cotabato||PH|356|11
Ngaoundéré||CM|1198|56
Atsiaman||GH|89|69
Redding|California|US|21|17
Pasuruan|East Java|ID|193|12
Gütersloh|North Rhine-Westphalia|DE|51|6
Jiagedaqi|Inner Mongolia|CN|185|0
Taldykorgan|Zhetysu Region|KZ|1199|70
Lahti||FI|1200|89
Westonaria||ZA|80|22
Venlo||NL|671|38
Macon|Georgia|US|223|2
Noyabrsk|Yamalo-Nenets|RU|1175|35
Bataysk|Rostov|RU|281|8
Daugavpils||LV|1201|171
Morogoro||TZ|1202|45
Chandannagar||IN|103|1
San Nicolás de los Arroyos|Buenos Aires|AR|278|33
Seversk|Tomsk Oblast|RU|501|203
Baharampur||IN|103|1
Kisumu||KE|1203|77
Djelfa||DZ|1204|30
Shiqiao|Guangdong|CN|22|0
Sunggal|North Sumatra|ID|253|12
Qurayyat||SA|1084|32
Pābna||BD|562|25
Wŏnsan||KP|1205|54
Sāmarrā’||IQ|1206|28
Arzamas|Nizhny Novgorod Oblast|RU|240|8
Luziânia|Goiás|BR|330|4
Rio Negro||AR|1207|154
Surendranagar||IN|109|1
Meridian|Idaho|US|770|201
Perbaungan|North Sumatra|ID|253|12
Sergiyev Posad|Moscow Oblast|RU|213|8
San Leandro|California|US|21|17
Marvdasht||IR|325|20
Sidon||LB|1208|124
Đưc Trọng||VN|1056|41
Kalisz||PL|450|23
Vizianagaram||IN|178|1
Greenville|North Carolina|US|180|2
Owerri||NG|1209|16
Flevoland||NL|864|38
Mirpur Khas||PK|39|13
Leninsk-Kuznetsky|Kuzbass|RU|425|145
Waterloo|Ontario|CA|90|34
Macaé|Rio de Janeiro|BR|59|4
Leeuwarden||NL|1016|38
Shagamu||NG|700|16
Chongjin||KP|1210|54
Ciudad Acuña|Coahuila|MX|447|153
Chico|California|US|21|17
Honmachi||JP|375|3
Dali|Yunnan|CN|92|0
Phan Thiết||VN|1056|41
La Gi||VN|1056|41
Râmnicu Vâlcea||RO|1211|27
Khān Yūnis|Gaza Strip|PS|769|186
Middelburg||ZA|782|22
Pleven||BG|1212|86
Edmond|Oklahoma|US|331|7
Orsha||BY|705|81
Jönköping||SE|1213|55
Norrköping||SE|1137|55
Worthing||GB|7|9
Iwakuni||JP|771|3
Paltan||BD|8|25
Rafsanjān||IR|544|20
Cúa||VE|647|29
Kyzyl|Republic of Tyva|RU|1214|128
Oktyabr’skiy|Bashkortostan Republic|RU|293|35
Kecskemét||HU|1157|58
Nampa|Idaho|US|770|201
Ambato|Tungurahua Province|EC|1215|66
Proddatūr||IN|178|1
Coimbra||PT|1216|63
Tonghae||KR|694|19
Kerch|Crimea|UA|776|161
Puqi|Hubei|CN|27|0
Siirt||TR|1217|10
Erzincan||TR|1218|10
Koszalin||PL|564|23
Isehara||JP|71|3
Vellore||IN|86|1
Nishio||JP|136|3
Guarenas||VE|647|29
Ibirité|Minas Gerais|BR|117|4
Hugli||IN|103|1
San-Pédro|Bas-Sassandra District|CI|1219|59
Naga||PH|579|11
Ankang|Shaanxi|CN|45|0
Lauro de Freitas|Bahia|BR|155|62
Huánuco||PE|1220|31
Alappuzha||IN|314|1
Kafr ash Shaykh||EG|1221|24
Paranaguá|Paraná|BR|233|4
Lower Hutt|Wellington Region|NZ|254|117
Obninsk|Kaluga Oblast|RU|632|8
Zhalantun|Inner Mongolia|CN|185|0
Amroha||IN|48|1
Pasarkemis|West Java|ID|142|12
Düren|North Rhine-Westphalia|DE|51|6
Long Xuyên||VN|1020|41
Dawukou|Ningxia|CN|587|0
Elista|Kalmykiya Republic|RU|1222|8
Newton|Massachusetts|US|163|2
Princeton|New Jersey|US|141|2
Al Muharraq||BH|1223|223
Toms River|New Jersey|US|141|2
San Miguel del Padrón||CU|63|50
Fall River|Massachusetts|US|163|2
Suceava||RO|1224|27
Majie|Yunnan|CN|92|0
Carmel|Indiana|US|296|114
Alanya||TR|374|10
Leuven||BE|187|47
Punta Arenas|Region of Magallanes|CL|1225|279
Mascara||DZ|1226|30
Rochdale||GB|7|9
‘Ibrī||OM|1227|140
Torrevieja|Valencia|ES|339|18
Cherëmushki|Moscow|RU|2|8
Asheville|North Carolina|US|180|2
El Daein||SD|1228|53
Norwalk|Connecticut|US|302|2
Waukegan|Illinois|US|82|7
Deltona|Florida|US|62|2
Hawthorne|California|US|21|17
Hepo|Guangdong|CN|22|0
Inazawa||JP|136|3
Mallawī||EG|979|24
Olomouc||CZ|1229|60
Legnica||PL|404|23
Tartu||EE|1230|198
Tambaram||IN|86|1
Drenthe||NL|1231|38
Fort Smith|Arkansas|US|445|7
Novotroitsk|Orenburg Oblast|RU|463|35
Dhahran||SA|345|32
Suffolk|Virginia|US|190|2
Cross River State||NG|805|16
Sugar Land|Texas|US|34|7
Bolzano||IT|836|15
Livermore|California|US|21|17
Dazhou|Sichuan|CN|37|0
Ijebu Ode||NG|700|16
Vestland||NO|738|121
Shuangcheng|Heilongjiang|CN|57|0
Pathānkot||IN|255|1
Derbent|Dagestan|RU|496|8
Nashua|New Hampshire|US|624|2
Esslingen|Baden-Wurttemberg|DE|101|6
Bhind||IN|133|1
Terrebonne|Quebec|CA|182|34
Klagenfurt am Wörthersee||AT|1232|76
Tangail||BD|8|25
Cayenne||GF|1233|270
Reading|Pennsylvania|US|150|2
Saint-Denis|Île-de-France|FR|32|14
Dongyang|Zhejiang|CN|53|0
Jiazi|Guangdong|CN|22|0
Jabālyā|Gaza Strip|PS|769|186
Songjiang|Shanghai|CN|9|0
As Samawah||IQ|1234|28
Concord|North Carolina|US|180|2
Tuzla||BA|204|134
Shimla||IN|1235|1
North Ostrobothnia||FI|1057|89
Shangri-La|Yunnan|CN|92|0
Tokuyama||JP|771|3
Wuda|Inner Mongolia|CN|185|0
Indio|California|US|21|17
Rio Rancho|New Mexico|US|388|46
Enchanted Hills|New Mexico|US|388|46
Dagupan||PH|644|11
Cartago||CO|170|21
Baqubah||IQ|1236|28
Manzanillo|Colima|MX|1190|5
Andria||IT|297|15
Terengganu||MY|755|39
Roubaix||FR|222|14
Jijel||DZ|1237|30
Sandy|Utah|US|337|46
Solihull||GB|7|9
Whittier|California|US|21|17
Vryheid||ZA|144|22
Anbar||IQ|924|28
Canarsie|New York|US|25|2
Ongole||IN|178|1
Dire Dawa||ET|1238|73
Östergötland||SE|1137|55
Gadag-Betageri||IN|94|1
Parnaíba|Piauí|BR|453|42
Médéa||DZ|1239|30
Kirkland|Washington|US|177|17
Ratingen|North Rhine-Westphalia|DE|51|6
Menifee|California|US|21|17
Mons||BE|328|47
Soreang|West Java|ID|142|12
Newport Beach|California|US|21|17
Narita||JP|311|3
Tracy|California|US|21|17
Izumisano||JP|113|3
Djougou||BJ|1240|125
Turhal||TR|1140|10
Citrus Heights|California|US|21|17
Los Lagos Region||CL|1047|44
Queluz|Lisbon|PT|199|63
Itu|São Paulo|BR|29|4
Al Qaţīf||SA|345|32
Bend|Oregon|US|317|17
Leiyang|Hunan|CN|120|0
Marl|North Rhine-Westphalia|DE|51|6
Udine||IT|723|15
Telde|Canary Islands|ES|394|137
Sakata||JP|757|3
Castanhal|Pará|BR|282|101
Kōnan||JP|136|3
Chikushino-shi||JP|215|3
Canton|Michigan|US|184|83
Zacatecas||MX|1241|5
Lehigh Acres|Florida|US|62|2
Greenburgh|New York|US|25|2
Siracusa||IT|244|15
Beni Mellal-Khenifra||MA|1242|37
Purwodadi|Central Java|ID|261|12
San Francisco de Macorís||DO|1243|65
Asan||KR|582|19
Lünen|North Rhine-Westphalia|DE|51|6
Huddinge||SE|46|55
Vâlcea County||RO|1211|27
Aceh||ID|962|12
Royal Leamington Spa||GB|7|9
Navsari||IN|109|1
Bloomington|Minnesota|US|232|7
Bertoua||CM|1244|56
Tsuruoka||JP|757|3
Germantown|Maryland|US|205|2
Kiselëvsk|Kuzbass|RU|425|145
Al Fujairah City||AE|1245|74
Terni||IT|989|15
Clifton|New Jersey|US|141|2
Metro|Lampung|ID|460|12
São Caetano do Sul|São Paulo|BR|29|4
Puri||IN|326|1
Romford||GB|7|9
Haldia||IN|103|1
Khammam||IN|145|1
Piatra Neamţ||RO|1014|27
San Miguel||SV|1246|129
Duluth|Minnesota|US|232|7
Ikeda||JP|113|3
Champaign|Illinois|US|82|7
Bath||GB|7|9
Xuanzhou|Anhui|CN|114|0
Australian Capital Territory||AU|246|68
Himachal Pradesh||IN|1235|1
Salvaleón de Higüey||DO|1247|65
Rāiganj||IN|103|1
Port-de-Paix||HT|1248|102
Ingrāj Bāzār||IN|103|1
Queimados|Rio de Janeiro|BR|59|4
Īlām||IR|1249|20
Drobeta-Turnu Severin||RO|1250|27
Huaihua|Hunan|CN|120|0
Wabu||KR|138|19
Jiangyou|Sichuan|CN|37|0
Harlow||GB|7|9
Puerto Cabello||VE|344|29
Sariwŏn||KP|1251|54
Jaunpur||IN|48|1
Velikiye Luki|Pskov Oblast|RU|886|8
Khakasiya Republic||RU|986|128
Barakaldo|Basque Country|ES|475|18
Al Farwānīyah||KW|1252|181
Chino|California|US|21|17
Lubuklinggau|South Sumatra|ID|305|12
Alhambra|California|US|21|17
Cần Giuộc||VN|1253|41
Palangkaraya|Central Kalimantan|ID|1254|200
Astanajapura|West Java|ID|142|12
Ogden|Utah|US|337|46
Xichang|Sichuan|CN|37|0
Alba County||RO|1255|27
Pushkino|Moscow Oblast|RU|213|8
Bảo Lộc||VN|1056|41
Danshui|Guangdong|CN|22|0
Mogilev||BY|658|81
Bemowo||PL|50|23
Liberec||CZ|1256|60
Redwood City|California|US|21|17
Mejicanos||SV|299|129
Dikirnis||EG|675|24
Khalifah A City||AE|146|74
Surat Thani||TH|1257|36
Bellingham|Washington|US|177|17
Macheng|Hubei|CN|27|0
Tizi Ouzou||DZ|1258|30
O'Fallon|Missouri|US|242|7
Monterey|California|US|21|17
Orkney||ZA|1129|22
Artëm|Primorye|RU|428|122
Funchal|Madeira|PT|1259|255
Ukhta|Komi|RU|817|8
Hoover|Alabama|US|322|7
Huicheng|Guangdong|CN|22|0
Amhara||ET|1260|73
Quindío Department||CO|785|21
Béchar||DZ|1261|30
Chiniot||PK|84|13
Xiazhen|Shandong|CN|42|0
Danbury|Connecticut|US|302|2
Maicao||CO|1262|21
Florencia||CO|1263|21
Girardot City||CO|756|21
Ayacucho||PE|1264|31
East Norwalk|Connecticut|US|302|2
Bandırma||TR|826|10
Haimen|Guangdong|CN|22|0
Edinburg|Texas|US|34|7
El Fasher||SD|1265|53
Sunrise|Florida|US|62|2
Hanau am Main|Hesse|DE|202|6
Ugep||NG|805|16
Shahecheng|Hebei|CN|96|0
Kansk|Krasnoyarsk Krai|RU|318|128
Isahaya||JP|538|3
Thika||KE|66|77
Mobara||JP|311|3
Ise||JP|661|3
Trenton|New Jersey|US|141|2
Chakwama||NG|1266|16
Nuneaton||GB|7|9
Suining|Sichuan|CN|37|0
Kameoka||JP|208|3
Fatehpur|Uttar Pradesh|IN|48|1
Santa Fe|New Mexico|US|388|46
Lugo|Galicia|ES|396|18
Bloomington|Indiana|US|296|114
Cikampek|West Java|ID|142|12
Gāndhīdhām||IN|109|1
Yushu|Jilin|CN|81|0
Huixquilucan|México|MX|110|5
Shahkot||PK|84|13
Reunion||RE|842|207
Darlington||GB|7|9
Mezhdurechensk|Kuzbass|RU|425|145
Cicero|Illinois|US|82|7
Ciudad Valles|San Luis Potosí|MX|432|5
Khouribga||MA|1242|37
Guadalupe|Zacatecas|MX|1241|5
Hemet|California|US|21|17
Winejok||SS|1267|179
České Budějovice||CZ|1125|60
San Fernando|Andalusia|ES|148|18
Lund||SE|617|55
Kamoke||PK|84|13
Lecheng|Guangdong|CN|22|0
Solikamsk|Perm Krai|RU|306|35
Ajax|Ontario|CA|90|34
Tourcoing||FR|222|14
Sakado||JP|245|3
Girona|Catalonia|ES|181|18
Pindamonhangaba|São Paulo|BR|29|4
Laiwu|Shandong|CN|42|0
Glazov|Udmurtiya Republic|RU|406|109
Singa||SD|1268|53
Hebron|West Bank|PS|1008|197
Kanata|Ontario|CA|90|34
Nandyāl||IN|178|1
Ahwatukee Foothills|Arizona|US|154|71
Yevlakh||AZ|1269|106
Maribor||SI|1270|188
Tiraspol||MD|1271|162
Velbert|North Rhine-Westphalia|DE|51|6
Jiupu|Liaoning|CN|52|0
Baoshan|Heilongjiang|CN|57|0
Ludwigsburg|Baden-Wurttemberg|DE|101|6
Udupi||IN|94|1
Johns Creek|Georgia|US|223|2
Forlì||IT|321|15
Southport||GB|7|9
Mission|Texas|US|34|7
Troy|Michigan|US|184|83
Ust’-Ilimsk|Irkutsk Oblast|RU|431|132
Buena Park|California|US|21|17
Muroran||JP|162|3
Rogaland||NO|1012|121
Loni||IN|48|1
Gorontalo||ID|1272|64
Beni Mellal||MA|1242|37
Hạ Long||VN|1273|41
Butterworth|Penang|MY|731|39
Manabí||EC|1114|66
Székesfehérvár||HU|1274|58
Sītāpur||IN|48|1
Chirchiq|Tashkent Region|UZ|1095|87
Hradec Králové||CZ|1275|60
Novara||IT|294|15
Barletta||IT|297|15
Dumai|Riau|ID|350|12
Luoyang|Guangdong|CN|22|0
Shivpuri||IN|133|1
Vrancea||RO|1276|27
Piacenza||IT|321|15
Palm Coast|Florida|US|62|2
Grudziądz||PL|598|23
Galway||IE|1277|118
Minzhu|Jilin|CN|81|0
Montreuil||FR|32|14
Fayetteville|Arkansas|US|445|7
Sioux City|Iowa|US|384|7
Kimberley||ZA|1278|22
Bhadrāvati||IN|94|1
Hilversum||NL|115|38
Zelenodolsk|Tatarstan Republic|RU|276|8
Santiago de Compostela|Galicia|ES|396|18
Adoni||IN|178|1
Herāt||AF|1279|72
eMbalenhle||ZA|782|22
Novoshakhtinsk|Rostov|RU|281|8
Buôn Ma Thuột||VN|1280|41
Meta Department||CO|775|21
Huangzhou|Hubei|CN|27|0
Ferrara||IT|321|15
San Pedro Garza García|Nuevo León|MX|323|52
Verāval||IN|109|1
Lake Forest|California|US|21|17
Cam Ranh||VN|914|41
Yilan|Taiwan|TW|6|40
Xiulin|Hubei|CN|27|0
Zhoucun|Shandong|CN|42|0
Jiayuguan|Gansu|CN|106|0
Idfū||EG|939|24
Merced|California|US|21|17
Kuopio||FI|1281|89
Monufia||EG|1072|24
Jaraguá do Sul|Santa Catarina|BR|363|4
Ajdabiya||LY|1282|92
Longview|Texas|US|34|7
Sambalpur||IN|326|1
Tanjungbalai|North Sumatra|ID|253|12
Chester||GB|7|9
Ōnojō||JP|215|3
Reef Al Fujairah City||AE|1245|74
Słupsk||PL|512|23
Sogamoso||CO|1123|21
Kanuma||JP|509|3
Mon||MM|839|43
Gadag||IN|94|1
Bryan|Texas|US|34|7
Ústí nad Labem||CZ|1283|60
Ubon Ratchathani||TH|1284|36
Sarapul|Udmurtiya Republic|RU|406|109
Avignon||FR|211|14
Westland|Michigan|US|184|83
Nigel||ZA|80|22
Stevenage||GB|7|9
Jamālpur|Mymensingh Division|BD|1103|25
Votkinsk|Udmurtiya Republic|RU|406|109
Zhezqazghan|Ulytau Region|KZ|1285|70
Matanzas||CU|1286|50
Tanga||TZ|1287|45
Wembley||GB|7|9
Yonezawa||JP|757|3
Ocumare del Tuy||VE|647|29
Lianhe|Heilongjiang|CN|57|0
Sassari||IT|572|15
Mukalla||YE|1288|90
Serov|Sverdlovsk Oblast|RU|231|35
Warwick|Rhode Island|US|648|2
Flensburg|Schleswig-Holstein|DE|382|6
Nnewi||NG|722|16
Tarija||BO|1289|88
Unnāo||IN|48|1
Mpumalanga||ZA|144|22
Lahad Datu|Sabah|MY|542|120
Marseille 13||FR|211|14
Budaun||IN|48|1
Lakewood|California|US|21|17
Čačak||RS|88|78
Saint John|New Brunswick|CA|1144|238
Pickering|Ontario|CA|90|34
Grays||GB|7|9
Cajamarca||PE|1290|31
Mogi Guaçu|São Paulo|BR|29|4
Târgu Jiu||RO|1291|27
Xilin Hot|Inner Mongolia|CN|185|0
Acre Time|Rio Branco|BR||234
Balashov|Saratov Oblast|RU|333|157
Brantford|Ontario|CA|90|34
Jīnd||IN|269|1
Madhyamgram||IN|103|1
Fresnillo|Zacatecas|MX|1241|5
Baladiyat ar Rayyan||QA|583|211
Farmington Hills|Michigan|US|184|83
San Tan Valley|Arizona|US|154|71
Fergana||UZ|1187|87
Orizaba|Veracruz|MX|620|5
Mount Pleasant|South Carolina|US|383|2
Zheleznogorsk|Kursk Oblast|RU|563|8
Zhanaozen|Mangystau|KZ|1070|254
Kitakami||JP|688|3
Fengcheng|Liaoning|CN|52|0
Turgutlu||TR|814|10
West Nusa Tenggara||ID|832|64
Cranston|Rhode Island|US|648|2
Largo|Florida|US|62|2
Carinthia||AT|1232|76
Cáceres|Extremadura|ES|724|18
Nakhon Si Thammarat||TH|1292|36
Jāmuria||IN|103|1
Harrogate||GB|7|9
Mīāndoāb||IR|545|20
Zhaoyuan|Shandong|CN|42|0
Parepare|South Sulawesi|ID|324|64
Zhukovskiy|Moscow Oblast|RU|213|8
Hartlepool||GB|7|9
South Suffolk|Virginia|US|190|2
Avondale|Arizona|US|154|71
Cottbus|Brandenburg|DE|444|6
Jequié|Bahia|BR|155|62
Mazyr||BY|555|81
Tustin|California|US|21|17
Edéa||CM|402|56
Namyangju||KR|138|19
Chitose||JP|162|3
Mountain View|California|US|21|17
Jaworzno||PL|283|23
Napa|California|US|21|17
Bani Yas City||AE|146|74
Sidoarjo|East Java|ID|193|12
Shahrud||IR|1293|20
Wilhelmshaven|Lower Saxony|DE|152|6
Somerville|Massachusetts|US|163|2
Crete||GR|1108|57
Weru|West Java|ID|142|12
Lawrence|Massachusetts|US|163|2
Toledo|Central Visayas|PH|401|11
Kaizuka||JP|113|3
Deir ez-Zor||SY|1294|61
Jaigaon||IN|103|1
Melbourne|Florida|US|62|2
Pokhara||NP|1295|111
Bilbays||EG|860|24
Cuddalore||IN|86|1
Ancona||IT|677|15
Gonbad-e Kāvūs||IR|940|20
Ise-Ekiti||NG|850|16
Maizuru||JP|208|3
Bhisho||ZA|385|22
Lhasa|Tibet|CN|1296|0
Al Ajaylat||LY|1297|92
Orai||IN|48|1
Umeå||SE|1298|55
Parma|Ohio|US|125|2
Iranshahr||IR|567|20
Hengelo||NL|710|38
Lorca|Murcia|ES|518|18
Arīsh||EG|1299|24
Hoshiārpur||IN|255|1
South Hamgyong||KP|932|54
Itapetininga|São Paulo|BR|29|4
Patos de Minas|Minas Gerais|BR|117|4
New Rochelle|New York|US|25|2
Ayeyarwady||MM|1160|43
Jastrzębie Zdrój||PL|283|23
Miramar|Tamaulipas|MX|507|52
Lynchburg|Virginia|US|190|2
Medford|Oregon|US|317|17
Kallithéa||GR|165|57
Deerfield Beach|Florida|US|62|2
Kimitsu||JP|311|3
Ramenskoye|Moscow Oblast|RU|213|8
Saddiqabad||PK|84|13
Iguala de la Independencia|Guerrero|MX|467|5
Juan Díaz||PA|263|150
Sabha||LY|1300|92
Mustafakemalpaşa||TR|234|10
El Oued||DZ|1301|30
Sinŭiju||KP|1302|54
Santa Rosa|La Pampa|AR|1303|154
Puning|Guangdong|CN|22|0
Jirjā||EG|1015|24
Pleasanton|California|US|21|17
Ginowan||JP|676|3
Ciudad Delicias|Chihuahua|MX|284|175
Loreto||PE|662|31
Khlong Luang||TH|1304|36
Guyong||PH|250|11
Tübingen|Baden-Wurttemberg|DE|101|6
Pallāvaram||IN|86|1
Vermont||US|1024|2
Asnières-sur-Seine||FR|32|14
Nanterre||FR|32|14
Shunyi|Beijing|CN|4|0
Douglas||IM|1305|302
Ciego de Ávila||CU|1306|50
Qalyubia||EG|1134|24
Brooklyn Park|Minnesota|US|232|7
Ciudad de Villa de Álvarez|Colima|MX|1190|5
Kwangyang||KR|640|19
Bragança Paulista|São Paulo|BR|29|4
Magadan||RU|1307|274
Granma Province||CU|1110|50
Cacém|Lisbon|PT|199|63
Hongseong||KR|582|19
Goodyear|Arizona|US|154|71
Nakhon Pathom||TH|1308|36
Longjing|Jilin|CN|81|0
Sokcho||KR|694|19
Kennewick|Washington|US|177|17
Vostochnoe Degunino|Moscow|RU|2|8
Minden|North Rhine-Westphalia|DE|51|6
Qingzhou|Shandong|CN|42|0
Beau Bassin-Rose Hill||MU|1309|189
Nanaimo|British Columbia|CA|279|108
Amstelveen||NL|115|38
Lo Prado|Santiago Metropolitan|CL|18|44
Acharnés||GR|165|57
Croix-des-Bouquets||HT|206|102
La Spezia||IT|413|15
Onomichi||JP|257|3
Timon|Maranhão|BR|379|42
Zonguldak||TR|1310|10
Shahr-e Kord||IR|1311|20
Hanumāngarh||IN|151|1
Jyväskylä||FI|1312|89
Vallée du Bandama District||CI|683|59
Alameda|California|US|21|17
Modi‘in Makkabbim Re‘ut||IL|803|75
São José dos Pinhais|Paraná|BR|233|4
Poitiers||FR|266|14
Fredrikstad||NO|1313|121
Nikopol|Dnipropetrovsk|UA|364|26
Coslada|Madrid|ES|23|18
East Macedonia and Thrace||GR|1314|57
Sirte||LY|1315|92
Town 'n' Country|Florida|US|62|2
Bellflower|California|US|21|17
Teresópolis|Rio de Janeiro|BR|59|4
Gibraltar||GI||324
Dasha|Guangdong|CN|22|0
Yakeshi|Inner Mongolia|CN|185|0
Kanchipuram||IN|86|1
Al Bahah||SA|1316|32
Chino Hills|California|US|21|17
Bloomington|Illinois|US|82|7
Petapa||GT|161|79
Novyy Urengoy|Yamalo-Nenets|RU|1175|35
Cannock||GB|7|9
Tlemcen||DZ|1317|30
Alafaya|Florida|US|62|2
Uruguaiana|Rio Grande do Sul|BR|216|4
Binzhou|Shandong|CN|42|0
Versailles||FR|32|14
Mandurah|Western Australia|AU|149|136
San Rafael|Mendoza|AR|362|190
Novoural’sk|Sverdlovsk Oblast|RU|231|35
Manavgat||TR|374|10
Zheleznogorsk|Krasnoyarsk Krai|RU|318|128
Porto Seguro|Bahia|BR|155|62
Randfontein||ZA|80|22
Vacoas||MU|1309|189
Jayapura|Papua|ID|1318|195
Springdale|Arkansas|US|445|7
Courbevoie||FR|32|14
Ōmura||JP|538|3
Villingen-Schwenningen|Baden-Wurttemberg|DE|101|6
Şaḩam||OM|1182|140
Baturaja|South Sumatra|ID|305|12
Hemel Hempstead||GB|7|9
Puthia||BD|562|25
Lengshuijiang|Hunan|CN|120|0
Racine|Wisconsin|US|243|7
Tianfu|Shandong|CN|42|0
Milagro|Guayas|EC|227|66
Tsuyama||JP|390|3
Michurinsk|Tambov Oblast|RU|712|8
Ochota||PL|50|23
Praga Północ||PL|50|23
Guna||IN|133|1
Negombo||LK|236|103
Giresun||TR|1319|10
Hammond|Indiana|US|296|7
Alagoinhas|Bahia|BR|155|62
Milpitas|California|US|21|17
Bahadurgarh||IN|269|1
Tulcea||RO|1320|27
Bharūch||IN|109|1
Créteil||FR|32|14
Wenchang|Hainan|CN|494|0
Medinīpur||IN|103|1
Adiwerna|Central Java|ID|261|12
Palhoça|Santa Catarina|BR|363|4
Pardubice||CZ|1321|60
Pará (Santarém)||BR|282|230
Al Jadīd||LY|1300|92
Mingshui|Shandong|CN|42|0
Ibarra|Imbabura|EC|1322|66
Konstanz|Baden-Wurttemberg|DE|101|6
Cuzco Department||PE|820|31
Curicó|Maule Region|CL|941|44
Fyzābād||IN|48|1
Barbacena|Minas Gerais|BR|117|4
Izumo||JP|992|3
Talavera de la Reina|Castille-La Mancha|ES|490|18
Key West|Florida|US|62|2
Dinapore||IN|225|1
Gorj County||RO|1291|27
Singaraja|Bali|ID|440|64
Burewala||PK|84|13
Kineshma|Ivanovo Oblast|RU|547|8
Worms|Rheinland-Pfalz|DE|316|6
Krasnogorsk|Moscow Oblast|RU|213|8
Gary|Indiana|US|296|7
Cordillera||PH|985|11
Pushkin|St.-Petersburg|RU|55|8
Scranton|Pennsylvania|US|150|2
Baldwin Park|California|US|21|17
Auburn|Washington|US|177|17
Silchar||IN|466|1
Yuyao|Zhejiang|CN|53|0
Adamawa||NG|1127|16
Bānda||IN|48|1
Relizane||DZ|1323|30
Roosendaal||NL|387|38
Mostaganem||DZ|1324|30
St Albans||GB|7|9
Hotan|Xinjiang|CN|124|0
Fishers|Indiana|US|296|114
Morena||IN|133|1
Saint Joseph|Missouri|US|242|7
Bago City||PH|376|11
Cuauhtémoc|Chihuahua|MX|284|175
Prešov||SK|1325|127
Ashiya||JP|197|3
Iwata||JP|371|3
Navojoa|Sonora|MX|441|143
Guadalajara de Buga||CO|170|21
Kōnosu||JP|245|3
Cachoeirinha|Rio Grande do Sul|BR|216|4
Redditch||GB|7|9
Duhok||IQ|905|28
Pingshan|Guangdong|CN|22|0
Songyuan|Jilin|CN|81|0
Maba|Guangdong|CN|22|0
Pharr|Texas|US|34|7
Karabük||TR|1326|10
Torbat-e Ḩeydarīyeh||IR|189|20
Ouargla||DZ|1327|30
Zeeland||NL|1328|38
Tonk||IN|151|1
Upland|California|US|21|17
Blitar|East Java|ID|193|12
Torre del Greco||IT|207|15
Folsom|California|US|21|17
O'Higgins Region||CL|912|44
Baytown|Texas|US|34|7
Bugulma|Tatarstan Republic|RU|276|8
Nabari||JP|661|3
El Puerto de Santa María|Andalusia|ES|148|18
Tunja||CO|1123|21
Saint Helier||JE|1329|322
Rāj-Nāndgaon||IN|434|1
Cẩm Phả Mines||VN|1273|41
San Ramon|California|US|21|17
Dorsten|North Rhine-Westphalia|DE|51|6
Niagara Falls|Ontario|CA|90|34
Camden|New Jersey|US|141|2
Heroica Guaymas|Sonora|MX|441|143
Lake Charles|Louisiana|US|319|7
Korhogo||CI|1330|59
Kalamazoo|Michigan|US|184|83
Serilingampalle||IN|145|1
Semnan||IR|1293|20
Guangming|Jilin|CN|81|0
South Shields||GB|7|9
Virār||IN|28|1
Spanish Town||JM|1331|166
Arlington Heights|Illinois|US|82|7
Plymouth|Minnesota|US|232|7
Purmerend||NL|115|38
Maritime||TG|320|174
Haikou|Yunnan|CN|92|0
Martapura|South Kalimantan|ID|574|64
Bolu||TR|1332|10
Shaowu|Fujian|CN|102|0
El Eulma||DZ|881|30
Santa Rita|Paraíba|BR|497|42
Malkajgiri||IN|145|1
Kaiyuan|Liaoning|CN|52|0
Shāntipur||IN|103|1
San Juan Sacatepéquez||GT|161|79
Waterford|Michigan|US|184|83
Puli||TW|6|40
Marand||IR|290|20
Tārūt||SA|345|32
Ceyhan||TR|260|10
Oss||NL|387|38
Pau||FR|266|14
Lüdenscheid|North Rhine-Westphalia|DE|51|6
Jizzax|Jizzakh Region|UZ|1333|87
Evanston|Illinois|US|82|7
Faiyum||EG|818|24
Beibei|Chongqing|CN|36|0
Toledo|Paraná|BR|233|4
Ila Orangun||NG|708|16
Manteca|California|US|21|17
Jaú|São Paulo|BR|29|4
Minatitlán|Veracruz|MX|620|5
Tallaght||IE|64|118
Kendall|Florida|US|62|2
Batumi||GE|1334|144
Saïda||DZ|1335|30
Aqmola||KZ|1161|70
Weston-super-Mare||GB|7|9
Wyoming|Michigan|US|184|83
Csongrád||HU|995|58
Saki||NG|176|16
Thái Nguyên||VN|1336|41
Cornellà de Llobregat|Catalonia|ES|181|18
Colombes||FR|32|14
Loveland|Colorado|US|229|46
Deurne||BE|187|47
Cheektowaga|New York|US|25|2
North Sulawesi||ID|672|64
Kuznetsk|Penza Oblast|RU|482|8
Kings Bridge|New York|US|25|2
Marburg an der Lahn|Hesse|DE|202|6
Salto||UY|1337|135
Las Rozas de Madrid|Madrid|ES|23|18
Halifax|England|GB|7|9
Bujumbura||BI|1338|220
Yotsukaidō||JP|311|3
Monywa||MM|1339|43
Eisen||KR|472|19
Kisaran|North Sumatra|ID|253|12
Perris|California|US|21|17
Kirovo-Chepetsk|Kirov Oblast|RU|519|194
Berdsk|Novosibirsk Oblast|RU|218|152
Orihuela|Valencia|ES|339|18
Tyre||LB|1208|124
Cubatão|São Paulo|BR|29|4
Bethlehem|Pennsylvania|US|150|2
Hamakita||JP|371|3
Hormozgan||IR|766|20
Bārākpur||IN|103|1
Albany|Georgia|US|223|2
Dongtai|Jiangsu|CN|40|0
Muğla||TR|1340|10
Gyōda||JP|245|3
Encheng|Guangdong|CN|22|0
Guacara||VE|344|29
Schaumburg|Illinois|US|82|7
Hannō||JP|245|3
Palopo|South Sulawesi|ID|324|64
Mek'ele||ET|1341|73
Schiedam||NL|309|38
Neumünster|Schleswig-Holstein|DE|382|6
Zhuji|Zhejiang|CN|53|0
Kashiwazaki||JP|476|3
Gastonia|North Carolina|US|180|2
Gatchina|Leningradskaya Oblast'|RU|655|8
Caguas||PR|1342|147
Tandil|Buenos Aires|AR|278|33
Brownsville|New York|US|25|2
Union City|California|US|21|17
Beckenham||GB|7|9
Samarqand Region||UZ|921|133
Wanju||KR|359|19
Tamworth||GB|7|9
Białołeka||PL|50|23
Erode||IN|86|1
Ibb||YE|1343|90
Worcester|Western Cape|ZA|127|22
El Tigre||VE|774|29
Bolingbrook|Illinois|US|82|7
FCT||NG|329|16
Zābol||IR|567|20
Urganch|Xorazm Region|UZ|1344|133
Ryūgasaki||JP|448|3
Iowa City|Iowa|US|384|7
Târgovişte||RO|1000|27
Spijkenisse||NL|309|38
Castrop-Rauxel|North Rhine-Westphalia|DE|51|6
Ambāla||IN|269|1
Tobruk||LY|1345|92
Layton|Utah|US|337|46
Qingnian|Shandong|CN|42|0
Missouri City|Texas|US|34|7
Appleton|Wisconsin|US|243|7
Shelby|Michigan|US|184|83
Mizhou|Shandong|CN|42|0
Linshui|Hebei|CN|96|0
Nazrēt||ET|1061|73
Kırşehir||TR|1346|10
Teluknaga|West Java|ID|142|12
Daxi||TW|6|40
Herzliya||IL|515|75
Hailun|Heilongjiang|CN|57|0
Vitry-sur-Seine||FR|32|14
Aalst||BE|187|47
Jász-Nagykun-Szolnok||HU|1347|58
Mechelen||BE|187|47
Fort Myers|Florida|US|62|2
Pinhais|Paraná|BR|233|4
Boynton Beach|Florida|US|62|2
Central Greece||GR|1348|57
Shilong|Guangdong|CN|22|0
Helmond||NL|387|38
Jonesboro|Arkansas|US|445|7
Sankt Gallen||CH|1093|80
Yangp'yŏng||KR|138|19
Ungsang||KR|429|19
Sīnah||IQ|905|28
Tieli|Heilongjiang|CN|57|0
Durrës||AL|1349|172
El Jadid||MA|166|37
Lambaré||PY|1004|105
Simões Filho|Bahia|BR|155|62
Ungaran|Central Java|ID|261|12
Cerro||CU|63|50
Varginha|Minas Gerais|BR|117|4
Heihe|Heilongjiang|CN|57|0
Krishnanagar||IN|103|1
Zhaotong|Yunnan|CN|92|0
Aulnay-sous-Bois||FR|32|14
Iwamizawa||JP|162|3
Berbera||SO|959|91
Saharsa||IN|225|1
Zug||CH|1350|80
Dessau|Saxony-Anhalt|DE|426|6
Rapid City|South Dakota|US|878|46
Hulan|Heilongjiang|CN|57|0
Warner Robins|Georgia|US|223|2
Batāla||IN|255|1
Villa Alemana|Valparaiso|CL|753|44
Pātan|Bagmati Province|NP|153|111
Rochester Hills|Michigan|US|184|83
Marawi City||PH|356|11
Sinop|Mato Grosso|BR|576|180
Zhongxiang|Hubei|CN|27|0
Dehui|Jilin|CN|81|0
Khanh Hoa||VN|914|41
Qena||EG|956|24
Sittwe||MM|1351|43
Rangkasbitung|Banten|ID|312|12
Avilés|Asturias|ES|713|18
Decatur|Illinois|US|82|7
El Ejido|Andalusia|ES|148|18
Gladbeck|North Rhine-Westphalia|DE|51|6
Polatlı||TR|24|10
Klaten|Central Java|ID|261|12
La Louvière||BE|328|47
Quetzaltenango||GT|1352|79
Sinhyeon||KR|429|19
Sliven||BG|1353|86
Southfield|Michigan|US|184|83
Meiktila||MM|421|43
Sarov|Nizhny Novgorod Oblast|RU|240|8
Biratnagar||NP|1354|111
Guelma||DZ|1355|30
Jombang|East Java|ID|193|12
El Limón||VE|291|29
Vlaardingen||NL|309|38
Cuautitlán|México|MX|110|5
Bafra||TR|593|10
Ilfov||RO|1356|27
Como||IT|123|15
Nehe|Heilongjiang|CN|57|0
Yeysk|Krasnodar Krai|RU|397|8
Arnsberg|North Rhine-Westphalia|DE|51|6
Saint George|Utah|US|337|46
Pingliang|Gansu|CN|106|0
Pouso Alegre|Minas Gerais|BR|117|4
Buzuluk|Orenburg Oblast|RU|463|35
Paseh|West Java|ID|142|12
Rize||TR|1357|10
Bordj el Kiffan||DZ|65|30
Abai Region||KZ|739|70
Maladzyechna||BY|1046|81
New Britain|Connecticut|US|302|2
Rheine|North Rhine-Westphalia|DE|51|6
Jelenia Góra||PL|404|23
Lucca||IT|347|15
Kakegawa||JP|371|3
Jiangyin|Jiangsu|CN|40|0
Pangkalpinang|Bangka–Belitung Islands|ID|1358|12
Fejér||HU|1274|58
Jalai Nur|Inner Mongolia|CN|185|0
Scunthorpe||GB|7|9
Franklin|Tennessee|US|335|7
Stockton-on-Tees||GB|7|9
Kalamariá||GR|638|57
Split-Dalmatia||HR|970|126
Vysocina||CZ|1359|60
Gotenba||JP|371|3
Shaping|Guangdong|CN|22|0
Ar Rifā‘||BH|1360|223
Gwangju|Gyeonggi-do|KR|138|19
Viersen|North Rhine-Westphalia|DE|51|6
Qal‘at Bīshah||SA|560|32
Sorong|Southwest Papua|ID|1361|195
Potosí||BO|1362|88
Riobamba|Chimborazo Province|EC|1363|66
Ar Rass||SA|553|32
Dhi Qar||IQ|740|28
Ereğli|Konya|TR|343|10
Rustenburg||ZA|1129|22
Turlock|California|US|21|17
Bekes County||HU|1364|58
Bida||NG|1035|16
Eunápolis|Bahia|BR|155|62
Temple|Texas|US|34|7
Mungyeong||KR|472|19
Ağrı||TR|1365|10
Gubkin|Belgorod Oblast|RU|622|8
Delmenhorst|Lower Saxony|DE|152|6
Bhimavaram||IN|178|1
Havířov||CZ|646|60
Guadalajara|Castille-La Mancha|ES|490|18
Apple Valley|California|US|21|17
Erciş||TR|612|10
Padalarang|West Java|ID|142|12
Polokwane||ZA|1088|22
Yachimata||JP|311|3
Potchefstroom||ZA|1129|22
Esbjerg||DK|811|99
Marseille 08||FR|211|14
Botucatu|São Paulo|BR|29|4
Chaykovskiy|Perm Krai|RU|306|35
Dobrich||BG|1366|86
Katori-shi||JP|311|3
Haninge||SE|46|55
Lynwood|California|US|21|17
Waukesha|Wisconsin|US|243|7
Ravenna||IT|321|15
Lianran|Yunnan|CN|92|0
Wilmington|Delaware|US|1156|2
Almelo||NL|710|38
Gävle||SE|1367|55
An Giang||VN|1020|41
Canton|Ohio|US|125|2
Roquetas de Mar|Andalusia|ES|148|18
Palencia|Castille and León|ES|405|18
Jandira|São Paulo|BR|29|4
Gulfport|Mississippi|US|493|7
Kamigyō-ku||JP|208|3
Lecce||IT|297|15
Naesŏ||KR|429|19
Chubut||AR|1150|218
Sanjō||JP|476|3
Wakefield|England|GB|7|9
Soran||IQ|398|28
Sant Boi de Llobregat|Catalonia|ES|181|18
Pozuelo de Alarcón|Madrid|ES|23|18
Longjiang|Heilongjiang|CN|57|0
Buhe|Hubei|CN|27|0
Jacobabad||PK|39|13
Littoral||BJ|623|125
Pawtucket|Rhode Island|US|648|2
Lauderhill|Florida|US|62|2
Trento||IT|836|15
Toledo|Castille-La Mancha|ES|490|18
Rock Hill|South Carolina|US|383|2
Kfar Saba||IL|803|75
Semenyih|Selangor|MY|342|39
Rayong||TH|1368|36
Chilliwack|British Columbia|CA|279|108
Niğde||TR|1369|10
Manzanillo|Granma Province|CU|1110|50
Silver Spring|Maryland|US|205|2
Bayreuth|Bavaria|DE|83|6
Sano||JP|509|3
Bālurghāt||IN|103|1
Osijek||HR|1370|126
Myeik||MM|1371|43
Giugliano in Campania||IT|207|15
Ancash||PE|815|31
Virginia||ZA|539|22
Brits||ZA|1129|22
Kismayo||SO|1372|91
Ciamis|West Java|ID|142|12
Lüleburgaz||TR|1373|10
Oranjestad||AW||285
Lumajang|East Java|ID|193|12
Xinghua|Jiangsu|CN|40|0
Usol’ye-Sibirskoye|Irkutsk Oblast|RU|431|132
West Gulfport|Mississippi|US|493|7
Carlisle||GB|7|9
Kanoya||JP|443|3
Flower Mound|Texas|US|34|7
Anqiu|Shandong|CN|42|0
Bismarck|North Dakota|US|1050|7
Concepción de La Vega||DO|1374|65
Gouda||NL|309|38
Berdyansk|Zaporizhzhia|UA|446|26
Indramayu|West Java|ID|142|12
Troisdorf|North Rhine-Westphalia|DE|51|6
Centreville|Virginia|US|190|2
Körfez||TR|754|10
Lafayette|Indiana|US|296|114
Tochigi||JP|509|3
Passaic|New Jersey|US|141|2
Marseille 15||FR|211|14
Marugame||JP|618|3
Chengtangcun|Shandong|CN|42|0
Riverview|Florida|US|62|2
Redlands|California|US|21|17
Kaithal||IN|269|1
Missoula|Montana|US|913|46
Volyn||UA|1018|26
Rancho Cordova|California|US|21|17
Caraș-Severin County||RO|1375|27
Pori||FI|1376|89
Taza||MA|438|37
Chimoio||MZ|1377|93
Pontevedra|Galicia|ES|396|18
Zaandam||NL|115|38
Pati|Central Java|ID|261|12
Níkaia||GR|165|57
Ra'anana||IL|803|75
Sancti Spíritus||CU|1378|50
Alberton||ZA|80|22
Lakhīmpur||IN|48|1
Gießen|Hesse|DE|202|6
Ribeirão Pires|São Paulo|BR|29|4
Repentigny|Quebec|CA|182|34
Texcoco de Mora|México|MX|110|5
Acarigua||VE|1379|29
Golestan||IR|940|20
Hazāribāgh||IN|400|1
Yegor’yevsk|Moscow Oblast|RU|213|8
Busto Arsizio||IT|123|15
Port-Gentil||GA|1380|199
Vidisha||IN|133|1
Tshikapa|Kasai|CD|1381|67
Alice Springs|Northern Territory|AU|1048|266
Daxing|Beijing|CN|4|0
Lido di Ostia||IT|30|15
Cesena||IT|321|15
Awka||NG|722|16
Ijero-Ekiti||NG|850|16
Bistrița-Năsăud County||RO|1382|27
Conselheiro Lafaiete|Minas Gerais|BR|117|4
Fort McMurray|Alberta|CA|268|131
Parral|Chihuahua|MX|284|175
New Braunfels|Texas|US|34|7
Resende|Rio de Janeiro|BR|59|4
Kortrijk||BE|187|47
Gateshead||GB|7|9
Cherry Hill|New Jersey|US|141|2
Haldwani||IN|664|1
Lida||BY|744|81
Peterborough|Ontario|CA|90|34
Yashio||JP|245|3
Girón||CO|524|21
Araucária|Paraná|BR|233|4
Lisburn||GB|611|9
Harghita County||RO|1383|27
Puno||PE|947|31
Bocholt|North Rhine-Westphalia|DE|51|6
Az Zubayr||IQ|179|28
Hābra||IN|103|1
Kumbakonam||IN|86|1
Tatebayashi||JP|599|3
Tema||GH|89|69
Flagstaff|Arizona|US|154|71
Loum||CM|402|56
Nowy Sącz||PL|360|23
Catanzaro||IT|531|15
Pulandian|Liaoning|CN|52|0
Marseille 09||FR|211|14
Getxo|Basque Country|ES|475|18
La Rochelle||FR|266|14
Atibaia|São Paulo|BR|29|4
Wuchuan|Guangdong|CN|22|0
Payakumbuh|West Sumatra|ID|436|12
Várzea Paulista|São Paulo|BR|29|4
Coronel|Biobio|CL|777|44
Fernando de la Mora||PY|1004|105
Porbandar||IN|109|1
Mary||TM|1384|164
Aïn Oussera||DZ|1204|30
Detmold|North Rhine-Westphalia|DE|51|6
Champigny-sur-Marne||FR|32|14
Muncie|Indiana|US|296|114
Kabwe||ZM|1385|107
Jishu|Jilin|CN|81|0
Acre||BR|904|234
Rueil-Malmaison||FR|32|14
Chitradurga||IN|94|1
Benguela||AO|1168|96
Lelystad||NL|864|38
Weston|Florida|US|62|2
Yuxi|Yunnan|CN|92|0
Marka||SO|1386|91
Shibata||JP|476|3
Gamagōri||JP|136|3
Nitra||SK|1387|127
Izumiōtsu||JP|113|3
Brindisi||IT|297|15
Toride||JP|448|3
Nusaybin||TR|1062|10
Thānesar||IN|269|1
Guaynabo||PR|1388|147
Tiruvannamalai||IN|86|1
Antibes||FR|211|14
Salihli||TR|814|10
Alchevsk|Luhansk|UA|649|26
Ereğli|Zonguldak Province|TR|1310|10
Pavlohrad|Dnipropetrovsk|UA|364|26
Kabankalan||PH|376|11
Anand||IN|109|1
Subotica||RS|695|78
Marudi|Sarawak|MY|473|120
Liepāja||LV|1389|171
Žilina||SK|1390|127
Garanhuns|Pernambuco|BR|273|84
Gandia|Valencia|ES|339|18
Mihara||JP|257|3
Quevedo|Los Ríos|EC|1391|66
Punta Cana||DO|1247|65
Fylde||GB|7|9
Mackay|Queensland|AU|122|98
Alphen aan den Rijn||NL|309|38
Frederick|Maryland|US|205|2
Tirmiz|Surxondaryo Region|UZ|1392|133
Nawābganj|Rajshahi Division|BD|562|25
Pasco|Washington|US|177|17
Pittsburg|California|US|21|17
Plaines Wilhems||MU|1309|189
Ra’s Bayrūt||LB|70|124
Muzaffargarh||PK|84|13
Araruama|Rio de Janeiro|BR|59|4
Catanduva|São Paulo|BR|29|4
Baliuag||PH|250|11
Marsala||IT|244|15
Palatine|Illinois|US|82|7
Phitsanulok||TH|1393|36
Bangil|East Java|ID|193|12
Ushiku||JP|448|3
Los Teques||VE|647|29
Paisley||GB|238|9
Glyfáda||GR|165|57
North Richland Hills|Texas|US|34|7
Kānchrāpāra||IN|103|1
Kozan||TR|260|10
Union City|New Jersey|US|141|2
Kissimmee|Florida|US|62|2
Rustaq||OM|1394|140
Khenchela||DZ|1395|30
Inisa||NG|708|16
Villa Mercedes|San Luis|AR|1011|248
Bracknell||GB|7|9
Dubrovnik||HR|1396|126
Tepexpan|México|MX|110|5
Treviso||IT|286|15
Yozgat||TR|1397|10
Newmarket|Ontario|CA|90|34
Port Dickson|Negeri Sembilan|MY|619|39
Muridke||PK|84|13
Qianzhou|Hunan|CN|120|0
Çanakkale||TR|1398|10
Sant Cugat del Vallès|Catalonia|ES|181|18
Wasit||IQ|840|28
Saint-Maur-des-Fossés||FR|32|14
Tulancingo|Hidalgo|MX|629|5
Walnut Creek|California|US|21|17
Trøndelag||NO|919|121
Kristiansand||NO|1399|121
Borås||SE|391|55
Franco da Rocha|São Paulo|BR|29|4
Newcastle under Lyme||GB|7|9
Montserrado County||LR|310|185
Mahbūbnagar||IN|145|1
Mỹ Tho||VN|1081|41
Pesaro||IT|677|15
Zlín||CZ|1400|60
Rodriguez||PH|220|11
Patnos||TR|1365|10
San Mateo|Calabarzon|PH|220|11
Dimāpur||IN|1401|1
Crewe||GB|7|9
Mount Vernon|New York|US|25|2
Conroe|Texas|US|34|7
Chatham||GB|7|9
Dothan|Alabama|US|322|7
Loja||EC|1402|66
Anzhero-Sudzhensk|Kuzbass|RU|425|145
Pisa||IT|347|15
Tuxtepec|Oaxaca|MX|877|5
São Tomé||ST|1403|297
Cabo Frio|Rio de Janeiro|BR|59|4
Waterloo|Iowa|US|384|7
Kashihara||JP|113|3
León||NI|1404|123
Ceuta||ES|1405|277
Maple Grove|Minnesota|US|232|7
Varese||IT|123|15
Troitsk|Chelyabinsk|RU|285|35
Sepatan|West Java|ID|142|12
Arona|Canary Islands|ES|394|137
Framingham|Massachusetts|US|163|2
Red Deer|Alberta|CA|268|131
Robertsonpet||IN|94|1
Torrent|Valencia|ES|339|18
Hove||GB|7|9
Suleja||NG|1035|16
Volos||GR|1079|57
Azov|Rostov|RU|281|8
Bistriţa||RO|1382|27
Redondo Beach|California|US|21|17
San Carlos de Bariloche|Rio Negro|AR|1207|154
Reşiţa||RO|1375|27
Ji Paraná|Rondônia|BR|807|216
Chhindwāra||IN|133|1
Mandya||IN|94|1
Hoorn||NL|115|38
Bossier City|Louisiana|US|319|7
Sapele||NG|749|16
Sesto San Giovanni||IT|123|15
Qūchān||IR|189|20
Qinzhou|Guangxi|CN|395|0
Talisay|Central Visayas|PH|401|11
Sandnes||NO|1012|121
Calais||FR|222|14
Norderstedt|Schleswig-Holstein|DE|382|6
Araras|São Paulo|BR|29|4
Yorba Linda|California|US|21|17
Södertälje||SE|46|55
Poá|São Paulo|BR|29|4
Arezzo||IT|347|15
Vitória de Santo Antão|Pernambuco|BR|273|84
Masjed Soleymān||IR|415|20
Aylesbury||GB|7|9
Amapá||BR|767|101
Latina|Lazio|IT|30|15
Kaspiysk|Dagestan|RU|496|8
East Kilbride||GB|238|9
Ialomița County||RO|1406|27
Umuarama|Paraná|BR|233|4
Nablus|West Bank|PS|1008|197
Woodbury|Minnesota|US|232|7
Tebingtinggi|North Sumatra|ID|253|12
Lüneburg|Lower Saxony|DE|152|6
Karatsu||JP|969|3
Eau Claire|Wisconsin|US|243|7
Waldorf|Maryland|US|205|2
Apucarana|Paraná|BR|233|4
Forest Hills|New York|US|25|2
Saint-Louis||SN|1407|82
Béziers||FR|267|14
Konin||PL|450|23
Iizuka||JP|215|3
Kedungwuni|Central Java|ID|261|12
Bānkura||IN|103|1
Davis|California|US|21|17
Diourbel Region||SN|787|82
Glen Burnie|Maryland|US|205|2
Villa Canales||GT|161|79
Camarillo|California|US|21|17
Lianjiang|Guangdong|CN|22|0
Linxi|Hebei|CN|96|0
Celle|Lower Saxony|DE|152|6
Atyrau Oblisi||KZ|977|246
Victoria|Texas|US|34|7
Al Faḩāḩīl||KW|358|181
Mayagüez||PR|1408|147
Bandar-e Anzalī||IR|532|20
Muricay||PH|728|11
Hājīpur||IN|225|1
Gondā City||IN|48|1
Gaithersburg|Maryland|US|205|2
Bhuj||IN|109|1
Ōbu||JP|136|3
Zhangye|Gansu|CN|106|0
Kangding|Sichuan|CN|37|0
Zliten||LY|720|92
Bulaon||PH|250|11
Jacksonville|North Carolina|US|180|2
Hindupur||IN|178|1
Laghouat||DZ|1409|30
Ozersk|Chelyabinsk|RU|285|35
Yessentuki|Stavropol Kray|RU|602|8
South San Francisco|California|US|21|17
Dongsheng|Inner Mongolia|CN|185|0
Kairouan||TN|1410|97
Ílion||GR|165|57
Chiclana de la Frontera|Andalusia|ES|148|18
Mamoudzou||YT|1411|271
Hadera||IL|719|75
Dinslaken|North Rhine-Westphalia|DE|51|6
Lysychansk|Luhansk|UA|649|26
Santa Cruz do Sul|Rio Grande do Sul|BR|216|4
Muan||KR|640|19
Shillong||IN|1412|1
Kenner|Louisiana|US|319|7
Klin|Moscow Oblast|RU|213|8
Jackson Heights|New York|US|25|2
Pālghāt||IN|314|1
Wako||JP|245|3
Velsen-Zuid||NL|115|38
Meihekou|Jilin|CN|81|0
Rockville|Maryland|US|205|2
Palmerston North|Manawatu-Wanganui|NZ|1413|117
Jackson|Tennessee|US|335|7
Guaratinguetá|São Paulo|BR|29|4
Sarnia|Ontario|CA|90|34
Hatsukaichi||JP|257|3
Yuba City|California|US|21|17
Ede||NL|477|38
Portland|Maine|US|685|2
Chanthaburi||TH|1414|36
Pita Kotte||LK|236|103
Palo Alto|California|US|21|17
Casas Adobes|Arizona|US|154|71
Marysville|Washington|US|177|17
Piotrków Trybunalski||PL|357|23
Trelew|Chubut|AR|1150|218
Tibet||CN|1296|0
Hongch’ŏn||KR|694|19
Batang|Central Java|ID|261|12
Banská Bystrica||SK|1415|127
Xingcheng|Liaoning|CN|52|0
Bamberg|Bavaria|DE|83|6
Lishui|Zhejiang|CN|53|0
Mutare||ZW|1416|104
South Jordan|Utah|US|337|46
Godhra||IN|109|1
Apatzingán|Michoacán|MX|414|5
Tsurusaki||JP|511|3
Manresa|Catalonia|ES|181|18
Mehedinți County||RO|1250|27
Kishangarh||IN|151|1
Oshkosh|Wisconsin|US|243|7
North Little Rock|Arkansas|US|445|7
Homestead|Florida|US|62|2
Nabatîyé et Tahta||LB|1417|124
Tocantins||BR|1029|236
Saint-Jean-sur-Richelieu|Quebec|CA|182|34
Akhisar||TR|814|10
Vorkuta|Komi|RU|817|8
Linhares|Espírito Santo|BR|535|4
Bayside|New York|US|25|2
Rugby||GB|7|9
Bălţi||MD|1418|162
Araguaína|Tocantins|BR|1029|236
Renqiu|Hebei|CN|96|0
Karachayevo-Cherkesiya Republic||RU|1165|8
Santa Tecla||SV|1419|129
Xinshi|Hubei|CN|27|0
Bayonne|New Jersey|US|141|2
Rānīganj||IN|103|1
Bundaberg|Queensland|AU|122|98
Eagan|Minnesota|US|232|7
Kaolack||SN|1420|82
Shumen||BG|1421|86
La Rioja||ES|1006|18
Delray Beach|Florida|US|62|2
Slatina||RO|1094|27
Al Ḩawāmidīyah||EG|175|24
Kushtia||BD|355|25
Xinyi|Guangdong|CN|22|0
Pīlibhīt||IN|48|1
Changnyeong||KR|429|19
Chengzihe|Heilongjiang|CN|57|0
Xishan|Hunan|CN|120|0
Çerkezköy||TR|916|10
Kropotkin|Krasnodar Krai|RU|397|8
Hasselt||BE|187|47
Lagos de Moreno|Jalisco|MX|235|5
Salford||GB|7|9
Beāwar||IN|151|1
Marg‘ilon|Fergana|UZ|1187|87
Furukawa||JP|275|3
Villa María|Cordoba|AR|249|48
Johnson City|Tennessee|US|335|2
Leskovac||RS|88|78
San Sebastián de los Reyes|Madrid|ES|23|18
Shadrinsk|Kurgan Oblast|RU|626|35
Taunggyi||MM|1422|43
Osogbo||NG|708|16
Pamanukan|West Java|ID|142|12
Abohar||IN|255|1
Lugano||CH|1423|80
Dale City|Virginia|US|190|2
Tumbes||PE|1424|31
Moga||IN|255|1
Cedar Park|Texas|US|34|7
Cadiz|Western Visayas|PH|376|11
Malambo||CO|280|21
Ostend||BE|187|47
Sint-Niklaas||BE|187|47
Shikarpur||PK|39|13
Parkchester|New York|US|25|2
Sawangan|West Java|ID|142|12
Atascocita|Texas|US|34|7
Saint Cloud|Minnesota|US|232|7
Ellicott City|Maryland|US|205|2
Laguna Niguel|California|US|21|17
Temixco|Morelos|MX|666|5
Saint Charles|Missouri|US|242|7
Ciudad Guzmán|Jalisco|MX|235|5
Harlingen|Texas|US|34|7
Rafaḩ|Gaza Strip|PS|769|186
Seosan||KR|582|19
Asker||NO|1425|121
Hechuan|Chongqing|CN|36|0
Gela||IT|244|15
Pistoia||IT|347|15
Győr-Moson-Sopron||HU|1122|58
Xinyu|Jiangxi|CN|164|0
Comitán|Chiapas|MX|420|5
Shimada||JP|371|3
Takefu||JP|765|3
Lethbridge|Alberta|CA|268|131
Sri Jayewardenepura Kotte||LK|236|103
Bergen op Zoom||NL|387|38
San Clemente|California|US|21|17
West Lynchburg|Virginia|US|190|2
Kisi||NG|176|16
Deoria||IN|48|1
Framingham Center|Massachusetts|US|163|2
Purley||GB|7|9
Fangshan|Beijing|CN|4|0
Schenectady|New York|US|25|2
Vyborg|Leningradskaya Oblast'|RU|655|8
Guildford||GB|7|9
Esmeraldas|Minas Gerais|BR|117|4
Vanadzor||AM|1426|142
Aschaffenburg|Bavaria|DE|83|6
Peloponnese||GR|1427|57
Pattaya||TH|951|36
Dunkerque||FR|222|14
Shrewsbury||GB|7|9
Magangué||CO|368|21
Amasya||TR|1428|10
Reutov|Moscow Oblast|RU|213|8
Broomfield|Colorado|US|229|46
Ames|Iowa|US|384|7
Szombathely||HU|1429|58
Shawnee|Kansas|US|380|7
Maple Ridge|British Columbia|CA|279|108
Conway|Arkansas|US|445|7
Mojokerto|East Java|ID|193|12
Okegawa||JP|245|3
East Orange|New Jersey|US|141|2
Hassan||IN|94|1
Barnsley||GB|7|9
Punto Fijo||VE|1171|29
David||PA|1430|150
Focșani||RO|1276|27
Khardah||IN|103|1
Skokie|Illinois|US|82|7
Caserta||IT|207|15
Aubervilliers||FR|32|14
Al-Qadisiyah||IQ|835|28
Muş||TR|1431|10
Neubrandenburg|Mecklenburg-Vorpommern|DE|607|6
Yavatmāl||IN|28|1
Hālīsahar||IN|103|1
Daytona Beach|Florida|US|62|2
Koch'ang||KR|359|19
Birigui|São Paulo|BR|29|4
Bizerte||TN|1432|97
West Bloomfield Township|Michigan|US|184|83
Eskilstuna||SE|1433|55
Panvel||IN|28|1
Tamarac|Florida|US|62|2
San Antonio|Valparaiso|CL|753|44
Nador||MA|790|37
Miki||JP|197|3
Tournai||BE|328|47
Inowrocław||PL|598|23
Youngstown|Ohio|US|125|2
Nizip||TR|301|10
Kilis||TR|1434|10
Choloma||HN|747|116
Lubin||PL|404|23
Lodi|California|US|21|17
Ferrol|Galicia|ES|396|18
Brossard|Quebec|CA|182|34
Greenville|South Carolina|US|383|2
Cape Coast||GH|1435|69
Lubu|Guangdong|CN|22|0
Capelle aan den IJssel||NL|309|38
Naples|Florida|US|62|2
Titāgarh||IN|103|1
Sihanoukville||KH|1436|113
Vélez-Málaga|Andalusia|ES|148|18
Hafizabad||PK|84|13
Fatsa||TR|1197|10
Lowestoft||GB|7|9
Jinsha|Jiangsu|CN|40|0
Reconquista|Santa Fe|AR|300|48
Ciudad Río Bravo|Tamaulipas|MX|507|153
Yicheng|Jiangsu|CN|40|0
Ciudad Real|Castille-La Mancha|ES|490|18
Ducheng|Guangdong|CN|22|0
Cileunyi|West Java|ID|142|12
Magelang|Central Java|ID|261|12
Sóc Trăng||VN|957|41
Siedlce||PL|50|23
Gosport||GB|7|9
Shenjiamen|Zhejiang|CN|53|0
Mostar||BA|204|134
Mansfield|Texas|US|34|7
Assis|São Paulo|BR|29|4
Solna||SE|46|55
Bilqās||EG|675|24
Santa Cruz|California|US|21|17
Pico Rivera|California|US|21|17
Madera|California|US|21|17
Nelspruit||ZA|782|22
Gongju||KR|582|19
Navoiy||UZ|1437|133
Pleiku||VN|1060|41
Boli|Heilongjiang|CN|57|0
Al Buraymī||OM|1438|140
Mijas|Andalusia|ES|148|18
Xiaoshan|Zhejiang|CN|53|0
Cuddapah||IN|178|1
New South Memphis|Tennessee|US|335|7
Bettiah||IN|225|1
Enshi|Hubei|CN|27|0
Koronadal||PH|381|11
Janesville|Wisconsin|US|243|7
West Des Moines|Iowa|US|384|7
Hāthras||IN|48|1
Ticino||CH|1423|80
Inuyama||JP|136|3
Barretos|São Paulo|BR|29|4
‘Ajlūn||JO|1439|100
Voskresensk|Moscow Oblast|RU|213|8
Colatina|Espírito Santo|BR|535|4
Teófilo Otoni|Minas Gerais|BR|117|4
Cannes||FR|211|14
Lippstadt|North Rhine-Westphalia|DE|51|6
Ash Shafā||SA|95|32
Kyosai||KR|429|19
Montebello|California|US|21|17
Guaíba|Rio Grande do Sul|BR|216|4
Maluku||ID|783|195
Bunbury|Western Australia|AU|149|136
Yevpatoriya|Crimea|UA|776|161
Fuorigrotta||IT|207|15
Lalitpur||IN|48|1
Melilla||ES|1440|277
Kolār||IN|94|1
Wuchang|Heilongjiang|CN|57|0
Aalen|Baden-Wurttemberg|DE|101|6
Guarapari|Espírito Santo|BR|535|4
Balqash|Karaganda|KZ|541|70
Coronel Fabriciano|Minas Gerais|BR|117|4
Bāneh||IR|772|20
Phalaborwa||ZA|1088|22
Kamloops|British Columbia|CA|279|108
Mérignac||FR|266|14
Yangsan||KR|429|19
Itaguaí|Rio de Janeiro|BR|59|4
Cukai|Terengganu|MY|755|39
Georgetown|Texas|US|34|7
Alpharetta|Georgia|US|223|2
Lorain|Ohio|US|125|2
Yongchuan|Chongqing|CN|36|0
Bowling Green|Kentucky|US|470|7
Charallave||VE|647|29
Kresek|West Java|ID|142|12
Flatlands|New York|US|25|2
Dundalk|Maryland|US|205|2
Cizre||TR|1441|10
Citeureup|West Java|ID|142|12
Southall||GB|7|9
Neuwied|Rheinland-Pfalz|DE|316|6
Kohat||PK|416|13
Ximeicun|Fujian|CN|102|0
Unna|North Rhine-Westphalia|DE|51|6
Kukichūō||JP|245|3
Halmstad||SE|1442|55
Eden Prairie|Minnesota|US|232|7
North Bergen|New Jersey|US|141|2
Rubí|Catalonia|ES|181|18
Palo Negro||VE|291|29
Sonārgaon||BD|8|25
Zárate|Buenos Aires|AR|278|33
Yishui|Shandong|CN|42|0
Florence-Graham|California|US|21|17
Waltham|Massachusetts|US|163|2
Zayed City||AE|146|74
Rafaela|Santa Fe|AR|300|48
Mineralnye Vody|Stavropol Kray|RU|602|8
Cheyenne|Wyoming|US|1133|46
Northern Cape||ZA|1278|22
Man||CI|1443|59
Satsumasendai||JP|443|3
Hanamaki||JP|688|3
Cinisello Balsamo||IT|123|15
West Hartford|Connecticut|US|302|2
Disūq||EG|1221|24
Bingöl||TR|1444|10
Rio das Ostras|Rio de Janeiro|BR|59|4
Birobidzhan|Jewish Autonomous Oblast|RU|1445|122
Thanh Hóa||VN|1446|41
Plauen|Saxony|DE|264|6
Kandy||LK|1447|103
Al Marqab||LY|1017|92
Elbistan||TR|610|10
Rogers|Arkansas|US|445|7
Heyuan|Guangdong|CN|22|0
Mandsaur||IN|133|1
Baijiantan|Xinjiang|CN|124|0
Hagonoy||PH|250|11
Kufa||IQ|642|28
Gondiā||IN|28|1
Kafr el-Sheikh||EG|1221|24
Carol City|Florida|US|62|2
García|Nuevo León|MX|323|52
Tordher||PK|416|13
Guanabacoa||CU|63|50
Coahuila (Piedras Negras)||MX|447|153
Kamensk-Shakhtinskiy|Rostov|RU|281|8
Itabira|Minas Gerais|BR|117|4
Piła||PL|450|23
Encinitas|California|US|21|17
Belovo|Kuzbass|RU|425|145
Sātkhira||BD|355|25
Cà Mau||VN|1448|41
Stafford||GB|7|9
Votorantim|São Paulo|BR|29|4
Dalai|Jilin|CN|81|0
Maitland|New South Wales|AU|47|68
Adygeya Republic||RU|1053|8
Angren|Tashkent Region|UZ|1095|87
Alytus||LT|1449|148
Chekhov|Moscow Oblast|RU|213|8
Växjö||SE|1450|55
Nizwá||OM|1451|140
Changping|Beijing|CN|4|0
Haverhill|Massachusetts|US|163|2
Sertãozinho|São Paulo|BR|29|4
Lamezia Terme||IT|531|15
Rajapalaiyam||IN|86|1
Mysłowice||PL|283|23
Jupiter|Florida|US|62|2
Sekondi-Takoradi||GH|1120|69
Yala||TH|1452|36
Umm Al Quwain City||AE|1453|74
Yenakiyeve|Donetsk|UA|370|26
Pernik||BG|1454|86
Santana de Parnaíba|São Paulo|BR|29|4
Pergamino|Buenos Aires|AR|278|33
Council Bluffs|Iowa|US|384|7
Royal Tunbridge Wells||GB|7|9
Bagé|Rio Grande do Sul|BR|216|4
Wellington|Florida|US|62|2
Lianzhou|Guangdong|CN|22|0
Dārjiling||IN|103|1
Mingelchaur||AZ|1455|106
West Coon Rapids|Minnesota|US|232|7
Aïn Beïda||DZ|1456|30
Şabrātah||LY|1039|92
Passos|Minas Gerais|BR|117|4
Banyuwangi|East Java|ID|193|12
North Miami|Florida|US|62|2
Abū Kabīr||EG|860|24
Hamilton|Ohio|US|125|2
Mohali||IN|255|1
North Port|Florida|US|62|2
Chiguayante|Biobio|CL|777|44
Tulare|California|US|21|17
Qalyub||EG|1134|24
Baraki||DZ|65|30
Pālanpur||IN|109|1
Obuase||GH|353|69
Coon Rapids|Minnesota|US|232|7
Salto|São Paulo|BR|29|4
Ad-Damazin||SD|1457|53
Sirajganj||BD|562|25
Dongcun|Shandong|CN|42|0
Fuengirola|Andalusia|ES|148|18
Herten|North Rhine-Westphalia|DE|51|6
Millcreek|Utah|US|337|46
Bourges||FR|464|14
La Habra|California|US|21|17
Blaine|Minnesota|US|232|7
Nacala||MZ|1111|93
Auburn|Alabama|US|322|7
San Juan|National Capital Region|PH|98|11
Yawata||JP|208|3
Dam Dam||IN|103|1
Danjiangkou|Hubei|CN|27|0
Lake Elsinore|California|US|21|17
Sur||OM|1458|140
Oleksandriya|Kirovohrad|UA|938|26
Itō||JP|371|3
Ilioúpoli||GR|165|57
Hardoī||IN|48|1
Al Jawf Region||SA|1084|32
Battambang||KH|1459|113
Asbest|Sverdlovsk Oblast|RU|231|35
Ratchaburi||TH|1460|36
Pārsābād||IR|699|20
Puruliya||IN|103|1
Tepatitlán de Morelos|Jalisco|MX|235|5
Călărași County||RO|1461|27
Ubá|Minas Gerais|BR|117|4
Ourinhos|São Paulo|BR|29|4
Zhongshu|Yunnan|CN|92|0
Huazhou|Guangdong|CN|22|0
Gabès||TN|1462|97
Benidorm|Valencia|ES|339|18
Carmichael|California|US|21|17
Herford|North Rhine-Westphalia|DE|51|6
Yobe State||NG|1463|16
Umm Qaşr||IQ|179|28
Szolnok||HU|1347|58
Dibrugarh||IN|466|1
Kazo||JP|245|3
Yukuhashi||JP|215|3
White Rock|British Columbia|CA|279|108
Trindade|Goiás|BR|330|4
Arapongas|Paraná|BR|233|4
Longquan|Yunnan|CN|92|0
Yatou|Shandong|CN|42|0
Akhmīm||EG|1015|24
Olavarría|Buenos Aires|AR|278|33
Grevenbroich|North Rhine-Westphalia|DE|51|6
Ostrowiec Świętokrzyski||PL|868|23
Palwal||IN|269|1
Cárdenas|Tabasco|MX|715|5
Weimar|Thuringia|DE|468|6
Al Shamkhah City||AE|146|74
Al Maţarīyah||EG|675|24
Masaya||NI|1464|123
Lingyuan|Liaoning|CN|52|0
Taylor|Michigan|US|184|83
Sault Ste. Marie|Ontario|CA|90|34
Ellesmere Port||GB|7|9
Assen||NL|1231|38
Nalgonda||IN|145|1
Nakhon Sawan||TH|1465|36
Tenri||JP|589|3
Karakalpakstan||UZ|1083|133
Burnsville|Minnesota|US|232|7
Monterey Park|California|US|21|17
Cikarang|West Java|ID|142|12
Ziguinchor||SN|1466|82
Bhadreswar||IN|103|1
Haeju||KP|1467|54
Vejalpur||IN|109|1
Facatativá||CO|756|21
Duyun|Guizhou|CN|313|0
Castro Valley|California|US|21|17
Anseong||KR|138|19
Queenstown|Eastern Cape|ZA|385|22
Chikmagalūr||IN|94|1
Beni|North Kivu|CD|1468|67
Pingdu|Shandong|CN|42|0
Trincomalee||LK|1469|103
Irvington|New Jersey|US|141|2
Saint-Nazaire||FR|349|14
Raigarh||IN|434|1
Tagiura||LY|119|92
Gaoyou|Jiangsu|CN|40|0
Yulinshi|Shaanxi|CN|45|0
Río Gallegos|Santa Cruz|AR|1470|269
Rocklin|California|US|21|17
Kerpen|North Rhine-Westphalia|DE|51|6
Guntakal Junction||IN|178|1
Arjawinangun|West Java|ID|142|12
Keratsíni||GR|165|57
Utica|New York|US|25|2
Dazaifu||JP|215|3
Araguari|Minas Gerais|BR|117|4
Kladno||CZ|879|60
Malden|Massachusetts|US|163|2
Hanting|Shandong|CN|42|0
National City|California|US|21|17
Kamchatka||RU|931|253
Corumbá|Mato Grosso do Sul|BR|462|170
Silang||PH|220|11
Tongren|Guizhou|CN|313|0
Elbasan||AL|1471|172
Kūhdasht||IR|793|20
Alcalá de Guadaira|Andalusia|ES|148|18
Hakkâri||TR|1472|10
Valais||CH|1473|80
Siemianowice Śląskie||PL|283|23
Xihe|Hubei|CN|27|0
Ünye||TR|1197|10
Maebaru-chūō||JP|215|3
Jhelum||PK|84|13
Springfield|Oregon|US|317|17
Bethesda|Maryland|US|205|2
Prince George|British Columbia|CA|279|108
Kars||TR|1474|10
Yambol||BG|1475|86
Terre Haute|Indiana|US|296|114
Vineland|New Jersey|US|141|2
Nieuwegein||NL|621|38
Duobao|Hubei|CN|27|0
Arraiján||PA|1476|150
Peterhof|St.-Petersburg|RU|55|8
Genk||BE|187|47
Erechim|Rio Grande do Sul|BR|216|4
Sishui|Shandong|CN|42|0
Ostrów Wielkopolski||PL|450|23
Junín|Buenos Aires|AR|278|33
San Jose|Mimaropa|PH|852|11
Fulda|Hesse|DE|202|6
San Marcos|Texas|US|34|7
Jalālābād|Nangarhar|AF|1477|72
Gangāpur||IN|151|1
Colón||PA|1478|150
Brentwood|New York|US|25|2
Bạc Liêu||VN|1448|41
Gantang|Hunan|CN|120|0
Lakeville|Minnesota|US|232|7
Huaidian|Henan|CN|77|0
Deoli||IN|33|1
West Allis|Wisconsin|US|243|7
Kroonstad||ZA|539|22
Veenendaal||NL|621|38
Redmond|Washington|US|177|17
Cupertino|California|US|21|17
Putatan|Sabah|MY|542|120
Dormagen|North Rhine-Westphalia|DE|51|6
Taylorsville|Utah|US|337|46
Haskovo||BG|1479|86
Bergheim|North Rhine-Westphalia|DE|51|6
La Ceiba||HN|1480|116
Bam||IR|544|20
Bristol|Connecticut|US|302|2
Moore|Oklahoma|US|331|7
Gardena|California|US|21|17
Minusinsk|Krasnoyarsk Krai|RU|318|128
Petaluma|California|US|21|17
Yiwu|Zhejiang|CN|53|0
Jinjiang|Fujian|CN|102|0
Grand Junction|Colorado|US|229|46
Sarkand|Zhetysu Region|KZ|1199|70
Altamura||IT|297|15
Folkestone||GB|7|9
Depok|Yogyakarta|ID|528|12
Georgiyevsk|Stavropol Kray|RU|602|8
Yelabuga|Tatarstan Republic|RU|276|8
Naro-Fominsk|Moscow Oblast|RU|213|8
Garbsen|Lower Saxony|DE|152|6
Casper|Wyoming|US|1133|46
Zeist||NL|621|38
Fujin|Heilongjiang|CN|57|0
Rowlett|Texas|US|34|7
Hounslow||GB|7|9
Tanabe|Wakayama|JP|580|3
Siwān||IN|225|1
Yên Vinh||VN|1193|41
Huaicheng|Guangdong|CN|22|0
Japeri|Rio de Janeiro|BR|59|4
Parakou||BJ|1481|125
La Mesa|California|US|21|17
Pine Hills|Florida|US|62|2
Guidonia Montecelio||IT|30|15
Lucheng|Anhui|CN|114|0
Keningau|Sabah|MY|542|120
Hede|Jiangsu|CN|40|0
Damoh||IN|133|1
Bensonhurst|New York|US|25|2
Coney Island|New York|US|25|2
Riohacha||CO|1262|21
Meriden|Connecticut|US|302|2
Al Fāw||IQ|179|28
Olmaliq|Tashkent Region|UZ|1095|87
Vespasiano|Minas Gerais|BR|117|4
Lengshuitan|Hunan|CN|120|0
Pontiac|Michigan|US|184|83
Novi Pazar||RS|88|78
Akbarābād||IR|325|20
Ōmihachiman||JP|681|3
Midyat||TR|1062|10
Campo Largo|Paraná|BR|233|4
Ādilābād||IN|145|1
Jazan Region||SA|1186|32
Port Orange|Florida|US|62|2
Hamden|Connecticut|US|302|2
Chinandega||NI|1482|123
Lakewood|Washington|US|177|17
Talara||PE|799|31
Madeira||PT|1259|255
Khanpur||PK|84|13
Wangqing|Jilin|CN|81|0
Colmar||FR|262|14
Ponferrada|Castille and León|ES|405|18
Fountainebleau|Florida|US|62|2
Qashqadaryo||UZ|1102|133
Srikakulam||IN|178|1
Lucerne||CH|1483|80
Østfold||NO|1313|121
Kigoma||TZ|1484|45
Duitama||CO|1123|21
Uppal Kalan||IN|145|1
Prabumulih|South Sumatra|ID|305|12
Fasā||IR|325|20
Saint Clair Shores|Michigan|US|184|83
Springfield|Ohio|US|125|2
Phuket||TH|1485|36
Wrexham||GB|332|9
Apopa||SV|299|129
Sunzha|Ingushetiya Republic|RU|990|8
Dār Kulayb||BH|1360|223
Jetpur||IN|109|1
Toamasina||MG|1486|94
Great Falls|Montana|US|913|46
Saku||JP|590|3
Morbi||IN|109|1
Bukavu|South Kivu|CD|1487|67
Hekinan||JP|136|3
Curepipe||MU|1309|189
Vila Nova de Gaia|Porto|PT|773|63
Oum el Bouaghi||DZ|1456|30
Settat||MA|166|37
Chapel Hill|North Carolina|US|180|2
Alto Paraná Department||PY|825|105
Sukagawa||JP|594|3
Pātan|Gujarat|IN|109|1
Manzini||SZ|1488|258
Fukuchiyama||JP|208|3
Rivas-Vaciamadrid|Madrid|ES|23|18
Rantauprapat|North Sumatra|ID|253|12
Iğdır||TR|1489|10
Chernogorsk|Khakasiya Republic|RU|986|128
Huntington Park|California|US|21|17
Bet Shemesh||IL|338|75
Bethal||ZA|782|22
Torquay||GB|7|9
Moriyama||JP|681|3
Stargard||PL|564|23
Lancaster|Pennsylvania|US|150|2
Digos||PH|367|11
Dong Nai||VN|743|41
Coconut Creek|Florida|US|62|2
Nevşehir||TR|1490|10
Khuzdar||PK|595|13
Belawan|North Sumatra|ID|253|12
Hurghada||EG|1491|24
Quartu Sant'Elena||IT|572|15
Western Area||SL|348|163
Tsuruga||JP|765|3
Zelenogorsk|Krasnoyarsk Krai|RU|318|128
Most||CZ|1283|60
Cavite City||PH|220|11
Majadahonda|Madrid|ES|23|18
Zipaquirá||CO|756|21
Tatuí|São Paulo|BR|29|4
Idaho Falls|Idaho|US|770|201
Khanna||IN|255|1
San Rafael|California|US|21|17
Hòa Bình||VN|1492|41
Cholula|Puebla|MX|265|5
Silifke||TR|487|10
Botad||IN|109|1
Polatsk||BY|705|81
Hanchuan|Hubei|CN|27|0
Rishra||IN|103|1
M'Sila||DZ|1493|30
Noblesville|Indiana|US|296|114
Sayhāt||SA|345|32
Marietta|Georgia|US|223|2
Quảng Ninh||VN|1273|41
Qiongshan|Hainan|CN|494|0
Karlstad||SE|1494|55
Fairfield|Connecticut|US|302|2
Campiña|Andalusia|ES|148|18
Owensboro|Kentucky|US|470|7
North York|Ontario|CA|90|34
Eastvale|California|US|21|17
Xiangxiang|Hunan|CN|120|0
Royal Oak|Michigan|US|184|83
Deqing|Zhejiang|CN|53|0
Matsutō||JP|506|3
Lod||IL|803|75
Brentwood|California|US|21|17
Carlsbad Region||CZ|1495|60
San Martín|Mendoza|AR|362|190
Yasuj||IR|1496|20
Newfoundland and Labrador (St. John's)||CA|1192|260
Mitrovicë||XK|1497|78
Azamgarh||IN|48|1
Mokopane||ZA|1088|22
Den Helder||NL|115|38
Maidenhead||GB|7|9
North Savo||FI|1281|89
Yanjiang|Sichuan|CN|37|0
Kingswood||GB|7|9
Yelahanka||IN|94|1
Tuguegarao||PH|844|11
Khalándrion||GR|165|57
Dubuque|Iowa|US|384|7
Messaad||DZ|1204|30
Mishan|Heilongjiang|CN|57|0
Singkawang|West Kalimantan|ID|667|200
Kopeysk|Chelyabinsk|RU|285|35
Nenjiang|Heilongjiang|CN|57|0
Pabianice||PL|357|23
Gbongan||NG|708|16
Brookline|Massachusetts|US|163|2
Silopi||TR|1441|10
Ternate|North Maluku|ID|1498|195
Novi|Michigan|US|184|83
Ar Raqqah||SY|1499|61
Wesel|North Rhine-Westphalia|DE|51|6
Bontang|East Kalimantan|ID|696|64
Taunton|England|GB|7|9
Dadu||PK|39|13
Gudivāda||IN|178|1
Des Plaines|Illinois|US|82|7
Tamano||JP|390|3
Gojra||PK|84|13
Orland Park|Illinois|US|82|7
Cagua||VE|291|29
Connacht||IE|1277|118
Medicine Hat|Alberta|CA|268|131
Bartlett|Tennessee|US|335|7
Woodland|California|US|21|17
Tsushima||JP|136|3
Kāshmar||IR|189|20
Patos|Paraíba|BR|497|42
Bender||MD|1500|162
Vol’sk|Saratov Oblast|RU|333|157
Gniezno||PL|450|23
Horsens||DK|718|99
Beloretsk|Bashkortostan Republic|RU|293|35
Narva||EE|1501|198
Hacienda Santa Fe|Jalisco|MX|235|5
Pavia||IT|123|15
Bismil||TR|418|10
Lehi|Utah|US|337|46
Castellammare di Stabia||IT|207|15
Presidencia Roque Sáenz Peña|Chaco|AR|643|48
Ishimbay|Bashkortostan Republic|RU|293|35
Beni Suweif||EG|1064|24
Bahir Dar||ET|1260|73
White Plains|New York|US|25|2
Waterlooville||GB|7|9
Shizilu|Shandong|CN|42|0
Kempten (Allgäu)|Bavaria|DE|83|6
Barika||DZ|890|30
Myingyan||MM|421|43
Arcadia|California|US|21|17
Reston|Virginia|US|190|2
Luján|Buenos Aires|AR|278|33
Schwäbisch Gmünd|Baden-Wurttemberg|DE|101|6
Valence||FR|191|14
Sindelfingen|Baden-Wurttemberg|DE|101|6
Quimper||FR|369|14
Baidyabāti||IN|103|1
Atlixco|Puebla|MX|265|5
Fordon||PL|598|23
Zhaogezhuang|Hebei|CN|96|0
Nakatsu||JP|511|3
Adler|Krasnodar Krai|RU|397|8
Campana|Buenos Aires|AR|278|33
Ejigbo||NG|708|16
Ulu Tiram|Johor|MY|365|39
Chapayevsk|Samara Oblast|RU|270|109
Ovalle|Coquimbo Region|CL|1042|44
Ocala|Florida|US|62|2
Ban Mai||TH|1019|36
Bastī||IN|48|1
Qamdo|Tibet|CN|1296|0
Shiojiri||JP|590|3
South Vineland|New Jersey|US|141|2
Sanford|Florida|US|62|2
Divo||CI|1502|59
Macclesfield||GB|7|9
Rotorua|Bay of Plenty|NZ|1163|117
Grogol|Central Java|ID|261|12
Vĩnh Long||VN|1503|41
Vaslui||RO|1504|27
Padangsidempuan|North Sumatra|ID|253|12
Chiryū||JP|136|3
Bognor Regis||GB|7|9
Nanfeng|Guangdong|CN|22|0
Bowie|Maryland|US|205|2
Dumaguete||PH|401|11
Timóteo|Minas Gerais|BR|117|4
Newtownabbey||GB|611|9
Zhangjiajie|Hunan|CN|120|0
Kokomo|Indiana|US|296|114
Seraing||BE|328|47
Hunedoara||RO|1505|27
Néa Smýrni||GR|165|57
Giurgiu||RO|1506|27
Wayne|New Jersey|US|141|2
Anaco||VE|774|29
Akershus||NO|1425|121
Kanggye||KP|1507|54
La Guajira Department||CO|1262|21
East Kasai||CD|735|67
Kettering|England|GB|7|9
Andorra la Vella||AD|1508|290
Santee|California|US|21|17
Rockhampton|Queensland|AU|122|98
Helong|Jilin|CN|81|0
Francistown||BW|1509|191
Balasore||IN|326|1
Zadar||HR|1510|126
Buckley||GB|332|9
Burgenland||AT|1511|76
Basel-Landschaft||CH|1512|80
Dublin|California|US|21|17
Kraljevo||RS|88|78
Tatabánya||HU|1513|58
Pazardzhik||BG|1514|86
Calabozo||VE|1515|29
Takayama||JP|558|3
Suwałki||PL|707|23
Muriaé|Minas Gerais|BR|117|4
Tecomán|Colima|MX|1190|5
Hailin|Heilongjiang|CN|57|0
Fusagasugá||CO|756|21
Zamora|Castille and León|ES|405|18
Massa||IT|347|15
Dogonbadan||IR|1496|20
Great Yarmouth||GB|7|9
Dharmavaram||IN|178|1
Funtua||NG|838|16
Cambé|Paraná|BR|233|4
Nanding|Shandong|CN|42|0
Bayeux|Paraíba|BR|497|42
Igboho||NG|176|16
Landshut|Bavaria|DE|83|6
Kāzerūn||IR|325|20
Guozhen|Shaanxi|CN|45|0
Belek||TR|374|10
Māler Kotla||IN|255|1
Tatvan||TR|1516|10
Necochea|Buenos Aires|AR|278|33
Wardha||IN|28|1
Bento Gonçalves|Rio Grande do Sul|BR|216|4
Ahar||IR|290|20
Caraguatatuba|São Paulo|BR|29|4
Dengzhou|Shandong|CN|42|0
Zefta||EG|652|24
Sagunto|Valencia|ES|339|18
Los Reyes Acaquilpan|México|MX|110|5
Palm Harbor|Florida|US|62|2
Siem Reap||KH|1517|113
Tōgane||JP|311|3
Medford|Massachusetts|US|163|2
Kâhta||TR|862|10
Nazareth||IL|1518|75
Sabae||JP|765|3
Baranya||HU|1021|58
Qufu|Shandong|CN|42|0
Hwawŏn||KR|112|19
Maroúsi||GR|165|57
Khujand||TJ|1519|167
Mangystau||KZ|1070|254
Ciénaga||CO|639|21
Palma Soriano||CU|592|50
Quatre Bornes||MU|1309|189
Southern Darfur||SD|819|53
Vilanova i la Geltrú|Catalonia|ES|181|18
Hardenberg||NL|710|38
Rosenheim|Bavaria|DE|83|6
Midwest City|Oklahoma|US|331|7
Margate|Florida|US|62|2
Sanlúcar de Barrameda|Andalusia|ES|148|18
Kumba||CM|1520|56
Jhunjhunūn||IN|151|1
Itanhaém|São Paulo|BR|29|4
Tuymazy|Bashkortostan Republic|RU|293|35
South Whittier|California|US|21|17
Tinley Park|Illinois|US|82|7
South Boston|Massachusetts|US|163|2
Pflugerville|Texas|US|34|7
Villach||AT|1232|76
Laojunmiao|Gansu|CN|106|0
Drancy||FR|32|14
Runcorn||GB|7|9
Alessandria||IT|294|15
Escuintla||GT|1521|79
Honiara||SB|1522|287
Głogów||PL|404|23
Moshi||TZ|1523|45
Mölndal||SE|391|55
Ciudad Mante|Tamaulipas|MX|507|52
Niitsu-honchō||JP|476|3
Noisy-le-Grand||FR|32|14
Tanabe|Kyoto|JP|208|3
Estepona|Andalusia|ES|148|18
New Brunswick|New Jersey|US|141|2
Ashford||GB|7|9
Túxpam de Rodríguez Cano|Veracruz|MX|620|5
Villeneuve-d'Ascq||FR|222|14
Buguma||NG|437|16
Lys’va|Perm Krai|RU|306|35
Grand Forks|North Dakota|US|1050|7
Bukittinggi|West Sumatra|ID|436|12
Saatlı||AZ|1524|106
Fountain Valley|California|US|21|17
Satara||IN|28|1
Tlaxcala||MX|1525|5
Borisoglebsk|Voronezh Oblast|RU|340|8
La Seyne-sur-Mer||FR|211|14
Kashima-shi||JP|448|3
Behshahr||IR|909|20
Labuan||MY|1526|120
Brandenburg an der Havel|Brandenburg|DE|444|6
Sosnovyy Bor|Leningradskaya Oblast'|RU|655|8
Torremolinos|Andalusia|ES|148|18
Chanduasi||IN|48|1
Diamond Bar|California|US|21|17
Larnaca|Larnaka|CY|1527|210
Mooka||JP|509|3
Roman||RO|1014|27
Bârlad||RO|1504|27
Deva||RO|1505|27
Zhoushan|Zhejiang|CN|53|0
Rüsselsheim|Hesse|DE|202|6
Modiin Ilit||IL|338|75
Levallois-Perret||FR|32|14
Cosenza||IT|531|15
Tonypandy||GB|332|9
Dazhong|Jiangsu|CN|40|0
Panamá Oeste Province||PA|1476|150
Taunton|Massachusetts|US|163|2
Oak Lawn|Illinois|US|82|7
Mabopane||ZA|80|22
Union|New Jersey|US|141|2
Ankeny|Iowa|US|384|7
Jinxiang|Zhejiang|CN|53|0
Chicopee|Massachusetts|US|163|2
Sant'Ana do Livramento|Rio Grande do Sul|BR|216|4
Heróica Zitácuaro|Michoacán|MX|414|5
Chełm||PL|604|23
Dolgoprudnyy|Moscow Oblast|RU|213|8
Kalmunai||LK|1469|103
Mothīhāri||IN|225|1
Chas||IN|400|1
Pudukkottai||IN|86|1
Rewāri||IN|269|1
Shiki||JP|245|3
Idaho (Coeur d'Alene)||US|770|17
Dukuhturi|Central Java|ID|261|12
Almirante Tamandaré|Paraná|BR|233|4
Port Blair||IN|1528|1
Tendō||JP|757|3
Zhabei|Shanghai|CN|9|0
Tromsø||NO|1529|121
Marseille 14||FR|211|14
Taman Senai|Johor|MY|365|39
Ramla||IL|803|75
Xiannü|Jiangsu|CN|40|0
Adelaide Hills|South Australia|AU|224|168
Ikirun||NG|708|16
Agios Dimitrios||GR|165|57
Trnava||SK|1530|127
Langenfeld|North Rhine-Westphalia|DE|51|6
Norfolk County|Ontario|CA|90|34
Hama||SY|934|61
Gushikawa||JP|676|3
Abakaliki||NG|1531|16
Songkhla||TH|1019|36
Suriāpet||IN|145|1
Budënnovsk|Stavropol Kray|RU|602|8
Bangaon|West Bengal|IN|103|1
Hasuda||JP|245|3
Belogorsk|Amur Oblast|RU|834|184
Emmen||NL|1231|38
Offenburg|Baden-Wurttemberg|DE|101|6
Dawei||MM|1371|43
Chhatarpur||IN|133|1
Ocotlán|Jalisco|MX|235|5
Berwyn|Illinois|US|82|7
Zhetysu Region||KZ|1199|70
Lingdong|Heilongjiang|CN|57|0
Chambéry||FR|191|14
Nanzhang Chengguanzhen|Hubei|CN|27|0
Yüksekova||TR|1472|10
Ashoknagar Kalyangarh||IN|103|1
Manhattan|Kansas|US|380|7
Bitola||MK|1532|149
Jamaame||SO|1372|91
Khanty-Mansiysk|Khanty-Mansia|RU|633|35
Zográfos||GR|165|57
Sarpsborg||NO|1313|121
Tumaco||CO|703|21
Ishim|Tyumen Oblast|RU|480|35
Tarakan|North Kalimantan|ID|1533|64
Achalpur||IN|28|1
Planaltina|Goiás|BR|330|4
Gualeguaychú|Entre Rios|AR|824|48
La Línea de la Concepción|Andalusia|ES|148|18
Ţahţā||EG|1015|24
Crato|Ceará|BR|174|42
Issy-les-Moulineaux||FR|32|14
Kendale Lakes|Florida|US|62|2
Smyrna|Georgia|US|223|2
Dearborn Heights|Michigan|US|184|83
Limpio||PY|1004|105
Navadwīp||IN|103|1
Stralsund|Mecklenburg-Vorpommern|DE|607|6
Okrika||NG|437|16
Apartadó||CO|201|21
Xucheng|Guangdong|CN|22|0
Scarborough|England|GB|7|9
Samālūţ||EG|979|24
Piedecuesta||CO|524|21
Bārsi||IN|28|1
Valinhos|São Paulo|BR|29|4
Porterville|California|US|21|17
Piscataway|New Jersey|US|141|2
Khanjarah||TR|1534|10
Mardin||TR|1062|10
Doral|Florida|US|62|2
Stolberg|North Rhine-Westphalia|DE|51|6
Neuilly-sur-Seine||FR|32|14
Hendersonville|Tennessee|US|335|7
Tomaszów Mazowiecki||PL|357|23
Yalova||TR|1535|10
Gagnoa||CI|1502|59
Hecun|Hebei|CN|96|0
São Lourenço da Mata|Pernambuco|BR|273|84
Ningyang|Shandong|CN|42|0
Nova Lima|Minas Gerais|BR|117|4
Waikato Region||NZ|997|117
Ōdate||JP|641|3
Pubal||KR|138|19
Jinshi|Hunan|CN|120|0
Afragola||IT|207|15
Brusque|Santa Catarina|BR|363|4
Yuanping|Shanxi|CN|111|0
Kstovo|Nizhny Novgorod Oblast|RU|240|8
Hameln|Lower Saxony|DE|152|6
Przemyśl||PL|668|23
Widnes||GB|7|9
Marīvān||IR|772|20
Täby||SE|46|55
Rocky Mount|North Carolina|US|180|2
Gemlik||TR|234|10
Corvallis|Oregon|US|317|17
Pyay||MM|1147|43
Algueirão|Lisbon|PT|199|63
Sultānpur||IN|48|1
Loures|Lisbon|PT|199|63
Valdosta|Georgia|US|223|2
Aldershot||GB|7|9
Molina de Segura|Murcia|ES|518|18
Scarborough|Ontario|CA|90|34
Pizhou|Jiangsu|CN|40|0
Randers||DK|718|99
Imaichi||JP|509|3
Paterna|Valencia|ES|339|18
Hanford|California|US|21|17
Changqing|Shandong|CN|42|0
Bitlis||TR|1516|10
Menden|North Rhine-Westphalia|DE|51|6
Hinthada||MM|1160|43
Xindian|Shandong|CN|42|0
Castle Rock|Colorado|US|229|46
Shache|Xinjiang|CN|124|0
Yima|Henan|CN|77|0
Friedrichshafen|Baden-Wurttemberg|DE|101|6
Greenwood|Indiana|US|296|114
Zrenjanin||RS|695|78
Karviná||CZ|646|60
Troyes||FR|262|14
Hempstead|New York|US|25|2
Aleksin|Tula Oblast|RU|510|8
Novato|California|US|21|17
Shangzhi|Heilongjiang|CN|57|0
Kettering|Ohio|US|125|2
Bellevue|Nebraska|US|471|7
Nangong|Hebei|CN|96|0
Ambur||IN|86|1
Lüshun|Liaoning|CN|52|0
Narutochō-mitsuishi||JP|734|3
Barra do Piraí|Rio de Janeiro|BR|59|4
Bury||GB|7|9
Alīgūdarz||IR|793|20
Aigáleo||GR|165|57
Shoreline|Washington|US|177|17
Decatur|Alabama|US|322|7
Alba Iulia||RO|1255|27
Paramount|California|US|21|17
Kaposvár||HU|1536|58
Barking||GB|7|9
Stalowa Wola||PL|668|23
Santiago|Cagayan Valley|PH|844|11
Quzhou|Zhejiang|CN|53|0
Kutloanong||ZA|539|22
Sungai Penuh|Jambi|ID|709|12
Kosong||KR|694|19
Donggongon|Sabah|MY|542|120
Port Arthur|Texas|US|34|7
Santa Lucía|Canary Islands|ES|394|137
Komárom-Esztergom||HU|1513|58
Sundsvall||SE|1537|55
Anderson|Indiana|US|296|114
Guanare||VE|1379|29
Kastamonu||TR|1538|10
Tamiami|Florida|US|62|2
Shiwan|Guangdong|CN|22|0
Kolding||DK|811|99
Nemby||PY|1004|105
Santa Cruz|Calabarzon|PH|220|11
Hoshangābād||IN|133|1
Göppingen|Baden-Wurttemberg|DE|101|6
Konotop|Sumy|UA|856|26
Drummondville|Quebec|CA|182|34
Ghardaïa||DZ|1539|30
Viladecans|Catalonia|ES|181|18
Sacaba||BO|461|88
Towson|Maryland|US|205|2
Carúpano||VE|1026|29
Alegrete|Rio Grande do Sul|BR|216|4
North Chicopee|Massachusetts|US|163|2
Montelíbano||CO|859|21
Kadirli||TR|915|10
Caieiras|São Paulo|BR|29|4
El Prat de Llobregat|Catalonia|ES|181|18
Kungur|Perm Krai|RU|306|35
Sarasota|Florida|US|62|2
Shimodate||JP|448|3
Doğubayazıt||TR|1365|10
Paysandú||UY|1540|135
Chingola||ZM|946|107
Klintsy|Bryansk Oblast|RU|540|8
Neryungri|Sakha|RU|801|184
Tangping|Guangdong|CN|22|0
Tosu||JP|969|3
Leninogorsk|Tatarstan Republic|RU|276|8
Zamość||PL|604|23
Al Ain City||AE|146|74
Boryeong||KR|582|19
Görlitz|Saxony|DE|264|6
Castleford||GB|7|9
Ayvalık||TR|826|10
Cypress Hills|New York|US|25|2
Stellenbosch||ZA|127|22
West Haven|Connecticut|US|302|2
Cárdenas|Matanzas Province|CU|1286|50
Baikonur||KZ|1541|228
Phra Nakhon Si Ayutthaya||TH|1542|36
Rosemead|California|US|21|17
Kostyantynivka|Donetsk|UA|370|26
Hereford||GB|7|9
Gukovo|Rostov|RU|281|8
Sawai Madhopur||IN|151|1
Madanapalle||IN|178|1
Jackson|New Jersey|US|141|2
Highland|California|US|21|17
Bangor||GB|611|9
Yudong|Chongqing|CN|36|0
Fujioka||JP|599|3
Lappeenranta||FI|1543|89
Ariana||TN|1544|97
Barra do Corda|Maranhão|BR|379|42
Alvand|Qazvin Province|IR|788|20
Beni Mered||DZ|1109|30
Bānsbāria||IN|103|1
Zinder||NE|1545|156
Lesosibirsk|Krasnoyarsk Krai|RU|318|128
Subang Jaya|Selangor|MY|342|39
Dong Thap||VN|1081|41
Mount Prospect|Illinois|US|82|7
Farīdpur|Dhaka Division|BD|8|25
Woqooyi Galbeed||SO|959|91
Antony||FR|32|14
Igarassu|Pernambuco|BR|273|84
Kędzierzyn-Koźle||PL|1115|23
Larache||MA|557|37
Tādepallegūdem||IN|178|1
Stroud||GB|7|9
White Nile||SD|1073|53
Margate|England|GB|7|9
Colton|California|US|21|17
Polevskoy|Sverdlovsk Oblast|RU|231|35
Ragusa||IT|244|15
Skien||NO|1546|121
Fukuroi||JP|371|3
Valdemoro|Madrid|ES|23|18
Jigawa State||NG|1266|16
Habboûch||LB|1417|124
Zaxo||IQ|905|28
Feicheng|Shandong|CN|42|0
Carson City|Nevada|US|354|17
Ichinoseki||JP|688|3
Asti||IT|294|15
Sakurai||JP|589|3
Geneina||SD|1547|53
Jalpāiguri||IN|103|1
Mandi Bahauddin||PK|84|13
Shanting|Shandong|CN|42|0
Central Sulawesi||ID|902|64
Pocatello|Idaho|US|770|201
Loughborough||GB|7|9
Bradenton|Florida|US|62|2
Victoria|La Rivière Anglaise|SC|1548|300
Welwyn Garden City||GB|7|9
Farnborough||GB|7|9
Ksar El Kebir||MA|557|37
Weymouth|Massachusetts|US|163|2
Port Charlotte|Florida|US|62|2
Hastings|Hawke's Bay Region|NZ|1549|117
Normal|Illinois|US|82|7
Apia||WS|1550|289
New Westminster|British Columbia|CA|279|108
Spring|Texas|US|34|7
La Roche-sur-Yon||FR|349|14
Allapattah|Florida|US|62|2
Meleuz|Bashkortostan Republic|RU|293|35
Halland||SE|1442|55
Stilfontein||ZA|1129|22
Yên Bái||VN|1551|41
Richland|Washington|US|177|17
Kumertau|Bashkortostan Republic|RU|293|35
Grao de Murviedro|Valencia|ES|339|18
Euless|Texas|US|34|7
Maputo Province||MZ|827|93
Ocaña||CO|456|21
Grosseto||IT|347|15
Ad Dakhiliyah||OM|1451|140
Vlorë||AL|1552|172
Zhuanghe|Liaoning|CN|52|0
Blue Springs|Missouri|US|242|7
Canelones||UY|1553|135
Slavyansk-na-Kubani|Krasnodar Krai|RU|397|8
Blagoevgrad||BG|1554|86
Loushanguan|Guizhou|CN|313|0
El Oro||EC|1074|66
Hattingen|North Rhine-Westphalia|DE|51|6
Mati||PH|367|11
Baoying|Jiangsu|CN|40|0
Dashiqiao|Liaoning|CN|52|0
Hacienda Heights|California|US|21|17
Panshi|Jilin|CN|81|0
Chinch'ŏn||KR|386|19
Lashio||MM|1422|43
Rhondda||GB|332|9
Paulo Afonso|Bahia|BR|155|62
Ozone Park|New York|US|25|2
Castelldefels|Catalonia|ES|181|18
Kitahiroshima||JP|162|3
Ituiutaba|Minas Gerais|BR|117|4
Segamat|Johor|MY|365|39
Central Finland||FI|1312|89
Sumber|West Java|ID|142|12
Fussa||JP|5|3
Tanza||PH|98|11
Al Mithnab||SA|553|32
Chittaurgarh||IN|151|1
Rikaze|Tibet|CN|1296|0
Briarwood|New York|US|25|2
Portmore||JM|1331|166
Port Coquitlam|British Columbia|CA|279|108
Hilden|North Rhine-Westphalia|DE|51|6
Cathedral City|California|US|21|17
Antsirabe||MG|1555|94
Craigavon||GB|611|9
Lakewood|New Jersey|US|141|2
Chinautla||GT|161|79
Elyria|Ohio|US|125|2
Ina||JP|590|3
Nagahama||JP|681|3
Balkanabat||TM|1556|164
Wheaton|Illinois|US|82|7
Esteio|Rio Grande do Sul|BR|216|4
Būsh||EG|1064|24
Commerce City|Colorado|US|229|46
Wonosobo|Central Java|ID|261|12
Marseille 12||FR|211|14
Gangāwati||IN|94|1
Taixing|Jiangsu|CN|40|0
Stróvolos|Nicosia|CY|451|210
Mizoram||IN|999|1
Delmas||ZA|782|22
Hoboken|New Jersey|US|141|2
Watsonville|California|US|21|17
Cipolletti|Rio Negro|AR|1207|154
Ciudad Lerdo|Durango|MX|549|52
Santa Cruz de Barahona||DO|1557|65
Amaigbo||NG|520|16
Lafia||NG|1558|16
St. Albert|Alberta|CA|268|131
Sarandi|Paraná|BR|233|4
Söke||TR|1022|10
Qorveh||IR|772|20
Tangjiazhuang|Hebei|CN|96|0
Lake Havasu City|Arizona|US|154|71
Honjō||JP|245|3
Alcoy|Valencia|ES|339|18
Khemisset||MA|97|37
Andijan Region||UZ|923|87
Chosica||PE|1172|31
Khurja||IN|48|1
Roeselare||BE|187|47
Tikhoretsk|Krasnodar Krai|RU|397|8
Palimanan|West Java|ID|142|12
Demerara-Mahaica||GY|361|240
Västmanland||SE|1089|55
Revere|Massachusetts|US|163|2
Rossosh’|Voronezh Oblast|RU|340|8
Itaperuna|Rio de Janeiro|BR|59|4
Tando Allahyar||PK|39|13
Wallasey||GB|7|9
Pančevo||RS|695|78
Sankt Augustin|North Rhine-Westphalia|DE|51|6
Shkodër||AL|1559|172
Birgañj||NP|1560|111
Jounieh||LB|1561|124
Shouguang|Shandong|CN|42|0
Pamekasan|East Java|ID|193|12
West New York|New Jersey|US|141|2
Ardeşen||TR|1357|10
Grahamstown||ZA|385|22
Yanta|Shandong|CN|42|0
Tuapse|Krasnodar Krai|RU|397|8
Linares|Andalusia|ES|148|18
Békéscsaba||HU|1364|58
Littlehampton||GB|7|9
Yucaipa|California|US|21|17
Gobernador Gálvez|Santa Fe|AR|300|48
Ueno-ebisumachi||JP|661|3
Ponnāni||IN|314|1
Zhuangyuan|Shandong|CN|42|0
Ciudad Lázaro Cárdenas|Michoacán|MX|414|5
Pandeglang|Banten|ID|312|12
Gondar||ET|1260|73
Wuyang|Anhui|CN|114|0
Xiongzhou|Guangdong|CN|22|0
Brovary|Kyiv Oblast|UA|937|26
Hyesan||KP|1562|54
Gilroy|California|US|21|17
Aleksandrov|Vladimir Oblast|RU|684|8
Néa Ionía||GR|165|57
Pariaman|West Sumatra|ID|436|12
Hita||JP|511|3
Pakpattan||PK|84|13
Kudus|Central Java|ID|261|12
Bahawalnagar||PK|84|13
La Dorada||CO|729|21
Pensacola|Florida|US|62|7
Poinciana|Florida|US|62|2
Toki||JP|558|3
Lorient||FR|369|14
Hwasun||KR|640|19
Łomża||PL|707|23
Eschweiler|North Rhine-Westphalia|DE|51|6
Santana|Amapá|BR|767|101
Xinzhou|Hubei|CN|27|0
Shitanjing|Ningxia|CN|587|0
Barnāla||IN|255|1
Mizusawa||JP|688|3
Tumen|Jilin|CN|81|0
Zalău||RO|1563|27
Bridgend||GB|332|9
Caringin|West Java|ID|142|12
Kingsport|Tennessee|US|335|2
Irun|Basque Country|ES|475|18
Kuroiso||JP|509|3
Cremona||IT|123|15
Molfetta||IT|297|15
Sarcelles||FR|32|14
Gashua||NG|1463|16
Levittown|Pennsylvania|US|150|2
Leszno||PL|450|23
Pessac||FR|266|14
Palm Beach Gardens|Florida|US|62|2
Ḩawsh ‘Īsá||EG|893|24
Ivry-sur-Seine||FR|32|14
San Ramón de la Nueva Orán|Salta|AR|529|154
Sông Cầu||VN|1280|41
Badlapur||IN|28|1
Zakarpattia||UA|1564|26
Gweru||ZW|1565|104
Tabora||TZ|1566|45
Youhao|Heilongjiang|CN|57|0
Évreux||FR|409|14
Zarechnyy|Penza Oblast|RU|482|8
Chiang Rai||TH|1567|36
Milford|Connecticut|US|302|2
Molise||IT|1568|15
Granollers|Catalonia|ES|181|18
Uman|Cherkasy|UA|848|26
Vaasa||FI|1569|89
Chimbas|San Juan|AR|588|217
Tando Adam||PK|39|13
Delano|California|US|21|17
Ödemiş||TR|129|10
Pingyi|Shandong|CN|42|0
West Sacramento|California|US|21|17
Huntersville|North Carolina|US|180|2
Galle||LK|1570|103
Codó|Maranhão|BR|379|42
Perth Amboy|New Jersey|US|141|2
Linping|Zhejiang|CN|53|0
Manipur||IN|1090|1
Ejido||VE|950|29
Laayoune||EH||259
Żory||PL|283|23
Vénissieux||FR|191|14
Cergy||FR|32|14
Ahlen|North Rhine-Westphalia|DE|51|6
Catia La Mar||VE|1571|29
Satakunta||FI|1376|89
Pavlovo|Nizhny Novgorod Oblast|RU|240|8
Southaven|Mississippi|US|493|7
Cuíto||AO|1572|96
Warmbaths||ZA|1088|22
Saint Peters|Missouri|US|242|7
Opava||CZ|646|60
Harrisonburg|Virginia|US|190|2
Soyībug||IN|423|1
Việt Trì||VN|1492|41
Zhlobin||BY|555|81
Oosterhout||NL|387|38
Clichy||FR|32|14
Peabody|Massachusetts|US|163|2
Linares|Maule Region|CL|941|44
Placentia|California|US|21|17
Bootle||GB|7|9
Huaraz||PE|815|31
Lenexa|Kansas|US|380|7
DeSoto|Texas|US|34|7
Roorkee||IN|664|1
Roxas City||PH|376|11
Burlington|North Carolina|US|180|2
Bagaha||IN|225|1
Bang Kruai||TH|802|36
Salah ad Din||IQ|1206|28
South Hill|Washington|US|177|17
Kruševac||RS|88|78
Motril|Andalusia|ES|148|18
West Kazakhstan||KZ|926|256
Borāzjān||IR|1148|20
Sherpur||BD|1103|25
Las Piedras||UY|1553|135
Weymouth|England|GB|7|9
Bełchatów||PL|357|23
Hosūr||IN|86|1
Novaya Balakhna|Nizhny Novgorod Oblast|RU|240|8
Linkou|Heilongjiang|CN|57|0
Takaishi||JP|113|3
Yoshikawa||JP|245|3
Elkhart|Indiana|US|296|114
Pakokku||MM|1573|43
Khairpur Mir’s||PK|39|13
Bijie|Guizhou|CN|313|0
La Crosse|Wisconsin|US|243|7
Huangmei|Hubei|CN|27|0
Chūru||IN|151|1
General Roca|Rio Negro|AR|1207|154
Oak Park|Illinois|US|82|7
Nagda||IN|133|1
Teni||IN|86|1
Florissant|Missouri|US|242|7
Songling|Jiangsu|CN|40|0
Al Marj||LY|1574|92
Sammamish|Washington|US|177|17
Bad Salzuflen|North Rhine-Westphalia|DE|51|6
Araxá|Minas Gerais|BR|117|4
Jishui|Henan|CN|77|0
Euskirchen|North Rhine-Westphalia|DE|51|6
Trapani||IT|244|15
New Mirpur||PK|600|13
Wawer||PL|50|23
Wakefield|New York|US|25|2
Carrara||IT|347|15
Gharyan||LY|1575|92
Linqu|Shandong|CN|42|0
Chiriquí Province||PA|1430|150
Meerbusch|North Rhine-Westphalia|DE|51|6
Quelimane||MZ|1576|93
Nelson||NZ|1577|117
Santutxu|Basque Country|ES|475|18
Albany|Oregon|US|317|17
Laoag||PH|644|11
Redenção|Pará|BR|282|101
Shulan|Jilin|CN|81|0
Hoffman Estates|Illinois|US|82|7
Fareham||GB|7|9
Morley||GB|7|9
Táchira||VE|1045|29
Cheshunt||GB|7|9
Gus’-Khrustal’nyy|Vladimir Oblast|RU|684|8
Kashipur||IN|664|1
Wolfenbüttel|Lower Saxony|DE|152|6
Ghazīpur||IN|48|1
Pulong Santa Cruz||PH|220|11
Yanzhou|Shandong|CN|42|0
Begusarai||IN|225|1
Buynaksk|Dagestan|RU|496|8
La Pampa||AR|1303|154
Hürth|North Rhine-Westphalia|DE|51|6
Matehuala|San Luis Potosí|MX|432|5
Sălaj County||RO|1563|27
Casoria||IT|207|15
Glendora|California|US|21|17
Jiexiu|Shanxi|CN|111|0
Agua Prieta|Sonora|MX|441|143
Krasnoturinsk|Sverdlovsk Oblast|RU|231|35
Charlotte Amalie||VI|1578|291
Ioánnina||GR|1579|57
Zushi||JP|71|3
Kanasín|Yucatán|MX|407|138
Cozumel|Quintana Roo|MX|486|187
Koga|Fukuoka|JP|215|3
Belebey|Bashkortostan Republic|RU|293|35
Saint John’s|Saint John Parish|AG|1580|309
Mariara||VE|344|29
Burdur||TR|1581|10
Queens Village|New York|US|25|2
Brookhaven|Georgia|US|223|2
Marseille 11||FR|211|14
Hunchun|Jilin|CN|81|0
Berdychiv|Zhytomyr Oblast|UA|882|26
Amozoc de Mota|Puebla|MX|265|5
Levittown|New York|US|25|2
Huangshan|Anhui|CN|114|0
Palm Desert|California|US|21|17
Munūf||EG|1072|24
Savona||IT|413|15
Abreu e Lima|Pernambuco|BR|273|84
Gjakovë||XK|1582|78
Frýdek-Místek||CZ|646|60
Kidderminster||GB|7|9
Joplin|Missouri|US|242|7
Itajubá|Minas Gerais|BR|117|4
Silvan||TR|418|10
Enid|Oklahoma|US|331|7
Soma||TR|814|10
Moa||CU|854|50
Dhaulpur||IN|151|1
Liangxiang|Beijing|CN|4|0
Bonita Springs|Florida|US|62|2
Mormugao||IN|1176|1
North Kazakhstan||KZ|922|70
Rzhev|Tver Oblast|RU|571|8
Irondequoit|New York|US|25|2
Caldwell|Idaho|US|770|201
Venado Tuerto|Santa Fe|AR|300|48
Minnetonka|Minnesota|US|232|7
Heves County||HU|1583|58
Chistopol’|Tatarstan Republic|RU|276|8
Matagalpa||NI|1584|123
Fenghua|Zhejiang|CN|53|0
Urdaneta||PH|644|11
Baden-Baden|Baden-Wurttemberg|DE|101|6
Pinellas Park|Florida|US|62|2
Jolo||PH|356|11
Corby||GB|7|9
Ferozepore||IN|255|1
Battle Creek|Michigan|US|184|83
Vigevano||IT|123|15
Nago||JP|676|3
Tikhvin|Leningradskaya Oblast'|RU|655|8
Salina Cruz|Oaxaca|MX|877|5
Lavras|Minas Gerais|BR|117|4
Shiogama||JP|275|3
Ar Riqqah||KW|358|181
Dartford||GB|7|9
Guigang|Guangxi|CN|395|0
Castlereagh||GB|611|9
Aurora|Ontario|CA|90|34
Petrodvorets|St.-Petersburg|RU|55|8
Yangliuqing|Tianjin|CN|26|0
Casa Grande|Arizona|US|154|71
Nangen||KR|359|19
Bhairab Bāzār||BD|8|25
Mott Haven|New York|US|25|2
Dewsbury||GB|7|9
Pianura||IT|207|15
Labinsk|Krasnodar Krai|RU|397|8
The Villages|Florida|US|62|2
Grand Island|Nebraska|US|471|7
Phan Rang-Tháp Chàm||VN|914|41
Gondal||IN|109|1
Arrecife|Canary Islands|ES|394|137
Avaré|São Paulo|BR|29|4
Schweinfurt|Bavaria|DE|83|6
Grapevine|Texas|US|34|7
Banjar|Bali|ID|440|64
Shostka|Sumy|UA|856|26
Livingston||GB|238|9
Stratford|Connecticut|US|302|2
Formosa|Goiás|BR|330|4
Neustadt|Rheinland-Pfalz|DE|316|6
Leme|São Paulo|BR|29|4
Lhokseumawe|Aceh|ID|962|12
Cicurug|West Java|ID|142|12
Kentwood|Michigan|US|184|83
Iskitim|Novosibirsk Oblast|RU|218|152
Kartasura|Central Java|ID|261|12
Revda|Sverdlovsk Oblast|RU|231|35
Gǝncǝ||AZ|784|106
Qingquan|Hubei|CN|27|0
Chishtian||PK|84|13
Lobnya|Moscow Oblast|RU|213|8
City of Milford (balance)|Connecticut|US|302|2
Tigard|Oregon|US|317|17
East Hartford|Connecticut|US|302|2
Södermanland||SE|1433|55
Legnano||IT|123|15
Apple Valley|Minnesota|US|232|7
Plainfield|New Jersey|US|141|2
Seoni||IN|133|1
Svyetlahorsk||BY|555|81
Leesburg|Virginia|US|190|2
Vyksa|Nizhny Novgorod Oblast|RU|240|8
Benalmádena|Andalusia|ES|148|18
Jagādhri||IN|269|1
Quillota|Valparaiso|CL|753|44
Pulheim|North Rhine-Westphalia|DE|51|6
Dmitrov|Moscow Oblast|RU|213|8
Ashmūn||EG|1072|24
Thủ Dầu Một||VN|131|41
Sibay|Bashkortostan Republic|RU|293|35
Parsippany|New Jersey|US|141|2
Miriālgūda||IN|145|1
Stourbridge||GB|7|9
Lintong|Shaanxi|CN|45|0
Coral Gables|Florida|US|62|2
Sherwood Park|Alberta|CA|268|131
Laixi|Shandong|CN|42|0
Cerdanyola del Vallès|Catalonia|ES|181|18
Vejle||DK|811|99
Sakon Nakhon||TH|1585|36
Udgīr||IN|28|1
Érd||HU|763|58
Uwajima||JP|514|3
Sejong-si||KR|786|19
Klangenan|West Java|ID|142|12
Saint-Jérôme|Quebec|CA|182|34
The Hammocks|Florida|US|62|2
Capital Region||IS|537|257
Thaton||MM|839|43
Yinzhu|Shandong|CN|42|0
Ōtawara||JP|509|3
North Khorasan||IR|1066|20
Saijō||JP|514|3
Jamālpur|Bihar|IN|225|1
Bonao||DO|1586|65
Chaguanas||TT|1587|229
Sfântu Gheorghe||RO|1588|27
Buckeye|Arizona|US|154|71
Nandurbar||IN|28|1
Flagami|Florida|US|62|2
Nzérékoré||GN|1589|95
San Martin Texmelucan de Labastida|Puebla|MX|265|5
Mielec||PL|668|23
Point Pedro||LK|1174|103
Apatity|Murmansk|RU|660|8
Itārsi||IN|133|1
Catalina Foothills|Arizona|US|154|71
Hanyū||JP|245|3
Ahlat||TR|1516|10
Kadiyivka|Luhansk|UA|649|26
Tarnowskie Góry||PL|283|23
Chaoyang|Jilin|CN|81|0
Vasco da Gama||IN|1176|1
Palaió Fáliro||GR|165|57
Veszprém||HU|1590|58
Dhamār||YE|1591|90
Novoaltaysk|Altai Krai|RU|422|159
Shangmei|Hunan|CN|120|0
San Juan de la Maguana||DO|1592|65
Svobodnyy|Amur Oblast|RU|834|184
Sal’sk|Rostov|RU|281|8
Stupino|Moscow Oblast|RU|213|8
Lakewood|Ohio|US|125|2
Majalengka|West Java|ID|142|12
Chichibu||JP|245|3
Saint-Quentin||FR|222|14
Fuyu|Heilongjiang|CN|57|0
Zalaegerszeg||HU|1593|58
Louis Trichardt||ZA|1088|22
Kasaoka||JP|390|3
Akşehir||TR|343|10
Monagas||VE|791|29
Phagwāra||IN|255|1
Falcón||VE|1171|29
Sale|England|GB|7|9
Gummersbach|North Rhine-Westphalia|DE|51|6
Jelgava||LV|1594|171
Kotka||FI|1595|89
Shivaji Nagar||IN|28|1
Airoli||IN|28|1
Prokhladnyy|Kabardino-Balkariya Republic|RU|748|8
Cruzeiro do Sul|Acre|BR|904|234
Perai|Penang|MY|731|39
North La Crosse|Wisconsin|US|243|7
Burien|Washington|US|177|17
Caltanissetta||IT|244|15
Sucre||VE|1026|29
Ipiales||CO|703|21
Sokhumi||GE|1596|144
Verviers||BE|328|47
Shīrvān||IR|1066|20
Shuya|Ivanovo Oblast|RU|547|8
Shchëkino|Tula Oblast|RU|510|8
Bocaue||PH|250|11
Huilong|Jiangsu|CN|40|0
Waiblingen|Baden-Wurttemberg|DE|101|6
Amreli||IN|109|1
Abbottabad||PK|416|13
Beidao|Gansu|CN|106|0
Logan|Utah|US|337|46
Bor|Nizhny Novgorod Oblast|RU|240|8
Shikohābād||IN|48|1
Yanggu|Shandong|CN|42|0
Papeete|Îles du Vent|PF|1597|267
Itumbiara|Goiás|BR|330|4
Modakeke||NG|708|16
Tulcán|Carchi|EC|1598|66
Chamorro Standard Time|Saipan|MP||293
Dubna|Moscow Oblast|RU|213|8
Maricá|Rio de Janeiro|BR|59|4
Olympia|Washington|US|177|17
Korydallós||GR|165|57
Jaranwala||PK|84|13
South Peabody|Massachusetts|US|163|2
Świdnica||PL|404|23
Veliko Tŭrnovo||BG|1599|86
Nagaland||IN|1401|1
Nordhorn|Lower Saxony|DE|152|6
Gabrovo||BG|1600|86
Kāsganj||IN|48|1
Potenza||IT|1135|15
Koga|Ibaraki|JP|448|3
Halesowen||GB|7|9
Okcheon||KR|386|19
Aliso Viejo|California|US|21|17
Galveston|Texas|US|34|7
Canterbury||GB|7|9
Goya|Corrientes|AR|711|48
Shancheng|Shandong|CN|42|0
Poway|California|US|21|17
Sehore||IN|133|1
Imarichō-kō||JP|969|3
Edina|Minnesota|US|232|7
Cuxhaven|Lower Saxony|DE|152|6
Nanma|Shandong|CN|42|0
Minnetonka Mills|Minnesota|US|232|7
Wetzlar|Hesse|DE|202|6
Kokubu-matsuki||JP|443|3
Granby|Quebec|CA|182|34
Tczew||PL|512|23
Rānībennur||IN|94|1
Napier|Hawke's Bay Region|NZ|1549|117
Aflou||DZ|1409|30
Mwene-Ditu|Lomami|CD|1601|67
Jagtiāl||IN|145|1
Zamfara State||NG|1177|16
Stonecrest|Georgia|US|223|2
Covasna County||RO|1588|27
Ubatuba|São Paulo|BR|29|4
Bojonegoro|East Java|ID|193|12
Suixi|Anhui|CN|114|0
Shāhzādpur||BD|562|25
Silao|Guanajuato|MX|304|5
Niort||FR|266|14
Xinmin|Liaoning|CN|52|0
Gucheng Chengguanzhen|Hubei|CN|27|0
Xianshuigu|Tianjin|CN|26|0
Pavlovskiy Posad|Moscow Oblast|RU|213|8
Belfort||FR|474|14
Fuentes del Valle|México|MX|110|5
Bhadrakh||IN|326|1
Malindi||KE|1602|77
Bergkamen|North Rhine-Westphalia|DE|51|6
Yunyang|Henan|CN|77|0
Būndi||IN|151|1
Três Lagoas|Mato Grosso do Sul|BR|462|170
Piekary Śląskie||PL|283|23
Kasihan|Yogyakarta|ID|528|12
Bama||NG|454|16
Sōja||JP|390|3
Charleston|West Virginia|US|841|2
Ilobu||NG|708|16
Huyton||GB|7|9
São João del Rei|Minas Gerais|BR|117|4
Mouscron||BE|328|47
Salmās||IR|545|20
Ajaccio||FR|1603|14
Barry||GB|332|9
Lanxi|Zhejiang|CN|53|0
Kumanovo||MK|1604|149
Ooty||IN|86|1
Portici||IT|207|15
Genhe|Inner Mongolia|CN|185|0
Villa Carlos Paz|Cordoba|AR|249|48
Kuşadası||TR|1022|10
Ishikari||JP|162|3
Jalingo||NG|1605|16
Luocheng|Sichuan|CN|37|0
Mughal Sarāi||IN|48|1
Västerbotten||SE|1298|55
Itoman||JP|676|3
El Khroub||DZ|656|30
Mogi Mirim|São Paulo|BR|29|4
Shāmli||IN|48|1
Mzuzu||MW|1606|158
Kikwit|Kwilu|CD|1607|49
Gulu||UG|1608|112
Peñaflor|Santiago Metropolitan|CL|18|44
Ávila|Castille and León|ES|405|18
Hashimoto||JP|580|3
Magong||TW|6|40
Sakaidechō||JP|618|3
Juegang|Jiangsu|CN|40|0
Joensuu||FI|1609|89
Kangar|Perlis|MY|1610|39
Vannes||FR|369|14
Abaetetuba|Pará|BR|282|101
Bad Homburg vor der Höhe|Hesse|DE|202|6
Sorgun||TR|1397|10
Willich|North Rhine-Westphalia|DE|51|6
Erdenet|Orhon|MN|1611|183
Sartrouville||FR|32|14
Maisons-Alfort||FR|32|14
Sangju||KR|472|19
Vratsa||BG|1612|86
Kulai|Johor|MY|365|39
Gravesend|England|GB|7|9
Hinganghāt||IN|28|1
Segovia|Castille and León|ES|405|18
Eastleigh||GB|7|9
Northern Territory||AU|1048|266
Slavonski Brod||HR|1613|126
Corsica||FR|1603|14
Dundee|KwaZulu-Natal|ZA|144|22
Frankfurt (Oder)|Brandenburg|DE|444|6
Villupuram||IN|86|1
Maysan||IQ|828|28
Amalner||IN|28|1
Nōgata||JP|215|3
Shixing|Guangdong|CN|22|0
Meaux||FR|32|14
Piet Retief||ZA|782|22
Mikhaylovsk|Stavropol Kray|RU|602|8
Dongdu|Shandong|CN|42|0
Çubuk||TR|24|10
Kotlas|Arkhangelskaya|RU|609|8
Guelmim||MA|1614|37
Bagalkot||IN|94|1
Ubud|Bali|ID|440|64
Gapyeong||KR|138|19
Phuthaditjhaba||ZA|539|22
Tellicherry||IN|314|1
Narasaraopet||IN|178|1
Jitra|Kedah|MY|858|39
São Bento do Sul|Santa Catarina|BR|363|4
Harrisburg|Pennsylvania|US|150|2
Batticaloa||LK|1469|103
General Trias||PH|220|11
Verkhnyaya Pyshma|Sverdlovsk Oblast|RU|231|35
Kunduz||AF|1615|72
Blois||FR|464|14
Dongkan|Jiangsu|CN|40|0
Emden|Lower Saxony|DE|152|6
Mérida|Extremadura|ES|724|18
Talnakh|Krasnoyarsk Krai|RU|318|128
Bo||SL|1616|163
Jiuquan|Gansu|CN|106|0
Teluk Intan|Perak|MY|410|39
Chino|Nagano|JP|590|3
Moriya||JP|448|3
Itaúna|Minas Gerais|BR|117|4
Lichuan|Hubei|CN|27|0
Ahmadpur East||PK|84|13
Bonāb||IR|290|20
Los Baños||PH|220|11
Primorje-Gorski Kotar||HR|1082|126
Nāgaur||IN|151|1
Mikhaylovka|Volgograd Oblast|RU|298|155
Neu-Ulm|Bavaria|DE|83|6
Solnechnogorsk|Moscow Oblast|RU|213|8
Álvaro Obregón|Mexico City|MX|3|5
Hervey Bay|Queensland|AU|122|98
Felgueiras|Porto|PT|773|63
Tríkala||GR|1079|57
Sumenep|East Java|ID|193|12
Lanxi|Heilongjiang|CN|57|0
Nawāda||IN|225|1
Brive-la-Gaillarde||FR|266|14
Matera||IT|1135|15
Miyang|Yunnan|CN|92|0
Lingen|Lower Saxony|DE|152|6
Arles||FR|211|14
San Severo||IT|297|15
Manfalūţ||EG|673|24
Beichengqu|Inner Mongolia|CN|185|0
Beauvais||FR|222|14
Krathum Baen||TH|1617|36
São Mateus|Espírito Santo|BR|535|4
Acton||GB|7|9
Bethlehem|Free State|ZA|539|22
Quibdó||CO|1618|21
Yeongam||KR|640|19
Arsen’yev|Primorye|RU|428|122
Erftstadt|North Rhine-Westphalia|DE|51|6
Shahre Jadide Andisheh||IR|14|20
Mbandaka|Équateur|CD|1619|49
Xinzhi|Shanxi|CN|111|0
Châteauroux||FR|464|14
Racibórz||PL|283|23
Ambarawa|Central Java|ID|261|12
Mangere|Auckland|NZ|526|117
Licheng|Jiangsu|CN|40|0
Jahānābād||IN|225|1
Chalisgaon||IN|28|1
Neubrück|North Rhine-Westphalia|DE|51|6
Okigwe||NG|1209|16
Washington||GB|7|9
Rivera||UY|1620|135
Basel-City||CH|875|80
Guanajuato||MX|304|5
Výronas||GR|165|57
Al Khafjī||SA|345|32
Fredericton|New Brunswick|CA|1144|238
Cholet||FR|349|14
Cuenca|Castille-La Mancha|ES|490|18
Braintree||GB|7|9
Buxar||IN|225|1
Zhoucheng|Shandong|CN|42|0
Uzlovaya|Tula Oblast|RU|510|8
Honchō||JP|311|3
Fréjus||FR|211|14
Będzin||PL|283|23
Concepción del Uruguay|Entre Rios|AR|824|48
La Chorrera||PA|1476|150
Iriga City||PH|579|11
Aqaba||JO|1621|100
Aurangābād|Bihar|IN|225|1
Sāhibganj||IN|400|1
Caidian|Hubei|CN|27|0
Semporna|Sabah|MY|542|120
Bakhmut|Donetsk|UA|370|26
Jataí|Goiás|BR|330|4
São João da Boa Vista|São Paulo|BR|29|4
Lorena|São Paulo|BR|29|4
Pantin||FR|32|14
Santa Cruz do Capibaribe|Pernambuco|BR|273|84
Zgierz||PL|357|23
Pyin Oo Lwin||MM|421|43
Tripura||IN|1136|1
Bhola||BD|1154|25
Pandharpur||IN|28|1
Fianarantsoa||MG|1622|94
Hamilton|Scotland|GB|238|9
Behbahān||IR|415|20
São Sebastião|São Paulo|BR|29|4
Hindaun||IN|151|1
Tucuruí|Pará|BR|282|101
Agder||NO|1399|121
Embu-Guaçu|São Paulo|BR|29|4
Ucayali||PE|822|31
Darnah||LY|1623|92
Xiuyan|Liaoning|CN|52|0
Ad Dawādimī||SA|17|32
Eastern Province||SA|345|32
Saint-Brieuc||FR|369|14
Tomigusuku||JP|676|3
Benue State||NG|1031|16
Volzhsk|Mariy-El Republic|RU|732|8
Iwade||JP|580|3
Ibbenbüren|North Rhine-Westphalia|DE|51|6
Passau|Bavaria|DE|83|6
Gävleborg||SE|1367|55
Sapiranga|Rio Grande do Sul|BR|216|4
Cerignola||IT|297|15
Torrelavega|Cantabria|ES|918|18
Madīnat Ḩamad||BH|1624|223
Prilep||MK|1625|149
Trani||IT|297|15
Changtu|Liaoning|CN|52|0
Khabarovsk Vtoroy|Khabarovsk|RU|442|122
Langenhagen|Lower Saxony|DE|152|6
Kogalym|Khanty-Mansia|RU|633|35
Pasragad Branch||IR|585|20
Khargone||IN|133|1
Margahayukencana|West Java|ID|142|12
Elda|Valencia|ES|339|18
Anan||JP|734|3
Anlu|Hubei|CN|27|0
Schwerte|North Rhine-Westphalia|DE|51|6
Yilan|Heilongjiang|CN|57|0
El Pueblito|Querétaro|MX|488|5
Galesong|South Sulawesi|ID|324|64
Biała Podlaska||PL|604|23
Pará de Minas|Minas Gerais|BR|117|4
Offa||NG|561|16
Şabyā||SA|1186|32
Parli Vaijnāth||IN|28|1
Montauban||FR|267|14
Speyer|Rheinland-Pfalz|DE|316|6
Guasave|Sinaloa|MX|465|115
Charleville-Mézières||FR|262|14
Albi||FR|267|14
Kishanganj||IN|225|1
Katunayaka||LK|236|103
Guiping|Guangxi|CN|395|0
Pula||HR|1626|126
Nanto-shi||JP|631|3
Shiroi||JP|311|3
San Francisco del Rincón|Guanajuato|MX|304|5
Fu’an|Fujian|CN|102|0
Satte||JP|245|3
Collado-Villalba|Madrid|ES|23|18
Sikasso||ML|1627|141
Kırıkhan||TR|896|10
Qaraçuxur||AZ|116|106
Dipolog||PH|728|11
Mainpuri||IN|48|1
Krymsk|Krasnodar Krai|RU|397|8
Khāmgaon||IN|28|1
Diyala||IQ|1236|28
Drohobych|Lviv|UA|479|26
Brentwood|England|GB|7|9
Kuandian|Liaoning|CN|52|0
Rouissat||DZ|1327|30
Bisceglie||IT|297|15
Campo Mourão|Paraná|BR|233|4
Poyang|Jiangxi|CN|164|0
Yongfeng|Hunan|CN|120|0
Gongchangling|Liaoning|CN|52|0
Acerra||IT|207|15
Ercolano||IT|207|15
Cheremkhovo|Irkutsk Oblast|RU|431|132
Jimo|Shandong|CN|42|0
Heidenheim an der Brenz|Baden-Wurttemberg|DE|101|6
Cerro de Pasco||PE|1628|31
Damietta||EG|1629|24
Matadi|Bas-Congo|CD|1630|49
Melipilla|Santiago Metropolitan|CL|18|44
Tarbes||FR|267|14
Aguachica||CO|794|21
Berrouaghia||DZ|1239|30
Nakatsugawa||JP|558|3
Negapatam||IN|86|1
Dalarna||SE|1631|55
Fontenay-sous-Bois||FR|32|14
Esher||GB|7|9
Ozamiz City||PH|578|11
Martinique||MQ|928|250
Chilakalūrupet||IN|178|1
Baiquan|Heilongjiang|CN|57|0
Gudiyatham||IN|86|1
Tetovo||MK|1632|149
Bay of Plenty||NZ|1163|117
Ash Shaţrah||IQ|740|28
Lubango||AO|1633|96
Fethiye||TR|1340|10
Makrāna||IN|151|1
Évry||FR|32|14
Jacmel||HT|1634|102
Jiangyan|Jiangsu|CN|40|0
Zhigulëvsk|Samara Oblast|RU|270|109
Ebonyi State||NG|1531|16
Shiguai|Inner Mongolia|CN|185|0
Vihari||PK|84|13
Suwa||JP|590|3
Reigate||GB|7|9
Bahlā’||OM|1451|140
Agía Paraskeví||GR|165|57
Thurgau||CH|1635|80
Roslavl’|Smolensk Oblast|RU|654|8
Bānswāra||IN|151|1
Fuyang|Zhejiang|CN|53|0
Haining|Zhejiang|CN|53|0
Abengourou||CI|1636|59
Baraut||IN|48|1
Closepet||IN|94|1
Cachoeira do Sul|Rio Grande do Sul|BR|216|4
Dunstable||GB|7|9
Shūshtar||IR|415|20
Kamalia||PK|84|13
Trenčín||SK|1637|127
Himimachi||JP|631|3
Carpi Centro||IT|321|15
Esuk Oron||NG|833|16
Khomeyn||IR|597|20
Azimpur||BD|8|25
Imola||IT|321|15
Watampone|South Sulawesi|ID|324|64
Bagheria||IT|244|15
Sinan||KR|640|19
Mengcheng Chengguanzhen|Anhui|CN|114|0
Wangkui|Heilongjiang|CN|57|0
Desē||ET|1260|73
Manfredonia||IT|297|15
Kalyani||IN|103|1
Az Zulfī||SA|17|32
Miryang||KR|429|19
Galátsi||GR|165|57
Aversa||IT|207|15
Aranjuez|Madrid|ES|23|18
Rechytsa||BY|555|81
Tadpatri||IN|178|1
Berrechid||MA|166|37
Okaya||JP|590|3
Borovichi|Novgorod Oblast|RU|851|8
San Miguel de Allende|Guanajuato|MX|304|5
Clamart||FR|32|14
San José del Cabo|Baja California Sur|MX|961|115
Calumpit||PH|250|11
Morecambe||GB|7|9
Marseille 10||FR|211|14
Cumbernauld||GB|238|9
Chalkída||GR|1348|57
Châlons-en-Champagne||FR|262|14
Redhill||GB|7|9
El Progreso||HN|1638|116
Évora||PT|1639|63
Kapūrthala||IN|255|1
Maradi||NE|1640|156
Bangka–Belitung Islands||ID|1358|12
Sopron||HU|1122|58
North Bay|Ontario|CA|90|34
Santo Antônio de Jesus|Bahia|BR|155|62
Suzaka||JP|590|3
Horsham||GB|7|9
Petroúpolis||GR|165|57
Nsukka||NG|616|16
Nguru||NG|1463|16
Frontera|Coahuila|MX|447|52
Paijat-Hame||FI|1200|89
Welland|Ontario|CA|90|34
Saint-Hyacinthe|Quebec|CA|182|34
Kingstown||VC|1641|317
Kirishi|Leningradskaya Oblast'|RU|655|8
Jiehu|Shandong|CN|42|0
Hadejia||NG|1266|16
Linjiang|Jilin|CN|81|0
Dīsa||IN|109|1
Kohima||IN|1401|1
Bihać||BA|204|134
Trujillo Alto||PR|1642|147
Tantou|Fujian|CN|102|0
Ponticelli||IT|207|15
Poprad||SK|1325|127
Ezhva|Komi|RU|817|8
Atlantique||BJ|976|125
Turkistan||KZ|1643|70
Imereti||GE|1101|144
Xiaoshi|Liaoning|CN|52|0
Ełk||PL|797|23
Liski|Voronezh Oblast|RU|340|8
Betūl||IN|133|1
Nahāvand||IR|585|20
Kāraikkudi||IN|86|1
Imo State||NG|1209|16
Narbonne||FR|267|14
Bajos de Haina||DO|1113|65
Putra Heights|Selangor|MY|342|39
Nkongsamba||CM|402|56
Yumbo||CO|170|21
Staines||GB|7|9
Bayramaly||TM|1384|164
Baní||DO|1644|65
Okap||HT|1645|102
Don Torcuato|Buenos Aires|AR|278|33
Eger||HU|1583|58
Kedungwaru|East Java|ID|193|12
Rif-dimashq||SY|1646|61
Yalta|Crimea|UA|776|161
Temerluh|Pahang|MY|630|39
Świętochłowice||PL|283|23
Saint-Malo||FR|369|14
Jinjiang|Hainan|CN|494|0
Serpong|West Java|ID|142|12
Guárico||VE|1515|29
Heishan|Liaoning|CN|52|0
Errachidia||MA|1647|37
Sérres||GR|638|57
San Vicent del Raspeig|Valencia|ES|339|18
Carora||VE|504|29
Valera||VE|1648|29
Batley||GB|7|9
Laval|Pays de la Loire|FR|349|14
Hyères||FR|211|14
Solothurn||CH|1649|80
Pruszków||PL|50|23
Léogâne||HT|206|102
Pengcheng|Hebei|CN|96|0
Puerto Madryn|Chubut|AR|1150|218
Balāngīr||IN|326|1
Vyaz’ma|Smolensk Oblast|RU|654|8
Ōami||JP|311|3
Paranavaí|Paraná|BR|233|4
Hawassa||ET|1650|73
Cabo San Lucas|Baja California Sur|MX|961|115
Shima|Fujian|CN|102|0
Mukō||JP|208|3
Mingguang|Anhui|CN|114|0
Rio de Mouro|Lisbon|PT|199|63
Ninghai|Zhejiang|CN|53|0
Newfoundland Time|St. John's|CA||260
Darhan|Darhan Uul|MN|1651|183
João Monlevade|Minas Gerais|BR|117|4
Sibolga|North Sumatra|ID|253|12
Kasserine||TN|1652|97
Ijebu-Igbo||NG|700|16
Şirvan||AZ|1653|106
Dolisie||CG|1654|146
Songea||TZ|1655|45
Genteng|East Java|ID|193|12
Odivelas|Lisbon|PT|199|63
Bitonto||IT|297|15
Moroni||KM|1656|244
Bohicon||BJ|1657|125
Wellingborough||GB|7|9
Hatogaya-honchō||JP|245|3
Clacton-on-Sea||GB|7|9
Kuqa|Xinjiang|CN|124|0
Nazarovo|Krasnoyarsk Krai|RU|318|128
Mthatha||ZA|385|22
Klimovsk|Moscow Oblast|RU|213|8
Matão|São Paulo|BR|29|4
Cadereyta Jiménez|Nuevo León|MX|323|52
Cuanza Norte||AO|855|96
Valle de Santiago|Guanajuato|MX|304|5
Chaihe|Heilongjiang|CN|57|0
Datia||IN|133|1
Turda||RO|657|27
Saint Andrews||GB|238|9
Bacabal|Maranhão|BR|379|42
Minggang|Henan|CN|77|0
Tangzhai|Anhui|CN|114|0
Dunfermline||GB|238|9
Lesnoy|Sverdlovsk Oblast|RU|231|35
Caçapava|São Paulo|BR|29|4
Cadereyta|Nuevo León|MX|323|52
Gedangan|East Java|ID|193|12
Uromi||NG|452|16
Anyama||CI|159|59
Kırklareli||TR|1373|10
Kafr az Zayyāt||EG|652|24
Medina Estates||GH|89|69
Dongfeng|Jilin|CN|81|0
Al Bayḑā’||LY|1658|92
San Mateo Atenco|México|MX|110|5
Kudamatsu||JP|771|3
Berëzovskiy|Kuzbass|RU|425|145
Zhenlai|Jilin|CN|81|0
Estelí||NI|1659|123
Venice||IT|286|15
Valparai||IN|86|1
Mollet del Vallès|Catalonia|ES|181|18
Ponorogo|East Java|ID|193|12
Kovilpatti||IN|86|1
Vaniyambadi||IN|86|1
Gorno-Altaysk|Altai|RU|1660|159
Gia Lai||VN|1060|41
Ksar el Boukhari||DZ|1239|30
Songjianghe|Jilin|CN|81|0
Bletchley||GB|7|9
Arujá|São Paulo|BR|29|4
Aveiro||PT|1661|63
Gafsa||TN|1662|97
Chimaltenango||GT|1663|79
Keighley||GB|7|9
Yenangyaung||MM|1573|43
Bhandāra||IN|28|1
Cruzeiro|São Paulo|BR|29|4
Birnin Kebbi||NG|1664|16
Luorong|Guangxi|CN|395|0
Patrocínio|Minas Gerais|BR|117|4
County of Osijek-Baranja||HR|1370|126
Três Rios|Rio de Janeiro|BR|59|4
Roha||IN|28|1
Bebedouro|São Paulo|BR|29|4
Montero||BO|341|88
Wenling|Zhejiang|CN|53|0
Nizhyn|Chernihiv Oblast|UA|829|26
Děčín||CZ|1283|60
Hayes||GB|7|9
Fuqing|Fujian|CN|102|0
Saraburi||TH|1665|36
Caohe|Hubei|CN|27|0
Mangaldan||PH|644|11
Muktsar||IN|255|1
Kampong Dungun|Perak|MY|410|39
Ixtapa-Zihuatanejo|Guerrero|MX|467|5
San Bartolomé de Tirajana|Canary Islands|ES|394|137
Nahariyya||IL|1518|75
Düzce||TR|1666|10
Pingzhuang|Inner Mongolia|CN|185|0
Kamifukuoka||JP|245|3
Belorechensk|Krasnodar Krai|RU|397|8
Ishioka||JP|448|3
Huesca|Aragon|ES|378|18
São Cristóvão|Sergipe|BR|591|119
Vittoria||IT|244|15
Fengkou|Hubei|CN|27|0
Rabak||SD|1073|53
Luckeesarai||IN|225|1
Bārmer||IN|151|1
Murādnagar||IN|48|1
Karlovy Vary||CZ|1495|60
Alfenas|Minas Gerais|BR|117|4
Zugdidi||GE|1667|144
Tinsukia||IN|466|1
Santa Cruz Xoxocotlán|Oaxaca|MX|877|5
Liuhe|Jilin|CN|81|0
Krasnokamensk|Zabaykalskiy (Transbaikal) Kray|RU|687|209
Shahdol||IN|133|1
Puertollano|Castille-La Mancha|ES|490|18
Uvira|South Kivu|CD|1487|67
Manjeri||IN|314|1
Mahobā||IN|48|1
Värmland||SE|1494|55
Kentau|Turkistan|KZ|1643|70
Comoé District||CI|1636|59
Wacheng|Henan|CN|77|0
Ijuí|Rio Grande do Sul|BR|216|4
Calvià|Balearic Islands|ES|107|18
Kariya|Hyōgo|JP|197|3
Los Ríos||EC|1391|66
Cung Kiệm||VN|1668|41
Arayat||PH|250|11
Arauca||CO|1669|21
Al Jazirah||SD|1096|53
Malakal||SS|1670|179
Bergama||TR|129|10
Al Ḩayy||IQ|840|28
Sasolburg||ZA|539|22
Ciranjang-hilir|West Java|ID|142|12
Tailai|Heilongjiang|CN|57|0
Surigao||PH|830|11
Gallarate||IT|123|15
Porirua|Wellington Region|NZ|254|117
Chengyang|Shandong|CN|42|0
Whangarei|Northland|NZ|1671|117
Sanchazi|Jilin|CN|81|0
Anamur||TR|487|10
Västernorrland||SE|1537|55
Simpang Empat|Perak|MY|410|39
Altamira|Pará|BR|282|230
Khemis Miliana||DZ|1672|30
Kindia||GN|1673|95
Contai||IN|103|1
Lianyuan|Hunan|CN|120|0
Timashëvsk|Krasnodar Krai|RU|397|8
Ramos Arizpe|Coahuila|MX|447|52
La Goulette||TN|219|97
Nūrābād|Lorestan Province|IR|793|20
Naqadeh||IR|545|20
Quillacollo||BO|461|88
Severomorsk|Murmansk|RU|660|8
Ostrołęka||PL|50|23
Arganda|Madrid|ES|23|18
Pindiga||NG|1119|16
Starachowice||PL|868|23
Sughd||TJ|1519|167
Miyako||JP|688|3
Sangrūr||IN|255|1
San Felipe|Valparaiso|CL|753|44
Wuxi|Hunan|CN|120|0
Paracatu|Minas Gerais|BR|117|4
Domodedovo|Moscow Oblast|RU|213|8
Reyhanlı||TR|896|10
Slutsk||BY|1046|81
Carpina|Pernambuco|BR|273|84
Futtsu||JP|311|3
Mahajanga||MG|1674|94
Trang||TH|1675|36
Teplice||CZ|1283|60
Mufulira||ZM|946|107
Huinan|Jilin|CN|81|0
Vyshniy Volochëk|Tver Oblast|RU|571|8
Tarawa|Gilbert Islands|KI|1676|288
Tagawa||JP|215|3
Yūki||JP|448|3
Minokamo||JP|558|3
Saint Catherine Parish||JM|1331|166
Limón||CR|1677|160
Sassandra-Marahoue||CI|1158|59
Luoyang|Fujian|CN|102|0
Bamiantong|Heilongjiang|CN|57|0
Ende|East Nusa Tenggara|ID|903|64
Huanren|Liaoning|CN|52|0
Qionghu|Hunan|CN|120|0
Pollachi||IN|86|1
Miura||JP|71|3
Angono||PH|220|11
Deoband||IN|48|1
Vila-real|Valencia|ES|339|18
Huanan|Heilongjiang|CN|57|0
Iguatu|Ceará|BR|174|42
Zarzis||TN|1678|97
Anapa|Krasnodar Krai|RU|397|8
Azzaba||DZ|1169|30
Neyyāttinkara||IN|314|1
Azare||NG|1003|16
Rhodes||GR|1679|57
Zhangjiagang|Jiangsu|CN|40|0
Tāndā|Uttar Pradesh|IN|48|1
Xiaolingwei|Jiangsu|CN|40|0
Sabanalarga||CO|280|21
Mediaş||RO|1023|27
Chinchiná||CO|729|21
Jaboatão|Pernambuco|BR|273|84
Buguruslan|Orenburg Oblast|RU|463|35
Jimma||ET|1061|73
South Aegean||GR|1679|57
Mengyin|Shandong|CN|42|0
Babahoyo|Los Ríos|EC|1391|66
Dörtyol||TR|896|10
Azuay||EC|911|66
Užice||RS|88|78
Zawiercie||PL|283|23
Amora|Setúbal|PT|1155|63
Jūrmala||LV|1680|171
Dashitou|Jilin|CN|81|0
Kishorganj||BD|8|25
Valvedditturai||LK|1174|103
Martin||SK|1390|127
Qingyang|Shandong|CN|42|0
Noshiro||JP|641|3
Corroios|Setúbal|PT|1155|63
Slobozia||RO|1406|27
Victorias||PH|376|11
Babu|Guangxi|CN|395|0
Bārān||IN|151|1
Votuporanga|São Paulo|BR|29|4
Fryazevo|Moscow Oblast|RU|213|8
Abū Tīj||EG|673|24
La Libertad|Guayas|EC|227|66
Tagbilaran City||PH|401|11
Yebaishou|Liaoning|CN|52|0
Yaritagua||VE|1681|29
Huaiyuan Chengguanzhen|Anhui|CN|114|0
Chichicastenango||GT|1682|79
Shiraoka||JP|245|3
Gölcük||TR|754|10
Mbouda||CM|1075|56
Saint Peter Port||GG|1683|334
Taungoo||MM|1147|43
Utrera|Andalusia|ES|148|18
Lebap||TM|966|164
Musoma||TZ|1684|45
Bianzhuang|Shandong|CN|42|0
Paragominas|Pará|BR|282|101
Dhamtari||IN|434|1
Tuban|East Java|ID|193|12
Tiruchengode||IN|86|1
Kitaibaraki||JP|448|3
Hepingjie|Jilin|CN|81|0
Tultepec|México|MX|110|5
Huehuetenango||GT|1685|79
Portuguesa||VE|1379|29
Chīrāla||IN|178|1
Livny|Oryol oblast|RU|651|8
Lins|São Paulo|BR|29|4
Rosarito|Baja California|MX|289|130
Fuchūchō||JP|257|3
Jharia||IN|400|1
Ningde|Fujian|CN|102|0
Akot||IN|28|1
Fengrun|Hebei|CN|96|0
Jaboticabal|São Paulo|BR|29|4
Valle de La Pascua||VE|1515|29
Bolvadin||TR|1078|10
Kebomas|East Java|ID|193|12
Rajpura||IN|255|1
Madgaon||IN|1176|1
Pedro Juan Caballero||PY|1686|105
Horad Zhodzina||BY|1046|81
Sattahip||TH|951|36
Chomutov||CZ|1283|60
Saint Croix||VI|1687|291
Kunyang|Zhejiang|CN|53|0
Ōi||JP|245|3
Karangsembung|West Java|ID|142|12
Sardārshahr||IN|151|1
Encarnación||PY|1688|105
Mayiladuthurai||IN|86|1
Yartsevo|Smolensk Oblast|RU|654|8
Wanning|Hainan|CN|494|0
Kot Addu||PK|84|13
Krasnokamsk|Perm Krai|RU|306|35
Al Khābūrah||OM|1182|140
Tarub|Central Java|ID|261|12
Red Sea||SD|900|53
Zile||TR|1140|10
Jihlava||CZ|1359|60
Lincheng|Hainan|CN|494|0
Bakıxanov||AZ|116|106
Nkpor||NG|722|16
South Pyongan||KP|1049|54
Kankan||GN|1689|95
Batu|East Java|ID|193|12
Dak Lak||VN|1280|41
Guadeloupe||GP|1690|242
Salaqi|Inner Mongolia|CN|185|0
Tecate|Baja California|MX|289|130
Saint-Paul|Reunion|RE|842|207
Kāmthi||IN|28|1
Tākestān||IR|788|20
New Providence||BS|408|243
Xunchang|Sichuan|CN|37|0
Dharān||NP|1354|111
Sinnar||SD|1268|53
Los Ríos Region||CL|1146|44
Ono||JP|197|3
Bozüyük||TR|1691|10
Koforidua||GH|1692|69
Rohini||IN|33|1
Viçosa|Minas Gerais|BR|117|4
Tartagal|Salta|AR|529|154
Changli|Hebei|CN|96|0
Bibir Hat||BD|135|25
São Sebastião do Paraíso|Minas Gerais|BR|117|4
Ikere-Ekiti||NG|850|16
Fryazino|Moscow Oblast|RU|213|8
Kaihua|Yunnan|CN|92|0
Montego Bay||JM|1693|166
Jamjamāl||IQ|495|28
Yunmeng Chengguanzhen|Hubei|CN|27|0
Parādīp Garh||IN|326|1
Sahuayo de Morelos|Michoacán|MX|414|5
Zarinsk|Altai Krai|RU|422|159
Japekrom||GH|1694|69
Rukban||JO|1695|100
New Plymouth|Taranaki Region|NZ|1696|117
Tateyama||JP|311|3
Habiganj||BD|1071|25
Panabo||PH|367|11
Zahlé||LB|1697|124
Fribourg||CH|1698|80
Nyagan|Khanty-Mansia|RU|633|35
Paramagudi||IN|86|1
Lafiagi||NG|561|16
Arashiyama||JP|208|3
Nuuk|Sermersooq|GL|1699|304
Qinggang|Heilongjiang|CN|57|0
Kimry|Tver Oblast|RU|571|8
Les Cayes||HT|1700|102
Tamanrasset||DZ|1701|30
Trinidad|Beni Department|BO|1702|88
Al Bāb||SY|403|61
Mariveles||PH|250|11
Kuala Selangor|Selangor|MY|342|39
San Juan de los Morros||VE|1515|29
Osmanabad||IN|28|1
Smederevo||RS|88|78
Izmail|Odesa|UA|373|26
Jefferson City|Missouri|US|242|7
Barreiro|Setúbal|PT|1155|63
Khushāb||PK|84|13
Matara||LK|1570|103
Standerton||ZA|782|22
Shakhtarsk|Donetsk|UA|370|26
Sungailiat|Bangka–Belitung Islands|ID|1358|12
Aruppukkottai||IN|86|1
Mīnāb||IR|766|20
Balsas|Maranhão|BR|379|42
Kampung Bukit Baharu|Melaka|MY|983|39
Wazirabad||PK|84|13
Isnā||EG|956|24
Boma|Bas-Congo|CD|1630|49
Itatiba|São Paulo|BR|29|4
Moca||DO|1703|65
Yangcun|Tianjin|CN|26|0
Zhicheng|Zhejiang|CN|53|0
Vidnoye|Moscow Oblast|RU|213|8
Tarapacá||CL|876|44
Norrbotten||SE|1704|55
Bharatpur|Bagmati Province|NP|153|111
Los Andes|Valparaiso|CL|753|44
Binonga||PH|376|11
Prievidza||SK|1637|127
Porlamar||VE|1705|29
Guamúchil|Sinaloa|MX|465|115
Al Manāqil||SD|1096|53
Kalamata||GR|1427|57
Bāruni||IN|225|1
La Victoria||VE|291|29
Hurlingham|Buenos Aires|AR|278|33
Puerto Padre||CU|1085|50
Mabai|Yunnan|CN|92|0
Kavála||GR|1314|57
Battaramulla South||LK|236|103
Nikšić||ME|1706|239
Chaniá||GR|1108|57
Bijnor||IN|48|1
Nanlong|Sichuan|CN|37|0
Aïn Touta||DZ|890|30
NIA Valencia||PH|578|11
Ghazni||AF|1707|72
Bekobod|Tashkent Region|UZ|1095|87
Kanchanaburi||TH|1708|36
Dera Ismail Khan||PK|416|13
Santa Inês|Maranhão|BR|379|42
Xiazhuang|Shandong|CN|42|0
Tulun|Irkutsk Oblast|RU|431|132
Abnūb||EG|673|24
Concord|New Hampshire|US|624|2
Anakapalle||IN|178|1
Fuding|Fujian|CN|102|0
Nong Khai||TH|1709|36
Cheria||DZ|522|30
Idlib||SY|1710|61
Abhar||IR|760|20
Pakse||LA|1711|214
Pervomaysk|Mykolaiv|UA|596|26
Caldas||CO|201|21
Marilao||PH|250|11
Mon Repos||TT|1712|229
Samut Sakhon||TH|1617|36
Tubarão|Santa Catarina|BR|363|4
Valjevo||RS|88|78
Gresik|East Java|ID|193|12
Chakwal||PK|84|13
Sewon|Yogyakarta|ID|528|12
Botou|Hebei|CN|96|0
Oued Zem||MA|1242|37
Sesvete||HR|157|126
Yacuiba||BO|1289|88
Dehdasht||IR|1496|20
Linares|Nuevo León|MX|323|52
Baoqing|Heilongjiang|CN|57|0
Najībābād||IN|48|1
Żoliborz||PL|50|23
Ivanteyevka|Moscow Oblast|RU|213|8
Nakhchivan||AZ|1713|106
Dohad||IN|109|1
San Fernando|Ilocos|PH|644|11
Chālūs||IR|909|20
Al Qūşīyah||EG|673|24
Al Jammālīyah||EG|675|24
Khāsh||IR|567|20
Birkhadem||DZ|65|30
Tay Ninh||VN|1253|41
Rāmgarh||IN|400|1
Chelghoum el Aïd||DZ|1714|30
Bandar Labuan|Sabah|MY|542|120
Granada||NI|1715|123
Legionowo||PL|50|23
Sorsogon||PH|579|11
Kateríni||GR|638|57
Donetsk|Rostov|RU|281|8
Santo Tomé|Santa Fe|AR|300|48
San Francisco|Cordoba|AR|249|48
Villa del Rosario||CO|456|21
Củ Chi||VN|131|41
Čair||MK|274|149
Jatibarang|West Java|ID|142|12
Kaitong|Jilin|CN|81|0
Gelendzhik|Krasnodar Krai|RU|397|8
Kāvali||IN|178|1
Pingnan|Guangxi|CN|395|0
Monsanto|Santarém|PT|1716|63
Sofala||MZ|954|93
Al Fqih Ben Çalah||MA|1242|37
Ben Arous||TN|1717|97
Mariano Roque Alonso||PY|1004|105
Dêqên|Tibet|CN|1296|0
Tarnobrzeg||PL|668|23
Luanshya||ZM|946|107
Lytkarino|Moscow Oblast|RU|213|8
Republic of Tyva||RU|1214|128
Dayrūţ||EG|673|24
Songyang|Henan|CN|77|0
Zhaozhou|Heilongjiang|CN|57|0
Yucheng|Shandong|CN|42|0
Fatehpur|Rajasthan|IN|151|1
Alexandroupoli||GR|1314|57
Menemen||TR|129|10
Kingisepp|Leningradskaya Oblast'|RU|655|8
Kizlyar|Dagestan|RU|496|8
Mādabā||JO|1718|100
Al-Khārijah||EG|1719|24
Northern Borders Region||SA|1009|32
Bothaville||ZA|539|22
Chía||CO|756|21
Toukh||EG|1134|24
Kazanlak||BG|1106|86
Kalininskiy|St.-Petersburg|RU|55|8
Shuangyang|Jilin|CN|81|0
Nianzishan|Heilongjiang|CN|57|0
Buin|Santiago Metropolitan|CL|18|44
Al Manzalah||EG|675|24
San Fernando||TT|1712|229
Pingyin|Shandong|CN|42|0
Mayabeque||CU|1720|50
Qingshuping|Hunan|CN|120|0
Türkmenbaşy||TM|1556|164
Zhaobaoshan|Zhejiang|CN|53|0
Hushitai|Liaoning|CN|52|0
Castries||LC|1721|306
Silivri||TR|16|10
San Pedro de Jujuy|Jujuy|AR|759|225
Maldonado||UY|1722|135
Huoqiu Chengguanzhen|Anhui|CN|114|0
Mudu|Jiangsu|CN|40|0
Jangipur||IN|103|1
Chusovoy|Perm Krai|RU|306|35
Nandu|Guangxi|CN|395|0
Invercargill|Southland|NZ|1723|117
Daye|Hubei|CN|27|0
Vestfold||NO|1724|121
Dhār||IN|133|1
Hānsi||IN|269|1
Otradnyy|Samara Oblast|RU|270|109
Innlandet||NO|1725|121
Yingshang Chengguanzhen|Anhui|CN|114|0
Kuningan|West Java|ID|142|12
Upington||ZA|1278|22
Snezhinsk|Chelyabinsk|RU|285|35
Pato Branco|Paraná|BR|233|4
Kontagora||NG|1035|16
Nagykanizsa||HU|1593|58
Parys||ZA|539|22
San Andrés Tuxtla|Veracruz|MX|620|5
Chulucanas||PE|799|31
Adamaoua||CM|1198|56
Babil||IQ|889|28
Central Kalimantan||ID|1254|200
Langarūd||IR|532|20
Lishu|Jilin|CN|81|0
Cortazar|Guanajuato|MX|304|5
Paulínia|São Paulo|BR|29|4
Oroqen Zizhiqi|Inner Mongolia|CN|185|0
Xianju|Zhejiang|CN|53|0
Ushuaia|Tierra del Fuego|AR|1726|283
Adilcevaz||TR|1516|10
Yafran||LY|1575|92
Jianguang|Jiangxi|CN|164|0
Şırnak||TR|1441|10
Dongning|Heilongjiang|CN|57|0
Suicheng|Jiangsu|CN|40|0
Kebbi||NG|1664|16
Lajeado|Rio Grande do Sul|BR|216|4
Madaripur||BD|8|25
Ergani||TR|418|10
Ridder|East Kazakhstan|KZ|698|70
Vidin||BG|1727|86
San Salvador Tizatlalli|México|MX|110|5
Tianchang|Hebei|CN|96|0
Cruz Alta|Rio Grande do Sul|BR|216|4
Sragen|Central Java|ID|261|12
Taourirt||MA|790|37
Sheki||AZ|1728|106
Feodosiya|Crimea|UA|776|161
San Isidro||PE|1172|31
Dāmghān||IR|1293|20
Lamía||GR|1348|57
Sidi Aïssa||DZ|1493|30
Jijiang|Chongqing|CN|36|0
La Altagracia Province||DO|1247|65
Aquiraz|Ceará|BR|174|42
Kadiri||IN|178|1
Tejen||TM|1729|164
Xifeng|Liaoning|CN|52|0
Datong|Anhui|CN|114|0
North Kordofan||SD|1010|53
Dhoraji||IN|109|1
Rayachoti||IN|178|1
Yicheng|Hubei|CN|27|0
Azua||DO|1730|65
Khambhāt||IN|109|1
Itacoatiara|Amazonas|BR|252|151
Pokrovsk|Donetsk|UA|370|26
Yanliang|Shaanxi|CN|45|0
Tahe|Heilongjiang|CN|57|0
Móng Cái||VN|1273|41
Kuje||NG|329|16
Feni||BD|135|25
Erdaojiang|Jilin|CN|81|0
Somogy County||HU|1536|58
Gurupi|Tocantins|BR|1029|236
Erbaa||TR|1140|10
Tavşanlı||TR|958|10
Dunaújváros||HU|1274|58
Tianpeng|Sichuan|CN|37|0
Itaituba|Pará|BR|282|230
Thakhèk||LA|1731|214
Larbaâ||DZ|1109|30
Chystyakove|Donetsk|UA|370|26
Xixiang|Henan|CN|77|0
Schweizer-Reneke||ZA|1129|22
Nirmal||IN|145|1
Butembo|North Kivu|CD|1468|67
Tshopo||CD|971|67
As Salţ||JO|1732|100
Emmiganūr||IN|178|1
Swabi||PK|416|13
Pedregal||PA|263|150
Santo Ângelo|Rio Grande do Sul|BR|216|4
Punta Alta|Buenos Aires|AR|278|33
North Hamgyong||KP|1210|54
Mujiayingzi|Inner Mongolia|CN|185|0
Gandajika|Lomami|CD|1601|67
Jeypore||IN|326|1
Lodhran||PK|84|13
Langzhong|Sichuan|CN|37|0
Kotkapura||IN|255|1
Kota Tinggi|Johor|MY|365|39
Parintins|Amazonas|BR|252|151
Ciudad Hidalgo|Michoacán|MX|414|5
General Pico|La Pampa|AR|1303|154
Kalush|Ivano-Frankivsk|UA|1036|26
Longgang|Shandong|CN|42|0
Kidapawan||PH|381|11
Mila||DZ|1714|30
Iringa||TZ|1733|45
Ban Lam Luk Ka||TH|1304|36
Orhangazi||TR|234|10
Gushu|Anhui|CN|114|0
Udhampur||IN|423|1
Pagar Alam|South Sumatra|ID|305|12
Kairāna||IN|48|1
Nowshera Cantonment||PK|416|13
Smila|Cherkasy|UA|848|26
Norzagaray||PH|250|11
Bir el Ater||DZ|522|30
Molepolole||BW|1734|191
Bālāghāt||IN|133|1
Sougueur||DZ|1117|30
Wucheng|Anhui|CN|114|0
Yuxia|Shaanxi|CN|45|0
Zhijiang|Hubei|CN|27|0
Fīrūzābād||IR|325|20
Taozhuang|Shandong|CN|42|0
Azores||PT|1735|268
Livingstone||ZM|1736|107
Thayetmyo||MM|1573|43
Kalmar||SE|1737|55
Curvelo|Minas Gerais|BR|117|4
Tinaquillo||VE|1738|29
Aïn Fakroun||DZ|1456|30
Rionegro||CO|201|21
Yola||NG|1127|16
Martínez de la Torre|Veracruz|MX|620|5
Zhujiajiao|Shanghai|CN|9|0
Wuzhen|Zhejiang|CN|53|0
Mānsa||IN|255|1
Itabaiana|Sergipe|BR|591|119
City of Balikpapan|East Kalimantan|ID|696|64
Gapan||PH|250|11
Tigwav||HT|206|102
Berkane||MA|790|37
Oberá|Misiones|AR|736|48
Villa Vicente Guerrero|Tlaxcala|MX|1525|5
South Ostrobothnia||FI|1739|89
Jiangkou|Fujian|CN|102|0
Thừa Thiên Huế Province||VN|910|41
Calarcá||CO|785|21
Mertoyudan|Central Java|ID|261|12
Tolga||DZ|837|30
Heroica Caborca|Sonora|MX|441|143
Anantnag||IN|423|1
Laibin|Guangxi|CN|395|0
Pucheng|Fujian|CN|102|0
Caçador|Santa Catarina|BR|363|4
Sokodé||TG|1740|174
Kandi|Alibori|BJ|1741|125
Bondowoso|East Java|ID|193|12
Malanje||AO|1742|96
Ouro Preto|Minas Gerais|BR|117|4
Caldas Novas|Goiás|BR|330|4
Kenema||SL|1743|163
Goh-Djiboua||CI|1502|59
Tocumen||PA|263|150
Irecê|Bahia|BR|155|62
Kāraikāl||IN|1077|1
Es Senia||DZ|517|30
Lacs District||CI|659|59
Buskerud||NO|1159|121
Bir el Djir||DZ|517|30
Catalão|Goiás|BR|330|4
Khāliş||IQ|1236|28
Qulsary|Atyrau Oblisi|KZ|977|246
Lira||UG|1608|112
Jharsuguda||IN|326|1
Monastir||TN|1744|97
Lākshām||BD|135|25
Pyinmana||MM|226|43
Três Corações|Minas Gerais|BR|117|4
Brajarajnagar||IN|326|1
Gereida||SD|819|53
Seydişehir||TR|343|10
Rio Largo|Alagoas|BR|372|119
Ga-Rankuwa||ZA|1129|22
Altamira|Tamaulipas|MX|507|52
Wenshang|Shandong|CN|42|0
Kottagūdem||IN|145|1
Nawābganj|Uttar Pradesh|IN|48|1
Charsadda||PK|416|13
Knysna||ZA|127|22
Biu||NG|454|16
Olupona||NG|708|16
Ishurdi||BD|562|25
Zhaoyuan|Heilongjiang|CN|57|0
Mingshui|Heilongjiang|CN|57|0
Valença|Bahia|BR|155|62
Vilhena|Rondônia|BR|807|216
Rosetta||EG|893|24
Magway||MM|1573|43
Arakkonam||IN|86|1
Kovel|Volyn|UA|1018|26
Daet||PH|579|11
Gannan|Heilongjiang|CN|57|0
Hongjiang|Hunan|CN|120|0
Jian’ou|Fujian|CN|102|0
Peruíbe|São Paulo|BR|29|4
Dolores Hidalgo Cuna de la Independencia Nacional|Guanajuato|MX|304|5
Nganjuk|East Java|ID|193|12
Itapeva|São Paulo|BR|29|4
Haizhou|Jiangsu|CN|40|0
Yigou|Henan|CN|77|0
Saldanha||ZA|127|22
Langtoucun|Liaoning|CN|52|0
Koch Bihār||IN|103|1
Merzifon||TR|1428|10
Suva Reka||XK|1180|78
Kohgiluyeh and Boyer-Ahmad||IR|1496|20
Amatitlán||GT|161|79
Dod Ballāpur||IN|94|1
Sidi Slimane||MA|97|37
Xiaoweizhai|Guizhou|CN|313|0
Bhadohi||IN|48|1
Sarishābāri||BD|1103|25
Kavaklı||TR|16|10
Ñuble||CL|1086|44
Çarşamba||TR|593|10
Yopal||CO|1745|21
Asenovgrad||BG|678|86
Kātoya||IN|103|1
Cataguases|Minas Gerais|BR|117|4
Awsīm||EG|175|24
Suozhen|Shandong|CN|42|0
Barberton||ZA|782|22
North Karelia||FI|1609|89
Apalit||PH|250|11
Al Fashn||EG|1064|24
Lapland||FI|1166|89
San Francisco|Heredia Province|CR|1746|160
Tórshavn||FO|1747|313
Schwyz||CH|1748|80
Teziutlan|Puebla|MX|265|5
Torbalı||TR|129|10
Jamūī||IN|225|1
Transnistria||MD|1271|162
Katumba||TZ|1116|45
Cho Dok||VN|1020|41
Annapolis|Maryland|US|205|2
Baidoa||SO|1749|91
San Martín Department||PE|1750|31
Pulilan||PH|250|11
Jidong|Heilongjiang|CN|57|0
Harihar||IN|94|1
Jalalpur Jattan||PK|84|13
Polangui||PH|579|11
Mancherāl||IN|145|1
Fenyi|Jiangxi|CN|164|0
Akbou||DZ|1164|30
Kamphaeng Phet||TH|1751|36
Chonglong|Sichuan|CN|37|0
Xinglongshan|Jilin|CN|81|0
Charlottetown|Prince Edward Island|CA|1752|219
Tongchuan|Sichuan|CN|37|0
Pontian Kechil|Johor|MY|365|39
Epirus||GR|1579|57
Kadayanallur||IN|86|1
Lere||NG|351|16
Hongqiao|Hunan|CN|120|0
Contramaestre||CU|592|50
Daltonganj||IN|400|1
Saquarema|Rio de Janeiro|BR|59|4
Fuwwah||EG|1221|24
Kryvyi Rih|Dnipropetrovsk|UA|364|26
Tupã|São Paulo|BR|29|4
Dingtao|Shandong|CN|42|0
Besbes||DZ|1753|30
Fernandópolis|São Paulo|BR|29|4
Wandsbek|Hamburg|DE|160|6
Vranje||RS|88|78
Juye|Shandong|CN|42|0
Guiguinto||PH|250|11
Wukari||NG|1605|16
Farīdkot||IN|255|1
Tuy Hòa||VN|1280|41
Hancheng|Shaanxi|CN|45|0
Korosten|Zhytomyr Oblast|UA|882|26
Balrāmpur||IN|48|1
Senador Canedo|Goiás|BR|330|4
Chaiyaphum||TH|1754|36
Talagante|Santiago Metropolitan|CL|18|44
Santangpu|Hunan|CN|120|0
Uttaradit||TH|1755|36
Shinyanga||TZ|1756|45
Igbo-Ora||NG|176|16
Bāramūla||IN|423|1
Maekel||ER|455|208
Acámbaro|Guanajuato|MX|304|5
Nūrābād|Fars|IR|325|20
Tacuarembó||UY|1757|135
Itapira|São Paulo|BR|29|4
Güira de Melena||CU|1758|50
Fāqūs||EG|860|24
Consolación del Sur||CU|1131|50
Chivilcoy|Buenos Aires|AR|278|33
Eastern Indonesia Time|Jayapura|ID||195
Dhuliān||IN|103|1
Mawāna||IN|48|1
Kalemie|Tanganyika|CD|1759|67
Karur||IN|86|1
Kundla||IN|109|1
Madhesh||NP|1560|111
San Fernando de Apure||VE|1760|29
Huangpi|Hubei|CN|27|0
Shanhecun|Heilongjiang|CN|57|0
Manmād||IN|28|1
Kannauj||IN|48|1
Moundou||TD|1761|169
Yantongshan|Jilin|CN|81|0
Gravatá|Pernambuco|BR|273|84
Nordland||NO|1762|121
Melati|Yogyakarta|ID|528|12
Kardzhali||BG|1763|86
Al Khānkah||EG|1134|24
Malaut||IN|255|1
Guiren|Jiangsu|CN|40|0
Lop Buri||TH|1764|36
Nagīna||IN|48|1
Valença|Rio de Janeiro|BR|59|4
Ostrobothnia||FI|1569|89
Bima|West Nusa Tenggara|ID|832|64
Putrajaya||MY|1765|39
Badagara||IN|314|1
Zhongxing|Jiangsu|CN|40|0
Jagdalpur||IN|434|1
Langxiang|Heilongjiang|CN|57|0
Totonicapán||GT|1766|79
Tiébo||SN|787|82
Jumri Tilaiyā||IN|400|1
Dārāb||IR|325|20
Ban Pong||TH|1460|36
Netrakona||BD|1103|25
Azul|Buenos Aires|AR|278|33
Fengxian|Jiangsu|CN|40|0
Khartsyzk|Donetsk|UA|370|26
Wenxing|Hunan|CN|120|0
Kalmykiya Republic||RU|1222|8
Mersa Matruh||EG|1767|24
Konnagar||IN|103|1
Ramallah|West Bank|PS|1008|197
Güines||CU|1720|50
Sahagún||CO|859|21
Fundación||CO|639|21
Baishishan|Jilin|CN|81|0
Šabac||RS|88|78
Lichtenburg||ZA|1129|22
Ratnagiri||IN|28|1
Sokaraja|Central Java|ID|261|12
Melo||UY|1768|135
Ninghai|Shandong|CN|42|0
Hingoli||IN|28|1
Jacona de Plancarte|Michoacán|MX|414|5
Jinji|Guangxi|CN|395|0
Al Qurayn||EG|860|24
Bodināyakkanūr||IN|86|1
Weining|Guizhou|CN|313|0
Robāţ Karīm||IR|14|20
Khadki||IN|28|1
Pirassununga|São Paulo|BR|29|4
El Bayadh||DZ|1769|30
Puerto Peñasco|Sonora|MX|441|143
Phra Phutthabat||TH|1665|36
Ar Ramthā||JO|927|100
Dhrāngadhra||IN|109|1
Emure-Ekiti||NG|850|16
Gamping Lor|Yogyakarta|ID|528|12
Daokou|Henan|CN|77|0
Yashan|Guangxi|CN|395|0
Río Tercero|Cordoba|AR|249|48
Sampit|Central Kalimantan|ID|1254|200
Goma|North Kivu|CD|1468|67
Los Polvorines|Buenos Aires|AR|278|33
Sidi Khaled||DZ|1770|30
Delgado||SV|299|129
Dschang||CM|1075|56
Unaí|Minas Gerais|BR|117|4
Los Patios||CO|456|21
Nghệ An Province||VN|1193|41
Nantai|Liaoning|CN|52|0
Lahat|South Sumatra|ID|305|12
Changleng|Jiangxi|CN|164|0
San Carlos||VE|1738|29
Pāloncha||IN|145|1
Caratinga|Minas Gerais|BR|117|4
Hutang|Jiangsu|CN|40|0
Leiria||PT|1771|63
Riberalta||BO|1702|88
Montagnes||CI|1443|59
Itauguá||PY|1004|105
Artemisa||CU|1758|50
Abū Qurqāş||EG|979|24
Tanintharyi Region||MM|1371|43
Al Manshāh||EG|1015|24
Port-Vila||VU|1772|296
Rubizhne|Luhansk|UA|649|26
Isieke||NG|1531|16
Kisela Voda||MK|274|149
Gaogou|Jiangsu|CN|40|0
Linghai|Liaoning|CN|52|0
Huauchinango|Puebla|MX|265|5
Mercedes|Buenos Aires|AR|278|33
San Andrés||CO|1773|21
Gūdūr||IN|178|1
San Felipe|Yaracuy|VE|1681|29
Pryluky|Chernihiv Oblast|UA|829|26
South Dakota (Rapid City)||US|878|46
Itapetinga|Bahia|BR|155|62
Ankleshwar||IN|109|1
Tīkamgarh||IN|133|1
Dambulla||LK|1447|103
Piranshahr||IR|545|20
Mococa|São Paulo|BR|29|4
Villa de Cura||VE|291|29
Qinnan|Jiangsu|CN|40|0
São Borja|Rio Grande do Sul|BR|216|4
Tulungagung|East Java|ID|193|12
Caucasia||CO|201|21
Maharagama||LK|236|103
Veles||MK|1774|149
Santa Catarina Pinula||GT|161|79
Río Grande|Tierra del Fuego|AR|1726|283
Dalianwan|Liaoning|CN|52|0
Changling|Jilin|CN|81|0
Mianwali||PK|84|13
Santa Rosa de Cabal||CO|625|21
Carazinho|Rio Grande do Sul|BR|216|4
Srivilliputhur||IN|86|1
Janakpur||NP|1560|111
Kāmyārān||IR|772|20
Huaral||PE|1172|31
Tolna County||HU|1775|58
Sivakasi||IN|86|1
Dover|Delaware|US|1156|2
San Luis|Santiago de Cuba Province|CU|592|50
Druzhkivka|Donetsk|UA|370|26
Pilkhua||IN|48|1
Lozova|Kharkiv|UA|292|26
Aïn Sefra||DZ|1776|30
Myitkyina||MM|1777|43
Chauk||MM|1573|43
Linqiong|Sichuan|CN|37|0
Mogok||MM|421|43
Ambājogāi||IN|28|1
Kanta-Häme||FI|1778|89
Villa Elisa||PY|1004|105
Frenda||DZ|1117|30
Heidelberg|Gauteng|ZA|80|22
Kawit||PH|220|11
Chumphon||TH|1779|36
Sidi Qacem||MA|97|37
Nuevo Casas Grandes|Chihuahua|MX|284|175
Bela||IN|48|1
La Mohammedia||TN|219|97
Pisco||PE|942|31
Bodhan||IN|145|1
Anjiang|Hunan|CN|120|0
Xinqing|Heilongjiang|CN|57|0
Bougara||DZ|1109|30
Kousa||EG|956|24
Rabkavi||IN|94|1
Santa Rosa|Rio Grande do Sul|BR|216|4
Balanga||PH|250|11
Taikang|Heilongjiang|CN|57|0
Yutan|Hunan|CN|120|0
Klaeng||TH|1368|36
Muncar|East Java|ID|193|12
Zala County||HU|1593|58
Telêmaco Borba|Paraná|BR|233|4
Guanambi|Bahia|BR|155|62
Karauli||IN|151|1
Hamma Bouziane||DZ|656|30
Savarkundla||IN|109|1
Pogradec||AL|1780|172
Pátzcuaro|Michoacán|MX|414|5
Chaman||PK|595|13
Roraima||BR|945|262
Shāhābād|Uttar Pradesh|IN|48|1
Bayan|Heilongjiang|CN|57|0
Ifo||NG|700|16
Kolomyia|Ivano-Frankivsk|UA|1036|26
Chāndpur||IN|48|1
Agboville||CI|1781|59
Kandhkot||PK|39|13
Gokak||IN|94|1
Namibe||AO|1782|96
Sikandarābād||IN|48|1
Kawm Umbū||EG|939|24
Antratsyt|Luhansk|UA|649|26
Shilin|Yunnan|CN|92|0
Huangnihe|Jilin|CN|81|0
Virudunagar||IN|86|1
Ilagan||PH|844|11
Douma||SY|1646|61
Dhangaḍhi̇̄||NP|1783|111
Khenifra||MA|1242|37
Slonim||BY|744|81
Hasilpur||PK|84|13
Lingcheng|Guangxi|CN|395|0
Sabinas|Coahuila|MX|447|52
Nyaunglebin||MM|1147|43
Stryi|Lviv|UA|479|26
Manzhouli|Inner Mongolia|CN|185|0
Kalasin||TH|1784|36
Ifrane||MA|438|37
Dausa||IN|151|1
Tulangan Utara|East Java|ID|193|12
Sagay||PH|376|11
Lagunes District||CI|1781|59
Aracruz|Espírito Santo|BR|535|4
Liaozhong|Liaoning|CN|52|0
Valsād||IN|109|1
Al Marsá||TN|219|97
Ninh Binh||VN|1107|41
Capas||PH|250|11
Morón|Ciego de Ávila Province|CU|1306|50
Tulum|Quintana Roo|MX|486|187
Ambikāpur||IN|434|1
Igede-Ekiti||NG|850|16
Reguiba||DZ|1301|30
Butwāl||NP|1785|111
Ariquemes|Rondônia|BR|807|216
Mudon||MM|839|43
Foumban||CM|1075|56
Zanzibar Urban/West||TZ|952|45
San Bernardino Tlaxcalancingo|Puebla|MX|265|5
Nanzhou|Hunan|CN|120|0
Arifwala||PK|84|13
Graaff Reinet||ZA|385|22
Shwebo||MM|1339|43
Effium||NG|1531|16
Pālghar||IN|28|1
Alajuela Province||CR|1786|160
Kotikawatta||LK|236|103
Solana||PH|844|11
Dharapuram||IN|86|1
Espinal||CO|645|21
Zinacantepec|México|MX|110|5
Mianke Mor||PK|84|13
Banjul||GM|1054|212
Farroupilha|Rio Grande do Sul|BR|216|4
Godean|Yogyakarta|ID|528|12
Turbaco||CO|368|21
Francisco Beltrão|Paraná|BR|233|4
Kobryn||BY|762|81
Chaharmahal and Bakhtiari||IR|1311|20
Tân An||VN|1253|41
Bulacan||PH|250|11
Idanre||NG|857|16
Drâa-Tafilalet||MA|1647|37
Fochville||ZA|1129|22
Tagaytay||PH|220|11
Picos|Piauí|BR|453|42
Esfarāyen||IR|1066|20
Asadābād||IR|585|20
Barranqueras|Chaco|AR|643|48
Atacama||CL|1162|44
Patos|Fier County|AL|1787|172
Lençóis Paulista|São Paulo|BR|29|4
Yerba Buena|Tucuman|AR|389|192
Chintamani||IN|94|1
Farīdpur|Uttar Pradesh|IN|48|1
Msaken||TN|1191|97
North Kivu||CD|1468|67
Potiskum||NG|1463|16
Keffi||NG|1558|16
Plaridel||PH|250|11
Bochum-Hordel|North Rhine-Westphalia|DE|51|6
Jardines de la Silla (Jardines)|Nuevo León|MX|323|52
Pusad||IN|28|1
Madhubani||IN|225|1
Bragança|Pará|BR|282|101
Arcoverde|Pernambuco|BR|273|84
Tissemsilt||DZ|1788|30
Fāraskūr||EG|1629|24
Mubārak al Kabīr||KW|988|181
Santiago Teyahualco|México|MX|110|5
Sirsilla||IN|145|1
An Nuhūd||SD|1789|53
South Khorasan Province||IR|1052|20
Bas-Congo||CD|1630|49
Otago||NZ|1145|117
Atbara||SD|1790|53
Coatepec|Veracruz|MX|620|5
Bishoftu||ET|1061|73
Vapi||IN|109|1
Banī Mazār||EG|979|24
Skanes||TN|1744|97
Cereté||CO|859|21
Papantla de Olarte|Veracruz|MX|620|5
Mariano||PH|578|11
Tanjung Pandan|Bangka–Belitung Islands|ID|1358|12
Araure||VE|1379|29
Abepura|Papua|ID|1318|195
Zarand||IR|544|20
Danao||PH|401|11
Vacaria|Rio Grande do Sul|BR|216|4
Bangkalan|East Java|ID|193|12
Kindu|Maniema|CD|1791|67
Torbat-e Jām||IR|189|20
Attock City||PK|84|13
Kāmāreddi||IN|145|1
Thành Phố Uông Bí||VN|1273|41
Kwekwe||ZW|1565|104
Bolpur||IN|103|1
Rānāghāt||IN|103|1
Cajamar|São Paulo|BR|29|4
Oudtshoorn||ZA|127|22
Mopti||ML|1792|141
Shahrīār||IR|14|20
Cao Lãnh||VN|1081|41
Ardakān||IR|614|20
Fazilka||IN|255|1
Janaúba|Minas Gerais|BR|117|4
Suphan Buri||TH|1793|36
Rioverde|San Luis Potosí|MX|432|5
Beypore||IN|314|1
Vinhedo|São Paulo|BR|29|4
Ohrid||MK|1794|149
Tete||MZ|1795|93
Ciudad de Huajuapan de León|Oaxaca|MX|877|5
Formiga|Minas Gerais|BR|117|4
Epe||NG|60|16
Santorini||GR|1679|57
Dādri||IN|48|1
Gamboru||NG|454|16
Joypur Hāt||BD|562|25
Kara||TG|1796|174
Auraiya||IN|48|1
Colón|Matanzas Province|CU|1286|50
Wau||SS|1797|179
Agadez||NE|1798|156
Taroudant||MA|548|37
Pwani||TZ|1799|45
Ogaminana||NG|792|16
Dhofar||OM|973|140
Wulingyuan|Hunan|CN|120|0
Veliko Tarnovo||BG|1599|86
Khomas Region||NA|483|204
Meftah||DZ|1109|30
Tha Maka||TH|1708|36
West Jerusalem||IL|338|75
Bāpatla||IN|178|1
Cianorte|Paraná|BR|233|4
Mahendranagar||NP|1783|111
Meghalaya||IN|1412|1
Payyannūr||IN|314|1
El Banco||CO|639|21
Koshi||NP|1354|111
Oued Rhiou||DZ|1323|30
Geita||TZ|1800|45
Essaouira||MA|489|37
Slawi|Central Java|ID|261|12
Funza||CO|756|21
Shan State||MM|1422|43
Minyat an Naşr||EG|675|24
Boufarik||DZ|1109|30
Talipparamba||IN|314|1
Neuchâtel||CH|1801|80
Itapipoca|Ceará|BR|174|42
Tindivanam||IN|86|1
Ponta Porã|Mato Grosso do Sul|BR|462|170
Wa||GH|1802|69
Shibīn al Qanāţir||EG|1134|24
Magalang||PH|250|11
Pecangaan|Central Java|ID|261|12
Korçë||AL|1780|172
Ciudad Choluteca||HN|1803|116
Güigüe||VE|344|29
Songling|Hebei|CN|96|0
Estância|Sergipe|BR|591|119
Møre og Romsdal||NO|1804|121
Libon||PH|579|11
Xai-Xai||MZ|1805|93
Matamoros|Coahuila|MX|447|52
Cacoal|Rondônia|BR|807|216
Taxco de Alarcón|Guerrero|MX|467|5
Mtwara||TZ|1806|45
Shirpur||IN|28|1
Atlantis||ZA|127|22
Florida||CU|806|50
Houmt El Souk||TN|1678|97
Tataouine||TN|1807|97
Arandas|Jalisco|MX|235|5
Harsīn||IR|457|20
Arica y Parinacota Region||CL|981|44
Kertosono|East Java|ID|193|12
Ihiala||NG|722|16
São Gabriel|Rio Grande do Sul|BR|216|4
Dededo Village||GU|1808|273
Tiflet||MA|97|37
Concórdia|Santa Catarina|BR|363|4
Basoda||IN|133|1
Huamantla|Tlaxcala|MX|1525|5
Tanauan||PH|220|11
Pacatuba|Ceará|BR|174|42
Ban Talat Yai||TH|1485|36
Viedma|Rio Negro|AR|1207|154
Savanes District||CI|1330|59
Esch-sur-Alzette||LU|1809|245
KwaDukuza||ZA|144|22
Al Qanāţir al Khayrīyah||EG|1134|24
Jorhat||IN|466|1
Viana|Espírito Santo|BR|535|4
Pitalito||CO|741|21
Puerto Tejada||CO|885|21
Ébolowa||CM|1810|56
Balkh||AF|1196|72
São Pedro da Aldeia|Rio de Janeiro|BR|59|4
El Hamma||TN|1462|97
Sig||DZ|1226|30
Catbalogan||PH|745|11
Xankandi||AZ|1811|106
Pamplona|Norte de Santander Department|CO|456|21
Novovolynsk|Volyn|UA|1018|26
Sindhnūr||IN|94|1
Ed Damer||SD|1790|53
Chichawatni||PK|84|13
Caicó|Rio Grande do Norte|BR|439|42
Barabai|South Kalimantan|ID|574|64
Abadeh||IR|325|20
Grisons||CH|1812|80
Calbayog City||PH|745|11
Seropédica|Rio de Janeiro|BR|59|4
Bargarh||IN|326|1
Thākurgaon||BD|887|25
Cabedelo|Paraíba|BR|497|42
Wāshīm||IN|28|1
Visnagar||IN|109|1
Palwancha||IN|145|1
Kymenlaakso||FI|1595|89
Davos||CH|1812|80
Medenine||TN|1678|97
Keshod||IN|109|1
Sagua la Grande||CU|984|50
Catacaos||PE|799|31
Ipoti||NG|850|16
Kānnangād||IN|314|1
Uriangato|Guanajuato|MX|304|5
Subic||PH|250|11
Ushirombo||TZ|1800|45
Coyhaique|Aysén|CL|1813|292
Nova Scotia (Sydney)||CA|569|278
Malārd||IR|14|20
Ksar Chellala||DZ|1117|30
Maha Sarakham||TH|1814|36
Boyolali|Central Java|ID|261|12
Manhuaçu|Minas Gerais|BR|117|4
Yuen Long||HK|987|51
Bīsalpur||IN|48|1
Bislig||PH|830|11
Tanuku||IN|178|1
Teoloyucan|México|MX|110|5
Selebi-Phikwe||BW|1815|191
Anuradhapura||LK|1816|103
Penápolis|São Paulo|BR|29|4
Attili||IN|178|1
Basyūn||EG|652|24
Mairiporã|São Paulo|BR|29|4
Balotra||IN|151|1
Bhakkar||PK|84|13
City of Isabela||PH|356|11
Mossel Bay||ZA|127|22
Belize City||BZ|1817|275
Indiana (Jeffersonville)||US|296|221
Pithampur||IN|133|1
Santa Lucía Cotzumalguapa||GT|1521|79
Sengkang|South Sulawesi|ID|324|64
Lori||AM|1426|142
Tozkhurmato||IQ|1206|28
Munnar||IN|314|1
Chamrajnagar||IN|94|1
Pattukkottai||IN|86|1
Acayucan|Veracruz|MX|620|5
Central Equatoria||SS|521|179
Taraba State||NG|1605|16
Sidi Moussa||DZ|65|30
Montenegro|Rio Grande do Sul|BR|216|4
Kharian||PK|84|13
Lamongan|East Java|ID|193|12
Sacatepéquez||GT|1818|79
Lalupon||NG|176|16
Jaisalmer||IN|151|1
Zumpango|México|MX|110|5
Denov|Surxondaryo Region|UZ|1392|133
Pathum Thani||TH|1304|36
Samannūd||EG|652|24
Arāria||IN|225|1
Dinalupihan||PH|250|11
Fier||AL|1787|172
Vas County||HU|1429|58
Fort Beaufort||ZA|385|22
Vavuniya||LK|1174|103
Harda Khās||IN|133|1
Baki|Central Java|ID|261|12
Sangamner||IN|28|1
Mindelo||CV|1819|251
Hetauda||NP|153|111
Jaora||IN|133|1
Phetchabun||TH|1820|36
Paita||PE|799|31
Shirbīn||EG|675|24
Ida-Virumaa||EE|1501|198
Aïn Temouchent||DZ|1821|30
West Raleigh|North Carolina|US|180|2
Bantul|Yogyakarta|ID|528|12
Buldāna||IN|28|1
Mettupalayam||IN|86|1
Hua Hin||TH|1822|36
Anjār||IN|109|1
Douane||TN|1823|97
Kasama||ZM|1824|107
Ipojuca|Pernambuco|BR|273|84
Kraaifontein||ZA|127|22
Weleri|Central Java|ID|261|12
Calapan||PH|852|11
Campos do Jordão|São Paulo|BR|29|4
Santa Cruz||AR|1470|269
Ughelli||NG|749|16
Bellampalli||IN|145|1
Channapatna||IN|94|1
Ratangarh||IN|151|1
Camaquã|Rio Grande do Sul|BR|216|4
Saint-Pierre|Reunion|RE|842|207
Tigray||ET|1341|73
Isiro|Haut-Uele|CD|1825|67
Famagusta|Ammochostos|CY|1826|281
Dishnā||EG|956|24
Polewali|West Sulawesi|ID|1827|64
Lumbini Province||NP|1785|111
Ābyek||IR|597|20
Trinidad|Sancti Spíritus Province|CU|1378|50
San Ildefonso||PH|250|11
Krishnagiri||IN|86|1
San Miguel|Central Luzon|PH|250|11
Guider||CM|871|56
Rishīkesh||IN|664|1
Bende||NG|520|16
Râs el Oued||DZ|1151|30
Goyerkāta||IN|103|1
Lakhdaria||DZ|1828|30
Grand-Bassam||CI|1636|59
Bais||PH|401|11
Jérémie||HT|1829|102
Oke Mesi||NG|708|16
Ko Samui||TH|1257|36
Kafanchan||NG|351|16
Crateús|Ceará|BR|174|42
Chāībāsa||IN|400|1
Jatiwangi|West Java|ID|142|12
Snizhne|Donetsk|UA|370|26
Baekrajan|Central Java|ID|261|12
Oulad Teïma||MA|548|37
Mandamarri||IN|145|1
Kilosa||TZ|1202|45
Agustín Codazzi||CO|794|21
Villa Hayes||PY|1830|105
Bến Tre||VN|1503|41
Farshūţ||EG|956|24
Palani||IN|86|1
Narnaul||IN|269|1
Singosari|East Java|ID|193|12
Dharmapuri||IN|86|1
Talisay|Western Visayas|PH|376|11
Fatehābād||IN|269|1
South Savo||FI|1831|89
Toliara||MG|1832|94
Ikom||NG|805|16
Foumbot||CM|1075|56
Nouadhibou||MR|1833|193
North Lebanon||LB|1025|124
Abancay||PE|1834|31
Agulu||NG|722|16
Madhyapur Thimi||NP|153|111
Palāsa||IN|178|1
Basavakalyan||IN|94|1
San Cristobal|Artemisa|CU|1758|50
Red Sea||EG|1491|24
Chingleput||IN|86|1
Manacapuru|Amazonas|BR|252|151
Gostivar||MK|1835|149
Tam Kỳ||VN|485|41
Layyah||PK|84|13
Andradina|São Paulo|BR|29|4
Barra do Garças|Mato Grosso|BR|576|180
Chopda||IN|28|1
Panaji||IN|1176|1
Cascavel|Ceará|BR|174|42
Maxixe||MZ|1836|93
Boryspil|Kyiv Oblast|UA|937|26
Thenkasi||IN|86|1
Ash Shāmīyah||IQ|835|28
Yadgir||IN|94|1
Caquetá||CO|1263|21
Talavera||PH|250|11
Pālang||BD|8|25
Kabanjahe|North Sumatra|ID|253|12
Gangārāmpur||IN|103|1
Ramanathapuram||IN|86|1
Jagraon||IN|255|1
Al Hindīyah||IQ|701|28
Daura||NG|1463|16
Alīpur Duār||IN|103|1
Khatlon Province||TJ|1837|167
Huacho||PE|1172|31
Moquegua||PE|1838|31
Concepcion|Central Luzon|PH|250|11
Kopargaon||IN|28|1
Ḩalabjah||IQ|1839|28
Manbij||SY|403|61
Biguaçu|Santa Catarina|BR|363|4
Batatais|São Paulo|BR|29|4
Nasarawa State||NG|1558|16
Kolonnawa||LK|236|103
Rio do Sul|Santa Catarina|BR|363|4
Baghlān||AF|1840|72
Purbalingga|Central Java|ID|261|12
Mandimba||MZ|1841|93
Koutiala||ML|1627|141
Mbarara||UG|1842|112
Bījār||IR|772|20
Pīshvā||IR|14|20
Karakol||KG|1843|165
Bongaigaon||IN|466|1
Turbo||CO|201|21
Ferizaj||XK|1844|78
Juneau|Alaska|US|608|312
Malkāpur||IN|28|1
Madrid|Cundinamarca|CO|756|21
Pare|East Java|ID|193|12
Beni Department||BO|1702|88
Arjona||CO|368|21
Kāranja||IN|28|1
Khatauli||IN|48|1
Polomolok||PH|381|11
Ashoknagar||IN|133|1
Numan||NG|1127|16
Pirapora|Minas Gerais|BR|117|4
Siuri||IN|103|1
Nābha||IN|255|1
Hải Dương||VN|565|41
Siddipet||IN|145|1
Drean||DZ|1753|30
Sefrou||MA|438|37
Balai Pungut|Riau|ID|350|12
Bhawānipatna||IN|326|1
Khopoli||IN|28|1
Karwar||IN|94|1
San Antonio|Central Department|PY|1004|105
Chornomors’k|Odesa|UA|373|26
Içara|Santa Catarina|BR|363|4
Bezerros|Pernambuco|BR|273|84
Kangāvar||IR|457|20
Kambar||PK|39|13
Paoy Paet||KH|1845|113
Vukovar-Srijem||HR|1846|126
Mendaha|Jambi|ID|709|12
Reghaïa||DZ|65|30
Kronoberg||SE|1450|55
Youssoufia||MA|489|37
Jabal al Gharbi||LY|1575|92
Sagaing||MM|1339|43
Sleman|Yogyakarta|ID|528|12
Jizzakh Region||UZ|1333|87
Sumbawanga||TZ|1847|45
Kagoro||NG|351|16
West Macedonia||GR|1848|57
Kāyankulam||IN|314|1
Kombolcha||ET|1260|73
Serra Talhada|Pernambuco|BR|273|84
Dar‘ā||SY|1849|61
Wellington|Western Cape|ZA|127|22
Horizonte|Ceará|BR|174|42
Chinnachowk||IN|178|1
Izyum|Kharkiv|UA|292|26
Pandak|Yogyakarta|ID|528|12
Bishnupur||IN|103|1
Sector 3||RO|41|27
Mārkāpur||IN|178|1
Basmat||IN|28|1
Baheri||IN|48|1
Boghni||DZ|1258|30
Ilo||PE|1838|31
Kunnamkulam||IN|314|1
La Libertad Department||SV|1419|129
Rāghogarh||IN|133|1
Trà Vinh||VN|1503|41
Rolândia|Paraná|BR|233|4
Manp’o||KP|1507|54
Hauts-Bassins||BF|1065|139
Glogovac||XK|277|78
Rovenky|Luhansk|UA|649|26
Hendala||LK|236|103
Moro||PK|39|13
South Ethiopia Regional State||ET|1850|73
Gopālganj||IN|225|1
Heilbron||ZA|539|22
Lower Juba||SO|1372|91
Tura||IN|1412|1
Chust|Namangan|UZ|768|87
Diyarb Najm||EG|860|24
Bandar-e Genāveh||IR|1148|20
Kasai-Central||CD|1037|67
Béja||TN|1851|97
Nasugbu||PH|220|11
Mara||TZ|1684|45
Tingo María||PE|1220|31
Surxondaryo Region||UZ|1392|133
Amuntai|South Kalimantan|ID|574|64
Savannakhet||LA|1852|214
Borūjen||IR|1311|20
Kayin State||MM|1143|43
Rājsamand||IN|151|1
Viljoenskroon||ZA|539|22
Besuki|East Java|ID|193|12
La Villa del Rosario||VE|237|29
Mian Channun||PK|84|13
Caaguazú||PY|1853|105
Marechal Deodoro|Alagoas|BR|372|119
At Tall al Kabīr||EG|860|24
Ejura||GH|353|69
Bafang||CM|1075|56
São Roque|São Paulo|BR|29|4
Tandur||IN|145|1
Lokossa||BJ|1854|125
Coari|Amazonas|BR|252|151
Talā||EG|1072|24
Dar Chioukh||DZ|1204|30
Wedi|Central Java|ID|261|12
Shahr-e Bābak||IR|544|20
Suratgarh||IN|151|1
Mannargudi||IN|86|1
Chipata||ZM|1855|107
Shūsh||IR|415|20
Sopur||IN|423|1
Chacao||VE|647|29
Yagoua||CM|874|56
Cepu|Central Java|ID|261|12
Turbat||PK|595|13
Mbalmayo||CM|172|56
Ode||NG|857|16
Lalmonirhat||BD|887|25
Tinongan||PH|376|11
Arni||IN|86|1
Kannur||IN|314|1
Sunyani||GH|1694|69
Meïganga||CM|1198|56
Ibshawāy||EG|818|24
Jiaojiang|Zhejiang|CN|53|0
Minglanilla||PH|401|11
Presidente Franco||PY|825|105
Jaén|Cajamarca Department|PE|1290|31
Taquaritinga|São Paulo|BR|29|4
Igbo-Ukwu||NG|722|16
Shahdad Kot||PK|39|13
Dabou||CI|1781|59
Kitale||KE|1856|77
Nabeul||TN|1823|97
Lubny|Poltava|UA|816|26
Sonsonate||SV|1857|129
Ho||GH|1858|69
Meybod||IR|614|20
Dhuburi||IN|466|1
Salekhard|Yamalo-Nenets|RU|1175|35
Puliyangudi||IN|86|1
Rāipur|Chittagong|BD|135|25
Sheopur||IN|133|1
Renukūt||IN|48|1
Sedrata||DZ|1188|30
Bimbo||CF|1859|178
Butare||RW|1860|177
Techiman||GH|1861|69
Lạng Sơn||VN|1862|41
San Antonio de Los Altos||VE|647|29
Langsa|Aceh|ID|962|12
Malaybalay||PH|578|11
Dhenkānāl||IN|326|1
Sarpol-e Z̄ahāb||IR|457|20
Takāb||IR|545|20
Gardez||AF|1863|72
Bhalwal||PK|84|13
Dabwāli||IN|269|1
Sibsāgar||IN|466|1
Aramoko-Ekiti||NG|850|16
As Salamīyah||SY|934|61
Liaoyuan|Jilin|CN|81|0
Dipalpur||PK|84|13
Jinja||UG|1864|112
Puerto Barrios||GT|1865|79
Hassi Messaoud||DZ|1327|30
Āzādshahr||IR|585|20
Avarua||CK|1866|339
Shirak||AM|1173|142
Telemark||NO|1546|121
Bandundu|Kwilu|CD|1607|49
Djamaa||DZ|1867|30
Bryanka|Luhansk|UA|649|26
Soio||AO|1868|96
Harar||ET|1869|73
Igbara-Odo||NG|850|16
Malappuram||IN|314|1
Chuquisaca Department||BO|554|88
Rāth||IN|48|1
Kŭlob||TJ|1837|167
Jamkhandi||IN|94|1
Horishni Plavni|Poltava|UA|816|26
Sirsi||IN|94|1
Gemena|Sud-Ubangi|CD|1870|49
Candelaria||PH|220|11
Ozubulu||NG|722|16
Khalkhāl||IR|699|20
Vriddhāchalam||IN|86|1
Aku||NG|616|16
Bouïra||DZ|1828|30
Zhovti Vody|Dnipropetrovsk|UA|364|26
Prachuap Khiri Khan||TH|1822|36
Machiques||VE|237|29
Tarma||PE|746|31
Oyan||NG|708|16
Kogon Shahri|Bukhara|UZ|1038|133
Cần Giờ||VN|131|41
Dayr al Balaḩ|Gaza Strip|PS|769|186
Kampong Chhnang||KH|1871|113
Vinukonda||IN|178|1
Tan-Tan||MA|1614|37
Jega||NG|1664|16
Ualog||PH|376|11
South Karelia||FI|1543|89
Rustavi||GE|1872|144
Mansoûra||DZ|1317|30
Asaba||NG|749|16
Aïn Defla||DZ|1672|30
Ohafia-Ifigh||NG|520|16
Badin||PK|39|13
Placetas||CU|984|50
Oshnavīyeh||IR|545|20
Sector 6||RO|41|27
Balkan||TM|1556|164
Gitarama||RW|1860|177
San Marcos||GT|1873|79
Tiptūr||IN|94|1
Sahaswān||IN|48|1
Rundu||NA|1874|204
Khorramdarreh||IR|760|20
Port Shepstone||ZA|144|22
Fastiv|Kyiv Oblast|UA|937|26
Sampang|East Java|ID|193|12
Koppal||IN|94|1
Sirhind||IN|255|1
Dabra||IN|133|1
Cumbum||IN|86|1
Manokwari|West Papua|ID|1875|195
Le Tampon||RE|842|207
Ouidah||BJ|976|125
Tanjungagung|South Sumatra|ID|305|12
Miragoâne||HT|1876|102
Ararat||AM|1877|142
Tanay||PH|220|11
Arāmbāgh||IN|103|1
Himatnagar||IN|109|1
Obando||PH|250|11
Dimbokro||CI|659|59
Pano Aqil||PK|39|13
San José de Guanipa||VE|774|29
Ségou||ML|1878|141
Helena|Montana|US|913|46
New Kingston||JM|1879|166
San José de las Lajas||CU|1720|50
Balagtas||PH|250|11
Telerghma||DZ|1714|30
Lādnūn||IN|151|1
Cabinda||AO|1880|96
Nabatieh||LB|1417|124
Kotri||PK|39|13
Tando Muhammad Khan||PK|39|13
Nipāni||IN|28|1
Nova Kakhovka|Kherson|UA|809|26
Musanze||RW|1881|177
Borsad||IN|109|1
Kasai||CD|1381|67
Phu Tho||VN|1492|41
Viana do Castelo||PT|1882|63
Koratla||IN|145|1
Kīratpur||IN|48|1
Harunabad||PK|84|13
Vrindāvan||IN|48|1
Nuku‘alofa||TO|1883|299
Sumbawa Besar|West Nusa Tenggara|ID|832|64
Hāveri||IN|94|1
El Tarf||DZ|1753|30
Ressano Garcia||MZ|827|93
Volta||GH|1858|69
Tungipara||BD|8|25
Marhanets|Dnipropetrovsk|UA|364|26
Terbanggi Besar|Lampung|ID|460|12
Lichinga||MZ|1841|93
Supaul||IN|225|1
Tambacounda||SN|1884|82
Giridih||IN|400|1
Bangaon|Bihar|IN|225|1
Gueckedou||GN|1589|95
Jagüey Grande||CU|1286|50
Rāyadrug||IN|178|1
Remchi||DZ|1317|30
Afikpo||NG|1531|16
Birine||DZ|1204|30
North Lakhimpur||IN|466|1
Bỉm Sơn||VN|1446|41
Gisborne||NZ|1885|117
Manaoag||PH|644|11
Bilhorod-Dnistrovskyi|Odesa|UA|373|26
Bắc Giang||VN|1668|41
Kagera||TZ|1886|45
Tohāna||IN|269|1
Apomu||NG|708|16
Abomey||BJ|1657|125
Burao||SO|1887|91
San Francisco El Alto||GT|1766|79
Hammamet||TN|1823|97
Abkhazia||GE|1596|144
Nuevitas||CU|806|50
Lakshmīpur||BD|135|25
Latacunga|Cotopaxi|EC|1888|66
Fiditi||NG|176|16
Bañga||PH|381|11
Gangoh||IN|48|1
Aflao||GH|1858|69
Kottayam||IN|314|1
Pemba||MZ|1889|93
Mangalagiri||IN|178|1
Les Abymes||GP|1690|242
Bagamoyo||TZ|1799|45
Kepanjen|East Java|ID|193|12
Narasapur||IN|178|1
Coronel Oviedo||PY|1853|105
Lautoka||FJ|1890|265
Orita-Eruwa||NG|176|16
Blora|Central Java|ID|261|12
Sangāreddi||IN|145|1
Brent||GB|7|9
Kodār||IN|145|1
Quiché||GT|1682|79
Ullal||IN|94|1
Yaracuy||VE|1681|29
Thái Bình||VN|1891|41
Armavir||AM|1892|142
Eha Amufu||NG|616|16
Māngrol||IN|109|1
Gola Gokarannāth||IN|48|1
Roseau||DM|1893|305
Modāsa||IN|109|1
Sodo||ET|1850|73
Malumfashi||NG|838|16
South Hwanghae||KP|1467|54
Sofia||BG|1894|86
Tezpur||IN|466|1
Shashemenē||ET|1061|73
Lae|Morobe Province|PG|1895|213
Natitingou||BJ|1896|125
Yangiyŭl|Tashkent Region|UZ|1095|87
Thiruvarur||IN|86|1
Sour el Ghozlane||DZ|1828|30
Attur||IN|86|1
Bayt Lāhyā|Gaza Strip|PS|769|186
Chidambaram||IN|86|1
Metlili Chaamba||DZ|1539|30
Papua||ID|1318|195
Banes||CU|854|50
Tarn Taran||IN|255|1
An Nuqat al Khams||LY|1297|92
Udumalaippettai||IN|86|1
Lonavla||IN|28|1
Pattoki||PK|84|13
Tartouss||SY|1897|61
Tabaco||PH|579|11
Bartolomé Masó||CU|1110|50
Cobán||GT|1898|79
Koson|Qashqadaryo|UZ|1102|133
Kangwŏn-do||KP|1205|54
Coyah||GN|1673|95
Shāhāda||IN|28|1
Comal|Central Java|ID|261|12
Nawalgarh||IN|151|1
Rîbniţa||MD|1271|162
Tokmok||KG|1899|165
Lomami||CD|1601|67
Îles du Vent||PF|1597|267
Nedumangād||IN|314|1
Gisenyi||RW|1900|177
Sarh||TD|1901|169
Chenab Nagar||PK|84|13
Kattaqo’rg’on Shahri|Samarqand Region|UZ|921|133
Kaura Namoda||NG|1177|16
Bono||GH|1694|69
Ouezzane||MA|557|37
Kara-Balta||KG|1899|165
Santo Tomas||PH|220|11
Nīmbāhera||IN|151|1
Kadi||IN|109|1
Kadugli||SD|1902|53
Midlands Province||ZW|1565|104
Kahror Pakka||PK|84|13
Sīra||IN|94|1
Beja||PT|1903|63
Oltinko‘l|Karakalpakstan|UZ|1083|133
Istria||HR|1626|126
Karanganom|Central Java|ID|261|12
Chik Ballāpur||IN|94|1
Bārdoli||IN|109|1
Gonaïves||HT|1904|102
Jhārgrām||IN|103|1
Kawalu|West Java|ID|142|12
Almaty Region||KZ|1905|70
Santo Domingo de los Tsáchilas||EC|1067|66
Gujar Khan||PK|84|13
Mafraq||JO|1695|100
Khōst||AF|1906|72
Ad Douiem||SD|1073|53
Chuchar-kana Mandi||PK|84|13
El Vigía||VE|950|29
Samāstipur||IN|225|1
Al Miqdādīyah||IQ|1236|28
Gobichettipalayam||IN|86|1
San Marcos|San Salvador Department|SV|299|129
Ath Thawrah||SY|1499|61
Kalibo (poblacion)||PH|376|11
Hasanpur||IN|48|1
Punta Cardón||VE|1171|29
Venustiano Carranza|Mexico City|MX|3|5
Toba Tek Singh||PK|84|13
Jahāngīrābād||IN|48|1
Sherkot||IN|48|1
Samegrelo and Zemo Svaneti||GE|1667|144
Kātrās||IN|400|1
Palakollu||IN|178|1
Enugu-Ukwu||NG|722|16
Sector 2||RO|41|27
Vakinankaratra||MG|1555|94
Wani||IN|28|1
Naksalbāri||IN|103|1
Bragança||PT|1907|63
Idah||NG|792|16
Corralillo||CU|984|50
Lingayen||PH|644|11
Tiruvalla||IN|314|1
Jatiroto|Central Java|ID|261|12
Taungdwingyi||MM|1573|43
Obonoma||NG|437|16
Ponnūru||IN|178|1
Ironville|Kentucky|US|470|2
Imbabura||EC|1322|66
Jendouba||TN|1908|97
Diphu||IN|466|1
Sītāmarhi||IN|225|1
Chhibrāmau||IN|48|1
Luqiao|Zhejiang|CN|53|0
Tilhar||IN|48|1
Guercif||MA|438|37
Bali|North-West|CM|929|56
Ilkal||IN|94|1
‘Amrān||YE|1909|90
Gao||ML|1910|141
Bada Barabīl||IN|326|1
Muthanna||IQ|1234|28
Mashonaland West||ZW|1911|104
Al-Hamdaniya||IQ|256|28
Narowal||PK|84|13
Mettur||IN|86|1
Kuchāman||IN|151|1
Kadoma|Mashonaland West|ZW|1911|104
Los Dos Caminos||VE|647|29
Ouarzazat||MA|1647|37
Syriam||MM|139|43
South Kivu||CD|1487|67
Hà Đông||VN|100|41
Garissa||KE|1912|77
Panruti||IN|86|1
Gjilan||XK|1913|78
Limbe||CM|1520|56
Una||IN|109|1
Carmona||PH|220|11
Ponnur||IN|178|1
Kollegāl||IN|94|1
Shegaon||IN|28|1
Mbaké||SN|787|82
Agbor||NG|749|16
Upleta||IN|109|1
Ujhāni||IN|48|1
Lubao||PH|250|11
Jesús Menéndez||CU|1085|50
Bankra||IN|103|1
Dabhoi||IN|109|1
Paphos|Pafos|CY|1914|210
Bogale||MM|1160|43
Koudougou||BF|1915|139
Litoral||GQ|1121|233
Ezza-Ohu||NG|1531|16
El Hatillo||VE|647|29
Bāri|Rajasthan|IN|151|1
Obra||IN|48|1
Gohāna||IN|269|1
Yoro Department||HN|1638|116
Ilebo|Kasai|CD|1381|67
Shorkot||PK|416|13
North Hwanghae||KP|1251|54
Jatani||IN|326|1
Nāmakkal||IN|86|1
Gadwāl||IN|145|1
Pālitāna||IN|109|1
Nokha||IN|151|1
Lāharpur||IN|48|1
Shahdadpur||PK|39|13
Shahrisabz|Qashqadaryo|UZ|1102|133
Duarte Province||DO|1243|65
Narwāna||IN|269|1
Naic||PH|220|11
Castelo Branco||PT|1916|63
Ferkessédougou||CI|1330|59
Berekum||GH|1694|69
Southeast Sulawesi||ID|1091|64
Islāmpur||IN|103|1
Karād||IN|28|1
Adzopé||CI|1781|59
P'yŏngan-bukto||KP|1302|54
Asaka|Andijan Region|UZ|923|87
Lower Shabeelle||SO|1386|91
Maulavi Bāzār||BD|1071|25
Cartago Province||CR|1917|160
Puerto Francisco de Orellana|Orellana Province|EC|1918|66
Krasnogvargeisky|St.-Petersburg|RU|55|8
Shabqadar||PK|416|13
Jālaun||IN|48|1
Karīmganj||IN|466|1
Tirhanimîne||MA|557|37
Tacurong||PH|381|11
Mansehra||PK|416|13
Savé||BJ|1919|125
Mokameh||IN|225|1
Etāwa||IN|133|1
Wanparti||IN|145|1
San Carlos del Zulia||VE|237|29
Sāmalkot||IN|178|1
Frankfort|Kentucky|US|470|2
Gitega||BI|1920|220
Deçan||XK|1582|78
Anjangaon||IN|28|1
Riau Islands||ID|1098|12
Dholka||IN|109|1
Uíge||AO|1921|96
Tirur||IN|314|1
Kāndi|West Bengal|IN|103|1
Ghazieh||LB|1208|124
Bouaflé||CI|1158|59
Shujaabad||PK|84|13
Majuro|Majuro Atoll|MH|1922|310
National Capital||PG|573|213
Tiquipaya||BO|461|88
Lualaba||CD|1100|67
P’yŏngsŏng||KP|1049|54
Okanagan|British Columbia|CA|279|108
Basseterre|Saint George Basseterre|KN|1923|316
Usulután||SV|1924|129
Ghātāl||IN|103|1
Queenstown|Otago|NZ|1145|117
Néma||MR|1925|193
Masvingo||ZW|1926|104
Atakpamé||TG|1927|174
Unjha||IN|109|1
Tiznit||MA|548|37
Sendhwa||IN|133|1
Ulster||IE|1928|118
Walvis Bay||NA|1929|204
Blekinge||SE|1930|55
Tiruttangal||IN|86|1
Bafia||CM|172|56
Siddhapur||IN|109|1
Dhūri||IN|255|1
Haveli Lakha||PK|84|13
Sidhi||IN|133|1
Vargas||VE|1571|29
Lala Musa||PK|84|13
Akim Oda||GH|1692|69
Batac City||PH|644|11
Tungurahua Province||EC|1215|66
Marienthal|Hamburg|DE|160|6
Brikama||GM|1931|212
Comayagua||HN|1932|116
Wokha||IN|1401|1
Wum||CM|929|56
Kālna||IN|103|1
Al Wahat||LY|1282|92
Bārāmati||IN|28|1
Sinfra||CI|1933|59
Nord-Ouest||HT|1248|102
Nógrád||HU|1934|58
Kandukūr||IN|178|1
Sunām||IN|255|1
Mailsi||PK|84|13
Katiola||CI|683|59
Gaddi Annaram||IN|145|1
Sattenapalle||IN|178|1
Hawke's Bay Region||NZ|1549|117
Pyapon||MM|1160|43
Hiriyūr||IN|94|1
Challakere||IN|94|1
Guarda||PT|1935|63
Uga||NG|722|16
Patuto||PH|220|11
Hyesan-dong||KP|1562|54
Rampur Hat||IN|103|1
Shakargarh||PK|84|13
Masaurhi Buzurg||IN|225|1
Ghotki||PK|39|13
Limay||PH|250|11
Nūzvīd||IN|178|1
Rāmganj||BD|135|25
Al Ḩasakah||SY|1936|61
Shājāpur||IN|133|1
Puttūr||IN|94|1
Bas-Sassandra District||CI|1219|59
Kāsaragod||IN|314|1
Ajodhya||IN|48|1
Sololá||GT|1937|79
Mubarakpur||IN|48|1
Sibi||PK|595|13
Chocó||CO|1618|21
Narail||BD|355|25
Phaltan||IN|28|1
Sandīla||IN|48|1
Sāgar||IN|94|1
Fnidek||MA|557|37
Lohārdagā||IN|400|1
Jampur||PK|84|13
Sudurpashchim Pradesh||NP|1783|111
Deolāli||IN|28|1
Kweneng||BW|1734|191
Shāhābād|Karnataka|IN|94|1
Suchitepeque||GT|1938|79
Kakamega||KE|1939|77
Maluñgun||PH|381|11
Bobbili||IN|178|1
Chikhli||IN|28|1
Central District||IL|803|75
Mpanda||TZ|1940|45
Konch||IN|48|1
Bwizibwera||UG|1842|112
Larnaka (Larnaca)||CY|1527|210
Hamburg-Nord|Hamburg|DE|160|6
Lunglei||IN|999|1
Bilecik||TR|1691|10
Pithāpuram||IN|178|1
Amalāpuram||IN|178|1
River Nile||SD|1790|53
Tuni||IN|178|1
Sihor||IN|109|1
Dīglūr||IN|28|1
Barbil||IN|326|1
Pirojpur||BD|1154|25
Biswān||IN|48|1
Nkwerre||NG|1209|16
Kosi||IN|48|1
Auchi||NG|452|16
Bondoukou||CI|1933|59
Zagreb County||HR|1941|126
Heredia Province||CR|1746|160
Xinpu|Jiangsu|CN|40|0
Upata||VE|527|29
Ropar||IN|255|1
Dandeli||IN|94|1
Guliston|Sirdaryo Region|UZ|1942|87
Sambrial||PK|84|13
Pārvatipuram||IN|178|1
Phetchaburi||TH|1943|36
Hosa’ina||ET|1944|73
Monkayo||PH|367|11
Arcot||IN|86|1
Jhālāwār||IN|151|1
Petlād||IN|109|1
Umred||IN|28|1
El Tocuyo||VE|504|29
Bhātāpāra||IN|434|1
Kāliyāganj||IN|103|1
Nasīrābād||IN|151|1
Idappadi||IN|86|1
Gohadi||IN|133|1
Khagaul||IN|225|1
Sanghar||PK|39|13
Jinotega||NI|1945|123
Kayes|Bouenza|CG|1946|146
Chiplūn||IN|28|1
Changanācheri||IN|314|1
Region of Magallanes||CL|1225|279
Benito Juárez|Mexico City|MX|3|5
Kayes||ML|1947|141
Bangangté||CM|1075|56
Rāmnagar||IN|664|1
Maiquetía||VE|1571|29
Caucagüito||VE|647|29
Adjara||GE|1334|144
Puerto Ayacucho||VE|1948|29
Hujra Shah Muqim||PK|84|13
Kwilu||CD|1607|49
Louga||SN|1949|82
Dapitan||PH|728|11
Nepalgunj||NP|1785|111
Sillod||IN|28|1
Mācherla||IN|178|1
'Ali Sabieh||DJ|1950|215
Mbale||UG|1864|112
Ad Dhahirah||OM|1227|140
Tūndla||IN|48|1
Mannārakkāt||IN|314|1
Ottappālam||IN|314|1
Bukoba||TZ|1886|45
Kpalimé||TG|1927|174
Ma'an||JO|1951|100
Bawku||GH|1952|69
Goālpāra||IN|466|1
Kānkānhalli||IN|94|1
Balayan||PH|220|11
Madhupur||IN|400|1
Bunia|Ituri|CD|1953|67
Western Province||LK|236|103
Madhipura||IN|225|1
Charkhi Dādri||IN|269|1
Karol Bāgh||IN|33|1
Dumraon||IN|225|1
Kabirwala||PK|84|13
Lokoja||NG|792|16
Mahāsamund||IN|434|1
Kaédi||MR|1954|193
Gajraula||IN|48|1
Sandwīp||BD|135|25
Kampong Cham||KH|1955|113
Rubio||VE|1045|29
Ābu Road||IN|151|1
Siddharthanagar||NP|1785|111
Nanjangūd||IN|94|1
Tucupita||VE|1956|29
Hohoe||GH|1858|69
Sātkania||BD|135|25
Altai||RU|1660|159
Sālūr||IN|178|1
Alaghsas||NE|1798|156
El Viejo||NI|1482|123
Borgou||BJ|1481|125
Bhongīr||IN|145|1
Mariehamn||AX|1957|323
Bumba|Mongala|CD|1958|49
Aonla||IN|48|1
Beruniy|Karakalpakstan|UZ|1083|133
Zhangjiakou Shi Xuanhua Qu|Hebei|CN|96|0
Muharraq||BH|1223|223
Ekpoma||NG|452|16
Patiya||BD|135|25
Nueva Guinea||NI|1959|123
Bac Ninh||VN|1668|41
Bioko Norte||GQ|628|233
Aosta Valley||IT|1960|15
Byumba||RW|1881|177
San Mateo|Aragua|VE|291|29
Koidu||SL|1743|163
Xo‘jayli Shahri|Karakalpakstan|UZ|1083|133
Santarém||PT|1716|63
Kalulushi||ZM|946|107
Yamethin||MM|421|43
Makeni||SL|1961|163
Bolgatanga||GH|1952|69
Khagrachhari||BD|135|25
Santa Elena||EC|1962|66
Danané||CI|1443|59
Naryn||KG|1963|165
Atsinanana||MG|1486|94
Atlántida Department||HN|1480|116
Jewish Autonomous Oblast||RU|1445|122
Whistler|British Columbia|CA|279|108
Kilimanjaro||TZ|1523|45
Xorazm Region||UZ|1344|133
Ruvuma||TZ|1655|45
Sector 4||RO|41|27
Arba Minch||ET|1850|73
Chunian||PK|84|13
Alta Verapaz||GT|1898|79
Eimsbüttel|Hamburg|DE|160|6
Antsiranana||MG|1964|94
Kanbe||MM|139|43
Barahona Province||DO|1557|65
Donga||BJ|1240|125
Sangla Hill||PK|84|13
Puntarenas Province||CR|1965|160
Haripur||PK|416|13
Kawthoung||MM|1371|43
Myaydo||MM|1573|43
Altona|Hamburg|DE|160|6
Troms||NO|1529|121
Mazabuka||ZM|1736|107
Northern Bahr al Ghazal||SS|1267|179
Tipitapa||NI|192|123
Juigalpa||NI|1966|123
Ciudad Sandino||NI|192|123
Nankana Sahib||PK|84|13
Dārayyā||SY|1646|61
Oumé||CI|1502|59
Minbu||MM|1573|43
Gegharkunik||AM|1967|142
Kapenguria||KE|1968|77
Bungoma||KE|1969|77
Batikent||TR|24|10
Sukhothai||TH|1970|36
Chagang||KP|1507|54
Blenheim|Marlborough|NZ|1971|117
Narathiwat||TH|1972|36
Taihecun|Heilongjiang|CN|57|0
Séguéla||CI|1973|59
Manicaland||ZW|1416|104
Ulytau Region||KZ|1285|70
Eixample|Catalonia|ES|181|18
Gandaki Pradesh||NP|1295|111
Bingerville||CI|159|59
Tahoua||NE|1974|156
Uasin Gishu County||KE|1194|77
Maymana||AF|1975|72
Telsiai||LT|1976|148
Issia||CI|1158|59
Northern Darfur||SD|1265|53
Mbanza-Ngungu|Bas-Congo|CD|1630|49
Zomba||MW|895|158
Tafo||GH|353|69
Sector 5||RO|41|27
Saint-Marc||HT|1904|102
Singida||TZ|1977|45
Swedru||GH|1435|69
Mukono||UG|194|112
Kotayk||AM|1978|142
Kasese||UG|1842|112
Kolda||SN|1979|82
Casanare Department||CO|1745|21
Urban Municipality of Maribor||SI|1270|188
Bosaso||SO|1980|91
Zou||BJ|1657|125
Manawatu-Wanganui||NZ|1413|117
Ādīgrat||ET|1341|73
Belmopan||BZ|1981|275
Labé||GN|1982|95
Cyangugu||RW|1900|177
Nord||HT|1645|102
Tharyarwady||MM|1147|43
Pasrur||PK|84|13
Guyane||GF|1233|270
Gilbert Islands Time|Tarawa|KI||288
Chinhoyi||ZW|1911|104
Sharm el-Sheikh||EG|1983|24
Latina|Madrid|ES|23|18
East Jerusalem|West Bank|PS|1008|75
Yanggang-do||KP|1562|54
Nangi||IN|103|1
Viseu||PT|1984|63
Hamburg-Mitte|Hamburg|DE|160|6
Tiko||CM|1520|56
Uyovu||TZ|1800|45
Eastern Darfur||SD|1228|53
Carabanchel|Madrid|ES|23|18
Chimborazo Province||EC|1363|66
Masaka||UG|194|112
Sayyān||YE|1985|90
Guanacaste Province||CR|1986|160
Raqqa||SY|1499|61
North Aegean||GR|1987|57
Busia||KE|1988|77
Brod-Posavina||HR|1613|126
Kribi||CM|1810|56
Mora||CM|874|56
I‘zāz||SY|403|61
Gwadar||PK|595|13
Jablah||SY|1092|61
Ijebu-Jesa||NG|708|16
Dondo||MZ|954|93
Khanabad||AF|1615|72
Thongwa||MM|139|43
Kyaiklat||MM|1160|43
Pursat||KH|1989|113
Whitehorse|Yukon|CA|1990|325
Neue Neustadt|Saxony-Anhalt|DE|426|6
Nyeri||KE|1991|77
Pasco||PE|1628|31
Ajloun||JO|1439|100
Ouémé||BJ|682|125
Sangmélima||CM|1810|56
Montana||BG|1992|86
Ta Khmau||KH|1993|113
Sinop||TR|1994|10
Kumbo||CM|929|56
Mandan|North Dakota|US|1050|328
North Maluku||ID|1498|195
Rajanpur||PK|84|13
Gulariyā||NP|1785|111
Abéché||TD|1995|169
Rohri||PK|39|13
Chililabombwe||ZM|946|107
Tachilek||MM|1422|43
Maubin||MM|1160|43
Puente de Vallecas|Madrid|ES|23|18
Zhob||PK|595|13
Arunachal Pradesh||IN|1996|1
Entebbe||UG|194|112
Birkirkara||MT|1997|241
Vinnytsia||UA|1998|26
Kaafu Atoll||MV|730|272
Matli||PK|39|13
Bassar||TG|1796|174
Utena||LT|1999|148
Yuktae-dong||KP|932|54
Touggourt||DZ|2000|30
Kyrenia|Keryneia|CY|2001|281
Manyara||TZ|2002|45
As Safīrah||SY|403|61
Artibonite||HT|1904|102
Guelmim-Oued Noun||MA|1614|37
Rawalakot||PK|600|13
Shida Kartli||GE|2003|144
Istaravshan||TJ|1519|167
Sofifi|North Maluku|ID|1498|195
Banff|Alberta|CA|268|131
Yevlax City||AZ|1269|106
Njeru||UG|194|112
Kainuu||FI|2004|89
Niassa Province||MZ|1841|93
Zermatt||CH|1473|80
Flacq||MU|2005|189
Kyaukse||MM|421|43
Sisak-Moslavina||HR|2006|126
Debre Mark’os||ET|1260|73
Bexley||GB|7|9
Keren||ER|2007|208
Marondera||ZW|2008|104
Muhafazat Hadramaout||YE|1288|90
Aspen|Colorado|US|229|46
Al Asimah||KW|853|181
Hpa-An||MM|1143|43
António Enes||MZ|1111|93
Lao Cai||VN|1551|41
Sant Martí|Catalonia|ES|181|18
Pago Pago||AS|2009|307
Antanifotsy||MG|1555|94
Inhambane||MZ|1836|93
Diepsloot||ZA|80|22
Surt||LY|1315|92
Al Butnan||LY|1345|92
Issyk-Kul||KG|1843|165
Tierra del Fuego||AR|1726|283
Azogues|Canar|EC|2010|66
Cuamba||MZ|1841|93
Chuy Region||KG|1899|165
Ionian Islands||GR|2011|57
Mar’ino|Moscow|RU|2|8
San Juan Province||DO|1592|65
Rukwa||TZ|1847|45
Dakhla||EH||259
Debre Birhan||ET|1260|73
North Sinai||EG|1299|24
Montepuez||MZ|1889|93
Nkoteng||CM|172|56
Konibodom||TJ|1519|167
Valletta||MT|2012|241
Putumayo Department||CO|2013|21
Afgooye||SO|1386|91
Marijampolė County||LT|2014|148
Ouahigouya||BF|2015|139
Nikki||BJ|1481|125
Kilifi County||KE|1602|77
Bāzār-e Yakāwlang||AF|2016|72
Bāzārak||AF|2017|72
Khulm||AF|1196|72
Jijiga||ET|2018|73
Chachoengsao||TH|2019|36
Ahal||TM|1729|164
Cojedes||VE|1738|29
Banfora||BF|2020|139
Hongwŏn||KP|932|54
Archway||GB|7|9
Favoriten||AT|38|76
Ogooué-Maritime||GA|1380|199
Valverde Province||DO|2021|65
As-Suwayda||SY|2022|61
Mahdia Governorate||TN|2023|97
Mongu||ZM|2024|107
Taloqan||AF|2025|72
Simiyu||TZ|2026|45
Kamina|Haut-Lomami|CD|2027|67
Nayarit (San José del Valle)||MX|751|282
Kyustendil||BG|2028|86
Coclé||PA|2029|150
Ambovombe||MG|2030|94
Harburg|Hamburg|DE|160|6
Makumbako||TZ|2031|45
Buseresere||TZ|1800|45
Veraguas Province||PA|2032|150
Kitgum||UG|1608|112
Fuencarral-El Pardo|Madrid|ES|23|18
Pamplemousses||MU|2033|189
Itapúa||PY|1688|105
Tsévié||TG|320|174
Ālbū Kamāl||SY|1294|61
Faaa|Îles du Vent|PF|1597|267
Soroti||UG|1864|112
Petén||GT|2034|79
Daraa||SY|1849|61
Mafeteng||LS|2035|249
Sector 1||RO|41|27
Khovd|Hovd|MN|2036|286
Gaza Province||MZ|1805|93
Norton||ZW|1911|104
Rawson|Chubut|AR|1150|218
Bujumbura Mairie||BI|1338|220
Bāmyān||AF|2016|72
Arua||UG|1608|112
Vaduz||LI|2037|311
Umm Ruwaba||SD|1010|53
Gaalkacyo||SO|2038|91
Lisala|Mongala|CD|1958|49
Glace Bay|Nova Scotia|CA|569|278
Bunda||TZ|1684|45
Nueva Esparta||VE|1705|29
Lovech||BG|2039|86
Augusta|Maine|US|685|2
Kvemo Kartli||GE|1872|144
Bíe||AO|1572|96
Zanzan District||CI|1933|59
At Tall||SY|1646|61
Artvin||TR|2040|10
North Shore|Auckland|NZ|526|117
Rakhine||MM|1351|43
Rajin||KP|2041|54
Laascaanood||SO|2042|91
Atsimo-Andrefana||MG|1832|94
Merelani||TZ|1030|45
Donaustadt||AT|38|76
Southwest Papua||ID|1361|195
Plateaux||TG|1927|174
Diana||MG|1964|94
Lodja|Sankuru|CD|2043|67
North Battleford|Saskatchewan|CA|831|295
Al Mayādīn||SY|1294|61
Vincennes|Indiana|US|296|294
Vykhino-Zhulebino|Moscow|RU|2|8
Shendi||SD|1790|53
Byron Bay|New South Wales|AU|47|68
Thomazeau||HT|206|102
Roi Et||TH|2044|36
Centralniy|St.-Petersburg|RU|55|8
Markala||ML|1878|141
Ongjin||KP|1467|54
Manica||MZ|1377|93
Santa Rosa Department||GT|2045|79
Jutiapa||GT|2046|79
Colonia||UY|2047|135
Ölgii|Bayan-Ölgii Province|MN|2048|286
Chokwé||MZ|1805|93
Kilju||KP|1210|54
Ar Rastan||SY|686|61
Tak||TH|2049|36
Brunei-Muara District||BN|808|276
Garoowe||SO|2050|91
Ulaangom|Uvs Province|MN|2051|286
Rivière du Rempart||MU|2052|189
Inda Silasē||ET|1341|73
East New York|New York|US|25|2
Al Batinah South||OM|1394|140
Schaffhausen||CH|2053|80
Sidama Region||ET|1650|73
Jämtland||SE|2054|55
Phichit||TH|2055|36
Pul-e Khumrī||AF|1840|72
Northland||NZ|1671|117
Lekki||NG|60|16
Ponta Delgada|Azores|PT|1735|268
Broken Hill|New South Wales|AU|47|332
Vasyl'evsky Ostrov|St.-Petersburg|RU|55|8
Tadmur||SY|686|61
Shibirghān||AF|2056|72
Beledweyne||SO|2057|91
Pattani||TH|2058|36
Colonia del Valle|Mexico City|MX|3|5
Hollywood|California|US|21|17
Toa Baja||PR|2059|147
Cergy-Pontoise||FR|32|14
Zabīd||YE|800|90
Anjouan||KM|2060|244
Severnyy|Moscow|RU|2|8
Mount Lebanon||LB|1561|124
Boeny||MG|1674|94
Saint-Pierre|Saint-Pierre|PM|2061|348
Nebraska (Scottsbluff)||US|471|46
‘Ayn al ‘Arab||SY|403|61
Kipushi|Haut-Katanga|CD|530|67
Sa'dah||YE|2062|90
Blue Nile||SD|1457|53
Whakatane|Bay of Plenty|NZ|1163|117
Basse-Terre|Guadeloupe|GP|1690|242
Chibuto||MZ|1805|93
Mbaïki||CF|2063|178
Nangarhar||AF|1477|72
Republican Subordination||TJ|2064|167
Bayanhongor|Bayankhongor|MN|2065|183
Charikar||AF|2066|72
Trujillo||VE|1648|29
Ambilobe||MG|1964|94
Upper Matsiatra||MG|1622|94
Fort St. John|British Columbia|CA|279|314
Preah Sihanouk||KH|1436|113
Alabama (Phenix City)||US|322|2
Muyinga||BI|2067|220
Al Buraimi||OM|1438|140
Varaždin||HR|2068|126
West Sulawesi||ID|1827|64
Centre-Ouest||BF|1915|139
Dadra and Nagar Haveli and Daman and Diu||IN|2069|1
Sants-Montjuïc|Catalonia|ES|181|18
Interlaken||CH|516|80
Neukölln|State of Berlin|DE|20|6
Arvayheer|Övörhangay|MN|2070|183
Babruysk||BY|658|81
Tipaza||DZ|2071|30
Floridsdorf||AT|38|76
Sar-e Pul||AF|2072|72
Taranaki Region||NZ|1696|117
Qoryooley||SO|1386|91
Arawa|Bougainville|PG|2073|301
Upper East||GH|1952|69
Umm Al Quwain||AE|1453|74
Mingacevir City||AZ|1455|106
Njombe||TZ|2031|45
Kabinda|Lomami|CD|1601|67
Si Sa Ket||TH|2074|36
Alibori||BJ|1741|125
Peravia||DO|1644|65
Kamirenjaku||JP|5|3
Erongo Region||NA|1929|204
Central Ostrobothnia||FI|2075|89
Indiana (Vincennes)||US|296|294
Carchi||EC|1598|66
Manuel Ojinaga|Chihuahua|MX|284|303
Belait||BN|2076|276
Fendou|Heilongjiang|CN|57|0
Buriram||TH|2077|36
Espaillat Province||DO|1703|65
Carrefour||HT|206|102
Santiago de Surco||PE|1172|31
San José del Valle|Nayarit|MX|751|282
Prince Edward Island||CA|1752|219
Izabal Department||GT|1865|79
Nong Bua Lamphu||TH|2078|36
Andaman and Nicobar||IN|1528|1
Maniema||CD|1791|67
Uva Province||LK|2079|103
Perlis||MY|1610|39
Adrar||DZ|2080|30
Berbérati||CF|2081|178
Sühbaatar|Selenge Province|MN|2082|183
Haut-Ogooué||GA|2083|199
Ilha de Moçambique||MZ|1111|93
Nar'yan-Mar|Nenets|RU|2084|8
Saint Michael||BB|845|284
Kamianske|Dnipropetrovsk|UA|364|26
Yasenevo|Moscow|RU|2|8
Ojinaga|Chihuahua|MX|284|303
Amparafaravola||MG|2085|94
Southland||NZ|1723|117
Qatar||QA||211
Chaeryŏng-ŭp||KP|1467|54
Yellowknife|Northwest Territories|CA|2086|131
Monseñor Nouel||DO|1586|65
Islands||HK|2087|51
Retalhuleu||GT|2088|79
Horta-Guinardó|Catalonia|ES|181|18
Champasak Province||LA|1711|214
Šibenik-Knin||HR|2089|126
As Sālimīyah||KW|908|181
Kasongo|Maniema|CD|1791|67
North West||ZA|1129|22
Puyo|Pastaza Province|EC|2090|66
Herrera Province||PA|2091|150
Nou Barris|Catalonia|ES|181|18
City of Francistown||BW|1509|191
Cabo Delgado Province||MZ|1889|93
Collines||BJ|1919|125
Berat County||AL|2092|172
Vila Real||PT|2093|63
Kachin State||MM|1777|43
Southern Kordofan||SD|1902|53
Lyublino|Moscow|RU|2|8
Gustavia||BL||353
Smolyan||BG|2094|86
Zambezia Province||MZ|1576|93
Prenzlauer Berg|State of Berlin|DE|20|6
Road Town||VG||345
Analanjirofo||MG|2095|94
Nueva Loja|Sucumbíos|EC|2096|66
Centrale||TG|1740|174
North Kalimantan||ID|1533|64
Hortaleza|Madrid|ES|23|18
Kreuzberg|State of Berlin|DE|20|6
Saint George's||GD|2097|330
Freeport||BS|2098|243
Jura||CH|2099|80
Pierre|South Dakota|US|878|7
Dubrovnik-Neretva||HR|1396|126
Sud||HT|1700|102
Monte Plata Province||DO|2100|65
Sirdaryo Region||UZ|1942|87
Međimurje||HR|2101|126
Choluteca Department||HN|1803|116
Saskatchewan (North Battleford)||CA|831|295
Anju||KP|1049|54
Uiju||KP|1302|54
Tanganyika||CD|1759|67
Aysén||CL|1813|292
Macas|Morona-Santiago Province|EC|2102|66
Kaga-Bandoro||CF|2103|178
Central Department||PY|1004|105
San Blas-Canillejas|Madrid|ES|23|18
Yiyang|Hunan|CN|120|0
Swift Current|Saskatchewan|CA|831|295
Van Nuys|California|US|21|17
Western Darfur||SD|1547|53
Niari||CG|1654|146
Koulikoro||ML|2104|141
Apure||VE|1760|29
Grand Port||MU|2105|189
Tetuán de las Victorias|Madrid|ES|23|18
Pafos||CY|1914|210
Southern District||IL|795|75
San José Department||UY|2106|135
Kef Governorate||TN|2107|97
Mweka|Kasai|CD|1381|67
Gbadolite|Nord-Ubangi|CD|2108|49
Centre||CM|172|56
Uitenhage||ZA|385|22
Phrae||TH|2109|36
Pärnumaa||EE|2110|198
Santa Bárbara Department||HN|2111|116
Buta|Bas-Uele|CD|2112|67
Razgrad||BG|2113|86
Moanda|Bas-Congo|CD|1630|49
South Caribbean Coast||NI|1959|123
Khoroshëvo-Mnevniki|Moscow|RU|2|8
Bibirevo|Moscow|RU|2|8
Bono East||GH|1861|69
Équateur||CD|1619|49
Xinhui|Guangdong|CN|22|0
Phayao||TH|2114|36
Baranagar||IN|103|1
Cerro Largo||UY|1768|135
Gol’yanovo|Moscow|RU|2|8
Amambay Department||PY|1686|105
Hưng Yên Province||VN|1891|41
Portalegre||PT|2115|63
Admiralteisky|St.-Petersburg|RU|55|8
Mount Hagen|Western Highlands Province|PG|2116|213
Huíla||AO|1633|96
Cayman||KY||298
Soriano||UY|2117|135
Karlovac||HR|2118|126
City Center|Madrid|ES|23|18
Cuscatlan||SV|2119|129
Central Region||UG|194|112
Arganzuela|Madrid|ES|23|18
Sud-Est||HT|1634|102
Zacapa||GT|2120|79
San Marino||SM|2121|319
Guaranda|Bolívar|EC|2122|66
Apurímac Department||PE|1834|31
Targovishte||BG|2123|86
West Kordofan||SD|1789|53
Sarrià-Sant Gervasi|Catalonia|ES|181|18
Sant Andreu|Catalonia|ES|181|18
Salamanca|Madrid|ES|23|18
Cotopaxi||EC|1888|66
Lindi||TZ|2124|45
Zaire||AO|1868|96
Chamberí|Madrid|ES|23|18
Gümüşhane Province||TR|2125|10
Carazo Department||NI|2126|123
Diez de Octubre||CU|63|50
Strogino|Moscow|RU|2|8
Koprivnica-Križevci||HR|2127|126
Sunset Park|New York|US|25|2
Malir Cantonment||PK|39|13
Baja Verapaz||GT|2128|79
Arecibo||PR|2129|147
Krabi||TH|2130|36
Grande Comore||KM|1656|244
Brunei||BN||276
Zhulebino|Moscow|RU|2|8
Koreatown|California|US|21|17
Thị Xã Phú Mỹ||VN|131|41
Bjelovar-Bilogora||HR|2131|126
El Paraíso Department||HN|2132|116
Skudai|Johor|MY|365|39
Richmond|Tasman District|NZ|2133|117
Orhon||MN|1611|183
Saynshand|East Gobi Aymag|MN|2134|183
Saint James Parish||JM|1693|166
Usera|Madrid|ES|23|18
Madre de Dios||PE|2135|31
Södermalm||SE|46|55
Malta||MT||241
Bella Vista||DO|43|65
El Mghair||DZ|1867|30
Ang Thong||TH|2136|36
Hhohho Region||SZ|1033|258
Balqa||JO|1732|100
Ammochostos (Famagusta)||CY|1826|281
Karak||JO|2137|100
Chiquimula||GT|2138|79
Bay||SO|1749|91
Biryulëvo|Moscow|RU|2|8
Orekhovo-Borisovo|Moscow|RU|2|8
Silistra||BG|2139|86
Novyye Kuz’minki|Moscow|RU|2|8
Kuz’minki|Moscow|RU|2|8
Canar||EC|2010|66
Chertanovo Yuzhnoye|Moscow|RU|2|8
Andorra||AD||290
Cordillera Department||PY|2140|105
Struga||MK|2141|149
Hermanas Mirabal||DO|2142|65
Harlem|New York|US|25|2
Lamphun||TH|2143|36
Darhan Uul||MN|1651|183
Isle of Man||IM||302
Shirvan||AZ|1653|106
Central Ethiopia Regional State||ET|1944|73
Northern District||IL|1518|75
Al Jabal al Akhdar||LY|1658|92
Charlottenburg|State of Berlin|DE|20|6
Bahrain||BH||223
Bergedorf|Hamburg|DE|160|6
Budapest XI. kerület||HU|49|58
Artigas||UY|2144|135
Tauragė County||LT|2145|148
Logone Occidental||TD|1761|169
Amazonas||PE|2146|31
Quang Ngai||VN|2147|41
New Valley||EG|1719|24
Batken||KG|2148|165
Gosāba||IN|103|1
Loei||TH|2149|36
Upper Nile||SS|1670|179
Mongala||CD|1958|49
Bocas del Toro Province||PA|2150|150
Friedrichshain|State of Berlin|DE|20|6
Androy||MG|2030|94
Haut-Uele||CD|1825|67
Syunik||AM|2151|142
Bekaa||LB|1697|124
Guyana||GY||240
Woroba||CI|1973|59
Jalapa||GT|2152|79
Chontales Department||NI|1966|123
Schöneberg|State of Berlin|DE|20|6
Villaverde|Madrid|ES|23|18
Popondetta|Oro Province|PG|2153|213
Kakheti||GE|2154|144
Retiro|Madrid|ES|23|18
Saint Croix Island||VI|1687|291
Manouba||TN|2155|97
Lusambo|Sankuru|CD|2043|67
Alaotra Mangoro||MG|2085|94
Moka||MU|2156|189
Sa Kaeo||TH|2157|36
Balvanera|Buenos Aires F.D.|AR|0|33
Springs||ZA|80|22
Eirunepé|Amazonas|BR|252|318
Petrogradka|St.-Petersburg|RU|55|8
St. Thomas||VI||291
Yukon Time|Whitehorse|CA||325
Nippes|North Rhine-Westphalia|DE|51|6
Ramenki|Moscow|RU|2|8
Qapqal|Xinjiang|CN|124|0
Matruh||EG|1767|24
Bulgan||MN|2158|183
Puerto Rico||PR||147
Los Santos Province||PA|2159|150
Zyablikovo|Moscow|RU|2|8
East York|Ontario|CA|90|34
Madang||PG|2160|213
Opština Nikšić||ME|1706|239
Aragatsotn||AM|2161|142
Lezhë County||AL|2162|172
Ngwaketsi||BW|2163|191
Rocha Department||UY|2164|135
Olancho Department||HN|2165|116
Zugló||HU|49|58
Orekhovo-Borisovo Severnoye|Moscow|RU|2|8
Ivanovskoye|Moscow|RU|2|8
Inongo|Mai-Ndombe|CD|2166|49
Naama||DZ|1776|30
Mucumpiz||VE|950|29
Nueva Segovia Department||NI|2167|123
Gràcia|Catalonia|ES|181|18
Banteay Meanchey||KH|1845|113
Morobe Province||PG|1895|213
Boyeros||CU|63|50
Katavi||TZ|1940|45
Universal City|California|US|21|17
Siliana Governorate||TN|2168|97
Copán Department||HN|2169|116
Nakhon Phanom||TH|2170|36
Tyoply Stan|Moscow|RU|2|8
Sakhalin||RU||235
Hato Mayor Province||DO|2171|65
Luapula Province||ZM|2172|107
Shaki City||AZ|1728|106
Tavush||AM|2173|142
Jericho|West Bank|PS|1008|197
Boké Region||GN|2174|95
Kokopo|East New Britain Province|PG|2175|213
Khammouane Province||LA|1731|214
Mendi|Southern Highlands Province|PG|2176|213
Tsaritsyno|Moscow|RU|2|8
Ammochostos (Protaras)||CY|1826|210
Tunceli||TR|2177|10
Bari||SO|1980|91
Mashonaland East Province||ZW|2008|104
Ottakring||AT|38|76
Huangyan|Zhejiang|CN|53|0
Moncloa-Aravaca|Madrid|ES|23|18
Veshnyaki|Moscow|RU|2|8
Presnenskiy|Moscow|RU|2|8
Budapest III. kerület||HU|49|58
Savanne||MU|2178|189
Uliastay|Dzabkhan|MN|2179|183
María Trinidad Sánchez||DO|2180|65
Chinatown|California|US|21|17
Otjozondjupa Region||NA|2181|204
Zyuzino|Moscow|RU|2|8
Dawson Creek|British Columbia|CA|279|314
British Columbia (Cranbrook)||CA|279|131
Tena|Napo|EC|2182|66
Mendip||GB|7|9
Solntsevo|Moscow|RU|2|8
Boucle du Mouhoun||BF|2183|139
Orellana Province||EC|1918|66
Ciudad Camilo Cienfuegos||CU|63|50
Belgrano|Buenos Aires F.D.|AR|0|33
Aruba||AW||285
Songwe||TZ|2184|45
Jerash||JO|2185|100
Marzahn|State of Berlin|DE|20|6
Clarendon||JM|2186|166
Grand'Anse||HT|1829|102
Atakora||BJ|1896|125
Ladakh||IN|2187|1
Simmering||AT|38|76
Uthai Thani||TH|2188|36
Marigot||MF||354
Aqtobe||KZ||237
Troparëvo|Moscow|RU|2|8
Baruun-Urt|Sühbaatar|MN|2189|183
Altai|Govi-Altai Province|MN|2190|183
Belize District||BZ|1817|275
Nord||BF|2015|139
Guam||GU||273
Tozeur Governorate||TN|2191|97
Samtskhe-Javakheti||GE|2192|144
Tuyen Quang||VN|2193|41
Al Kufrah||LY|2194|92
Övörhangay||MN|2070|183
Sánchez Ramírez||DO|2195|65
Taganskiy|Moscow|RU|2|8
Delicias|Aragon|ES|378|18
Colón Department||HN|2196|116
Labrador City|Newfoundland and Labrador|CA|1192|333
Sud-Ubangi||CD|1870|49
Mandalgovi|Middle Govĭ|MN|2197|183
Zamora|Michoacán|MX|414|5
Ouled Djellal||DZ|1770|30
Mahé||SC||300
Takhar||AF|2025|72
Gjirokastër County||AL|2198|172
Kultali||IN|103|1
Presidente Hayes||PY|1830|105
Ontario (Kenora)||CA|90|202
Meidling||AT|38|76
Ochakovo-Matveyevskoye|Moscow|RU|2|8
Ombella-M'Poko||CF|1859|178
San Andres y Providencia||CO|1773|21
Lavalleja||UY|2199|135
Michigan (Menominee)||US|184|308
Mai-Ndombe||CD|2166|49
Dalandzadgad|Ömnögovĭ|MN|2200|183
Maldives||MV||272
Sabaragamuwa Province||LK|2201|103
Luebo|Kasai|CD|1381|67
Budapest XIII. kerület||HU|49|58
Boyle Heights|California|US|21|17
Monte Cristi Province||DO|2202|65
Jiashan|Zhejiang|CN|53|0
Fukayachō||JP|245|3
Arizona (Tuba City)||US|154|46
Western Bahr al Ghazal||SS|1797|179
Sar-e Pol Province||AF|2072|72
Moratalaz|Madrid|ES|23|18
Sidi Bouzid Governorate||TN|2203|97
Undurkhaan|Hentiy|MN|2204|183
Becontree||GB|7|9
Dzuunmod|Central Aimak|MN|2205|183
Cabo|Pernambuco|BR|273|84
Helmand||AF|2206|72
Bouenza||CG|1946|146
Curaçao||CW||280
Chinatown|New York|US|25|2
Mykonos||GR|1679|57
Sandy Hills|Utah|US|337|46
Wilmersdorf|State of Berlin|DE|20|6
Ciutat Vella|Catalonia|ES|181|18
Mono||BJ|1854|125
Zamora|Zamora Chinchipe|EC|2207|66
Sitka|Alaska|US|608|326
Serravalle||SM|2208|319
Jaffa||IL|515|75
Centre-Est||BF|2209|139
Mauritius||MU||189
Prachin Buri||TH|2210|36
Costa Rica||CR||160
Upper West||GH|1802|69
Centro Habana||CU|63|50
Concepción||PY|2211|105
Sava||MG|2212|94
Strumica||MK|2213|149
Xankǝndi||AZ|1811|106
Mamuju|West Sulawesi|ID|1827|64
West Town|Illinois|US|82|7
Izmaylovo|Moscow|RU|2|8
Selibe Phikwe||BW|1815|191
Kebili Governorate||TN|2214|97
Alaska (Juneau)||US|608|312
Anadyr|Chukotka|RU|2215|321
Akademicheskoe|Leningradskaya Oblast'|RU|655|8
Near North Side|Illinois|US|82|7
Bogorodskoye|Moscow|RU|2|8
Faroe Islands||FO||313
Karas Region||NA|2216|204
Moyen-Chari||TD|1901|169
Kichevo||MK|2217|149
São Vicente||CV|1819|251
Boende|Tshuapa|CD|2218|49
La Paz Department||SV|2219|129
Shchukino|Moscow|RU|2|8
Brateyevo|Moscow|RU|2|8
Bahía de Banderas||MX||282
High Peak||GB|7|9
Abşeron||AZ|2220|106
Amsterdam-Zuidoost||NL|115|38
Ryazanskiy|Moscow|RU|2|8
Novyye Cherëmushki|Moscow|RU|2|8
Menominee|Michigan|US|184|308
El Progreso||GT|2221|79
Dakhlet Nouadhibou||MR|1833|193
Xaçmaz||AZ|2222|106
Tekstil’shchiki|Moscow|RU|2|8
Greymouth|West Coast|NZ|2223|117
Togdheer||SO|1887|91
Sapucaia|Rio Grande do Sul|BR|216|4
Guairá||PY|2224|105
Gagauzia||MD|2225|162
North Caribbean Coast||NI|2226|123
Dosso Region||NE|2227|156
Trarza||MR|2228|193
Mashonaland Central||ZW|2229|104
Tutamandahostel|Pichincha|EC|99|66
Nippes||HT|1876|102
Ahuachapan||SV|2230|129
Villa Lugano|Buenos Aires F.D.|AR|0|33
Manchester||JM|2231|166
Gesundbrunnen|State of Berlin|DE|20|6
Budapest IV. kerület||HU|49|58
Rivas Department||NI|2232|123
Sanaa Governorate||YE|1985|90
Vatovavy Region||MG|2233|94
Faryab||AF|1975|72
Tahiti||PF||267
Fitovinany Region||MG|2234|94
Derry||GB|611|9
Belmont Cragin|Illinois|US|82|7
Koror||PW|2235|320
Trans Nzoia||KE|1856|77
Matabeleland North||ZW|2236|104
Ozerki|St.-Petersburg|RU|55|8
Novogireyevo|Moscow|RU|2|8
North Dakota (Dickinson)||US|1050|46
La Union||SV|2237|129
Paktia||AF|1863|72
Plateau||BJ|2238|125
San Pedro|California|US|21|17
Syevyerodonets’k|Luhansk|UA|649|26
Harari||ET|1869|73
Fès al Bali||MA|438|37
North Hollywood|California|US|21|17
Alandur||IN|86|1
Mitte|State of Berlin|DE|20|6
British Columbia (Fort St. John)||CA|279|314
Kavango East||NA|1874|204
West Papua||ID|1875|195
Laikipia||KE|2239|77
Turkestan|Turkistan|KZ|1643|70
Lichterfelde|State of Berlin|DE|20|6
Tillabéri Region||NE|2240|156
Budapest XVIII. kerület||HU|49|58
Ust-Nera|Sakha|RU|801|343
Barbados||BB||284
Montpelier|Vermont|US|1024|2
Yaroslavskiy|Moscow|RU|2|8
Lefortovo|Moscow|RU|2|8
Chihuahua (Manuel Ojinaga)||MX|284|303
Gilbert Islands||KI|1676|288
Taita Taveta||KE|2241|77
Sloviansk|Donetsk|UA|370|26
Wedding|State of Berlin|DE|20|6
Haut-Lomami||CD|2027|67
Boaco Department||NI|2242|123
St. Lucia||LC||306
Biryulëvo Zapadnoye|Moscow|RU|2|8
Atsimo-Atsinanana||MG|2243|94
South Lawndale|Illinois|US|82|7
Dongxing|Heilongjiang|CN|57|0
Bogenhausen|Bavaria|DE|83|6
Willowdale|Ontario|CA|90|34
Logan Square|Illinois|US|82|7
Kimbe|West New Britain Province|PG|2244|213
Salihorsk||BY|1046|81
Khowst||AF|1906|72
San Vicente Department||SV|2245|129
Budapest II. kerület||HU|49|58
Tell City|Indiana|US|296|344
Sankuru||CD|2043|67
Navapolatsk||BY|705|81
Faranah||GN|2246|95
Machakos County||KE|2247|77
West Ridge|Illinois|US|82|7
Goroka|Eastern Highlands Province|PG|2248|213
Omran||YE|1909|90
Algorta|Basque Country|ES|475|18
Saint-Laurent|Quebec|CA|182|34
Reinickendorf|State of Berlin|DE|20|6
Suwayda||SY|2022|61
Les Corts|Catalonia|ES|181|18
Lianozovo|Moscow|RU|2|8
Babushkin|Moscow|RU|2|8
Valle Department||HN|2249|116
Hellersdorf|State of Berlin|DE|20|6
Fiji||FJ||265
Barkā’||OM|1394|140
Tanashichō||JP|5|3
Wewak|East Sepik Province|PG|2250|213
Svetlanovskiy|Leningradskaya Oblast'|RU|655|8
Uzhgorod|Zakarpattia|UA|1564|26
North Bank||GM|2251|212
Centre||BF|241|139
West||CM|1075|56
Laayoune-Sakia El Hamra||MA|2252|37
Mira Mesa|California|US|21|17
Woodland Hills|California|US|21|17
Yurga|Kuzbass|RU|425|145
Komendantsky aerodrom|St.-Petersburg|RU|55|8
Ridgewood|New York|US|25|2
Oshana Region||NA|2253|204
Indiana (Bright)||US|296|2
Hodh Ech Chargi||MR|1925|193
Cockburn Town||TC||360
Steglitz|State of Berlin|DE|20|6
Schaan||LI|2254|311
La Haute-Saint-Charles|Quebec|CA|182|34
Battersea||GB|7|9
Northridge|California|US|21|17
Nimroz||AF|2255|72
Bas-Uele||CD|2112|67
Saint-Léonard|Quebec|CA|182|34
Centre-Nord||BF|2256|139
Moabit|State of Berlin|DE|20|6
Selenge Province||MN|2082|183
Colonia Lindavista|México|MX|110|5
Budapest VIII. kerület||HU|49|58
Lincoln Park|Illinois|US|82|7
Longyearbyen||SJ|2257|370
Canary Wharf||GB|7|9
Kungsholmen||SE|46|55
Kralendijk||BQ|2258|340
El Salvador||SV||129
Lower Prince’s Quarter||SX||337
Fili|Moscow|RU|2|8
Gorno-Badakhshan||TJ|2259|167
Sikkim||IN|2260|1
Mamou Region||GN|2261|95
Dehri||IN|225|1
Budapest XV. kerület||HU|49|58
Est||BF|2262|139
Jamaica||JM||166
Muchinga||ZM|2263|107
Marlborough||NZ|1971|117
Park Slope|New York|US|25|2
Teshi Old Town||GH|89|69
Peckham||GB|7|9
Antigua||AG||309
Portage Park|Illinois|US|82|7
Alekseyevka|Moscow Oblast|RU|213|8
Dominica||DM||305
Amazonas||VE|1948|29
Rason||KP|2041|54
Koh Kong||KH|2264|113
Kőbánya||HU|49|58
Budapest XVII. kerület||HU|49|58
Ituri||CD|1953|67
Gorgol||MR|1954|193
Jersey||JE||322
Delta Amacuro||VE|1956|29
Amoron'i Mania||MG|2265|94
Central Papua||ID|2266|195
Nagornyy|Moscow|RU|2|8
Zhengjiatun|Jilin|CN|81|0
Keryneia||CY|2001|281
Józsefváros||HU|49|58
East Village|New York|US|25|2
Chukotka||RU|2215|321
Ouadaï||TD|1995|169
Budapest XXI. kerület||HU|49|58
Hiiraan||SO|2057|91
Notre-Dame-de-Grâce|Quebec|CA|182|34
Parádsasvár||HU|1583|58
Dainava (Kaunas)||LT|570|148
Nord-Ubangi||CD|2108|49
Matam||SN|2267|82
Anosy||MG|2268|94
San Carlo All'Arena||IT|207|15
Karnali Pradesh||NP|2269|111
Tasman District||NZ|2133|117
Morona-Santiago Province||EC|2102|66
Choyr|Govĭ-Sumber|MN|2270|183
Rossendale||GB|7|9
Stanley||FK||369
Meru County||KE|2271|77
Baise City|Guangxi|CN|395|0
Financial District|New York|US|25|2
Monticello|Kentucky|US|470|352
Jowzjan||AF|2056|72
West Hollywood|Florida|US|62|2
Canoga Park|California|US|21|17
Dachnoye|St.-Petersburg|RU|55|8
Brixton||GB|7|9
Arenella||IT|207|15
Kamianets-Podilskyi|Khmelnytskyi|UA|714|26
Cape Verde||CV||251
West Pokot County||KE|1968|77
Finlyandskiy|Leningradskaya Oblast'|RU|655|8
Rancho Penasquitos|California|US|21|17
Valley Glen|California|US|21|17
Daru|Western Province|PG|2272|213
Yingchuan|Henan|CN|77|0
Alaska (Sitka)||US|608|326
Grazhdanka|St.-Petersburg|RU|55|8
Menabe||MG|2273|94
Kurortnyy|Leningradskaya Oblast'|RU|655|8
Bromma||SE|46|55
Central City|Arizona|US|154|71
Nugaal||SO|2050|91
Vicálvaro|Madrid|ES|23|18
Sumedang Utara|West Java|ID|142|12
Yukon (Whitehorse)||CA|1990|325
Mudug||SO|2038|91
Lobaye||CF|2063|178
Ar Rumaythīyah||KW|908|181
Center City|Pennsylvania|US|150|2
Köpenick|State of Berlin|DE|20|6
St. Kitts||KN||316
São Tomé Island||ST|1403|297
North Hills|California|US|21|17
Iqaluit|Nunavut|CA|2274|351
Zürich (Kreis 11)||CH|536|80
Berlin Köpenick|State of Berlin|DE|20|6
Villa de Vallecas|Madrid|ES|23|18
Irving Park|Illinois|US|82|7
Kavieng|New Ireland|PG|2275|213
Dorogomilovo|Moscow|RU|2|8
Khandyga|Sakha|RU|801|331
Melbourne City Centre|Victoria|AU|56|85
Kouffo||BJ|2276|125
Badakhshan||AF|2277|72
Vasastan||SE|46|55
La Piedad|Michoacán|MX|414|5
Budapest XVI. kerület||HU|49|58
Morningside Heights|New York|US|25|2
Hernals||AT|38|76
Alamar||CU|63|50
Zehlendorf|State of Berlin|DE|20|6
Chicago Lawn|Illinois|US|82|7
Funafuti||TV|2278|350
Tongatapu||TO||299
Parnas|Leningradskaya Oblast'|RU|655|8
Barracas|Buenos Aires F.D.|AR|0|33
Uptown|Illinois|US|82|7
Sosnovka|St.-Petersburg|RU|55|8
Tandjilé||TD|2279|169
Edgewater|Illinois|US|82|7
Eiguliai||LT|570|148
Las Cumbres||PA|263|150
North-West||CM|929|56
Encanto|Arizona|US|154|71
Weno|Chuuk|FM|2280|327
Chelsea||GB|7|9
Ebaye|Kwajalein Atoll|MH|2281|338
Rogers Park|Illinois|US|82|7
Pankow|State of Berlin|DE|20|6
Sahel||BF|2282|139
Krasnyy Luch|Luhansk|UA|649|26
East Pensacola Heights|Florida|US|62|7
Tempelhof|State of Berlin|DE|20|6
Elegeyo-Marakwet||KE|2283|77
Kandal||KH|1993|113
Kampong Baharu Balakong|Selangor|MY|342|39
North Dakota (Mandan)||US|1050|328
New Salem||US||328
Daska Kalan||PK|84|13
Eastern Equatoria||SS|2284|179
La Habana Vieja||CU|63|50
Kotlovka|Moscow|RU|2|8
Homa Bay County||KE|2285|77
Northwest Territories (Yellowknife)||CA|2086|131
Al Hārithah||IQ|179|28
Jardim Paulista|São Paulo|BR|29|4
Sherman Oaks|California|US|21|17
Hietzing||AT|38|76
Puerto Ayora|Galápagos|EC|2286|336
Cascades Region||BF|2020|139
Gamonal|Castille and León|ES|405|18
Albany Park|Illinois|US|82|7
Parwan||AF|2066|72
Budapest XX. kerület||HU|49|58
Anseba||ER|2007|208
South Shore|Illinois|US|82|7
Centre-Sud||BF|2287|139
Mayotte||YT||271
Nenets||RU|2084|8
Sisimiut|Qeqqata|GL|2288|304
Jonquière|Quebec|CA|182|34
Neu-Hohenschönhausen|State of Berlin|DE|20|6
Erzsébetváros||HU|49|58
la Nova Esquerra de l'Eixample|Catalonia|ES|181|18
Alaska (Unalaska)||US|608|329
Budapest XIX. kerület||HU|49|58
Juchitán de Zaragoza|Oaxaca|MX|877|5
Āfar||ET|2289|73
Kispest||HU|49|58
Greifswald|Mecklenburg-Vorpommern|DE|607|6
South Croydon||GB|7|9
Chervonohrad|Lviv|UA|479|26
Sviblovo|Moscow|RU|2|8
Ostankinskiy|Moscow|RU|2|8
St. Vincent||VC||317
Guixi|Jiangxi|CN|164|0
Barri de Sant Andreu|Catalonia|ES|181|18
Amazonas (Eirunepé)||BR|252|318
Panjshir||AF|2017|72
Somali||ET|2018|73
Mukacheve|Zakarpattia|UA|1564|26
Dingcheng|Henan|CN|77|0
Winterhude|Hamburg|DE|160|6
Kunar||AF|2290|72
Lianzhou|Guangxi|CN|395|0
Berlin Treptow|State of Berlin|DE|20|6
North||CM|871|56
Crosby||GB|7|9
Southern Region||MW|895|158
Sokol’niki|Moscow|RU|2|8
Sokol|Moscow|RU|2|8
Hovd||MN|2036|286
Reservoir|Victoria|AU|56|85
Craigieburn|Victoria|AU|56|85
Chernaya Rechka|Leningradskaya Oblast'|RU|655|8
Ballālpur||IN|28|1
Northern Province||LK|1174|103
Budapest XII. kerület||HU|49|58
Binhe|Henan|CN|77|0
Middle Shabele||SO|2291|91
Central Region||MW|393|158
Upper River||GM|2292|212
Rybatskoye|Leningradskaya Oblast'|RU|655|8
Uritsk|St.-Petersburg|RU|55|8
Zamoskvorech’ye|Moscow|RU|2|8
Pokrovskoye-Streshnëvo|Moscow|RU|2|8
Sool||SO|2042|91
Alvand|Zanjan|IR|760|20
Bougainville||PG|2073|301
Itasy||MG|2293|94
Sermersooq||GL|1699|304
Kupchino|St.-Petersburg|RU|55|8
Unalaska|Alaska|US|608|329
Sagrada Família|Catalonia|ES|181|18
Altuf’yevskiy|Moscow|RU|2|8
Western Equatoria||SS|2294|179
Nicosia (Mórfou)||CY|451|281
Mmabatho||ZA|1129|22
Creston|British Columbia|CA|279|356
Comoros||KM||244
Epworth||ZW|158|104
Beidaihehaibin|Hebei|CN|96|0
Xiangcheng Chengguanzhen|Henan|CN|77|0
la Vila de Gràcia|Catalonia|ES|181|18
Xincheng|Henan|CN|77|0
Efate||VU||296
Bayan-Ölgii Province||MN|2048|286
Novomoskovs’k|Dnipropetrovsk|UA|364|26
Vanimo|Sandaun Province|PG|2295|213
Eminönü||TR|16|10
Uvs Province||MN|2051|286
Levoberezhnyy|Moscow|RU|2|8
Ilulissat|Avannaata|GL|2296|304
Palau||PW||320
Baihe|Guangxi|CN|395|0
Plateau-Central||BF|2297|139
Western Region||UG|1842|112
Western||GH|1120|69
Guadalcanal||SB||287
Mambéré-Kadéï||CF|2081|178
New South Wales (Broken Hill)||AU|47|332
Songnim||KP|1251|54
Tesistán|Jalisco|MX|235|5
Fort Nelson|British Columbia|CA|279|357
Jinghong|Yunnan|CN|92|0
Binzhou|Heilongjiang|CN|57|0
Pumiao|Guangxi|CN|395|0
Hancheng|Henan|CN|77|0
Novovladykino|Moscow|RU|2|8
Vatutino|Moscow|RU|2|8
Vagonoremont|Moscow|RU|2|8
Semënovskoye|Moscow Oblast|RU|213|8
Novokuz’minki|Moscow|RU|2|8
Novokhovrino|Moscow|RU|2|8
Nikol’skoye|Moscow|RU|2|8
Likhobory|Moscow|RU|2|8
Kozhukhovo|Moscow|RU|2|8
Kozeyevo|Moscow|RU|2|8
Akademgorodok|Novosibirsk Oblast|RU|218|152
Metrogorodok|Moscow|RU|2|8
Untolovo|Leningradskaya Oblast'|RU|655|8
Newfoundland and Labrador (Labrador City)||CA|1192|333
Goose Bay||CA||333
South Governorate||LB|1208|124
Budapest XXII. kerület||HU|49|58
Mandoul||TD|2298|169
Middle Juba||SO|2299|91
Sverdlovs’k|Luhansk|UA|649|26
Colegiales|Buenos Aires F.D.|AR|0|33
Bayankhongor||MN|2065|183
Farah||AF|2300|72
Runing|Henan|CN|77|0
Eastern Province||LK|1469|103
Diffa||NE|2301|156
South-West||CM|1520|56
Colonia Nativitas|Mexico City|MX|3|5
Oregon (Ontario)||US|317|201
Huazhou|Henan|CN|77|0
Dzabkhan||MN|2179|183
Northern||GH|906|69
Fuli|Heilongjiang|CN|57|0
Mingyue|Jilin|CN|81|0
El Cafetal||VE|647|29
Merter Keresteciler||TR|16|10
Güngören Merter||TR|16|10
Alotau|Milne Bay Province|PG|2302|213
Warrap||SS|2303|179
Anxiang|Hunan|CN|120|0
Puerto Eldorado|Misiones|AR|736|48
Northern Region||UG|1608|112
Suileng|Heilongjiang|CN|57|0
Baj Baj||IN|103|1
Tofol|Kosrae|FM|2304|342
Nome|Alaska|US|608|329
Central||GH|1435|69
Zijinglu|Henan|CN|77|0
Mayo-Kebbi Ouest||TD|2305|169
Sakha (Khandyga)||RU|801|331
Guéra||TD|2306|169
Sofia||MG|2307|94
Fier-Çifçi||AL|1787|172
Saint-Augustin|Quebec|CA|182|359
Guernsey||GG||334
Zamora Chinchipe||EC|2207|66
Kundiawa|Chimbu Province|PG|2308|213
Tsetserleg|Arkhangai Province|MN|2309|183
Eastern||GH|1692|69
West Coast||NZ|2223|117
Pastaza Province||EC|2090|66
Makoko||NG|60|16
Southern Province||LK|1570|103
Knox|Indiana|US|296|347
Napo||EC|2182|66
Zacapu|Michoacán|MX|414|5
Jalal-Abad||KG|2310|165
Sucumbíos||EC|2096|66
Philipsburg||SX||337
Villa Francisca||DO|43|65
Eastern Region||UG|1864|112
Ouaka||CF|2311|178
Nana-Grébizi||CF|2103|178
Beulah|North Dakota|US|1050|349
Polanco|Mexico City|MX|3|5
Novohrad-Volynskyi|Zhytomyr Oblast|UA|882|26
Energodar|Zaporizhzhia|UA|446|26
Oro Province||PG|2153|213
El Aaiún||EH||259
East New Britain Province||PG|2175|213
Southern Governorate||BH|1360|223
Western Highlands Province||PG|2116|213
Sakha (Cherskiy)||RU|801|335
Central Province||LK|1447|103
Southern Highlands Province||PG|2176|213
Bolívar||EC|2122|66
Kalamassery||IN|314|1
Tari|Hela Province|PG|2312|213
Nungua||GH|89|69
Atikokan|Ontario|CA|90|361
Qaqortoq|Kujalleq|GL|2313|304
East||CM|1244|56
East Gobi Aymag||MN|2134|183
Cherskiy|Sakha|RU|801|335
The Valley||AI|2314|363
Grenada||GD||330
Central||BW|2315|191
Larnaka (Pérgamos)||CY|1527|281
Aasiaat|Qeqertalik|GL|2316|304
Kot Malik Barkhurdar||PK|595|13
Caucaguita||VE|647|29
Colonia|Yap State|FM|2317|327
Hamilton|Hamilton city|BM|2318|366
Srednekolymsk|Sakha|RU|801|335
Triyuga||NP|1354|111
Inaruwa||NP|1354|111
Inuvik|Northwest Territories|CA|2086|358
Sakhalin Oblast (Yuzhno-Kurilsk)||RU|953|274
La Dolorita||VE|647|29
Nuevo León (Anáhuac)||MX|323|153
Dakhla|Souss-Massa|MA|548|37
Khiwa|Xorazm Region|UZ|1344|133
Joymontop||BD|8|25
Leeward Islands||PF|2319|267
Eastern Highlands Province||PG|2248|213
Rarotonga||CK||339
South Province||NC|761|264
Qŭrghonteppa||TJ|1837|167
Central Aimak||MN|2205|183
Hanga Roa|Valparaiso|CL|753|362
Kingston||NF||380
Hagåtña||GU|2320|273
Puerto Baquerizo Moreno|Galápagos|EC|2286|336
Sühbaatar||MN|2189|183
Govi-Altai Province||MN|2190|183
Winamac|Indiana|US|296|367
Kolonia|Pohnpei State|FM|2321|341
Middle Govĭ||MN|2197|183
Petersburg|Indiana|US|296|368
Ömnögovĭ||MN|2200|183
Uturoa|Leeward Islands|PF|2319|267
Majuro Atoll||MH|1922|310
Southern Province||ZM|1736|107
Hentiy||MN|2204|183
Lorengau|Manus Province|PG|2322|213
Galápagos||EC|2286|336
Vatican City||VA||381
Sakha (Batagay)||RU|801|122
Kerema|Gulf Province|PG|2323|213
Indiana (Tell City)||US|296|344
Eastern Province||SL|1743|163
Tshuapa||CD|2218|49
Magas|Ingushetiya Republic|RU|990|8
Indiana (Knox)||US|296|347
Saint George|Saint George|BM|2324|366
Central Province||ZM|1385|107
East Sepik Province||PG|2250|213
Qeqqata||GL|2288|304
Yaren||NR|2325|346
West New Britain Province||PG|2244|213
Kansas (Goodland)||US|380|46
Fernando de Noronha|Pernambuco|BR|273|364
South||CM|1810|56
Sakha (Ust-Nera)||RU|801|343
Southern Province||SL|1616|163
Murun-kuren||MN||183
Vevay|Indiana|US|296|372
Avannaata||GL|2296|304
Sandaun Province||PG|2295|213
Khövsgöl Province||MN|2326|183
North Dakota (Beulah)||US|1050|349
Northern Region||MW|1606|158
Kujalleq||GL|2313|304
Wabag|Enga Province|PG|2327|213
Govĭ-Sumber||MN|2270|183
Kentucky (Monticello)||US|470|352
Chuuk||FM|2280|327
Northern Province||SL|1961|163
Southern Province||RW|1860|177
Nunavut (Iqaluit)||CA|2274|351
New Ireland||PG|2275|213
Metlakatla|Alaska|US|608|375
Flying Fish Cove||CX||385
Arijejen||NR|2328|346
Büsingen|Baden-Wurttemberg|DE|101|373
Western Province||RW|1900|177
Kwajalein Atoll||MH|2281|338
Mata-Utu||WF|2329|371
Kwango||CD|2330|49
Western||FJ|1890|265
Southeastern Governorate||OM|1458|140
Nauru||NR||346
Dawson City|Yukon|CA|1990|376
Pohnpei State||FM|2321|341
Pohnpei||FM||341
North Western Province||LK|2331|103
St. Barthélemy||BL||353
Tortola||VG||345
Milne Bay Province||PG|2302|213
Atuona|Marquesas Islands|PF|2332|365
British Columbia (Creston)||CA|279|356
Northern Province||RW|1881|177
Nevada (West Wendover)||US|354|46
Qeqertalik||GL|2316|304
British Columbia (Fort Nelson)||CA|279|357
Northern Province||ZM|1824|107
Northeastern Governorate||OM|2333|140
Northern||BH|1624|223
Kosrae||FM|2304|342
Alofi||NU||383
Northwest Territories (Inuvik)||CA|2086|358
Quebec (Saint-Augustin)||CA|182|359
Blanc-Sablon||CA||359
Chimbu Province||PG|2308|213
Arkhangai Province||MN|2309|183
Eastern Province||ZM|1855|107
North Central Province||LK|1816|103
Central||FJ|1007|265
Western Province||ZM|2024|107
Western||GM|1931|212
Hela Province||PG|2312|213
North-West||BW|2334|191
Ontario (Atikokan)||CA|90|361
Taiohae|Marquesas Islands|PF|2332|365
Brades||MS|2335|379
Arno|Arno Atoll|MH|2336|310
Yap State||FM|2317|327
Bermuda||BM||366
Jamestown||SH|2337|374
Rikitea|Tuamotu-Gambier Islands|PF|2338|377
Tabwakea Village|Line Islands|KI|2339|355
North-Western||ZM|2340|107
South-East||BW|2341|191
Eastern Province||RW|2342|177
English|Indiana|US|296|382
Valparaiso (Hanga Roa)||CL|753|362
Easter Island||CL||362
Indiana (Winamac)||US|296|367
Indiana (Petersburg)||US|296|368
Grand Turk||TC||360
Manus Province||PG|2322|213
Center|North Dakota|US|1050|384
Gulf Province||PG|2323|213
Enga Province||PG|2327|213
Pernambuco (Fernando de Noronha)||BR|273|364
Marquesas Islands||PF|2332|365
Line Islands||KI|2339|355
Kiritimati||KI||355
Northern State||SD|2343|53
Jabor|Jaluit Atoll|MH|2344|310
Indiana (Vevay)||US|296|372
Whitsundays|Queensland|AU|122|412
Anguilla||AI||363
Centre||HT|2345|102
Alaska (Metlakatla)||US|608|375
Baden-Wurttemberg (Büsingen)||DE|101|373
West Island||CC||387
Wotje|Wotje Atoll|MH|2346|310
Mili|Mili Atoll|MH|2347|310
Yukon (Dawson City)||CA|1990|376
Namdrik|Namdrik Atoll|MH|2348|310
Waitangi|Chatham Islands|NZ|2349|386
Ebon|Ebon Atoll|MH|2350|310
Line Islands Time|Kiritimati|KI||355
Western Province||PG|2272|213
Kili|Kili Island|MH|2351|310
Rankin Inlet|Nunavut|CA|2274|394
Atafu Village||TK|2352|378
Norfolk Island||NF||380
Montserrat||MS||379
Arno Atoll||MH|2336|310
Wallis & Futuna||WF||371
Tuamotu-Gambier Islands||PF|2338|377
Gambier||PF||377
Likiep|Likiep Atoll|MH|2353|310
Austral Islands||PF|2354|267
Ailuk|Ailuk Atoll|MH|2355|310
Ujae|Ujae Atoll|MH|2356|310
Aur|Aur Atoll|MH|2357|310
Indiana (English)||US|296|382
Marengo||US||382
Utrik|Utrik Atoll|MH|2358|310
North Dakota (Center)||US|1050|384
St. Helena||SH||374
McMurdo Station||AQ||404
Adamstown||PN||388
Port-aux-Français||TF|2359|389
Kugluktuk|Nunavut|CA|2274|392
Christmas Island||CX||385
Lae|Lae Atoll|MH|2360|310
Mejit|Mejit Island|MH|2361|310
Jaluit Atoll||MH|2344|310
Fakaofo||TK||378
Wotje Atoll||MH|2346|310
Niue||NU||383
Mili Atoll||MH|2347|310
Namdrik Atoll||MH|2348|310
Chatham Islands||NZ|2349|386
Ebon Atoll||MH|2350|310
Wotho|Wotho Atoll|MH|2362|310
Kili Island||MH|2351|310
Likiep Atoll||MH|2353|310
Lib|Lib Island|MH|2363|310
Ailuk Atoll||MH|2355|310
Jabat|Jabat Island|MH|2364|310
Ujae Atoll||MH|2356|310
Aur Atoll||MH|2357|310
Utrik Atoll||MH|2358|310
Lae Atoll||MH|2360|310
Cocos Islands||CC||387
Mejit Island||MH|2361|310
Wotho Atoll||MH|2362|310
Choibalsan|East Aimak|MN|2365|183
Pitcairn Islands||PN||388
Lib Island||MH|2363|310
Kerguelen Islands||TF||389
Jabat Island||MH|2364|310
East Aimak||MN|2365|183
Rongelap|Rongelap Atoll|MH|2366|310
Grytviken||GS||390
French Southern & Antarctic Time|Kerguelen Islands|TF||389
Rongelap Atoll||MH|2366|310
South Georgia||GS||390
Palikir|Pohnpei State|FM|2321|341
Tanjung Selor|North Kalimantan|ID|1533|64
Taroa|Maloelap Atoll|MH|2367|310
Enewetak|Enewetak Atoll|MH|2368|310
Airuk|Ailinglaplap Atoll|MH|2369|310
Loen|Namu Atoll|MH|2370|310
Plymouth|Saint Anthony|MS|2371|379
Kurumul|Jiwaka Province|PG|2372|213
Buka|Bougainville|PG|2073|301
Ngerulmud||PW|2373|320
Amir Timur|Tashkent Region|UZ|1095|87
Queensland (Whitsundays)||AU|122|412
Nunavut (Rankin Inlet)||CA|2274|394
Nunavut (Kugluktuk)||CA|2274|392
Highland Papua||ID|2374|195
South Papua||ID|2375|195
Maloelap Atoll||MH|2367|310
Enewetak Atoll||MH|2368|310
Ailinglaplap Atoll||MH|2369|310
Namu Atoll||MH|2370|310
Jiwaka Province||PG|2372|213
Central Province||PG|2376|213
Adak||US||391
Cambridge Bay||CA||392
Danmarkshavn||GL||393
Resolute||CA||395
Ittoqqortoormiit||GL||396
Thule||GL||397
Yakutat||US||398
Casey Station||AQ||399
Davis||AQ||400
Dumont d’Urville Station||AQ||401
Macquarie Island||AU||402
Mawson Station||AQ||403
Palmer Land||AQ||405
Rothera Station||AQ||406
Showa Station||AQ||407
Troll Station||AQ||408
Vostok Station||AQ||409
Xinjiang time||CN||410
Eucla||AU||411
Lindeman||AU||412
Lord Howe||AU||413
GMT||||414
UTC−1||||415
UTC−10||||416
UTC−11||||417
UTC−12||||418
UTC−2||||419
UTC−3||||420
UTC−4||||421
UTC−5||||422
UTC−6||||423
UTC−7||||424
UTC−8||||425
UTC−9||||426
UTC+1||||427
UTC+10||||428
UTC+11||||429
UTC+12||||430
UTC+13||||431
UTC+14||||432
UTC+2||||433
UTC+3||||434
UTC+4||||435
UTC+5||||436
UTC+6||||437
UTC+7||||438
UTC+8||||439
UTC+9||||440
Chagos Archipelago||IO||441
Canton Island||KI||442
Midway Atoll||UM||443
Wake Island||UM||444
UTC||||445
Australian Central Western Time|Eucla|AU||411
Greenwich Mean Time||||414
Hawaii-Aleutian Time|Adak|US||391
Indian Ocean Time|Chagos Archipelago|IO||441
Phoenix Islands Time|Canton Island|KI||442
`;
