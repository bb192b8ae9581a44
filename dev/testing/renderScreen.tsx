import {
  createNavigationContainerRef,
  NavigationContainer,
  type NavigationAction,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {renderAsync} from '@testing-library/react-native';
import React from 'react';
import AppProviders from '../../src/components/layout/AppProviders';
import {
  startTestRuntime,
  type TestOptions,
  type TestRuntime,
} from './startTestRuntime';

const Stack = createNativeStackNavigator();
const PreviousScreen: React.FC = () => null;

interface RenderedScreen extends TestRuntime {
  /** The screen's attempts to open other routes, as `{type, payload: {name, params}}`. */
  navigationActions: NavigationAction[];
  /** Returns whether the screen has gone back. */
  isClosed: () => boolean;
}

/** Renders an element, or a screen component with route `params`, inside the app's providers. */
export const renderScreen = async <Props,>(
  subject: React.ReactElement | React.FC<Props>,
  {params, ...options}: TestOptions & {params?: object} = {},
): Promise<RenderedScreen> => {
  const testRuntime = await startTestRuntime(options);
  const navigationRef = createNavigationContainerRef();
  const navigationActions: NavigationAction[] = [];
  const Subject =
    typeof subject === 'function' ? (subject as React.FC) : () => subject;

  await renderAsync(
    <AppProviders runtime={testRuntime.runtime}>
      <NavigationContainer
        ref={navigationRef}
        initialState={{routes: [{name: 'Previous'}, {name: 'Subject', params}]}}
        onUnhandledAction={action => navigationActions.push(action)}>
        <Stack.Navigator screenOptions={{headerShown: false}}>
          <Stack.Screen name="Previous" component={PreviousScreen} />
          <Stack.Screen name="Subject" component={Subject} />
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );

  return {
    ...testRuntime,
    navigationActions,
    isClosed: () => !navigationRef.canGoBack(),
  };
};
