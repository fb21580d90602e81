import { expect, type Page } from '@playwright/test';

import type { AnnotationPoint } from '@/services/api/schema';

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

/** From a tab to the viewfinder, on a phone that has not yet been asked for the camera. */
export async function openCamera(page: Page): Promise<void> {
  await pressButton(page, 'Capture');
  await pressButton(page, 'Continue');
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeEnabled();
}

export async function pickFromLibrary(
  page: Page,
  file: { name: string; mimeType: string; buffer: Buffer },
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from library');
  await (await chooser).setFiles(file);
}

/** Drags through `points`, which are fractions of the picture. One point is a tap. */
export async function touchPicture(page: Page, ...points: AnnotationPoint[]): Promise<void> {
  const picture = page.getByRole('img', { name: 'Picture to mark up' });
  await picture.hover();
  const box = await picture.boundingBox();
  if (!box) throw new Error('the picture is not visible');
  for (const [index, { x, y }] of points.entries()) {
    await page.mouse.move(box.x + x * box.width, box.y + y * box.height, { steps: 4 });
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

export async function addLabel(page: Page, text: string, center: AnnotationPoint): Promise<void> {
  await page.getByRole('radio', { name: 'Label' }).click();
  await touchPicture(page, center);
  await page.getByRole('textbox', { name: 'Label text' }).fill(text);
  await pressButton(page, 'Add label');
}

export async function recordVideo(page: Page): Promise<void> {
  await pressButton(page, 'Start recording');
  await expect(page.getByRole('timer')).toContainText(/0:0[2-9]/);
  await pressButton(page, 'Stop recording');
}

export async function shareTo(page: Page, conversationTitle: string): Promise<void> {
  await pressButton(page, /^Send to /);
  await page.getByRole('dialog').getByRole('button', { name: conversationTitle }).click();
  await pressButton(page, 'Share');
}
