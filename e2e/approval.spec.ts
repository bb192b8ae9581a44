import {getButton, getVisibleText, launchApp, openLink} from './support/app';
import {expect, test} from './support/fixtures';
import {
  createDraft,
  createMember,
  getPostStatus,
  REVIEW_WEEK_START,
} from './support/reviews';

test('two-step approval needs two different approvers', async ({
  page,
  api,
  linkedInChannel,
  openApp,
}) => {
  const post = await createDraft(
    api,
    linkedInChannel.id,
    'One hour. Half the plan.',
  );
  const secondApprover = await createMember(api, 'approver');
  await openApp('team');
  await page.getByRole('switch', {name: 'Two-step approval'}).click();
  await expect
    .poll(() => api.get('/workspace'))
    .toMatchObject({twoStepApproval: true});

  await openLink(page, `posts/${post.id}`);
  await getButton(page, 'Approve').click();
  await expect(getButton(page, 'Approve')).toBeHidden();
  const repeatedApproval = await api.sendRequest(
    'POST',
    `/posts/${post.id}/approve`,
    {revision: 1},
  );
  expect(repeatedApproval.status).toBe(409);
  expect(await getPostStatus(api, post)).toBe('approved_1');

  await launchApp(page, secondApprover, `posts/${post.id}`);
  await getButton(page, 'Approve').click();
  await expect.poll(() => getPostStatus(api, post)).toBe('approved');
});

test('a solo owner approves 15 posts in 16 taps', async ({
  page,
  api,
  linkedInChannel,
  openApp,
}) => {
  const posts = await Promise.all(
    Array.from({length: 15}, (_, index) =>
      createDraft(api, linkedInChannel.id, `Lesson ${index + 1}`, index % 7),
    ),
  );
  await openApp(`week?weekStart=${REVIEW_WEEK_START}`);

  await getButton(page, 'Review').click();
  for (let position = 1; position <= 15; position += 1) {
    await expect(
      getVisibleText(page, `${position} of 15`, {exact: true}),
    ).toBeVisible();
    await getButton(page, 'Approve').click();
  }

  await expect(getVisibleText(page, 'You’re all caught up')).toBeVisible();
  const statuses = await Promise.all(
    posts.map(post => getPostStatus(api, post)),
  );
  expect(statuses).toEqual(Array(15).fill('approved'));
});

test('Approve all lists a blocked post with its reason', async ({
  page,
  api,
  linkedInChannel,
  openApp,
}) => {
  const readyPost = await createDraft(
    api,
    linkedInChannel.id,
    'One hour. Half the plan.',
  );
  const blockedPost = await createDraft(
    api,
    linkedInChannel.id,
    'a'.repeat(3002),
    2,
  );
  await openApp(`review/${REVIEW_WEEK_START}`);

  await getButton(page, 'Approve all').click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Approve all'})
    .click();

  await expect(
    page.getByRole('dialog').getByText('2 characters too long'),
  ).toBeVisible();
  expect(await getPostStatus(api, readyPost)).toBe('approved');
  expect(await getPostStatus(api, blockedPost)).toBe('draft');
});

test('one tap gives an Instagram draft the image that it needs', async ({
  page,
  api,
  brand,
  openApp,
}) => {
  const channel = await api.createChannel(brand.id, 'instagram');
  const post = await createDraft(
    api,
    channel.id,
    'Three sketches, one survivor.',
  );
  await openApp(`review/${REVIEW_WEEK_START}`);

  await getButton(page, 'Add text card').click();
  await getButton(page, 'Approve').click();

  await expect.poll(() => getPostStatus(api, post)).toBe('approved');
});

test('an editor submits a post and sees the change request arrive', async ({
  page,
  api,
  linkedInChannel,
}) => {
  const post = await createDraft(
    api,
    linkedInChannel.id,
    'One hour. Half the plan.',
  );
  await launchApp(page, await createMember(api, 'editor'), `posts/${post.id}`);

  await getButton(page, 'Submit').click();
  await expect.poll(() => getPostStatus(api, post)).toBe('in_review');
  await api.post(`/posts/${post.id}/request-changes`, {
    revision: 1,
    comment: 'Open with the result.',
  });

  await expect(
    getVisibleText(page, 'Open with the result.', {exact: true}).first(),
  ).toBeVisible();
  await expect(getButton(page, 'Approve')).toBeHidden();
});

test('a selection on the week is approved together', async ({
  page,
  api,
  linkedInChannel,
  openApp,
}) => {
  const posts = await Promise.all(
    ['First', 'Second', 'Third'].map((name, index) =>
      createDraft(api, linkedInChannel.id, `${name} lesson`, index),
    ),
  );
  await openApp(`week?weekStart=${REVIEW_WEEK_START}`);

  await page.getByRole('button', {name: 'First lesson'}).hover();
  await page.mouse.down();
  await expect(getButton(page, 'Approve')).toBeVisible();
  await page.mouse.up();
  await getVisibleText(page, 'Second lesson').click();
  await getButton(page, 'Approve').click();

  await expect(getVisibleText(page, '2 posts approved')).toBeVisible();
  const statuses = await Promise.all(
    posts.map(post => getPostStatus(api, post)),
  );
  expect(statuses).toEqual(['approved', 'approved', 'draft']);
});

test('a change request in the review flow moves on to the next post', async ({
  page,
  api,
  linkedInChannel,
  openApp,
}) => {
  const post = await createDraft(api, linkedInChannel.id, 'First lesson');
  await createDraft(api, linkedInChannel.id, 'Second lesson', 2);
  await api.post(`/posts/${post.id}/submit`, {revision: 1});
  await openApp(`review/${REVIEW_WEEK_START}`);

  await getButton(page, 'Request changes').click();
  await page
    .getByRole('textbox', {name: 'What should change?'})
    .fill('Open with the result.');
  await getButton(page, 'Send request').click();

  await expect(getVisibleText(page, 'Second lesson')).toBeVisible();
  expect(await getPostStatus(api, post)).toBe('changes_requested');
});

test('a solo owner returns an approved post to draft in one tap', async ({
  page,
  api,
  linkedInChannel,
  openApp,
}) => {
  const post = await createDraft(api, linkedInChannel.id, 'One hour.');
  await api.post(`/posts/${post.id}/approve`, {revision: 1});
  await openApp(`posts/${post.id}`);

  await getButton(page, 'Back to draft').click();

  await expect.poll(() => getPostStatus(api, post)).toBe('draft');
});

test('a finished review says that an unconnected channel publishes nothing', async ({
  page,
  linkedInChannel: _channel,
  openApp,
}) => {
  await openApp(`review/${REVIEW_WEEK_START}`);

  await expect(getVisibleText(page, '1 channel isn’t connected')).toBeVisible();
});
