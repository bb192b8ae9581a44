import type {Page} from '@playwright/test';
import {getVisibleText, setControl} from './support/app';
import {expect, test} from './support/fixtures';

const pressButton = (page: Page, name: string) =>
  page.getByRole('button', {name}).click();

test.beforeEach(async ({page, api, brand, openApp}) => {
  await api.createChannel(brand.id, 'instagram');
  await openApp('quick-post');
  await page
    .getByRole('textbox', {name: 'Post text'})
    .fill('Three sketches, one survivor. 🎨\n\nHere is how we chose.');
});

test('one tap on the text card makes an Instagram post ready', async ({
  page,
}) => {
  await pressButton(page, 'Make a text card');

  await expect(
    page.getByRole('button', {name: 'Image 1: Three sketches, one survivor.'}),
  ).toBeVisible();
  await expect(getVisibleText(page, 'Ready for Instagram')).toBeVisible();
});

test('cropping makes a tall photo ready for Instagram', async ({page}) => {
  await setControl(page, 'mediaPicker', 'samplePhoto');
  await pressButton(page, 'Add media');
  await pressButton(page, 'Choose photos or a video');
  await expect(
    getVisibleText(page, 'Image 1 is too tall or too wide'),
  ).toBeVisible();

  await pressButton(page, 'Crop or pad');
  await pressButton(page, 'Apply');

  await expect(getVisibleText(page, 'Ready for Instagram')).toBeVisible();
});

test('explains why a file that is not an image was refused', async ({page}) => {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add media');
  await pressButton(page, 'Choose photos or a video');

  await (
    await fileChooser
  ).setFiles({
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('%PDF-1.7'),
  });

  await expect(page.getByRole('alert')).toContainText(
    'This file type doesn’t work',
  );
});
