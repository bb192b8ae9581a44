import {screen, userEvent} from '@testing-library/react-native';
import React from 'react';
import {
  buildBrand,
  buildUser,
  buildWorkspace,
} from '../../../dev/testing/builders';
import {ErrorResponse} from '../../../dev/testing/fakeServer';
import {buildPost} from '../../../dev/testing/postBuilders';
import {renderScreen} from '../../../dev/testing/renderScreen';
import type {TestOptions} from '../../../dev/testing/startTestRuntime';
import type {Post} from '../../lib/api/generatedApi';
import ApprovalBar from './ApprovalBar';

const POST = buildPost({
  id: 'post-1',
  allowedActions: ['submit', 'approve', 'send_review_link'],
});
const APPROVE_ROUTE = 'POST /posts/post-1/approve';
const RESULT = {
  id: POST.id,
  status: 'approved',
  scheduledAt: '2027-01-13T08:00:00Z',
  isMoved: false,
};

const renderBar = (options: TestOptions, savedPost: Post | null = POST) =>
  renderScreen(
    <ApprovalBar post={POST} onBeforeAction={async () => savedPost} />,
    options,
  );

const pressButton = (name: string) =>
  userEvent.press(screen.getByRole('button', {name}));

describe('ApprovalBar', () => {
  it('approves the revision that saving the pending edits created', async () => {
    const {server} = await renderBar(
      {routes: {[APPROVE_ROUTE]: RESULT}},
      {...POST, revision: 7},
    );

    await pressButton('Approve');

    expect(server.listRequests(APPROVE_ROUTE)[0].body).toEqual({revision: 7});
  });

  it('approves nothing when the pending edits cannot be saved', async () => {
    const {server} = await renderBar({}, null);

    await pressButton('Approve');

    expect(server.listRequests(APPROVE_ROUTE)).toEqual([]);
  });

  it('shows the new time of a late post', async () => {
    await renderBar({routes: {[APPROVE_ROUTE]: {...RESULT, isMoved: true}}});

    await pressButton('Approve');

    expect(
      await screen.findByText(/moved to Wed, 13 Jan · 09:00/),
    ).toBeOnTheScreen();
  });

  it('explains a refusal for a missing role', async () => {
    await renderBar({
      routes: {[APPROVE_ROUTE]: new ErrorResponse(403, 'role_required')},
    });

    await pressButton('Approve');

    expect(
      await screen.findByText(/Your role doesn’t allow this/),
    ).toBeOnTheScreen();
  });

  it('disables Approve on an expired plan', async () => {
    await renderBar({
      user: buildUser({workspaces: [buildWorkspace({plan: 'expired'})]}),
    });

    expect(screen.getByRole('button', {name: 'Approve'})).toBeDisabled();
  });

  it('shares a review link in the language of the brand', async () => {
    const link = {url: 'https://review.example/review/token'};
    const {controls} = await renderBar({
      brands: [buildBrand({language: 'de'})],
      routes: {'POST /review-links': {link, results: [RESULT], refusals: []}},
    });

    await pressButton('Send review link');

    expect(controls.listEvents('sharedText')).toEqual([
      `Ein Beitrag für Nordlicht wartet auf Ihre Freigabe:\n${link.url}`,
    ]);
  });
});
