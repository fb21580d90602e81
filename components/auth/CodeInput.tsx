import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/ui';
import { colors, fontScaleLimits, radii, spacing, tones } from '@/constants/theme';

export const CODE_LENGTH = 6;

const COMPLETE_CODE = /(?<!\d)\d{3}[\s-]?\d{3}(?!\d)/;

/**
 * The digits to keep after an edit. A paste is appended to `previousCode` by the text field and can
 * include words, so a complete code in the added text replaces what was there.
 */
export function extractCode(text: string, previousCode: string): string {
  const addedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const codeText = COMPLETE_CODE.exec(addedText)?.[0] ?? text;
  return codeText.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One transparent text field lies over the boxes, so paste and autofill work as in any field. */
export function CodeInput({ code, isInvalid, onChange }: CodeInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(code.length, CODE_LENGTH - 1);
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isFocused && index === activeIndex && styles.activeBox,
              isInvalid && styles.invalidBox,
            ]}
          >
            <AppText variant="title" maxFontSizeMultiplier={fontScaleLimits.chrome}>
              {code[index]}
            </AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="6-digit code"
        value={code}
        onChangeText={(text) => onChange(extractCode(text, code))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance="dark"
        caretHidden
        selection={{ start: code.length }}
        selectionColor={colors.transparent}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  activeBox: { borderColor: colors.focus },
  invalidBox: { borderColor: tones.danger.text },
  // iOS does not deliver touches to a view with an opacity of 0.01 or less.
  input: { ...StyleSheet.absoluteFillObject, opacity: 0.02, color: colors.transparent },
});
