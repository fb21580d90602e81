import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/theme';

import { Gradient } from './Gradient';

/** Keeps the focused field and the button under it above the keyboard. */
const KEYBOARD_CLEARANCE = sizes.button + 2 * spacing.xxl;

interface CenteredPageProps {
  /** Floats at the top left, such as a Back button. */
  cornerControl?: ReactNode;
  children: ReactNode;
}

/** A scrolling page without a header, its content a little above the middle. */
export function CenteredPage({ cornerControl, children }: CenteredPageProps): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingTop = insets.top + spacing.lg;
  return (
    <Gradient name="page" direction="vertical" style={styles.page}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.scrollContent,
          { paddingTop, paddingBottom: insets.bottom + spacing.lg },
        ]}
      >
        <View style={styles.spaceAbove} />
        <View style={styles.content}>{children}</View>
        <View style={styles.spaceBelow} />
        {cornerControl && <View style={[styles.corner, { top: paddingTop }]}>{cornerControl}</View>}
      </KeyboardAwareScrollView>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  scrollContent: { flexGrow: 1, paddingHorizontal: spacing.xl },
  content: { width: '100%', maxWidth: 420, alignSelf: 'center', gap: spacing.lg },
  spaceAbove: { flexGrow: 1 },
  spaceBelow: { flexGrow: 3 },
  corner: { position: 'absolute', left: spacing.xl },
});
