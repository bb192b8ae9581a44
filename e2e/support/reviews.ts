import type {Page} from '@playwright/test';
import type {
  NewInvitationRequest,
  Post,
  ReviewLinkAddress,
} from '../../src/lib/api/generatedApi';
import {addDays, getToday, getWeekStart} from '../../src/lib/helpers/dates';
import {createAccount, generateEmail, type Account, type Api} from './api';
import {listDeviceEvents} from './app';
import {expect} from './fixtures';

/** Two weeks ahead, so that every time in it is in the future. */
export const REVIEW_WEEK_START = addDays(
  getWeekStart(getToday('Europe/Berlin')),
  14,
);

export const createDraft = (
  api: Api,
  channelId: string,
  text: string,
  dayIndex = 0,
): Promise<Post> =>
  api.post('/posts', {
    channelId,
    text,
    scheduledAt: `${addDays(REVIEW_WEEK_START, dayIndex)}T11:30:00Z`,
  });

export const getPostStatus = async (
  api: Api,
  {id}: Post,
): Promise<Post['status']> => (await api.get<Post>(`/posts/${id}`)).status;

export const createMember = async (
  api: Api,
  role: NewInvitationRequest['role'],
): Promise<Account> => {
  const email = generateEmail();
  await api.post('/invitations', {email, role});
  return createAccount({email});
};

export const createReviewLink = async (
  api: Api,
  posts: Post[],
): Promise<string> => {
  const references = posts.map(({id, revision}) => ({id, revision}));
  const {link} = await api.post<{link: ReviewLinkAddress}>('/review-links', {
    posts: references,
  });
  return link.url;
};

export const readSharedUrl = async (page: Page): Promise<string> => {
  await expect.poll(() => listDeviceEvents(page, 'sharedText')).toHaveLength(1);
  const [text] = await listDeviceEvents(page, 'sharedText');
  return String(text).split('\n')[1];
};
