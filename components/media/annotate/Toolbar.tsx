import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, type IconName } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { usePlatform } from '@/contexts/AppContext';
import type { AnnotationKind } from '@/services/api/schema';

import { MediaBadge } from '../MediaBadge';

const TOOL_ORDER: AnnotationKind[] = ['freehand', 'arrow', 'label'];

const TOOLS: Record<AnnotationKind, { icon: IconName; label: string; hint: string }> = {
  freehand: { icon: 'brush', label: 'Draw', hint: 'Draw with your finger' },
  arrow: { icon: 'arrow-forward', label: 'Arrow', hint: 'Drag to point an arrow' },
  label: { icon: 'text', label: 'Label', hint: 'Tap to place a label' },
};

interface ToolbarProps {
  tool: AnnotationKind;
  canUndo: boolean;
  onToolChange: (tool: AnnotationKind) => void;
  onUndo: () => void;
  onClose: () => void;
}

export function Toolbar({
  tool,
  canUndo,
  onToolChange,
  onUndo,
  onClose,
}: ToolbarProps): ReactElement {
  const { haptics } = usePlatform();
  return (
    <View style={styles.toolbar}>
      <IconButton icon="close" label="Close" onPress={onClose} />
      <View role="radiogroup" aria-label="Tool" style={styles.tools}>
        {TOOL_ORDER.map((kind) => (
          <IconButton
            key={kind}
            role="radio"
            aria-checked={kind === tool}
            icon={TOOLS[kind].icon}
            label={TOOLS[kind].label}
            variant={kind === tool ? 'selected' : 'surface'}
            onPress={() => {
              haptics.playFeedback('selection');
              onToolChange(kind);
            }}
          />
        ))}
      </View>
      <IconButton icon="arrow-undo" label="Undo" disabled={!canUndo} onPress={onUndo} />
    </View>
  );
}

/** Floats at the bottom of its parent. */
export function ToolHint({
  tool,
  isFull,
}: {
  tool: AnnotationKind;
  isFull: boolean;
}): ReactElement {
  return (
    <View style={styles.hint}>
      <MediaBadge
        icon={isFull ? 'arrow-undo' : TOOLS[tool].icon}
        label={isFull ? 'Undo a mark to add another' : TOOLS[tool].hint}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  tools: { flexDirection: 'row', gap: spacing.sm },
  hint: { position: 'absolute', bottom: spacing.md, alignSelf: 'center', pointerEvents: 'none' },
});
