import type { Fuel } from '../../../domain/model/fuels';
import type { Status } from '../../../domain/model/status';
import type { IdPrefix } from './record';

// GEM's terms, in lower case, each with ours. A term that is not listed stops the build.

export const ID_PREFIXES = new Map<string, IdPrefix>([
  ['bioenergy', 'bio'],
  ['coal', 'coal'],
  ['geothermal', 'geo'],
  ['hydropower', 'hydro'],
  ['nuclear', 'nuclear'],
  ['oil/gas', 'oilgas'],
  ['utility-scale solar', 'solar'],
  ['wind', 'wind'],
]);

/** Null leaves the unit out. */
export const GEM_STATUSES = new Map<string, Status | null>([
  ['operating', 'operating'],
  ['construction', 'construction'],
  ['pre-construction', 'planned'],
  ['announced', 'planned'],
  ['mothballed', 'mothballed'],
  ['retired', 'retired'],
  ['shelved', null],
  ['cancelled', null],
]);

/** The first match decides. The text is the type, then the first fuel or else the technology. */
export const FUEL_PREFIXES: [prefix: string, fuel: Fuel][] = [
  ['bioenergy bioenergy: refuse (municipal and industrial wastes)', 'waste'],
  ['bioenergy bioenergy', 'biomass'],
  ['coal', 'coal'],
  ['geothermal', 'geothermal'],
  ['hydropower pumped storage', 'pumped_storage'],
  ['hydropower', 'hydro'],
  ['nuclear', 'nuclear'],
  ['oil/gas fossil gas', 'gas'],
  ['oil/gas fossil liquids: petroleum coke', 'petcoke'],
  ['oil/gas fossil liquids', 'oil'],
  ['oil/gas industrial by-product', 'other'],
  ['oil/gas other', 'other'],
  ['utility-scale solar', 'solar'],
  ['wind', 'wind'],
];

/** Each label that users filter by, with the technologies and coal types that it covers. */
const TECHNOLOGY_TERMS: Record<string, string[]> = {
  Photovoltaic: ['pv', 'assumed pv'],
  'Solar thermal': ['solar thermal'],
  'Onshore wind': ['onshore'],
  'Offshore wind': ['offshore hard mount', 'offshore mount unknown', 'offshore floating'],
  'Floating wind': ['offshore floating'],

  Reservoir: [
    'conventional storage',
    'conventional and run-of-river',
    'conventional and pumped storage',
  ],
  'Run-of-river': ['run-of-river', 'conventional and run-of-river'],
  'Pump-back': ['conventional and pumped storage'],

  Lignite: ['lignite'],
  Subbituminous: ['subbituminous'],
  Bituminous: ['bituminous'],
  Anthracite: ['anthracite'],
  'Waste coal': ['waste coal'],
  Subcritical: ['subcritical'],
  Supercritical: ['supercritical'],
  'Ultra-supercritical': ['ultra-supercritical'],
  'Coal gasification': ['igcc'],

  'Combined cycle': ['combined cycle', 'iscc'],
  'Gas turbine': ['gas turbine'],
  'Steam turbine': ['steam turbine'],
  Engine: ['internal combustion', 'iccc'],
  'Allam cycle': ['afc'],

  'Pressurized water reactor': ['pressurized water reactor'],
  'Boiling water reactor': ['boiling water reactor', 'advanced boiling water reactor'],
  'Heavy water reactor': [
    'pressurized heavy water reactor',
    'heavy water gas-cooled reactor',
    'heavy water light water reactor',
    'steam-generating heavy water reactor',
  ],
  'Gas-cooled reactor': ['gas-cooled reactor', 'high temperature gas reactor'],
  'Light water graphite reactor': ['light water graphite reactor'],
  'Fast reactor': [
    'fast breeder reactor',
    'fast neutron reactor',
    'liquid-metal-cooled fast reactor',
  ],
  'Small modular reactor': ['small modular reactor', 'microreactor'],
  'Molten salt reactor': ['molten salt reactor'],
  Fusion: ['fusion'],

  'Flash steam': ['single', 'double', 'triple', 'unknown'].map((kind) => `flash steam - ${kind}`),
  'Dry steam': ['dry steam'],
  'Binary cycle': ['binary cycle'],
  'Next-generation geothermal': [
    'enhanced geothermal systems (egs)',
    'advanced geothermal systems (ags)',
    'geopressured geothermal system (ggs)',
  ],
};

/** Pumped storage is a fuel of its own. */
const UNLABELLED_TERMS = ['unknown', 'unknown type', 'pumped storage'];

/** The labels of each technology or coal type. */
export const TECHNOLOGY_LABELS = new Map<string, string[]>(
  [...UNLABELLED_TERMS, ...Object.values(TECHNOLOGY_TERMS).flat()].map((term) => [
    term,
    Object.keys(TECHNOLOGY_TERMS).filter((label) => TECHNOLOGY_TERMS[label].includes(term)),
  ]),
);
