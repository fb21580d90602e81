import type { MapPalette } from '@/platform/map';
import { RADIANS_PER_DEGREE, toMercatorY } from '@/services/geo/mercator';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Line, Rect } from 'react-native-svg';

import { useViewport } from './viewport';

const ROTATION_DEGREES = -14;
const MIN_BLOCK_POINTS = 44;
const MAJOR_ROAD_INTERVAL = 7;

function listIndexes(center: number, radius: number): number[] {
  const firstIndex = Math.floor(center - radius);
  return Array.from({ length: Math.ceil(2 * radius) + 2 }, (_, offset) => firstIndex + offset);
}

function isPark(column: number, row: number): boolean {
  return (
    Math.abs(Math.sin(Math.floor(column / 2) * 12.9898 + Math.floor(row / 2) * 78.233) * 43_758.5) %
      1 <
    0.07
  );
}

/** Streets are fixed to the ground while dragging, and are generated anew at each zoom level. */
export function StreetGrid({ palette }: { palette: MapPalette }): ReactElement {
  const { center, degreesPerPoint, width, height, top, bottom } = useViewport();
  const blockDegrees = 2 ** Math.ceil(Math.log2(MIN_BLOCK_POINTS * degreesPerPoint));
  const blockPoints = blockDegrees / degreesPerPoint;
  const extent = Math.hypot(width, height + Math.abs(top - bottom)) / 2;

  const angle = ROTATION_DEGREES * RADIANS_PER_DEGREE;
  const east = center.lon / blockDegrees;
  const south = -toMercatorY(center.lat) / blockDegrees;
  const centerColumn = east * Math.cos(angle) + south * Math.sin(angle);
  const centerRow = south * Math.cos(angle) - east * Math.sin(angle);
  const columns = listIndexes(centerColumn, extent / blockPoints);
  const rows = listIndexes(centerRow, extent / blockPoints);

  const getX = (column: number): number => (column - centerColumn) * blockPoints;
  const getY = (row: number): number => (row - centerRow) * blockPoints;
  const getStroke = (index: number): { stroke: string; strokeWidth: number } =>
    index % MAJOR_ROAD_INTERVAL === 0
      ? { stroke: palette.majorRoad, strokeWidth: 10 }
      : { stroke: palette.road, strokeWidth: 4 };

  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill} aria-hidden>
      <G
        transform={`translate(${width / 2} ${(height + top - bottom) / 2}) rotate(${ROTATION_DEGREES})`}
      >
        {columns.flatMap((column) =>
          rows
            .filter((row) => isPark(column, row))
            .map((row) => (
              <Rect
                key={`${column}:${row}`}
                x={getX(column)}
                y={getY(row)}
                width={blockPoints}
                height={blockPoints}
                fill={palette.park}
              />
            )),
        )}
        {columns.map((column) => (
          <Line
            key={column}
            x1={getX(column)}
            x2={getX(column)}
            y1={-extent}
            y2={extent}
            {...getStroke(column)}
          />
        ))}
        {rows.map((row) => (
          <Line
            key={row}
            x1={-extent}
            x2={extent}
            y1={getY(row)}
            y2={getY(row)}
            {...getStroke(row)}
          />
        ))}
      </G>
    </Svg>
  );
}
