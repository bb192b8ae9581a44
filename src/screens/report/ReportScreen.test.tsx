import {screen, userEvent} from '@testing-library/react-native';
import {ErrorResponse} from '../../../dev/testing/fakeServer';
import {renderScreen} from '../../../dev/testing/renderScreen';
import type {Report} from '../../lib/api/generatedApi';
import ReportScreen from './ReportScreen';

const FILE_ROUTE = 'GET /report-files/report-1';
const REPORT: Report = {
  id: 'report-1',
  month: '2026-12',
  brandId: null,
  status: 'ready',
  builtAt: '2027-01-02T07:00:00Z',
  fileName: 'agency-2026-12.pdf',
  pdfUrl: 'https://api.example/api/v1/report-files/report-1',
};

const renderReport = (reportId: string) =>
  renderScreen(ReportScreen, {
    params: {reportId},
    routes: {
      'GET /reports': {results: [REPORT]},
      [FILE_ROUTE]: new ErrorResponse(429, 'rate_limited'),
    },
  });

describe('ReportScreen', () => {
  it('can share the file after a failed download is retried', async () => {
    const {server, controls} = await renderReport(REPORT.id);
    const retryButton = await screen.findByRole('button', {name: 'Retry'});
    server.routes[FILE_ROUTE] = '';

    await userEvent.press(retryButton);
    await userEvent.press(
      await screen.findByRole('button', {name: 'Share PDF'}),
    );

    expect(controls.listEvents('sharedPdf')).toEqual([REPORT.fileName]);
  });

  it('says that an unknown report is not available', async () => {
    await renderReport('report-2');

    expect(
      await screen.findByText('This is no longer available.'),
    ).toBeVisible();
  });
});
