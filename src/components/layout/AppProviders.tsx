import React from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {RuntimeContext} from '../../lib/hooks/useRuntime';
import type {Runtime} from '../../lib/services/runtime';
import OverlayHost from '../overlays/OverlayHost';
import OverlayProvider from '../overlays/OverlayProvider';

interface AppProvidersProps {
  runtime: Runtime;
  children: React.ReactNode;
}

const AppProviders: React.FC<AppProvidersProps> = ({runtime, children}) => (
  <RuntimeContext value={runtime}>
    <StoreProvider store={runtime.store}>
      <I18nextProvider i18n={runtime.i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider
            initialMetrics={runtime.device.initialSafeAreaMetrics}>
            <OverlayProvider>
              {children}
              <OverlayHost />
            </OverlayProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </StoreProvider>
  </RuntimeContext>
);

export default AppProviders;
