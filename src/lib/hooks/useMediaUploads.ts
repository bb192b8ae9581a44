import {useEffect, useEffectEvent, useState} from 'react';
import type {LocalMediaFile} from '../../types/device/media';
import {hasErrorCode} from '../api/apiError';
import type {Media} from '../api/generatedApi';
import {uploadMediaFile} from '../services/mediaUpload';
import {useIsOnline} from './useConnectivity';
import {useDevice} from './useDevice';
import {useAppDispatch} from './useStore';

export interface MediaUpload {
  file: LocalMediaFile;
  /** From 0 to 1. */
  progress: number;
  error?: unknown;
}

export interface MediaUploads {
  items: MediaUpload[];
  addFiles: (files: LocalMediaFile[]) => void;
  retryUpload: (file: LocalMediaFile) => void;
  cancelUpload: (file: LocalMediaFile) => void;
}

/** Uploads files one at a time, which keeps their order. Offline, they wait for a connection. */
export const useMediaUploads = (
  onUploaded: (media: Media) => void,
): MediaUploads => {
  const dispatch = useAppDispatch();
  const {mediaFiles} = useDevice();
  const isOnline = useIsOnline();
  const [items, setItems] = useState<MediaUpload[]>([]);
  const activeFile = isOnline
    ? items.find(item => !item.error)?.file
    : undefined;

  const replaceItem = (upload: MediaUpload) =>
    setItems(current =>
      current.map(item => (item.file === upload.file ? upload : item)),
    );
  const removeItem = (file: LocalMediaFile) =>
    setItems(current => current.filter(item => item.file !== file));

  const runUpload = useEffectEvent(
    async (file: LocalMediaFile, signal: AbortSignal) => {
      const onProgress = (progress: number) =>
        setItems(current =>
          current.map(item =>
            item.file === file ? {...item, progress} : item,
          ),
        );
      try {
        const media = await dispatch(
          uploadMediaFile(file, {signal, onProgress}),
        );
        if (!signal.aborted) {
          removeItem(file);
          onUploaded(media);
        }
      } catch (error) {
        // A network error also aborts, by going offline. Retrying it unasked could repeat forever.
        if (!signal.aborted || hasErrorCode(error, 'network_error')) {
          replaceItem({file, progress: 0, error});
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

  const deletePendingFiles = useEffectEvent(() =>
    items.forEach(item => mediaFiles.deleteFile(item.file)),
  );
  useEffect(() => () => deletePendingFiles(), []);

  return {
    items,
    addFiles: files =>
      setItems(current => [
        ...current,
        ...files.map(file => ({file, progress: 0})),
      ]),
    retryUpload: file => replaceItem({file, progress: 0}),
    cancelUpload: file => {
      removeItem(file);
      mediaFiles.deleteFile(file);
    },
  };
};
