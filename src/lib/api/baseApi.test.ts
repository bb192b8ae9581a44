import {startTestRuntime} from '../../../dev/testing/startTestRuntime';
import {api} from './generatedApi';

jest.useFakeTimers();

it('refetches for a live event while a rewrite is pending', async () => {
  const {runtime, server} = await startTestRuntime({
    routes: {'POST /posts/post-1/rewrite': new Promise(() => {})},
  });
  runtime.store.dispatch(
    api.endpoints.rewritePost.initiate({
      postId: 'post-1',
      rewriteRequest: {baseRevision: 1, kind: 'shorter'},
    }),
  );

  server.sendLiveEvent({type: 'changed', resource: 'brands', ids: []});
  await jest.advanceTimersByTimeAsync(1000);

  expect(server.listRequests('GET /brands')).toHaveLength(2);
});

it('repeats a request that was in flight when its resource changed', async () => {
  const respondSlowly = () =>
    new Promise(resolve => setTimeout(resolve, 500, {results: []}));
  const {runtime, server} = await startTestRuntime({
    routes: {'GET /reports': respondSlowly},
  });
  runtime.store.dispatch(api.endpoints.listReports.initiate());

  server.sendLiveEvent({type: 'changed', resource: 'reports', ids: []});
  await jest.advanceTimersByTimeAsync(1000);

  expect(server.listRequests('GET /reports')).toHaveLength(2);
});
