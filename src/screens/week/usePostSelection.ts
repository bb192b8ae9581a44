import {useIsFocused} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useAndroidBack} from '../../lib/hooks/useAndroidBack';

export interface PostSelection {
  /** Null outside multi-select. */
  selectedIds: readonly string[] | null;
  selectPosts: (postIds: readonly string[]) => void;
  togglePost: (postId: string) => void;
  endSelection: () => void;
}

export const usePostSelection = (): PostSelection => {
  const [selectedIds, setSelectedIds] = useState<readonly string[] | null>(
    null,
  );
  const isSelecting = selectedIds !== null;

  const endSelection = useCallback(() => setSelectedIds(null), []);
  const togglePost = useCallback(
    (postId: string) =>
      setSelectedIds(ids =>
        ids?.includes(postId)
          ? ids.filter(id => id !== postId)
          : [...(ids ?? []), postId],
      ),
    [],
  );

  useAndroidBack(useIsFocused() && isSelecting, endSelection);

  return {selectedIds, selectPosts: setSelectedIds, togglePost, endSelection};
};
