import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, CountBadge, Icon, Touchable, type IconName } from '@/components/ui';
import { colors } from '@/constants/theme';
import type { MessagesBadge } from '@/hooks/messaging/useMessagesBadge';

interface TabButtonProps {
  label: string;
  icon: IconName;
  isActive: boolean;
  isCompact: boolean;
  badge: MessagesBadge | null;
  onPress: () => void;
}

export function TabButton({
  label,
  icon,
  isActive,
  isCompact,
  badge,
  onPress,
}: TabButtonProps): ReactElement {
  const color = isActive ? colors.link : colors.secondary;
  return (
    <Touchable
      role="tab"
      aria-label={badge ? `${label}, ${badge.description}` : label}
      aria-selected={isActive}
      // Tab labels cannot grow, so iOS shows them enlarged on a long press, as in its own tab bars.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon name={icon} size={24} color={color} />
        {badge && <CountBadge count={badge.count} tone={badge.tone} style={styles.badge} />}
      </View>
      <AppText
        variant="caption"
        color={color}
        allowFontScaling={false}
        style={isCompact ? styles.compactLabel : styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  badge: { position: 'absolute', top: -8, left: 14 },
  label: { fontSize: 11.5 },
  compactLabel: { fontSize: 10.5 },
});
