import {buildNotification} from '../../../dev/testing/phoneSupport';
import {parseDeepLink} from '../../navigation/deepLinks';
import {getNotificationAction, getNotificationUrl} from './notificationTargets';

const POST = {postId: 'post-1'};
const WEEK = {weekStart: '2027-01-11'};
const CHANNEL = {channelId: 'channel-1'};
const EDITOR_ROUTE = {name: 'PostEditor', params: POST};
const WEEK_ROUTE = {name: 'Tabs', params: {screen: 'Week', params: WEEK}};
const CHANNEL_ROUTE = {name: 'Connections', params: CHANNEL};

describe.each([
  ['week_ready', WEEK, WEEK_ROUTE, null],
  ['approval_requested', POST, EDITOR_ROUTE, 'approve'],
  ['approval_requested', WEEK, {name: 'ReviewFlow', params: WEEK}, null],
  ['changes_requested', POST, EDITOR_ROUTE, null],
  ['client_approved', WEEK, WEEK_ROUTE, null],
  ['client_commented', POST, EDITOR_ROUTE, null],
  ['client_review_pending', POST, EDITOR_ROUTE, null],
  ['post_due', POST, EDITOR_ROUTE, null],
  ['post_failed', POST, EDITOR_ROUTE, null],
  ['posts_missed', WEEK, WEEK_ROUTE, null],
  ['post_moved', POST, EDITOR_ROUTE, 'post_anyway'],
  ['channel_expiring', CHANNEL, CHANNEL_ROUTE, 'reconnect'],
  ['channel_expired', CHANNEL, CHANNEL_ROUTE, 'reconnect'],
  ['source_expired', {}, {name: 'Connections'}, 'reconnect'],
  ['report_ready', {}, {name: 'Reports'}, null],
] as const)('%s with %j', (kind, target, expectedRoute, expectedAction) => {
  const notification = buildNotification({kind, postId: null, ...target});

  it(`opens ${expectedRoute.name} in its workspace`, () => {
    expect(parseDeepLink(getNotificationUrl(notification))).toMatchObject({
      action: {payload: expectedRoute},
      workspaceId: 'workspace-1',
    });
  });

  it(`has action=${expectedAction}`, () => {
    expect(getNotificationAction(notification)).toBe(expectedAction);
  });
});
