import type {Page} from '@playwright/test';
import {getVisibleText, setControl} from './support/app';
import {expect, test} from './support/fixtures';

const chooseImport = async (page: Page, name: string) => {
  await page.getByRole('button', {name: 'Import past posts'}).click();
  await page.getByRole('dialog').getByRole('button', {name}).click();
};

test('measures the style of pasted posts', async ({
  page,
  openApp,
  brand: _brand,
}) => {
  await openApp('voice');

  await chooseImport(page, 'Paste posts');
  await page
    .getByRole('textbox', {name: 'Your past posts'})
    .fill('Say the number. Then wait.\n---\nOne page is enough. Agreed?');
  await page.getByRole('button', {name: 'Import', exact: true}).click();

  await expect(getVisibleText(page, '2 posts imported')).toBeVisible();
  await expect(getVisibleText(page, 'Short sentences')).toBeVisible();
});

test('imports a LinkedIn export and removes one of its posts', async ({
  page,
  openApp,
  brand: _brand,
}) => {
  await openApp('voice');
  await setControl(page, 'documentPicker', 'sampleExport');
  await chooseImport(page, 'Choose a LinkedIn export');
  await expect(getVisibleText(page, '2 imported posts')).toBeVisible();

  await page.getByRole('button', {name: 'Remove this post'}).first().click();
  await page.getByRole('button', {name: 'Remove', exact: true}).click();

  await expect(getVisibleText(page, '1 imported post')).toBeVisible();
  await expect(
    getVisibleText(page, 'We stopped writing proposals'),
  ).toBeHidden();
});

test('discards typed style notes only after a confirmation', async ({
  page,
  openApp,
  brand: _brand,
}) => {
  const field = page.getByRole('textbox', {name: 'How should drafts sound?'});
  await openApp('voice');
  await page.getByRole('button', {name: 'Style notes'}).click();
  await field.fill('Dry humour.');

  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Close'})
    .last()
    .click();
  await page.getByRole('button', {name: 'Discard', exact: true}).click();
  await expect(field).toBeHidden();

  await page.getByRole('button', {name: 'Style notes'}).click();
  await expect(field).toHaveValue('');
});
