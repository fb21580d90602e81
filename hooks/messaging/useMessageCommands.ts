import { useMemo } from 'react';

import { usePlatform, useServices } from '@/contexts/AppContext';
import { useCommand } from '@/hooks/useCommand';

export interface MessageCommands {
  acknowledgeMessage: (messageId: string) => void;
  retryMessage: (messageId: string) => void;
  deleteMessage: (messageId: string) => void;
}

/** `commands` keeps its identity. `hasFailed` means that the phone could not store the last one. */
export function useMessageCommands(): { commands: MessageCommands; hasFailed: boolean } {
  const { messaging } = useServices();
  const { haptics } = usePlatform();
  const { runCommand, hasFailed } = useCommand();
  const commands = useMemo<MessageCommands>(
    () => ({
      acknowledgeMessage: (messageId) =>
        runCommand(async () => {
          await messaging.acknowledgeMessage(messageId, 'phone');
          haptics.playFeedback('success');
        }),
      retryMessage: (messageId) => runCommand(() => messaging.retryMessage(messageId)),
      deleteMessage: (messageId) => runCommand(() => messaging.deleteMessage(messageId)),
    }),
    [haptics, messaging, runCommand],
  );
  return { commands, hasFailed };
}
