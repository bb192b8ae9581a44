import {CachesDirectoryPath, writeFile} from '@dr.pogodin/react-native-fs';
import {fromByteArray} from 'base64-js';
import Share from 'react-native-share';
import type {ReportsDevice} from '../../types/device/reports';
import NativePdfViewer from './NativePdfViewer';

export const createNativeReports = (): ReportsDevice => ({
  pdfFiles: {
    savePdf: async (fileName, content) => {
      const path = `${CachesDirectoryPath}/${fileName}`;
      await writeFile(path, fromByteArray(new Uint8Array(content)), 'base64');
      return `file://${path}`;
    },
    sharePdf: async uri => {
      await Share.open({
        url: uri,
        type: 'application/pdf',
        failOnCancel: false,
      });
    },
  },
  PdfViewer: NativePdfViewer,
});
