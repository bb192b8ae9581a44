import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import React from 'react';
import {ErrorResponse} from '../../../dev/testing/fakeServer';
import {renderScreen} from '../../../dev/testing/renderScreen';
import CommentComposer from './CommentComposer';

const ROUTE = 'POST /posts/post-1/comments';

const typeComment = async (response: unknown = null) => {
  const {server} = await renderScreen(<CommentComposer postId="post-1" />, {
    routes: {[ROUTE]: response},
  });
  fireEvent.changeText(
    screen.getByLabelText('Comment for your team'),
    'A remark.',
  );
  return server;
};

const sendComment = () =>
  userEvent.press(screen.getByRole('button', {name: 'Send comment'}));

describe('CommentComposer', () => {
  it('sends an internal comment by default', async () => {
    const server = await typeComment();

    await sendComment();

    expect(server.listRequests(ROUTE)[0].body).toEqual({
      text: 'A remark.',
      isInternal: true,
    });
  });

  it('returns to internal after a comment for the client', async () => {
    await typeComment();
    await userEvent.press(
      screen.getByRole('checkbox', {name: 'Show to the client'}),
    );

    await sendComment();

    expect(
      await screen.findByLabelText('Comment for your team'),
    ).toBeOnTheScreen();
  });

  it('keeps the text when sending fails', async () => {
    await typeComment(new ErrorResponse(429, 'rate_limited'));

    await sendComment();

    expect(screen.getByDisplayValue('A remark.')).toBeOnTheScreen();
  });
});
