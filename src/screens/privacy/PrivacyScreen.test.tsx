import {screen, userEvent} from '@testing-library/react-native';
import {renderScreen} from '../../../dev/testing/renderScreen';
import PrivacyScreen from './PrivacyScreen';

const TERM = {id: 'term-1', text: 'Open Door', rule: 'always_hide'};

const renderPrivacy = () =>
  renderScreen(PrivacyScreen, {
    routes: {
      'GET /sensitive-terms': {results: [TERM], sourceTermCount: 0},
      'DELETE /sensitive-terms/term-1': {},
      'POST /sensitive-terms': TERM,
    },
  });

it('lists a term under its own rule only', async () => {
  await renderPrivacy();
  await screen.findByText('Open Door');

  await userEvent.press(screen.getByRole('radio', {name: 'Never hide'}));

  expect(screen.queryByText('Open Door')).toBeNull();
});

it('adds a removed term again on Undo', async () => {
  const {server} = await renderPrivacy();
  await userEvent.press(await screen.findByLabelText('Remove Open Door'));

  await userEvent.press(await screen.findByText('Undo'));

  expect(server.listRequests('POST /sensitive-terms')).toMatchObject([
    {body: {text: 'Open Door', rule: 'always_hide'}},
  ]);
});
