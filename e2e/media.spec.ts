import { offsetFromScene } from '@/dev/seed/scene';
import { ApiUser } from '@/dev/server/apiUser';
import { formatCoordinate } from '@/services/geo/format';
import { MINUTE_MS } from '@/services/time/durations';

import { expect, test } from './support/fixtures';
import {
  addLabel,
  openCamera,
  pickFromLibrary,
  pressButton,
  recordVideo,
  shareTo,
  touchPicture,
} from './support/mediaActions';
import { createOrientedJpeg, sampleImage } from './support/testImages';

const CAPTURE_POSITION = offsetFromScene(120, -40);

async function waitForItem(server) {
  const commander = await ApiUser.signIn(server, 'cho');
  const listItems = async () => (await commander.call('GET', '/media')).items;
  await expect.poll(listItems).toHaveLength(1);
  return (await listItems())[0];
}

/** Opens the conversation's only photo, and returns the URI of the full image in the viewer. */
async function openPhoto(page) {
  await expect(page.getByTestId('upload-bubble')).toBeHidden();
  await pressButton(page, /^Photo by Alex Rivera/);
  return page.locator('img[src^="blob:"]').getAttribute('src');
}

/** The distance in points between the centers of `marker` and the phone's own marker. */
async function getDistanceFromOwnMarker(page, marker) {
  const boxes = [
    await marker.boundingBox(),
    await page.getByRole('img', { name: 'Your position' }).boundingBox(),
  ];
  const [first, second] = boxes.map(({ x, y, width, height }) => ({
    x: x + width / 2,
    y: y + height / 2,
  }));
  return Math.hypot(first.x - second.x, first.y - second.y);
}

function countTemporaryFiles(page) {
  return page.evaluate(() => window.readback.platform.media.files.getFileCount());
}

test('acceptance check 9: media is plotted', async ({ openPhone, server }) => {
  const recipient = await openPhone('okafor');
  await recipient.page.getByRole('tab', { name: 'Map' }).click();
  const author = await openPhone('rivera');
  await author.setPosition(CAPTURE_POSITION);

  await openCamera(author.page);
  await pressButton(author.page, 'Take photo');
  await touchPicture(author.page, { x: 0.2, y: 0.2 }, { x: 0.6, y: 0.4 });
  await author.setPosition(offsetFromScene(900, 900));
  await author.page.getByRole('textbox', { name: 'Caption' }).fill('Fire showing, second floor');
  await shareTo(author.page, 'Engine 7');

  expect(await waitForItem(server)).toMatchObject(CAPTURE_POSITION);
  await recipient.page.bringToFront();
  await recipient.setPosition(CAPTURE_POSITION);
  const pin = recipient.page.getByRole('button', { name: /^Photo by Alex Rivera/ });
  await expect(pin).toBeVisible();
  await pressButton(recipient.page, 'Center on my position');
  await expect.poll(() => getDistanceFromOwnMarker(recipient.page, pin)).toBeLessThan(1);
  await pin.click();
  await expect(recipient.page.getByRole('img', { name: 'Photo by Alex Rivera' })).toBeVisible();
  await pressButton(recipient.page, 'Back');

  await recipient.page.getByRole('tab', { name: /^Messages/ }).click();
  await pressButton(recipient.page, /^Engine 7/);
  await expect(
    recipient.page.getByText('Fire showing, second floor', { exact: true }),
  ).toBeVisible();
  const uri = await openPhoto(recipient.page);
  const onArrow = [
    { x: 0.2, y: 0.2 },
    { x: 0.4, y: 0.3 },
    { x: 0.6, y: 0.4 },
  ];
  expect(await sampleImage(recipient.page, uri, [...onArrow, { x: 0.4, y: 0.2 }])).toEqual({
    width: 1536,
    height: 2048,
    colors: ['yellow', 'yellow', 'yellow', 'other'],
  });
  await pressButton(recipient.page, 'Show on map');
  await expect(
    recipient.page.getByRole('button', { name: /^Photo by Alex Rivera/ }),
  ).toBeInViewport();
  await expect(recipient.page.getByText(formatCoordinate(CAPTURE_POSITION))).toBeVisible();
});

for (const [orientation, target] of [
  [6, { x: 0.75, y: 0.25 }],
  [8, { x: 0.25, y: 0.75 }],
]) {
  test(`shares a photo with EXIF orientation ${orientation} upright, with its arrow on target`, async ({
    openPhone,
  }) => {
    const { page } = await openPhone('rivera');
    const buffer = await createOrientedJpeg(page, orientation);
    await pressButton(page, 'Capture');

    await pickFromLibrary(page, { name: 'rotated.jpg', mimeType: 'image/jpeg', buffer });
    await touchPicture(page, { x: 0.5, y: 0.5 }, target);
    await shareTo(page, 'Engine 7');

    await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
    const besideTarget = { x: target.x, y: target.y + (target.y - 0.5) / 2 };
    expect(await sampleImage(page, await openPhoto(page), [target, besideTarget])).toEqual({
      width: 400,
      height: 800,
      colors: ['yellow', 'blue'],
    });
  });
}

