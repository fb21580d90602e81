import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SaveFailureBanner } from '@/components/status/SaveFailureBanner';
import {
  AppText,
  Chip,
  ConfirmDialog,
  IconTile,
  Row,
  RowGroup,
  SectionLabel,
} from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useServices } from '@/contexts/AppContext';
import { UPDATE_QUEUES, useFailedUpdateCount } from '@/hooks/settings/useFailedUpdates';
import { useCommand } from '@/hooks/useCommand';
import { formatCount } from '@/services/format';

export function FailedUpdatesSection(): ReactElement | null {
  const count = useFailedUpdateCount();
  const { queues } = useServices();
  const { runCommand, hasFailed } = useCommand();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  function retryUpdates(): void {
    runCommand(() => Promise.all(UPDATE_QUEUES.map((queue) => queues.retryFailedItems(queue))));
  }

  function deleteUpdates(): void {
    setIsConfirmingDelete(false);
    runCommand(() => Promise.all(UPDATE_QUEUES.map((queue) => queues.deleteFailedItems(queue))));
  }

  if (count === 0) return null;
  return (
    <>
      <SectionLabel>Not sent</SectionLabel>
      <RowGroup>
        <Row
          title={formatCount(count, 'update')}
          leading={<IconTile icon="cloud-upload" tone="danger" />}
          subtitle={
            <>
              <AppText variant="caption">
                The server refused an acknowledgement, status, setting or position.
              </AppText>
              <View style={styles.actions}>
                <Chip label="Retry" icon="refresh" onPress={retryUpdates} />
                <Chip
                  label="Delete"
                  icon="trash-outline"
                  tone="danger"
                  onPress={() => setIsConfirmingDelete(true)}
                />
              </View>
            </>
          }
        />
        {hasFailed && <SaveFailureBanner isFlush />}
      </RowGroup>
      <ConfirmDialog
        isVisible={isConfirmingDelete}
        icon="trash"
        tone="danger"
        title={`Delete ${formatCount(count, 'update')}?`}
        message="Command will never receive what you delete."
        confirmLabel="Delete updates"
        onConfirm={deleteUpdates}
        onCancel={() => setIsConfirmingDelete(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
