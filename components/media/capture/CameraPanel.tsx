import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, SegmentedControl } from '@/components/ui';
import { colors, radii, spacing } from '@/constants/theme';
import type { CaptureControl } from '@/hooks/media/useCapture';
import type { CaptureLocation } from '@/hooks/media/useCaptureLocation';
import { useCapturePermission } from '@/hooks/media/useCapturePermission';
import type { MediaType } from '@/services/api/schema';

import { MediaScreen } from '../MediaScreen';
import { PinTag } from '../PinTag';

import { CaptureNotice } from './CaptureNotice';
import { RecordingTimer } from './RecordingTimer';
import { ShutterButton } from './ShutterButton';
import { Viewfinder } from './Viewfinder';

const MODES = [
  { value: 'photo', label: 'Photo' },
  { value: 'video', label: 'Video' },
] as const;

interface CameraPanelProps {
  /** False releases the camera, while another screen covers this one. */
  isActive: boolean;
  capture: CaptureControl;
  location: CaptureLocation;
  onClose: () => void;
}

export function CameraPanel({
  isActive,
  capture,
  location,
  onClose,
}: CameraPanelProps): ReactElement {
  const microphone = useCapturePermission('microphone');
  const [mode, setMode] = useState<MediaType>('photo');
  const [isFrontCamera, setIsFrontCamera] = useState(false);
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [isReady, setIsReady] = useState(false);
  const { isBusy, recordingStartedAtMs } = capture;
  const isRecording = recordingStartedAtMs !== null;

  return (
    <MediaScreen>
      <View style={styles.topBar}>
        <IconButton icon="close" label="Close" disabled={isBusy} onPress={onClose} />
        {isRecording ? (
          <RecordingTimer startedAtMs={recordingStartedAtMs} />
        ) : (
          <PinTag
            position={location.position}
            label="Location"
            missingLabel={location.access === 'available' ? 'Finding location…' : 'No location'}
          />
        )}
        <IconButton
          icon={isFlashOn ? 'flash' : 'flash-off'}
          label="Flash"
          role="switch"
          aria-checked={isFlashOn}
          variant={isFlashOn ? 'selected' : 'surface'}
          onPress={() => setIsFlashOn(!isFlashOn)}
        />
      </View>

      <View style={styles.viewfinder}>
        {isActive && (
          <Viewfinder
            key={mode}
            ref={capture.cameraRef}
            mode={mode}
            facing={isFrontCamera ? 'front' : 'back'}
            isFlashOn={isFlashOn}
            isMuted={mode === 'photo' || microphone.permission !== 'granted'}
            onReadyChange={setIsReady}
          />
        )}
        {!isBusy && (
          <View style={styles.notice}>
            <CaptureNotice
              errorText={capture.errorText}
              microphone={mode === 'video' ? microphone : null}
              location={location}
            />
          </View>
        )}
      </View>

      <View style={styles.modes}>
        <SegmentedControl
          label="Camera mode"
          options={MODES}
          value={mode}
          onChange={setMode}
          disabled={isBusy}
          segmentColor={colors.card}
        />
      </View>
      <View style={styles.controls}>
        <IconButton
          icon="images"
          label="Choose from library"
          disabled={isBusy}
          onPress={() => capture.start('library')}
        />
        <ShutterButton
          mode={mode}
          isRecording={isRecording}
          isBusy={isBusy && !isRecording}
          disabled={!isReady && !isRecording}
          onPress={isRecording ? capture.stopRecording : () => capture.start(mode)}
        />
        <IconButton
          icon="camera-reverse"
          label={isFrontCamera ? 'Switch to back camera' : 'Switch to front camera'}
          disabled={isBusy}
          onPress={() => setIsFrontCamera(!isFrontCamera)}
        />
      </View>
    </MediaScreen>
  );
}

const styles = StyleSheet.create({
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  viewfinder: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  notice: { position: 'absolute', left: spacing.md, right: spacing.md, bottom: spacing.md },
  modes: { width: 208, alignSelf: 'center', paddingTop: spacing.md },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xxxl,
    paddingVertical: spacing.md,
  },
});
