import {
  ErrorResponse,
  type FakeRequest,
} from '../../../../dev/testing/fakeServer';
import {buildMedia} from '../../../../dev/testing/mediaBuilders';
import {
  buildNewDraftsItem,
  buildPostEditItem,
  LOCAL_PHOTO,
} from '../../../../dev/testing/offlineBuilders';
import {buildPost} from '../../../../dev/testing/postBuilders';
import {
  advanceTime,
  startQueueRuntime,
} from '../../../../dev/testing/startQueueRuntime';
import type {
  NewPostRequest,
  Post,
  PostChangesRequest,
} from '../../api/generatedApi';
import {RETRY_DELAY_MS} from './QueueSync';

const SAVE_ROUTE = 'POST /posts/post-1/revisions';

const startWithPost = (post: Post) =>
  startQueueRuntime({
    routes: {
      'GET /posts/post-1': post,
      'POST /media': buildMedia(),
      [SAVE_ROUTE]: ({body}: FakeRequest) =>
        (body as PostChangesRequest).baseRevision === post.revision
          ? {...post, revision: post.revision + 1}
          : new ErrorResponse(409, 'revision_conflict', {
              revision: post.revision,
              text: post.text,
            }),
    },
  });

beforeEach(() => jest.useFakeTimers());

describe('a post edit', () => {
  it('keeps both texts of a conflict', async () => {
    const app = await startWithPost(
      buildPost({revision: 2, text: 'Written elsewhere.'}),
    );

    await app.addItems(buildPostEditItem());

    expect(app.listItems()).toMatchObject([
      {
        edits: {text: 'Written offline.'},
        error: {
          code: 'revision_conflict',
          details: {text: 'Written elsewhere.'},
        },
      },
    ]);
  });

  it('does not conflict with its own save whose response was lost', async () => {
    const app = await startWithPost(buildPost({revision: 2, text: 'Written'}));

    await app.addItems(buildPostEditItem({unconfirmedTexts: ['Written']}));

    expect(app.listBodies(SAVE_ROUTE).at(-1)).toEqual({
      baseRevision: 2,
      text: 'Written offline.',
    });
  });

  it('appends its image to the current media of the post', async () => {
    const app = await startWithPost(
      buildPost({revision: 2, media: [buildMedia({id: 'stage'})]}),
    );

    await app.addItems(buildPostEditItem({edits: null, files: [LOCAL_PHOTO]}));

    expect(app.listBodies(SAVE_ROUTE).at(-1)).toEqual({
      baseRevision: 2,
      mediaIds: ['stage', 'media-1'],
    });
  });

  it('does not upload its image again when the save is repeated', async () => {
    const app = await startWithPost(buildPost());
    app.server.routes[SAVE_ROUTE] = new ErrorResponse(429, 'rate_limited');
    await app.addItems(buildPostEditItem({files: [LOCAL_PHOTO]}));

    await advanceTime(RETRY_DELAY_MS);

    expect(app.listBodies(SAVE_ROUTE)[1]).toMatchObject({
      mediaIds: ['media-1'],
    });
    expect(app.listBodies('POST /media')).toHaveLength(1);
  });
});

describe('a quick post', () => {
  it('becomes one draft per channel, each with the image', async () => {
    const app = await startQueueRuntime({
      routes: {'POST /media': buildMedia(), 'POST /posts': {}},
    });

    await app.addItems(buildNewDraftsItem({files: [LOCAL_PHOTO]}));

    const content = {text: 'Doors open.', mediaIds: ['media-1']};
    expect(app.listBodies('POST /posts')).toEqual([
      {id: 'post-1', channelId: 'channel-1', ...content},
      {id: 'post-2', channelId: 'channel-2', ...content},
    ]);
  });

  it('keeps only the channel that was rejected', async () => {
    const app = await startQueueRuntime({
      routes: {
        'POST /posts': ({body}: FakeRequest) =>
          (body as NewPostRequest).channelId === 'channel-1'
            ? new ErrorResponse(404, 'not_found')
            : {},
      },
    });

    await app.addItems(buildNewDraftsItem());

    expect(app.listItems()).toMatchObject([
      {targets: [{channelId: 'channel-1'}], error: {code: 'not_found'}},
    ]);
  });
});
