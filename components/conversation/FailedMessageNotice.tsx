import { useRecyclingState } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Chip, ConfirmDialog } from '@/components/ui';
import { spacing, tones } from '@/constants/theme';
import type { MessageCommands } from '@/hooks/messaging/useMessageCommands';
import type { MessageView } from '@/services/messaging/types';

import { describeFailure } from './messageText';

interface FailedMessageNoticeProps {
  message: MessageView;
  commands: MessageCommands;
}

export function FailedMessageNotice({ message, commands }: FailedMessageNoticeProps): ReactElement {
  const [isConfirmingDelete, setIsConfirmingDelete] = useRecyclingState(false, [message.id]);
  return (
    <View style={styles.notice}>
      <AppText role="alert" variant="caption" color={tones.danger.text} align="right">
        {describeFailure(message.failureCode)}
      </AppText>
      <View style={styles.actions}>
        <Chip label="Retry" icon="refresh" onPress={() => commands.retryMessage(message.id)} />
        <Chip
          label="Delete"
          icon="trash-outline"
          tone="danger"
          onPress={() => setIsConfirmingDelete(true)}
        />
      </View>
      <ConfirmDialog
        isVisible={isConfirmingDelete}
        icon="trash"
        tone="danger"
        title="Delete this message?"
        message="It was not sent, and it can’t be brought back."
        confirmLabel="Delete message"
        onConfirm={() => {
          setIsConfirmingDelete(false);
          commands.deleteMessage(message.id);
        }}
        onCancel={() => setIsConfirmingDelete(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'flex-end', paddingTop: spacing.xs },
  actions: { flexDirection: 'row', gap: spacing.sm },
});
