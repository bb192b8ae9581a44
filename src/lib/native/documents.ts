import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import type {
  DocumentsDevice,
  PickedDocument,
} from '../../types/device/documents';

// Some Android providers report a CSV file as plain text or as an Excel file.
const CSV_OR_ZIP_TYPES = [
  types.csv,
  types.zip,
  types.plainText,
  types.xls,
].flat();

const pickCsvOrZip = async (): Promise<PickedDocument | null> => {
  try {
    const [{uri, size}] = await pick({type: CSV_OR_ZIP_TYPES});
    // React Native's FormData streams the file that `uri` names.
    const formPart = {uri, name: 'document', type: 'application/octet-stream'};
    return {byteCount: size, formPart: formPart as unknown as Blob};
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
};

export const createNativeDocuments = (): DocumentsDevice => ({
  documentPicker: {pickCsvOrZip},
});
