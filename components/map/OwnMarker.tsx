import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui';
import { applyOpacity, colors, mapColors } from '@/constants/theme';
import { useViews } from '@/contexts/AppContext';
import { formatCompassPoint } from '@/services/geo/format';
import { isApproximate } from '@/services/positions/freshness';
import type { OwnPosition } from '@/services/positions/ownPosition';

import { AreaCircle } from './MapAreas';

const HALO_SIZE = 60;
const DOT_SIZE = 30;
/** The `navigate` icon points northeast. */
const ICON_HEADING = 45;
const HEADING_STEP = 5;

export const OwnMarker = memo(function OwnMarker({
  lat,
  lon,
  accuracyM,
  heading,
}: OwnPosition): ReactElement {
  const { MapMarker } = useViews();
  const shownHeading = heading === null ? null : Math.round(heading / HEADING_STEP) * HEADING_STEP;
  return (
    <>
      {isApproximate(accuracyM) && (
        <AreaCircle lat={lat} lon={lon} radiusM={accuracyM} color={mapColors.ownPosition} />
      )}
      <MapMarker
        lat={lat}
        lon={lon}
        accessibilityLabel={
          heading === null
            ? 'Your position'
            : `Your position, heading ${formatCompassPoint(heading)}`
        }
        appearanceKey={String(shownHeading)}
        height={HALO_SIZE}
        anchorY={HALO_SIZE / 2}
        zIndex={1}
      >
        <View style={styles.halo}>
          <View
            style={[
              styles.dot,
              { transform: [{ rotate: `${(shownHeading ?? 0) - ICON_HEADING}deg` }] },
            ]}
          >
            <Icon
              name={heading === null ? 'ellipse' : 'navigate'}
              size={heading === null ? 10 : 16}
              color={colors.onBright}
            />
          </View>
        </View>
      </MapMarker>
    </>
  );
});

const styles = StyleSheet.create({
  halo: {
    width: HALO_SIZE,
    height: HALO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: HALO_SIZE / 2,
    backgroundColor: applyOpacity(mapColors.ownPosition, 0.2),
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DOT_SIZE / 2,
    borderWidth: 3,
    borderColor: mapColors.markerOutline,
    backgroundColor: mapColors.ownPosition,
  },
});
