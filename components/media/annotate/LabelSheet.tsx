import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet, Button } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { MAX_LABEL_LENGTH } from '@/services/media/limits';
import { countCharacters } from '@/services/messaging/messageRules';

import { LimitedTextField } from './LimitedTextField';

interface LabelSheetProps {
  onSubmit: (text: string) => void;
  onClose: () => void;
}

export function LabelSheet({ onSubmit, onClose }: LabelSheetProps): ReactElement {
  const [text, setText] = useState('');
  const isValid = text.trim() !== '' && countCharacters(text) <= MAX_LABEL_LENGTH;

  function submit(): void {
    if (!isValid) return;
    onSubmit(text);
    onClose();
  }

  return (
    <BottomSheet isVisible title="Add a label" onClose={onClose}>
      <View style={styles.form}>
        <LimitedTextField
          label="Label text"
          isLabelHidden
          placeholder="Side C, 2nd floor"
          autoFocus
          returnKeyType="done"
          characterLimit={MAX_LABEL_LENGTH}
          value={text}
          onChangeText={setText}
          onSubmitEditing={submit}
        />
        <Button label="Add label" disabled={!isValid} onPress={submit} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
});
