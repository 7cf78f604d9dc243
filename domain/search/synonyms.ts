import type { Fuel } from '../model/fuels';
import type { Status } from '../model/status';

// Every phrase is in folded form. One that is listed under several values selects them all.

const FOSSIL = ['fossil', 'fossil fuel', 'fossil fuels'];
export const RENEWABLE_PHRASES = ['renewable', 'renewables'];

export const FUEL_PHRASES: Record<Fuel, string[]> = {
  coal: ['coal', 'coal fired', ...FOSSIL],
  petcoke: ['petcoke', 'petroleum coke', ...FOSSIL],
  oil: ['oil', 'oil fired', 'diesel', ...FOSSIL],
  gas: ['gas', 'gas fired', 'natural gas', ...FOSSIL],
  cogeneration: ['cogeneration'],
  waste: ['waste', 'waste to energy', 'incinerator'],
  other: [],
  nuclear: ['nuclear', 'atomic', 'npp', 'reactors'],
  hydro: ['hydro', 'hydroelectric', 'hydropower', 'dams', 'biggest dam', 'largest dam'],
  wind: ['wind', 'windfarm', 'windfarms', 'wind turbines'],
  solar: ['solar'],
  geothermal: ['geothermal'],
  biomass: ['biomass', 'bioenergy'],
  wave_tidal: ['tidal', 'wave'],
  pumped_storage: ['pumped storage', 'pumped hydro', 'pumped'],
  storage: ['storage', 'battery', 'batteries', 'battery storage', 'bess'],
};

export const STATUS_PHRASES: Record<Status, string[]> = {
  operating: ['operating', 'operational', 'active'],
  construction: ['construction', 'being built'],
  planned: ['planned', 'proposed', 'announced'],
  mothballed: ['mothballed', 'idle'],
  retired: ['retired', 'closed', 'decommissioned', 'shut down'],
  other: [],
};

/** Besides its own name. A technology that the dataset lacks is ignored. */
export const TECHNOLOGY_PHRASES: Partial<Record<string, string[]>> = {
  Photovoltaic: ['pv'],
  'Solar thermal': ['csp', 'concentrated solar'],
  'Onshore wind': ['onshore'],
  'Offshore wind': ['offshore'],
  'Floating wind': ['floating offshore wind', 'floating offshore'],
  Lignite: ['brown coal'],
  'Coal gasification': ['igcc'],
  'Combined cycle': ['ccgt'],
  'Gas turbine': ['ocgt'],
  'Pressurized water reactor': ['pwr'],
  'Boiling water reactor': ['bwr'],
  'Heavy water reactor': ['phwr'],
  'Light water graphite reactor': ['rbmk'],
  'Small modular reactor': ['smr', 'small modular reactors'],
};

/** They describe a set of plants without narrowing it, since its largest come first anyway. */
export const SUPERLATIVES = ['biggest', 'largest'];
