import type { ReactElement } from 'react';

import { LocateButton } from '@/components/map/LocateButton';
import { AppText, Avatar, Icon, Row } from '@/components/ui';
import { colors, tones } from '@/constants/theme';
import type { MemberLocation } from '@/hooks/positions/useMemberLocations';
import { useIsCompact } from '@/hooks/useIsCompact';
import { formatTime } from '@/services/format';
import type { RecipientAckDetail } from '@/services/messaging/types';

const STATE_LABELS: Record<RecipientAckDetail['state'], string> = {
  notDelivered: 'Not delivered',
  delivered: 'Delivered',
  read: 'Read',
  acknowledged: 'Acknowledged',
};

interface RecipientRowProps {
  recipient: RecipientAckDetail;
  /** Null for the user's own row. */
  location: MemberLocation | null;
  onLocate: () => void;
}

export function RecipientRow({ recipient, location, onLocate }: RecipientRowProps): ReactElement {
  const { userId, user, state, ack } = recipient;
  const isCompact = useIsCompact();
  const name = user?.displayName ?? 'Former teammate';
  const identity = {
    title: location ? name : `${name} (you)`,
    leading: !isCompact && <Avatar name={name} />,
  };

  if (ack) {
    return (
      <Row
        {...identity}
        subtitle={`${formatTime(ack.ackedAt)} · from ${ack.source}`}
        trailing={
          <Icon
            name={ack.source === 'watch' ? 'watch' : 'phone-portrait'}
            color={tones.good.text}
          />
        }
      />
    );
  }
  if (!location) return <Row {...identity} subtitle="Not acknowledged" />;
  return (
    <Row
      {...identity}
      subtitle={
        <>
          <AppText
            variant="caption"
            color={state === 'notDelivered' ? tones.attention.text : colors.body}
          >
            {STATE_LABELS[state]}
          </AppText>
          <AppText variant="caption">{location.summary}</AppText>
        </>
      }
      trailing={
        <LocateButton
          userId={userId}
          name={name}
          canLocate={location.canLocate}
          onLocate={onLocate}
        />
      }
    />
  );
}
