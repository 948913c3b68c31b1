// What the published data lacks or gets wrong for someone who searches in English.

/** `country/name in the data` to the name to show. The old name stays searchable. */
export const RENAMED = {
  "BE/Antwerpen": "Antwerp",
  "BE/Gent": "Ghent",
  "CH/Genève": "Geneva",
  "DE/Frankfurt am Main": "Frankfurt",
  "DE/Hannover": "Hanover",
  "DE/Köln": "Cologne",
  "DE/Nürnberg": "Nuremberg",
  "DK/Århus": "Aarhus",
  "ES/Sevilla": "Seville",
  "IT/Padova": "Padua",
  "FM/Palikir - National Government Center": "Palikir",
  "KZ/Nur-Sultan": "Astana",
  "MN/Ulan Bator": "Ulaanbaatar",
  "MX/Juárez": "Ciudad Juárez",
  "RU/Nizhniy Novgorod": "Nizhny Novgorod",
  "RU/Rostov-na-Donu": "Rostov-on-Don",
  "SE/Göteborg": "Gothenburg",
  "US/New York City": "New York",
};

export const ALSO_CALLED = {
  "AT/Vienna": ["Wien"],
  "BD/Chittagong": ["Chattogram"],
  "BE/Brussels": ["Bruxelles"],
  "BR/Rio de Janeiro": ["Rio"],
  "CN/Beijing": ["Peking"],
  "CN/Guangzhou": ["Canton"],
  "CZ/Prague": ["Praha"],
  "DE/Munich": ["München"],
  "DK/Copenhagen": ["København"],
  "IN/Allahābād": ["Prayagraj"],
  "IN/Bengaluru": ["Bangalore"],
  "IN/Chennai": ["Madras"],
  "IN/Gurgaon": ["Gurugram"],
  "IN/Mumbai": ["Bombay"],
  "IN/Mysore": ["Mysuru"],
  "IT/Florence": ["Firenze"],
  "IT/Milan": ["Milano"],
  "IT/Naples": ["Napoli"],
  "IT/Rome": ["Roma"],
  "IT/Turin": ["Torino"],
  "MM/Nay Pyi Taw": ["Naypyidaw"],
  "MX/Mexico City": ["Ciudad de México", "CDMX"],
  "PL/Warsaw": ["Warszawa"],
  "PT/Lisbon": ["Lisboa"],
  "RU/Moscow": ["Moskva"],
  "SA/Mecca": ["Makkah"],
  "UA/Odessa": ["Odesa"],
  "US/Los Angeles": ["LA"],
  "US/New York City": ["NYC"],
  "US/San Francisco": ["SF"],
  "US/Washington, D.C.": ["Washington", "DC"],
  "ZA/Port Elizabeth": ["Gqeberha"],
};

/** The population only ranks the search results. */
export const MISSING_PLACES = [
  { name: "Bali", country: "ID", zone: "Asia/Makassar", population: 4300000 },
  { name: "Goa", country: "IN", zone: "Asia/Kolkata", population: 1450000 },
  {
    name: "Hawaii",
    country: "US",
    zone: "Pacific/Honolulu",
    population: 370000,
  },
  { name: "Ramallah", country: "PS", zone: "Asia/Hebron", population: 40000 },
  { name: "Venice", country: "IT", zone: "Europe/Rome", population: 250000 },
];

/** Countries with one official time, where the map of zones says otherwise. */
export const ZONE_OF_COUNTRY = {
  CN: "Asia/Shanghai",
  VN: "Asia/Ho_Chi_Minh",
  XK: "Europe/Belgrade",
};

/** Nicosia's point lies just north of the line that divides the city. */
export const ZONE_OF_PLACE = { "CY/Nicosia": "Asia/Nicosia" };

/** Where the last part of an IANA name is not what the place is called. */
export const ZONE_LABELS = {
  "America/St_Johns": "St. John’s",
  "Antarctica/DumontDUrville": "Dumont d’Urville",
  "Asia/Aqtau": "Aktau",
  "Asia/Aqtobe": "Aktobe",
  "Asia/Qostanay": "Kostanay",
  "Asia/Qyzylorda": "Kyzylorda",
  "Asia/Urumqi": "Xinjiang time",
  "Atlantic/Canary": "Canary Islands",
  "Atlantic/Faroe": "Faroe Islands",
  "Europe/Tirane": "Tirana",
  "Indian/Christmas": "Christmas Island",
  "Indian/Cocos": "Cocos Islands",
  "Pacific/Easter": "Easter Island",
};

export const COUNTRY_ALSO_CALLED = {
  AE: ["UAE"],
  CD: ["DRC", "Democratic Republic of the Congo"],
  CI: ["Ivory Coast"],
  CZ: ["Czech Republic"],
  GB: ["UK", "Britain", "Great Britain", "England"],
  KR: ["Korea"],
  MM: ["Myanmar", "Burma"],
  NL: ["Holland"],
  US: ["US", "USA", "America", "United States of America"],
};

/**
 * The zone that most people mean by an abbreviation. It also adds those in
 * common use that the IANA database writes as numbers.
 */
export const ABBREVIATIONS = {
  AEDT: "Australia/Sydney",
  AEST: "Australia/Sydney",
  ART: "America/Argentina/Buenos_Aires",
  AST: "America/Halifax",
  BRT: "America/Sao_Paulo",
  CDT: "America/Chicago",
  CEST: "Europe/Paris",
  CET: "Europe/Paris",
  CST: "America/Chicago",
  CT: "America/Chicago",
  EEST: "Europe/Athens",
  EET: "Europe/Athens",
  ET: "America/New_York",
  GMT: "Etc/GMT",
  GST: "Asia/Dubai",
  ICT: "Asia/Bangkok",
  MST: "America/Denver",
  MT: "America/Denver",
  MYT: "Asia/Kuala_Lumpur",
  NPT: "Asia/Kathmandu",
  PHT: "Asia/Manila",
  PST: "America/Los_Angeles",
  PT: "America/Los_Angeles",
  SGT: "Asia/Singapore",
  TRT: "Europe/Istanbul",
};
