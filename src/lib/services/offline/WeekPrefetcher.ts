import type {ApiClient} from '../../api/ApiClient';
import {api, type Post, type PostSummary} from '../../api/generatedApi';
import {coalesceCalls} from '../../helpers/coalesceCalls';
import {addDays} from '../../helpers/dates';
import {selectIsOnline} from '../../store/connectivitySlice';
import type {AppStore, RootState} from '../../store/store';
import {getEntryKey, type CacheScope} from './cacheScope';
import type {ResponseCache} from './ResponseCache';
import {isTransientError} from './transientErrors';

const COMPARED_FIELDS = ['revision', 'status', 'scheduledAt'] as const;

/** Leaves out the calendar's months, which can hold several hundred posts. */
const selectLoadedWeekPosts = (state: RootState): PostSummary[] =>
  api.util
    .selectCachedArgsForQuery(state, 'listPosts')
    .filter(({startDate, endDate}) => endDate <= addDays(startDate, 6))
    .flatMap(
      dates => api.endpoints.listPosts.select(dates)(state).data?.results ?? [],
    );

/** Stores the full post behind each card of a loaded week, since a card has only an excerpt. */
export class WeekPrefetcher {
  private readonly checkedSummaries = new WeakSet<PostSummary>();

  constructor(
    private readonly store: AppStore,
    private readonly apiClient: ApiClient,
    private readonly cache: ResponseCache,
    private readonly getScope: () => CacheScope | null,
  ) {}

  /** Sends one request at a time, so that the user's own requests are not delayed. */
  readonly prefetchPosts = coalesceCalls(async () => {
    const {getState} = this.store;
    const scope = this.getScope();
    const summaries = selectLoadedWeekPosts(getState()).filter(
      summary => !this.checkedSummaries.has(summary),
    );
    for (const summary of summaries) {
      const canFetch = this.isCurrent(scope) && selectIsOnline(getState());
      if (!canFetch || !(await this.refreshPost(summary, scope))) {
        return;
      }
      this.checkedSummaries.add(summary);
    }
  });

  private isCurrent(scope: CacheScope | null): scope is CacheScope {
    return scope !== null && scope.workspaceId === this.getScope()?.workspaceId;
  }

  /** Resolves to false if the post has to be requested again later. */
  private async refreshPost(
    summary: PostSummary,
    scope: CacheScope,
  ): Promise<boolean> {
    const key = getEntryKey(scope, 'getPost', {postId: summary.id});
    const storedPost = await this.cache.readEntry<Post>(key);
    if (COMPARED_FIELDS.every(name => storedPost?.[name] === summary[name])) {
      return true;
    }
    const {data, error} = await this.apiClient.sendRequest<Post>({
      url: `/posts/${summary.id}`,
      headers: {'X-Workspace-Id': scope.workspaceId},
    });
    if (error) {
      return !isTransientError(error);
    }
    if (this.isCurrent(scope)) {
      await this.cache.writeEntry(key, data);
    }
    return true;
  }
}
