import {useEffect, useState} from 'react';
import type {Report} from '../../lib/api/generatedApi';
import {useDevice} from '../../lib/hooks/useDevice';
import {useRuntime} from '../../lib/hooks/useRuntime';

interface ReportFile {
  uri?: string;
  error?: unknown;
  setError: (error: unknown) => void;
  retryDownload: () => void;
}

/** Downloads the PDF with the session's token into a local file, and again after each rebuild. */
export const useReportFile = (report: Report | undefined): ReportFile => {
  const {apiClient} = useRuntime();
  const {pdfFiles} = useDevice();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<Pick<ReportFile, 'uri' | 'error'>>({});
  const {id, fileName, builtAt} = report ?? {};

  useEffect(() => {
    if (!fileName) {
      return;
    }
    const controller = new AbortController();
    const {signal} = controller;
    const downloadFile = async () => {
      const {data, error} = await apiClient.sendRequest<ArrayBuffer>({
        url: `/report-files/${id}`,
        responseType: 'arraybuffer',
        signal,
      });
      return error ? {error} : {uri: await pdfFiles.savePdf(fileName, data)};
    };
    setResult({});
    downloadFile()
      .catch(error => ({error}))
      .then(outcome => !signal.aborted && setResult(outcome));
    return () => controller.abort();
  }, [apiClient, pdfFiles, id, fileName, builtAt, attemptCount]);

  return {
    ...result,
    setError: error => setResult({error}),
    retryDownload: () => setAttemptCount(attemptCount + 1),
  };
};
