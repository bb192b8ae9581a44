import type {InboxComment} from '../../src/lib/api/generatedApi';

export const buildComment = (
  index: number,
  overrides: Partial<InboxComment> = {},
): InboxComment => ({
  id: `comment-${index}`,
  channelId: 'channel-1',
  network: 'fb_page',
  postId: 'post-1',
  postOpeningLine: 'One page is enough.',
  postUrl: 'https://network.example/1',
  externalPostId: '1',
  author: `Reader ${index}`,
  text: `Question ${index}`,
  receivedAt: '2027-01-08T09:00:00Z',
  status: 'new',
  suggestedReply: 'Good question.',
  draftState: 'suggested',
  isUnconfirmed: false,
  ...overrides,
});

export const buildComments = (count: number) =>
  Array.from({length: count}, (_, index) => buildComment(index));
