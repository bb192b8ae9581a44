import React from 'react';
import {useTranslation} from 'react-i18next';
import StackScreen from '../../components/layout/StackScreen';
import QueryView from '../../components/ui/QueryView';
import {useGetWorkspaceQuery} from '../../lib/api/generatedApi';
import BrandingForm from './BrandingForm';

const BrandingScreen: React.FC = () => {
  const {t} = useTranslation('team');
  const query = useGetWorkspaceQuery();

  return query.currentData ? (
    <BrandingForm workspace={query.currentData} />
  ) : (
    <StackScreen title={t('branding.title')}>
      <QueryView query={query}>{() => null}</QueryView>
    </StackScreen>
  );
};

export default BrandingScreen;
