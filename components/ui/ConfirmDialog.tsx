import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing, type Tone } from '@/constants/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Overlay } from './Overlay';

interface ConfirmDialogProps {
  isVisible: boolean;
  icon: IconName;
  /** `danger` also makes the confirm button red. */
  tone?: Tone;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmDialog({
  isVisible,
  icon,
  tone = 'info',
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isBusy = false,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Overlay isVisible={isVisible} label={title} onClose={onCancel} style={styles.overlay}>
      <View
        onAccessibilityEscape={onCancel}
        style={[styles.dialog, { marginVertical: Math.max(insets.top, spacing.lg) }]}
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <View style={styles.summary}>
            <IconTile icon={icon} tone={tone} size={56} shape="circle" />
            <AppText role="heading" variant="heading" align="center">
              {title}
            </AppText>
            <AppText align="center">{message}</AppText>
          </View>
          {children}
          <Button
            label={confirmLabel}
            variant={tone === 'danger' ? 'danger' : 'primary'}
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.xl },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 380,
    backgroundColor: colors.card,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
  },
  content: { padding: spacing.xl, gap: spacing.md },
  summary: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xs },
});
