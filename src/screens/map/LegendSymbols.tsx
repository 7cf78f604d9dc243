import { arc, pie, type PieArcDatum } from 'd3-shape';
import type { ReactElement, ReactNode } from 'react';
import Svg, { Circle, Path, Text } from 'react-native-svg';
import type { ClusterMarker } from '../../../domain/map/markers';
import { DOT_STYLES, getDashPattern } from '../../../domain/map/markerStyle';
import type { Status } from '../../../domain/model/status';
import { faces, useAppTheme } from '../../theme';

type Share = ClusterMarker['mix'][number];

const SLICES = pie<Share>().value(([, sharePct]) => sharePct)([
  ['gas', 45],
  ['hydro', 35],
  ['solar', 20],
]);
const slicePath = arc<PieArcDatum<Share>>().innerRadius(11).outerRadius(14.5);

export function RingSymbol(): ReactElement {
  const { fuel, map } = useAppTheme().colors;
  return (
    <Plate radius={15.5}>
      {SLICES.map((slice) => (
        <Path key={slice.index} d={slicePath(slice) ?? ''} fill={fuel[slice.data[0]]} />
      ))}
      <Text
        y={4}
        fill={map.markerText}
        fontFamily={faces.bold.fontFamily}
        fontSize={11}
        textAnchor="middle"
      >
        24
      </Text>
    </Plate>
  );
}

export function DotSymbol({ status }: { status: Status }): ReactElement {
  const color = useAppTheme().colors.fuel.gas;
  const { fillFraction, isDashed, isStruck } = DOT_STYLES[status];
  return (
    <Plate radius={10}>
      <Circle r={8.75 * fillFraction} fill={color} />
      <Circle
        r={7.75}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeDasharray={isDashed ? getDashPattern(7.75) : undefined}
      />
      {isStruck && <Path d="M-5.5 -5.5L5.5 5.5" stroke={color} strokeWidth={2} />}
    </Plate>
  );
}

function Plate({ radius, children }: { radius: number; children: ReactNode }): ReactElement {
  const { markerSurface, markerOutline } = useAppTheme().colors.map;
  return (
    <Svg aria-hidden width={34} height={34} viewBox="-17 -17 34 34">
      <Circle r={radius} fill={markerSurface} stroke={markerOutline} strokeWidth={0.75} />
      {children}
    </Svg>
  );
}
