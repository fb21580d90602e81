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

interface MapMovesOptions {
  camera: MapCameraState;
  items: readonly MapItem[];
  ownPosition: MapCoordinate | null;
  selection: MapSelection | null;
  isLoading: boolean;
  /** Points that banners and the card cover. */
  bannerHeight: number;
  cardHeight: number;
}

interface MapMoves {
  /** Null when there is nothing to move to. */
  recenter: (() => void) | null;
  fitTeam: (() => void) | null;
  /** Returns false, and does not move, when the items are at the same spot. */
  zoomToCluster: (clusteredItems: readonly MapItem[]) => boolean;
  /** Call it when the selected item's card has been laid out. It acts once for each selection. */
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
  const revealedSelection = useRef<MapSelection | null>(null);
  const frame: MapFrame = { ...camera.frame, coveredTop: bannerHeight, coveredBottom: cardHeight };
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
    if (!hasMoved.current && !isLoading && coordinates.length > 0) showCoordinates(coordinates);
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
      if (revealedSelection.current === selection) return;
      revealedSelection.current = selection;
      const cardFrame = { ...frame, coveredBottom };
      if (selection?.shouldCenter) {
        showCoordinates(getItemBounds(item), cardFrame);
      } else if (isCoveredAtBottom(item, camera.region, cardFrame)) {
        showCoordinates([item], cardFrame, getRegionWidthM(camera.region));
      }
    },
  };
}
