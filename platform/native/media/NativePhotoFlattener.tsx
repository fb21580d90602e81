import { type ReactElement, useRef } from 'react';
import { Image, PixelRatio, StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { PhotoFlattenerProps, TemporaryFile } from '@/platform/media';

import { JPEG_QUALITY } from './images';
import { createEmptyFile, describeFile } from './temporaryFiles';

function waitForFrame(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => resolve()));
}

export function NativePhotoFlattener({
  photo,
  children,
  onFlatten,
  onError,
}: PhotoFlattenerProps): ReactElement {
  const viewRef = useRef<View>(null);
  const hasStartedRef = useRef(false);
  // view-shot captures at the view's size, so one device pixel is one pixel of the photo.
  const size = {
    width: photo.widthPx / PixelRatio.get(),
    height: photo.heightPx / PixelRatio.get(),
  };

  async function captureView(): Promise<TemporaryFile> {
    // onLoad precedes the frame that draws the image.
    await waitForFrame();
    await waitForFrame();
    const base64 = await captureRef(viewRef, {
      format: 'jpg',
      quality: JPEG_QUALITY,
      // With `tmpfile`, Android can write the photo to external storage.
      result: 'base64',
      // The default on iOS returns a blank image for a view that is larger than the screen.
      useRenderInContext: true,
    });
    const file = createEmptyFile('jpg');
    file.write(base64, { encoding: 'base64' });
    return describeFile(file.uri);
  }

  function handleLoad(): void {
    if (hasStartedRef.current) return;
    hasStartedRef.current = true;
    captureView().then(onFlatten, onError);
  }

  return (
    <View style={styles.hidden} aria-hidden>
      <View ref={viewRef} collapsable={false} style={size}>
        <Image
          source={{ uri: photo.uri }}
          style={size}
          fadeDuration={0}
          resizeMethod="none"
          onLoad={handleLoad}
          onError={({ nativeEvent }) => onError(new Error(String(nativeEvent.error)))}
        />
        <View style={StyleSheet.absoluteFill}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A capture starts at the inner view, so the opacity of this one does not reach the image.
  hidden: { position: 'absolute', top: 0, left: 0, opacity: 0, pointerEvents: 'none' },
});
