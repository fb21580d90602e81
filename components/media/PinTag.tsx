import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { StatusTag } from '@/components/ui';
import { usePlatform } from '@/contexts/AppContext';
import { joinDetails } from '@/services/format';
import { formatDistance } from '@/services/geo/format';
import type { CapturePosition } from '@/services/media/types';

interface PinTagProps {
  position: CapturePosition | null;
  /** Shown before the accuracy when there is a position. */
  label: string;
  /** Shown when there is none. */
  missingLabel?: string;
}

export function PinTag({
  position,
  label,
  missingLabel = 'No location',
}: PinTagProps): ReactElement {
  const { measurementSystem } = usePlatform().systemSettings;
  if (!position)
    return (
      <StatusTag tone="attention" icon="location-outline" label={missingLabel} style={styles.tag} />
    );
  const accuracy =
    position.accuracyM !== null && `± ${formatDistance(position.accuracyM, measurementSystem)}`;
  return (
    <StatusTag
      tone="good"
      icon="location"
      label={joinDetails(label, accuracy)}
      style={styles.tag}
    />
  );
}

const styles = StyleSheet.create({
  tag: { alignSelf: 'center', flexShrink: 1 },
});
