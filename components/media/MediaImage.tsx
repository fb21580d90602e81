import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

interface MediaImageProps extends Pick<
  ImageProps,
  'contentFit' | 'allowDownscaling' | 'onDisplay' | 'onError'
> {
  uri: string;
}

/** Fills its parent. expo-image's default policy would keep a plaintext copy on disk. */
export function MediaImage({ uri, ...imageProps }: MediaImageProps): ReactElement {
  return (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      cachePolicy="none"
      contentFit="contain"
      style={styles.image}
      {...imageProps}
    />
  );
}

const styles = StyleSheet.create({
  image: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
});
