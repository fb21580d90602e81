import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, type Tone } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useIsCompact';

import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface HeroProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: ReactNode;
}

/** A large icon over a centered title and explanation. */
export function Hero({ icon, tone = 'info', title, message }: HeroProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <View style={styles.hero}>
      <IconTile icon={icon} tone={tone} size={isCompact ? 64 : 108} shape="circle" />
      <AppText
        role="heading"
        variant={isCompact ? 'heading' : 'title'}
        align="center"
        style={{ marginTop: isCompact ? spacing.xs : spacing.lg }}
      >
        {title}
      </AppText>
      <AppText color={colors.secondary} align="center" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

interface EmptyStateProps extends HeroProps {
  action?: { label: string; icon?: IconName; onPress: () => void };
}

/** Grows to fill its parent. Put it in a scroll view, since large text can overflow. */
export function EmptyState({ action, ...heroProps }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <Hero {...heroProps} />
      {action && <Button {...action} />}
    </View>
  );
}

interface ErrorStateProps {
  title: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  title,
  message = 'Nothing has been lost. Try again in a moment.',
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon="warning"
      tone="danger"
      title={title}
      message={message}
      action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  hero: { alignSelf: 'stretch', alignItems: 'center', gap: 6, paddingBottom: spacing.sm },
  message: { maxWidth: 320 },
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
});
