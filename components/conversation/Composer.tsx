import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SaveFailureBanner } from '@/components/status/SaveFailureBanner';
import { Chip, Gradient, Icon, IconButton, Touchable } from '@/components/ui';
import { colors, radii, spacing } from '@/constants/theme';
import { usePlatform, useServices } from '@/contexts/AppContext';
import { EMPTY_DRAFT, useDraft } from '@/hooks/messaging/useDraft';
import { countCharacters, MAX_MESSAGE_LENGTH } from '@/services/messaging/messageRules';
import type { ConversationView, Draft } from '@/services/messaging/types';

import { CharacterCounter } from './CharacterCounter';
import { MessageInput } from './MessageInput';

const QUICK_REPLIES = ['Copy', 'Negative', 'Say again'];

interface ComposerProps {
  conversation: ConversationView;
  onSent: () => void;
}

export function Composer({ conversation, onSent }: ComposerProps): ReactElement {
  const { messaging } = useServices();
  const { haptics } = usePlatform();
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const conversationId = conversation.id;
  const [draft, setDraft] = useDraft(conversationId, conversation.draft);
  const sending = useMutation({
    mutationFn: ({ keepDraft, ...message }: Draft & { keepDraft?: boolean }) =>
      messaging.sendMessage({ conversationId, ...message }, { keepDraft }),
    onSuccess: () => {
      haptics.playFeedback('send');
      onSent();
    },
    onError: () => haptics.playFeedback('error'),
  });

  const body = draft.body.trim();
  const characterCount = countCharacters(body);
  const canSend = characterCount > 0 && characterCount <= MAX_MESSAGE_LENGTH;

  async function sendDraft(): Promise<void> {
    setDraft(EMPTY_DRAFT);
    try {
      await sending.mutateAsync({ ...draft, body });
    } catch {
      setDraft((typedSince) => ({ ...draft, body: `${body} ${typedSince.body}`.trim() }));
    }
  }

  function toggleAckRequired(): void {
    haptics.playFeedback('selection');
    setDraft({ ...draft, ackRequired: !draft.ackRequired });
  }

  function openCapture(): void {
    const ackRequired = draft.ackRequired ? '1' : undefined;
    router.navigate({ pathname: '/capture', params: { conversationId, ackRequired } });
  }

  return (
    <View style={[styles.composer, { paddingBottom: insets.bottom + spacing.sm }]}>
      {sending.isError && <SaveFailureBanner style={styles.failure} />}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.chips}
      >
        <Chip
          label="Ack required"
          tone="attention"
          icon={draft.ackRequired ? 'checkmark-circle' : 'ellipse-outline'}
          isChecked={draft.ackRequired}
          onPress={toggleAckRequired}
        />
        {QUICK_REPLIES.map((reply) => (
          <Chip
            key={reply}
            label={reply}
            accessibilityHint="Sends this reply"
            onPress={() => sending.mutate({ body: reply, ackRequired: false, keepDraft: true })}
          />
        ))}
      </ScrollView>
      <CharacterCounter count={characterCount} limit={MAX_MESSAGE_LENGTH} />
      <View style={styles.inputRow}>
        <IconButton icon="camera" label="Add a photo or video" onPress={openCapture} />
        <MessageInput
          conversationTitle={conversation.title}
          value={draft.body}
          onChangeText={(text) => setDraft({ ...draft, body: text })}
        />
        <Touchable aria-label="Send" disabled={!canSend} onPress={sendDraft}>
          <Gradient name={draft.ackRequired ? 'attention' : 'ownBubble'} style={styles.send}>
            <Icon name="send" color={draft.ackRequired ? colors.onBright : colors.title} />
          </Gradient>
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: 2, paddingTop: spacing.xs, borderTopWidth: 1, borderTopColor: colors.border },
  failure: { marginHorizontal: spacing.md, marginTop: spacing.xs },
  chips: { gap: 6, paddingHorizontal: spacing.md },
  inputRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  send: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
