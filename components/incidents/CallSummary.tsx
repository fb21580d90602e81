import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, SectionLabel } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';
import type { Incident } from '@/services/api/schema';
import { formatTimestamp } from '@/services/format';

interface CallSummaryProps {
  incident: Incident;
  nowMs: number;
}

/** The call's fields in full: the header has room for only the start of a long title or number. */
export function CallSummary({ incident, nowMs }: CallSummaryProps): ReactElement {
  const { title, type, externalId, reportedAt, expiresAt, status } = incident;
  const fields = Object.entries({
    Call: title,
    Type: type !== title && type,
    Number: externalId,
    Reported: formatTimestamp(reportedAt, nowMs),
    Expires: status === 'active' && expiresAt && formatTimestamp(expiresAt, nowMs),
  }).filter(([, value]) => value);

  return (
    <>
      <SectionLabel>Call details</SectionLabel>
      <Card style={styles.card}>
        {fields.map(([label, value]) => (
          <View key={label} style={styles.field}>
            <AppText variant="secondary">{label}</AppText>
            <AppText
              variant="secondary"
              color={colors.body}
              align="right"
              selectable
              style={styles.value}
            >
              {value}
            </AppText>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  field: { flexDirection: 'row', gap: spacing.lg },
  value: { flex: 1 },
});
