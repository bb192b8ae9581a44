import {faChartSimple} from '@fortawesome/free-solid-svg-icons/faChartSimple';
import {faPaperPlane} from '@fortawesome/free-solid-svg-icons/faPaperPlane';
import {faUserGroup} from '@fortawesome/free-solid-svg-icons/faUserGroup';
import {faWandMagicSparkles} from '@fortawesome/free-solid-svg-icons/faWandMagicSparkles';
import React from 'react';
import {useTranslation} from 'react-i18next';
import StackScreen from '../../components/layout/StackScreen';
import ListRow from '../../components/ui/ListRow';
import ListSection from '../../components/ui/ListSection';
import Notice from '../../components/ui/Notice';
import QueryView from '../../components/ui/QueryView';
import {useGetBillingStatusQuery} from '../../lib/api/generatedApi';
import {useWorkspace} from '../../lib/hooks/useWorkspace';
import PlanStatusCard from './PlanStatusCard';
import PurchaseActions from './PurchaseActions';

const FEATURES = [
  {name: 'drafts', icon: faWandMagicSparkles},
  {name: 'publishing', icon: faPaperPlane},
  {name: 'team', icon: faUserGroup},
  {name: 'results', icon: faChartSimple},
] as const;

const PlanScreen: React.FC = () => {
  const {t} = useTranslation('account');
  const {workspace, role} = useWorkspace();
  const query = useGetBillingStatusQuery();
  const isOwner = role === 'owner';
  const canUpgrade = isOwner && workspace.plan !== 'active';

  return (
    <StackScreen
      title={t('plan.title')}
      hasReadOnlyBanner={false}
      footer={
        canUpgrade &&
        query.data && (
          <PurchaseActions hasCheckout={query.data.checkoutUrl !== null} />
        )
      }>
      <QueryView query={query}>
        {({paidUntil, checkoutUrl}) => (
          <>
            <PlanStatusCard
              planState={workspace}
              paidUntil={isOwner ? paidUntil : null}
            />
            {!isOwner && (
              <Notice message={t('plan.ownerPays', {name: workspace.name})} />
            )}
            {canUpgrade && checkoutUrl === null && (
              <Notice message={t('plan.noCheckout')} />
            )}
            <ListSection
              title={t('plan.included')}
              footnote={t('plan.afterExpiry')}>
              {FEATURES.map(({name, icon}) => (
                <ListRow
                  key={name}
                  icon={icon}
                  title={t(`plan.features.${name}`)}
                  subtitle={t(`plan.features.${name}Hint`)}
                />
              ))}
            </ListSection>
          </>
        )}
      </QueryView>
    </StackScreen>
  );
};

export default PlanScreen;
