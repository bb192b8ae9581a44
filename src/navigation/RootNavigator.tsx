import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import React, {useState} from 'react';
import {useBrands} from '../lib/hooks/useBrands';
import {useWorkspace} from '../lib/hooks/useWorkspace';
import {useThemeColors} from '../styles/theme';
import DeepLinkListener from './DeepLinkListener';
import TabNavigator from './TabNavigator';
import {AREAS} from './areas';

// AreaRoutes has already checked each component against its route's parameters.
const Stack = createNativeStackNavigator();
const SCREENS = AREAS.flatMap(area => Object.entries(area.screens ?? {}));
const LISTENERS = [
  DeepLinkListener,
  ...AREAS.flatMap(area => area.Listener ?? []),
];

const RootNavigator: React.FC = () => {
  const {background, surface, text, border, primary} = useThemeColors();
  const {brands, archivedBrands} = useBrands();
  const {canManage, isReadOnly} = useWorkspace();
  const [isReady, setIsReady] = useState(false);
  const needsOnboarding =
    canManage && !isReadOnly && brands.length + archivedBrands.length === 0;
  const colors = {
    ...DefaultTheme.colors,
    background,
    card: surface,
    text,
    border,
    primary,
  };

  return (
    <NavigationContainer
      theme={{...DefaultTheme, colors}}
      onReady={() => setIsReady(true)}>
      <Stack.Navigator
        initialRouteName={needsOnboarding ? 'Onboarding' : 'Tabs'}
        screenOptions={{headerShown: false}}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {SCREENS.map(([name, {component, options}]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component as React.FC}
            options={options}
          />
        ))}
      </Stack.Navigator>
      {isReady && LISTENERS.map((Listener, index) => <Listener key={index} />)}
    </NavigationContainer>
  );
};

export default React.memo(RootNavigator);
