import {getVisibleText} from './support/app';
import {expect, test} from './support/fixtures';
import {generateDraftFromIdea} from './support/masking';

test('opens the masked text from the editor', async ({page, api, openApp}) => {
  const postId = await generateDraftFromIdea(
    api,
    'Anna Keller signed for €4,000.',
  );
  await openApp(`posts/${postId}`);

  await page
    .getByRole('button', {
      name: '1 name and 1 amount were hidden from the AI. See what was sent',
    })
    .click();

  await expect(
    getVisibleText(page, '[CLIENT] signed for [AMOUNT].', {exact: true}),
  ).toBeVisible();
});

test('hides a word once it is on the always-hide list', async ({
  page,
  openApp,
  brand: _brand,
}) => {
  await openApp('privacy');
  await page.getByRole('button', {name: 'Add a word'}).click();
  await page.getByRole('textbox', {name: 'Word or name'}).fill('Open Door');
  await page.getByRole('button', {name: 'Add', exact: true}).click();
  await expect(
    page.getByRole('button', {name: 'Remove Open Door'}),
  ).toBeVisible();

  await page.getByRole('button', {name: 'Try it with a sentence'}).click();
  await page
    .getByRole('textbox', {name: 'Your text'})
    .fill('the open door job is done');
  await page.getByRole('button', {name: 'Show what is hidden'}).click();

  await expect(getVisibleText(page, 'the [CLIENT] job is done')).toBeVisible();
});
