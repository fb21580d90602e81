import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from '@/components/status/OfflineBanner';
import { BackHeader, Screen } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useAccount } from '@/hooks/session/useSession';
import { formatRole, joinDetails } from '@/services/format';

import { AccountSection } from './AccountSection';
import { AlertsSection } from './AlertsSection';
import { FailedUpdatesSection } from './FailedUpdatesSection';
import { LocationSection } from './LocationSection';
import { WatchSection } from './WatchSection';

export function SettingsScreen(): ReactElement | null {
  const account = useAccount();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xxl;
  if (!account) return null;
  const { displayName, role, unit } = account.user;
  return (
    <Screen>
      <BackHeader
        gradient="settings"
        title="Settings"
        subtitle={joinDetails(displayName, formatRole(role), unit)}
      />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <OfflineBanner
          message="Offline. Changes apply now and reach command when you reconnect."
          style={styles.banner}
        />
        <FailedUpdatesSection />
        <LocationSection />
        <AlertsSection />
        <WatchSection />
        <AccountSection account={account} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  banner: { marginTop: spacing.lg },
});
