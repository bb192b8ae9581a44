import type {
  IdeaItem,
  NewDraftsItem,
  PostEditItem,
} from '../../src/lib/store/offlineRecords';
import type {LocalMediaFile} from '../../src/types/device/media';

const ITEM_FIELDS = {workspaceId: 'workspace-1', error: null};

export const LOCAL_PHOTO: LocalMediaFile = {
  id: 'media-1',
  kind: 'image',
  storageKey: 'data:,pixels',
  byteCount: 6,
};

export const buildIdeaItem = (overrides: Partial<IdeaItem> = {}): IdeaItem => ({
  ...ITEM_FIELDS,
  kind: 'idea',
  id: 'idea-1',
  text: 'Three questions',
  origin: 'typed',
  ...overrides,
});

export const buildPostEditItem = (
  overrides: Partial<PostEditItem> = {},
): PostEditItem => ({
  ...ITEM_FIELDS,
  kind: 'postEdit',
  id: 'post-1',
  base: {revision: 1, text: 'One page is enough.'},
  edits: {text: 'Written offline.'},
  unconfirmedTexts: [],
  files: [],
  ...overrides,
});

export const buildNewDraftsItem = (
  overrides: Partial<NewDraftsItem> = {},
): NewDraftsItem => ({
  ...ITEM_FIELDS,
  kind: 'newDrafts',
  id: 'drafts-1',
  text: 'Doors open.',
  media: [],
  files: [],
  targets: [
    {id: 'post-1', channelId: 'channel-1'},
    {id: 'post-2', channelId: 'channel-2'},
  ],
  ...overrides,
});
