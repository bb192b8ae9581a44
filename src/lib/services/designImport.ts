import {createAction} from '@reduxjs/toolkit';
import {createApiError} from '../api/apiError';
import {api, type DesignPageRequest, type Media} from '../api/generatedApi';
import type {AppThunk} from '../store/store';

const POLL_INTERVAL_MS = 1000;
const MAX_POLL_COUNT = 90;

/** Hands an imported design to the media editor that opened the Canva screen. */
export const designChosen = createAction<{requesterId: string; media: Media}>(
  'media/designChosen',
);

/** Exports one page of a design and resolves to its media, or to null once `signal` aborts. */
export const importDesignPage =
  (
    designPageRequest: DesignPageRequest,
    signal: AbortSignal,
  ): AppThunk<Promise<Media | null>> =>
  async dispatch => {
    const {startDesignExport, importDesignExport} = api.endpoints;
    const {id: exportId} = await dispatch(
      startDesignExport.initiate({designPageRequest}, {track: false}),
    ).unwrap();
    for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
      const {media} = await dispatch(
        importDesignExport.initiate({exportId}, {track: false}),
      ).unwrap();
      if (signal.aborted) {
        return null;
      }
      if (media) {
        return media;
      }
      await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
    }
    throw createApiError('timeout');
  };
