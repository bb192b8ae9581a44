import {screen, userEvent} from '@testing-library/react-native';
import React from 'react';
import {buildBrand} from '../../../dev/testing/builders';
import {renderScreen} from '../../../dev/testing/renderScreen';
import type {TestOptions} from '../../../dev/testing/startTestRuntime';
import {buildPostSummary} from '../../../dev/testing/weekBuilders';
import type {PostSummary} from '../../lib/api/generatedApi';
import PostCard from './PostCard';

const renderCard = (fields: Partial<PostSummary>, options?: TestOptions) =>
  renderScreen(
    <PostCard post={buildPostSummary(fields)} onPress={jest.fn()} />,
    options,
  );

it.each([
  ['2027-03-23T08:00:00Z', '09:00'],
  ['2027-03-30T07:00:00Z', '09:00'],
  ['2027-03-28T01:30:00Z', '03:30'],
  ['2027-10-31T00:30:00Z', '02:30'],
])('shows %s as %s for a brand in Berlin', async (scheduledAt, expected) => {
  await renderCard({scheduledAt});

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('names the time zone of the brand when the device is in another', async () => {
  await renderCard(
    {scheduledAt: '2027-06-08T08:15:00Z'},
    {
      brands: [buildBrand({timezone: 'Europe/Budapest'})],
      deviceTimeZone: 'America/New_York',
    },
  );

  expect(screen.getByText('10:15 (Budapest)')).toBeOnTheScreen();
});

it('names the source without its placeholders', async () => {
  await renderCard({
    materialKind: 'meeting',
    materialLabel: 'Workshop with [CLIENT_2]',
  });

  expect(
    screen.getByText('From your calendar: Workshop with •••'),
  ).toBeOnTheScreen();
});

it('adds a text card to a post that needs an image', async () => {
  const route = 'POST /posts/post-1/text-card';
  const {server} = await renderCard(
    {network: 'instagram', missingMedia: 'image'},
    {routes: {[route]: null}},
  );

  await userEvent.press(screen.getByRole('button', {name: 'Make a text card'}));

  expect(server.listRequests(route)).toMatchObject([{body: {revision: 1}}]);
});
