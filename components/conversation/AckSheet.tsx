import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { summarizeMessage } from '@/components/messages/conversationText';
import { OfflineBanner } from '@/components/status/OfflineBanner';
import {
  BottomSheet,
  Button,
  ErrorState,
  ProgressBar,
  RowGroup,
  SectionLabel,
  SkeletonList,
} from '@/components/ui';
import { spacing, tones } from '@/constants/theme';
import { useAckDetails } from '@/hooks/messaging/useAcks';
import { useMemberLocations } from '@/hooks/positions/useMemberLocations';
import { useAccount } from '@/hooks/session/useSession';
import { formatTime, joinDetails } from '@/services/format';
import type { MessageView, RecipientAckDetail } from '@/services/messaging/types';

import { describeAckCount } from './messageText';
import { RecipientRow } from './RecipientRow';

const INITIAL_ROW_COUNT = 30;

interface AckSheetProps {
  message: MessageView;
  onClose: () => void;
}

export function AckSheet({ message: initialMessage, onClose }: AckSheetProps): ReactElement {
  const details = useAckDetails(initialMessage);
  const ownUserId = useAccount()?.user.id;
  const getLocation = useMemberLocations();
  const message = details.data?.message ?? initialMessage;
  const recipients = details.data?.recipients ?? [];
  const waiting = recipients.filter(({ ack }) => ack === null);

  function renderRecipient(recipient: RecipientAckDetail): ReactElement {
    const { userId } = recipient;
    return (
      <RecipientRow
        key={userId}
        recipient={recipient}
        location={userId === ownUserId ? null : getLocation(userId)}
        onLocate={onClose}
      />
    );
  }

  return (
    <BottomSheet
      isVisible
      title={describeAckCount(message)}
      subtitle={joinDetails(formatTime(message.createdAt), `“${summarizeMessage(message)}”`)}
      onClose={onClose}
    >
      <ProgressBar
        label="Acknowledged"
        fraction={message.acks.length / Math.max(1, message.recipientIds.length)}
      />
      <OfflineBanner message="Offline. This list may be out of date." style={styles.block} />
      {details.isPending && (
        <View style={styles.block}>
          <SkeletonList label="Loading recipients" rowCount={2} />
        </View>
      )}
      {details.isError && (
        <ErrorState title="Can’t show the list" onRetry={() => void details.refetch()} />
      )}
      <RecipientSection
        label={message.ackClosedAt ? 'Did not acknowledge' : `Waiting for ${waiting.length}`}
        labelColor={tones.attention.text}
        recipients={waiting}
        renderRecipient={renderRecipient}
      />
      <RecipientSection
        label="Acknowledged"
        recipients={recipients.filter(({ ack }) => ack !== null)}
        renderRecipient={renderRecipient}
      />
    </BottomSheet>
  );
}

interface RecipientSectionProps {
  label: string;
  labelColor?: string;
  recipients: RecipientAckDetail[];
  renderRecipient: (recipient: RecipientAckDetail) => ReactElement;
}

function RecipientSection({
  label,
  labelColor,
  recipients,
  renderRecipient,
}: RecipientSectionProps): ReactElement | null {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (recipients.length === 0) return null;
  return (
    <>
      <SectionLabel color={labelColor}>{label}</SectionLabel>
      <RowGroup>
        {recipients.slice(0, rowCount).map(renderRecipient)}
        {recipients.length > rowCount && (
          <Button label="Show more" variant="text" onPress={() => setRowCount(2 * rowCount)} />
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  block: { marginTop: spacing.lg },
});
