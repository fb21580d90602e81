import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MemberDetails } from '@/components/map/MemberDetails';
import { MessageMemberButton } from '@/components/map/MessageMemberButton';
import { TrackingTag } from '@/components/map/TrackingTag';
import { AppText, BottomSheet, Button } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';
import { useShowOnMap } from '@/hooks/map/useShowOnMap';
import { formatAge, formatRole, joinDetails } from '@/services/format';
import type { Member } from '@/services/positions/members';

interface MemberSheetProps {
  member: Member;
  offset: string | null;
  nowMs: number;
  onClose: () => void;
}

function explainStatus({ status, lastFix, position }: Member, nowMs: number): string {
  if (lastFix && !position)
    return `Last seen ${formatAge(lastFix.recordedAt, nowMs)}, too long ago for the map.`;
  if (status === 'on') return 'Sharing their location.';
  if (status === 'off')
    return position ? 'Not sharing. This is their last position.' : 'Not sharing their location.';
  return position
    ? 'No recent update. They may have moved.'
    : 'Sharing is on, but no position has arrived.';
}

export function MemberSheet({ member, offset, nowMs, onClose }: MemberSheetProps): ReactElement {
  const showOnMap = useShowOnMap();
  const { user, status, position } = member;
  return (
    <BottomSheet
      isVisible
      title={user.displayName}
      subtitle={joinDetails(formatRole(user.role), user.unit)}
      onClose={onClose}
    >
      <View style={styles.content}>
        <View style={styles.status}>
          <TrackingTag status={status} />
          <AppText variant="secondary" style={styles.explanation}>
            {explainStatus(member, nowMs)}
          </AppText>
        </View>
        {position && (
          <MemberDetails fix={position} offset={offset} nowMs={nowMs} tileColor={colors.card} />
        )}
        <MessageMemberButton userId={user.id} onOpen={onClose} />
        <Button
          label="Locate"
          icon="locate"
          variant="secondary"
          size="small"
          disabled={!position}
          onPress={() => {
            onClose();
            showOnMap('member', user.id);
          }}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.xs },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  explanation: { flex: 1 },
});
