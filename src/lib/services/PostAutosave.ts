import type {LocalMediaFile} from '../../types/device/media';
import type {
  PostContent,
  TextRevision,
  UnsavedChanges,
} from '../store/offlineRecords';
import {hasErrorCode, isApiError} from '../api/apiError';
import type {Post, PostChangesRequest} from '../api/generatedApi';
import {createEmitter} from '../helpers/emitter';

export const AUTOSAVE_DELAY_MS = 1000;

export interface AutosaveState extends PostContent {
  /** Picked files that are not uploaded yet. */
  files: LocalMediaFile[];
  isSaved: boolean;
  /** While true, edits are kept and no request is sent. */
  isPaused: boolean;
  /** Why the last save failed, unless it was a conflict. */
  error: unknown;
  /** The newer revision on the server, until the user has chosen a text. */
  conflict: TextRevision | null;
}

const getContent = ({text, media, networkOptions}: Post): PostContent => ({
  text,
  media,
  networkOptions,
});

const findNewerRevision = (error: unknown): TextRevision | null =>
  isApiError(error) && hasErrorCode(error, 'revision_conflict')
    ? (error.details as TextRevision)
    : null;

/**
 * Holds the content on screen and saves its changes, one request at a time. An unsaved change is
 * dropped only when the user discards it or chooses the other text of a conflict.
 */
export class PostAutosave {
  private readonly changes = createEmitter<void>();
  private state: AutosaveState;
  /** The revision that `edits` were made on. */
  private base: TextRevision;
  private edits: Partial<PostContent> | null;
  /** Texts that were sent without a response, and which the server may have stored. */
  private readonly unconfirmedTexts: Set<string>;
  private hasMergedRevision = false;
  private pendingSave: Promise<boolean> | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private post: Post,
    private readonly saveChanges: (
      changes: PostChangesRequest,
    ) => Promise<Post>,
    restoredChanges?: UnsavedChanges,
  ) {
    this.edits = restoredChanges?.edits ?? null;
    this.base = restoredChanges?.edits ? restoredChanges.base : post;
    this.unconfirmedTexts = new Set(restoredChanges?.unconfirmedTexts);
    // The queue may have sent the restored text already.
    this.markTextUnconfirmed();
    this.state = {
      ...getContent(post),
      ...this.edits,
      files: restoredChanges?.files ?? [],
      isSaved: this.edits === null,
      isPaused: false,
      error: null,
      conflict: null,
    };
  }

  readonly subscribe = this.changes.subscribe;

  readonly getState = (): AutosaveState => this.state;

  /** Returns what a later instance needs to continue, or null if the server has everything. */
  readonly getUnsavedChanges = (): UnsavedChanges | null =>
    this.edits === null && this.state.files.length === 0
      ? null
      : {
          base: {revision: this.base.revision, text: this.base.text},
          edits: this.edits,
          unconfirmedTexts: [...this.unconfirmedTexts],
          files: this.state.files,
        };

  readonly setPaused = (isPaused: boolean): void => {
    this.setState({isPaused, error: null});
    if (!isPaused) {
      this.saveEdits();
    }
  };

  readonly setFiles = (files: LocalMediaFile[]): void => this.setState({files});

  readonly discardEdits = (): void => {
    this.edits = null;
    this.setState({files: [], isSaved: true, error: null, conflict: null});
    this.showSavedContent();
  };

  readonly editContent = (edits: Partial<PostContent>): void => {
    this.edits = {...this.edits, ...edits};
    this.setState({...edits, isSaved: false});
    clearTimeout(this.timer);
    this.timer = setTimeout(this.saveEdits, AUTOSAVE_DELAY_MS);
  };

  /** Takes the server's post. Its content is shown only while there are no unsaved edits. */
  readonly receivePost = (post: Post): void => {
    if (post.revision < this.post.revision) {
      return;
    }
    this.post = post;
    if (post.revision > this.base.revision) {
      this.showSavedContent();
    }
  };

  /** Resolves to whether everything is saved. */
  readonly saveEdits = (): Promise<boolean> => {
    clearTimeout(this.timer);
    this.pendingSave ??= this.sendAllEdits().finally(() => {
      this.pendingSave = null;
    });
    return this.pendingSave;
  };

  /**
   * Saves, then shows the text as it is stored: the server adds parameters to links, which must
   * not happen under the cursor. Resolves to null if saving failed, or if it merged a revision
   * that the user has not seen yet.
   */
  readonly flushEdits = async (): Promise<Post | null> => {
    this.hasMergedRevision = false;
    if (!(await this.saveEdits())) {
      return null;
    }
    const hasUnseenRevision = this.hasMergedRevision;
    this.showSavedContent();
    return hasUnseenRevision ? null : this.post;
  };

  /** Continues from the newer revision with `text`. */
  readonly resolveConflict = (text: string): void => {
    this.base = this.state.conflict ?? this.base;
    this.setState({conflict: null});
    this.editContent({text});
    this.flushEdits();
  };

  private setState(changes: Partial<AutosaveState>): void {
    this.state = {...this.state, ...changes};
    this.changes.emit();
  }

  private markTextUnconfirmed(): void {
    if (this.edits?.text !== undefined) {
      this.unconfirmedTexts.add(this.edits.text);
    }
  }

  private showSavedContent(): void {
    if (this.edits === null) {
      this.base = this.post;
      this.setState(getContent(this.post));
    }
  }

  private async sendAllEdits(): Promise<boolean> {
    while (this.edits && !this.state.conflict && !this.state.isPaused) {
      this.markTextUnconfirmed();
      try {
        await this.sendEdits(this.edits);
      } catch (error) {
        const newerRevision = findNewerRevision(error);
        if (newerRevision === null) {
          this.setState({error: this.state.isPaused ? null : error});
          return false;
        }
        this.handleNewerRevision(newerRevision);
      }
    }
    return this.edits === null;
  }

  private async sendEdits(edits: Partial<PostContent>): Promise<void> {
    const savedPost = await this.saveChanges({
      baseRevision: this.base.revision,
      text: edits.text,
      mediaIds: edits.media?.map(media => media.id),
      networkOptions: edits.networkOptions,
    });
    this.base = savedPost;
    this.unconfirmedTexts.clear();
    if (this.edits === edits) {
      this.edits = null;
    }
    this.setState({
      ...getContent(savedPost),
      ...edits,
      ...this.edits,
      isSaved: this.edits === null,
      error: null,
    });
    this.hasMergedRevision ||= this.post.revision > savedPost.revision;
    this.receivePost(
      this.post.revision > savedPost.revision ? this.post : savedPost,
    );
  }

  /** A newer revision that changed no text, or no text that is edited here, needs no choice. */
  private handleNewerRevision(newerRevision: TextRevision): void {
    const isOwnRevision = this.unconfirmedTexts.has(newerRevision.text);
    const isTextContested =
      this.edits?.text !== undefined && newerRevision.text !== this.base.text;
    if (isTextContested && !isOwnRevision) {
      this.setState({conflict: newerRevision, error: null});
      return;
    }
    this.base = newerRevision;
    this.hasMergedRevision ||= !isOwnRevision;
    this.setState({text: this.edits?.text ?? newerRevision.text});
  }
}
