import {startTestRuntime} from '../../../dev/testing/startTestRuntime';
import {syncDeviceReading} from './deviceReading';

const REPORT_ROUTE = 'PUT /locations/device';
const WITHDRAW_ROUTE = 'DELETE /locations/device';
const TIME_ZONE = 'Europe/Berlin';

const startDevice = (locationPermission: string, city = 'Vienna') =>
  startTestRuntime({
    routes: {[REPORT_ROUTE]: null, [WITHDRAW_ROUTE]: null},
    controlValues: {locationPermission, city},
  });

describe('syncDeviceReading', () => {
  it('sends the position rounded to about a kilometre', async () => {
    const {runtime, server} = await startDevice('granted');

    await syncDeviceReading(runtime, TIME_ZONE);

    expect(server.listRequests(REPORT_ROUTE)[0].body).toEqual({
      latitude: 48.19,
      longitude: 16.38,
      timezone: TIME_ZONE,
    });
  });

  it('sends nothing when the device finds no position', async () => {
    const {runtime, server} = await startDevice('granted', 'no signal');

    await syncDeviceReading(runtime, TIME_ZONE);

    expect(server.listRequests(REPORT_ROUTE)).toEqual([]);
  });

  it('makes no request on a device that never had the permission', async () => {
    const {runtime, server} = await startDevice('requestable');

    await syncDeviceReading(runtime, TIME_ZONE);

    expect(server.listRequests(REPORT_ROUTE)).toEqual([]);
    expect(server.listRequests(WITHDRAW_ROUTE)).toEqual([]);
  });

  it('withdraws the reading once after the permission is revoked', async () => {
    const {runtime, server, controls} = await startDevice('granted');
    await syncDeviceReading(runtime, TIME_ZONE);
    controls.setValue('locationPermission', 'blocked');

    await syncDeviceReading(runtime, TIME_ZONE);
    await syncDeviceReading(runtime, TIME_ZONE);

    expect(server.listRequests(WITHDRAW_ROUTE)).toHaveLength(1);
  });
});
