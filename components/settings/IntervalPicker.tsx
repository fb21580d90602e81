import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, SegmentedControl } from '@/components/ui';
import { spacing, tones } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useIsCompact';
import type { IntervalSec } from '@/services/api/schema';
import { formatInterval } from '@/services/format';
import { INTERVALS_SEC } from '@/services/tracking/TrackingService';

const DRAINING_INTERVAL_SEC = 15;
const OPTIONS = INTERVALS_SEC.map((value) => ({ value, label: formatInterval(value) }));

interface IntervalPickerProps {
  intervalSec: IntervalSec;
  disabled: boolean;
  onChange: (intervalSec: IntervalSec) => void;
}

export function IntervalPicker({
  intervalSec,
  ...controlProps
}: IntervalPickerProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <View style={[styles.picker, isCompact && styles.compact]}>
      <SegmentedControl
        label="Update interval"
        options={OPTIONS}
        value={intervalSec}
        {...controlProps}
      />
      {intervalSec === DRAINING_INTERVAL_SEC ? (
        <View role="alert" style={styles.warning}>
          <Icon name="battery-half" size={17} color={tones.attention.text} />
          <AppText variant="caption" color={tones.attention.text} style={styles.warningText}>
            Updates every {formatInterval(intervalSec)} drain the battery quickly.
          </AppText>
        </View>
      ) : (
        <AppText variant="caption">Faster updates use more battery.</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm + 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  compact: { paddingHorizontal: spacing.sm },
  warning: { flexDirection: 'row', gap: 6 },
  warningText: { flex: 1 },
});
