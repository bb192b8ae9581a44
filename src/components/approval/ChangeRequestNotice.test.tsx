import {screen} from '@testing-library/react-native';
import {renderScreen} from '../../../dev/testing/renderScreen';
import ChangeRequestNotice from './ChangeRequestNotice';

it('quotes the comment of the latest change request', async () => {
  const results = [
    {kind: 'changes_requested'},
    {kind: 'comment', text: 'Shorter, please.'},
    {kind: 'changes_requested'},
    {kind: 'comment', text: 'Mention the date.'},
    {kind: 'comment', text: 'Will do.'},
  ];

  await renderScreen(
    <ChangeRequestNotice
      post={{id: 'post-1', brandName: 'Nordlicht', status: 'changes_requested'}}
    />,
    {routes: {'GET /posts/post-1/history': {results}}},
  );

  expect(await screen.findByText('Mention the date.')).toBeOnTheScreen();
});
