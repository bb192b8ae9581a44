import type {Me} from '../src/lib/api/generatedApi';
import {createAccount, generateEmail} from './support/api';
import {getVisibleText, launchApp, openLink} from './support/app';
import {expect, test} from './support/fixtures';
import {createMember} from './support/reviews';
import {listMail} from './support/standIns';

test.beforeEach(async ({api}) => {
  await api.createBrand();
  await api.patch('/workspace', {name: 'Example Agency'});
});

test('an invitee skips onboarding and lands in the workspace', async ({
  page,
  openApp,
}) => {
  const email = generateEmail();
  await openApp('team');
  await page.getByRole('button', {name: 'Invite someone'}).click();
  await page.getByRole('textbox', {name: 'E-mail'}).fill(email);
  await page.getByRole('radio', {name: 'Approver'}).click();
  await page.getByRole('button', {name: 'Send invitation'}).click();
  await expect(
    getVisibleText(page, 'Approver · hasn’t joined yet'),
  ).toBeVisible();
  expect((await listMail(email))[0].subject).toContain('Example Agency');

  await launchApp(page, await createAccount({email}));

  await expect(
    page.getByRole('heading', {name: 'Your week', exact: true}),
  ).toBeVisible();
  await openLink(page, 'workspaces');
  await expect(page.getByRole('radio', {name: 'Example Agency'})).toBeChecked();
});

test('a signed-in user joins when the invitation arrives', async ({
  page,
  api,
}) => {
  const invitee = await createAccount();
  await invitee.api.createBrand({name: 'Own brand'});
  await launchApp(page, invitee, 'workspaces');

  await api.post('/invitations', {email: invitee.email, role: 'editor'});
  await page.getByRole('button', {name: 'Join'}).click();

  await expect(
    page.getByRole('heading', {name: 'Your week', exact: true}),
  ).toBeVisible();
  await openLink(page, 'workspaces');
  await expect(page.getByRole('radio', {name: 'Example Agency'})).toBeChecked();
});

test('the owner changes a member’s role and then removes them', async ({
  page,
  api,
  openApp,
}) => {
  const {email} = await createMember(api, 'editor');
  await openApp('team');
  const memberRow = page.getByRole('button', {name: email});

  await memberRow.click();
  await page.getByRole('radio', {name: 'Admin'}).click();
  await expect(memberRow).toContainText('Admin');
  await memberRow.click();
  await page.getByRole('button', {name: 'Remove from team'}).click();
  await page.getByRole('button', {name: 'Remove', exact: true}).click();

  await expect(getVisibleText(page, '1 member', {exact: true})).toBeVisible();
});

test('the open app of a removed member leaves the workspace', async ({
  page,
  api,
}) => {
  const member = await createMember(api, 'editor');
  await launchApp(page, member, 'team');
  await expect(getVisibleText(page, '2 members')).toBeVisible();

  await api.delete(`/members/${(await member.api.get<Me>('/me')).id}`);

  await expect(
    getVisibleText(page, 'You’re no longer a member of'),
  ).toBeVisible();
  await expect(page.getByRole('textbox', {name: 'Brand name'})).toBeVisible();
});
