import { type ReactElement, useEffect, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ErrorState } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useServices, useViews } from '@/contexts/AppContext';
import type { CameraProps } from '@/platform/media';

interface ViewfinderProps extends Omit<CameraProps, 'onReady' | 'onError'> {
  onReadyChange: (isReady: boolean) => void;
}

export function Viewfinder({ onReadyChange, ...cameraProps }: ViewfinderProps): ReactElement {
  const { Camera } = useViews();
  const { tasks } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => () => onReadyChange(false), [onReadyChange]);

  if (hasFailed) {
    return (
      <ScrollView contentContainerStyle={styles.failure}>
        <ErrorState
          title="The camera did not start"
          message="Close other apps that use it."
          onRetry={() => setHasFailed(false)}
        />
      </ScrollView>
    );
  }
  return (
    <Camera
      {...cameraProps}
      onReady={() => onReadyChange(true)}
      onError={(error) => {
        tasks.reportError(error, 'media.startCamera');
        onReadyChange(false);
        setHasFailed(true);
      }}
    />
  );
}

const styles = StyleSheet.create({
  failure: { flexGrow: 1, padding: spacing.lg },
});
