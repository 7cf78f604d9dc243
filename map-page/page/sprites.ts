import type { ClusterMarker, PlantMarker } from '../../domain/map/markers';
import { DOT_STYLES, getDashPattern } from '../../domain/map/markerStyle';
import type { MapPalette } from '../protocol';
import { TEXT_FONT } from './fonts';
import type { Shape } from './shapes';
import { shortCount } from './wording';

type Pen = CanvasRenderingContext2D;

const TURN = 2 * Math.PI;
const OUTLINE_WIDTH = 0.75;

const canvas = document.createElement('canvas');

/** The same for shapes that look the same. */
export function getSpriteName({ role, marker, radius }: Shape): string {
  const look =
    marker.kind === 'cluster'
      ? [shortCount(marker.count), marker.mix, marker.isUnbuilt]
      : [marker.fuel, marker.status];
  return [role, Math.round(2 * radius), ...look].join();
}

export function drawSprite(shape: Shape, palette: MapPalette, pixelRatio: number): ImageData {
  const { radius, lift } = shape;
  canvas.width = 2 * Math.ceil(radius * pixelRatio);
  canvas.height = canvas.width / 2 + Math.ceil(Math.max(radius, lift) * pixelRatio);
  const pen = canvas.getContext('2d', { willReadFrequently: true }) as Pen;
  pen.setTransform(pixelRatio, 0, 0, pixelRatio, canvas.width / 2, canvas.width / 2);

  if (shape.role === 'selection') drawPin(pen, shape.marker, radius, lift, palette);
  else if (shape.marker.kind === 'plant') drawDot(pen, shape.marker, radius, palette);
  else drawRing(pen, shape.marker, radius, palette);
  return pen.getImageData(0, 0, canvas.width, canvas.height);
}

function disc(pen: Pen, radius: number, color: string): void {
  pen.beginPath();
  pen.arc(0, 0, radius, 0, TURN);
  pen.fillStyle = color;
  pen.fill();
}

function stroke(pen: Pen, width: number, color: string): void {
  pen.lineWidth = width;
  pen.strokeStyle = color;
  pen.stroke();
}

/** The outlined plate that lifts a marker off the map. Gives the radius that is left inside it. */
function drawPlate(pen: Pen, radius: number, rim: number, palette: MapPalette): number {
  disc(pen, radius, palette.markerOutline);
  disc(pen, radius - OUTLINE_WIDTH, palette.markerSurface);
  return radius - OUTLINE_WIDTH - rim;
}

/** Cuts gaps into a circular band that is already drawn. */
function drawGaps(pen: Pen, radius: number, width: number, palette: MapPalette): void {
  const [dash, gap] = getDashPattern(radius);
  pen.beginPath();
  pen.arc(0, 0, radius, 0, TURN);
  pen.setLineDash([gap, dash]);
  stroke(pen, width + 0.5, palette.markerSurface);
  pen.setLineDash([]);
}

function drawRing(pen: Pen, cluster: ClusterMarker, radius: number, palette: MapPalette): void {
  const width = Math.max(1.75, 0.36 * radius - 2.25);
  const bandRadius = drawPlate(pen, radius, 0, palette) - width / 2;
  let start = -TURN / 4;
  for (const [fuel, sharePct] of cluster.mix) {
    const end = start + (TURN * sharePct) / 100;
    pen.beginPath();
    pen.arc(0, 0, bandRadius, start, end);
    stroke(pen, width, palette.fuels[fuel]);
    start = end;
  }
  if (cluster.isUnbuilt) drawGaps(pen, bandRadius, width, palette);

  pen.font = `${radius < 16 ? 9 : 10.5}px ${TEXT_FONT}`;
  pen.textAlign = 'center';
  pen.fillStyle = palette.cityLabel;
  const baseline = pen.measureText('0').actualBoundingBoxAscent / 2;
  pen.fillText(shortCount(cluster.count), 0, baseline, 2 * bandRadius - width - 1);
}

function drawDot(pen: Pen, plant: PlantMarker, radius: number, palette: MapPalette): void {
  const { fillFraction, isDashed, isStruck } = DOT_STYLES[plant.status];
  const color = palette.fuels[plant.fuel];
  const outer = drawPlate(pen, radius, radius > 6 ? 0.75 : 0, palette);
  const width = Math.max(1.25, 0.24 * outer);
  disc(pen, outer, color);
  disc(pen, outer - width, palette.markerSurface);
  disc(pen, fillFraction * outer, color);
  if (isDashed) drawGaps(pen, outer - width / 2, width, palette);
  if (!isStruck) return;

  const reach = (outer - width / 2) * Math.SQRT1_2;
  pen.beginPath();
  pen.moveTo(-reach, -reach);
  pen.lineTo(reach, reach);
  stroke(pen, width, color);
}

/** A pin stands above its place, so it does not hide a group of plants on the same point. */
function drawPin(
  pen: Pen,
  plant: PlantMarker,
  radius: number,
  lift: number,
  palette: MapPalette,
): void {
  const rim = 1.5;
  const [head, tip] = [radius - rim, lift - rim];
  const shoulder = Math.acos(head / tip);
  pen.beginPath();
  pen.arc(0, 0, head, TURN / 4 + shoulder, TURN / 4 - shoulder);
  pen.lineTo(0, tip);
  pen.closePath();
  pen.lineJoin = 'round';
  stroke(pen, 2 * rim, palette.markerSurface);
  pen.fillStyle = palette.selection;
  pen.fill();
  drawDot(pen, plant, 0.7 * head, { ...palette, markerOutline: palette.markerSurface });
}
