import { FUELS, type Fuel } from '../../model/fuels';
import { fold } from '../../util/fold';

/** The folded words by which other plant lists name each fuel. A word can stand for several. */
const FUEL_WORDS: Record<Fuel, string[]> = {
  coal: ['coal', 'lignite', 'anthracite', 'bituminous', 'subbituminous'],
  petcoke: ['petcoke', 'coke'],
  oil: ['oil', 'diesel', 'petroleum'],
  gas: ['gas', 'lng', 'ccgt', 'ocgt'],
  cogeneration: ['cogeneration'],
  waste: ['waste'],
  other: ['other'],
  nuclear: ['nuclear'],
  hydro: ['hydro', 'hydropower', 'hydroelectric'],
  wind: ['wind'],
  solar: ['solar', 'pv', 'photovoltaic'],
  geothermal: ['geothermal'],
  biomass: ['biomass', 'bioenergy', 'biogas', 'wood'],
  wave_tidal: ['wave', 'tidal'],
  pumped_storage: ['pumped', 'hydro', 'hydropower', 'hydroelectric'],
  storage: ['storage', 'battery'],
};

/** The fuels that `text` can mean, or null if it names none. */
export function parseFuels(text: string): Fuel[] | null {
  const words = fold(text).split(' ');
  const fuels = FUELS.filter((fuel) => FUEL_WORDS[fuel].some((word) => words.includes(word)));
  return fuels.length > 0 ? fuels : null;
}
