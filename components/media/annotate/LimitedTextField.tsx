import type { ComponentProps, ReactElement } from 'react';

import { AppText, TextField } from '@/components/ui';
import { colors, fontScaleLimits, tones } from '@/constants/theme';
import { formatCount } from '@/services/format';
import { countCharacters } from '@/services/messaging/messageRules';

interface LimitedTextFieldProps extends ComponentProps<typeof TextField> {
  value: string;
  /** In code points. `maxLength` counts UTF-16 units, and would cut pasted text without a word. */
  characterLimit: number;
}

export function LimitedTextField({
  characterLimit,
  ...fieldProps
}: LimitedTextFieldProps): ReactElement {
  const characterCount = countCharacters(fieldProps.value);
  const excessCount = characterCount - characterLimit;
  return (
    <TextField
      {...fieldProps}
      error={
        excessCount > 0 ? `Too long. Remove ${formatCount(excessCount, 'character')}.` : undefined
      }
      trailing={
        <AppText
          variant="caption"
          color={excessCount > 0 ? tones.danger.text : colors.secondary}
          maxFontSizeMultiplier={fontScaleLimits.chrome}
        >
          {characterCount}/{characterLimit}
        </AppText>
      }
    />
  );
}
