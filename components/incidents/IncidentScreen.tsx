import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LoadingState } from '@/components/status/LoadingState';
import { AppText, BackHeader, Button, EmptyState, Screen } from '@/components/ui';
import { colors, fontScaleLimits, radii, spacing, tones } from '@/constants/theme';
import { useIncident } from '@/hooks/incidents/useIncidents';
import { useConversation } from '@/hooks/messaging/useConversations';
import { AGE_UPDATE_INTERVAL_MS } from '@/hooks/positions/usePositions';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useNow } from '@/hooks/useNow';
import type { IncidentPriority } from '@/services/api/schema';
import { formatTimestamp, joinDetails } from '@/services/format';

import { IncidentDetails } from './IncidentDetails';
import { PRIORITY_STYLES } from './incidentLabels';

export function IncidentScreen({ incidentId }: { incidentId: string }): ReactElement {
  const { data: incident, isError, refetch } = useIncident(incidentId);
  const nowMs = useNow(AGE_UPDATE_INTERVAL_MS);
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  const timePrefix = useIsCompact() ? '' : 'reported ';

  return (
    <Screen>
      <BackHeader
        gradient="incidents"
        title={incident?.title ?? 'Incident'}
        subtitle={
          incident
            ? joinDetails(
                incident.externalId,
                `${timePrefix}${formatTimestamp(incident.reportedAt, nowMs)}`,
              )
            : undefined
        }
        trailing={incident && <PriorityBadge priority={incident.priority} />}
      />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        {incident && <IncidentDetails incident={incident} nowMs={nowMs} />}
        {incident === null && (
          <EmptyState
            icon="help-circle"
            tone="neutral"
            title="Incident not found"
            message="Dispatch has no record of it. Go back to see current calls."
          />
        )}
        {incident === undefined && (
          <LoadingState
            subject="this incident"
            hasFailed={isError}
            onRetry={() => void refetch()}
          />
        )}
      </ScrollView>
      {incident?.conversationId && <ChannelButton conversationId={incident.conversationId} />}
    </Screen>
  );
}

function PriorityBadge({ priority }: { priority: IncidentPriority }): ReactElement | null {
  if (priority === 'unknown') return null;
  const { label, shortLabel, tone } = PRIORITY_STYLES[priority];
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.badge, { backgroundColor: tones[tone].fill }]}
    >
      <AppText
        variant="label"
        color={tones[tone].onFill}
        maxFontSizeMultiplier={fontScaleLimits.chrome}
      >
        {shortLabel}
      </AppText>
    </View>
  );
}

/** Shown only to the channel's members: the assigned units and command. */
function ChannelButton({ conversationId }: { conversationId: string }): ReactElement | null {
  const router = useRouter();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  const { data: conversation } = useConversation(conversationId);
  if (!conversation) return null;

  const needsAck = conversation.pendingAckCount > 0;
  const label = needsAck
    ? 'Acknowledge in channel'
    : joinDetails(
        'Incident channel',
        conversation.unreadCount > 0 && `${conversation.unreadCount} new`,
      );
  return (
    <View style={[styles.footer, { paddingBottom }]}>
      <Button
        label={label}
        icon="chatbubbles"
        variant={needsAck ? 'attention' : 'primary'}
        onPress={() => router.navigate(`/conversation/${conversationId}`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg },
  badge: {
    minWidth: 36,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
  footer: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
