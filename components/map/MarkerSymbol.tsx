import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PRIORITY_STYLES } from '@/components/incidents/incidentLabels';
import { AppText, Icon, type IconName } from '@/components/ui';
import { colors, mapColors, radii, tones } from '@/constants/theme';
import { SYMBOL_SIZE } from '@/services/map/labelPlacement';
import type { MarkerAppearance } from '@/services/map/markerAppearance';

type SymbolProps = Pick<MarkerAppearance, 'symbol' | 'text' | 'priority' | 'isStale'>;

const ICONS: Partial<Record<MarkerAppearance['symbol'], IconName>> = {
  vehicle: 'car',
  incident: 'flame',
  exercise: 'school',
  photo: 'image',
  video: 'videocam',
};

function getColors({ symbol, priority = 'unknown', isStale }: SymbolProps): {
  fill: string;
  onFill: string;
} {
  switch (symbol) {
    case 'member':
      return isStale ? tones.attention : tones.good;
    case 'cluster':
      return { fill: mapColors.cluster, onFill: colors.title };
    case 'vehicle':
      return isStale ? tones.neutral : { fill: mapColors.vehicle, onFill: colors.title };
    case 'incident':
      return tones[PRIORITY_STYLES[priority].tone];
    case 'exercise':
      return tones.neutral;
    case 'photo':
    case 'video':
      return { fill: mapColors.media, onFill: colors.title };
  }
}

/** People are round and everything else is square. A broken outline means stale. */
export function MarkerSymbol(props: SymbolProps): ReactElement {
  const { fill, onFill } = getColors(props);
  const icon = ICONS[props.symbol];
  return (
    <View
      aria-hidden
      style={[
        styles.symbol,
        icon && styles.square,
        props.isStale && styles.stale,
        { backgroundColor: fill },
      ]}
    >
      {icon ? (
        <Icon name={icon} size={20} color={onFill} />
      ) : (
        <AppText variant="label" color={onFill} allowFontScaling={false}>
          {props.text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  symbol: {
    width: SYMBOL_SIZE,
    height: SYMBOL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SYMBOL_SIZE / 2,
    borderWidth: 3,
    borderColor: mapColors.markerOutline,
  },
  square: { borderRadius: radii.input },
  stale: { borderStyle: 'dashed' },
});
