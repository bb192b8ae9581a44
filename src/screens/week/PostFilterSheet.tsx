import React from 'react';
import {useTranslation} from 'react-i18next';
import OptionSheet from '../../components/ui/OptionSheet';
import type {PostSummary} from '../../lib/api/generatedApi';
import {
  POST_FILTER_NAMES,
  POST_FILTERS,
  type PostFilterName,
} from './postFilters';

interface PostFilterSheetProps {
  isVisible: boolean;
  posts: readonly PostSummary[];
  value: PostFilterName;
  onSelect: (filterName: PostFilterName) => void;
  onClose: () => void;
}

const PostFilterSheet: React.FC<PostFilterSheetProps> = ({
  posts,
  ...sheetProps
}) => {
  const {t} = useTranslation('week');
  const options = POST_FILTER_NAMES.map(name => ({
    value: name,
    label: t(`filters.${name}`),
    description: t('postCount', {
      count: posts.filter(POST_FILTERS[name]).length,
    }),
  }));
  return (
    <OptionSheet title={t('filters.title')} options={options} {...sheetProps} />
  );
};

export default PostFilterSheet;
