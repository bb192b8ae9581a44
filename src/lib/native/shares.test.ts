import {AppState} from 'react-native';
import ShareMenu from 'react-native-share-menu';
import {addIdea} from './ideaFiles';
import {subscribeToShares} from './shares.android';

jest.mock('react-native-share-menu', () => ({
  addNewShareListener: jest.fn(),
  getInitialShare: jest.fn(),
}));
jest.mock('./ideaFiles', () => ({addIdea: jest.fn()}));

const listener = jest.fn();
const deliverShare = (share: object | null) =>
  jest.mocked(ShareMenu.getInitialShare).mock.calls[0][0](share);

beforeEach(() => {
  jest.clearAllMocks();
  subscribeToShares(listener);
});

it('stores and reports the text that launched the app', async () => {
  await deliverShare({mimeType: 'text/plain', data: 'Pricing\n'});

  expect(addIdea).toHaveBeenCalledWith({
    id: expect.any(String),
    text: 'Pricing',
    origin: 'share',
  });
  expect(listener).toHaveBeenCalledTimes(1);
});

it.each([null, {data: null}, {data: ' '}])('ignores share=%j', async share => {
  await deliverShare(share);

  expect(addIdea).not.toHaveBeenCalled();
});

it('reads the intent again when an activity starts in the running process', () => {
  const [, onAppStateChange] = jest.mocked(AppState.addEventListener).mock
    .calls[0];

  onAppStateChange('active');

  expect(ShareMenu.getInitialShare).toHaveBeenCalledTimes(2);
});
