/** A picked file in app storage. It is plain data, so it can be persisted. */
export interface LocalMediaFile {
  /** Becomes the media id on the server, which makes a repeated upload harmless. */
  id: string;
  kind: 'image' | 'video';
  /** Names the file for `MediaFiles`. Not an absolute path: iOS moves the app at each update. */
  storageKey: string;
  byteCount: number;
}

export interface MediaPickRequest {
  source: 'library' | 'camera';
  /** Both kinds when omitted. */
  kind?: LocalMediaFile['kind'];
  maxCount: number;
}

export type MediaPickResult =
  | {status: 'picked'; files: LocalMediaFile[]}
  | {status: 'cancelled' | 'denied' | 'failed'};

export interface MediaFiles {
  /** Downsizes large images and moves the picked files into app storage. */
  pickFiles: (request: MediaPickRequest) => Promise<MediaPickResult>;
  getUri: (file: LocalMediaFile) => string;
  /** Returns the value that `FormData.append` takes for `file`. */
  createFormPart: (file: LocalMediaFile) => Promise<Blob>;
  deleteFile: (file: LocalMediaFile) => Promise<void>;
}

export interface MediaDevice {
  mediaFiles: MediaFiles;
}
