import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import React from 'react';
import ErrorBoundary from '../components/layout/ErrorBoundary';
import TabBar from './TabBar';
import {TABS} from './tabs';

// AreaRoutes has already checked each component against its route's parameters.
const Tab = createBottomTabNavigator();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

const renderScreenLayout = ({children}: React.PropsWithChildren) => (
  <ErrorBoundary>{children}</ErrorBoundary>
);

const TabNavigator: React.FC = () => (
  <Tab.Navigator
    tabBar={renderTabBar}
    screenLayout={renderScreenLayout}
    screenOptions={{headerShown: false}}>
    {TABS.map(({name, component}) => (
      <Tab.Screen key={name} name={name} component={component as React.FC} />
    ))}
  </Tab.Navigator>
);

export default TabNavigator;
