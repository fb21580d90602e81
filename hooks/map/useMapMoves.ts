import { useEffect, useRef } from 'react';

import type { MapCoordinate } from '@/platform/map';
import {
  fitRegion,
  getRegionWidthM,
  isCoveredAtBottom,
  type MapFrame,
} from '@/services/geo/region';
import { getClusterZoomRegion } from '@/services/map/clusterZoom';
import { getItemBounds, type MapItem } from '@/services/map/mapItems';

import type { MapCameraState } from './useMapCamera';
import type { MapSelection } from './useMapSelection';

/** A few blocks: close enough to read street names. */
const STREET_WIDTH_M = 600;
/** Points around a centered circle or area, whose edge has no marker to make room for. */
const AREA_PADDING = 16;

interface MapMovesOptions {
  camera: MapCameraState;
  items: readonly MapItem[];
  ownPosition: MapCoordinate | null;
  selection: MapSelection | null;
  isLoading: boolean;
  /** Points that the banners cover, or null until they have been laid out. */
  bannerHeight: number | null;
  cardHeight: number;
}

interface MapMoves {
  /** Null when there is nothing to move to. */
  recenter: (() => void) | null;
  fitTeam: (() => void) | null;
  /** Returns false, and does not move, when the items are at the same spot. */
  zoomToCluster: (clusteredItems: readonly MapItem[]) => boolean;
  /** Call it when the selected item's card has been laid out. It acts once for each selection and window size. */
  revealSelection: (item: MapItem, cardHeight: number) => void;
}

/** Every way in which the Map screen moves its camera. It never moves because data changed. */
export function useMapMoves({
  camera,
  items,
  ownPosition,
  selection,
  isLoading,
  bannerHeight,
  cardHeight,
}: MapMovesOptions): MapMoves {
  const hasMoved = useRef(false);
  const revealed = useRef({ selection: null as MapSelection | null, mapHeight: 0 });
  const frame: MapFrame = {
    ...camera.frame,
    coveredTop: bannerHeight ?? 0,
    coveredBottom: cardHeight,
  };
  const ownCoordinates = ownPosition ? [ownPosition] : [];
  const teamCoordinates = [...ownCoordinates, ...items.filter(({ kind }) => kind === 'member')];

  function showCoordinates(
    coordinates: readonly MapCoordinate[],
    targetFrame = frame,
    minWidthM = STREET_WIDTH_M,
  ): void {
    camera.moveToRegion(fitRegion(coordinates, targetFrame, minWidthM), {
      isAnimated: hasMoved.current,
    });
    hasMoved.current = true;
  }

  useEffect(() => {
    const coordinates = teamCoordinates.length > 0 ? teamCoordinates : items;
    const isReady = !isLoading && bannerHeight !== null && coordinates.length > 0;
    if (isReady && !hasMoved.current) showCoordinates(coordinates);
  });

  return {
    recenter: ownPosition && (() => showCoordinates([ownPosition])),
    fitTeam: teamCoordinates.length > 0 ? () => showCoordinates(teamCoordinates) : null,
    zoomToCluster(clusteredItems) {
      const region = getClusterZoomRegion(clusteredItems, camera.region, {
        ...frame,
        coveredBottom: 0,
      });
      if (region) camera.moveToRegion(region);
      return region !== null;
    },
    revealSelection(item, coveredBottom) {
      if (revealed.current.selection === selection && revealed.current.mapHeight === frame.height)
        return;
      revealed.current = { selection, mapHeight: frame.height };
      const cardFrame = { ...frame, coveredBottom };
      if (selection?.shouldCenter) {
        showCoordinates(getItemBounds(item), { ...cardFrame, padding: AREA_PADDING });
      } else if (isCoveredAtBottom(item, camera.region, cardFrame)) {
        const center = { lat: item.lat, lon: camera.region.lon };
        showCoordinates([center], cardFrame, getRegionWidthM(camera.region));
      }
    },
  };
}
