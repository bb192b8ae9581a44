import {screen, userEvent} from '@testing-library/react-native';
import React from 'react';
import {
  buildBrand,
  buildChannel,
  buildUser,
  buildWorkspace,
} from '../../../dev/testing/builders';
import {renderScreen} from '../../../dev/testing/renderScreen';
import type {ChannelConnection, MyWorkspace} from '../../lib/api/generatedApi';
import {NETWORKS} from '../../types/domain';
import ChannelsSection from './ChannelsSection';

const CHANNEL: ChannelConnection = {
  ...buildChannel({status: 'connected'}),
  brandName: 'Nordlicht',
  expiresAt: null,
  waitingPostCount: 2,
  hasHistory: false,
};

interface SectionOptions {
  workspace?: Partial<MyWorkspace>;
  connectableNetworks?: typeof NETWORKS;
  focusedChannelId?: string;
}

const renderSection = async (
  channel: Partial<ChannelConnection>,
  {
    workspace,
    connectableNetworks = NETWORKS,
    focusedChannelId,
  }: SectionOptions = {},
) => {
  await renderScreen(<ChannelsSection focusedChannelId={focusedChannelId} />, {
    user: buildUser({workspaces: [buildWorkspace(workspace)]}),
    routes: {
      'GET /channel-connections': {
        results: [{...CHANNEL, ...channel}],
        connectableNetworks,
      },
    },
  });
  await screen.findByText(/^Profile/);
};

describe('ChannelsSection', () => {
  it('counts the posts that wait on an expired channel', async () => {
    await renderSection({status: 'expired'});

    expect(
      screen.getByText('Profile · Access expired · 2 posts waiting'),
    ).toBeVisible();
  });

  it('offers Reconnect before the access ends', async () => {
    await renderSection({expiresAt: '2027-01-12T08:00:00Z'});

    expect(screen.getByRole('button', {name: /^Reconnect/})).toBeEnabled();
  });

  it('offers an editor neither Add nor Reconnect', async () => {
    await renderSection({status: 'expired'}, {workspace: {role: 'editor'}});

    expect(screen.queryByRole('button', {name: /^(Add|Reconnect)/})).toBeNull();
  });

  it('offers no Connect for a network that the server is not set up for', async () => {
    await renderSection({status: 'disconnected'}, {connectableNetworks: []});

    expect(screen.queryByRole('button', {name: /^Connect/})).toBeNull();
  });

  it('keeps Disconnect enabled after the plan has expired', async () => {
    await renderSection(
      {},
      {workspace: {plan: 'expired'}, focusedChannelId: CHANNEL.id},
    );

    expect(screen.getByRole('button', {name: 'Disconnect'})).toBeEnabled();
  });
});

describe('ChannelsSection with more than eight channels', () => {
  const renderGroups = (status: ChannelConnection['status']) =>
    renderScreen(<ChannelsSection />, {
      brands: [buildBrand(), buildBrand({id: 'brand-2'})],
      routes: {
        'GET /channel-connections': {
          results: Array.from({length: 9}, (_, index) => ({
            ...CHANNEL,
            id: `channel-${index}`,
            status,
          })),
          connectableNetworks: NETWORKS,
        },
      },
    });

  it('lists the channels of a brand after a press on it', async () => {
    await renderGroups('connected');

    await userEvent.press(await screen.findByText('9 of 9 connected'));

    expect(screen.getAllByText(/^Profile/)).toHaveLength(9);
  });

  it('expands a brand whose channels must be reconnected', async () => {
    await renderGroups('expired');

    expect(await screen.findAllByText(/^Profile/)).toHaveLength(9);
  });
});
