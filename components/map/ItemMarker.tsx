import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '@/components/ui';
import { applyOpacity, colors, mapColors, radii, spacing, tones } from '@/constants/theme';
import { useViews } from '@/contexts/AppContext';
import type { MapCoordinate } from '@/platform/map';
import {
  LABEL_GAP,
  LABEL_HEIGHT,
  type LabelPlacement,
  MAX_LABEL_WIDTH,
  SYMBOL_SIZE,
} from '@/services/map/labelPlacement';
import type { MarkerAppearance } from '@/services/map/markerAppearance';

import { MarkerSymbol } from './MarkerSymbol';

const HALO_SIZE = SYMBOL_SIZE + 12;
const LABEL_OVERLAP = (HALO_SIZE - SYMBOL_SIZE) / 2 - LABEL_GAP;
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
  labelPlacement?: LabelPlacement;
  /** Keep its identity stable, or every marker renders again. */
  onPress?: (itemKey: string) => void;
}

export const ItemMarker = memo(function ItemMarker({
  itemKey,
  lat,
  lon,
  isSelected = false,
  labelPlacement = 'below',
  onPress,
  accessibilityLabel,
  ...appearance
}: ItemMarkerProps): ReactElement {
  const { MapMarker } = useViews();
  const { symbol, label, labelDetail, hiddenCount, isStale } = appearance;
  const hasLabel = !!label && labelPlacement !== 'hidden';
  const isLabelAbove = labelPlacement === 'above';
  const height = HALO_SIZE + (hasLabel ? LABEL_HEIGHT - LABEL_OVERLAP : 0);
  return (
    <MapMarker
      lat={lat}
      lon={lon}
      accessibilityLabel={accessibilityLabel}
      appearanceKey={JSON.stringify([appearance, isSelected, labelPlacement])}
      height={height}
      anchorY={isLabelAbove ? height - HALO_SIZE / 2 : HALO_SIZE / 2}
      zIndex={Z_INDEXES[isSelected ? 'selected' : symbol]}
      onPress={onPress && (() => onPress(itemKey))}
    >
      <View style={[styles.marker, isLabelAbove && styles.reversedMarker]}>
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
        {hasLabel && (
          <View style={[styles.label, isLabelAbove ? styles.labelAbove : styles.labelBelow]}>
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
  reversedMarker: { flexDirection: 'column-reverse' },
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
    maxWidth: MAX_LABEL_WIDTH,
    height: LABEL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 6,
    borderRadius: radii.tag,
    backgroundColor: mapColors.labelBackground,
  },
  labelAbove: { marginBottom: -LABEL_OVERLAP },
  labelBelow: { marginTop: -LABEL_OVERLAP },
  labelText: { flexShrink: 1 },
  labelDetail: { flexShrink: 0 },
});
