import type React from 'react';

export interface PdfViewerProps {
  /** A local file, as returned by `savePdf`. */
  uri: string;
  /** Read by screen readers. */
  label: string;
  onError: (error: unknown) => void;
}

export interface ReportsDevice {
  pdfFiles: {
    /** Writes `content` to the app's cache and returns its URI. */
    savePdf: (fileName: string, content: ArrayBuffer) => Promise<string>;
    /** Opens the share sheet. Cancelling it is not an error. */
    sharePdf: (uri: string) => Promise<void>;
  };
  PdfViewer: React.FC<PdfViewerProps>;
}
