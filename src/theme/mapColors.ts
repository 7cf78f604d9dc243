import type { Scheme } from './colors';

export interface MapColors {
  water: string;
  land: string;
  border: string;
  label: string;
}

export const mapColors: Record<Scheme, MapColors> = {
  light: { water: '#D3E2E4', land: '#F6F5EF', border: '#B4BDB8', label: '#55625F' },
  dark: { water: '#0B1315', land: '#1C2728', border: '#425251', label: '#A0AFAC' },
};
