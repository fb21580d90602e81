import type { MapCoordinate } from '@/platform/map';
import { toMercatorY, wrapLongitude } from '@/services/geo/mercator';

export interface Cluster<Item> {
  /** The first item. The cluster is drawn at its position, so two clusters never overlap. */
  anchor: Item;
  /** Every item, the anchor included, in input order. */
  items: Item[];
}

interface PlacedCluster<Item> extends Cluster<Item> {
  x: number;
  y: number;
}

const CLUSTER_RADIUS_POINTS = 52;
const STEPS_PER_ZOOM_LEVEL = 4;

/**
 * The distance within which markers overlap, in degrees of longitude. It changes in steps, so that
 * the rounding noise in a map's span during a pan does not regroup the markers.
 */
export function getClusterRadius(lonSpan: number, mapWidth: number): number {
  const radius = (lonSpan / mapWidth) * CLUSTER_RADIUS_POINTS;
  return 2 ** (Math.round(Math.log2(radius) * STEPS_PER_ZOOM_LEVEL) / STEPS_PER_ZOOM_LEVEL);
}

/**
 * Adds each item to the nearest cluster whose anchor is within `radius`, or starts a cluster with it.
 * Put the items that should stay in view first. A grid of cells at least `radius` wide limits the
 * search to nine cells, and its columns wrap at the antimeridian.
 */
export function clusterItems<Item extends MapCoordinate>(
  items: readonly Item[],
  radius: number,
): Cluster<Item>[] {
  const columnCount = Math.max(1, Math.floor(360 / radius));
  const cellSize = 360 / columnCount;
  const rows = new Map<number, Map<number, PlacedCluster<Item>[]>>();
  const clusters: Cluster<Item>[] = [];

  function findNearestCluster(
    x: number,
    y: number,
    column: number,
    row: number,
  ): Cluster<Item> | undefined {
    let nearestCluster: Cluster<Item> | undefined;
    let nearestSquaredDistance = radius * radius;
    for (let rowOffset = -1; rowOffset <= 1; rowOffset++) {
      const cells = rows.get(row + rowOffset);
      if (!cells) continue;
      for (let columnOffset = -1; columnOffset <= 1; columnOffset++) {
        const cell = cells.get((column + columnOffset + columnCount) % columnCount);
        if (!cell) continue;
        for (const cluster of cell) {
          const squaredDistance = wrapLongitude(cluster.x - x) ** 2 + (cluster.y - y) ** 2;
          if (squaredDistance < nearestSquaredDistance) {
            nearestCluster = cluster;
            nearestSquaredDistance = squaredDistance;
          }
        }
      }
    }
    return nearestCluster;
  }

  for (const item of items) {
    const x = wrapLongitude(item.lon);
    const y = toMercatorY(item.lat);
    const column = Math.floor((x + 180) / cellSize) % columnCount;
    const row = Math.floor(y / cellSize);

    const nearestCluster = findNearestCluster(x, y, column, row);
    if (nearestCluster) {
      nearestCluster.items.push(item);
      continue;
    }
    const cluster = { anchor: item, items: [item], x, y };
    const cells = rows.get(row) ?? new Map<number, PlacedCluster<Item>[]>();
    rows.set(row, cells.set(column, [...(cells.get(column) ?? []), cluster]));
    clusters.push(cluster);
  }
  return clusters;
}
