import type { ReactElement } from 'react';

import { Button, FieldError } from '@/components/ui';
import { useOpenDirectConversation } from '@/hooks/messaging/useOpenDirectConversation';

interface MessageMemberButtonProps {
  userId: string;
  /** Called before the conversation opens, to close a sheet. */
  onOpen?: () => void;
}

export function MessageMemberButton({ userId, onOpen }: MessageMemberButtonProps): ReactElement {
  const { mutate, isPending, isError } = useOpenDirectConversation();
  return (
    <>
      {isError && <FieldError message="A first message to someone needs a connection." />}
      <Button
        label="Message"
        icon="chatbubble"
        size="small"
        isBusy={isPending}
        onPress={() => mutate(userId, { onSuccess: onOpen })}
      />
    </>
  );
}
