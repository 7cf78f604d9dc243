// Model-labelled: a language model wrote these rows from its general knowledge, after reading the
// largest groups of a build. They were not checked against company filings.

/** Fills a gap in GEM's ownership data. Names match in full, apart from case and punctuation. */
export interface CompanyCorrection {
  name: string;
  /** Other names of the same company. */
  aliases?: string[];
  /** Companies that it controls, which then count in full. */
  subsidiaries?: string[];
  /** Replaces its shareholders, as percentages by name. Empty makes it the head of a group. */
  holders?: Record<string, number>;
  /** It is a state's or a person's holding vehicle or a fund manager, so groups stop below it. */
  isGroupBoundary?: true;
  reason: string;
}

function createBoundaries(reason: string, names: string[]): CompanyCorrection[] {
  return names.map((name) => ({ name, isGroupBoundary: true, reason }));
}

export const COMPANY_CORRECTIONS: readonly CompanyCorrection[] = [
  // China's central groups
  {
    name: 'China Energy Investment Corp',
    aliases: [
      'China Energy',
      'China Energy Investment Group Co Ltd',
      'National Energy Investment Group Co Ltd',
    ],
    subsidiaries: [
      'GD Power Development Co Ltd',
      'CHN ENERGY Changyuan Electric Power Co Ltd',
      'China Longyuan Power Group Corp Ltd',
    ],
    reason:
      'It holds a majority of these listed companies. Its name is also translated as National Energy Group.',
  },
  {
    name: 'China Energy Investment Corp',
    subsidiaries: [
      'National Energy Group Qinghai Electric Power Co Ltd',
      'National Energy Group Guangdong Electric Power Co Ltd',
      'National Energy Group New Energy Co Ltd',
      'China Energy Investment Group New Energy Co Ltd',
      'China Energy Investment Group Ningxia Power Co Ltd',
      'China Energy Investment Group Ningxia Power LTD New Energy Branch Co',
      'China Energy Investment Group Xinjiang Energy Co Ltd',
      'China Energy Investment Group Qinghai Electric Power Co Ltd',
      'State Energy Investment Group Qinghai Power Co Ltd',
      'Guodian Yunnan Power Co Ltd',
    ],
    reason: "Its provincial and renewables companies, in the trackers' several translations.",
  },
  {
    name: 'GD Power Development Co Ltd',
    aliases: ['GD Power', 'Guodian Power Development Shareholding Co Ltd'],
    subsidiaries: [
      'State Energy Investment Dadu River Valley Hydropower Development Co Ltd',
      'State Energy Investment Dadu River Dagangshan Power Generation Co Ltd',
    ],
    reason: 'GD stands for Guodian. It controls the Dadu River hydropower companies.',
  },
  {
    name: 'China Longyuan Power Group Corp Ltd',
    aliases: ['Longyuan Power Group Shareholding Co Ltd'],
    subsidiaries: ['Ningxia Longyuan New Energy Co Ltd'],
    reason: 'Another translation of its name, and its Ningxia company.',
  },
  {
    name: 'China Huaneng Group Co Ltd',
    aliases: ['Huaneng'],
    subsidiaries: [
      'Huaneng Power International Inc',
      'Huaneng Renewables Corp Ltd',
      'Huaneng Lancang River Hydropower',
      'Huaneng Nuclear Power Development Co Ltd',
      'Huaneng Sichuan Hydropower Co Ltd',
      'Huaneng Sichuan Energy Development Co Ltd',
      'Huaneng Gansu Energy Development Co Ltd',
      'Huaneng Eastern Inner Mongolia Energy Co Ltd',
      'Huaneng Qinghai Power Generation Co Ltd',
    ],
    reason:
      'It controls and consolidates its listed, renewables, nuclear and provincial companies.',
  },
  {
    name: 'Huaneng Power International Inc',
    aliases: ['Huaneng International Power Co Ltd'],
    subsidiaries: ['Huaneng Nanjing Jinling Power Generation Co Ltd'],
    reason: 'Another translation of its name, and a plant company of which it holds a majority.',
  },
  {
    name: 'Huaneng Renewables Corp Ltd',
    aliases: ['Huaneng New Energy Co Ltd'],
    reason: 'The literal translation of its Chinese name.',
  },
  {
    name: 'Huaneng Lancang River Hydropower',
    aliases: [
      'Huaneng Lancangjiang River Hydropower Shareholding Co Ltd',
      'Huaneng Lancangjiang Hydropower Co Ltd',
    ],
    subsidiaries: ['Huaneng Lancangjiang New Energy Co Ltd'],
    reason: 'Lancangjiang is the Lancang River. It owns its solar company.',
  },
  {
    name: 'North United Power Corp',
    subsidiaries: ['Inner Mongolia MengDian HuaNeng Thermal Power Corp Ltd'],
    reason: 'It holds a majority of this listed company.',
  },
  {
    name: 'China Huadian Corp Ltd',
    aliases: ['Huadian', 'China Huadian Group Co Ltd'],
    subsidiaries: [
      'Huadian Power International Co Ltd',
      'Huadian Energy Co Ltd',
      'Shenyang Jinshan Energy Co Ltd',
      'Huadian New Energy Group Co Ltd',
      'Huadian Yunnan Power Generation Co Ltd',
      'Huadian Xinjiang Power Generation Co Ltd',
      'Xinjiang Huadian Tianshan Power Generation Co Ltd',
      'Fujian Branch of China Huadian Group Co Ltd',
      'Guizhou Qianyuan Power Co Ltd',
    ],
    reason:
      'It controls and consolidates these listed and provincial companies. Shenyang Jinshan is now Huadian Liaoning.',
  },
  {
    name: 'Huadian Power International Co Ltd',
    aliases: ['Huadian International Power Co Ltd'],
    subsidiaries: [
      'Sichuan Branch of Huadian International Power Co Ltd',
      'Huadian International Power CO LTD Qingyuan Branch Co',
    ],
    reason: 'Another translation of its name, and two of its branches.',
  },
  {
    name: 'Huadian New Energy Group Co Ltd',
    aliases: ['Huadian Fuxin Energy Development Co Ltd'],
    reason: 'Its name until 2022.',
  },
  {
    name: 'China Datang Corp Ltd',
    aliases: ['Datang'],
    subsidiaries: [
      'Datang International Power Generation Co Ltd',
      'Datang Huayin Electric Power Co Ltd',
      'Guangxi Guiguan Electric Power Co Ltd',
      'China Datang Corporation Renewable Power Co Ltd',
      'Datang Yunnan Power Generation Co Ltd',
      'Datang Xinjiang Power Generation Co Ltd',
      'Datang Sichuan Power Generation Co Ltd',
      'China Datang Overseas Investment Co Ltd',
    ],
    reason: 'It controls and consolidates these four listed companies and its regional ones.',
  },
  {
    name: 'Datang International Power Generation Co Ltd',
    subsidiaries: [
      'Datang International Sichuan Power Generation Co Ltd',
      'Inner Mongolia Datang International New Energy Co Ltd',
    ],
    reason: 'Its Sichuan hydropower and Inner Mongolia wind companies.',
  },
  {
    name: 'China Datang Corporation Renewable Power Co Ltd',
    aliases: ['China Datang Group New Energy Co Ltd', 'China Datang Corporation New Energy Co Ltd'],
    reason: 'Literal translations of its Chinese name.',
  },
  {
    name: 'State Power Investment Corp Ltd',
    aliases: ['SPIC', 'State Power Investment Group Co Ltd'],
    subsidiaries: [
      'China Power International Development Co Ltd',
      'Shanghai Electric Power Co Ltd',
      'Jilin Electric Power Co Ltd',
      'INNER MONGOLIA DIAN TOU ENERGY Corp Ltd',
      'SPIC Industry-Finance Holdings Co Ltd',
      'State Power Investment Nuclear Energy Co Ltd',
      'State Power Investment Group Xinjiang Energy and Chemical Co Ltd',
      'State Power Investment Group Jilin Power Co Ltd',
      'State Power Investment Corporation Guizhou Jinyuan Weining Energy Co Ltd',
    ],
    reason:
      'It controls and consolidates these five listed companies and its nuclear and regional ones.',
  },
  {
    name: 'State Power Investment Group Upper Yellow River Hydropower Development Co Ltd',
    aliases: [
      'Qinghai Upper Yellow River Hydropower Development Co Ltd',
      'Qinghai Huanghe Hydropower Development Co Ltd',
      'Yellow River Upstream Hydropower Development Co Ltd',
      'State Power Investment Group Yellow River Upstream Hydropower Development Co Ltd',
    ],
    subsidiaries: [
      'Qinghai Yellow River Upstream Hydropower Development CO LTD Gonghe Windpower Branch',
    ],
    reason: "Translations of the name of SPIC's Huanghe company, and one of its branches.",
  },
  {
    name: 'China Three Gorges Corp',
    aliases: ['China Yangzi River Three Gorges Group Co Ltd'],
    subsidiaries: [
      'China Yangtze Power Co Ltd',
      'China Yangzi River Power Shareholding Co Ltd',
      'China Three Gorges Renewables (Group) Co Ltd',
      'China Three Gorges Construction (Group) Co Ltd',
      'Hubei Energy Group Co Ltd',
      'CTG Brasil',
      'Three Gorges Group Yunnan Energy Investment Co Ltd',
    ],
    reason: 'The literal translation of its name, and companies that it controls and consolidates.',
  },
  {
    name: 'China Three Gorges Renewables (Group) Co Ltd',
    aliases: [
      'China Three Gorges New Energy (Group) Co Ltd',
      'China Three Gorges New Energy Co Ltd',
    ],
    reason: 'Literal translations of its Chinese name.',
  },
  {
    name: 'Hubei Energy Group Co Ltd',
    subsidiaries: ['Hubei Energy Group New Energy Development Co Ltd'],
    reason: 'Its wholly owned renewables company.',
  },
  {
    name: 'Inner Mongolia Three Gorges Mengneng Energy Co Ltd',
    holders: { 'China Three Gorges Corp': 56, 'Inner Mongolia Energy Group Co Ltd': 44 },
    reason: 'The joint venture that builds the Kubuqi desert base.',
  },
  {
    name: 'China General Nuclear Power Group Co Ltd',
    aliases: ['CGN'],
    subsidiaries: [
      'CGNPC Nuclear Power Investment Co Ltd',
      'CGN Ninghe Investment Co Ltd',
      'Guangxi Fangchenggang CGN Nuclear Power Industry Investment Co Ltd',
      'Taishan Nuclear Power Industry Investment Co Ltd',
    ],
    reason: 'The holding companies through which it controls its reactors.',
  },
  {
    name: 'China General Nuclear Power Group Co Ltd',
    subsidiaries: [
      'CGN Wind Energy Ltd',
      'China Guangdong Nuclear Wind Energy Ltd',
      'China Guangdong Nuclear Windpower Co Ltd',
      'CGN Solar Energy Development Co Ltd',
      'China Guangdong Nuclear Solar Energy Development Co Ltd',
      'CGN New Energy Investment (Shenzhen) Co Ltd',
      'China Guangdong Nuclear New Energy Investment (Shenzhen) Co Ltd',
      'CGN Huamei Investment Co Ltd',
      'CGN Brasil Energia',
    ],
    reason: 'Its wind, solar and overseas companies. It was China Guangdong Nuclear until 2013.',
  },
  {
    name: 'Guandong Nuclear Power Joint Venture Co Ltd',
    holders: { 'China General Nuclear Power Co Ltd': 75, 'CLP Holdings Ltd': 25 },
    reason: 'The joint venture that owns Daya Bay.',
  },
  {
    name: 'China National Nuclear Corp',
    aliases: ['CNNC', 'China National Nuclear Corp Ltd', 'China Nuclear Industry Group Co Ltd'],
    subsidiaries: ['China National Nuclear Power Co Ltd'],
    reason: 'Translations of its name, and the listed company of which it holds a majority.',
  },
  {
    name: 'China National Nuclear Power Co Ltd',
    subsidiaries: ['China Nuclear Huineng Co Ltd', 'China Nuclear Exchange Energy Co Ltd'],
    reason: 'Its renewables company, once transliterated and once translated.',
  },
  {
    name: 'China Resources Power Holdings Co Ltd',
    subsidiaries: [
      'China Resources Power New Energy Investment Co Ltd',
      'China Resources Power New Energy Investment Limited',
      'China Resources New Energy Investment Co Ltd',
      'China Resources Power (East)',
    ],
    reason: 'Its renewables and regional holding companies.',
  },
  {
    name: 'State Development and Investment Corp',
    subsidiaries: ['SDIC Power Holdings Co Ltd'],
    reason: 'It controls and consolidates this listed company.',
  },
  {
    name: 'SDIC Power Holdings Co Ltd',
    aliases: ['State Development Investment Corporation Power Shareholding Co Ltd'],
    reason: 'The hydropower tracker spells out SDIC.',
  },
  {
    name: 'Yalong River Hydropower Development Co Ltd',
    aliases: ['Yalongjiang Valley Hydropower Development Co Ltd'],
    holders: { 'SDIC Power Holdings Co Ltd': 52, 'Sichuan Chuantou Energy Co Ltd': 48 },
    reason: 'A joint venture of two listed companies.',
  },
  {
    name: 'Sichuan Chuantou Energy Co Ltd',
    aliases: ['Sichuan Chuantou Energy Shareholding Co Ltd'],
    reason: 'Two translations of one legal form.',
  },
  {
    name: 'State Grid Corporation of China',
    aliases: ['State Grid'],
    subsidiaries: [
      'State Grid Xinyuan Co Ltd',
      'State Grid Xinyuan Holdings Co Ltd',
      'State Grid Xinyuan Hydropower Co Ltd',
      'State Grid Hunan Province Power Co Ltd',
      'State Grid Gansu Electric Power Co Ltd',
      'State Grid Shaanxi Electric Power Co Ltd',
      'State Grid Zhejiang Electric Power Co Ltd',
      'State Grid Fujian Electric Power Co Ltd',
    ],
    reason: 'Its pumped storage company and provincial grid companies.',
  },
  {
    name: 'China Southern Power Grid Co Ltd',
    subsidiaries: [
      'China Southern Power Grid Peak Shaving and Frequency Modulation Power Generation Co Ltd',
    ],
    reason: 'Its pumped storage company.',
  },
  {
    name: 'Power Construction Corporation of China Ltd',
    aliases: ['PowerChina'],
    subsidiaries: [
      'China Power Construction New Energy Group Co Ltd',
      'China Hydropower Construction Group New Energy Development Co Ltd',
      'China Power Construction Hydropower Development Group Co Ltd',
      'Powerchina Hydropower Development Group Co Ltd',
    ],
    reason: 'Its renewables and hydropower companies, each in two translations.',
  },
  {
    name: 'Tianjin China Green Power Investment Co Ltd',
    subsidiaries: ['Luneng New Energy (Group) Co Ltd'],
    reason: 'It acquired Luneng New Energy in 2022.',
  },
  {
    name: 'China National Coal Group',
    subsidiaries: ['China Coal Energy Co Ltd', 'China Coal Xinji Energy Co Ltd'],
    reason: 'It controls and consolidates these listed companies.',
  },
  {
    name: 'China National Petroleum Corp',
    subsidiaries: ['PetroChina Co Ltd'],
    reason: 'It holds over 80% of PetroChina.',
  },
  {
    name: 'Ping An Life Insurance Co Ltd',
    aliases: ["China Ping'an Life Insurance Shareholding Co Ltd"],
    reason: "The hydropower tracker's translation.",
  },

  // China's provincial groups
  {
    name: 'Zhejiang Provincial Energy Group Co Ltd',
    aliases: ['Zhejiang Energy Group Co Ltd'],
    subsidiaries: ['Zhejiang Zheneng Electric Power Co Ltd'],
    reason: 'It holds a majority of this listed company. GEM has the group twice.',
  },
  {
    name: 'Guangdong Energy Group Co Ltd',
    subsidiaries: [
      'Guangdong Electric Power Development Co Ltd',
      'Hydropower Branch of Guangdong Energy Group Co Ltd',
    ],
    holders: {},
    reason:
      'The province controls it through Hengjian, and it holds a majority of the listed company.',
  },
  {
    name: 'Beijing Energy Group Co Ltd',
    subsidiaries: [
      'Beijing Jingneng Power Co Ltd',
      'Beijing Jingneng Clean Energy Co Ltd',
      'Beijing Jingneng Clean Energy Power Co Ltd',
    ],
    reason:
      'It holds a majority of both listed Jingneng companies, one of which has two translations.',
  },
  {
    name: 'Anhui Province Energy Group Co Ltd',
    aliases: ['Anhui Province Energy Group Company Limited Ltd'],
    subsidiaries: ['An Hui Wenergy Co Ltd'],
    reason: 'It holds a majority of this listed company. GEM has the group twice.',
  },
  {
    name: 'Jiangsu Guoxin Investment Group Ltd',
    subsidiaries: ['Jiangsu Guoxin Corp Ltd'],
    reason: 'It holds a majority of this listed company.',
  },
  {
    name: 'Shenergy (Group) Co Ltd',
    subsidiaries: ['Shenergy Co Ltd'],
    reason: 'It holds a majority of this listed company.',
  },
  {
    name: 'Hebei Construction & Investment Group Co Ltd',
    subsidiaries: ['Hebei Construction Investment Energy Investment Co Ltd'],
    reason: 'It holds a majority of this listed company.',
  },
  {
    name: 'Shaanxi Investment Group Co Ltd',
    subsidiaries: ['Shaanxi ENERGY Investment Co Ltd'],
    reason: 'It holds a majority of this listed company.',
  },
  {
    name: 'Jinneng Holding Group Co Ltd',
    subsidiaries: ['Jinneng Holding Shanxi Electric Power Co Ltd'],
    reason: 'It controls this listed company.',
  },
  {
    name: 'Inner Mongolia Energy Group Co Ltd',
    subsidiaries: ['Inner Mongolia Energy Power Generation Investment Group Co Ltd'],
    reason: 'It was formed around this generator in 2021.',
  },

  // Rest of Asia
  {
    name: 'PT PLN (Persero)',
    aliases: ['PLN', 'Perusahaan Listrik Negara'],
    subsidiaries: [
      'PLN - Java Bali Generation Unit / PT. PJB',
      'PLN - PT. Indonesia Power',
      'PLN-South Sumatera Generation Unit',
      'PT PLN Nusantara Power PT',
    ],
    reason: 'GEM gives no short name for it. The others are its generation companies and units.',
  },
  {
    name: 'Korea Electric Power Corp',
    subsidiaries: ['Korea Hydro & Nuclear Power Co'],
    reason: 'Its wholly owned nuclear and hydropower company.',
  },
  {
    name: 'Korea Hydro & Nuclear Power Co',
    aliases: ['Korea Hydro & Nuclear Power (KHNP) Co Ltd'],
    reason: "The hydropower tracker's spelling.",
  },
  { name: 'Electric Power Development Co Ltd', aliases: ['J-Power'], reason: 'Its trade name.' },
  {
    name: 'Tokyo Electric Power Co',
    aliases: ['Tokyo Electric Power Company Holdings INC (TEPCO)'],
    reason: 'Its legal name since 2016.',
  },
  {
    name: 'Maharashtra State Power Generation Co Ltd',
    aliases: ['Maharashtra State Power Generation CO (MAHAGENCO)'],
    reason: "The hydropower tracker's spelling.",
  },
  {
    name: 'NHPC Ltd',
    aliases: ['National Hydroelectric Power CORP (NHPC)'],
    reason: 'Its name until 2008.',
  },
  {
    name: 'SJVN Ltd',
    aliases: ['Satluj Jal Vidyut Nigam LTD (SJVN)'],
    reason: 'Its earlier name.',
  },
  {
    name: 'Tata Power Company Ltd',
    subsidiaries: ['Tata Power Renewable Energy Ltd', 'Tata Power Solar'],
    reason: 'Its renewables companies.',
  },
  { name: 'NTPC Ltd', subsidiaries: ['NTPC Renewable Energy'], reason: 'Its renewables company.' },
  {
    name: 'Adani Power Ltd',
    subsidiaries: ['Anuppur Thermal Energy (MP) Pvt Ltd', 'Mirzapur Thermal Energy (UP) Pvt Ltd'],
    reason: 'The project companies of its new coal plants.',
  },
  {
    name: 'Adani Green Energy',
    subsidiaries: ['Adani Renewable Energy Holding Four Ltd'],
    reason: 'A wholly owned holding company.',
  },
  {
    name: 'Greenko Energy Holdings',
    subsidiaries: ['Greenko Mauritius Ltd'],
    holders: {},
    reason: 'The fund GIC holds its majority, and it owns the Mauritian holding company.',
  },

  // Europe and Russia
  {
    name: 'Electricité de France SA',
    aliases: ['EDF', 'Electricité De France (EDF)'],
    subsidiaries: [
      'EDF Energy (UK) Ltd',
      'EDF Renewables',
      'EDF Belgium SA',
      'EDF (China) Investment Co Ltd',
      'EDF Saint-Pierre et Miquelon',
    ],
    reason: 'Wholly owned. The hydropower tracker files the French dams under EDF Energy.',
  },
  {
    name: 'EDF Renewables',
    aliases: ['EDF Energies Nouvelles', 'EDF Energie Nouvelles', 'EDF Power Solutions'],
    subsidiaries: [
      'EDF Energy Renewables',
      'EDF Renewables Greece',
      'EDF Renewables do Brasil',
      'EDF Renewables Italia',
      'EDF Renewables Chile',
      'EDF Renewables Ireland',
    ],
    reason: 'Its earlier and later names, and its national companies.',
  },
  { name: 'Luminus NV/SA', aliases: ['EDF Luminus'], reason: 'Its name until 2019.' },
  {
    name: 'Vattenfall AB',
    subsidiaries: [
      'NUON NV',
      'Vattenfall Wind Power',
      'Vattenfall Europe AG',
      'Vattenfall Europe Nuclear Energy GmbH',
    ],
    reason: 'Its Dutch, British and German companies.',
  },
  {
    name: 'Forsmark Kraftgrupp AB',
    holders: { 'Vattenfall AB': 66, 'Fortum Oyj': 22, 'Uniper SE': 10 },
    reason: 'A joint venture. The minority stakes are held partly through Mellansvensk Kraftgrupp.',
  },
  {
    name: 'Ringhals AB',
    holders: { 'Vattenfall AB': 70.4, 'Uniper SE': 29.6 },
    reason: 'A joint venture.',
  },
  {
    name: 'Drax Group PLC',
    aliases: ['Drax'],
    reason: "The hydropower tracker's name for the owner of Cruachan.",
  },
  {
    name: 'Enel Green Power SpA',
    aliases: ['Enel Green Power'],
    subsidiaries: ['Enel Green Power Brasil Participações Ltda'],
    reason: 'Its short name, and its Brazilian company.',
  },
  {
    name: 'Endesa SA',
    subsidiaries: ['Enel Green Power España SL'],
    reason: 'Endesa has owned all of it since 2016.',
  },
  {
    name: 'Iberdrola SA',
    subsidiaries: [
      'Avangrid Inc',
      'Iberdrola Renovables Energia SA',
      'Iberdrola Renovables SA',
      'ScottishPower Renewables',
    ],
    reason: 'Its wholly owned US, Spanish and British companies.',
  },
  {
    name: 'Grupo Neoenergia SA',
    aliases: ['Neoenergia', 'Iberdrola Neoenergia'],
    reason: "Other names of Iberdrola's Brazilian company.",
  },
  { name: 'Electrabel NV/SA', aliases: ['Engie Electrabel'], reason: 'Its trade name.' },
  {
    name: 'ENGIE SA',
    subsidiaries: ['Engie International Holdings BV'],
    reason: 'A wholly owned holding company.',
  },
  {
    name: 'RWE AG',
    subsidiaries: [
      'RWE Renewables',
      'RWE Clean Energy',
      'RWE Innogy Aersa SAU',
      'Consolidated Edison Development Inc',
    ],
    reason: "Its renewables companies. It bought Con Edison's in 2023.",
  },
  {
    name: 'EDP SA',
    subsidiaries: ['EDP Renováveis', 'EDP Brasil SA'],
    reason: 'It holds over 70% of the first and all of the second.',
  },
  {
    name: 'EDP Renováveis',
    aliases: ['EDP Renewables', 'EDPR Renewable Energy Sources of Greece 1 Sole Proprietorship'],
    reason: 'The wind tracker files its farms worldwide under the name of a Greek project company.',
  },
  {
    name: 'EDP Renováveis',
    subsidiaries: [
      'EDP Renovables España',
      'EDPR Renewable Energy Sources of Greece 2 Sole Proprietorship',
    ],
    reason: 'Its Spanish company, and a second Greek one.',
  },
  { name: 'BP PLC', subsidiaries: ['Lightsource BP'], reason: 'Wholly owned since 2024.' },
  {
    name: 'Bulgarian Energy Holding EAD',
    subsidiaries: ['Natsionalna Elektricheska Kompania (NEK)'],
    reason: 'Wholly owned.',
  },
  {
    name: 'Naturgy Energy Group SA',
    aliases: ['Naturgy', 'Gas Natural'],
    reason: 'Its short name, and its earlier name.',
  },
  {
    name: 'Acciona SA',
    subsidiaries: ['Acciona Energía SAU', 'Acciona Energy USA Global LLC'],
    reason: 'It holds over 80% of its energy business.',
  },
  {
    name: 'SSE PLC',
    aliases: ['Scottish and Southern Energy (SSE)'],
    subsidiaries: ['SSE Renewables'],
    reason: 'Its name until 2011, and its renewables company.',
  },
  {
    name: 'Statkraft AS',
    subsidiaries: ['Statkraft Germany GmbH'],
    reason: 'Its wholly owned German company.',
  },
  {
    name: 'PGE Polska Grupa Energetyczna SA',
    subsidiaries: ['PGE Energia Odnawialna SA'],
    reason: 'Its wholly owned renewables company.',
  },
  {
    name: 'Elektroprivreda Srbije Beograd AD',
    aliases: ['Elektroprivreda Srbije (EPS)'],
    reason: "The hydropower tracker's name for it.",
  },
  { name: 'CEZ AS', aliases: ['ČEZ Group'], reason: "The hydropower tracker's name for it." },
  {
    name: 'EP Group AS',
    subsidiaries: ['Lausitz Energie Kraftwerke AG'],
    holders: {},
    reason: 'Personal holding companies own it, and it holds a majority of LEAG.',
  },
  {
    name: 'RusHydro PJSC',
    aliases: ['PJSC RusHydro'],
    reason: 'The hydropower tracker puts the legal form first.',
  },
  {
    name: 'Siberian Generating Company LLC',
    subsidiaries: ['Yenisei Territorial Generating Company (TGC-13) JSC', 'SGK-Novosibirsk JSC'],
    reason: 'Its Krasnoyarsk and Novosibirsk companies.',
  },

  // The Americas
  {
    name: 'Constellation Energy Corp',
    aliases: ['Exelon Corp', 'Exelon', 'Exelon Nuclear'],
    reason: 'Exelon spun off all its plants as Constellation in 2022.',
  },
  {
    name: 'NextEra Energy Inc',
    subsidiaries: ['Nextera Energy Resources LLC', 'NextEra Energy Maine LLC'],
    reason: 'Wholly owned.',
  },
  {
    name: 'Duke Energy Progress LLC',
    aliases: ['Progress Energy Carolinas Inc'],
    reason: 'Its name until 2013.',
  },
  {
    name: 'Dominion Energy Inc',
    aliases: ['Dominion Resources Inc'],
    reason: 'Its name until 2017.',
  },
  {
    name: 'Entergy Corp',
    subsidiaries: [
      'Entergy Utility Holding Co LLC',
      'Entergy Louisiana Inc',
      'Entergy Gulf States Inc',
      'Systems Energy Resources Inc',
    ],
    reason: 'Its utilities, two under earlier names, and the owner of Grand Gulf.',
  },
  {
    name: 'Dominion Energy South Carolina Inc',
    aliases: ['South Carolina Electric & Gas Co'],
    reason: 'Its name until 2019.',
  },
  {
    name: 'Evergy Metro Inc',
    aliases: ['Kansas City Power & Light Co'],
    reason: 'Its name until 2019.',
  },
  { name: 'Union Electric Co', aliases: ['Ameren UE'], reason: 'An earlier trade name.' },
  {
    name: 'Vistra Corp',
    subsidiaries: ['Luminant Power Generation Inc', 'Luminant Power LLC', 'Vistra Asset Co LLC'],
    reason: 'Luminant is its generation business.',
  },
  {
    name: 'AES Corp',
    subsidiaries: ['AES Clean Energy', 'AES Distributed Energy', 'AES Colombia'],
    reason: 'It holds a majority of each.',
  },
  {
    name: 'Berkshire Hathaway Energy Co',
    subsidiaries: ['BHE Solar LLC'],
    reason: 'Wholly owned.',
  },
  {
    name: 'Capital Power Corp',
    subsidiaries: ['Capital Power Generation Services Inc'],
    reason: 'Wholly owned.',
  },
  {
    name: 'US Army Corps of Engineers',
    subsidiaries: [
      'US Army Corps of Engineers - Portland District',
      'US Army Corps of Engineers - Walla Walla District',
      'US Army Corps of Engineers - Seattle District',
      'US Army Corps of Engineers - Omaha District',
      'US Army Corps of Engineers - Savannah District',
      'US Army Corps of Engineers - Mobile District',
      'US Army Corps of Engineers - Little Rock District',
      'US Army Corps of Engineers - Nashville District',
      'US Army Corps of Engineers - Tulsa District',
    ],
    reason: 'The districts are offices of one agency.',
  },
  {
    name: 'Eletrobras SA',
    aliases: ['Axia Energia'],
    subsidiaries: [
      'Eletrobras Furnas',
      'Companhia Hidro Elétrica do São Francisco SA (CHESF)',
      'Eletrobras Eletronorte',
      'Eletrobras Eletrosul',
      'Eletrobras CGT Eletrosul',
      'CGT Eletrosul',
      'Eletrosul',
    ],
    reason: 'Its four regional companies. It took the name Axia Energia in 2025.',
  },
  {
    name: 'Norte Energia SA',
    holders: { 'Eletrobras SA': 49.98, 'Grupo Neoenergia SA': 10 },
    reason: 'The Belo Monte consortium. Pension funds hold most of the rest.',
  },
  {
    name: 'Corporación Eléctrica Nacional SA',
    aliases: ['Corporación Eléctrica Nacional (Venezuela) SA'],
    reason: 'GEM has it twice.',
  },

  // Holders below which groups stop
  {
    name: 'Nuclear Damage Compensation and Decommissioning Facilitation Corp',
    isGroupBoundary: true,
    reason: "The Japanese state's vehicle for its stake in TEPCO.",
  },
  {
    name: 'Abu Dhabi Power Corp',
    isGroupBoundary: true,
    reason: "The emirate's vehicle for its stake in TAQA.",
  },
  { name: 'MSEB Holding Co Ltd', isGroupBoundary: true, reason: "Maharashtra's holding company." },
  {
    name: 'Guangdong Hengjian Investment Holding Co Ltd',
    isGroupBoundary: true,
    reason: "Guangdong's holding company.",
  },
  {
    name: 'Svyazinvestneftekhim JSC',
    isGroupBoundary: true,
    reason: "Tatarstan's holding company.",
  },
  ...createBoundaries('A sovereign wealth fund, or the vehicle of one.', [
    'Samruk-Kazyna SWF JSC',
    'GIC Pte Ltd',
    'Cambourne Investment Pte Ltd',
    'Khazanah Nasional Bhd',
    'Mubadala Investment Company PJSC',
    'Bahrain Mumtalakat Holding Co',
    'Investment Corporation of Dubai',
  ]),
  ...createBoundaries('A fund manager or custodian.', [
    'BlackRock Inc',
    'The Vanguard Group Inc',
    'State Street Corp',
    'UBS Group AG',
    'Blackstone Inc',
    'KKR & Co. Inc',
    'Carlyle Group Inc',
    'Macquarie Group Ltd',
    'Partners Group Holding AG',
    'Partners Group AG',
    'Actis LLP',
    'Strategic Value Partners LLC',
    'Asterion Industrial Partners SGEIC SA',
    'Rockland Capital LP',
  ]),
  ...createBoundaries('A partnership that owns the fund manager ArcLight.', [
    'ACH GP LLC',
    'ACHP LP',
    'ACHP II LP',
  ]),
  ...createBoundaries('The holding company or trustee of private owners.', [
    'Torrent Investments Pvt Ltd',
    'Top Frontier Investment Holdings Inc',
    'Linetrust PTC Ltd',
  ]),
];
