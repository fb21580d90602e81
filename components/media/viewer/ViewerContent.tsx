import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Banner, Card, Icon, ProgressBar } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';
import { useViews } from '@/contexts/AppContext';
import { useMediaFile } from '@/hooks/media/useMediaFile';
import { useThumbnailUri } from '@/hooks/media/useMediaItem';
import { usePlayback } from '@/hooks/media/usePlayback';
import { useIsOffline } from '@/hooks/useIsOffline';
import type { MediaItem } from '@/services/api/schema';
import { getItemSize } from '@/services/media/annotationShapes';
import { describeItem, formatFileSize } from '@/services/media/mediaText';

import { MediaImage } from '../MediaImage';
import { PlaybackBar } from '../PlaybackBar';
import { VideoAnnotations } from '../VideoAnnotations';

import { ZoomableView } from './ZoomableView';

/** The thumbnail stands in until the file is on the phone, and when it cannot be fetched. */
export function ViewerContent({ item }: { item: MediaItem }): ReactElement {
  const { VideoPlayer } = useViews();
  const { data: thumbnailUri } = useThumbnailUri(item);
  const { file, retry } = useMediaFile(item.id);
  const playback = usePlayback();
  const [isPhotoDamaged, setIsPhotoDamaged] = useState(false);
  const isVideo = item.type === 'video';
  const uri = file.status === 'ready' ? file.uri : null;
  return (
    <>
      <View style={styles.picture}>
        <ZoomableView label={describeItem(item)} contentSize={getItemSize(item)}>
          {!!thumbnailUri && <MediaImage uri={thumbnailUri} />}
          {!thumbnailUri && !uri && (
            <Icon name={isVideo ? 'videocam' : 'image'} size={72} color={colors.raised} />
          )}
          {uri && isVideo && <VideoPlayer uri={uri} {...playback.playerProps} />}
          {uri && !isVideo && (
            <MediaImage
              uri={uri}
              allowDownscaling={false}
              onError={() => setIsPhotoDamaged(true)}
            />
          )}
          <VideoAnnotations item={item} />
        </ZoomableView>
        {file.status === 'loading' && <DownloadProgress item={item} fraction={file.fraction} />}
      </View>
      {uri && isVideo && <PlaybackBar playback={playback} durationMs={item.durationMs ?? 0} />}
      {isPhotoDamaged && (
        <Banner
          tone="danger"
          icon="alert-circle"
          message="This photo is damaged and can’t be shown in full."
          style={styles.status}
        />
      )}
      {file.status === 'failed' && (
        <DownloadFailure item={item} isGone={file.isGone} onRetry={retry} />
      )}
    </>
  );
}

function DownloadProgress({ item, fraction }: { item: MediaItem; fraction: number }): ReactElement {
  return (
    <Card style={styles.progress}>
      <View style={styles.progressText}>
        <AppText variant="label">Loading {item.type}</AppText>
        <AppText variant="secondary">
          {Math.floor(fraction * 100)}% of {formatFileSize(item.sizeBytes)}
        </AppText>
      </View>
      <ProgressBar label="Download progress" fraction={fraction} color={colors.focus} />
    </Card>
  );
}

interface DownloadFailureProps {
  item: MediaItem;
  isGone: boolean;
  onRetry: () => void;
}

function DownloadFailure({ item, isGone, onRetry }: DownloadFailureProps): ReactElement {
  const isOffline = useIsOffline();
  if (isGone) {
    return (
      <Banner
        icon="eye-off"
        message={`You no longer have access to this ${item.type}.`}
        style={styles.status}
      />
    );
  }
  return (
    <Banner
      tone={isOffline ? 'neutral' : 'danger'}
      icon={isOffline ? 'cloud-offline' : 'alert-circle'}
      message={
        isOffline
          ? `Offline. The full ${item.type} loads when you reconnect.`
          : `The full ${item.type} did not load.`
      }
      action={{ label: 'Retry', onPress: onRetry }}
      style={styles.status}
    />
  );
}

const styles = StyleSheet.create({
  status: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
  picture: { flex: 1 },
  // Over the picture, which then keeps its size when the download ends.
  progress: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.lg,
    right: spacing.lg,
    gap: spacing.sm,
    padding: spacing.md,
  },
  progressText: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
