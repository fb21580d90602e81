import { type ReactElement, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { OfflineBanner } from '@/components/status/OfflineBanner';
import { Banner } from '@/components/ui';
import { annotationColors, spacing } from '@/constants/theme';
import { useViews } from '@/contexts/AppContext';
import { useScreenOffset } from '@/contexts/ScreenOffsetContext';
import { useDraftExit } from '@/hooks/media/useDraftExit';
import { usePlayback } from '@/hooks/media/usePlayback';
import { useShareDraft } from '@/hooks/media/useShareDraft';
import { useGoBack } from '@/hooks/useGoBack';
import { useIsCompact } from '@/hooks/useIsCompact';
import type { AnnotationPoint, AnnotationShape } from '@/services/api/schema';
import { createLabelShape } from '@/services/media/annotationShapes';
import { MAX_SHAPE_COUNT } from '@/services/media/limits';
import type { MediaDraft } from '@/services/media/types';

import { AnnotationOverlay } from '../AnnotationOverlay';
import { FittedFrame } from '../FittedFrame';
import { MediaImage } from '../MediaImage';
import { MediaScreen } from '../MediaScreen';
import { PinTag } from '../PinTag';
import { PlaybackBar } from '../PlaybackBar';

import { ColorPicker } from './ColorPicker';
import { DiscardDialog } from './DiscardDialog';
import { DrawingSurface } from './DrawingSurface';
import { LabelSheet } from './LabelSheet';
import { ShareForm, type ShareTarget } from './ShareForm';
import { Toolbar, ToolHint } from './Toolbar';

interface AnnotateScreenProps {
  draft: MediaDraft;
  initialTarget: ShareTarget;
  onShare: (conversationId: string) => void;
}

export function AnnotateScreen({
  draft,
  initialTarget,
  onShare,
}: AnnotateScreenProps): ReactElement {
  const { PhotoFlattener, VideoPlayer } = useViews();
  const goBack = useGoBack();
  const isCompact = useIsCompact();
  const screenOffset = useScreenOffset();
  const [tool, setTool] = useState<AnnotationShape['kind']>('arrow');
  const [color, setColor] = useState<string>(annotationColors.yellow);
  const [shapes, setShapes] = useState<AnnotationShape[]>([]);
  const [labelPoint, setLabelPoint] = useState<AnnotationPoint | null>(null);
  const playback = usePlayback();
  const sharing = useShareDraft(draft);
  const exit = useDraftExit(draft, sharing, onShare);
  const { image, video, position } = draft;
  const imageSize = useMemo(() => ({ width: image.widthPx, height: image.heightPx }), [image]);
  const isFull = shapes.length >= MAX_SHAPE_COUNT;
  const { flatteningJob } = sharing;

  function addShape(shape: AnnotationShape | null): void {
    if (shape) setShapes((previousShapes) => [...previousShapes, shape]);
  }

  return (
    <MediaScreen>
      {flatteningJob && (
        <PhotoFlattener
          photo={image}
          onFlatten={flatteningJob.onFlatten}
          onError={flatteningJob.onError}
        >
          <AnnotationOverlay shapes={flatteningJob.shapes} imageSize={imageSize} />
        </PhotoFlattener>
      )}
      <Toolbar
        tool={tool}
        canUndo={shapes.length > 0 && !sharing.isBusy}
        onToolChange={setTool}
        onUndo={() => setShapes(shapes.slice(0, -1))}
        onClose={goBack}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={screenOffset}
        style={styles.body}
      >
        <FittedFrame contentSize={imageSize}>
          {(frameSize) => (
            <>
              <MediaImage uri={image.uri} />
              {video && <VideoPlayer uri={video.file.uri} {...playback.playerProps} />}
              <AnnotationOverlay shapes={shapes} imageSize={imageSize} />
              <DrawingSurface
                size={frameSize}
                tool={tool}
                color={color}
                shapeCount={shapes.length}
                isEnabled={!isFull && !sharing.isBusy}
                onStroke={addShape}
                onLabelPoint={setLabelPoint}
              />
              {(isFull || !shapes.some(({ kind }) => kind === tool)) && (
                <ToolHint tool={tool} isFull={isFull} />
              )}
            </>
          )}
        </FittedFrame>
        {video && <PlaybackBar playback={playback} durationMs={video.durationMs} />}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.panel}
          contentContainerStyle={styles.panelContent}
        >
          <View style={styles.colorRow}>
            <ColorPicker color={color} onChange={setColor} />
            <PinTag
              position={position && isCompact ? { ...position, accuracyM: null } : position}
              label="Pinned"
            />
          </View>
          {sharing.errorText ? (
            <Banner tone="danger" icon="alert-circle" message={sharing.errorText} />
          ) : (
            <OfflineBanner message="Offline. Sends when you reconnect." />
          )}
          <ShareForm
            initialTarget={initialTarget}
            isBusy={sharing.isBusy}
            onShare={(options) => sharing.share({ ...options, shapes })}
          />
        </ScrollView>
      </KeyboardAvoidingView>
      {labelPoint && (
        <LabelSheet
          onSubmit={(text) => addShape(createLabelShape(text, color, labelPoint))}
          onClose={() => setLabelPoint(null)}
        />
      )}
      <DiscardDialog type={video ? 'video' : 'photo'} exit={exit} />
    </MediaScreen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  panel: { flexGrow: 0, maxHeight: '65%' },
  panelContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  colorRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
