import {writeFile} from '@dr.pogodin/react-native-fs';
import {render} from '@testing-library/react-native';
import React from 'react';
import Pdf from 'react-native-pdf';
import Share from 'react-native-share';
import {createNativeReports} from './reports';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('react-native-pdf', () => jest.fn(() => null));

const URI = 'file:///cache/report.pdf';
const CONTENT = new Uint8Array([0x25, 0x50, 0x44, 0x46, 0xff]).buffer;
const {pdfFiles, PdfViewer} = createNativeReports();

describe('native reports', () => {
  it('saves the bytes in the cache', async () => {
    expect(await pdfFiles.savePdf('report.pdf', CONTENT)).toBe(URI);
    expect(writeFile).toHaveBeenCalledWith(
      '/cache/report.pdf',
      'JVBERv8=',
      'base64',
    );
  });

  it('rejects when the file cannot be written', async () => {
    jest.mocked(writeFile).mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(pdfFiles.savePdf('report.pdf', CONTENT)).rejects.toThrow(
      'ENOSPC',
    );
  });

  it('shares the file as a PDF', async () => {
    await pdfFiles.sharePdf(URI);

    expect(Share.open).toHaveBeenCalledWith(
      expect.objectContaining({url: URI, type: 'application/pdf'}),
    );
  });

  it('resolves when the share sheet is cancelled', async () => {
    jest.mocked(Share.open).mockImplementationOnce(async ({failOnCancel}) => {
      if (failOnCancel !== false) {
        throw new Error('User did not share');
      }
      return {success: false, dismissedAction: true, message: ''};
    });

    await expect(pdfFiles.sharePdf(URI)).resolves.toBeUndefined();
  });

  it('rejects when sharing fails', async () => {
    jest.mocked(Share.open).mockRejectedValueOnce(new Error('no activity'));

    await expect(pdfFiles.sharePdf(URI)).rejects.toThrow('no activity');
  });

  it('gives the viewer the local file and the error handler', () => {
    const handleError = jest.fn();

    render(<PdfViewer uri={URI} label="Report" onError={handleError} />);

    expect(jest.mocked(Pdf).mock.calls[0][0]).toMatchObject({
      source: {uri: URI},
      onError: handleError,
    });
  });
});
