import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatusTag } from '@/components/ui';
import type { Incident } from '@/services/api/schema';

import { ENDED_LABELS, PRIORITY_STYLES } from './incidentLabels';

export function IncidentTags({ incident }: { incident: Incident }): ReactElement {
  const { status, priority, isExercise } = incident;
  return (
    <View style={styles.tags}>
      {isExercise && <StatusTag label="Exercise" tone="brand" icon="school" />}
      {status === 'active' ? (
        <StatusTag label={PRIORITY_STYLES[priority].label} tone={PRIORITY_STYLES[priority].tone} />
      ) : (
        <StatusTag
          label={ENDED_LABELS[status]}
          icon={status === 'closed' ? 'checkmark' : 'close'}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
