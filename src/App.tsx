import React from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import AppProviders from './components/layout/AppProviders';
import ErrorBoundary from './components/layout/ErrorBoundary';
import type {Runtime} from './lib/services/runtime';
import SessionGate from './navigation/SessionGate';

interface AppProps {
  runtime: Runtime;
}

const App: React.FC<AppProps> = ({runtime}) => {
  const isDark = useColorScheme() === 'dark';
  return (
    <AppProviders runtime={runtime}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ErrorBoundary>
        <SessionGate />
      </ErrorBoundary>
    </AppProviders>
  );
};

export default App;
