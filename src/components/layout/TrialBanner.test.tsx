import {screen} from '@testing-library/react-native';
import {buildUser, buildWorkspace} from '../../../dev/testing/builders';
import {renderScreen} from '../../../dev/testing/renderScreen';
import type {MyWorkspace} from '../../lib/api/generatedApi';
import {moment} from '../../lib/helpers/moment';
import TrialBanner from './TrialBanner';

const renderBanner = (hoursLeft: number, overrides?: Partial<MyWorkspace>) => {
  const workspace = buildWorkspace({
    trialEndsAt: moment().add(hoursLeft, 'hours').toISOString(),
    ...overrides,
  });
  return renderScreen(<TrialBanner />, {
    user: buildUser({workspaces: [workspace]}),
  });
};

it('warns three days before the trial ends', async () => {
  await renderBanner(71);

  expect(screen.getByText('The free trial ends in 3 days.')).toBeOnTheScreen();
});

it('does not warn earlier', async () => {
  await renderBanner(73);

  expect(screen.queryByText(/free trial/)).toBeNull();
});

it('does not warn an owner who has already paid', async () => {
  await renderBanner(5, {plan: 'active'});

  expect(screen.queryByText(/free trial/)).toBeNull();
});

it('offers no upgrade to a member', async () => {
  await renderBanner(5, {role: 'admin'});

  expect(screen.queryByRole('button', {name: 'Upgrade'})).toBeNull();
});
