import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui';
import { colors, mapColors } from '@/constants/theme';
import { useThumbnailUri } from '@/hooks/media/useMediaItem';
import type { MediaItem } from '@/services/api/schema';

import { MediaImage } from './MediaImage';

interface MediaThumbnailProps {
  item: MediaItem;
  size: number;
  onLoad?: () => void;
}

/** A square crop for a marker or a card. An icon stands in until the image has loaded. */
export function MediaThumbnail({ item, size, onLoad }: MediaThumbnailProps): ReactElement {
  const { data: uri } = useThumbnailUri(item);
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <Icon
        name={item.type === 'video' ? 'videocam' : 'image'}
        size={size / 2}
        color={colors.title}
      />
      {!!uri && <MediaImage uri={uri} contentFit="cover" onDisplay={onLoad} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: mapColors.media,
  },
});
