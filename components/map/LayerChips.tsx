import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText, Icon, type IconName, Touchable } from '@/components/ui';
import { colors, fontScaleLimits, radii, spacing, tones } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useIsCompact';
import { MAP_LAYERS, type MapLayer } from '@/services/map/mapItems';

const LAYERS: Record<MapLayer, { label: string; icon: IconName }> = {
  member: { label: 'Team', icon: 'people' },
  vehicle: { label: 'Vehicles', icon: 'car' },
  incident: { label: 'Incidents', icon: 'flame' },
  media: { label: 'Media', icon: 'image' },
};

interface LayerChipsProps {
  hiddenLayers: readonly MapLayer[];
  onToggle: (layer: MapLayer) => void;
}

/** Every layer is normally on, so the chips stay quiet and a hidden layer is the one that stands out. */
export function LayerChips({ hiddenLayers, onToggle }: LayerChipsProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {MAP_LAYERS.map((layer) => {
        const { label, icon } = LAYERS[layer];
        const isShown = !hiddenLayers.includes(layer);
        return (
          <Touchable
            key={layer}
            role="checkbox"
            aria-label={label}
            aria-checked={isShown}
            onPress={() => onToggle(layer)}
            style={styles.target}
          >
            <View style={[styles.chip, !isShown && styles.hiddenChip]}>
              {!isCompact && (
                <Icon
                  name={isShown ? icon : 'eye-off-outline'}
                  size={15}
                  color={isShown ? colors.link : colors.secondary}
                />
              )}
              <AppText
                variant="captionStrong"
                color={isShown ? colors.title : colors.secondary}
                maxFontSizeMultiplier={fontScaleLimits.chrome}
                style={!isShown && styles.hiddenLabel}
              >
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { flexGrow: 1, gap: 6, paddingHorizontal: spacing.lg },
  target: { flexGrow: 1, justifyContent: 'center' },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: tones.info.border,
    backgroundColor: colors.background,
  },
  hiddenChip: { borderStyle: 'dashed', borderColor: colors.inputBorder },
  hiddenLabel: { textDecorationLine: 'line-through' },
});
