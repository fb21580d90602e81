import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { bubbleStyles } from '@/components/conversation/bubbleStyles';
import {
  AppText,
  Button,
  ConfirmDialog,
  FieldError,
  Gradient,
  Icon,
  IconButton,
  ProgressBar,
} from '@/components/ui';
import { colors, spacing } from '@/constants/theme';
import { useUploadAction, useUploadPercent, useUploads } from '@/hooks/media/useUploads';
import { useIsOffline } from '@/hooks/useIsOffline';
import { describeUploadFailure } from '@/services/media/mediaText';
import type { UploadView } from '@/services/media/types';

import { ATTACHMENT_WIDTH, MediaAttachment } from './MediaAttachment';

interface UploadBubblesProps {
  conversationId: string;
  /** Called when the bubbles appear or change height. */
  onResize?: () => void;
}

/** The conversation's photos and videos that have yet to reach the server. */
export function UploadBubbles({
  conversationId,
  onResize,
}: UploadBubblesProps): ReactElement | null {
  const { data: uploads } = useUploads(conversationId);
  if (!uploads?.length) return null;
  return (
    <View onLayout={onResize} style={styles.list}>
      {uploads.map((upload) => (
        <UploadBubble key={upload.item.id} upload={upload} />
      ))}
    </View>
  );
}

function UploadBubble({ upload: { item, failureCode } }: { upload: UploadView }): ReactElement {
  const action = useUploadAction(item.id);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const askToDelete = (): void => setIsConfirmingDelete(true);
  return (
    <View testID="upload-bubble" style={styles.upload}>
      <Gradient name="ownBubble" style={[bubbleStyles.bubble, bubbleStyles.own, styles.bubble]}>
        <MediaAttachment mediaId={item.id} media={item} />
        {!!item.caption && <AppText color={colors.title}>{item.caption}</AppText>}
        {failureCode === null && <UploadProgress id={item.id} onCancel={askToDelete} />}
      </Gradient>
      {failureCode !== null && (
        <>
          <FieldError message={describeUploadFailure(failureCode)} />
          <View style={styles.actions}>
            <Button
              label="Retry"
              icon="refresh"
              size="small"
              variant="secondary"
              style={styles.action}
              onPress={() => action.mutate('retry')}
            />
            <Button
              label="Delete"
              icon="trash-outline"
              size="small"
              variant="secondary"
              style={styles.action}
              onPress={askToDelete}
            />
          </View>
        </>
      )}
      {action.isError && <FieldError message="That did not work. Try again." />}
      <ConfirmDialog
        isVisible={isConfirmingDelete}
        icon="trash"
        tone="danger"
        title={`Delete this ${item.type}?`}
        message="It has not been sent, and Readback keeps no other copy."
        confirmLabel={`Delete ${item.type}`}
        cancelLabel="Keep it"
        onConfirm={() => {
          setIsConfirmingDelete(false);
          action.mutate('delete');
        }}
        onCancel={() => setIsConfirmingDelete(false)}
      />
    </View>
  );
}

function UploadProgress({ id, onCancel }: { id: string; onCancel: () => void }): ReactElement {
  const percent = useUploadPercent(id);
  const waitingText = useIsOffline() ? 'Waiting for signal' : 'Waiting to send';
  return (
    <View style={styles.progressRow}>
      <View style={styles.progress}>
        <View style={styles.status}>
          <Icon
            name={percent === null ? 'time-outline' : 'cloud-upload'}
            size={14}
            color={colors.title}
          />
          <AppText variant="captionStrong" color={colors.title} style={styles.statusText}>
            {percent === null ? waitingText : `Sending ${percent}%`}
          </AppText>
        </View>
        <ProgressBar
          label="Upload progress"
          fraction={(percent ?? 0) / 100}
          color={colors.goodOnGradient}
        />
      </View>
      <IconButton icon="close" label="Cancel upload" variant="header" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { alignItems: 'flex-end', gap: spacing.sm, paddingTop: spacing.sm },
  upload: { width: ATTACHMENT_WIDTH + 2 * bubbleStyles.bubble.paddingHorizontal, gap: spacing.sm },
  bubble: { width: '100%', maxWidth: '100%' },
  progressRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  progress: { flex: 1, gap: spacing.xs },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  statusText: { flexShrink: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
