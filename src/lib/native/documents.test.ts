import {pick} from '@react-native-documents/picker';
import {createNativeDocuments} from './documents';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  types: {},
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: (error: object) => 'code' in error,
}));

const {documentPicker} = createNativeDocuments();

it('resolves to null when the user cancels', async () => {
  jest.mocked(pick).mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await documentPicker.pickCsvOrZip()).toBeNull();
});

it('rejects on any other picker error', async () => {
  const error = {code: 'UNABLE_TO_OPEN_FILE_TYPE'};
  jest.mocked(pick).mockRejectedValue(error);

  await expect(documentPicker.pickCsvOrZip()).rejects.toBe(error);
});
