import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Gradient, Icon, Touchable, type IconName } from '@/components/ui';
import { colors, radii, shadows, sizes, spacing } from '@/constants/theme';
import { usePlatform } from '@/contexts/AppContext';
import { useMessagesBadge } from '@/hooks/messaging/useMessagesBadge';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useTabBarOffset } from '@/hooks/useTabBarInset';

import { TabButton } from './TabButton';

const CAPTURE_SIZE = 60;
const COMPACT_CAPTURE_SIZE = 52;
const HALO_WIDTH = 6;

const TABS = {
  index: { label: 'Messages', icon: 'chatbubbles-outline', activeIcon: 'chatbubbles' },
  map: { label: 'Map', icon: 'map-outline', activeIcon: 'map' },
  roster: { label: 'Roster', icon: 'people-outline', activeIcon: 'people' },
  incidents: { label: 'Incidents', icon: 'flame-outline', activeIcon: 'flame' },
} satisfies Record<string, { label: string; icon: IconName; activeIcon: IconName }>;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { haptics } = usePlatform();
  const router = useRouter();
  const bottom = useTabBarOffset();
  const messagesBadge = useMessagesBadge();
  const isCompact = useIsCompact();
  const captureSize = (isCompact ? COMPACT_CAPTURE_SIZE : CAPTURE_SIZE) + 2 * HALO_WIDTH;
  const sideMargin = isCompact ? spacing.sm : spacing.lg;

  function renderTab(routeName: keyof typeof TABS): ReactElement {
    const { label, icon, activeIcon } = TABS[routeName];
    const route = state.routes.find(({ name }) => name === routeName);
    const isActive = route === state.routes[state.index];

    function selectTab(): void {
      haptics.playFeedback('selection');
      navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
      if (!isActive) navigation.navigate(routeName);
    }

    return (
      <TabButton
        label={label}
        icon={isActive ? activeIcon : icon}
        isActive={isActive}
        isCompact={isCompact}
        badge={routeName === 'index' ? messagesBadge : null}
        onPress={selectTab}
      />
    );
  }

  return (
    <View style={[styles.container, { paddingBottom: bottom, paddingHorizontal: sideMargin }]}>
      <Gradient name="fade" direction="vertical" style={styles.fade} />
      <View role="tablist" style={styles.bar}>
        {renderTab('index')}
        {renderTab('map')}
        <View style={{ width: captureSize - 2 * HALO_WIDTH }} />
        {renderTab('roster')}
        {renderTab('incidents')}
      </View>
      <Touchable
        aria-label="Capture"
        onPress={() => router.navigate('/capture')}
        style={[styles.halo, { width: captureSize, height: captureSize }]}
      >
        <Gradient name="capture" style={styles.capture}>
          <Icon name="camera" size={28} color={colors.title} />
        </Gradient>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: sizes.tabBarRise,
    pointerEvents: 'box-none',
  },
  bar: {
    height: sizes.tabBar,
    flexDirection: 'row',
    paddingHorizontal: 2,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.tabBar,
    boxShadow: shadows.floating,
  },
  halo: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    padding: HALO_WIDTH,
    borderRadius: radii.round,
    backgroundColor: colors.captureHalo,
  },
  capture: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
