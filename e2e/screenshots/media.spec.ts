import { offsetFromScene, SCENE_CENTER } from '@/dev/seed/scene';

import { expect, test } from '../support/fixtures';
import {
  addLabel,
  openCamera,
  pickFromLibrary,
  pressButton,
  shareTo,
  touchPicture,
} from '../support/mediaActions';

const LONG_CAPTION =
  'Heavy smoke from the second floor on side C, and the roof is sagging above the stairwell. '.repeat(
    4,
  );
const ARROW = [
  { x: 0.36, y: 0.24 },
  { x: 0.66, y: 0.46 },
];

test.describe.configure({ timeout: 360_000 });

async function takeMarkedPhoto(phone) {
  await phone.setPosition(SCENE_CENTER);
  await openCamera(phone.page);
  await pressButton(phone.page, 'Take photo');
  await touchPicture(phone.page, ...ARROW);
  await addLabel(phone.page, 'Side C, 2nd', { x: 0.3, y: 0.18 });
}

test('capture', async ({ openPhone }) => {
  const phone = await openPhone('rivera', {
    configurePlatform: ({ location, media }) => {
      location.permission = { ...location.permission, access: 'undetermined' };
      media.setPermissionAnswer('camera', 'denied');
      media.setPermission('microphone', 'denied');
    },
  });
  const { page } = phone;
  await pressButton(page, 'Capture');
  await expect(page.getByText('Show what you see')).toBeVisible();
  await phone.takeScreenshots('capture-permission');
  await pressButton(page, 'Continue');
  await phone.takeScreenshots('capture-denied');

  await page.evaluate(() => {
    window.readback.platform.media.setPermission('camera', 'granted');
    [false, true].forEach(window.readback.platform.appState.setForeground);
  });
  await phone.takeScreenshots('capture-no-location');
  await pressButton(page, 'Allow');
  await phone.setPosition(SCENE_CENTER);
  await phone.takeScreenshots('capture');

  await pickFromLibrary(page, {
    name: 'broken.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('not an image'),
  });
  await expect(page.getByText('could not be opened')).toBeVisible();
  await phone.takeScreenshots('capture-error');
});

test('camera failure', async ({ openPhone }) => {
  const phone = await openPhone('rivera');
  const { page } = phone;
  await pressButton(page, 'Capture');
  // The preview's camera draws on a canvas, and fails without its context.
  await page.evaluate(() => {
    const { getContext } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.getContext = () => {
      HTMLCanvasElement.prototype.getContext = getContext;
      return null;
    };
  });
  await pressButton(page, 'Continue');
  await expect(page.getByText('The camera did not start')).toBeVisible();
  await phone.takeScreenshots('capture-camera-failed');
});

test('media pin', async ({ openPhone }) => {
  const phone = await openPhone('rivera');
  const { page } = phone;
  await takeMarkedPhoto(phone);
  await page.getByRole('textbox', { name: 'Caption' }).fill('Fire showing, second floor');
  await shareTo(page, 'Engine 7');
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
  await expect(page.getByTestId('upload-bubble')).toBeHidden();
  await phone.setPosition(offsetFromScene(-40, 60));
  await pressButton(page, /^Photo by/);
  await pressButton(page, 'Show on map');
  await expect(page.getByRole('button', { name: 'Open photo' })).toBeVisible();
  await phone.takeScreenshots('map-media');
});

test('annotate', async ({ openPhone }) => {
  const phone = await openPhone('rivera');
  const { page } = phone;
  const caption = page.getByRole('textbox', { name: 'Caption' });
  await takeMarkedPhoto(phone);
  await caption.fill('Fire showing, second floor');
  await page.getByRole('radio', { name: 'Arrow' }).click();
  await phone.takeScreenshots('annotate');

  await pressButton(page, /^Send to /);
  await page.getByRole('checkbox', { name: 'Ack required' }).click();
  await phone.takeScreenshots('annotate-target');
  await page.getByRole('dialog').getByRole('button', { name: 'Engine 7' }).click();

  await page.getByRole('radio', { name: 'Label' }).click();
  await page.getByRole('radio', { name: 'red' }).click();
  await touchPicture(page, { x: 0.9, y: 0.9 });
  await page
    .getByRole('textbox', { name: 'Label text' })
    .fill('WATCH THE WALL: collapse zone, keep 30 m clear');
  await phone.takeScreenshots('annotate-label');
  await pressButton(page, 'Add label');

  await phone.setConnected(false);
  await caption.fill(LONG_CAPTION);
  await phone.takeScreenshots('annotate-offline-long-text');
  await pressButton(page, 'Close');
  await phone.takeScreenshots('annotate-discard');
});

