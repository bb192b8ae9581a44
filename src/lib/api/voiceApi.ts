import {api, type VoiceImportResult} from './generatedApi';

const UPLOAD_TIMEOUT_MS = 300_000;

/** The generated `importPostExport` sends a plain object, which cannot carry a file on a phone. */
export const {useUploadPostExportMutation} = api.injectEndpoints({
  endpoints: build => ({
    uploadPostExport: build.mutation<
      VoiceImportResult,
      {brandId: string; body: FormData}
    >({
      query: ({brandId, body}) => ({
        url: `/brands/${brandId}/voice/linkedin-export`,
        method: 'POST',
        body,
        timeout: UPLOAD_TIMEOUT_MS,
      }),
      invalidatesTags: ['voice'],
    }),
  }),
});
