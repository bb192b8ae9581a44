import {faCircleExclamation} from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Button from '../../components/ui/Button';
import Footnote from '../../components/ui/Footnote';

interface FailedPostsRowProps {
  postCount: number;
  onShow: () => void;
}

const FailedPostsRow: React.FC<FailedPostsRowProps> = ({postCount, onShow}) => {
  const {t} = useTranslation('week');
  return (
    <View
      role="alert"
      className="flex-row items-center gap-3 bg-danger-subtle px-3.5">
      <View className="flex-1 py-1.5">
        <Footnote icon={faCircleExclamation} color="danger">
          {t('summary.failed', {count: postCount})}
        </Footnote>
      </View>
      <Button
        variant="dangerLink"
        isCompact
        label={t('summary.show')}
        onPress={onShow}
      />
    </View>
  );
};

export default FailedPostsRow;
