import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '@/components/ui';
import { applyOpacity, colors, mapColors, radii, spacing, tones } from '@/constants/theme';
import { useViews } from '@/contexts/AppContext';
import type { MapCoordinate } from '@/platform/map';
import type { MarkerAppearance } from '@/services/map/markerAppearance';

import { MarkerSymbol, SYMBOL_SIZE } from './MarkerSymbol';

const HALO_SIZE = SYMBOL_SIZE + 12;
const LABEL_HEIGHT = 20;
const LABEL_OVERLAP = 4;
const Z_INDEXES = {
  photo: 2,
  video: 2,
  vehicle: 3,
  member: 4,
  cluster: 4,
  exercise: 5,
  incident: 5,
  selected: 6,
};

interface ItemMarkerProps extends MapCoordinate, MarkerAppearance {
  itemKey: string;
  isSelected?: boolean;
  /** Keep its identity stable, or every marker renders again. */
  onPress?: (itemKey: string) => void;
}

export const ItemMarker = memo(function ItemMarker({
  itemKey,
  lat,
  lon,
  isSelected = false,
  onPress,
  accessibilityLabel,
  ...appearance
}: ItemMarkerProps): ReactElement {
  const { MapMarker } = useViews();
  const { symbol, label, labelDetail, hiddenCount, isStale } = appearance;
  return (
    <MapMarker
      lat={lat}
      lon={lon}
      accessibilityLabel={accessibilityLabel}
      appearanceKey={JSON.stringify([appearance, isSelected])}
      height={HALO_SIZE + (label ? LABEL_HEIGHT - LABEL_OVERLAP : 0)}
      anchorY={HALO_SIZE / 2}
      zIndex={Z_INDEXES[isSelected ? 'selected' : symbol]}
      onPress={onPress && (() => onPress(itemKey))}
    >
      <View style={styles.marker}>
        <View
          style={[
            styles.halo,
            symbol === 'cluster' && styles.clusterHalo,
            isSelected && styles.selectedHalo,
            !appearance.text && styles.squareHalo,
          ]}
        >
          <MarkerSymbol {...appearance} />
          {!!hiddenCount && (
            <View style={styles.badge}>
              <AppText variant="captionStrong" color={colors.title} allowFontScaling={false}>
                +{hiddenCount}
              </AppText>
            </View>
          )}
        </View>
        {!!label && (
          <View style={styles.label}>
            {isStale && <Icon name="time" size={13} color={tones.attention.text} />}
            <AppText
              variant="captionStrong"
              color={colors.title}
              numberOfLines={1}
              allowFontScaling={false}
              style={styles.labelText}
            >
              {label}
            </AppText>
            {!!labelDetail && (
              <AppText
                variant="captionStrong"
                color={colors.title}
                allowFontScaling={false}
                style={styles.labelDetail}
              >
                · {labelDetail}
              </AppText>
            )}
          </View>
        )}
      </View>
    </MapMarker>
  );
});

const styles = StyleSheet.create({
  marker: { alignItems: 'center' },
  halo: {
    width: HALO_SIZE,
    height: HALO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: HALO_SIZE / 2,
  },
  squareHalo: { borderRadius: radii.bubble },
  clusterHalo: { backgroundColor: applyOpacity(mapColors.cluster, 0.3) },
  selectedHalo: { backgroundColor: applyOpacity(mapColors.markerOutline, 0.28) },
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: mapColors.markerOutline,
    backgroundColor: mapColors.cluster,
  },
  label: {
    maxWidth: 200,
    height: LABEL_HEIGHT,
    marginTop: -LABEL_OVERLAP,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 6,
    borderRadius: radii.tag,
    backgroundColor: mapColors.labelBackground,
  },
  labelText: { flexShrink: 1 },
  labelDetail: { flexShrink: 0 },
});
