export interface LogoPath {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  opacity?: number;
}

/** The mark, a bolt on a globe, in a 100 by 100 box. The app icon and the splash are drawn from it. */
export function logoPaths(globe: string, ink: string): LogoPath[] {
  const bolt = 'M57 20 31 55h16l-4 25 26-35H53z';
  const graticule =
    'M50 2a29 48 0 0 0 0 96a29 48 0 0 0 0-96M2 50h96M11 22q39 14 78 0M11 78q39-14 78 0';
  return [
    { d: 'M50 2a48 48 0 0 0 0 96a48 48 0 0 0 0-96', fill: globe },
    { d: graticule, fill: 'none', stroke: ink, strokeWidth: 1.6, opacity: 0.4 },
    { d: bolt, fill: globe, stroke: globe, strokeWidth: 9 },
    { d: bolt, fill: ink, stroke: ink, strokeWidth: 2 },
  ];
}
