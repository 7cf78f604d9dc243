import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { Fuel } from '../../domain/model/fuels';
import type { Scheme } from './colors';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

/**
 * The eight main fuels stay apart under each kind of colour blindness. The rest sit near their
 * families, which is why a colour is never shown without the fuel's icon or name.
 */
export const fuelColors: Record<Scheme, Record<Fuel, string>> = {
  light: {
    coal: '#30343B',
    petcoke: '#5E5560',
    oil: '#80502E',
    gas: '#E8672A',
    cogeneration: '#F2A477',
    waste: '#8A8B3A',
    other: '#98A0A6',
    nuclear: '#B8559E',
    hydro: '#1749C4',
    wind: '#6CE1FF',
    solar: '#F5C518',
    geothermal: '#B92B3F',
    biomass: '#2FA37A',
    wave_tidal: '#1290B0',
    pumped_storage: '#7F9BEA',
    storage: '#7B56D6',
  },
  dark: {
    coal: '#EAF1DC',
    petcoke: '#B5A9B6',
    oil: '#96653F',
    gas: '#FF7F3F',
    cogeneration: '#FFBC94',
    waste: '#A9AB52',
    other: '#7F8A91',
    nuclear: '#D070B8',
    hydro: '#5B68FC',
    wind: '#72DDFF',
    solar: '#FFDD33',
    geothermal: '#EE5468',
    biomass: '#4DA987',
    wave_tidal: '#2AA5C4',
    pumped_storage: '#A2B5FF',
    storage: '#A586F5',
  },
};

export const fuelIcons: Record<Fuel, IconName> = {
  coal: 'factory',
  petcoke: 'hexagon-multiple',
  oil: 'barrel',
  gas: 'fire',
  cogeneration: 'radiator',
  waste: 'trash-can',
  other: 'flash',
  nuclear: 'atom',
  hydro: 'water',
  wind: 'wind-turbine',
  solar: 'white-balance-sunny',
  geothermal: 'volcano',
  biomass: 'leaf',
  wave_tidal: 'waves',
  pumped_storage: 'water-sync',
  storage: 'battery-high',
};
