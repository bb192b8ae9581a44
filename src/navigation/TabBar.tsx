import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import React from 'react';
import {View} from 'react-native';
import TabBarItem from './TabBarItem';
import {TABS} from './tabs';

const TabBar: React.FC<BottomTabBarProps> = ({state, navigation, insets}) => {
  const handlePress = (index: number) => {
    const {key, name} = state.routes[index];
    const event = navigation.emit({
      type: 'tabPress',
      target: key,
      canPreventDefault: true,
    });
    if (index !== state.index && !event.defaultPrevented) {
      navigation.navigate(name);
    }
  };

  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface"
      style={{paddingBottom: insets.bottom}}>
      {TABS.map((tab, index) => (
        <TabBarItem
          key={tab.name}
          tab={tab}
          isSelected={index === state.index}
          onPress={() => handlePress(index)}
        />
      ))}
    </View>
  );
};

export default TabBar;
