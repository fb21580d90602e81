import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, fontScaleLimits, motion, radii, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

const ENTRY_OFFSET = 120;
const CLOSE_DRAG_DISTANCE = 80;
const DRAG_START_DISTANCE = 10;

interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Gives the sheet its full height and leaves scrolling to `children`, such as a FlashList. */
  hasOwnList?: boolean;
  children: ReactNode;
}

export function BottomSheet({ isVisible, ...panelProps }: BottomSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Overlay
      isVisible={isVisible}
      label={panelProps.title}
      onClose={panelProps.onClose}
      style={[styles.overlay, { paddingTop: insets.top + spacing.xxxl }]}
    >
      <SheetPanel {...panelProps} />
    </Overlay>
  );
}

function SheetPanel({
  title,
  subtitle,
  onClose,
  hasOwnList = false,
  children,
}: Omit<BottomSheetProps, 'isVisible'>): ReactElement {
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, { duration: motion.transitionMs })), [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(DRAG_START_DISTANCE)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > CLOSE_DRAG_DISTANCE) onClose();
      else offset.set(withTiming(0, { duration: motion.transitionMs }));
    });

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[
        styles.panel,
        hasOwnList && styles.fill,
        { paddingBottom: insets.bottom },
        offsetStyle,
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.header}>
          <View style={styles.handle} />
          <View style={styles.titleRow}>
            <View style={styles.fill}>
              <AppText
                role="heading"
                variant="heading"
                numberOfLines={2}
                maxFontSizeMultiplier={fontScaleLimits.chrome}
              >
                {title}
              </AppText>
              {!!subtitle && (
                <AppText
                  variant="secondary"
                  numberOfLines={2}
                  maxFontSizeMultiplier={fontScaleLimits.chrome}
                >
                  {subtitle}
                </AppText>
              )}
            </View>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
        </View>
      </GestureDetector>
      {hasOwnList ? (
        <View style={styles.listContent}>{children}</View>
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end' },
  fill: { flex: 1 },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.background,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
  },
  header: { paddingLeft: spacing.xl, paddingRight: spacing.lg, paddingBottom: spacing.md },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.sm + 2,
    borderRadius: radii.round,
    backgroundColor: colors.inputBorder,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  listContent: { flex: 1, paddingHorizontal: spacing.lg },
});
