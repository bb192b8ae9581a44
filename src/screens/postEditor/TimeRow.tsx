import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import React from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../../components/ui/Card';
import Icon from '../../components/ui/Icon';
import ListRow from '../../components/ui/ListRow';
import type {Post} from '../../lib/api/generatedApi';
import {useFormatters} from '../../lib/hooks/useFormatters';

interface TimeRowProps {
  post: Post;
  onPress?: () => void;
}

const TimeRow: React.FC<TimeRowProps> = ({post, onPress}) => {
  const {t} = useTranslation('editor');
  const {formatDateTime} = useFormatters();

  return (
    <Card hasPadding={false}>
      <ListRow
        leading={<Icon icon={faClock} size={18} color="primary" />}
        title={formatDateTime(
          post.publishedAt ?? post.scheduledAt,
          post.timezone,
        )}
        subtitle={
          post.publishedAt
            ? undefined
            : t(`time.reasons.${post.timeReason}`, {
                sampleCount: post.timeSampleCount,
              })
        }
        onPress={onPress}
      />
    </Card>
  );
};

export default TimeRow;
