import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';
import type {Post} from '../src/lib/api/generatedApi';
import {getVisibleText, setControl} from './support/app';
import {SERVER_URL} from './support/environment';
import {test as appTest, expect} from './support/fixtures';
import {
  createDraft,
  createReviewLink,
  getPostStatus,
  readSharedUrl,
  REVIEW_WEEK_START,
} from './support/reviews';

interface Fixtures {
  /** A private browser window without JavaScript. */
  clientPage: Page;
  posts: Post[];
}

const test = appTest.extend<Fixtures>({
  clientPage: async ({browser}, provide) => {
    const context = await browser.newContext({javaScriptEnabled: false});
    await provide(await context.newPage());
    await context.close();
  },
  posts: async ({api, linkedInChannel}, provide) =>
    provide([
      await createDraft(api, linkedInChannel.id, 'One hour. Half the plan.'),
      await createDraft(
        api,
        linkedInChannel.id,
        'What would you stop doing?',
        2,
      ),
    ]),
});

test('a client’s change request and comment appear in the editor', async ({
  page,
  clientPage,
  api,
  posts,
  openApp,
}) => {
  await openApp(`posts/${posts[0].id}`);
  await page.getByRole('button', {name: 'Send review link'}).click();

  await clientPage.goto(await readSharedUrl(page));
  await clientPage
    .getByRole('textbox', {name: 'Add a comment'})
    .fill('Please name the workshop.');
  await clientPage.getByRole('button', {name: 'Request changes'}).click();

  await expect(clientPage.getByText('Changes requested')).toBeVisible();
  await expect(
    getVisibleText(page, 'Please name the workshop.', {exact: true}).first(),
  ).toBeVisible();
  expect(await getPostStatus(api, posts[0])).toBe('changes_requested');
});

test('a revoked link is no longer valid', async ({
  page,
  clientPage,
  api,
  posts,
  openApp,
}) => {
  const url = await createReviewLink(api, posts);
  await openApp('review-links');

  await page.getByRole('button', {name: 'Revoke', exact: true}).click();
  await page.getByRole('button', {name: 'Revoke link'}).click();
  await expect(getVisibleText(page, 'No active review links')).toBeVisible();

  await clientPage.goto(url);
  await expect(clientPage.getByRole('heading')).toHaveText(
    'Link no longer valid',
  );
});

test('a client approves a whole week in one tap', async ({
  page,
  clientPage,
  api,
  posts,
  openApp,
}) => {
  await openApp(`week?weekStart=${REVIEW_WEEK_START}`);
  await page.getByRole('button', {name: 'Send week to client'}).click();

  await clientPage.goto(await readSharedUrl(page));
  await clientPage.getByRole('button', {name: 'Approve all'}).click();

  await expect(clientPage.getByText('2 of 2 approved')).toBeVisible();
  expect(await getPostStatus(api, posts[1])).toBe('approved');
});

test('Enter in the name field decides nothing', async ({
  clientPage,
  api,
  posts,
}) => {
  await clientPage.goto(await createReviewLink(api, posts));
  const card = clientPage.getByRole('article').last();

  await card.getByRole('textbox', {name: 'Add a comment'}).fill('Lovely.');
  await card.getByRole('textbox', {name: 'Name'}).fill('Elif');
  await clientPage.keyboard.press('Enter');
  await card.getByRole('button', {name: 'Send comment'}).click();

  await expect(card.getByText('Elif')).toBeVisible();
  await expect(clientPage.getByText('Waiting for you')).toHaveCount(2);
});

test('the page requests nothing from another origin', async ({
  clientPage,
  api,
  posts,
}) => {
  const origins = new Set<string>();
  clientPage.on('request', request =>
    origins.add(new URL(request.url()).origin),
  );

  await clientPage.goto(await createReviewLink(api, posts), {
    waitUntil: 'networkidle',
  });

  expect([...origins]).toEqual([SERVER_URL]);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the page has no axe violation in ${colorScheme} mode`, async ({
    page,
    api,
    posts,
  }) => {
    const listViolations = async () =>
      (await new AxeBuilder({page}).analyze()).violations;
    await api.patch('/workspace', {whiteLabelColor: '#F2B705'});
    await api.post(`/posts/${posts[0].id}/text-card`, {revision: 1});
    await page.emulateMedia({colorScheme});
    await page.goto(
      await createReviewLink(api, [{...posts[0], revision: 2}, posts[1]]),
    );
    await page
      .getByRole('textbox', {name: 'Add a comment'})
      .first()
      .fill('Lovely.');
    await page
      .getByRole('button', {name: 'Approve', exact: true})
      .first()
      .click();
    await expect(page.getByText('1 of 2 approved')).toBeVisible();
    await page.getByRole('button', {name: 'Request changes'}).last().click();
    await expect(page.getByRole('alert')).toBeInViewport();

    expect(await listViolations()).toEqual([]);
    await page.goto(`${SERVER_URL}/review/unknown`);
    expect(await listViolations()).toEqual([]);
  });
}

test('saved branding replaces the product name on the page', async ({
  page,
  clientPage,
  api,
  posts,
  openApp,
}) => {
  await openApp('branding');
  await setControl(page, 'mediaPicker', 'samplePhoto');
  await page.getByRole('button', {name: 'Choose logo'}).click();
  await expect(page.getByRole('button', {name: 'Replace logo'})).toBeVisible();
  await page.getByRole('radio', {name: 'Berry'}).click();
  await page
    .getByRole('textbox', {name: 'Workspace name'})
    .fill('Example Agency');
  await page.getByRole('button', {name: 'Save'}).click();
  await expect(getVisibleText(page, 'Branding saved')).toBeVisible();

  await clientPage.goto(await createReviewLink(api, posts));

  const banner = clientPage.getByRole('banner');
  await expect(banner).toHaveText('Example Agency');
  await expect(banner).toHaveCSS('background-color', 'rgb(138, 45, 82)');
  await expect(banner.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  expect(await clientPage.content()).not.toMatch(/weekvoice/i);
});
