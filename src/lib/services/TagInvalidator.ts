import {addTagTypes, api} from '../api/generatedApi';
import type {AppDispatch} from '../store/store';

type CacheTag = (typeof addTagTypes)[number];

export const COALESCING_DELAY_MS = 100;

/** Turns a burst of changes into one refetch per query. */
export class TagInvalidator {
  private readonly pendingTags = new Set<CacheTag>();
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly dispatch: AppDispatch) {}

  /** Ignores a `resource` that this version of the app does not know. */
  invalidateResource(resource: string): void {
    this.scheduleTags(addTagTypes.filter(tag => tag === resource));
  }

  invalidateAll(): void {
    this.scheduleTags(addTagTypes);
  }

  cancelPending(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.pendingTags.clear();
  }

  private scheduleTags(tags: readonly CacheTag[]): void {
    tags.forEach(tag => this.pendingTags.add(tag));
    this.timer ??= setTimeout(() => {
      const action = api.util.invalidateTags([...this.pendingTags]);
      this.cancelPending();
      this.dispatch(action);
    }, COALESCING_DELAY_MS);
  }
}
