import {
  act,
  fireEventAsync,
  screen,
  userEvent,
} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {ErrorResponse} from '../../../dev/testing/fakeServer';
import {renderScreen} from '../../../dev/testing/renderScreen';
import SignInScreen from './SignInScreen';

jest.useFakeTimers();

const submitEmail = async (email: string) => {
  const {server} = await renderScreen(<SignInScreen />, {
    user: null,
    routes: {
      'POST /auth/code': null,
      'POST /auth/verify': new ErrorResponse(400, 'code_expired'),
    },
  });
  await fireEventAsync.changeText(screen.getByLabelText('E-mail'), email);
  await userEvent.press(screen.getByRole('button', {name: 'Send me a code'}));
  return server;
};

it('explains an incomplete address without a request', async () => {
  const server = await submitEmail('mara@example');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Enter an e-mail address/,
  );
  expect(server.requests).toEqual([]);
});

it('submits a code that is pasted with spaces', async () => {
  const server = await submitEmail(' mara@example.com ');

  await fireEventAsync.changeText(
    await screen.findByLabelText('Code'),
    ' 123 456 ',
  );

  expect(server.listRequests('POST /auth/verify')).toMatchObject([
    {body: {email: 'mara@example.com', code: '123456'}},
  ]);
});

it('explains a used or expired code', async () => {
  await submitEmail('mara@example.com');

  await fireEventAsync.changeText(
    await screen.findByLabelText('Code'),
    '123456',
  );

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'That code no longer works. Ask for a new one.',
  );
});

it('sends a new code after 30 seconds', async () => {
  const server = await submitEmail('mara@example.com');
  expect(
    await screen.findByRole('button', {name: 'New code in 30 s'}),
  ).toBeDisabled();

  await act(() => jest.advanceTimersByTimeAsync(30_000));
  await userEvent.press(screen.getByRole('button', {name: 'Send a new code'}));

  expect(server.listRequests('POST /auth/code')).toHaveLength(2);
});

it('counts the time that the app spent in the background', async () => {
  await submitEmail('mara@example.com');
  await screen.findByLabelText('Code');

  jest.setSystemTime(Date.now() + 30_000);
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getByRole('button', {name: 'Send a new code'})).toBeEnabled();
});

it("returns from the code to the address with Android's back button", async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await submitEmail('mara@example.com');
  await screen.findByLabelText('Code');
  const [, handleBackPress] = addEventListener.mock.lastCall!;

  await act(async () => handleBackPress());

  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(
    'mara@example.com',
  );
});
