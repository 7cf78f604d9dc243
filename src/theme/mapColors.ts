import type { MapColors } from '../../map-page/protocol';
import { colorRoles, type Scheme } from './colors';

export type { MapColors };

export const mapColors: Record<Scheme, MapColors> = {
  light: {
    water: '#C9DEE2',
    land: '#F4F3EC',
    coast: '#AFC8CD',
    border: '#B0B8B2',
    countryLabel: '#626E6B',
    cityLabel: '#4A5654',
    markerSurface: colorRoles.light.surface,
    markerText: colorRoles.light.onSurface,
    markerOutline: 'rgba(20, 32, 31, 0.4)',
    selection: colorRoles.light.primary,
  },
  dark: {
    water: '#0A1417',
    land: '#222E2F',
    coast: '#22363A',
    border: '#4A5B5A',
    countryLabel: '#93A3A0',
    cityLabel: '#A9B7B4',
    markerSurface: colorRoles.dark.background,
    markerText: colorRoles.dark.onSurface,
    markerOutline: 'rgba(234, 240, 238, 0.3)',
    selection: colorRoles.dark.primary,
  },
};
