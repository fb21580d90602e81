import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/ui';
import { colors } from '@/constants/theme';

/** The near-black page, inside the safe area, that Capture, Annotate and the viewer share. */
export function MediaScreen({ children }: { children?: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Screen style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.backgroundDeep },
});
