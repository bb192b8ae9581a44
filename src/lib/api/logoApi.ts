import {api, type UploadLogoApiResponse} from './generatedApi';

const UPLOAD_TIMEOUT_MS = 120_000;

/** The generated `uploadLogo` sends a plain object, which cannot carry a file on a phone. */
export const {useUploadLogoFormMutation} = api.injectEndpoints({
  endpoints: build => ({
    uploadLogoForm: build.mutation<UploadLogoApiResponse, FormData>({
      query: body => ({
        url: '/workspace/logo',
        method: 'POST',
        body,
        timeout: UPLOAD_TIMEOUT_MS,
      }),
      invalidatesTags: ['workspace'],
    }),
  }),
});
