import {randomUUID} from 'node:crypto';
import type {
  AuthorizationUrl,
  AuthorizedAccountList,
  Channel,
  ChannelList,
  Post,
} from '../../src/lib/api/generatedApi';
import type {Network} from '../../src/types/domain';
import type {Api} from './api';
import {fetchConsentResult} from './consent';
import {STANDIN_URL} from './environment';

interface NetworkPost {
  id: string;
  text: string;
  media: {byte_count: number; alt_text: string}[];
}

/** Connects the first account of the stand-in login `account`, by default a new login. */
export const connectChannel = async (
  api: Api,
  brandId: string,
  network: Network = 'linkedin_profile',
  account?: string,
): Promise<Channel> => {
  const {authorizationUrl} = await api.post<AuthorizationUrl>(
    '/channel-authorizations',
    {brandId, network},
  );
  const resultId = await fetchConsentResult(authorizationUrl, account);
  const accounts = await api.post<AuthorizedAccountList>(
    '/channel-authorizations/accounts',
    {resultId},
  );
  const channels = await api.post<ChannelList>('/channel-connections', {
    resultId,
    externalIds: [accounts.results[0].externalId],
  });
  return channels.results[0];
};

/** Returns the posts on the networks that contain `marker`. All tests share one list. */
export const listNetworkPosts = async (
  marker: string,
): Promise<NetworkPost[]> => {
  const response = await fetch(`${STANDIN_URL}/inspect/posts`);
  const posts: NetworkPost[] = await response.json();
  return posts.filter(post => post.text.includes(marker));
};

export const revokeConsents = async (account: string): Promise<void> => {
  await fetch(`${STANDIN_URL}/control/networks/consents/${account}`, {
    method: 'DELETE',
  });
};

/** Approves a post for right now, and returns the path of its editor. */
export const createDuePost = async (
  api: Api,
  channelId: string,
  text: string,
): Promise<string> => {
  const {results} = await api.post<{results: Pick<Post, 'id'>[]}>(
    '/quick-posts',
    {
      targets: [{channelId, networkOptions: {}}],
      text,
      mediaIds: [],
      timing: 'now',
      idempotencyKey: randomUUID(),
    },
  );
  return `posts/${results[0].id}`;
};
