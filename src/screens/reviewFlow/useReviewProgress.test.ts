import {act, renderHook} from '@testing-library/react-native';
import {useReviewProgress} from './useReviewProgress';

const QUEUE = [{id: 'first'}, {id: 'second'}, {id: 'third'}];

const renderProgress = () =>
  renderHook((queue: typeof QUEUE) => useReviewProgress(queue), {
    initialProps: QUEUE,
  });

describe('useReviewProgress', () => {
  it('advances before the queue is refetched', () => {
    const {result} = renderProgress();

    act(() => result.current.completePosts([QUEUE[0]]));

    expect(result.current.remainingPosts).toEqual(QUEUE.slice(1));
  });

  it('keeps the count when the refetched queue lacks the completed post', () => {
    const {result, rerender} = renderProgress();
    act(() => result.current.completePosts([QUEUE[0]]));

    rerender(QUEUE.slice(1));

    expect(result.current).toMatchObject({position: 2, totalCount: 3});
  });

  it('forgets a skipped post that a teammate approved', () => {
    const {result, rerender} = renderProgress();
    act(() => result.current.skipPost(QUEUE[0]));

    rerender(QUEUE.slice(1));

    expect(result.current.skippedCount).toBe(0);
  });

  it('restores the skipped posts', () => {
    const {result} = renderProgress();
    act(() => result.current.skipPost(QUEUE[0]));

    act(() => result.current.restoreSkippedPosts());

    expect(result.current.remainingPosts).toEqual(QUEUE);
  });
});
