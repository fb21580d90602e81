import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, RowGroup, SectionLabel } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { IncidentNote } from '@/services/api/schema';
import { formatTimestamp } from '@/services/format';

interface NoteListProps {
  /** Oldest first. The list shows the newest first. */
  notes: readonly IncidentNote[];
  nowMs: number;
}

export function NoteList({ notes, nowMs }: NoteListProps): ReactElement {
  return (
    <>
      <SectionLabel>Dispatch notes</SectionLabel>
      <RowGroup>
        {notes.length === 0 && (
          <AppText variant="secondary" style={styles.note}>
            No notes from dispatch
          </AppText>
        )}
        {notes
          .map(({ text, createdAt }, index) => (
            <View key={index} accessible style={styles.note}>
              <AppText variant="caption">{formatTimestamp(createdAt, nowMs)}</AppText>
              <AppText selectable>{text}</AppText>
            </View>
          ))
          .reverse()}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  note: { gap: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
