import React from 'react';
import {View} from 'react-native';
import Logo from '../../components/ui/Logo';

/** Continues the native launch screen while the session loads. */
const LaunchScreen: React.FC = () => (
  <View
    aria-busy
    testID="launch-screen"
    className="flex-1 items-center justify-center bg-background">
    <Logo size={96} />
  </View>
);

export default LaunchScreen;
