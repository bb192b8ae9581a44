import {ErrorResponse} from '../../../dev/testing/fakeServer';
import {buildMedia} from '../../../dev/testing/mediaBuilders';
import {startTestRuntime} from '../../../dev/testing/startTestRuntime';
import type {LocalMediaFile} from '../../types/device/media';
import {uploadMediaFile} from './mediaUpload';

const FILE: LocalMediaFile = {
  id: 'media-1',
  kind: 'image',
  storageKey: 'data:,pixels',
  byteCount: 6,
};

it('sends the id of the local file', async () => {
  const {runtime, server} = await startTestRuntime({
    routes: {'POST /media': buildMedia()},
  });

  await runtime.store.dispatch(uploadMediaFile(FILE));

  expect(
    (server.listRequests('POST /media')[0].body as FormData).get('id'),
  ).toBe('media-1');
});

it('rejects with the error of the response', async () => {
  const {runtime} = await startTestRuntime({
    routes: {'POST /media': new ErrorResponse(429, 'rate_limited')},
  });

  await expect(
    runtime.store.dispatch(uploadMediaFile(FILE)),
  ).rejects.toMatchObject({code: 'rate_limited'});
});

it('refuses an oversized video without sending it', async () => {
  const {runtime, server} = await startTestRuntime({
    routes: {'GET /media-limits': {maxVideoMegabytes: 500}},
  });

  const upload = runtime.store.dispatch(
    uploadMediaFile({...FILE, kind: 'video', byteCount: 500_000_001}),
  );

  await expect(upload).rejects.toMatchObject({
    code: 'media_too_large',
    details: {maxMegabytes: 500},
  });
  expect(server.listRequests('POST /media')).toEqual([]);
});
