import type {DocumentsDevice} from '../../types/device/documents';

export const createNativeDocuments = (): DocumentsDevice => ({});
