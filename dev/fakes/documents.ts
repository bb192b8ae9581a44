import type {
  DocumentsDevice,
  PickedDocument,
} from '../../src/types/device/documents';
import type {DeviceControls} from './DeviceControls';

const SAMPLE_EXPORT = [
  'Date,ShareLink,ShareCommentary',
  '2026-11-03 08:00:00,,"We stopped writing proposals.""\n""""\n""One call and one page do more."',
  '2026-10-12 07:30:00,,A good agenda fits on a sticky note. Does yours?',
].join('\n');
const OVERSIZED_BYTE_COUNT = 2 ** 30;

const convertBlob = (blob: Blob): PickedDocument => ({
  byteCount: blob.size,
  formPart: blob,
});

const openDocumentDialog = (): Promise<PickedDocument | null> =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = '.csv,.zip';
    input.onchange = () =>
      resolve(input.files?.length ? convertBlob(input.files[0]) : null);
    input.oncancel = () => resolve(null);
    input.click();
  });

export const createFakeDocuments = (
  controls: DeviceControls,
): DocumentsDevice => {
  const pickers = {
    fileDialog: openDocumentDialog,
    sampleExport: async () => convertBlob(new Blob([SAMPLE_EXPORT])),
    oversizedFile: async () => ({
      byteCount: OVERSIZED_BYTE_COUNT,
      formPart: new Blob(),
    }),
    cancelled: async () => null,
  };
  const picker = controls.addSelect(
    'documentPicker',
    'File picker',
    Object.keys(pickers) as (keyof typeof pickers)[],
  );
  return {documentPicker: {pickCsvOrZip: () => pickers[picker.getValue()]()}};
};
