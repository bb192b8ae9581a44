import {screen, userEvent} from '@testing-library/react-native';
import React from 'react';
import {buildMedia} from '../../../dev/testing/mediaBuilders';
import {buildPost} from '../../../dev/testing/postBuilders';
import {renderScreen} from '../../../dev/testing/renderScreen';
import type {Post, Publication} from '../../lib/api/generatedApi';
import PublishStatus from './PublishStatus';

const POST = buildPost({id: 'post-1', status: 'failed', revision: 3});
const RETRY_ROUTE = 'POST /posts/post-1/retry';

const renderStatus = (
  publication: Partial<Publication>,
  savedPost: Post | null = POST,
) =>
  renderScreen(
    <PublishStatus
      post={POST}
      onBeforeAction={async () => savedPost}
      onReschedule={jest.fn()}
    />,
    {
      routes: {
        'GET /posts/post-1/publication': {
          reason: null,
          retryAt: null,
          actions: [],
          ...publication,
        },
        [RETRY_ROUTE]: null,
      },
    },
  );

const pressButton = async (name: string) =>
  userEvent.press(await screen.findByRole('button', {name}));

describe('PublishStatus', () => {
  it('explains a failure in words', async () => {
    await renderStatus({phase: 'failed', reason: 'text_too_long'});

    expect(
      await screen.findByText(/^The text is too long for LinkedIn/),
    ).toBeVisible();
  });

  it('sends nothing on Retry of an unknown outcome', async () => {
    const {server} = await renderStatus({
      phase: 'outcome_unknown',
      actions: ['retry'],
    });

    await pressButton('Retry');

    expect(server.listRequests(RETRY_ROUTE)).toEqual([]);
  });

  it('retries an unknown outcome once the user has checked the network', async () => {
    const {server} = await renderStatus({
      phase: 'outcome_unknown',
      actions: ['retry'],
    });

    await pressButton('Retry');
    await pressButton('It’s not there, send it');

    expect(server.listRequests(RETRY_ROUTE)).toMatchObject([
      {body: {revision: 3, isConfirmedAbsent: true}},
    ]);
  });

  it('does not retry when pending edits cannot be saved', async () => {
    const {server} = await renderStatus(
      {phase: 'failed', actions: ['retry']},
      null,
    );

    await pressButton('Retry');

    expect(server.listRequests(RETRY_ROUTE)).toEqual([]);
  });

  it('shares the media of a due post and copies its text', async () => {
    const {controls} = await renderStatus(
      {phase: 'due_by_hand', actions: ['share']},
      {...POST, media: [buildMedia({id: 'media-1'})]},
    );

    await pressButton('Share');

    expect(controls.listEvents('sharedMedia')).toEqual([
      {text: POST.text, mediaIds: ['media-1']},
    ]);
    expect(controls.listEvents('copiedText')).toEqual([POST.text]);
  });
});