test('never pins a library item where the phone is now', async ({ openPhone, server }) => {
  const phone = await openPhone('rivera');
  const buffer = await createOrientedJpeg(phone.page, 1);
  await phone.setPosition(CAPTURE_POSITION);
  await openCamera(phone.page);

  await pickFromLibrary(phone.page, { name: 'old.jpg', mimeType: 'image/jpeg', buffer });
  await shareTo(phone.page, 'Engine 7');

  expect(await waitForItem(server)).toMatchObject({ lat: null, lon: null });
});

test('flags a photo whose last fix is over 5 minutes old as having no location', async ({
  openPhone,
}) => {
  const phone = await openPhone('rivera');
  await phone.setPosition(CAPTURE_POSITION);
  await phone.advanceTime(6 * MINUTE_MS);

  await openCamera(phone.page);
  await pressButton(phone.page, 'Take photo');
  await shareTo(phone.page, 'Engine 7');

  await expect(
    phone.page.getByRole('button', { name: 'Photo by Alex Rivera, no location' }),
  ).toBeVisible();
});

test('plays a video with its annotation layer over it', async ({ openPhone, server }) => {
  const { page } = await openPhone('rivera');
  await openCamera(page);
  await page.getByRole('radio', { name: 'Video' }).click();
  await recordVideo(page);
  await touchPicture(page, { x: 0.2, y: 0.2 }, { x: 0.6, y: 0.4 });
  await shareTo(page, 'Engine 7');
  const { annotationLayer } = await waitForItem(server);
  await expect(page.getByTestId('upload-bubble')).toBeHidden();

  await pressButton(page, /^Video by Alex Rivera/);
  await pressButton(page, 'Play');

  expect(annotationLayer.shapes[0].points[1]).toEqual({
    x: expect.closeTo(0.6),
    y: expect.closeTo(0.4),
  });
  await expect(page.getByRole('slider')).not.toHaveAttribute('aria-valuenow', '0');
  const player = page.getByRole('img', { name: 'Video by Alex Rivera' });
  await expect(player.getByTestId('annotation-overlay').locator('path').last()).toBeVisible();
});

test('stores a text label where it was placed', async ({ openPhone, server }) => {
  const { page } = await openPhone('rivera');
  await openCamera(page);
  await pressButton(page, 'Take photo');

  await addLabel(page, 'Side C', { x: 0.3, y: 0.6 });
  await shareTo(page, 'Engine 7');

  expect((await waitForItem(server)).annotationLayer.shapes).toMatchObject([
    { kind: 'label', text: 'Side C', points: [{ x: expect.closeTo(0.3), y: expect.closeTo(0.6) }] },
  ]);
});

test('undoes the latest mark only', async ({ openPhone, server }) => {
  const { page } = await openPhone('rivera');
  await openCamera(page);
  await pressButton(page, 'Take photo');
  await page.getByRole('radio', { name: 'Draw' }).click();
  await page.getByRole('radio', { name: 'red' }).click();
  await touchPicture(page, { x: 0.2, y: 0.2 }, { x: 0.3, y: 0.5 }, { x: 0.6, y: 0.4 });
  await page.getByRole('radio', { name: 'Arrow' }).click();
  await touchPicture(page, { x: 0.2, y: 0.8 }, { x: 0.6, y: 0.8 });

  await pressButton(page, 'Undo');
  await shareTo(page, 'Engine 7');

  expect((await waitForItem(server)).annotationLayer.shapes).toMatchObject([
    { kind: 'freehand', color: '#ef4444' },
  ]);
});

test('asks before leaving unshared work, and deletes its files on discard', async ({
  openPhone,
}) => {
  const { page } = await openPhone('rivera');
  await openCamera(page);
  await pressButton(page, 'Take photo');
  await page.getByRole('textbox', { name: 'Caption' }).fill('Side C');

  await pressButton(page, 'Close');
  await pressButton(page, 'Keep editing');
  await expect(page.getByRole('textbox', { name: 'Caption' })).toHaveValue('Side C');
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');

  await expect(page.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  await expect.poll(() => countTemporaryFiles(page)).toBe(0);
});

test('returns to the composer’s conversation and leaves no plaintext file after viewing', async ({
  openPhone,
}) => {
  const { page } = await openPhone('rivera');
  await pressButton(page, /^B Shift/);
  await pressButton(page, /photo or video/i);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Take photo');
  await touchPicture(page, { x: 0.2, y: 0.2 }, { x: 0.6, y: 0.4 });

  await pressButton(page, 'Share');
  await expect(page.getByRole('heading', { name: 'B Shift' })).toBeVisible();
  await openPhoto(page);
  await pressButton(page, 'Back');

  await expect.poll(() => countTemporaryFiles(page)).toBe(0);
});

test('opens system settings when the camera is denied', async ({ openPhone }) => {
  const { page } = await openPhone('rivera', {
    configurePlatform: ({ media, systemSettings }) => {
      media.setPermissionAnswer('camera', 'denied');
      systemSettings.openAppSettings = async () => media.setPermission('camera', 'granted');
    },
  });
  await pressButton(page, 'Capture');
  await pressButton(page, 'Continue');

  await pressButton(page, 'Open settings');
  await page.evaluate(() => [false, true].forEach(window.readback.platform.appState.setForeground));

  await expect(page.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});
