import type {Page} from '@playwright/test';
import type {Post} from '../src/lib/api/generatedApi';
import {giveConsent} from './support/consent';
import {expect, test} from './support/fixtures';

const getButton = (page: Page, name: string) =>
  page.getByRole('button', {name});

test('adds a page of a Canva design to a draft', async ({
  page,
  api,
  openApp,
  linkedInChannel,
}) => {
  const {id} = await api.post<Post>('/posts', {
    channelId: linkedInChannel.id,
    text: 'Three questions.',
  });
  await openApp(`posts/${id}`);
  await getButton(page, 'Add media').click();
  await getButton(page, 'Use a Canva design').click();
  await giveConsent(getButton(page, 'Connect Canva'));

  await getButton(page, 'Three questions for your next meeting').click();
  await page.getByRole('radio', {name: 'Page 2'}).click();

  await expect(getButton(page, 'Image 1')).toBeVisible();
  await expect
    .poll(() => api.get(`/posts/${id}`))
    .toMatchObject({media: [{origin: 'design_tool'}]});
});
