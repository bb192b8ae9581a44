import type {NotificationAction} from '../../types/device/phone';
import type {Notification} from '../api/generatedApi';

export const buildDeepLink = (path: string, workspaceId: string): string =>
  `weekvoice://${path}${path.includes('?') ? '&' : '?'}workspaceId=${workspaceId}`;

const getPostsPath = ({postId, weekStart}: Notification): string => {
  if (postId) {
    return `posts/${postId}`;
  }
  return weekStart ? `week?weekStart=${weekStart}` : 'week';
};

const getPath = (notification: Notification): string => {
  const {kind, channelId, weekStart} = notification;
  switch (kind) {
    case 'approval_requested':
      return weekStart ? `review/${weekStart}` : getPostsPath(notification);
    case 'channel_expiring':
    case 'channel_expired':
      return `connections?channelId=${channelId}`;
    case 'source_expired':
      return 'connections';
    case 'report_ready':
      return 'reports';
    default:
      return getPostsPath(notification);
  }
};

export const getNotificationUrl = (notification: Notification): string =>
  buildDeepLink(getPath(notification), notification.workspaceId);

export const getNotificationAction = ({
  kind,
  postId,
}: Notification): NotificationAction | null => {
  switch (kind) {
    case 'approval_requested':
      return postId ? 'approve' : null;
    case 'post_moved':
      return postId ? 'post_anyway' : null;
    case 'channel_expiring':
    case 'channel_expired':
    case 'source_expired':
      return 'reconnect';
    default:
      return null;
  }
};
