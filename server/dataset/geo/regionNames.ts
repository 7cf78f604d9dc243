/**
 * Model-labelled names, by country and then by Natural Earth's `name` or parent region. They apply
 * where its English name is missing or wrong, or is shared by a city and the province around it.
 * Areas with one name form one region. A region's id follows from its name, so a change here
 * breaks links to that region.
 */
export const REGION_NAMES: Partial<Record<string, Partial<Record<string, string>>>> = {
  ARG: { 'Ciudad de Buenos Aires': 'Buenos Aires City' },
  BGR: { 'Grad Sofiya': 'Sofia City' },
  BIH: {
    'Federacija Bosna i Hercegovina': 'Federation of Bosnia and Herzegovina',
    'Repuplika Srpska': 'Republika Srpska',
  },
  BLR: { 'City of Minsk': 'Minsk City' },
  CZE: {
    Středočeský: 'Central Bohemia',
    Jihočeský: 'South Bohemia',
    Jihomoravský: 'South Moravia',
  },
  DEU: { Bremen: 'Bremen' },
  DNK: { Hovedstaden: 'Capital Region' },
  ESP: {
    Andalucía: 'Andalusia',
    Aragón: 'Aragon',
    'Canary Is.': 'Canary Islands',
    'Castilla y León': 'Castile and León',
    Cataluña: 'Catalonia',
    'Foral de Navarra': 'Navarre',
    'Islas Baleares': 'Balearic Islands',
    'País Vasco': 'Basque Country',
    Valenciana: 'Valencian Community',
  },
  FRA: {
    Bretagne: 'Brittany',
    Corse: 'Corsica',
    Normandie: 'Normandy',
    "Provence-Alpes-Côte-d'Azur": "Provence-Alpes-Côte d'Azur",
  },
  GRC: {
    'Anatoliki Makedonia kai Thraki': 'Eastern Macedonia and Thrace',
    'Dytiki Ellada': 'Western Greece',
    'Dytiki Makedonia': 'Western Macedonia',
    'Kentriki Makedonia': 'Central Macedonia',
    Thessalia: 'Thessaly',
  },
  GUY: { 'Essequibo Islands-West Demerara': 'Essequibo Islands-West Demerara' },
  HKG: { Islands: 'Islands District' },
  HRV: { 'Grad Zagreb': 'Zagreb City' },
  ITA: {
    Lombardia: 'Lombardy',
    Piemonte: 'Piedmont',
    Sardegna: 'Sardinia',
    Toscana: 'Tuscany',
    "Valle d'Aosta": 'Aosta Valley',
  },
  KAZ: { 'Almaty City': 'Almaty City' },
  NOR: {
    'Aust-Agder': 'Agder',
    'Vest-Agder': 'Agder',
    Hedmark: 'Innlandet',
    Oppland: 'Innlandet',
    'Nord-Trøndelag': 'Trøndelag',
    'Sør-Trøndelag': 'Trøndelag',
    Hordaland: 'Vestland',
    'Sogn og Fjordane': 'Vestland',
  },
  PAN: { 'Ngöbe Buglé': 'Ngäbe-Buglé' },
  PHL: {
    'Autonomous Region in Muslim Mindanao': 'Bangsamoro',
    CALABARZON: 'Calabarzon',
    'Dinagat Islands': 'Caraga',
    MIMAROPA: 'Mimaropa',
    SOCCSKSARGEN: 'Soccsksargen',
  },
  PNG: { 'North Solomons': 'Bougainville' },
  RUS: { Altay: 'Altai Krai', Moskovskaya: 'Moscow Oblast' },
  TJK: { 'Tadzhikistan Territories': 'Districts of Republican Subordination' },
  UKR: { Crimea: 'Crimea', Kiev: 'Kyiv Oblast' },
  USA: { 'District of Columbia': 'District of Columbia' },
  VNM: { 'Đông Bắc': 'Bắc Kạn', 'Đông Nam Bộ': 'Đồng Nai', 'Đồng Bằng Sông Hồng': 'Hưng Yên' },
  XKX: { Uroševac: 'Ferizaj' },
};
