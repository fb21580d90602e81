import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, type ReactElement, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { colors } from '@/constants/theme';

interface OverlayProps {
  isVisible: boolean;
  label: string;
  /** Called for a tap on the scrim, for Android's back button and when the screen is left. */
  onClose: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The modal window and scrim under a sheet or a dialog. */
export function Overlay({
  isVisible,
  label,
  onClose,
  style,
  children,
}: OverlayProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const navigation = use(NavigationContext);
  // A modal would otherwise stay above the conversation that a tapped notification opens.
  useEffect(
    () => (isVisible ? navigation?.addListener('blur', () => onClose()) : undefined),
    [isVisible, navigation, onClose],
  );

  return (
    <Modal
      visible={isVisible}
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.fill}>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.scrim} />
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          style={[styles.fill, style]}
        >
          {children}
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { ...StyleSheet.absoluteFillObject, backgroundColor: colors.scrim },
});
