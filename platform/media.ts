import type { ComponentType, ReactNode, Ref } from 'react';

export type CaptureDevice = 'camera' | 'microphone';

/** `denied` means that only system settings can grant access. */
export type CapturePermission = 'undetermined' | 'denied' | 'granted';

/** A plaintext file in the app's temporary storage. Its creator deletes it after use. */
export interface TemporaryFile {
  uri: string;
  sizeBytes: number;
}

/** An upright JPEG without metadata. */
export interface ImageFile extends TemporaryFile {
  widthPx: number;
  heightPx: number;
}

export interface VideoDetails {
  /** The upright size, after the rotation that the container asks for. */
  widthPx: number;
  heightPx: number;
  durationMs: number;
  firstFrame: ImageFile;
}

export interface LibraryItem {
  type: 'photo' | 'video';
  file: TemporaryFile;
  /** Where the item's own metadata says it was recorded. */
  position: { lat: number; lon: number } | null;
  /** When the item's own metadata says it was recorded, in Unix milliseconds. */
  recordedAtMs: number | null;
}

export interface FileUpload {
  url: string;
  headers: Record<string, string>;
  /** Sent unchanged as the body of a POST request. */
  body: TemporaryFile;
  signal: AbortSignal;
  onProgress(sentBytes: number): void;
}

export interface FileUploadResponse {
  status: number;
  headers: Record<string, string>;
  bodyText: string;
}

export interface TemporaryFiles {
  /** Creates a file from the bytes that `produce` appends. Leaves no file when `produce` rejects. */
  writeFile(
    extension: string,
    produce: (append: (bytes: Uint8Array) => void) => Promise<void>,
  ): Promise<TemporaryFile>;
  /** Returns fewer than `maxBytes` bytes only at the end of the file. */
  readChunk(file: TemporaryFile, offset: number, maxBytes: number): Promise<Uint8Array>;
  /** Does nothing when the file does not exist. */
  deleteFile(file: TemporaryFile): Promise<void>;
  /** Includes files that the camera and the picker wrote before the process ended. */
  deleteAllFiles(): Promise<void>;
}

export interface MediaPlatform {
  files: TemporaryFiles;
  getPermission(device: CaptureDevice): Promise<CapturePermission>;
  requestPermission(device: CaptureDevice): Promise<CapturePermission>;
  /** Resolves to null when the user cancels. The system picker needs no permission. */
  pickFromLibrary(): Promise<LibraryItem | null>;
  /** Decodes any image that the phone can read, such as HEIC. Never enlarges it. */
  convertToJpeg(source: TemporaryFile, maxLongSidePx: number): Promise<ImageFile>;
  inspectVideo(video: TemporaryFile): Promise<VideoDetails>;
  /** Resolves for every HTTP status. Rejects on a network error or when `signal` aborts. */
  uploadFile(upload: FileUpload): Promise<FileUploadResponse>;
}

export interface CameraHandle {
  takePhoto(): Promise<TemporaryFile>;
  /** Resolves after `stopRecording` or when a limit is reached. */
  recordVideo(limits: { maxDurationSec: number; maxSizeBytes: number }): Promise<TemporaryFile>;
  stopRecording(): void;
}

export interface CameraProps {
  ref: Ref<CameraHandle>;
  mode: 'photo' | 'video';
  facing: 'back' | 'front';
  /** The flash for a photo, the torch for a video. */
  isFlashOn: boolean;
  /** Must be true without microphone permission. */
  isMuted: boolean;
  onReady(): void;
  onError(error: Error): void;
}

export interface VideoPlayerHandle {
  seekTo(positionMs: number): void;
}

export interface VideoPlayerProps {
  ref?: Ref<VideoPlayerHandle>;
  uri: string;
  isPlaying: boolean;
  onProgress(positionMs: number): void;
  onEnd(): void;
  onError(error: Error): void;
}

export interface PhotoFlattenerProps {
  photo: ImageFile;
  /** One SVG that fills its parent. */
  children: ReactNode;
  /** Called once, with a JPEG of the size of `photo`. */
  onFlatten(file: TemporaryFile): void;
  onError(error: unknown): void;
}

export interface MediaViews {
  /** Fills its parent. */
  Camera: ComponentType<CameraProps>;
  /** Fills its parent and has no controls of its own. */
  VideoPlayer: ComponentType<VideoPlayerProps>;
  /** Invisible. Draws its children over the photo when it mounts. */
  PhotoFlattener: ComponentType<PhotoFlattenerProps>;
}

/** Returns the size that fits `maxLongSidePx` at the same aspect ratio, without enlarging. */
export function limitImageSize(
  width: number,
  height: number,
  maxLongSidePx: number,
): { width: number; height: number } {
  const scale = Math.min(1, maxLongSidePx / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
