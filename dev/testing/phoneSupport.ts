import {waitFor} from '@testing-library/react-native';
import type {Notification} from '../../src/lib/api/generatedApi';
import type {DeviceControls} from '../fakes/DeviceControls';

export const buildNotification = (
  overrides: Partial<Notification> = {},
): Notification => ({
  id: 'notification-1',
  kind: 'approval_requested',
  title: 'A post needs your approval',
  body: 'One page is enough.',
  createdAt: '2027-01-08T08:00:00Z',
  workspaceId: 'workspace-1',
  postId: 'post-1',
  revision: 1,
  channelId: null,
  weekStart: null,
  ...overrides,
});

/** Resolves once the fetch, and with it every sync that started earlier, has finished. */
export const runBackgroundFetch = async (
  controls: DeviceControls,
): Promise<void> => {
  const countFetches = () =>
    controls.listEvents('backgroundFetchFinished').length;
  const expectedCount = countFetches() + 1;
  controls.setValue('backgroundFetch', '');
  await waitFor(() => expect(countFetches()).toBe(expectedCount), {
    interval: 5,
    timeout: 10_000,
  });
};
