import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import {buildBrand, buildChannel} from '../../../dev/testing/builders';
import {renderScreen} from '../../../dev/testing/renderScreen';
import type {MetricSummary, Stats} from '../../lib/api/generatedApi';
import StatsScreen from './StatsScreen';

const renderStats = (summary: Partial<MetricSummary> = {}, postCount = 2) => {
  const stats: Stats = {
    startDate: '2027-01-06',
    endDate: '2027-01-08',
    postCount,
    metrics: [
      {
        metric: 'reach',
        value: 1240,
        previousValue: 1000,
        dailyValues: [400, null, 840],
        previousDailyValues: [null, 1000, null],
        gaps: [],
        ...summary,
      },
    ],
    rankings: {sampleCount: 0, topics: [], openingLines: []},
  };
  return renderScreen(StatsScreen, {
    brands: [buildBrand(), buildBrand({id: 'brand-2', name: 'Studio Elf'})],
    channels: [buildChannel({status: 'disconnected'})],
    routes: {'GET /stats': stats},
  });
};

describe('StatsScreen', () => {
  it.each([
    {metric: 'reach', previousValue: 1000, expected: '+24%'},
    {metric: 'reach', previousValue: 2480, expected: '−50%'},
    {metric: 'reach', previousValue: 0, expected: '+1,240'},
    {metric: 'followers', previousValue: 1154, expected: '+86'},
  ] as const)(
    'shows $expected for $metric that was $previousValue',
    async ({expected, ...summary}) => {
      await renderStats(summary);

      expect(await screen.findByText(expected)).toBeVisible();
    },
  );

  it('shows a missing figure as unavailable, with the reason', async () => {
    await renderStats({
      value: null,
      gaps: [
        {channelId: 'channel-1', network: 'tiktok', reason: 'not_provided'},
      ],
    });

    expect(
      await screen.findByRole('radio', {name: 'Reach, Unavailable'}),
    ).toBeVisible();
    expect(
      screen.getByText('TikTok: not provided by the network'),
    ).toBeVisible();
  });

  it('reads out the touched day', async () => {
    await renderStats();
    const chart = await screen.findByLabelText(
      'Reach chart from 6 Jan: 1,240 by 8 Jan',
    );
    fireEvent(chart, 'layout', {nativeEvent: {layout: {width: 300}}});

    fireEvent(chart, 'responderGrant', {nativeEvent: {locationX: 45}});

    expect(screen.getByText('400 by 6 Jan (+400)')).toBeVisible();
  });

  it('offers the daily figures as a table', async () => {
    await renderStats();

    await userEvent.press(
      await screen.findByRole('button', {name: 'Show as table'}),
    );

    expect(await screen.findByText('840')).toBeOnTheScreen();
  });

  it('requests the figures of the brand in the filter', async () => {
    const {server} = await renderStats();

    await userEvent.press(screen.getByRole('radio', {name: 'Studio Elf'}));

    expect(server.listRequests('GET /stats').at(-1)).toMatchObject({
      params: {brandId: 'brand-2'},
    });
  });

  it('leads to Connections while no channel is connected', async () => {
    const {navigationActions} = await renderStats({value: null}, 0);

    await userEvent.press(
      await screen.findByRole('button', {name: 'Connect a channel'}),
    );

    expect(navigationActions).toMatchObject([{payload: {name: 'Connections'}}]);
  });
});
