import {act, waitFor} from '@testing-library/react-native';
import {renderScreen} from '../../../dev/testing/renderScreen';
import LocationReporter from './LocationReporter';

const REPORT_ROUTE = 'PUT /locations/device';

describe('LocationReporter', () => {
  it('waits for the foreground before it reports', async () => {
    const {server, controls} = await renderScreen(LocationReporter, {
      routes: {[REPORT_ROUTE]: null},
      controlValues: {locationPermission: 'granted', isForeground: false},
    });
    expect(server.listRequests(REPORT_ROUTE)).toHaveLength(0);

    await act(async () => controls.setValue('isForeground', true));

    await waitFor(() =>
      expect(server.listRequests(REPORT_ROUTE)).toHaveLength(1),
    );
  });
});
