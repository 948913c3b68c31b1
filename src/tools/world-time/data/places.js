// Written by `npm run make:places`. placeIndex.json refers to these lines by their position.
export const PLACE_LINES = `
Buenos Aires|Buenos Aires F.D.|AR|0|33
Seoul||KR|1|19
Moscow||RU|2|8
Mexico City|Mexico City|MX|3|5
Beijing||CN|4|0
Tokyo||JP|5|3
Taipei||TW|6|39
London|England|GB|7|9
Hong Kong||HK||43
Dhaka||BD|8|25
Shanghai||CN|9|0
Bogotá||CO|10|21
Jakarta||ID|11|12
Cairo||EG|12|22
Lima||PE|13|30
Korean Time|Seoul|KR||19
Tehran||IR|14|20
Singapore||SG||113
England||GB|7|9
Baghdad||IQ|15|29
Istanbul||TR|16|10
Riyadh||SA|17|34
Santiago||CL|18|45
Bangkok||TH|19|38
Guangdong||CN|20|0
Berlin||DE|21|6
California||US|22|17
Madrid||ES|23|18
Ankara||TR|24|10
New York||US|25|2
Tianjin||CN|26|0
Guangzhou|Guangdong|CN|20|0
Western Indonesia Time|Jakarta|ID||12
Shenzhen|Guangdong|CN|20|0
Wuhan|Hubei|CN|27|0
Mumbai||IN|28|1
São Paulo||BR|29|4
Jiangsu||CN|30|0
Rome|Lazio|IT|31|14
Kinshasa||CD|32|49
Paris||FR|33|16
Shandong||CN|34|0
Arabian Time|Riyadh|SA||34
Maharashtra||IN|28|1
Delhi||IN|35|1
Dongguan|Guangdong|CN|20|0
Texas (Houston)||US|36|7
Indochina Time|Bangkok|TH||38
Kyiv||UA|37|26
Chongqing||CN|38|0
Chengdu|Sichuan|CN|39|0
Vienna||AT|40|80
Karachi||PK|41|13
Nanjing|Jiangsu|CN|30|0
Nanchong|Sichuan|CN|39|0
Bucharest||RO|42|28
Santo Domingo|Nacional|DO|43|66
Caracas||VE|44|27
Xi’an|Shaanxi|CN|45|0
Stockholm||SE|46|57
Sydney|New South Wales|AU|47|72
Uttar Pradesh||IN|48|1
Sichuan||CN|39|0
Budapest||HU|49|61
North Rhine-Westphalia||DE|50|6
Warsaw||PL|51|24
Shenyang|Liaoning|CN|52|0
Hangzhou|Zhejiang|CN|53|0
Brasília|Federal District|BR|54|4
Saint Petersburg||RU|55|8
Eastern Time|New York|US||2
Melbourne|Victoria|AU|56|86
Los Angeles|California|US|22|17
Harbin|Heilongjiang|CN|57|0
Zhejiang||CN|53|0
Luanda||AO|58|73
Rio de Janeiro||BR|59|4
Lagos||NG|60|15
Hubei||CN|27|0
Minsk||BY|61|83
Liaoning||CN|52|0
Florida (Jacksonville)||US|62|2
Tai’an|Shandong|CN|34|0
Havana||CU|63|51
Dublin|Leinster|IE|64|119
Suzhou|Jiangsu|CN|30|0
Shantou|Guangdong|CN|20|0
Algiers||DZ|65|32
Nairobi||KE|66|64
Copenhagen||DK|67|99
Kuala Lumpur||MY|68|41
Mexico City||MX|3|5
Busan||KR|69|19
Beirut||LB|70|123
Brasilia Time|São Paulo|BR||4
Yokohama||JP|71|3
Tamil Nadu||IN|72|1
Prague||CZ|73|62
Henan||CN|74|0
Taiwan||TW|6|39
Dubai||AE|75|78
Hebei||CN|76|0
Tashkent||UZ|77|92
Central European Time|Paris|FR||16
Jinan|Shandong|CN|34|0
Brussels||BE|78|48
Montevideo||UY|79|136
Zhengzhou|Henan|CN|74|0
Addis Ababa||ET|80|70
Dakar||SN|81|81
Pretoria||ZA|82|23
Changchun|Jilin|CN|83|0
Illinois||US|84|7
Punjab||PK|85|13
Bavaria||DE|86|6
Kabul||AF|87|76
Dalian|Liaoning|CN|52|0
Chicago|Illinois|US|84|7
Pyongyang||KP|88|53
Ontario (Toronto)||CA|89|35
Belgrade||RS|90|79
Accra||GH|91|71
Lahore||PK|85|13
Heilongjiang||CN|57|0
Sofia||BG|92|87
Kunming|Yunnan|CN|93|0
Asunción||PY|94|108
Zhongshan|Guangdong|CN|20|0
Île-de-France||FR|33|16
Bengaluru||IN|95|1
Jeddah||SA|96|34
Qingdao|Shandong|CN|34|0
West Bengal||IN|97|1
Rabat||MA|98|37
Manila||PH|99|11
Quito|Pichincha|EC|100|67
Foshan|Guangdong|CN|20|0
Puyang|Zhejiang|CN|53|0
Toronto|Ontario|CA|89|35
Hanoi||VN|101|31
Baden-Wurttemberg (Stuttgart)||DE|102|6
Wuxi|Jiangsu|CN|30|0
Xiamen|Fujian|CN|103|0
Alexandria||EG|104|22
Mogadishu||SO|105|88
Tianshui|Gansu|CN|106|0
Ningbo|Zhejiang|CN|53|0
Mallorca|Balearic Islands|ES|107|18
Kolkata||IN|97|1
Buenos Aires F.D.||AR|0|33
Gujarat||IN|108|1
Shiyan|Hubei|CN|27|0
Incheon||KR|109|19
México||MX|110|5
Taiyuan|Shanxi|CN|111|0
Brooklyn|New York|US|25|2
Houston|Texas|US|36|7
Daegu||KR|112|19
Queens|New York|US|25|2
Tangshan|Hebei|CN|76|0
Ottawa|Ontario|CA|89|35
Karnataka||IN|95|1
Hunan||CN|113|0
Osaka||JP|114|3
Hefei|Anhui|CN|115|0
Amsterdam||NL|116|40
Baku||AZ|117|102
Chennai||IN|72|1
Minas Gerais||BR|118|4
Australian Eastern Time|Sydney|AU||72
Shaanxi||CN|45|0
Yunnan||CN|93|0
Yerevan||AM|119|142
Tripoli||LY|120|94
Zibo|Shandong|CN|34|0
Changsha|Hunan|CN|113|0
Muscat||OM|121|139
Brisbane|Queensland|AU|122|98
Lombardy||IT|123|14
Ürümqi|Xinjiang|CN|124|0
Ohio||US|125|2
Conakry||GN|126|97
Anhui||CN|115|0
Cape Town||ZA|127|23
Pacific Time|Los Angeles|US||17
Khartoum||SD|128|54
Kowloon||HK||43
Madhya Pradesh||IN|129|1
İzmir||TR|130|10
Gyeonggi-do||KR|131|19
Amman||JO|132|103
Ho Chi Minh City||VN|133|31
Tbilisi||GE|134|145
Phnom Penh||KH|135|114
West Java||ID|136|12
Chittagong||BD|137|25
Shijiazhuang|Hebei|CN|76|0
Nagoya||JP|138|3
West Africa Time|Lagos|NG||15
Ahmedabad||IN|108|1
Oslo||NO|139|121
Sindh||PK|41|13
New Jersey||US|140|2
Yangon||MM|141|44
Sanaa||YE|142|90
Shanxi||CN|111|0
Riga||LV|143|172
Durban||ZA|144|23
Hyderabad|Telangana|IN|145|1
Abu Dhabi||AE|146|78
Macau||MO||226
Washington, D.C.|District of Columbia|US|147|2
Pennsylvania||US|148|2
Andalusia||ES|149|18
Perth|Western Australia|AU|150|137
Rajasthan||IN|151|1
Lanzhou|Gansu|CN|106|0
Lower Saxony||DE|152|6
Yunfu|Guangdong|CN|20|0
Kanagawa||JP|71|3
East Africa Time|Nairobi|KE||64
Kathmandu||NP|153|107
Arizona (Phoenix)||US|154|75
Salvador|Bahia|BR|155|63
Gansu||CN|106|0
Brazzaville||CG|156|144
Zagreb||HR|157|127
Harare||ZW|158|104
Abidjan||CI|159|56
Hamburg||DE|160|6
Guatemala City||GT|161|68
Sapporo||JP|162|3
Massachusetts||US|163|2
New South Wales (Sydney)||AU|47|72
Nanchang|Jiangxi|CN|164|0
Athens|Attica|GR|165|59
Casablanca||MA|166|37
Ulaanbaatar||MN|167|183
Almaty||KZ|168|74
Philadelphia|Pennsylvania|US|148|2
Phoenix|Arizona|US|154|75
Damascus||SY|169|60
Cali||CO|170|21
Helsinki||FI|171|93
Yaoundé||CM|172|58
Fujian||CN|103|0
Kano||NG|173|15
Andhra Pradesh||IN|174|1
Fortaleza|Ceará|BR|175|42
Giza||EG|176|22
Gauteng||ZA|82|23
Ibadan||NG|177|15
Belo Horizonte|Minas Gerais|BR|118|4
Washington||US|178|17
Inner Mongolia||CN|179|0
Basrah||IQ|180|29
North Carolina||US|181|2
Manhattan|New York|US|25|2
Catalonia||ES|182|18
Montréal|Quebec|CA|183|35
Pune||IN|28|1
Gulf Standard Time|Dubai|AE||78
Kingston||JM|184|168
San Antonio|Texas|US|36|7
Surat||IN|108|1
Michigan (Detroit)||US|185|85
Jiangxi||CN|164|0
Vilnius||LT|186|148
Flanders||BE|187|48
Kanpur||IN|48|1
Quezon City||PH|99|11
Aichi||JP|138|3
Barcelona|Catalonia|ES|182|18
Lusaka||ZM|188|109
Mashhad||IR|189|20
Virginia||US|190|2
San Diego|California|US|22|17
Auvergne-Rhône-Alpes||FR|191|16
The Bronx|New York|US|25|2
Managua||NI|192|124
Surabaya|East Java|ID|193|12
Jaipur||IN|151|1
Kampala||UG|194|111
Central Time|Chicago|US||7
National Capital Region||PH|99|11
Lianyungang|Jiangsu|CN|30|0
Ashgabat||TM|195|161
Xinjiang||CN|124|0
Ganzhou|Jiangxi|CN|164|0
Kaohsiung||TW|196|39
Kobe||JP|197|3
Sharjah||AE|198|78
Bahia||BR|155|63
Victoria||AU|56|86
Lisbon||PT|199|65
Daejeon||KR|200|19
Ordos|Inner Mongolia|CN|179|0
Telangana||IN|145|1
Dallas|Texas|US|36|7
Medellín|Antioquia|CO|201|21
Hesse||DE|202|6
Bamako||ML|203|141
Sarajevo||BA|204|134
Campania||IT|205|14
Maryland||US|206|2
Port-au-Prince||HT|207|105
Jilin||CN|83|0
Kyoto||JP|208|3
Bishkek||KG|209|166
Gwangju|Gwangju|KR|210|19
Guangxi||CN|211|0
Lucknow||IN|48|1
Bogota D.C.||CO|10|21
Rio Grande do Sul||BR|212|4
Provence-Alpes-Côte d'Azur||FR|213|16
Doha||QA|214|213
East Java||ID|193|12
Iztapalapa|Mexico City|MX|3|5
Moscow Oblast||RU|215|8
Central Java||ID|216|12
Antananarivo||MG|217|96
Calabarzon||PH|218|11
Fukuoka||JP|219|3
Munich|Bavaria|DE|86|6
Bayan Nur|Inner Mongolia|CN|179|0
Tegucigalpa||HN|220|117
Johannesburg||ZA|82|23
Novosibirsk||RU|221|152
Mecca||SA|96|34
Tunis||TN|222|91
Bihar||IN|223|1
Georgia||US|224|2
Medina||SA|225|34
Hauts-de-France||FR|226|16
Adelaide|South Australia|AU|227|170
Nay Pyi Taw||MM|228|44
Guayaquil|Guayas|EC|229|67
Kawasaki||JP|71|3
Kota Bharu|Kelantan|MY|230|41
Colorado||US|231|47
Nagpur||IN|28|1
Libreville||GA|232|197
Yekaterinburg|Sverdlovsk Oblast|RU|233|36
Mazovia||PL|51|24
Minnesota||US|234|7
Paraná||BR|235|4
Ecatepec de Morelos|México|MX|110|5
Bursa||TR|236|10
Lu’an|Anhui|CN|115|0
Jalisco||MX|237|5
Suwon||KR|131|19
Lazio||IT|31|14
Milan||IT|123|14
Colombo|Western Province|LK|238|106
Maracaibo||VE|239|27
Scotland||GB|240|9
Curitiba|Paraná|BR|235|4
Central Luzon||PH|241|11
Kunshan|Jiangsu|CN|30|0
San Juan||PR|242|147
Buenos Aires||AR|243|33
Xinyang|Henan|CN|74|0
Hyōgo||JP|197|3
Queensland (Brisbane)||AU|122|98
Nizhny Novgorod||RU|244|8
Ouagadougou||BF|245|132
Faisalabad||PK|85|13
Missouri||US|246|7
Wisconsin||US|247|7
Punjab||IN|248|1
Sicily||IT|249|14
Saitama||JP|250|3
Canberra|Australian Capital Territory|AU|251|72
Tallinn||EE|252|199
Bratislava||SK|253|126
San Jose|California|US|22|17
Córdoba||AR|254|50
Chisinau||MD|255|165
Manaus|Amazonas|BR|256|151
Medan|North Sumatra|ID|257|12
Wellington||NZ|258|118
Guadalajara|Jalisco|MX|237|5
Taizhou|Zhejiang|CN|53|0
Mosul||IQ|259|29
Hokkaido||JP|162|3
Hiroshima||JP|260|3
Soweto||ZA|82|23
Maputo||MZ|261|95
Cixi|Zhejiang|CN|53|0
Dar es Salaam||TZ|262|46
Bandung|West Java|ID|136|12
Adana||TR|263|10
Grand Est||FR|264|16
Panama City||PA|265|150
Baoji|Shaanxi|CN|45|0
Suqian|Jiangsu|CN|30|0
Saxony||DE|266|6
Liuzhou|Guangxi|CN|211|0
Puebla||MX|267|5
New Aquitaine||FR|268|16
Occitanie||FR|269|16
Goyang-si||KR|131|19
Calgary|Alberta|CA|270|133
Haryana||IN|271|1
Fushun|Liaoning|CN|52|0
Samara||RU|272|112
Isfahan||IR|273|20
Omsk||RU|274|180
Luoyang|Henan|CN|74|0
Recife|Pernambuco|BR|275|84
Yono||JP|250|3
Austin|Texas|US|36|7
Victoria|Central and Western|HK|276|43
Guankou|Hunan|CN|113|0
Indore||IN|129|1
Skopje||MK|277|149
Pernambuco (Recife)||BR|275|84
Sendai||JP|278|3
Kazan|Tatarstan Republic|RU|279|8
Cologne|North Rhine-Westphalia|DE|50|6
Handan|Hebei|CN|76|0
Seongnam-si||KR|131|19
Kerala||IN|280|1
Nouakchott||MR||190
Taichung||TW|6|39
British Columbia (Vancouver)||CA|281|110
Pristina||XK|282|79
Barranquilla||CO|283|21
Birmingham|England|GB|7|9
Rostov-on-Don|Rostov|RU|284|8
Belém|Pará|BR|285|101
Silesia||PL|286|24
Ciudad Juárez|Chihuahua|MX|287|182
Australian Western Time|Perth|AU||137
Veneto||IT|288|14
Chelyabinsk||RU|289|36
Karaj||IR|290|20
Maoming|Guangdong|CN|20|0
Bekasi|West Java|ID|136|12
Baotou|Inner Mongolia|CN|179|0
Djibouti||DJ|291|217
Tijuana|Baja California|MX|292|131
Porto Alegre|Rio Grande do Sul|BR|212|4
Jacksonville|Florida|US|62|2
Tabriz||IR|293|20
Ceará||BR|175|42
San Francisco|California|US|22|17
Maracay||VE|294|27
Kitakyushu||JP|219|3
Piedmont||IT|295|14
Kharkiv||UA|296|26
Ufa|Bashkortostan Republic|RU|297|36
Naples|Campania|IT|205|14
Ulsan||KR|298|19
Xuchang|Henan|CN|74|0
Columbus|Ohio|US|125|2
Kallakurichi||IN|72|1
Indiana (Indianapolis)||US|299|115
Apulia||IT|300|14
Xuzhou|Jiangsu|CN|30|0
Volgograd||RU|301|156
San Salvador||SV|302|129
Sulţānah||SA|225|34
Rosario|Santa Fe|AR|303|50
Gaziantep||TR|304|10
Connecticut||US|305|2
Santiago de los Caballeros||DO|306|66
León de los Aldama|Guanajuato|MX|307|5
Fort Worth|Texas|US|36|7
Palembang|South Sumatra|ID|308|12
Indianapolis|Indiana|US|299|115
Sverdlovsk Oblast||RU|233|36
Charlotte|North Carolina|US|181|2
Jinzhong|Shanxi|CN|111|0
KwaZulu-Natal||ZA|144|23
Changzhi|Shanxi|CN|111|0
Perm||RU|309|36
Astana||KZ|310|74
Yueyang|Hunan|CN|113|0
Patna||IN|223|1
Bhopal||IN|129|1
Anshan|Liaoning|CN|52|0
Tongshan|Jiangsu|CN|30|0
Dushanbe||TJ|311|158
South Holland||NL|312|40
Gustavo Adolfo Madero|Mexico City|MX|3|5
Monrovia||LR|313|187
Chiba||JP|314|3
Fuzhou|Fujian|CN|103|0
Tangerang|Banten|ID|315|12
Eastern European Time|Athens|GR||59
Guiyang|Guizhou|CN|316|0
Kigali||RW|317|177
Odisha||IN|318|1
Rheinland-Pfalz||DE|319|6
Liverpool||GB|7|9
Ludhiana||IN|248|1
Oregon (Portland)||US|320|17
Turin||IT|295|14
Nuevo León (Monterrey)||MX|321|52
Krasnoyarsk||RU|322|128
Louisiana||US|323|7
Lomé||TG|324|176
Shubrā al Khaymah||EG|325|22
Zapopan|Jalisco|MX|237|5
Emilia-Romagna||IT|326|14
Alabama (Birmingham)||US|327|7
Caloocan City||PH|99|11
Lijiang|Yunnan|CN|93|0
Monterrey|Nuevo León|MX|321|52
Makassar|South Sulawesi|ID|328|55
Shiraz||IR|329|20
Islamabad||PK|330|13
Bucheon-si||KR|131|19
South Tangerang|Banten|ID|315|12
Wallonia||BE|331|48
Meishan|Sichuan|CN|39|0
Abuja||NG|332|15
Attica||GR|165|59
Semarang|Central Java|ID|216|12
Ciudad Nezahualcoyotl|México|MX|110|5
Goiânia|Goiás|BR|333|4
Guarulhos|São Paulo|BR|29|4
Fuzhou|Jiangxi|CN|164|0
Rawalpindi||PK|85|13
Oklahoma||US|334|7
Wales||GB|335|9
Marseille||FR|213|16
Jepara|Central Java|ID|216|12
Ho Chi Minh City (HCMC)||VN|133|31
Tirunelveli||IN|72|1
Agra||IN|48|1
Saratov||RU|336|157
Camayenne||GN|126|97
Ljubljana||SI|337|191
Western Cape||ZA|127|23
Vadodara||IN|108|1
Tennessee (Memphis)||US|338|7
San José||CR|339|162
Utah||US|340|47
Jerusalem||IL|341|77
Datong|Shanxi|CN|111|0
Valle del Cauca Department||CO|170|21
Valencia||ES|342|18
Antioquia||CO|201|21
Changshu City|Jiangsu|CN|30|0
Voronezh||RU|343|8
Rostov||RU|284|8
Santa Cruz de la Sierra||BO|344|89
Xianyang|Shaanxi|CN|45|0
Huainan|Anhui|CN|115|0
Depok|West Java|ID|136|12
Longyan|Fujian|CN|103|0
Najafgarh||IN|35|1
Selangor||MY|345|41
Yongzhou|Hunan|CN|113|0
Konya||TR|346|10
Tuscany||IT|347|14
Seattle|Washington|US|178|17
Denver|Colorado|US|231|47
Valencia|Carabobo|VE|348|27
El Paso|Texas|US|36|47
Dammam||SA|349|34
Klang|Selangor|MY|345|41
Tirana||AL|350|173
Hezhou|Guangxi|CN|211|0
Freetown||SL|351|163
Sakai|Osaka|JP|114|3
Detroit|Michigan|US|185|85
Pays de la Loire||FR|352|16
Leinster||IE|64|119
Tainan||TW|6|39
Jieyang|Guangdong|CN|20|0
Zhu Cheng City|Shandong|CN|34|0
Luzhou|Sichuan|CN|39|0
Batam|Riau|ID|353|12
Baoding|Hebei|CN|76|0
Gorakhpur|Haryana|IN|271|1
Boston|Massachusetts|US|163|2
Kaduna||NG|354|15
Benxi|Liaoning|CN|52|0
Niamey||NE|355|153
Kumasi||GH|356|71
Nottingham||GB|7|9
Edmonton|Alberta|CA|270|133
Nevada (Las Vegas)||US|357|17
Goiás||BR|333|4
Memphis|Tennessee|US|338|7
Khulna||BD|358|25
Western European Time|Lisbon|PT||65
Campinas|São Paulo|BR|29|4
Nashik||IN|28|1
Budta||PH|359|11
Guizhou||CN|316|0
Pimpri||IN|28|1
Kampung Baru Subang|Selangor|MY|345|41
North Holland||NL|116|40
Łódź||PL|360|24
Changzhou|Jiangsu|CN|30|0
Kalyān||IN|28|1
Thāne||IN|28|1
Alberta||CA|270|133
Nova Iguaçu|Rio de Janeiro|BR|59|4
Santa Catarina||BR|361|4
Portland|Oregon|US|320|17
Oklahoma City|Oklahoma|US|334|7
Al Aḩmadī||KW|362|181
Jeonju||KR|363|19
Baoshan|Yunnan|CN|93|0
Kraków||PL|364|24
Georgetown|Demerara-Mahaica|GY|365|240
Mendoza||AR|366|185
Rui’an|Zhejiang|CN|53|0
Las Vegas|Nevada|US|357|17
Sheffield||GB|7|9
Çankaya||TR|24|10
Baltimore|Maryland|US|206|2
Dnipro|Dnipropetrovsk|UA|367|26
Mississauga|Ontario|CA|89|35
Johor Bahru|Johor|MY|368|41
N'Djamena||TD|369|167
Davao||PH|370|11
Frankfurt|Hesse|DE|202|6
Cartagena|Bolívar|CO|371|21
Meerut||IN|48|1
Brittany||FR|372|16
Nowrangapur||IN|318|1
Donetsk||UA|373|26
Faridabad||IN|271|1
Seville|Andalusia|ES|149|18
Huaibei|Anhui|CN|115|0
Shizuoka||JP|374|3
Western Australia||AU|150|137
Kaifeng|Henan|CN|74|0
Ghāziābād||IN|48|1
Maceió|Alagoas|BR|375|120
Multan||PK|85|13
Dombivli||IN|28|1
Odesa||UA|376|26
North Sumatra||ID|257|12
Western Visayas||PH|377|11
Milwaukee|Wisconsin|US|247|7
Pingdingshan|Henan|CN|74|0
Central Serbia||RS|90|79
Bashkortostan Republic||RU|297|36
Antalya||TR|378|10
Rājkot||IN|108|1
Pará (Belém)||BR|285|101
Qiqihar|Heilongjiang|CN|57|0
Tatarstan Republic||RU|279|8
Rotterdam||NL|312|40
Kumamoto||JP|379|3
Varanasi||IN|48|1
Jharkhand||IN|380|1
Winnipeg|Manitoba|CA|381|202
Zaragoza|Aragon|ES|382|18
Tolyatti|Samara Oblast|RU|272|112
Wenzhou|Zhejiang|CN|53|0
Hyderabad|Sindh|PK|41|13
Gujranwala||PK|85|13
São Luís|Maranhão|BR|383|42
Guang’an|Sichuan|CN|39|0
Palermo|Sicily|IT|249|14
Ansan-si||KR|131|19
Kansas (Wichita)||US|384|7
Australian Central Time|Adelaide|AU||170
Malingao||PH|385|11
Schleswig-Holstein||DE|386|6
Bağcılar||TR|16|10
Abidjan Autonomous District||CI|159|56
South Carolina||US|387|2
Iowa||US|388|7
Essen|North Rhine-Westphalia|DE|50|6
Gqeberha||ZA|389|23
Ibaraki||JP|390|3
Cheongju-si||KR|391|19
Anyang-si||KR|131|19
Stuttgart|Baden-Wurttemberg|DE|102|6
North Brabant||NL|392|40
Bristol|England|GB|7|9
Dortmund|North Rhine-Westphalia|DE|50|6
Taicang|Jiangsu|CN|30|0
Central Visayas||PH|393|11
Albuquerque|New Mexico|US|394|47
San Miguel de Tucumán|Tucuman|AR|395|193
Vancouver|British Columbia|CA|281|110
Gold Coast|Queensland|AU|122|98
Okayama||JP|396|3
Amritsar||IN|248|1
Gothenburg||SE|397|57
Qom||IR|398|20
Lilongwe||MW|399|159
Canary Islands||ES|400|138
Düsseldorf|North Rhine-Westphalia|DE|50|6
Chihuahua||MX|287|178
Prayagraj||IN|48|1
Nanning|Guangxi|CN|211|0
Galicia||ES|401|18
Hainan||CN|402|0
Krasnodar||RU|403|8
Glasgow||GB|240|9
Visakhapatnam||IN|174|1
Erbil||IQ|404|29
Naucalpan de Juárez|México|MX|110|5
Ulyanovsk||RU|405|198
Tucson|Arizona|US|154|75
Nashville|Tennessee|US|338|7
Panzhihua|Sichuan|CN|39|0
Douala||CM|406|58
Aleppo||SY|407|60
Wrocław||PL|408|24
Normandy||FR|409|16
Castille and León||ES|410|18
Anyang|Henan|CN|74|0
Izhevsk|Udmurtiya Republic|RU|411|112
Hamamatsu||JP|374|3
Mérida|Yucatán|MX|412|140
Nassau||BS|413|243
Hohhot|Inner Mongolia|CN|179|0
Tenerife|Canary Islands|ES|400|138
Ipoh|Perak|MY|414|41
Jabalpur||IN|129|1
Bremen||DE|415|6
Fresno|California|US|22|17
Howrah||IN|97|1
Shangyu|Zhejiang|CN|53|0
Duque de Caxias|Rio de Janeiro|BR|59|4
Xining|Qinghai|CN|416|0
Abū Ghurayb||IQ|15|29
Genoa||IT|417|14
Michoacán||MX|418|5
Aurangabad|Maharashtra|IN|28|1
Ahvaz||IR|419|20
Qinhuangdao|Hebei|CN|76|0
Hengyang|Hunan|CN|113|0
Peshawar||PK|420|13
Razavi Khorasan||IR|189|20
Casablanca-Settat||MA|166|37
Arequipa||PE|421|30
Shaoyang|Hunan|CN|113|0
Diyarbakır||TR|422|10
Amazon Time|Manaus|BR||151
Yaroslavl||RU|423|8
Solāpur||IN|28|1
Hachiōji||JP|5|3
Xinxiang|Henan|CN|74|0
Chiapas||MX|424|5
Hegang|Heilongjiang|CN|57|0
Ma’anshan|Anhui|CN|115|0
Rabat-Salé-Kénitra||MA|98|37
Mandalay||MM|425|44
Barnaul|Altai Krai|RU|426|160
La Plata|Buenos Aires|AR|243|33
Tuen Mun||HK|427|43
Málaga|Andalusia|ES|149|18
Central Africa Time|Maputo|MZ||95
Srinagar||IN|428|1
Callao||PE|429|30
Kuzbass||RU|430|146
Sacramento|California|US|22|17
Québec||CA|183|35
Saxony-Anhalt||DE|431|6
Hanover|Lower Saxony|DE|152|6
Ajman City||AE|432|78
Banten||ID|315|12
Capital Region||DK|67|99
Vladivostok|Primorye|RU|433|125
Changwon||KR|434|19
Wanzhou|Chongqing|CN|38|0
Santo Domingo Oeste||DO|435|66
Irkutsk||RU|436|135
San Luis Potosí||MX|437|5
Santo Domingo Este||DO|435|66
Aguascalientes||MX|438|5
Chhattisgarh||IN|439|1
Soccsksargen||PH|385|11
Chandigarh||IN|440|1
Langfang|Hebei|CN|76|0
Padang|West Sumatra|ID|441|12
Zhumadian|Henan|CN|74|0
Coimbatore||IN|72|1
Yantai|Shandong|CN|34|0
Port Harcourt||NG|442|15
Fes||MA|443|37
Hamilton|Ontario|CA|89|35
Natal|Rio Grande do Norte|BR|444|42
Sha Tin||HK|445|43
Denpasar|Bali|ID|446|55
New Delhi||IN|35|1
Hermosillo|Sonora|MX|447|143
Khabarovsk||RU|448|125
Kagoshima||JP|449|3
Leipzig|Saxony|DE|266|6
Lesser Poland||PL|364|24
Brandenburg||DE|450|6
Arkansas||US|451|7
Duisburg|North Rhine-Westphalia|DE|50|6
Zaporizhzhia||UA|452|26
Zhuzhou|Hunan|CN|113|0
Saltillo|Coahuila|MX|453|52
Baja California||MX|292|131
Banqiao||TW|454|39
Kansas City|Missouri|US|246|7
Poznań||PL|455|24
Nicosia||CY|456|212
Nuremberg|Bavaria|DE|86|6
Long Beach|California|US|22|17
Benin City||NG|457|15
Mesa|Arizona|US|154|75
Teresina|Piauí|BR|458|42
São Bernardo do Campo|São Paulo|BR|29|4
Ta’if||SA|96|34
Khyber Pakhtunkhwa||PK|420|13
The Hague||NL|312|40
Staten Island|New York|US|25|2
Maiduguri||NG|459|15
Asmara||ER|460|210
Cúcuta||CO|461|21
Maranhão||BR|383|42
Kahrīz||IR|462|20
Zhangjiakou|Hebei|CN|76|0
Jodhpur||IN|151|1
Kayseri||TR|463|10
Zigong|Sichuan|CN|39|0
Boumerdas||DZ|464|32
Fuxin|Liaoning|CN|52|0
Mexicali|Baja California|MX|292|131
Atlanta|Georgia|US|224|2
Huangshi|Hubei|CN|27|0
Liaoyang|Liaoning|CN|52|0
Dresden|Saxony|DE|266|6
Leicester||GB|7|9
Bandar Lampung|Lampung|ID|465|12
Cochabamba||BO|466|89
Bogor|West Java|ID|136|12
Campo Grande|Mato Grosso do Sul|BR|467|171
Madurai||IN|72|1
Lower Silesia||PL|408|24
Üsküdar||TR|16|10
Orenburg||RU|468|36
Colorado Springs|Colorado|US|231|47
Centre-Val de Loire||FR|469|16
Miyagi||JP|278|3
Culiacán|Sinaloa|MX|470|116
Xiangtan|Hunan|CN|113|0
Guwahati||IN|471|1
Guadalupe|Nuevo León|MX|321|52
Acapulco de Juárez|Guerrero|MX|472|5
Bahçelievler||TR|16|10
Virginia Beach|Virginia|US|190|2
Thuringia||DE|473|6
Salé|Rabat-Salé-Kénitra|MA|98|37
Trujillo|La Libertad|PE|474|30
Raleigh|North Carolina|US|181|2
Kentucky (Lexington)||US|475|2
Sanmenxia|Henan|CN|74|0
E’zhou|Hubei|CN|27|0
Greater Poland||PL|455|24
Umraniye||TR|16|10
Puyang Chengguanzhen|Henan|CN|74|0
Nantong|Jiangsu|CN|30|0
Mudanjiang|Heilongjiang|CN|57|0
Novokuznetsk|Kuzbass|RU|430|146
Rizhao|Shandong|CN|34|0
Gwalior||IN|129|1
Omaha|Nebraska|US|476|7
Pohang||KR|477|19
Balearic Islands||ES|107|18
Vijayawada||IN|174|1
Puyang|Henan|CN|74|0
Kuching|Sarawak|MY|478|122
Miami|Florida|US|62|2
Bourgogne-Franche-Comté||FR|479|16
Tlalnepantla|México|MX|110|5
Antwerp||BE|187|48
Mysuru||IN|95|1
Pietermaritzburg||ZA|144|23
Guilin|Guangxi|CN|211|0
Basque Country||ES|480|18
Niigata||JP|481|3
Gelderland||NL|482|40
Basra||IQ|180|29
New Mexico||US|394|47
Ryazan’||RU|483|8
Lviv||UA|484|26
Lyon||FR|191|16
Tyumen||RU|485|36
Malang|East Java|ID|193|12
Kanayannur||IN|280|1
Zhanjiang|Guangdong|CN|20|0
Osasco|São Paulo|BR|29|4
Brussels Capital||BE|78|48
Lipetsk||RU|486|8
Ranchi||IN|380|1
Zhenjiang|Jiangsu|CN|30|0
Dandong|Liaoning|CN|52|0
Penza||RU|487|8
Windhoek||NA|488|205
Paramaribo||SR|489|253
Uijeongbu-si||KR|131|19
Hubballi||IN|95|1
Shaoguan|Guangdong|CN|20|0
Naberezhnyye Chelny|Tatarstan Republic|RU|279|8
Yancheng|Jiangsu|CN|30|0
Higashiosaka||JP|114|3
Da Nang||VN|490|31
Cancún|Quintana Roo|MX|491|189
Edinburgh||GB|240|9
Mersin||TR|492|10
Hwaseong-si||KR|131|19
Santiago de Querétaro|Querétaro|MX|493|5
Panshan|Liaoning|CN|52|0
Marrakesh||MA|494|37
Oakland|California|US|22|17
Santo André|São Paulo|BR|29|4
Coyoacán|Mexico City|MX|3|5
Castille-La Mancha||ES|495|18
Astrakhan||RU|496|208
La Paz||BO|497|89
Himeji||JP|197|3
Mississippi||US|498|7
Haikou|Hainan|CN|402|0
As Sulaymānīyah||IQ|499|29
Gyeongsangbuk-do||KR|477|19
Makhachkala|Dagestan|RU|500|8
Leeds||GB|7|9
Taizhou|Jiangsu|CN|30|0
Ya'an|Sichuan|CN|39|0
Xingtai|Hebei|CN|76|0
Santa María Chimalhuacán|México|MX|110|5
João Pessoa|Paraíba|BR|501|42
Minneapolis|Minnesota|US|234|7
Zaria||NG|354|15
Guayas||EC|229|67
Torreón|Coahuila|MX|453|52
Abobo||CI|159|56
Esenler||TR|16|10
Cebu City||PH|393|11
Jinzhou|Liaoning|CN|52|0
Matsudo||JP|314|3
Pekanbaru|Riau|ID|353|12
Cardiff||GB|335|9
Nishinomiya-hama||JP|197|3
Kawaguchi||JP|250|3
Shuangyashan|Heilongjiang|CN|57|0
Eskişehir||TR|502|10
Zarqa||JO|503|103
Narela||IN|35|1
Tulsa|Oklahoma|US|334|7
Tabuk||SA|504|34
Guerrero||MX|472|5
Tomsk||RU|505|203
Brampton|Ontario|CA|89|35
Petaling Jaya|Selangor|MY|345|41
Luancheng|Hebei|CN|76|0
Morelia|Michoacán|MX|418|5
Manama||BH|506|223
Tseung Kwan O||HK|507|43
Gaborone||BW|508|195
Sonora||MX|447|143
Omdurman||SD|128|54
Johor||MY|368|41
Barquisimeto||VE|509|27
Benghazi||LY|510|94
Jaboatão dos Guararapes|Pernambuco|BR|275|84
Yingkou|Liaoning|CN|52|0
Zhangzhou|Fujian|CN|103|0
Kanazawa||JP|511|3
Contagem|Minas Gerais|BR|118|4
Reynosa|Tamaulipas|MX|512|154
Jalandhar||IN|248|1
Kemerovo|Kuzbass|RU|430|146
Thiruvananthapuram||IN|280|1
Toulouse||FR|269|16
Mar del Plata|Buenos Aires|AR|243|33
South Australia||AU|227|170
Bangui||CF|513|179
Salem|Tamil Nadu|IN|72|1
Ribeirão Preto|São Paulo|BR|29|4
Tiruchirappalli||IN|72|1
Wichita|Kansas|US|384|7
Gyeongsangnam-do||KR|434|19
New Orleans|Louisiana|US|323|7
Utsunomiya||JP|514|3
Tula||RU|515|8
Ōita||JP|516|3
Bengbu|Anhui|CN|115|0
São José dos Campos|São Paulo|BR|29|4
Arlington|Texas|US|36|7
Cleveland|Ohio|US|125|2
Tlaquepaque|Jalisco|MX|237|5
Tlalpan|Mexico City|MX|3|5
Shihezi|Xinjiang|CN|124|0
Kota||IN|151|1
Puente Alto|Santiago Metropolitan|CL|18|45
Bhubaneswar||IN|318|1
Masan|Gwangju|KR|210|19
Gdańsk||PL|517|24
Nacional||DO|43|66
Hawaii||US|518|175
Jeollabuk-do||KR|363|19
Zulia||VE|239|27
Matsuyama||JP|519|3
Tel Aviv||IL|520|77
Amagasaki||JP|197|3
Guatemala||GT|161|68
Bern||CH|521|82
Oran||DZ|522|32
Central Indonesia Time|Makassar|ID||55
Alīgarh||IN|48|1
Murcia||ES|523|18
Kirov||RU|524|196
Federal District||BR|54|4
Kurashiki||JP|396|3
Kermanshah||IR|462|20
Aba||NG|525|15
Juba||SS|526|169
Al Kharj||SA|17|34
Bareilly||IN|48|1
Coahuila (Saltillo)||MX|453|52
Altai Krai||RU|426|160
Tébessa||DZ|527|32
Siping|Jilin|CN|83|0
Huai'an|Jiangsu|CN|30|0
Bissau||GW|528|227
Bakersfield|California|US|22|17
Shah Alam|Selangor|MY|345|41
Honolulu|Hawaii|US|518|175
Yokosuka||JP|71|3
Bucaramanga||CO|529|21
Cheboksary|Chuvash Republic|RU|530|8
Jiamusi|Heilongjiang|CN|57|0
Distrito Federal||VE|44|27
Tampa|Florida|US|62|2
Qalyubia||EG|325|22
Neijiang|Sichuan|CN|39|0
Auckland||NZ|531|118
Ciudad Guayana||VE|532|27
Yogyakarta||ID|533|12
Bochum|North Rhine-Westphalia|DE|50|6
Surrey|British Columbia|CA|281|110
Calabria||IT|534|14
Salta||AR|535|155
Assam||IN|471|1
Espírito Santo||BR|536|4
Atlántico||CO|283|21
Morādābād||IN|48|1
Yangzhou|Jiangsu|CN|30|0
Lubumbashi|Haut-Katanga|CD|537|69
Primorye||RU|433|125
Free State||ZA|538|23
Rasht||IR|539|20
Jeju City||KR|540|19
Tuxtla Gutiérrez|Chiapas|MX|424|5
Kaliningrad||RU|541|207
Guli|Zhejiang|CN|53|0
Tanggu|Tianjin|CN|26|0
Bicol Region||PH|542|11
Karabağlar||TR|130|10
Aurora|Colorado|US|231|47
Manchester|England|GB|7|9
Jiangmen|Guangdong|CN|20|0
Shangluo|Shaanxi|CN|45|0
Amazonas (Manaus)||BR|256|151
Cuauhtémoc|Mexico City|MX|3|5
Zürich||CH|543|82
Västra Götaland||SE|397|57
Bhiwandi||IN|28|1
Uberlândia|Minas Gerais|BR|118|4
Reykjavík||IS|544|258
Cangzhou|Hebei|CN|76|0
Nagasaki||JP|545|3
Autonomous Region in Muslim Mindanao||PH|359|11
Bryansk||RU|546|8
Northern Mindanao||PH|547|11
Kelantan||MY|230|41
Karagandy|Karaganda|KZ|548|74
Khuzestan||IR|419|20
Hsinchu||TW|6|39
Kota Kinabalu|Sabah|MY|549|122
Sorocaba|São Paulo|BR|29|4
Muratpaşa||TR|378|10
Şanlıurfa||TR|550|10
Benoni||ZA|82|23
Paranaque City||PH|99|11
Paraíba||BR|501|42
Taoyuan City||TW|6|39
Kerman||IR|551|20
Hirakata||JP|114|3
Orūmīyeh||IR|552|20
Ras Al Khaimah City||AE|553|78
Dagestan||RU|500|8
Anaheim|California|US|22|17
Laval|Quebec|CA|183|35
Santa Fe||AR|303|50
Ivanovo||RU|554|8
Agadir||MA|555|37
Sinaloa||MX|470|116
Victoria de Durango|Durango|MX|556|52
Palma|Balearic Islands|ES|107|18
Changde|Hunan|CN|113|0
Jiaozuo|Henan|CN|74|0
Chiclayo||PE|557|30
Keelung||TW|6|39
Takeo||KH|558|114
Pomerania||PL|517|24
General Santos||PH|385|11
Malatya||TR|559|10
Buraydah||SA|560|34
Situbondo|East Java|ID|193|12
Machida||JP|5|3
Sucre||BO|561|89
Homyel'||BY|562|83
Kirkuk||IQ|563|29
Tangier||MA|564|37
Gifu-shi||JP|565|3
Uusimaa||FI|171|93
Jos||NG|566|15
Aragua||VE|294|27
Tonghua|Jilin|CN|83|0
Ningxia||CN|567|0
Raipur|Chhattisgarh|IN|439|1
Wuppertal|North Rhine-Westphalia|DE|50|6
Magnitogorsk|Chelyabinsk|RU|289|36
Khamis Mushait||SA|568|34
Sultangazi||TR|16|10
Ilorin||NG|569|15
Banan|Chongqing|CN|38|0
Eastern Cape||ZA|389|23
Wuhu|Anhui|CN|115|0
Rajshahi||BD|570|25
Fujisawa||JP|71|3
Mountain Time|Denver|US||47
Gorakhpur|Uttar Pradesh|IN|48|1
Kursk||RU|571|8
Szczecin||PL|572|24
Haiphong||VN|573|31
Stoke-on-Trent||GB|7|9
Zhuhai|Guangdong|CN|20|0
Mombasa||KE|574|64
Pikine||SN|81|81
Zahedan||IR|575|20
Shashi|Hubei|CN|27|0
Sardinia||IT|576|14
Santa Ana|California|US|22|17
Maltepe||TR|16|10
Sabah||MY|549|122
Port Said||EG|577|22
Halifax|Nova Scotia|CA|578|219
Toyonaka||JP|114|3
Takao||TW|196|39
Kaunas||LT|579|148
Tver||RU|580|8
Wuwei|Gansu|CN|106|0
Las Palmas de Gran Canaria|Canary Islands|ES|400|138
Port Moresby|National Capital|PG|581|215
Fukuyama||JP|260|3
Rahim Yar Khan||PK|85|13
Ilocos||PH|582|11
Thuận An||VN|133|31
Banjarmasin|South Kalimantan|ID|583|55
Erzurum||TR|584|10
Cuiabá|Mato Grosso|BR|585|174
Jianshui|Yunnan|CN|93|0
Port Louis||MU|586|192
Taguig||PH|99|11
Toluca|México|MX|110|5
Ciudad López Mateos|México|MX|110|5
Toyohashi||JP|138|3
Coventry||GB|7|9
Cuautitlán Izcalli|México|MX|110|5
Nebraska (Omaha)||US|476|7
Bologna||IT|326|14
Tennessee (Knoxville)||US|338|2
Minato|Wakayama|JP|587|3
Shymkent||KZ|588|74
Corpus Christi|Texas|US|36|7
Gunma||JP|589|3
Fars||IR|329|20
Cheonan||KR|590|19
Qionghai|Hainan|CN|402|0
Aparecida de Goiânia|Goiás|BR|333|4
Etobicoke|Ontario|CA|89|35
Kwai Chung||HK|591|43
Ar Rayyān||QA|592|213
Riverside|California|US|22|17
Brno||CZ|593|62
London|Ontario|CA|89|35
Hamadān||IR|594|20
Yichang|Hubei|CN|27|0
Christchurch|Canterbury|NZ|595|118
Surakarta|Central Java|ID|216|12
Yan’an|Shaanxi|CN|45|0
Yinchuan|Ningxia|CN|567|0
San Juan||AR|596|204
Manukau City|Auckland|NZ|531|118
Shizuishan|Ningxia|CN|567|0
Nara-shi||JP|597|3
Kwangmyŏng||KR|131|19
Liguria||IT|417|14
Nizhny Tagil|Sverdlovsk Oblast|RU|233|36
Bielefeld|North Rhine-Westphalia|DE|50|6
Bhilai||IN|439|1
Kimhae||KR|434|19
St. Louis|Missouri|US|246|7
Pasig City||PH|99|11
Lexington|Kentucky|US|475|2
Ciudad Apodaca|Nuevo León|MX|321|52
Zunyi|Guizhou|CN|316|0
Jiaxing|Zhejiang|CN|53|0
Toyota||JP|138|3
Xiangyang|Hubei|CN|27|0
Nagano||JP|598|3
Jamshedpur||IN|380|1
Federation of B&H||BA|204|134
Dadukou|Sichuan|CN|39|0
Florence|Tuscany|IT|347|14
Aracaju|Sergipe|BR|599|120
Oyo||NG|177|15
Santiago de Cuba||CU|600|51
Nice||FR|213|16
Samsun||TR|601|10
Iwaki||JP|602|3
Asahikawa||JP|162|3
Bilbao|Basque Country|ES|480|18
Quetta||PK|603|13
Borivli||IN|28|1
Hengshui|Hebei|CN|76|0
Mykolayiv|Mykolaiv|UA|604|26
Hualien City||TW|6|39
Takatsuki||JP|114|3
Arāk||IR|605|20
Alagoas||BR|375|120
Riau||ID|353|12
Stockton|California|US|22|17
Kochi|Kerala|IN|280|1
Bydgoszcz||PL|606|24
Yucatán||MX|412|140
Amravati||IN|28|1
Okazaki||JP|138|3
Feira de Santana|Bahia|BR|155|63
Sunderland||GB|7|9
Muzaffarābād||PK|607|13
Pittsburgh|Pennsylvania|US|148|2
Suita||JP|114|3
Wakayama||JP|587|3
Sāngli||IN|28|1
Woodlands||SG||113
Jining|Shandong|CN|34|0
Sandakan|Sabah|MY|549|122
Wenshan City|Yunnan|CN|93|0
Jammu and Kashmir||IN|428|1
Al Khuşūş||EG|325|22
Chengde|Hebei|CN|76|0
Matamoros|Tamaulipas|MX|512|154
Suez||EG|608|22
Kujawsko-Pomorskie||PL|606|24
Stavropol||RU|609|8
Las Piñas||PH|99|11
Podgorica||ME|610|239
Maui|Hawaii|US|518|175
Oahu|Hawaii|US|518|175
Lublin||PL|611|24
Batman||TR|612|10
Basuo|Hainan|CN|402|0
Ulan-Ude|Buryatiya Republic|RU|613|135
Mecklenburg-Vorpommern||DE|614|6
Anchorage|Alaska|US|615|222
Londrina|Paraná|BR|235|4
San Nicolás de los Garza|Nuevo León|MX|321|52
Tembisa||ZA|82|23
Bonn|North Rhine-Westphalia|DE|50|6
Juiz de Fora|Minas Gerais|BR|118|4
Cincinnati|Ohio|US|125|2
Arkhangel’sk|Arkhangelskaya|RU|616|8
Birkenhead||GB|7|9
Kahramanmaraş||TR|617|10
Central Macedonia||GR|618|59
Belford Roxo|Rio de Janeiro|BR|59|4
Kōriyama||JP|602|3
Kashiwa||JP|314|3
Bei’an|Heilongjiang|CN|57|0
Northern Ireland||GB|619|9
Battagram||PK|420|13
Tokorozawa||JP|250|3
Mannheim|Baden-Wurttemberg|DE|102|6
Cuttack||IN|318|1
Kawagoe||JP|250|3
Van||TR|620|10
Pointe-Noire||CG|621|144
Joinville|Santa Catarina|BR|361|4
South Sumatra||ID|308|12
Alicante|Valencia|ES|342|18
Yazd||IR|622|20
Bikaner||IN|151|1
Kochi||JP|623|3
Enugu||NG|624|15
Islington||GB|7|9
Mariupol|Donetsk|UA|373|26
Malmö||SE|625|57
Greater Accra||GH|91|71
Takamatsu||JP|626|3
Reading|England|GB|7|9
Niterói|Rio de Janeiro|BR|59|4
Meads|Kentucky|US|475|2
Newcastle|New South Wales|AU|47|72
Seremban|Negeri Sembilan|MY|627|41
Veracruz||MX|628|5
São João de Meriti|Rio de Janeiro|BR|59|4
Utrecht||NL|629|40
Belgorod||RU|630|8
Oshawa|Ontario|CA|89|35
Cotonou||BJ|631|100
New Hampshire||US|632|2
Chaozhou|Guangdong|CN|20|0
Xalapa de Enríquez|Veracruz|MX|628|5
Pereira||CO|633|21
Henderson|Nevada|US|357|17
East Azerbaijan||IR|293|20
Córdoba|Andalusia|ES|149|18
Rio Grande do Norte||BR|444|42
Greensboro|North Carolina|US|181|2
Kingston upon Hull||GB|7|9
South Sulawesi||ID|328|55
Saint Paul|Minnesota|US|234|7
Cimahi|West Java|ID|136|12
Kurgan||RU|634|36
Preston||GB|7|9
Vientiane||LA|635|216
Mie||JP|636|3
Malabo||GQ|637|233
Ataşehir||TR|16|10
Shaoxing|Zhejiang|CN|53|0
Plano|Texas|US|36|7
Hidalgo||MX|638|5
Alborz Province||IR|290|20
Dingxi|Gansu|CN|106|0
Kuantan|Pahang|MY|639|41
Newark|New Jersey|US|140|2
Warangal||IN|145|1
Toyama||JP|640|3
Kaluga||RU|641|8
Tongchuan|Shaanxi|CN|45|0
Khanty-Mansia||RU|642|36
Lower Austria||AT|643|80
Luxembourg||LU|644|245
Luohe|Henan|CN|74|0
Tsuen Wan||HK|645|43
Taraz|Zhambyl|KZ|646|74
Thessaloníki||GR|618|59
Antipolo||PH|218|11
Buenaventura||CO|170|21
Bhavnagar||IN|108|1
Santa Marta||CO|647|21
Tamaulipas (Reynosa)||MX|512|154
Jeollanam-do||KR|648|19
Toledo|Ohio|US|125|2
Miranda||VE|649|27
Azcapotzalco|Mexico City|MX|3|5
East London||ZA|389|23
Newport||GB|335|9
Yangquan|Shanxi|CN|111|0
Nanded||IN|28|1
Guyuan|Ningxia|CN|567|0
Lincoln|Nebraska|US|476|7
Akita||JP|650|3
Najaf||IQ|651|29
Vereeniging||ZA|82|23
Resistencia|Chaco|AR|652|50
Carabobo||VE|348|27
Valladolid|Castille and León|ES|410|18
Chaoyang|Liaoning|CN|52|0
Nineveh||IQ|259|29
Tonalá|Jalisco|MX|237|5
Tin Shui Wai||HK|653|43
Koshigaya||JP|250|3
Ananindeua|Pará|BR|285|101
Xochimilco|Mexico City|MX|3|5
Aragon||ES|382|18
Ibagué||CO|654|21
Wollongong|New South Wales|AU|47|72
Skåne||SE|625|57
Ostrava||CZ|655|62
Meknes||MA|443|37
Swansea||GB|335|9
Baki||AZ|117|102
Chinju||KR|434|19
Rhode Island||US|656|2
Sochi|Krasnodar Krai|RU|403|8
Jixi|Heilongjiang|CN|57|0
Luhansk||UA|657|26
Bradford||GB|7|9
Raurkela||IN|318|1
Orlando|Florida|US|62|2
Willemstad||CW||280
Sarawak||MY|478|122
Karlsruhe|Baden-Wurttemberg|DE|102|6
Bloemfontein||ZA|538|23
Miyazaki||JP|658|3
Yangjiang|Guangdong|CN|20|0
Orël|Oryol oblast|RU|659|8
Victoria|British Columbia|CA|281|110
Kotli||PK|607|13
Volzhskiy|Volgograd Oblast|RU|301|156
Southend-on-Sea||GB|7|9
Guntur||IN|174|1
Al Maḩallah al Kubrá||EG|660|22
Tai Po||HK|661|43
Dĩ An||VN|133|31
Iaşi||RO|662|28
Smolensk||RU|663|8
Leningradskaya Oblast'||RU|664|8
Constantine||DZ|665|32
Weifang|Shandong|CN|34|0
Chula Vista|California|US|22|17
Cluj-Napoca||RO|666|28
Mahilyow||BY|667|83
Yamoussoukro||CI|668|56
Murmansk||RU|669|8
Logan City|Queensland|AU|122|98
The Marches||IT|670|14
Katowice||PL|286|24
Jersey City|New Jersey|US|140|2
Iquitos||PE|671|30
Timişoara||RO|672|28
Dehradun||IN|673|1
Vladikavkaz|North Ossetia–Alania|RU|674|8
Morelos||MX|675|5
Bhayandar||IN|28|1
Pontianak|West Kalimantan|ID|676|200
Subcarpathia||PL|677|24
Cherepovets|Vologda Oblast|RU|678|8
Durgapur||IN|97|1
Yeosu||KR|648|19
Luxor||EG|679|22
Mixco||GT|161|68
Ajmer||IN|151|1
Vologda||RU|678|8
Limburg||NL|680|40
Florianópolis|Santa Catarina|BR|361|4
Ulhasnagar||IN|28|1
Manado|North Sulawesi|ID|681|55
Chandler|Arizona|US|154|75
Makati City||PH|99|11
Asyūţ||EG|682|22
Kolhāpur||IN|28|1
Samut Prakan||TH|683|38
Al Mansurah|Dakahlia|EG|684|22
Siliguri||IN|97|1
Naha||JP|685|3
Fort Wayne|Indiana|US|299|115
Santos|São Paulo|BR|29|4
Santo Domingo Province||DO|435|66
Al Hufūf||SA|349|34
Boksburg||ZA|82|23
West Azerbaijan||IR|552|20
Chongzuo|Guangxi|CN|211|0
Wiesbaden|Hesse|DE|202|6
Osun State||NG|686|15
Catania||IT|249|14
Iztacalco|Mexico City|MX|3|5
Vigo|Galicia|ES|401|18
Plovdiv||BG|687|87
Perak||MY|414|41
Kasugai||JP|138|3
Aomori||JP|688|3
Pavlodar||KZ|689|74
Windsor|Ontario|CA|89|35
Bilimora||IN|108|1
Ōtsu||JP|690|3
Buffalo|New York|US|25|2
Porto-Novo||BJ|691|100
Gumi||KR|477|19
Bouaké||CI|692|56
Durham|North Carolina|US|181|2
Al Mubarraz||SA|349|34
Vladimir||RU|693|8
Ribeirão das Neves|Minas Gerais|BR|118|4
Akashi||JP|197|3
Münster|North Rhine-Westphalia|DE|50|6
St. Petersburg|Florida|US|62|2
Gelsenkirchen|North Rhine-Westphalia|DE|50|6
Irvine|California|US|22|17
Mazatlán|Sinaloa|MX|470|116
West Pomerania||PL|572|24
Irapuato|Guanajuato|MX|307|5
Maine||US|694|2
Homs||SY|695|60
Fanling||HK|696|43
Chita|Zabaykalskiy (Transbaikal) Kray|RU|697|211
Yokkaichi||JP|636|3
Shiga||JP|690|3
Tanger-Tetouan-Al Hoceima||MA|564|37
Dezhou|Shandong|CN|34|0
Mato Grosso do Sul||BR|467|171
Morioka||JP|698|3
Laredo|Texas|US|36|7
Craiova||RO|699|28
Bello||CO|201|21
Āsansol||IN|97|1
Fukushima||JP|602|3
San Miguelito||PA|265|150
Constanţa||RO|700|28
Qingyang|Gansu|CN|106|0
Zhoukou|Henan|CN|74|0
Gunpo||KR|131|19
Putian|Fujian|CN|103|0
Moravian-Silesian Region||CZ|655|62
Nantes||FR|352|16
Santiago del Estero||AR|701|50
Bulawayo||ZW|702|104
Bolívar||CO|371|21
Aachen|North Rhine-Westphalia|DE|50|6
Saransk|Mordoviya Republic|RU|703|8
Welkom||ZA|538|23
Gangwon-do||KR|704|19
Vojvodina||RS|705|79
Nuevo Laredo|Tamaulipas|MX|512|154
Iksan||KR|363|19
Strasbourg||FR|264|16
Tanda|Gharbia|EG|660|22
Miguel Hidalgo|Mexico City|MX|3|5
Pingxiang|Jiangxi|CN|164|0
Balikpapan|East Kalimantan|ID|706|55
Sevastopol||UA|707|164
Ust-Kamenogorsk|East Kazakhstan|KZ|708|74
Ardabīl||IR|709|20
Vila Velha|Espírito Santo|BR|536|4
Abeokuta||NG|710|15
Belfast||GB|619|9
Mato Grosso||BR|585|174
Surgut|Khanty-Mansia|RU|642|36
Serra|Espírito Santo|BR|536|4
Fenghuang|Hunan|CN|113|0
Karbala||IQ|711|29
Mönchengladbach|North Rhine-Westphalia|DE|50|6
Lubbock|Texas|US|36|7
Fes-Meknes||MA|443|37
Madison|Wisconsin|US|247|7
Qinghai||CN|416|0
Jamnagar||IN|108|1
Saarland||DE|712|6
Pasto||CO|713|21
Gilbert|Arizona|US|154|75
Piauí||BR|458|42
Huanggang|Hubei|CN|27|0
Diadema|São Paulo|BR|29|4
Şişli||TR|16|10
Bari|Apulia|IT|300|14
Augsburg|Bavaria|DE|86|6
Galaţi||RO|714|28
Santander Department||CO|529|21
Norfolk|Virginia|US|190|2
Vitebsk||BY|715|83
Denizli||TR|716|10
Derby||GB|7|9
Ichihara||JP|314|3
Campos dos Goytacazes|Rio de Janeiro|BR|59|4
Sahāranpur||IN|48|1
Maebashi||JP|589|3
Gulbarga||IN|95|1
Mauá|São Paulo|BR|29|4
Bhātpāra||IN|97|1
Jizhou|Hebei|CN|76|0
Zhaoqing|Guangdong|CN|20|0
Louisville|Kentucky|US|475|221
Białystok||PL|717|24
Musaffah||AE|146|78
Betim|Minas Gerais|BR|118|4
Markham|Ontario|CA|89|35
Jambi City|Jambi|ID|718|12
Ichinomiya||JP|138|3
Huocheng|Xinjiang|CN|124|0
Overijssel||NL|719|40
Corrientes||AR|720|50
Anqing|Anhui|CN|115|0
Tambov||RU|721|8
Reno|Nevada|US|357|17
Gijón|Asturias|ES|722|18
Winston-Salem|North Carolina|US|181|2
Caxias do Sul|Rio Grande do Sul|BR|212|4
Udmurtiya Republic||RU|411|112
Hafar Al-Batin||SA|349|34
Querétaro||MX|493|5
Glendale|Arizona|US|154|75
Xico|México|MX|110|5
Uttarakhand||IN|673|1
Khmelnytskyi||UA|723|26
Hakodate||JP|162|3
Villahermosa|Tabasco|MX|724|5
Mokpo||KR|648|19
Neihu||TW|6|39
Espoo||FI|171|93
Varna||BG|725|87
Sokoto||NG|726|15
Dakahlia||EG|684|22
Ciudad General Escobedo|Nuevo León|MX|321|52
Aarhus||DK|727|99
Anshun|Guizhou|CN|316|0
Hialeah|Florida|US|62|2
São José do Rio Preto|São Paulo|BR|29|4
Tawau|Sabah|MY|549|122
Garland|Texas|US|36|7
Scottsdale|Arizona|US|154|75
Haifa||IL|728|77
Irving|Texas|US|36|7
Misratah||LY|729|94
Ha'il||SA|730|34
Yao|Osaka|JP|114|3
Plymouth|England|GB|7|9
Onitsha||NG|731|15
Friuli Venezia Giulia||IT|732|14
Newcastle|KwaZulu-Natal|ZA|144|23
Extremadura||ES|733|18
Chesapeake|Virginia|US|190|2
Kyzylorda||KZ|734|228
Chungcheongnam-do||KR|590|19
Chemnitz|Saxony|DE|266|6
Dnipropetrovsk||UA|367|26
Jammu||IN|428|1
Kakogawachō-honmachi||JP|197|3
North Las Vegas|Nevada|US|357|17
Luton||GB|7|9
Elazığ||TR|735|10
Antofagasta||CL|736|45
Zamboanga||PH|737|11
Chifeng|Inner Mongolia|CN|179|0
Braunschweig|Lower Saxony|DE|152|6
Yunlong|Jiangsu|CN|30|0
Kurnool||IN|174|1
Bacolod City||PH|377|11
Manizales||CO|738|21
Fremont|California|US|22|17
Male||MV|739|272
Mansilingan||PH|377|11
Bahawalpur||PK|85|13
Olinda|Pernambuco|BR|275|84
George Town|Penang|MY|740|41
Yoshkar-Ola|Mariy-El Republic|RU|741|8
Taganrog|Rostov|RU|284|8
Braşov||RO|742|28
Tokushima||JP|743|3
Mbuji-Mayi|East Kasai|CD|744|69
Posadas|Misiones|AR|745|50
Ujjain||IN|129|1
Shiqi|Guangdong|CN|20|0
Kostroma||RU|746|8
Bergen||NO|747|121
Chihuahua (Ciudad Juárez)||MX|287|182
Semey|Abai Region|KZ|748|74
Wolverhampton||GB|7|9
Nasiriyah||IQ|749|29
Komsomolsk-on-Amur|Khabarovsk|RU|448|125
Aksu|Xinjiang|CN|124|0
Celaya|Guanajuato|MX|307|5
Neiva||CO|750|21
Najrān||SA|751|34
Biên Hòa||VN|752|31
Baton Rouge|Louisiana|US|323|7
Madīnat Sittah Uktūbar||EG|176|22
Morón|Buenos Aires|AR|243|33
Rāmgundam||IN|145|1
Carapicuíba|São Paulo|BR|29|4
North Chungcheong||KR|391|19
Hrodna||BY|753|83
Cuernavaca|Morelos|MX|675|5
Sargodha||PK|85|13
Eastern Visayas||PH|754|11
Cagayan de Oro||PH|547|11
Huancayo||PE|755|30
San Pedro Sula||HN|756|117
Montpellier||FR|269|16
Zeytinburnu||TR|16|10
Makiyivka|Donetsk|UA|373|26
Nalchik|Kabardino-Balkariya Republic|RU|757|8
Krefeld|North Rhine-Westphalia|DE|50|6
Maheshtala||IN|97|1
Santiago Province||DO|306|66
Dasmariñas||PH|218|11
Warri||NG|758|15
Ebute Ikorodu||NG|60|15
Fuchū|Tokyo|JP|5|3
Abadan||IR|419|20
Villa Nueva|Guatemala|GT|161|68
Adapazarı||TR|759|10
Sultanbeyli||TR|16|10
Tieling|Liaoning|CN|52|0
City of Westminster||GB|7|9
Gatineau|Quebec|CA|183|35
Hiratsuka||JP|71|3
Jincheng|Shanxi|CN|111|0
Tepic|Nayarit|MX|760|116
Southampton|England|GB|7|9
L'Hospitalet de Llobregat|Catalonia|ES|182|18
Shyamnagar||IN|97|1
Cork||IE|761|119
Paradise|Nevada|US|357|17
Halle (Saale)|Saxony-Anhalt|DE|431|6
Ouest||HT|207|105
Hechi|Guangxi|CN|211|0
Viña del Mar|Valparaiso|CL|762|45
Soledad||CO|283|21
Kozhikode||IN|280|1
Sterlitamak|Bashkortostan Republic|RU|297|36
Santa Cruz Department||BO|344|89
Vaughan|Ontario|CA|89|35
Abruzzo||IT|763|14
Kiel|Schleswig-Holstein|DE|386|6
Ghent||BE|187|48
Gebze||TR|764|10
Krugersdorp||ZA|82|23
Campina Grande|Paraíba|BR|501|42
Kuala Terengganu|Terengganu|MY|765|41
Cundinamarca||CO|766|21
Yamagata||JP|767|3
Richmond|Virginia|US|190|2
Yanji|Jilin|CN|83|0
Merkezefendi||TR|716|10
Petrozavodsk|Karelia|RU|768|8
Malegaon||IN|28|1
Davangere||IN|95|1
Sofia-Capital||BG|92|87
Magdeburg|Saxony-Anhalt|DE|431|6
San Salvador de Jujuy|Jujuy|AR|769|225
Suizhou|Hubei|CN|27|0
Lincang|Yunnan|CN|93|0
Zanjan||IR|770|20
Xingyi|Guizhou|CN|316|0
Blackpool||GB|7|9
Kitchener|Ontario|CA|89|35
Arkhangelskaya||RU|616|8
Tamaulipas (Tampico)||MX|512|52
Jalgaon||IN|28|1
Ixtapaluca|México|MX|110|5
Jamaica|New York|US|25|2
Nouméa||NC|771|265
Akola||IN|28|1
Belagavi||IN|95|1
Piracicaba|São Paulo|BR|29|4
Brest||BY|772|83
San Bernardino|California|US|22|17
Nara||JP|597|3
Pest County||HU|773|61
Penang||MY|740|41
Gunsan||KR|363|19
Wŏnju||KR|704|19
Graz||AT|774|80
Fukui-shi||JP|775|3
Asturias||ES|722|18
Shangrao|Jiangxi|CN|164|0
Bandar Abbas||IR|776|20
Macapá|Amapá|BR|777|101
Rajpur Sonarpur||IN|97|1
Gaya||IN|223|1
Namangan||UZ|778|92
A Coruña|Galicia|ES|401|18
Tabasco||MX|724|5
Udaipur||IN|151|1
Baicheng|Jilin|CN|83|0
Gaza|Gaza Strip|PS|779|188
Mito||JP|390|3
Spokane|Washington|US|178|17
Valparaíso||CL|762|45
Idaho (Boise)||US|780|201
Bratsk|Irkutsk Oblast|RU|436|135
Itaquaquecetuba|São Paulo|BR|29|4
Longueuil|Quebec|CA|183|35
Pasay||PH|99|11
Shimonoseki||JP|781|3
Sanandaj||IR|782|20
Birmingham|Alabama|US|327|7
Bagmati Province||NP|153|107
Pichincha||EC|100|67
Bauru|São Paulo|BR|29|4
Bordeaux||FR|268|16
Korba|Chhattisgarh|IN|439|1
Central Jutland||DK|727|99
Geelong|Victoria|AU|56|86
Bokāro||IN|380|1
Gdynia||PL|517|24
Modesto|California|US|22|17
Lianshan|Liaoning|CN|52|0
Mangaluru||IN|95|1
Durango||MX|556|52
Wusong|Anhui|CN|115|0
Des Moines|Iowa|US|388|7
Montes Claros|Minas Gerais|BR|118|4
Al Jubayl||SA|349|34
Porto||PT|783|65
Rochester|New York|US|25|2
Indiana (Evansville)||US|299|7
Yamato||JP|71|3
Ma On Shan||HK|445|43
Jingdezhen|Jiangxi|CN|164|0
Barcelona|Anzoátegui|VE|784|27
Milton Keynes||GB|7|9
Villavicencio||CO|785|21
Crimea||UA|786|164
Lille||FR|226|16
Oberhausen|North Rhine-Westphalia|DE|50|6
Jhānsi||IN|48|1
Takasaki||JP|589|3
Ashanti||GH|356|71
Maryvale|Arizona|US|154|75
Ehime||JP|519|3
Tacoma|Washington|US|178|17
Tampico|Tamaulipas|MX|512|52
Texas (El Paso)||US|36|47
Fuji|Shizuoka|JP|374|3
Canoas|Rio Grande do Sul|BR|212|4
Arlington|Virginia|US|190|2
Thoothukudi||IN|72|1
Fontana|California|US|22|17
Biobio||CL|787|45
Eindhoven||NL|392|40
Sivas||TR|788|10
Oxnard|California|US|22|17
Seeb||OM|121|139
Hachinohe||JP|688|3
Częstochowa||PL|286|24
Ruiru||KE|789|64
Neyagawa||JP|114|3
Shengli|Shandong|CN|34|0
Kurume||JP|219|3
Mogi das Cruzes|São Paulo|BR|29|4
Aktobe||KZ|790|237
Upper Austria||AT|791|80
Mpumalanga||ZA|792|23
Freiburg|Baden-Wurttemberg|DE|102|6
Sasebo||JP|545|3
Ciudad Victoria|Tamaulipas|MX|512|52
Zamboanga Peninsula||PH|737|11
Tláhuac|Mexico City|MX|3|5
Ambon|Maluku|ID|793|184
Ganja||AZ|794|102
São Vicente|São Paulo|BR|29|4
Samarinda|East Kalimantan|ID|706|55
Orsk|Orenburg Oblast|RU|468|36
Gasteiz / Vitoria|Basque Country|ES|480|18
Yongkang||TW|6|39
Armenia||CO|795|21
Sergipe||BR|599|120
Suncheon||KR|648|19
Moreno Valley|California|US|22|17
Nellore||IN|174|1
Sejong||KR|796|19
Soacha||CO|766|21
Granada|Andalusia|ES|149|18
Quintana Roo||MX|491|189
Touba||SN|797|81
Changyi|Shandong|CN|34|0
Jundiaí|São Paulo|BR|29|4
Nizhnevartovsk|Khanty-Mansia|RU|642|36
Qazvin||IR|798|20
Pelotas|Rio Grande do Sul|BR|212|4
Hobart|Tasmania|AU|799|232
Oujda-Angad||MA|800|37
Xinyi|Jiangsu|CN|30|0
Simferopol|Crimea|UA|786|164
Maturín||VE|801|27
Anápolis|Goiás|BR|333|4
Xinyuan|Xinjiang|CN|124|0
Yangshuo|Guangxi|CN|211|0
Lübeck|Schleswig-Holstein|DE|386|6
Fayetteville|North Carolina|US|181|2
Angarsk|Irkutsk Oblast|RU|436|135
Huntington Beach|California|US|22|17
Bali||ID|446|55
Okene||NG|802|15
Littoral||CM|406|58
Tarsus||TR|492|10
Khorramshahr||IR|419|20
Yonkers|New York|US|25|2
Glendale|California|US|22|17
Ciudad Obregón|Sonora|MX|447|143
Khorramabad||IR|803|20
Novorossiysk|Krasnodar Krai|RU|403|8
Tiruppur||IN|72|1
Aurora|Illinois|US|84|7
Montgomery|Alabama|US|327|7
Columbus|Georgia|US|224|2
Chigasaki||JP|71|3
Sialkot||PK|85|13
Sōka||JP|250|3
Elche|Valencia|ES|342|18
Valledupar||CO|804|21
Simao|Yunnan|CN|93|0
Iwate||JP|698|3
Khimki|Moscow Oblast|RU|215|8
Kollam||IN|280|1
Ashdod||IL|805|77
Linz||AT|791|80
Amarillo|Texas|US|36|7
Ciudad Lineal|Madrid|ES|23|18
Atsugi||JP|71|3
Iloilo||PH|377|11
Little Rock|Arkansas|US|451|7
Al Hoceïma||MA|564|37
Prahova||RO|806|28
Vitória|Espírito Santo|BR|536|4
Caraga||PH|807|11
Azad Kashmir||PK|607|13
Akron|Ohio|US|125|2
Bahía Blanca|Buenos Aires|AR|243|33
Tilburg||NL|392|40
South Moravian||CZ|593|62
Shreveport|Louisiana|US|323|7
Maringá|Paraná|BR|235|4
Warmia-Masuria||PL|808|24
Dodoma||TZ|809|46
Tucuman||AR|395|193
Banaadir||SO|105|88
Piura||PE|810|30
Randburg||ZA|82|23
Guarujá|São Paulo|BR|29|4
Northampton||GB|7|9
Messina||IT|249|14
Al Ḩudaydah||YE|811|90
Yakutsk|Sakha|RU|812|186
Xiuying|Hainan|CN|402|0
Mueang Nonthaburi||TH|813|38
Rishon LeẔiyyon||IL|814|77
Grand Rapids|Michigan|US|185|85
Beihai|Guangxi|CN|211|0
Verona||IT|288|14
Ta‘izz||YE|815|90
Huizhou|Guangdong|CN|20|0
Oviedo|Asturias|ES|722|18
Nizhnekamsk|Tatarstan Republic|RU|279|8
Calabar||NG|816|15
Mobile|Alabama|US|327|7
Minamirinkan||JP|71|3
Camagüey||CU|817|51
Porto Velho|Rondônia|BR|818|206
Norwich|England|GB|7|9
Dzerzhinsk|Nizhny Novgorod Oblast|RU|244|8
Erfurt|Thuringia|DE|473|6
Santa Cruz de Tenerife|Canary Islands|ES|400|138
Franca|São Paulo|BR|29|4
Styria||AT|774|80
Bandar Seri Begawan||BN|819|276
Kherson||UA|820|26
Salt Lake City|Utah|US|340|47
Geneva||CH|821|82
South Denmark||DK|822|99
Ploieşti||RO|806|28
Ishikawa||JP|511|3
Trabzon||TR|823|10
Košice||SK|824|126
Manisa||TR|825|10
Chimbote||PE|826|30
Rennes||FR|372|16
Pānihāti||IN|97|1
Poltava||UA|827|26
Syktyvkar|Komi|RU|828|8
Charleroi||BE|331|48
Talcahuano|Biobio|CL|787|45
Badalona|Catalonia|ES|182|18
Huntsville|Alabama|US|327|7
Takarazuka||JP|197|3
Comilla||BD|137|25
Al Fayyum||EG|829|22
Tallahassee|Florida|US|62|2
Ageoshimo||JP|250|3
Nicolás Romero|México|MX|110|5
Hagen|North Rhine-Westphalia|DE|50|6
Sosnowiec||PL|286|24
Sunrise Manor|Nevada|US|357|17
Sancaktepe||TR|16|10
Nyala||SD|830|54
Chuzhou|Anhui|CN|115|0
Radom||PL|51|24
Rostock|Mecklenburg-Vorpommern|DE|614|6
San Bernardo|Santiago Metropolitan|CL|18|45
Staryy Oskol|Belgorod Oblast|RU|630|8
Munster||IE|761|119
Cusco||PE|831|30
Ensenada|Baja California|MX|292|131
Burnaby|British Columbia|CA|281|110
West Sumatra||ID|441|12
Grand Prairie|Texas|US|36|7
Groznyy|Chechnya|RU|832|8
Pucallpa||PE|833|30
Tampere||FI|834|93
Paraná|Entre Rios|AR|835|50
Ciudad del Este||PY|836|108
Coacalco|México|MX|110|5
Balıkesir||TR|837|10
Abha||SA|568|34
Overland Park|Kansas|US|384|7
Matola||MZ|838|95
Fangchenggang|Guangxi|CN|211|0
Cagayan Valley||PH|839|11
Blumenau|Santa Catarina|BR|361|4
Manitoba||CA|381|202
Chuncheon||KR|704|19
Hawaii-Aleutian Standard Time|Honolulu|US||175
Kaili|Guizhou|CN|316|0
Chungju||KR|391|19
Foz do Iguaçu|Paraná|BR|235|4
Ladner|British Columbia|CA|281|110
Ahmadnagar||IN|28|1
Al ‘Amārah||IQ|840|29
Dhūlia||IN|28|1
Knoxville|Tennessee|US|338|2
Kassel|Hesse|DE|202|6
Chernihiv||UA|841|26
Kashgar|Xinjiang|CN|124|0
Xingning|Guangdong|CN|20|0
Worcester|Massachusetts|US|163|2
Ponta Grossa|Paraná|BR|235|4
Shibganj||BD|570|25
Mimaropa||PH|842|11
Saskatoon|Saskatchewan|CA|843|224
Sharqia||EG|844|22
Cartagena|Murcia|ES|523|18
Chōfu||JP|5|3
Mataram|West Nusa Tenggara|ID|845|55
Brownsville|Texas|US|36|7
Uyo||NG|846|15
Shakhty|Rostov|RU|284|8
Blagoveshchensk|Amur Oblast|RU|847|186
Townsville|Queensland|AU|122|98
Terrassa|Catalonia|ES|182|18
Paulista|Pernambuco|BR|275|84
Kenitra||MA|98|37
Limeira|São Paulo|BR|29|4
Bade||TW|6|39
Itagüí||CO|201|21
Ad Dīwānīyah||IQ|848|29
San Jose del Monte||PH|241|11
Bhāgalpur||IN|223|1
Trentino-Alto Adige||IT|849|14
Bacoor||PH|218|11
Newport News|Virginia|US|190|2
Santa Clarita|California|US|22|17
Linyi|Shandong|CN|34|0
Matsumoto||JP|598|3
Puerto La Cruz||VE|784|27
Biskra||DZ|850|32
Katsina||NG|851|15
Longling County|Yunnan|CN|93|0
Prokop’yevsk|Kuzbass|RU|430|146
Chaco||AR|652|50
Balochistan||PK|603|13
Borno State||NG|459|15
Padua||IT|288|14
Mawlamyine||MM|852|44
Dudley||GB|7|9
Al-Kut||IQ|853|29
West Virginia||US|854|2
Santa Catarina|Nuevo León|MX|321|52
Anambra||NG|731|15
Botshabelo||ZA|538|23
Saint-Denis|Reunion|RE|855|209
Jerez de la Frontera|Andalusia|ES|149|18
Viamão|Rio Grande do Sul|BR|212|4
Norte de Santander Department||CO|461|21
Natore||BD|570|25
Rybinsk|Yaroslavl Oblast|RU|423|8
Karaganda||KZ|548|74
Temuco|Araucania|CL|856|45
Reims||FR|264|16
Petare||VE|649|27
Bridgetown||BB|857|284
Percut|North Sumatra|ID|257|12
Sabadell|Catalonia|ES|182|18
Móstoles|Madrid|ES|23|18
Groningen||NL|858|40
Providence|Rhode Island|US|656|2
Suzano|São Paulo|BR|29|4
Xizhi||TW|454|39
Zelenograd|Moscow|RU|2|8
Chengzhong|Hubei|CN|27|0
Brăila||RO|859|28
Wuzhou|Guangxi|CN|211|0
Kasukabe||JP|250|3
Lapu-Lapu City||PH|393|11
Cherkasy||UA|860|26
Biysk|Altai Krai|RU|426|160
Bengkulu||ID|861|12
Hulan Ergi|Heilongjiang|CN|57|0
Ado-Ekiti||NG|862|15
Aberdeen|Scotland|GB|240|9
Velikiy Novgorod|Novgorod Oblast|RU|863|8
Fort Lauderdale|Florida|US|62|2
East Flatbush|New York|US|25|2
Spring Valley|Nevada|US|357|17
Kuwait City||KW|864|181
Brakpan||ZA|82|23
Pasir Mas|Kelantan|MY|230|41
Rovaniemi||FI|865|93
Kocaeli||TR|764|10
Mianyang|Sichuan|CN|39|0
Uruapan|Michoacán|MX|418|5
Kishiwada||JP|114|3
Alcalá de Henares|Madrid|ES|23|18
Holguín||CU|866|51
N'dalatando||AO|867|73
Tsing Yi Town||HK|591|43
Yanbu||SA|225|34
Mokotów||PL|51|24
Sumy||UA|868|26
Petaẖ Tiqwa||IL|814|77
Akure||NG|869|15
'Asir Region||SA|568|34
Sungai Petani|Kedah|MY|870|41
Numazu||JP|374|3
Montería||CO|871|21
Punāsa||IN|129|1
Zagazig||EG|844|22
Jōetsu||JP|481|3
Muzaffarnagar||IN|48|1
Chattanooga|Tennessee|US|338|2
Ismailia||EG|872|22
Miri|Sarawak|MY|478|122
Hamm|North Rhine-Westphalia|DE|50|6
Portsmouth|England|GB|7|9
Latur||IN|28|1
Gharbia||EG|660|22
Mainz|Rheinland-Pfalz|DE|319|6
Tongliao|Inner Mongolia|CN|179|0
Tempe|Arizona|US|154|75
Vantaa||FI|171|93
Odawara||JP|71|3
Oceanside|California|US|22|17
Adıyaman||TR|873|10
Sukkur||PK|41|13
Soyapango||SV|302|129
Garden Grove|California|US|22|17
Chuvash Republic||RU|530|8
Nianbo|Qinghai|CN|416|0
Rancho Cucamonga|California|US|22|17
Cape Coral|Florida|US|62|2
Karamay|Xinjiang|CN|124|0
Aral|Xinjiang|CN|124|0
Iligan||PH|547|11
Santa Rosa|California|US|22|17
Newcastle upon Tyne||GB|7|9
Bayamón||PR|874|147
Changle|Shandong|CN|34|0
Chechnya||RU|832|8
Almere Stad||NL|875|40
Merlo|Buenos Aires|AR|243|33
Aden||YE|876|90
Jiujiang|Jiangxi|CN|164|0
Jining|Inner Mongolia|CN|179|0
Liège||BE|331|48
Niš||RS|90|79
Barinas||VE|877|27
Caucaia|Ceará|BR|175|42
Icheon-si||KR|131|19
Toruń||PL|606|24
Dili||TL|878|247
Marrakesh-Safi||MA|494|37
Kielce||PL|879|24
Sumqayıt||AZ|880|102
Rugao|Jiangsu|CN|30|0
Oradea||RO|881|28
Gómez Palacio|Durango|MX|556|52
Garoua||CM|882|58
Guri-si||KR|131|19
Neuquén||AR|883|155
Nada|Hainan|CN|402|0
Vancouver|Washington|US|178|17
Los Mochis|Sinaloa|MX|470|116
Pachuca de Soto|Hidalgo|MX|638|5
Kūkatpalli||IN|145|1
Pamplona|Navarre|ES|884|18
Kousséri||CM|885|58
Petrópolis|Rio de Janeiro|BR|59|4
Saarbrücken|Saarland|DE|712|6
Jember|East Java|ID|193|12
Ambattur||IN|72|1
Basel||CH|886|82
Richmond Hill|Ontario|CA|89|35
Entre Rios||AR|835|50
Fuenlabrada|Madrid|ES|23|18
Iquique|Tarapacá|CL|887|45
Turpan|Xinjiang|CN|124|0
Oaxaca||MX|888|5
Soledad de Graciano Sánchez|San Luis Potosí|MX|437|5
Sioux Falls|South Dakota|US|889|7
Heze|Shandong|CN|34|0
Peoria|Arizona|US|154|75
Ontario|California|US|22|17
Ekiti State||NG|862|15
Central Bohemia||CZ|890|62
Klaipėda||LT|891|148
Jackson|Mississippi|US|498|7
Laohekou|Hubei|CN|27|0
Sétif||DZ|892|32
Sutton||GB|7|9
Kure||JP|260|3
Bellary||IN|95|1
Le Havre||FR|409|16
Suihua|Heilongjiang|CN|57|0
Zhytomyr||UA|893|26
Turmero||VE|294|27
Liupanshui|Guizhou|CN|316|0
Sincelejo||CO|894|21
Māzandarān||IR|895|20
Nanyang|Henan|CN|74|0
Mandaue City||PH|393|11
Tacna||PE|896|30
Nagaoka|Niigata|JP|481|3
Barrie|Ontario|CA|89|35
Richmond|British Columbia|CA|281|110
Nishi-Tokyo-shi||JP|5|3
Khomeynī Shahr||IR|273|20
Wafangdian|Liaoning|CN|52|0
Swindon||GB|7|9
Muzaffarpur||IN|223|1
Taiping|Perak|MY|414|41
Kāmārhāti||IN|97|1
Alor Setar|Kedah|MY|870|41
Popayán||CO|897|21
Pskov||RU|898|8
Horlivka|Donetsk|UA|373|26
Itami||JP|197|3
La Libertad||PE|474|30
Rangpur||BD|899|25
Tehuacán|Puebla|MX|267|5
Nepean|Ontario|CA|89|35
Uji||JP|208|3
Mathura||IN|48|1
Debrecen||HU|900|61
Elk Grove|California|US|22|17
Springfield|Missouri|US|246|7
Atlantic Time|Halifax|CA||219
Pembroke Pines|Florida|US|62|2
Ciudad Bolívar||VE|532|27
Trieste||IT|732|14
Patiāla||IN|248|1
Rivers State||NG|442|15
Al Hillah|Babil|IQ|901|29
Batna||DZ|902|32
Esenyurt||TR|16|10
Chandrapur||IN|28|1
Tyrol||AT|903|80
Breda||NL|392|40
Kırıkkale||TR|904|10
Kafr ad Dawwār||EG|905|22
Balakovo|Saratov Oblast|RU|336|157
Suzuka||JP|636|3
Armavir|Krasnodar Krai|RU|403|8
Gliwice||PL|286|24
Deer Valley|Arizona|US|154|75
Udon Thani||TH|906|38
Beersheba||IL|805|77
Ji’an|Jiangxi|CN|164|0
Blantyre||MW|907|159
Uberaba|Minas Gerais|BR|118|4
Bhilwara||IN|151|1
Antakya||TR|908|10
Hebi|Henan|CN|74|0
Kostanay||KZ|909|231
Tungi||BD|8|25
Thimphu||BT|910|264
Port Saint Lucie|Florida|US|62|2
Salem|Oregon|US|320|17
Brescia||IT|123|14
Kofu||JP|911|3
José C. Paz|Buenos Aires|AR|243|33
Quilmes|Buenos Aires|AR|243|33
Homyel’ Voblasc’||BY|562|83
Thrissur||IN|280|1
Corona|California|US|22|17
Almería|Andalusia|ES|149|18
Bukit Mertajam|Penang|MY|740|41
Brahmapur||IN|318|1
Crawley||GB|7|9
Sepang|Selangor|MY|345|41
Herne|North Rhine-Westphalia|DE|50|6
Floridablanca|Santander Department|CO|529|21
Port Sudan||SD|912|54
Izumi|Osaka|JP|114|3
Praia||CV|913|252
Fukui||JP|775|3
Regina|Saskatchewan|CA|843|224
Eugene|Oregon|US|320|17
Komi||RU|828|8
Huayin|Shaanxi|CN|45|0
Tétouan||MA|564|37
Jiyuan|Henan|CN|74|0
Yibin|Sichuan|CN|39|0
Palu|Central Sulawesi|ID|914|55
Ojo de Agua|México|MX|110|5
Kupang|East Nusa Tenggara|ID|915|55
Rio Branco|Acre|BR|916|234
Dihok||IQ|917|29
McKinney|Texas|US|36|7
Bab Ezzouar||DZ|65|32
Tamale||GH|918|71
Engels|Saratov Oblast|RU|336|157
Mülheim|North Rhine-Westphalia|DE|50|6
Turku||FI|919|93
Cascavel|Paraná|BR|235|4
Concepción|Biobio|CL|787|45
Kedah||MY|870|41
Ḩawallī||KW|920|181
Ipswich|England|GB|7|9
District of Columbia||US|147|2
Lima region||PE|921|30
Gaza Strip||PS|779|188
Shāhjānpur||IN|48|1
Leganés|Madrid|ES|23|18
Pilar|Buenos Aires|AR|243|33
Calamba||PH|218|11
Prato||IT|347|14
Tolima Department||CO|654|21
Shimoga||IN|95|1
Huế||VN|922|31
Severodvinsk|Arkhangelskaya|RU|616|8
Xiantao|Hubei|CN|27|0
Hitachi||JP|390|3
Donostia / San Sebastián|Basque Country|ES|480|18
Fort Collins|Colorado|US|231|47
Cuenca|Azuay|EC|923|67
Taranto||IT|300|14
Saint-Étienne||FR|191|16
Lancaster|California|US|22|17
Palmira||CO|170|21
Rancagua|O'Higgins Region|CL|924|45
Novo Hamburgo|Rio Grande do Sul|BR|212|4
Magdalena Contreras|Mexico City|MX|3|5
Rohtak||IN|271|1
Vitória da Conquista|Bahia|BR|155|63
Zabrze||PL|286|24
Gangneung||KR|704|19
Montana||US|925|47
Cary|North Carolina|US|181|2
Iligan City||PH|385|11
Sukabumi|West Java|ID|136|12
Florida (Pensacola)||US|62|7
Yangju||KR|131|19
Podlasie||PL|717|24
Barueri|São Paulo|BR|29|4
Wigan||GB|7|9
Nha Trang||VN|926|31
East Kalimantan||ID|706|55
Osmaniye||TR|927|10
Taubaté|São Paulo|BR|29|4
Çorlu||TR|928|10
Sistan and Baluchestan||IR|575|20
Yuci|Shanxi|CN|111|0
Kushiro||JP|162|3
Zlatoust|Chelyabinsk|RU|289|36
Mwanza||TZ|929|46
Santander|Cantabria|ES|930|18
Trondheim||NO|931|121
Coatzacoalcos|Veracruz|MX|628|5
Beheira||EG|905|22
Bole|Xinjiang|CN|124|0
Governador Valadares|Minas Gerais|BR|118|4
Bolívar||VE|532|27
Osnabrück|Lower Saxony|DE|152|6
Tempe Junction|Arizona|US|154|75
Palmdale|California|US|22|17
Hayward|California|US|22|17
Abia State||NG|525|15
Butuan||PH|807|11
Praia Grande|São Paulo|BR|29|4
Formosa||AR|932|50
Samarkand|Samarqand Region|UZ|933|130
Sakura||JP|314|3
Várzea Grande|Mato Grosso|BR|585|174
Volta Redonda|Rio de Janeiro|BR|59|4
Cabuyao||PH|218|11
Shulin||TW|454|39
Santa Maria|Rio Grande do Sul|BR|212|4
Petropavl|North Kazakhstan|KZ|934|74
Bytom||PL|286|24
Andijon|Andijan Region|UZ|935|92
Ramadi||IQ|936|29
Croydon||GB|7|9
Lankaran||AZ|937|102
Salinas|California|US|22|17
Hatay||TR|908|10
Syzran|Samara Oblast|RU|272|112
Zabaykalskiy (Transbaikal) Kray||RU|697|211
Nijmegen||NL|482|40
Oral|West Kazakhstan|KZ|938|257
Temara||MA|98|37
Irbid||JO|939|103
Linfen|Shanxi|CN|111|0
Dolj||RO|699|28
Castelló de la Plana|Valencia|ES|342|18
Tasikmalaya|West Java|ID|136|12
Praga Południe||PL|51|24
Solingen|North Rhine-Westphalia|DE|50|6
Fort-de-France||MQ|940|250
Walsall||GB|7|9
Boumerdes||DZ|464|32
Mansfield|England|GB|7|9
Mandaluyong City||PH|99|11
Bamenda||CM|941|58
Oxford||GB|7|9
Burgos|Castille and León|ES|410|18
Sfax||TN|942|91
Arnavutköy||TR|16|10
Sari||IR|895|20
Petropavlovsk-Kamchatsky|Kamchatka|RU|943|254
Ludwigshafen am Rhein|Rheinland-Pfalz|DE|319|6
Kabardino-Balkariya Republic||RU|757|8
Tumkūr||IN|95|1
Leverkusen|North Rhine-Westphalia|DE|50|6
Fīrozābād||IN|48|1
Hamhŭng||KP|944|53
Anjō||JP|138|3
Frisco|Texas|US|36|7
Springfield|Massachusetts|US|163|2
İzmit||TR|764|10
Nizāmābād||IN|145|1
Kulti||IN|97|1
Amanat Alasimah||YE|142|90
Toulon||FR|213|16
Kyiv Oblast||UA|945|26
Yamanashi||JP|911|3
Santa Luzia|Minas Gerais|BR|118|4
East Chattanooga|Tennessee|US|338|2
Rājahmundry||IN|174|1
Oakville|Ontario|CA|89|35
Angers||FR|352|16
Pasadena|Texas|US|36|7
Alexandria|Virginia|US|190|2
Rivne||UA|946|26
Borūjerd||IR|803|20
Qarchak||IR|14|20
Biñan||PH|218|11
Anderlecht||BE|78|48
Sibu|Sarawak|MY|478|122
Pomona|California|US|22|17
Aberdeen|Southern District|HK|947|43
Witbank||ZA|792|23
Angeles City||PH|241|11
Liaocheng|Shandong|CN|34|0
Larkana||PK|41|13
Santol||PH|241|11
Burlington|Ontario|CA|89|35
Washington Heights|New York|US|25|2
Al ‘Āshir min Ramaḑān||EG|844|22
Lakewood|Colorado|US|231|47
Barddhamān||IN|97|1
Ḩamāh||SY|948|60
Huanggang|Guangdong|CN|20|0
Başakşehir||TR|16|10
Guantánamo||CU|949|51
Timiș County||RO|672|28
Netanya||IL|814|77
Tsukuba||JP|390|3
Enschede||NL|719|40
La Pintana|Santiago Metropolitan|CL|18|45
Sunnyvale|California|US|22|17
Shekhupura||PK|85|13
Kamensk-Ural’skiy|Sverdlovsk Oblast|RU|233|36
Oldenburg|Lower Saxony|DE|152|6
Jingling|Hubei|CN|27|0
Escondido|California|US|22|17
Hirosaki||JP|688|3
San Pedro de Macorís||DO|950|66
Kansas City|Kansas|US|384|7
Tomakomai||JP|162|3
Gilan Province||IR|539|20
Gravataí|Rio Grande do Sul|BR|212|4
Hadano||JP|71|3
Lampung||ID|465|12
Tongchuanshi|Shaanxi|CN|45|0
Bārāsat||IN|97|1
Amadora|Lisbon|PT|199|65
Obihiro||JP|162|3
Reggio Calabria||IT|534|14
Mulugu||IN|145|1
Ube||JP|781|3
Warrington||GB|7|9
Astoria|New York|US|25|2
Kropyvnytskyi|Kirovohrad|UA|951|26
Novi Sad||RS|705|79
Bāli|West Bengal|IN|97|1
Xintai|Shandong|CN|34|0
Hisar||IN|271|1
Rāmpur||IN|48|1
Hollywood|Florida|US|62|2
Aswān||EG|952|22
Edo State||NG|457|15
Alaska Time|Anchorage|US||222
Borough Park|New York|US|25|2
Gorgān||IR|953|20
Clarksville|Tennessee|US|338|7
Talca|Maule Region|CL|954|45
Lara||VE|509|27
Ica||PE|955|30
Podolsk|Moscow Oblast|RU|215|8
Pekalongan|Central Java|ID|216|12
Caruaru|Pernambuco|BR|275|84
Burgas||BG|956|87
Salzburg||AT|957|80
Slough||GB|7|9
Boa Vista|Roraima|BR|958|263
Hino||JP|5|3
Kitwe||ZM|959|109
Wuxue|Hubei|CN|27|0
Bournemouth||GB|7|9
Torrance|California|US|22|17
Greater Noida||IN|48|1
Noida||IN|48|1
Valencia|California|US|22|17
Peterborough|England|GB|7|9
Cilacap|Central Java|ID|216|12
Juliaca||PE|960|30
Campeche||MX|961|140
Rockford|Illinois|US|84|7
Misiones||AR|745|50
Lorestan Province||IR|803|20
Lam Dong||VN|962|31
East Hampton|Virginia|US|190|2
Kākināda||IN|174|1
Panipat||IN|271|1
Monaco||MC|963|315
Joliet|Illinois|US|84|7
Paterson|New Jersey|US|140|2
Mérida||VE|964|27
Bridgeport|Connecticut|US|305|2
Albacete|Castille-La Mancha|ES|495|18
Richards Bay||ZA|144|23
Takaoka||JP|640|3
Wuhai|Inner Mongolia|CN|179|0
Naperville|Illinois|US|84|7
Bielsko-Biala||PL|286|24
Anzoátegui||VE|784|27
Khobar||SA|349|34
H̱olon||IL|520|77
Chon Buri||TH|965|38
Zanzibar||TZ|966|46
Cirebon|West Java|ID|136|12
Yuzhno-Sakhalinsk|Sakhalin Oblast|RU|967|235
Yintai|Shaanxi|CN|45|0
Greater Sudbury|Ontario|CA|89|35
Beira||MZ|968|95
Parbhani||IN|28|1
Carolina||PR|969|147
Ndola||ZM|959|109
Alcorcón|Madrid|ES|23|18
Boise|Idaho|US|780|201
Haarlem||NL|116|40
Qina||EG|970|22
Cần Thơ||VN|971|31
Savannah|Georgia|US|224|2
Odense||DK|822|99
Cluj County||RO|666|28
Magdalena Department||CO|647|21
Getafe|Madrid|ES|23|18
Rio Verde|Goiás|BR|333|4
Kütahya||TR|972|10
Hargeysa||SO|973|88
Neuss|North Rhine-Westphalia|DE|50|6
Darbhanga||IN|223|1
Grenoble||FR|191|16
Córdoba||CO|871|21
Monclova|Coahuila|MX|453|52
La Romana||DO|974|66
La Paz|Baja California Sur|MX|975|116
Mesquite|Texas|US|36|7
Banda Aceh|Aceh|ID|976|12
Cainta||PH|218|11
Ipatinga|Minas Gerais|BR|118|4
Yingtan|Jiangxi|CN|164|0
Lubusz||PL|977|24
Sumaré|São Paulo|BR|29|4
Safi||MA|494|37
Syracuse|New York|US|25|2
Çorum||TR|978|10
Bhimbar||PK|607|13
Cambridge|England|GB|7|9
Vanderbijlpark||ZA|82|23
Guangyuan|Sichuan|CN|39|0
Bacău||RO|979|28
Kamakura||JP|71|3
Doncaster||GB|7|9
Türkmenabat||TM|980|161
Zitong|Chongqing|CN|38|0
Uppsala||SE|981|57
Cairns|Queensland|AU|122|98
Jhang Sadr||PK|85|13
Pilsen||CZ|982|62
Olsztyn||PL|808|24
Nova Scotia (Halifax)||CA|578|219
Alwar||IN|151|1
Nogales|Sonora|MX|447|143
Saga||JP|983|3
Luojiang|Sichuan|CN|39|0
Split||HR|984|127
Bilāspur||IN|439|1
Alaska (Anchorage)||US|615|222
Al-Qassim Region||SA|560|34
Kisangani|Tshopo|CD|985|69
Ḩalwān||EG|12|22
Metairie Terrace|Louisiana|US|323|7
Juazeiro do Norte|Ceará|BR|175|42
Pasadena|California|US|22|17
Hailar|Inner Mongolia|CN|179|0
Chernivtsi||UA|986|26
Palm Springs|California|US|22|17
Şalālah||OM|987|139
Arad||RO|988|28
Ternopil||UA|989|26
Daliang|Guangdong|CN|20|0
Abomey-Calavi||BJ|990|100
Tsu||JP|636|3
Modena||IT|326|14
Damanhur||EG|905|22
Atyrau|Atyrau Oblisi|KZ|991|246
Miskolc||HU|992|61
Sanming|Fujian|CN|103|0
Orange|California|US|22|17
Osan||KR|131|19
Fullerton|California|US|22|17
Al Minyā||EG|993|22
Abbotsford|British Columbia|CA|281|110
Killeen|Texas|US|36|7
Świętokrzyskie||PL|879|24
Piteşti||RO|994|28
Dayton|Ohio|US|125|2
Arges||RO|994|28
Bachuan|Chongqing|CN|38|0
Arica|Arica y Parinacota Region|CL|995|45
Hangu|Tianjin|CN|26|0
McAllen|Texas|US|36|7
Souss-Massa||MA|555|37
Embu|São Paulo|BR|29|4
Ogun State||NG|710|15
Gunan|Chongqing|CN|38|0
Arnhem||NL|482|40
Alto Barinas||VE|877|27
Nakhon Ratchasima||TH|996|38
Kagawa||JP|626|3
Bellevue|Washington|US|178|17
Malacca|Melaka|MY|997|41
Santa Clara|Villa Clara Province|CU|998|51
York|England|GB|7|9
Umbria||IT|999|14
Baguio||PH|1000|11
West Bank||PS|1001|194
Berezniki|Perm Krai|RU|309|36
Volgodonsk|Rostov|RU|284|8
Sayama||JP|250|3
Miass|Chelyabinsk|RU|289|36
Kawanishi||JP|197|3
Bawshar||OM|121|139
Abakan|Khakasiya Republic|RU|1002|128
Buenavista|México|MX|110|5
Novocherkassk|Rostov|RU|284|8
Ichalkaranji||IN|28|1
Zaanstad||NL|116|40
Metairie|Louisiana|US|323|7
Oyama||JP|514|3
Amersfoort||NL|629|40
Potsdam|Brandenburg|DE|450|6
Suzhou|Anhui|CN|115|0
Ashikaga||JP|514|3
Yuen Long Kau Hui||HK|653|43
San Pedro|Calabarzon|PH|218|11
Seogwipo||KR|540|19
Nanchuan|Chongqing|CN|38|0
Imperatriz|Maranhão|BR|383|42
Bishan|Chongqing|CN|38|0
Sabzevar||IR|189|20
Gaoping|Sichuan|CN|39|0
Şabāḩ as Sālim||KW|1003|181
Siverek||TR|550|10
Buryatiya Republic||RU|613|135
Gyeongju||KR|477|19
Santa Teresa del Tuy||VE|649|27
Colombo|Paraná|BR|235|4
Narsingdi||BD|8|25
Miramar|Florida|US|62|2
Daqing|Heilongjiang|CN|57|0
Kurdistan Province||IR|782|20
Bijapur||IN|95|1
Dijon||FR|479|16
Kremenchuk|Poltava|UA|827|26
Tegal|Central Java|ID|216|12
Puerto Vallarta|Jalisco|MX|237|5
Livorno||IT|347|14
Russeifa||JO|503|103
Bnei Brak||IL|520|77
Hampton|Virginia|US|190|2
Kikuyu||KE|789|64
Heidelberg|Baden-Wurttemberg|DE|102|6
Tapachula|Chiapas|MX|424|5
Linxia Chengguanzhen|Gansu|CN|106|0
Poole||GB|7|9
Nazran|Ingushetiya Republic|RU|1004|8
Gloucester||GB|7|9
West Valley City|Utah|US|340|47
Najafābād||IR|273|20
Yuncheng|Shanxi|CN|111|0
Centurion||ZA|82|23
Banja Luka||BA|1005|134
Kediri|East Java|ID|193|12
Burnley||GB|7|9
Matsue||JP|1006|3
Hitachi-Naka||JP|390|3
Taboão da Serra|São Paulo|BR|29|4
Harrow||GB|7|9
Nîmes||FR|269|16
Mantampay||PH|547|11
Huddersfield||GB|7|9
Salamanca|Castille and León|ES|410|18
Nariño||CO|713|21
Ninh Hòa||VN|926|31
Isparta||TR|1007|10
Paderborn|North Rhine-Westphalia|DE|50|6
Apeldoorn||NL|482|40
Nagareyama||JP|314|3
Katsuta||JP|390|3
San Fernando del Valle de Catamarca||AR|1008|218
Kumagaya||JP|250|3
Szeged||HU|1009|61
Jacareí|São Paulo|BR|29|4
Dadonghai|Hainan|CN|402|0
Chiang Mai||TH|1010|38
Neyshābūr||IR|189|20
Hamilton|Waikato Region|NZ|1011|118
Telford||GB|7|9
Olathe|Kansas|US|384|7
Marília|São Paulo|BR|29|4
Kassala||SD|1012|54
Aix-en-Provence||FR|213|16
Dundee|Scotland|GB|240|9
Sollentuna||SE|46|57
Warren|Michigan|US|185|85
Aizawl||IN|1013|1
Saint-Quentin-en-Yvelines||FR|33|16
Changji|Xinjiang|CN|124|0
Temirtau|Karaganda|KZ|548|74
Dâmbovița County||RO|1014|28
Columbia|South Carolina|US|387|2
Rubtsovsk|Altai Krai|RU|426|160
Alvorada|Rio Grande do Sul|BR|212|4
Kaiyuan|Yunnan|CN|93|0
Darmstadt|Hesse|DE|202|6
Rānipet||IN|72|1
Thornton|Colorado|US|231|47
Saguenay|Quebec|CA|183|35
Tottori||JP|1015|3
Mytishchi|Moscow Oblast|RU|215|8
Mentougou|Beijing|CN|4|0
Pátra||GR|1016|59
Carrollton|Texas|US|36|7
Bauchi||NG|1017|15
Blackburn||GB|7|9
San Lorenzo||PY|1018|108
's-Hertogenbosch||NL|392|40
Midland|Texas|US|36|7
Gimcheon||KR|477|19
Oromiya||ET|1019|70
Cagliari||IT|576|14
Salavat|Bashkortostan Republic|RU|297|36
South Kalimantan||ID|583|55
Ciudad Madero|Tamaulipas|MX|512|52
Charleston|South Carolina|US|387|2
Presidente Prudente|São Paulo|BR|29|4
Vaud||CH|1020|82
Brest|Brittany|FR|372|16
Hanfeng|Chongqing|CN|38|0
Sakha (Yakutsk)||RU|812|186
Jālna||IN|28|1
Waco|Texas|US|36|7
Lal Bahadur Nagar||IN|145|1
São Leopoldo|Rio Grande do Sul|BR|212|4
Logroño|La Rioja|ES|1021|18
Suva||FJ|1022|251
Kulim|Kedah|MY|870|41
Risaralda Department||CO|633|21
Le Mans||FR|352|16
Binjai|North Sumatra|ID|257|12
Sterling Heights|Michigan|US|185|85
Dewas||IN|129|1
Rzeszów||PL|677|24
Ikeja||NG|60|15
Ōta||JP|589|3
Peicheng|Jiangsu|CN|30|0
Delmas 73||HT|207|105
Basildon||GB|7|9
Arar||SA|1023|34
El Obeid||SD|1024|54
San Luis||AR|1025|248
Mestre||IT|288|14
Navi Mumbai||IN|28|1
Kluang|Johor|MY|368|41
Hoofddorp||NL|116|40
Stavanger||NO|1026|121
Roodepoort||ZA|82|23
Ponce||PR|1027|147
Denton|Texas|US|36|7
La Laguna|Canary Islands|ES|400|138
Markazi||IR|605|20
Gajuwaka||IN|174|1
Amiens||FR|226|16
Komaki||JP|138|3
Idkū||EG|905|22
Ussuriysk|Primorye|RU|433|125
Cedar Rapids|Iowa|US|388|7
Zhengding|Hebei|CN|76|0
Neamț County||RO|1028|28
Ōgaki||JP|565|3
New Haven|Connecticut|US|305|2
Higashimurayama||JP|5|3
Roseville|California|US|22|17
Jeju-do||KR|540|19
Satna||IN|129|1
Parma|Emilia-Romagna|IT|326|14
Gainesville|Florida|US|62|2
Visalia|California|US|22|17
Itabuna|Bahia|BR|155|63
Etāwah||IN|48|1
Bagerhat||BD|358|25
Naz̧arābād||IR|290|20
Bitung|North Sulawesi|ID|681|55
Coquitlam|British Columbia|CA|281|110
Saskatchewan (Saskatoon)||CA|843|224
Būkān||IR|552|20
Sohag||EG|1029|22
Hilo|Hawaii|US|518|175
Piraeus||GR|165|59
São Carlos|São Paulo|BR|29|4
Middlesbrough||GB|7|9
Ubud|Bali|ID|446|55
Coral Springs|Florida|US|62|2
Tours||FR|469|16
Huelva|Andalusia|ES|149|18
Thousand Oaks|California|US|22|17
Humen|Guangdong|CN|20|0
Amur Oblast||RU|847|186
Ōme||JP|5|3
Friesland||NL|1030|40
Haicheng|Liaoning|CN|52|0
Tarhuna||LY|1031|94
Limoges||FR|268|16
Elizabeth|New Jersey|US|140|2
Badajoz|Extremadura|ES|733|18
Durg||IN|439|1
Stamford|Connecticut|US|305|2
Hortolândia|São Paulo|BR|29|4
Concord|California|US|22|17
Lutsk|Volyn|UA|1032|26
Innsbruck||AT|903|80
Lyubertsy|Moscow Oblast|RU|215|8
Surprise|Arizona|US|154|75
Hat Yai||TH|1033|38
Moriguchi||JP|114|3
Mexican Pacific Time|Mazatlán|MX||116
San Fernando|Central Luzon|PH|241|11
Bolton||GB|7|9
Zoucheng|Shandong|CN|34|0
Tama|Tokyo|JP|5|3
Rạch Giá||VN|1034|31
Masina|Kinshasa|CD|32|49
Pécs||HU|1035|61
Büyükçekmece||TR|16|10
Kovrov|Vladimir Oblast|RU|693|8
Aydın||TR|1036|10
Libertad|Caraga|PH|807|11
Naihāti||IN|97|1
Mossoró|Rio Grande do Norte|BR|444|42
Alhambra|Arizona|US|154|75
Inverness||GB|240|9
Lafayette|Louisiana|US|323|7
Itapevi|São Paulo|BR|29|4
Navotas||PH|99|11
Sibiu||RO|1037|28
Iruma||JP|250|3
Burlington|Vermont|US|1038|2
Sete Lagoas|Minas Gerais|BR|118|4
Wanxian|Chongqing|CN|38|0
Guixi|Chongqing|CN|38|0
Würzburg|Bavaria|DE|86|6
Topeka|Kansas|US|384|7
Tripoli|North Lebanon|LB|1039|123
Donghai|Guangdong|CN|20|0
Baiyin|Gansu|CN|106|0
Ibiza|Balearic Islands|ES|107|18
Kent|Washington|US|178|17
Cumaná||VE|1040|27
Simi Valley|California|US|22|17
Far North||CM|885|58
Maroua||CM|885|58
Schaerbeek||BE|78|48
Clermont-Ferrand||FR|191|16
Tirupati||IN|174|1
Bihor County||RO|881|28
Laizhou|Shandong|CN|34|0
Kwara State||NG|569|15
Gujrat||PK|85|13
Sonīpat||IN|271|1
São José|Santa Catarina|BR|361|4
East Los Angeles|California|US|22|17
Sirjan||IR|551|20
Zealand||DK|1041|99
Avadi||IN|72|1
Stockport||GB|7|9
Brighton||GB|7|9
Santa Clara|California|US|22|17
Mardan||PK|420|13
Murfreesboro|Tennessee|US|338|7
Chilpancingo|Guerrero|MX|472|5
Huixing|Chongqing|CN|38|0
Yamaguchi||JP|781|3
Changyuan|Chongqing|CN|38|0
Namp’o||KP|1042|53
İskenderun||TR|908|10
Yangcheng|Chongqing|CN|38|0
Navarre||ES|884|18
Purwokerto|Central Java|ID|216|12
Dunhuang|Gansu|CN|106|0
Haut-Katanga||CD|537|69
Tiruvottiyūr||IN|72|1
Kwai Tsing District||HK|591|43
Saugor||IN|129|1
Poza Rica de Hidalgo|Veracruz|MX|628|5
Balashikha|Moscow Oblast|RU|215|8
Purwakarta|West Java|ID|136|12
East Nusa Tenggara||ID|915|55
Otaru||JP|162|3
Urayasu||JP|314|3
Dehiwala-Mount Lavinia||LK|238|106
Zaoyang|Hubei|CN|27|0
Mau||IN|48|1
Barrancabermeja||CO|529|21
Palmas|Tocantins|BR|1043|236
Parauapebas|Pará|BR|285|101
Arusha||TZ|1044|46
Quanzhou|Fujian|CN|103|0
Hartford|Connecticut|US|305|2
New Cairo||EG|12|22
Americana|São Paulo|BR|29|4
Jeongeup||KR|363|19
Baishan|Jilin|CN|83|0
Chí Linh||VN|573|31
Copperbelt||ZM|959|109
Cox’s Bāzār||BD|137|25
Zaozhuang|Shandong|CN|34|0
Tacloban||PH|754|11
Al Khums||LY|1031|94
Bābol||IR|895|20
Bihār Sharīf||IN|223|1
Makurdi||NG|1045|15
West Bromwich||GB|7|9
Târgu Mureş||RO|1046|28
Chitungwiza||ZW|158|104
Petrolina|Pernambuco|BR|275|84
Mbabane||SZ|1047|259
Thiès||SN|1048|81
Ursynów||PL|51|24
Minna||NG|1049|15
Regensburg|Bavaria|DE|86|6
Toowoomba|Queensland|AU|122|98
Loa Janan|East Kalimantan|ID|706|55
Ivano-Frankivsk||UA|1050|26
Nayarit (Tepic)||MX|760|116
Hāpur||IN|48|1
Bathinda||IN|248|1
Kolomna|Moscow Oblast|RU|215|8
Kananga|Kasai-Central|CD|1051|69
Divinópolis|Minas Gerais|BR|118|4
Bukhara||UZ|1052|130
Pak Kret||TH|813|38
Sheepshead Bay|New York|US|25|2
St. Catharines|Ontario|CA|89|35
Az Zāwīyah||LY|1053|94
Maracanaú|Ceará|BR|175|42
Amherst|New York|US|25|2
Yonago||JP|1015|3
Rondônia||BR|818|206
Lausanne||CH|1020|82
Victorville|California|US|22|17
Anda|Heilongjiang|CN|57|0
Shangqiu|Henan|CN|74|0
Annaba||DZ|1054|32
Kasur||PK|85|13
Tarragona|Catalonia|ES|182|18
Nakhodka|Primorye|RU|433|125
Aalborg||DK|1055|99
Foggia||IT|300|14
Oriental||MA|800|37
Grimsby||GB|7|9
Farrukhābād||IN|48|1
Ruda Śląska||PL|286|24
Coquimbo||CL|1056|45
Chamartín|Madrid|ES|23|18
Abilene|Texas|US|36|7
Limassol||CY|1057|212
Al Qadarif||SD|1058|54
Cauca Department||CO|897|21
Anantapur||IN|174|1
Āmol||IR|895|20
San Cristóbal|Táchira|VE|1059|27
Baranovichi||BY|772|83
Batangas||PH|218|11
Vallejo|California|US|22|17
North Stamford|Connecticut|US|305|2
Kuwana||JP|636|3
Hastings|England|GB|7|9
Viranşehir||TR|550|10
Maastricht||NL|680|40
Pematangsiantar|North Sumatra|ID|257|12
High Wycombe||GB|7|9
Berkeley|California|US|22|17
Kentucky (Louisville)||US|475|221
Xianning|Hubei|CN|27|0
Korla|Xinjiang|CN|124|0
Puerto Montt|Los Lagos Region|CL|1061|45
Darwin|Northern Territory|AU|1062|266
Batu Pahat|Johor|MY|368|41
Sunch’ŏn||KP|1063|53
Qianjiang|Hubei|CN|27|0
Chenzhou|Hunan|CN|113|0
Kariya|Aichi|JP|138|3
Norman|Oklahoma|US|334|7
Baruta||VE|649|27
Allentown|Pennsylvania|US|148|2
Sherbrooke|Quebec|CA|183|35
Villeurbanne||FR|191|16
North Dakota (Fargo)||US|1064|7
Uşak||TR|1065|10
Grodnenskaya||BY|753|83
Ciputat|West Java|ID|136|12
Wola||PL|51|24
Bīrjand||IR|1066|20
Evansville|Indiana|US|299|7
Elektrostal’|Moscow Oblast|RU|215|8
Si Racha||TH|965|38
Jingzhou|Hubei|CN|27|0
Bila Tserkva|Kyiv Oblast|UA|945|26
Planaltina|Federal District|BR|54|4
Ratlām||IN|129|1
Berazategui|Buenos Aires|AR|243|33
Maykop|Adygeya Republic|RU|1067|8
Karelia||RU|768|8
Ciampea|West Java|ID|136|12
Santarém|Pará|BR|285|229
Hanam||KR|131|19
Serekunda||GM|1068|214
Aksaray||TR|1069|10
Camaçari|Bahia|BR|155|63
Pahang||MY|639|41
Magugpo Poblacion||PH|370|11
Columbia|Missouri|US|246|7
Jessore||BD|358|25
Musashino||JP|5|3
Oulu||FI|1070|93
Odessa|Texas|US|36|7
Santa Bárbara d'Oeste|São Paulo|BR|29|4
Rio Grande|Rio Grande do Sul|BR|212|4
Rybnik||PL|286|24
Ramagundam||IN|145|1
Pyatigorsk|Stavropol Kray|RU|609|8
Ruse||BG|1071|87
Reggio nell'Emilia||IT|326|14
Zhenzhou|Jiangsu|CN|30|0
Fargo|North Dakota|US|1064|7
Kandahār||AF|1072|76
Al Mawşil al Jadīdah||IQ|259|29
Xindi|Hubei|CN|27|0
Leiden||NL|312|40
Cachoeiro de Itapemirim|Espírito Santo|BR|536|4
Fengcheng|Chongqing|CN|38|0
Taytay|Calabarzon|PH|218|11
Qui Nhon||VN|1073|31
Lleida|Catalonia|ES|182|18
Caldas Department||CO|738|21
Beaumont|Texas|US|36|7
Tashkent Region||UZ|1074|92
Kentucky (Bowling Green)||US|475|7
Tottenham||GB|7|9
Jiutai|Jilin|CN|83|0
Dordrecht||NL|312|40
Kızıltepe||TR|1075|10
Mureș County||RO|1046|28
Vũng Tàu||VN|133|31
Maseru||LS|1076|249
Atlantic City|New Jersey|US|140|2
Zheleznodorozhnyy|Moscow Oblast|RU|215|8
Efon-Alaaye||NG|862|15
Banī Suwayf||EG|1077|22
Mingora||PK|420|13
Reẖovot||IL|814|77
Besançon||FR|479|16
Lévis|Quebec|CA|183|35
Bozhou|Anhui|CN|115|0
Independence|Missouri|US|246|7
Bintulu|Sarawak|MY|478|122
Wolfsburg|Lower Saxony|DE|152|6
Gangānagar||IN|151|1
Bobo-Dioulasso||BF|1078|132
Arroyo Naranjo||CU|63|51
North Ossetia–Alania||RU|674|8
Ann Arbor|Michigan|US|185|85
Marbella|Andalusia|ES|149|18
Ilesa||NG|686|15
Bojnūrd||IR|1079|20
Norilsk|Krasnoyarsk Krai|RU|322|128
Lucena||PH|218|11
León|Castille and León|ES|410|18
El Monte|California|US|22|17
Cileungsir|West Java|ID|136|12
Athens|Georgia|US|224|2
La Serena|Coquimbo Region|CL|1056|45
Santo Domingo de los Colorados|Santo Domingo de los Tsáchilas|EC|1080|67
Al’met’yevsk|Tatarstan Republic|RU|279|8
Dosquebradas||CO|633|21
Springfield|Illinois|US|84|7
Zama||JP|71|3
Recklinghausen|North Rhine-Westphalia|DE|50|6
Owo||NG|869|15
Licheng|Guangdong|CN|20|0
Chicoloapan|México|MX|110|5
Nāgarpur||BD|8|25
Rengasdengklok|West Java|ID|136|12
Göttingen|Lower Saxony|DE|152|6
Seto||JP|138|3
La Rioja||AR|1081|262
Kelowna|British Columbia|CA|281|110
Weinan|Shaanxi|CN|45|0
Korolev|Moscow Oblast|RU|215|8
Tovuz||AZ|1082|102
Banjar|West Java|ID|136|12
Round Rock|Texas|US|36|7
Šiauliai||LT|1083|148
Ebetsu||JP|162|3
Capiatá||PY|1018|108
Wilmington|North Carolina|US|181|2
East Harlem|New York|US|25|2
Bharatpur|Rajasthan|IN|151|1
Aktau|Mangystau|KZ|1084|255
Nanping|Fujian|CN|103|0
Sylhet||BD|1085|25
Al Başrah al Qadīmah||IQ|180|29
Karīmnagar||IN|145|1
Shibīn al Kawm||EG|1086|22
Dongling|Liaoning|CN|52|0
Sumedang|West Java|ID|136|12
Itaboraí|Rio de Janeiro|BR|59|4
Kolpino|St.-Petersburg|RU|55|8
Arvada|Colorado|US|231|47
Kosti||SD|1087|54
Machala|El Oro|EC|1088|67
Provo|Utah|US|340|47
Bafoussam||CM|1089|58
Gyeongsan-si||KR|477|19
Acilia-Castel Fusano-Ostia Antica||IT|31|14
Peoria|Illinois|US|84|7
Lansing|Michigan|US|185|85
Tondabayashichō||JP|114|3
Fujieda||JP|374|3
Sandachō||JP|197|3
Heilbronn|Baden-Wurttemberg|DE|102|6
Mykolaiv||UA|604|26
Aargau||CH|1090|82
Puducherry||IN|1091|1
North Sulawesi||ID|681|55
Panama City|Florida|US|62|7
Ingolstadt|Bavaria|DE|86|6
Analamanga||MG|217|96
Phra Pradaeng||TH|683|38
Afyonkarahisar||TR|1092|10
Lárisa||GR|1093|59
Ulm|Baden-Wurttemberg|DE|102|6
Andong||KR|477|19
Zoetermeer||NL|312|40
Fuyang|Anhui|CN|115|0
Grad Skopje||MK|277|149
Baia Mare||RO|1094|28
Kakamigahara||JP|565|3
Sa Dec||VN|1095|31
Rijeka||HR|1096|127
Shrīrāmpur||IN|97|1
Laiyang|Shandong|CN|34|0
Ōmuta||JP|219|3
Bat Yam||IL|520|77
Downey|California|US|22|17
Watford||GB|7|9
Rāichūr||IN|95|1
Bottrop|North Rhine-Westphalia|DE|50|6
Quthbullapur||IN|145|1
Abiko||JP|314|3
Ciudad del Carmen|Campeche|MX|961|140
Kadoma|Osaka|JP|114|3
Zawiya||LY|1053|94
Rio Claro|São Paulo|BR|29|4
Saint Peters|England|GB|7|9
Nukus|Karakalpakstan|UZ|1097|130
Odintsovo|Moscow Oblast|RU|215|8
Indaiatuba|São Paulo|BR|29|4
Puerto Princesa||PH|842|11
Karnāl||IN|271|1
Sakakah||SA|1098|34
Passo Fundo|Rio Grande do Sul|BR|212|4
Pforzheim|Baden-Wurttemberg|DE|102|6
Las Tunas||CU|1099|51
Chillán|Ñuble|CL|1100|45
Chalco|México|MX|110|5
Orléans||FR|469|16
Carlsbad|California|US|22|17
Ramat Gan||IL|520|77
Offenbach|Hesse|DE|202|6
Miyakonojō||JP|658|3
Elmhurst|New York|US|25|2
Sidi Bel Abbes||DZ|1101|32
Limpopo||ZA|1102|23
Matsubara||JP|114|3
Metz||FR|264|16
Costa Mesa|California|US|22|17
Miami Gardens|Florida|US|62|2
Westminster|Colorado|US|231|47
Isesaki||JP|589|3
Västerås||SE|1103|57
Jingmen|Hubei|CN|27|0
Olongapo||PH|241|11
North Peoria|Illinois|US|84|7
Clearwater|Florida|US|62|2
Arrah||IN|223|1
Fairfield|California|US|22|17
Imphal||IN|1104|1
Bushwick|New York|US|25|2
Kampung Pasir Gudang Baru|Johor|MY|368|41
Kendari|Southeast Sulawesi|ID|1105|55
Cabanatuan City||PH|241|11
San Miguel|Buenos Aires|AR|243|33
Latakia||SY|1106|60
Bielany||PL|51|24
Saint Gallen||CH|1107|82
Olt||RO|1108|28
Gravesend|New York|US|25|2
Rochester|Minnesota|US|234|7
Fuling|Chongqing|CN|38|0
Elgin|Illinois|US|84|7
Daitōchō||JP|114|3
Temecula|California|US|22|17
Binangonan||PH|218|11
West Jordan|Utah|US|340|47
Parung|West Java|ID|136|12
Salerno||IT|205|14
Śródmieście||PL|51|24
Gaozhou|Guangdong|CN|20|0
Mordoviya Republic||RU|703|8
Ingushetiya Republic||RU|1004|8
Bremerhaven|Bremen|DE|415|6
Mino||JP|114|3
Cambridge|Ontario|CA|89|35
Ulanhot|Inner Mongolia|CN|179|0
Likasi|Haut-Katanga|CD|537|69
Negeri Sembilan||MY|627|41
Inglewood|California|US|22|17
Songcheng|Fujian|CN|103|0
Shanwei|Guangdong|CN|20|0
Nevinnomyssk|Stavropol Kray|RU|609|8
Santa Anita - Los Ficus||PE|921|30
Remscheid|North Rhine-Westphalia|DE|50|6
Umuahia||NG|525|15
Ōsaki||JP|278|3
Bruges||BE|187|48
Wad Medani||SD|1109|54
Jiaozhou|Shandong|CN|34|0
Örebro||SE|1110|57
Mirzāpur||IN|48|1
Tanjung Pinang|Riau Islands|ID|1111|12
Trois-Rivières|Quebec|CA|183|35
Tung Chung||HK|1112|43
Port of Spain||TT|1113|230
Burton upon Trent||GB|7|9
Borsod-Abaúj-Zemplén||HU|992|61
Kharagpur||IN|97|1
Peristéri||GR|165|59
Dhanbad||IN|380|1
Pervouralsk|Sverdlovsk Oblast|RU|233|36
Tanjore||IN|72|1
Asaka|Saitama|JP|250|3
Oryol oblast||RU|659|8
Richardson|Texas|US|36|7
Paarl||ZA|127|23
Ðà Lạt||VN|962|31
Santa Rosa|Calabarzon|PH|218|11
Lowell|Massachusetts|US|163|2
Colchester||GB|7|9
East Independence|Missouri|US|246|7
Cotia|São Paulo|BR|29|4
Zwolle||NL|719|40
Kolwezi|Lualaba|CD|1114|69
Gresham|Oregon|US|320|17
Antioch|California|US|22|17
Francisco Morazán Department||HN|220|117
Kusatsu||JP|690|3
Curug|Banten|ID|315|12
West Nusa Tenggara||ID|845|55
Imus||PH|218|11
Cambridge|Massachusetts|US|163|2
Kutaisi||GE|1115|145
Qarshi|Qashqadaryo|UZ|1116|130
High Point|North Carolina|US|181|2
Maramureş||RO|1094|28
Billings|Montana|US|925|47
Kislovodsk|Stavropol Kray|RU|609|8
Cadiz|Andalusia|ES|149|18
Manchester|New Hampshire|US|632|2
Tongzhou|Beijing|CN|4|0
Amarnāth||IN|28|1
Mymensingh||BD|1117|25
Buzău||RO|1118|28
Murrieta|California|US|22|17
Río Cuarto|Cordoba|AR|254|50
Dimitrovgrad|Ulyanovsk|RU|405|198
Anbu|Guangdong|CN|20|0
Centennial|Colorado|US|231|47
Richmond|California|US|22|17
Corona|New York|US|25|2
Ueda||JP|598|3
Nakuru||KE|1119|64
Pueblo|Colorado|US|231|47
Varāmīn||IR|14|20
Cesar Department||CO|804|21
Jiutepec|Morelos|MX|675|5
Yuanlin||TW|6|39
Narayanganj||BD|8|25
Al Fallūjah||IQ|936|29
Mokolo||CM|885|58
Labuan Bajo|East Nusa Tenggara|ID|915|55
Villa Clara Province||CU|998|51
Cibinong|West Java|ID|136|12
Stara Zagora||BG|1120|87
Kampung Sungai Ara|Penang|MY|740|41
Pearland|Texas|US|36|7
Dąbrowa Górnicza||PL|286|24
Waterbury|Connecticut|US|305|2
Novomoskovsk|Tula Oblast|RU|515|8
Nam Định||VN|1121|31
Irákleion||GR|1122|59
Francisco Morato|São Paulo|BR|29|4
Tasmania||AU|799|232
Okinawa||JP|685|3
Tacheng|Xinjiang|CN|124|0
West Covina|California|US|22|17
Enterprise|Nevada|US|357|17
Lipa City||PH|218|11
Delta||NG|758|15
Isfara||TJ|1123|158
Zemun||RS|90|79
Tychy||PL|286|24
North Charleston|South Carolina|US|387|2
Beppu||JP|516|3
Ondo||NG|869|15
Xiaogan|Hubei|CN|27|0
Nāgercoil||IN|72|1
Calama|Antofagasta|CL|736|45
Everett|Washington|US|178|17
Delegación Cuajimalpa de Morelos|Mexico City|MX|3|5
Porz am Rhein|North Rhine-Westphalia|DE|50|6
College Station|Texas|US|36|7
Palm Bay|Florida|US|62|2
Blida||DZ|1124|32
Salamanca|Guanajuato|MX|307|5
Kashihara-shi||JP|597|3
Pompano Beach|Florida|US|62|2
Pirkanmaa||FI|834|93
Thessaly||GR|1093|59
Araçatuba|São Paulo|BR|29|4
Malāyer||IR|594|20
Guelph|Ontario|CA|89|35
Madiun|East Java|ID|193|12
Tuluá||CO|170|21
Bayamo||CU|1125|51
Eastbourne||GB|7|9
Zhicheng|Hubei|CN|27|0
Boulder|Colorado|US|231|47
Ikot Ekpene||NG|846|15
Nampula||MZ|1126|95
Reutlingen|Baden-Wurttemberg|DE|102|6
Norwalk|California|US|22|17
Khanh Hoa||VN|926|31
Oruro||BO|1127|89
San Cristóbal||DO|1128|66
Exeter||GB|7|9
Dos Hermanas|Andalusia|ES|149|18
Sāveh||IR|605|20
Perugia||IT|999|14
Rotherham||GB|7|9
Kamyshin|Volgograd Oblast|RU|301|156
Khowy||IR|552|20
West Palm Beach|Florida|US|62|2
Cortés Department||HN|756|117
Novocheboksarsk|Chuvash Republic|RU|530|8
Huzhou|Zhejiang|CN|53|0
Kirishima||JP|449|3
Fürth|Bavaria|DE|86|6
Manta|Manabí|EC|1129|67
Broken Arrow|Oklahoma|US|334|7
Daly City|California|US|22|17
Araraquara|São Paulo|BR|29|4
Niihama||JP|519|3
South Dakota (Sioux Falls)||US|889|7
Monza||IT|123|14
Serpukhov|Moscow Oblast|RU|215|8
San Luis Río Colorado|Sonora|MX|447|143
Opole||PL|1130|24
San Cristóbal de las Casas|Chiapas|MX|424|5
Pemalang|Central Java|ID|216|12
Elbląg||PL|808|24
Carletonville||ZA|82|23
Płock||PL|51|24
Ferraz de Vasconcelos|São Paulo|BR|29|4
Wałbrzych||PL|408|24
Pāli|Rajasthan|IN|151|1
Mbeya||TZ|1131|46
San Pablo||PH|218|11
Kisarazu||JP|314|3
Kingston|Ontario|CA|89|35
Sakarya||TR|759|10
Mataró|Catalonia|ES|182|18
Envigado||CO|201|21
Nanpiao|Liaoning|CN|52|0
Cheltenham||GB|7|9
Tiaret||DZ|1132|32
Lembang|West Java|ID|136|12
Lizhi|Chongqing|CN|38|0
Limerick||IE|761|119
Rimini||IT|326|14
Chlef||DZ|1133|32
Nobeoka||JP|658|3
Yamuna Nagar||IN|271|1
Iwo||NG|686|15
Murom|Vladimir Oblast|RU|693|8
Gombe||NG|1134|15
Arapiraca|Alagoas|BR|375|120
Sandy Springs|Georgia|US|224|2
Khasavyurt|Dagestan|RU|500|8
Burbank|California|US|22|17
Rewa||IN|129|1
Neftekamsk|Bashkortostan Republic|RU|297|36
Amhara||ET|1135|70
Green Bay|Wisconsin|US|247|7
İnegol||TR|236|10
Fujinomiya||JP|374|3
Takoradi||GH|1136|71
San Pablo de las Salinas|México|MX|110|5
Santa Maria|California|US|22|17
Noda||JP|314|3
Yizhou|Guangxi|CN|211|0
Bata||GQ|1137|233
Tasek Glugor|Penang|MY|740|41
Yichun|Heilongjiang|CN|57|0
Maule Region||CL|954|45
Győr||HU|1138|61
Probolinggo|East Java|ID|193|12
Yaizu||JP|374|3
Junin||PE|755|30
Cantabria||ES|930|18
Wichita Falls|Texas|US|36|7
Moratuwa||LK|238|106
Boyacá||CO|1139|21
Huambo||AO|1140|73
South Bohemian Region||CZ|1141|62
Beverly Hills|California|US|22|17
Lampang||TH|1142|38
Kramatorsk|Donetsk|UA|373|26
Jimeta||NG|1143|15
Faro||PT|1144|65
Lianghu|Zhejiang|CN|53|0
Beipiao|Liaoning|CN|52|0
Lakeland|Florida|US|62|2
Lincoln|England|GB|7|9
Toyokawa||JP|138|3
Klerksdorp||ZA|1145|23
Guangshui|Hubei|CN|27|0
Panevėžys||LT|1146|148
Pinar del Río||CU|1147|51
Srpska||BA|1005|134
Clovis|California|US|22|17
Lages|Santa Catarina|BR|361|4
An Giang||VN|1034|31
Santa Coloma de Gramenet|Catalonia|ES|182|18
Leshan|Sichuan|CN|39|0
Cienfuegos||CU|1148|51
Lewisville|Texas|US|36|7
Zhaodong|Heilongjiang|CN|57|0
Cuautla|Morelos|MX|675|5
Barra Mansa|Rio de Janeiro|BR|59|4
Xinzhou|Shanxi|CN|111|0
Wyoming||US|1149|47
Pescara||IT|763|14
Nossa Senhora do Socorro|Sergipe|BR|599|120
Concordia|Entre Rios|AR|835|50
Tyler|Texas|US|36|7
El Cajon|California|US|22|17
Gorzów Wielkopolski||PL|977|24
Targówek||PL|51|24
Sanshui|Guangdong|CN|20|0
Banhā||EG|325|22
San Mateo|California|US|22|17
Southwest Finland||FI|919|93
Boshan|Shandong|CN|34|0
Brandon|Florida|US|62|2
Yangchun|Guangdong|CN|20|0
Barysaw||BY|1060|83
Estuaire||GA|232|197
Sai Kung District||HK|507|43
Vĩnh Châu||VN|971|31
Yuen Long||HK|653|43
Secunderabad||IN|145|1
Rialto|California|US|22|17
Hajdú-Bihar||HU|900|61
Bidar||IN|95|1
Rouen||FR|409|16
Linhai|Zhejiang|CN|53|0
Dingzhou|Hebei|CN|76|0
Basilicate||IT|1150|14
Niger State||NG|1049|15
Araucania||CL|856|45
Weihai|Shandong|CN|34|0
Shimotoda||JP|250|3
Torrejón de Ardoz|Madrid|ES|23|18
Kragujevac||RS|90|79
Kokubunji||JP|5|3
Chenghua|Guangdong|CN|20|0
Chesterfield||GB|7|9
Agartala||IN|1151|1
Monghyr||IN|223|1
Moers|North Rhine-Westphalia|DE|50|6
Deoghar||IN|380|1
Dourados|Mato Grosso do Sul|BR|467|171
Davenport|Iowa|US|388|7
Edison|New Jersey|US|140|2
Deyang|Sichuan|CN|39|0
Yichun|Jiangxi|CN|164|0
Osorno|Los Lagos Region|CL|1061|45
Bogra||BD|570|25
Longfeng|Heilongjiang|CN|57|0
Criciúma|Santa Catarina|BR|361|4
Burhānpur||IN|129|1
Hillsboro|Oregon|US|320|17
Linköping||SE|1152|57
Ciudad Benito Juárez|Nuevo León|MX|321|52
Braga||PT|1153|65
Koblenz|Rheinland-Pfalz|DE|319|6
Nadiād||IN|108|1
Siegen|North Rhine-Westphalia|DE|50|6
Baladiyat ad Dawhah||QA|214|213
Novgorod Oblast||RU|863|8
Huila Department||CO|750|21
Banghazi||LY|510|94
Qingyuan|Guangdong|CN|20|0
Nonthaburi||TH|813|38
Harjumaa||EE|252|199
Daşoguz||TM|1154|161
Chāpra||IN|223|1
Mulhouse||FR|264|16
Tokat||TR|1155|10
Ikoma||JP|597|3
Chetumal|Quintana Roo|MX|491|189
Las Cruces|New Mexico|US|394|47
Gaomi|Shandong|CN|34|0
Bergamo||IT|123|14
Malolos||PH|241|11
Teleorman County||RO|1156|28
Loudi|Hunan|CN|113|0
South Bend|Indiana|US|299|115
Ishinomaki||JP|278|3
Namur||BE|331|48
Puerto Plata||DO|1157|66
Dindigul||IN|72|1
Kyain Seikgyi Township||MM|1158|44
Jaén|Andalusia|ES|149|18
Chapecó|Santa Catarina|BR|361|4
Chelmsford||GB|7|9
Canterbury||NZ|595|118
Hōfu||JP|781|3
Perpignan||FR|269|16
Zenica||BA|204|134
Rockingham|Western Australia|AU|150|137
Caen||FR|409|16
Daule|Guayas|EC|229|67
Bergisch Gladbach|North Rhine-Westphalia|DE|50|6
Piedras Negras|Coahuila|MX|453|154
Algeciras|Andalusia|ES|149|18
Gyānpur||IN|48|1
Panchkula||IN|271|1
Sīkar||IN|151|1
Vista|California|US|22|17
Playa del Carmen|Quintana Roo|MX|491|189
Greeley|Colorado|US|231|47
Davie|Florida|US|62|2
Sanxia||TW|454|39
Phú Quốc||VN|1034|31
Midrand||ZA|82|23
Moncton|New Brunswick|CA|1159|238
Shimane||JP|1006|3
Cianjur|West Java|ID|136|12
Dunedin|Otago|NZ|1160|118
Pamulang|West Java|ID|136|12
Valdivia|Los Ríos Region|CL|1161|45
Bago||MM|1162|44
Bushehr||IR|1163|20
Saipan||MP|1164|293
Sucre Department||CO|894|21
Dinajpur||BD|899|25
Comodoro Rivadavia|Chubut|AR|1165|218
Parla|Madrid|ES|23|18
Handa||JP|138|3
Cikupa|West Java|ID|136|12
San Angelo|Texas|US|36|7
Menlo Park|California|US|22|17
Bulandshahr||IN|48|1
Dunhua|Jilin|CN|83|0
Włocławek||PL|606|24
Purnia||IN|223|1
Plateau State||NG|566|15
Renton|Washington|US|178|17
Nasushiobara||JP|514|3
Barreiras|Bahia|BR|155|63
Helsingborg||SE|625|57
Salé Al Jadida||MA|98|37
Yulin|Guangxi|CN|211|0
Chizhou|Anhui|CN|115|0
Hospet||IN|95|1
Sobral|Ceará|BR|175|42
Roanoke|Virginia|US|190|2
Kenosha|Wisconsin|US|247|7
Sujiatun|Liaoning|CN|52|0
Clinton Township|Michigan|US|185|85
Honggang|Heilongjiang|CN|57|0
Gurugram||IN|271|1
Salatiga|Central Java|ID|216|12
Jena|Thuringia|DE|473|6
Orekhovo-Zuyevo|Moscow Oblast|RU|215|8
Columbia|Maryland|US|206|2
Gera|Thuringia|DE|473|6
Bordj Bou Arreridj||DZ|1166|32
Erie|Pennsylvania|US|148|2
Boulogne-Billancourt||FR|33|16
Walthamstow||GB|7|9
Launceston|Tasmania|AU|799|232
Edirne||TR|1167|10
Ech Chettia||DZ|1133|32
Dera Ghazi Khan||PK|85|13
Jujuy||AR|769|225
Portoviejo|Manabí|EC|1129|67
Sambhal||IN|48|1
Portsmouth Heights|Virginia|US|190|2
Gandhinagar||IN|108|1
Richmond Hill|New York|US|25|2
Sahiwal||PK|85|13
Murwāra||IN|129|1
Mahābād||IR|552|20
Cabimas||VE|239|27
Muar|Johor|MY|368|41
Khon Kaen||TH|1168|38
Alief|Texas|US|36|7
Barisāl||BD|1169|25
Zielona Góra||PL|977|24
Spring Hill|Florida|US|62|2
Setúbal||PT|1170|65
Kumarapalayam||IN|72|1
Derince||TR|764|10
Itajaí|Santa Catarina|BR|361|4
Albany|New York|US|25|2
Compton|California|US|22|17
Dagenham||GB|7|9
Mariy-El Republic||RU|741|8
Qujing|Yunnan|CN|93|0
Sydney|Nova Scotia|CA|578|278
Ilhéus|Bahia|BR|155|63
Hanzhong|Shaanxi|CN|45|0
Quilpué|Valparaiso|CL|762|45
Tuscaloosa|Alabama|US|327|7
League City|Texas|US|36|7
Flint|Michigan|US|185|85
Xinji|Hebei|CN|76|0
Delaware||US|1171|2
Mishima||JP|374|3
Bács-Kiskun||HU|1172|61
Nāngloi Jāt||IN|35|1
Tarnów||PL|364|24
Allen|Texas|US|36|7
Hildesheim|Lower Saxony|DE|152|6
Taishan|Guangdong|CN|20|0
Daloa||CI|1173|56
Aceh||ID|976|12
Kitami||JP|162|3
Drammen||NO|1174|121
Zhambyl||KZ|646|74
Ţalkhā||EG|684|22
Basingstoke||GB|7|9
Maidstone||GB|7|9
Pathein||MM|1175|44
Erlangen|Bavaria|DE|86|6
Ormoc||PH|754|11
Achinsk|Krasnoyarsk Krai|RU|322|128
Ampang|Kuala Lumpur|MY|68|41
Eloy Alfaro|Guayas|EC|229|67
Kokshetau|Aqmola|KZ|1176|74
Copiapó|Atacama|CL|1177|45
Sanya|Hainan|CN|402|0
Acheng|Heilongjiang|CN|57|0
Kogi State||NG|802|15
Machilīpatnam||IN|174|1
Saidpur||BD|899|25
Rudnyy|Kostanay|KZ|909|231
Pétionville||HT|207|105
Katihar||IN|223|1
Jinchang|Gansu|CN|106|0
Marcory||CI|159|56
Tauranga|Bay of Plenty|NZ|1178|118
Yong’an|Chongqing|CN|38|0
Sutton Coldfield||GB|7|9
Angra dos Reis|Rio de Janeiro|BR|59|4
Meizhou|Guangdong|CN|20|0
Mission Viejo|California|US|22|17
Bedford||GB|7|9
Sullana||PE|810|30
Kon Tum||VN|1179|31
Thiès Nones||SN|1048|81
Nova Friburgo|Rio de Janeiro|BR|59|4
Béjaïa||DZ|1180|32
Fairbanks|Alaska|US|615|222
Nanjin|Chongqing|CN|38|0
Atani||NG|731|15
Qianjiang|Chongqing|CN|38|0
Vacaville|California|US|22|17
Lillestrøm||NO|1181|121
Ventura|California|US|22|17
Rondonópolis|Mato Grosso|BR|585|174
Highlands Ranch|Colorado|US|231|47
Lawton|Oklahoma|US|334|7
Panalanoy||PH|754|11
Beaverton|Oregon|US|320|17
Cherkessk|Karachayevo-Cherkesiya Republic|RU|1182|8
Plumbon|West Java|ID|136|12
Bhiwāni||IN|271|1
South Gate|California|US|22|17
Witten|North Rhine-Westphalia|DE|50|6
Nawabshah||PK|41|13
Noginsk|Moscow Oblast|RU|215|8
Botoşani||RO|1183|28
Nancy||FR|264|16
Deventer||NL|719|40
Winterthur||CH|543|82
Lobito||AO|1184|73
Faiyum||EG|829|22
Salzgitter|Lower Saxony|DE|152|6
Portsmouth|Virginia|US|190|2
Skikda||DZ|1185|32
Esmeraldas||EC|1186|67
Beylikdüzü||TR|16|10
Coro||VE|1187|27
Sparks|Nevada|US|357|17
Mabalacat City||PH|241|11
Yelets|Lipetsk Oblast|RU|486|8
Tekirdağ||TR|928|10
Hikone||JP|690|3
Taitung City||TW|6|39
Novo-Peredelkino|Moscow|RU|2|8
Cuzco Department||PE|831|30
Itapecerica da Serra|São Paulo|BR|29|4
Jinhua|Zhejiang|CN|53|0
Gyumri||AM|1188|142
Jaffna||LK|1189|106
Jieshou|Anhui|CN|115|0
Yamalo-Nenets||RU|1190|36
Hŭngnam||KP|944|53
Goa||IN|1191|1
Gusau||NG|1192|15
Pagadian||PH|737|11
Guarapuava|Paraná|BR|235|4
Kiryū||JP|589|3
Mīt Ghamr||EG|684|22
Vicenza||IT|288|14
Brockton|Massachusetts|US|163|2
Trier|Rheinland-Pfalz|DE|319|6
Ekibastuz|Pavlodar Region|KZ|689|74
Banjaran|West Java|ID|136|12
Oldham||GB|7|9
Dearborn|Michigan|US|185|85
Federal Way|Washington|US|178|17
Nyíregyháza||HU|1193|61
Serang|Banten|ID|315|12
Parnamirim|Rio Grande do Norte|BR|444|42
Lee's Summit|Missouri|US|246|7
Melitopol|Zaporizhzhia|UA|452|26
Mubi||NG|1143|15
Đồng Hới||VN|1194|31
Sanhe|Chongqing|CN|38|0
New Bedford|Massachusetts|US|163|2
Gongzhuling|Jilin|CN|83|0
Spokane Valley|Washington|US|178|17
West Kalimantan||ID|676|200
Frederiksberg||DK|67|99
Córdoba|Veracruz|MX|628|5
Habikino||JP|114|3
Los Ángeles|Biobio|CL|787|45
Fordham|New York|US|25|2
Shuizhai|Guangdong|CN|20|0
Livonia|Michigan|US|185|85
Anbar||IQ|936|29
Karaman||TR|1195|10
Chorzów||PL|286|24
Tobolsk|Tyumen Oblast|RU|485|36
Roswell|Georgia|US|224|2
Guatire||VE|649|27
Orem|Utah|US|340|47
Meycauayan||PH|241|11
Baja California Sur||MX|975|116
Enfield Town||GB|7|9
North Denmark||DK|1055|99
Milton|Ontario|CA|89|35
Woking||GB|7|9
Prizren||XK|1196|79
Komatsu||JP|511|3
Delta|British Columbia|CA|281|110
Satu Mare||RO|1197|28
Shanhaiguan|Hebei|CN|76|0
Sohar||OM|1198|139
Hwado||KR|131|19
Iwatsuki||JP|250|3
Bendigo|Victoria|AU|56|86
Raebareli||IN|48|1
Yuma|Arizona|US|154|75
Dartmouth|Nova Scotia|CA|578|219
Zwickau|Saxony|DE|266|6
Delft||NL|312|40
Haridwar||IN|673|1
Pinsk||BY|772|83
Tarlac City||PH|241|11
Santa Ana||SV|1199|129
Kaiserslautern|Rheinland-Pfalz|DE|319|6
Jambi||ID|718|12
Lawrence|Kansas|US|384|7
Pār Naogaon||BD|570|25
Okara||PK|85|13
Mohammedia||MA|166|37
Altay|Xinjiang|CN|124|0
Ashkelon||IL|805|77
The Woodlands|Texas|US|36|7
Shchelkovo|Moscow Oblast|RU|215|8
Alkmaar||NL|116|40
East Kazakhstan||KZ|708|74
West Albany|New York|US|25|2
Singrauli||IN|129|1
Phusro||IN|380|1
Nazilli||TR|1036|10
Yakima|Washington|US|178|17
Ourense|Galicia|ES|401|18
Huadian|Jilin|CN|83|0
Caxias|Maranhão|BR|383|42
Melaka||MY|997|41
Quincy|Massachusetts|US|163|2
El Achir||DZ|1166|32
Ikire||NG|686|15
Nefteyugansk|Khanty-Mansia|RU|642|36
Liuzhi|Guizhou|CN|316|0
Akwa Ibom State||NG|846|15
Al Batinah North||OM|1198|139
Alcobendas|Madrid|ES|23|18
Osh||KG|1200|166
San Juan del Río|Querétaro|MX|493|5
Fuyu|Jilin|CN|83|0
Kaesŏng||KP|1201|53
Flatbush|New York|US|25|2
As Suwayq||OM|1198|139
Tajimi||JP|565|3
Hesperia|California|US|22|17
Chaohu|Anhui|CN|115|0
Carson|California|US|22|17
Boca Raton|Florida|US|62|2
Santa Monica|California|US|22|17
Iserlohn|North Rhine-Westphalia|DE|50|6
Jūnāgadh||IN|108|1
Jizan||SA|1202|34
Nilópolis|Rio de Janeiro|BR|59|4
St Helens||GB|7|9
Reus|Catalonia|ES|182|18
Rawang|Selangor|MY|345|41
Myrtle Beach|South Carolina|US|387|2
Szabolcs-Szatmár-Bereg||HU|1193|61
San Marcos|California|US|22|17
Sūjāngarh||IN|151|1
Novokuybyshevsk|Samara Oblast|RU|272|112
Táchira||VE|1059|27
Qo‘qon|Fergana|UZ|1203|92
Argenteuil||FR|33|16
Poços de Caldas|Minas Gerais|BR|118|4
Liangping|Chongqing|CN|38|0
Iida||JP|598|3
Molenbeek-Saint-Jean||BE|78|48
Ellore||IN|174|1
Souk Ahras||DZ|1204|32
Jieshi|Guangdong|CN|20|0
Hejiang|Sichuan|CN|39|0
Vorarlberg||AT|1205|80
Plantation|Florida|US|62|2
Nantou||TW|6|39
Lynn|Massachusetts|US|163|2
Colima||MX|1206|5
Bhusāval||IN|28|1
Chincha Alta||PE|955|30
Wādī as Sīr||JO|132|103
Wuyishan|Fujian|CN|103|0
Khandwa||IN|129|1
Ithaca|New York|US|25|2
Hami|Xinjiang|CN|124|0
Worcester|England|GB|7|9
Miami Beach|Florida|US|62|2
Plzeň Region||CZ|982|62
Marabá|Pará|BR|285|101
New Brunswick||CA|1159|238
Thunder Bay|Ontario|CA|89|35
Arden-Arcade|California|US|22|17
Westminster|California|US|22|17
Sousse||TN|1207|91
Saqqez||IR|782|20
Longmont|Colorado|US|231|47
St. John's|Newfoundland and Labrador|CA|1208|261
Heerlen||NL|680|40
Bahraigh||IN|48|1
Vinh||VN|1209|31
Eldoret||KE|1210|64
Kirovohrad||UA|951|26
Lawang|East Java|ID|193|12
Schwerin|Mecklenburg-Vorpommern|DE|614|6
George Town|George Town|KY|1211|298
Sakhalin Oblast (Yuzhno-Sakhalinsk)||RU|967|235
Baubau|Southeast Sulawesi|ID|1105|55
Gillingham||GB|7|9
Mazār-e Sharīf||AF|1212|76
Santa Barbara|California|US|22|17
Akershus||NO|1181|121
Sirsa||IN|271|1
George||ZA|127|23
Gejiu|Yunnan|CN|93|0
Douliu||TW|6|39
Legaspi||PH|542|11
Ordu||TR|1213|10
West Greece||GR|1016|59
Ballarat|Victoria|AU|56|86
Cotabato||PH|359|11
Ngaoundéré||CM|1214|58
Atsiaman||GH|91|71
Redding|California|US|22|17
Pasuruan|East Java|ID|193|12
Gütersloh|North Rhine-Westphalia|DE|50|6
Jiagedaqi|Inner Mongolia|CN|179|0
Tumxuk|Xinjiang|CN|124|0
Taldykorgan|Zhetysu Region|KZ|1215|74
Lahti||FI|1216|93
Westonaria||ZA|82|23
Venlo||NL|680|40
Macon|Georgia|US|224|2
Noyabrsk|Yamalo-Nenets|RU|1190|36
Bataysk|Rostov|RU|284|8
Inzai||JP|314|3
Daugavpils||LV|1217|172
Morogoro||TZ|1218|46
Chandannagar||IN|97|1
San Nicolás de los Arroyos|Buenos Aires|AR|243|33
Loreto||PE|671|30
Seversk|Tomsk Oblast|RU|505|203
Baharampur||IN|97|1
Kisumu||KE|1219|64
Djelfa||DZ|1220|32
Shiqiao|Guangdong|CN|20|0
Sunggal|North Sumatra|ID|257|12
Qurayyat|Al Jawf Region|SA|1098|34
Pābna||BD|570|25
Shahuwadi||IN|28|1
Wŏnsan||KP|1221|53
Sāmarrā’||IQ|1222|29
Arzamas|Nizhny Novgorod Oblast|RU|244|8
Luziânia|Goiás|BR|333|4
Rio Negro||AR|1223|155
Surendranagar||IN|108|1
Meridian|Idaho|US|780|201
Perbaungan|North Sumatra|ID|257|12
Sergiyev Posad|Moscow Oblast|RU|215|8
San Leandro|California|US|22|17
Marvdasht||IR|329|20
Sidon||LB|1224|123
Đưc Trọng||VN|962|31
Kalisz||PL|455|24
Vizianagaram||IN|174|1
Greenville|North Carolina|US|181|2
Owerri||NG|1225|15
Flevoland||NL|875|40
Mirpur Khas||PK|41|13
Leninsk-Kuznetsky|Kuzbass|RU|430|146
Neyveli||IN|72|1
Waterloo|Ontario|CA|89|35
Macaé|Rio de Janeiro|BR|59|4
Shenglilu|Chongqing|CN|38|0
Leeuwarden||NL|1030|40
Shagamu||NG|710|15
Chongjin||KP|1226|53
Ciudad Acuña|Coahuila|MX|453|154
Chico|California|US|22|17
Honmachi||JP|379|3
Dali|Yunnan|CN|93|0
Phan Thiết||VN|962|31
La Gi||VN|962|31
Râmnicu Vâlcea||RO|1227|28
Jiawang|Jiangsu|CN|30|0
Khān Yūnis|Gaza Strip|PS|779|188
Middelburg||ZA|792|23
Pleven||BG|1228|87
Edmond|Oklahoma|US|334|7
Orsha||BY|715|83
Jönköping||SE|1229|57
Norrköping||SE|1152|57
Worthing||GB|7|9
Iwakuni||JP|781|3
Paltan||BD|8|25
Rafsanjān||IR|551|20
Cúa||VE|649|27
Kyzyl|Republic of Tyva|RU|1230|128
Oktyabr’skiy|Bashkortostan Republic|RU|297|36
Kecskemét||HU|1172|61
Nampa|Idaho|US|780|201
Ambato|Tungurahua Province|EC|1231|67
Proddatūr||IN|174|1
Coimbra||PT|1232|65
Tonghae||KR|704|19
Kerch|Crimea|UA|786|164
Puqi|Hubei|CN|27|0
Siirt||TR|1233|10
Erzincan||TR|1234|10
Koszalin||PL|572|24
Isehara||JP|71|3
Vellore||IN|72|1
Nishio||JP|138|3
Guarenas||VE|649|27
Ibirité|Minas Gerais|BR|118|4
Hugli||IN|97|1
San-Pédro|Bas-Sassandra District|CI|1235|56
Naga|Bicol Region|PH|542|11
Ankang|Shaanxi|CN|45|0
Lauro de Freitas|Bahia|BR|155|63
Huánuco||PE|1236|30
Alappuzha||IN|280|1
Kafr ash Shaykh||EG|1237|22
Wugang|Hunan|CN|113|0
Paranaguá|Paraná|BR|235|4
Lower Hutt|Wellington Region|NZ|258|118
Obninsk|Kaluga Oblast|RU|641|8
Zhalantun|Inner Mongolia|CN|179|0
Amroha||IN|48|1
Pasarkemis|West Java|ID|136|12
Düren|North Rhine-Westphalia|DE|50|6
Thốt Nốt||VN|971|31
Long Xuyên||VN|1034|31
Fuji|Sichuan|CN|39|0
Dawukou|Ningxia|CN|567|0
Elista|Kalmykiya Republic|RU|1238|8
Newton|Massachusetts|US|163|2
Princeton|New Jersey|US|140|2
Al Muharraq||BH|1239|223
Toms River|New Jersey|US|140|2
San Miguel del Padrón||CU|63|51
Fall River|Massachusetts|US|163|2
Suceava||RO|1240|28
Majie|Yunnan|CN|93|0
Carmel|Indiana|US|299|115
Alanya||TR|378|10
Leuven||BE|187|48
Punta Arenas|Region of Magallanes|CL|1241|279
Mascara||DZ|1242|32
Rochdale||GB|7|9
‘Ibrī||OM|1243|139
Torrevieja|Valencia|ES|342|18
Cherëmushki|Moscow|RU|2|8
Asheville|North Carolina|US|181|2
El Daein||SD|1244|54
Norwalk|Connecticut|US|305|2
Waukegan|Illinois|US|84|7
Deltona|Florida|US|62|2
Jalapa||GT|1245|68
Hawthorne|California|US|22|17
Hepo|Guangdong|CN|20|0
Kani||JP|565|3
Inazawa||JP|138|3
Mallawī||EG|993|22
Olomouc||CZ|1246|62
Legnica||PL|408|24
Tartu||EE|1247|199
Tambaram||IN|72|1
Drenthe||NL|1248|40
Fort Smith|Arkansas|US|451|7
Novotroitsk|Orenburg Oblast|RU|468|36
Dhahran||SA|349|34
Suffolk|Virginia|US|190|2
Cross River State||NG|816|15
Sugar Land|Texas|US|36|7
Bolzano||IT|849|14
Livermore|California|US|22|17
Dazhou|Sichuan|CN|39|0
Ijebu Ode||NG|710|15
Vestland||NO|747|121
Shuangcheng|Heilongjiang|CN|57|0
Pathānkot||IN|248|1
Derbent|Dagestan|RU|500|8
Nashua|New Hampshire|US|632|2
Esslingen|Baden-Wurttemberg|DE|102|6
Bhind||IN|129|1
Terrebonne|Quebec|CA|183|35
Klagenfurt am Wörthersee||AT|1249|80
Tangail||BD|8|25
Cayenne||GF|1250|270
Reading|Pennsylvania|US|148|2
Saint-Denis|Île-de-France|FR|33|16
Dongyang|Zhejiang|CN|53|0
Jiazi|Guangdong|CN|20|0
Jabālyā|Gaza Strip|PS|779|188
Songjiang|Shanghai|CN|9|0
As Samawah||IQ|1251|29
Concord|North Carolina|US|181|2
Tuzla|Federation of B&H|BA|204|134
Shimla||IN|1252|1
North Ostrobothnia||FI|1070|93
Shangri-La|Yunnan|CN|93|0
Tokuyama||JP|781|3
Wuda|Inner Mongolia|CN|179|0
Indio|California|US|22|17
Rio Rancho|New Mexico|US|394|47
Enchanted Hills|New Mexico|US|394|47
Dagupan||PH|582|11
Cartago||CO|170|21
Baqubah||IQ|1253|29
Manzanillo|Colima|MX|1206|5
Andria||IT|300|14
Terengganu||MY|765|41
Roubaix||FR|226|16
Jijel||DZ|1254|32
Sandy|Utah|US|340|47
Solihull||GB|7|9
Whittier|California|US|22|17
Vryheid||ZA|144|23
Canarsie|New York|US|25|2
Ongole||IN|174|1
Dire Dawa||ET|1255|70
Östergötland||SE|1152|57
Gadag-Betageri||IN|95|1
Parnaíba|Piauí|BR|458|42
Médéa||DZ|1256|32
Mon||MM|852|44
Kirkland|Washington|US|178|17
District of Taher||DZ|1254|32
Ratingen|North Rhine-Westphalia|DE|50|6
Menifee|California|US|22|17
Mons||BE|331|48
Soreang|West Java|ID|136|12
Newport Beach|California|US|22|17
Narita||JP|314|3
Tracy|California|US|22|17
Izumisano||JP|114|3
Djougou||BJ|1257|100
Turhal||TR|1155|10
Citrus Heights|California|US|22|17
Los Lagos Region||CL|1061|45
Queluz|Lisbon|PT|199|65
Itu|São Paulo|BR|29|4
Al Qaţīf||SA|349|34
Bend|Oregon|US|320|17
Leiyang|Hunan|CN|113|0
Marl|North Rhine-Westphalia|DE|50|6
Udine||IT|732|14
Telde|Canary Islands|ES|400|138
Sakata||JP|767|3
Castanhal|Pará|BR|285|101
Kōnan|Aichi|JP|138|3
Chikushino-shi||JP|219|3
Canton|Michigan|US|185|85
Zacatecas||MX|1258|5
Lehigh Acres|Florida|US|62|2
Greenburgh|New York|US|25|2
Siracusa||IT|249|14
Beni Mellal-Khenifra||MA|1259|37
Purwodadi|Central Java|ID|216|12
San Francisco de Macorís||DO|1260|66
Asan||KR|590|19
Lünen|North Rhine-Westphalia|DE|50|6
Shuanglonghu|Chongqing|CN|38|0
Huddinge||SE|46|57
Vâlcea County||RO|1227|28
Chikusei||JP|390|3
Royal Leamington Spa||GB|7|9
Navsari||IN|108|1
Bloomington|Minnesota|US|234|7
Bertoua||CM|1261|58
Tsuruoka||JP|767|3
Germantown|Maryland|US|206|2
Kiselëvsk|Kuzbass|RU|430|146
Al Fujairah City||AE|1262|78
Terni||IT|999|14
Clifton|New Jersey|US|140|2
Metro|Lampung|ID|465|12
São Caetano do Sul|São Paulo|BR|29|4
Puri||IN|318|1
Romford||GB|7|9
Haldia||IN|97|1
Al-'Ubūr||EG|325|22
Khammam||IN|145|1
Piatra Neamţ||RO|1028|28
San Miguel||SV|1263|129
Duluth|Minnesota|US|234|7
Ikeda||JP|114|3
Champaign|Illinois|US|84|7
Bath||GB|7|9
Xuanzhou|Anhui|CN|115|0
Australian Capital Territory||AU|251|72
Himachal Pradesh||IN|1252|1
Salvaleón de Higüey||DO|1264|66
Rāiganj||IN|97|1
Golestan||IR|953|20
Port-de-Paix||HT|1265|105
Ingrāj Bāzār||IN|97|1
Queimados|Rio de Janeiro|BR|59|4
Īlām||IR|1266|20
Drobeta-Turnu Severin||RO|1267|28
Huaihua|Hunan|CN|113|0
Wabu||KR|131|19
Jiangyou|Sichuan|CN|39|0
Harlow||GB|7|9
Puerto Cabello||VE|348|27
Sariwŏn||KP|1268|53
Jaunpur||IN|48|1
Velikiye Luki|Pskov Oblast|RU|898|8
Tengyue|Yunnan|CN|93|0
Khakasiya Republic||RU|1002|128
Barakaldo|Basque Country|ES|480|18
Al Farwānīyah||KW|1269|181
Chino|California|US|22|17
Lubuklinggau|South Sumatra|ID|308|12
Alhambra|California|US|22|17
Cần Giuộc||VN|1270|31
Palangkaraya|Central Kalimantan|ID|1271|200
Astanajapura|West Java|ID|136|12
Ogden|Utah|US|340|47
Xichang|Sichuan|CN|39|0
Alba County||RO|1272|28
Pushkino|Moscow Oblast|RU|215|8
Bảo Lộc||VN|962|31
Jingzhi|Shandong|CN|34|0
Danshui|Guangdong|CN|20|0
Mogilev||BY|667|83
Bemowo||PL|51|24
Kirdāsah||EG|176|22
Liberec||CZ|1273|62
Redwood City|California|US|22|17
Mejicanos||SV|302|129
Dikirnis||EG|684|22
Khalifah A City||AE|146|78
Surat Thani||TH|1274|38
Bellingham|Washington|US|178|17
Macheng|Hubei|CN|27|0
Quảng Ninh||VN|1275|31
Tizi Ouzou||DZ|1276|32
O'Fallon|Missouri|US|246|7
Monterey|California|US|22|17
Ayeyarwady||MM|1175|44
Orkney||ZA|1145|23
Artëm|Primorye|RU|433|125
Funchal|Madeira|PT|1277|256
Ukhta|Komi|RU|828|8
Hoover|Alabama|US|327|7
Huicheng|Guangdong|CN|20|0
Quindío Department||CO|795|21
Béchar||DZ|1278|32
Chiniot||PK|85|13
Wasit||IQ|853|29
Xiazhen|Shandong|CN|34|0
Danbury|Connecticut|US|305|2
Maicao||CO|1279|21
Florencia||CO|1280|21
Girardot City||CO|766|21
Ayacucho||PE|1281|30
East Norwalk|Connecticut|US|305|2
Bandırma||TR|837|10
Haimen|Guangdong|CN|20|0
Edinburg|Texas|US|36|7
El Fasher||SD|1282|54
Sunrise|Florida|US|62|2
Hanau am Main|Hesse|DE|202|6
Ugep||NG|816|15
Shahecheng|Hebei|CN|76|0
Kansk|Krasnoyarsk Krai|RU|322|128
Isahaya||JP|545|3
Thika||KE|66|64
Mobara||JP|314|3
Ise||JP|636|3
Trenton|New Jersey|US|140|2
Chakwama||NG|1283|15
Nuneaton||GB|7|9
Suining|Sichuan|CN|39|0
Kameoka||JP|208|3
Fatehpur|Uttar Pradesh|IN|48|1
Santa Fe|New Mexico|US|394|47
Lugo|Galicia|ES|401|18
Bloomington|Indiana|US|299|115
Cikampek|West Java|ID|136|12
Gāndhīdhām||IN|108|1
Yushu|Jilin|CN|83|0
Huixquilucan|México|MX|110|5
Shahkot||PK|85|13
Pinetown||ZA|144|23
Reunion||RE|855|209
Darlington||GB|7|9
Mezhdurechensk|Kuzbass|RU|430|146
Cicero|Illinois|US|84|7
Ciudad Valles|San Luis Potosí|MX|437|5
Khouribga||MA|1259|37
Guadalupe|Zacatecas|MX|1258|5
Hemet|California|US|22|17
Winejok||SS|1284|169
České Budějovice||CZ|1141|62
San Fernando|Andalusia|ES|149|18
Lund||SE|625|57
Kamoke||PK|85|13
Dong Nai||VN|752|31
Duhok||IQ|917|29
Lecheng|Guangdong|CN|20|0
Solikamsk|Perm Krai|RU|309|36
Ajax|Ontario|CA|89|35
Tourcoing||FR|226|16
Nancun|Shandong|CN|34|0
Sakado||JP|250|3
Girona|Catalonia|ES|182|18
Pindamonhangaba|São Paulo|BR|29|4
Laiwu|Shandong|CN|34|0
Glazov|Udmurtiya Republic|RU|411|112
Singa||SD|1285|54
Hebron|West Bank|PS|1001|194
Kanata|Ontario|CA|89|35
Cordillera||PH|1000|11
Nandyāl||IN|174|1
Ahwatukee Foothills|Arizona|US|154|75
Yevlakh||AZ|1286|102
Maribor||SI|1287|191
Tiraspol||MD|1288|165
Velbert|North Rhine-Westphalia|DE|50|6
Jiupu|Liaoning|CN|52|0
Baoshan|Heilongjiang|CN|57|0
Ludwigsburg|Baden-Wurttemberg|DE|102|6
Udupi||IN|95|1
Johns Creek|Georgia|US|224|2
Forlì||IT|326|14
South Hamgyong||KP|944|53
Southport||GB|7|9
Mission|Texas|US|36|7
Troy|Michigan|US|185|85
Ust’-Ilimsk|Irkutsk Oblast|RU|436|135
Buena Park|California|US|22|17
Muroran||JP|162|3
Rogaland||NO|1026|121
Loni||IN|48|1
Gorontalo||ID|1289|55
Beni Mellal||MA|1259|37
Hạ Long||VN|1275|31
Butterworth|Penang|MY|740|41
Manabí||EC|1129|67
Székesfehérvár||HU|1290|61
Sītāpur||IN|48|1
Chirchiq|Tashkent Region|UZ|1074|92
Hradec Králové||CZ|1291|62
Novara||IT|295|14
Barletta||IT|300|14
Dumai|Riau|ID|353|12
Luoyang|Guangdong|CN|20|0
Shivpuri||IN|129|1
Vrancea||RO|1292|28
Piacenza||IT|326|14
Palm Coast|Florida|US|62|2
Grudziądz||PL|606|24
Galway||IE|1293|119
Minzhu|Jilin|CN|83|0
Montreuil||FR|33|16
Fayetteville|Arkansas|US|451|7
Sioux City|Iowa|US|388|7
Kimberley||ZA|1294|23
Bhadrāvati||IN|95|1
Sinnūris||EG|829|22
Ixelles||BE|78|48
Hilversum||NL|116|40
Zelenodolsk|Tatarstan Republic|RU|279|8
Santiago de Compostela|Galicia|ES|401|18
Adoni||IN|174|1
Herāt||AF|1295|76
eMbalenhle||ZA|792|23
Novoshakhtinsk|Rostov|RU|284|8
Buôn Ma Thuột||VN|1296|31
Meta Department||CO|785|21
Huangzhou|Hubei|CN|27|0
Ferrara||IT|326|14
Dong Thap||VN|1095|31
San Pedro Garza García|Nuevo León|MX|321|52
Verāval||IN|108|1
Lake Forest|California|US|22|17
Cam Ranh||VN|926|31
Yilan|Taiwan|TW|6|39
Xiulin|Hubei|CN|27|0
Zhoucun|Shandong|CN|34|0
Jiayuguan|Gansu|CN|106|0
Idfū||EG|952|22
Merced|California|US|22|17
Kuopio||FI|1297|93
Monufia||EG|1086|22
Jaraguá do Sul|Santa Catarina|BR|361|4
Ajdabiya||LY|1298|94
Longview|Texas|US|36|7
Sambalpur||IN|318|1
Tanjungbalai|North Sumatra|ID|257|12
Chester||GB|7|9
Ōnojō||JP|219|3
Xiangcheng|Yunnan|CN|93|0
Reef Al Fujairah City||AE|1262|78
Słupsk||PL|517|24
Sogamoso||CO|1139|21
Kanuma||JP|514|3
Gadag||IN|95|1
Bryan|Texas|US|36|7
Ústí nad Labem||CZ|1299|62
Ubon Ratchathani||TH|1300|38
Sarapul|Udmurtiya Republic|RU|411|112
Avignon||FR|213|16
Westland|Michigan|US|185|85
Nigel||ZA|82|23
Stevenage||GB|7|9
Longshui|Chongqing|CN|38|0
Jamālpur|Mymensingh Division|BD|1117|25
Votkinsk|Udmurtiya Republic|RU|411|112
Zhezqazghan|Ulytau Region|KZ|1301|74
Alto Hospicio|Tarapacá|CL|887|45
Matanzas||CU|1302|51
Tanga||TZ|1303|46
Wembley||GB|7|9
Yonezawa||JP|767|3
Ocumare del Tuy||VE|649|27
Phasi Charoen||TH|19|38
Lianhe|Heilongjiang|CN|57|0
Sassari||IT|576|14
Mukalla||YE|1304|90
Serov|Sverdlovsk Oblast|RU|233|36
Pará (Santarém)||BR|285|229
Warwick|Rhode Island|US|656|2
Flensburg|Schleswig-Holstein|DE|386|6
Nnewi||NG|731|15
Tarija||BO|1305|89
Unnāo||IN|48|1
Lahad Datu|Sabah|MY|549|122
Marseille 13||FR|213|16
Budaun||IN|48|1
Lakewood|California|US|22|17
Čačak||RS|90|79
Saint John|New Brunswick|CA|1159|238
Pickering|Ontario|CA|89|35
Grays||GB|7|9
Cajamarca||PE|1306|30
Mogi Guaçu|São Paulo|BR|29|4
Târgu Jiu||RO|1307|28
Xilin Hot|Inner Mongolia|CN|179|0
Acre Time|Rio Branco|BR||234
Balashov|Saratov Oblast|RU|336|157
Brantford|Ontario|CA|89|35
Jīnd||IN|271|1
Madhyamgram||IN|97|1
Fresnillo|Zacatecas|MX|1258|5
Baladiyat ar Rayyan||QA|592|213
Huyện Lâm Hà||VN|962|31
Farmington Hills|Michigan|US|185|85
San Tan Valley|Arizona|US|154|75
Fergana||UZ|1203|92
Orizaba|Veracruz|MX|628|5
Mount Pleasant|South Carolina|US|387|2
Zheleznogorsk|Kursk Oblast|RU|571|8
Zhanaozen|Mangystau|KZ|1084|255
Kitakami||JP|698|3
Fengcheng|Liaoning|CN|52|0
Turgutlu||TR|825|10
Cranston|Rhode Island|US|656|2
Qena||EG|970|22
Largo|Florida|US|62|2
Carinthia||AT|1249|80
Cáceres|Extremadura|ES|733|18
Nakhon Si Thammarat||TH|1308|38
Jāmuria||IN|97|1
Harrogate||GB|7|9
Mīāndoāb||IR|552|20
Zhaoyuan|Shandong|CN|34|0
Parepare|South Sulawesi|ID|328|55
Jutiapa||GT|1309|68
Zhukovskiy|Moscow Oblast|RU|215|8
Hartlepool||GB|7|9
South Suffolk|Virginia|US|190|2
Avondale|Arizona|US|154|75
Cottbus|Brandenburg|DE|450|6
Jequié|Bahia|BR|155|63
Mazyr||BY|562|83
Tustin|California|US|22|17
Edéa||CM|406|58
Namyangju||KR|131|19
Chitose||JP|162|3
Mountain View|California|US|22|17
Jaworzno||PL|286|24
Napa|California|US|22|17
Bani Yas City||AE|146|78
Sidoarjo|East Java|ID|193|12
Shahrud||IR|1310|20
Wilhelmshaven|Lower Saxony|DE|152|6
Somerville|Massachusetts|US|163|2
Crete||GR|1122|59
Weru|West Java|ID|136|12
Lawrence|Massachusetts|US|163|2
Toledo|Central Visayas|PH|393|11
Kaizuka||JP|114|3
Deir ez-Zor||SY|1311|60
Jaigaon||IN|97|1
Melbourne|Florida|US|62|2
Pokhara||NP|1312|107
Bilbays||EG|844|22
Cuddalore||IN|72|1
Ancona||IT|670|14
Gonbad-e Kāvūs||IR|953|20
Ise-Ekiti||NG|862|15
Maizuru||JP|208|3
Bhisho||ZA|389|23
Lhasa|Tibet|CN|1313|0
Al Ajaylat||LY|1314|94
Orai||IN|48|1
Umeå||SE|1315|57
Parma|Ohio|US|125|2
Iranshahr||IR|575|20
Hengelo||NL|719|40
Lorca|Murcia|ES|523|18
Nanbin|Chongqing|CN|38|0
Arīsh||EG|1316|22
Hoshiārpur||IN|248|1
Itapetininga|São Paulo|BR|29|4
Patos de Minas|Minas Gerais|BR|118|4
New Rochelle|New York|US|25|2
Jastrzębie Zdrój||PL|286|24
Miramar|Tamaulipas|MX|512|52
Lynchburg|Virginia|US|190|2
Sakai|Fukui|JP|775|3
Medford|Oregon|US|320|17
Kallithéa||GR|165|59
Deerfield Beach|Florida|US|62|2
Kimitsu||JP|314|3
Ramenskoye|Moscow Oblast|RU|215|8
Saddiqabad||PK|85|13
Iguala de la Independencia|Guerrero|MX|472|5
Juan Díaz||PA|265|150
Sabha||LY|1317|94
Mustafakemalpaşa||TR|236|10
El Oued||DZ|1318|32
Sinŭiju||KP|1319|53
Santa Rosa|La Pampa|AR|1320|155
FCT||NG|332|15
Dhi Qar||IQ|749|29
Puning|Guangdong|CN|20|0
Jirjā||EG|1029|22
Pleasanton|California|US|22|17
Ginowan||JP|685|3
Ciudad Delicias|Chihuahua|MX|287|178
Nisshin||JP|138|3
Khlong Luang||TH|1321|38
Wushan|Chongqing|CN|38|0
Guyong||PH|241|11
Tübingen|Baden-Wurttemberg|DE|102|6
Pallāvaram||IN|72|1
Vermont||US|1038|2
Asnières-sur-Seine||FR|33|16
Nanterre||FR|33|16
Shunyi|Beijing|CN|4|0
Douglas||IM|1322|302
Ciego de Ávila||CU|1323|51
Fulham||GB|7|9
Uccle||BE|78|48
Brooklyn Park|Minnesota|US|234|7
Ciudad de Villa de Álvarez|Colima|MX|1206|5
Kwangyang||KR|648|19
Bragança Paulista|São Paulo|BR|29|4
Magadan||RU|1324|274
Granma Province||CU|1125|51
Cacém|Lisbon|PT|199|65
Hongseong||KR|590|19
Goodyear|Arizona|US|154|75
Nakhon Pathom||TH|1325|38
Longjing|Jilin|CN|83|0
Sokcho||KR|704|19
Gunungsitoli|North Sumatra|ID|257|12
Kennewick|Washington|US|178|17
Vostochnoe Degunino|Moscow|RU|2|8
Minden|North Rhine-Westphalia|DE|50|6
Qingzhou|Shandong|CN|34|0
Beau Bassin-Rose Hill||MU|1326|192
Nanaimo|British Columbia|CA|281|110
Amstelveen||NL|116|40
Lo Prado|Santiago Metropolitan|CL|18|45
Acharnés||GR|165|59
Croix-des-Bouquets||HT|207|105
La Spezia||IT|417|14
Onomichi||JP|260|3
Timon|Maranhão|BR|383|42
Zonguldak||TR|1327|10
Shahr-e Kord||IR|1328|20
Hanumāngarh||IN|151|1
Jyväskylä||FI|1329|93
Vallée du Bandama District||CI|692|56
Alameda|California|US|22|17
Modi‘in Makkabbim Re‘ut||IL|814|77
São José dos Pinhais|Paraná|BR|235|4
Poitiers||FR|268|16
Fredrikstad||NO|1330|121
Nikopol|Dnipropetrovsk|UA|367|26
Gulin|Sichuan|CN|39|0
Coslada|Madrid|ES|23|18
San Martin|Piura|PE|810|30
East Macedonia and Thrace||GR|1331|59
Sirte||LY|1332|94
Town 'n' Country|Florida|US|62|2
Bellflower|California|US|22|17
Teresópolis|Rio de Janeiro|BR|59|4
Gibraltar||GI||324
Chenggu|Shaanxi|CN|45|0
Dasha|Guangdong|CN|20|0
Yakeshi|Inner Mongolia|CN|179|0
Kanchipuram||IN|72|1
Al Bahah||SA|1333|34
Chino Hills|California|US|22|17
Bloomington|Illinois|US|84|7
Petapa||GT|161|68
Maluku||ID|793|184
Novyy Urengoy|Yamalo-Nenets|RU|1190|36
Cannock||GB|7|9
Tlemcen||DZ|1334|32
Alafaya|Florida|US|62|2
Uruguaiana|Rio Grande do Sul|BR|212|4
Binzhou|Shandong|CN|34|0
Versailles||FR|33|16
Baisha|Chongqing|CN|38|0
Mandurah|Western Australia|AU|150|137
San Rafael|Mendoza|AR|366|185
Novoural’sk|Sverdlovsk Oblast|RU|233|36
Manavgat||TR|378|10
Zheleznogorsk|Krasnoyarsk Krai|RU|322|128
Porto Seguro|Bahia|BR|155|63
Randfontein||ZA|82|23
Vacoas||MU|1326|192
Jayapura|Papua|ID|1335|184
Springdale|Arkansas|US|451|7
Anliu|Guangdong|CN|20|0
Courbevoie||FR|33|16
Ōmura||JP|545|3
Villingen-Schwenningen|Baden-Wurttemberg|DE|102|6
Şaḩam||OM|1198|139
Baturaja|South Sumatra|ID|308|12
Hemel Hempstead||GB|7|9
Puthia||BD|570|25
Lengshuijiang|Hunan|CN|113|0
Racine|Wisconsin|US|247|7
Tianfu|Shandong|CN|34|0
Milagro|Guayas|EC|229|67
Tsuyama||JP|396|3
Michurinsk|Tambov Oblast|RU|721|8
Ochota||PL|51|24
Praga Północ||PL|51|24
Guna||IN|129|1
Negombo||LK|238|106
Giresun||TR|1336|10
Hammond|Indiana|US|299|7
Alagoinhas|Bahia|BR|155|63
Milpitas|California|US|22|17
Bahadurgarh||IN|271|1
Karakalpakstan||UZ|1097|130
Kōka||JP|690|3
Tulcea||RO|1337|28
Bharūch||IN|108|1
Créteil||FR|33|16
Wenchang|Hainan|CN|402|0
Medinīpur||IN|97|1
Adiwerna|Central Java|ID|216|12
Palhoça|Santa Catarina|BR|361|4
Pardubice||CZ|1338|62
Al Jadīd||LY|1317|94
Mingshui|Shandong|CN|34|0
Ibarra|Imbabura|EC|1339|67
Konstanz|Baden-Wurttemberg|DE|102|6
Curicó|Maule Region|CL|954|45
Fyzābād||IN|48|1
Barbacena|Minas Gerais|BR|118|4
Ciudad Ojeda||VE|239|27
Qiaotou|Qinghai|CN|416|0
Izumo||JP|1006|3
Talavera de la Reina|Castille-La Mancha|ES|495|18
Key West|Florida|US|62|2
Dinapore||IN|223|1
Gorj County||RO|1307|28
Singaraja|Bali|ID|446|55
Burewala||PK|85|13
Kineshma|Ivanovo Oblast|RU|554|8
Worms|Rheinland-Pfalz|DE|319|6
Krasnogorsk|Moscow Oblast|RU|215|8
Gary|Indiana|US|299|7
Pushkin|St.-Petersburg|RU|55|8
Scranton|Pennsylvania|US|148|2
Baldwin Park|California|US|22|17
Auburn|Washington|US|178|17
Yingge||TW|454|39
Silchar||IN|471|1
Iga||JP|636|3
New Plymouth|Taranaki Region|NZ|1340|118
Yuyao|Zhejiang|CN|53|0
Adamawa||NG|1143|15
Bānda||IN|48|1
As Sinbillāwayn||EG|684|22
Relizane||DZ|1341|32
Roosendaal||NL|392|40
Mostaganem||DZ|1342|32
St Albans||GB|7|9
Hotan|Xinjiang|CN|124|0
Fishers|Indiana|US|299|115
Morena||IN|129|1
Saint Joseph|Missouri|US|246|7
Bago City||PH|377|11
Cuauhtémoc|Chihuahua|MX|287|178
Prešov||SK|1343|126
Ashiya||JP|197|3
Wansheng|Chongqing|CN|38|0
Iwata||JP|374|3
Navojoa|Sonora|MX|447|143
Wayaobu|Shaanxi|CN|45|0
Guadalajara de Buga||CO|170|21
Kōnosu||JP|250|3
Cachoeirinha|Rio Grande do Sul|BR|212|4
Redditch||GB|7|9
Pingshan|Guangdong|CN|20|0
Songyuan|Jilin|CN|83|0
Maba|Guangdong|CN|20|0
Pharr|Texas|US|36|7
Karabük||TR|1344|10
Torbat-e Ḩeydarīyeh||IR|189|20
Ouargla||DZ|1345|32
Zeeland||NL|1346|40
Tonk||IN|151|1
Upland|California|US|22|17
Blitar|East Java|ID|193|12
Torre del Greco||IT|205|14
Folsom|California|US|22|17
O'Higgins Region||CL|924|45
Baytown|Texas|US|36|7
Bugulma|Tatarstan Republic|RU|279|8
Nabari||JP|636|3
El Puerto de Santa María|Andalusia|ES|149|18
Tunja||CO|1139|21
Saint Helier||JE|1347|322
Rāj-Nāndgaon||IN|439|1
Cẩm Phả Mines||VN|1275|31
Cẩm Phả||VN|1275|31
San Ramon|California|US|22|17
Dorsten|North Rhine-Westphalia|DE|50|6
Niagara Falls|Ontario|CA|89|35
Camden|New Jersey|US|140|2
Heroica Guaymas|Sonora|MX|447|143
Lake Charles|Louisiana|US|323|7
Korhogo||CI|1348|56
Kalamazoo|Michigan|US|185|85
Serilingampalle||IN|145|1
Semnan||IR|1310|20
Tây Ninh||VN|1270|31
Guangming|Jilin|CN|83|0
South Shields||GB|7|9
Virār||IN|28|1
Spanish Town||JM|1349|168
Arlington Heights|Illinois|US|84|7
Plymouth|Minnesota|US|234|7
Purmerend||NL|116|40
Maritime||TG|324|176
Haikou|Yunnan|CN|93|0
Martapura|South Kalimantan|ID|583|55
South Ozone Park|New York|US|25|2
Bolu||TR|1350|10
Shaowu|Fujian|CN|103|0
El Eulma||DZ|892|32
Mengmao|Yunnan|CN|93|0
Santa Rita|Paraíba|BR|501|42
Malkajgiri||IN|145|1
Kaiyuan|Liaoning|CN|52|0
Shāntipur||IN|97|1
San Juan Sacatepéquez||GT|161|68
Waterford|Michigan|US|185|85
Puli||TW|6|39
Wuzhishan|Hainan|CN|402|0
Marand||IR|293|20
Tārūt||SA|349|34
Ceyhan||TR|263|10
Oss||NL|392|40
Pau||FR|268|16
Lüdenscheid|North Rhine-Westphalia|DE|50|6
Jizzax|Jizzakh Region|UZ|1351|92
Evanston|Illinois|US|84|7
Xigang|Ningxia|CN|567|0
Beibei|Chongqing|CN|38|0
Toledo|Paraná|BR|235|4
Ila Orangun||NG|686|15
Manteca|California|US|22|17
Jaú|São Paulo|BR|29|4
Minatitlán|Veracruz|MX|628|5
Tallaght||IE|64|119
Kendall|Florida|US|62|2
Batumi||GE|1352|145
Saïda||DZ|1353|32
Arecibo||PR|1354|147
Aqmola||KZ|1176|74
Weston-super-Mare||GB|7|9
Wyoming|Michigan|US|185|85
Csongrád||HU|1009|61
Saki||NG|177|15
Thái Nguyên||VN|1355|31
Cornellà de Llobregat|Catalonia|ES|182|18
Colombes||FR|33|16
Loveland|Colorado|US|231|47
Deurne||BE|187|48
Cheektowaga|New York|US|25|2
Tibet||CN|1313|0
Kuznetsk|Penza Oblast|RU|487|8
Kings Bridge|New York|US|25|2
Marburg an der Lahn|Hesse|DE|202|6
Salto||UY|1356|136
Las Rozas de Madrid|Madrid|ES|23|18
Pok Fu Lam||HK|947|43
Halifax|England|GB|7|9
Bujumbura||BI|1357|220
Yotsukaidō||JP|314|3
Monywa||MM|1358|44
Eisen||KR|477|19
Kisaran|North Sumatra|ID|257|12
Perris|California|US|22|17
Kirovo-Chepetsk|Kirov Oblast|RU|524|196
Berdsk|Novosibirsk Oblast|RU|221|152
Orihuela|Valencia|ES|342|18
Tyre||LB|1224|123
Cubatão|São Paulo|BR|29|4
Bethlehem|Pennsylvania|US|148|2
Hamakita||JP|374|3
Hormozgan||IR|776|20
Bārākpur||IN|97|1
Albany|Georgia|US|224|2
Dongtai|Jiangsu|CN|30|0
Gyōda||JP|250|3
Encheng|Guangdong|CN|20|0
Guacara||VE|348|27
Schaumburg|Illinois|US|84|7
Hannō||JP|250|3
Palopo|South Sulawesi|ID|328|55
Mek'ele||ET|1359|70
Schiedam||NL|312|40
Neumünster|Schleswig-Holstein|DE|386|6
Zhuji|Zhejiang|CN|53|0
Kashiwazaki||JP|481|3
Gastonia|North Carolina|US|181|2
Gatchina|Leningradskaya Oblast'|RU|664|8
Caguas||PR|1360|147
Tandil|Buenos Aires|AR|243|33
Brownsville|New York|US|25|2
Kitanagoya||JP|138|3
Union City|California|US|22|17
Beckenham||GB|7|9
Edmonton|England|GB|7|9
Samarqand Region||UZ|933|130
Wanju||KR|363|19
Tamworth|England|GB|7|9
Kouvola||FI|1361|93
Białołeka||PL|51|24
Erode||IN|72|1
Ibb||YE|1362|90
Worcester|Western Cape|ZA|127|23
El Tigre||VE|784|27
Bolingbrook|Illinois|US|84|7
Zābol||IR|575|20
Urganch|Xorazm Region|UZ|1363|130
Datun|Jiangsu|CN|30|0
Ryūgasaki||JP|390|3
Iowa City|Iowa|US|388|7
Quận Đức Thịnh||VN||31
Târgovişte||RO|1014|28
Spijkenisse||NL|312|40
Castrop-Rauxel|North Rhine-Westphalia|DE|50|6
Ambāla||IN|271|1
Tobruk||LY|1364|94
Layton|Utah|US|340|47
Qingnian|Shandong|CN|34|0
Missouri City|Texas|US|36|7
Appleton|Wisconsin|US|247|7
Shelby|Michigan|US|185|85
Mizhou|Shandong|CN|34|0
Linshui|Hebei|CN|76|0
Nazrēt||ET|1019|70
Kırşehir||TR|1365|10
Teluknaga|West Java|ID|136|12
Daxi||TW|6|39
Herzliya||IL|520|77
Hailun|Heilongjiang|CN|57|0
Vitry-sur-Seine||FR|33|16
Aalst||BE|187|48
Jász-Nagykun-Szolnok||HU|1366|61
Mechelen||BE|187|48
Fort Myers|Florida|US|62|2
Pinhais|Paraná|BR|235|4
Boynton Beach|Florida|US|62|2
Central Greece||GR|1367|59
Shilong|Guangdong|CN|20|0
Helmond||NL|392|40
Jonesboro|Arkansas|US|451|7
Sankt Gallen||CH|1107|82
Yangp'yŏng||KR|131|19
Ungsang||KR|434|19
Sīnah||IQ|917|29
Tieli|Heilongjiang|CN|57|0
Durrës||AL|1368|173
El Jadid||MA|166|37
Lambaré||PY|1018|108
Simões Filho|Bahia|BR|155|63
Ungaran|Central Java|ID|216|12
Cerro||CU|63|51
Varginha|Minas Gerais|BR|118|4
Heihe|Heilongjiang|CN|57|0
Krishnanagar||IN|97|1
Zhaotong|Yunnan|CN|93|0
Aulnay-sous-Bois||FR|33|16
Iwamizawa||JP|162|3
Berbera||SO|973|88
Saharsa||IN|223|1
Zug||CH|1369|82
Dessau|Saxony-Anhalt|DE|431|6
Rapid City|South Dakota|US|889|47
Jianchang|Jiangxi|CN|164|0
Hulan|Heilongjiang|CN|57|0
Warner Robins|Georgia|US|224|2
Batāla||IN|248|1
Villa Alemana|Valparaiso|CL|762|45
Pātan|Bagmati Province|NP|153|107
Rochester Hills|Michigan|US|185|85
Marawi City||PH|359|11
Sinop|Mato Grosso|BR|585|174
Zhongxiang|Hubei|CN|27|0
Dehui|Jilin|CN|83|0
Maghāghah||EG|993|22
Sittwe||MM|1370|44
Rangkasbitung|Banten|ID|315|12
Avilés|Asturias|ES|722|18
Decatur|Illinois|US|84|7
El Ejido|Andalusia|ES|149|18
Gladbeck|North Rhine-Westphalia|DE|50|6
Polatlı||TR|24|10
Klaten|Central Java|ID|216|12
La Louvière||BE|331|48
Quetzaltenango||GT|1371|68
Sinhyeon||KR|434|19
Sliven||BG|1372|87
Southfield|Michigan|US|185|85
Meiktila||MM|425|44
Sarov|Nizhny Novgorod Oblast|RU|244|8
Hanjia|Chongqing|CN|38|0
Biratnagar||NP|1373|107
Guelma||DZ|1374|32
Taibai|Chongqing|CN|38|0
Jombang|East Java|ID|193|12
El Limón||VE|294|27
Xuyong|Sichuan|CN|39|0
Vlaardingen||NL|312|40
Cuautitlán|México|MX|110|5
Bafra||TR|601|10
Ilfov||RO|1375|28
Como||IT|123|14
Nehe|Heilongjiang|CN|57|0
Yeysk|Krasnodar Krai|RU|403|8
Arnsberg|North Rhine-Westphalia|DE|50|6
Saint George|Utah|US|340|47
Ô Môn||VN|971|31
Yei||SS|526|169
Pingliang|Gansu|CN|106|0
Pouso Alegre|Minas Gerais|BR|118|4
Buzuluk|Orenburg Oblast|RU|468|36
Paseh|West Java|ID|136|12
Rize||TR|1376|10
Bordj el Kiffan||DZ|65|32
Abai Region||KZ|748|74
Maladzyechna||BY|1060|83
New Britain|Connecticut|US|305|2
Rheine|North Rhine-Westphalia|DE|50|6
Jelenia Góra||PL|408|24
Lucca||IT|347|14
Kakegawa||JP|374|3
Jiangyin|Jiangsu|CN|30|0
Pangkalpinang|Bangka–Belitung Islands|ID|1377|12
Fejér||HU|1290|61
Jalai Nur|Inner Mongolia|CN|179|0
Scunthorpe||GB|7|9
Franklin|Tennessee|US|338|7
Stockton-on-Tees||GB|7|9
Kalamariá||GR|618|59
Split-Dalmatia||HR|984|127
Chita|Aichi|JP|138|3
Vysocina||CZ|1378|62
Gotenba||JP|374|3
Shaping|Guangdong|CN|20|0
Ar Rifā‘||BH|1379|223
Gwangju|Gyeonggi-do|KR|131|19
Viersen|North Rhine-Westphalia|DE|50|6
Qal‘at Bīshah||SA|568|34
Sorong|Southwest Papua|ID|1380|184
Potosí||BO|1381|89
Riobamba|Chimborazo Province|EC|1382|67
Ar Rass||SA|560|34
Ereğli|Konya|TR|346|10
Rustenburg||ZA|1145|23
Turlock|California|US|22|17
Bekes County||HU|1383|61
Bida||NG|1049|15
Eunápolis|Bahia|BR|155|63
Pozzuoli||IT|205|14
Temple|Texas|US|36|7
Mungyeong||KR|477|19
Ağrı||TR|1384|10
Gubkin|Belgorod Oblast|RU|630|8
Delmenhorst|Lower Saxony|DE|152|6
Bhimavaram||IN|174|1
Havířov||CZ|655|62
Guadalajara|Castille-La Mancha|ES|495|18
Apple Valley|California|US|22|17
Erciş||TR|620|10
Padalarang|West Java|ID|136|12
Polokwane||ZA|1102|23
Yachimata||JP|314|3
Potchefstroom||ZA|1145|23
Esbjerg||DK|822|99
Marseille 08||FR|213|16
Botucatu|São Paulo|BR|29|4
Chaykovskiy|Perm Krai|RU|309|36
Dobrich||BG|1385|87
Katori-shi||JP|314|3
Haninge||SE|46|57
Lynwood|California|US|22|17
Al-Qadisiyah||IQ|848|29
Waukesha|Wisconsin|US|247|7
Ravenna||IT|326|14
Lianran|Yunnan|CN|93|0
Wilmington|Delaware|US|1171|2
Almelo||NL|719|40
Gävle||SE|1386|57
Amakusa||JP|379|3
Buôn Hồ||VN|1296|31
Canton|Ohio|US|125|2
Roquetas de Mar|Andalusia|ES|149|18
Palencia|Castille and León|ES|410|18
Jandira|São Paulo|BR|29|4
Gulfport|Mississippi|US|498|7
Kamigyō-ku||JP|208|3
Lecce||IT|300|14
Naesŏ||KR|434|19
Chubut||AR|1165|218
Sanjō||JP|481|3
Wakefield|England|GB|7|9
Soran||IQ|404|29
Sant Boi de Llobregat|Catalonia|ES|182|18
Pozuelo de Alarcón|Madrid|ES|23|18
Longjiang|Heilongjiang|CN|57|0
Buhe|Hubei|CN|27|0
Jacobabad||PK|41|13
Littoral||BJ|631|100
Pawtucket|Rhode Island|US|656|2
Lauderhill|Florida|US|62|2
Trento|Trentino-Alto Adige|IT|849|14
Toledo|Castille-La Mancha|ES|495|18
Rock Hill|South Carolina|US|387|2
Kfar Saba||IL|814|77
Semenyih|Selangor|MY|345|41
Rayong||TH|1387|38
Chilliwack|British Columbia|CA|281|110
Niğde||TR|1388|10
Manzanillo|Granma Province|CU|1125|51
Silver Spring|Maryland|US|206|2
Bayreuth|Bavaria|DE|86|6
Sano||JP|514|3
Bālurghāt||IN|97|1
Osijek||HR|1389|127
Myeik||MM|1390|44
Giugliano in Campania||IT|205|14
Ancash||PE|826|30
Virginia||ZA|538|23
Brits||ZA|1145|23
Kismayo||SO|1391|88
Ciamis|West Java|ID|136|12
Lüleburgaz||TR|1392|10
Oranjestad||AW||285
Lumajang|East Java|ID|193|12
Xinghua|Jiangsu|CN|30|0
Usol’ye-Sibirskoye|Irkutsk Oblast|RU|436|135
West Gulfport|Mississippi|US|498|7
Carlisle||GB|7|9
Kanoya||JP|449|3
Flower Mound|Texas|US|36|7
Anqiu|Shandong|CN|34|0
Bismarck|North Dakota|US|1064|7
Concepción de La Vega||DO|1393|66
Gouda||NL|312|40
Berdyansk|Zaporizhzhia|UA|452|26
Indramayu|West Java|ID|136|12
Troisdorf|North Rhine-Westphalia|DE|50|6
Centreville|Virginia|US|190|2
Körfez||TR|764|10
Lafayette|Indiana|US|299|115
Obruchevo|Moscow|RU|2|8
Tochigi||JP|514|3
Passaic|New Jersey|US|140|2
Marseille 15||FR|213|16
Krasnaya Glinka|Orenburg Oblast|RU|468|36
Marugame||JP|626|3
Chengtangcun|Shandong|CN|34|0
Riverview|Florida|US|62|2
Redlands|California|US|22|17
Kaithal||IN|271|1
Missoula|Montana|US|925|47
Volyn||UA|1032|26
Rancho Cordova|California|US|22|17
Caraș-Severin County||RO|1394|28
Pori||FI|1395|93
Taza||MA|443|37
Chimoio||MZ|1396|95
Pontevedra|Galicia|ES|401|18
Zaandam||NL|116|40
Pati|Central Java|ID|216|12
Níkaia||GR|165|59
Ra'anana||IL|814|77
Sancti Spíritus||CU|1397|51
Alberton||ZA|82|23
Lakhīmpur||IN|48|1
Gießen|Hesse|DE|202|6
Yidu|Shandong|CN|34|0
Ribeirão Pires|São Paulo|BR|29|4
Repentigny|Quebec|CA|183|35
Texcoco de Mora|México|MX|110|5
Acarigua||VE|1398|27
Hazāribāgh||IN|380|1
Yegor’yevsk|Moscow Oblast|RU|215|8
Busto Arsizio||IT|123|14
Port-Gentil||GA|1399|197
Vidisha||IN|129|1
Zhonghe|Chongqing|CN|38|0
Tshikapa|Kasai|CD|1400|69
Kēng Tung|Shan State|MM|1401|44
Alice Springs|Northern Territory|AU|1062|266
Daxing|Beijing|CN|4|0
Lido di Ostia||IT|31|14
Cesena||IT|326|14
Awka||NG|731|15
Yezhou|Hubei|CN|27|0
Ijero-Ekiti||NG|862|15
Bistrița-Năsăud County||RO|1402|28
Conselheiro Lafaiete|Minas Gerais|BR|118|4
Fort McMurray|Alberta|CA|270|133
Parral|Chihuahua|MX|287|178
New Braunfels|Texas|US|36|7
Resende|Rio de Janeiro|BR|59|4
Kortrijk||BE|187|48
Gateshead||GB|7|9
Cherry Hill|New Jersey|US|140|2
Haldwani||IN|673|1
Lida||BY|753|83
Peterborough|Ontario|CA|89|35
Yashio||JP|250|3
Girón||CO|529|21
Araucária|Paraná|BR|235|4
Lisburn||GB|619|9
Harghita County||RO|1403|28
Puno||PE|960|30
Bocholt|North Rhine-Westphalia|DE|50|6
Az Zubayr||IQ|180|29
Hābra||IN|97|1
Kumbakonam||IN|72|1
Tatebayashi||JP|589|3
Tema||GH|91|71
Flagstaff|Arizona|US|154|75
Pailou|Chongqing|CN|38|0
Loum||CM|406|58
Nowy Sącz||PL|364|24
Catanzaro||IT|534|14
Pulandian|Liaoning|CN|52|0
Marseille 09||FR|213|16
Getxo|Basque Country|ES|480|18
La Rochelle||FR|268|16
Atibaia|São Paulo|BR|29|4
Wuchuan|Guangdong|CN|20|0
Payakumbuh|West Sumatra|ID|441|12
Várzea Paulista|São Paulo|BR|29|4
Coronel|Biobio|CL|787|45
Fernando de la Mora||PY|1018|108
Porbandar||IN|108|1
Mary||TM|1404|161
Aïn Oussera||DZ|1220|32
Detmold|North Rhine-Westphalia|DE|50|6
Champigny-sur-Marne||FR|33|16
Muncie|Indiana|US|299|115
Kabwe||ZM|1405|109
Jishu|Jilin|CN|83|0
Acre||BR|916|234
Rueil-Malmaison||FR|33|16
Chitradurga||IN|95|1
Benguela||AO|1184|73
Lelystad||NL|875|40
Weston|Florida|US|62|2
Yuxi|Yunnan|CN|93|0
Marka||SO|1406|88
Shibata||JP|481|3
Gamagōri||JP|138|3
Nitra||SK|1407|126
Izumiōtsu||JP|114|3
Bashan|Jiangxi|CN|164|0
Brindisi||IT|300|14
Toride||JP|390|3
Nusaybin||TR|1075|10
Thānesar||IN|271|1
Guaynabo||PR|1408|147
Tiruvannamalai||IN|72|1
Antibes||FR|213|16
Salihli||TR|825|10
Gangu Chengguanzhen|Gansu|CN|106|0
Alchevsk|Luhansk|UA|657|26
Ereğli|Zonguldak Province|TR|1327|10
Pavlohrad|Dnipropetrovsk|UA|367|26
Kabankalan||PH|377|11
Anand||IN|108|1
Subotica||RS|705|79
Marudi|Sarawak|MY|478|122
Liepāja||LV|1409|172
Žilina||SK|1410|126
Garanhuns|Pernambuco|BR|275|84
Gandia|Valencia|ES|342|18
Mihara||JP|260|3
Quevedo|Los Ríos|EC|1411|67
Punta Cana||DO|1264|66
Fylde||GB|7|9
Mackay|Queensland|AU|122|98
Alphen aan den Rijn||NL|312|40
Frederick|Maryland|US|206|2
Tirmiz|Surxondaryo Region|UZ|1412|130
Nawābganj|Rajshahi Division|BD|570|25
Pasco|Washington|US|178|17
Sandefjord||NO|1413|121
Pittsburg|California|US|22|17
Plaines Wilhems||MU|1326|192
Ra’s Bayrūt||LB|70|123
Muzaffargarh||PK|85|13
Araruama|Rio de Janeiro|BR|59|4
Catanduva|São Paulo|BR|29|4
Baliuag||PH|241|11
Marsala||IT|249|14
Palatine|Illinois|US|84|7
Phitsanulok||TH|1414|38
Bangil|East Java|ID|193|12
Ushiku||JP|390|3
Los Teques||VE|649|27
Paisley||GB|240|9
Glyfáda||GR|165|59
North Richland Hills|Texas|US|36|7
Kānchrāpāra||IN|97|1
Kozan||TR|263|10
Union City|New Jersey|US|140|2
Kissimmee|Florida|US|62|2
Rustaq||OM|1415|139
Khenchela||DZ|1416|32
Inisa||NG|686|15
Villa Mercedes|San Luis|AR|1025|248
Bracknell||GB|7|9
Dubrovnik||HR|1417|127
Tepexpan|México|MX|110|5
Treviso||IT|288|14
Yozgat||TR|1418|10
Newmarket|Ontario|CA|89|35
Port Dickson|Negeri Sembilan|MY|627|41
Muridke||PK|85|13
Qianzhou|Hunan|CN|113|0
Çanakkale||TR|1419|10
Sant Cugat del Vallès|Catalonia|ES|182|18
Saint-Maur-des-Fossés||FR|33|16
Tulancingo|Hidalgo|MX|638|5
Walnut Creek|California|US|22|17
Trøndelag||NO|931|121
Kristiansand||NO|1420|121
Borås||SE|397|57
Franco da Rocha|São Paulo|BR|29|4
Newcastle under Lyme||GB|7|9
Montserrado County||LR|313|187
Mahbūbnagar||IN|145|1
Mỹ Tho||VN|1095|31
Pesaro||IT|670|14
Zlín||CZ|1421|62
Rodriguez||PH|218|11
Patnos||TR|1384|10
San Mateo|Calabarzon|PH|218|11
Dimāpur||IN|1422|1
Crewe||GB|7|9
Mount Vernon|New York|US|25|2
Hedong|Guangdong|CN|20|0
Conroe|Texas|US|36|7
Chatham|England|GB|7|9
Dothan|Alabama|US|327|7
Loja||EC|1423|67
Anzhero-Sudzhensk|Kuzbass|RU|430|146
Pisa||IT|347|14
Tuxtepec|Oaxaca|MX|888|5
São Tomé||ST|1424|297
Cabo Frio|Rio de Janeiro|BR|59|4
Waterloo|Iowa|US|388|7
Kashihara||JP|114|3
León||NI|1425|124
Ceuta||ES|1426|277
Maple Grove|Minnesota|US|234|7
Varese||IT|123|14
Troitsk|Chelyabinsk|RU|289|36
Sepatan|West Java|ID|136|12
Arona|Canary Islands|ES|400|138
Framingham|Massachusetts|US|163|2
Red Deer|Alberta|CA|270|133
Robertsonpet||IN|95|1
Torrent|Valencia|ES|342|18
Hove||GB|7|9
Suleja||NG|1049|15
Volos||GR|1093|59
Azov|Rostov|RU|284|8
Bistriţa||RO|1402|28
Redondo Beach|California|US|22|17
Huacheng|Guangdong|CN|20|0
Táriba||VE|1059|27
Sughd||TJ|1123|158
San Carlos de Bariloche|Rio Negro|AR|1223|155
Reşiţa||RO|1394|28
Ji Paraná|Rondônia|BR|818|206
Chhindwāra||IN|129|1
Mandya||IN|95|1
Hoorn||NL|116|40
Bossier City|Louisiana|US|323|7
Sapele||NG|758|15
Sesto San Giovanni||IT|123|14
Qūchān||IR|189|20
Qinzhou|Guangxi|CN|211|0
Talisay|Central Visayas|PH|393|11
Sandnes||NO|1026|121
Calais||FR|226|16
Norderstedt|Schleswig-Holstein|DE|386|6
Araras|São Paulo|BR|29|4
Yorba Linda|California|US|22|17
Södertälje||SE|46|57
Poá|São Paulo|BR|29|4
Arezzo||IT|347|14
Vitória de Santo Antão|Pernambuco|BR|275|84
Masjed Soleymān||IR|419|20
Aylesbury||GB|7|9
Amapá||BR|777|101
Latina|Lazio|IT|31|14
Kaspiysk|Dagestan|RU|500|8
East Kilbride||GB|240|9
Ialomița County||RO|1427|28
Umuarama|Paraná|BR|235|4
Nablus|West Bank|PS|1001|194
Woodbury|Minnesota|US|234|7
Tebingtinggi|North Sumatra|ID|257|12
Lüneburg|Lower Saxony|DE|152|6
Toyooka||JP|197|3
Karatsu||JP|983|3
Eau Claire|Wisconsin|US|247|7
Waldorf|Maryland|US|206|2
Apucarana|Paraná|BR|235|4
Forest Hills|New York|US|25|2
Saint-Louis||SN|1428|81
Béziers||FR|269|16
Konin||PL|455|24
Iizuka||JP|219|3
Kedungwuni|Central Java|ID|216|12
Bānkura||IN|97|1
Davis|California|US|22|17
Glen Burnie|Maryland|US|206|2
Villa Canales||GT|161|68
Camarillo|California|US|22|17
Lianjiang|Guangdong|CN|20|0
Linxi|Hebei|CN|76|0
Celle|Lower Saxony|DE|152|6
Atyrau Oblisi||KZ|991|246
Victoria|Texas|US|36|7
Al Faḩāḩīl||KW|362|181
Mayagüez||PR|1429|147
Bandar-e Anzalī||IR|539|20
Muricay||PH|737|11
Hājīpur||IN|223|1
Xinzhai|Shandong|CN|34|0
Gondā City||IN|48|1
Gaithersburg|Maryland|US|206|2
Tome||JP|278|3
Bhuj||IN|108|1
Ōbu||JP|138|3
Zhangye|Gansu|CN|106|0
Kangding|Sichuan|CN|39|0
Qincheng|Jiangxi|CN|164|0
Zliten||LY|729|94
Bulaon||PH|241|11
Jacksonville|North Carolina|US|181|2
Menghuan|Yunnan|CN|93|0
Hindupur||IN|174|1
Laghouat||DZ|1430|32
Ozersk|Chelyabinsk|RU|289|36
Xixiang|Shaanxi|CN|45|0
Yessentuki|Stavropol Kray|RU|609|8
South San Francisco|California|US|22|17
Dongsheng|Inner Mongolia|CN|179|0
Kairouan||TN|1431|91
Ílion||GR|165|59
Chiclana de la Frontera|Andalusia|ES|149|18
Mamoudzou||YT|1432|271
Hadera||IL|728|77
Dinslaken|North Rhine-Westphalia|DE|50|6
Lysychansk|Luhansk|UA|657|26
Santa Cruz do Sul|Rio Grande do Sul|BR|212|4
Limuru||KE|789|64
Muan||KR|648|19
Shillong||IN|1433|1
Kenner|Louisiana|US|323|7
Klin|Moscow Oblast|RU|215|8
Jackson Heights|New York|US|25|2
Pālghāt||IN|280|1
Wako||JP|250|3
Velsen-Zuid||NL|116|40
Meihekou|Jilin|CN|83|0
Rockville|Maryland|US|206|2
Palmerston North|Manawatu-Wanganui|NZ|1434|118
Tsubame||JP|481|3
Jackson|Tennessee|US|338|7
Guaratinguetá|São Paulo|BR|29|4
Sarnia|Ontario|CA|89|35
Hatsukaichi||JP|260|3
Yuba City|California|US|22|17
Xinle|Hebei|CN|76|0
Ede|Gelderland|NL|482|40
Portland|Maine|US|694|2
Chanthaburi||TH|1435|38
Pita Kotte||LK|238|106
Palo Alto|California|US|22|17
Casas Adobes|Arizona|US|154|75
Marysville|Washington|US|178|17
Piotrków Trybunalski||PL|360|24
Linghe|Shandong|CN|34|0
Trelew|Chubut|AR|1165|218
Bariq||SA|568|34
Aprilia||IT|31|14
Hongch’ŏn||KR|704|19
Batang|Central Java|ID|216|12
Banská Bystrica||SK|1436|126
Xingcheng|Liaoning|CN|52|0
Bamberg|Bavaria|DE|86|6
Lishui|Zhejiang|CN|53|0
Mutare||ZW|1437|104
South Jordan|Utah|US|340|47
Godhra||IN|108|1
Apatzingán|Michoacán|MX|418|5
Tsurusaki||JP|516|3
Manresa|Catalonia|ES|182|18
Mehedinți County||RO|1267|28
Kishangarh||IN|151|1
Oshkosh|Wisconsin|US|247|7
North Little Rock|Arkansas|US|451|7
Homestead|Florida|US|62|2
Nabatîyé et Tahta||LB|1438|123
Tocantins||BR|1043|236
Saint-Jean-sur-Richelieu|Quebec|CA|183|35
Akhisar||TR|825|10
Vorkuta|Komi|RU|828|8
Linhares|Espírito Santo|BR|536|4
Bayside|New York|US|25|2
Rugby||GB|7|9
Bălţi||MD|1439|165
Araguaína|Tocantins|BR|1043|236
Renqiu|Hebei|CN|76|0
Karachayevo-Cherkesiya Republic||RU|1182|8
Santa Tecla||SV|1440|129
Xinshi|Hubei|CN|27|0
Bayonne|New Jersey|US|140|2
Rānīganj||IN|97|1
Bundaberg|Queensland|AU|122|98
Eagan|Minnesota|US|234|7
Kaolack||SN|1441|81
Shumen||BG|1442|87
La Rioja||ES|1021|18
Delray Beach|Florida|US|62|2
Slatina||RO|1108|28
Al Ḩawāmidīyah||EG|176|22
Beni Suweif||EG|1077|22
Kushtia||BD|358|25
Xinyi|Guangdong|CN|20|0
Pīlibhīt||IN|48|1
Changnyeong||KR|434|19
Chengzihe|Heilongjiang|CN|57|0
Xishan|Hunan|CN|113|0
Çerkezköy||TR|928|10
Kropotkin|Krasnodar Krai|RU|403|8
Hasselt||BE|187|48
Lagos de Moreno|Jalisco|MX|237|5
Salford||GB|7|9
Beāwar||IN|151|1
Marg‘ilon|Fergana|UZ|1203|92
Furukawa||JP|278|3
Villa María|Cordoba|AR|254|50
Johnson City|Tennessee|US|338|2
Leskovac||RS|90|79
San Sebastián de los Reyes|Madrid|ES|23|18
Shadrinsk|Kurgan Oblast|RU|634|36
Taunggyi||MM|1401|44
Osogbo||NG|686|15
Yeyuan|Shandong|CN|34|0
Pamanukan|West Java|ID|136|12
Abohar||IN|248|1
Lugano||CH|1443|82
Dale City|Virginia|US|190|2
Tumbes||PE|1444|30
Moga||IN|248|1
Cedar Park|Texas|US|36|7
Cadiz|Western Visayas|PH|377|11
Malambo||CO|283|21
Ostend||BE|187|48
Sint-Niklaas||BE|187|48
Shikarpur||PK|41|13
Parkchester|New York|US|25|2
Shibukawa||JP|589|3
Sawangan|West Java|ID|136|12
Yurihonjō||JP|650|3
Atascocita|Texas|US|36|7
Saint Cloud|Minnesota|US|234|7
Ellicott City|Maryland|US|206|2
Guanhu|Jiangsu|CN|30|0
Laguna Niguel|California|US|22|17
Temixco|Morelos|MX|675|5
Saint Charles|Missouri|US|246|7
Ciudad Guzmán|Jalisco|MX|237|5
Harlingen|Texas|US|36|7
Rafaḩ|Gaza Strip|PS|779|188
Seosan||KR|590|19
Jiudian|Shandong|CN|34|0
Asker||NO|1181|121
Hechuan|Chongqing|CN|38|0
Gela||IT|249|14
Pistoia||IT|347|14
Győr-Moson-Sopron||HU|1138|61
Xinxing|Gansu|CN|106|0
Xinyu|Jiangxi|CN|164|0
Comitán|Chiapas|MX|424|5
Shimada||JP|374|3
Takefu||JP|775|3
Lethbridge|Alberta|CA|270|133
Sri Jayewardenepura Kotte||LK|238|106
Bergen op Zoom||NL|392|40
San Clemente|California|US|22|17
Cờ Đỏ|Can Tho City|VN|971|31
West Lynchburg|Virginia|US|190|2
Middletown|New Jersey|US|140|2
Kisi||NG|177|15
Deoria||IN|48|1
Framingham Center|Massachusetts|US|163|2
Purley||GB|7|9
Fangshan|Beijing|CN|4|0
Schenectady|New York|US|25|2
Vyborg|Leningradskaya Oblast'|RU|664|8
Guildford||GB|7|9
Esmeraldas|Minas Gerais|BR|118|4
Jinniu|Yunnan|CN|93|0
Vanadzor||AM|1445|142
Aschaffenburg|Bavaria|DE|86|6
Peloponnese||GR|1446|59
Pattaya||TH|965|38
Houzhen|Shandong|CN|34|0
Dunkerque||FR|226|16
Shrewsbury||GB|7|9
Magangué||CO|371|21
Amasya||TR|1447|10
Reutov|Moscow Oblast|RU|215|8
Broomfield|Colorado|US|231|47
Ames|Iowa|US|388|7
Szombathely||HU|1448|61
Shawnee|Kansas|US|384|7
Gongguan|Guangxi|CN|211|0
Maple Ridge|British Columbia|CA|281|110
Conway|Arkansas|US|451|7
Mojokerto|East Java|ID|193|12
Okegawa||JP|250|3
East Orange|New Jersey|US|140|2
Hassan||IN|95|1
Barnsley||GB|7|9
Punto Fijo||VE|1187|27
David||PA|1449|150
Focșani||RO|1292|28
Khardah||IN|97|1
Skokie|Illinois|US|84|7
Caserta||IT|205|14
Aubervilliers||FR|33|16
Muş||TR|1450|10
Neubrandenburg|Mecklenburg-Vorpommern|DE|614|6
Yavatmāl||IN|28|1
Hālīsahar||IN|97|1
Daytona Beach|Florida|US|62|2
Nanxi|Sichuan|CN|39|0
Koch'ang||KR|363|19
Birigui|São Paulo|BR|29|4
Bizerte||TN|1451|91
West Bloomfield Township|Michigan|US|185|85
Eskilstuna||SE|1452|57
Panvel||IN|28|1
Tamarac|Florida|US|62|2
San Antonio|Valparaiso|CL|762|45
Nador||MA|800|37
Miki||JP|197|3
Tournai||BE|331|48
Inowrocław||PL|606|24
Youngstown|Ohio|US|125|2
Nizip||TR|304|10
Kilis||TR|1453|10
Choloma||HN|756|117
Lubin||PL|408|24
Lodi|California|US|22|17
Ferrol|Galicia|ES|401|18
Brossard|Quebec|CA|183|35
Greenville|South Carolina|US|387|2
Cape Coast||GH|1454|71
Lubu|Guangdong|CN|20|0
Rosh Ha‘Ayin||IL|814|77
Capelle aan den IJssel||NL|312|40
Naples|Florida|US|62|2
Titāgarh||IN|97|1
Sihanoukville||KH|1455|114
Vélez-Málaga|Andalusia|ES|149|18
Hafizabad||PK|85|13
Fatsa||TR|1213|10
Santander de Quilichao||CO|897|21
Lowestoft||GB|7|9
Jinsha|Jiangsu|CN|30|0
Reconquista|Santa Fe|AR|303|50
Ciudad Río Bravo|Tamaulipas|MX|512|154
Yicheng|Jiangsu|CN|30|0
Ciudad Real|Castille-La Mancha|ES|495|18
Ducheng|Guangdong|CN|20|0
Cileunyi|West Java|ID|136|12
Magelang|Central Java|ID|216|12
Sóc Trăng||VN|971|31
Siedlce||PL|51|24
Gosport||GB|7|9
Shenjiamen|Zhejiang|CN|53|0
Mostar||BA|204|134
Mansfield|Texas|US|36|7
Monagas||VE|801|27
Assis|São Paulo|BR|29|4
Solna||SE|46|57
Bilqās||EG|684|22
Santa Cruz|California|US|22|17
Pico Rivera|California|US|22|17
Madera|California|US|22|17
Nelspruit||ZA|792|23
Gongju||KR|590|19
Navoiy||UZ|1456|130
Pleiku||VN|1073|31
Boli|Heilongjiang|CN|57|0
Al Buraymī||OM|1457|139
Mijas|Andalusia|ES|149|18
Xiaoshan|Zhejiang|CN|53|0
Cuddapah||IN|174|1
New South Memphis|Tennessee|US|338|7
Bettiah||IN|223|1
Enshi|Hubei|CN|27|0
Xingguo|Gansu|CN|106|0
Koronadal||PH|385|11
Janesville|Wisconsin|US|247|7
West Des Moines|Iowa|US|388|7
Hāthras||IN|48|1
Ticino||CH|1443|82
Inuyama||JP|138|3
Karlskrona||SE|1458|57
Barretos|São Paulo|BR|29|4
‘Ajlūn||JO|1459|103
Voskresensk|Moscow Oblast|RU|215|8
Colatina|Espírito Santo|BR|536|4
Teófilo Otoni|Minas Gerais|BR|118|4
Cannes||FR|213|16
Lippstadt|North Rhine-Westphalia|DE|50|6
Ash Shafā||SA|96|34
Kyosai||KR|434|19
Montebello|California|US|22|17
Guaíba|Rio Grande do Sul|BR|212|4
Bunbury|Western Australia|AU|150|137
Yevpatoriya|Crimea|UA|786|164
Fuorigrotta||IT|205|14
Lalitpur||IN|48|1
Melilla||ES|1460|277
Kolār||IN|95|1
Wuchang|Heilongjiang|CN|57|0
Aalen|Baden-Wurttemberg|DE|102|6
Guarapari|Espírito Santo|BR|536|4
Balqash|Karaganda|KZ|548|74
Coronel Fabriciano|Minas Gerais|BR|118|4
Bāneh||IR|782|20
Bình Thủy||VN|971|31
Phalaborwa||ZA|1102|23
Kamloops|British Columbia|CA|281|110
Mérignac||FR|268|16
Kasama|Ibaraki|JP|390|3
Yangsan||KR|434|19
Itaguaí|Rio de Janeiro|BR|59|4
Cukai|Terengganu|MY|765|41
Kai||JP|911|3
Georgetown|Texas|US|36|7
Alpharetta|Georgia|US|224|2
Lorain|Ohio|US|125|2
Yongchuan|Chongqing|CN|38|0
Dunhou|Jiangxi|CN|164|0
Bayan Hot|Inner Mongolia|CN|179|0
Bowling Green|Kentucky|US|475|7
Charallave||VE|649|27
Kresek|West Java|ID|136|12
Flatlands|New York|US|25|2
Dundalk|Maryland|US|206|2
Cizre||TR|1461|10
Citeureup|West Java|ID|136|12
Uxbridge||GB|7|9
Southall||GB|7|9
Neuwied|Rheinland-Pfalz|DE|319|6
Kohat||PK|420|13
Ximeicun|Fujian|CN|103|0
Unna|North Rhine-Westphalia|DE|50|6
Kukichūō||JP|250|3
Halmstad||SE|1462|57
Eden Prairie|Minnesota|US|234|7
North Bergen|New Jersey|US|140|2
Rubí|Catalonia|ES|182|18
Palo Negro||VE|294|27
San Francisco De Borja||PE|921|30
Sonārgaon||BD|8|25
Zárate|Buenos Aires|AR|243|33
Yishui|Shandong|CN|34|0
Tarapacá||CL|887|45
Florence-Graham|California|US|22|17
Waltham|Massachusetts|US|163|2
Zayed City||AE|146|78
Rafaela|Santa Fe|AR|303|50
Mineralnye Vody|Stavropol Kray|RU|609|8
Cheyenne|Wyoming|US|1149|47
Northern Cape||ZA|1294|23
Man||CI|1463|56
Shan State||MM|1401|44
Satsumasendai||JP|449|3
Hanamaki||JP|698|3
Zhongduo|Chongqing|CN|38|0
Cinisello Balsamo||IT|123|14
West Hartford|Connecticut|US|305|2
Disūq||EG|1237|22
Bingöl||TR|1464|10
Rio das Ostras|Rio de Janeiro|BR|59|4
Birobidzhan|Jewish Autonomous Oblast|RU|1465|125
Pelabuhanratu|West Java|ID|136|12
Thanh Hóa||VN|1466|31
Plauen|Saxony|DE|266|6
Kandy||LK|1467|106
Al Marqab||LY|1031|94
Elbistan||TR|617|10
Rogers|Arkansas|US|451|7
Daotian|Shandong|CN|34|0
Heyuan|Guangdong|CN|20|0
Mandsaur||IN|129|1
Baijiantan|Xinjiang|CN|124|0
Hagonoy|Central Luzon|PH|241|11
Yunnanyi|Yunnan|CN|93|0
An Nu‘mānīyah||IQ|853|29
Kufa||IQ|651|29
Gondiā||IN|28|1
Kafr el-Sheikh||EG|1237|22
Carol City|Florida|US|62|2
García|Nuevo León|MX|321|52
Tordher||PK|420|13
Guanabacoa||CU|63|51
Coahuila (Piedras Negras)||MX|453|154
Kamensk-Shakhtinskiy|Rostov|RU|284|8
Itabira|Minas Gerais|BR|118|4
Piła|Greater Poland|PL|455|24
Encinitas|California|US|22|17
Belovo|Kuzbass|RU|430|146
Sātkhira||BD|358|25
Hämeenlinna||FI|1468|93
Cà Mau||VN|1469|31
Stafford||GB|7|9
Votorantim|São Paulo|BR|29|4
Dalai|Jilin|CN|83|0
Maitland|New South Wales|AU|47|72
Tangwu|Shandong|CN|34|0
Adygeya Republic||RU|1067|8
Angren|Tashkent Region|UZ|1074|92
Alytus||LT|1470|148
Chekhov|Moscow Oblast|RU|215|8
Jiayue|Shandong|CN|34|0
Växjö||SE|1471|57
Nizwá||OM|1472|139
Changping|Beijing|CN|4|0
Haverhill|Massachusetts|US|163|2
Sertãozinho|São Paulo|BR|29|4
Waterford|Munster|IE|761|119
Lamezia Terme||IT|534|14
Rajapalaiyam||IN|72|1
Bayawan||PH|393|11
Mysłowice||PL|286|24
Jupiter|Florida|US|62|2
Sekondi-Takoradi||GH|1136|71
Ţimā||EG|1029|22
Yala||TH|1473|38
Umm Al Quwain City||AE|1474|78
Yenakiyeve|Donetsk|UA|373|26
Pernik||BG|1475|87
Santana de Parnaíba|São Paulo|BR|29|4
Pergamino|Buenos Aires|AR|243|33
Council Bluffs|Iowa|US|388|7
Royal Tunbridge Wells||GB|7|9
Bagé|Rio Grande do Sul|BR|212|4
Wellington|Florida|US|62|2
Lianzhou|Guangdong|CN|20|0
Dārjiling||IN|97|1
Mingelchaur||AZ|1476|102
West Coon Rapids|Minnesota|US|234|7
Aïn Beïda||DZ|1477|32
Şabrātah||LY|1053|94
Al Jumayl||LY|1314|94
Passos|Minas Gerais|BR|118|4
Banyuwangi|East Java|ID|193|12
North Miami|Florida|US|62|2
Abū Kabīr||EG|844|22
Hamilton|Ohio|US|125|2
Mohali||IN|248|1
Yingqiu|Shandong|CN|34|0
North Port|Florida|US|62|2
Chiguayante|Biobio|CL|787|45
Tulare|California|US|22|17
Qalyub||EG|325|22
Baraki||DZ|65|32
Pālanpur||IN|108|1
Obuase||GH|356|71
Coon Rapids|Minnesota|US|234|7
Salto|São Paulo|BR|29|4
Ad-Damazin||SD|1478|54
Sirajganj||BD|570|25
Dongcun|Shandong|CN|34|0
Fuengirola|Andalusia|ES|149|18
Herten|North Rhine-Westphalia|DE|50|6
Millcreek|Utah|US|340|47
Bourges||FR|469|16
La Habra|California|US|22|17
Blaine|Minnesota|US|234|7
Nacala||MZ|1126|95
Auburn|Alabama|US|327|7
San Juan|National Capital Region|PH|99|11
Yawata||JP|208|3
Dam Dam||IN|97|1
Danjiangkou|Hubei|CN|27|0
Minami-Alps||JP|911|3
Lake Elsinore|California|US|22|17
Sur||OM|1479|139
Oleksandriya|Kirovohrad|UA|951|26
Itō||JP|374|3
Ilioúpoli||GR|165|59
Hardoī||IN|48|1
Bai’anba|Chongqing|CN|38|0
Al Jawf Region||SA|1098|34
Battambang||KH|1480|114
Asbest|Sverdlovsk Oblast|RU|233|36
Ratchaburi||TH|1481|38
Pārsābād||IR|709|20
Puruliya||IN|97|1
Tepatitlán de Morelos|Jalisco|MX|237|5
Ubá|Minas Gerais|BR|118|4
Ourinhos|São Paulo|BR|29|4
Zhongshu|Yunnan|CN|93|0
Huazhou|Guangdong|CN|20|0
Gabès||TN|1482|91
Benidorm|Valencia|ES|342|18
Carmichael|California|US|22|17
Western Area||SL|351|163
Herford|North Rhine-Westphalia|DE|50|6
Yobe State||NG|1483|15
Umm Qaşr||IQ|180|29
Caledon|Ontario|CA|89|35
Szolnok||HU|1366|61
Chiquimula||GT|1484|68
Dibrugarh||IN|471|1
Kazo||JP|250|3
Xingren|Guizhou|CN|316|0
Yukuhashi||JP|219|3
White Rock|British Columbia|CA|281|110
Trindade|Goiás|BR|333|4
Arapongas|Paraná|BR|235|4
Longquan|Yunnan|CN|93|0
Yatou|Shandong|CN|34|0
Akhmīm||EG|1029|22
Olavarría|Buenos Aires|AR|243|33
Grevenbroich|North Rhine-Westphalia|DE|50|6
Thới Lai||VN|971|31
Ostrowiec Świętokrzyski||PL|879|24
Dak Lak||VN|1296|31
Tanfang|Shandong|CN|34|0
Palwal||IN|271|1
Cárdenas|Tabasco|MX|724|5
Weimar|Thuringia|DE|473|6
Al Shamkhah City||AE|146|78
Al Maţarīyah||EG|684|22
Masaya||NI|1485|124
Lingyuan|Liaoning|CN|52|0
Taylor|Michigan|US|185|85
Sault Ste. Marie|Ontario|CA|89|35
Ellesmere Port||GB|7|9
Assen||NL|1248|40
Nalgonda||IN|145|1
Nakhon Sawan||TH|1486|38
Tenri||JP|597|3
Burnsville|Minnesota|US|234|7
Monterey Park|California|US|22|17
Cikarang|West Java|ID|136|12
Ziguinchor||SN|1487|81
Bhadreswar||IN|97|1
Haeju||KP|1488|53
Vejalpur||IN|108|1
Facatativá||CO|766|21
Duyun|Guizhou|CN|316|0
Castro Valley|California|US|22|17
Anseong||KR|131|19
Queenstown|Eastern Cape|ZA|389|23
Chikmagalūr||IN|95|1
Beni|North Kivu|CD|1489|69
Pingdu|Shandong|CN|34|0
Trincomalee||LK|1490|106
Irvington|New Jersey|US|140|2
Saint-Nazaire||FR|352|16
Raigarh||IN|439|1
Tagiura||LY|120|94
Gaoyou|Jiangsu|CN|30|0
Southeast Sulawesi||ID|1105|55
Yulinshi|Shaanxi|CN|45|0
Río Gallegos|Santa Cruz|AR|1491|269
Rocklin|California|US|22|17
Kerpen|North Rhine-Westphalia|DE|50|6
Guntakal Junction||IN|174|1
Arjawinangun|West Java|ID|136|12
Keratsíni||GR|165|59
Utica|New York|US|25|2
Dazaifu||JP|219|3
Araguari|Minas Gerais|BR|118|4
Kladno||CZ|890|62
Malden|Massachusetts|US|163|2
Hanting|Shandong|CN|34|0
National City|California|US|22|17
Kamchatka||RU|943|254
Corumbá|Mato Grosso do Sul|BR|467|171
Silang||PH|218|11
Tongren|Guizhou|CN|316|0
Elbasan||AL|1492|173
Kūhdasht||IR|803|20
Alcalá de Guadaira|Andalusia|ES|149|18
Hakkâri||TR|1493|10
Valais||CH|1494|82
Siemianowice Śląskie||PL|286|24
Xihe|Hubei|CN|27|0
Ünye||TR|1213|10
Maebaru-chūō||JP|219|3
Jhelum||PK|85|13
Springfield|Oregon|US|320|17
Rittō||JP|690|3
Bethesda|Maryland|US|206|2
Prince George|British Columbia|CA|281|110
Kars||TR|1495|10
Yambol||BG|1496|87
Terre Haute|Indiana|US|299|115
Vineland|New Jersey|US|140|2
Nieuwegein||NL|629|40
Duobao|Hubei|CN|27|0
Arraiján||PA|1497|150
Peterhof|St.-Petersburg|RU|55|8
Genk||BE|187|48
Erechim|Rio Grande do Sul|BR|212|4
Sishui|Shandong|CN|34|0
Ostrów Wielkopolski||PL|455|24
Junín|Buenos Aires|AR|243|33
San Jose|Mimaropa|PH|842|11
Fulda|Hesse|DE|202|6
San Marcos|Texas|US|36|7
Jalālābād|Nangarhar|AF|1498|76
Gangāpur||IN|151|1
Colón||PA|1499|150
Brentwood|New York|US|25|2
Bạc Liêu||VN|1469|31
Gantang|Hunan|CN|113|0
Luomen|Gansu|CN|106|0
Lakeville|Minnesota|US|234|7
Huaidian|Henan|CN|74|0
Deoli||IN|35|1
West Allis|Wisconsin|US|247|7
Kroonstad||ZA|538|23
Veenendaal||NL|629|40
Redmond|Washington|US|178|17
Cupertino|California|US|22|17
Putatan|Sabah|MY|549|122
Dormagen|North Rhine-Westphalia|DE|50|6
Taylorsville|Utah|US|340|47
Haskovo||BG|1500|87
Bergheim|North Rhine-Westphalia|DE|50|6
La Ceiba||HN|1501|117
Baisha|Guangxi|CN|211|0
Bam||IR|551|20
Bristol|Connecticut|US|305|2
Moore|Oklahoma|US|334|7
Gardena|California|US|22|17
Minusinsk|Krasnoyarsk Krai|RU|322|128
Petaluma|California|US|22|17
Bensalem|Pennsylvania|US|148|2
Yiwu|Zhejiang|CN|53|0
Jinjiang|Fujian|CN|103|0
Grand Junction|Colorado|US|231|47
Sarkand|Zhetysu Region|KZ|1215|74
Altamura||IT|300|14
Folkestone||GB|7|9
Depok|Yogyakarta|ID|533|12
Georgiyevsk|Stavropol Kray|RU|609|8
Yelabuga|Tatarstan Republic|RU|279|8
Naro-Fominsk|Moscow Oblast|RU|215|8
Garbsen|Lower Saxony|DE|152|6
Casper|Wyoming|US|1149|47
Zeist||NL|629|40
Fujin|Heilongjiang|CN|57|0
Rowlett|Texas|US|36|7
Hounslow||GB|7|9
Tanabe|Wakayama|JP|587|3
Siwān||IN|223|1
Yên Vinh||VN|1209|31
Babil||IQ|901|29
Huaicheng|Guangdong|CN|20|0
Japeri|Rio de Janeiro|BR|59|4
Parakou||BJ|1502|100
Chingford||GB|7|9
Fuefuki||JP|911|3
La Mesa|California|US|22|17
Pine Hills|Florida|US|62|2
Guidonia Montecelio||IT|31|14
Micheng|Yunnan|CN|93|0
Lucheng|Anhui|CN|115|0
Keningau|Sabah|MY|549|122
Hede|Jiangsu|CN|30|0
Chengxiang|Chongqing|CN|38|0
Damoh||IN|129|1
Bensonhurst|New York|US|25|2
Coney Island|New York|US|25|2
Riohacha||CO|1279|21
Meriden|Connecticut|US|305|2
Al Fāw||IQ|180|29
Olmaliq|Tashkent Region|UZ|1074|92
Vespasiano|Minas Gerais|BR|118|4
Nandajie|Chongqing|CN|38|0
Lengshuitan|Hunan|CN|113|0
Pontiac|Michigan|US|185|85
Novi Pazar||RS|90|79
Akbarābād||IR|329|20
Ōmihachiman||JP|690|3
Seinäjoki||FI|1503|93
Midyat||TR|1075|10
Campo Largo|Paraná|BR|235|4
Ādilābād||IN|145|1
Jazan Region||SA|1202|34
Port Orange|Florida|US|62|2
Hamden|Connecticut|US|305|2
Tamworth|New South Wales|AU|47|72
Chinandega||NI|1504|124
Lakewood|Washington|US|178|17
Talara||PE|810|30
Madeira||PT|1277|256
Khanpur||PK|85|13
Wangqing|Jilin|CN|83|0
Finchley||GB|7|9
Colmar||FR|264|16
Ponferrada|Castille and León|ES|410|18
Xiazhuang|Shandong|CN|34|0
Fountainebleau|Florida|US|62|2
Qashqadaryo||UZ|1116|130
Srikakulam||IN|174|1
Lucerne||CH|1505|82
Østfold||NO|1330|121
Kigoma||TZ|1506|46
Duitama||CO|1139|21
Uppal Kalan||IN|145|1
Prabumulih|South Sumatra|ID|308|12
Fasā||IR|329|20
Saint Clair Shores|Michigan|US|185|85
Andijan Region||UZ|935|92
Dongxing|Guangxi|CN|211|0
Springfield|Ohio|US|125|2
Phuket||TH|1507|38
Wrexham||GB|335|9
Apopa||SV|302|129
Sunzha|Ingushetiya Republic|RU|1004|8
Gia Lai||VN|1073|31
Dār Kulayb||BH|1379|223
Jetpur||IN|108|1
Toamasina||MG|1508|96
Great Falls|Montana|US|925|47
Linjiacun|Shandong|CN|34|0
Saku||JP|598|3
Zhoujiaba|Chongqing|CN|38|0
Morbi||IN|108|1
Bukavu|South Kivu|CD|1509|69
Hekinan||JP|138|3
Curepipe||MU|1326|192
Vila Nova de Gaia|Porto|PT|783|65
Honghe|Shandong|CN|34|0
Oum el Bouaghi||DZ|1477|32
Settat||MA|166|37
Chapel Hill|North Carolina|US|181|2
Alto Paraná Department||PY|836|108
Sukagawa||JP|602|3
Pātan|Gujarat|IN|108|1
Manzini||SZ|1510|259
Fukuchiyama||JP|208|3
Rivas-Vaciamadrid|Madrid|ES|23|18
Rantauprapat|North Sumatra|ID|257|12
Baixi|Sichuan|CN|39|0
Iğdır||TR|1511|10
Chernogorsk|Khakasiya Republic|RU|1002|128
Huntington Park|California|US|22|17
Bet Shemesh||IL|341|77
Bethal||ZA|792|23
Torquay||GB|7|9
Lidu|Chongqing|CN|38|0
Moriyama||JP|690|3
Stargard||PL|572|24
Lancaster|Pennsylvania|US|148|2
Digos||PH|370|11
Coconut Creek|Florida|US|62|2
Nevşehir||TR|1512|10
Khuzdar||PK|603|13
Belawan|North Sumatra|ID|257|12
Hurghada||EG|1513|22
Quartu Sant'Elena||IT|576|14
Tsuruga||JP|775|3
Zelenogorsk|Krasnoyarsk Krai|RU|322|128
Most||CZ|1299|62
Cavite City||PH|218|11
Majadahonda|Madrid|ES|23|18
Zipaquirá||CO|766|21
Gusong|Sichuan|CN|39|0
Évosmos||GR|618|59
Tatuí|São Paulo|BR|29|4
Idaho Falls|Idaho|US|780|201
Khanna||IN|248|1
San Rafael|California|US|22|17
Hòa Bình||VN|1514|31
Cholula|Puebla|MX|267|5
Silifke||TR|492|10
Botad||IN|108|1
Polatsk||BY|715|83
Hanchuan|Hubei|CN|27|0
Rishra||IN|97|1
M'Sila||DZ|1515|32
Noblesville|Indiana|US|299|115
Merauke|South Papua|ID|1516|184
Tiefu|Jiangsu|CN|30|0
Sayhāt||SA|349|34
Marietta|Georgia|US|224|2
Qiongshan|Hainan|CN|402|0
Karlstad||SE|1517|57
Fairfield|Connecticut|US|305|2
Campiña|Andalusia|ES|149|18
Cricklewood||GB|7|9
Owensboro|Kentucky|US|475|7
North York|Ontario|CA|89|35
Eastvale|California|US|22|17
Xiangxiang|Hunan|CN|113|0
Royal Oak|Michigan|US|185|85
Deqing|Zhejiang|CN|53|0
Matsutō||JP|511|3
Lod||IL|814|77
Brentwood|California|US|22|17
Carlsbad Region||CZ|1518|62
San Martín|Mendoza|AR|366|185
Yasuj||IR|1519|20
Newfoundland and Labrador (St. John's)||CA|1208|261
Mitrovicë||XK|1520|79
Xujiang|Jiangxi|CN|164|0
Azamgarh||IN|48|1
Mokopane||ZA|1102|23
Den Helder||NL|116|40
Maidenhead||GB|7|9
North Savo||FI|1297|93
Yanjiang|Sichuan|CN|39|0
Kingswood||GB|7|9
Yelahanka||IN|95|1
Tuguegarao||PH|839|11
Khalándrion||GR|165|59
Dubuque|Iowa|US|388|7
Messaad||DZ|1220|32
Mishan|Heilongjiang|CN|57|0
Singkawang|West Kalimantan|ID|676|200
Kopeysk|Chelyabinsk|RU|289|36
Hashima||JP|565|3
Nenjiang|Heilongjiang|CN|57|0
Pabianice||PL|360|24
Gbongan||NG|686|15
Brookline|Massachusetts|US|163|2
Silopi||TR|1461|10
Ternate|North Maluku|ID|1521|184
Novi|Michigan|US|185|85
Rif-dimashq||SY|1522|60
Ar Raqqah||SY|1523|60
Wesel|North Rhine-Westphalia|DE|50|6
Bontang|East Kalimantan|ID|706|55
Taunton|England|GB|7|9
Dadu||PK|41|13
Gudivāda||IN|174|1
Kaga||JP|511|3
Des Plaines|Illinois|US|84|7
Tamano||JP|396|3
Gojra||PK|85|13
Orland Park|Illinois|US|84|7
Cagua||VE|294|27
Connacht||IE|1293|119
Medicine Hat|Alberta|CA|270|133
Bartlett|Tennessee|US|338|7
Woodland|California|US|22|17
Tsushima||JP|138|3
Kāshmar||IR|189|20
Patos|Paraíba|BR|501|42
Bender||MD|1524|165
Vol’sk|Saratov Oblast|RU|336|157
Gniezno||PL|455|24
Horsens||DK|727|99
Menglang|Yunnan|CN|93|0
Beloretsk|Bashkortostan Republic|RU|297|36
Narva||EE|1525|199
Ucayali||PE|833|30
Hacienda Santa Fe|Jalisco|MX|237|5
Pavia|Lombardy|IT|123|14
Bismil||TR|422|10
Lehi|Utah|US|340|47
Castellammare di Stabia||IT|205|14
Presidencia Roque Sáenz Peña|Chaco|AR|652|50
Ishimbay|Bashkortostan Republic|RU|297|36
Bahir Dar||ET|1135|70
White Plains|New York|US|25|2
Waterlooville||GB|7|9
Shizilu|Shandong|CN|34|0
Kempten (Allgäu)|Bavaria|DE|86|6
Barika||DZ|902|32
Myingyan||MM|425|44
Arcadia|California|US|22|17
Reston|Virginia|US|190|2
Luján|Buenos Aires|AR|243|33
Schwäbisch Gmünd|Baden-Wurttemberg|DE|102|6
Jiangshan|Shandong|CN|34|0
Valence||FR|191|16
Sindelfingen|Baden-Wurttemberg|DE|102|6
Quimper||FR|372|16
Baidyabāti||IN|97|1
Coatepeque||GT|1371|68
Atlixco|Puebla|MX|267|5
Fordon||PL|606|24
Zhaogezhuang|Hebei|CN|76|0
Nakatsu||JP|516|3
Adler|Krasnodar Krai|RU|403|8
Campana|Buenos Aires|AR|243|33
Ejigbo||NG|686|15
Ulu Tiram|Johor|MY|368|41
Chapayevsk|Samara Oblast|RU|272|112
Ovalle|Coquimbo Region|CL|1056|45
Anlong|Guizhou|CN|316|0
Ocala|Florida|US|62|2
Ban Mai||TH|1033|38
Clay|New York|US|25|2
Bastī||IN|48|1
Qamdo|Tibet|CN|1313|0
Shiojiri||JP|598|3
South Vineland|New Jersey|US|140|2
Sanford|Florida|US|62|2
Divo||CI|1526|56
Macclesfield||GB|7|9
Rotorua|Bay of Plenty|NZ|1178|118
Grogol|Central Java|ID|216|12
Vĩnh Long||VN|1527|31
Vaslui||RO|1528|28
Padangsidempuan|North Sumatra|ID|257|12
Chiryū||JP|138|3
Bognor Regis||GB|7|9
Nanfeng|Guangdong|CN|20|0
Bowie|Maryland|US|206|2
Dumaguete||PH|393|11
Timóteo|Minas Gerais|BR|118|4
Newtownabbey||GB|619|9
Zhangjiajie|Hunan|CN|113|0
Kokomo|Indiana|US|299|115
Seraing||BE|331|48
Hunedoara||RO|1529|28
Néa Smýrni||GR|165|59
Giurgiu||RO|1530|28
Wayne|New Jersey|US|140|2
Anaco||VE|784|27
Kanggye||KP|1531|53
La Guajira Department||CO|1279|21
Zhonggulou|Chongqing|CN|38|0
East Kasai||CD|744|69
Kettering|England|GB|7|9
Longnan|Gansu|CN|106|0
Andorra la Vella||AD|1532|290
Santee|California|US|22|17
Rockhampton|Queensland|AU|122|98
Helong|Jilin|CN|83|0
Francistown||BW|1533|195
Balasore||IN|318|1
Zadar||HR|1534|127
Buckley||GB|335|9
Burgenland||AT|1535|80
Basel-Landschaft||CH|1536|82
Dublin|California|US|22|17
Kraljevo||RS|90|79
Tatabánya||HU|1537|61
Pazardzhik||BG|1538|87
Calabozo||VE|1539|27
Takayama||JP|565|3
Suwałki||PL|717|24
Muriaé|Minas Gerais|BR|118|4
Maputo Province||MZ|838|95
Tecomán|Colima|MX|1206|5
Hailin|Heilongjiang|CN|57|0
Fusagasugá||CO|766|21
Zamora|Castille and León|ES|410|18
Massa||IT|347|14
Dogonbadan||IR|1519|20
Great Yarmouth||GB|7|9
Kurihara||JP|278|3
Dharmavaram||IN|174|1
Funtua||NG|851|15
Cambé|Paraná|BR|235|4
Nanding|Shandong|CN|34|0
Bayeux|Paraíba|BR|501|42
Igboho||NG|177|15
Mitcham||GB|7|9
Landshut|Bavaria|DE|86|6
Kāzerūn||IR|329|20
Guozhen|Shaanxi|CN|45|0
Belek||TR|378|10
Māler Kotla||IN|248|1
Tatvan||TR|1540|10
Necochea|Buenos Aires|AR|243|33
Crotone||IT|534|14
Wardha||IN|28|1
Bento Gonçalves|Rio Grande do Sul|BR|212|4
Ahar||IR|293|20
Caraguatatuba|São Paulo|BR|29|4
Dengzhou|Shandong|CN|34|0
Zefta||EG|660|22
Sagunto|Valencia|ES|342|18
Los Reyes Acaquilpan|México|MX|110|5
Palm Harbor|Florida|US|62|2
Wufeng||TW|6|39
Siem Reap||KH|1541|114
Tōgane||JP|314|3
Medford|Massachusetts|US|163|2
Kâhta||TR|873|10
Nazareth||IL|1542|77
Sabae||JP|775|3
Baranya||HU|1035|61
Qufu|Shandong|CN|34|0
Hwawŏn||KR|112|19
Maroúsi||GR|165|59
Khujand||TJ|1123|158
Mangystau||KZ|1084|255
Ciénaga||CO|647|21
Palma Soriano||CU|600|51
Quatre Bornes||MU|1326|192
Southern Darfur||SD|830|54
Vilanova i la Geltrú|Catalonia|ES|182|18
Hardenberg||NL|719|40
Rosenheim|Bavaria|DE|86|6
Midwest City|Oklahoma|US|334|7
Margate|Florida|US|62|2
Sanlúcar de Barrameda|Andalusia|ES|149|18
Kumba||CM|1543|58
Jhunjhunūn||IN|151|1
Itanhaém|São Paulo|BR|29|4
Tuymazy|Bashkortostan Republic|RU|297|36
South Whittier|California|US|22|17
Tinley Park|Illinois|US|84|7
South Boston|Massachusetts|US|163|2
Pflugerville|Texas|US|36|7
Villach||AT|1249|80
Laojunmiao|Gansu|CN|106|0
Drancy||FR|33|16
Runcorn||GB|7|9
Alessandria||IT|295|14
Escuintla||GT|1544|68
Honiara||SB|1545|287
Głogów||PL|408|24
Moshi||TZ|1546|46
Mölndal||SE|397|57
Ciudad Mante|Tamaulipas|MX|512|52
Niitsu-honchō||JP|481|3
Noisy-le-Grand||FR|33|16
Tanabe|Kyoto|JP|208|3
Estepona|Andalusia|ES|149|18
New Brunswick|New Jersey|US|140|2
Ashford||GB|7|9
Túxpam de Rodríguez Cano|Veracruz|MX|628|5
Villeneuve-d'Ascq||FR|226|16
Buguma||NG|442|15
Lys’va|Perm Krai|RU|309|36
Dacheng|Hainan|CN|402|0
Grand Forks|North Dakota|US|1064|7
Bukittinggi|West Sumatra|ID|441|12
Mianyang|Shaanxi|CN|45|0
Saatlı||AZ|1547|102
Lerik||AZ|1548|102
Fountain Valley|California|US|22|17
Satara||IN|28|1
Tlaxcala||MX|1549|5
Borisoglebsk|Voronezh Oblast|RU|343|8
La Seyne-sur-Mer||FR|213|16
Kashima-shi||JP|390|3
Bella Vista|Buenos Aires|AR|243|33
Behshahr||IR|895|20
Labuan||MY|1550|122
Brandenburg an der Havel|Brandenburg|DE|450|6
Sosnovyy Bor|Leningradskaya Oblast'|RU|664|8
Torremolinos|Andalusia|ES|149|18
Chanduasi||IN|48|1
Diamond Bar|California|US|22|17
Larnaca|Larnaka|CY|1551|212
Mooka||JP|514|3
Roman||RO|1028|28
Bârlad||RO|1528|28
Mitoyo||JP|626|3
Kleinzschocher|Saxony|DE|266|6
Großzschocher|Saxony|DE|266|6
Deva||RO|1529|28
Zhoushan|Zhejiang|CN|53|0
Rüsselsheim|Hesse|DE|202|6
Modiin Ilit||IL|341|77
Levallois-Perret||FR|33|16
Cosenza||IT|534|14
Tonypandy||GB|335|9
Dazhong|Jiangsu|CN|30|0
Panamá Oeste Province||PA|1497|150
Liaolan|Shandong|CN|34|0
Ålesund||NO|1552|121
Taunton|Massachusetts|US|163|2
Oak Lawn|Illinois|US|84|7
Mabopane||ZA|82|23
Union|New Jersey|US|140|2
Ankeny|Iowa|US|388|7
Jinxiang|Zhejiang|CN|53|0
Chicopee|Massachusetts|US|163|2
Sant'Ana do Livramento|Rio Grande do Sul|BR|212|4
Heróica Zitácuaro|Michoacán|MX|418|5
Chełm||PL|611|24
Dolgoprudnyy|Moscow Oblast|RU|215|8
Kalmunai||LK|1490|106
Mothīhāri||IN|223|1
Dongxia|Shandong|CN|34|0
Chas||IN|380|1
Pudukkottai||IN|72|1
Rewāri||IN|271|1
Shiki||JP|250|3
Idaho (Coeur d'Alene)||US|780|17
Dukuhturi|Central Java|ID|216|12
Almirante Tamandaré|Paraná|BR|235|4
Port Blair||IN|1553|1
Tendō||JP|767|3
Zhabei|Shanghai|CN|9|0
Tromsø||NO|1554|121
Marseille 14||FR|213|16
Taman Senai|Johor|MY|368|41
Degan|Chongqing|CN|38|0
Ramla||IL|814|77
Xiannü|Jiangsu|CN|30|0
Adelaide Hills|South Australia|AU|227|170
Ikirun||NG|686|15
Agios Dimitrios||GR|165|59
Trnava||SK|1555|126
Langenfeld|North Rhine-Westphalia|DE|50|6
Yinma|Shandong|CN|34|0
Norfolk County|Ontario|CA|89|35
Hama||SY|948|60
Gushikawa||JP|685|3
Abakaliki||NG|1556|15
Songkhla||TH|1033|38
Suriāpet||IN|145|1
Budënnovsk|Stavropol Kray|RU|609|8
Bangaon|West Bengal|IN|97|1
Hasuda||JP|250|3
Belogorsk|Amur Oblast|RU|847|186
Emmen||NL|1248|40
Offenburg|Baden-Wurttemberg|DE|102|6
Dawei||MM|1390|44
Chhatarpur||IN|129|1
Ocotlán|Jalisco|MX|237|5
Berwyn|Illinois|US|84|7
Zhetysu Region||KZ|1215|74
Lingdong|Heilongjiang|CN|57|0
Chambéry||FR|191|16
Nanzhang Chengguanzhen|Hubei|CN|27|0
Yüksekova||TR|1493|10
Ashoknagar Kalyangarh||IN|97|1
Manhattan|Kansas|US|384|7
Bitola||MK|1557|149
Jamaame||SO|1391|88
Khanty-Mansiysk|Khanty-Mansia|RU|642|36
Zográfos||GR|165|59
Sarpsborg||NO|1330|121
Tumaco||CO|713|21
Ishim|Tyumen Oblast|RU|485|36
Tarakan|North Kalimantan|ID|1558|55
Achalpur||IN|28|1
Planaltina|Goiás|BR|333|4
Gualeguaychú|Entre Rios|AR|835|50
La Línea de la Concepción|Andalusia|ES|149|18
Ţahţā||EG|1029|22
Crato|Ceará|BR|175|42
Issy-les-Moulineaux||FR|33|16
Kendale Lakes|Florida|US|62|2
Smyrna|Georgia|US|224|2
Dearborn Heights|Michigan|US|185|85
Limpio||PY|1018|108
Navadwīp||IN|97|1
Stralsund|Mecklenburg-Vorpommern|DE|614|6
Okrika||NG|442|15
Apartadó||CO|201|21
Xucheng|Guangdong|CN|20|0
Scarborough|England|GB|7|9
Samālūţ||EG|993|22
Piedecuesta||CO|529|21
Bārsi||IN|28|1
Valinhos|São Paulo|BR|29|4
Porterville|California|US|22|17
Piscataway|New Jersey|US|140|2
Khanjarah||TR|1559|10
Mardin||TR|1075|10
Doral|Florida|US|62|2
Stolberg|North Rhine-Westphalia|DE|50|6
Neuilly-sur-Seine||FR|33|16
Hendersonville|Tennessee|US|338|7
Asahi||JP|314|3
Tomaszów Mazowiecki||PL|360|24
Chigorodó||CO|201|21
Yalova||TR|1560|10
Gagnoa||CI|1526|56
Hod HaSharon||IL|814|77
Hecun|Hebei|CN|76|0
São Lourenço da Mata|Pernambuco|BR|275|84
Ningyang|Shandong|CN|34|0
Nova Lima|Minas Gerais|BR|118|4
Waikato Region||NZ|1011|118
Ōdate||JP|650|3
Pubal||KR|131|19
Jinshi|Hunan|CN|113|0
Afragola||IT|205|14
Brusque|Santa Catarina|BR|361|4
Yuanping|Shanxi|CN|111|0
Kstovo|Nizhny Novgorod Oblast|RU|244|8
Hameln|Lower Saxony|DE|152|6
Przemyśl||PL|677|24
Widnes||GB|7|9
Marīvān||IR|782|20
Täby||SE|46|57
Rocky Mount|North Carolina|US|181|2
Gemlik||TR|236|10
Corvallis|Oregon|US|320|17
Pyay||MM|1162|44
Algueirão|Lisbon|PT|199|65
Sultānpur||IN|48|1
Loures|Lisbon|PT|199|65
Aoxi|Jiangxi|CN|164|0
Liping|Guizhou|CN|316|0
Valdosta|Georgia|US|224|2
Aldershot||GB|7|9
Molina de Segura|Murcia|ES|523|18
Scarborough|Ontario|CA|89|35
Atlantique||BJ|990|100
Pizhou|Jiangsu|CN|30|0
Randers||DK|727|99
Imaichi||JP|514|3
Paterna|Valencia|ES|342|18
Hanford|California|US|22|17
Changqing|Shandong|CN|34|0
Menden|North Rhine-Westphalia|DE|50|6
Dali Old Town|Yunnan|CN|93|0
Hinthada||MM|1175|44
Xindian|Shandong|CN|34|0
Castle Rock|Colorado|US|231|47
Shache|Xinjiang|CN|124|0
Yima|Henan|CN|74|0
Friedrichshafen|Baden-Wurttemberg|DE|102|6
Greenwood|Indiana|US|299|115
Zrenjanin||RS|705|79
Qiaoguan|Shandong|CN|34|0
Karviná||CZ|655|62
Troyes||FR|264|16
Hempstead|New York|US|25|2
Aleksin|Tula Oblast|RU|515|8
Novato|California|US|22|17
Shangzhi|Heilongjiang|CN|57|0
Kettering|Ohio|US|125|2
Bellevue|Nebraska|US|476|7
Nangong|Hebei|CN|76|0
Ambur||IN|72|1
Lüshun|Liaoning|CN|52|0
Narutochō-mitsuishi||JP|743|3
Barra do Piraí|Rio de Janeiro|BR|59|4
Bury||GB|7|9
Alīgūdarz||IR|803|20
Aigáleo||GR|165|59
Shoreline|Washington|US|178|17
Decatur|Alabama|US|327|7
Alba Iulia||RO|1272|28
Paramount|California|US|22|17
Kaposvár||HU|1561|61
Barking||GB|7|9
Stalowa Wola||PL|677|24
Santiago|Cagayan Valley|PH|839|11
Quzhou|Zhejiang|CN|53|0
Kutloanong||ZA|538|23
Anguo|Jiangsu|CN|30|0
Sungai Penuh|Jambi|ID|718|12
Kosong||KR|704|19
Donggongon|Sabah|MY|549|122
Port Arthur|Texas|US|36|7
Santa Lucía|Canary Islands|ES|400|138
Komárom-Esztergom||HU|1537|61
Sundsvall||SE|1562|57
Phong Điền||VN|971|31
Viareggio||IT|347|14
Abington|Pennsylvania|US|148|2
Anderson|Indiana|US|299|115
Vĩnh Thạnh||VN|971|31
Guanare||VE|1398|27
Kastamonu||TR|1563|10
Tamiami|Florida|US|62|2
Shiwan|Guangdong|CN|20|0
Kolding||DK|822|99
Nemby||PY|1018|108
Santa Cruz|Calabarzon|PH|218|11
Hoshangābād||IN|129|1
Göppingen|Baden-Wurttemberg|DE|102|6
Konotop|Sumy|UA|868|26
Drummondville|Quebec|CA|183|35
Donghe|Sichuan|CN|39|0
Ghardaïa||DZ|1564|32
Viladecans|Catalonia|ES|182|18
Sacaba||BO|466|89
Towson|Maryland|US|206|2
Carúpano||VE|1040|27
Alegrete|Rio Grande do Sul|BR|212|4
North Chicopee|Massachusetts|US|163|2
Montelíbano||CO|871|21
Kadirli||TR|927|10
Huaiyang|Hebei|CN|76|0
Caieiras|São Paulo|BR|29|4
El Prat de Llobregat|Catalonia|ES|182|18
Kungur|Perm Krai|RU|309|36
Sarasota|Florida|US|62|2
Shimodate||JP|390|3
Doğubayazıt||TR|1384|10
Paysandú||UY|1565|136
Chingola||ZM|959|109
Klintsy|Bryansk Oblast|RU|546|8
Neryungri|Sakha|RU|812|186
Tangping|Guangdong|CN|20|0
Tosu||JP|983|3
Leninogorsk|Tatarstan Republic|RU|279|8
Zamość||PL|611|24
Al Ain City||AE|146|78
Boryeong||KR|590|19
Görlitz|Saxony|DE|266|6
Castleford||GB|7|9
Ayvalık||TR|837|10
Diyala||IQ|1253|29
Cypress Hills|New York|US|25|2
Stellenbosch||ZA|127|23
West Haven|Connecticut|US|305|2
Cárdenas|Matanzas Province|CU|1302|51
Baikonur||KZ|1566|228
Gò Công||VN|1095|31
Phra Nakhon Si Ayutthaya||TH|1567|38
Rosemead|California|US|22|17
Kostyantynivka|Donetsk|UA|373|26
Hereford||GB|7|9
Gukovo|Rostov|RU|284|8
Sawai Madhopur||IN|151|1
Madanapalle||IN|174|1
Jackson|New Jersey|US|140|2
Highland|California|US|22|17
Bangor||GB|619|9
Yudong|Chongqing|CN|38|0
Fujioka||JP|589|3
Lappeenranta||FI|1568|93
Ariana||TN|1569|91
Barra do Corda|Maranhão|BR|383|42
Alvand|Qazvin Province|IR|798|20
Beni Mered||DZ|1124|32
Bānsbāria||IN|97|1
Zinder||NE|1570|153
Lesosibirsk|Krasnoyarsk Krai|RU|322|128
Subang Jaya|Selangor|MY|345|41
Kiryat Gat||IL|805|77
Mount Prospect|Illinois|US|84|7
Changning|Sichuan|CN|39|0
Farīdpur|Dhaka Division|BD|8|25
Woqooyi Galbeed||SO|973|88
Antony||FR|33|16
Igarassu|Pernambuco|BR|275|84
Kędzierzyn-Koźle||PL|1130|24
Xiugu|Jiangxi|CN|164|0
Larache||MA|564|37
Tādepallegūdem||IN|174|1
Stroud||GB|7|9
White Nile||SD|1087|54
Margate|England|GB|7|9
Colton|California|US|22|17
Polevskoy|Sverdlovsk Oblast|RU|233|36
Ragusa||IT|249|14
Skien||NO|1571|121
Fukuroi||JP|374|3
Valdemoro|Madrid|ES|23|18
Jigawa State||NG|1283|15
Habboûch||LB|1438|123
Zaxo||IQ|917|29
Feicheng|Shandong|CN|34|0
Carson City|Nevada|US|357|17
Ichinoseki||JP|698|3
Asti||IT|295|14
Sakurai||JP|597|3
Geneina||SD|1572|54
Jalpāiguri||IN|97|1
Mandi Bahauddin||PK|85|13
Shanting|Shandong|CN|34|0
Central Sulawesi||ID|914|55
Pocatello|Idaho|US|780|201
Loughborough||GB|7|9
Bradenton|Florida|US|62|2
Victoria|La Rivière Anglaise|SC|1573|300
Welwyn Garden City||GB|7|9
Farnborough||GB|7|9
Thừa Thiên Huế Province||VN|922|31
Ksar El Kebir||MA|564|37
Weymouth|Massachusetts|US|163|2
Port Charlotte|Florida|US|62|2
Junlian|Sichuan|CN|39|0
Hastings|Hawke's Bay Region|NZ|1574|118
Normal|Illinois|US|84|7
Apia||WS|1575|289
New Westminster|British Columbia|CA|281|110
Nianzhuang|Jiangsu|CN|30|0
Spring|Texas|US|36|7
La Roche-sur-Yon||FR|352|16
Allapattah|Florida|US|62|2
Meleuz|Bashkortostan Republic|RU|297|36
Halland||SE|1462|57
Stilfontein||ZA|1145|23
Yên Bái||VN|1576|31
Fano||IT|670|14
Richland|Washington|US|178|17
Kumertau|Bashkortostan Republic|RU|297|36
Grao de Murviedro|Valencia|ES|342|18
Yingjiang|Yunnan|CN|93|0
Euless|Texas|US|36|7
Ocaña||CO|461|21
Grosseto||IT|347|14
Ad Dakhiliyah||OM|1472|139
Vlorë||AL|1577|173
Zhuanghe|Liaoning|CN|52|0
Blue Springs|Missouri|US|246|7
Canelones||UY|1578|136
Slavyansk-na-Kubani|Krasnodar Krai|RU|403|8
Blagoevgrad||BG|1579|87
Loushanguan|Guizhou|CN|316|0
El Oro||EC|1088|67
Hattingen|North Rhine-Westphalia|DE|50|6
Mati||PH|370|11
Baoying|Jiangsu|CN|30|0
Dashiqiao|Liaoning|CN|52|0
Hacienda Heights|California|US|22|17
Panshi|Jilin|CN|83|0
Chinch'ŏn||KR|391|19
Woluwe-Saint-Lambert||BE|78|48
Lashio||MM|1401|44
Rhondda||GB|335|9
Paulo Afonso|Bahia|BR|155|63
Ozone Park|New York|US|25|2
Castelldefels|Catalonia|ES|182|18
Kitahiroshima||JP|162|3
Ituiutaba|Minas Gerais|BR|118|4
Segamat|Johor|MY|368|41
Central Finland||FI|1329|93
Sandvika||NO|1181|121
Xichang|Guangxi|CN|211|0
Huanglou|Shandong|CN|34|0
Dushan|Guizhou|CN|316|0
Sumber|West Java|ID|136|12
Fussa||JP|5|3
Tanza|National Capital Region|PH|99|11
Al Mithnab||SA|560|34
Chittaurgarh||IN|151|1
Rikaze|Tibet|CN|1313|0
Briarwood|New York|US|25|2
Portmore||JM|1349|168
Port Coquitlam|British Columbia|CA|281|110
Hilden|North Rhine-Westphalia|DE|50|6
Cathedral City|California|US|22|17
Antsirabe||MG|1580|96
Craigavon||GB|619|9
Lakewood|New Jersey|US|140|2
Tanba||JP|197|3
Chinautla||GT|161|68
Elyria|Ohio|US|125|2
Ina||JP|598|3
Nagahama||JP|690|3
Songlou|Jiangsu|CN|30|0
Balkanabat||TM|1581|161
Wheaton|Illinois|US|84|7
Givatayim||IL|520|77
Forest||BE|78|48
Esteio|Rio Grande do Sul|BR|212|4
Būsh||EG|1077|22
Guárico||VE|1539|27
Commerce City|Colorado|US|231|47
Olbia||IT|576|14
Wonosobo|Central Java|ID|216|12
Marseille 12||FR|213|16
Gangāwati||IN|95|1
Taixing|Jiangsu|CN|30|0
Stróvolos|Nicosia|CY|456|212
Mizoram||IN|1013|1
Delmas||ZA|792|23
Hoboken|New Jersey|US|140|2
Watsonville|California|US|22|17
Cipolletti|Rio Negro|AR|1223|155
Ciudad Lerdo|Durango|MX|556|52
Santa Cruz de Barahona||DO|1582|66
Amaigbo||NG|525|15
Lafia||NG|1583|15
St. Albert|Alberta|CA|270|133
Huíla||AO|1584|73
Sarandi|Paraná|BR|235|4
Söke||TR|1036|10
Qorveh||IR|782|20
Tangjiazhuang|Hebei|CN|76|0
Lake Havasu City|Arizona|US|154|75
Honjō||JP|250|3
Alcoy|Valencia|ES|342|18
Khemisset||MA|98|37
Chosica||PE|921|30
Khurja||IN|48|1
Roeselare||BE|187|48
Tikhoretsk|Krasnodar Krai|RU|403|8
Palimanan|West Java|ID|136|12
Demerara-Mahaica||GY|365|240
Västmanland||SE|1103|57
Hvidovre||DK|67|99
Revere|Massachusetts|US|163|2
Rossosh’|Voronezh Oblast|RU|343|8
Itaperuna|Rio de Janeiro|BR|59|4
Tando Allahyar||PK|41|13
Wallasey||GB|7|9
Pančevo||RS|705|79
Sankt Augustin|North Rhine-Westphalia|DE|50|6
Shkodër||AL|1585|173
Birgañj||NP|1586|107
Selong|West Nusa Tenggara|ID|845|55
Jounieh||LB|1587|123
Shouguang|Shandong|CN|34|0
Pamekasan|East Java|ID|193|12
West New York|New Jersey|US|140|2
Ardeşen||TR|1376|10
Grahamstown||ZA|389|23
Yanta|Shandong|CN|34|0
Tuapse|Krasnodar Krai|RU|403|8
Linares|Andalusia|ES|149|18
Békéscsaba||HU|1383|61
Littlehampton||GB|7|9
Yucaipa|California|US|22|17
Gobernador Gálvez|Santa Fe|AR|303|50
Ueno-ebisumachi||JP|636|3
Bình Minh||VN|1527|31
Ponnāni||IN|280|1
Zhuangyuan|Shandong|CN|34|0
Ciudad Lázaro Cárdenas|Michoacán|MX|418|5
Pandeglang|Banten|ID|315|12
Gondar||ET|1135|70
Wuyang|Anhui|CN|115|0
Xiongzhou|Guangdong|CN|20|0
Chaigou|Shandong|CN|34|0
Brovary|Kyiv Oblast|UA|945|26
Hyesan||KP|1588|53
Gilroy|California|US|22|17
Aleksandrov|Vladimir Oblast|RU|693|8
Néa Ionía||GR|165|59
Pariaman|West Sumatra|ID|441|12
Hita||JP|516|3
Pakpattan||PK|85|13
Kudus|Central Java|ID|216|12
Bahawalnagar||PK|85|13
La Dorada||CO|738|21
Pensacola|Florida|US|62|7
Poinciana|Florida|US|62|2
Toki||JP|565|3
Lorient||FR|372|16
Hwasun||KR|648|19
Łomża||PL|717|24
Eschweiler|North Rhine-Westphalia|DE|50|6
Santana|Amapá|BR|777|101
Xinzhou|Hubei|CN|27|0
Shitanjing|Ningxia|CN|567|0
Barnāla||IN|248|1
Mizusawa||JP|698|3
Tumen|Jilin|CN|83|0
Zalău||RO|1589|28
Bridgend||GB|335|9
Caringin|West Java|ID|136|12
Kingsport|Tennessee|US|338|2
Irun|Basque Country|ES|480|18
Kuroiso||JP|514|3
Cremona||IT|123|14
Molfetta||IT|300|14
Sarcelles||FR|33|16
Gashua||NG|1483|15
Levittown|Pennsylvania|US|148|2
Leszno||PL|455|24
Pessac||FR|268|16
Qinggang|Chongqing|CN|38|0
Hengbei|Guangdong|CN|20|0
Palm Beach Gardens|Florida|US|62|2
Ḩawsh ‘Īsá||EG|905|22
Ivry-sur-Seine||FR|33|16
San Ramón de la Nueva Orán|Salta|AR|535|155
Sông Cầu||VN|1296|31
Badlapur||IN|28|1
Zakarpattia||UA|1590|26
Gweru||ZW|1591|104
Tabora||TZ|1592|46
Yishan|Shandong|CN|34|0
Youhao|Heilongjiang|CN|57|0
Évreux||FR|409|16
Kōshi||JP|379|3
Zarechnyy|Penza Oblast|RU|487|8
Chiang Rai||TH|1593|38
Milford|Connecticut|US|305|2
Molise||IT|1594|14
Granollers|Catalonia|ES|182|18
Uman|Cherkasy|UA|860|26
Vaasa||FI|1595|93
Chimbas|San Juan|AR|596|204
Streatham||GB|7|9
Tando Adam||PK|41|13
Delano|California|US|22|17
Ödemiş||TR|130|10
Pingyi|Shandong|CN|34|0
West Sacramento|California|US|22|17
Huntersville|North Carolina|US|181|2
Wulong|Chongqing|CN|38|0
Galle||LK|1596|106
Codó|Maranhão|BR|383|42
Perth Amboy|New Jersey|US|140|2
Linping|Zhejiang|CN|53|0
Manipur||IN|1104|1
Ejido||VE|964|27
Laayoune||EH||260
Żory||PL|286|24
Vénissieux||FR|191|16
Cergy||FR|33|16
Ahlen|North Rhine-Westphalia|DE|50|6
Catia La Mar||VE|1597|27
Satakunta||FI|1395|93
Pavlovo|Nizhny Novgorod Oblast|RU|244|8
Southaven|Mississippi|US|498|7
Cuíto||AO|1598|73
Warmbaths||ZA|1102|23
Saint Peters|Missouri|US|246|7
Opava||CZ|655|62
Harrisonburg|Virginia|US|190|2
Soyībug||IN|428|1
Việt Trì||VN|1514|31
Towada||JP|688|3
Zhlobin||BY|562|83
Oosterhout||NL|392|40
Clichy||FR|33|16
Peabody|Massachusetts|US|163|2
Linares|Maule Region|CL|954|45
Placentia|California|US|22|17
Bootle||GB|7|9
Huaraz||PE|826|30
Lenexa|Kansas|US|384|7
DeSoto|Texas|US|36|7
Roorkee||IN|673|1
Roxas City||PH|377|11
Burlington|North Carolina|US|181|2
Bagaha||IN|223|1
Bang Kruai||TH|813|38
Salah ad Din||IQ|1222|29
Nasinu||FJ|1022|251
Kinokawa||JP|587|3
South Hill|Washington|US|178|17
Kwanza Sul||AO|1599|73
Kruševac||RS|90|79
Motril|Andalusia|ES|149|18
West Kazakhstan||KZ|938|257
Borāzjān||IR|1163|20
Sherpur|Mymensingh Division|BD|1117|25
Las Piedras||UY|1578|136
Weymouth|England|GB|7|9
Bełchatów||PL|360|24
Hosūr||IN|72|1
Huankou|Jiangsu|CN|30|0
Novaya Balakhna|Nizhny Novgorod Oblast|RU|244|8
Linkou|Heilongjiang|CN|57|0
Takaishi||JP|114|3
Yoshikawa||JP|250|3
Elkhart|Indiana|US|299|115
Pakokku||MM|1600|44
Khairpur Mir’s||PK|41|13
Bijie|Guizhou|CN|316|0
La Crosse|Wisconsin|US|247|7
Huangmei|Hubei|CN|27|0
Chūru||IN|151|1
General Roca|Rio Negro|AR|1223|155
Oak Park|Illinois|US|84|7
Nagda||IN|129|1
Qiryat Ata||IL|728|77
Teni||IN|72|1
Florissant|Missouri|US|246|7
Songling|Jiangsu|CN|30|0
Al Marj||LY|1601|94
Sammamish|Washington|US|178|17
Bad Salzuflen|North Rhine-Westphalia|DE|50|6
Araxá|Minas Gerais|BR|118|4
Jishui|Henan|CN|74|0
Euskirchen|North Rhine-Westphalia|DE|50|6
Trapani||IT|249|14
New Mirpur||PK|607|13
Wawer||PL|51|24
Wakefield|New York|US|25|2
Carrara||IT|347|14
Gharyan||LY|1602|94
Linqu|Shandong|CN|34|0
Chiriquí Province||PA|1449|150
Meerbusch|North Rhine-Westphalia|DE|50|6
Quelimane||MZ|1603|95
Nelson||NZ|1604|118
Santutxu|Basque Country|ES|480|18
Albany|Oregon|US|320|17
Laoag||PH|582|11
Shimotsuke||JP|514|3
Redenção|Pará|BR|285|101
Shulan|Jilin|CN|83|0
Hoffman Estates|Illinois|US|84|7
Fareham||GB|7|9
Morley||GB|7|9
Cheshunt||GB|7|9
Tahara||JP|138|3
Gus’-Khrustal’nyy|Vladimir Oblast|RU|693|8
Kashipur||IN|673|1
Wolfenbüttel|Lower Saxony|DE|152|6
Ghazīpur||IN|48|1
Pulong Santa Cruz||PH|218|11
Yanzhou|Shandong|CN|34|0
Begusarai||IN|223|1
Buynaksk|Dagestan|RU|500|8
La Pampa||AR|1320|155
Methuen|Massachusetts|US|163|2
Hürth|North Rhine-Westphalia|DE|50|6
Baicheng|Shandong|CN|34|0
Matehuala|San Luis Potosí|MX|437|5
Amaravati||IN|174|1
Sălaj County||RO|1589|28
Casoria||IT|205|14
Glendora|California|US|22|17
Damiao|Jiangsu|CN|30|0
Jiexiu|Shanxi|CN|111|0
Agua Prieta|Sonora|MX|447|143
Krasnoturinsk|Sverdlovsk Oblast|RU|233|36
Charlotte Amalie||VI|1605|291
Ioánnina||GR|1606|59
Zushi||JP|71|3
Benevento||IT|205|14
Kanasín|Yucatán|MX|412|140
Cozumel|Quintana Roo|MX|491|189
Koga|Fukuoka|JP|219|3
Belebey|Bashkortostan Republic|RU|297|36
Hyūga||JP|658|3
Saint John’s|Saint John Parish|AG|1607|309
Mariara||VE|348|27
Burdur||TR|1608|10
Queens Village|New York|US|25|2
Brookhaven|Georgia|US|224|2
Marseille 11||FR|213|16
Hunchun|Jilin|CN|83|0
Berdychiv|Zhytomyr Oblast|UA|893|26
Amozoc de Mota|Puebla|MX|267|5
Levittown|New York|US|25|2
Huangshan|Anhui|CN|115|0
Uki||JP|379|3
Palm Desert|California|US|22|17
Munūf||EG|1086|22
Savona||IT|417|14
Abreu e Lima|Pernambuco|BR|275|84
Gjakovë||XK|1609|79
Frýdek-Místek||CZ|655|62
Kidderminster||GB|7|9
Roskilde||DK|1041|99
Joplin|Missouri|US|246|7
Itajubá|Minas Gerais|BR|118|4
Silvan||TR|422|10
Enid|Oklahoma|US|334|7
Soma||TR|825|10
Moa||CU|866|51
Dhaulpur||IN|151|1
Kosai||JP|374|3
Sandu|Hainan|CN|402|0
Liangxiang|Beijing|CN|4|0
Bonita Springs|Florida|US|62|2
Mormugao||IN|1191|1
Lebap||TM|980|161
North Kazakhstan||KZ|934|74
Rzhev|Tver Oblast|RU|580|8
Irondequoit|New York|US|25|2
Caldwell|Idaho|US|780|201
Venado Tuerto|Santa Fe|AR|303|50
Zhaodun|Jiangsu|CN|30|0
Minnetonka|Minnesota|US|234|7
Heves County||HU|1610|61
Chistopol’|Tatarstan Republic|RU|279|8
Matagalpa||NI|1611|124
Fenghua|Zhejiang|CN|53|0
Urdaneta||PH|582|11
Baden-Baden|Baden-Wurttemberg|DE|102|6
Pinellas Park|Florida|US|62|2
Jolo||PH|359|11
Date||JP|602|3
Corby||GB|7|9
Cuanza Norte||AO|867|73
Ferozepore||IN|248|1
Battle Creek|Michigan|US|185|85
Vigevano||IT|123|14
Nago||JP|685|3
Tikhvin|Leningradskaya Oblast'|RU|664|8
Salina Cruz|Oaxaca|MX|888|5
Lavras|Minas Gerais|BR|118|4
Shiogama||JP|278|3
Ar Riqqah||KW|362|181
Dartford||GB|7|9
Guigang|Guangxi|CN|211|0
Yaxing|Hainan|CN|402|0
Castlereagh||GB|619|9
Aurora|Ontario|CA|89|35
Petrodvorets|St.-Petersburg|RU|55|8
Yangliuqing|Tianjin|CN|26|0
Casa Grande|Arizona|US|154|75
Nangen||KR|363|19
Bhairab Bāzār||BD|8|25
Mott Haven|New York|US|25|2
Dewsbury||GB|7|9
Pianura||IT|205|14
Labinsk|Krasnodar Krai|RU|403|8
The Villages|Florida|US|62|2
Grand Island|Nebraska|US|476|7
Phan Rang-Tháp Chàm||VN|926|31
Qiuji|Jiangsu|CN|30|0
Gondal||IN|108|1
Arrecife|Canary Islands|ES|400|138
Avaré|São Paulo|BR|29|4
Shirakawa||JP|602|3
Schweinfurt|Bavaria|DE|86|6
Grapevine|Texas|US|36|7
Banjar|Bali|ID|446|55
Shostka|Sumy|UA|868|26
Chikuma||JP|598|3
Livingston|Scotland|GB|240|9
Stratford|Connecticut|US|305|2
Formosa|Goiás|BR|333|4
Neustadt|Rheinland-Pfalz|DE|319|6
Tual|Maluku|ID|793|184
Malacatán||GT|1612|68
Leme|São Paulo|BR|29|4
Lhokseumawe|Aceh|ID|976|12
Cicurug|West Java|ID|136|12
Kentwood|Michigan|US|185|85
Iskitim|Novosibirsk Oblast|RU|221|152
Puerto Maldonado||PE|1613|30
Kartasura|Central Java|ID|216|12
Revda|Sverdlovsk Oblast|RU|233|36
Gǝncǝ||AZ|794|102
Qingquan|Hubei|CN|27|0
Chishtian||PK|85|13
Lobnya|Moscow Oblast|RU|215|8
City of Milford (balance)|Connecticut|US|305|2
Tigard|Oregon|US|320|17
East Hartford|Connecticut|US|305|2
Södermanland||SE|1452|57
Legnano||IT|123|14
Shouxian|Jiangsu|CN|30|0
Apple Valley|Minnesota|US|234|7
Plainfield|New Jersey|US|140|2
Seoni||IN|129|1
Svyetlahorsk||BY|562|83
Leesburg|Virginia|US|190|2
Vyksa|Nizhny Novgorod Oblast|RU|244|8
Benalmádena|Andalusia|ES|149|18
Jagādhri||IN|271|1
Quillota|Valparaiso|CL|762|45
Pulheim|North Rhine-Westphalia|DE|50|6
Dmitrov|Moscow Oblast|RU|215|8
Ashmūn||EG|1086|22
Thủ Dầu Một||VN|133|31
Sibay|Bashkortostan Republic|RU|297|36
Parsippany|New Jersey|US|140|2
Miriālgūda||IN|145|1
Stourbridge||GB|7|9
Lintong|Shaanxi|CN|45|0
Coral Gables|Florida|US|62|2
Sherwood Park|Alberta|CA|270|133
Laixi|Shandong|CN|34|0
Cerdanyola del Vallès|Catalonia|ES|182|18
Vejle||DK|822|99
Sakon Nakhon||TH|1614|38
Minami-Sōma||JP|602|3
Udgīr||IN|28|1
Érd||HU|773|61
Uwajima||JP|519|3
Sejong-si||KR|796|19
Klangenan|West Java|ID|136|12
Saint-Jérôme|Quebec|CA|183|35
The Hammocks|Florida|US|62|2
Capital Region||IS|544|258
Thaton||MM|852|44
Kanjia|Shandong|CN|34|0
Yinzhu|Shandong|CN|34|0
Ōtawara||JP|514|3
North Khorasan||IR|1079|20
Saijō||JP|519|3
Jamālpur|Bihar|IN|223|1
Biel/Bienne||CH|521|82
Bonao||DO|1615|66
Chaguanas||TT|1616|230
Sfântu Gheorghe||RO|1617|28
Buckeye|Arizona|US|154|75
Nandurbar||IN|28|1
Flagami|Florida|US|62|2
Nzérékoré||GN|1618|97
San Martin Texmelucan de Labastida|Puebla|MX|267|5
Mielec||PL|677|24
Point Pedro||LK|1189|106
Apatity|Murmansk|RU|669|8
Itārsi||IN|129|1
Catalina Foothills|Arizona|US|154|75
Hanyū||JP|250|3
Ahlat||TR|1540|10
Kadiyivka|Luhansk|UA|657|26
Tarnowskie Góry||PL|286|24
Chaoyang|Jilin|CN|83|0
Vasco da Gama||IN|1191|1
Palaió Fáliro||GR|165|59
Veszprém||HU|1619|61
Dhamār||YE|1620|90
Novoaltaysk|Altai Krai|RU|426|160
Shangmei|Hunan|CN|113|0
San Juan de la Maguana||DO|1621|66
Svobodnyy|Amur Oblast|RU|847|186
Sal’sk|Rostov|RU|284|8
Stupino|Moscow Oblast|RU|215|8
Lakewood|Ohio|US|125|2
Majalengka|West Java|ID|136|12
Foligno||IT|999|14
Chichibu||JP|250|3
Maumere|East Nusa Tenggara|ID|915|55
Saint-Quentin||FR|226|16
Fuyu|Heilongjiang|CN|57|0
Zalaegerszeg||HU|1622|61
Louis Trichardt||ZA|1102|23
Kasaoka||JP|396|3
Akşehir||TR|346|10
Phagwāra||IN|248|1
Falcón||VE|1187|27
Sale|England|GB|7|9
Gummersbach|North Rhine-Westphalia|DE|50|6
Cabudare||VE|509|27
Jelgava||LV|1623|172
Kotka||FI|1361|93
Shivaji Nagar||IN|28|1
Airoli||IN|28|1
Prokhladnyy|Kabardino-Balkariya Republic|RU|757|8
Cruzeiro do Sul|Acre|BR|916|234
Perai|Penang|MY|740|41
Wonosari|Yogyakarta|ID|533|12
Herning||DK|727|99
North La Crosse|Wisconsin|US|247|7
Burien|Washington|US|178|17
Caltanissetta||IT|249|14
Murakami||JP|481|3
Sucre||VE|1040|27
Ipiales||CO|713|21
Sokhumi||GE|1624|145
Verviers||BE|331|48
Shīrvān||IR|1079|20
Shuya|Ivanovo Oblast|RU|554|8
Shchëkino|Tula Oblast|RU|515|8
Bocaue||PH|241|11
Huilong|Jiangsu|CN|30|0
Waiblingen|Baden-Wurttemberg|DE|102|6
Amreli||IN|108|1
Abbottabad||PK|420|13
Beidao|Gansu|CN|106|0
Logan|Utah|US|340|47
Bor|Nizhny Novgorod Oblast|RU|244|8
Shikohābād||IN|48|1
Yanggu|Shandong|CN|34|0
Papeete|Îles du Vent|PF|1625|267
Itumbiara|Goiás|BR|333|4
Modakeke||NG|686|15
Tulcán|Carchi|EC|1626|67
Chamorro Standard Time|Saipan|MP||293
Dubna|Moscow Oblast|RU|215|8
Maricá|Rio de Janeiro|BR|59|4
Olympia|Washington|US|178|17
Korydallós||GR|165|59
Jaranwala||PK|85|13
South Peabody|Massachusetts|US|163|2
Świdnica||PL|408|24
Veliko Tŭrnovo||BG|1627|87
Longgang|Chongqing|CN|38|0
Nagaland||IN|1422|1
Nordhorn|Lower Saxony|DE|152|6
Gabrovo||BG|1628|87
Kāsganj||IN|48|1
Invercargill|Southland|NZ|1629|118
Potenza||IT|1150|14
Koga|Ibaraki|JP|390|3
Halesowen||GB|7|9
Okcheon||KR|391|19
Aliso Viejo|California|US|22|17
Galveston|Texas|US|36|7
Canterbury||GB|7|9
Goya|Corrientes|AR|720|50
Shancheng|Shandong|CN|34|0
Poway|California|US|22|17
Sehore||IN|129|1
Imarichō-kō||JP|983|3
Zhangzhai|Jiangsu|CN|30|0
Edina|Minnesota|US|234|7
Cuxhaven|Lower Saxony|DE|152|6
Nanma|Shandong|CN|34|0
Minnetonka Mills|Minnesota|US|234|7
Wetzlar|Hesse|DE|202|6
Jette||BE|78|48
Kokubu-matsuki||JP|449|3
Granby|Quebec|CA|183|35
Tczew||PL|517|24
Retalhuleu||GT|1630|68
Huicheng|Anhui|CN|115|0
Rānībennur||IN|95|1
Napier|Hawke's Bay Region|NZ|1574|118
Aflou||DZ|1430|32
Mwene-Ditu|Lomami|CD|1631|69
Jagtiāl||IN|145|1
Yuanshang|Shandong|CN|34|0
Zamfara State||NG|1192|15
Stonecrest|Georgia|US|224|2
South Fulton|Georgia|US|224|2
Brick|New Jersey|US|140|2
Covasna County||RO|1617|28
Ubatuba|São Paulo|BR|29|4
Bojonegoro|East Java|ID|193|12
Suixi|Anhui|CN|115|0
Shāhzādpur||BD|570|25
Silao|Guanajuato|MX|307|5
Niort||FR|268|16
Xinmin|Liaoning|CN|52|0
Moncalieri||IT|295|14
Zhangzhuang|Jiangsu|CN|30|0
East Honolulu|Hawaii|US|518|175
Troy|New York|US|25|2
Gucheng Chengguanzhen|Hubei|CN|27|0
Xianshuigu|Tianjin|CN|26|0
Pavlovskiy Posad|Moscow Oblast|RU|215|8
Belfort||FR|479|16
Fuentes del Valle|México|MX|110|5
Bhadrakh||IN|318|1
Malindi||KE|1632|64
Cuneo||IT|295|14
Bergkamen|North Rhine-Westphalia|DE|50|6
Yunyang|Henan|CN|74|0
Būndi||IN|151|1
Três Lagoas|Mato Grosso do Sul|BR|467|171
Piekary Śląskie||PL|286|24
Kasihan|Yogyakarta|ID|533|12
Bama||NG|459|15
Sōja||JP|396|3
Charleston|West Virginia|US|854|2
Downers Grove|Illinois|US|84|7
Ilobu||NG|686|15
Huyton||GB|7|9
São João del Rei|Minas Gerais|BR|118|4
Mouscron||BE|331|48
Salmās||IR|552|20
Umm el Faḥm||IL|728|77
Ajaccio||FR|1633|16
Central Equatoria||SS|526|169
Barry||GB|335|9
Lanxi|Zhejiang|CN|53|0
Madhesh||NP|1586|107
Kumanovo||MK|1634|149
Ooty||IN|72|1
Portici||IT|205|14
Genhe|Inner Mongolia|CN|179|0
Villa Carlos Paz|Cordoba|AR|254|50
Kuşadası||TR|1036|10
Monroe|Louisiana|US|323|7
Ishikari||JP|162|3
Jalingo||NG|1635|15
Luocheng|Sichuan|CN|39|0
Parker|Colorado|US|231|47
Mughal Sarāi||IN|48|1
Västerbotten||SE|1315|57
Heguan|Shandong|CN|34|0
Itoman||JP|685|3
El Khroub||DZ|665|32
Mogi Mirim|São Paulo|BR|29|4
Shāmli||IN|48|1
Los Rastrojos||VE|509|27
Mzuzu||MW|1636|159
Breña||PE|921|30
Kikwit|Kwilu|CD|1637|49
Hamada||JP|1006|3
Gulu||UG|1638|111
Peñaflor|Santiago Metropolitan|CL|18|45
Ávila|Castille and León|ES|410|18
Hashimoto||JP|587|3
Magong||TW|6|39
Aloha|Oregon|US|320|17
Sakaidechō||JP|626|3
Juegang|Jiangsu|CN|30|0
Joensuu||FI|1639|93
Kangar|Perlis|MY|1640|41
Vannes||FR|372|16
Abaetetuba|Pará|BR|285|101
Doetinchem||NL|482|40
Bad Homburg vor der Höhe|Hesse|DE|202|6
Sorgun||TR|1418|10
Annaka||JP|589|3
Saginaw|Michigan|US|185|85
Willich|North Rhine-Westphalia|DE|50|6
Erdenet|Orhon|MN|1641|183
Sartrouville||FR|33|16
Maisons-Alfort||FR|33|16
Sangju||KR|477|19
Vratsa||BG|1642|87
Kulai|Johor|MY|368|41
Cypress|California|US|22|17
Gravesend|England|GB|7|9
Hinganghāt||IN|28|1
Segovia|Castille and León|ES|410|18
Eastleigh||GB|7|9
Murray|Utah|US|340|47
Northern Territory||AU|1062|266
Slavonski Brod||HR|1643|127
Corsica||FR|1633|16
Dundee|KwaZulu-Natal|ZA|144|23
Frankfurt (Oder)|Brandenburg|DE|450|6
Villupuram||IN|72|1
Maysan||IQ|840|29
Amalner||IN|28|1
Nōgata||JP|219|3
Shixing|Guangdong|CN|20|0
Meaux||FR|33|16
Piet Retief||ZA|792|23
Mikhaylovsk|Stavropol Kray|RU|609|8
Dongdu|Shandong|CN|34|0
Çubuk||TR|24|10
Kotlas|Arkhangelskaya|RU|616|8
Cuyahoga Falls|Ohio|US|125|2
Guelmim||MA|1644|37
Bagalkot||IN|95|1
Eastern Province||SA|349|34
Meikle Earnock||GB|240|9
Coeur d'Alene|Idaho|US|780|17
Bloomfield|New Jersey|US|140|2
Gapyeong||KR|131|19
Phuthaditjhaba||ZA|538|23
Tellicherry||IN|280|1
Narasaraopet||IN|174|1
Jitra|Kedah|MY|870|41
São Bento do Sul|Santa Catarina|BR|361|4
Harrisburg|Pennsylvania|US|148|2
Batticaloa||LK|1490|106
General Trias||PH|218|11
Yanjia|Chongqing|CN|38|0
Verkhnyaya Pyshma|Sverdlovsk Oblast|RU|233|36
Kunduz||AF|1645|76
Blois||FR|469|16
Dongkan|Jiangsu|CN|30|0
Emden|Lower Saxony|DE|152|6
Mérida|Extremadura|ES|733|18
Talnakh|Krasnoyarsk Krai|RU|322|128
Bo||SL|1646|163
Jiuquan|Gansu|CN|106|0
Covina|California|US|22|17
Teluk Intan|Perak|MY|414|41
Chino|Nagano|JP|598|3
Moriya||JP|390|3
Itaúna|Minas Gerais|BR|118|4
Lichuan|Hubei|CN|27|0
Ahmadpur East||PK|85|13
Bonāb||IR|293|20
Los Baños||PH|218|11
Primorje-Gorski Kotar||HR|1096|127
Nāgaur||IN|151|1
Mikhaylovka|Volgograd Oblast|RU|301|156
Neu-Ulm|Bavaria|DE|86|6
Solnechnogorsk|Moscow Oblast|RU|215|8
Wusu|Xinjiang|CN|124|0
Álvaro Obregón|Mexico City|MX|3|5
Hervey Bay|Queensland|AU|122|98
Felgueiras|Porto|PT|783|65
Tríkala||GR|1093|59
Sumenep|East Java|ID|193|12
Lanxi|Heilongjiang|CN|57|0
Nawāda||IN|223|1
Brive-la-Gaillarde||FR|268|16
Collierville|Tennessee|US|338|7
Summerville|South Carolina|US|387|2
Matera||IT|1150|14
Miyang|Yunnan|CN|93|0
Lingen|Lower Saxony|DE|152|6
Arles||FR|213|16
San Severo||IT|300|14
Manfalūţ||EG|682|22
Jiangzhuang|Shandong|CN|34|0
Beichengqu|Inner Mongolia|CN|179|0
Beauvais||FR|226|16
Sheboygan|Wisconsin|US|247|7
Krathum Baen||TH|1647|38
São Mateus|Espírito Santo|BR|536|4
Acton||GB|7|9
Middletown|Ohio|US|125|2
Aspen Hill|Maryland|US|206|2
Bethlehem|Free State|ZA|538|23
Quibdó||CO|1648|21
Yeongam||KR|648|19
Arsen’yev|Primorye|RU|433|125
Erftstadt|North Rhine-Westphalia|DE|50|6
Dunwoody|Georgia|US|224|2
Shahre Jadide Andisheh||IR|14|20
Mbandaka|Équateur|CD|1649|49
Xinzhi|Shanxi|CN|111|0
Châteauroux||FR|469|16
Racibórz||PL|286|24
Ambarawa|Central Java|ID|216|12
Mangere|Auckland|NZ|531|118
Licheng|Jiangsu|CN|30|0
Jahānābād||IN|223|1
Chalisgaon||IN|28|1
Mutsu||JP|688|3
Sham Shui Po||HK|1650|43
Kowloon City||HK|1651|43
Lam Tin||HK|1652|43
Kennedy Town||HK|276|43
Neubrück|North Rhine-Westphalia|DE|50|6
Okigwe||NG|1225|15
Huntington|West Virginia|US|854|2
Washington||GB|7|9
Rivera||UY|1653|136
Basel-City||CH|886|82
Guanajuato||MX|307|5
Maricopa|Arizona|US|154|75
Výronas||GR|165|59
Al Khafjī||SA|349|34
Fredericton|New Brunswick|CA|1159|238
Cholet||FR|352|16
Cuenca|Castille-La Mancha|ES|495|18
Braintree||GB|7|9
Buxar||IN|223|1
Zhoucheng|Shandong|CN|34|0
Uzlovaya|Tula Oblast|RU|515|8
Honchō|Chiba|JP|314|3
Fréjus||FR|213|16
Będzin||PL|286|24
Concepción del Uruguay|Entre Rios|AR|835|50
Cái Răng||VN|971|31
La Chorrera||PA|1497|150
Iriga City||PH|542|11
Aqaba||JO|1654|103
Aurangābād|Bihar|IN|223|1
Modica||IT|249|14
Kampen||NL|719|40
Sāhibganj||IN|380|1
Caidian|Hubei|CN|27|0
Semporna|Sabah|MY|549|122
Bakhmut|Donetsk|UA|373|26
Jataí|Goiás|BR|333|4
São João da Boa Vista|São Paulo|BR|29|4
Lorena|São Paulo|BR|29|4
Apopka|Florida|US|62|2
Pantin||FR|33|16
Santa Cruz do Capibaribe|Pernambuco|BR|275|84
Zgierz||PL|360|24
Pyin Oo Lwin||MM|425|44
Teramo||IT|763|14
Tripura||IN|1151|1
Bhola||BD|1169|25
Shepparton|Victoria|AU|56|86
Pandharpur||IN|28|1
Fianarantsoa||MG|1655|96
Hamilton|Scotland|GB|240|9
Behbahān||IR|419|20
São Sebastião|São Paulo|BR|29|4
Hindaun||IN|151|1
Tucuruí|Pará|BR|285|101
Wheaton|Maryland|US|206|2
Agder||NO|1420|121
Embu-Guaçu|São Paulo|BR|29|4
Mishawaka|Indiana|US|299|115
Darnah||LY|1656|94
Xiuyan|Liaoning|CN|52|0
Ad Dawādimī||SA|17|34
Saint-Brieuc||FR|372|16
Tomigusuku||JP|685|3
Mikkeli||FI|1657|93
Luohuang|Chongqing|CN|38|0
Benue State||NG|1045|15
Volzhsk|Mariy-El Republic|RU|741|8
Iwade||JP|587|3
Shangsi|Guangxi|CN|211|0
Ibbenbüren|North Rhine-Westphalia|DE|50|6
Weert||NL|680|40
Passau|Bavaria|DE|86|6
Gävleborg||SE|1386|57
Sapiranga|Rio Grande do Sul|BR|212|4
Cerignola||IT|300|14
Torrelavega|Cantabria|ES|930|18
Madīnat Ḩamad||BH|1658|223
Prilep||MK|1659|149
Trani||IT|300|14
Changtu|Liaoning|CN|52|0
Khabarovsk Vtoroy|Khabarovsk|RU|448|125
Huashan|Jiangsu|CN|30|0
Langenhagen|Lower Saxony|DE|152|6
Kogalym|Khanty-Mansia|RU|642|36
Newark|Ohio|US|125|2
Pasragad Branch||IR|594|20
Khargone||IN|129|1
Margahayukencana|West Java|ID|136|12
Elda|Valencia|ES|342|18
Anan||JP|743|3
Anlu|Hubei|CN|27|0
Schwerte|North Rhine-Westphalia|DE|50|6
Siena||IT|347|14
Yilan|Heilongjiang|CN|57|0
El Pueblito|Querétaro|MX|493|5
Saint-Gilles||BE|78|48
Galesong|South Sulawesi|ID|328|55
Biała Podlaska||PL|611|24
Pará de Minas|Minas Gerais|BR|118|4
Linjiang|Chongqing|CN|38|0
Offa||NG|569|15
Şabyā||SA|1202|34
Parli Vaijnāth||IN|28|1
Montauban||FR|269|16
Speyer|Rheinland-Pfalz|DE|319|6
Minamiuonuma||JP|481|3
Guasave|Sinaloa|MX|470|116
Charleville-Mézières||FR|264|16
Woerden||NL|629|40
South Ostrobothnia||FI|1503|93
Albi||FR|269|16
Kishanganj||IN|223|1
Katunayaka||LK|238|106
Alexandria|Louisiana|US|323|7
Takizawa||JP|698|3
Guiping|Guangxi|CN|211|0
Pula||HR|1660|127
Nanto-shi||JP|640|3
Shiroi||JP|314|3
San Martín Department||PE|1661|30
San Francisco del Rincón|Guanajuato|MX|307|5
Fu’an|Fujian|CN|103|0
Hidaka||JP|250|3
Satte||JP|250|3
Collado-Villalba|Madrid|ES|23|18
Sikasso||ML|1662|141
Kırıkhan||TR|908|10
Qaraçuxur||AZ|117|102
Dipolog||PH|737|11
Mainpuri||IN|48|1
Krymsk|Krasnodar Krai|RU|403|8
Khāmgaon||IN|28|1
Drohobych|Lviv|UA|484|26
Brentwood|England|GB|7|9
Kuandian|Liaoning|CN|52|0
Rouissat||DZ|1345|32
Bisceglie||IT|300|14
Bel Air South|Maryland|US|206|2
Campo Mourão|Paraná|BR|235|4
Poyang|Jiangxi|CN|164|0
Yongfeng|Hunan|CN|113|0
Gongchangling|Liaoning|CN|52|0
Acerra||IT|205|14
Ercolano||IT|205|14
Cheremkhovo|Irkutsk Oblast|RU|436|135
Jimo|Shandong|CN|34|0
Heidenheim an der Brenz|Baden-Wurttemberg|DE|102|6
Cerro de Pasco||PE|1663|30
Damietta||EG|1664|22
Matadi|Bas-Congo|CD|1665|49
Melipilla|Santiago Metropolitan|CL|18|45
Tarbes||FR|269|16
Aguachica||CO|804|21
Texas City|Texas|US|36|7
Berrouaghia||DZ|1256|32
Nakatsugawa||JP|565|3
Negapatam||IN|72|1
Dalarna||SE|1666|57
Fontenay-sous-Bois||FR|33|16
Esher||GB|7|9
Goh-Djiboua||CI|1526|56
Ozamiz City||PH|547|11
Peine|Lower Saxony|DE|152|6
Miyakojima||JP|685|3
Florin|California|US|22|17
Martinique||MQ|940|250
Vestfold||NO|1413|121
Chilakalūrupet||IN|174|1
Baiquan|Heilongjiang|CN|57|0
Gudiyatham||IN|72|1
Tetovo||MK|1667|149
Twin Falls|Idaho|US|780|201
Bay of Plenty||NZ|1178|118
Ash Shaţrah||IQ|749|29
Lubango||AO|1584|73
Fethiye||TR|1668|10
Atambua|East Nusa Tenggara|ID|915|55
Makrāna||IN|151|1
Évry||FR|33|16
Jacmel||HT|1669|105
Jiangyan|Jiangsu|CN|30|0
Zhigulëvsk|Samara Oblast|RU|272|112
Ebonyi State||NG|1556|15
Shiguai|Inner Mongolia|CN|179|0
Vihari||PK|85|13
Suwa||JP|598|3
Kisii||KE|1670|64
Reigate||GB|7|9
Bahlā’||OM|1472|139
Mizuho||JP|565|3
Agía Paraskeví||GR|165|59
Thurgau||CH|1671|82
Roslavl’|Smolensk Oblast|RU|663|8
Portuguesa||VE|1398|27
Bānswāra||IN|151|1
Porvoo||FI|171|93
Fuyang|Zhejiang|CN|53|0
Hamura||JP|5|3
Haining|Zhejiang|CN|53|0
Cava Dè Tirreni||IT|205|14
Shankou|Guangxi|CN|211|0
Konan|Shiga|JP|690|3
Abengourou||CI|1672|56
Baraut||IN|48|1
Closepet||IN|95|1
Cachoeira do Sul|Rio Grande do Sul|BR|212|4
Pan’an|Gansu|CN|106|0
Dunstable||GB|7|9
Shūshtar||IR|419|20
Kamalia||PK|85|13
Trenčín||SK|1673|126
San Juan|Loreto|PE|671|30
Himimachi||JP|640|3
Carpi Centro||IT|326|14
Esuk Oron||NG|846|15
Khomeyn||IR|605|20
Azimpur||BD|8|25
Lacs District||CI|668|56
Imola||IT|326|14
South Pyongan||KP|1063|53
Watampone|South Sulawesi|ID|328|55
Bagheria||IT|249|14
Sinan||KR|648|19
Mengcheng Chengguanzhen|Anhui|CN|115|0
Country Club|Florida|US|62|2
Wangkui|Heilongjiang|CN|57|0
Desē||ET|1135|70
Xinhe|Shandong|CN|34|0
Shima|Chongqing|CN|38|0
Belleville|Ontario|CA|89|35
Velletri||IT|31|14
Manfredonia||IT|300|14
Kalyani||IN|97|1
Az Zulfī||SA|17|34
Miryang||KR|434|19
Heerhugowaard||NL|116|40
Galátsi||GR|165|59
Aversa||IT|205|14
Aranjuez|Madrid|ES|23|18
Rechytsa||BY|562|83
Tadpatri||IN|174|1
Berrechid||MA|166|37
Okaya||JP|598|3
Borovichi|Novgorod Oblast|RU|863|8
San Miguel de Allende|Guanajuato|MX|307|5
Clamart||FR|33|16
San José del Cabo|Baja California Sur|MX|975|116
Madison|Alabama|US|327|7
San Jacinto|California|US|22|17
Calumpit||PH|241|11
Morecambe||GB|7|9
Marseille 10||FR|213|16
Fengping|Yunnan|CN|93|0
Cumbernauld||GB|240|9
Chalkída||GR|1367|59
Châlons-en-Champagne||FR|264|16
Redhill||GB|7|9
Mansfield|Ohio|US|125|2
El Progreso||HN|1674|117
Évora||PT|1675|65
Kapūrthala||IN|248|1
Central Coast|New South Wales|AU|47|72
Hattiesburg|Mississippi|US|498|7
Maradi||NE|1676|153
Bangka–Belitung Islands||ID|1377|12
Sopron||HU|1138|61
North Bay|Ontario|CA|89|35
Rijswijk||NL|312|40
Santo Antônio de Jesus|Bahia|BR|155|63
Chengxian Chengguanzhen|Gansu|CN|106|0
Suzaka||JP|598|3
Horsham||GB|7|9
Petroúpolis||GR|165|59
Nsukka||NG|624|15
Nguru||NG|1483|15
Frontera|Coahuila|MX|453|52
Paijat-Hame||FI|1216|93
Welland|Ontario|CA|89|35
Saint-Hyacinthe|Quebec|CA|183|35
Wylie|Texas|US|36|7
Kleve|North Rhine-Westphalia|DE|50|6
Kingstown||VC|1677|317
Columbus|Indiana|US|299|115
Kirishi|Leningradskaya Oblast'|RU|664|8
Xuantan|Sichuan|CN|39|0
Jiehu|Shandong|CN|34|0
Trollhättan||SE|397|57
Hadejia||NG|1283|15
Smyrna|Tennessee|US|338|7
Charlottesville|Virginia|US|190|2
Linjiang|Jilin|CN|83|0
Dīsa||IN|108|1
Kohima||IN|1422|1
Bihać||BA|204|134
Trujillo Alto||PR|1678|147
Tantou|Fujian|CN|103|0
Ponticelli||IT|205|14
Poprad||SK|1343|126
Ezhva|Komi|RU|828|8
Turkistan||KZ|1679|74
Imereti||GE|1115|145
Xiaoshi|Liaoning|CN|52|0
Ravensburg|Baden-Wurttemberg|DE|102|6
Ełk||PL|808|24
Arao||JP|379|3
Liski|Voronezh Oblast|RU|343|8
Betūl||IN|129|1
Nahāvand||IR|594|20
Kāraikkudi||IN|72|1
Whitby|Ontario|CA|89|35
Saanich|British Columbia|CA|281|110
Halton Hills|Ontario|CA|89|35
Lacey|Washington|US|178|17
Imo State||NG|1225|15
Miyoshi|Hiroshima|JP|260|3
Narbonne||FR|269|16
Bajos de Haina||DO|1128|66
Putra Heights|Selangor|MY|345|41
Frechen|North Rhine-Westphalia|DE|50|6
Nkongsamba||CM|406|58
Goshogawara||JP|688|3
Yumbo||CO|170|21
Staines||GB|7|9
Bayramaly||TM|1404|161
Elmshorn|Schleswig-Holstein|DE|386|6
Baní|Peravia|DO|1680|66
Lapland||FI|865|93
Okap||HT|1681|105
Don Torcuato|Buenos Aires|AR|243|33
Eger||HU|1610|61
Kedungwaru|East Java|ID|193|12
Yalta|Crimea|UA|786|164
Temerluh|Pahang|MY|639|41
Świętochłowice||PL|286|24
Eilat||IL|805|77
Saint-Malo||FR|372|16
Jinjiang|Hainan|CN|402|0
Serpong|West Java|ID|136|12
Yunmen|Chongqing|CN|38|0
Wushan|Gansu|CN|106|0
Heishan|Liaoning|CN|52|0
Errachidia||MA|1682|37
Sérres||GR|618|59
San Vicent del Raspeig|Valencia|ES|342|18
Carora||VE|509|27
Valera||VE|1683|27
Tōkamachi||JP|481|3
Batley||GB|7|9
Kannapolis|North Carolina|US|181|2
Laval|Pays de la Loire|FR|352|16
Hyères||FR|213|16
Ciudad Satelite||PE|421|30
Solothurn||CH|1684|82
Pruszków||PL|51|24
Léogâne||HT|207|105
Pengcheng|Hebei|CN|76|0
Puerto Madryn|Chubut|AR|1165|218
Wenjiang|Sichuan|CN|39|0
Balāngīr||IN|318|1
Vyaz’ma|Smolensk Oblast|RU|663|8
Ōami||JP|314|3
Paranavaí|Paraná|BR|235|4
Hawassa||ET|1685|70
Cabo San Lucas|Baja California Sur|MX|975|116
Shima|Fujian|CN|103|0
Mukō||JP|208|3
Mingguang|Anhui|CN|115|0
Kymenlaakso||FI|1361|93
Rio de Mouro|Lisbon|PT|199|65
Ninghai|Zhejiang|CN|53|0
Newfoundland Time|St. John's|CA||261
Binghamton|New York|US|25|2
Darhan|Darhan Uul|MN|1686|183
João Monlevade|Minas Gerais|BR|118|4
Sibolga|North Sumatra|ID|257|12
Kasserine||TN|1687|91
Ijebu-Igbo||NG|710|15
Şirvan||AZ|1688|102
Dolisie||CG|1689|144
Songea||TZ|1690|46
Naka||JP|390|3
Genteng|East Java|ID|193|12
Odivelas|Lisbon|PT|199|65
Amparo|São Paulo|BR|29|4
Bitonto||IT|300|14
Moroni||KM|1691|244
Daoukro||CI|668|56
Bohicon||BJ|1692|100
Wellingborough||GB|7|9
Hatogaya-honchō||JP|250|3
Clacton-on-Sea||GB|7|9
Hajiawa||IQ|499|29
Kuqa|Xinjiang|CN|124|0
Nazarovo|Krasnoyarsk Krai|RU|322|128
Mazara del Vallo||IT|249|14
Mthatha||ZA|389|23
Klimovsk|Moscow Oblast|RU|215|8
Matão|São Paulo|BR|29|4
Cadereyta Jiménez|Nuevo León|MX|321|52
Valle de Santiago|Guanajuato|MX|307|5
Chaihe|Heilongjiang|CN|57|0
Datia||IN|129|1
Turda||RO|666|28
Saint Andrews||GB|240|9
Bacabal|Maranhão|BR|383|42
Minggang|Henan|CN|74|0
Tangzhai|Anhui|CN|115|0
Xunyang|Shaanxi|CN|45|0
Dunfermline||GB|240|9
Lesnoy|Sverdlovsk Oblast|RU|233|36
Caçapava|São Paulo|BR|29|4
Cadereyta|Nuevo León|MX|321|52
Yanghe|Ningxia|CN|567|0
Gedangan|East Java|ID|193|12
Uromi||NG|457|15
Anyama||CI|159|56
Kırklareli||TR|1392|10
Kafr az Zayyāt||EG|660|22
Medina Estates||GH|91|71
Dongfeng|Jilin|CN|83|0
Al Bayḑā’||LY|1693|94
San Mateo Atenco|México|MX|110|5
Kudamatsu||JP|781|3
Berëzovskiy|Kuzbass|RU|430|146
Jiang’an|Sichuan|CN|39|0
Zhenlai|Jilin|CN|83|0
Estelí||NI|1694|124
Venice||IT|288|14
Valparai||IN|72|1
Mollet del Vallès|Catalonia|ES|182|18
Shuangfengqiao|Chongqing|CN|38|0
Ponorogo|East Java|ID|193|12
Kovilpatti||IN|72|1
Vaniyambadi||IN|72|1
Gorno-Altaysk|Altai|RU|1695|160
Ksar el Boukhari||DZ|1256|32
Rastatt|Baden-Wurttemberg|DE|102|6
Songjianghe|Jilin|CN|83|0
Bletchley||GB|7|9
Arujá|São Paulo|BR|29|4
Aveiro||PT|1696|65
Gafsa||TN|1697|91
Chimaltenango||GT|1698|68
Apex|North Carolina|US|181|2
Keighley||GB|7|9
Yenangyaung||MM|1600|44
Bhandāra||IN|28|1
Cruzeiro|São Paulo|BR|29|4
Birnin Kebbi||NG|1699|15
Luorong|Guangxi|CN|211|0
Patrocínio|Minas Gerais|BR|118|4
County of Osijek-Baranja||HR|1389|127
Três Rios|Rio de Janeiro|BR|59|4
Lüeyang Chengguanzhen|Shaanxi|CN|45|0
Roha||IN|28|1
Bebedouro|São Paulo|BR|29|4
Montero||BO|344|89
Wenling|Zhejiang|CN|53|0
Nizhyn|Chernihiv Oblast|UA|841|26
Děčín||CZ|1299|62
Woolwich||GB|7|9
Wandsworth||GB|7|9
Twickenham||GB|7|9
Kensington||GB|7|9
Ilford||GB|7|9
Hayes||GB|7|9
Hammersmith||GB|7|9
East Ham||GB|7|9
Ealing||GB|7|9
Bromley||GB|7|9
Walton upon Thames||GB|7|9
Stratford|England|GB|7|9
Fuqing|Fujian|CN|103|0
Saraburi||TH|1700|38
Caohe|Hubei|CN|27|0
Mangaldan||PH|582|11
Tomiya||JP|278|3
Muktsar||IN|248|1
Montemorelos|Nuevo León|MX|321|52
Gaoliu|Shandong|CN|34|0
Kampong Dungun|Perak|MY|414|41
Ixtapa-Zihuatanejo|Guerrero|MX|472|5
San Bartolomé de Tirajana|Canary Islands|ES|400|138
Xinzhou|Hainan|CN|402|0
Nahariyya||IL|1542|77
Altoona|Pennsylvania|US|148|2
Düzce||TR|1701|10
Pingzhuang|Inner Mongolia|CN|179|0
Paignton||GB|7|9
Hannan||JP|114|3
Kamifukuoka||JP|250|3
Belorechensk|Krasnodar Krai|RU|403|8
Ishioka||JP|390|3
Huesca|Aragon|ES|382|18
Tianliu|Shandong|CN|34|0
São Cristóvão|Sergipe|BR|599|120
Planeta Rica||CO|871|21
Vittoria||IT|249|14
Lushar|Qinghai|CN|416|0
Wanggou|Jiangsu|CN|30|0
Fengkou|Hubei|CN|27|0
Rabak||SD|1087|54
Luckeesarai||IN|223|1
An Nuqat al Khams||LY|1314|94
Bārmer||IN|151|1
Murādnagar||IN|48|1
Karlovy Vary||CZ|1518|62
Alfenas|Minas Gerais|BR|118|4
Zugdidi||GE|1702|145
Tinsukia||IN|471|1
Santa Cruz Xoxocotlán|Oaxaca|MX|888|5
Nonoichi||JP|511|3
Liuhe|Jilin|CN|83|0
Krasnokamensk|Zabaykalskiy (Transbaikal) Kray|RU|697|211
Shahdol||IN|129|1
Hanyin Chengguanzhen|Shaanxi|CN|45|0
Puertollano|Castille-La Mancha|ES|495|18
Nghệ An Province||VN|1209|31
Uvira|South Kivu|CD|1509|69
Manjeri||IN|280|1
Mahobā||IN|48|1
Värmland||SE|1517|57
Kentau|Turkistan|KZ|1679|74
Comoé District||CI|1672|56
Wacheng|Henan|CN|74|0
Ijuí|Rio Grande do Sul|BR|212|4
Calvià|Balearic Islands|ES|107|18
Kariya|Hyōgo|JP|197|3
Annecy||FR|191|16
Los Ríos||EC|1411|67
Duoba|Qinghai|CN|416|0
Cung Kiệm||VN|1703|31
Arayat||PH|241|11
Arauca||CO|1704|21
Shaozhuang|Shandong|CN|34|0
Al Jazirah||SD|1109|54
Malakal||SS|1705|169
Políchni||GR|618|59
Bergama||TR|130|10
Al Ḩayy||IQ|853|29
Sasolburg||ZA|538|23
Ciranjang-hilir|West Java|ID|136|12
Tailai|Heilongjiang|CN|57|0
Lishi|Chongqing|CN|38|0
Surigao||PH|807|11
Gallarate||IT|123|14
Porirua|Wellington Region|NZ|258|118
Chengyang|Shandong|CN|34|0
Whangarei|Northland|NZ|1706|118
Sanchazi|Jilin|CN|83|0
Anamur||TR|492|10
Västernorrland||SE|1562|57
Daxu|Jiangsu|CN|30|0
Simpang Empat|Perak|MY|414|41
Altamira|Pará|BR|285|229
Khemis Miliana||DZ|1707|32
Kindia||GN|1708|97
Qaraqash|Xinjiang|CN|124|0
Contai||IN|97|1
Taihe|Chongqing|CN|38|0
Lianyuan|Hunan|CN|113|0
Timashëvsk|Krasnodar Krai|RU|403|8
Ramos Arizpe|Coahuila|MX|453|52
La Goulette||TN|222|91
Nūrābād|Lorestan Province|IR|803|20
Naqadeh||IR|552|20
Quillacollo||BO|466|89
Severomorsk|Murmansk|RU|669|8
Ostrołęka||PL|51|24
Arganda|Madrid|ES|23|18
Pindiga||NG|1134|15
Starachowice||PL|879|24
Miyako||JP|698|3
Sangrūr||IN|248|1
San Felipe|Valparaiso|CL|762|45
Wuxi|Hunan|CN|113|0
Paracatu|Minas Gerais|BR|118|4
Domodedovo|Moscow Oblast|RU|215|8
Qipan|Jiangsu|CN|30|0
Reyhanlı||TR|908|10
Rovigo||IT|288|14
Slutsk||BY|1060|83
Carpina|Pernambuco|BR|275|84
Futtsu||JP|314|3
Mahajanga||MG|1709|96
Trang||TH|1710|38
Teplice||CZ|1299|62
Tangxiang|Chongqing|CN|38|0
Mufulira||ZM|959|109
Huinan|Jilin|CN|83|0
Vyshniy Volochëk|Tver Oblast|RU|580|8
Tarawa|Gilbert Islands|KI|1711|288
Tagawa||JP|219|3
Beimeng|Shandong|CN|34|0
Yūki||JP|390|3
Minokamo||JP|565|3
Saint Catherine Parish||JM|1349|168
Limón||CR|1712|162
Sassandra-Marahoue||CI|1173|56
Luoyang|Fujian|CN|103|0
Ness Ziona||IL|814|77
Bamiantong|Heilongjiang|CN|57|0
Ende|East Nusa Tenggara|ID|915|55
Huanren|Liaoning|CN|52|0
Qionghu|Hunan|CN|113|0
Pollachi||IN|72|1
Miura||JP|71|3
North Vancouver|British Columbia|CA|281|110
Angono||PH|218|11
Deoband||IN|48|1
Vila-real|Valencia|ES|342|18
Huanan|Heilongjiang|CN|57|0
Iguatu|Ceará|BR|175|42
Zarzis||TN|1713|91
Anapa|Krasnodar Krai|RU|403|8
Azzaba||DZ|1185|32
San Juan Bautista||VE|1714|27
Neyyāttinkara||IN|280|1
Azare||NG|1017|15
Bentonville|Arkansas|US|451|7
Rhodes||GR|1715|59
Zhangjiagang|Jiangsu|CN|30|0
Tāndā|Uttar Pradesh|IN|48|1
Xiaolingwei|Jiangsu|CN|30|0
Sabanalarga|Atlántico|CO|283|21
Mediaş||RO|1037|28
Roermond||NL|680|40
Chinchiná||CO|738|21
Ganshui|Chongqing|CN|38|0
Sittingbourne||GB|7|9
Jaboatão|Pernambuco|BR|275|84
Buguruslan|Orenburg Oblast|RU|468|36
Marano di Napoli||IT|205|14
Jimma||ET|1019|70
South Aegean||GR|1715|59
Yaoji|Jiangsu|CN|30|0
Qiantang|Chongqing|CN|38|0
Mengyin|Shandong|CN|34|0
Babahoyo|Los Ríos|EC|1411|67
Baranoa||CO|283|21
Pordenone||IT|732|14
Dörtyol||TR|908|10
Jietou|Yunnan|CN|93|0
Bayiji|Jiangsu|CN|30|0
Nichinan||JP|658|3
Azuay||EC|923|67
Susono||JP|374|3
Paju||KR|131|19
Pyeongtaek||KR|131|19
Uiwang||KR|131|19
Noksan||KR|590|19
North Hamgyong||KP|1226|53
Shangkou|Shandong|CN|34|0
Chilca||PE|755|30
Alta Verapaz||GT|1716|68
Užice||RS|90|79
Zawiercie||PL|286|24
Unaizah||SA|560|34
Ras Tanura||SA|349|34
Al Līth||SA|96|34
Khulayş||SA|96|34
Ligezhuang|Shandong|CN|34|0
Amora|Setúbal|PT|1170|65
Jūrmala||LV|1717|172
Dashitou|Jilin|CN|83|0
Kishorganj||BD|8|25
Valvedditturai||LK|1189|106
Martin||SK|1410|126
Severn|Maryland|US|206|2
Huanghua|Shandong|CN|34|0
Viacha||BO|497|89
Blacksburg|Virginia|US|190|2
Qingyang|Shandong|CN|34|0
Noshiro||JP|650|3
Corroios|Setúbal|PT|1170|65
Slobozia||RO|1427|28
Victorias||PH|377|11
Babu|Guangxi|CN|211|0
San José Pinula||GT|161|68
Bārān||IN|151|1
Votuporanga|São Paulo|BR|29|4
Fryazevo|Moscow Oblast|RU|215|8
Abū Tīj||EG|682|22
Hikari||JP|781|3
La Libertad|Guayas|EC|229|67
Tagbilaran City||PH|393|11
Yebaishou|Liaoning|CN|52|0
Yaritagua||VE|1718|27
Huaiyuan Chengguanzhen|Anhui|CN|115|0
Chichicastenango||GT|1719|68
Shiraoka||JP|250|3
Gölcük||TR|764|10
Bondy||FR|33|16
Mbouda||CM|1089|58
Saint Peter Port||GG|1720|334
Wesley Chapel|Florida|US|62|2
Taungoo||MM|1162|44
Waitakere|Auckland|NZ|531|118
Utrera|Andalusia|ES|149|18
Musoma||TZ|1721|46
Bianzhuang|Shandong|CN|34|0
Böblingen|Baden-Wurttemberg|DE|102|6
Paragominas|Pará|BR|285|101
Dhamtari||IN|439|1
Acireale||IT|249|14
Suyangshan|Jiangsu|CN|30|0
Tuban|East Java|ID|193|12
Tiruchengode||IN|72|1
Kitaibaraki||JP|390|3
Hepingjie|Jilin|CN|83|0
York|Pennsylvania|US|148|2
Tultepec|México|MX|110|5
Liuxin|Jiangsu|CN|30|0
Huehuetenango||GT|1722|68
Caoqiao|Jiangsu|CN|30|0
El Centro|California|US|22|17
Chīrāla||IN|174|1
Livny|Oryol oblast|RU|659|8
Le Blanc-Mesnil||FR|33|16
Lins|São Paulo|BR|29|4
Rosarito|Baja California|MX|292|131
Fuchūchō||JP|260|3
Jharia||IN|380|1
Villejuif||FR|33|16
Ningde|Fujian|CN|103|0
Akot||IN|28|1
Cleveland|Tennessee|US|338|2
Selva Alegre||PE|421|30
Fengrun|Hebei|CN|76|0
Jaboticabal|São Paulo|BR|29|4
Yasu||JP|690|3
Valle de La Pascua||VE|1539|27
Bolvadin||TR|1092|10
Kebomas|East Java|ID|193|12
Rajpura||IN|248|1
Madgaon||IN|1191|1
Pedro Juan Caballero||PY|1723|108
Horad Zhodzina||BY|1060|83
Sattahip||TH|965|38
Chomutov||CZ|1299|62
Saint Croix||VI|1724|291
Scafati||IT|205|14
North Bethesda|Maryland|US|206|2
Beaumont|California|US|22|17
Kunyang|Zhejiang|CN|53|0
Ōi||JP|250|3
Taoyuan|Taiwan|TW|6|39
Taitung||TW|6|39
Pingtung||TW|6|39
Miaoli||TW|6|39
Zhubei||TW|6|39
Chiayi||TW|6|39
Chang-hua||TW|6|39
Toufen||TW|6|39
Zhudong||TW|6|39
Caotun||TW|6|39
Xihu||TW|6|39
Zhushan||TW|6|39
Chaozhou|Taiwan|TW|6|39
Karangsembung|West Java|ID|136|12
Sardārshahr||IN|151|1
Encarnación||PY|1725|108
Mayiladuthurai||IN|72|1
Yartsevo|Smolensk Oblast|RU|663|8
Tianzhuang|Shandong|CN|34|0
Wanning|Hainan|CN|402|0
Kot Addu||PK|85|13
Krasnokamsk|Perm Krai|RU|309|36
Al Khābūrah||OM|1198|139
Tarub|Central Java|ID|216|12
Red Sea||SD|912|54
Zile||TR|1155|10
Jihlava||CZ|1378|62
Lincheng|Hainan|CN|402|0
Borgou||BJ|1502|100
Bakıxanov||AZ|117|102
Nkpor||NG|731|15
Shikang|Guangxi|CN|211|0
Kankan||GN|1726|97
Batu|East Java|ID|193|12
Guadeloupe||GP|1727|242
Fenggang|Jiangxi|CN|164|0
Salaqi|Inner Mongolia|CN|179|0
Tecate|Baja California|MX|292|131
Qurayyāt|Muscat|OM|121|139
Saint-Paul|Reunion|RE|855|209
Kāmthi||IN|28|1
Tākestān||IR|798|20
New Providence||BS|413|243
Picheng|Jiangsu|CN|30|0
Xunchang|Sichuan|CN|39|0
Midori||JP|589|3
Dharān||NP|1373|107
Sinnar||SD|1285|54
Renzhao|Shandong|CN|34|0
Los Ríos Region||CL|1161|45
Ono||JP|197|3
Bozüyük||TR|1728|10
Koforidua||GH|1729|71
Augusta|Georgia|US|224|2
Rohini||IN|35|1
Viçosa|Minas Gerais|BR|118|4
Tartagal|Salta|AR|535|155
Changli|Hebei|CN|76|0
Bibir Hat||BD|137|25
São Sebastião do Paraíso|Minas Gerais|BR|118|4
Bozeman|Montana|US|925|47
Ikere-Ekiti||NG|862|15
Fryazino|Moscow Oblast|RU|215|8
Kaihua|Yunnan|CN|93|0
Montego Bay||JM|1730|168
Jamjamāl||IQ|499|29
Yunmeng Chengguanzhen|Hubei|CN|27|0
Parādīp Garh||IN|318|1
Sahuayo de Morelos|Michoacán|MX|418|5
Zarinsk|Altai Krai|RU|426|160
Yangzhou|Shaanxi|CN|45|0
Japekrom||GH|1731|71
Rukban||JO|1732|103
Tateyama||JP|314|3
Santa Cruz del Quiché||GT|1719|68
Habiganj||BD|1085|25
Panabo||PH|370|11
Zahlé||LB|1733|123
Fribourg||CH|1734|82
Nyagan|Khanty-Mansia|RU|642|36
Paramagudi||IN|72|1
Lafiagi||NG|569|15
Yamato-Takada||JP|597|3
Settsu||JP|114|3
Sekimachi||JP|565|3
Kiyosu||JP|138|3
Imabari-shi||JP|519|3
Tagajō-shi||JP|278|3
Natori-shi||JP|278|3
Kesennuma||JP|278|3
Choshi||JP|314|3
Tsuchiura||JP|390|3
Tsukubamirai||JP|390|3
Kamisu||JP|390|3
Bandō||JP|390|3
Azumino||JP|598|3
Kashiba||JP|597|3
Imizu||JP|640|3
Musashimurayama||JP|5|3
Akishima||JP|5|3
Misato||JP|250|3
Niiza||JP|250|3
Kasuga||JP|219|3
Aizu-Wakamatsu||JP|602|3
Urasoe||JP|685|3
Uruma||JP|685|3
Jōsō||JP|390|3
Higashi-Matsuyama||JP|250|3
Kitamoto||JP|250|3
Tsurugashima||JP|250|3
Yachiyo||JP|314|3
Ōshū||JP|698|3
Daisen||JP|650|3
Toyoake||JP|138|3
Aisai||JP|138|3
Sado||JP|481|3
Fujiidera||JP|114|3
Kawachi-Nagano||JP|114|3
Sennan||JP|114|3
Shijōnawate||JP|114|3
Arashiyama||JP|208|3
Nagaoka|Kyoto|JP|208|3
Eniwa||JP|162|3
Fujimino||JP|250|3
Yame||JP|219|3
Tachikawa||JP|5|3
Sagamihara||JP|71|3
Ogōri||JP|219|3
Nagakute||JP|138|3
Munakata||JP|219|3
Kunitachi||JP|5|3
Kizugawa||JP|208|3
Katano||JP|114|3
Higashihiroshima||JP|260|3
Fujimi||JP|250|3
Ayase||JP|71|3
Aira||JP|449|3
Ama||JP|138|3
Kodaira||JP|5|3
Nishitōkyō||JP|5|3
Kiyose||JP|5|3
Jōyō||JP|208|3
Kamagaya||JP|314|3
Higashiōmi||JP|690|3
Usa||JP|516|3
Warabi||JP|250|3
Miyoshi|Aichi|JP|138|3
Itoshima||JP|219|3
Akiruno||JP|5|3
Shikokuchūō||JP|519|3
Narashino||JP|314|3
Sodegaura||JP|314|3
Echizen||JP|775|3
Tōkai||JP|138|3
Ebina||JP|71|3
Kyōtanabe||JP|208|3
Kyōtango||JP|208|3
Ōsaka-sayama||JP|114|3
Inagi||JP|5|3
Koganei||JP|5|3
Komae||JP|5|3
Sanyōonoda||JP|781|3
Shūnan||JP|781|3
Higashiyamato||JP|5|3
Fukutsu||JP|219|3
Setagaya||JP|5|3
Ōta-ku||JP|5|3
Adachi||JP|5|3
Itabashi||JP|5|3
Suginami-ku||JP|5|3
Ichikawa||JP|314|3
Kita-ku||JP|5|3
Shinjuku||JP|5|3
Toshima||JP|5|3
Meguro||JP|5|3
Sumida||JP|5|3
Minato|Tokyo|JP|5|3
Arakawa||JP|5|3
Taito||JP|5|3
Shibuya||JP|5|3
Owariasahi||JP|138|3
Fuchū|Hiroshima|JP|260|3
Tamba||JP|197|3
Nuuk|Sermersooq|GL|1735|304
Sevran||FR|33|16
Sơn Tây||VN|101|31
Qinggang|Heilongjiang|CN|57|0
Kimry|Tver Oblast|RU|580|8
Les Cayes||HT|1736|105
Tamanrasset||DZ|1737|32
Trinidad|Beni Department|BO|1738|89
Al Bāb||SY|407|60
Mariveles||PH|241|11
DeKalb|Illinois|US|84|7
Kuala Selangor|Selangor|MY|345|41
San Juan de los Morros||VE|1539|27
Osmanabad||IN|28|1
Smederevo||RS|90|79
Izmail|Odesa|UA|376|26
Jefferson City|Missouri|US|246|7
Barreiro|Setúbal|PT|1170|65
Blainville|Quebec|CA|183|35
Khushāb||PK|85|13
Matara||LK|1596|106
Standerton||ZA|792|23
Shakhtarsk|Donetsk|UA|373|26
Sungailiat|Bangka–Belitung Islands|ID|1377|12
Aruppukkottai||IN|72|1
Mīnāb||IR|776|20
Northwich||GB|7|9
Balsas|Maranhão|BR|383|42
Kampung Bukit Baharu|Melaka|MY|997|41
Wazirabad||PK|85|13
Dengbu|Jiangxi|CN|164|0
Isnā||EG|970|22
Boma|Bas-Congo|CD|1665|49
Itatiba|São Paulo|BR|29|4
Moca||DO|1739|66
Yangcun|Tianjin|CN|26|0
Zhicheng|Zhejiang|CN|53|0
Vidnoye|Moscow Oblast|RU|215|8
Norrbotten||SE|1740|57
Bharatpur|Bagmati Province|NP|153|107
Los Andes|Valparaiso|CL|762|45
Lulou|Jiangsu|CN|30|0
Binonga||PH|377|11
Prievidza||SK|1673|126
Chelles||FR|33|16
Porlamar||VE|1714|27
Guamúchil|Sinaloa|MX|470|116
Al Manāqil||SD|1109|54
Tokoname||JP|138|3
Kalamata||GR|1446|59
Cagnes-sur-Mer||FR|213|16
Bāruni||IN|223|1
La Victoria|Aragua|VE|294|27
Hurlingham|Buenos Aires|AR|243|33
Mazatenango||GT|1741|68
Guanyin|Sichuan|CN|39|0
Lancaster|England|GB|7|9
Puerto Padre||CU|1099|51
Mabai|Yunnan|CN|93|0
Kavála||GR|1331|59
Avellino||IT|205|14
Battaramulla South||LK|238|106
Nikšić||ME|1742|239
Chaniá||GR|1122|59
Bijnor||IN|48|1
Nanlong|Sichuan|CN|39|0
Aïn Touta||DZ|902|32
NIA Valencia||PH|547|11
Ghazni||AF|1743|76
Youxi|Chongqing|CN|38|0
Bekobod|Tashkent Region|UZ|1074|92
Kanchanaburi||TH|1744|38
Dera Ismail Khan||PK|420|13
Majene|West Sulawesi|ID|1745|55
Santa Inês|Maranhão|BR|383|42
Tulun|Irkutsk Oblast|RU|436|135
Abnūb||EG|682|22
Concord|New Hampshire|US|632|2
Anakapalle||IN|174|1
Fuding|Fujian|CN|103|0
Nong Khai||TH|1746|38
Cheria||DZ|527|32
Idlib||SY|1747|60
Changcheng|Shandong|CN|34|0
Shanwang|Shandong|CN|34|0
Abhar||IR|770|20
Pakse||LA|1748|216
Pervomaysk|Mykolaiv|UA|604|26
Caldas||CO|201|21
Marilao||PH|241|11
Mon Repos||TT|1749|230
Samut Sakhon||TH|1647|38
Tubarão|Santa Catarina|BR|361|4
Valjevo||RS|90|79
Gresik|East Java|ID|193|12
Chakwal||PK|85|13
Sewon|Yogyakarta|ID|533|12
Botou|Hebei|CN|76|0
Oued Zem||MA|1259|37
Sesvete||HR|157|127
Yacuiba||BO|1305|89
Saiki||JP|516|3
Dehdasht||IR|1519|20
Linares|Nuevo León|MX|321|52
Liuku|Yunnan|CN|93|0
Baoqing|Heilongjiang|CN|57|0
Najībābād||IN|48|1
Żoliborz||PL|51|24
Ivanteyevka|Moscow Oblast|RU|215|8
Nakhchivan||AZ|1750|102
Dohad||IN|108|1
Shizhai|Jiangsu|CN|30|0
San Fernando|Ilocos|PH|582|11
Chālūs||IR|895|20
Al Qūşīyah||EG|682|22
Al Jammālīyah||EG|684|22
Solok|West Sumatra|ID|441|12
Khāsh||IR|575|20
Jinggou|Shandong|CN|34|0
Birkhadem||DZ|65|32
Fanlou|Jiangsu|CN|30|0
Rāmgarh||IN|380|1
Chelghoum el Aïd||DZ|1751|32
Bandar Labuan|Sabah|MY|549|122
Granada||NI|1752|124
Legionowo||PL|51|24
Civitavecchia||IT|31|14
Yaracuy||VE|1718|27
Changle|Guangxi|CN|211|0
Sorsogon||PH|542|11
Kateríni||GR|618|59
Tanjay||PH|393|11
Donetsk|Rostov|RU|284|8
Kanta-Häme||FI|1468|93
Prescott Valley|Arizona|US|154|75
Santo Tomé|Santa Fe|AR|303|50
San Francisco|Cordoba|AR|254|50
Épinay-sur-Seine||FR|33|16
State College|Pennsylvania|US|148|2
Villa del Rosario||CO|461|21
Củ Chi||VN|133|31
Čair||MK|277|149
Jatibarang|West Java|ID|136|12
Miaojie|Yunnan|CN|93|0
Kaitong|Jilin|CN|83|0
Gelendzhik|Krasnodar Krai|RU|403|8
Zhangjiachuan|Gansu|CN|106|0
Kāvali||IN|174|1
Pingnan|Guangxi|CN|211|0
Monsanto|Santarém|PT|1753|65
Rio Tinto|Porto|PT|783|65
Sofala||MZ|968|95
Al Fqih Ben Çalah||MA|1259|37
Ben Arous||TN|1754|91
Mariano Roque Alonso||PY|1018|108
Dêqên|Tibet|CN|1313|0
Tarnobrzeg||PL|677|24
Luanshya||ZM|959|109
Lytkarino|Moscow Oblast|RU|215|8
Republic of Tyva||RU|1230|128
Dayrūţ||EG|682|22
Songyang|Henan|CN|74|0
Zhaozhou|Heilongjiang|CN|57|0
Yucheng|Shandong|CN|34|0
Fatehpur|Rajasthan|IN|151|1
Tønsberg||NO|1413|121
Alexandroupoli||GR|1331|59
Menemen||TR|130|10
Kingisepp|Leningradskaya Oblast'|RU|664|8
Kizlyar|Dagestan|RU|500|8
Shuikou|Guangdong|CN|20|0
Mādabā||JO|1755|103
Al-Khārijah||EG|1756|22
Viterbo||IT|31|14
Northern Borders Region||SA|1023|34
Bothaville||ZA|538|23
Battipaglia||IT|205|14
Chía||CO|766|21
Toukh||EG|325|22
Kazanlak||BG|1120|87
Kalininskiy|St.-Petersburg|RU|55|8
Neath||GB|335|9
Rho||IT|123|14
Shuangyang|Jilin|CN|83|0
Nianzishan|Heilongjiang|CN|57|0
Sanremo||IT|417|14
Buin|Santiago Metropolitan|CL|18|45
Kayin State||MM|1158|44
Al Manzalah||EG|684|22
San Fernando||TT|1749|230
Pingyin|Shandong|CN|34|0
Mayabeque||CU|1757|51
Qingshuping|Hunan|CN|113|0
Türkmenbaşy||TM|1581|161
Zhaobaoshan|Zhejiang|CN|53|0
Hushitai|Liaoning|CN|52|0
Castries||LC|1758|306
Silivri||TR|16|10
San Pedro de Jujuy|Jujuy|AR|769|225
Maldonado||UY|1759|136
Zhangji|Jiangsu|CN|30|0
Huoqiu Chengguanzhen|Anhui|CN|115|0
Mudu|Jiangsu|CN|30|0
Jangipur||IN|97|1
Fengyi|Yunnan|CN|93|0
Chusovoy|Perm Krai|RU|309|36
Nandu|Guangxi|CN|211|0
Longfeng|Hubei|CN|27|0
Taoluo|Shandong|CN|34|0
Daye|Hubei|CN|27|0
Barrow in Furness||GB|7|9
Dhār||IN|129|1
Hānsi||IN|271|1
Otradnyy|Samara Oblast|RU|272|112
Innlandet||NO|1760|121
Yingshang Chengguanzhen|Anhui|CN|115|0
Kuningan|West Java|ID|136|12
Xiangzhou|Shandong|CN|34|0
Upington||ZA|1294|23
Snezhinsk|Chelyabinsk|RU|289|36
Pato Branco|Paraná|BR|235|4
Kontagora||NG|1049|15
Bíe||AO|1598|73
Nagykanizsa||HU|1622|61
Leominster|Massachusetts|US|163|2
Parys||ZA|538|23
Sufālat Samā’il||OM|1472|139
San Andrés Tuxtla|Veracruz|MX|628|5
Chulucanas||PE|810|30
Adamaoua||CM|1214|58
Central Kalimantan||ID|1271|200
Orekhovo-Borisovo Yuzhnoye|Moscow|RU|2|8
Langarūd||IR|539|20
Lishu|Jilin|CN|83|0
Cortazar|Guanajuato|MX|307|5
Paulínia|São Paulo|BR|29|4
Oroqen Zizhiqi|Inner Mongolia|CN|179|0
Sayanogorsk|Khakasiya Republic|RU|1002|128
Goslar|Lower Saxony|DE|152|6
Xianju|Zhejiang|CN|53|0
Ushuaia|Tierra del Fuego|AR|1761|283
Madīnat an Naşr||EG|12|22
Adilcevaz||TR|1540|10
Yafran||LY|1602|94
Jianguang|Jiangxi|CN|164|0
Şırnak||TR|1461|10
Dongning|Heilongjiang|CN|57|0
Suicheng|Jiangsu|CN|30|0
Dashi|Chongqing|CN|38|0
Kebbi||NG|1699|15
Lajeado|Rio Grande do Sul|BR|212|4
Madaripur||BD|8|25
Ergani||TR|422|10
Cao Bằng||VN|1762|31
Ridder|East Kazakhstan|KZ|708|74
Marana|Arizona|US|154|75
Vidin||BG|1763|87
San Salvador Tizatlalli|México|MX|110|5
Tianchang|Hebei|CN|76|0
Cruz Alta|Rio Grande do Sul|BR|212|4
Sragen|Central Java|ID|216|12
Taourirt||MA|800|37
Sheki||AZ|1764|102
Debre Tabor||ET|1135|70
Feodosiya|Crimea|UA|786|164
San Isidro|Lima region|PE|921|30
Lahān||NP|1586|107
Dāmghān||IR|1310|20
Lamía||GR|1367|59
Sidi Aïssa||DZ|1515|32
Jijiang|Chongqing|CN|38|0
La Altagracia Province||DO|1264|66
Aquiraz|Ceará|BR|175|42
Kadiri||IN|174|1
Skarżysko-Kamienna||PL|879|24
Tejen||TM|1765|161
Xifeng|Liaoning|CN|52|0
Datong|Anhui|CN|115|0
North Kordofan||SD|1024|54
Dhoraji||IN|108|1
Rayachoti||IN|174|1
Caquetá||CO|1280|21
Bad Kreuznach|Rheinland-Pfalz|DE|319|6
Nanhu|Shandong|CN|34|0
Yicheng|Hubei|CN|27|0
Bobigny||FR|33|16
Azua||DO|1766|66
Khambhāt||IN|108|1
Itacoatiara|Amazonas|BR|256|151
Pokrovsk|Donetsk|UA|373|26
Xiema|Chongqing|CN|38|0
Yanliang|Shaanxi|CN|45|0
Tahe|Heilongjiang|CN|57|0
Móng Cái||VN|1275|31
Kuje||NG|332|15
Feni||BD|137|25
Erdaojiang|Jilin|CN|83|0
Somogy County||HU|1561|61
Gurupi|Tocantins|BR|1043|236
Erbaa||TR|1155|10
Tavşanlı||TR|972|10
San Fernando|Ucayali|PE|833|30
Dunaújváros||HU|1290|61
Tianpeng|Sichuan|CN|39|0
Itaituba|Pará|BR|285|229
Thakhèk||LA|1767|216
Larbaâ||DZ|1124|32
Bertioga|São Paulo|BR|29|4
Chystyakove|Donetsk|UA|373|26
Xixiang|Henan|CN|74|0
Schweizer-Reneke||ZA|1145|23
Montesilvano Marina||IT|763|14
Nirmal||IN|145|1
Butembo|North Kivu|CD|1489|69
Tshopo||CD|985|69
As Salţ||JO|1768|103
Emmiganūr||IN|174|1
Swabi||PK|420|13
Pedregal||PA|265|150
Yaowan|Jiangsu|CN|30|0
Santo Ângelo|Rio Grande do Sul|BR|212|4
Punta Alta|Buenos Aires|AR|243|33
Mujiayingzi|Inner Mongolia|CN|179|0
Gandajika|Lomami|CD|1631|69
Jeypore||IN|318|1
Lodhran||PK|85|13
Dingjia|Chongqing|CN|38|0
Sumter|South Carolina|US|387|2
Langzhong|Sichuan|CN|39|0
Kotkapura||IN|248|1
Kota Tinggi|Johor|MY|368|41
Liancheng|Fujian|CN|103|0
Parintins|Amazonas|BR|256|151
Ciudad Hidalgo|Michoacán|MX|418|5
Jiangbei|Chongqing|CN|38|0
General Pico|La Pampa|AR|1320|155
Kalush|Ivano-Frankivsk|UA|1050|26
Longgang|Shandong|CN|34|0
Kidapawan||PH|385|11
Mila||DZ|1751|32
Iringa||TZ|1769|46
Sherman|Texas|US|36|7
Ban Lam Luk Ka||TH|1321|38
Orhangazi||TR|236|10
Taitou|Shandong|CN|34|0
Gushu|Anhui|CN|115|0
Udhampur||IN|428|1
Fenshui|Chongqing|CN|38|0
Pagar Alam|South Sumatra|ID|308|12
Kairāna||IN|48|1
Nowshera Cantonment||PK|420|13
Smila|Cherkasy|UA|860|26
Norzagaray||PH|241|11
Bir el Ater||DZ|527|32
Wujing|Shandong|CN|34|0
Molepolole||BW|1770|195
Bālāghāt||IN|129|1
Bayonne|New Aquitaine|FR|268|16
Sougueur||DZ|1132|32
Wucheng|Anhui|CN|115|0
Yuxia|Shaanxi|CN|45|0
Zhijiang|Hubei|CN|27|0
Fīrūzābād||IR|329|20
Gucheng|Shandong|CN|34|0
Taozhuang|Shandong|CN|34|0
Hilton Head Island|South Carolina|US|387|2
Sandaohezi|Xinjiang|CN|124|0
Azores||PT|1771|268
Livingstone||ZM|1772|109
Petržalka||SK|253|126
Yongbei|Yunnan|CN|93|0
Thayetmyo||MM|1600|44
Kalmar||SE|1773|57
Curvelo|Minas Gerais|BR|118|4
Tinaquillo||VE|1774|27
Dazeshan|Shandong|CN|34|0
Aïn Fakroun||DZ|1477|32
Rionegro|Antioquia|CO|201|21
Hagerstown|Maryland|US|206|2
Yola||NG|1143|15
Chatham|Ontario|CA|89|35
Martínez de la Torre|Veracruz|MX|628|5
Zhujiajiao|Shanghai|CN|9|0
Wuzhen|Zhejiang|CN|53|0
Mānsa|Punjab|IN|248|1
Itabaiana|Sergipe|BR|599|120
City of Balikpapan|East Kalimantan|ID|706|55
Gapan||PH|241|11
Anzio||IT|31|14
Raha|Southeast Sulawesi|ID|1105|55
Tigwav||HT|207|105
Berkane||MA|800|37
Oberá|Misiones|AR|745|50
Villa Vicente Guerrero|Tlaxcala|MX|1549|5
Hickory|North Carolina|US|181|2
Jiangkou|Fujian|CN|103|0
Calarcá||CO|795|21
Mertoyudan|Central Java|ID|216|12
Tolga||DZ|850|32
Heroica Caborca|Sonora|MX|447|143
Anantnag||IN|428|1
Laibin|Guangxi|CN|211|0
Pucheng|Fujian|CN|103|0
Caçador|Santa Catarina|BR|361|4
Sokodé||TG|1775|176
Kandi|Alibori|BJ|1776|100
Bondowoso|East Java|ID|193|12
Malanje||AO|1777|73
Ouro Preto|Minas Gerais|BR|118|4
Caldas Novas|Goiás|BR|333|4
Kenema||SL|1778|163
Tocumen||PA|265|150
Irecê|Bahia|BR|155|63
Kāraikāl||IN|1091|1
Es Senia||DZ|522|32
Buskerud||NO|1174|121
Bir el Djir||DZ|522|32
Catalão|Goiás|BR|333|4
Koshi||NP|1373|107
Khāliş||IQ|1253|29
Qulsary|Atyrau Oblisi|KZ|991|246
Lira||UG|1638|111
Jharsuguda||IN|318|1
Monastir||TN|1779|91
Lākshām||BD|137|25
Pyinmana||MM|228|44
Baimajing|Hainan|CN|402|0
Tuanbao|Hubei|CN|27|0
Três Corações|Minas Gerais|BR|118|4
Brajarajnagar||IN|318|1
Gereida||SD|830|54
Seydişehir||TR|346|10
Rio Largo|Alagoas|BR|375|120
Ga-Rankuwa||ZA|1145|23
Altamira|Tamaulipas|MX|512|52
Wenshang|Shandong|CN|34|0
Vsevolozhsk|Leningradskaya Oblast'|RU|664|8
Kottagūdem||IN|145|1
Nawābganj|Uttar Pradesh|IN|48|1
Florence|Alabama|US|327|7
Charsadda||PK|420|13
Knysna||ZA|127|23
Biu||NG|459|15
Olupona||NG|686|15
Ishurdi||BD|570|25
Zhaoyuan|Heilongjiang|CN|57|0
Mingshui|Heilongjiang|CN|57|0
Scandicci||IT|347|14
Valença|Bahia|BR|155|63
Vilhena|Rondônia|BR|818|206
Rosetta||EG|905|22
Huiqu|Shandong|CN|34|0
Bas-Sassandra District||CI|1235|56
Magway||MM|1600|44
Sassandra||CI|1235|56
Jesus Maria||PE|921|30
Arakkonam||IN|72|1
Kovel|Volyn|UA|1032|26
Daet||PH|542|11
Gannan|Heilongjiang|CN|57|0
Norwich|Connecticut|US|305|2
Hongjiang|Hunan|CN|113|0
Jian’ou|Fujian|CN|103|0
Peruíbe|São Paulo|BR|29|4
Ouémé||BJ|691|100
Dolores Hidalgo Cuna de la Independencia Nacional|Guanajuato|MX|307|5
Tashan|Jiangsu|CN|30|0
Hezuo|Gansu|CN|106|0
Nganjuk|East Java|ID|193|12
Itapeva|São Paulo|BR|29|4
Haizhou|Jiangsu|CN|30|0
Longgu|Jiangsu|CN|30|0
Merthyr Tydfil||GB|335|9
Yigou|Henan|CN|74|0
Saldanha||ZA|127|23
Afula||IL|1542|77
Kimje||KR|363|19
Langtoucun|Liaoning|CN|52|0
Koch Bihār||IN|97|1
Merzifon||TR|1447|10
Panzos||GT|1716|68
Suva Reka||XK|1196|79
Kohgiluyeh and Boyer-Ahmad||IR|1519|20
Amatitlán||GT|161|68
Dod Ballāpur||IN|95|1
Sidi Slimane||MA|98|37
Châteauguay|Quebec|CA|183|35
Xiaoweizhai|Guizhou|CN|316|0
Bhadohi||IN|48|1
Sarishābāri||BD|1117|25
Kaya||BF|1780|132
Kavaklı||TR|16|10
Qŭnghirot|Karakalpakstan|UZ|1097|130
Ñuble||CL|1100|45
Çarşamba||TR|601|10
Yopal||CO|1781|21
Asenovgrad||BG|687|87
Kātoya||IN|97|1
Cataguases|Minas Gerais|BR|118|4
Awsīm||EG|176|22
Suozhen|Shandong|CN|34|0
Barberton||ZA|792|23
North Karelia||FI|1639|93
Apalit||PH|241|11
Al Fashn||EG|1077|22
Chieti||IT|763|14
San Francisco|Heredia Province|CR|1782|162
North Kivu||CD|1489|69
Tórshavn||FO|1783|313
Schwyz||CH|1784|82
Taifu|Sichuan|CN|39|0
Tamana||JP|379|3
Bremerton|Washington|US|178|17
Teziutlan|Puebla|MX|267|5
Torbalı||TR|130|10
Jamūī||IN|223|1
Transnistria||MD|1288|165
Katumba||TZ|1131|46
Cho Dok||VN|1034|31
Annapolis|Maryland|US|206|2
Baidoa||SO|1785|88
Pulilan||PH|241|11
Shiqiaozi|Shandong|CN|34|0
Jidong|Heilongjiang|CN|57|0
San Marcos|Sucre Department|CO|894|21
Harihar||IN|95|1
Jalalpur Jattan||PK|85|13
Polangui||PH|542|11
Mancherāl||IN|145|1
Fenyi|Jiangxi|CN|164|0
Akbou||DZ|1180|32
Kamphaeng Phet||TH|1786|38
Chonglong|Sichuan|CN|39|0
Xinglongshan|Jilin|CN|83|0
Charlottetown|Prince Edward Island|CA|1787|219
Boituva|São Paulo|BR|29|4
Tongchuan|Sichuan|CN|39|0
Pontian Kechil|Johor|MY|368|41
Epirus||GR|1606|59
Shibuzi|Shandong|CN|34|0
Kadayanallur||IN|72|1
Lere|Kaduna State|NG|354|15
Lixian|Gansu|CN|106|0
Hongqiao|Hunan|CN|113|0
Contramaestre||CU|600|51
Arsuz||TR|908|10
Türkoğlu||TR|617|10
Seyhan||TR|263|10
Samandağ||TR|908|10
Meram||TR|346|10
Kayapınar||TR|422|10
Karaköprü||TR|550|10
İslahiye||TR|304|10
Selçuklu||TR|346|10
Derik||TR|1075|10
Çınar||TR|422|10
Çaldıran||TR|620|10
Yüreğir||TR|263|10
Pendik||TR|16|10
Kapaklı||TR|928|10
Çayırova||TR|764|10
Çekmeköy||TR|16|10
Battalgazi||TR|559|10
Yıldırım||TR|236|10
Küçükçekmece||TR|16|10
Konak||TR|130|10
Zhutuo|Chongqing|CN|38|0
Daltonganj||IN|380|1
Saquarema|Rio de Janeiro|BR|59|4
Fuwwah||EG|1237|22
Kryvyi Rih|Dnipropetrovsk|UA|367|26
Tupã|São Paulo|BR|29|4
Figueira da Foz|Coimbra|PT|1232|65
Nanao||JP|511|3
Dingtao|Shandong|CN|34|0
Dongxi|Chongqing|CN|38|0
Besbes||DZ|1788|32
Fernandópolis|São Paulo|BR|29|4
Wandsbek|Hamburg|DE|160|6
Vranje||RS|90|79
Niksar||TR|1155|10
Juye|Shandong|CN|34|0
Guiguinto||PH|241|11
Wukari||NG|1635|15
Farīdkot||IN|248|1
Tuy Hòa||VN|1296|31
Hancheng|Shaanxi|CN|45|0
Korosten|Zhytomyr Oblast|UA|893|26
Balrāmpur||IN|48|1
Wausau|Wisconsin|US|247|7
Senador Canedo|Goiás|BR|333|4
Chaiyaphum||TH|1789|38
Talagante|Santiago Metropolitan|CL|18|45
Santangpu|Hunan|CN|113|0
Uttaradit||TH|1790|38
Shinyanga||TZ|1791|46
Igbo-Ora||NG|177|15
Bāramūla||IN|428|1
Maekel||ER|460|210
Acámbaro|Guanajuato|MX|307|5
Nūrābād|Fars|IR|329|20
Tacuarembó||UY|1792|136
Itapira|São Paulo|BR|29|4
Jing'an|Jiangsu|CN|30|0
Güira de Melena||CU|1793|51
Fāqūs||EG|844|22
Consolación del Sur||CU|1147|51
Chivilcoy|Buenos Aires|AR|243|33
Eastern Indonesia Time|Jayapura|ID||184
Dhuliān||IN|97|1
Emin|Xinjiang|CN|124|0
Longtan|Chongqing|CN|38|0
Mawāna||IN|48|1
Kalemie|Tanganyika|CD|1794|69
Karur||IN|72|1
Maocun|Jiangsu|CN|30|0
Kundla||IN|108|1
San Fernando de Apure||VE|1795|27
Mut||TR|492|10
Huangpi|Hubei|CN|27|0
Shanhecun|Heilongjiang|CN|57|0
Manmād||IN|28|1
Kannauj||IN|48|1
Moundou||TD|1796|167
Yantongshan|Jilin|CN|83|0
Gravatá|Pernambuco|BR|275|84
Nordland||NO|1797|121
Melati|Yogyakarta|ID|533|12
Kardzhali||BG|1798|87
Gainesville|Georgia|US|224|2
Al Khānkah||EG|325|22
Malaut||IN|248|1
Guiren|Jiangsu|CN|30|0
Lop Buri||TH|1799|38
Nagīna||IN|48|1
Santiago|Cuzco Department|PE|831|30
Valença|Rio de Janeiro|BR|59|4
Ostrobothnia||FI|1595|93
Bima|West Nusa Tenggara|ID|845|55
Putrajaya||MY|1800|41
Pasir Gudang|Johor|MY|368|41
Badagara||IN|280|1
Kailua|Hawaii|US|518|175
Zhongxing|Jiangsu|CN|30|0
Jagdalpur||IN|439|1
Langxiang|Heilongjiang|CN|57|0
Totonicapán||GT|1801|68
Lumbini Province||NP|1802|107
Tiébo||SN|797|81
Jumri Tilaiyā||IN|380|1
Dārāb||IR|329|20
Ban Pong||TH|1481|38
Netrakona||BD|1117|25
Azul|Buenos Aires|AR|243|33
Christchurch|England|GB|7|9
Fengxian|Jiangsu|CN|30|0
Bageqi|Xinjiang|CN|124|0
Khartsyzk|Donetsk|UA|373|26
Grande Prairie|Alberta|CA|270|133
Wenxing|Hunan|CN|113|0
Kalmykiya Republic||RU|1238|8
Mersa Matruh||EG|1803|22
Yingli|Shandong|CN|34|0
La Concepción||VE|239|27
Konnagar||IN|97|1
Ramallah|West Bank|PS|1001|194
Güines||CU|1757|51
Sahagún||CO|871|21
Fundación||CO|647|21
Andover||GB|7|9
Muskegon|Michigan|US|185|85
Kan’onjichō||JP|626|3
Baishishan|Jilin|CN|83|0
Šabac||RS|90|79
Lichtenburg||ZA|1145|23
Ratnagiri||IN|28|1
Sokaraja|Central Java|ID|216|12
Melo||UY|1804|136
Ninghai|Shandong|CN|34|0
Zhuzhai|Jiangsu|CN|30|0
Nghĩa Lộ||VN|1576|31
Hingoli||IN|28|1
Hoogeveen||NL|1248|40
Jacona de Plancarte|Michoacán|MX|418|5
Jinji|Guangxi|CN|211|0
Al Qurayn||EG|844|22
Bodināyakkanūr|Tamil Nadu|IN|72|1
Weining|Guizhou|CN|316|0
Florence|South Carolina|US|387|2
Xánthi||GR|1331|59
Robāţ Karīm||IR|14|20
Khadki||IN|28|1
Pirassununga|São Paulo|BR|29|4
El Bayadh||DZ|1805|32
Puerto Peñasco|Sonora|MX|447|143
Phra Phutthabat||TH|1700|38
Ar Ramthā||JO|939|103
Dhrāngadhra||IN|108|1
Emure-Ekiti||NG|862|15
Qingfu|Sichuan|CN|39|0
Gamping Lor|Yogyakarta|ID|533|12
Daokou|Henan|CN|74|0
Yashan|Guangxi|CN|211|0
Río Tercero|Cordoba|AR|254|50
Sampit|Central Kalimantan|ID|1271|200
Goma|North Kivu|CD|1489|69
Los Polvorines|Buenos Aires|AR|243|33
Sidi Khaled||DZ|1806|32
Delgado||SV|302|129
Cristalina|Goiás|BR|333|4
Dschang||CM|1089|58
Unaí|Minas Gerais|BR|118|4
Los Patios||CO|461|21
Nantai|Liaoning|CN|52|0
Lahat|South Sumatra|ID|308|12
Changleng|Jiangxi|CN|164|0
San Carlos|Cojedes|VE|1774|27
Colmenar Viejo|Madrid|ES|23|18
Pāloncha||IN|145|1
Caratinga|Minas Gerais|BR|118|4
Hutang|Jiangsu|CN|30|0
Leiria||PT|1807|65
Wajir||KE|1808|64
Riberalta||BO|1738|89
Sanchuan|Yunnan|CN|93|0
Montagnes||CI|1463|56
Karlovac||HR|1809|127
Itauguá||PY|1018|108
Artemisa||CU|1793|51
Abū Qurqāş||EG|993|22
Sitou|Shandong|CN|34|0
Tanintharyi Region||MM|1390|44
Al Manshāh||EG|1029|22
Port-Vila||VU|1810|296
Rubizhne|Luhansk|UA|657|26
Isieke||NG|1556|15
Zibihu|Yunnan|CN|93|0
Leander|Texas|US|36|7
Kisela Voda||MK|277|149
Baidi|Chongqing|CN|38|0
Gaogou|Jiangsu|CN|30|0
Lima|Ohio|US|125|2
Spartanburg|South Carolina|US|387|2
Linghai|Liaoning|CN|52|0
Muğla||TR|1668|10
Pinto|Madrid|ES|23|18
Longshi|Chongqing|CN|38|0
Huauchinango|Puebla|MX|267|5
Mercedes|Buenos Aires|AR|243|33
San Andrés|San Andres y Providencia|CO|1811|21
Gūdūr||IN|174|1
Alaşehir||TR|825|10
San Felipe|Yaracuy|VE|1718|27
Xuzhuang|Jiangsu|CN|30|0
Pryluky|Chernihiv Oblast|UA|841|26
South Dakota (Rapid City)||US|889|47
Itapetinga|Bahia|BR|155|63
Ankleshwar||IN|108|1
Boadilla del Monte|Madrid|ES|23|18
Colina|Santiago Metropolitan|CL|18|45
Maipú|Santiago Metropolitan|CL|18|45
Peñalolén|Santiago Metropolitan|CL|18|45
Quilicura|Santiago Metropolitan|CL|18|45
Renca|Santiago Metropolitan|CL|18|45
Padre Hurtado|Santiago Metropolitan|CL|18|45
Padre Las Casas|Araucania|CL|856|45
La Calera|Valparaiso|CL|762|45
Tīkamgarh||IN|129|1
Dambulla||LK|1467|106
Piranshahr||IR|552|20
Altrincham||GB|7|9
Mococa|São Paulo|BR|29|4
Villa de Cura||VE|294|27
Qinnan|Jiangsu|CN|30|0
São Borja|Rio Grande do Sul|BR|212|4
Biruaca||VE|1795|27
Winter Haven|Florida|US|62|2
Gelan|Chongqing|CN|38|0
Tulungagung|East Java|ID|193|12
Caucasia||CO|201|21
Maharagama||LK|238|106
Veles||MK|1812|149
Nueva Esparta||VE|1714|27
Santa Catarina Pinula||GT|161|68
Naju||KR|648|19
Río Grande|Tierra del Fuego|AR|1761|283
Dalianwan|Liaoning|CN|52|0
Changling|Jilin|CN|83|0
Mianwali||PK|85|13
Santa Rosa de Cabal||CO|633|21
Carazinho|Rio Grande do Sul|BR|212|4
Irpin|Kyiv Oblast|UA|945|26
Srivilliputhur||IN|72|1
Janakpur||NP|1586|107
Boston|England|GB|7|9
Kāmyārān||IR|782|20
Huaral||PE|921|30
Tolna County||HU|1813|61
Sivakasi||IN|72|1
Dover|Delaware|US|1171|2
Bonan|Yunnan|CN|93|0
San Luis|Santiago de Cuba Province|CU|600|51
Orito||CO|1814|21
Møre og Romsdal||NO|1552|121
Druzhkivka|Donetsk|UA|373|26
Pilkhua||IN|48|1
Lozova|Kharkiv|UA|296|26
Aïn Sefra||DZ|1815|32
Zhuyi|Chongqing|CN|38|0
Myitkyina||MM|1816|44
Yongqing|Gansu|CN|106|0
Chauk||MM|1600|44
Linqiong|Sichuan|CN|39|0
Almaty Region||KZ|1817|74
Mogok||MM|425|44
Ambājogāi||IN|28|1
Quiché||GT|1719|68
Villa Elisa||PY|1018|108
Frenda||DZ|1132|32
Heidelberg|Gauteng|ZA|82|23
Kawit||PH|218|11
Chumphon||TH|1818|38
Sidi Qacem||MA|98|37
Qishan|Anhui|CN|115|0
Nuevo Casas Grandes|Chihuahua|MX|287|178
Bela||IN|48|1
La Mohammedia||TN|222|91
Pisco||PE|955|30
Santyoku||KR|704|19
Lanshan|Jiangsu|CN|30|0
Bodhan||IN|145|1
Anjiang|Hunan|CN|113|0
Xinqing|Heilongjiang|CN|57|0
Bougara||DZ|1124|32
Rumia||PL|517|24
Meulaboh|Aceh|ID|976|12
Kousa||EG|970|22
Rabkavi||IN|95|1
Santa Rosa|Rio Grande do Sul|BR|212|4
Texarkana|Texas|US|36|7
Balanga||PH|241|11
Taikang|Heilongjiang|CN|57|0
Yutan|Hunan|CN|113|0
Marinilla||CO|201|21
Klaeng||TH|1387|38
Ahu|Jiangsu|CN|30|0
Muncar|East Java|ID|193|12
Zala County||HU|1622|61
Telêmaco Borba|Paraná|BR|235|4
Guanambi|Bahia|BR|155|63
Karauli||IN|151|1
Hamma Bouziane||DZ|665|32
Savarkundla||IN|108|1
Moss||NO|1330|121
Pogradec||AL|1819|173
Pátzcuaro|Michoacán|MX|418|5
Chaman||PK|603|13
Tigray||ET|1359|70
Roraima||BR|958|263
Shāhābād|Uttar Pradesh|IN|48|1
Bayan|Heilongjiang|CN|57|0
Ifo||NG|710|15
Kolomyia|Ivano-Frankivsk|UA|1050|26
Chāndpur||IN|48|1
Agboville||CI|1820|56
Licha|Shandong|CN|34|0
Pingjin|Chongqing|CN|38|0
Kandhkot||PK|41|13
Jaguariúna|São Paulo|BR|29|4
Gokak||IN|95|1
Faenza||IT|326|14
Namibe||AO|1821|73
Tire||TR|130|10
Sikandarābād||IN|48|1
Kawm Umbū||EG|952|22
Antratsyt|Luhansk|UA|657|26
Shilin|Yunnan|CN|93|0
Corbeil-Essonnes||FR|33|16
Liguo|Shandong|CN|34|0
Huangnihe|Jilin|CN|83|0
Virudunagar||IN|72|1
Ilagan||PH|839|11
Douma||SY|1522|60
Dhangaḍhi̇̄||NP|1822|107
Khenifra||MA|1259|37
Slonim||BY|753|83
Hasilpur||PK|85|13
Lingcheng|Guangxi|CN|211|0
Sabinas|Coahuila|MX|453|52
Nyaunglebin||MM|1162|44
Stryi|Lviv|UA|484|26
Manzhouli|Inner Mongolia|CN|179|0
Suchitepeque||GT|1741|68
Huguo|Sichuan|CN|39|0
Kalasin||TH|1823|38
Liuji|Jiangsu|CN|30|0
Ifrane||MA|443|37
Dausa||IN|151|1
Liangzhai|Jiangsu|CN|30|0
Tulangan Utara|East Java|ID|193|12
Sagay||PH|377|11
Lagunes District||CI|1820|56
Aracruz|Espírito Santo|BR|536|4
Longview|Washington|US|178|17
Liaozhong|Liaoning|CN|52|0
Valsād||IN|108|1
Al Marsá||TN|222|91
Capas||PH|241|11
Morón|Ciego de Ávila Province|CU|1323|51
Papua||ID|1335|184
Tulum|Quintana Roo|MX|491|189
Ambikāpur||IN|439|1
Bodø||NO|1797|121
Wangji|Jiangsu|CN|30|0
Igede-Ekiti||NG|862|15
Reguiba||DZ|1318|32
Butwāl||NP|1802|107
Ariquemes|Rondônia|BR|818|206
Mudon||MM|852|44
Foumban||CM|1089|58
Zanzibar Urban/West||TZ|966|46
San Bernardino Tlaxcalancingo|Puebla|MX|267|5
Nanzhou|Hunan|CN|113|0
Arifwala||PK|85|13
Kyustendil||BG|1824|87
Suruç||TR|550|10
Graaff Reinet||ZA|389|23
Shwebo||MM|1358|44
Yunjin|Sichuan|CN|39|0
Effium||NG|1556|15
Mocoa||CO|1814|21
Pālghar||IN|28|1
Alajuela Province||CR|1825|162
Kotikawatta||LK|238|106
Solana||PH|839|11
Dharapuram||IN|72|1
Espinal||CO|654|21
Zinacantepec|México|MX|110|5
Mianke Mor||PK|85|13
Banjul||GM|1068|214
Cabudwaaq||SO|1826|88
Farroupilha|Rio Grande do Sul|BR|212|4
Mongaguá|São Paulo|BR|29|4
Godean|Yogyakarta|ID|533|12
Turbaco||CO|371|21
Palín||GT|1544|68
Zaraza||VE|1539|27
Francisco Beltrão|Paraná|BR|235|4
Kobryn||BY|772|83
Chaharmahal and Bakhtiari||IR|1328|20
Tân An|Tay Ninh|VN|1270|31
Bulacan||PH|241|11
Idanre||NG|869|15
Fangcun|Jiangsu|CN|30|0
Ayapel||CO|871|21
Drâa-Tafilalet||MA|1682|37
Fochville||ZA|1145|23
Tagaytay||PH|218|11
Picos|Piauí|BR|458|42
Hauts-Bassins||BF|1078|132
Yongjian|Yunnan|CN|93|0
Xiazhuang|Yunnan|CN|93|0
Esfarāyen||IR|1079|20
Mingcun|Shandong|CN|34|0
Rome|Georgia|US|224|2
Asadābād||IR|594|20
Barranqueras|Chaco|AR|652|50
Atacama||CL|1177|45
Patos|Fier County|AL|1827|173
Lençóis Paulista|São Paulo|BR|29|4
Lingcheng|Jiangsu|CN|30|0
Yerba Buena|Tucuman|AR|395|193
Chintamani||IN|95|1
Farīdpur|Uttar Pradesh|IN|48|1
Msaken||TN|1207|91
Sertolovo|Leningradskaya Oblast'|RU|664|8
Potiskum||NG|1483|15
Bitlis||TR|1540|10
Keffi||NG|1583|15
Komotiní||GR|1331|59
Plaridel||PH|241|11
Bochum-Hordel|North Rhine-Westphalia|DE|50|6
Jardines de la Silla (Jardines)|Nuevo León|MX|321|52
Pusad||IN|28|1
Madhubani||IN|223|1
Jinding|Yunnan|CN|93|0
Bragança|Pará|BR|285|101
Arcoverde|Pernambuco|BR|275|84
Turaif||SA|1023|34
Tissemsilt||DZ|1828|32
Fāraskūr||EG|1664|22
Mubārak al Kabīr||KW|1003|181
Salamá||GT|1829|68
Santiago Teyahualco|México|MX|110|5
Sirsilla||IN|145|1
An Nuhūd||SD|1830|54
South Khorasan Province||IR|1066|20
Bas-Congo||CD|1665|49
Otago||NZ|1160|118
Atbara||SD|1831|54
Coatepec|Veracruz|MX|628|5
Qingxichang|Chongqing|CN|38|0
Bishoftu||ET|1019|70
Vapi||IN|108|1
Jinhua|Yunnan|CN|93|0
Banī Mazār||EG|993|22
Skanes||TN|1779|91
Cereté||CO|871|21
Papantla de Olarte|Veracruz|MX|628|5
Mariano||PH|547|11
Buzhuang|Shandong|CN|34|0
Tanjung Pandan|Bangka–Belitung Islands|ID|1377|12
Shiquan|Shaanxi|CN|45|0
Yangtun|Jiangsu|CN|30|0
Araure||VE|1398|27
Saint-Ouen||FR|33|16
Zhangfeng|Yunnan|CN|93|0
Abepura|Papua|ID|1335|184
Zarand||IR|551|20
Danao||PH|393|11
Vacaria|Rio Grande do Sul|BR|212|4
Bangkalan|East Java|ID|193|12
Kindu|Maniema|CD|1832|69
Torbat-e Jām||IR|189|20
Attock City||PK|85|13
Kāmāreddi||IN|145|1
Thành Phố Uông Bí||VN|1275|31
Kwekwe||ZW|1591|104
Bolpur||IN|97|1
Yousuo|Yunnan|CN|93|0
Rānāghāt||IN|97|1
Cajamar|São Paulo|BR|29|4
Oudtshoorn||ZA|127|23
Çumra||TR|346|10
Mopti||ML|1833|141
Shahrīār||IR|14|20
Cao Lãnh||VN|1095|31
Zhaozhuang|Jiangsu|CN|30|0
Ardakān||IR|622|20
Fazilka||IN|248|1
Janaúba|Minas Gerais|BR|118|4
Suphan Buri||TH|1834|38
Rioverde|San Luis Potosí|MX|437|5
Beypore||IN|280|1
Vinhedo|São Paulo|BR|29|4
Ohrid||MK|1835|149
San Justo|Buenos Aires|AR|243|33
Lomas de Zamora|Buenos Aires|AR|243|33
Lanús|Buenos Aires|AR|243|33
Ituzaingó|Buenos Aires|AR|243|33
General Rodríguez|Buenos Aires|AR|243|33
Florencio Varela|Buenos Aires|AR|243|33
Ensenada|Buenos Aires|AR|243|33
Caseros|Buenos Aires|AR|243|33
Berisso|Buenos Aires|AR|243|33
Belén de Escobar|Buenos Aires|AR|243|33
Guernica|Buenos Aires|AR|243|33
Villa Krause|San Juan|AR|596|204
Rivadavia|Mendoza|AR|366|185
Rivadavia|San Juan|AR|596|204
Maipú|Mendoza|AR|366|185
Luján de Cuyo|Mendoza|AR|366|185
Las Heras|Mendoza|AR|366|185
La Banda|Santiago del Estero|AR|701|50
Godoy Cruz|Mendoza|AR|366|185
Banda del Río Salí|Tucuman|AR|395|193
Banfield|Buenos Aires|AR|243|33
Isidro Casanova|Buenos Aires|AR|243|33
Castelar|Buenos Aires|AR|243|33
Burzaco|Buenos Aires|AR|243|33
Monte Chingolo|Buenos Aires|AR|243|33
El Palomar|Buenos Aires|AR|243|33
Sarandí|Buenos Aires|AR|243|33
Wanchaq||PE|831|30
Batu Gajah|Perak|MY|414|41
Tete||MZ|1836|95
Tangzhang|Jiangsu|CN|30|0
Ciudad de Huajuapan de León|Oaxaca|MX|888|5
Formiga|Minas Gerais|BR|118|4
Epe||NG|60|15
Santorini||GR|1715|59
Dādri||IN|48|1
Gamboru||NG|459|15
Joypur Hāt||BD|570|25
Kara||TG|1837|176
Socopó||VE|877|27
Auraiya||IN|48|1
Lingwu|Ningxia|CN|567|0
Taoyuan|Jiangsu|CN|30|0
Colón|Matanzas Province|CU|1302|51
Wau||SS|1838|169
Agadez||NE|1839|153
Taroudant||MA|555|37
Pwani||TZ|1840|46
Beisu|Hebei|CN|76|0
Ogaminana||NG|802|15
Dhofar||OM|987|139
Wulingyuan|Hunan|CN|113|0
Malingshan|Jiangsu|CN|30|0
Veliko Tarnovo||BG|1627|87
Urla||TR|130|10
Hualong|Shandong|CN|34|0
North Sinai||EG|1316|22
Shawinigan|Quebec|CA|183|35
Khomas Region||NA|488|205
Meftah||DZ|1124|32
Dianbu|Shandong|CN|34|0
Tha Maka||TH|1744|38
Massy||FR|33|16
West Jerusalem||IL|341|77
Bāpatla||IN|174|1
Cianorte|Paraná|BR|235|4
Daxing|Yunnan|CN|93|0
Puji|Shandong|CN|34|0
Akçaabat||TR|823|10
Mahendranagar||NP|1822|107
Meghalaya||IN|1433|1
Payyannūr||IN|280|1
El Banco||CO|647|21
Oued Rhiou||DZ|1341|32
Essaouira||MA|494|37
Slawi|Central Java|ID|216|12
Funza||CO|766|21
Minyat an Naşr||EG|684|22
Boufarik||DZ|1124|32
Talipparamba||IN|280|1
Neuchâtel||CH|1841|82
Guibéroua||CI|1526|56
Itapipoca|Ceará|BR|175|42
Tindivanam||IN|72|1
Ponta Porã|Mato Grosso do Sul|BR|467|171
Wa||GH|1842|71
Shibīn al Qanāţir||EG|325|22
Magalang||PH|241|11
Pecangaan|Central Java|ID|216|12
Korçë||AL|1819|173
Aliağa|İzmir Province|TR|130|10
Ciudad Choluteca||HN|1843|117
Güigüe||VE|348|27
Songling|Hebei|CN|76|0
Estância|Sergipe|BR|599|120
Buenavista|Caraga|PH|807|11
Yunshan|Shandong|CN|34|0
Saint Cloud|Florida|US|62|2
Dapeng|Jiangsu|CN|30|0
Libon||PH|542|11
Sanzhuang|Shandong|CN|34|0
Xai-Xai||MZ|1844|95
Aksu|Pavlodar Region|KZ|689|74
Matamoros|Coahuila|MX|453|52
Zhawa|Xinjiang|CN|124|0
Cacoal|Rondônia|BR|818|206
Trujillo||VE|1683|27
Taxco de Alarcón|Guerrero|MX|472|5
Mtwara||TZ|1845|46
Jitai|Shandong|CN|34|0
Shirpur||IN|28|1
Atlantis||ZA|127|23
Florida|Camagüey|CU|817|51
Houmt El Souk||TN|1713|91
Tataouine||TN|1846|91
Arandas|Jalisco|MX|237|5
Harsīn||IR|462|20
Arica y Parinacota Region||CL|995|45
Kertosono|East Java|ID|193|12
Zizhuang|Jiangsu|CN|30|0
Liangji|Jiangsu|CN|30|0
Ihiala||NG|731|15
São Gabriel|Rio Grande do Sul|BR|212|4
Dededo Village||GU|1847|273
Tiflet||MA|98|37
Concórdia|Santa Catarina|BR|361|4
Barbosa||CO|201|21
Bono||GH|1731|71
Basoda||IN|129|1
Huamantla|Tlaxcala|MX|1549|5
Tanauan|Calabarzon|PH|218|11
Izberbash|Dagestan|RU|500|8
Dashahe|Jiangsu|CN|30|0
Pacatuba|Ceará|BR|175|42
Ban Talat Yai||TH|1507|38
Duzhou|Chongqing|CN|38|0
Viedma|Rio Negro|AR|1223|155
Yanagawa||JP|219|3
Lodwar||KE|1848|64
Zhongxin|Yunnan|CN|93|0
Savanes District||CI|1348|56
Esch-sur-Alzette||LU|1849|245
Weimiao|Jiangsu|CN|30|0
KwaDukuza||ZA|144|23
Al Qanāţir al Khayrīyah||EG|325|22
Beyşehir||TR|346|10
Jorhat||IN|471|1
Viana|Espírito Santo|BR|536|4
Qishan|Jiangsu|CN|30|0
Pitalito||CO|750|21
Puerto Tejada||CO|897|21
Mladenovac||RS|90|79
Loznica||RS|90|79
Zepu|Xinjiang|CN|124|0
Ébolowa||CM|1850|58
Liuquan|Jiangsu|CN|30|0
Balkh||AF|1212|76
São Pedro da Aldeia|Rio de Janeiro|BR|59|4
El Hamma||TN|1482|91
Sig||DZ|1242|32
Blekinge||SE|1458|57
Catbalogan||PH|754|11
Xankandi||AZ|1851|102
Pamplona|Norte de Santander Department|CO|461|21
Granadilla de Abona|Canary Islands|ES|400|138
Novovolynsk|Volyn|UA|1032|26
Birecik||TR|550|10
Sindhnūr||IN|95|1
Ed Damer||SD|1831|54
Chichawatni||PK|85|13
Caicó|Rio Grande do Norte|BR|444|42
Barabai|South Kalimantan|ID|583|55
Guerra||DO|435|66
Abadeh||IR|329|20
Grisons||CH|1852|82
Calbayog City||PH|754|11
Seropédica|Rio de Janeiro|BR|59|4
Bargarh||IN|318|1
Thākurgaon||BD|899|25
Cabedelo|Paraíba|BR|501|42
Zhefang|Yunnan|CN|93|0
Wāshīm||IN|28|1
Visnagar||IN|108|1
Sanhui|Chongqing|CN|38|0
Palwancha||IN|145|1
Davos||CH|1852|82
Tatsunochō-tominaga||JP|197|3
Medenine||TN|1713|91
Chivacoa||VE|1718|27
South Savo||FI|1657|93
Queen Creek|Arizona|US|154|75
Keshod||IN|108|1
Sagua la Grande||CU|998|51
Catacaos||PE|810|30
Ipoti||NG|862|15
Kānnangād||IN|280|1
Uriangato|Guanajuato|MX|307|5
Subic||PH|241|11
Ushirombo||TZ|1853|46
Coyhaique|Aysén|CL|1854|292
Nova Scotia (Sydney)||CA|578|278
Malārd||IR|14|20
Ksar Chellala||DZ|1132|32
Maha Sarakham||TH|1855|38
Boyolali|Central Java|ID|216|12
Manhuaçu|Minas Gerais|BR|118|4
Dianzi|Shandong|CN|34|0
Bīsalpur||IN|48|1
Bislig||PH|807|11
Gia Nghĩa||VN|962|31
Tanuku||IN|174|1
Teoloyucan|México|MX|110|5
Selebi-Phikwe||BW|1856|195
Anuradhapura||LK|1857|106
Panlong|Chongqing|CN|38|0
Penápolis|São Paulo|BR|29|4
Attili||IN|174|1
Urus-Martan|Chechnya|RU|832|8
Gangshang|Jiangsu|CN|30|0
Palpalá|Jujuy|AR|769|225
Basyūn||EG|660|22
Mairiporã|São Paulo|BR|29|4
Guanshan|Jiangsu|CN|30|0
San Joaquín|Carabobo|VE|348|27
Balotra||IN|151|1
Bhakkar||PK|85|13
City of Isabela||PH|359|11
Mossel Bay||ZA|127|23
Belize City||BZ|1858|275
Indiana (Jeffersonville)||US|299|221
Datong|Chongqing|CN|38|0
Pithampur||IN|129|1
Santa Lucía Cotzumalguapa||GT|1544|68
Santa Cruz de Mara||VE|239|27
Sengkang|South Sulawesi|ID|328|55
Mianzhu, Deyang, Sichuan|Sichuan|CN|39|0
Lori||AM|1445|142
Tozkhurmato||IQ|1222|29
Munnar||IN|280|1
Chamrajnagar||IN|95|1
Pattukkottai||IN|72|1
Shuijiang|Chongqing|CN|38|0
Tacarigua||VE|348|27
Houma|Louisiana|US|323|7
San José del Guaviare||CO|1859|21
Acayucan|Veracruz|MX|628|5
Vaulx-en-Velin||FR|191|16
Bulancak||TR|1336|10
Taraba State||NG|1635|15
Guanzhuang|Shandong|CN|34|0
Sidi Moussa||DZ|65|32
Montenegro|Rio Grande do Sul|BR|212|4
Kharian||PK|85|13
Lamongan|East Java|ID|193|12
Guimarães|Braga|PT|1153|65
Sacatepéquez||GT|1860|68
Dzerzhinskiy|Moscow Oblast|RU|215|8
Lalupon||NG|177|15
Jaisalmer||IN|151|1
Zumpango|México|MX|110|5
Denov|Surxondaryo Region|UZ|1412|130
Pathum Thani||TH|1321|38
Skellefteå||SE|1315|57
Shanji|Jiangsu|CN|30|0
Samannūd||EG|660|22
Arāria||IN|223|1
Dinalupihan||PH|241|11
Fier||AL|1827|173
Mount Vernon|Washington|US|178|17
Vas County||HU|1448|61
Fort Beaufort||ZA|389|23
Vavuniya||LK|1189|106
Harda Khās||IN|129|1
Ruwa||ZW|1861|104
Baki|Central Java|ID|216|12
Sangamner||IN|28|1
Hanyuan|Shaanxi|CN|45|0
Boconó||VE|1683|27
Mindelo||CV|1862|252
Hetauda||NP|153|107
Jaora||IN|129|1
Izumi|Kagoshima|JP|449|3
Yanghe|Shandong|CN|34|0
Phetchabun||TH|1863|38
Cantaura||VE|784|27
Bay City|Michigan|US|185|85
Yokote||JP|650|3
Paita||PE|810|30
Shirbīn||EG|684|22
Ida-Virumaa||EE|1525|199
Aïn Temouchent||DZ|1864|32
San Pedro|Buenos Aires|AR|243|33
West Raleigh|North Carolina|US|181|2
Bantul|Yogyakarta|ID|533|12
Dalton|Georgia|US|224|2
Buldāna||IN|28|1
Mettupalayam||IN|72|1
Hua Hin||TH|1865|38
Anjār||IN|108|1
Douane||TN|1866|91
Porto Feliz|São Paulo|BR|29|4
Kasama|Northern Province|ZM|1867|109
Sombor||RS|705|79
Ipojuca|Pernambuco|BR|275|84
Kraaifontein||ZA|127|23
Nanjian|Yunnan|CN|93|0
Holland|Michigan|US|185|85
Weleri|Central Java|ID|216|12
Calapan||PH|842|11
Campos do Jordão|São Paulo|BR|29|4
Santa Cruz||AR|1491|269
Naxi|Sichuan|CN|39|0
Zhenxi|Chongqing|CN|38|0
Qiemo|Xinjiang|CN|124|0
Luzhang|Yunnan|CN|93|0
Golmud|Qinghai|CN|416|0
Yining|Xinjiang|CN|124|0
Tangdong|Hunan|CN|113|0
Zhongwei|Ningxia|CN|567|0
Zhongba|Sichuan|CN|39|0
Zhijiang|Hunan|CN|113|0
Zhaxi|Yunnan|CN|93|0
Xiping|Yunnan|CN|93|0
Zhanggu|Sichuan|CN|39|0
Yunxian Chengguanzhen|Hubei|CN|27|0
Aihua|Yunnan|CN|93|0
Yong’an|Fujian|CN|103|0
Yitiaoshan|Gansu|CN|106|0
Yishi|Shanxi|CN|111|0
Yinying|Shanxi|CN|111|0
Yingxian|Shanxi|CN|111|0
Yingcheng|Guangdong|CN|20|0
Tangxing|Shanxi|CN|111|0
Leping|Shanxi|CN|111|0
Longxing|Shanxi|CN|111|0
Xinhua|Yunnan|CN|93|0
Weifen|Shanxi|CN|111|0
Xiedian|Shanxi|CN|111|0
Yaofeng|Shanxi|CN|111|0
Xiaoxita|Hubei|CN|27|0
Wuzhong|Ningxia|CN|567|0
Tongxiang|Zhejiang|CN|53|0
Yakou|Henan|CN|74|0
Fengcheng|Shanxi|CN|111|0
Wenping|Yunnan|CN|93|0
Weiyuan|Qinghai|CN|416|0
Weiyuan|Yunnan|CN|93|0
Tuncheng|Hainan|CN|402|0
Qincheng|Gansu|CN|106|0
Tianchang|Anhui|CN|115|0
Taozhou|Anhui|CN|115|0
Taoyang|Gansu|CN|106|0
Taihe|Sichuan|CN|39|0
Mingxing|Shanxi|CN|111|0
Shuozhou|Shanxi|CN|111|0
Shishi|Fujian|CN|103|0
Yilong|Yunnan|CN|93|0
Shanhu|Zhejiang|CN|53|0
Qingquan|Gansu|CN|106|0
Changsha|Guangdong|CN|20|0
Rucheng|Jiangsu|CN|30|0
Rongwo|Qinghai|CN|416|0
Rongjiawan|Hunan|CN|113|0
Lechang|Shanxi|CN|111|0
Qinhe|Shanxi|CN|111|0
Qabqa|Qinghai|CN|416|0
Qingping|Henan|CN|74|0
Chengjiao Chengguanzhen|Gansu|CN|106|0
Jiannan|Sichuan|CN|39|0
Wenlan|Yunnan|CN|93|0
Mengla|Yunnan|CN|93|0
Meicheng|Anhui|CN|115|0
Mazhang|Guangdong|CN|20|0
Mali|Yunnan|CN|93|0
Luocheng|Guangdong|CN|20|0
Luanzhou|Hebei|CN|76|0
Longchuan|Yunnan|CN|93|0
Chang’an|Hunan|CN|113|0
Linquan|Shanxi|CN|111|0
Ruzhou|Henan|CN|74|0
Wuling|Shanxi|CN|111|0
Xincheng|Shanxi|CN|111|0
Liancheng|Yunnan|CN|93|0
Leping|Jiangxi|CN|164|0
Jinshan|Yunnan|CN|93|0
Jinhe|Yunnan|CN|93|0
Wulan|Gansu|CN|106|0
Jingzhou|Hebei|CN|76|0
Jingping|Shanxi|CN|111|0
Jingjiang|Jiangsu|CN|30|0
Zhangping|Fujian|CN|103|0
Jin’e|Sichuan|CN|39|0
Jinbi|Yunnan|CN|93|0
Lin’an|Yunnan|CN|93|0
Jiangna|Yunnan|CN|93|0
Huolu|Hebei|CN|76|0
Chengguan|Henan|CN|74|0
Huishi|Gansu|CN|106|0
Huili Chengguanzhen|Sichuan|CN|39|0
Huazangsi|Gansu|CN|106|0
Shuanghejiedao|Sichuan|CN|39|0
Yunzhong|Shanxi|CN|111|0
Dahuaishu|Shanxi|CN|111|0
Helixi|Anhui|CN|115|0
Hai’an|Jiangsu|CN|30|0
Huquan|Shanxi|CN|111|0
Fenglu|Yunnan|CN|93|0
Fanshi|Shanxi|CN|111|0
Fangting|Sichuan|CN|39|0
Fanyang|Anhui|CN|115|0
Donghua|Gansu|CN|106|0
Dongguan|Shanxi|CN|111|0
Dongcun|Shanxi|CN|111|0
Dongchuan|Yunnan|CN|93|0
Jinchang|Shanxi|CN|111|0
Dingcheng|Hainan|CN|402|0
Dali|Shaanxi|CN|45|0
Xinxing|Liaoning|CN|52|0
Bazhou|Sichuan|CN|39|0
Barkam|Sichuan|CN|39|0
Xiaping|Jiangxi|CN|164|0
Zunhua|Hebei|CN|76|0
Zhuolu|Hebei|CN|76|0
Longquan|Shanxi|CN|111|0
Xinglong|Hebei|CN|76|0
Yuquan|Shanxi|CN|111|0
Qing’an|Heilongjiang|CN|57|0
Pingquan|Hebei|CN|76|0
Nong’an|Jilin|CN|83|0
Ning’an|Heilongjiang|CN|57|0
Longhua|Hebei|CN|76|0
Lindong|Inner Mongolia|CN|179|0
E’erguna|Inner Mongolia|CN|179|0
Kangbao|Hebei|CN|76|0
Ji’an|Jilin|CN|83|0
Huludao|Liaoning|CN|52|0
Gaizhou|Liaoning|CN|52|0
Mositai|Inner Mongolia|CN|179|0
Jiantang|Yunnan|CN|93|0
Liangshi|Hunan|CN|113|0
Naidong|Tibet|CN|1313|0
Shaoyang|Jiangsu|CN|30|0
Zhugang|Zhejiang|CN|53|0
Ailan Mubage|Xinjiang|CN|124|0
Pudong|Shanghai|CN|9|0
Longba|Gansu|CN|106|0
Leizhou|Guangdong|CN|20|0
Wu’an|Hebei|CN|76|0
Hejian|Hebei|CN|76|0
Qian’an|Hebei|CN|76|0
Leling|Shandong|CN|34|0
Sanhe|Hebei|CN|76|0
Gaobeidian|Hebei|CN|76|0
Bazhou|Hebei|CN|76|0
Zhuozhou|Hebei|CN|76|0
Chuxiong|Yunnan|CN|93|0
Shenzhou|Hebei|CN|76|0
Huanghua|Hebei|CN|76|0
Beining|Liaoning|CN|52|0
Yongji|Shanxi|CN|111|0
Anguo|Hebei|CN|76|0
Wudalianchi|Heilongjiang|CN|57|0
Yingzhong|Jiangsu|CN|30|0
Dexing|Jiangxi|CN|164|0
Hulin|Heilongjiang|CN|57|0
Nanqiaotou|Guangdong|CN|20|0
Zhaozhou|Hebei|CN|76|0
Gexianzhuang|Hebei|CN|76|0
Yongqing|Hebei|CN|76|0
Heshan|Guangxi|CN|211|0
Kargilik|Xinjiang|CN|124|0
Xiongzhou|Hebei|CN|76|0
Wujiaqu|Xinjiang|CN|124|0
Yi Xian|Hebei|CN|76|0
Laiyuan|Hebei|CN|76|0
Julu|Hebei|CN|76|0
Leshou|Hebei|CN|76|0
Wuyi|Hebei|CN|76|0
Kongjiazhuangcun|Hebei|CN|76|0
Xindian|Yunnan|CN|93|0
Funing|Hebei|CN|76|0
Keshan|Heilongjiang|CN|57|0
Rongcheng|Hebei|CN|76|0
Zanhuang|Hebei|CN|76|0
Guangping|Hebei|CN|76|0
Lingshou|Hebei|CN|76|0
Ughelli||NG|758|15
Bellampalli||IN|145|1
Radès||TN|1754|91
Channapatna||IN|95|1
Ratangarh||IN|151|1
Ciudad de Atlixco|Puebla|MX|267|5
Wenatchee|Washington|US|178|17
Camaquã|Rio Grande do Sul|BR|212|4
Rincón de la Victoria|Andalusia|ES|149|18
Saint-Pierre|Reunion|RE|855|209
Chicacao||GT|1741|68
Isiro|Haut-Uele|CD|1868|69
Famagusta|Ammochostos|CY|1869|281
Dishnā||EG|970|22
Polewali|West Sulawesi|ID|1745|55
San Luis de la Paz|Guanajuato|MX|307|5
Altagracia de Orituco||VE|1539|27
Ābyek||IR|605|20
Trinidad|Sancti Spíritus Province|CU|1397|51
New City|New York|US|25|2
Mao||DO|1870|66
San Ildefonso||PH|241|11
Krishnagiri||IN|72|1
San Miguel|Central Luzon|PH|241|11
Guider||CM|882|58
Rishīkesh||IN|673|1
Bende||NG|525|15
Morón|Carabobo|VE|348|27
Râs el Oued||DZ|1166|32
Goyerkāta||IN|97|1
St. Thomas|Ontario|CA|89|35
Lakhdaria||DZ|1871|32
Grand-Bassam||CI|1672|56
Bais||PH|393|11
Jérémie||HT|1872|105
Oke Mesi||NG|686|15
Ko Samui||TH|1274|38
Kafanchan||NG|354|15
Crateús|Ceará|BR|175|42
Chāībāsa||IN|380|1
Jatiwangi|West Java|ID|136|12
Zacapa||GT|1873|68
Snizhne|Donetsk|UA|373|26
Baekrajan|Central Java|ID|216|12
Oulad Teïma||MA|555|37
Mandamarri||IN|145|1
Kilosa||TZ|1218|46
Agustín Codazzi||CO|804|21
Villa Hayes||PY|1874|108
Bến Tre||VN|1527|31
Farshūţ||EG|970|22
Palani||IN|72|1
Narnaul||IN|271|1
Singosari|East Java|ID|193|12
Dharmapuri||IN|72|1
Talisay|Western Visayas|PH|377|11
Fatehābād||IN|271|1
Toliara||MG|1875|96
Apizaco|Tlaxcala|MX|1549|5
Ikom||NG|816|15
Foumbot||CM|1089|58
Nouadhibou||MR|1876|190
North Lebanon||LB|1039|123
Abancay||PE|1877|30
Agulu||NG|731|15
Madhyapur Thimi||NP|153|107
Palāsa||IN|174|1
Quang Tri||VN|1194|31
Basavakalyan||IN|95|1
Yeoju||KR|131|19
San Cristobal|Artemisa|CU|1793|51
Red Sea||EG|1513|22
Caacupé||PY|1878|108
El Bagre||CO|201|21
Chingleput||IN|72|1
Manacapuru|Amazonas|BR|256|151
Gostivar||MK|1879|149
Tam Kỳ||VN|490|31
Puerto Berrío||CO|201|21
Layyah||PK|85|13
Andradina|São Paulo|BR|29|4
Barra do Garças|Mato Grosso|BR|585|174
Chopda||IN|28|1
Jackson|Michigan|US|185|85
Panaji||IN|1191|1
Caicara del Orinoco||VE|532|27
Cascavel|Ceará|BR|175|42
Donga||BJ|1257|100
Maxixe||MZ|1880|95
Boryspil|Kyiv Oblast|UA|945|26
Thenkasi||IN|72|1
Óbidos|Pará|BR|285|229
Kapshagay|Almaty Region|KZ|1817|74
Ash Shāmīyah||IQ|848|29
Cimitarra||CO|529|21
Yadgir||IN|95|1
Seaside|California|US|22|17
Talavera||PH|241|11
Pālang||BD|8|25
Kabanjahe|North Sumatra|ID|257|12
Gangārāmpur||IN|97|1
Ramanathapuram||IN|72|1
Jagraon||IN|248|1
Al Hindīyah||IQ|711|29
Daura||NG|1483|15
Alīpur Duār||IN|97|1
Khatlon Province||TJ|1881|158
Chinú||CO|871|21
Huacho||PE|921|30
Comitancillo||GT|1612|68
Moquegua||PE|1882|30
Valle Hermoso|Tamaulipas|MX|512|154
Los Puertos de Altagracia||VE|239|27
Concepcion|Central Luzon|PH|241|11
Salisbury|Maryland|US|206|2
Kopargaon||IN|28|1
Ḩalabjah||IQ|1883|29
Manbij||SY|407|60
Biguaçu|Santa Catarina|BR|361|4
Batatais|São Paulo|BR|29|4
Nasarawa State||NG|1583|15
Kolonnawa||LK|238|106
Rio do Sul|Santa Catarina|BR|361|4
Baghlān||AF|1884|76
Purbalingga|Central Java|ID|216|12
Kélibia||TN|1866|91
Mandimba||MZ|1885|95
Koutiala||ML|1662|141
Mbarara||UG|1886|111
Bījār||IR|782|20
Pīshvā||IR|14|20
Karakol||KG|1887|166
Bongaigaon||IN|471|1
Turbo||CO|201|21
San Juan de los Lagos|Jalisco|MX|237|5
Ferizaj||XK|1888|79
Juneau|Alaska|US|615|312
Malkāpur||IN|28|1
Madrid|Cundinamarca|CO|766|21
Pare|East Java|ID|193|12
Beni Department||BO|1738|89
Arjona||CO|371|21
Kāranja||IN|28|1
Khatauli||IN|48|1
Polomolok||PH|385|11
Ashoknagar||IN|129|1
San Antonio del Táchira||VE|1059|27
South Dublin||IE|64|119
Numan||NG|1143|15
Pirapora|Minas Gerais|BR|118|4
Siuri||IN|97|1
Tanjung Selor|North Kalimantan|ID|1558|55
Nābha||IN|248|1
Balkan||TM|1581|161
Putumayo Department||CO|1814|21
Hải Dương||VN|573|31
Siddipet||IN|145|1
Fraijanes||GT|161|68
Drean||DZ|1788|32
Sefrou||MA|443|37
Balai Pungut|Riau|ID|353|12
Bhawānipatna||IN|318|1
Khopoli||IN|28|1
Karwar||IN|95|1
San Antonio|Central Department|PY|1018|108
Chornomors’k|Odesa|UA|376|26
Içara|Santa Catarina|BR|361|4
Bezerros|Pernambuco|BR|275|84
Kangāvar||IR|462|20
Kambar||PK|41|13
Paoy Paet||KH|1889|114
Vukovar-Srijem||HR|1890|127
Mendaha|Jambi|ID|718|12
Reghaïa||DZ|65|32
Kronoberg||SE|1471|57
Youssoufia||MA|494|37
Jabal al Gharbi||LY|1602|94
Timbío||CO|897|21
San Vicente del Caguán||CO|1280|21
Girardota||CO|201|21
Puerto Libertador||CO|871|21
Sagaing||MM|1358|44
Sleman|Yogyakarta|ID|533|12
Jizzakh Region||UZ|1351|92
San Pedro Ayampuc||GT|161|68
Sumbawanga||TZ|1891|46
Kagoro||NG|354|15
West Macedonia||GR|1892|59
Kāyankulam||IN|280|1
Owendo||GA|232|197
Kombolcha||ET|1135|70
Portimão|Faro|PT|1144|65
Serra Talhada|Pernambuco|BR|275|84
Dar‘ā||SY|1893|60
Wellington|Western Cape|ZA|127|23
Horizonte|Ceará|BR|175|42
Chinnachowk||IN|174|1
Izyum|Kharkiv|UA|296|26
Pandak|Yogyakarta|ID|533|12
Bishnupur||IN|97|1
Sector 3||RO|42|28
Mārkāpur||IN|174|1
Basmat||IN|28|1
Baheri||IN|48|1
Boghni||DZ|1276|32
Ilo||PE|1882|30
Kunnamkulam||IN|280|1
La Libertad Department||SV|1440|129
Rāghogarh||IN|129|1
Trà Vinh||VN|1527|31
Rolândia|Paraná|BR|235|4
Manp’o||KP|1531|53
Glogovac||XK|282|79
Rovenky|Luhansk|UA|657|26
Hendala||LK|238|106
Patzún||GT|1698|68
Moro||PK|41|13
South Ethiopia Regional State||ET|1894|70
Gopālganj||IN|223|1
Heilbron||ZA|538|23
Boca Chica||DO|435|66
Lower Juba||SO|1391|88
Tura||IN|1433|1
Chust|Namangan|UZ|778|92
Mirabel|Quebec|CA|183|35
Diyarb Najm||EG|844|22
Bandar-e Genāveh||IR|1163|20
Ambalangoda||LK|1596|106
Kasai-Central||CD|1051|69
Béja||TN|1895|91
Nasugbu||PH|218|11
Mara||TZ|1721|46
Tingo María||PE|1236|30
Liberia||CR|1896|162
Surxondaryo Region||UZ|1412|130
Amuntai|South Kalimantan|ID|583|55
Savannakhet||LA|1897|216
Borūjen||IR|1328|20
Maun||BW|1898|195
La Estrella||CO|201|21
Rājsamand||IN|151|1
Viljoenskroon||ZA|538|23
Besuki|East Java|ID|193|12
Edremit||TR|837|10
La Villa del Rosario||VE|239|27
Mian Channun||PK|85|13
Caaguazú||PY|1899|108
Pampatar||VE|1714|27
Marechal Deodoro|Alagoas|BR|375|120
At Tall al Kabīr||EG|844|22
Ejura||GH|356|71
Bafang||CM|1089|58
São Roque|São Paulo|BR|29|4
Taliwang|West Nusa Tenggara|ID|845|55
Tandur||IN|145|1
Lokossa||BJ|1900|100
Coari|Amazonas|BR|256|151
Talā|Monufia|EG|1086|22
Dar Chioukh||DZ|1220|32
Wedi|Central Java|ID|216|12
Shahr-e Bābak||IR|551|20
Copacabana||CO|201|21
Suratgarh||IN|151|1
Mannargudi||IN|72|1
Chipata||ZM|1901|109
Shūsh||IR|419|20
Sopur||IN|428|1
Chacao||VE|649|27
Guasdualito||VE|1795|27
Yagoua||CM|885|58
Cepu|Central Java|ID|216|12
Turbat||PK|603|13
Mbalmayo||CM|172|58
Ode||NG|869|15
Lalmonirhat||BD|899|25
Sudurpashchim Pradesh||NP|1822|107
Tinongan||PH|377|11
Arni||IN|72|1
Zou||BJ|1692|100
Kannur||IN|280|1
Dompu|West Nusa Tenggara|ID|845|55
Sunyani||GH|1731|71
Meïganga||CM|1214|58
Ibshawāy||EG|829|22
Jiaojiang|Zhejiang|CN|53|0
Minglanilla||PH|393|11
Presidente Franco||PY|836|108
Jaén|Cajamarca Department|PE|1306|30
West Bend|Wisconsin|US|247|7
Taquaritinga|São Paulo|BR|29|4
Igbo-Ukwu||NG|731|15
Shahdad Kot||PK|41|13
Dabou||CI|1820|56
Kitale||KE|1902|64
Nabeul||TN|1866|91
Lubny|Poltava|UA|827|26
Sonsonate||SV|1903|129
Bilecik||TR|1728|10
São Gonçalo|Rio de Janeiro|BR|59|4
Alta Floresta|Mato Grosso|BR|585|174
Lucas do Rio Verde|Mato Grosso|BR|585|174
Teixeira de Freitas|Bahia|BR|155|63
Cariacica|Espírito Santo|BR|536|4
Magé|Rio de Janeiro|BR|59|4
Juazeiro|Bahia|BR|155|63
Camarajibe|Pernambuco|BR|275|84
Sabará|Minas Gerais|BR|118|4
Barcarena Nova|Pará|BR|285|101
Maranguape|Ceará|BR|175|42
Paço do Lumiar|Maranhão|BR|383|42
Açailândia|Maranhão|BR|383|42
Cáceres|Mato Grosso|BR|585|174
Candeias|Bahia|BR|155|63
Sorriso|Mato Grosso|BR|585|174
Campo Limpo|São Paulo|BR|29|4
Dias d'Ávila|Bahia|BR|155|63
Nova Serrana|Minas Gerais|BR|118|4
Casa Nova|Bahia|BR|155|63
Santo Antônio do Descoberto|Goiás|BR|333|4
Campo Bom|Rio Grande do Sul|BR|212|4
Mirassol|São Paulo|BR|29|4
Santa Isabel do Pará|Pará|BR|285|101
Jacundá|Pará|BR|285|101
Tauá|Ceará|BR|175|42
Rolim de Moura|Rondônia|BR|818|206
São Bento do Una|Pernambuco|BR|275|84
Sapé|Paraíba|BR|501|42
Paudalho|Pernambuco|BR|275|84
Ho||GH|1904|71
Meybod||IR|622|20
Dhuburi||IN|471|1
Salekhard|Yamalo-Nenets|RU|1190|36
Belo Jardim|Pernambuco|BR|275|84
Puliyangudi||IN|72|1
Plato||CO|647|21
Rāipur|Chittagong|BD|137|25
Sheopur||IN|129|1
Renukūt||IN|48|1
Sedrata||DZ|1204|32
Bimbo||CF|1905|179
Butare||RW|1906|177
Benevides|Pará|BR|285|101
Techiman||GH|1907|71
Lạng Sơn||VN|1908|31
Michigan City|Indiana|US|299|7
San Antonio de Los Altos||VE|649|27
Islands||HK|1112|43
Langsa|Aceh|ID|976|12
Malaybalay||PH|547|11
Dhenkānāl||IN|318|1
Sarpol-e Z̄ahāb||IR|462|20
Nihommatsu||JP|602|3
Takāb||IR|552|20
Gardez||AF|1909|76
Bhalwal||PK|85|13
Navarre|Florida|US|62|7
Dabwāli||IN|271|1
Sibsāgar||IN|471|1
Aramoko-Ekiti||NG|862|15
As Salamīyah||SY|948|60
Liaoyuan|Jilin|CN|83|0
Dipalpur||PK|85|13
Jinja||UG|1910|111
Puerto Barrios||GT|1911|68
Hassi Messaoud||DZ|1345|32
Āzādshahr||IR|594|20
Avarua||CK|1912|339
Shirak||AM|1188|142
Telemark||NO|1571|121
Al Wakrah||QA|1913|213
Nova Odessa|São Paulo|BR|29|4
Bandundu|Kwilu|CD|1637|49
Djamaa||DZ|1914|32
Bryanka|Luhansk|UA|657|26
Soio||AO|1915|73
Harar||ET|1916|70
Igbara-Odo||NG|862|15
Quixadá|Ceará|BR|175|42
Malappuram||IN|280|1
Chuquisaca Department||BO|561|89
Rāth||IN|48|1
Kŭlob||TJ|1881|158
Jamkhandi||IN|95|1
Pedro Leopoldo|Minas Gerais|BR|118|4
El Carmen de Bolívar||CO|371|21
Horishni Plavni|Poltava|UA|827|26
Sirsi|Karnataka|IN|95|1
Gemena|Sud-Ubangi|CD|1917|49
Candelaria|Calabarzon|PH|218|11
Afşin||TR|617|10
Ozubulu||NG|731|15
Khalkhāl||IR|709|20
Porto Ferreira|São Paulo|BR|29|4
Vriddhāchalam||IN|72|1
Balneário Camboriú|Santa Catarina|BR|361|4
Aku||NG|624|15
Serrinha|Bahia|BR|155|63
Ibitinga|São Paulo|BR|29|4
Bouïra||DZ|1871|32
Zhovti Vody|Dnipropetrovsk|UA|367|26
Machiques||VE|239|27
Tarma||PE|755|30
Oyan||NG|686|15
Ash Shaykh Zuwayd||EG|1316|22
Bi’r al ‘Abd||EG|1316|22
Bibā||EG|1077|22
Timayy al Imdīd||EG|684|22
Al Badrashayn||EG|176|22
Madīnat as Sādāt||EG|905|22
Armant||EG|970|22
Būr Fu’ād||EG|577|22
Parkersburg|West Virginia|US|854|2
Kogon Shahri|Bukhara|UZ|1052|130
Cần Giờ||VN|133|31
Dayr al Balaḩ|Gaza Strip|PS|779|188
Kampong Chhnang||KH|1918|114
Vinukonda||IN|174|1
Tan-Tan||MA|1644|37
Jega||NG|1699|15
Ualog||PH|377|11
South Karelia||FI|1568|93
Rustavi||GE|1919|145
Mansoûra||DZ|1334|32
Asaba||NG|758|15
Aïn Defla||DZ|1707|32
Ohafia-Ifigh||NG|525|15
Badin||PK|41|13
Placetas||CU|998|51
Dover|New Hampshire|US|632|2
Bodrum||TR|1668|10
Oshnavīyeh||IR|552|20
Sector 6||RO|42|28
Herriman|Utah|US|340|47
União da Vitória|Paraná|BR|235|4
Gitarama||RW|1906|177
Tiptūr||IN|95|1
Sahaswān||IN|48|1
Colón|Táchira|VE|1059|27
Rundu||NA|1920|205
Khorramdarreh||IR|770|20
Port Shepstone||ZA|144|23
Fastiv|Kyiv Oblast|UA|945|26
Ilidža||BA|204|134
Sampang|East Java|ID|193|12
Koppal||IN|95|1
Fiumicino-Isola Sacra||IT|31|14
Sirhind||IN|248|1
Floriano|Piauí|BR|458|42
Dabra||IN|129|1
Cumbum||IN|72|1
Parobé|Rio Grande do Sul|BR|212|4
Morgantown|West Virginia|US|854|2
Manokwari|West Papua|ID|1921|184
Le Tampon||RE|855|209
Cascais|Lisbon|PT|199|65
Ouidah||BJ|990|100
Tanjungagung|South Sumatra|ID|308|12
Maia|Porto|PT|783|65
Senhor do Bonfim|Bahia|BR|155|63
Miragoâne||HT|1922|105
Ararat||AM|1923|142
Tanay||PH|218|11
Arāmbāgh||IN|97|1
Himatnagar||IN|108|1
Janzūr||LY|1924|94
Obando||PH|241|11
Florida|Valle del Cauca Department|CO|170|21
Menzel Bourguiba||TN|1451|91
Dimbokro||CI|668|56
Pano Aqil||PK|41|13
San José de Guanipa||VE|784|27
Ségou||ML|1925|141
Köýtendag||TM|980|161
Helena|Montana|US|925|47
Manchester|Connecticut|US|305|2
New Kingston||JM|1926|168
San José de las Lajas||CU|1757|51
Balagtas||PH|241|11
Telerghma||DZ|1751|32
Lādnūn||IN|151|1
Cabinda||AO|1927|73
Autlán de Navarro|Jalisco|MX|237|5
Nabatieh||LB|1438|123
Eldersburg|Maryland|US|206|2
Kotri||PK|41|13
Tando Muhammad Khan||PK|41|13
Nipāni|Maharashtra|IN|28|1
Nova Kakhovka|Kherson|UA|820|26
Ponte Nova|Minas Gerais|BR|118|4
Musanze||RW|1928|177
Javānrūd||IR|462|20
Tūyserkān||IR|594|20
Sardasht||IR|552|20
Shahr-e Qods||IR|14|20
Mīāneh||IR|293|20
Meshgīn Shahr||IR|709|20
Marāgheh||IR|293|20
Kangān||IR|1163|20
Jahrom||IR|329|20
Hashtgerd||IR|290|20
Eslāmābād-e Gharb||IR|462|20
Dorūd||IR|803|20
Dezful||IR|419|20
Bandar-e Torkaman||IR|953|20
Bandar-e Māhshahr||IR|419|20
Bāgh-e Malek||IR|419|20
Ārān Bīdgol||IR|273|20
Andīmeshk||IR|419|20
'Alī Ābād-e Katūl||IR|953|20
Shāhīn Shahr||IR|273|20
Zarrīn Shahr||IR|273|20
Shahreẕā||IR|273|20
Mobārakeh||IR|273|20
Eslamshahr||IR|14|20
Kāshān||IR|273|20
Jīroft||IR|551|20
Kahnūj||IR|551|20
Qā’em Shahr||IR|895|20
Pākdasht||IR|14|20
Nasīm Shahr||IR|14|20
Fardīs||IR|290|20
Kamālshahr||IR|290|20
Moḩammad Shahr||IR|290|20
Būmahen||IR|14|20
Bahārestān||IR|273|20
Bāqershahr||IR|14|20
Māhdāsht||IR|14|20
Meshkīn Dasht||IR|14|20
Sarāvān||IR|575|20
Kūt-e ‘Abdollāh||IR|419|20
Eqbālīyeh||IR|798|20
Şabbāshahr||IR|14|20
Borsad||IN|108|1
Kasai||CD|1400|69
Viana do Castelo||PT|1929|65
Koratla||IN|145|1
Kīratpur||IN|48|1
Escada|Pernambuco|BR|275|84
Harunabad||PK|85|13
Vrindāvan||IN|48|1
Nuku‘alofa||TO|1930|299
Sumbawa Besar|West Nusa Tenggara|ID|845|55
Taquara|Rio Grande do Sul|BR|212|4
Hāveri||IN|95|1
Mashonaland West||ZW|1931|104
El Tarf||DZ|1788|32
Ressano Garcia||MZ|838|95
Poughkeepsie|New York|US|25|2
Volta||GH|1904|71
Tungipara||BD|8|25
Marhanets|Dnipropetrovsk|UA|367|26
Terbanggi Besar|Lampung|ID|465|12
Chiapa de Corzo|Chiapas|MX|424|5
Lichinga||MZ|1885|95
Supaul||IN|223|1
Sousa|Paraíba|BR|501|42
Tambacounda||SN|1932|81
Giridih||IN|380|1
Bangaon|Bihar|IN|223|1
Gueckedou||GN|1618|97
Jagüey Grande||CU|1302|51
Rāyadrug||IN|174|1
Goianésia|Goiás|BR|333|4
Remchi||DZ|1334|32
Afikpo||NG|1556|15
Birine||DZ|1220|32
Cruz das Almas|Bahia|BR|155|63
Moyobamba||PE|1661|30
North Lakhimpur||IN|471|1
Piaseczno||PL|51|24
Navegantes|Santa Catarina|BR|361|4
Cosmópolis|São Paulo|BR|29|4
Capanema|Pará|BR|285|101
Bỉm Sơn||VN|1466|31
Gisborne||NZ|1933|118
Manaoag||PH|582|11
Bilhorod-Dnistrovskyi|Odesa|UA|376|26
Bắc Giang||VN|1703|31
Kagera||TZ|1934|46
Tarapoto||PE|1661|30
Cutervo||PE|1306|30
Tohāna||IN|271|1
Apomu||NG|686|15
Abomey||BJ|1692|100
Burao||SO|1935|88
San Francisco El Alto||GT|1801|68
Hammamet||TN|1866|91
Abkhazia||GE|1624|145
Jacobina|Bahia|BR|155|63
Vinto||BO|466|89
Itamaraju|Bahia|BR|155|63
Nuevitas||CU|817|51
P'yŏngan-bukto||KP|1319|53
Lakshmīpur||BD|137|25
Latacunga|Cotopaxi|EC|1936|67
Fiditi||NG|177|15
Punta de Mata||VE|801|27
Bañga||PH|385|11
Gangoh||IN|48|1
Aflao||GH|1904|71
Vagharshapat||AM|1937|142
Campo Belo|Minas Gerais|BR|118|4
Kottayam||IN|280|1
Pemba||MZ|1938|95
Mangalagiri||IN|174|1
Les Abymes||GP|1727|242
Bagamoyo||TZ|1840|46
L'Aquila||IT|763|14
Kepanjen|East Java|ID|193|12
Narasapur||IN|174|1
Coronel Oviedo||PY|1899|108
Itaberaba|Bahia|BR|155|63
Lautoka||FJ|1939|251
Orita-Eruwa||NG|177|15
Blora|Central Java|ID|216|12
Sangāreddi||IN|145|1
Burhaniye||TR|837|10
Brent||GB|7|9
Kodār||IN|145|1
Myrnohrad|Donetsk|UA|373|26
Ullal||IN|95|1
Westchester|Florida|US|62|2
Nakano||JP|5|3
Mene Grande||VE|239|27
Thái Bình||VN|1940|31
Armavir||AM|1937|142
Eha Amufu||NG|624|15
Māngrol||IN|108|1
Gola Gokarannāth||IN|48|1
Ash Shuhadā’||EG|1086|22
Roseau||DM|1941|305
Parkent|Tashkent Region|UZ|1074|92
Modāsa||IN|108|1
Sodo||ET|1894|70
Malumfashi||NG|851|15
South Hwanghae||KP|1488|53
Nekā||IR|895|20
Tezpur||IN|471|1
Shashemenē||ET|1019|70
Lae|Morobe Province|PG|1943|215
São José do Rio Pardo|São Paulo|BR|29|4
Natitingou||BJ|1944|100
Yangiyŭl|Tashkent Region|UZ|1074|92
Thiruvarur||IN|72|1
Elizabethtown|Kentucky|US|475|2
Sour el Ghozlane||DZ|1871|32
Attur||IN|72|1
Bayt Lāhyā|Gaza Strip|PS|779|188
Chidambaram||IN|72|1
Metlili Chaamba||DZ|1564|32
Banes||CU|866|51
Tarn Taran||IN|248|1
Udumalaippettai||IN|72|1
Cogan||PH|393|11
Lonavla||IN|28|1
Pattoki||PK|85|13
Santo Amaro|Bahia|BR|155|63
Tartouss||SY|1945|60
Leopoldina|Minas Gerais|BR|118|4
Tabaco||PH|542|11
Bartolomé Masó||CU|1125|51
Battir|West Bank|PS|1001|194
Bou Saâda||DZ|1515|32
Aïn M’Lila||DZ|1477|32
El Milia||DZ|1254|32
Bordj Menaïel||DZ|464|32
Mecheria||DZ|1815|32
Tighenif||DZ|1242|32
Cobán||GT|1716|68
Koson|Qashqadaryo|UZ|1116|130
Kangwŏn-do||KP|1221|53
Coyah||GN|1708|97
Shāhāda||IN|28|1
Comal|Central Java|ID|216|12
Santiago|Rio Grande do Sul|BR|212|4
Nawalgarh||IN|151|1
Rîbniţa||MD|1288|165
Tokmok||KG|1946|166
Lomami||CD|1631|69
Oeiras|Lisbon|PT|199|65
Îles du Vent||PF|1625|267
Nedumangād||IN|280|1
Khemis el Khechna||DZ|464|32
Gisenyi||RW|1947|177
Chiquinquirá||CO|1139|21
Breves|Pará|BR|285|101
Sarh||TD|1948|167
Chenab Nagar||PK|85|13
Kattaqo’rg’on Shahri|Samarqand Region|UZ|933|130
Bartın||TR|1949|10
Pampán||VE|1683|27
Kaura Namoda||NG|1192|15
Ouezzane||MA|564|37
Kara-Balta||KG|1946|166
Santo Tomas|Calabarzon|PH|218|11
Nīmbāhera||IN|151|1
Kadi||IN|108|1
Port Huron|Michigan|US|185|85
Kadugli||SD|1950|54
Midlands Province||ZW|1591|104
Esperanza|Valverde Province|DO|1870|66
Kahror Pakka||PK|85|13
Purísima de Bustos|Guanajuato|MX|307|5
Bābolsar||IR|895|20
Sīra||IN|95|1
Beja||PT|1951|65
Oltinko‘l|Karakalpakstan|UZ|1097|130
Istria||HR|1660|127
Karanganom|Central Java|ID|216|12
Fajardo||PR|1952|147
Chik Ballāpur||IN|95|1
Cachoeiras de Macacu|Rio de Janeiro|BR|59|4
Bārdoli||IN|108|1
Gonaïves||HT|1953|105
Jhārgrām||IN|97|1
Kawalu|West Java|ID|136|12
Santo Domingo de los Tsáchilas||EC|1080|67
Kwilu||CD|1637|49
Ladysmith||ZA|144|23
Germiston||ZA|82|23
Odendaalsrus||ZA|538|23
Gujar Khan||PK|85|13
Mafraq||JO|1732|103
Khōst||AF|1954|76
Ad Douiem||SD|1087|54
Chuchar-kana Mandi||PK|85|13
Tizayuca|Hidalgo|MX|638|5
Jamundí||CO|170|21
El Vigía||VE|964|27
Samāstipur||IN|223|1
Al Miqdādīyah||IQ|1253|29
Gobichettipalayam||IN|72|1
San Marcos|San Salvador Department|SV|302|129
Tangjin||KR|590|19
Ath Thawrah||SY|1523|60
Kalibo (poblacion)||PH|377|11
Hasanpur||IN|48|1
Punta Cardón||VE|1187|27
Venustiano Carranza|Mexico City|MX|3|5
Toba Tek Singh||PK|85|13
Serik||TR|378|10
Irati|Paraná|BR|235|4
Jerez de García Salinas|Zacatecas|MX|1258|5
Gombong|Central Java|ID|216|12
Jahāngīrābād||IN|48|1
Sherkot||IN|48|1
Samegrelo and Zemo Svaneti||GE|1702|145
Kātrās||IN|380|1
Pradera||CO|170|21
Palakollu||IN|174|1
Enugu-Ukwu||NG|731|15
Sector 2||RO|42|28
Talas||TR|463|10
Vakinankaratra||MG|1580|96
Wani||IN|28|1
Naksalbāri||IN|97|1
Bragança||PT|1955|65
Idah||NG|802|15
Cotuí||DO|1956|66
Agrigento||IT|249|14
Corralillo||CU|998|51
Kozáni||GR|1892|59
Lingayen||PH|582|11
Tiruvalla||IN|280|1
Registro|São Paulo|BR|29|4
Tianguá|Ceará|BR|175|42
Palenque|Chiapas|MX|424|5
Jatiroto|Central Java|ID|216|12
Taungdwingyi||MM|1600|44
Obonoma||NG|442|15
Ponnūru||IN|174|1
Ironville|Kentucky|US|475|2
Imbabura||EC|1339|67
Wamena|Highland Papua|ID|1957|184
Tarogong|West Java|ID|136|12
Subang|West Java|ID|136|12
Raba|West Nusa Tenggara|ID|845|55
Pinrang|South Sulawesi|ID|328|55
Karawang|West Java|ID|136|12
Karanganyar|Central Java|ID|216|12
Kandangan|South Kalimantan|ID|583|55
Garut|West Java|ID|136|12
Bagan Si Api-api|Riau|ID|353|12
Sentani|Papua|ID|1335|184
Tigaraksa|Banten|ID|315|12
Cilegon|Banten|ID|315|12
Banjarbaru|South Kalimantan|ID|583|55
Saumlaki|Maluku|ID|793|184
Kotamobagu|North Sulawesi|ID|681|55
Padangpanjang|West Sumatra|ID|441|12
Subulussalam|Aceh|ID|976|12
Jendouba||TN|1958|91
Diphu||IN|471|1
Sītāmarhi||IN|223|1
Chhibrāmau||IN|48|1
Luqiao|Zhejiang|CN|53|0
Tilhar||IN|48|1
Chabahar||IR|575|20
Guercif||MA|443|37
Bali|North-West|CM|941|58
Rengo|O'Higgins Region|CL|924|45
Ilkal||IN|95|1
‘Amrān||YE|1959|90
Gao||ML|1960|141
Lagarto|Sergipe|BR|599|120
Bada Barabīl||IN|318|1
Muthanna||IQ|1251|29
Ostuncalco||GT|1371|68
Tall ‘Afar||IQ|259|29
Saymayl||IQ|917|29
Seyid Sadiq||IQ|499|29
Ṟaniye||IQ|499|29
Al Qā’im||IQ|936|29
Al-Hamdaniya||IQ|259|29
Khānaqīn||IQ|1253|29
Kelar||IQ|499|29
Al Qurnah||IQ|180|29
Al Ḩamzah||IQ|848|29
Abī al Khaşīb||IQ|180|29
Qal‘at Sukkar||IQ|749|29
Nāḩiyat al Iskandarīyah||IQ|901|29
Targovishte||BG|1961|87
Narowal||PK|85|13
Mettur||IN|72|1
Kuchāman||IN|151|1
Kadoma|Mashonaland West|ZW|1931|104
Los Dos Caminos||VE|649|27
Ouarzazat||MA|1682|37
Uzunköprü||TR|1167|10
Almada|Setúbal|PT|1170|65
Syriam||MM|141|44
South Kivu||CD|1509|69
Omīdīyeh||IR|419|20
Moreno|Pernambuco|BR|275|84
Hà Đông||VN|101|31
Cametá|Pará|BR|285|101
Garissa||KE|1962|64
Olímpia|São Paulo|BR|29|4
Chenārān||IR|189|20
Panruti||IN|72|1
Gjilan||XK|1963|79
Limbe||CM|1543|58
Muhafazat Hadramaout||YE|1304|90
Una||IN|108|1
Carmona||PH|218|11
Mahalapye||BW|1964|195
Ponnur||IN|174|1
Timbaúba|Pernambuco|BR|275|84
Kollegāl||IN|95|1
Shegaon||IN|28|1
Mbaké||SN|797|81
Agbor||NG|758|15
Upleta||IN|108|1
Ujhāni||IN|48|1
Juventino Rosas|Guanajuato|MX|307|5
Lubao||PH|241|11
Jesús Menéndez||CU|1099|51
Tefé|Amazonas|BR|256|151
Bankra||IN|97|1
Velika Gorica||HR|1965|127
Dabhoi||IN|108|1
Paphos|Pafos|CY|1966|212
Bogale||MM|1175|44
Koudougou||BF|1967|132
Litoral||GQ|1137|233
Bani Walid||LY|729|94
Ezza-Ohu||NG|1556|15
Piripiri|Piauí|BR|458|42
El Hatillo||VE|649|27
Bāri|Rajasthan|IN|151|1
Obra||IN|48|1
Itararé|São Paulo|BR|29|4
Houndé||BF|1078|132
Gohāna||IN|271|1
Barneveld||NL|482|40
Ilebo|Kasai|CD|1400|69
Santo Domingo Tehuantepec|Oaxaca|MX|888|5
Shorkot||PK|420|13
North Hwanghae||KP|1268|53
Gutao|Shanxi|CN|111|0
Jatani||IN|318|1
Nāmakkal||IN|72|1
Gadwāl||IN|145|1
Pālitāna||IN|108|1
Nokha||IN|151|1
Lāharpur||IN|48|1
Shahdadpur||PK|41|13
Shahrisabz|Qashqadaryo|UZ|1116|130
Duarte Province||DO|1260|66
Singaparna|West Java|ID|136|12
Djemmal||TN|1779|91
Narwāna||IN|271|1
Elmira|New York|US|25|2
Naic||PH|218|11
Castelo Branco||PT|1968|65
Ferkessédougou||CI|1348|56
Develi||TR|463|10
Ruislip||GB|7|9
Berekum||GH|1731|71
Camocim|Ceará|BR|175|42
Islāmpur||IN|97|1
Karād||IN|28|1
Fredericksburg|Virginia|US|190|2
Adzopé||CI|1820|56
Trảng Bàng||VN|1270|31
Thủ Đức||VN|133|31
Tân Châu||VN|1034|31
Quảng Yên||VN|1275|31
Ba Đồn||VN|1194|31
Phú Thọ||VN|1514|31
Phúc Yên||VN|1514|31
Long Mỹ||VN|971|31
Kỳ Anh||VN|1969|31
Kinh Môn||VN|573|31
Hương Trà||VN|922|31
Pho Duc||VN|1179|31
Chơn Thành||VN|752|31
An Nhơn||VN|1073|31
Tam Điệp||VN|1121|31
Thành Phố Bà Rịa||VN|133|31
A Yun Pa||VN|1073|31
Tân Phú||VN|752|31
Long Khánh||VN|752|31
Hòa Thành||VN|1270|31
Ngã Bảy||VN|971|31
Tân An|Ho Chi Minh City (HCMC)|VN|133|31
Tân Uyên||VN|133|31
Nghi Sơn||VN|1466|31
Phú Yên||VN|1355|31
Sầm Sơn||VN|1466|31
Giá Rai||VN|1469|31
Cai Lậy||VN|1095|31
Hồng Ngự||VN|1095|31
Cửa Lô||VN|1209|31
Hương Thủy||VN|922|31
Asaka|Andijan Region|UZ|935|92
Métouia||TN|1482|91
Sukrah||TN|1569|91
Sakiet ed Daier||TN|942|91
Le Bardo||TN|222|91
Le Kram||TN|222|91
Fouchana||TN|1754|91
Sakiet ez Zit||TN|942|91
Menzel Temime||TN|1866|91
Ghardimaou||TN|1958|91
Rass el Djebel||TN|1451|91
Moknine||TN|1779|91
Kelaa Kebira||TN|1207|91
Tebourba||TN|1970|91
Lower Shabeelle||SO|1406|88
Indaial|Santa Catarina|BR|361|4
Maulavi Bāzār||BD|1085|25
Cartago Province||CR|1971|162
Aracati|Ceará|BR|175|42
Puerto Francisco de Orellana|Orellana Province|EC|1972|67
Krasnogvargeisky|St.-Petersburg|RU|55|8
Rājbirāj||NP|1586|107
Barranca||PE|921|30
Slidell|Louisiana|US|323|7
Shabqadar||PK|420|13
Jālaun||IN|48|1
Karīmganj||IN|471|1
Tirhanimîne||MA|564|37
Tacurong||PH|385|11
Mansehra||PK|420|13
Savé||BJ|1973|100
Comalcalco|Tabasco|MX|724|5
Mokameh||IN|223|1
Etāwa||IN|129|1
Wanparti||IN|145|1
Santa Lucía|Holguín Province|CU|866|51
Mayarí||CU|866|51
Carlos Manuel de Céspedes||CU|817|51
Camajuaní||CU|998|51
Báguanos||CU|866|51
San Carlos del Zulia||VE|239|27
Mogoditshane||BW|1770|195
Round Lake Beach|Illinois|US|84|7
Franceville||GA|1974|197
Bang Bua Thong||TH|813|38
Central District||IL|814|77
Sāmalkot||IN|174|1
Frankfort|Kentucky|US|475|2
Gitega||BI|1975|220
Ureña||VE|1059|27
Goiana|Pernambuco|BR|275|84
Villa Altagracia||DO|1128|66
Deçan||XK|1609|79
Anjangaon||IN|28|1
Riau Islands||ID|1111|12
Cajazeiras|Paraíba|BR|501|42
Dholka||IN|108|1
Uíge||AO|1976|73
Saratoga Springs|New York|US|25|2
Tirur||IN|280|1
Lafayette|Colorado|US|231|47
Kāndi|West Bengal|IN|97|1
Ghazieh||LB|1224|123
Aaley||LB|1587|123
Aarsâl||LB|1977|123
Bouaflé||CI|1173|56
Shujaabad||PK|85|13
Majuro|Majuro Atoll|MH|1978|310
La Democracia||GT|1722|68
Fray Bartolomé de Las Casas||GT|1716|68
Santa María La Pila||GT|1716|68
Guarabira|Paraíba|BR|501|42
Três Pontas|Minas Gerais|BR|118|4
Wheeling|West Virginia|US|854|2
National Capital||PG|581|215
Tiquipaya||BO|466|89
Lualaba||CD|1114|69
P’yŏngsŏng||KP|1063|53
Okanagan|British Columbia|CA|281|110
Terneuzen||NL|1346|40
Basseterre|Saint George Basseterre|KN|1979|316
Usulután||SV|1980|129
Ghātāl||IN|97|1
Queenstown|Otago|NZ|1160|118
Néma||MR|1981|190
Masvingo||ZW|1982|104
Atakpamé||TG|1983|176
Hashtpar||IR|539|20
Unjha||IN|108|1
Zuwarah||LY|1314|94
Tiznit||MA|555|37
Sendhwa||IN|129|1
Ulster||IE|1984|119
Walvis Bay||NA|1985|205
Lake Jackson|Texas|US|36|7
Tiruttangal||IN|72|1
Araranguá|Santa Catarina|BR|361|4
Bafia||CM|172|58
Siddhapur||IN|108|1
Dhūri||IN|248|1
Rayleigh||GB|7|9
Haveli Lakha||PK|85|13
Simav||TR|972|10
Sidhi||IN|129|1
Vargas||VE|1597|27
Embu||KE|1986|64
Lala Musa||PK|85|13
Akim Oda||GH|1729|71
Batac City||PH|582|11
Tungurahua Province||EC|1231|67
Anderson|South Carolina|US|387|2
Marienthal|Hamburg|DE|160|6
Brikama||GM|1987|214
Comayagua||HN|1988|117
Wokha||IN|1422|1
Winchester|Virginia|US|190|2
Wum||CM|941|58
Kālna||IN|97|1
Al Wahat||LY|1298|94
Bārāmati||IN|28|1
Sremska Mitrovica||RS|705|79
Sinfra||CI|1989|56
Gudermes|Chechnya|RU|832|8
Villa Bruzual||VE|1398|27
Paso Robles|California|US|22|17
Nord-Ouest||HT|1265|105
Nógrád||HU|1990|61
Kandukūr||IN|174|1
Sunām||IN|248|1
Mailsi||PK|85|13
Katiola||CI|692|56
Banepā||NP|153|107
Gaddi Annaram||IN|145|1
Sattenapalle||IN|174|1
Apure||VE|1795|27
Ratnapura||LK|1991|106
Colcapirhua||BO|466|89
Hawke's Bay Region||NZ|1574|118
Pyapon||MM|1175|44
Hiriyūr||IN|95|1
Challakere||IN|95|1
Guarda||PT|1992|65
Uga||NG|731|15
Patuto||PH|218|11
Canindé|Ceará|BR|175|42
São Joaquim da Barra|São Paulo|BR|29|4
Hyesan-dong||KP|1588|53
Rampur Hat||IN|97|1
Alton|Illinois|US|84|7
Shakargarh||PK|85|13
Masaurhi Buzurg||IN|223|1
Ghotki||PK|41|13
Limay||PH|241|11
Nūzvīd||IN|174|1
Pénjamo|Guanajuato|MX|307|5
Baracoa||CU|949|51
Rāmganj||BD|137|25
Al Ḩasakah||SY|1993|60
Shājāpur||IN|129|1
Puttūr|Karnataka|IN|95|1
Kāsaragod||IN|280|1
Hihyā||EG|844|22
El Kef||TN|1994|91
Huejutla de Reyes|Hidalgo|MX|638|5
Ajodhya||IN|48|1
San Josecito||VE|1059|27
Mubarakpur||IN|48|1
Sibi||PK|603|13
Chocó||CO|1648|21
Narail||BD|358|25
Phaltan||IN|28|1
Sandīla||IN|48|1
Sāgar||IN|95|1
Baruipur||IN|97|1
Fnidek||MA|564|37
Lohārdagā||IN|380|1
Xicotepec de Juárez|Puebla|MX|267|5
Jampur||PK|85|13
Limoeiro|Pernambuco|BR|275|84
Deolāli||IN|28|1
Kweneng||BW|1770|195
Shāhābād|Karnataka|IN|95|1
Kakamega||KE|1995|64
Maluñgun||PH|385|11
Bobbili||IN|174|1
Chikhli||IN|28|1
Boudouaou||DZ|464|32
Kankakee|Illinois|US|84|7
Mpanda||TZ|1996|46
Bristol|Tennessee|US|338|2
Salgueiro|Pernambuco|BR|275|84
Konch||IN|48|1
Umán|Yucatán|MX|412|140
Bwizibwera||UG|1886|111
Larnaka (Larnaca)||CY|1551|212
Hamburg-Nord|Hamburg|DE|160|6
Lunglei||IN|1013|1
Nirgua||VE|1718|27
Penedo|Alagoas|BR|375|120
Pithāpuram||IN|174|1
Castro|Paraná|BR|235|4
Amalāpuram||IN|174|1
River Nile||SD|1831|54
Tuni||IN|174|1
Sihor||IN|108|1
Dīglūr||IN|28|1
Barbil||IN|318|1
Brumado|Bahia|BR|155|63
Pirojpur||BD|1169|25
Donskoy|Tula Oblast|RU|515|8
Chilibre||PA|265|150
Biswān||IN|48|1
Nkwerre||NG|1225|15
Kosi||IN|48|1
Pesqueira|Pernambuco|BR|275|84
Auchi||NG|457|15
Bondoukou||CI|1989|56
Marmaris||TR|1668|10
Zagreb County||HR|1965|127
Smithtown|New York|US|25|2
Heredia Province||CR|1782|162
Xinpu|Jiangsu|CN|30|0
Upata||VE|532|27
Oued Lill||TN|1970|91
Ropar||IN|248|1
Dandeli||IN|95|1
Arima||TT|1997|230
Guliston|Sirdaryo Region|UZ|1998|92
Carbondale|Illinois|US|84|7
Sambrial||PK|85|13
Lambayeque||PE|557|30
Los Reyes de Salgado|Michoacán|MX|418|5
Acacías||CO|785|21
Ocozocoautla de Espinosa|Chiapas|MX|424|5
Palmares|Pernambuco|BR|275|84
Lorica||CO|871|21
Hrazdan||AM|1999|142
Pārvatipuram||IN|174|1
Phetchaburi||TH|2000|38
Hosa’ina||ET|2001|70
Jovellanos||CU|1302|51
Pacajus|Ceará|BR|175|42
Monkayo||PH|370|11
Jaguaquara|Bahia|BR|155|63
Arcot||IN|72|1
Jhālāwār||IN|151|1
Petlād||IN|108|1
Umred||IN|28|1
El Tocuyo||VE|509|27
Bhātāpāra||IN|439|1
Kāliyāganj||IN|97|1
Nasīrābād||IN|151|1
Pasaje|El Oro|EC|1088|67
Idappadi||IN|72|1
Gohadi||IN|129|1
Khagaul||IN|223|1
União dos Palmares|Alagoas|BR|375|120
Sanghar||PK|41|13
Rochester|England|GB|7|9
Chone|Manabí|EC|1129|67
Jinotega||NI|2002|124
Piraquara|Paraná|BR|235|4
Kayes|Bouenza|CG|2003|144
Cocorote||VE|1718|27
Chiplūn||IN|28|1
Changanācheri||IN|280|1
Melchor Ocampo|México|MX|110|5
Adrar||DZ|2004|32
Region of Magallanes||CL|1241|279
Benito Juárez|Mexico City|MX|3|5
Kayes||ML|2005|141
Bangangté||CM|1089|58
Frutal|Minas Gerais|BR|118|4
Rāmnagar|Uttarakhand|IN|673|1
Maiquetía||VE|1597|27
Caucagüito||VE|649|27
Adjara||GE|1352|145
Puerto Ayacucho||VE|2006|27
São Miguel dos Campos|Alagoas|BR|375|120
Ciudad Bolivia||VE|877|27
Hujra Shah Muqim||PK|85|13
Corozal||CO|894|21
Louga||SN|2007|81
Dapitan||PH|737|11
Chapadinha|Maranhão|BR|383|42
Mahdia||TN|2008|91
Nepalgunj||NP|1802|107
Sillod||IN|28|1
Mācherla||IN|174|1
'Ali Sabieh||DJ|2009|217
Caleta Olivia|Santa Cruz|AR|1491|269
Mbale|Eastern Region|UG|1910|111
Cojutepeque||SV|2010|129
Ad Dhahirah||OM|1243|139
Bom Jesus da Lapa|Bahia|BR|155|63
Tūndla||IN|48|1
Mannārakkāt||IN|280|1
Ottappālam||IN|280|1
Venâncio Aires|Rio Grande do Sul|BR|212|4
Bukoba||TZ|1934|46
Kpalimé||TG|1983|176
Thohoyandou||ZA|1102|23
Ma'an||JO|2011|103
Bawku||GH|2012|71
Tepotzotlán|México|MX|110|5
Goālpāra||IN|471|1
Kānkānhalli||IN|95|1
Balayan||PH|218|11
Madhupur||IN|380|1
Bunia|Ituri|CD|2013|69
Ciudad Piar||VE|532|27
Artur Nogueira|São Paulo|BR|29|4
Western Province||LK|238|106
Victoria|Central Luzon|PH|241|11
Valenzuela||PH|99|11
Tuburan||PH|393|11
Tanza|Calabarzon|PH|218|11
Talipao||PH|359|11
Patikul||PH|359|11
Sultan Kudarat||PH|359|11
Santo Tomas|Davao Region|PH|370|11
Santo Domingo|Central Luzon|PH|241|11
Santa Maria|Central Luzon|PH|241|11
Santa Cruz|Davao Region|PH|370|11
San Rafael|Central Luzon|PH|241|11
San Manuel|Ilocos|PH|582|11
San Juan|Calabarzon|PH|218|11
San Jose|Calabarzon|PH|218|11
San Jose|Western Visayas|PH|377|11
San Fabian||PH|582|11
Rosario|Ilocos|PH|582|11
Rosario|Calabarzon|PH|218|11
Prosperidad||PH|807|11
Pozorrubio||PH|582|11
Pantukan||PH|370|11
Pili||PH|542|11
Pateros||PH|99|11
Pangantocan||PH|547|11
Naguilian||PH|582|11
Muntinlupa||PH|218|11
Moncada||PH|241|11
Malay||PH|377|11
Malasiqui||PH|582|11
Malabon||PH|99|11
Macabebe||PH|241|11
Libmanan||PH|542|11
Lemery||PH|218|11
Lebak||PH|385|11
Guinobatan||PH|542|11
Floridablanca|Central Luzon|PH|241|11
Diffun||PH|839|11
Camalig||PH|542|11
Bolinao||PH|582|11
Bani|Ilocos|PH|582|11
Bangued||PH|1000|11
Agoo||PH|582|11
Marikina City||PH|99|11
Poblacion|National Capital Region|PH|99|11
Gingoog||PH|547|11
Bagong Silangan||PH|99|11
Putatan|National Capital Region|PH|99|11
Cupang||PH|99|11
Tunasan||PH|218|11
Science City of Muñoz||PH|241|11
Bamban||PH|241|11
Brookes Point||PH|842|11
Oas||PH|542|11
San Fernando|Northern Mindanao|PH|547|11
Impasugong||PH|547|11
Zaragoza|Central Luzon|PH|241|11
Madhipura||IN|223|1
Charkhi Dādri||IN|271|1
Cabiao||PH|241|11
Lebanon|Pennsylvania|US|148|2
Karol Bāgh||IN|35|1
Dumraon||IN|223|1
Kabirwala||PK|85|13
Lokoja||NG|802|15
Ar Ruşayfah||JO|503|103
Monte Mor|São Paulo|BR|29|4
Mahāsamund||IN|439|1
Kaédi||MR|2014|190
Bor|Niğde Province|TR|1388|10
Gajraula||IN|48|1
Sandwīp||BD|137|25
Tŭytepa|Tashkent Region|UZ|1074|92
Kampong Cham||KH|2015|114
Rubio||VE|1059|27
Ābu Road||IN|151|1
Barinitas||VE|877|27
Siddharthanagar||NP|1802|107
Nanjangūd||IN|95|1
Tucupita||VE|2016|27
Hohoe||GH|1904|71
Sātkania||BD|137|25
Altai||RU|1695|160
Sālūr||IN|174|1
Mafra|Santa Catarina|BR|361|4
Santo Domingo|Villa Clara Province|CU|998|51
Alaghsas||NE|1839|153
Artibonite||HT|1953|105
Nabire|Central Papua|ID|2017|184
Morong||PH|218|11
El Viejo||NI|1504|124
Gumushkhane||TR|2018|10
Macaíba|Rio Grande do Norte|BR|444|42
Bhongīr||IN|145|1
Mariehamn||AX|2019|323
Quíbor||VE|509|27
Mbale|Vihiga County|KE|2020|64
Bumba|Mongala|CD|2021|49
Aonla||IN|48|1
Montijo|Setúbal|PT|1170|65
Catu|Bahia|BR|155|63
Chittoor||IN|174|1
Beed||IN|28|1
Delhi Cantonment||IN|35|1
Sasarām||IN|223|1
Handwāra||IN|428|1
Uluberiya||IN|97|1
Mahesāna||IN|108|1
Bhālswa Jahangirpur||IN|35|1
Etah||IN|48|1
Gurdaspur||IN|248|1
Madhavaram||IN|72|1
Kurichchi||IN|72|1
Tripunittura||IN|280|1
Perintalmanna||IN|280|1
Kuniyamuttūr||IN|72|1
Nerkunram||IN|72|1
Avaniyāpuram||IN|72|1
Maduraivayal||IN|72|1
Mūndka||IN|35|1
Arwal||IN|223|1
Vīrappanchathiram||IN|72|1
Zerakpur||IN|248|1
Sārni||IN|129|1
Mhow||IN|129|1
Saunda||IN|380|1
Tirumangalam||IN|72|1
Gobindgarh||IN|248|1
Rāyagada||IN|318|1
Quilāndi||IN|280|1
Urun-Islāmpur||IN|28|1
Coonoor||IN|72|1
Pidugurālla||IN|174|1
Velampālaiyam||IN|72|1
Sonabedha||IN|318|1
Pipariā||IN|129|1
Keonjhargarh||IN|318|1
Gudalur||IN|72|1
Diglipur||IN|1553|1
Periya Semūr||IN|72|1
Viramgām||IN|108|1
Samāna|Punjab|IN|248|1
Sultānganj||IN|223|1
Patancheruvu||IN|145|1
Metpalli||IN|145|1
Ānaiyūr||IN|72|1
Sujānpur||IN|248|1
Tammampatti||IN|72|1
Yurimaguas||PE|671|30
Khagaria||IN|223|1
Perote|Veracruz|MX|628|5
Sūsangerd||IR|419|20
Akçakale||TR|550|10
Beruniy|Karakalpakstan|UZ|1097|130
Sardhana||IN|48|1
Zhangjiakou Shi Xuanhua Qu|Hebei|CN|76|0
Mauldin|South Carolina|US|387|2
Muharraq||BH|1239|223
Sololá||GT|2022|68
Ekpoma||NG|457|15
Jalor||IN|151|1
Patiya||BD|137|25
Nueva Guinea||NI|2023|124
Rājgarh||IN|151|1
Badūria||IN|97|1
Moulay Abdallah||MA|166|37
Mediouna||MA|166|37
Mdiq||MA|564|37
Inezgane||MA|555|37
Bouskoura||MA|166|37
El Kelaa des Srarhna||MA|494|37
Ait Melloul||MA|555|37
Khemis Sahel||MA|564|37
Ben Guerir||MA|494|37
Aïn Harrouda||MA|166|37
Sidi Yahya Zaer||MA|98|37
My Drarga||MA|555|37
Lqoliaa||MA|555|37
Benslimane||MA|166|37
Beni Enzar||MA|800|37
Hato Mayor del Rey||DO|2024|66
Shorāpur||IN|95|1
Willenhall||GB|7|9
Russas|Ceará|BR|175|42
El Cerrito||CO|170|21
Khirdalan||AZ|2025|102
Consolacion||PH|393|11
Bioko Norte||GQ|637|233
Aosta Valley||IT|2026|14
Byumba||RW|1928|177
San Mateo|Aragua|VE|294|27
Sidlaghatta||IN|95|1
Vigan||PH|582|11
Koidu||SL|1778|163
Xo‘jayli Shahri|Karakalpakstan|UZ|1097|130
Qo‘ng‘irot Shahri|Karakalpakstan|UZ|1097|130
Shahrixon|Andijan Region|UZ|935|92
Paine|Santiago Metropolitan|CL|18|45
Santarém||PT|1753|65
Rasipuram||IN|72|1
Alibori||BJ|1776|100
Ceylanpınar||TR|550|10
Kalulushi||ZM|959|109
Punganūru||IN|174|1
Mandapeta||IN|174|1
Bulanık||TR|1450|10
Yamethin||MM|425|44
Poonamalle||IN|72|1
Paniqui||PH|241|11
Makeni||SL|2027|163
Mineiros|Goiás|BR|333|4
Bayombong||PH|839|11
Tocuyito||VE|348|27
Santa Lucía|Miranda|VE|649|27
San Diego|Carabobo|VE|348|27
Los Guayos||VE|348|27
Caripito||VE|801|27
Santa Rita|Aragua|VE|294|27
La Grita||VE|1059|27
Al Musayyib||IQ|901|29
Pinheiro|Maranhão|BR|383|42
Canoinhas|Santa Catarina|BR|361|4
Bolgatanga||GH|2012|71
Tamlūk||IN|97|1
Khagrachhari||BD|137|25
Bhabhua||IN|223|1
Santa Elena||EC|2028|67
Bayburt||TR|2029|10
Kathua||IN|428|1
Bắc Ninh||VN|1703|31
Danané||CI|1463|56
Póvoa de Varzim|Porto|PT|783|65
Naryn||KG|2030|166
Nihtaur||IN|48|1
Tri-Cities|Washington|US|178|17
Araripina|Pernambuco|BR|275|84
Gaibandha||BD|899|25
Brāhmanbāria||BD|137|25
Maijdi||BD|137|25
Patuakhali||BD|1169|25
Tikrīt||IQ|1222|29
Cherbourg-Octeville||FR|409|16
Ranchuelo||CU|998|51
Atsinanana||MG|1508|96
Atlántida Department||HN|1501|117
Jewish Autonomous Oblast||RU|1465|125
Lagoa Santa|Minas Gerais|BR|118|4
Ameca|Jalisco|MX|237|5
Lachhmangarh Sīkar||IN|151|1
Cunene||AO|2031|73
Aş Şuwayrah||IQ|853|29
Tiruvallur||IN|72|1
Sambava||MG|2032|96
Masbate||PH|542|11
Whistler|British Columbia|CA|281|110
Kilimanjaro||TZ|1546|46
Catarman||PH|754|11
Raxaul||IN|223|1
Biga||TR|1419|10
Siruguppa||IN|95|1
Candaba||PH|241|11
Māndvi||IN|108|1
Taranaki Region||NZ|1340|118
Xorazm Region||UZ|1363|130
Ruvuma||TZ|1690|46
Balad||IQ|1222|29
Badr Ḩunayn||SA|225|34
Sector 4||RO|42|28
Azrou||MA|443|37
Arba Minch||ET|1894|70
Santa Ana|Central Luzon|PH|241|11
Nadi||FJ|1939|251
Talegaon Dābhāde||IN|28|1
Hunsūr||IN|95|1
Chunian||PK|85|13
Villarrica|Guairá|PY|2033|108
Pithorāgarh||IN|673|1
Jangaon||IN|145|1
Al Jahrā’||KW|2034|181
Orion||PH|241|11
Kouffo||BJ|2035|100
Mulbāgal||IN|95|1
Eimsbüttel|Hamburg|DE|160|6
Antsiranana||MG|2036|96
Kanbe||MM|141|44
Barahona Province||DO|1582|66
Sangla Hill||PK|85|13
Puntarenas Province||CR|2037|162
Haripur||PK|420|13
Barwāni||IN|129|1
Kawthoung||MM|1390|44
Kemalpaşa||TR|130|10
Myaydo||MM|1600|44
Villarrica|Araucania|CL|856|45
Tala|Jalisco|MX|237|5
Altona|Hamburg|DE|160|6
Chegutu||ZW|1931|104
Fada N'gourma||BF|2038|132
Hövsan||AZ|117|102
Bail-Hongal||IN|95|1
Shujālpur||IN|129|1
Old Bridge|New Jersey|US|140|2
La Ceja||CO|201|21
Troms||NO|1554|121
Mazabuka||ZM|1772|109
La Barca|Jalisco|MX|237|5
Aş Şaff||EG|176|22
Northern Bahr al Ghazal||SS|1284|169
Tipitapa||NI|192|124
Juigalpa||NI|2039|124
Ciudad Sandino||NI|192|124
Wiwilí||NI|2040|124
Nankana Sahib||PK|85|13
Dārayyā||SY|1522|60
Oumé||CI|1526|56
Pāchora||IN|28|1
Morada Nova|Ceará|BR|175|42
Rāmhormoz||IR|419|20
Panna||IN|129|1
Minbu||MM|1600|44
Matosinhos|Porto|PT|783|65
Sidi Bouzid||TN|2041|91
Atakora||BJ|1944|100
Cuscatancingo||SV|302|129
Collines||BJ|1973|100
Sheikhpura||IN|223|1
Gegharkunik||AM|2042|142
Kapenguria||KE|2043|64
Al Wajh||SA|504|34
Bungoma||KE|2044|64
Batikent||TR|24|10
Yaguajay||CU|1397|51
‘Izbat al Burj||EG|684|22
Nagua||DO|2045|66
Mount Lebanon||LB|1587|123
Zahirābād||IN|145|1
Rakhine||MM|1370|44
Sukhothai||TH|2046|38
Urgut Shahri|Samarqand Region|UZ|933|130
Manglaur||IN|673|1
May Pen||JM|2047|168
Ixmiquilpan|Hidalgo|MX|638|5
Chagang||KP|1531|53
Blenheim|Marlborough|NZ|2048|118
Nānpāra||IN|48|1
Gondomar|Porto|PT|783|65
Vila do Conde|Porto|PT|783|65
Narathiwat||TH|2049|38
Taihecun|Heilongjiang|CN|57|0
Séguéla||CI|2050|56
Catacamas||HN|2051|117
Manicaland||ZW|1437|104
Bijeljina||BA|1005|134
Finglas||IE|64|119
Ulytau Region||KZ|1301|74
Eixample|Catalonia|ES|182|18
Kozluk||TR|612|10
Manicaragua||CU|998|51
Cacuaco||AO|58|73
Talatona||AO|58|73
Cubal||AO|1184|73
Gabela||AO|1599|73
Ganda||AO|1184|73
Barra do Dande||AO|2052|73
Tchitato||AO|2053|73
Chibia||AO|1584|73
Ucu Seles||AO|1599|73
Cuango||AO|2053|73
Dundo||AO|2053|73
Caluquembe||AO|1584|73
Ebo||AO|1599|73
Bocoio||AO|1184|73
Quipungo||AO|1584|73
Maquela do Zombo||AO|1976|73
Namacunde||AO|2031|73
Negage||AO|1976|73
Porto Amboim||AO|1599|73
Quimbele||AO|1976|73
Londuimbali||AO|1140|73
Chicomba||AO|1584|73
Chinguar||AO|1598|73
Cassongue||AO|1599|73
Quilengues||AO|1584|73
Mungo||AO|1140|73
Balombo||AO|1184|73
Baía Farta||AO|1184|73
Quilenda||AO|1599|73
Caimbambo||AO|1184|73
Conda||AO|1599|73
Humpata||AO|1584|73
Chongoroi||AO|1184|73
Chitembo||AO|1598|73
Cunhinga||AO|1598|73
Dondo|Cuanza Norte|AO|867|73
Xangongo||AO|2031|73
Cahama||AO|2031|73
Sanza Pombo||AO|1976|73
Chipindo||AO|1584|73
Calulo||AO|1599|73
Cuvelai||AO|2031|73
Nova Esperança||AO|1976|73
Cuemba||AO|1598|73
Ucuma||AO|1140|73
Luquembo||AO|1777|73
Cangola||AO|1976|73
Cambundi Catembo||AO|1777|73
Cangandala||AO|1777|73
Maravatío de Ocampo|Michoacán|MX|418|5
Vero Beach South|Florida|US|62|2
Kharar||IN|248|1
Daraa||SY|1893|60
Bhadrāchalam||IN|145|1
Gandaki Pradesh||NP|1312|107
Naviraí|Mato Grosso do Sul|BR|467|171
Caldas da Rainha|Leiria|PT|1807|65
Bingerville||CI|159|56
Salo||FI|919|93
Tahoua||NE|2054|153
Uasin Gishu County||KE|1210|64
Arafat||MR|2055|190
Dar Naim||MR|2056|190
Ţūlkarm|West Bank|PS|1001|194
Maymana||AF|2057|76
Sariaya||PH|218|11
Sironj||IN|129|1
Parang||PH|359|11
Bucak||TR|1608|10
Orani||PH|241|11
Agdzhabedy||AZ|2058|102
Canlaon||PH|393|11
Ashta||IN|129|1
Jiguaní||CU|1125|51
Villamaría|Caldas Department|CO|738|21
São Francisco do Sul|Santa Catarina|BR|361|4
Airdrie|Alberta|CA|270|133
Puerto Iguazú|Misiones|AR|745|50
Telsiai||LT|2059|148
Issia||CI|1173|56
Northern Darfur||SD|1282|54
Açu|Rio Grande do Norte|BR|444|42
Tāybād||IR|189|20
Mbanza-Ngungu|Bas-Congo|CD|1665|49
Tonekābon||IR|895|20
Zomba||MW|907|159
Luang Prabang||LA|2060|216
Mandlā||IN|129|1
Apac||UG|1638|111
Tafo||GH|356|71
Forbesganj||IN|223|1
Sector 5||RO|42|28
Juanjuí||PE|1661|30
Saint-Marc||HT|1953|105
Scheveningen||NL|312|40
Harpanahalli||IN|95|1
Soubré||CI|1235|56
Koumassi||CI|159|56
Itanagar||IN|2061|1
Singida||TZ|2062|46
Swedru||GH|1454|71
Gumlā||IN|380|1
Pottstown|Pennsylvania|US|148|2
Mukono||UG|194|111
Bhīmunipatnam||IN|174|1
Odienné||CI|2063|56
Kotayk||AM|1999|142
Kasese||UG|1886|111
Dien Bien Phu||VN|2064|31
Sarikei|Sarawak|MY|478|122
Hưng Yên||VN|1940|31
Kolda||SN|2065|81
Casanare Department||CO|1781|21
Urban Municipality of Maribor||SI|1287|191
Bosaso||SO|2066|88
Domaa-Ahenkro||GH|1731|71
Ashaiman||GH|91|71
Atebubu||GH|1907|71
Nkawkaw||GH|1729|71
Manawatu-Wanganui||NZ|1434|118
Rosso||MR|2067|190
Oriximiná|Pará|BR|285|229
Qalqīlyah|West Bank|PS|1001|194
Ādīgrat||ET|1359|70
Binmaley||PH|582|11
Belmopan||BZ|2068|275
Capivari|São Paulo|BR|29|4
Labé||GN|2069|97
Cyangugu||RW|1947|177
Prachuap Khiri Khan||TH|1865|38
Ruma||RS|705|79
Nord||HT|1681|105
Skhirate||MA|98|37
Tharyarwady||MM|1162|44
Pasrur||PK|85|13
Guyane||GF|1250|270
Kālpi||IN|48|1
Al Khawr||QA|2070|213
Arsikere||IN|95|1
Prijedor||BA|1005|134
Anniston|Alabama|US|327|7
Gilbert Islands Time|Tarawa|KI||288
Chinhoyi||ZW|1931|104
Mexico||PH|241|11
Sharm el-Sheikh||EG|2071|22
Latina|Madrid|ES|23|18
East Jerusalem|West Bank|PS|1001|77
Suhum||GH|1729|71
Delmiro Gouveia|Alagoas|BR|375|120
Puerto Cortez||HN|756|117
Yanggang-do||KP|1588|53
Nangi||IN|97|1
Conceição do Coité|Bahia|BR|155|63
Samal||PH|370|11
Pinamalayan||PH|842|11
North Kalimantan||ID|1558|55
Viseu||PT|2072|65
Hamburg-Mitte|Hamburg|DE|160|6
Beled Hawo||SO|2073|88
Tiko||CM|1543|58
San Pedro Sacatepéquez|San Marcos|GT|1612|68
Kindamba||CG|2074|144
Uyovu||TZ|1853|46
Alabel||PH|385|11
Eastern Darfur||SD|1244|54
Itapecuru Mirim|Maranhão|BR|383|42
Feltham||GB|7|9
San Vicente||SV|2075|129
Carabanchel|Madrid|ES|23|18
Dar el Beïda||DZ|65|32
Sintra|Lisbon|PT|199|65
Pāndhurnā||IN|129|1
Chimborazo Province||EC|1382|67
Januária|Minas Gerais|BR|118|4
Masaka||UG|194|111
Leesburg|Florida|US|62|2
Sayyān||YE|2076|90
Rāmnagar|Bihar|IN|223|1
Sinjār||IQ|259|29
Guanacaste Province||CR|1896|162
Guáimaro||CU|817|51
Raqqa||SY|1523|60
North Aegean||GR|2077|59
Jurupa Valley|California|US|22|17
Langley|British Columbia|CA|281|110
Busia||KE|2078|64
Vikārābād||IN|145|1
Brod-Posavina||HR|1643|127
Kribi||CM|1850|58
Mora|Far North|CM|885|58
Surubim|Pernambuco|BR|275|84
Passi||PH|377|11
I‘zāz||SY|407|60
San Gil||CO|529|21
Kuacjok||SS|2079|169
Gwadar||PK|603|13
Antigua Guatemala||GT|1860|68
Jablah||SY|1106|60
Zapotlanejo|Jalisco|MX|237|5
Peranāmpattu||IN|72|1
Ijebu-Jesa||NG|686|15
Compostela||PH|370|11
Dondo|Sofala|MZ|968|95
Quixeramobim|Ceará|BR|175|42
Repalle||IN|174|1
Macuspana|Tabasco|MX|724|5
Khanabad||AF|1645|76
Thongwa||MM|141|44
Bangarapet||IN|95|1
Kyaiklat||MM|1175|44
Pursat||KH|2080|114
Zvishavane||ZW|1982|104
Whitehorse|Yukon|CA|2081|325
Neue Neustadt|Saxony-Anhalt|DE|431|6
Coroatá|Maranhão|BR|383|42
Tirupparangunram||IN|72|1
Cumanayagua||CU|1148|51
Huixtla|Chiapas|MX|424|5
Tomé-Açu|Pará|BR|285|101
Malkara||TR|928|10
Bikramganj||IN|223|1
Bustos||PH|241|11
Portsmouth|New Hampshire|US|632|2
Nyeri||KE|2082|64
Pasco||PE|1663|30
Ajloun||JO|1459|103
Sojat||IN|151|1
Sangmélima||CM|1850|58
Khurda||IN|318|1
Jaspur||IN|673|1
Montana||BG|2083|87
Galguduud||SO|1826|88
Barbalha|Ceará|BR|175|42
Duekoué||CI|1463|56
Ta Khmau||KH|2084|114
Sinop||TR|2085|10
Andaman and Nicobar||IN|1553|1
San Onofre||CO|894|21
An Nimas||SA|568|34
Kumbo||CM|941|58
Mandan|North Dakota|US|1064|328
North Maluku||ID|1521|184
La Lima||HN|756|117
Dome||GH|91|71
Santa Isabel|São Paulo|BR|29|4
Palmaner||IN|174|1
Kintampo||GH|1907|71
Gaspar|Santa Catarina|BR|361|4
Rajanpur||PK|85|13
Gulariyā||NP|1802|107
Abéché||TD|2086|167
Rohri||PK|41|13
Chililabombwe||ZM|959|109
Sankt Pölten||AT|643|80
Tachilek||MM|1401|44
Maubin||MM|1175|44
Athni||IN|95|1
Puente de Vallecas|Madrid|ES|23|18
West Sulawesi||ID|1745|55
Imam Qasim||IQ|901|29
Zhob||PK|603|13
Arunachal Pradesh||IN|2061|1
Biaora||IN|129|1
Entebbe||UG|194|111
Birkirkara||MT|2087|241
Vinnytsia||UA|2088|26
Kaafu Atoll||MV|739|272
Matli||PK|41|13
Bassar||TG|1837|176
Utena||LT|2089|148
Paombong||PH|241|11
Yuktae-dong||KP|944|53
Touggourt||DZ|2090|32
Kyrenia|Keryneia|CY|2091|281
Bar Bigha||IN|223|1
Masantol||PH|241|11
Zambezia Province||MZ|1603|95
La Trinidad|Cordillera|PH|1000|11
Manyara||TZ|2092|46
Zacatecoluca||SV|2093|129
Angat||PH|241|11
Huatusco|Veracruz|MX|628|5
Ongata Rongai||KE|2094|64
Habaswein||KE|1808|64
Ramu||KE|2095|64
Vihiga||KE|2020|64
Kimilili||KE|2044|64
Kendu Bay||KE|2096|64
Lafey||KE|2095|64
El Wak||KE|2095|64
Kakuma||KE|1848|64
As Safīrah||SY|407|60
Somolu||NG|60|15
Ogbomoso||NG|177|15
Mai’Adua||NG|851|15
Iseyin||NG|177|15
Isanlu||NG|802|15
Ipetumodu||NG|686|15
Ikare||NG|869|15
Ile-Ife||NG|686|15
Ede|Osun State|NG|686|15
Chibok||NG|459|15
Apapa||NG|60|15
Agege||NG|60|15
Abaji||NG|332|15
Osisioma||NG|525|15
Fatwa||IN|223|1
Smara||MA|2097|37
Indang||PH|218|11
La Carlota||PH|377|11
Beitbridge||ZW|2098|104
Malita||PH|370|11
Devakottai||IN|72|1
Guelmim-Oued Noun||MA|1644|37
Timargara||PK|420|13
Rawalakot||PK|607|13
Saidu Sharif||PK|420|13
Parachinar||PK|420|13
Nowshera||PK|420|13
Khanewal||PK|85|13
Jamshoro||PK|41|13
Chilas||PK|2099|13
Jhang City||PK|85|13
Warora||IN|28|1
Chilapa de Álvarez|Guerrero|MX|472|5
Shida Kartli||GE|2100|145
Gādarwāra||IN|129|1
Istaravshan||TJ|1123|158
Bayjī||IQ|1222|29
Gerona||PH|241|11
Sofifi|North Maluku|ID|1521|184
São Francisco|Minas Gerais|BR|118|4
Banff|Alberta|CA|270|133
Yevlax City||AZ|1286|102
Njeru||UG|194|111
Pagbilao||PH|218|11
Kainuu||FI|2101|93
Niassa Province||MZ|1885|95
Jarabacoa||DO|1393|66
Daudnagar||IN|223|1
Zermatt||CH|1494|82
Flacq||MU|2102|192
Carcar||PH|393|11
Danlí||HN|2103|117
Kyaukse||MM|425|44
Jaggayyapeta||IN|174|1
Koraput||IN|318|1
Shali|Chechnya|RU|832|8
Sisak-Moslavina||HR|2104|127
Debre Mark’os||ET|1135|70
Bayugan||PH|807|11
Ninh Bình||VN|1121|31
Bexley||GB|7|9
Keren||ER|2105|210
Dédougou||BF|2106|132
Capitão Poço|Pará|BR|285|101
Balanbale||SO|1826|88
Ceará-Mirim|Rio Grande do Norte|BR|444|42
Marondera||ZW|1861|104
Aspen|Colorado|US|231|47
Al Asimah||KW|864|181
Burla||IN|318|1
Godalming||GB|7|9
Hpa-An||MM|1158|44
Thanhlyin||MM|141|44
Katha||MM|1358|44
Thandwe||MM|1370|44
Mogaung||MM|1816|44
Namhkam||MM|1401|44
Kawkareik||MM|1158|44
Tiddim||MM|2107|44
Nansang||MM|1401|44
Myaungmya||MM|1175|44
Ye||MM|852|44
António Enes||MZ|1126|95
Pontal|São Paulo|BR|29|4
Tantoyuca|Veracruz|MX|628|5
Bannu||PK|420|13
Cosamaloapan|Veracruz|MX|628|5
Torres Vedras|Lisbon|PT|199|65
Kualakapuas|Central Kalimantan|ID|1271|200
Saḩāb||JO|132|103
Lào Cai||VN|1576|31
Chakradharpur||IN|380|1
Sant Martí|Catalonia|ES|182|18
Constanza||DO|1393|66
Hammond|Louisiana|US|323|7
Pago Pago||AS|2108|307
Kallakkurichchi||IN|72|1
Antanifotsy||MG|1580|96
Inhambane||MZ|1880|95
Diepsloot||ZA|82|23
Tlajomulco de Zúñiga|Jalisco|MX|237|5
Surt||LY|1332|94
Al Butnan||LY|1364|94
Issyk-Kul||KG|1887|166
Taal||PH|218|11
Tierra del Fuego||AR|1761|283
Azogues|Canar|EC|2109|67
Jaen|Central Luzon|PH|241|11
Camiling||PH|241|11
Hinigaran||PH|377|11
Saundatti||IN|95|1
Cuamba||MZ|1885|95
Vaijāpur||IN|28|1
Nagqu|Tibet|CN|1313|0
Fuyuan|Heilongjiang|CN|57|0
Chuy Region||KG|1946|166
Ionian Islands||GR|2110|59
Mar’ino|Moscow|RU|2|8
San Juan Province||DO|1621|66
Rukwa||TZ|1891|46
Gbawe||GH|91|71
Thiruthani||IN|72|1
Tenkodogo||BF|2111|132
San Pascual||PH|218|11
Cruz del Eje|Cordoba|AR|254|50
Dakhla||EH||260
Bhavāni||IN|72|1
Oroquieta||PH|547|11
Dhone||IN|174|1
Siguatepeque||HN|1988|117
Sidi Bennour||MA|166|37
Bhaktapur||NP|153|107
Ghorahi||NP|1802|107
Tilakpur||NP|1822|107
Escalante||PH|377|11
Oyem||GA|2112|197
Debre Birhan||ET|1135|70
Djibo||BF|2113|132
Winneba||GH|1454|71
Montepuez||MZ|1938|95
Ruteng|East Nusa Tenggara|ID|915|55
Nkoteng||CM|172|58
Konibodom||TJ|1123|158
Valletta||MT|2114|241
Pinotepa Nacional|Oaxaca|MX|888|5
Meru||KE|2115|64
Afgooye||SO|1406|88
Pomezia||IT|31|14
Coruripe|Alagoas|BR|375|120
Martil||MA|564|37
Marijampolė County||LT|2116|148
Ouahigouya||BF|2117|132
Ras Gharib||EG|1513|22
Nikki||BJ|1502|100
Maga||CM|885|58
Bafut||CM|941|58
Humaitá|Amazonas|BR|256|151
Tucano|Bahia|BR|155|63
Guapimirim|Rio de Janeiro|BR|59|4
Binalbagan||PH|377|11
Bāzār-e Yakāwlang||AF|2118|76
Bāzārak||AF|2119|76
Akyazı||TR|759|10
Luanda Norte||AO|2053|73
Khulm||AF|1212|76
Jijiga||ET|2120|70
Chachoengsao||TH|2121|38
Ahal||TM|1765|161
Cojedes||VE|1774|27
Sablayan||PH|842|11
Banfora||BF|2122|132
Central and Western||HK|276|43
Mandera County||KE|2095|64
Hongwŏn||KP|944|53
Tivoli||IT|31|14
Archway||GB|7|9
Favoriten||AT|40|80
Ogooué-Maritime||GA|1399|197
Simdega||IN|380|1
Valverde Province||DO|1870|66
Jauharabad||PK|85|13
As-Suwayda||SY|2123|60
Mongu||ZM|2124|109
Taloqan||AF|2125|76
Simiyu||TZ|2126|46
Kachin State||MM|1816|44
Kamina|Haut-Lomami|CD|2127|69
Loulé|Faro|PT|1144|65
Tôlanaro||MG|2128|96
Nayarit (San José del Valle)||MX|760|282
Kilifi||KE|1632|64
Madre de Dios||PE|1613|30
Yendi||GH|918|71
Damaturu||NG|1483|15
Puerto Asís||CO|1814|21
Coclé||PA|2129|150
Ambovombe||MG|2130|96
Tecamachalco|Puebla|MX|267|5
Santa Cruz del Sur||CU|817|51
Vyāra||IN|108|1
Harburg|Hamburg|DE|160|6
Makumbako||TZ|2131|46
Podujeva||XK|282|79
Woodbridge|New Jersey|US|140|2
Diourbel||SN|797|81
Guédiawaye||SN|81|81
Dagana||SN|1428|81
Rufisque||SN|81|81
Bargny||SN|81|81
Tula de Allende|Hidalgo|MX|638|5
Buseresere||TZ|1853|46
Titahari||NP|1373|107
Veraguas Province||PA|2132|150
Weirton|West Virginia|US|854|2
Mumias||KE|1995|64
Kitgum||UG|1638|111
Kamsar||GN|2133|97
Fuencarral-El Pardo|Madrid|ES|23|18
Calaca||PH|218|11
Pamplemousses||MU|2134|192
Garzón||CO|750|21
Grajaú|Maranhão|BR|383|42
Itapúa||PY|1725|108
Tsévié||TG|324|176
Tayabas||PH|218|11
Ālbū Kamāl||SY|1311|60
Faaa|Îles du Vent|PF|1625|267
Soroti||UG|1910|111
Petén||GT|2135|68
Mafeteng||LS|2136|249
Berriozábal|Chiapas|MX|424|5
Goba||ET|1019|70
Sector 1||RO|42|28
Khovd|Hovd|MN|2137|286
Tame||CO|1704|21
Gaza Province||MZ|1844|95
Tultitlán de Mariano Escobedo|México|MX|110|5
Korba|Nabeul Governorate|TN|1866|91
Bono East||GH|1907|71
Apaseo el Alto|Guanajuato|MX|307|5
Rincón de Romos|Aguascalientes|MX|438|5
Norton||ZW|1931|104
Blue Nile||SD|1478|54
Rawson|Chubut|AR|1165|218
Euclides da Cunha|Bahia|BR|155|63
Bujumbura Mairie||BI|1357|220
Saurimo||AO|2138|73
Buea||CM|1543|58
Bāmyān||AF|2118|76
Arua||UG|1638|111
Calauan||PH|218|11
Islip|New York|US|25|2
Zarzal||CO|170|21
Vaduz||LI|2139|311
Yanam||IN|174|1
Umm Ruwaba||SD|1024|54
Rāhuri||IN|28|1
Limoeiro do Norte|Ceará|BR|175|42
Konongo||GH|356|71
Gaalkacyo||SO|2140|88
Ramon||PH|839|11
Myawadi||MM|1158|44
Ouricuri|Pernambuco|BR|275|84
Quảng Ngãi||VN|1179|31
Chirundu||ZM|1772|109
Lisala|Mongala|CD|2021|49
Glace Bay|Nova Scotia|CA|578|278
Kiffa||MR|2141|190
Bunda||TZ|1721|46
Sarai Alamgir||PK|85|13
Guayama||PR|2142|147
Lovech||BG|2143|87
Solano||PH|839|11
Bongabon||PH|241|11
Augusta|Maine|US|694|2
Kvemo Kartli||GE|1919|145
Hoi An||VN|490|31
Zanzan District||CI|1989|56
Hà Giang||VN|2144|31
At Tall||SY|1522|60
Zagnanado||BJ|1692|100
So-Ava||BJ|990|100
Adjohon||BJ|691|100
Godomè||BJ|990|100
Kalalé||BJ|1502|100
Djakotomé||BJ|2035|100
Avrankou||BJ|691|100
Missérété||BJ|691|100
Glazoué||BJ|1973|100
Djidja||BJ|1692|100
Lalo||BJ|2035|100
Gogounou||BJ|1776|100
Adjaouèrè||BJ|2145|100
Matéri||BJ|1944|100
Ndali||BJ|1502|100
Banté||BJ|1973|100
Tota||BJ|2035|100
Adjarra||BJ|691|100
Sinendé||BJ|1502|100
Toviklin||BJ|2035|100
Ségbana||BJ|1776|100
Boukoumbé||BJ|1944|100
Pèrèrè||BJ|1502|100
Péhonko||BJ|1944|100
Ouaké||BJ|1257|100
Kopargo||BJ|1257|100
Athiémé||BJ|1900|100
Artvin||TR|2146|10
North Shore|Auckland|NZ|531|118
Hīt||IQ|936|29
Rajin||KP|2147|53
Laascaanood||SO|2148|88
Atsimo-Andrefana||MG|1875|96
Bindura||ZW|2149|104
Merelani||TZ|1044|46
Handeni||TZ|1303|46
Donaustadt||AT|40|80
Ahuachapán||SV|2150|129
Yili|Xinjiang|CN|124|0
Southwest Papua||ID|1380|184
Plateaux||TG|1983|176
Atotonilco el Alto|Jalisco|MX|237|5
Diana||MG|2036|96
Misantla|Veracruz|MX|628|5
Lodja|Sankuru|CD|2151|69
North Battleford|Saskatchewan|CA|843|295
Huntington|New York|US|25|2
Kissidougou||GN|2152|97
İdil||TR|1461|10
Al Mayādīn||SY|1311|60
Ifakara||TZ|1218|46
Vincennes|Indiana|US|299|294
Naama||DZ|1815|32
Centre-Ouest||BF|1967|132
Midoun||TN|1713|91
Acaraú|Ceará|BR|175|42
Valongo|Porto|PT|783|65
Vykhino-Zhulebino|Moscow|RU|2|8
Francisco I. Madero|Coahuila|MX|453|52
Icó|Ceará|BR|175|42
Shendi||SD|1831|54
Byron Bay|New South Wales|AU|47|72
Ki̇̄rtipur||NP|153|107
São Miguel do Guamá|Pará|BR|285|101
Thomazeau||HT|207|105
Phủ Lý||VN|1121|31
Ribeira do Pombal|Bahia|BR|155|63
Tabatinga|Amazonas|BR|256|151
Roi Et||TH|2153|38
Centralniy|St.-Petersburg|RU|55|8
Guiglo||CI|1463|56
Markala||ML|1925|141
San Leonardo||PH|241|11
Ongjin||KP|1488|53
Teresa||PH|218|11
Manica||MZ|1396|95
Nahiyat Ghammas||IQ|848|29
Puerto Boyacá||CO|1139|21
Jaru|Rondônia|BR|818|206
Boundiali||CI|1348|56
Santa Rosa Department||GT|2154|68
Kafue||ZM|188|109
Kichha||IN|673|1
Ixtaczoquitlán|Veracruz|MX|628|5
Colonia||UY|2155|136
Ölgii|Bayan-Ölgii Province|MN|2156|286
Chokwé||MZ|1844|95
Kilju||KP|1226|53
Nyanza||RW|1906|177
Beloeil|Quebec|CA|183|35
São José de Ribamar|Maranhão|BR|383|42
Pila|Calabarzon|PH|218|11
Ar Rastan||SY|695|60
Momostenango||GT|1801|68
Manapla||PH|377|11
Mosquera||CO|766|21
Ocoyoacac|México|MX|110|5
Tak||TH|2157|38
Zouerate||MR|2158|190
Sankeshwar||IN|95|1
Bahār||IR|594|20
Kongoussi||BF|1780|132
Brunei-Muara District||BN|819|276
Yauco||PR|2159|147
Nilanga||IN|28|1
Garoowe||SO|2160|88
Ulaangom|Uvs Province|MN|2161|286
Aliaga|Central Luzon|PH|241|11
Acatzingo|Puebla|MX|267|5
Rivière du Rempart||MU|2162|192
Tādepalle||IN|174|1
Rahat||IL|805|77
Choma||ZM|1772|109
Inda Silasē||ET|1359|70
Felipe Carrillo Puerto|Quintana Roo|MX|491|189
East New York|New York|US|25|2
Gode||ET|2120|70
Nek’emtē||ET|1019|70
Āsela||ET|1019|70
Babīlē||ET|1019|70
Weldiya||ET|1135|70
Warder||ET|2120|70
Mot’a||ET|1135|70
Dangila||ET|1135|70
Maramag||PH|547|11
Al Batinah South||OM|1415|139
Kodungallūr||IN|280|1
La Asunción||VE|1714|27
Tacámbaro de Codallos|Michoacán|MX|418|5
Santo Estêvão|Bahia|BR|155|63
Tejupilco de Hidalgo|México|MX|110|5
Menderes||TR|130|10
Dieppe|New Brunswick|CA|1159|238
Hermosa||PH|241|11
Sinnar|Maharashtra|IN|28|1
Schaffhausen||CH|2163|82
Richard-Toll||SN|1428|81
Ipirá|Bahia|BR|155|63
Sidama Region||ET|1685|70
Jämtland||SE|2164|57
Caetité|Bahia|BR|155|63
Valle de Bravo|México|MX|110|5
Phichit||TH|2165|38
Saint-Michel de l'Atalaye||HT|1953|105
Chalchuapa||SV|1199|129
Murun-kuren|Khövsgöl Province|MN|2166|183
Bauan||PH|218|11
Bay||PH|218|11
Aboisso||CI|1672|56
San Luis|Central Luzon|PH|241|11
Çaycuma||TR|1327|10
Pul-e Khumrī||AF|1884|76
Tierralta||CO|871|21
Northland||NZ|1706|118
Pulivendla||IN|174|1
Aparri||PH|839|11
Igarapé Miri|Pará|BR|285|101
Southland||NZ|1629|118
Paraiso|Tabasco|MX|724|5
Kabbasin||SY|407|60
Cordillera Department||PY|1878|108
Barberena||GT|2154|68
Lekki||NG|60|15
Ponta Delgada|Azores|PT|1771|268
Broken Hill|New South Wales|AU|47|332
Vushtrri||XK|1520|79
Vasyl'evsky Ostrov|St.-Petersburg|RU|55|8
Tadmur||SY|695|60
Shibirghān||AF|2167|76
Sohna||IN|271|1
Beledweyne||SO|2168|88
Pattani||TH|2169|38
Nansana||UG|194|111
Kasangati||UG|194|111
Bombo||UG|194|111
Mpondwe||UG|1886|111
Encarnación de Díaz|Jalisco|MX|237|5
Midsayap||PH|385|11
Léo||BF|1967|132
Colonia del Valle|Mexico City|MX|3|5
General Tinio||PH|241|11
Hollywood|California|US|22|17
Toa Baja||PR|2170|147
Cergy-Pontoise||FR|33|16
Doboj||BA|1005|134
Mauban||PH|218|11
Khartoum North||SD|128|54
Siguiri||GN|1726|97
Paredes|Porto|PT|783|65
Zabīd||YE|811|90
Alenquer|Pará|BR|285|229
Anjouan||KM|2171|244
Severnyy|Moscow|RU|2|8
Boeny||MG|1709|96
Diriamba||NI|2172|124
Umreth||IN|108|1
Saint-Pierre|Saint-Pierre|PM|2173|348
Vertientes||CU|817|51
Venkatagiri||IN|174|1
Nebraska (Scottsbluff)||US|476|47
Tamazunchale|San Luis Potosí|MX|437|5
Nawá||SY|1893|60
Ma‘arrat an Nu‘mān||SY|1747|60
Jaramānā||SY|1522|60
Babīlā||SY|1522|60
‘Ayn al ‘Arab||SY|407|60
Al Qāmishlī||SY|1993|60
Al Ḩajar al Aswad||SY|1522|60
Guimba||PH|241|11
Kipushi|Haut-Katanga|CD|537|69
Nueva Segovia Department||NI|2040|124
Équateur||CD|1649|49
Çermik||TR|422|10
Nautanwa||IN|48|1
Olancho Department||HN|2051|117
Sa'dah||YE|2174|90
Whakatane|Bay of Plenty|NZ|1178|118
Granja|Ceará|BR|175|42
Basse-Terre|Guadeloupe|GP|1727|242
Santa Cruz de El Seibo||DO|2175|66
Wels||AT|791|80
Chibuto||MZ|1844|95
An Nabk||SY|1522|60
Mbaïki||CF|2176|179
Nangarhar||AF|1498|76
Dīla||ET|1894|70
Republican Subordination||TJ|2177|158
Bayanhongor|Bayankhongor|MN|2178|183
Pouytenga||BF|2111|132
Charikar||AF|2179|76
Kabacan||PH|385|11
Cajicá||CO|766|21
Isulan||PH|385|11
Tamboril||DO|306|66
Khān Shaykhūn||SY|1747|60
Ambilobe||MG|2036|96
Upper Matsiatra||MG|1655|96
Fort St. John|British Columbia|CA|281|314
Yara||CU|1125|51
Preah Sihanouk||KH|1455|114
Alabama (Phenix City)||US|327|2
Baja Verapaz||GT|1829|68
Nālūt||LY|2180|94
Muyinga||BI|2181|220
Barcelos|Braga|PT|1153|65
Alaminos|Calabarzon|PH|218|11
Letpandan||MM|1162|44
Al Buraimi||OM|1457|139
Varaždin||HR|2182|127
Khurai||IN|129|1
Mashonaland East Province||ZW|1861|104
Tomohon|North Sulawesi|ID|681|55
Dadra and Nagar Haveli and Daman and Diu||IN|2183|1
Mamou||GN|2184|97
Vandavāsi||IN|72|1
Sants-Montjuïc|Catalonia|ES|182|18
Puerto Cabezas||NI|2185|124
Interlaken||CH|521|82
Neukölln|State of Berlin|DE|21|6
Cabadbaran||PH|807|11
Surallah||PH|385|11
Shāhpur||IN|95|1
Arvayheer|Övörhangay|MN|2186|183
Babruysk||BY|667|83
Quvasoy|Fergana|UZ|1203|92
Tynemouth||GB|7|9
Lucban||PH|218|11
Ash Shiḩr||YE|1304|90
Tarim||YE|1304|90
At Tawāhī||YE|876|90
Ash Shaykh ‘Uthmān||YE|876|90
Al Manşūrah|Aden|YE|876|90
Tipaza||DZ|2187|32
Floridsdorf||AT|40|80
Sar-e Pul||AF|2188|76
Qoryooley||SO|1406|88
Rāzampeta||IN|174|1
Centre-Nord||BF|1780|132
Arawa|Bougainville|PG|2189|301
Thanatpin||MM|1162|44
Mansa|Luapula Province|ZM|2190|109
Sirūr||IN|28|1
Upper East||GH|2012|71
Umm Al Quwain||AE|1474|78
Puttūr|Andhra Pradesh|IN|174|1
Tulsi̇̄pur||NP|1802|107
Juticalpa||HN|2051|117
South Caribbean Coast||NI|2023|124
Mingacevir City||AZ|1476|102
Bongouanou||CI|1672|56
Njombe||TZ|2131|46
Kabinda|Lomami|CD|1631|69
Boa Viagem|Ceará|BR|175|42
Hà Tĩnh||VN|1969|31
Candelaria|Valle del Cauca Department|CO|170|21
Alvarado|Veracruz|MX|628|5
Si Sa Ket||TH|2191|38
Pililla||PH|218|11
Acopiara|Ceará|BR|175|42
Ovar|Aveiro|PT|1696|65
Tagoloan||PH|547|11
Gangtok||IN|2192|1
Peravia||DO|1680|66
Hanover|Pennsylvania|US|148|2
Kamirenjaku||JP|5|3
Waterloo|Western Area|SL|351|163
Morondava||MG|2193|96
Erongo Region||NA|1985|205
Vila Franca de Xira|Lisbon|PT|199|65
Central Ostrobothnia||FI|2194|93
Cardona||PH|218|11
Sumbe||AO|1599|73
Buhi||PH|542|11
Indiana (Vincennes)||US|299|294
Gibara||CU|866|51
Quezaltepeque||SV|1440|129
Carchi||EC|1626|67
Nahualá||GT|2022|68
Manuel Ojinaga|Chihuahua|MX|287|303
Belait||BN|2195|276
Lerma de Villada|México|MX|110|5
Malvar||PH|218|11
Fendou|Heilongjiang|CN|57|0
Aringay||PH|582|11
Buriram||TH|2196|38
Espaillat Province||DO|1739|66
Hāgere Hiywet||ET|1019|70
Carrefour||HT|207|105
Adado||SO|1826|88
Buuhoodle||SO|1935|88
Santiago de Surco||PE|921|30
Tangub||PH|547|11
San José del Valle|Nayarit|MX|760|282
Çatalca||TR|16|10
Iganga||UG|1910|111
Ghōriyān||AF|1295|76
Āqchah||AF|2167|76
Campo Formoso|Bahia|BR|155|63
Prince Edward Island||CA|1787|219
Ad Dujayl||IQ|1222|29
Izabal Department||GT|1911|68
Zaranj||AF|2197|76
Nong Bua Lamphu||TH|2198|38
Maniema||CD|1832|69
Uva Province||LK|2199|106
Soro||IN|318|1
Williamsburg|Virginia|US|190|2
Perlis||MY|1640|41
Berbérati||CF|2200|179
Sühbaatar|Selenge Province|MN|2201|183
Haut-Ogooué||GA|1974|197
Atimonan||PH|218|11
Ilha de Moçambique||MZ|1126|95
Nar'yan-Mar|Nenets|RU|2202|8
Moita|Setúbal|PT|1170|65
Saint Michael||BB|857|284
Kyzyl-Kyya||KG|2203|166
Kamianske|Dnipropetrovsk|UA|367|26
Yasenevo|Moscow|RU|2|8
Menongue||AO|2204|73
Centre-Est||BF|2111|132
Ojinaga|Chihuahua|MX|287|303
Paghmān||AF|87|76
Amparafaravola||MG|2205|96
San Simon||PH|241|11
Tandag||PH|807|11
Covilhã|Castelo Branco|PT|1968|65
Qatar||QA||213
South Papua||ID|1516|184
Irinjālakuda||IN|280|1
Bhāndāria||BD|1169|25
Chaeryŏng-ŭp||KP|1488|53
Yellowknife|Northwest Territories|CA|2206|133
Melong||CM|406|58
Villanueva|Cortés Department|HN|756|117
Monseñor Nouel||DO|1615|66
Kabale||UG|1886|111
Tursunzoda||TJ|2177|158
Trairi|Ceará|BR|175|42
Horta-Guinardó|Catalonia|ES|182|18
Champasak Province||LA|1748|216
Zephyrhills|Florida|US|62|2
Šibenik-Knin||HR|2207|127
Pombal|Leiria|PT|1807|65
As Sālimīyah||KW|920|181
Naga|Central Visayas|PH|393|11
İncirliova||TR|1036|10
Kasongo|Maniema|CD|1832|69
Bulan||PH|542|11
Rio Negro|Paraná|BR|235|4
Geita||TZ|1853|46
Busia|Eastern Region|UG|1910|111
Mongala||CD|2021|49
Greece|New York|US|25|2
Itogon||PH|1000|11
Nelamangala||IN|95|1
Narra||PH|842|11
North West||ZA|1145|23
Puyo|Pastaza Province|EC|2208|67
Herrera Province||PA|2209|150
Nou Barris|Catalonia|ES|182|18
Ibiúna|São Paulo|BR|29|4
Imerintsiatosika||MG|2210|96
Antsalova||MG|2211|96
Monte Alegre|Pará|BR|285|229
City of Francistown||BW|1533|195
Cabo Delgado Province||MZ|1938|95
Fort Portal||UG|1886|111
Sibulan||PH|393|11
Yao|Batha|TD|2212|167
Léré|Mayo-Kebbi Ouest|TD|2213|167
Déressia||TD|2214|167
Masinloc||PH|241|11
Bebington||GB|7|9
Buluan||PH|359|11
Seoni Mālwa||IN|129|1
Arlit||NE|1839|153
Berat County||AL|2215|173
Vila Real||PT|2216|65
Jawhar||SO|2217|88
Tocoa||HN|2218|117
Southern Kordofan||SD|1950|54
Glens Falls|New York|US|25|2
Lyublino|Moscow|RU|2|8
Axum||ET|1359|70
Palmela|Setúbal|PT|1170|65
Gustavia||BL||353
Dosso||NE|2219|153
Smolyan||BG|2220|87
Maués|Amazonas|BR|256|151
Fafe|Braga|PT|1153|65
Kati||ML|2221|141
Prenzlauer Berg|State of Berlin|DE|21|6
Road Town||VG||345
Tibati||CM|1214|58
Analanjirofo||MG|2222|96
Nueva Loja|Sucumbíos|EC|2223|67
Centrale||TG|1775|176
Hortaleza|Madrid|ES|23|18
Kreuzberg|State of Berlin|DE|21|6
Saint George's||GD|2224|330
Freeport||BS|2225|243
Jura||CH|2226|82
Turkana County||KE|1848|64
Pierre|South Dakota|US|889|7
Manouba||TN|1970|91
Horizon West|Florida|US|62|2
Dubrovnik-Neretva||HR|1417|127
Mungeli||IN|439|1
Sud||HT|1736|105
Jinotepe||NI|2172|124
Sirdaryo Region||UZ|1998|92
Castillejos||PH|241|11
Central Region||UG|194|111
Lupon||PH|370|11
Međimurje||HR|2227|127
Quezon|Northern Mindanao|PH|547|11
Sechura||PE|810|30
Panjakent||TJ|1123|158
San Marcos||GT|1612|68
Nikkō||JP|514|3
Choluteca Department||HN|1843|117
Saskatchewan (North Battleford)||CA|843|295
Anju||KP|1063|53
Orpington||GB|7|9
Mityana||UG|194|111
Uiju||KP|1319|53
Manolo Fortich||PH|547|11
Tabuk|Cordillera|PH|1000|11
Silvassa||IN|2183|1
Namsan||KP|1226|53
Kaech’ŏn||KP|1063|53
Sinp’o||KP|944|53
Manhiça||MZ|838|95
Malema||MZ|1126|95
Mocuba|Zambezia Province|MZ|1603|95
Pebane||MZ|1603|95
Tanganyika||CD|1794|69
Aguadilla||PR|2228|147
Southern District||IL|805|77
Homosassa Springs|Florida|US|62|2
Jarash||JO|2229|103
Aysén||CL|1854|292
Macas|Morona-Santiago Province|EC|2230|67
Birni N Konni||NE|2054|153
Iba||PH|241|11
Vị Thanh||VN|971|31
Boaco||NI|2231|124
Kaga-Bandoro||CF|2232|179
Catanauan||PH|218|11
Calabanga||PH|542|11
Central Department||PY|1018|108
San Blas-Canillejas|Madrid|ES|23|18
Iskandar|Tashkent Region|UZ|1074|92
Pirané|Formosa|AR|932|50
Yiyang|Hunan|CN|113|0
Swift Current|Saskatchewan|CA|843|295
Van Nuys|California|US|22|17
Kotdwāra||IN|673|1
Malanville||BJ|1776|100
Western Darfur||SD|1572|54
Cosquín|Cordoba|AR|254|50
Prey Veng||KH|2233|114
Tela||HN|1501|117
Moju|Pará|BR|285|101
Tororo||UG|1910|111
Kasulu||TZ|1506|46
Somali||ET|2120|70
Bongao||PH|359|11
Tekkeköy||TR|601|10
Santa Catalina||PH|393|11
Niari||CG|1689|144
Santa Cruz|Central Luzon|PH|241|11
Koulikoro||ML|2221|141
Sausar||IN|129|1
Portel|Pará|BR|285|101
Mono||BJ|1900|100
Grand Port||MU|2234|192
Tetuán de las Victorias|Madrid|ES|23|18
Don Luan||VN|752|31
Itupiranga|Pará|BR|285|101
Mahād||IN|28|1
Machakos||KE|2235|64
Fayzabad||AF|2236|76
Pafos||CY|1966|212
San José Department||UY|2237|136
Kef Governorate||TN|1994|91
San Antonio|Central Luzon|PH|241|11
Mweka|Kasai|CD|1400|69
Rizal||PH|241|11
Gbadolite|Nord-Ubangi|CD|2238|49
Centre||CM|172|58
Hoima||UG|1886|111
Uitenhage||ZA|389|23
Cunduacán|Tabasco|MX|724|5
Thornton Heath||GB|7|9
Lashkar Gāh||AF|2239|76
Phrae||TH|2240|38
Alcobaça|Leiria|PT|1807|65
Pärnumaa||EE|2241|199
Waliso||ET|1019|70
La Gomera||GT|1544|68
Polūr||IN|72|1
Jilib||SO|2242|88
Santa Bárbara Department||HN|2243|117
Buta|Bas-Uele|CD|2244|69
Razgrad||BG|2245|87
Geylang||SG||113
Moanda|Bas-Congo|CD|1665|49
Binga|Mongala|CD|2021|49
Idiofa|Kwilu|CD|1637|49
Zongo|Sud-Ubangi|CD|1917|49
Hyosha|North Kivu|CD|1489|69
Basankusu|Équateur|CD|1649|49
Mulongo|Haut-Lomami|CD|2127|69
Barra|Bahia|BR|155|63
Khoroshëvo-Mnevniki|Moscow|RU|2|8
Bibirevo|Moscow|RU|2|8
Farah||AF|2246|76
‘Aqrah||IQ|259|29
La Paz|Central Luzon|PH|241|11
Lalian||PK|85|13
Ṟuwandiz||IQ|404|29
Lopez||PH|218|11
Xinhui|Guangdong|CN|20|0
Phayao||TH|2247|38
Baranagar||IN|97|1
Al Majāridah||SA|568|34
Cerro Largo||UY|1804|136
Nabua||PH|542|11
Gol’yanovo|Moscow|RU|2|8
Amambay Department||PY|1723|108
Portalegre||PT|2248|65
Admiralteisky|St.-Petersburg|RU|55|8
Mount Hagen|Western Highlands Province|PG|2249|215
Nagari||IN|174|1
Caxito||AO|2052|73
Cayman||KY||298
Soriano||UY|2250|136
Itupeva|São Paulo|BR|29|4
City Center|Madrid|ES|23|18
Saint Augustine|Florida|US|62|2
Greenwich|Connecticut|US|305|2
Cuscatlan||SV|2010|129
Arganzuela|Madrid|ES|23|18
Cabagan||PH|839|11
Sud-Est||HT|1669|105
San Marino||SM|2251|319
Guaranda|Bolívar|EC|2252|67
Apurímac Department||PE|1877|30
West Kordofan||SD|1830|54
Santa Rosa de Copán||HN|2253|117
Abaeté|Minas Gerais|BR|118|4
Sud-Ubangi||CD|1917|49
Sarrià-Sant Gervasi|Catalonia|ES|182|18
Buíque|Pernambuco|BR|275|84
Sant Andreu|Catalonia|ES|182|18
Salamanca|Madrid|ES|23|18
Himamaylan||PH|377|11
Cotopaxi||EC|1936|67
Moskovskiy|Moscow|RU|2|8
Popeşti-Leordeni||RO|1375|28
Lindi||TZ|2254|46
Sundarnagar||IN|1252|1
Bulungu|Kwilu|CD|1637|49
Songadh||IN|108|1
Canguçu|Rio Grande do Sul|BR|212|4
Zaire||AO|1915|73
Chamberí|Madrid|ES|23|18
Carazo Department||NI|2172|124
Diez de Octubre||CU|63|51
Alicia||PH|839|11
Strogino|Moscow|RU|2|8
Koprivnica-Križevci||HR|2255|127
Sunset Park|New York|US|25|2
Malir Cantonment||PK|41|13
Krabi||TH|2256|38
Sava||MG|2032|96
‘Afak||IQ|848|29
Nagcarlan||PH|218|11
Weligama||LK|1596|106
La Plata|Huila Department|CO|750|21
Tharād||IN|108|1
Grande Comore||KM|1691|244
Brunei||BN||276
Zhulebino|Moscow|RU|2|8
Santa Rosa Jáuregui|Querétaro|MX|493|5
La Guaira||VE|1597|27
Plateau||BJ|2145|100
Koreatown|California|US|22|17
Thị Xã Phú Mỹ||VN|133|31
Calasiao||PH|582|11
Bjelovar-Bilogora||HR|2257|127
Glan||PH|385|11
El Paraíso Department||HN|2103|117
Skudai|Johor|MY|368|41
Mandeville|Louisiana|US|323|7
Richmond|Tasman District|NZ|2258|118
Orhon||MN|1641|183
Saynshand|East Gobi Aymag|MN|2259|183
Bariadi||TZ|2126|46
Saint James Parish||JM|1730|168
Riosucio|Caldas Department|CO|738|21
Sipalay||PH|377|11
Usera|Madrid|ES|23|18
Rouiba||DZ|65|32
Sitārganj||IN|673|1
Zhenping Chengguanzhen|Henan|CN|74|0
Nāndgaon||IN|28|1
Södermalm||SE|46|57
Malta||MT||241
Bella Vista|Nacional|DO|43|66
El Mghair||DZ|1914|32
Kelo||TD|2214|167
Ang Thong||TH|2260|38
Pāthardi||IN|28|1
Kwun Tong District||HK|1652|43
Tecpán Guatemala||GT|1698|68
Babylon|New York|US|25|2
Bocaranga||CF|2261|179
Orahovac||XK|1609|79
Pingwu County|Sichuan|CN|39|0
Hhohho Region||SZ|1047|259
Pobé||BJ|2145|100
San Fernando|Central Visayas|PH|393|11
Hoeryŏng||KP|1226|53
Acajutla||SV|1903|129
Togdheer||SO|1935|88
Olanchito||HN|1674|117
Bogo|Central Visayas|PH|393|11
Balqa||JO|1768|103
Wārāseonī||IN|129|1
Diu||IN|2183|1
Kasungu||MW|399|159
Ammochostos (Famagusta)||CY|1869|281
Karak||JO|2262|103
Viseu|Pará|BR|285|101
Bay||SO|1785|88
Biryulëvo|Moscow|RU|2|8
Orekhovo-Borisovo|Moscow|RU|2|8
Silistra||BG|2263|87
Novyye Kuz’minki|Moscow|RU|2|8
Kuz’minki|Moscow|RU|2|8
Canar||EC|2109|67
Santo Tirso|Porto|PT|783|65
Jimaguayú||CU|817|51
Lugazi||UG|194|111
Chertanovo Yuzhnoye|Moscow|RU|2|8
Andorra||AD||290
Pinamungahan||PH|393|11
Mansalay||PH|842|11
Molo||KE|1119|64
Botolan||PH|241|11
Struga||MK|2264|149
Pallíni||GR|165|59
South Lyon|Michigan|US|185|85
Hermanas Mirabal||DO|2265|66
Guihulñgan||PH|393|11
Bougouni||ML|1662|141
Bambang||PH|839|11
Kuchaiburi||IN|318|1
Harlem|New York|US|25|2
Lamphun||TH|2266|38
Queenstown Estate||SG||113
Darhan Uul||MN|1686|183
Isle of Man||IM||302
Shirvan||AZ|1688|102
Gumaca||PH|218|11
Mukeriān||IN|248|1
Boucle du Mouhoun||BF|2106|132
Esquipulas||GT|1484|68
Ciénaga de Oro||CO|871|21
Central Ethiopia Regional State||ET|2001|70
Northern District||IL|1542|77
Al Jabal al Akhdar||LY|1693|94
Bodītī||ET|1894|70
Charlottenburg|State of Berlin|DE|21|6
Dapaong||TG|2267|176
Başkale||TR|620|10
Thérmi||GR|618|59
Sirsi|Uttar Pradesh|IN|48|1
Bahrain||BH||223
Bergedorf|Hamburg|DE|160|6
Balamban||PH|393|11
Pijijiapan|Chiapas|MX|424|5
Jalapa|Nueva Segovia Department|NI|2040|124
Budapest XI. kerület||HU|49|61
Artigas||UY|2268|136
Mangochi||MW|907|159
Tauragė County||LT|2269|148
Logone Occidental||TD|1796|167
Gloucester City|New Jersey|US|140|2
Flores||GT|2135|68
Amazonas||PE|2270|30
Warnes||BO|344|89
Stara Pazova||RS|705|79
New Valley||EG|1756|22
Longonjo||AO|1140|73
Batken||KG|2203|166
Gosāba||IN|97|1
Gunupur||IN|318|1
El Jem||TN|2008|91
Loei||TH|2271|38
Upper Nile||SS|1705|169
Lenbe||HT|1681|105
Bocas del Toro Province||PA|2272|150
Friedrichshain|State of Berlin|DE|21|6
Baalbek-Hermel Governorate||LB|1977|123
Mbanza Kongo||AO|1915|73
Androy||MG|2130|96
Haut-Uele||CD|1868|69
Syunik||AM|2273|142
Bekaa||LB|1733|123
Kebili||TN|2274|91
Guyana||GY||240
Multai||IN|129|1
Woroba||CI|2050|56
Porac||PH|241|11
Sakété||BJ|2145|100
Chontales Department||NI|2039|124
Schöneberg|State of Berlin|DE|21|6
Barreirinhas|Maranhão|BR|383|42
Villaverde|Madrid|ES|23|18
Çivril||TR|716|10
Popondetta|Oro Province|PG|2275|215
Pola de Siero|Asturias|ES|722|18
Kakheti||GE|2276|145
Retiro|Madrid|ES|23|18
Saint Croix Island||VI|1724|291
Lusambo|Sankuru|CD|2151|69
Alaotra Mangoro||MG|2205|96
Bansalan||PH|370|11
Moka||MU|2277|192
Sa Kaeo||TH|2278|38
San Cristóbal Verapaz||GT|1716|68
Balvanera|Buenos Aires F.D.|AR|0|33
Rāpar||IN|108|1
Springs||ZA|82|23
Eirunepé|Amazonas|BR|256|318
Jose Pañganiban||PH|542|11
Petrogradka|St.-Petersburg|RU|55|8
St. Thomas||VI||291
Nicoya||CR|1896|162
Cihanbeyli||TR|346|10
Yeşilyurt||TR|559|10
Yukon Time|Whitehorse|CA||325
Nippes|North Rhine-Westphalia|DE|50|6
Ramenki|Moscow|RU|2|8
Monte Plata||DO|2279|66
Gogrial||SS|2079|169
Qapqal|Xinjiang|CN|124|0
Itá||PY|1018|108
Molave||PH|737|11
Matruh||EG|1803|22
Pāli|Madhya Pradesh|IN|129|1
Bulgan||MN|2280|183
Haut-Lomami||CD|2127|69
Puerto Rico||PR||147
Los Santos Province||PA|2281|150
Clorinda|Formosa|AR|932|50
Zyablikovo|Moscow|RU|2|8
East York|Ontario|CA|89|35
Bouna||CI|1989|56
Sơn La||VN|2282|31
Goa||PH|542|11
Madang||PG|2283|215
Opština Nikšić||ME|1742|239
Aragatsotn||AM|2284|142
Lezhë County||AL|2285|173
Ngwaketsi||BW|2286|195
Calauag||PH|218|11
Rocha Department||UY|2287|136
Zugló||HU|49|61
Orekhovo-Borisovo Severnoye|Moscow|RU|2|8
Ivanovskoye|Moscow|RU|2|8
Campo Alegre|Alagoas|BR|375|120
Inongo|Mai-Ndombe|CD|2288|49
Masindi||UG|1886|111
Mucumpiz||VE|964|27
Irosin||PH|542|11
Colomba||GT|1371|68
Homa Bay County||KE|2096|64
Gràcia|Catalonia|ES|182|18
Andahuaylas||PE|1877|30
Viçosa do Ceará|Ceará|BR|175|42
Banteay Meanchey||KH|1889|114
Morobe Province||PG|1943|215
Boyeros||CU|63|51
Guaviare Department||CO|1859|21
New Corella||PH|370|11
Morales||GT|1911|68
Katavi||TZ|1996|46
Universal City|California|US|22|17
Sebring|Florida|US|62|2
Rodenkirchen|North Rhine-Westphalia|DE|50|6
Don Carlos||PH|547|11
Siliana Governorate||TN|2289|91
Venustiano Carranza|Chiapas|MX|424|5
Copán Department||HN|2253|117
São Félix do Xingu|Pará|BR|285|101
Santiago Tuxtla|Veracruz|MX|628|5
Nakhon Phanom||TH|2290|38
Tyoply Stan|Moscow|RU|2|8
Sakhalin||RU||235
San Germán||PR|2291|147
Baras||PH|218|11
Hato Mayor Province||DO|2024|66
Athi River||KE|2235|64
Tukuyu||TZ|1131|46
Luapula Province||ZM|2190|109
Mafra|Lisbon|PT|199|65
Shaki City||AZ|1764|102
Tavush||AM|2292|142
Jericho|West Bank|PS|1001|194
Palencia|Guatemala|GT|161|68
Luuq||SO|2073|88
Guisa||CU|1125|51
Tecámac|México|MX|110|5
Kokopo|East New Britain Province|PG|2293|215
Khammouane Province||LA|1767|216
Mendi|Southern Highlands Province|PG|2294|215
Suifenhe|Heilongjiang|CN|57|0
Tsaritsyno|Moscow|RU|2|8
Izalco||SV|1903|129
Ammochostos (Protaras)||CY|1869|212
Sagua de Tánamo||CU|866|51
Metapán||SV|1199|129
Tunceli||TR|2295|10
Bari||SO|2066|88
Saruhanlı||TR|825|10
Ottakring||AT|40|80
Huangyan|Zhejiang|CN|53|0
Moncloa-Aravaca|Madrid|ES|23|18
Veshnyaki|Moscow|RU|2|8
Presnenskiy|Moscow|RU|2|8
Budapest III. kerület||HU|49|61
Tiquisate||GT|1544|68
Savanne||MU|2296|192
Uliastay|Dzabkhan|MN|2297|183
María Trinidad Sánchez||DO|2045|66
Chinatown|California|US|22|17
Otjozondjupa Region||NA|2298|205
Zyuzino|Moscow|RU|2|8
Vĩnh Yên||VN|1514|31
Dawson Creek|British Columbia|CA|281|314
Baao||PH|542|11
British Columbia (Cranbrook)||CA|281|133
Tena|Napo|EC|2299|67
Mendip||GB|7|9
Solntsevo|Moscow|RU|2|8
Orellana Province||EC|1972|67
Malapatan||PH|385|11
Ðông Hà||VN|1194|31
Ciudad Camilo Cienfuegos||CU|63|51
Belgrano|Buenos Aires F.D.|AR|0|33
Ash Shīḩānīyah||QA|2300|213
Aruba||AW||285
Oliveira de Azemeis|Aveiro|PT|1696|65
Songwe||TZ|2301|46
Jerash||JO|2229|103
Tzaneen||ZA|1102|23
Marzahn|State of Berlin|DE|21|6
Clarendon||JM|2047|168
Jowzjan||AF|2167|76
Grand'Anse||HT|1872|105
Antalaha||MG|2032|96
Ladakh||IN|2302|1
Simmering||AT|40|80
Uthai Thani||TH|2303|38
Ipil||PH|737|11
Marigot||MF||354
Aqtobe||KZ||237
Troparëvo|Moscow|RU|2|8
Baruun-Urt|Sühbaatar|MN|2304|183
Altai|Govi-Altai Province|MN|2305|183
Belize District||BZ|1858|275
Luena||AO|2306|73
Est||BF|2038|132
Nord||BF|2117|132
Guam||GU||273
Laksar||IN|673|1
Tozeur Governorate||TN|2307|91
Samtskhe-Javakheti||GE|2308|145
Half Way Tree||JM|1926|168
Tuyen Quang||VN|2144|31
Al Kufrah||LY|2309|94
Bantayan||PH|393|11
Zafarwal||PK|85|13
El Rama||NI|2023|124
Övörhangay||MN|2186|183
Sánchez Ramírez||DO|1956|66
Karonga||MW|1636|159
Ar Ruseris||SD|1478|54
Pelileo|Tungurahua Province|EC|1231|67
Taganskiy|Moscow|RU|2|8
Delicias|Aragon|ES|382|18
Colón Department||HN|2218|117
Poptún||GT|2135|68
Hamburg|New York|US|25|2
Labrador City|Newfoundland and Labrador|CA|1208|333
Bristol|Pennsylvania|US|148|2
Sisophon||KH|1889|114
Mandalgovi|Middle Govĭ|MN|2310|183
Araci|Bahia|BR|155|63
Tenancingo de Degollado|México|MX|110|5
Zamora|Michoacán|MX|418|5
Ouled Djellal||DZ|1806|32
Mahé||SC||300
Takhar||AF|2125|76
Gjirokastër County||AL|2311|173
Kultali||IN|97|1
Presidente Hayes||PY|1874|108
Ontario (Kenora)||CA|89|202
San Francisco|Caraga|PH|807|11
Meidling||AT|40|80
Ochakovo-Matveyevskoye|Moscow|RU|2|8
Ombella-M'Poko||CF|1905|179
San Andres y Providencia||CO|1811|21
Lavalleja||UY|2312|136
Michigan (Menominee)||US|185|308
Chisec||GT|1716|68
Lyon 03||FR|191|16
Mai-Ndombe||CD|2288|49
Warrap||SS|2079|169
Maasin||PH|754|11
Dalandzadgad|Ömnögovĭ|MN|2313|183
Mashonaland Central||ZW|2149|104
Maldives||MV||272
Lucapa||AO|2053|73
Sabaragamuwa Province||LK|1991|106
Luebo|Kasai|CD|1400|69
Aketi|Bas-Uele|CD|2244|69
Budapest XIII. kerület||HU|49|61
Boyle Heights|California|US|22|17
Monte Cristi Province||DO|2314|66
Guarne||CO|201|21
Labo||PH|542|11
Jiashan|Zhejiang|CN|53|0
Macaúbas|Bahia|BR|155|63
Fukayachō||JP|250|3
Arizona (Tuba City)||US|154|47
Western Bahr al Ghazal||SS|1838|169
Sar-e Pol Province||AF|2188|76
Moratalaz|Madrid|ES|23|18
Undurkhaan|Hentiy|MN|2315|183
Wao||PH|359|11
Damboa||NG|459|15
Becontree||GB|7|9
Dzuunmod|Central Aimak|MN|2316|183
Gedo||SO|2073|88
Tandjilé||TD|2214|167
Cabo|Pernambuco|BR|275|84
Bengo||AO|2052|73
Helmand||AF|2239|76
Marovoay||MG|1709|96
Baybay||PH|754|11
Bouenza||CG|2003|144
Curaçao||CW||280
Chinatown|New York|US|25|2
Mykonos||GR|1715|59
Kajiado County||KE|2094|64
Uvinza||TZ|1506|46
Palo||PH|754|11
Sandy Hills|Utah|US|340|47
Wilmersdorf|State of Berlin|DE|21|6
Kiambu||KE|789|64
Carigara||PH|754|11
Edgware||GB|7|9
Murcia|Western Visayas|PH|377|11
Ciutat Vella|Catalonia|ES|182|18
Manicoré|Amazonas|BR|256|151
Zamora|Zamora Chinchipe|EC|2317|67
Sitka|Alaska|US|615|326
Camacupa||AO|1598|73
Serravalle||SM|2318|319
Sabt Alalayah||SA|568|34
Jaffa||IL|520|77
Mauritius||MU||192
Prachin Buri||TH|2319|38
Costa Rica||CR||162
Santiago Tianguistenco de Galeana|México|MX|110|5
Upper West||GH|1842|71
Centro Habana||CU|63|51
Rahlstedt|Hamburg|DE|160|6
Eséka||CM|172|58
Concepción||PY|2320|108
Nchelenge||ZM|2190|109
Balancán|Tabasco|MX|724|5
El Estor||GT|1911|68
Strumica||MK|2321|149
Bauang||PH|582|11
Catabola||AO|1598|73
Xankǝndi||AZ|1851|102
Pointe-à-Pitre||GP|1727|242
Santa Cruz|Guanacaste Province|CR|1896|162
Mercedes|Bicol Region|PH|542|11
Mankono||CI|2050|56
Bassila||BJ|1257|100
Mamuju|West Sulawesi|ID|1745|55
Bato||PH|542|11
West Town|Illinois|US|84|7
Asunción Mita||GT|1309|68
Izmaylovo|Moscow|RU|2|8
Selibe Phikwe||BW|1856|195
Alaska (Juneau)||US|615|312
Sahel||BF|2113|132
Kibaha||TZ|1840|46
Chota||PE|1306|30
Tiwi||PH|542|11
Anadyr|Chukotka|RU|2322|321
Akademicheskoe|Leningradskaya Oblast'|RU|664|8
Acıpayam||TR|716|10
Near North Side|Illinois|US|84|7
Santa Maria|Davao Region|PH|370|11
Xiaogang|Jiangxi|CN|164|0
Bogorodskoye|Moscow|RU|2|8
Faroe Islands||FO||313
Laoang||PH|754|11
Luau||AO|2306|73
Temascalcingo|México|MX|110|5
Nabunturan||PH|370|11
Jūnāgarh||IN|439|1
Karas Region||NA|2323|205
Moyen-Chari||TD|1948|167
Kichevo||MK|2324|149
Roxas|Cagayan Valley|PH|839|11
São Vicente||CV|1862|252
Boende|Tshuapa|CD|2325|49
Magsaysay||PH|370|11
Salima||MW|399|159
La Paz Department||SV|2093|129
Shchukino|Moscow|RU|2|8
Brateyevo|Moscow|RU|2|8
Tanauan|Eastern Visayas|PH|754|11
Kongolo|Tanganyika|CD|1794|69
Buurhakaba||SO|1785|88
Moramanga||MG|2205|96
Tupi||PH|385|11
Juruti|Pará|BR|285|229
Bình Long||VN|752|31
Borongan||PH|754|11
Bahía de Banderas||MX||282
High Peak||GB|7|9
Abşeron||AZ|2025|102
Jasaan||PH|547|11
Živinice||BA|204|134
Amsterdam-Zuidoost||NL|116|40
Ryazanskiy|Moscow|RU|2|8
Novyye Cherëmushki|Moscow|RU|2|8
Menominee|Michigan|US|185|308
El Progreso||GT|2326|68
Dakhlet Nouadhibou||MR|1876|190
Xaçmaz||AZ|2327|102
Tekstil’shchiki|Moscow|RU|2|8
Greymouth|West Coast|NZ|2328|118
San Mateo|Cagayan Valley|PH|839|11
Sapucaia|Rio Grande do Sul|BR|212|4
Guairá||PY|2033|108
Al Jafarah||LY|1924|94
Aurora|Calabarzon|PH|218|11
Banikoara||BJ|1776|100
Calatagan||PH|218|11
Kratié||KH|2329|114
Gagauzia||MD|2330|165
Kétou||BJ|2145|100
Badvel||IN|174|1
North Caribbean Coast||NI|2185|124
Trarza||MR|2067|190
Santa Catarina Ixtahuacán||GT|2022|68
Tutamandahostel|Pichincha|EC|100|67
Nippes||HT|1922|105
Villa Lugano|Buenos Aires F.D.|AR|0|33
Trento|Caraga|PH|807|11
Isabela||PH|377|11
Itasy||MG|2210|96
Finote Selam||ET|1135|70
Manchester||JM|2331|168
Acará|Pará|BR|285|101
Juana Díaz||PR|2332|147
Santa María|Buenos Aires|AR|243|33
Gesundbrunnen|State of Berlin|DE|21|6
Yamasá||DO|2279|66
Budapest IV. kerület||HU|49|61
Huehuetoca|México|MX|110|5
Chŏngju||KP|1319|53
Rivas Department||NI|2333|124
Sanaa Governorate||YE|2076|90
Vila Nova de Famalicão|Braga|PT|1153|65
Abuyog||PH|754|11
Vatovavy Region||MG|2334|96
Faryab||AF|2057|76
Dassa-Zoumè||BJ|1973|100
Jilotepec de Molina Enríquez|México|MX|110|5
Tahiti||PF||267
Samaná|Samaná|DO|2335|66
Lívingston|Izabal Department|GT|1911|68
Khatīma||IN|673|1
Fitovinany Region||MG|2336|96
San Pedro Sacatepéquez|Guatemala|GT|161|68
Derry||GB|619|9
Belmont Cragin|Illinois|US|84|7
Koror||PW|2337|320
Trans Nzoia||KE|1902|64
Matabeleland North||ZW|2338|104
Colonie|New York|US|25|2
Santa Barbara|Ilocos|PH|582|11
Ozerki|St.-Petersburg|RU|55|8
Novogireyevo|Moscow|RU|2|8
North Dakota (Dickinson)||US|1064|47
Lyon 08||FR|191|16
La Union||SV|2339|129
Catumbela||AO|1184|73
Pamukkale||TR|716|10
Paktia||AF|1909|76
San Pedro|California|US|22|17
Syevyerodonets’k|Luhansk|UA|657|26
Harari||ET|1916|70
Fès al Bali||MA|443|37
Roxas|Mimaropa|PH|842|11
North Hollywood|California|US|22|17
Chin State||MM|2107|44
Alandur||IN|72|1
Anosy||MG|2128|96
Mitte|State of Berlin|DE|21|6
Tutóia|Maranhão|BR|383|42
Vimmerby||SE|1773|57
British Columbia (Fort St. John)||CA|281|314
Virac||PH|542|11
Tchaourou||BJ|1502|100
Samraong||KH|2340|114
Kavango East||NA|1920|205
West Papua||ID|1921|184
Pikit||PH|385|11
Laikipia||KE|2341|64
Turkestan|Turkistan|KZ|1679|74
Hassa||TR|908|10
Lichterfelde|State of Berlin|DE|21|6
Tillabéri Region||NE|2342|153
Budapest XVIII. kerület||HU|49|61
Marco de Canavezes|Porto|PT|783|65
San Ramón|Alajuela Province|CR|1825|162
Siuna||NI|2185|124
Ust-Nera|Sakha|RU|812|343
Barbados||BB||284
Montpelier|Vermont|US|1038|2
Yaroslavskiy|Moscow|RU|2|8
Lefortovo|Moscow|RU|2|8
Chihuahua (Manuel Ojinaga)||MX|287|303
Lyon 07||FR|191|16
Gilbert Islands||KI|1711|288
Taita Taveta||KE|2343|64
Sloviansk|Donetsk|UA|373|26
Ben Gardane||TN|1713|91
Plymouth|Massachusetts|US|163|2
Bor|Jonglei|SS|2344|169
Wedding|State of Berlin|DE|21|6
Rheinhausen|North Rhine-Westphalia|DE|50|6
Twin Rivers|New Jersey|US|140|2
Tokār||SD|912|54
Ampanihy||MG|1875|96
St. Lucia||LC||306
Biryulëvo Zapadnoye|Moscow|RU|2|8
Atsimo-Atsinanana||MG|2345|96
South Lawndale|Illinois|US|84|7
Dongxing|Heilongjiang|CN|57|0
Bogenhausen|Bavaria|DE|86|6
Allada||BJ|990|100
San Pedro Carchá||GT|1716|68
Willowdale|Ontario|CA|89|35
Logan Square|Illinois|US|84|7
Kilinochchi||LK|1189|106
Matabeleland South Province||ZW|2098|104
Oton||PH|377|11
Mayo-Kebbi Ouest||TD|2213|167
Kimbe|West New Britain Province|PG|2346|215
Serdar||TM|1581|161
Yoro||HN|1674|117
San Mateo Ixtatán||GT|1722|68
Salihorsk||BY|1060|83
Aplahoué||BJ|2035|100
Burauen||PH|754|11
Joyabaj||GT|1719|68
Tanguiéta||BJ|1944|100
Khowst||AF|1954|76
Budapest II. kerület||HU|49|61
Tell City|Indiana|US|299|344
Sankuru||CD|2151|69
Navapolatsk||BY|715|83
Simojovel de Allende|Chiapas|MX|424|5
Köseköy||TR|764|10
West Ridge|Illinois|US|84|7
Highland Papua||ID|1957|184
Dutse||NG|1283|15
Goroka|Eastern Highlands Province|PG|2347|215
Bacacay||PH|542|11
Omran||YE|1959|90
Algorta|Basque Country|ES|480|18
Saint-Laurent|Quebec|CA|183|35
Reinickendorf|State of Berlin|DE|21|6
Suwayda||SY|2123|60
Aves|Porto|PT|783|65
Les Corts|Catalonia|ES|182|18
Gubat||PH|542|11
Lianozovo|Moscow|RU|2|8
Babushkin|Moscow|RU|2|8
Valle Department||HN|2348|117
Hellersdorf|State of Berlin|DE|21|6
Fiji||FJ||251
Barkā’||OM|1415|139
Chiquimulilla||GT|2154|68
Tanashichō||JP|5|3
Wewak|East Sepik Province|PG|2349|215
Svetlanovskiy|Leningradskaya Oblast'|RU|664|8
Uzhgorod|Zakarpattia|UA|1590|26
Menabe||MG|2193|96
North Bank||GM|2350|214
Pool||CG|2074|144
Centre||BF|245|132
Makilala||PH|385|11
Necoclí||CO|201|21
Nkhotakota||MW|399|159
West||CM|1089|58
Putney||GB|7|9
Laayoune-Sakia El Hamra||MA|2097|37
Mira Mesa|California|US|22|17
Woodland Hills|California|US|22|17
Bula||PH|542|11
Yurga|Kuzbass|RU|430|146
Komendantsky aerodrom|St.-Petersburg|RU|55|8
Ridgewood|New York|US|25|2
Oshana Region||NA|2351|205
Indiana (Bright)||US|299|2
Wakiso||UG|194|111
Burutu||NG|758|15
Belo sur Tsiribihina||MG|2193|96
Hodh Ech Chargi||MR|1981|190
Cockburn Town||TC||360
Steglitz|State of Berlin|DE|21|6
Xiangjiaba|Yunnan|CN|93|0
Schaan||LI|2352|311
La Haute-Saint-Charles|Quebec|CA|183|35
Battersea||GB|7|9
Daanbantayan||PH|393|11
Northridge|California|US|22|17
Nimroz||AF|2197|76
Bas-Uele||CD|2244|69
Saint-Léonard|Quebec|CA|183|35
Bhawana||PK|85|13
Penafiel|Porto|PT|783|65
Gilgit-Baltistan||PK|2099|13
Kukawa||NG|459|15
Billstedt|Hamburg|DE|160|6
Moabit|State of Berlin|DE|21|6
Selenge Province||MN|2201|183
Aguadulce||PA|2129|150
Colonia Lindavista|México|MX|110|5
Budapest VIII. kerület||HU|49|61
Bogo|Far North|CM|885|58
Oyster Bay|New York|US|25|2
Villasis||PH|582|11
Rosales||PH|582|11
Lincoln Park|Illinois|US|84|7
Boca del Rio|Veracruz|MX|628|5
Sacapulas||GT|1719|68
Al Mijlad||SD|1830|54
Lutayan||PH|385|11
Longyearbyen||SJ|2353|370
Kamëz||AL|350|173
Canary Wharf||GB|7|9
Kungsholmen||SE|46|57
Kralendijk||BQ|2354|340
El Salvador||SV||129
Lower Prince’s Quarter||SX||337
Fili|Moscow|RU|2|8
Turbaná||CO|371|21
Gorno-Badakhshan||TJ|2355|158
San Juan Chamelco||GT|1716|68
Sipocot||PH|542|11
Janiuay||PH|377|11
Sikkim||IN|2192|1
São Gonçalo do Amarante|Rio Grande do Norte|BR|444|42
Dehri||IN|223|1
Budapest XV. kerület||HU|49|61
Ciudad Cuauhtémoc|Veracruz|MX|628|5
Areguá||PY|1018|108
Kalamansig||PH|385|11
Jamaica||JM||168
Muchinga||ZM|2356|109
Marlborough||NZ|2048|118
Urbiztondo||PH|582|11
Park Slope|New York|US|25|2
Teshi Old Town||GH|91|71
Peckham||GB|7|9
Antigua||AG||309
Portage Park|Illinois|US|84|7
San Isidro de Curuguaty||PY|2357|108
Alekseyevka|Moscow Oblast|RU|215|8
Santa Cruz|National Capital Region|PH|99|11
Dominica||DM||305
Valle del Guamuez||CO|1814|21
Nacaome||HN|2348|117
Tigbauan||PH|377|11
Amazonas||VE|2006|27
Rason||KP|2147|53
Chajul||GT|1719|68
Koh Kong||KH|2358|114
Palermo|Huila Department|CO|750|21
Siasi||PH|359|11
Kőbánya||HU|49|61
Budapest XVII. kerület||HU|49|61
Ituri||CD|2013|69
Maco||PH|370|11
Tigaon||PH|542|11
Gwoza||NG|459|15
Hinche||HT|2359|105
Intibucá||HN|2360|117
Mubende||UG|194|111
Gorgol||MR|2014|190
San Mariano||PH|839|11
Jersey||JE||322
Delta Amacuro||VE|2016|27
Amoron'i Mania||MG|2361|96
Central Papua||ID|2017|184
Mangatarem||PH|582|11
Fangcheng Chengguanzhen|Henan|CN|74|0
Nagornyy|Moscow|RU|2|8
Zhengjiatun|Jilin|CN|83|0
Keryneia||CY|2091|281
Manaure||CO|1279|21
Zinjibār||YE|2362|90
Józsefváros||HU|49|61
East Village|New York|US|25|2
Chukotka||RU|2322|321
Ouadaï||TD|2086|167
Point Cook|Victoria|AU|56|86
Budapest XXI. kerület||HU|49|61
Naval||PH|754|11
Hiiraan||SO|2168|88
Notre-Dame-de-Grâce|Quebec|CA|183|35
Parádsasvár||HU|1610|61
Dainava (Kaunas)||LT|579|148
Nord-Ubangi||CD|2238|49
Wimbledon||GB|7|9
Stamford Hill||GB|7|9
Palompon||PH|754|11
Yabēlo||ET|1019|70
Matam||SN|2363|81
Nueva Concepción||GT|1544|68
Horqueta||PY|2320|108
Bugallon||PH|582|11
San Carlo All'Arena||IT|205|14
Karnali Pradesh||NP|2364|107
Tasman District||NZ|2258|118
Morona-Santiago Province||EC|2230|67
Choyr|Govĭ-Sumber|MN|2365|183
Sibonga||PH|393|11
Kaş||TR|378|10
Rossendale||GB|7|9
Waterfront Communities-The Island|Ontario|CA|89|35
Stanley||FK||369
Baise City|Guangxi|CN|211|0
Financial District|New York|US|25|2
Monticello|Kentucky|US|475|352
West Hollywood|Florida|US|62|2
San Antonio Suchitepéquez||GT|1741|68
Canoga Park|California|US|22|17
Dachnoye|St.-Petersburg|RU|55|8
Kireka||UG|194|111
Soloma||GT|1722|68
Brixton||GB|7|9
Arenella||IT|205|14
Kamianets-Podilskyi|Khmelnytskyi|UA|723|26
Cape Verde||CV||252
West Pokot County||KE|2043|64
Finlyandskiy|Leningradskaya Oblast'|RU|664|8
Rancho Penasquitos|California|US|22|17
Valley Glen|California|US|22|17
Medellin|Central Visayas|PH|393|11
Tlacotepec|Puebla|MX|267|5
Cuyotenango||GT|1741|68
Cambanugoy||PH|370|11
Santa Rosa|Central Luzon|PH|241|11
Canyon Country|California|US|22|17
Barotac Nuevo||PH|377|11
Camabatela||AO|867|73
Tangalle||LK|1596|106
Daru|Western Province|PG|2366|215
Yingchuan|Henan|CN|74|0
Boké||GN|2133|97
Umm Qurūn||QA|592|213
Khövsgöl Province||MN|2166|183
Alaska (Sitka)||US|615|326
Grazhdanka|St.-Petersburg|RU|55|8
Assab||ER|2367|210
Katwijk aan den Rijn||NL|312|40
Santa Ignacia||PH|241|11
North-West||CM|941|58
Kurortnyy|Leningradskaya Oblast'|RU|664|8
Titay||PH|737|11
Bromma||SE|46|57
Pigcawayan||PH|385|11
Central City|Arizona|US|154|75
Nugaal||SO|2160|88
Vicálvaro|Madrid|ES|23|18
Sumedang Utara|West Java|ID|136|12
Yukon (Whitehorse)||CA|2081|325
Mudug||SO|2140|88
Lobaye||CF|2176|179
Nouakchott South||MR|2055|190
Nouakchott North||MR|2056|190
Ar Rumaythīyah||KW|920|181
Candon||PH|582|11
Talibon||PH|393|11
Center City|Pennsylvania|US|148|2
Köpenick|State of Berlin|DE|21|6
St. Kitts||KN||316
San Agustín Acasaguastlán||GT|2326|68
Paços de Ferreira|Porto|PT|783|65
Amarante|Porto|PT|783|65
São Tomé Island||ST|1424|297
North Hills|California|US|22|17
Iqaluit|Nunavut|CA|2368|351
Zürich (Kreis 11)||CH|543|82
San Narciso||PH|218|11
Berlin Köpenick|State of Berlin|DE|21|6
Villa de Vallecas|Madrid|ES|23|18
Irving Park|Illinois|US|84|7
Kavieng|New Ireland|PG|2369|215
Dorogomilovo|Moscow|RU|2|8
Estancia|Western Visayas|PH|377|11
Khandyga|Sakha|RU|812|331
Guiuan||PH|754|11
Melbourne City Centre|Victoria|AU|56|86
Badakhshan||AF|2236|76
Vasastan||SE|46|57
Kiamba||PH|385|11
Călăraşi||RO|2370|28
Tubod||PH|547|11
La Piedad|Michoacán|MX|418|5
Budapest XVI. kerület||HU|49|61
Morningside Heights|New York|US|25|2
Hernals||AT|40|80
Alamar||CU|63|51
Zehlendorf|State of Berlin|DE|21|6
President Roxas||PH|385|11
Chicago Lawn|Illinois|US|84|7
Ntoum||GA|232|197
Funafuti||TV|2371|350
Tongatapu||TO||299
Parnas|Leningradskaya Oblast'|RU|664|8
Barracas|Buenos Aires F.D.|AR|0|33
Uptown|Illinois|US|84|7
Sosnovka|St.-Petersburg|RU|55|8
Melaky||MG|2211|96
Edgewater|Illinois|US|84|7
Ouham-Pendé||CF|2261|179
Eiguliai||LT|579|148
Las Cumbres||PA|265|150
Encanto|Arizona|US|154|75
Weno|Chuuk|FM|2372|327
Chelsea||GB|7|9
Ebaye|Kwajalein Atoll|MH|2373|338
San Martín Jilotepeque||GT|1698|68
Rogers Park|Illinois|US|84|7
Pankow|State of Berlin|DE|21|6
Pacora||PA|265|150
Krasnyy Luch|Luhansk|UA|657|26
East Pensacola Heights|Florida|US|62|7
Cubulco||GT|1829|68
Nordre Fåle||NO|1181|121
Tempelhof|State of Berlin|DE|21|6
Elegeyo-Marakwet||KE|2374|64
Pasacao||PH|542|11
Ciudad Arce||SV|1440|129
Kandal||KH|2084|114
Alaminos|Ilocos|PH|582|11
Kampong Baharu Balakong|Selangor|MY|345|41
North Dakota (Mandan)||US|1064|328
New Salem||US||328
Daska Kalan||PK|85|13
Eastern Equatoria||SS|2375|169
La Habana Vieja||CU|63|51
Kotlovka|Moscow|RU|2|8
Northwest Territories (Yellowknife)||CA|2206|133
Batha||TD|2212|167
Al Hārithah||IQ|180|29
Jardim Paulista|São Paulo|BR|29|4
Aplerbeck|North Rhine-Westphalia|DE|50|6
Gampaha||LK|238|106
Tarneit|Victoria|AU|56|86
Friedrichsfelde|State of Berlin|DE|21|6
Sherman Oaks|California|US|22|17
Wundanyi||KE|2343|64
Hietzing||AT|40|80
Tinambac||PH|542|11
Ligao||PH|542|11
Mehtar Lām||AF|2376|76
Puerto Ayora|Galápagos|EC|2377|336
Lac-Brome|Quebec|CA|183|35
Cascades Region||BF|2122|132
Gamonal|Castille and León|ES|410|18
Zango||NG|851|15
Pototan||PH|377|11
Albany Park|Illinois|US|84|7
Parwan||AF|2179|76
Budapest XX. kerület||HU|49|61
Amealco|Querétaro|MX|493|5
Anseba||ER|2105|210
Baganga||PH|370|11
Victoria|Mimaropa|PH|842|11
South Shore|Illinois|US|84|7
Centre-Sud||BF|2378|132
North District||HK|696|43
Mayotte||YT||271
Nenets||RU|2202|8
Āfar||ET|2379|70
Jocotitlán|México|MX|110|5
Sisimiut|Qeqqata|GL|2380|304
Chirmiri||IN|439|1
Jonquière|Quebec|CA|183|35
Neu-Hohenschönhausen|State of Berlin|DE|21|6
Uacu Cungo||AO|1599|73
Angyalföld||HU|49|61
Erzsébetváros||HU|49|61
Pakenham|Victoria|AU|56|86
la Nova Esquerra de l'Eixample|Catalonia|ES|182|18
Barobo||PH|807|11
Alaska (Unalaska)||US|615|329
Wilhelmsburg|Hamburg|DE|160|6
Santa Cruz|Mimaropa|PH|842|11
Budapest XIX. kerület||HU|49|61
Sayaxché||GT|2135|68
Juchitán de Zaragoza|Oaxaca|MX|888|5
Kispest||HU|49|61
Carmen|Davao Region|PH|370|11
Mariendorf|State of Berlin|DE|21|6
Greifswald|Mecklenburg-Vorpommern|DE|614|6
South Croydon||GB|7|9
North Hempstead|New York|US|25|2
Ramapo|New York|US|25|2
Upper Darby|Pennsylvania|US|148|2
Hamilton|New Jersey|US|140|2
Franklin|New Jersey|US|140|2
Lower Merion|Pennsylvania|US|148|2
Union|New York|US|25|2
Millcreek|Pennsylvania|US|148|2
Howell|New Jersey|US|140|2
Lower Paxton|Pennsylvania|US|148|2
Haverford|Pennsylvania|US|148|2
Matalam||PH|385|11
Chervonohrad|Lviv|UA|484|26
Sviblovo|Moscow|RU|2|8
Ostankinskiy|Moscow|RU|2|8
Lipljan||XK|282|79
St. Vincent||VC||317
Leytonstone||GB|7|9
Balingasag||PH|547|11
Guixi|Jiangxi|CN|164|0
Woburn|Ontario|CA|89|35
Lichtenrade|State of Berlin|DE|21|6
Abū Ḩulayfah||KW|362|181
Barri de Sant Andreu|Catalonia|ES|182|18
Kapatagan||PH|547|11
Zvornik||BA|1005|134
Amazonas (Eirunepé)||BR|256|318
Panjshir||AF|2119|76
Mukacheve|Zakarpattia|UA|1590|26
Ihosy||MG|2381|96
Tulunan||PH|385|11
Dingcheng|Henan|CN|74|0
Winterhude|Hamburg|DE|160|6
Uribia||CO|1279|21
Betūl Bazār||IN|129|1
Central District||HK|276|43
Guagua||PH|241|11
Kunar||AF|2382|76
Florida|Florida|PR|2383|147
Calatrava||PH|377|11
Lyon 06||FR|191|16
Alfonso||PH|218|11
Matamey||NE|1570|153
Tila|Chiapas|MX|424|5
Ibaan||PH|218|11
Lianzhou|Guangxi|CN|211|0
Upi||PH|359|11
San Ignacio|Cajamarca Department|PE|1306|30
Laeken||BE|78|48
Alt-Hohenschönhausen|State of Berlin|DE|21|6
Ad Darb||SA|1202|34
Berlin Treptow|State of Berlin|DE|21|6
Mosigkau|Saxony-Anhalt|DE|431|6
Lyon 09||FR|191|16
North||CM|882|58
Lala||PH|385|11
Crosby||GB|7|9
Southern Region||MW|907|159
Sokol’niki|Moscow|RU|2|8
Sokol|Moscow|RU|2|8
Sison||PH|582|11
Hovd||MN|2137|286
Berwick|Victoria|AU|56|86
Ondjiva||AO|2031|73
Reservoir|Victoria|AU|56|86
Craigieburn|Victoria|AU|56|86
Chernaya Rechka|Leningradskaya Oblast'|RU|664|8
Chiantla||GT|1722|68
Werribee|Victoria|AU|56|86
Willowdale East|Ontario|CA|89|35
Monte Santo|Bahia|BR|155|63
Aurora|Zamboanga Peninsula|PH|737|11
Dushanzi|Xinjiang|CN|124|0
Ixtlahuaca de Rayón|México|MX|110|5
Ballālpur||IN|28|1
Riosucio|Chocó|CO|1648|21
Northern Province||LK|1189|106
Clarington|Ontario|CA|89|35
Kawartha Lakes|Ontario|CA|89|35
Wood Buffalo||CA||133
Budapest XII. kerület||HU|49|61
Binhe|Henan|CN|74|0
Middle Shabele||SO|2217|88
Central Region||MW|399|159
Ragay||PH|542|11
Western Region||UG|1886|111
Wamba|Haut-Uele|CD|1868|69
San Francisco|Central Visayas|PH|393|11
Upper River||GM|2384|214
Dumangas||PH|377|11
Zempoala|Hidalgo|MX|638|5
Rybatskoye|Leningradskaya Oblast'|RU|664|8
Uritsk|St.-Petersburg|RU|55|8
Bellevue|Île-de-France|FR|33|16
Zamoskvorech’ye|Moscow|RU|2|8
Pokrovskoye-Streshnëvo|Moscow|RU|2|8
Sool||SO|2148|88
Southern District||HK|947|43
Alvand|Zanjan|IR|770|20
Bougainville||PG|2189|301
Wythenshawe||GB|7|9
Leith||GB|240|9
Asingan||PH|582|11
Miagao||PH|377|11
Sermersooq||GL|1735|304
Kupchino|St.-Petersburg|RU|55|8
Oxchuc|Chiapas|MX|424|5
Unalaska|Alaska|US|615|329
Sagrada Família|Catalonia|ES|182|18
Altuf’yevskiy|Moscow|RU|2|8
Trujillo|Colón Department|HN|2218|117
Western Equatoria||SS|2385|169
Nicosia (Mórfou)||CY|456|281
Carmen|Soccsksargen|PH|385|11
Mmabatho||ZA|1145|23
Creston|British Columbia|CA|281|356
Comoros||KM||244
Epworth||ZW|158|104
Coron||PH|842|11
Beidaihehaibin|Hebei|CN|76|0
Ajuy||PH|377|11
Xiangcheng Chengguanzhen|Henan|CN|74|0
Tongjin||KR|131|19
Sŏngnam||KR|131|19
Hwasu-dong||KR|131|19
Masan|Gyeongsangnam-do|KR|434|19
Sihŭng||KR|131|19
Gimpo||KR|131|19
Ich’ŏn||KR|131|19
Pocheon||KR|131|19
Jicheon||KR|477|19
Ch’ungmu||KR|434|19
Chech’ŏn||KR|704|19
Sach’on||KR|434|19
Hosan||KR|590|19
Jeonghae||KR|363|19
Dongducheon||KR|131|19
Pongnam||KR|131|19
Gwacheon||KR|131|19
la Vila de Gràcia|Catalonia|ES|182|18
Al Ḩillah|Riyadh Region|SA|17|34
Al Qunfudhah||SA||34
Al Ḩawīyah||SA|96|34
Ḩaraḑ||SA||34
Al Aḩad al Masāriḩah||SA|1202|34
Sharūrah||SA||34
Rafḩā||SA||34
Santa Barbara|Western Visayas|PH|377|11
Xincheng|Henan|CN|74|0
Efate||VU||296
Bayan-Ölgii Province||MN|2156|286
Novomoskovs’k|Dnipropetrovsk|UA|367|26
Cuyapo||PH|241|11
Pilar|Bicol Region|PH|542|11
Zhongli||TW|6|39
Pingzhen||TW|6|39
Yangmei|Taiwan|TW|6|39
Hemei||TW|6|39
Zhunan||TW|6|39
Luodong||TW|6|39
Lugang||TW|6|39
Ji’an|Taiwan|TW|6|39
Hukou||TW|6|39
Huwei||TW|6|39
Minxiong||TW|6|39
Xinfeng||TW|6|39
Dongshan||TW|6|39
Neibu||TW|6|39
Pozi||TW|6|39
Vanimo|Sandaun Province|PG|2386|215
Eminönü||TR|16|10
Maţraḩ||OM|121|139
Aş Şuwayḩirah as Sāḩil||OM|1198|139
Al Muḑaybī||OM||139
Al ‘Āmirāt||OM|121|139
Uvs Province||MN|2161|286
Ciudad de Ceuta|Ceuta|ES|1426|277
Nerima||JP|5|3
Edogawa||JP|5|3
Kōtō-ku||JP|5|3
Katsushika-ku||JP|5|3
Shinagawa-ku||JP|5|3
Bunkyō-ku||JP|5|3
Shinozaki||JP|781|3
Shibuya-ku||JP|5|3
Yato||JP|71|3
Tsukuba-kenkyūgakuen-toshi||JP|390|3
Chūō-ku||JP|5|3
Kamakurayama||JP|71|3
Matsuzaka||JP|636|3
Daiwanishi||JP|114|3
Kawashiri||JP|114|3
Honchō|Tokyo|JP|5|3
Takasagochō-takasemachi||JP|197|3
Chiyoda-ku||JP|5|3
Mukōchō||JP|208|3
Kitakōriyamachō||JP|597|3
Toyomamachi-teraike||JP|278|3
Sasagawa||JP|602|3
Kōshizuka||JP|379|3
Ogōshi||JP|379|3
Kokawa||JP|587|3
Tama|Okayama|JP|396|3
Nakagawa||JP|219|3
Levoberezhnyy|Moscow|RU|2|8
Sucúa|Morona-Santiago Province|EC|2230|67
Ilulissat|Avannaata|GL|2387|304
Kamuli||UG|1910|111
Palau||PW||320
Baihe|Guangxi|CN|211|0
Plateau-Central||BF|2388|132
Western||GH|1136|71
Northern Region||UG|1638|111
Paracale||PH|542|11
Guadalcanal||SB||287
Dessalines||HT|1953|105
Mambéré-Kadéï||CF|2200|179
New South Wales (Broken Hill)||AU|47|332
Songnim||KP|1268|53
Tesistán|Jalisco|MX|237|5
Fort Nelson|British Columbia|CA|281|357
El Tumbador||GT|1612|68
Jinghong|Yunnan|CN|93|0
Binzhou|Heilongjiang|CN|57|0
Binalonan||PH|582|11
Dalaguete||PH|393|11
Pumiao|Guangxi|CN|211|0
Hancheng|Henan|CN|74|0
Novovladykino|Moscow|RU|2|8
Vatutino|Moscow|RU|2|8
Vagonoremont|Moscow|RU|2|8
Semënovskoye|Moscow Oblast|RU|215|8
Novokuz’minki|Moscow|RU|2|8
Novokhovrino|Moscow|RU|2|8
Nikol’skoye|Moscow|RU|2|8
Likhobory|Moscow|RU|2|8
Kozhukhovo|Moscow|RU|2|8
Kozeyevo|Moscow|RU|2|8
Akademgorodok|Novosibirsk Oblast|RU|221|152
Metrogorodok|Moscow|RU|2|8
Untolovo|Leningradskaya Oblast'|RU|664|8
Noginsk||RU||128
Berëzovskiy|Sverdlovsk Oblast|RU|233|36
Newfoundland and Labrador (Labrador City)||CA|1208|333
Goose Bay||CA||333
South Governorate||LB|1224|123
Alangalang||PH|754|11
Budapest XXII. kerület||HU|49|61
Ixtlahuacán de los Membrillos|Jalisco|MX|237|5
Mandoul||TD|2389|167
Quibala||AO|1599|73
Echague||PH|839|11
Middle Juba||SO|2242|88
Sverdlovs’k|Luhansk|UA|657|26
Paco||PH|99|11
Sigaboy||PH|370|11
Eastern||GH|1729|71
Saint-Louis du Nord||HT|1265|105
Colegiales|Buenos Aires F.D.|AR|0|33
Bayankhongor||MN|2178|183
Runing|Henan|CN|74|0
Eastern Province||LK|1490|106
Diffa||NE|2390|153
South-West||CM|1543|58
Colonia Nativitas|Mexico City|MX|3|5
Pontevedra|Western Visayas|PH|377|11
Talakag||PH|547|11
Quezon|Mimaropa|PH|842|11
Southern Province||LK|1596|106
Ngong||KE|2094|64
Basey||PH|754|11
Oregon (Ontario)||US|320|201
Huazhou|Henan|CN|74|0
Dzabkhan||MN|2297|183
Cataingan||PH|542|11
Northern||GH|918|71
El Nido||PH|842|11
Fuli|Heilongjiang|CN|57|0
Claveria||PH|547|11
Asturias||PH|393|11
Mingyue|Jilin|CN|83|0
Balboa Heights||PA|265|150
Taytay|Mimaropa|PH|842|11
El Cafetal||VE|649|27
Mamungan||PH|547|11
Quận Đức Thành||VN|1095|31
Merter Keresteciler||TR|16|10
Güngören Merter||TR|16|10
Kartal||TR|16|10
Kâğıthane||TR|16|10
Avcılar||TR|16|10
Sarıyer||TR|16|10
Güngören||TR|16|10
Tuzla|Istanbul|TR|16|10
Beykoz||TR|16|10
Karatepe||TR|764|10
Aşağıçinik||TR|601|10
Kızılpınar||TR|928|10
Mangghystaū|Mangystau|KZ|1084|255
Sätbayev|Ulytau Region|KZ|1301|74
Qaskeleng|Almaty Region|KZ|1817|74
La Tirana|Tarapacá|CL|887|45
Acambay|México|MX|110|5
Kananya||PH|754|11
Alotau|Milne Bay Province|PG|2391|215
Mulanay||PH|218|11
Maina||GU|2392|273
Anxiang|Hunan|CN|113|0
Ad Dabbah||SD|2393|54
Barili||PH|393|11
Puerto Eldorado|Misiones|AR|745|50
Seberang Jaya|Penang|MY|740|41
Taman Johor Jaya|Johor|MY|368|41
Santa María Chiquimula||GT|1801|68
Suileng|Heilongjiang|CN|57|0
Baj Baj||IN|97|1
Lian||PH|218|11
Hobyo||SO|2140|88
Tofol|Kosrae|FM|2394|342
Nome|Alaska|US|615|329
Xuddur||SO|2395|88
San Juan Opico||SV|1440|129
Central||GH|1454|71
Hagonoy|Davao Region|PH|370|11
Zijinglu|Henan|CN|74|0
La Florida|Santiago Metropolitan|CL|18|45
Las Condes|Santiago Metropolitan|CL|18|45
El Bosque|Santiago Metropolitan|CL|18|45
Conchalí|Santiago Metropolitan|CL|18|45
La Granja|Santiago Metropolitan|CL|18|45
Espejo|Santiago Metropolitan|CL|18|45
Lo Barnechea|Santiago Metropolitan|CL|18|45
San Ramón|Santiago Metropolitan|CL|18|45
San Joaquín|Santiago Metropolitan|CL|18|45
La Reina|Santiago Metropolitan|CL|18|45
Los Cerrillos|Santiago Metropolitan|CL|18|45
San Fernando|O'Higgins Region|CL|924|45
Sakha (Khandyga)||RU|812|331
Ciudad de la Costa||UY|1578|136
San Luis|Petén|GT|2135|68
Hilongos||PH|754|11
Siaton||PH|393|11
Lagonoy||PH|542|11
Guéra||TD|2396|167
Sibalom||PH|377|11
Port Area||PH|99|11
Sofia||MG|2397|96
Fier-Çifçi||AL|1827|173
Saint-Augustin|Quebec|CA|183|359
Guernsey||GG||334
Gracias||HN|2398|117
Zamora Chinchipe||EC|2317|67
Matanao||PH|370|11
Kundiawa|Chimbu Province|PG|2399|215
Tsetserleg|Arkhangai Province|MN|2400|183
West Coast||NZ|2328|118
Pastaza Province||EC|2208|67
Tezonapa|Veracruz|MX|628|5
Grand-Popo||BJ|1900|100
Makoko||NG|60|15
Knox|Indiana|US|299|347
Faranah||GN|2152|97
José María Ezeiza|Buenos Aires|AR|243|33
González Catán|Buenos Aires|AR|243|33
Rafael Castillo|Buenos Aires|AR|243|33
Temperley|Buenos Aires|AR|243|33
Ramos Mejía|Buenos Aires|AR|243|33
Bernal|Buenos Aires|AR|243|33
Esteban Echeverría|Buenos Aires|AR|243|33
Villa Luzuriaga|Buenos Aires|AR|243|33
Libertad|Buenos Aires|AR|243|33
Ciudad General Belgrano|Buenos Aires|AR|243|33
San Francisco Solano|Buenos Aires|AR|243|33
Grand Bourg|Buenos Aires|AR|243|33
Remedios de Escalada|Buenos Aires|AR|243|33
Ezpeleta|Buenos Aires|AR|243|33
Villa Celina|Buenos Aires F.D.|AR|0|33
Lomas del Mirador|Buenos Aires|AR|243|33
Ciudadela|Buenos Aires|AR|243|33
Gerli|Buenos Aires|AR|243|33
Wilde|Buenos Aires|AR|243|33
Martínez|Buenos Aires|AR|243|33
Villa Domínico|Buenos Aires|AR|243|33
Beccar|Buenos Aires|AR|243|33
Glew|Buenos Aires|AR|243|33
Rafael Calzada|Buenos Aires|AR|243|33
Mariano Acosta|Buenos Aires|AR|243|33
Garín|Buenos Aires|AR|243|33
San Pedro|Jujuy|AR|769|225
El Talar de Pacheco|Buenos Aires|AR|243|33
Tacaná||GT|1612|68
Napo||EC|2299|67
Zacapu|Michoacán|MX|418|5
Jalal-Abad||KG|2401|166
San Marcos|Alajuela Province|CR|1825|162
Mora|Heredia Province|CR|1782|162
Sarapiquí||CR|1782|162
El Salvador||PH|547|11
Sucumbíos||EC|2223|67
Salto de Agua|Chiapas|MX|424|5
Belen||PE|671|30
Philipsburg||SX||337
Villa Francisca||DO|43|66
La Victoria|Nacional|DO|43|66
Los Alcarrizos||DO|435|66
Gurabo al Medio||DO|306|66
Los Minas||DO|435|66
Pedro Brand||DO|435|66
Consuelito||DO|2024|66
Bávaro||DO|1264|66
Kurmuk||SD|1478|54
Brookhaven|New York|US|25|2
Ilog||PH|377|11
Eastern Region||UG|1910|111
Ouaka||CF|2402|179
Nana-Grébizi||CF|2232|179
Daraga||PH|542|11
Beulah|North Dakota|US|1064|349
Kuytun|Xinjiang|CN|124|0
Fukang|Xinjiang|CN|124|0
Xinhualu|Henan|CN|74|0
Suohe|Henan|CN|74|0
Tanbei|Henan|CN|74|0
Miluo Chengguanzhen|Hunan|CN|113|0
Huichang|Henan|CN|74|0
Kaiyuan|Henan|CN|74|0
Licheng|Guangxi|CN|211|0
Chengjiao|Henan|CN|74|0
Xiluodu|Yunnan|CN|93|0
Jianshe|Henan|CN|74|0
Hengzhou|Guangxi|CN|211|0
Lingbao Chengguanzhen|Henan|CN|74|0
Puxi|Henan|CN|74|0
Shacheng|Hebei|CN|76|0
Kuaidamao|Jilin|CN|83|0
Dage|Hebei|CN|76|0
Chaigoubu|Hebei|CN|76|0
Hong’an|Heilongjiang|CN|57|0
Zhongcheng|Yunnan|CN|93|0
Gulou|Fujian|CN|103|0
Xiaoganzhan|Hubei|CN|27|0
Huanglongsi|Henan|CN|74|0
Qinbaling|Gansu|CN|106|0
Xiping|Shanxi|CN|111|0
Shuyangzha|Jiangsu|CN|30|0
Sanzhou|Chongqing|CN|38|0
Rongcheng|Yunnan|CN|93|0
Dayan|Yunnan|CN|93|0
Yongcheng|Henan|CN|74|0
Rongcheng||CN||0
Xibeijie|Gansu|CN|106|0
Zhufeng|Shandong|CN|34|0
Shuizhai|Henan|CN|74|0
Danyang|Jiangsu|CN|30|0
Dengtalu|Henan|CN|74|0
Kaifeng Chengguanzhen|Henan|CN|74|0
Chaohucun|Anhui|CN|115|0
Zouping|Shandong|CN|34|0
Cencheng|Guangxi|CN|211|0
Songzi||CN||0
Sizhan|Ningxia|CN|567|0
Qianxi||CN||0
Zhongshu|Guizhou|CN|316|0
Pinghu|Zhejiang|CN|53|0
Guankou||CN||0
Wenchang|Anhui|CN|115|0
Ruiming|Jiangxi|CN|164|0
Jurong|Jiangsu|CN|30|0
Zhangshu||CN||0
Sihui||CN||0
Dangyang||CN||0
Xiangyang|Shaanxi|CN|45|0
Longzhou|Hubei|CN|27|0
Dengtacun|Liaoning|CN|52|0
Suoluntun|Jilin|CN|83|0
Yueqing||CN||0
Gaoping||CN||0
Xiaoyi|Shanxi|CN|111|0
Qingzhen||CN||0
Jiangshan||CN||0
Longjiang|Zhejiang|CN|53|0
Baisha|Zhejiang|CN|53|0
Pencheng|Hubei|CN|27|0
Fenyang||CN||0
Wanyuan||CN||0
Jiangjiafan|Hubei|CN|27|0
Hejin|Shanxi|CN|111|0
Yidu|Hubei|CN|27|0
Yanjiao|Beijing|CN|4|0
Hongzhai||CN||0
Yingmen||CN||0
Binxian|Shaanxi|CN|45|0
Xiaoli|Guangdong|CN|20|0
Datang|Guangdong|CN|20|0
Longquan|Jiangxi|CN|164|0
Fuquan|Guizhou|CN|316|0
Huozhou|Shanxi|CN|111|0
Bijiao|Guangdong|CN|20|0
Diaobingshancun||CN||0
Atushi|Xinjiang|CN|124|0
Shenmu||CN||0
Chishui||CN||0
Longquan||CN||0
Longjin|Guangdong|CN|20|0
Gujiao|Shanxi|CN|111|0
Taisheng|Guangdong|CN|20|0
Tongjiang||CN||0
Tiantoujiao|Guangdong|CN|20|0
Zhanlicun|Guangdong|CN|20|0
Jinggang|Guangdong|CN|20|0
Nan Zhuang|Guangdong|CN|20|0
Chaoshan|Guangdong|CN|20|0
Danzao|Guangdong|CN|20|0
Fengyicun|Guangdong|CN|20|0
Dongsheng|Guangdong|CN|20|0
Xintang|Guangdong|CN|20|0
Zhangmu Touwei||CN||0
Lucheng|Sichuan|CN|39|0
Baigou|Hebei|CN|76|0
Shiyan|Guangdong|CN|20|0
Fugu|Shanxi|CN|111|0
Longtian||CN||0
Shuixi|Guangdong|CN|20|0
Xuqiaocun|Zhejiang|CN|53|0
Yulu|Guangdong|CN|20|0
Tangjia|Guangdong|CN|20|0
Changbang|Zhejiang|CN|53|0
Xishancun|Guangdong|CN|20|0
Nantang|Guangdong|CN|20|0
Fugangcun|Guangdong|CN|20|0
Yunfu|Yunnan|CN|93|0
Dongguazhen|Yunnan|CN|93|0
Houzhuang|Shanxi|CN|111|0
Mengdingjie||CN||0
Hengnan|Guangdong|CN|20|0
Nanxicun|Guangdong|CN|20|0
Lingtang|Guangdong|CN|20|0
Fenggang|Guangdong|CN|20|0
Xiancun|Guangdong|CN|20|0
Daxincun|Ningxia|CN|567|0
Jinsha|Guangdong|CN|20|0
Longkoucun|Guangdong|CN|20|0
Xiegang||CN||0
Longkeng|Guangdong|CN|20|0
Wangjia|Zhejiang|CN|53|0
Qiantangcun|Guangdong|CN|20|0
Pingyuanjie||CN||0
Changting||CN||0
Shuangshuicun|Guangdong|CN|20|0
Heyunkeng|Guangdong|CN|20|0
Shaoshanzhan|Hunan|CN|113|0
Korgas|Xinjiang|CN|124|0
Nantingcun|Guangdong|CN|20|0
Wutiancun|Guangdong|CN|20|0
Hengkou|Shaanxi|CN|45|0
Shuibian||CN||0
Yanggao||CN||0
Shiji|Guangdong|CN|20|0
Koktokay|Xinjiang|CN|124|0
Chengbin|Hainan|CN|402|0
Daying|Hebei|CN|76|0
Dayong|Guangdong|CN|20|0
Puqiancun|Guangdong|CN|20|0
Tongye|Hebei|CN|76|0
Nanfengcun|Guangdong|CN|20|0
Guzhou|Guizhou|CN|316|0
Fanzhuang|Hebei|CN|76|0
Shangchuankou|Gansu|CN|106|0
Wanzhuang|Hebei|CN|76|0
Longshan||CN||0
Xieqiaocun|Zhejiang|CN|53|0
Xibang|Zhejiang|CN|53|0
Xiantangcun|Guangdong|CN|20|0
Bamei|Yunnan|CN|93|0
Yangqingcun|Guangdong|CN|20|0
Wenxicun|Zhejiang|CN|53|0
Shangtangcun|Guangdong|CN|20|0
Meihua|Hebei|CN|76|0
Xinmin|Shaanxi|CN|45|0
Yongyang||CN||0
Shihe||CN||0
Lianzhuang|Hebei|CN|76|0
Huajiang||CN||0
Tianningcun|Zhejiang|CN|53|0
Zengcun|Hebei|CN|76|0
Liantangcun|Guangdong|CN|20|0
Xikeng||CN||0
Wuyang||CN||0
Sucun|Anhui|CN|115|0
Yanguancun|Zhejiang|CN|53|0
Sunshi|Hebei|CN|76|0
Huaniu|Gansu|CN|106|0
Gengzhuangqiao|Hebei|CN|76|0
Xiezhou|Shanxi|CN|111|0
Ping’an||CN||0
Qianwu|Guangdong|CN|20|0
Huaixiangcun|Guangdong|CN|20|0
Shicun|Hebei|CN|76|0
Chini||CN||0
Cui’erzhuang|Hebei|CN|76|0
Bianyang||CN||0
Longmen|Shaanxi|CN|45|0
Nawucun||CN||0
Siliancun||CN||0
Wangguanzhuang|Hebei|CN|76|0
Songlindian|Hebei|CN|76|0
Huaishu|Hebei|CN|76|0
Liushi|Hebei|CN|76|0
Xielu|Hebei|CN|76|0
Dayin|Hebei|CN|76|0
Shidong||CN||0
Xingcheng|Hebei|CN|76|0
Zhangjiazhuang|Hebei|CN|76|0
Yangmei|Guangdong|CN|20|0
Yaozhuangcun|Zhejiang|CN|53|0
Wangjiazhai|Guizhou|CN|316|0
Shimencun|Zhejiang|CN|53|0
Huanghuajie||CN||0
Xiazhai||CN||0
Polanco|Mexico City|MX|3|5
Carmen||MX||140
Guaymas|Sonora|MX|447|143
Las Margaritas|Chiapas|MX|424|5
San Francisco|Sonora|MX|447|143
La Trinidad|Chiapas|MX|424|5
Huebampo|Sonora|MX|447|143
Novohrad-Volynskyi|Zhytomyr Oblast|UA|893|26
Energodar|Zaporizhzhia|UA|452|26
Boac||PH|842|11
Oro Province||PG|2275|215
El Aaiún||EH||260
Ban Bang Pu Mai||TH|683|38
Ban Mangkon||TH|683|38
Ban Talat Rangsit||TH|1321|38
Ban Rangsit||TH|1321|38
Ban Bang Kaeo||TH|19|38
Muban Saeng Bua Thong||TH|813|38
Ban Laem Chabang||TH|965|38
Ban Tha Khlong||TH|1321|38
Ban Lam Sam Kaeo||TH|19|38
Ban Om Noi||TH|19|38
East New Britain Province||PG|2293|215
Southern Governorate||BH|1379|223
Tonacatepeque||SV|302|129
San Antonio Enchisi|México|MX|110|5
Western Highlands Province||PG|2249|215
M.Ə. Rəsulzadə||AZ|117|102
Southampton|New York|US|25|2
Sakha (Cherskiy)||RU|812|335
Uripa||CO||21
Central Province||LK|1467|106
Southern Highlands Province||PG|2294|215
Bolívar||EC|2252|67
Kalamassery||IN|280|1
Tari|Hela Province|PG|2403|215
Nungua||GH|91|71
Donsol||PH|542|11
Esperanza|Caraga|PH|807|11
Vila Velha||BR||101
Natal||BR||151
Iguaçu|Rio de Janeiro|BR|59|4
Joinvile|Santa Catarina|BR|361|4
Crato|Amazonas|BR|256|151
Marituba|Alagoas|BR|375|120
Balneário de Camboriú|Santa Catarina|BR|361|4
Palmeira dos Índios|Alagoas|BR|375|120
Atikokan|Ontario|CA|89|361
Batarasa||PH|842|11
Qaqortoq|Kujalleq|GL|2404|304
Gloria||PH|842|11
Lamitan City||PH|359|11
Argao||PH|393|11
Cabatuan||PH|377|11
Senahú||GT|1716|68
East||CM|1261|58
Al ‘Ajamī||EG|104|22
Madīnat as Sādis min Uktūbar||EG|176|22
Daljā||EG|993|22
Dandarah||EG|970|22
Darhan||MN||183
Aguacatán||GT|1722|68
East Gobi Aymag||MN|2259|183
Cherskiy|Sakha|RU|812|335
Milagros||PH|542|11
Esperanza|Soccsksargen|PH|385|11
The Valley||AI|2405|363
Placer||PH|542|11
Sartā||IR|895|20
Golmeh||IR|1266|20
Khāk-e ‘Alī||IR|798|20
Khowrāsgān||IR|273|20
Bandar Emām||IR|419|20
Tarinkot||AF|2406|76
Pavia|Western Visayas|PH|377|11
Huaycan||PE|921|30
Víctor Larco Herrera||PE|474|30
Fedosiia|Crimea|UA|786|164
Grenada||GD||330
Maasim||PH|385|11
Sangolquí|Pichincha|EC|100|67
Purulhá||GT|1829|68
Central||BW|1964|195
San Manuel|Cortés Department|HN|756|117
Larnaka (Pérgamos)||CY|1551|281
Leer||SS|2407|169
Aasiaat|Qeqertalik|GL|2408|304
San Felipe del Progreso|México|MX|110|5
Sindangan||PH|737|11
Luque||PY|1018|108
San Estanislao||PY|2409|108
San Ignacio|Misiones Department|PY|2410|108
Katlehong||ZA|82|23
Khayelitsha||ZA|127|23
Mitchells Plain||ZA|127|23
Sandton||ZA|82|23
Kot Malik Barkhurdar||PK|603|13
Caucaguita||VE|649|27
Colonia|Yap State|FM|2411|327
Bagam|Riau|ID|353|12
Lembok|West Nusa Tenggara|ID|845|55
Cimanggis|West Java|ID|136|12
Pondokaren|Banten|ID|315|12
Beji|West Java|ID|136|12
Curug|West Java|ID|136|12
Petarukan|Central Java|ID|216|12
Cinere|West Java|ID|136|12
Gubeng|East Java|ID|193|12
Leuwiliang|West Java|ID|136|12
Rawasari|Central Java|ID|216|12
Baleraja|West Java|ID|136|12
Paleng|Central Sulawesi|ID|914|55
Soasio|North Maluku|ID|1521|184
Cisauk|West Java|ID|136|12
Kronjo|West Java|ID|136|12
Tatakan|Banten|ID|315|12
Simeulu|Aceh|ID|976|12
Mandiraja Kulon|Central Java|ID|216|12
Toboali|Bangka–Belitung Islands|ID|1377|12
Kampung Tengah|Riau|ID|353|12
Sawahlunto|West Sumatra|ID|441|12
Hamilton|Hamilton city|BM|2412|366
Srednekolymsk|Sakha|RU|812|335
Sab‘ al Būr||IQ|15|29
At Tājī||IQ|15|29
Nāḩiyat Khān Banī Sa‘d||IQ|15|29
Salmān Bāk||IQ|15|29
Nāḩiyat al Karmah||IQ|936|29
Az Zubaydīyah||IQ|853|29
Libungan||PH|385|11
Triyuga||NP|1373|107
Nausori||FJ|1022|251
Calinog||PH|377|11
Kesbewa||LK|238|106
Mawanella||LK|1467|106
Kotmale||LK|1467|106
Athurugiriya||LK|238|106
Akurana||LK|1467|106
Kalpitiya||LK|2413|106
Tissamaharama||LK|2199|106
Galgamuwa||LK||106
Dikwella South||LK|1596|106
Kalawana||LK|1991|106
San Andrés Villa Seca||GT|1630|68
Arta||DJ|2414|217
Mabinay||PH|393|11
Lambunao||PH|377|11
Quảng Hà||VN|490|31
Ấp Đa Lợi||VN|962|31
Phủ Từ Sơn||VN|1703|31
Mang La||VN|1179|31
Long Bình||VN|752|31
Đông Hòa||VN|1296|31
Bình Hòa||VN|133|31
Inaruwa||NP|1373|107
Inuvik|Northwest Territories|CA|2206|358
Sakhalin Oblast (Yuzhno-Kurilsk)||RU|967|274
Srbica||XK|1520|79
La Dolorita||VE|649|27
Nuevo León (Anáhuac)||MX|321|154
Dakhla|Souss-Massa|MA|555|37
Borj Hammoud||LB|1587|123
El Minié||LB|1039|123
Nabatîyé||LB|1438|123
Borj el Qoblé||LB|1224|123
Qabb Eliâs||LB|1733|123
Ipswich|Queensland|AU|122|98
Magpet||PH|385|11
Khiwa|Xorazm Region|UZ|1363|130
San Rafael|Zulia|VE|239|27
Joymontop||BD|8|25
Bir Ali Ben Khalifa||TN|942|91
Jocotán||GT|1484|68
Qala i Naw||AF|2415|76
Santa Eulalia||GT|1722|68
Infanta||PH|218|11
Southern Province||ZM|1772|109
Colón|La Libertad Department|SV|1440|129
Ilobasco||SV|2010|129
Leeward Islands||PF|2416|267
Leon|Western Visayas|PH|377|11
Tucurú||GT|1716|68
Eastern Highlands Province||PG|2347|215
Biak|Papua|ID|1335|184
Uspantán||GT|1719|68
Rarotonga||CK||339
Yattir|West Bank|PS|1001|194
Cornillon||HT|207|105
Wote||KE|2417|64
South Province||NC|771|265
Tiaong||PH|218|11
Villa Victoria|México|MX|110|5
Qŭrghonteppa||TJ|1881|158
Lantapan||PH|547|11
El Alto||BO|497|89
Villa Tunari||BO||89
Canagatan||PH|839|11
Taguig City||PH|99|11
Tondo||PH|99|11
City of Parañaque||PH|99|11
Trece Martires City||PH|218|11
San Carlos City||PH|582|11
General Mariano Alvarez||PH|218|11
Poblacion|Central Visayas|PH|393|11
San Andres|National Capital Region|PH|99|11
Payatas||PH|99|11
Santamesa||PH|99|11
Calabayan||PH|839|11
San Carlos|Western Visayas|PH|377|11
Silay||PH|377|11
Western Bicutan||PH|99|11
Banco Filipino International Village||PH|99|11
Pandacan||PH|99|11
Tatalon||PH|218|11
Cawayan|Western Visayas|PH|377|11
Malate||PH|99|11
San Isidro|National Capital Region|PH|99|11
San Antonio|National Capital Region|PH|99|11
Alabang||PH|99|11
Sucat||PH|99|11
San Dionisio||PH|99|11
Pinagkaisahan||PH|99|11
M’lang||PH|385|11
Indanan||PH|359|11
Baggao||PH|839|11
Kapalong||PH|370|11
Poblacion|Autonomous Region in Muslim Mindanao|PH|359|11
Robles||PH|377|11
Bongabong||PH|842|11
Jose Abad Santos||PH|370|11
Cawayan|Bicol Region|PH|542|11
Bagumbayan||PH|385|11
Jinoba-an||PH|377|11
Tagkawayan||PH|218|11
Alamada||PH|385|11
Santa María Texmelucan|Puebla|MX|267|5
Kalamboli||IN|28|1
Vasai||IN|28|1
Kālkāji Devi||IN|35|1
Rasūlpur||IN|48|1
Bhāngar||IN|97|1
Salt Lake City|West Bengal|IN|97|1
Padiāla||IN|248|1
Dāsarhalli||IN|95|1
Oulgaret||IN|1091|1
Sonpur||IN|223|1
Sannai||IN|129|1
Byatarayanpur||IN|95|1
Gadda Madiral||IN|145|1
Krishnarājpur||IN|95|1
Singrauliya||IN|129|1
Katri||IN||1
Kāpra||IN|145|1
Kirātot||IN||1
Lingampalli||IN|145|1
Betigeri||IN|95|1
Drabar||IN|428|1
Rājendranagar||IN|145|1
Sultānpur Mazra||IN|35|1
Mauli||IN|248|1
Deo||IN|223|1
Tenāli||IN|174|1
Uttarpāra||IN|97|1
Rudarpur||IN|673|1
Nowgong||IN|471|1
Koiridih||IN|380|1
Chittandikavundanūr||IN|280|1
Alwāl||IN|145|1
Basīrhat||IN|97|1
Kaikkudi||IN|72|1
Champdani||IN|97|1
Ballia||IN|48|1
Chanwari||IN|439|1
Chinnachauku||IN|174|1
Gaura||IN|223|1
Varisshiyakuni||IN|280|1
Sundapālaiyam||IN|72|1
Kallūru||IN|174|1
Bodināyakkanūr|Kerala|IN|280|1
Chākdaha||IN|97|1
Nirāla||IN|28|1
Palangotu Adwār||IN||1
Kumārapālaiyam||IN|72|1
Garulia||IN|97|1
Tiruppattūr||IN|72|1
Peruvancha||IN||1
Suramāla||IN|174|1
Dobni Para||IN|129|1
Nipāni|Karnataka|IN|95|1
Gangammapeta||IN|174|1
Sankaranayinār Kovil||IN|72|1
Satyamangalam||IN|72|1
Gohna||IN|271|1
Armūr||IN|145|1
Chandralapādu||IN|174|1
Binnāguri||IN|97|1
Pānskura||IN|97|1
Naugaon Sādāt||IN|48|1
Kengri||IN|95|1
Belampalli||IN|145|1
Atchampeta||IN|174|1
Chonthrhu||IN|1252|1
Nāndod||IN|108|1
Mansāla||IN|174|1
Lakhminia||IN|223|1
Jiāganj||IN|97|1
Jiyyammavalasa||IN|174|1
Mandamāri||IN|145|1
Khattan||IN|428|1
Zangāreddigūdem||IN|174|1
Marpalli||IN|145|1
Rongat||IN|1553|1
Chinnamanūr||IN|280|1
Pardwāl||IN|1252|1
Central Aimak||MN|2316|183
Laâyoune||MA||37
Kouribga||MA|1259|37
Ad Dakhla||MA||37
Midalt||MA|1259|37
Wislane||MA|555|37
Ait Ali||MA|555|37
Warzat||MA|1682|37
Sa’ada||MA|494|37
San Joaquin|Western Visayas|PH|377|11
Hanga Roa|Valparaiso|CL|762|362
Palimbang||PH|385|11
Kattagan|Navoiy Region|UZ|1456|130
Zarafshon Shahri||UZ||130
Tŭrtkŭl|Karakalpakstan|UZ|1097|130
Kingston||NF||380
Anse à Galets||HT|207|105
Cedeño||VE||27
Hamtic||PH|377|11
Hagåtña||GU|2418|273
Puerto Baquerizo Moreno|Galápagos|EC|2377|336
Umingan||PH|582|11
Sühbaatar||MN|2304|183
Govi-Altai Province||MN|2305|183
Gāzipura||BD|8|25
Rangapukur||BD|899|25
Barura||BD|137|25
Chauddagram||BD|137|25
Companiganj||BD|137|25
Siddhirganj||BD|8|25
Jhenida||BD|358|25
Bānchpār||BD|137|25
Nazipur||BD||25
Chuādānga||BD|358|25
Brahmanpara||BD|137|25
Naogaon||BD|570|25
Srīpur||BD|8|25
Fulgāzi||BD|137|25
Raharpur||BD|570|25
Elenga||BD|8|25
Sherpur|Rajshahi Division|BD|570|25
Gopālpur||BD|1117|25
Goalundo Ghāt||BD|8|25
Kaukhāli||BD|1169|25
Arankhola||BD|1117|25
Minalabac||PH|542|11
Xiangkhoang||LA||216
Winamac|Indiana|US|299|367
Tajumulco||GT|1612|68
Kolonia|Pohnpei State|FM|2419|341
Middle Govĭ||MN|2310|183
Petersburg|Indiana|US|299|368
Ömnögovĭ||MN|2313|183
Seixal|Setúbal|PT|1170|65
Uturoa|Leeward Islands|PF|2416|267
Comayagüela||HN|220|117
Belas||AO|58|73
Vila Teixeira da Silva||AO|1140|73
Ndulo||AO||73
Cazanga||AO|867|73
Catape||AO|1584|73
Catchiungo||AO||73
Ndjamba||AO|1584|73
Cambambe||AO|867|73
Calandala||AO|2053|73
Capenda Camulemba||AO||73
Kuvango||AO|1584|73
Sungo||AO|1599|73
Nambuangongo||AO|2052|73
Porto Alexandre||AO|1821|73
Hornchurch||GB|7|9
Majuro Atoll||MH|1978|310
Hentiy||MN|2315|183
Yopougon||CI|159|56
Cocody||CI|159|56
Port-Bouët||CI|159|56
Attiecoubé||CI|159|56
Lorengau|Manus Province|PG|2420|215
Boankra||GH|356|71
Dzolokpuita||GH|1904|71
Ahenkro||GH|1904|71
Uson||PH|542|11
Galápagos||EC|2377|336
Al Jīzah||JO|132|103
Iztapa||GT|1544|68
Temoaya|México|MX|110|5
Sabaneta||CO|201|21
Tchibota||CG||144
Vatican City||VA||381
Sakha (Batagay)||RU|812|125
Kerema|Gulf Province|PG|2421|215
Padre Garcia||PH|218|11
Indiana (Tell City)||US|299|344
Eastern Province||SL|1778|163
Kothāpet||IN|145|1
Pochuta||GT|1698|68
Tshuapa||CD|2325|49
Kitenkela||KE|2094|64
Banane||KE|2422|64
San Isidro|Central Luzon|PH|241|11
Unwana||NG|1556|15
Itele||NG|710|15
Iju||NG|710|15
Igbanke||NG|758|15
Otukpo||NG|1045|15
Ipele||NG|869|15
Ikot Okoro||NG|846|15
Hyderabad City||PK|41|13
Cantonment||PK|85|13
Shah Latif Town||PK|41|13
Mandi Burewala||PK|85|13
Chauk Azam||PK|85|13
Goth Tando Sumro||PK|41|13
Bagu Na Mohra||PK|85|13
Bahrain||PK|420|13
Kathri||PK|41|13
Samundri||PK|85|13
Rangewala||PK|85|13
Abdul Hakim||PK|85|13
Hassan Abdal||PK|85|13
Buenavista|Western Visayas|PH|377|11
Magas|Ingushetiya Republic|RU|1004|8
Sara||PH|377|11
Maungdaw||MM|1370|44
Natogyi||MM|425|44
Thingangyun||MM|141|44
Minbya||MM||44
Kyaunggon||MM|1175|44
Mahlaing||MM|425|44
Myebon||MM||44
Ponnagyun||MM|1370|44
An||MM|1370|44
Paletwa||MM||44
Möng Tun||MM||44
Paingkyon||MM||44
Kengtung||MM||44
Buthidaung||MM|1370|44
Chbar Mon||KH|2423|114
Ixtahuacán||GT|1722|68
San Miguel Ixtahuacán||GT|1612|68
Indiana (Knox)||US|299|347
Saint George|Saint George|BM|2424|366
Central Province||ZM|1405|109
Jitpur||NP|153|107
Godāwari̇̄||NP|1822|107
Sanwal||NP|1802|107
Kitaotao||PH|547|11
Bibémi||CM||58
Widekum||CM|941|58
Baham||CM|1089|58
Ghŭlakandoz||TJ|1123|158
East Sepik Province||PG|2349|215
Qeqqata||GL|2380|304
San Remigio||PH|393|11
Yaren||NR|2425|346
Ubay||PH|393|11
West New Britain Province||PG|2346|215
Maimbung||PH|359|11
Central||FJ|1022|251
Kansas (Goodland)||US|384|47
Fernando de Noronha|Pernambuco|BR|275|364
South||CM|1850|58
Sakha (Ust-Nera)||RU|812|343
Los Amates||GT|1911|68
Jean-Rabel||HT|1265|105
Cranbourne|Victoria|AU|56|86
Kashikishi||ZM|2190|109
Bwana Mkubwa||ZM|959|109
Dumanjog||PH|393|11
Gattaran||PH|839|11
Ifanhim||BJ|2145|100
Kouandé||BJ||100
Toffo||BJ|990|100
Péda-Houéyogbé||BJ|990|100
Zogbodomé||BJ|1692|100
Bopa||BJ|990|100
Karimama||BJ||100
Dangbo||BJ|691|100
Ouinhri||BJ|1692|100
Agbangnizoun||BJ|1692|100
Southern Province||RW|1906|177
San Pedro Pinula||GT|1245|68
Tumauini||PH|839|11
Sakubva||ZW|1437|104
Aquin||HT|1736|105
Solwezi||ZM|2426|109
Aroroy||PH|542|11
Nandi Hills||KE|2427|64
Caramoan||PH|542|11
Opol||PH|547|11
Tabacao||PH|241|11
Kabarore||RW||177
Southern Province||SL|1646|163
Ērer Sātā||ET||70
Ferfer||ET||70
Āwarē||ET||70
K’ebrī Dehar||ET|2120|70
Denan||ET||70
Ādīgala||ET||70
Togoch’alē||ET|2120|70
Metema||ET|1135|70
Petite Rivière de l’Artibonite||HT|1953|105
Tabarre||HT|207|105
Ganthier||HT|207|105
Bainet||HT|1669|105
Belladère||HT|2359|105
Bas Limbé||HT|1681|105
Teyateyaneng||LS|2428|249
Bantacan||PH|370|11
Kyaliwajjala||UG|194|111
Nyenga||UG|194|111
Vevay|Indiana|US|299|372
Abū Ḩamad||SD||54
Oodweyne||SO|1935|88
Avannaata||GL|2387|304
Qabr as Sitt||SY|1522|60
Al Qurayyā||SY|1311|60
Balandougou||ML||141
Sabanalarga|Antioquia|CO|201|21
Sandaun Province||PG|2386|215
Say’ūn||YE|1304|90
North Dakota (Beulah)||US|1064|349
Northern Region||MW|1636|159
Kujalleq||GL|2404|304
Wabag|Enga Province|PG|2429|215
Govĭ-Sumber||MN|2365|183
Peñablanca||PH|839|11
Kentucky (Monticello)||US|475|352
Chuuk||FM|2372|327
Ceel Baraf||SO||88
Qardho||SO||88
Aw Dheegle||SO||88
Barwaaqo||SO|2073|88
Afmadow||SO||88
Caracase||SO|2073|88
Ufeyn||SO||88
Wisil||SO||88
Badhan||SO||88
Buqda Caqable||SO||88
Bura||SO|2073|88
Bilis Qooqaani||SO||88
Bacaadweyn||SO||88
Ceel Dheere||SO||88
Godinlabe||SO||88
Maḩmūd-e Rāqī||AF|2430|76
Haskah Mēnah||AF|1498|76
Northern Province||SL|2027|163
Masallātah||LY|1031|94
Ocampo||PH|542|11
Androtsy||MG||96
Betsiboka||MG|2431|96
Antehiroka||MG|217|96
Andoharanofotsy||MG|217|96
Antsinanantsena||MG|217|96
Tanjombato||MG|217|96
Ampitatafika||MG|217|96
Ambohimangakely||MG|217|96
Ankazoabokely||MG|1875|96
Madirovalo||MG|1709|96
Analavory||MG|2210|96
Ambahikily||MG||96
Ankadinondry-Sakay||MG||96
Ambohibary||MG|1580|96
Chèddra||TD||167
Sabara Bangou||NE||153
Plaisance||HT|1681|105
Naujan||PH|842|11
Nunavut (Iqaluit)||CA|2368|351
Castilla||PH|542|11
New Kru Town||LR|313|187
Mabini||PH|218|11
New Ireland||PG|2369|215
Koidu-Bulma||SL|1778|163
Metlakatla|Alaska|US|615|375
Flying Fish Cove||CX||385
Arijejen||NR|2432|346
Büsingen|Baden-Wurttemberg|DE|102|373
Nentón||GT|1722|68
Renk||SS||169
Kajo Kaji||SS||169
Magwe||SS||169
Gwelej||ER||210
Tanch’ŏn||KP|944|53
P’yŏng-dong||KP|1063|53
Chaedŏk||KP|1226|53
Hŭich’ŏn||KP|1531|53
Munch’ŏn||KP|1221|53
Ŏjŏk-tong||KP|1319|53
Mocuba||MZ||95
Carles||PH|377|11
Western Province||RW|1947|177
Kwajalein Atoll||MH|2373|338
Ibajay||PH|377|11
Mata-Utu||WF|2433|371
Kwango||CD|2434|49
Baraka||CD||69
Tshilenge|East Kasai|CD|744|69
Bakwa-Kalonji|Kasai|CD|1400|69
Mbulungu||CD||69
Dungu||CD||69
Kahemba||CD||49
Houten||NL|629|40
Limonade||HT|1681|105
Dauis||PH|393|11
Baardheere||SO|2073|88
Mporokoso||ZM|1867|109
Western||FJ|1939|251
Southeastern Governorate||OM|1479|139
Nauru||NR||346
Dawson City|Yukon|CA|2081|376
Pohnpei State||FM|2419|341
Pohnpei||FM||341
Mambéré||CF||179
Amulung||PH|839|11
North Western Province||LK|2413|106
Tapas||PH|377|11
St. Barthélemy||BL||353
Acul du Nord||HT|1681|105
Tortola||VG||345
Guasavito|Sinaloa|MX|470|116
Milne Bay Province||PG|2391|215
Tuao||PH|839|11
Atuona|Marquesas Islands|PF|2435|365
British Columbia (Creston)||CA|281|356
Northern Province||RW|1928|177
Sotik||KE|2436|64
Nevada (West Wendover)||US|357|47
Qeqertalik||GL|2408|304
British Columbia (Fort Nelson)||CA|281|357
Northern Province||ZM|1867|109
Northeastern Governorate||OM|2437|139
Saravia||PH|377|11
Northern||BH|1658|223
Cerca la Source||HT|2359|105
Kosrae||FM|2394|342
Cuilco||GT|1722|68
Alofi||NU||383
Northwest Territories (Inuvik)||CA|2206|358
Quebec (Saint-Augustin)||CA|183|359
Blanc-Sablon||CA||359
Chimbu Province||PG|2399|215
San José Villa de Allende|México|MX|110|5
Arkhangai Province||MN|2400|183
Rowley Regis||GB|7|9
Eastern Province||ZM|1901|109
North Central Province||LK|1857|106
Belle-Anse||HT|1669|105
Camotán||GT|1484|68
Ixhuatlán de Madero|Veracruz|MX|628|5
Western Province||ZM|2124|109
Kusŏng||KP|1319|53
Western||GM|1987|214
Hela Province||PG|2403|215
North-West||BW|1898|195
Ontario (Atikokan)||CA|89|361
Taiohae|Marquesas Islands|PF|2435|365
Santa Catarina Otzolotepec|Puebla|MX|267|5
Brades||MS|2438|379
Arno|Arno Atoll|MH|2439|310
Melton|Victoria|AU|56|86
Yap State||FM|2411|327
Bermuda||BM||366
Hikkaduwa||LK|1596|106
Jamestown||SH|2440|374
Wagga Wagga|New South Wales|AU|47|72
Juan de Ayolas||PY|2410|108
Rikitea|Tuamotu-Gambier Islands|PF|2441|377
Tabwakea Village|Line Islands|KI|2442|355
North-Western||ZM|2426|109
South-East||BW|2443|195
Eastern Province||RW|2444|177
Concepción Tutuapa||GT|1612|68
English|Indiana|US|299|382
Valparaiso (Hanga Roa)||CL|762|362
Easter Island||CL||362
Xarardheere||SO|2140|88
Indiana (Winamac)||US|299|367
Indiana (Petersburg)||US|299|368
Marigot|Sud-Est|HT|1669|105
Grand Turk||TC||360
Manus Province||PG|2420|215
Center|North Dakota|US|1064|384
Gulf Province||PG|2421|215
Enga Province||PG|2429|215
Saint-Louis du Sud||HT|1736|105
Pernambuco (Fernando de Noronha)||BR|275|364
Marquesas Islands||PF|2435|365
Line Islands||KI|2442|355
Kiritimati||KI||355
Northern State||SD|2393|54
Jabor|Jaluit Atoll|MH|2445|310
Indiana (Vevay)||US|299|372
Whitsundays|Queensland|AU|122|412
Anguilla||AI||363
Centre||HT|2359|105
Alaska (Metlakatla)||US|615|375
Baden-Wurttemberg (Büsingen)||DE|102|373
West Island||CC||387
Wotje|Wotje Atoll|MH|2446|310
Mili|Mili Atoll|MH|2447|310
Yukon (Dawson City)||CA|2081|376
Namdrik|Namdrik Atoll|MH|2448|310
Semera||ET|2379|70
Goz Beida||TD|2449|167
Waitangi|Chatham Islands|NZ|2450|386
Ebon|Ebon Atoll|MH|2451|310
Colonia Catuete||PY|2357|108
Line Islands Time|Kiritimati|KI||355
Western Province||PG|2366|215
Kili|Kili Island|MH|2452|310
Rankin Inlet|Nunavut|CA|2368|394
Atafu Village||TK|2453|378
Norfolk Island||NF||380
Montserrat||MS||379
Arno Atoll||MH|2439|310
Wallis & Futuna||WF||371
Tuamotu-Gambier Islands||PF|2441|377
Gambier||PF||377
Likiep|Likiep Atoll|MH|2454|310
Austral Islands||PF|2455|267
Ailuk|Ailuk Atoll|MH|2456|310
Ujae|Ujae Atoll|MH|2457|310
Aur|Aur Atoll|MH|2458|310
Indiana (English)||US|299|382
Marengo||US||382
Utrik|Utrik Atoll|MH|2459|310
North Dakota (Center)||US|1064|384
St. Helena||SH||374
McMurdo Station||AQ||404
Adamstown||PN||388
Port-aux-Français||TF|2460|389
Kugluktuk|Nunavut|CA|2368|392
Christmas Island||CX||385
Lae|Lae Atoll|MH|2461|310
Mejit|Mejit Island|MH|2462|310
Jaluit Atoll||MH|2445|310
Fakaofo||TK||378
Wotje Atoll||MH|2446|310
Niue||NU||383
Mili Atoll||MH|2447|310
Namdrik Atoll||MH|2448|310
Chatham Islands||NZ|2450|386
Ebon Atoll||MH|2451|310
Wotho|Wotho Atoll|MH|2463|310
Kili Island||MH|2452|310
Likiep Atoll||MH|2454|310
Lib|Lib Island|MH|2464|310
Ailuk Atoll||MH|2456|310
Jabat|Jabat Island|MH|2465|310
Ujae Atoll||MH|2457|310
Aur Atoll||MH|2458|310
Utrik Atoll||MH|2459|310
Lae Atoll||MH|2461|310
Cocos Islands||CC||387
Mejit Island||MH|2462|310
Wotho Atoll||MH|2463|310
Choibalsan|East Aimak|MN|2466|183
Pitcairn Islands||PN||388
Lib Island||MH|2464|310
Kerguelen Islands||TF||389
Jabat Island||MH|2465|310
East Aimak||MN|2466|183
Rongelap|Rongelap Atoll|MH|2467|310
Grytviken||GS||390
French Southern & Antarctic Time|Kerguelen Islands|TF||389
Rongelap Atoll||MH|2467|310
South Georgia||GS||390
Palikir|Pohnpei State|FM|2419|341
Taroa|Maloelap Atoll|MH|2468|310
Enewetak|Enewetak Atoll|MH|2469|310
Airuk|Ailinglaplap Atoll|MH|2470|310
Loen|Namu Atoll|MH|2471|310
Plymouth|Saint Anthony|MS|2472|379
Kurumul|Jiwaka Province|PG|2473|215
Buka|Bougainville|PG|2189|301
Ngerulmud||PW|2474|320
Amir Timur|Tashkent Region|UZ|1074|92
Queensland (Whitsundays)||AU|122|412
Nunavut (Rankin Inlet)||CA|2368|394
Nunavut (Kugluktuk)||CA|2368|392
Maloelap Atoll||MH|2468|310
Enewetak Atoll||MH|2469|310
Ailinglaplap Atoll||MH|2470|310
Namu Atoll||MH|2471|310
Jiwaka Province||PG|2473|215
Central Province||PG|2475|215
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
