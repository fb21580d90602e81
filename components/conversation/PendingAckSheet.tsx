import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SaveFailureBanner } from '@/components/status/SaveFailureBanner';
import { BottomSheet } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useAckDetails } from '@/hooks/messaging/useAcks';
import { useMessageCommands } from '@/hooks/messaging/useMessageCommands';
import type { MessageView } from '@/services/messaging/types';

import { ReceivedBubble } from './ReceivedBubble';

interface PendingAckSheetProps {
  messages: readonly MessageView[];
  onClose: () => void;
}

export function PendingAckSheet({ messages, onClose }: PendingAckSheetProps): ReactElement {
  return (
    <BottomSheet isVisible title="To acknowledge" onClose={onClose}>
      <View style={styles.messages}>
        {messages.map((message) => (
          <PendingMessage key={message.id} initialMessage={message} />
        ))}
      </View>
    </BottomSheet>
  );
}

function PendingMessage({ initialMessage }: { initialMessage: MessageView }): ReactElement {
  const message = useAckDetails(initialMessage).data?.message ?? initialMessage;
  const { commands, hasFailed } = useMessageCommands();
  return (
    <>
      <ReceivedBubble
        row={{ message, senderLabel: message.senderName, ackNames: [] }}
        commands={commands}
      />
      {hasFailed && <SaveFailureBanner />}
    </>
  );
}

const styles = StyleSheet.create({
  messages: { gap: spacing.md },
});
