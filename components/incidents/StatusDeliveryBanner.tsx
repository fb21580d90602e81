import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Banner, Button, Icon } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';
import type { UnitStatusActions } from '@/hooks/incidents/useUnitStatus';
import { useIsOffline } from '@/hooks/useIsOffline';
import type { UnsentStatus } from '@/services/incidents/dispatchFeed';
import type { FailureCode } from '@/services/queue/types';

import { STATUS_ACTIONS } from './incidentLabels';

const FAILURE_REASONS: Partial<Record<FailureCode, string>> = {
  unit_not_assigned: 'Your unit is no longer on this call.',
  not_found: 'This incident no longer exists.',
};

interface StatusDeliveryBannerProps {
  unsentStatus: UnsentStatus | null;
  actions: UnitStatusActions;
}

/** Says when dispatch has not heard the unit's status, and renders nothing once it has. */
export function StatusDeliveryBanner({
  unsentStatus,
  actions,
}: StatusDeliveryBannerProps): ReactElement | null {
  const isOffline = useIsOffline();
  if (actions.hasSaveFailed) {
    return (
      <Banner
        tone="danger"
        icon="alert-circle"
        message="Your status was not saved. Tap it again, or tell dispatch by radio."
      />
    );
  }
  if (!unsentStatus) return null;

  const { label } = STATUS_ACTIONS[unsentStatus.status];
  if (unsentStatus.failureCode === null) {
    return (
      <View role="status" style={styles.row}>
        <Icon name="time-outline" size={16} color={colors.secondary} />
        <AppText variant="secondary" style={styles.fill}>
          {isOffline
            ? `“${label}” is saved, and goes to dispatch when you have signal.`
            : `Sending “${label}” to dispatch…`}
        </AppText>
      </View>
    );
  }

  const reason = FAILURE_REASONS[unsentStatus.failureCode] ?? 'Retry, or tell them by radio.';
  return (
    <View style={styles.failure}>
      <Banner
        tone="danger"
        icon="alert-circle"
        message={`Dispatch did not get “${label}”. ${reason}`}
      />
      <View style={styles.row}>
        <Button
          label="Retry"
          icon="refresh"
          variant="secondary"
          size="small"
          onPress={actions.retry}
          style={styles.fill}
        />
        <Button
          label="Delete"
          icon="trash-outline"
          variant="secondary"
          size="small"
          onPress={actions.discard}
          style={styles.fill}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  failure: { gap: spacing.sm },
});
