import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui';
import { annotationColors, colors, radii, spacing } from '@/constants/theme';
import { usePlatform } from '@/contexts/AppContext';

interface ColorPickerProps {
  color: string;
  onChange: (color: string) => void;
}

export function ColorPicker({ color, onChange }: ColorPickerProps): ReactElement {
  const { haptics } = usePlatform();
  return (
    <View role="radiogroup" aria-label="Color" style={styles.row}>
      {Object.entries(annotationColors).map(([name, value]) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={name}
          aria-checked={value === color}
          onPress={() => {
            haptics.playFeedback('selection');
            onChange(value);
          }}
          style={styles.target}
        >
          <View style={[styles.ring, value === color && styles.selectedRing]}>
            <View style={[styles.swatch, { backgroundColor: value }]} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins line the swatches up with the fields below, not their touch targets.
  row: { flexDirection: 'row', marginLeft: -spacing.sm, marginRight: -spacing.xs },
  target: { alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 3, borderWidth: 2, borderRadius: radii.round, borderColor: colors.transparent },
  selectedRing: { borderColor: colors.title },
  swatch: { width: 30, height: 30, borderRadius: radii.round },
});
