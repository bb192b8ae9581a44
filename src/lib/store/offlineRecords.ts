// These types are the stored format. An incompatible change needs a new FORMAT_VERSION in
// RecordStorage.ts.
import type {LocalMediaFile} from '../../types/device/media';
import type {ApiError} from '../api/apiError';
import type {
  Idea,
  Media,
  NetworkOptionsRequest,
  Post,
  QuickPostTargetRequest,
} from '../api/generatedApi';

export type NewIdea = Pick<Idea, 'id' | 'text' | 'origin'> & {
  /** Without it, the server suggests a brand. */
  brandId?: string;
};
export type PostContent = Pick<Post, 'text' | 'media' | 'networkOptions'>;
export type TextRevision = Pick<Post, 'revision' | 'text'>;

/** What the editor holds and the server has not confirmed. */
export interface UnsavedChanges {
  /** The revision that `edits` were made on. */
  base: TextRevision;
  edits: Partial<PostContent> | null;
  /** Texts that were sent without a response, and which the server may have stored. */
  unconfirmedTexts: string[];
  /** To be uploaded and appended to the post's media. */
  files: LocalMediaFile[];
}

interface BaseRecord {
  id: string;
  workspaceId: string;
}

interface BaseQueueItem extends BaseRecord {
  /** Why the item was not accepted. The queue skips it until the user retries. */
  error: ApiError | null;
}

export interface IdeaItem extends BaseQueueItem, NewIdea {
  kind: 'idea';
}

/** Its `id` is the post's, so a post has at most one. */
export interface PostEditItem extends BaseQueueItem, UnsavedChanges {
  kind: 'postEdit';
}

/** A quick post that becomes one unapproved draft per target. */
export interface NewDraftsItem extends BaseQueueItem {
  kind: 'newDrafts';
  text: string;
  media: Media[];
  files: LocalMediaFile[];
  /** Those not created yet. `id` becomes the post's. */
  targets: (QuickPostTargetRequest & {id: string})[];
}

export type QueueItem = IdeaItem | PostEditItem | NewDraftsItem;

export interface FormValues {
  idea: {text: string; isDictated: boolean};
  quickPost: {
    text: string;
    media: Media[];
    files: LocalMediaFile[];
    channelIds: string[];
    optionsByChannelId: Record<string, NetworkOptionsRequest>;
    /** Kept across attempts and restarts: after a lost response, another tap must not post twice. */
    idempotencyKey: string;
  };
}

/** The input of a form that has not been submitted. It is never sent. */
export interface FormRecord extends BaseRecord {
  kind: 'form';
  values: FormValues[keyof FormValues];
}

export type OfflineRecord = QueueItem | FormRecord;
