import React from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useRefreshControl} from '../../lib/hooks/useRefreshControl';

export interface ScreenContentProps {
  /** Stays below the content and above the keyboard. */
  footer?: React.ReactNode;
  /** Pass false when `children` is a list that scrolls and pads itself. */
  isScrollable?: boolean;
  /** Enables pull to refresh on a scrollable screen. */
  onRefresh?: () => unknown;
  scrollViewRef?: React.Ref<ScrollView>;
  children: React.ReactNode;
}

interface ScreenFrameProps extends ScreenContentProps {
  header?: React.ReactNode;
  /** The tab bar covers the bottom inset itself. */
  isAboveTabBar?: boolean;
}

/** Safe areas, keyboard avoidance, scrolling and the footer of every screen. */
const ScreenFrame: React.FC<ScreenFrameProps> = ({
  header,
  footer,
  isScrollable = true,
  isAboveTabBar = false,
  onRefresh,
  scrollViewRef,
  children,
}) => {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}>
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {header}
        {isScrollable ? (
          <ScrollView
            ref={scrollViewRef}
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
            contentContainerClassName="grow gap-4 px-4 pb-6 pt-1">
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer ? (
          <View className="gap-2 border-t border-border bg-surface px-4 py-3">
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
      {!isAboveTabBar && (
        <View
          className={footer ? 'bg-surface' : 'bg-background'}
          style={{height: insets.bottom}}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({content: {flex: 1}});

export default ScreenFrame;
