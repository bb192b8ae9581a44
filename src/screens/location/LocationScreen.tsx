import {faHouse} from '@fortawesome/free-solid-svg-icons/faHouse';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import StackScreen from '../../components/layout/StackScreen';
import HomeCityPrompt from '../../components/location/HomeCityPrompt';
import HomeCitySheet from '../../components/location/HomeCitySheet';
import AppText from '../../components/ui/AppText';
import ListRow from '../../components/ui/ListRow';
import ListSection from '../../components/ui/ListSection';
import QueryView from '../../components/ui/QueryView';
import {useGetLocationSettingsQuery} from '../../lib/api/generatedApi';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import DeviceSection from './DeviceSection';
import FollowingBrandsSection from './FollowingBrandsSection';
import StaysSection from './StaysSection';

const LocationScreen: React.FC = () => {
  const {t} = useTranslation('calendar');
  const canWrite = useCanWrite();
  const query = useGetLocationSettingsQuery();
  const [isChoosingHome, setIsChoosingHome] = useState(false);

  return (
    <StackScreen title={t('locationTitle')} onRefresh={query.refetch}>
      <QueryView query={query}>
        {({homeCity, deviceCity, manualStays}) => (
          <>
            {homeCity ? (
              <ListSection title={t('home.title')} footnote={t('home.hint')}>
                <ListRow
                  icon={faHouse}
                  title={homeCity.name}
                  subtitle={homeCity.area}
                  onPress={canWrite ? () => setIsChoosingHome(true) : undefined}
                />
              </ListSection>
            ) : (
              <HomeCityPrompt />
            )}
            <DeviceSection
              deviceCity={deviceCity}
              onGranted={() => setIsChoosingHome(homeCity === null)}
            />
            <StaysSection stays={manualStays} />
            <FollowingBrandsSection />
            <AppText
              variant="caption"
              color="textMuted"
              className="text-center">
              {t('cities.attribution')}
            </AppText>
          </>
        )}
      </QueryView>
      <HomeCitySheet
        isVisible={isChoosingHome}
        onClose={() => setIsChoosingHome(false)}
      />
    </StackScreen>
  );
};

export default LocationScreen;
