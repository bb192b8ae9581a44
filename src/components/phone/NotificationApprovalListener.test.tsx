import {act, screen, waitFor} from '@testing-library/react-native';
import {buildPost} from '../../../dev/testing/postBuilders';
import {renderScreen} from '../../../dev/testing/renderScreen';
import type {Post} from '../../lib/api/generatedApi';
import {approvalRequested} from '../../lib/store/phoneSlice';
import NotificationApprovalListener from './NotificationApprovalListener';

const APPROVE_ROUTE = 'POST /posts/post-1/approve';

const requestApproval = async (
  controlValues = {},
  postFields: Partial<Post> = {},
) => {
  const post = buildPost({allowedActions: ['approve'], ...postFields});
  const view = await renderScreen(<NotificationApprovalListener />, {
    controlValues,
    routes: {
      'GET /posts/post-1': post,
      [APPROVE_ROUTE]: {status: 'approved', scheduledAt: post.scheduledAt},
    },
  });
  await act(async () =>
    view.runtime.store.dispatch(
      approvalRequested({postId: 'post-1', revision: 1}),
    ),
  );
  return view;
};

it('approves the notified revision after the biometric prompt', async () => {
  const {server, controls} = await requestApproval();

  await screen.findByText(/^Approved/);
  expect(controls.listEvents('biometricPrompt')).toEqual([
    'Approve the post for Nordlicht',
  ]);
  expect(server.listRequests(APPROVE_ROUTE)).toMatchObject([
    {body: {revision: 1}},
  ]);
});

it.each(['cancelled', 'failed', 'unavailable'])(
  'does not approve with biometricOutcome=%s',
  async biometricOutcome => {
    const {server, controls} = await requestApproval({biometricOutcome});

    await waitFor(() =>
      expect(controls.listEvents('biometricPrompt')).toHaveLength(1),
    );
    expect(server.listRequests(APPROVE_ROUTE)).toEqual([]);
  },
);

it.each([
  [{revision: 2}, /edited after the notification/],
  [{allowedActions: []}, /no longer waiting/],
])(
  'refuses a post with %j before the prompt',
  async (postFields, expectedMessage) => {
    const {controls} = await requestApproval({}, postFields);

    await screen.findByText(expectedMessage);
    expect(controls.listEvents('biometricPrompt')).toEqual([]);
  },
);

it('waits for the foreground', async () => {
  const {controls} = await requestApproval({isForeground: false});
  expect(controls.listEvents('biometricPrompt')).toEqual([]);

  await act(async () => controls.setValue('isForeground', true));

  expect(await screen.findByText(/^Approved/)).toBeTruthy();
});