test('video', async ({ openPhone }) => {
  const phone = await openPhone('rivera', {
    configurePlatform: ({ media }) => media.setPermission('microphone', 'denied'),
  });
  const { page } = phone;
  await openCamera(page);
  await page.getByRole('radio', { name: 'Video' }).click();
  await phone.takeScreenshots('capture-microphone-denied');

  // A picture is taken once the screen is still, so the timer and the scene are frozen for it.
  await pressButton(page, 'Start recording');
  await expect(page.getByRole('timer')).toContainText(/0:0[2-9]/);
  await page.evaluate(() => {
    const { clock } = window.readback.services;
    const nowMs = clock.getTimeMs();
    clock.getTimeMs = () => nowMs;
    performance.now = () => 0;
  });
  await phone.takeScreenshots('capture-recording');
  await page.evaluate(() => {
    delete window.readback.services.clock.getTimeMs;
    delete performance.now;
  });
  await pressButton(page, 'Stop recording');

  await expect(page.getByText('Drag to point an arrow')).toBeVisible();
  await phone.takeScreenshots('annotate-video');
  await touchPicture(page, ...ARROW);
  await page.getByRole('textbox', { name: 'Caption' }).fill(LONG_CAPTION.slice(0, 269));
  await shareTo(page, 'Engine 7');
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
  await expect(page.getByTestId('upload-bubble')).toBeHidden();
  await phone.takeScreenshots('conversation-video');
  await pressButton(page, /^Video by/);
  await expect(page.getByRole('button', { name: 'Play' })).toBeVisible();
  await phone.takeScreenshots('viewer-video-long-text');
});

test('upload and viewer', async ({ openPhone }) => {
  const phone = await openPhone('rivera');
  const { page } = phone;
  await takeMarkedPhoto(phone);
  await page.getByRole('textbox', { name: 'Caption' }).fill('Fire showing, second floor');
  await phone.setConnected(false);
  await shareTo(page, 'Engine 7');
  await expect(page.getByText('Waiting for signal')).toBeVisible();
  await phone.takeScreenshots('upload-offline');

  await page.evaluate(() => {
    const { media } = window.readback.platform;
    const { uploadFile } = media;
    media.uploadFile = ({ body, onProgress }) =>
      new Promise((resolve) => {
        const timer = setInterval(() => onProgress(body.sizeBytes * 0.62), 100);
        window.refuseUpload = () => {
          clearInterval(timer);
          media.uploadFile = uploadFile;
          resolve({
            status: 413,
            headers: { 'Content-Type': 'application/problem+json' },
            bodyText: '{"code":"payload_too_large"}',
          });
        };
      });
  });
  await phone.setConnected(true);
  await expect(page.getByText(/Sending 6\d%/)).toBeVisible();
  await phone.takeScreenshots('upload-progress');
  await page.evaluate(() => window.refuseUpload());
  await expect(page.getByText('too large')).toBeVisible();
  await phone.takeScreenshots('upload-failed');
  await pressButton(page, 'Retry');
  await expect(page.getByTestId('upload-bubble')).toBeHidden();

  const recipient = await openPhone('okafor');
  await pressButton(recipient.page, /^Engine 7/);
  await expect(recipient.page.locator('img[src^="data:image/jpeg"]').first()).toBeAttached();
  await recipient.takeScreenshots('conversation-photo');
  await recipient.setConnected(false);
  await pressButton(recipient.page, /^Photo by/);
  await expect(recipient.page.getByText('The full photo loads')).toBeVisible();
  await recipient.takeScreenshots('viewer-offline');

  const heldRequests = [];
  await recipient.page.route('**/media/*/file', (route) => heldRequests.push(route));
  await recipient.setConnected(true);
  await expect(recipient.page.getByText('Loading photo')).toBeVisible();
  await recipient.takeScreenshots('viewer-loading');
  await Promise.all(heldRequests.map((route) => route.abort()));
  await expect(recipient.page.getByText('did not load')).toBeVisible();
  await recipient.takeScreenshots('viewer-error');

  await recipient.page.unrouteAll();
  await pressButton(recipient.page, 'Retry');
  await expect(recipient.page.locator('img[src^="blob:"]')).toBeAttached();
  await recipient.takeScreenshots('viewer');
  await pressButton(recipient.page, 'Zoom in');
  await recipient.takeScreenshots('viewer-zoomed');
  await recipient.launch(`/media/${crypto.randomUUID()}`);
  await expect(recipient.page.getByText('Not available')).toBeVisible();
  await recipient.takeScreenshots('viewer-not-available');
});
