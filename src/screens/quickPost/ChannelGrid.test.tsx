import {screen, userEvent} from '@testing-library/react-native';
import {buildBrand, buildChannel} from '../../../dev/testing/builders';
import {renderScreen} from '../../../dev/testing/renderScreen';
import type {Channel} from '../../lib/api/generatedApi';
import ChannelGrid from './ChannelGrid';

const BRANDS = ['Bakery', 'Dentist', 'Winery'].map(name =>
  buildBrand({id: name, name}),
);
const CHANNELS = BRANDS.flatMap(brand =>
  (['linkedin_page', 'fb_page', 'instagram'] as const).map(network =>
    buildChannel({id: `${brand.id}-${network}`, brandId: brand.id, network}),
  ),
);

const renderGrid = (selectedChannels: Channel[]) =>
  renderScreen(
    <ChannelGrid
      channels={CHANNELS}
      selectedChannels={selectedChannels}
      onToggle={jest.fn()}
    />,
    {brands: BRANDS, channels: CHANNELS},
  );

it('shows the channels of one brand when there are more than eight', async () => {
  await renderGrid([]);

  expect(screen.getAllByRole('checkbox')).toHaveLength(3);
});

it('keeps a selected channel visible after the brand changes', async () => {
  await renderGrid([CHANNELS[0]]);

  await userEvent.press(screen.getByRole('button', {name: 'Brand: Bakery'}));
  await userEvent.press(screen.getByRole('radio', {name: 'Winery'}));
  await screen.findByRole('button', {name: 'Brand: Winery'});

  expect(screen.getByRole('checkbox', {checked: true})).toBeOnTheScreen();
});
