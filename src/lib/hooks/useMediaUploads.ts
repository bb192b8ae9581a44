import {useEffect, useEffectEvent, useState} from 'react';
import type {LocalMediaFile} from '../../types/device/media';
import {hasErrorCode} from '../api/apiError';
import type {Media} from '../api/generatedApi';
import {uploadMediaFile} from '../services/mediaUpload';
import {useIsOnline} from './useConnectivity';
import {useAppDispatch} from './useStore';

export interface MediaUpload {
  file: LocalMediaFile;
  /** From 0 to 1. */
  progress: number;
  error?: unknown;
}

export interface MediaUploads {
  items: MediaUpload[];
  retryUpload: (file: LocalMediaFile) => void;
  cancelUpload: (file: LocalMediaFile) => void;
}

interface MediaUploadsOptions {
  files: LocalMediaFile[];
  onUploaded: (media: Media) => void;
  /** Must remove `file` from `files`. Follows `onUploaded`, or a cancellation. */
  onFinished: (file: LocalMediaFile) => void;
}

/** Uploads `files` one at a time, which keeps their order. Offline, they wait for a connection. */
export const useMediaUploads = ({
  files,
  onUploaded,
  onFinished,
}: MediaUploadsOptions): MediaUploads => {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const [uploadsById, setUploadsById] = useState<Record<string, MediaUpload>>(
    {},
  );
  const items = files.map(file => uploadsById[file.id] ?? {file, progress: 0});
  const activeFile = isOnline
    ? items.find(item => !item.error)?.file
    : undefined;

  const setUpload = (upload: MediaUpload) =>
    setUploadsById(current => ({...current, [upload.file.id]: upload}));

  const runUpload = useEffectEvent(
    async (file: LocalMediaFile, signal: AbortSignal) => {
      const onProgress = (progress: number) =>
        setUploadsById(current => ({
          ...current,
          [file.id]: {...current[file.id], file, progress},
        }));
      try {
        const media = await dispatch(
          uploadMediaFile(file, {signal, onProgress}),
        );
        if (!signal.aborted) {
          onUploaded(media);
          onFinished(file);
        }
      } catch (error) {
        // A network error also aborts, by going offline. Retrying it unasked could repeat forever.
        if (!signal.aborted || hasErrorCode(error, 'network_error')) {
          setUpload({file, progress: 0, error});
        }
      }
    },
  );

  useEffect(() => {
    if (activeFile) {
      const controller = new AbortController();
      runUpload(activeFile, controller.signal);
      return () => controller.abort();
    }
  }, [activeFile]);

  return {
    items,
    retryUpload: file => setUpload({file, progress: 0}),
    cancelUpload: onFinished,
  };
};
