import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, RowGroup, StatusTag } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';
import type { License } from '@/services/api/schema';
import { formatDateTime } from '@/services/format';

import { LICENSE_TYPE_LABELS } from './licenseText';

interface LicenseDetailsProps {
  agencyName: string;
  license: License | null;
  statusLabel: string;
  nowMs: number;
}

export function LicenseDetails({
  agencyName,
  license,
  statusLabel,
  nowMs,
}: LicenseDetailsProps): ReactElement {
  return (
    <RowGroup>
      <DetailRow label="Agency" value={agencyName} />
      {license && <DetailRow label="License" value={LICENSE_TYPE_LABELS[license.type]} />}
      <DetailRow
        label="Status"
        value={<StatusTag tone="danger" icon="close-circle" label={statusLabel} />}
      />
      {license && (
        <DetailRow
          label={Date.parse(license.expiresAt) <= nowMs ? 'Expired on' : 'Term ends'}
          value={formatDateTime(license.expiresAt)}
        />
      )}
    </RowGroup>
  );
}

function DetailRow({ label, value }: { label: string; value: ReactNode }): ReactElement {
  return (
    <View accessible style={styles.row}>
      <AppText variant="secondary" style={styles.text}>
        {label}
      </AppText>
      {typeof value === 'string' ? (
        <AppText variant="label" color={colors.title} style={styles.text}>
          {value}
        </AppText>
      ) : (
        value
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flexShrink: 1, fontSize: 14, lineHeight: 20 },
});
