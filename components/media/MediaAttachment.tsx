import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, type IconName, Touchable } from '@/components/ui';
import { colors, mapColors, radii, spacing, tones } from '@/constants/theme';
import { useMediaItem, useThumbnailUri } from '@/hooks/media/useMediaItem';
import type { MediaItem } from '@/services/api/schema';
import { getItemSize } from '@/services/media/annotationShapes';
import { describeItem, formatClipTime, MEDIA_TYPE_NAMES } from '@/services/media/mediaText';

import { MediaBadge } from './MediaBadge';
import { MediaImage } from './MediaImage';
import { VideoAnnotations } from './VideoAnnotations';

export const ATTACHMENT_WIDTH = 200;
/** Leaves room for the play button above the badges. */
const MIN_HEIGHT = 132;
const MAX_HEIGHT = 268;

interface MediaAttachmentProps {
  mediaId: string;
  /** Null makes the component look the item up. */
  media: MediaItem | null;
}

/** The picture in a message bubble. It opens the viewer. */
export function MediaAttachment({ mediaId, media }: MediaAttachmentProps): ReactElement {
  const router = useRouter();
  const { data: storedItem } = useMediaItem(mediaId, media === null);
  const item = media ?? storedItem;
  const locationText = item?.lat === null ? 'no location' : 'pinned on the map';
  return (
    <Touchable
      aria-label={item ? `${describeItem(item)}, ${locationText}` : 'Open attachment'}
      onPress={() => router.push(`/media/${mediaId}`)}
      style={[styles.frame, { height: item ? getFrameHeight(item) : MIN_HEIGHT }]}
    >
      {item ? <Preview item={item} /> : <Placeholder icon="image" text="Attachment" />}
    </Touchable>
  );
}

/** The picture is never cropped, since that could cut off what an arrow points at. */
function getFrameHeight(item: MediaItem): number {
  const { width, height } = getItemSize(item);
  return Math.min(MAX_HEIGHT, Math.max(MIN_HEIGHT, (ATTACHMENT_WIDTH * height) / width));
}

function Preview({ item }: { item: MediaItem }): ReactElement {
  const { data: uri, isPending } = useThumbnailUri(item);
  const isVideo = item.type === 'video';
  const typeName = MEDIA_TYPE_NAMES[item.type];
  return (
    <>
      {uri ? (
        <>
          <MediaImage uri={uri} />
          <VideoAnnotations item={item} />
          {isVideo && (
            <View style={styles.playButton}>
              <Icon name="play" size={24} color={colors.title} />
            </View>
          )}
        </>
      ) : (
        <Placeholder
          icon={isVideo ? 'videocam' : 'image'}
          text={isPending ? typeName : 'Tap to open'}
        />
      )}
      <View style={styles.badges}>
        {item.lat === null ? (
          <MediaBadge
            icon="location-outline"
            iconColor={tones.attention.text}
            label="No location"
          />
        ) : (
          <MediaBadge icon="location" iconColor={tones.good.text} label="Pinned" />
        )}
        {isVideo && !!item.durationMs && (
          <MediaBadge icon="videocam" label={formatClipTime(item.durationMs)} />
        )}
      </View>
    </>
  );
}

function Placeholder({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.placeholder}>
      <Icon name={icon} size={28} color={colors.secondary} />
      <AppText variant="caption">{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: ATTACHMENT_WIDTH,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: colors.backgroundDeep,
  },
  placeholder: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.xl },
  playButton: {
    padding: spacing.md,
    borderRadius: radii.round,
    backgroundColor: mapColors.labelBackground,
  },
  badges: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
