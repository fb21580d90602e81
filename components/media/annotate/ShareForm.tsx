import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Icon, type IconName, Touchable } from '@/components/ui';
import { colors, radii, sizes, spacing, tones } from '@/constants/theme';
import type { ShareOptions } from '@/hooks/media/useShareDraft';
import { useConversations } from '@/hooks/messaging/useConversations';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { ConversationKind } from '@/services/api/schema';
import { MAX_CAPTION_LENGTH } from '@/services/media/limits';
import { selectShareTarget } from '@/services/media/shareTarget';
import { countCharacters } from '@/services/messaging/messageRules';

import { LimitedTextField } from './LimitedTextField';
import { TargetSheet } from './TargetSheet';

const KIND_ICONS: Record<ConversationKind, IconName> = {
  team: 'people',
  direct: 'person',
  incident: 'flame',
};

export interface ShareTarget {
  conversationId: string | undefined;
  ackRequired: boolean;
}

interface ShareFormProps {
  initialTarget: ShareTarget;
  isBusy: boolean;
  onShare: (options: Omit<ShareOptions, 'shapes'>) => void;
}

export function ShareForm({ initialTarget, isBusy, onShare }: ShareFormProps): ReactElement {
  const conversations = useConversations();
  const isLargeText = useIsLargeText();
  const [caption, setCaption] = useState('');
  const [conversationId, setConversationId] = useState(initialTarget.conversationId);
  const [ackRequired, setAckRequired] = useState(initialTarget.ackRequired);
  const [isChoosing, setIsChoosing] = useState(false);
  const target = selectShareTarget(conversations.data ?? [], conversationId);
  // A default is chosen once, so that an incoming message cannot redirect the share.
  if (target && conversationId === undefined) setConversationId(target.id);

  function share(): void {
    if (target) onShare({ conversationId: target.id, caption, ackRequired });
    else setIsChoosing(true);
  }

  return (
    <>
      <LimitedTextField
        label="Caption"
        isLabelHidden
        placeholder="Add a caption"
        returnKeyType="done"
        characterLimit={MAX_CAPTION_LENGTH}
        editable={!isBusy}
        value={caption}
        onChangeText={setCaption}
      />
      <View style={isLargeText ? styles.column : styles.row}>
        <Touchable
          aria-label={
            target
              ? `Send to ${target.title}${ackRequired ? ', ack required' : ''}. Change`
              : 'Choose a conversation'
          }
          disabled={isBusy}
          onPress={() => setIsChoosing(true)}
          style={[styles.target, !isLargeText && styles.fill]}
        >
          <Icon name={target ? KIND_ICONS[target.kind] : 'chatbubbles'} color={tones.brand.text} />
          <View style={styles.fill}>
            <AppText variant="bodyStrong" numberOfLines={1}>
              {target?.title ?? 'Send to…'}
            </AppText>
            {ackRequired && (
              <AppText variant="captionStrong" color={tones.attention.text} numberOfLines={1}>
                Ack required
              </AppText>
            )}
          </View>
          <Icon name="chevron-down" size={18} />
        </Touchable>
        <Button
          label="Share"
          trailingIcon="send"
          isBusy={isBusy}
          disabled={countCharacters(caption) > MAX_CAPTION_LENGTH}
          onPress={share}
          style={styles.share}
        />
      </View>
      <TargetSheet
        isVisible={isChoosing}
        conversations={conversations}
        selectedId={target?.id}
        ackRequired={ackRequired}
        onAckRequiredChange={setAckRequired}
        onSelect={(id) => {
          setConversationId(id);
          setIsChoosing(false);
        }}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { gap: spacing.sm },
  target: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.button,
    backgroundColor: colors.subtleFill,
  },
  fill: { flex: 1 },
  share: { minWidth: '36%', paddingHorizontal: spacing.md },
});
