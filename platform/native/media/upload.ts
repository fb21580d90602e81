import {
  createUploadTask,
  FileSystemSessionType,
  FileSystemUploadType,
} from 'expo-file-system/legacy';

import type { FileUpload, FileUploadResponse } from '@/platform/media';

export function uploadFile(upload: FileUpload): Promise<FileUploadResponse> {
  const abortError = new Error('upload was aborted');
  if (upload.signal.aborted) return Promise.reject(abortError);

  const task = createUploadTask(
    upload.url,
    upload.body.uri,
    {
      httpMethod: 'POST',
      headers: upload.headers,
      // MULTIPART on iOS holds the file in memory twice and leaves a plaintext copy in the cache.
      uploadType: FileSystemUploadType.BINARY_CONTENT,
      // A background session retries without reporting errors, and continues after sign-out.
      sessionType: FileSystemSessionType.FOREGROUND,
    },
    (progress) => upload.onProgress(progress.totalBytesSent),
  );

  return new Promise((resolve, reject) => {
    upload.signal.addEventListener('abort', () => {
      task.cancelAsync().then(() => reject(abortError), reject);
    });
    task.uploadAsync().then((result) => {
      if (!result) reject(abortError);
      else resolve({ status: result.status, headers: result.headers, bodyText: result.body });
    }, reject);
  });
}
