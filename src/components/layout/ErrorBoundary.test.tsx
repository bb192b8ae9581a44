import {screen, userEvent} from '@testing-library/react-native';
import React from 'react';
import {renderScreen} from '../../../dev/testing/renderScreen';
import AppText from '../ui/AppText';
import ErrorBoundary from './ErrorBoundary';

it('renders a screen that threw again on Retry', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const Content = jest.fn((): React.ReactNode => {
    throw new Error('render failed');
  });
  await renderScreen(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  Content.mockImplementation(() => <AppText>Recovered</AppText>);

  await userEvent.press(screen.getByRole('button', {name: 'Retry'}));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
