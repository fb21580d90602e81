import type { MapCoordinate, MapRegion } from '@/platform/map';
import { toMercatorY, wrapLongitude } from '@/services/geo/mercator';
import { estimateTextWidthEm } from '@/services/support/textWidth';

import type { MarkerAppearance } from './markerAppearance';

export type LabelPlacement = 'below' | 'above' | 'hidden';

export interface Marker extends MapCoordinate, MarkerAppearance {
  isSelected: boolean;
}

/** A rectangle in points, by its center. `y` grows downwards. */
interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export const SYMBOL_SIZE = 40;
export const LABEL_HEIGHT = 20;
export const MAX_LABEL_WIDTH = 200;
/** Between a symbol and its label. */
export const LABEL_GAP = 2;

const LABEL_FONT_SIZE = 12;
const LABEL_PADDING_WIDTH = 12;
const STALE_ICON_WIDTH = 16;

function getLabelBox(marker: Marker, symbolBox: Box, placement: 'below' | 'above'): Box {
  const text = [marker.label, marker.labelDetail].filter(Boolean).join(' · ');
  const width =
    estimateTextWidthEm(text) * LABEL_FONT_SIZE +
    LABEL_PADDING_WIDTH +
    (marker.isStale ? STALE_ICON_WIDTH : 0);
  const offset = (SYMBOL_SIZE + LABEL_HEIGHT) / 2 + LABEL_GAP;
  return {
    x: symbolBox.x,
    y: symbolBox.y + (placement === 'below' ? offset : -offset),
    width: Math.min(MAX_LABEL_WIDTH, width),
    height: LABEL_HEIGHT,
  };
}

function areOverlapping(first: Box, second: Box): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}

/** Only the label gives a stale marker's age and an incident's address, and names an exercise. */
function isLabelRequired({ isSelected, isStale, symbol }: Marker): boolean {
  return isSelected || isStale || symbol === 'incident' || symbol === 'exercise';
}

/**
 * Returns a placement for each of `markers`: the side on which its label overlaps no symbol and no
 * other label. Required labels choose first, and stay below when neither side is free.
 */
export function placeLabels(
  markers: readonly Marker[],
  region: MapRegion,
  mapWidth: number,
): LabelPlacement[] {
  const pointsPerDegree = mapWidth / region.lonSpan;
  const entries = markers.map((marker) => ({
    marker,
    placement: 'hidden' as LabelPlacement,
    symbolBox: {
      x: wrapLongitude(marker.lon - region.lon) * pointsPerDegree,
      y: -toMercatorY(marker.lat) * pointsPerDegree,
      width: SYMBOL_SIZE,
      height: SYMBOL_SIZE,
    },
  }));
  const occupiedBoxes = entries.map(({ symbolBox }) => symbolBox);
  const labeledEntries = entries
    .filter(({ marker }) => marker.label)
    .sort((a, b) => Number(isLabelRequired(b.marker)) - Number(isLabelRequired(a.marker)));

  for (const entry of labeledEntries) {
    const { marker, symbolBox } = entry;
    const freeSide = (['below', 'above'] as const).find((side) => {
      const labelBox = getLabelBox(marker, symbolBox, side);
      return !occupiedBoxes.some((box) => areOverlapping(box, labelBox));
    });
    if (!freeSide && !isLabelRequired(marker)) continue;
    entry.placement = freeSide ?? 'below';
    occupiedBoxes.push(getLabelBox(marker, symbolBox, entry.placement));
  }
  return entries.map(({ placement }) => placement);
}
