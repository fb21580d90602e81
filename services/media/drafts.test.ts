import { FakeMediaServer } from '@/dev/testing/FakeMediaServer';
import { TestAgency } from '@/dev/testing/TestAgency';

import { SessionEndedError } from '../session/SessionEndedError';

import { BYTES_PER_MB } from './limits';
import { describeMediaError } from './mediaText';

let agency, phone, files;

beforeEach(async () => {
  agency = new TestAgency();
  phone = await new FakeMediaServer(agency).signInPhone(agency.dana);
  files = phone.platform.media.files;
});
afterEach(() => agency.close());

function pickItem(fields = {}) {
  const file = files.addBlob(new Blob(['ftypheic']));
  return phone.services.media.drafts.createLibraryDraft({
    type: 'photo',
    file,
    position: null,
    recordedAtMs: null,
    ...fields,
  });
}

it('replaces a library photo of any format with a JPEG of at most 2,048 pixels', async () => {
  const convertToJpeg = jest.spyOn(phone.platform.media, 'convertToJpeg');

  const draft = await pickItem();

  expect(convertToJpeg).toHaveBeenCalledWith(expect.objectContaining({ sizeBytes: 8 }), 2048);
  expect(draft.image).toEqual(await convertToJpeg.mock.results[0].value);
  expect(files.getFileCount()).toBe(1);
});

it('uses the position and time that a library item recorded', async () => {
  const draft = await pickItem({
    position: { lat: -33.9, lon: 18.4 },
    recordedAtMs: Date.UTC(2026, 5, 1),
  });

  expect(draft).toMatchObject({
    position: { lat: -33.9, lon: 18.4 },
    capturedAt: '2026-06-01T00:00:00.000Z',
  });
});

it('does not date a library item in the future', async () => {
  const draft = await pickItem({ recordedAtMs: Date.UTC(2099, 0, 1) });

  expect(draft.capturedAt).toBe(phone.services.clock.getTimestamp());
});

it('refuses a video over 100 MB with its size and the limit, and deletes its copy', async () => {
  const file = { ...files.addBlob(new Blob(['video'])), sizeBytes: 100 * BYTES_PER_MB + 1 };

  const error = await phone.services.media.drafts
    .createDraft('video', file, {})
    .catch((cause) => cause);

  expect(describeMediaError(error, '')).toMatch(/^That video is 100.1 MB and the limit is 100 MB/);
  expect(files.getFileCount()).toBe(0);
});

it('deletes temporary files at launch', async () => {
  await pickItem();

  await phone.restart();

  expect(files.getFileCount()).toBe(0);
});

it('deletes the draft and temporary files at sign-out', async () => {
  await pickItem();
  files.addBlob(new Blob(['being viewed']));

  await phone.services.session.signOut();

  expect(phone.services.media.drafts.getDraft()).toBeNull();
  expect(files.getFileCount()).toBe(0);
});

it('keeps nothing of a photo whose conversion ends after sign-out', async () => {
  const { convertToJpeg } = phone.platform.media;
  phone.platform.media.convertToJpeg = () => phone.services.session.signOut().then(convertToJpeg);

  await expect(pickItem()).rejects.toThrow(SessionEndedError);

  expect(phone.services.media.drafts.getDraft()).toBeNull();
  expect(files.getFileCount()).toBe(0);
});
