import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SignOutDialog } from '@/components/auth/SignOutDialog';
import { describeUnsentItems } from '@/components/auth/unsentItemsText';
import { AppText, Banner, Button, CenteredPage, Hero, Icon } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';
import { useServices } from '@/contexts/AppContext';
import { useAccount } from '@/hooks/session/useSession';
import { useUnsentCounts } from '@/hooks/session/useUnsentCounts';
import { useNow } from '@/hooks/useNow';
import { formatTime } from '@/services/format';
import { getLicenseStatus } from '@/services/license/licenseRules';
import { SECOND_MS } from '@/services/time/durations';

import { LicenseDetails } from './LicenseDetails';

const STATUS_TEXT = {
  expired: { title: 'License expired', label: 'Expired', remedy: 'renew it' },
  suspended: { title: 'License suspended', label: 'Suspended', remedy: 'restore it' },
  missing: { title: 'No license', label: 'Missing', remedy: 'set one up' },
  // The server has refused a request, and the phone has not yet fetched the reason.
  active: { title: 'License not active', label: 'Not active', remedy: 'restore it' },
};

export function LicenseBlockedScreen(): ReactElement | null {
  const { clock, license: licenseService } = useServices();
  const account = useAccount();
  const nowMs = useNow(SECOND_MS);
  const unsentCounts = useUnsentCounts().data;
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const check = useMutation({
    mutationFn: async () => ({
      result: await licenseService.checkLicense(),
      checkedAtMs: clock.getTimeMs(),
    }),
  });
  if (!account) return null;

  const status = getLicenseStatus(account.license, nowMs);
  const { title, label, remedy } = STATUS_TEXT[status];
  return (
    <CenteredPage>
      <Hero
        icon="lock-closed"
        tone="danger"
        title={title}
        message={`Contact your administrator to ${remedy}. Messages and tracking are paused.`}
      />
      <LicenseDetails
        agencyName={account.agency.name}
        license={account.license}
        statusLabel={label}
        nowMs={nowMs}
      />
      <View style={styles.actions}>
        <Button
          label={check.isPending ? 'Checking…' : 'Retry'}
          icon="refresh"
          isBusy={check.isPending}
          onPress={() => check.mutate()}
        />
        {check.data?.result === 'invalid' && (
          <Banner
            tone="attention"
            icon="alert-circle"
            message={`No change at ${formatTime(check.data.checkedAtMs)}. Readback checks again every minute.`}
          />
        )}
        {check.data?.result === 'unreachable' && (
          <Banner icon="cloud-offline" message="Can’t reach the server. Check your connection." />
        )}
        {unsentCounts && unsentCounts.total > 0 && (
          <View style={styles.note}>
            <Icon name="time-outline" size={18} color={colors.secondary} />
            <AppText variant="secondary" style={styles.noteText}>
              Kept on this phone to send later: {describeUnsentItems(unsentCounts)}.
            </AppText>
          </View>
        )}
        <Button label="Sign out" variant="secondary" onPress={() => setIsConfirmingSignOut(true)} />
      </View>
      {isConfirmingSignOut && <SignOutDialog onCancel={() => setIsConfirmingSignOut(false)} />}
    </CenteredPage>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.xs },
  noteText: { flex: 1 },
  actions: { gap: spacing.md },
});
