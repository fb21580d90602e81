import {
  createUploadTask,
  FileSystemSessionType,
  FileSystemUploadType,
} from 'expo-file-system/legacy';

import { uploadFile } from './upload';

jest.mock('expo-file-system/legacy', () => ({
  ...jest.requireActual('expo-file-system/legacy'),
  createUploadTask: jest.fn(),
}));

function startUpload(uploadAsync) {
  const task = { uploadAsync, cancelAsync: jest.fn(async () => undefined) };
  createUploadTask.mockReset().mockReturnValue(task);
  const controller = new AbortController();
  const onProgress = jest.fn();
  const response = uploadFile({
    url: 'https://readback.invalid/media',
    headers: { Authorization: 'Bearer token' },
    body: { uri: 'file:///body', sizeBytes: 10 },
    signal: controller.signal,
    onProgress,
  });
  return { task, controller, onProgress, response };
}

const neverFinish = () => new Promise(() => undefined);

it('streams the file as the body of a foreground request', () => {
  startUpload(neverFinish);

  expect(createUploadTask).toHaveBeenCalledWith(
    'https://readback.invalid/media',
    'file:///body',
    {
      httpMethod: 'POST',
      headers: { Authorization: 'Bearer token' },
      uploadType: FileSystemUploadType.BINARY_CONTENT,
      sessionType: FileSystemSessionType.FOREGROUND,
    },
    expect.any(Function),
  );
});

it('resolves for a refusal', async () => {
  const { response } = startUpload(async () => ({ status: 413, headers: {}, body: '{}' }));

  expect(await response).toEqual({ status: 413, headers: {}, bodyText: '{}' });
});

it('reports the bytes that were sent', () => {
  const { onProgress } = startUpload(neverFinish);

  createUploadTask.mock.calls[0][3]({ totalBytesSent: 4, totalBytesExpectedToSend: 10 });

  expect(onProgress).toHaveBeenCalledWith(4);
});

it('cancels the task and rejects on abort', async () => {
  const { controller, response, task } = startUpload(neverFinish);

  controller.abort();

  await expect(response).rejects.toThrow('upload was aborted');
  expect(task.cancelAsync).toHaveBeenCalled();
});
