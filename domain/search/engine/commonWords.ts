const splitWords = (text: string): string[] => text.split(/\s+/);

const FILLER_WORDS = splitWords('the of in at and near under all list top biggest largest world');

const PLANT_WORDS = splitWords(`power plant plants station stations powerplant powerstation farm
  farms park parks project projects dam dams energy electric electricity generating generation
  generator thermal center centre complex facility site scheme reactor reactors unit units phase
  block kraftwerk centrale usina planta`);

const COMPANY_WORDS = splitWords(
  'company group holding holdings corp corporation co inc ltd limited llc plc sa se ag ab gmbh',
);

export const REGION_WORDS = splitWords(
  'state province prefecture region oblast voivodeship governorate',
);

/** Names also use these for the type of plant, but in a query they narrow the result. */
const FUEL_WORDS = splitWords(`solar pv photovoltaic wind offshore onshore floating hydro
  hydroelectric nuclear geothermal coal gas biomass battery pumped storage steam`);

/** Words that can name a unit or a phase. */
export const UNIT_LABELS: ReadonlySet<string> = new Set([
  ...'abcdefghijklmnopqrstuvwxyz',
  ...splitWords('ii iii iv vi vii viii ix'),
  ...Array.from({ length: 99 }, (_, index) => String(index + 1)),
]);

const withPenalty = (words: string[], penalty: number) =>
  words.map((word) => [word, penalty] as const);

/** Words that a query may have and a name may lack, with the penalty for lacking one. */
export const OPTIONAL_WORD_PENALTIES: ReadonlyMap<string, number> = new Map([
  ...withPenalty(FILLER_WORDS, 0),
  ...withPenalty([...PLANT_WORDS, ...REGION_WORDS], 0.4),
  ...withPenalty(COMPANY_WORDS, 1.5),
]);

/** Words that people leave out when they give a name. */
export const GENERIC_WORDS: readonly string[] = [
  ...FILLER_WORDS,
  ...PLANT_WORDS,
  ...COMPANY_WORDS,
  ...FUEL_WORDS,
  ...UNIT_LABELS,
];
