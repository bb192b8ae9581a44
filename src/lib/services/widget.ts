import type {UpcomingPostList} from '../api/generatedApi';
import {createFormatters} from '../helpers/formatters';
import {findSupportedLanguage} from '../helpers/languages';
import {moment} from '../helpers/moment';
import {buildDeepLink} from '../helpers/notificationTargets';
import {selectSignedInWorkspaceId, type PhoneContext} from './phoneContext';

/** Hands the workspace's next posts to the widget. A failed request leaves its content unchanged. */
export const refreshWidget = async (
  {store, device, apiClient, i18n}: PhoneContext,
  workspaceId: string,
): Promise<void> => {
  const {data} = await apiClient.sendRequest<UpcomingPostList>({
    url: '/upcoming-posts',
  });
  if (!data || selectSignedInWorkspaceId(store.getState()) !== workspaceId) {
    return;
  }
  const t = i18n.getFixedT(null, ['phone', 'common']);
  const {formatDateTime} = createFormatters(
    findSupportedLanguage([i18n.language]),
    device.localization.getTimeZone(),
  );
  device.widget.setContent({
    heading: t('widget.heading'),
    emptyMessage: t('widget.empty'),
    posts: data.results.map(post => ({
      timestampMs: moment(post.scheduledAt).valueOf(),
      timeLabel: formatDateTime(post.scheduledAt, post.timezone),
      channelLabel: `${t(`common:networks.${post.network}`)} · ${post.brandName}`,
      firstLine: post.firstLine,
      url: buildDeepLink(`posts/${post.id}`, workspaceId),
    })),
  });
};
