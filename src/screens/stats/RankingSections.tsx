import {faRankingStar} from '@fortawesome/free-solid-svg-icons/faRankingStar';
import React from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/ui/AppText';
import Footnote from '../../components/ui/Footnote';
import ListRow from '../../components/ui/ListRow';
import ListSection from '../../components/ui/ListSection';
import type {RankedOpeningLine, Rankings} from '../../lib/api/generatedApi';
import {useAppNavigation} from '../../lib/hooks/useAppNavigation';
import {useFormatters} from '../../lib/hooks/useFormatters';

interface RankingSectionsProps {
  rankings: Rankings;
}

const renderRank = (index: number) => (
  <AppText variant="bodyStrong" color="primary" className="min-w-2.5">
    {index + 1}
  </AppText>
);

const RankingSections: React.FC<RankingSectionsProps> = ({
  rankings: {openingLines, topics, sampleCount},
}) => {
  const {t} = useTranslation('stats');
  const navigation = useAppNavigation();
  const {formatPercent} = useFormatters();
  if (openingLines.length === 0) {
    return <Footnote icon={faRankingStar}>{t('rankings.empty')}</Footnote>;
  }

  const describeRate = (rate: number) =>
    t('rankings.rate', {rate: formatPercent(rate)});
  const describeLine = ({reactionRate, reach, webVisits}: RankedOpeningLine) =>
    [
      describeRate(reactionRate),
      t('rankings.reached', {reach}),
      webVisits ? t('rankings.visits', {count: webVisits}) : null,
    ]
      .filter(Boolean)
      .join(' · ');

  return (
    <>
      <ListSection
        title={t('rankings.openingLines')}
        footnote={t('rankings.sample', {count: sampleCount})}>
        {openingLines.map((line, index) => (
          <ListRow
            key={line.postId}
            leading={renderRank(index)}
            title={line.text}
            subtitle={describeLine(line)}
            onPress={() =>
              navigation.navigate('PostEditor', {postId: line.postId})
            }
          />
        ))}
      </ListSection>
      {topics.length > 0 ? (
        <ListSection
          title={t('rankings.topics')}
          footnote={t('rankings.learning')}>
          {topics.map((topic, index) => (
            <ListRow
              key={topic.topic}
              leading={renderRank(index)}
              title={topic.topic}
              subtitle={`${describeRate(topic.reactionRate)} · ${t('postCount', {count: topic.sampleCount})}`}
            />
          ))}
        </ListSection>
      ) : (
        <Footnote icon={faRankingStar}>{t('rankings.noTopics')}</Footnote>
      )}
    </>
  );
};

export default RankingSections;
