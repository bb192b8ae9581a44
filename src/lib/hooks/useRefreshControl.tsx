import {useState, type ReactElement} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {useThemeColors} from '../../styles/theme';

/** Returns a list's `refreshControl`. It spins only for a pull, not for background refetches. */
export const useRefreshControl = (
  onRefresh: (() => unknown) | undefined,
): ReactElement<RefreshControlProps> | undefined => {
  const colors = useThemeColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  if (onRefresh === undefined) {
    return undefined;
  }

  const handleRefresh = async () => {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
};
