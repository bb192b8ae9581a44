import {faArrowTrendUp} from '@fortawesome/free-solid-svg-icons/faArrowTrendUp';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import Footnote from '../../components/ui/Footnote';
import SectionHeader from '../../components/ui/SectionHeader';
import type {BestPost} from '../../lib/api/generatedApi';
import {useFormatters} from '../../lib/hooks/useFormatters';

interface BestPostsSectionProps {
  posts: readonly BestPost[];
}

const BestPostsSection: React.FC<BestPostsSectionProps> = ({posts}) => {
  const {t} = useTranslation('voice');
  const {formatPercent} = useFormatters();

  return (
    <View className="gap-2">
      <SectionHeader title={t('best.title')} />
      {posts.map(({text, engagementRate}) => (
        <Card key={text} className="gap-2">
          <AppText numberOfLines={3}>{text.replace(/\s+/g, ' ')}</AppText>
          <Footnote icon={faArrowTrendUp} color="success">
            {t('best.rate', {percent: formatPercent(engagementRate)})}
          </Footnote>
        </Card>
      ))}
    </View>
  );
};

export default BestPostsSection;
