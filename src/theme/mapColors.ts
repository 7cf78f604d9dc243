import type { MapColors } from '../../map-page/protocol';
import { colorRoles, type Scheme } from './colors';

export type { MapColors };

export const mapColors: Record<Scheme, MapColors> = {
  light: {
    water: '#C9DEE2',
    land: '#F4F3EC',
    uncovered: '#E9EAE6',
    coast: '#AECBD1',
    border: '#B0B8B2',
    countryLabel: '#626E6B',
    cityLabel: '#4A5654',
    markerSurface: colorRoles.light.surface,
    markerText: colorRoles.light.onSurface,
    markerOutline: 'rgba(20, 32, 31, 0.4)',
    selection: colorRoles.light.primary,
  },
  dark: {
    water: '#09161A',
    land: '#293637',
    uncovered: '#222C2D',
    coast: '#35565E',
    border: '#556766',
    countryLabel: '#9AAAA7',
    cityLabel: '#B3C0BD',
    markerSurface: colorRoles.dark.background,
    markerText: colorRoles.dark.onSurface,
    markerOutline: 'rgba(234, 240, 238, 0.3)',
    selection: colorRoles.dark.primary,
  },
};
