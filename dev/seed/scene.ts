import type { Coordinate } from '@/services/api/schema';

const METERS_PER_DEGREE = 111_320;

/** Where the development agency's people are. */
export const SCENE_CENTER: Coordinate = { lat: 47.60196, lon: -122.33871 };

export function offsetFromScene(northM: number, eastM: number): Coordinate {
  const metersPerLonDegree = METERS_PER_DEGREE * Math.cos((SCENE_CENTER.lat * Math.PI) / 180);
  return {
    lat: SCENE_CENTER.lat + northM / METERS_PER_DEGREE,
    lon: SCENE_CENTER.lon + eastM / metersPerLonDegree,
  };
}
