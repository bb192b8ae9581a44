import {fromByteArray} from 'base64-js';
import {createElement} from 'react';
import type {ReportsDevice} from '../../src/types/device/reports';
import type {DeviceControls} from './DeviceControls';

/** Shows the file in the browser's own PDF viewer. */
const FakePdfViewer: ReportsDevice['PdfViewer'] = ({uri, label}) =>
  createElement('iframe', {
    src: `${uri}#toolbar=0&view=FitH`,
    title: label,
    style: {flex: 1, border: 0},
  });

export const createFakeReports = (controls: DeviceControls): ReportsDevice => {
  const fileNames = new Map<string, string>();
  return {
    pdfFiles: {
      savePdf: async (fileName, content) => {
        const uri = `data:application/pdf;base64,${fromByteArray(new Uint8Array(content))}`;
        fileNames.set(uri, fileName);
        return uri;
      },
      sharePdf: async uri =>
        controls.recordEvent('sharedPdf', fileNames.get(uri)),
    },
    PdfViewer: FakePdfViewer,
  };
};
