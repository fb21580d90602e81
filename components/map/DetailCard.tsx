import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText, Card, IconButton } from '@/components/ui';
import { shadows, spacing } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useIsCompact';

interface DetailCardProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
  tag?: ReactNode;
  /** The card's main button. */
  action?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** The card of the selected marker. Its buttons stay in view when the rest has to scroll. */
export function DetailCard({
  leading,
  title,
  subtitle,
  tag,
  action,
  onClose,
  children,
}: DetailCardProps): ReactElement {
  const isCompact = useIsCompact();
  const closeButton = (
    <IconButton icon="close" label="Close card" shape="square" onPress={onClose} />
  );
  return (
    <Card role="region" aria-label={title} style={[styles.card, isCompact && styles.compactCard]}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.row}>
          {!isCompact && leading}
          <View style={styles.fill}>
            <AppText role="heading" variant="cardTitle" numberOfLines={2}>
              {title}
            </AppText>
            <AppText variant="secondary" numberOfLines={isCompact ? 1 : 2}>
              {subtitle}
            </AppText>
          </View>
          {tag}
          {!action && closeButton}
        </View>
        {children}
      </ScrollView>
      {action && (
        <View style={styles.row}>
          <View style={styles.fill}>{action}</View>
          {closeButton}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, gap: spacing.sm + 2, boxShadow: shadows.floating },
  compactCard: { padding: spacing.md, gap: spacing.sm },
  content: { gap: spacing.sm + 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm + 2 },
  fill: { flex: 1 },
});
