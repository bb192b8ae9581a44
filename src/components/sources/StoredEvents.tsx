import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  useGetSourceDetailsQuery,
  type Source,
} from '../../lib/api/generatedApi';
import {useFormatters} from '../../lib/hooks/useFormatters';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Field from '../ui/Field';
import QueryView from '../ui/QueryView';
import Skeleton from '../ui/Skeleton';

interface StoredEventsProps {
  source: Source;
}

const StoredEvents: React.FC<StoredEventsProps> = ({source}) => {
  const {t} = useTranslation('connections');
  const {formatRelativeTime} = useFormatters();
  const query = useGetSourceDetailsQuery({sourceId: source.id});
  return (
    <Field label={t('details.stored')}>
      <QueryView isSection query={query} skeleton={<Skeleton count={1} />}>
        {({events}) => (
          <Card className="gap-3">
            {events.length === 0 && (
              <AppText variant="note" color="textMuted">
                {t(`kinds.${source.kind}.empty`)}
              </AppText>
            )}
            {events.map(event => (
              <View key={event.id}>
                <AppText variant="note">{event.title}</AppText>
                <AppText variant="caption" color="textMuted">
                  {formatRelativeTime(event.date)}
                </AppText>
              </View>
            ))}
          </Card>
        )}
      </QueryView>
    </Field>
  );
};

export default StoredEvents;
