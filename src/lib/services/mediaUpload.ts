import type {LocalMediaFile} from '../../types/device/media';
import type {ApiRequest} from '../api/ApiClient';
import {createApiError} from '../api/apiError';
import {api, type Media} from '../api/generatedApi';
import type {AppThunk} from '../store/store';

const MEGABYTE = 1_000_000;
const UPLOAD_TIMEOUT_MS = {image: 5 * 60_000, video: 60 * 60_000};

interface UploadOptions extends Pick<ApiRequest, 'signal' | 'headers'> {
  /** Receives values from 0 to 1. */
  onProgress?: (progress: number) => void;
}

const checkVideoSize =
  (file: LocalMediaFile): AppThunk<Promise<void>> =>
  async dispatch => {
    const query = api.endpoints.getMediaLimits.initiate(undefined, {
      subscribe: false,
    });
    const {maxVideoMegabytes: maxMegabytes} = await dispatch(query).unwrap();
    if (file.byteCount > maxMegabytes * MEGABYTE) {
      throw createApiError('media_too_large', {
        status: 413,
        details: {maxMegabytes},
      });
    }
  };

/** Uploads `file` under its own id, so the call can be repeated. Rejects with an `ApiError`. */
export const uploadMediaFile =
  (
    file: LocalMediaFile,
    {signal, headers, onProgress}: UploadOptions = {},
  ): AppThunk<Promise<Media>> =>
  async (dispatch, _getState, {apiClient, device}) => {
    if (file.kind === 'video') {
      await dispatch(checkVideoSize(file));
    }
    const body = new FormData();
    body.append('id', file.id);
    body.append('file', await device.mediaFiles.createFormPart(file));
    const {data, error} = await apiClient.sendRequest<Media>({
      url: '/media',
      method: 'POST',
      body,
      headers,
      signal,
      timeout: UPLOAD_TIMEOUT_MS[file.kind],
      onUploadProgress: event => onProgress?.(event.progress ?? 0),
    });
    if (error) {
      throw error;
    }
    return data;
  };
